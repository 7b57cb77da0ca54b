//! Finds the pages that are copies, such as the duplicate that follows an original.

use std::collections::HashMap;

use super::grid::Grid;

/// Sets the probability of each figure to 0 on a page that repeats all its figures, with a sum.
pub fn exclude_copies(grid: &Grid, probabilities: &mut [f32]) {
    let get_page_index = |row_index: usize| grid.layout.rows[row_index].page_index;
    let repeated_shares = measure_repetition(grid);
    let mut is_copy = vec![false; repeated_shares.len()];
    for row_index in (0..grid.profiles.len()).filter(|&index| grid.profiles[index].is_sum()) {
        is_copy[get_page_index(row_index)] = repeated_shares[get_page_index(row_index)] == 1.0;
    }
    for (figure, probability) in grid.figures.iter().zip(probabilities) {
        if is_copy[get_page_index(figure.row_index)] {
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
