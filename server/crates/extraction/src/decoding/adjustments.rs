//! Finds the printed shipping, discount, tip and rounding rows that explain a difference.

use std::ops::Range;

use crate::candidates::{Amount, AmountRole, Candidate, Cents, TOLERANCE};

const MAX_ROW_COUNT: usize = 6;

#[derive(Debug, Clone, Copy)]
pub struct Adjustment {
    /// Index into the amount candidates.
    pub index: usize,
    /// Positive when it increases the magnitude of the total.
    pub cents: Cents,
}

/// Adjustments whose sum is within `TOLERANCE` of a difference.
#[derive(Debug, Clone, Default)]
pub struct Explanation {
    pub adjustments: Vec<Adjustment>,
    pub remainder: Cents,
}

/// The rows that may be adjustments, each with its possible signed values.
pub struct AdjustmentRows {
    rows: Vec<Vec<Adjustment>>,
    /// The sum of each combination of rows, in ascending order.
    reachable_sums: Vec<Cents>,
}

impl AdjustmentRows {
    /// Collects the labelled adjustments outside `item_rows`, and any labelled amount in
    /// `summary_rows`, which lie between the first sum and `total`.
    pub fn collect(
        amounts: &[Candidate<Amount>],
        total: &Candidate<Amount>,
        item_rows: &Range<usize>,
        summary_rows: &Range<usize>,
    ) -> Self {
        let ends_row = |index: usize| {
            amounts
                .get(index + 1)
                .is_none_or(|next| next.span.get_row_index() != amounts[index].span.get_row_index())
        };
        let mut indices: Vec<usize> = (0..amounts.len())
            .filter(|&index| {
                let Candidate {
                    value,
                    span,
                    labels,
                } = &amounts[index];
                let is_in_summary = summary_rows.contains(&span.get_row_index());
                let has_role = value.role.is_adjustment()
                    && (is_in_summary || !item_rows.contains(&span.get_row_index()));
                let is_other_row =
                    matches!(value.role, AmountRole::Unknown | AmountRole::Unrelated)
                        && is_in_summary
                        && labels.left.exists()
                        && !amounts[index].is_earlier_balance();
                let is_group_total = is_in_summary && amounts[index].is_group_total();
                value.is_printed()
                    && value.cents > 0
                    && (has_role || is_group_total || (is_other_row && ends_row(index)))
            })
            .collect();
        indices.sort_by_key(|&index| {
            amounts[index]
                .span
                .get_row_index()
                .abs_diff(total.span.get_row_index())
        });
        indices.truncate(MAX_ROW_COUNT);
        indices.sort_unstable();
        let rows: Vec<Vec<Adjustment>> = indices
            .into_iter()
            .map(|index| list_signed_values(index, &amounts[index].value, &total.value))
            .collect();
        Self {
            reachable_sums: list_reachable_sums(&rows),
            rows,
        }
    }

    /// Returns the most exact, and then the shortest, explanation of `difference`.
    pub fn explain(&self, difference: Cents) -> Option<Explanation> {
        let index = self
            .reachable_sums
            .partition_point(|&sum| sum < difference - TOLERANCE);
        self.reachable_sums
            .get(index)
            .filter(|&&sum| sum <= difference + TOLERANCE)?;
        search_rows(&self.rows, difference)
    }
}

fn list_signed_values(index: usize, amount: &Amount, total: &Amount) -> Vec<Adjustment> {
    let signs: &[Cents] = match amount.role {
        AmountRole::Discount => &[-1],
        AmountRole::Surcharge if amount.is_negative() == total.is_negative() => &[1],
        _ if amount.is_negative() && !total.is_negative() => &[-1],
        _ => &[1, -1],
    };
    signs
        .iter()
        .map(|sign| Adjustment {
            index,
            cents: sign * amount.cents,
        })
        .collect()
}

fn list_reachable_sums(rows: &[Vec<Adjustment>]) -> Vec<Cents> {
    let mut sums = vec![0];
    for row in rows {
        let with_row: Vec<Cents> = row
            .iter()
            .flat_map(|adjustment| sums.iter().map(|sum| sum + adjustment.cents))
            .collect();
        sums.extend(with_row);
    }
    sums.sort_unstable();
    sums
}

fn search_rows(rows: &[Vec<Adjustment>], difference: Cents) -> Option<Explanation> {
    let Some((row, earlier_rows)) = rows.split_last().filter(|_| difference != 0) else {
        return (difference.abs() <= TOLERANCE).then(|| Explanation {
            adjustments: Vec::new(),
            remainder: difference,
        });
    };
    let with_row = row.iter().filter_map(|&adjustment| {
        let mut explanation = search_rows(earlier_rows, difference - adjustment.cents)?;
        explanation.adjustments.push(adjustment);
        Some(explanation)
    });
    let explanations = with_row.chain(search_rows(earlier_rows, difference));
    explanations
        .min_by_key(|explanation| (explanation.remainder.abs(), explanation.adjustments.len()))
}
