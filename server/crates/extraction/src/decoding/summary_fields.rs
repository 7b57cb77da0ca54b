//! Writes the chosen amounts, with their tax lines and line items, into the invoice.

use super::amounts::{Summary, Sums, collect_adjustment_rows};
use super::line_items::reconcile_lines;
use super::ranking::build_field;
use super::tax_lines::build_tax_lines;
use crate::candidates::{Amount, AmountRole, Candidate, from_cents};
use crate::table::Table;
use crate::titles::has_credit_note_title;
use crate::{Analysis, ExtractedInvoice, Field};

/// Writes the amounts, tax lines and line items, negated for a credit note.
pub fn write_summary(
    invoice: &mut ExtractedInvoice,
    analysis: &Analysis,
    table: &Table,
    summary: &Summary,
) {
    let (layout, amounts) = (&analysis.layout, &analysis.candidates.amounts);
    let [subtotal, tax, total] =
        [&summary.subtotal, &summary.tax, &summary.total].map(|ranking| ranking.get_best().index);
    let sign =
        if total.is_some_and(|index| is_refund(amounts, index)) || has_credit_note_title(layout) {
            -1
        } else {
            1
        };
    let read_value = |amount: &Amount| from_cents(sign * amount.cents);
    invoice.subtotal = build_field(layout, amounts, &summary.subtotal, read_value);
    invoice.tax = build_field(layout, amounts, &summary.tax, read_value);
    invoice.total = build_field(layout, amounts, &summary.total, read_value);

    let get_cents = |index: Option<usize>| index.map(|index| amounts[index].value.cents);
    if let Some(tax) = tax {
        invoice.tax_lines = build_tax_lines(layout, amounts, tax, get_cents(subtotal), sign);
    }
    let Some(total) = total else {
        invoice.line_items = table.select_items(invoice.subtotal.value.as_slice());
        return;
    };
    let sums = Sums {
        subtotal: get_cents(subtotal),
        tax: get_cents(tax).unwrap_or_default(),
        total: amounts[total].value.cents,
    };
    let summary_rows = collect_adjustment_rows(amounts, table, subtotal, total);
    let rows_after_items = collect_adjustment_rows(amounts, table, None, total);
    let lines = reconcile_lines(table, sums, &summary_rows, &rows_after_items);
    if !lines.has_subtotal {
        invoice.subtotal = Field {
            confidence: invoice.subtotal.confidence,
            ..Default::default()
        };
    }
    invoice.line_items = lines.build_line_items(amounts, sign);
}

/// A bill also shows its total as a negative payment or debit, and a refund as a positive one. So a
/// refund has a negative copy that is no payment, and no positive copy that is labelled a total.
fn is_refund(amounts: &[Candidate<Amount>], total_index: usize) -> bool {
    let copies = || {
        let values = amounts.iter().map(|other| &other.value);
        values.filter(|other| {
            other.cents == amounts[total_index].value.cents && other.role != AmountRole::Payment
        })
    };
    let is_sum = |copy: &&Amount| copy.role.is_total() || copy.role == AmountRole::Subtotal;
    let total = &amounts[total_index].value;
    let is_negative = copies().filter(is_sum).any(Amount::is_negative)
        || (total.is_negative() && total.role != AmountRole::Payment);
    is_negative && copies().filter(is_sum).all(Amount::is_negative)
}
