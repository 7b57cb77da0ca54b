//! Reads a file and extracts its invoice, in the calling process and without resource limits.

use tallyfold_document::{Document, OcrEngine, Page, ReadError, Source, TextSource};
use tallyfold_extraction::{
    CONFIDENCE_THRESHOLD, ExtractedInvoice, ExtractionOptions, extract_invoice,
};

/// A longer PDF whose text has no total is most likely not an invoice.
const MAX_SECOND_READING_PAGE_COUNT: usize = 2;

pub struct ParsedFile {
    /// The words from which `invoice` was extracted, including those of the letterhead.
    pub document: Document,
    pub invoice: ExtractedInvoice,
}

pub enum Reading {
    Complete(ParsedFile),
    /// Only the letterhead could not be read, so the result may lack its vendor.
    WithoutLetterhead(ParsedFile, ReadError),
}

/// Without an `engine`, a file that needs OCR fails with `ReadError::OcrRequired`.
pub fn parse_file(
    file: &[u8],
    options: &ExtractionOptions,
    engine: Option<&mut OcrEngine>,
) -> Result<ParsedFile, ReadError> {
    match read_file(file, options, engine)? {
        Reading::Complete(parsed) => Ok(parsed),
        Reading::WithoutLetterhead(_, error) => Err(error),
    }
}

/// Like `parse_file`, but an error in the letterhead does not discard the text layer's result.
pub fn read_file(
    file: &[u8],
    options: &ExtractionOptions,
    mut engine: Option<&mut OcrEngine>,
) -> Result<Reading, ReadError> {
    let source = Source::open(file)?;
    let mut document = source.read_document(engine.as_deref_mut())?;
    let mut invoice = extract_invoice(&document, options);
    if needs_second_reading(&document, &invoice) {
        let recognized = source.recognize_document(engine)?;
        let candidate = extract_invoice(&recognized, options);
        if candidate.total.value.is_some() {
            (document, invoice) = (recognized, candidate);
        }
    } else if needs_letterhead(&invoice) {
        let words = match source.read_letterhead(engine) {
            Ok(words) => words,
            Err(error) => {
                let parsed = ParsedFile { document, invoice };
                return Ok(Reading::WithoutLetterhead(parsed, error));
            }
        };
        if !words.is_empty() {
            document.pages[0].words.extend(words);
            adopt_vendor(&mut invoice, extract_invoice(&document, options));
        }
    }
    Ok(Reading::Complete(ParsedFile { document, invoice }))
}

/// A text layer without a total can have a wrong Unicode map, or surround a picture of the invoice.
fn needs_second_reading(document: &Document, invoice: &ExtractedInvoice) -> bool {
    let has_text_layer =
        |page: &Page| page.source == TextSource::TextLayer && !page.words.is_empty();
    invoice.total.value.is_none()
        && document.pages.len() <= MAX_SECOND_READING_PAGE_COUNT
        && document.pages.iter().any(has_text_layer)
}

fn needs_letterhead(invoice: &ExtractedInvoice) -> bool {
    let vendor = &invoice.vendor_name;
    invoice.total.value.is_some()
        && (vendor.value.is_none() || vendor.confidence < CONFIDENCE_THRESHOLD)
}

/// Takes only the vendor from `candidate`, since the text layer is exact for all other fields.
fn adopt_vendor(invoice: &mut ExtractedInvoice, candidate: ExtractedInvoice) {
    let (current, proposed) = (&invoice.vendor_name, &candidate.vendor_name);
    if proposed.value.is_some()
        && (current.value.is_none() || proposed.confidence > current.confidence)
    {
        invoice.vendor_name = candidate.vendor_name;
        invoice.vendor_identifiers = candidate.vendor_identifiers;
    }
}
