//! Reads words from an image with the PP-OCRv6 models on ONNX Runtime.
//!
//! Stages: `detection` finds text regions, `slope_field` estimates the direction of the rows,
//! `text_box` outlines each line, `recognition` and `decoding` read it, `orientation` detects an
//! upside-down page, and `rectification` places the words on an upright page.

mod alignment;
mod crop;
mod decoding;
mod detection;
mod lookalikes;
mod onnx;
mod orientation;
mod perspective;
mod pruning;
mod recognition;
mod rectification;
mod region;
mod runtime;
mod slope_field;
mod subnormals;
mod text_box;

use std::sync::mpsc;
use std::thread;

use image::RgbImage;
use kurbo::Rect;

use self::detection::Detector;
use self::recognition::Recognizer;
pub use self::runtime::{OcrError, OcrSettings};
use self::slope_field::SlopeField;
use self::text_box::TextBox;
use crate::raster::get_image_size;
use crate::{Page, ReadError};

/// A dense table has about 600 text regions.
const MAX_REGION_COUNT: usize = 2_000;

/// The loaded models. Loading takes about 0.2 s, so an engine serves many pages.
pub struct OcrEngine {
    detector: Detector,
    recognizer: Recognizer,
}

impl OcrEngine {
    pub fn load(settings: &OcrSettings) -> Result<Self, OcrError> {
        let runtime = runtime::Runtime::load(settings)?;
        Ok(Self {
            detector: Detector::load(&runtime)?,
            recognizer: Recognizer::load(&runtime)?,
        })
    }

    /// Reads one page from each of `images`. The next image is produced while a page is read,
    /// because decoding and rendering use only one thread.
    pub(crate) fn read_pages(
        &mut self,
        images: impl Iterator<Item = Result<RgbImage, ReadError>>,
    ) -> Result<Vec<Page>, ReadError> {
        thread::scope(|scope| {
            let (sender, receiver) = mpsc::sync_channel(0);
            let reader = scope.spawn(|| {
                receiver
                    .into_iter()
                    .map(|image| self.read_page(&image))
                    .collect()
            });
            for image in images {
                // The receiver closes at the first page that fails.
                if sender.send(image?).is_err() {
                    break;
                }
            }
            drop(sender);
            reader.join().expect("the page reading thread panicked")
        })
    }

    fn read_page(&mut self, image: &RgbImage) -> Result<Page, ReadError> {
        self.read_areas(image, &[get_image_size(image).to_rect()])
    }

    /// Reads only the text in `areas`, which are disjoint, inside `image` and in pixels.
    pub(crate) fn read_areas(
        &mut self,
        image: &RgbImage,
        areas: &[Rect],
    ) -> Result<Page, ReadError> {
        let mut regions = Vec::new();
        for &area in areas.iter().filter(|area| !area.is_zero_area()) {
            regions.extend(self.detector.detect_regions(image, area)?);
        }
        if regions.len() > MAX_REGION_COUNT {
            return Err(ReadError::TooComplex);
        }
        let slope_field = SlopeField::fit(&regions);
        let text_boxes: Vec<TextBox> = regions
            .iter()
            .map(|region| TextBox::enclose_region(region, &slope_field))
            .collect();
        let reading = orientation::read_lines(&mut self.recognizer, image, text_boxes)?;
        Ok(rectification::build_page(
            &reading,
            &slope_field,
            get_image_size(image),
        ))
    }
}
