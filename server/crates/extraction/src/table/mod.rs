//! Reads line items, from ruled tables to till receipts.
//!
//! One model scores each number as the amount of an item. Arithmetic then chooses among the likely
//! sets of amounts, and a second model finds each amount's description, quantity and unit price.

mod amount_features;
mod cell_features;
mod cells;
mod copies;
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

/// The plausible readings of a document's line items.
pub struct Table<'a> {
    grid: Grid<'a>,
    model: &'a TableModel,
    /// The most probable first; never empty.
    readings: Vec<Reading>,
}

pub fn read_table<'a>(layout: &'a Layout, model: &'a TableModel) -> Table<'a> {
    let grid = Grid::new(layout);
    let mut probabilities = model.score_amounts(&describe_amounts(&grid));
    copies::exclude_copies(&grid, &mut probabilities);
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
        let matches = || self.readings.iter().filter(matches_target);
        let best = matches().next().unwrap_or(&self.readings[0]);
        let details = matches().find(|other| self.is_summary(best) && other.amounts.len() > 1);
        items::build_items(&self.grid, self.model, &details.unwrap_or(best).amounts)
    }

    /// Whether the only item is a label such as "Charges", which a later section can itemize.
    fn is_summary(&self, reading: &Reading) -> bool {
        let [only] = reading.amounts[..] else {
            return false;
        };
        let profile = &self.grid.profiles[self.grid.figures[only.figure_index].row_index];
        profile.word_count > 0 && profile.unknown_word_count == 0
    }
}
