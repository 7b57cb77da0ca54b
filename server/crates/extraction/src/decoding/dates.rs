//! Chooses the invoice date and the due date.

use super::ranking::{Ranking, build_field};
use crate::scoring::ScoredField;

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

    let mut issue_ranking = Ranking::from_probabilities(&score(ScoredField::InvoiceDate), get_date);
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
