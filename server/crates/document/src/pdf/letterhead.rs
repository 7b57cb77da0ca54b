//! Reads the text that a page with a text layer shows only as graphics.

use std::ops::Range;

use image::{Rgb, RgbImage};
use kurbo::{Rect, Size};

use super::text_layer::TextLayer;
use crate::geometry::{UprightFrame, denormalize_rect, normalize_rect};
use crate::raster::get_image_size;
use crate::{OcrEngine, ReadError, Word};

/// Pictures and decorations yield spurious words below this confidence.
const MIN_CONFIDENCE: f32 = 0.8;

/// The margin that is erased around a word, in pixels.
const ERASE_MARGIN: f64 = 3.0;

/// The header and the footer, as fractions of the page's height.
const BANDS: [Range<f64>; 2] = [0.0..0.3, 0.85..1.0];

/// In points. Smaller graphics are icons and rules.
const MIN_AREA_SIZE: Size = Size::new(20.0, 5.0);
const AREA_MARGIN: f64 = 12.0;

/// Returns the bounds of the `graphics` in the header and in the footer of the displayed page.
pub fn find_areas(graphics: &[Rect], frame: &UprightFrame) -> Vec<Rect> {
    let Size { width, height } = frame.size;
    let find_area = |band: Range<f64>| {
        let band = Rect::new(0.0, band.start * height, width, band.end * height);
        graphics
            .iter()
            .map(|&bounds| frame.transform.transform_rect_bbox(bounds).intersect(band))
            .filter(|bounds| !bounds.is_zero_area())
            .reduce(|area, bounds| area.union(bounds))
            .filter(|area| {
                area.width() > MIN_AREA_SIZE.width && area.height() > MIN_AREA_SIZE.height
            })
            .map(|area| {
                frame
                    .transform
                    .inverse()
                    .transform_rect_bbox(area.inflate(AREA_MARGIN, AREA_MARGIN))
            })
    };
    BANDS.into_iter().filter_map(find_area).collect()
}

/// Erases the words of `text_layer` from the page's `image` and recognizes what remains in `areas`.
pub fn read_words(
    mut image: RgbImage,
    areas: &[Rect],
    text_layer: &TextLayer,
    engine: &mut OcrEngine,
) -> Result<Vec<Word>, ReadError> {
    for word in &text_layer.page.words {
        erase_word(&mut image, word);
    }
    let convert_to_pixels = |&area| {
        denormalize_rect(
            normalize_rect(area, text_layer.displayed_size),
            get_image_size(&image),
        )
        .round()
    };
    let pixel_areas: Vec<Rect> = areas.iter().map(convert_to_pixels).collect();
    let mut words = engine.read_areas(&image, &pixel_areas)?.words;
    words.retain(|word| word.confidence >= MIN_CONFIDENCE);
    for word in &mut words {
        let bounds = denormalize_rect(word.image_bounds, text_layer.displayed_size);
        word.bounds = text_layer
            .frame
            .transform
            .transform_rect_bbox(bounds)
            .into();
    }
    Ok(words)
}

fn erase_word(image: &mut RgbImage, word: &Word) {
    let size = get_image_size(image);
    let bounds = denormalize_rect(word.image_bounds, size)
        .inflate(ERASE_MARGIN, ERASE_MARGIN)
        .intersect(size.to_rect());
    for y in bounds.y0 as u32..bounds.y1 as u32 {
        for x in bounds.x0 as u32..bounds.x1 as u32 {
            image.put_pixel(x, y, Rgb([u8::MAX; 3]));
        }
    }
}
