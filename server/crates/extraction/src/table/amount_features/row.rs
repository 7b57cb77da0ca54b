//! Features of a figure and of the row that it is printed in.

use tallyfold_document::Rect;

use super::Context;
use crate::candidates::AmountRole;
use crate::features::FeatureTable;
use crate::layout::TokenKind;
use crate::table::grid::{Figure, compute_magnitude, is_aligned};
use crate::table::rows::{is_long_word, is_multiplier};
use crate::vocabulary::Concept;

const ROW_CONCEPTS: [Concept; 14] = [
    Concept::Total,
    Concept::Subtotal,
    Concept::Tax,
    Concept::Discount,
    Concept::CarriedForward,
    Concept::Previous,
    Concept::Payment,
    Concept::PaymentMethod,
    Concept::Balance,
    Concept::Savings,
    Concept::Amount,
    Concept::UnitPrice,
    Concept::Invoice,
    Concept::FunctionWord,
];

impl Context<'_> {
    pub(super) fn add_notation(&self, table: &mut FeatureTable, figure: &Figure) {
        let number = figure.number;
        let text_height = self.grid.layout.get_page(figure.row_index).text_height;
        table.add_count("decimal_places", number.value.scale() as usize);
        table.add_flag("has_currency", number.currency.is_some());
        table.add_flag("is_zero", number.value.is_zero());
        table.add_flag("is_negative", number.value.is_sign_negative());
        table.add_flag("is_bold", figure.token.is_bold);
        table.add_flag("is_attached", figure.token.is_attached);
        table.add(
            "relative_height",
            figure.token.bounds.height() / text_height,
        );
        table.add(
            "share_of_largest_sum",
            (compute_magnitude(number.value) / self.largest_sum) as f32,
        );
        table.add("document.money_share", self.money_share);
    }

    pub(super) fn add_position_in_row(&self, table: &mut FeatureTable, index: usize) {
        let figure = &self.grid.figures[index];
        let bounds = figure.token.bounds;
        let tokens = || self.grid.layout.rows[figure.row_index].iter_tokens();
        let before = || tokens().filter(|token| token.bounds.center_x() < bounds.left);
        let after = || tokens().filter(|token| token.bounds.center_x() > bounds.right);
        let previous = before().rfind(|token| !matches!(token.kind, TokenKind::Currency(_)));
        let row_figures = self.grid.find_row_figures(figure.row_index);
        let (left, right) = (
            &self.grid.figures[row_figures.start..index],
            &self.grid.figures[index + 1..row_figures.end],
        );
        let count_money = |figures: &[Figure]| {
            figures
                .iter()
                .filter(|other| other.number.is_monetary())
                .count()
        };
        let count_equal = |figures: &[Figure]| {
            figures
                .iter()
                .filter(|other| other.number.value == figure.number.value)
                .count()
        };
        table.add(
            "right_edge",
            self.grid.normalize_x(figure.row_index, bounds.right),
        );
        table.add_count("left.money_count", count_money(left));
        table.add_count("left.equal_count", count_equal(left));
        table.add_count(
            "left.word_count",
            before().filter(|token| is_long_word(token)).count(),
        );
        table.add_count("right.money_count", count_money(right));
        table.add_count("right.figure_count", right.len());
        table.add_count("right.equal_count", count_equal(right));
        table.add_count(
            "right.word_count",
            after().filter(|token| is_long_word(token)).count(),
        );
        table.add_flag(
            "right.has_product",
            self.products[index + 1..row_figures.end]
                .iter()
                .any(Option::is_some),
        );
        table.add_flag(
            "left.has_product",
            self.products[row_figures.start..index]
                .iter()
                .any(Option::is_some),
        );
        let row_run_length = self.sums[row_figures]
            .iter()
            .map(|sum| sum.labelled_run_length)
            .max();
        table.add_count(
            "run_length_below_row_best",
            row_run_length.unwrap_or(0) - self.sums[index].labelled_run_length,
        );
        table.add_optional(
            "last_to_own_ratio",
            right.last().map(|last| {
                (compute_magnitude(last.number.value) / compute_magnitude(figure.number.value))
                    as f32
            }),
        );
        table.add_optional(
            "gap_before",
            previous.map(|token| (bounds.left - token.bounds.right) / bounds.height()),
        );
        table.add_flag("follows_multiplier", previous.is_some_and(is_multiplier));
        table.add_flag(
            "precedes_multiplier",
            after().next().is_some_and(is_multiplier),
        );
        table.add_count(
            "segment.word_count",
            figure
                .segment
                .tokens
                .iter()
                .filter(|token| is_long_word(token))
                .count(),
        );
    }

    pub(super) fn add_row(&self, table: &mut FeatureTable, figure: &Figure) {
        let grid = self.grid;
        let (row, profile) = (
            &grid.layout.rows[figure.row_index],
            &grid.profiles[figure.row_index],
        );
        table.add_flags("role", &AmountRole::KNOWN, |role| role == profile.role);
        table.add_concepts("row", &ROW_CONCEPTS, row.concepts);
        table.add_flag(
            "row.starts_with_tax",
            row.segments[0].tokens[0].concepts.contains(Concept::Tax),
        );
        table.add_flag("row.is_sum", profile.is_sum());
        table.add_count("row.unknown_word_count", profile.unknown_word_count);
        table.add_count(
            "row.unknown_label_word_count",
            profile.unknown_label_word_count,
        );
        let description = grid
            .find_header(figure.row_index)
            .and_then(|header| header.find_heading(Concept::Description));
        let is_in_description_column = |heading: Rect| {
            row.segments
                .iter()
                .any(|segment| is_aligned(&segment.bounds, &heading))
        };
        table.add_optional(
            "row.fills_description_column",
            description.map(|heading| is_in_description_column(heading).into()),
        );
        table.add_count("row.number_count", profile.number_count);
        table.add_optional(
            "row.text_height",
            profile.main_text.map(|text| {
                text.bounds.height() / grid.layout.get_page(figure.row_index).text_height
            }),
        );
        table.add_count("row.segment_count", row.segments.len());
        table.add_flag(
            "row.has_percentage",
            row.iter_tokens()
                .any(|token| token.get_percentage().is_some()),
        );
        table.add_flag(
            "row.has_date",
            row.iter_tokens().any(|token| token.get_date().is_some()),
        );
        table.add_flag(
            "row.starts_with_number",
            row.segments[0].tokens[0].get_number().is_some(),
        );
        table.add_flag(
            "row.has_colon",
            row.iter_tokens().any(|token| token.text.ends_with(':')),
        );
        table.add(
            "row.left_edge",
            grid.normalize_x(figure.row_index, row.bounds.left),
        );
        table.add("row.gap_above", profile.gap_above);
    }

    pub(super) fn add_adjacent_rows(&self, table: &mut FeatureTable, figure: &Figure) {
        let grid = self.grid;
        for (prefix, offset) in [("previous_row", -1), ("next_row", 1)] {
            let index = grid.find_nearby_row(figure.row_index, offset);
            let other = index.map(|index| &grid.profiles[index]);
            table.add_optional(
                &format!("{prefix}.money_count"),
                other.map(|other| other.money_count as f32),
            );
            table.add_optional(
                &format!("{prefix}.unknown_word_count"),
                other.map(|other| other.unknown_word_count as f32),
            );
            table.add_optional(
                &format!("{prefix}.gap_above"),
                other.map(|other| other.gap_above),
            );
            table.add_flag(
                &format!("{prefix}.has_role"),
                other.is_some_and(|other| other.role != AmountRole::Unknown),
            );
        }
    }
}
