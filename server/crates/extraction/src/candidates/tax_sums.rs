//! Sums of printed tax rows, for documents that print each rate's tax but not their sum.

use super::{Amount, AmountRole, Candidate};
use crate::layout::{Layout, compute_horizontal_overlap};
use crate::tax_rates::find_row_rate;
use crate::vocabulary::Concept;

const MAX_ROW_DISTANCE: usize = 3;
/// A tax base can stand between two taxes of one row.
const MAX_ROW_PART_DISTANCE: usize = 2;
const MAX_PART_COUNT: usize = 6;
const MAX_SUM_COUNT: usize = 40;

pub fn build_tax_sums(layout: &Layout, amounts: &[Candidate<Amount>]) -> Vec<Candidate<Amount>> {
    let part_indices: Vec<usize> = (0..amounts.len())
        .filter(|&index| is_tax_part(layout, amounts, index))
        .collect();
    let mut sums = Vec::new();
    // The last rows come first, since the limit should cut the item table and not the summary.
    for (position, &last_index) in part_indices.iter().enumerate().rev() {
        let mut column = vec![last_index];
        for &index in part_indices[..position].iter().rev() {
            if column.len() < MAX_PART_COUNT
                && is_next_part(layout, &amounts[index], &amounts[column[0]])
            {
                column.insert(0, index);
                sums.push(build_sum(amounts, column.clone()));
            }
        }
        let row_index = amounts[last_index].span.get_row_index();
        let earlier_in_row = (part_indices[..position].iter().rev())
            .take_while(|&&index| amounts[index].span.get_row_index() == row_index);
        for &index in earlier_in_row.take(MAX_ROW_PART_DISTANCE) {
            sums.push(build_sum(amounts, vec![index, last_index]));
        }
        if amounts[last_index].value.role == AmountRole::Withholding {
            sums.push(build_sum(amounts, vec![last_index]));
        }
    }
    sums.truncate(MAX_SUM_COUNT);
    // A hotel bill spreads its tax rows among the charges of each night.
    let labelled_indices: Vec<usize> = part_indices
        .into_iter()
        .filter(|&index| {
            amounts[index].labels.left.role == AmountRole::Tax
                && amounts[index].labels.left.skipped_count == 0
        })
        .collect();
    if labelled_indices.len() > 1
        && sums
            .iter()
            .all(|sum| sum.value.part_indices != labelled_indices)
    {
        sums.push(build_sum(amounts, labelled_indices));
    }
    sums
}

fn is_tax_part(layout: &Layout, amounts: &[Candidate<Amount>], index: usize) -> bool {
    let Candidate {
        value,
        labels,
        span,
    } = &amounts[index];
    let row = &layout.rows[span.get_row_index()];
    let has_tax_label = matches!(value.role, AmountRole::Tax | AmountRole::Withholding)
        || labels.above.role == AmountRole::Tax
        || (labels.left.concepts.contains(Concept::Tax)
            && row
                .iter_tokens()
                .any(|token| token.get_percentage().is_some())
            && labels.left.skipped_count == 0);
    let has_rate =
        || value.role != AmountRole::Discount && find_row_rate(layout, amounts, index).is_some();
    value.cents > 0 && (has_tax_label || has_rate())
}

fn is_next_part(layout: &Layout, upper: &Candidate<Amount>, lower: &Candidate<Amount>) -> bool {
    let row_distance = lower.span.get_row_index() - upper.span.get_row_index();
    let (upper_bounds, lower_bounds) =
        (upper.span.get_bounds(layout), lower.span.get_bounds(layout));
    (1..=MAX_ROW_DISTANCE).contains(&row_distance)
        && compute_horizontal_overlap(&upper_bounds, &lower_bounds) > -upper_bounds.height()
}

fn build_sum(amounts: &[Candidate<Amount>], part_indices: Vec<usize>) -> Candidate<Amount> {
    let cents = part_indices
        .iter()
        .map(|&index| amounts[index].value.get_tax_cents())
        .sum();
    let mut sum = amounts[part_indices[0]].clone();
    sum.value = Amount {
        cents,
        part_indices,
        ..sum.value
    };
    sum
}
