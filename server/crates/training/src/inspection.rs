//! Shows how extraction reads one document, for finding the cause of an error.

use anyhow::Result;
use tallyfold_document::Document;
use tallyfold_extraction::candidates::{Candidate, Span};
use tallyfold_extraction::scoring::{Models, ScoredField};
use tallyfold_extraction::{Analysis, ExtractionOptions};

const MIN_PRINTED_PROBABILITY: f32 = 0.02;

/// Prints each row with its probable candidates, and then the result.
pub fn print_inspection(document: &Document) -> Result<()> {
    let (analysis, models) = (Analysis::from_document(document), Models::get_embedded());
    let layout = &analysis.layout;
    let mut notes = vec![String::new(); layout.rows.len()];
    for field in ScoredField::ALL {
        let probabilities = models.score_candidates(field, &analysis.features);
        for (span, probability) in list_spans(&analysis, field).into_iter().zip(probabilities) {
            if probability >= MIN_PRINTED_PROBABILITY {
                notes[span.get_row_index()] += &format!(
                    "  <{} {probability:.2} {}>",
                    field.get_name(),
                    span.get_text(layout)
                );
            }
        }
    }
    for (row, note) in layout.rows.iter().zip(notes) {
        let texts: Vec<&str> = row
            .segments
            .iter()
            .map(|segment| segment.text.as_str())
            .collect();
        println!("{}: {}{note}", row.page_index + 1, texts.join(" | "));
    }
    println!(
        "{}",
        serde_json::to_string(&analysis.extract_invoice(models, &ExtractionOptions::default()))?
    );
    Ok(())
}

fn list_spans(analysis: &Analysis, field: ScoredField) -> Vec<&Span> {
    fn collect_spans<T>(candidates: &[Candidate<T>]) -> Vec<&Span> {
        candidates.iter().map(|candidate| &candidate.span).collect()
    }
    match field {
        ScoredField::VendorName => collect_spans(&analysis.candidates.names),
        ScoredField::InvoiceNumber => collect_spans(&analysis.candidates.identifiers),
        ScoredField::InvoiceDate | ScoredField::DueDate => {
            collect_spans(&analysis.candidates.dates)
        }
        ScoredField::Subtotal | ScoredField::Tax | ScoredField::Total => {
            collect_spans(&analysis.candidates.amounts)
        }
    }
}
