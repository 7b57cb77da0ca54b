//! A seeded generator of invoices, receipts and other documents, as pages of positioned words.
//!
//! A number beside a choice in this module is the probability or the range of that choice.

mod bill;
mod block;
mod formats;
mod invoice;
mod items;
mod labels;
mod locale;
mod noise;
mod non_invoice;
mod random;
mod receipt;
mod sample;
mod sheets;
mod tax_rows;
mod text;
mod typesetting;
mod writer;

use tallyfold_document::{Page, Rect, TextSource, Word};

use bill::{Bill, Medium};
use items::{INVOICE_SECTORS, RECEIPT_SECTORS};
use noise::Degradation;
use random::Random;
pub use sample::{Annotation, Role, Sample};
use sheets::Sheets;
pub use typesetting::{typeset_original, typeset_variation};
use writer::Writer;

/// Returns the same sample for the same `seed`: 64% invoices, 29% receipts and 7% other documents.
pub fn generate_sample(seed: u64) -> Sample {
    let writer = Writer::new(seed);
    let random = &writer.random;
    let (sheets, bill, ocr_probability) = match random.draw(0..100) {
        0..64 => {
            let bill = Bill::generate(&writer, Medium::Page, random.choose(&INVOICE_SECTORS));
            (invoice::lay_out_invoice(&writer, &bill), Some(bill), 0.3)
        }
        64..93 => {
            let bill = Bill::generate(&writer, Medium::TillRoll, random.choose(&RECEIPT_SECTORS));
            (receipt::lay_out_receipt(&writer, &bill), Some(bill), 0.93)
        }
        _ => (non_invoice::lay_out_non_invoice(&writer), None, 0.4),
    };
    let source = if random.draw_bool(ocr_probability) {
        TextSource::Ocr
    } else {
        TextSource::TextLayer
    };
    let mut sample = read_sheets(sheets, source, Degradation::draw(random), random);
    if let Some(bill) = bill {
        labels::add_labels(&mut sample, &writer, &bill);
    }
    sample
}

/// Converts `sheets` into the words that `source` would yield, with their annotations.
fn read_sheets(
    sheets: Sheets,
    source: TextSource,
    degradation: Degradation,
    random: &Random,
) -> Sample {
    let is_ocr = source == TextSource::Ocr;
    let scale = if is_ocr { random.draw(1.8..3.5) } else { 1.0 };
    let mut sample = Sample::default();
    for (page_index, mut block) in sheets.pages.into_iter().enumerate() {
        noise::obscure_labels(&mut block.words, degradation.obscured_label_share, random);
        let placed_words = if is_ocr {
            noise::add_ocr_noise(block.words, degradation.ocr_severity, random)
        } else {
            block.words
        };
        let mut words = Vec::new();
        for word in placed_words {
            let bounds = scale_rect(word.bounds, scale, scale);
            sample.annotations.extend(word.role.map(|role| Annotation {
                page_index,
                bounds,
                role,
            }));
            words.push(Word {
                text: word.text,
                bounds,
                image_bounds: scale_rect(word.bounds, 1.0 / sheets.width, 1.0 / sheets.height),
                is_bold: word.is_bold,
                confidence: if is_ocr {
                    1.0 - random.draw_logarithmic(0.0005, 0.15) as f32
                } else {
                    1.0
                },
            });
        }
        let (width, height) = (sheets.width * scale, sheets.height * scale);
        sample.document.pages.push(Page {
            width,
            height,
            source,
            words,
        });
    }
    sample
}

fn scale_rect(rect: Rect, x_factor: f32, y_factor: f32) -> Rect {
    Rect {
        left: rect.left * x_factor,
        top: rect.top * y_factor,
        right: rect.right * x_factor,
        bottom: rect.bottom * y_factor,
    }
}

#[cfg(test)]
mod tests;
