//! An opened file, from which words and page images are read.

use image::RgbImage;

use crate::pdf::PdfFile;
use crate::{Document, FileType, OcrEngine, ReadError, Word, detect_file_type, raster};

pub const MAX_PAGE_COUNT: usize = 20;

/// A PDF, JPEG or PNG whose type and page count are accepted.
pub struct Source<'a>(Content<'a>);

enum Content<'a> {
    Pdf(Box<PdfFile>),
    Image(&'a [u8]),
}

impl<'a> Source<'a> {
    pub fn open(file: &'a [u8]) -> Result<Self, ReadError> {
        let content = match detect_file_type(file).ok_or(ReadError::UnsupportedType)? {
            FileType::Pdf => Content::Pdf(Box::new(PdfFile::open(file)?)),
            FileType::Jpeg | FileType::Png => Content::Image(file),
        };
        Ok(Self(content))
    }

    /// Reads every page: from the text layer where it is reliable, and by OCR elsewhere.
    /// Without an `engine`, a file that needs OCR fails with `ReadError::OcrRequired`.
    pub fn read_document(&self, engine: Option<&mut OcrEngine>) -> Result<Document, ReadError> {
        match &self.0 {
            Content::Pdf(pdf) => pdf.read_document(engine),
            Content::Image(_) => self.recognize_document(engine),
        }
    }

    /// Reads every page by OCR, and ignores text layers and attachments.
    pub fn recognize_document(
        &self,
        engine: Option<&mut OcrEngine>,
    ) -> Result<Document, ReadError> {
        let page_count = match &self.0 {
            Content::Pdf(pdf) => pdf.get_page_count(),
            Content::Image(_) => 1,
        };
        let engine = engine.ok_or(ReadError::OcrRequired { page_count })?;
        let images = (0..page_count).map(|page_index| self.rasterize_page(page_index));
        Ok(Document {
            pages: engine.read_pages(images)?,
            embedded_xml: Vec::new(),
        })
    }

    /// Reads the words that the first page's header and footer show only as graphics, such as a
    /// logo, in the units of that page. Returns no words if `read_document` used OCR on the page.
    pub fn read_letterhead(&self, engine: Option<&mut OcrEngine>) -> Result<Vec<Word>, ReadError> {
        match &self.0 {
            Content::Pdf(pdf) => pdf.read_letterhead(engine),
            Content::Image(_) => Ok(Vec::new()),
        }
    }

    /// Renders the JPEG to which the `image_bounds` of that page's words refer.
    pub fn render_page(&self, page_index: usize) -> Result<Vec<u8>, ReadError> {
        raster::encode_jpeg(&self.rasterize_page(page_index)?)
    }

    fn rasterize_page(&self, page_index: usize) -> Result<RgbImage, ReadError> {
        match &self.0 {
            Content::Pdf(pdf) => pdf.rasterize_page(page_index),
            Content::Image(file) if page_index == 0 => raster::decode_image(file),
            Content::Image(_) => Err(ReadError::PageOutOfRange(page_index)),
        }
    }
}
