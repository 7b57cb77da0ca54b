//! Builds line items from their amounts and the scored tokens around them.

use rust_decimal::Decimal;

use super::cell_features::describe_cells;
use super::cells::{Cell, CellRole, list_cells};
use super::description::build_description;
use super::grid::{Grid, compute_magnitude};
use super::model::{RoleProbabilities, TableModel};
use super::ownership::assign_shared_segments;
use super::products::is_product;
use super::readings::ItemAmount;
use crate::candidates::from_cents;
use crate::{LineItem, LineItemKind};

const MIN_CONFIRMED_PROBABILITY: f32 = 0.55;
const MIN_UNCONFIRMED_PROBABILITY: f32 = 0.85;

pub type ScoredCell<'a> = (Cell<'a>, RoleProbabilities);

pub fn build_items(grid: &Grid, model: &TableModel, amounts: &[ItemAmount]) -> Vec<LineItem> {
    let figure_indices: Vec<usize> = amounts.iter().map(|amount| amount.figure_index).collect();
    let cells = list_cells(grid, &figure_indices);
    let probabilities = model.score_cells(&describe_cells(grid, &figure_indices, &cells));
    let mut cells_by_item: Vec<Vec<ScoredCell>> = amounts.iter().map(|_| Vec::new()).collect();
    let amount_rows: Vec<usize> = figure_indices
        .iter()
        .map(|&index| grid.figures[index].row_index)
        .collect();
    for scored in
        assign_shared_segments(cells.into_iter().zip(probabilities).collect(), &amount_rows)
    {
        cells_by_item[scored.0.item_index].push(scored);
    }
    amounts
        .iter()
        .zip(&cells_by_item)
        .map(|(amount, cells)| build_item(from_cents(amount.cents), cells))
        .collect()
}

fn build_item(amount: Decimal, cells: &[ScoredCell]) -> LineItem {
    let (quantity, unit_price) = select_factors(amount, cells);
    LineItem {
        kind: LineItemKind::Item,
        description: build_description(cells),
        quantity,
        unit_price,
        amount,
    }
}

/// Returns the quantity and the unit price. One that their product does not confirm must be more
/// probable, since a missing value is better than a wrong one.
fn select_factors(amount: Decimal, cells: &[ScoredCell]) -> (Option<Decimal>, Option<Decimal>) {
    let select_number = |role: CellRole, min_probability| {
        let scored = cells
            .iter()
            .map(|(cell, probabilities)| (cell, probabilities[role as usize]));
        let (cell, probability) = scored.max_by(|first, second| first.1.total_cmp(&second.1))?;
        let number = cell.get_token().get_number()?;
        (probability >= min_probability).then_some(number.value)
    };
    let select_both = |min_probability| {
        (
            select_number(CellRole::Quantity, min_probability),
            select_number(CellRole::UnitPrice, min_probability),
        )
    };
    if let factors @ (Some(quantity), Some(price)) = select_both(MIN_CONFIRMED_PROBABILITY)
        && is_product(
            compute_magnitude(quantity),
            compute_magnitude(price),
            0.0,
            compute_magnitude(amount),
        )
    {
        return factors;
    }
    let (quantity, price) = select_both(MIN_UNCONFIRMED_PROBABILITY);
    // In a text layer another product is a discount or a proration. In OCR it is a misread digit.
    let is_ocr = cells
        .iter()
        .any(|(cell, _)| cell.get_token().confidence < 1.0);
    if is_ocr && quantity.is_some() && price.is_some() {
        return (None, None);
    }
    (
        quantity,
        price.filter(|&price| is_plausible_price(price, quantity, amount)),
    )
}

fn is_plausible_price(price: Decimal, quantity: Option<Decimal>, amount: Decimal) -> bool {
    match quantity {
        // A number that equals the amount, where the quantity is not 1, is a second amount column.
        Some(_) => price.abs() != amount.abs(),
        // OCR can join a quantity to its price, which then does not divide the amount.
        None => amount
            .checked_rem(price)
            .is_none_or(|remainder| remainder.is_zero()),
    }
}
