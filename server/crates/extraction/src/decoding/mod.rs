//! Turns the candidates' probabilities into the fields of an invoice.

mod adjustments;
mod amounts;
mod currency;
mod dates;
mod doubts;

mod line_items;
mod ranking;
mod summary_fields;
mod tax_lines;
#[cfg(test)]
mod tests;
mod vendor;

use crate::candidates::AmountRole;
use crate::layout::{Layout, Row, Token};
use crate::scoring::{Models, ScoredField};
use crate::table::Table;
use crate::titles::{has_invoice_title, has_other_title};

use crate::{Analysis, ExtractedInvoice, ExtractionOptions};

use ranking::{Ranking, build_field};

/// An invoice has a probable total, or else an invoice title and a probable number.
const MIN_TITLED_TOTAL_PROBABILITY: f32 = 0.05;
const MIN_UNTITLED_TOTAL_PROBABILITY: f32 = 0.3;
const MIN_NUMBER_PROBABILITY: f32 = 0.9;

pub fn decode_invoice(
    analysis: &Analysis,
    table: &Table,
    models: &Models,
    options: &ExtractionOptions,
) -> ExtractedInvoice {
    let Analysis {
        layout,
        candidates,
        features,
        ..
    } = analysis;
    let score = |field| models.score_candidates(field, features);
    let summary = amounts::decode_summary(analysis, table, score);
    let numbers = Ranking::from_probabilities(&score(ScoredField::InvoiceNumber), |index| {
        candidates.identifiers[index].value.as_str()
    });
    if !is_invoice(analysis, summary.total_probability, &numbers) {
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
    calibrate_confidences(&mut invoice, models);
    doubts::apply_doubts(&mut invoice, analysis, &summary);
    invoice
}

fn is_invoice(analysis: &Analysis, total_probability: f32, numbers: &Ranking) -> bool {
    let layout = &analysis.layout;
    let number = numbers.get_best();
    let has_number = number.index.is_some() && number.probability >= MIN_NUMBER_PROBABILITY;
    match (has_invoice_title(layout), has_other_title(layout)) {
        (true, false) => has_number || total_probability >= MIN_TITLED_TOTAL_PROBABILITY,
        // A manual or a report can show an invoice on a later page.
        (true, true) => {
            has_amount_on_first_page(layout) && total_probability >= MIN_UNTITLED_TOTAL_PROBABILITY
        }
        (false, false) => {
            total_probability >= MIN_UNTITLED_TOTAL_PROBABILITY || has_change(analysis)
        }
        (false, true) => has_change(analysis),
    }
}

/// Only a till prints a payment with its change.
fn has_change(analysis: &Analysis) -> bool {
    let mut pairs = analysis.candidates.amounts.windows(2);
    pairs.any(|pair| {
        (pair[0].value.role, pair[1].value.role) == (AmountRole::Payment, AmountRole::Change)
    })
}

fn has_amount_on_first_page(layout: &Layout) -> bool {
    let mut numbers = layout
        .iter_first_page_rows()
        .flat_map(Row::iter_tokens)
        .filter_map(Token::get_number);
    numbers.any(|number| number.is_monetary())
}

fn calibrate_confidences(invoice: &mut ExtractedInvoice, models: &Models) {
    for field in ScoredField::ALL {
        let confidence = invoice.get_confidence_mut(field);
        *confidence = models
            .calibration
            .get_scale(field)
            .scale_probability(*confidence);
    }
}
