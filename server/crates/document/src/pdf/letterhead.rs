//! Reads the text that a page with a text layer shows only as graphics.

use image::{Rgb, RgbImage};

use super::text_layer::TextLayer;
use crate::geometry::denormalize_rect;
use crate::raster::get_image_size;
use crate::{OcrEngine, ReadError, Word};

/// Pictures and decorations yield spurious words below this confidence.
const MIN_CONFIDENCE: f32 = 0.8;

/// The margin that is erased around a word, in pixels.
const ERASE_MARGIN: f64 = 3.0;

/// Erases the words of `text_layer` from the page's `image` and recognizes what remains.
pub fn read_words(
    mut image: RgbImage,
    text_layer: &TextLayer,
    engine: &mut OcrEngine,
) -> Result<Vec<Word>, ReadError> {
    for word in &text_layer.page.words {
        erase_word(&mut image, word);
    }
    let mut words = engine.read_page(&image)?.words;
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
