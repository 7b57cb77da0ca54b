//! Turns the candidates' probabilities into the fields of an invoice.

mod adjustments;
mod amounts;
mod currency;
mod dates;
mod doubts;
mod line_items;
mod ranking;
mod rejection;
mod rival_totals;
mod summary_fields;
mod tax_lines;
#[cfg(test)]
mod tests;
mod vendor;

use crate::calibration::Calibration;
use crate::scoring::{Models, ScoredField};
use crate::table::Table;

use crate::{Analysis, ExtractedInvoice, ExtractionOptions};

use ranking::{Ranking, build_field};

pub fn decode_invoice(
    analysis: &Analysis,
    table: &Table,
    models: &Models,
    options: &ExtractionOptions,
) -> ExtractedInvoice {
    let Analysis {
        layout, candidates, ..
    } = analysis;
    let score = |field| models.score_candidates(field, &analysis.features);
    let summary = amounts::decode_summary(analysis, table, score);
    let numbers = Ranking::from_probabilities(&score(ScoredField::InvoiceNumber), |index| {
        candidates.identifiers[index].value.as_str()
    });
    if !rejection::is_invoice(analysis, summary.total_probability, &numbers) {
        return ExtractedInvoice::default();
    }

    let mut invoice = ExtractedInvoice::default();
    vendor::decode_vendor(&mut invoice, analysis, &score(ScoredField::VendorName));
    invoice.invoice_number = build_field(layout, &candidates.identifiers, &numbers, String::clone);
    dates::decode_dates(&mut invoice, analysis, score);
    summary_fields::write_summary(&mut invoice, analysis, table, &summary);
    currency::decode_currency(
        &mut invoice,
        analysis,
        summary.total.get_best().index,
        options,
    );
    calibrate_confidences(&mut invoice, &models.calibration);
    doubts::apply_doubts(&mut invoice, analysis, &summary);
    invoice
}

fn calibrate_confidences(invoice: &mut ExtractedInvoice, calibration: &Calibration) {
    for field in ScoredField::ALL {
        let confidence = invoice.get_confidence_mut(field);
        *confidence = calibration.get_scale(field).scale_probability(*confidence);
    }
}
