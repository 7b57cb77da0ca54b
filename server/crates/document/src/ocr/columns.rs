//! Removes the tilt that perspective gives to the columns of a page.

use kurbo::{Point, Rect};

/// The search covers tilts up to `TILT_STEP * TILT_STEP_COUNT`, about 8°, on each side of the page.
const TILT_STEP: f64 = 0.005;
const TILT_STEP_COUNT: i32 = 28;

/// Edges within about this many text heights of each other are aligned.
const ALIGNMENT_TOLERANCE: f64 = 0.3;

/// A tilt must raise the alignment score by this factor, so that an upright page stays unchanged.
const MIN_SCORE_GAIN: f64 = 1.1;

/// The horizontal drift per unit of height at the left and right edges of `area`.
#[derive(Debug, Clone, Copy)]
pub struct ColumnTilt {
    area: Rect,
    left: f64,
    right: f64,
}

impl ColumnTilt {
    /// Finds the tilt under which the most `lines` share a left edge or a right edge.
    pub fn fit(lines: &[Rect], text_height: f64) -> Self {
        let area = lines.iter().copied().reduce(|area, line| area.union(line));
        let upright = Self {
            area: area.unwrap_or_default(),
            left: 0.0,
            right: 0.0,
        };
        let bin_width = ALIGNMENT_TOLERANCE * text_height;
        let mut best = (
            upright,
            upright.score_alignment(lines, bin_width) * MIN_SCORE_GAIN,
        );
        let tilts = || (-TILT_STEP_COUNT..=TILT_STEP_COUNT).map(|step| f64::from(step) * TILT_STEP);
        for (left, right) in tilts().flat_map(|left| tilts().map(move |right| (left, right))) {
            let candidate = Self {
                left,
                right,
                ..upright
            };
            let score = candidate.score_alignment(lines, bin_width);
            if score > best.1 {
                best = (candidate, score);
            }
        }
        best.0
    }

    /// Returns the `x` at which the column through `point` crosses the middle of the text.
    pub fn straighten_x(&self, point: Point) -> f64 {
        let fraction = (point.x - self.area.x0) / self.area.width().max(1.0);
        let tilt = self.left + (self.right - self.left) * fraction;
        point.x - tilt * (point.y - self.area.center().y)
    }

    fn score_alignment(&self, lines: &[Rect], bin_width: f64) -> f64 {
        let score_edge = |get_x: fn(&Rect) -> f64| {
            let edges = lines
                .iter()
                .map(|line| Point::new(get_x(line), line.center().y));
            let bin_count = (self.area.width() / bin_width) as usize + 1;
            score_clustering(
                edges.map(|edge| (self.straighten_x(edge) - self.area.x0) / bin_width),
                bin_count,
            )
        };
        // The constant outweighs chance alignments among few lines.
        score_edge(Rect::min_x) + score_edge(Rect::max_x) + 10.0 * lines.len() as f64
    }
}

/// Returns the sum of squares of a smoothed histogram of `positions`, which are in bins.
fn score_clustering(positions: impl Iterator<Item = f64>, bin_count: usize) -> f64 {
    // Straightening can move an edge out of the original range, so the histogram has margins.
    let mut histogram = vec![0.0; 2 * bin_count + 2];
    let period = histogram.len() as f64 - 2.0;
    for position in positions {
        let position = position + bin_count as f64 / 2.0;
        if (0.0..period).contains(&position) {
            let index = position as usize;
            let fraction = position - index as f64;
            histogram[index] += 1.0 - fraction;
            histogram[index + 1] += fraction;
        }
    }
    histogram
        .windows(2)
        .map(|pair| (pair[0] + pair[1]).powi(2))
        .sum()
}
