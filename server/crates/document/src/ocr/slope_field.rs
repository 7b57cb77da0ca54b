//! Estimates the direction of the printed rows at every point of an image.
//!
//! The direction is the sum of three terms: the page's rotation, the convergence of the rows in
//! perspective, and a local correction for curled or folded paper.

use std::f64::consts::{FRAC_PI_2, PI};

use kurbo::{Affine, Point, Vec2};

use super::perspective::{Perspective, Sample};
use super::region::Region;
use crate::geometry::compute_median;

/// A shorter region does not show its direction.
const MIN_SAMPLE_ELONGATION: f64 = 2.3;

/// A region at a larger angle to the page's rotation, in radians, is not part of a row.
pub const MAX_ROW_DEVIATION: f64 = 0.35;

/// A sample's weight is the square of its elongation, up to this elongation.
const MAX_WEIGHTED_ELONGATION: f64 = 40.0;

/// The weight that pulls the local term toward zero.
const LOCAL_PRIOR_WEIGHT: f64 = 3.0;

/// The range of the local term, in region thicknesses.
const LOCAL_RANGE: f64 = 10.0;

const TRACE_STEP_COUNT: usize = 6;

pub struct SlopeField {
    /// The page's rotation in radians, from -π/2 to π/2. The text can be upside down.
    pub rotation: f64,
    /// The median thickness of the regions that are part of a row.
    row_thickness: f64,
    perspective: Perspective,
    samples: Vec<Sample>,
}

impl SlopeField {
    pub fn fit(regions: &[Region]) -> Self {
        let long_regions: Vec<&Region> = regions
            .iter()
            .filter(|region| region.get_elongation() > MIN_SAMPLE_ELONGATION)
            .collect();
        let rotation = estimate_rotation(&long_regions);
        let samples: Vec<Sample> = long_regions
            .iter()
            .map(|region| Sample {
                position: Affine::rotate(-rotation) * region.center,
                angle: subtract_axis_angles(region.angle, rotation),
                weight: region.get_elongation().min(MAX_WEIGHTED_ELONGATION).powi(2),
            })
            .filter(|sample| sample.angle.abs() < MAX_ROW_DEVIATION)
            .collect();
        let thicknesses = long_regions.iter().map(|region| region.thickness);
        Self {
            rotation,
            row_thickness: compute_median(thicknesses).unwrap_or(1.0),
            perspective: Perspective::fit(&samples),
            samples,
        }
    }

    /// Returns the direction of the row through `point`, in radians.
    pub fn estimate_angle(&self, point: Point) -> f64 {
        let position = Affine::rotate(-self.rotation) * point;
        let range = LOCAL_RANGE * self.row_thickness;
        let (mut residual_sum, mut weight_sum) = (0.0, LOCAL_PRIOR_WEIGHT);
        for sample in &self.samples {
            let distance_squared = sample.position.distance_squared(position) / range.powi(2);
            // Folds matter more here than measurement noise, so short regions count for more.
            let weight = sample.weight.sqrt() / (1.0 + distance_squared).powi(2);
            residual_sum += weight * self.perspective.compute_residual(sample);
            weight_sum += weight;
        }
        self.rotation + self.perspective.predict_angle(position) + residual_sum / weight_sum
    }

    /// Follows the row through `start` to the line through `anchor` that is normal to `rotation`.
    pub fn trace_row(&self, start: Point, anchor: Point) -> Point {
        let axis = Vec2::from_angle(self.rotation);
        let step_length = (anchor - start).dot(axis) / TRACE_STEP_COUNT as f64;
        (0..TRACE_STEP_COUNT).fold(start, |point, _| {
            let deviation = self.estimate_angle(point + axis * step_length / 2.0) - self.rotation;
            point + (axis + axis.turn_90() * deviation.tan()) * step_length
        })
    }
}

/// Averages doubled angles, because an axis at -π/2 equals one at π/2. The weight grows slowly with
/// the length, so that one long margin note does not outweigh the rows.
fn estimate_rotation(regions: &[&Region]) -> f64 {
    let directions = regions
        .iter()
        .map(|region| Vec2::from_angle(2.0 * region.angle) * region.get_elongation().sqrt());
    directions.sum::<Vec2>().angle() / 2.0
}

/// Returns the angle between two undirected axes, from -π/2 to π/2.
pub fn subtract_axis_angles(angle: f64, reference: f64) -> f64 {
    (angle - reference + FRAC_PI_2).rem_euclid(PI) - FRAC_PI_2
}
