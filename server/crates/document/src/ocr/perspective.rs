//! Fits the directions of rows that converge to a vanishing point.

use kurbo::Point;

/// The weight that pulls the convergence toward zero.
const PRIOR_WEIGHT: f64 = 30.0;

/// For each pass of the fit, the residual in radians at which a sample has half its weight.
const RESIDUAL_SCALES: [f64; 4] = [0.3, 0.08, 0.02, 0.02];

/// Keeps the model finite near the vanishing point.
const MIN_FORESHORTENING: f64 = 0.3;

/// One text region's direction. `position` and `angle` are relative to the page's rotation.
pub struct Sample {
    pub position: Point,
    pub angle: f64,
    pub weight: f64,
}

#[derive(Default)]
pub struct Perspective {
    center: Point,
    center_angle: f64,
    /// The change of the angle for each pixel below `center`.
    convergence: f64,
}

impl Perspective {
    /// Fits by iteratively reweighted least squares, so that stamps and handwriting have no effect.
    pub fn fit(samples: &[Sample]) -> Self {
        if samples.is_empty() {
            return Self::default();
        }
        RESIDUAL_SCALES
            .into_iter()
            .fold(Self::default(), |model, scale| model.refit(samples, scale))
    }

    pub fn predict_angle(&self, position: Point) -> f64 {
        let offset = position - self.center;
        let foreshortening = (1.0 + self.convergence * offset.x).max(MIN_FORESHORTENING);
        (self.center_angle + self.convergence * offset.y) / foreshortening
    }

    pub fn compute_residual(&self, sample: &Sample) -> f64 {
        sample.angle - self.predict_angle(sample.position)
    }

    fn refit(&self, samples: &[Sample], residual_scale: f64) -> Self {
        let compute_weight = |sample: &Sample| {
            sample.weight / (1.0 + (self.compute_residual(sample) / residual_scale).powi(2))
        };
        let weight_sum: f64 = samples.iter().map(compute_weight).sum();
        let compute_mean = |get_value: &dyn Fn(&Sample) -> f64| {
            let terms = samples
                .iter()
                .map(|sample| compute_weight(sample) * get_value(sample));
            terms.sum::<f64>() / weight_sum
        };
        // A row's angle is linear in the height at which it crosses the vertical through the center.
        let center_x = compute_mean(&|sample| sample.position.x);
        let compute_intercept =
            |sample: &Sample| sample.position.y - sample.angle * (sample.position.x - center_x);
        let center_y = compute_mean(&compute_intercept);
        let covariance =
            compute_mean(&|sample| (compute_intercept(sample) - center_y) * sample.angle);
        let variance = compute_mean(&|sample| (compute_intercept(sample) - center_y).powi(2));
        // The width of the text bounds the convergence when all samples are in one row.
        let x_variance = compute_mean(&|sample| (sample.position.x - center_x).powi(2));
        let prior = (variance + x_variance) * PRIOR_WEIGHT / weight_sum;
        Self {
            center: Point::new(center_x, center_y),
            center_angle: compute_mean(&|sample| sample.angle),
            convergence: covariance / (variance + prior + 1.0),
        }
    }
}
