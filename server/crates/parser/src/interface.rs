//! What the server knows of the parser.

use async_trait::async_trait;
use bytes::Bytes;
use serde::{Deserialize, Serialize};
use tallyfold_extraction::{ExtractedInvoice, ExtractionOptions};

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct ParsedDocument {
    pub page_count: usize,
    /// Empty for a readable file that is not an invoice: see `ExtractedInvoice::is_invoice`.
    pub invoice: ExtractedInvoice,
}

#[derive(Debug, Clone, PartialEq)]
pub enum TextLayerOutcome {
    Parsed(Box<ParsedDocument>),
    OcrRequired(ScanLength),
}

/// How many pages of a file need OCR. A short scan never waits for a long one.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum ScanLength {
    Short,
    Long,
}

/// Why a file has no result. The `Display` text is the `failureReason` that users read.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, thiserror::Error)]
#[serde(rename_all = "snake_case")]
pub enum ParseFailure {
    #[error("Only PDF, JPG or PNG invoices are supported.")]
    UnsupportedType,
    #[error("This PDF is password-protected. Remove the password and upload it again.")]
    PasswordProtected,
    #[error("This file is damaged and can't be opened.")]
    Damaged,
    #[error("This PDF has more than 20 pages.")]
    TooManyPages,
    #[error("This file is too large or too complex to read.")]
    TooComplex,
    #[error("This doesn't look like an invoice.")]
    NotAnInvoice,
    /// The fault is the server's, not the file's, so another attempt can succeed.
    #[error("We couldn't read this file just now. Try again.")]
    Internal,
}

#[async_trait]
pub trait Parser: Send + Sync {
    async fn parse(
        &self,
        file: Bytes,
        options: ExtractionOptions,
    ) -> Result<ParsedDocument, ParseFailure>;

    /// Like `parse`, but returns as soon as the file needs OCR, and never waits for OCR work.
    async fn parse_without_ocr(
        &self,
        file: Bytes,
        options: ExtractionOptions,
    ) -> Result<TextLayerOutcome, ParseFailure>;

    /// Renders one page as the JPEG to which each field's `Location` refers.
    async fn render_page(&self, file: Bytes, page_index: usize) -> Result<Bytes, ParseFailure>;
}
