//! Lowers confidences for the doubts that the models cannot see.

use chrono::NaiveDate;

use super::amounts::Summary;
use crate::candidates::{Candidate, to_cents};
use crate::layout::Layout;
use crate::values::{DateOrder, find_dates};
use crate::{Analysis, ExtractedInvoice, Field};

/// The confidence of a value that always needs review.
pub const DOUBTFUL_CONFIDENCE: f32 = 0.5;
/// The other reading of an ambiguous date is offered unless the order is this certain.
const CERTAIN_ORDER_PROBABILITY: f32 = 0.995;

pub fn apply_doubts(invoice: &mut ExtractedInvoice, analysis: &Analysis, summary: &Summary) {
    cap_if_absent(&mut invoice.vendor_name);
    cap_if_absent(&mut invoice.invoice_date);
    cap_if_absent(&mut invoice.total);
    apply_order_doubt(&mut invoice.invoice_date, analysis);
    apply_order_doubt(&mut invoice.due_date, analysis);
    apply_reading_doubts(invoice, analysis);
    let total = summary
        .total
        .get_best()
        .index
        .map(|index| &analysis.candidates.amounts[index].value);
    let is_rounded = total.is_some_and(|total| total.number.value.normalize().scale() > 2);
    if is_rounded {
        invoice.total.confidence = invoice.total.confidence.min(DOUBTFUL_CONFIDENCE);
    }
}

fn cap_if_absent<T>(field: &mut Field<T>) {
    if field.value.is_none() {
        field.confidence = field.confidence.min(DOUBTFUL_CONFIDENCE);
    }
}

/// Lowers the confidence of an ambiguous date and offers its other reading.
fn apply_order_doubt(field: &mut Field<NaiveDate>, analysis: &Analysis) {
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

/// Accounts for OCR having misread a character. Amounts that add up confirm each other.
fn apply_reading_doubts(invoice: &mut ExtractedInvoice, analysis: &Analysis) {
    let Analysis {
        layout,
        candidates,
        date_order,
        ..
    } = analysis;
    for field in [&mut invoice.invoice_date, &mut invoice.due_date] {
        field.confidence *= compute_legibility(layout, &candidates.dates, |date| {
            Some(date.resolve(date_order.order)) == field.value
        });
    }
    let number = &mut invoice.invoice_number;
    number.confidence *= compute_legibility(layout, &candidates.identifiers, |text| {
        Some(text) == number.value.as_ref()
    });
    let sum = invoice
        .subtotal
        .value
        .map(|subtotal| subtotal + invoice.tax.value.unwrap_or_default());
    if sum != invoice.total.value {
        for field in [&mut invoice.tax, &mut invoice.total] {
            let cents = field.value.map(|value| to_cents(value.abs()));
            field.confidence *= compute_legibility(layout, &candidates.amounts, |amount| {
                Some(amount.cents) == cents
            });
        }
    }
}

/// Returns the probability that at least one occurrence of a value, if it has any, is read right.
fn compute_legibility<T>(
    layout: &Layout,
    candidates: &[Candidate<T>],
    is_occurrence: impl Fn(&T) -> bool,
) -> f32 {
    let occurrences = candidates
        .iter()
        .filter(|candidate| is_occurrence(&candidate.value));
    let doubts = occurrences.map(|candidate| 1.0 - candidate.span.get_confidence(layout));
    1.0 - doubts
        .reduce(|product, doubt| product * doubt)
        .unwrap_or_default()
}
