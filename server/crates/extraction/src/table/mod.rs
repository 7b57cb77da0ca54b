//! Reads line items, from ruled tables to till receipts.
//!
//! One model scores each number as the amount of an item. Arithmetic then chooses among the likely
//! sets of amounts, and a second model finds each amount's description, quantity and unit price.

mod amount_features;
mod cell_features;
mod cells;
mod description;
mod grid;
mod headers;
mod items;
mod model;
mod ownership;
mod products;
mod readings;
mod rows;
mod sums;
#[cfg(test)]
mod tests;

use std::ops::Range;

use rust_decimal::Decimal;

use crate::LineItem;
use crate::layout::Layout;
use readings::Reading;

pub use amount_features::describe_amounts;
pub use cell_features::describe_cells;
pub use cells::{Cell, CellRole, list_cells};
pub use grid::{Figure, Grid};
pub use model::TableModel;

/// A less probable reading can have a printed sum by coincidence.
const MAX_CONFIRMED_RANK: usize = 3;

/// The plausible readings of a document's line items.
pub struct Table<'a> {
    grid: Grid<'a>,
    model: &'a TableModel,
    /// The most probable first; never empty.
    readings: Vec<Reading>,
}

pub fn read_table<'a>(layout: &'a Layout, model: &'a TableModel) -> Table<'a> {
    let grid = Grid::new(layout);
    let probabilities = model.score_amounts(&describe_amounts(&grid));
    let readings = readings::list_readings(&grid, &probabilities);
    Table {
        grid,
        model,
        readings,
    }
}

impl Table<'_> {
    /// Returns each plausible sum of the items with its probability, the most probable first.
    pub fn list_sums(&self) -> Vec<(Decimal, f32)> {
        let total_weight: f32 = self.readings.iter().map(Reading::compute_weight).sum();
        let readings = self
            .readings
            .iter()
            .filter(|reading| !reading.amounts.is_empty());
        readings
            .map(|reading| (reading.sum, reading.compute_weight() / total_weight))
            .collect()
    }

    /// Returns the rows from the first to the last amount of the most probable reading.
    pub fn get_row_range(&self) -> Range<usize> {
        let amounts = self.readings[0].amounts.iter();
        let mut rows = amounts.map(|amount| self.grid.figures[amount.figure_index].row_index);
        rows.next()
            .map_or(0..0, |first| first..rows.next_back().unwrap_or(first) + 1)
    }

    /// Returns the items of the most probable reading whose sum has the magnitude of one of
    /// `targets`. If no plausible reading has such a sum, returns the most probable items.
    pub fn select_items(&self, targets: &[Decimal]) -> Vec<LineItem> {
        let matches_target =
            |reading: &&Reading| targets.iter().any(|&target| reading.has_sum(target));
        let reading = self
            .readings
            .iter()
            .find(matches_target)
            .unwrap_or(&self.readings[0]);
        items::build_items(&self.grid, self.model, &reading.amounts)
    }

    /// Returns the indices in `Grid::figures` of the amounts that add up to the first subtotal or
    /// total below them. Training takes these for the items of a document that labels none.
    pub fn find_confirmed_amounts(&self) -> Option<Vec<usize>> {
        let figures = &self.grid.figures;
        let is_confirmed = |reading: &&Reading| {
            let (Some(first), Some(last)) = (reading.amounts.first(), reading.amounts.last())
            else {
                return false;
            };
            let mut following = figures[first.figure_index..].iter();
            let sum = following.find(|figure| {
                figure.number.is_monetary() && self.grid.profiles[figure.row_index].is_sum()
            });
            sum.is_some_and(|sum| {
                sum.row_index > figures[last.figure_index].row_index
                    && reading.has_sum(sum.number.value)
            })
        };
        let amounts = &self
            .readings
            .iter()
            .take(MAX_CONFIRMED_RANK)
            .find(is_confirmed)?
            .amounts;
        Some(amounts.iter().map(|amount| amount.figure_index).collect())
    }
}
