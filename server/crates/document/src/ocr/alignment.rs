//! Finds the tilt under which points line up best, for columns and, transposed, for rows.

use kurbo::{Point, Rect};

/// A search tries this many steps in both directions, for each side of the page.
const STEP_COUNT: i32 = 12;

/// A large tilt must add this many aligned pairs.
const MIN_SCORE_GAIN: f64 = 2.0;

#[derive(Debug, Clone, Copy)]
pub struct TiltSearch {
    /// The bounds of the points.
    pub area: Rect,
    /// Two points are aligned if their straightened `x` is within this distance.
    pub tolerance: f64,
    pub max_tilt: f64,
    /// A large tilt must multiply the number of aligned pairs by this factor.
    pub min_score_factor: f64,
}

/// The drift in `x` per unit of `y` at the left and right edges of `area`.
#[derive(Debug, Clone, Copy)]
pub struct Tilt {
    area: Rect,
    left: f64,
    right: f64,
}

impl Tilt {
    /// Finds the tilt under which the most pairs within each of `point_sets` are aligned.
    pub fn fit(point_sets: &[Vec<Point>], search: TiltSearch) -> Self {
        let TiltSearch {
            area,
            tolerance,
            max_tilt,
            min_score_factor,
        } = search;
        let compute_score = |tilt: &Self| -> f64 {
            point_sets
                .iter()
                .map(|points| tilt.count_aligned_pairs(points, tolerance))
                .sum()
        };
        let untilted = Self {
            area,
            left: 0.0,
            right: 0.0,
        };
        let coarse = untilted.search_around(max_tilt, compute_score);
        let min_score = compute_score(&untilted) * min_score_factor + MIN_SCORE_GAIN;
        let start = if compute_score(&coarse) > min_score {
            coarse
        } else {
            untilted
        };
        // The fine search moves no point beyond the tolerance, so it needs no such evidence.
        start.search_around(tolerance / area.height().max(tolerance), compute_score)
    }

    /// Returns the `x` at which the tilted line through `point` crosses the middle of the area.
    pub fn straighten_x(&self, point: Point) -> f64 {
        let fraction = (point.x - self.area.x0) / self.area.width().max(1.0);
        let tilt = self.left + (self.right - self.left) * fraction;
        point.x - tilt * (point.y - self.area.center().y)
    }

    /// Returns the best tilt within `range` of this one, which wins a tie.
    fn search_around(self, range: f64, compute_score: impl Fn(&Self) -> f64) -> Self {
        let step = range / f64::from(STEP_COUNT);
        let offsets = (-STEP_COUNT..=STEP_COUNT).map(|index| f64::from(index) * step);
        let (mut best, mut best_score) = (self, compute_score(&self));
        for left_offset in offsets.clone() {
            for right_offset in offsets.clone() {
                let candidate = Self {
                    left: self.left + left_offset,
                    right: self.right + right_offset,
                    ..self
                };
                let score = compute_score(&candidate);
                if score > best_score {
                    (best, best_score) = (candidate, score);
                }
            }
        }
        best
    }

    /// A pair counts as 1 if its positions coincide, and as 0 if they are `tolerance` apart.
    fn count_aligned_pairs(&self, points: &[Point], tolerance: f64) -> f64 {
        let mut positions: Vec<f64> = points
            .iter()
            .map(|&point| self.straighten_x(point) / tolerance)
            .collect();
        positions.sort_unstable_by(f64::total_cmp);
        // The window holds the preceding positions that are within the tolerance.
        let (mut window_start, mut window_sum, mut count) = (0, 0.0, 0.0);
        for (index, &position) in positions.iter().enumerate() {
            while position - positions[window_start] > 1.0 {
                window_sum -= positions[window_start];
                window_start += 1;
            }
            count += (index - window_start) as f64 * (1.0 - position) + window_sum;
            window_sum += position;
        }
        count
    }
}
