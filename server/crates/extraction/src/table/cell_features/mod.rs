//! The features that tell an item's description, quantity and unit price from other tokens.

mod position;
mod token;

use rust_decimal::Decimal;

use crate::features::FeatureTable;
use crate::layout::Token;
use crate::table::cells::Cell;
use crate::table::grid::{Figure, Grid, compute_magnitude, is_aligned};
use crate::table::headers::COLUMN_CONCEPTS;
use crate::table::products::{Product, find_product};
use crate::table::rows::is_long_word;
use crate::vocabulary::{Concept, ConceptSet};

/// A cell is compared with the same column of this many items on each side.
const NEIGHBOR_ITEM_COUNT: usize = 2;

struct Context<'a> {
    grid: &'a Grid<'a>,
    amounts: Vec<&'a Figure<'a>>,
    products: Vec<Option<Product<'a>>>,
    /// The share of amounts whose row has words, which suggests where descriptions start.
    worded_row_share: f32,
}

/// Returns one row of features for each of `cells`, which `list_cells` made from `figure_indices`.
pub fn describe_cells(grid: &Grid, figure_indices: &[usize], cells: &[Cell]) -> FeatureTable {
    let amounts: Vec<&Figure> = figure_indices
        .iter()
        .map(|&index| &grid.figures[index])
        .collect();
    let worded_count = amounts
        .iter()
        .filter(|amount| grid.profiles[amount.row_index].unknown_word_count > 0)
        .count();
    let context = Context {
        grid,
        products: amounts
            .iter()
            .map(|amount| find_product(grid, amount))
            .collect(),
        worded_row_share: worded_count as f32 / amounts.len() as f32,
        amounts,
    };
    FeatureTable::build(cells.len(), |table, index| {
        let cell = &cells[index];
        token::add_token(table, cell);
        context.add_arithmetic(table, cell);
        context.add_column(table, cell);
        context.add_header(table, cell);
        context.add_horizontal_position(table, cell);
        context.add_vertical_position(table, cell);
        context.add_adjacent_lines(table, cell);
        context.add_table_ends(table);
    })
}

fn get_value(token: &Token) -> Option<Decimal> {
    token.get_number().map(|number| number.value)
}

impl Context<'_> {
    fn add_arithmetic(&self, table: &mut FeatureTable, cell: &Cell) {
        let token = cell.get_token();
        let amount = compute_magnitude(self.amounts[cell.item_index].number.value);
        let ratio = get_value(token).map(|value| amount / compute_magnitude(value));
        let product = self.products[cell.item_index];
        let factor_index = product.and_then(|product| product.find_factor(token));
        let partner = product
            .zip(factor_index)
            .and_then(|(product, index)| product.factors[1 - index].get_number());
        let own = token.get_number();
        table.add_optional("amount_ratio", ratio.map(|ratio| ratio as f32));
        table.add_optional(
            "amount_ratio_remainder",
            ratio.map(|ratio| (ratio - ratio.round()).abs() as f32),
        );
        table.add_flag("item.has_product", product.is_some());
        table.add_optional("factor_index", factor_index.map(|index| index as f32));
        table.add_optional(
            "partner.decimal_places_difference",
            own.zip(partner)
                .map(|(own, partner)| own.value.scale() as f32 - partner.value.scale() as f32),
        );
        table.add_optional(
            "partner.is_larger",
            own.zip(partner)
                .map(|(own, partner)| (partner.value.abs() > own.value.abs()).into()),
        );
        table.add_optional(
            "partner.has_currency",
            partner.map(|partner| partner.currency.is_some().into()),
        );
        table.add_flag(
            "is_item_ordinal",
            get_value(token).is_some_and(|value| {
                [1, 10]
                    .iter()
                    .any(|step| value == Decimal::from(step * (cell.item_index + 1)))
            }),
        );
    }

    /// Compares the token with those at the same position in the neighboring items.
    fn add_column(&self, table: &mut FeatureTable, cell: &Cell) {
        let token = cell.get_token();
        let offset = self.compute_row_offset(cell);
        let first = cell.item_index.saturating_sub(NEIGHBOR_ITEM_COUNT);
        let last = (cell.item_index + NEIGHBOR_ITEM_COUNT).min(self.amounts.len() - 1);
        let neighbors: Vec<(usize, &Token)> = (first..=last)
            .filter(|&index| index != cell.item_index)
            .filter_map(|index| {
                let row = &self.grid.layout.rows[self
                    .grid
                    .find_nearby_row(self.amounts[index].row_index, offset)?];
                Some((
                    index,
                    row.iter_tokens()
                        .find(|other| is_aligned(&other.bounds, &token.bounds))?,
                ))
            })
            .collect();
        let mut add_share = |name, is_counted: &dyn Fn(usize, &Token) -> bool| {
            let count = neighbors
                .iter()
                .filter(|(index, other)| is_counted(*index, other))
                .count();
            table.add(name, count as f32 / (last - first) as f32);
        };
        add_share("column.number_share", &|_, other| {
            other.get_number().is_some()
        });
        add_share("column.word_share", &|_, other| is_long_word(other));
        add_share("column.same_text_share", &|_, other| {
            other.text == token.text
        });
        add_share("column.factor_share", &|index, other| {
            self.products[index].is_some_and(|product| product.find_factor(other).is_some())
        });
        add_share("column.sequence_share", &|index, other| {
            let difference = get_value(other)
                .zip(get_value(token))
                .map(|(other, own)| other - own);
            difference == Some(Decimal::from(index) - Decimal::from(cell.item_index))
        });
    }

    fn add_header(&self, table: &mut FeatureTable, cell: &Cell) {
        let header = self
            .grid
            .find_header(self.amounts[cell.item_index].row_index);
        let bounds = &cell.get_token().bounds;
        let (concepts, gap) = header.map_or((ConceptSet::default(), f32::NAN), |header| {
            header.find_column(bounds)
        });
        table.add_concepts("heading", &COLUMN_CONCEPTS, concepts);
        table.add_concepts(
            "heading",
            &[
                Concept::Period,
                Concept::Number,
                Concept::Reference,
                Concept::Order,
            ],
            concepts,
        );
        table.add("heading.gap", gap);
        for (name, concept) in [
            ("description_heading.offset", Concept::Description),
            ("quantity_heading.offset", Concept::Quantity),
            ("price_heading.offset", Concept::UnitPrice),
        ] {
            let heading = header.and_then(|header| header.find_heading(concept));
            table.add_optional(
                name,
                heading.map(|heading| (bounds.left - heading.left) / bounds.height()),
            );
        }
        let description = header.and_then(|header| header.find_heading(Concept::Description));
        table.add_optional(
            "description_heading.segment_offset",
            description.map(|heading| (cell.segment.bounds.left - heading.left) / bounds.height()),
        );
        table.add_optional(
            "header.row_distance",
            header.map(|header| cell.row_index as f32 - header.rows.end as f32),
        );
    }

    fn compute_row_offset(&self, cell: &Cell) -> isize {
        cell.row_index as isize - self.amounts[cell.item_index].row_index as isize
    }
}
