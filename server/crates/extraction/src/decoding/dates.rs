//! Chooses the invoice date and the due date.

use chrono::NaiveDate;

use super::ranking::{Ranking, build_field};
use crate::scoring::ScoredField;
use crate::values::{DateOrder, find_dates};
use crate::{Analysis, ExtractedInvoice, Field};

/// Nearly every invoice has a date, so an uncertain one is more useful than none.
const MIN_INVOICE_DATE_PROBABILITY: f32 = 0.1;
/// The other reading of an ambiguous date is offered unless the order is this certain.
const CERTAIN_ORDER_PROBABILITY: f32 = 0.995;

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

/// Lowers the confidence of an ambiguous date and offers its other reading.
pub fn apply_order_doubt(field: &mut Field<NaiveDate>, analysis: &Analysis) {
    let printed_dates = find_dates(field.printed_text.as_deref().unwrap_or_default());
    let Some((_, date)) = printed_dates
        .first()
        .filter(|(_, date)| date.is_ambiguous())
    else {
        return;
    };
    field.confidence *= analysis.date_order.probability;
    if analysis.date_order.probability < CERTAIN_ORDER_PROBABILITY {
        let other_reading = date.resolve(match analysis.date_order.order {
            DateOrder::DayFirst => DateOrder::MonthFirst,
            DateOrder::MonthFirst => DateOrder::DayFirst,
        });
        field
            .alternative_values
            .retain(|&value| value != other_reading);
        field.alternative_values.insert(0, other_reading);
    }
}
