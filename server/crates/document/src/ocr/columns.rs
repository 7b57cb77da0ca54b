//! Removes the tilt that perspective gives to the columns of a page.

use kurbo::{Point, Rect};

/// A search tries this many steps in both directions, for each side of the page.
const STEP_COUNT: i32 = 12;

/// The coarse search reaches about 8°, and the fine search refines its result.
const COARSE_STEP: f64 = 0.012;
const FINE_STEP: f64 = 0.001;

/// Edges within this many text heights of each other are aligned.
const ALIGNMENT_TOLERANCE: f64 = 0.6;

/// A tilt must beat the upright score by this factor and this many aligned pairs.
const MIN_SCORE_FACTOR: f64 = 1.1;
const MIN_SCORE_GAIN: f64 = 4.0;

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
        let compute_score = |tilt: &Self| {
            let tolerance = ALIGNMENT_TOLERANCE * text_height;
            tilt.count_aligned_pairs(lines, Rect::min_x, tolerance)
                + tilt.count_aligned_pairs(lines, Rect::max_x, tolerance)
        };
        let best = upright
            .search_around(COARSE_STEP, compute_score)
            .search_around(FINE_STEP, compute_score);
        if compute_score(&best) > compute_score(&upright) * MIN_SCORE_FACTOR + MIN_SCORE_GAIN {
            best
        } else {
            upright
        }
    }

    /// Returns the `x` at which the column through `point` crosses the middle of the text.
    pub fn straighten_x(&self, point: Point) -> f64 {
        let fraction = (point.x - self.area.x0) / self.area.width().max(1.0);
        let tilt = self.left + (self.right - self.left) * fraction;
        point.x - tilt * (point.y - self.area.center().y)
    }

    fn search_around(self, step: f64, compute_score: impl Fn(&Self) -> f64) -> Self {
        let list_offsets = || (-STEP_COUNT..=STEP_COUNT).map(|index| f64::from(index) * step);
        list_offsets()
            .flat_map(|left_offset| {
                list_offsets().map(move |right_offset| Self {
                    left: self.left + left_offset,
                    right: self.right + right_offset,
                    ..self
                })
            })
            .map(|candidate| (candidate, compute_score(&candidate)))
            .max_by(|first, second| first.1.total_cmp(&second.1))
            .map_or(self, |(candidate, _)| candidate)
    }

    /// A pair counts as 1 if its edges coincide, and as 0 if they are `tolerance` apart.
    fn count_aligned_pairs(
        &self,
        lines: &[Rect],
        get_edge: fn(&Rect) -> f64,
        tolerance: f64,
    ) -> f64 {
        let mut edges: Vec<f64> = lines
            .iter()
            .map(|line| self.straighten_x(Point::new(get_edge(line), line.center().y)) / tolerance)
            .collect();
        edges.sort_unstable_by(f64::total_cmp);
        // The window holds the preceding edges that are within the tolerance.
        let (mut window_start, mut window_sum, mut count) = (0, 0.0, 0.0);
        for (index, &edge) in edges.iter().enumerate() {
            while edge - edges[window_start] > 1.0 {
                window_sum -= edges[window_start];
                window_start += 1;
            }
            count += (index - window_start) as f64 * (1.0 - edge) + window_sum;
            window_sum += edge;
        }
        count
    }
}
