//! Builds line items from their amounts and the scored tokens around them.

use std::collections::HashMap;

use rust_decimal::Decimal;

use super::cell_features::describe_cells;
use super::cells::{Cell, CellRole, list_cells};
use super::grid::Grid;
use super::model::{RoleProbabilities, TableModel};
use super::readings::ItemAmount;
use crate::candidates::from_cents;
use crate::layout::{Token, join_tokens};
use crate::{LineItem, LineItemKind};

/// A less probable quantity or unit price is left out, since a missing one is better than a wrong one.
const MIN_NUMBER_PROBABILITY: f32 = 0.7;
const MIN_DESCRIPTION_PROBABILITY: f32 = 0.5;
/// A description takes no further line that would make it longer than this, in characters.
const MAX_DESCRIPTION_LENGTH: usize = 120;

type ScoredCell<'a> = (Cell<'a>, RoleProbabilities);

pub fn build_items(grid: &Grid, model: &TableModel, amounts: &[ItemAmount]) -> Vec<LineItem> {
    let figure_indices: Vec<usize> = amounts.iter().map(|amount| amount.figure_index).collect();
    let cells = list_cells(grid, &figure_indices);
    let probabilities = model.score_cells(&describe_cells(grid, &figure_indices, &cells));
    let mut cells_by_item: Vec<Vec<ScoredCell>> = amounts.iter().map(|_| Vec::new()).collect();
    for scored in assign_shared_tokens(cells.into_iter().zip(probabilities).collect()) {
        cells_by_item[scored.0.item_index].push(scored);
    }
    let items = amounts
        .iter()
        .zip(&cells_by_item)
        .map(|(amount, cells)| LineItem {
            kind: LineItemKind::Item,
            description: build_description(cells),
            quantity: select_number(cells, CellRole::Quantity),
            unit_price: select_number(cells, CellRole::UnitPrice),
            amount: from_cents(amount.cents),
        });
    items.collect()
}

/// Keeps a token that lies between two amounts only for the item that it more probably belongs to.
fn assign_shared_tokens(mut cells: Vec<ScoredCell>) -> Vec<ScoredCell> {
    let mut owners: HashMap<*const Token, (usize, f32)> = HashMap::new();
    for (cell, probabilities) in &cells {
        let claim = (cell.item_index, probabilities[CellRole::Other as usize]);
        let owner = owners.entry(cell.get_token()).or_insert(claim);
        if claim.1 < owner.1 {
            *owner = claim;
        }
    }
    cells.retain(|(cell, _)| owners[&std::ptr::from_ref(cell.get_token())].0 == cell.item_index);
    cells
}

fn find_most_probable<'a, 'b>(
    cells: impl Iterator<Item = &'b ScoredCell<'a>>,
    role: CellRole,
) -> Option<(&'b Cell<'a>, f32)> {
    let scored = cells.map(|(cell, probabilities)| (cell, probabilities[role as usize]));
    scored.max_by(|first, second| first.1.total_cmp(&second.1))
}

fn select_number(cells: &[ScoredCell], role: CellRole) -> Option<Decimal> {
    let (cell, probability) = find_most_probable(cells.iter(), role)?;
    let number = cell
        .get_token()
        .get_number()
        .filter(|_| probability >= MIN_NUMBER_PROBABILITY)?;
    Some(number.value)
}

fn build_description(cells: &[ScoredCell]) -> String {
    let words = cells.iter().filter(|(cell, _)| cell.get_token().is_word());
    // An item with any word nearby gets a description, however doubtful.
    let best_probability = find_most_probable(words, CellRole::Description)
        .map_or(1.0, |(_, probability)| probability);
    let threshold = MIN_DESCRIPTION_PROBABILITY * best_probability;
    let is_description = |(_, probabilities): &ScoredCell| {
        probabilities[CellRole::Description as usize] >= threshold
    };
    let mut description = String::new();
    for segment_cells in
        cells.chunk_by(|first, second| std::ptr::eq(first.0.segment, second.0.segment))
    {
        let (Some(first), Some(last)) = (
            segment_cells.iter().position(is_description),
            segment_cells.iter().rposition(is_description),
        ) else {
            continue;
        };
        let line = join_tokens(
            segment_cells[first..=last]
                .iter()
                .map(|(cell, _)| cell.get_token()),
        );
        if !description.is_empty() {
            if description.chars().count() + line.chars().count() >= MAX_DESCRIPTION_LENGTH {
                break;
            }
            description.push(' ');
        }
        description.push_str(&line);
    }
    description
}
