//! The outline of one line of text in an image.

use kurbo::{Point, Vec2};

use super::region::{Region, convert_variance_to_extent};
use super::slope_field::{MAX_ROW_DEVIATION, SlopeField, subtract_axis_angles};

/// A shorter region takes its direction from the rows around it.
const MIN_DIRECTED_ELONGATION: f64 = 6.0;

/// A shorter region is taken as straight.
const MIN_CURVED_ELONGATION: f64 = 12.0;

/// The detector shrinks each line. It is expanded by this factor times area over perimeter.
const EXPANSION_FACTOR: f64 = 1.15;

/// A strip around a parabola. Units are image pixels.
#[derive(Debug, Clone, Copy)]
pub struct TextBox {
    pub center: Point,
    /// The unit vector in the reading direction.
    pub direction: Vec2,
    pub width: f64,
    pub height: f64,
    /// At distance `d` from `center`, the line is `curvature * d²` lower.
    pub curvature: f64,
}

impl TextBox {
    pub fn enclose_region(region: &Region, slope_field: &SlopeField) -> Self {
        let direction = Vec2::from_angle(choose_angle(region, slope_field));
        let offsets: Vec<Vec2> = region
            .points
            .iter()
            .map(|&point| point - region.center)
            .map(|offset| Vec2::new(direction.dot(offset), direction.cross(offset)))
            .collect();
        let compute_mean = |get_value: &dyn Fn(&Vec2) -> f64| {
            offsets.iter().map(get_value).sum::<f64>() / offsets.len() as f64
        };
        let x_variance = compute_mean(&|offset| offset.x.powi(2));
        let compute_bend = |offset: &Vec2| offset.x.powi(2) - x_variance;
        let curvature = if region.get_elongation() > MIN_CURVED_ELONGATION {
            compute_mean(&|offset| compute_bend(offset) * offset.y)
                / (compute_mean(&|offset| compute_bend(offset).powi(2)) + 1.0)
        } else {
            0.0
        };
        let y_variance =
            compute_mean(&|offset| (offset.y - curvature * compute_bend(offset)).powi(2));
        let thickness = convert_variance_to_extent(y_variance, region.cell_side);
        let start = offsets.iter().map(|offset| offset.x).fold(0.0, f64::min);
        let end = offsets.iter().map(|offset| offset.x).fold(0.0, f64::max);
        let length = end - start + region.cell_side;
        let margin = EXPANSION_FACTOR * length * thickness / (2.0 * (length + thickness));
        Self {
            center: region.center + direction * start.midpoint(end)
                - direction.turn_90() * curvature * x_variance,
            direction,
            width: length + 2.0 * margin,
            height: thickness + 2.0 * margin,
            curvature,
        }
    }

    /// Returns the point of the center line at `fraction` of the width, from 0 to 1.
    pub fn locate_fraction(&self, fraction: f64) -> Point {
        let distance = (fraction - 0.5) * self.width;
        self.center
            + self.direction * distance
            + self.direction.turn_90() * self.curvature * distance.powi(2)
    }

    /// Returns the same outline with the opposite reading direction.
    pub fn reverse(&self) -> Self {
        Self {
            direction: -self.direction,
            curvature: -self.curvature,
            ..*self
        }
    }

    pub fn get_aspect_ratio(&self) -> f64 {
        self.width / self.height
    }
}

fn choose_angle(region: &Region, slope_field: &SlopeField) -> f64 {
    let row_angle = slope_field.estimate_angle(region.center);
    let deviation = subtract_axis_angles(region.angle, row_angle);
    if region.get_elongation() > MIN_DIRECTED_ELONGATION && deviation.abs() < MAX_ROW_DEVIATION {
        row_angle + deviation
    } else {
        row_angle
    }
}
