//! Finds the tokens that hold a document's labelled line items.

use std::cmp::Reverse;

use tallyfold_extraction::layout::Token;
use tallyfold_extraction::table::{Cell, CellRole, Grid};

use crate::expected::ExpectedLineItem;
use crate::similarity::normalize_text;
use crate::synthetic::{Annotation, Role};

const MAX_DESCRIPTION_ROW_DISTANCE: usize = 3;

fn find_role(
    grid: &Grid,
    row_index: usize,
    token: &Token,
    annotations: &[Annotation],
) -> Option<Role> {
    let page_index = grid.layout.rows[row_index].page_index;
    let (x, y) = (token.bounds.center_x(), token.bounds.center_y());
    let annotation = annotations.iter().find(|annotation| {
        let bounds = annotation.bounds;
        let covers_center = (bounds.left..=bounds.right).contains(&x)
            || (token.bounds.left..=token.bounds.right).contains(&bounds.center_x());
        annotation.page_index == page_index
            && covers_center
            && (y - bounds.center_y()).abs() < bounds.height() / 3.0
    });
    annotation.map(|annotation| annotation.role)
}

/// Returns the index of each figure that is an item's amount, and the index of its item.
pub fn find_annotated_amounts(grid: &Grid, annotations: &[Annotation]) -> (Vec<usize>, Vec<usize>) {
    let mut amounts: Vec<(usize, usize)> = (grid.figures.iter().enumerate())
        .filter_map(|(index, figure)| {
            match find_role(grid, figure.row_index, figure.token, annotations)? {
                Role::ItemAmount(item_index) => Some((index, item_index)),
                _ => None,
            }
        })
        .collect();
    amounts.dedup_by_key(|(index, _)| grid.figures[*index].row_index);
    amounts.into_iter().unzip()
}

pub fn find_cell_role(
    grid: &Grid,
    cell: &Cell,
    item_index: usize,
    annotations: &[Annotation],
) -> CellRole {
    let token = cell.get_token();
    let is_number = token.get_number().is_some();
    match find_role(grid, cell.row_index, token, annotations) {
        Some(Role::ItemDescription(index)) if index == item_index => CellRole::Title,
        Some(Role::ItemDetail(index)) if index == item_index => CellRole::Detail,
        Some(Role::ItemQuantity(index)) if index == item_index && is_number => CellRole::Quantity,
        Some(Role::ItemUnitPrice(index)) if index == item_index && is_number => CellRole::UnitPrice,
        _ => CellRole::Other,
    }
}

/// Returns the figure of each item: the one below the previous item that has its amount and is
/// nearest to its description. Returns `None` if an amount was misread.
pub fn match_amounts(grid: &Grid, items: &[ExpectedLineItem]) -> Option<Vec<usize>> {
    let mut figure_indices = Vec::new();
    let mut first_row = 0;
    for item in items {
        let amount = item.amount?.abs();
        let description = normalize_text(item.description.as_deref().unwrap_or_default());
        let figures = grid.figures.iter().enumerate();
        let (index, figure) = figures
            .filter(|(_, figure)| {
                figure.row_index >= first_row && figure.number.value.abs() == amount
            })
            .min_by_key(|(index, figure)| {
                (
                    measure_description_distance(grid, figure.row_index, &description),
                    figure.row_index,
                    Reverse(*index),
                )
            })?;
        figure_indices.push(index);
        first_row = figure.row_index + 1;
    }
    Some(figure_indices)
}

/// Returns the distance to the nearest row that has a word of `description`.
fn measure_description_distance(grid: &Grid, row_index: usize, description: &str) -> usize {
    let has_word = |index: usize| {
        let mut tokens = grid
            .layout
            .rows
            .get(index)
            .into_iter()
            .flat_map(|row| row.iter_tokens());
        tokens.any(|token| {
            let word = normalize_text(&token.text);
            token.is_word() && word.len() > 2 && description.contains(&word)
        })
    };
    (0..MAX_DESCRIPTION_ROW_DISTANCE)
        .find(|&distance| {
            has_word(row_index + distance) || has_word(row_index.wrapping_sub(distance))
        })
        .unwrap_or(MAX_DESCRIPTION_ROW_DISTANCE)
}
