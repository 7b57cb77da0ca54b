//! The features that tell an item's description, quantity and unit price from other tokens.

use rust_decimal::Decimal;

use super::cells::Cell;
use super::grid::{Figure, Grid, compute_magnitude, is_aligned};
use super::headers::COLUMN_CONCEPTS;
use super::products::{Product, find_product};
use super::rows::{count_letters, is_long_word, is_multiplier};
use crate::candidates::AmountRole;
use crate::features::FeatureTable;
use crate::layout::{Segment, Token, TokenKind};
use crate::vocabulary::{Concept, ConceptSet};

/// A cell is compared with the same column of this many items on each side.
const NEIGHBOR_ITEM_COUNT: usize = 2;
const MAX_COMPARED_ROW_DISTANCE: usize = 12;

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
        add_token(table, cell);
        context.add_arithmetic(table, cell);
        context.add_column(table, cell);
        context.add_header(table, cell);
        context.add_horizontal_position(table, cell);
        context.add_vertical_position(table, cell);
        context.add_adjacent_lines(table, cell);
        context.add_table_ends(table);
    })
}

fn add_token(table: &mut FeatureTable, cell: &Cell) {
    let (token, tokens) = (cell.get_token(), &cell.segment.tokens);
    let (before, after) = (&tokens[..cell.token_index], &tokens[cell.token_index + 1..]);
    let count_words = |tokens: &[Token]| tokens.iter().filter(|token| is_long_word(token)).count();
    let number = token.get_number();
    table.add_count("letter_count", count_letters(token));
    table.add_count(
        "digit_count",
        token.text.bytes().filter(u8::is_ascii_digit).count(),
    );
    table.add_optional(
        "decimal_places",
        number.map(|number| number.value.scale() as f32),
    );
    table.add_optional(
        "magnitude",
        number.map(|number| compute_magnitude(number.value) as f32),
    );
    table.add_optional(
        "is_integer",
        number.map(|number| number.value.is_integer().into()),
    );
    table.add_flag(
        "has_currency",
        number.is_some_and(|number| number.currency.is_some()),
    );
    table.add_flag("is_percentage", token.get_percentage().is_some());
    table.add_flag("is_date", token.get_date().is_some());
    table.add_flag("is_currency", matches!(token.kind, TokenKind::Currency(_)));
    table.add_flag("is_multiplier", is_multiplier(token));
    table.add_flag("is_bold", token.is_bold);
    table.add_concepts("token", &[Concept::Unit, Concept::Quantity], token.concepts);
    table.add_flag(
        "segment.has_label",
        tokens.iter().any(|token| token.text.ends_with(':')),
    );
    table.add_flag(
        "segment.has_date",
        tokens.iter().any(|token| token.get_date().is_some()),
    );
    table.add_flag(
        "segment.starts_in_lowercase",
        cell.segment.text.starts_with(char::is_lowercase),
    );
    table.add_count("before.token_count", before.len());
    table.add_count("before.word_count", count_words(before));
    table.add_flag(
        "before.is_multiplier",
        before.last().is_some_and(is_multiplier),
    );
    table.add_flag(
        "before.is_number",
        before
            .last()
            .is_some_and(|token| token.get_number().is_some()),
    );
    table.add_count("after.token_count", after.len());
    table.add_count("after.word_count", count_words(after));
    table.add_optional(
        "after.multiplier_distance",
        after
            .iter()
            .position(is_multiplier)
            .map(|index| index as f32),
    );
    table.add_flag(
        "after.is_attached",
        after.first().is_some_and(|token| token.is_attached),
    );
    table.add_optional(
        "gap_before",
        before
            .last()
            .map(|other| (token.bounds.left - other.bounds.right) / token.bounds.height()),
    );
    table.add_optional(
        "gap_after",
        after
            .first()
            .map(|other| (other.bounds.left - token.bounds.right) / token.bounds.height()),
    );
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

    fn add_horizontal_position(&self, table: &mut FeatureTable, cell: &Cell) {
        let (grid, amount) = (self.grid, self.amounts[cell.item_index]);
        let bounds = cell.get_token().bounds;
        let (row, profile) = (
            &grid.layout.rows[cell.row_index],
            &grid.profiles[cell.row_index],
        );
        let count_numbers = |is_counted: &dyn Fn(f32) -> bool| {
            row.iter_tokens()
                .filter(|token| token.get_number().is_some() && is_counted(token.bounds.center_x()))
                .count()
        };
        let compute_indent = |row_index: usize| {
            grid.profiles[row_index]
                .main_text
                .map(|text| (cell.segment.bounds.left - text.bounds.left) / bounds.height())
        };
        table.add("left_edge", grid.normalize_x(cell.row_index, bounds.left));
        table.add(
            "segment.left_edge",
            grid.normalize_x(cell.row_index, cell.segment.bounds.left),
        );
        table.add(
            "segment.width",
            cell.segment.bounds.width() / bounds.height(),
        );
        table.add(
            "distance_to_amount",
            (amount.token.bounds.left - bounds.right) / bounds.height(),
        );
        table.add_count("left.number_count", count_numbers(&|x| x < bounds.left));
        table.add_count("right.number_count", count_numbers(&|x| x > bounds.right));
        table.add_optional("indent_to_row_text", compute_indent(cell.row_index));
        table.add_optional(
            "indent_to_amount_row_text",
            compute_indent(amount.row_index),
        );
        table.add_count("row.segment_count", row.segments.len());
        table.add_count("row.money_count", profile.money_count);
        table.add_count("row.unknown_word_count", profile.unknown_word_count);
        table.add_flag("row.has_role", profile.role != AmountRole::Unknown);
        table.add_flag("row.is_header", grid.is_header_row(cell.row_index));
        table.add_count(
            "amount_row.unknown_word_count",
            grid.profiles[amount.row_index].unknown_word_count,
        );
        table.add_count(
            "amount_row.word_count",
            grid.profiles[amount.row_index].word_count,
        );
    }

    /// Compares the way to the item's amount with the way to the next amount in the other direction.
    fn add_vertical_position(&self, table: &mut FeatureTable, cell: &Cell) {
        let (grid, amount) = (self.grid, self.amounts[cell.item_index]);
        let (bounds, offset) = (cell.get_token().bounds, self.compute_row_offset(cell));
        let text_height = grid.layout.get_page(cell.row_index).text_height;
        let compute_distance =
            |figure: &Figure| (bounds.center_y() - figure.token.bounds.center_y()) / text_height;
        let other_index = cell
            .item_index
            .checked_add_signed(offset.signum())
            .filter(|_| offset != 0);
        let other = other_index.and_then(|index| self.amounts.get(index));
        let other = other
            .filter(|other| other.row_index.abs_diff(cell.row_index) <= MAX_COMPARED_ROW_DISTANCE);
        let own_gap = self.find_largest_gap(cell.row_index, amount.row_index);
        let between =
            cell.row_index.min(amount.row_index) + 1..cell.row_index.max(amount.row_index);
        table.add("row_offset", offset as f32);
        table.add("vertical_distance", compute_distance(amount));
        table.add("largest_gap", own_gap);
        table.add_flag(
            "crosses_money_row",
            between
                .clone()
                .any(|index| grid.profiles[index].money_count > 0),
        );
        table.add_flag(
            "crosses_text_row",
            between
                .clone()
                .any(|index| grid.profiles[index].unknown_word_count > 0),
        );
        table.add_optional(
            "other.distance_difference",
            other.map(|other| compute_distance(other).abs() - compute_distance(amount).abs()),
        );
        table.add_optional(
            "other.gap_difference",
            other.map(|other| self.find_largest_gap(cell.row_index, other.row_index) - own_gap),
        );
        table.add_optional(
            "other.row_distance",
            other.map(|other| other.row_index.abs_diff(cell.row_index) as f32),
        );
        table.add_optional(
            "other.unknown_word_count",
            other.map(|other| grid.profiles[other.row_index].unknown_word_count as f32),
        );
        table.add_optional(
            "other.has_product",
            other_index
                .and_then(|index| self.products.get(index))
                .map(|product| product.is_some().into()),
        );
        table.add(
            "height_ratio",
            bounds.height() / amount.token.bounds.height(),
        );
        table.add("worded_row_share", self.worded_row_share);
    }

    /// Compares the token's line with those above and below, of which a wrapped title is one.
    fn add_adjacent_lines(&self, table: &mut FeatureTable, cell: &Cell) {
        let (grid, text_height) = (self.grid, cell.segment.bounds.height());
        let above = cell.segment.above.map(|id| grid.layout.get_segment(id));
        let below = cell.segment.below.map(|id| grid.layout.get_segment(id));
        for (prefix, neighbor) in [("above", above), ("below", below)] {
            let mut add = |name: &str, measure: &dyn Fn(&Segment) -> f32| {
                table.add_optional(&format!("{prefix}.{name}"), neighbor.map(measure))
            };
            let own = cell.segment.bounds;
            add("distance", &|other| {
                (other.bounds.center_y() - own.center_y()).abs() / text_height
            });
            add("indent", &|other| {
                (own.left - other.bounds.left) / text_height
            });
            add("width_ratio", &|other| other.bounds.width() / own.width());
            add("height_ratio", &|other| {
                other.bounds.height() / own.height()
            });
            add("word_count", &|other| {
                other
                    .tokens
                    .iter()
                    .filter(|token| is_long_word(token))
                    .count() as f32
            });
        }
    }

    /// Text above the first amount or below the last shows on which side the descriptions are.
    fn add_table_ends(&self, table: &mut FeatureTable) {
        let grid = self.grid;
        let (first_row, last_row) = (
            self.amounts[0].row_index,
            self.amounts[self.amounts.len() - 1].row_index,
        );
        let (above, below) = (
            grid.find_nearby_row(first_row, -1),
            grid.find_nearby_row(last_row, 1),
        );
        table.add("first_amount.gap_above", grid.profiles[first_row].gap_above);
        table.add_optional(
            "first_amount.header_distance",
            grid.find_header(first_row)
                .map(|header| first_row as f32 - header.rows.end as f32),
        );
        table.add_optional(
            "first_amount.words_above",
            above.map(|index| grid.profiles[index].unknown_word_count as f32),
        );
        table.add_optional(
            "last_amount.gap_below",
            below.map(|index| grid.profiles[index].gap_above),
        );
        table.add_optional(
            "last_amount.money_below",
            below.map(|index| grid.profiles[index].money_count as f32),
        );
    }

    fn compute_row_offset(&self, cell: &Cell) -> isize {
        cell.row_index as isize - self.amounts[cell.item_index].row_index as isize
    }

    fn find_largest_gap(&self, first_row: usize, second_row: usize) -> f32 {
        let rows = first_row.min(second_row) + 1..=first_row.max(second_row);
        rows.map(|index| self.grid.profiles[index].gap_above)
            .fold(f32::NAN, f32::max)
    }
}
