//! Reads PDFs: the text layer, attachments and page images.

mod attachments;
mod content;
mod fonts;
mod form_fields;
mod glyph;
mod letterhead;
mod objects;
mod reliability;
mod render;
mod text_layer;
mod words;

use hayro::hayro_interpret::InterpreterCache;
use hayro_syntax::{DecryptionError, LoadPdfError, Pdf};
use image::RgbImage;
use memchr::memmem;

use self::content::read_page_content;
use self::reliability::needs_ocr;
use self::render::rasterize_page;
use self::text_layer::TextLayer;
use crate::{Document, MAX_PAGE_COUNT, OcrEngine, Page, ReadError, Word};

/// A PDF with 1 to `MAX_PAGE_COUNT` pages.
pub struct PdfFile(Pdf);

impl PdfFile {
    pub fn open(file: &[u8]) -> Result<Self, ReadError> {
        if is_truncated(file) {
            return Err(ReadError::Damaged);
        }
        let pdf = Pdf::new(file.to_vec()).map_err(|error| match error {
            LoadPdfError::Decryption(DecryptionError::PasswordProtected) => {
                ReadError::PasswordProtected
            }
            _ => ReadError::Damaged,
        })?;
        match pdf.pages().len() {
            0 => Err(ReadError::Damaged),
            1..=MAX_PAGE_COUNT => Ok(Self(pdf)),
            _ => Err(ReadError::TooManyPages),
        }
    }

    pub fn read_document(&self, engine: Option<&mut OcrEngine>) -> Result<Document, ReadError> {
        let mut pages = self.read_text_pages()?;
        let ocr_indexes: Vec<usize> = (0..pages.len())
            .filter(|&index| pages[index].is_none())
            .collect();
        if !ocr_indexes.is_empty() {
            let page_count = ocr_indexes.len();
            let engine = engine.ok_or(ReadError::OcrRequired { page_count })?;
            let images = ocr_indexes.iter().map(|&index| self.rasterize_page(index));
            for (&index, page) in ocr_indexes.iter().zip(engine.read_pages(images)?) {
                pages[index] = Some(page);
            }
        }
        Ok(Document {
            pages: pages.into_iter().flatten().collect(),
            embedded_xml: attachments::read_xml_attachments(&self.0),
        })
    }

    pub fn get_page_count(&self) -> usize {
        self.0.pages().len()
    }

    pub fn read_letterhead(&self, engine: Option<&mut OcrEngine>) -> Result<Vec<Word>, ReadError> {
        let page = &self.0.pages()[0];
        let content = read_page_content(page, &InterpreterCache::new())?;
        let text_layer = TextLayer::new(&content);
        let areas = letterhead::find_areas(&content.graphics, &text_layer.frame);
        if needs_ocr(&content) || areas.is_empty() {
            return Ok(Vec::new());
        }
        let engine = engine.ok_or(ReadError::OcrRequired { page_count: 1 })?;
        letterhead::read_words(rasterize_page(page), &areas, &text_layer, engine)
    }

    pub fn rasterize_page(&self, page_index: usize) -> Result<RgbImage, ReadError> {
        let page = self.0.pages().get(page_index);
        page.map(rasterize_page)
            .ok_or(ReadError::PageOutOfRange(page_index))
    }

    /// Returns each page's text layer, or `None` for a page that needs OCR.
    fn read_text_pages(&self) -> Result<Vec<Option<Page>>, ReadError> {
        let cache = InterpreterCache::new();
        let read_text_page = |page| {
            let content = read_page_content(page, &cache)?;
            Ok((!needs_ocr(&content)).then(|| TextLayer::new(&content).page))
        };
        self.0.pages().iter().map(read_text_page).collect()
    }
}

/// A truncated PDF often opens with part of its text. Linearized and updated PDFs have several
/// end markers, so the last marker must also follow the last object.
fn is_truncated(file: &[u8]) -> bool {
    memmem::rfind(file, b"%%EOF")
        .is_none_or(|offset| memmem::find(&file[offset..], b" obj").is_some())
}
