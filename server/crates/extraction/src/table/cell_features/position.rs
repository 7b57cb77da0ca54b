//! Features of a token's position relative to the amounts and to the adjacent lines.

use super::Context;
use crate::candidates::AmountRole;
use crate::features::FeatureTable;
use crate::layout::Segment;
use crate::table::cells::Cell;
use crate::table::grid::Figure;
use crate::table::rows::is_long_word;

const MAX_COMPARED_ROW_DISTANCE: usize = 12;

impl Context<'_> {
    pub(super) fn add_horizontal_position(&self, table: &mut FeatureTable, cell: &Cell) {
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
    pub(super) fn add_vertical_position(&self, table: &mut FeatureTable, cell: &Cell) {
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
    pub(super) fn add_adjacent_lines(&self, table: &mut FeatureTable, cell: &Cell) {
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
    pub(super) fn add_table_ends(&self, table: &mut FeatureTable) {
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

    fn find_largest_gap(&self, first_row: usize, second_row: usize) -> f32 {
        let rows = first_row.min(second_row) + 1..=first_row.max(second_row);
        rows.map(|index| self.grid.profiles[index].gap_above)
            .fold(f32::NAN, f32::max)
    }
}
