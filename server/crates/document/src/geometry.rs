//! Geometry that the PDF and OCR readers share.

use std::f64::consts::FRAC_PI_2;

use kurbo::{Affine, Size};

use crate::Rect;

impl From<kurbo::Rect> for Rect {
    fn from(rect: kurbo::Rect) -> Self {
        Self {
            left: rect.x0 as f32,
            top: rect.y0 as f32,
            right: rect.x1 as f32,
            bottom: rect.y1 as f32,
        }
    }
}

/// Returns the part of `rect` inside an image of `size`, as fractions of that size.
pub fn normalize_rect(rect: kurbo::Rect, size: Size) -> Rect {
    Affine::scale_non_uniform(1.0 / size.width, 1.0 / size.height)
        .transform_rect_bbox(rect.intersect(size.to_rect()))
        .into()
}

/// The inverse of `normalize_rect`.
pub fn denormalize_rect(rect: Rect, size: Size) -> kurbo::Rect {
    kurbo::Rect::new(
        f64::from(rect.left) * size.width,
        f64::from(rect.top) * size.height,
        f64::from(rect.right) * size.width,
        f64::from(rect.bottom) * size.height,
    )
}

/// A page rotated about its center so that its text runs from left to right.
#[derive(Debug, Clone, Copy)]
pub struct UprightFrame {
    /// Maps the original coordinates to upright ones.
    pub transform: Affine,
    pub size: Size,
}

impl UprightFrame {
    /// `text_angle` is the reading direction on a page of `size`, in radians, clockwise.
    pub fn new(size: Size, text_angle: f64) -> Self {
        let is_sideways = count_quarter_turns(text_angle) % 2 == 1;
        let upright_size = if is_sideways {
            Size::new(size.height, size.width)
        } else {
            size
        };
        Self {
            transform: Affine::translate(upright_size.to_vec2() / 2.0)
                * Affine::rotate(-text_angle)
                * Affine::translate(-size.to_vec2() / 2.0),
            size: upright_size,
        }
    }
}

/// Rounds `angle`, in radians, to a number of quarter turns from 0 to 3.
pub fn count_quarter_turns(angle: f64) -> usize {
    (angle / FRAC_PI_2).round().rem_euclid(4.0) as usize
}

pub fn compute_median(values: impl IntoIterator<Item = f64>) -> Option<f64> {
    let mut values: Vec<f64> = values.into_iter().collect();
    values.sort_by(f64::total_cmp);
    values.get(values.len() / 2).copied()
}
