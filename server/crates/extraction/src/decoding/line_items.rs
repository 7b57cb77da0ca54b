//! Selects the reading of the table, and the adjustments, that lead to the chosen total.

use rust_decimal::Decimal;

use super::adjustments::{Adjustment, AdjustmentRows, Explanation};
use super::amounts::Sums;
use crate::candidates::{Amount, Candidate, Cents, from_cents, to_cents};
use crate::table::Table;
use crate::{LineItem, LineItemKind};

pub struct Lines {
    /// Signed as printed.
    items: Vec<LineItem>,
    /// Rows below the table that the subtotal includes.
    subtotal_rows: Vec<Adjustment>,
    adjustments: Vec<Adjustment>,
    /// `false` when the lines include tax, or when no subtotal is printed.
    pub has_subtotal: bool,
}

/// `summary_rows` lie below the subtotal and `rows_after_items` below the table.
pub fn reconcile_lines(
    table: &Table,
    sums: Sums,
    summary_rows: &AdjustmentRows,
    rows_after_items: &AdjustmentRows,
) -> Lines {
    let explain = |rows: &AdjustmentRows, difference: Cents| {
        rows.explain(difference)
            .map(|explanation: Explanation| explanation.adjustments)
    };
    let taxed_adjustments = sums
        .subtotal
        .and_then(|subtotal| explain(summary_rows, sums.total - subtotal - sums.tax));
    let untaxed_adjustments = sums
        .subtotal
        .and_then(|subtotal| explain(summary_rows, sums.total - subtotal));
    let is_tax_included = taxed_adjustments.is_none() && untaxed_adjustments.is_some();
    let adjustments = taxed_adjustments
        .or(untaxed_adjustments)
        .unwrap_or_default();

    let mut lines = Lines {
        items: Vec::new(),
        subtotal_rows: Vec::new(),
        adjustments,
        has_subtotal: sums.subtotal.is_some() && !is_tax_included,
    };
    let mut explained_sum = None;
    for (item_sum, _) in table
        .list_sums()
        .into_iter()
        .filter(|(sum, _)| !sum.is_zero())
    {
        let cents = to_cents(item_sum).abs();
        let is_new = |rows: &Vec<Adjustment>| {
            rows.iter().all(|row| {
                lines
                    .adjustments
                    .iter()
                    .all(|other| other.index != row.index)
            })
        };
        if let Some(rows) = sums
            .subtotal
            .and_then(|subtotal| explain(rows_after_items, subtotal - cents))
            .filter(is_new)
        {
            lines.subtotal_rows = rows;
        } else if let Some(rows) = explain(rows_after_items, sums.total - cents)
            .or_else(|| explain(rows_after_items, sums.total - sums.tax - cents))
        {
            lines.adjustments = rows;
            lines.has_subtotal = false;
        } else {
            continue;
        }
        explained_sum = Some(item_sum);
        break;
    }
    lines.items = table.select_items(explained_sum.as_slice());
    lines
}

impl Lines {
    /// Returns all lines, with the `sign` of the total.
    pub fn build_line_items(self, amounts: &[Candidate<Amount>], sign: Cents) -> Vec<LineItem> {
        let mut items = self.items;
        let item_sum: Decimal = items.iter().map(|item| item.amount).sum();
        if sign < 0 && item_sum > Decimal::ZERO {
            items.iter_mut().for_each(negate_item);
        }
        let build_line = |kind, row: &Adjustment| LineItem {
            kind,
            description: amounts[row.index]
                .labels
                .get_primary()
                .text
                .trim_end_matches([':', ' '])
                .to_owned(),
            quantity: None,
            unit_price: None,
            amount: from_cents(sign * row.cents),
        };
        items.extend(
            self.subtotal_rows
                .iter()
                .map(|row| build_line(LineItemKind::Item, row)),
        );
        items.extend(
            self.adjustments
                .iter()
                .map(|row| build_line(LineItemKind::Adjustment, row)),
        );
        items
    }
}

fn negate_item(item: &mut LineItem) {
    item.amount = Decimal::ZERO - item.amount;
    item.unit_price = item.unit_price.map(|price| Decimal::ZERO - price);
}
