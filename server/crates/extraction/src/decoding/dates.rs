//! Chooses the invoice date and the due date.

use super::ranking::{Ranking, build_field};
use crate::candidates::Candidate;
use crate::scoring::ScoredField;
use crate::titles::has_credit_note_title;
use crate::values::PrintedDate;
use crate::vocabulary::Concept;
use crate::{Analysis, ExtractedInvoice};

/// Nearly every invoice has a date, so an uncertain one is more useful than none.
const MIN_INVOICE_DATE_PROBABILITY: f32 = 0.1;

pub fn decode_dates(
    invoice: &mut ExtractedInvoice,
    analysis: &Analysis,
    score: impl Fn(ScoredField) -> Vec<f32>,
) {
    let (layout, dates, order) = (
        &analysis.layout,
        &analysis.candidates.dates,
        analysis.date_order.order,
    );
    let get_date = |index: usize| dates[index].value.resolve(order);

    let mut issue_probabilities = score(ScoredField::InvoiceDate);
    if has_credit_note_title(layout) {
        prefer_credit_note_date(dates, &mut issue_probabilities);
    }
    let mut issue_ranking = Ranking::from_probabilities(&issue_probabilities, get_date);
    issue_ranking.prefer_candidate_above(MIN_INVOICE_DATE_PROBABILITY);
    invoice.invoice_date = build_field(layout, dates, &issue_ranking, |date| date.resolve(order));

    let mut due_ranking = Ranking::from_probabilities(&score(ScoredField::DueDate), get_date);
    due_ranking.promote(|choice| {
        choice
            .index
            .is_none_or(|index| Some(get_date(index)) >= invoice.invoice_date.value)
    });
    invoice.due_date = build_field(layout, dates, &due_ranking, |date| date.resolve(order));
}

/// Moves the probability of the credited invoice's date to the date of the credit note itself.
fn prefer_credit_note_date(dates: &[Candidate<PrintedDate>], probabilities: &mut [f32]) {
    let has_label =
        |index: usize, concept| dates[index].labels.get_primary().concepts.contains(concept);
    let is_own = |&index: &usize| {
        has_label(index, Concept::CreditNote) && !has_label(index, Concept::Invoice)
    };
    let Some(own_index) = (0..dates.len()).find(is_own) else {
        return;
    };
    for index in (0..dates.len()).filter(|&index| has_label(index, Concept::Invoice)) {
        probabilities[own_index] += std::mem::take(&mut probabilities[index]);
    }
}
