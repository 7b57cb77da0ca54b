//! Reads a PDF, JPEG or PNG into pages of positioned words.

mod page;

pub use page::{Document, Page, Rect, TextSource, Word};
