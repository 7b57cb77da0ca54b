//! Finds the regions of an image that contain text.

use image::RgbImage;
use kurbo::{Rect, Size, Vec2};
use ort::session::Session;
use ort::value::Tensor;

use super::OcrError;
use super::region::{ProbabilityMap, Region};
use super::runtime::Runtime;
use super::subnormals::flush_negligible_weights;
use crate::raster::{get_image_size, resize_area};

/// The model's input area. Less loses amounts on full pages, and more gains nothing.
const INPUT_PIXEL_COUNT: f64 = 1_000_000.0;
const MAX_UPSCALE: f64 = 1.5;

/// A long receipt keeps this width, up to `MAX_INPUT_PIXEL_COUNT`.
const MIN_INPUT_SIDE: f64 = 448.0;
const MAX_INPUT_PIXEL_COUNT: f64 = 2_000_000.0;

/// The model needs sides that are multiples of this.
const SIDE_MULTIPLE: f64 = 32.0;

/// The normalization of the blue, green and red input planes.
const CHANNEL_MEANS: [f32; 3] = [0.485, 0.456, 0.406];
const CHANNEL_DEVIATIONS: [f32; 3] = [0.229, 0.224, 0.225];

pub struct Detector {
    session: Session,
}

impl Detector {
    pub fn load(runtime: &Runtime) -> Result<Self, OcrError> {
        let model = flush_negligible_weights(&runtime.read_detection_model()?)?;
        Ok(Self {
            session: runtime.create_detection_session(&model)?,
        })
    }

    pub fn detect_regions(
        &mut self,
        image: &RgbImage,
        area: Rect,
    ) -> Result<Vec<Region>, OcrError> {
        let size = area.size();
        let input_size = round_input_size(size * compute_scale(get_image_size(image)));
        let input = resize_area(image, area, input_size);
        let outputs = self.session.run(ort::inputs![convert_to_tensor(&input)?])?;
        let (_, probabilities) = outputs[0].try_extract_tensor::<f32>()?;
        let map = ProbabilityMap {
            probabilities,
            width: input.width() as usize,
            origin: area.origin(),
            cell_size: Vec2::new(
                size.width / input_size.width,
                size.height / input_size.height,
            ),
        };
        Ok(map.find_regions())
    }
}

fn compute_scale(size: Size) -> f64 {
    (INPUT_PIXEL_COUNT / size.area())
        .sqrt()
        .max(MIN_INPUT_SIDE / size.min_side())
        .min((MAX_INPUT_PIXEL_COUNT / size.area()).sqrt())
        .min(MAX_UPSCALE)
}

fn round_input_size(size: Size) -> Size {
    (size / SIDE_MULTIPLE).round().max(Size::new(1.0, 1.0)) * SIDE_MULTIPLE
}

fn convert_to_tensor(image: &RgbImage) -> ort::Result<Tensor<f32>> {
    let mut values = Vec::with_capacity(image.len());
    for (plane_index, (mean, deviation)) in CHANNEL_MEANS
        .into_iter()
        .zip(CHANNEL_DEVIATIONS)
        .enumerate()
    {
        let channel = image
            .pixels()
            .map(|pixel| f32::from(pixel[2 - plane_index]));
        values.extend(channel.map(|value| (value / 255.0 - mean) / deviation));
    }
    Tensor::from_array((
        [1, 3, image.height() as usize, image.width() as usize],
        values,
    ))
}
