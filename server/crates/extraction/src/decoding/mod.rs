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

use crate::candidates::{Candidate, Name};
use crate::layout::Layout;
use crate::parties::{Party, find_party};
use crate::scoring::{Models, ScoredField};
use crate::table::Table;
use crate::titles::{has_invoice_title, has_other_title};
use crate::vendor_identifiers::collect_vendor_identifiers;
use crate::{Analysis, ExtractedInvoice, ExtractionOptions};

use ranking::{Ranking, build_field};

/// Below this probability the best name is more likely the buyer's or no name at all.
const MIN_VENDOR_PROBABILITY: f32 = 0.25;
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
    if !is_invoice(layout, summary.total_probability, &numbers) {
        return ExtractedInvoice::default();
    }

    let mut invoice = ExtractedInvoice::default();
    decode_vendor(&mut invoice, analysis, &score(ScoredField::VendorName));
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

fn is_invoice(layout: &Layout, total_probability: f32, numbers: &Ranking) -> bool {
    let number = numbers.get_best();
    let has_number = number.index.is_some() && number.probability >= MIN_NUMBER_PROBABILITY;
    match (has_invoice_title(layout), has_other_title(layout)) {
        (true, false) => has_number || total_probability >= MIN_TITLED_TOTAL_PROBABILITY,
        (true, true) | (false, false) => total_probability >= MIN_UNTITLED_TOTAL_PROBABILITY,
        (false, true) => false,
    }
}

fn decode_vendor(invoice: &mut ExtractedInvoice, analysis: &Analysis, probabilities: &[f32]) {
    let names = &analysis.candidates.names;
    let is_buyer = |name: &Candidate<Name>| {
        find_party(&analysis.layout, &name.span)
            .is_some_and(|label| label.is_direct && label.party == Party::Buyer)
    };
    let probabilities: Vec<f32> = names
        .iter()
        .zip(probabilities)
        .map(|(name, &probability)| if is_buyer(name) { 0.0 } else { probability })
        .collect();
    let mut ranking =
        Ranking::from_probabilities(&probabilities, |index| names[index].value.key.as_str());
    ranking.merge_equivalents(|first, second| names[first].value.matches(&names[second].value));
    ranking.prefer_candidate_above(MIN_VENDOR_PROBABILITY);
    invoice.vendor_name = build_field(&analysis.layout, names, &ranking, |name: &Name| {
        name.text.clone()
    });
    if let Some(index) = ranking.get_best().index {
        invoice.vendor_identifiers = collect_vendor_identifiers(
            &analysis.layout,
            &analysis.candidates.identifiers,
            &names[index],
        );
    }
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
