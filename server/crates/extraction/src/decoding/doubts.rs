//! Lowers confidences for the doubts that the models cannot see.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::amounts::Summary;
use crate::candidates::{Amount, AmountRole, Candidate, TOLERANCE, iter_cash_payments, to_cents};
use crate::layout::Layout;
use crate::titles::has_ambiguous_sign;
use crate::values::{DateOrder, PrintedDate};
use crate::vocabulary::Concept;
use crate::{Analysis, ExtractedInvoice, Field};

/// The confidence of a value that always needs review.
pub const DOUBTFUL_CONFIDENCE: f32 = 0.5;
/// The other reading of an ambiguous date is offered unless the order is this certain.
const CERTAIN_ORDER_PROBABILITY: f32 = 0.995;

/// In amounts after the total.
const MAX_RIVAL_DISTANCE: usize = 5;

pub fn apply_doubts(invoice: &mut ExtractedInvoice, analysis: &Analysis, summary: &Summary) {
    cap_if_absent(&mut invoice.vendor_name);
    cap_if_absent(&mut invoice.invoice_date);
    cap_if_absent(&mut invoice.total);
    apply_order_doubt(&mut invoice.invoice_date, analysis);
    apply_order_doubt(&mut invoice.due_date, analysis);
    apply_reading_doubts(invoice, analysis);
    let is_negative = invoice
        .total
        .value
        .is_some_and(|total| total.is_sign_negative());
    if let Some(index) = summary.total.get_best().index
        && (is_total_doubtful(&analysis.candidates.amounts, index)
            || has_doubtful_sign(analysis, index, is_negative))
    {
        invoice.total.confidence = invoice.total.confidence.min(DOUBTFUL_CONFIDENCE);
    }
}

fn is_total_doubtful(amounts: &[Candidate<Amount>], index: usize) -> bool {
    let total = &amounts[index].value;
    let is_rounded = total.number.value.normalize().scale() > 2;
    is_rounded
        || has_larger_amount_due(amounts, index)
        || has_later_discount(amounts, index)
        || contradicts_change(amounts, total)
}

/// A dash before a total can be a dot leader or a smudge, unless another sum is negative too.
/// Without a dash, only the title gives the sign.
fn has_doubtful_sign(analysis: &Analysis, index: usize, is_negative: bool) -> bool {
    let amounts = &analysis.candidates.amounts;
    let total = &amounts[index].value;
    if !is_negative || !total.is_negative() {
        return has_ambiguous_sign(&analysis.layout);
    }
    let confirms_sign = |(other_index, other): (usize, &Candidate<Amount>)| {
        let Amount { cents, role, .. } = other.value;
        let is_sum = matches!(
            role,
            AmountRole::Subtotal | AmountRole::Net | AmountRole::Tax
        ) || (cents == total.cents && role != AmountRole::Payment);
        other_index != index && is_sum && other.value.is_negative()
    };
    total.role != AmountRole::Payment
        && amounts.len() > 1
        && !amounts.iter().enumerate().any(confirms_sign)
}

/// Whether more is payable than the total at `index`, without an earlier balance to explain it.
fn has_larger_amount_due(amounts: &[Candidate<Amount>], index: usize) -> bool {
    let total = &amounts[index].value;
    let is_rival = |other: &Candidate<Amount>| {
        let excess = other.value.cents - total.cents;
        let is_explained = amounts
            .iter()
            .any(|row| row.value.role == AmountRole::Unrelated && row.value.cents == excess);
        let is_conditional = other
            .labels
            .get_primary()
            .concepts
            .contains(Concept::Including);
        other.value.role == AmountRole::AmountDue
            && other.value.number.is_monetary()
            && excess > 0
            && other.value.number.currency == total.number.currency
            && !is_explained
            && !is_conditional
    };
    amounts[index..]
        .iter()
        .take(MAX_RIVAL_DISTANCE)
        .any(is_rival)
}

/// Whether an unconditional discount follows the total at `index` and leads to another total.
fn has_later_discount(amounts: &[Candidate<Amount>], index: usize) -> bool {
    use Concept::*;
    let [total, discount, reduced, ..] = &amounts[index..] else {
        return false;
    };
    discount.value.role == AmountRole::Discount
        && !discount
            .labels
            .left
            .concepts
            .contains_any(&[Terms, Due, Deadline, Days, Payment])
        && reduced.value.role.is_total()
        && reduced.value.cents < total.value.cents
        && reduced.value.cents == total.value.cents - discount.value.cents
}

/// Whether the cash less the change is another amount that is near `total` or is labelled a total.
fn contradicts_change(amounts: &[Candidate<Amount>], total: &Amount) -> bool {
    iter_cash_payments(amounts).any(|paid| {
        let is_other_total = amounts
            .iter()
            .any(|other| other.value.role.is_total() && other.value.cents == paid);
        paid > 0
            && paid != total.cents
            && (is_other_total || (paid - total.cents).abs() <= TOLERANCE)
    })
}

fn cap_if_absent<T>(field: &mut Field<T>) {
    if field.value.is_none() {
        field.confidence = field.confidence.min(DOUBTFUL_CONFIDENCE);
    }
}

/// Lowers the confidence of an ambiguous date and offers its other reading.
fn apply_order_doubt(field: &mut Field<NaiveDate>, analysis: &Analysis) {
    let order = analysis.date_order.order;
    let dates = analysis
        .candidates
        .dates
        .iter()
        .map(|candidate| candidate.value);
    // One unambiguous occurrence confirms the value.
    let occurrence = dates
        .filter(|date| Some(date.resolve(order)) == field.value)
        .min_by_key(PrintedDate::is_ambiguous);
    let Some(date) = occurrence.filter(PrintedDate::is_ambiguous) else {
        return;
    };
    field.confidence *= analysis.date_order.probability;
    if analysis.date_order.probability < CERTAIN_ORDER_PROBABILITY {
        let other_reading = date.resolve(match order {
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
    if !is_total_confirmed(invoice) {
        for field in [&mut invoice.tax, &mut invoice.total] {
            let cents = field.value.map(|value| to_cents(value.abs()));
            field.confidence *= compute_legibility(layout, &candidates.amounts, |amount| {
                Some(amount.cents) == cents
            });
        }
    }
}

fn is_total_confirmed(invoice: &ExtractedInvoice) -> bool {
    let tax = invoice.tax.value.unwrap_or_default();
    let line_sum: Decimal = invoice.line_items.iter().map(|line| line.amount).sum();
    let sums = [
        invoice.subtotal.value.map(|subtotal| subtotal + tax),
        Some(line_sum),
        Some(line_sum + tax),
    ];
    sums.contains(&invoice.total.value)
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
