//! Finds the pages that are copies, such as the duplicate that follows an original.

use std::collections::HashMap;

use super::grid::Grid;

/// Sets the probability of each figure to 0 on the last pages if they only repeat earlier ones,
/// together with a total.
pub fn exclude_copies(grid: &Grid, probabilities: &mut [f32]) {
    let get_page_index = |row_index: usize| grid.layout.rows[row_index].page_index;
    let last_original_index = measure_repetition(grid)
        .iter()
        .rposition(|&share| share < 1.0);
    let is_repeated = |row_index: usize| Some(get_page_index(row_index)) > last_original_index;
    let repeats_total = (grid.figures.iter()).any(|figure| {
        is_repeated(figure.row_index) && grid.profiles[figure.row_index].role.is_total()
    });
    for (figure, probability) in grid.figures.iter().zip(probabilities) {
        if repeats_total && is_repeated(figure.row_index) {
            *probability = 0.0;
        }
    }
}

/// Returns for each page the share of its figures that an earlier page has in the same row.
pub fn measure_repetition(grid: &Grid) -> Vec<f32> {
    let rows = &grid.layout.rows;
    let mut first_pages = HashMap::new();
    let mut counts = vec![(0.0, 0.0); grid.layout.pages.len()];
    for figure in &grid.figures {
        let row = &rows[figure.row_index];
        let key = (figure.number.value, row.segments[0].text.as_str());
        let first_page = *first_pages.entry(key).or_insert(row.page_index);
        counts[row.page_index].0 += f32::from(first_page < row.page_index);
        counts[row.page_index].1 += 1.0;
    }
    counts
        .iter()
        .map(|(repeated_count, count)| repeated_count / count)
        .collect()
}
