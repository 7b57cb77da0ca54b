//! The tokens around each item's amount, which can be its description, quantity or unit price.

use super::grid::Grid;
use crate::candidates::AmountRole;
use crate::layout::{Segment, Token};
use crate::vocabulary::Concept;

const MAX_ROWS_ABOVE: isize = 5;
const MAX_ROWS_BELOW: isize = 5;
/// Bounds the work for each row.
const MAX_ROW_TOKEN_COUNT: usize = 48;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum CellRole {
    Other,
    /// The name of the item, which can wrap.
    Title,
    /// A further line about the item, such as its period.
    Detail,
    Quantity,
    UnitPrice,
}

impl CellRole {
    pub const ALL: [Self; 5] = [
        Self::Other,
        Self::Title,
        Self::Detail,
        Self::Quantity,
        Self::UnitPrice,
    ];
}

/// A token paired with an item. A token between two amounts is paired with both items.
#[derive(Clone, Copy)]
pub struct Cell<'a> {
    pub item_index: usize,
    pub row_index: usize,
    pub segment: &'a Segment,
    pub token_index: usize,
}

impl<'a> Cell<'a> {
    pub fn get_token(&self) -> &'a Token {
        &self.segment.tokens[self.token_index]
    }
}

/// `figure_indices` holds the amount of each item, in distinct rows and in reading order.
/// The cells are ordered by item, then in reading order.
pub fn list_cells<'a>(grid: &Grid<'a>, figure_indices: &[usize]) -> Vec<Cell<'a>> {
    let amount_rows: Vec<usize> = figure_indices
        .iter()
        .map(|&index| grid.figures[index].row_index)
        .collect();
    let mut cells = Vec::new();
    for (item_index, &amount_row) in amount_rows.iter().enumerate() {
        let find_free_row = |offset: isize| {
            let row_index = grid.find_nearby_row(amount_row, offset)?;
            let is_free = amount_rows.binary_search(&row_index).is_err()
                && can_continue_item(grid, row_index, amount_row);
            is_free.then_some(row_index)
        };
        let first_row = (1..=MAX_ROWS_ABOVE)
            .map_while(|offset| find_free_row(-offset))
            .last();
        let last_row = (1..=MAX_ROWS_BELOW).map_while(find_free_row).last();
        for row_index in first_row.unwrap_or(amount_row)..=last_row.unwrap_or(amount_row) {
            let row_cells = grid.layout.rows[row_index]
                .segments
                .iter()
                .flat_map(|segment| {
                    (0..segment.tokens.len()).map(move |token_index| Cell {
                        item_index,
                        row_index,
                        segment,
                        token_index,
                    })
                });
            let amount = grid.figures[figure_indices[item_index]].token;
            cells.extend(
                row_cells
                    .filter(|cell| !std::ptr::eq(cell.get_token(), amount))
                    .take(MAX_ROW_TOKEN_COUNT),
            );
        }
    }
    cells
}

/// A sum, a tax or a payment is no part of an item, nor is a heading such as "Details" beside an item with a name.
fn can_continue_item(grid: &Grid, row_index: usize, amount_row: usize) -> bool {
    let (profile, concepts) = (
        &grid.profiles[row_index],
        grid.layout.rows[row_index].concepts,
    );
    let is_tax = profile.role == AmountRole::Tax && profile.unknown_word_count == 0;
    let is_sum = profile.money_count > 0
        && (profile.is_sum()
            || is_tax
            || profile.is_settlement()
            || concepts.contains(Concept::CarriedForward));
    let is_heading = concepts == Concept::Description.into()
        && profile.unknown_word_count + profile.number_count == 0;
    let has_name = grid.profiles[amount_row].unknown_word_count > 0;
    !(is_sum || (is_heading && has_name))
}
