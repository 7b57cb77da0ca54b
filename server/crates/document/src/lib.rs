//! Reads a PDF, JPEG or PNG into pages of positioned words.

mod error;
mod file_type;
mod geometry;
mod ocr;
mod page;
mod pdf;
mod raster;
mod source;

pub use error::ReadError;
pub use file_type::{FileType, detect_file_type};
pub use ocr::{OcrEngine, OcrError, OcrSettings};
pub use page::{Document, Page, Rect, TextSource, Word};
pub use source::{MAX_PAGE_COUNT, Source};
