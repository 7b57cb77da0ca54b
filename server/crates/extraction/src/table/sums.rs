//! Finds the figures that are sums of consecutive figures in a column, and their terms.

use std::collections::HashMap;
use std::iter::successors;

use super::grid::{Figure, Grid};
use crate::candidates::{Cents, to_cents};
use crate::vocabulary::Concept;

/// Bounds the work for each figure.
const MAX_TERM_COUNT: usize = 60;
const MAX_PART_COUNT: usize = 8;

#[derive(Clone, Copy, Default)]
pub struct SumEvidence {
    /// The length of the longest run with this figure whose sum is printed further down.
    pub run_length: usize,
    /// The same for a run whose sum is labelled as a subtotal or a total.
    pub labelled_run_length: usize,
    /// The count of figures directly above whose sum this figure is.
    pub preceding_term_count: usize,
    /// The count of figures directly below whose sum this figure is.
    pub following_term_count: usize,
    /// Whether this figure is one of at least two terms that follow their sum.
    pub is_part_of_preceding: bool,
    pub later_occurrence_count: usize,
    pub earlier_occurrence_count: usize,
}

/// The last rows that print one magnitude.
#[derive(Default)]
struct Occurrences {
    count: usize,
    last_row: usize,
    last_sum_row: usize,
}

/// Returns the evidence for each of `grid.figures`.
pub fn collect_sum_evidence(grid: &Grid) -> Vec<SumEvidence> {
    let cents: Vec<Cents> = grid
        .figures
        .iter()
        .map(|figure| to_cents(figure.number.value))
        .collect();
    let mut evidence = vec![SumEvidence::default(); cents.len()];
    let mut occurrences: HashMap<Cents, Occurrences> = HashMap::new();
    for (index, figure) in grid.figures.iter().enumerate() {
        let entry = occurrences.entry(cents[index].abs()).or_default();
        evidence[index].earlier_occurrence_count = entry.count;
        entry.count += 1;
        entry.last_row = figure.row_index;
        if grid.profiles[figure.row_index].is_sum() {
            entry.last_sum_row = figure.row_index;
        }
    }
    for index in 0..cents.len() {
        evidence[index].later_occurrence_count =
            occurrences[&cents[index].abs()].count - evidence[index].earlier_occurrence_count - 1;
        mark_adjacent_terms(grid, &cents, index, &mut evidence);
        mark_runs(grid, &cents, index, &occurrences, &mut evidence);
    }
    evidence
}

fn iter_column(
    grid: &Grid,
    start: Option<usize>,
    step: fn(&Figure) -> Option<usize>,
) -> impl Iterator<Item = usize> {
    successors(start, move |&index| step(&grid.figures[index])).take(MAX_TERM_COUNT)
}

/// Returns the length of the longest prefix of `terms` whose sum is accepted.
fn measure_run(terms: &[usize], cents: &[Cents], is_accepted: impl Fn(Cents) -> bool) -> usize {
    let mut sum = 0;
    let mut length = 0;
    for (position, &index) in terms.iter().enumerate() {
        sum += cents[index];
        if sum != 0 && is_accepted(sum.abs()) {
            length = position + 1;
        }
    }
    length
}

fn mark_adjacent_terms(grid: &Grid, cents: &[Cents], index: usize, evidence: &mut [SumEvidence]) {
    let figure = &grid.figures[index];
    let is_own_value = |sum| sum == cents[index].abs();
    let above: Vec<usize> = iter_column(grid, figure.above, |figure| figure.above).collect();
    let below: Vec<usize> = iter_column(grid, figure.below, |figure| figure.below)
        .take(MAX_PART_COUNT)
        .collect();
    let part_count = measure_run(&below, cents, is_own_value);
    evidence[index].preceding_term_count = measure_run(&above, cents, is_own_value);
    evidence[index].following_term_count = part_count;
    if part_count > 1 {
        below[..part_count]
            .iter()
            .for_each(|&part| evidence[part].is_part_of_preceding = true);
    }
}

/// Marks the longest runs that end at `end`. Sums and carried-forward rows are not terms.
fn mark_runs(
    grid: &Grid,
    cents: &[Cents],
    end: usize,
    occurrences: &HashMap<Cents, Occurrences>,
    evidence: &mut [SumEvidence],
) {
    let is_term = |&index: &usize| {
        let row_index = grid.figures[index].row_index;
        !grid.profiles[row_index].is_sum()
            && !grid.layout.rows[row_index]
                .concepts
                .contains(Concept::CarriedForward)
    };
    if !is_term(&end) {
        return;
    }
    let terms: Vec<usize> = iter_column(grid, Some(end), |figure| figure.above)
        .filter(is_term)
        .collect();
    let end_row = grid.figures[end].row_index;
    let measure = |get_row: fn(&Occurrences) -> usize| {
        measure_run(&terms, cents, |sum| {
            occurrences
                .get(&sum)
                .is_some_and(|found| get_row(found) > end_row)
        })
    };
    let length = measure(|found| found.last_row);
    for &term in &terms[..length] {
        evidence[term].run_length = evidence[term].run_length.max(length);
    }
    let length = measure(|found| found.last_sum_row);
    for &term in &terms[..length] {
        evidence[term].labelled_run_length = evidence[term].labelled_run_length.max(length);
    }
}
