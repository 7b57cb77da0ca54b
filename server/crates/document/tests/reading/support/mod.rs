pub mod pdf;

use std::io::Cursor;
use std::num::NonZeroUsize;
use std::sync::{LazyLock, Mutex, PoisonError};

use image::{DynamicImage, ImageFormat, Rgb, RgbImage};
use tallyfold_document::{Document, OcrEngine, OcrSettings, Page, ReadError, Source, Word};

use self::pdf::{build_pdf, draw_text};

pub const RECEIPT_ROWS: [[&str; 2]; 5] = [
    ["Harbor Lane Bakery", "2026-03-04"],
    ["Sourdough loaf large", "7.50"],
    ["Cinnamon buns dozen", "18.00"],
    ["Filter coffee beans", "16.60"],
    ["Total including tax", "42.10"],
];

static ENGINE: LazyLock<Mutex<OcrEngine>> =
    LazyLock::new(|| Mutex::new(OcrEngine::load(&get_ocr_settings()).unwrap()));

static RECEIPT_IMAGE: LazyLock<RgbImage> =
    LazyLock::new(|| render_pdf(&build_pdf(&draw_receipt()), 600));

pub fn get_ocr_settings() -> OcrSettings {
    OcrSettings {
        model_directory: env!("OCR_MODEL_DIRECTORY").into(),
        runtime_directory: env!("OCR_RUNTIME_DIRECTORY").into(),
        thread_count: NonZeroUsize::new(2).unwrap(),
    }
}

pub fn use_engine<T>(action: impl FnOnce(&mut OcrEngine) -> T) -> T {
    action(&mut ENGINE.lock().unwrap_or_else(PoisonError::into_inner))
}

pub fn read_without_ocr(file: &[u8]) -> Result<Document, ReadError> {
    Source::open(file)?.read_document(None)
}

pub fn read_with_ocr(file: &[u8]) -> Result<Document, ReadError> {
    use_engine(|engine| Source::open(file)?.read_document(Some(engine)))
}

pub fn draw_receipt() -> String {
    let rows = RECEIPT_ROWS.iter().zip((0..).map(|index| 160 - 28 * index));
    rows.map(|([label, value], y)| draw_text(25, y, label) + &draw_text(210, y, value))
        .collect()
}

/// Returns the receipt as an image of 600 by 400 pixels.
pub fn get_receipt_image() -> RgbImage {
    RECEIPT_IMAGE.clone()
}

pub fn render_pdf(pdf: &[u8], width: u32) -> RgbImage {
    let jpeg = Source::open(pdf).unwrap().render_page(0).unwrap();
    let image = image::load_from_memory(&jpeg).unwrap().into_rgb8();
    image::imageops::thumbnail(&image, width, width * image.height() / image.width())
}

/// Builds a square image in which each pixel has the color of `image` at `locate_source(x, y)`.
/// Both positions are relative to the center of their image.
pub fn warp_image(image: &RgbImage, locate_source: impl Fn(f32, f32) -> (f32, f32)) -> RgbImage {
    RgbImage::from_fn(800, 800, |x, y| {
        let (x, y) = locate_source(x as f32 - 400.0, y as f32 - 400.0);
        let (x, y) = (
            x + image.width() as f32 / 2.0,
            y + image.height() as f32 / 2.0,
        );
        image::imageops::interpolate_bilinear(image, x, y).unwrap_or(Rgb([110, 90, 70]))
    })
}

pub fn encode_image(image: impl Into<DynamicImage>, format: ImageFormat) -> Vec<u8> {
    let mut file = Cursor::new(Vec::new());
    image.into().write_to(&mut file, format).unwrap();
    file.into_inner()
}

pub fn find_word<'a>(page: &'a Page, text: &str) -> &'a Word {
    let word = page.words.iter().find(|word| word.text == text);
    word.unwrap_or_else(|| panic!("{text:?} is not in {:?}", list_rows(page)))
}

/// Returns the text of each row, for which its words must be level within a third of their height.
pub fn list_rows(page: &Page) -> Vec<String> {
    let mut words: Vec<&Word> = page.words.iter().collect();
    words.sort_by(|first, second| first.bounds.center_y().total_cmp(&second.bounds.center_y()));
    words
        .chunk_by_mut(|upper, lower| {
            lower.bounds.center_y() - upper.bounds.center_y() < upper.bounds.height() / 3.0
        })
        .map(|row| {
            row.sort_by(|first, second| first.bounds.left.total_cmp(&second.bounds.left));
            row.iter()
                .map(|word| word.text.as_str())
                .collect::<Vec<_>>()
                .join(" ")
        })
        .collect()
}

#[track_caller]
pub fn assert_reads_as_receipt(file: &[u8]) {
    let document = read_with_ocr(file).unwrap();
    assert_eq!(
        list_rows(&document.pages[0]),
        RECEIPT_ROWS.map(|row| row.join(" "))
    );
}
