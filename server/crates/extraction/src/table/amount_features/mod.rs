//! The features that tell an item's amount from every other figure.

mod column;
mod row;

use crate::features::FeatureTable;
use crate::table::copies::measure_repetition;
use crate::table::grid::{Figure, Grid, compute_magnitude};
use crate::table::products::{Product, find_product};
use crate::table::sums::{SumEvidence, collect_sum_evidence};

/// What is computed once for all figures.
struct Context<'a> {
    grid: &'a Grid<'a>,
    products: Vec<Option<Product<'a>>>,
    sums: Vec<SumEvidence>,
    /// The indices of the rows that are labelled as a subtotal or a total.
    sum_rows: Vec<usize>,
    longest_run_length: usize,
    /// The rows of the figures that are a quantity times a price.
    product_rows: Vec<usize>,
    money_share: f32,
    largest_sum: f64,
    first_item_header_row: Option<usize>,
    /// For each page, the share of its figures that an earlier page has in the same row.
    repeated_shares: Vec<f32>,
}

/// Returns one row of features for each of `grid.figures`.
pub fn describe_amounts(grid: &Grid) -> FeatureTable {
    let context = Context::new(grid);
    FeatureTable::build(grid.figures.len(), |table, index| {
        let figure = &grid.figures[index];
        context.add_notation(table, figure);
        context.add_position_in_row(table, index);
        context.add_row(table, figure);
        context.add_adjacent_rows(table, figure);
        context.add_header(table, figure);
        context.add_position_in_document(table, figure);
        context.add_arithmetic(table, index);
        context.add_neighbor(table, "above", figure, figure.above);
        context.add_neighbor(table, "below", figure, figure.below);
    })
}

impl<'a> Context<'a> {
    fn new(grid: &'a Grid) -> Self {
        let figures = &grid.figures;
        let sums = collect_sum_evidence(grid);
        let products: Vec<_> = figures
            .iter()
            .map(|figure| find_product(grid, figure))
            .collect();
        let has_product = |(_, product): &(&Figure, &Option<Product>)| {
            product.is_some_and(|found| found.row_offset == 0)
        };
        let sum_figures = figures
            .iter()
            .filter(|figure| grid.profiles[figure.row_index].is_sum());
        Self {
            grid,
            sum_rows: (0..grid.profiles.len())
                .filter(|&index| grid.profiles[index].is_sum())
                .collect(),
            longest_run_length: sums
                .iter()
                .map(|sum| sum.labelled_run_length)
                .max()
                .unwrap_or(0),
            product_rows: figures
                .iter()
                .zip(&products)
                .filter(has_product)
                .map(|(figure, _)| figure.row_index)
                .collect(),
            money_share: figures
                .iter()
                .filter(|figure| figure.number.value.scale() == 2)
                .count() as f32
                / figures.len() as f32,
            largest_sum: sum_figures
                .map(|figure| compute_magnitude(figure.number.value))
                .fold(0.0, f64::max),
            first_item_header_row: grid
                .headers
                .iter()
                .find(|header| header.names_items())
                .map(|header| header.rows.start),
            repeated_shares: measure_repetition(grid),
            products,
            sums,
        }
    }

    fn add_arithmetic(&self, table: &mut FeatureTable, index: usize) {
        let (product, sums) = (self.products[index], self.sums[index]);
        table.add_optional(
            "product.row_distance",
            product.map(|product| product.row_offset.abs() as f32),
        );
        table.add_optional(
            "product.is_adjusted",
            product.map(|product| product.is_adjusted.into()),
        );
        table.add_optional(
            "product.is_trivial",
            product.map(|product| product.is_trivial.into()),
        );
        table.add_count("run_length", sums.run_length);
        table.add_count("labelled_run_length", sums.labelled_run_length);
        table.add(
            "share_of_longest_run",
            sums.labelled_run_length as f32 / self.longest_run_length as f32,
        );
        table.add_count("preceding_term_count", sums.preceding_term_count);
        table.add_count("following_term_count", sums.following_term_count);
        table.add_flag("is_part_of_preceding", sums.is_part_of_preceding);
        table.add_count("earlier_occurrence_count", sums.earlier_occurrence_count);
        table.add_count("later_occurrence_count", sums.later_occurrence_count);
    }
}
