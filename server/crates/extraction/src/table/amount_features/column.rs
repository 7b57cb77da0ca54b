//! Features of a figure's heading, its neighbors in the column and its position among the totals.

use super::Context;
use crate::candidates::AmountRole;
use crate::features::FeatureTable;
use crate::table::grid::Figure;
use crate::table::headers::COLUMN_CONCEPTS;
use crate::vocabulary::{Concept, ConceptSet};

impl Context<'_> {
    pub(super) fn add_header(&self, table: &mut FeatureTable, figure: &Figure) {
        let header = self.grid.find_header(figure.row_index);
        let bounds = &figure.token.bounds;
        let (concepts, gap) = header.map_or((ConceptSet::default(), f32::NAN), |header| {
            header.find_column(bounds)
        });
        let following = header
            .map(|header| header.collect_concepts_after(bounds))
            .unwrap_or_default();
        let rows = &self.grid.layout.rows;
        table.add_concepts("heading", &COLUMN_CONCEPTS, concepts);
        table.add_concepts(
            "heading",
            &[Concept::Including, Concept::Excluding],
            concepts,
        );
        table.add("heading.gap", gap);
        table.add_concepts(
            "headings_after",
            &[
                Concept::Amount,
                Concept::Total,
                Concept::Net,
                Concept::Gross,
                Concept::Tax,
            ],
            following,
        );
        let header_concepts = header.map(|header| header.concepts).unwrap_or_default();
        table.add_concepts(
            "header",
            &[
                Concept::Description,
                Concept::Quantity,
                Concept::UnitPrice,
                Concept::Tax,
                Concept::Payment,
                Concept::Balance,
            ],
            header_concepts,
        );
        table.add_optional(
            "header.row_distance",
            header.map(|header| figure.row_index as f32 - header.rows.end as f32),
        );
        table.add_optional(
            "header.page_distance",
            header.map(|header| {
                (rows[figure.row_index].page_index - rows[header.rows.start].page_index) as f32
            }),
        );
        table.add_optional(
            "header.sum_rows_since",
            header.map(|header| {
                count_between(&self.sum_rows, header.rows.start, figure.row_index) as f32
            }),
        );
        table.add_optional(
            "is_after_item_header",
            self.first_item_header_row
                .map(|row| f32::from(row < figure.row_index)),
        );
    }

    pub(super) fn add_position_in_document(&self, table: &mut FeatureTable, figure: &Figure) {
        let (row_index, row_count) = (figure.row_index, self.grid.profiles.len());
        let earlier_count = count_between(&self.sum_rows, 0, row_index);
        let later_count = count_between(&self.sum_rows, row_index + 1, row_count);
        let next_sum_row = self.sum_rows.get(self.sum_rows.len() - later_count);
        table.add(
            "page.repeated_share",
            self.repeated_shares[self.grid.layout.rows[row_index].page_index],
        );
        table.add_count("sum_rows.earlier_count", earlier_count);
        table.add_count("sum_rows.later_count", later_count);
        table.add_optional(
            "sum_rows.distance_to_previous",
            self.sum_rows[..earlier_count]
                .last()
                .map(|row| (row_index - row) as f32),
        );
        table.add_optional(
            "sum_rows.distance_to_next",
            next_sum_row.map(|row| (row - row_index) as f32),
        );
        table.add_count(
            "product_rows.earlier_count",
            count_between(&self.product_rows, 0, row_index).min(3),
        );
        table.add_count(
            "product_rows.later_count",
            count_between(&self.product_rows, row_index + 1, row_count).min(3),
        );
    }

    /// Compares `figure` with the adjacent figure in its column.
    pub(super) fn add_neighbor(
        &self,
        table: &mut FeatureTable,
        prefix: &str,
        figure: &Figure,
        index: Option<usize>,
    ) {
        let grid = self.grid;
        let own = &grid.profiles[figure.row_index];
        let height = figure.token.bounds.height();
        let mut add = |name: &str, measure: &dyn Fn(usize, &Figure) -> f32| {
            table.add_optional(
                &format!("{prefix}.{name}"),
                index.map(|index| measure(index, &grid.figures[index])),
            );
        };
        let get_profile = |other: &Figure| &grid.profiles[other.row_index];
        let get_left = |figure: &Figure| grid.layout.rows[figure.row_index].bounds.left;
        let get_text_left = |figure: &Figure| {
            get_profile(figure)
                .main_text
                .map_or(f32::NAN, |text| text.bounds.left)
        };
        add("row_distance", &|_, other| {
            other.row_index.abs_diff(figure.row_index) as f32
        });
        add("distance", &|_, other| {
            (other.token.bounds.top - figure.token.bounds.top).abs() / height
        });
        add("right_offset", &|_, other| {
            (other.token.bounds.right - figure.token.bounds.right).abs() / height
        });
        add("indent", &|_, other| {
            (get_left(figure) - get_left(other)) / height
        });
        add("text_indent", &|_, other| {
            (get_text_left(figure) - get_text_left(other)) / height
        });
        add("number_count_difference", &|_, other| {
            own.number_count as f32 - get_profile(other).number_count as f32
        });
        add("height_ratio", &|_, other| {
            other.token.bounds.height() / height
        });
        add("is_bold", &|_, other| other.token.is_bold.into());
        add("is_opposite", &|_, other| {
            (other.number.value == -figure.number.value).into()
        });
        add("is_ledger_row", &|_, other| {
            matches!(
                get_profile(other).role,
                AmountRole::Unrelated | AmountRole::Payment
            )
            .into()
        });
        add("is_sum", &|_, other| get_profile(other).is_sum().into());
        add("has_role", &|_, other| {
            (get_profile(other).role != AmountRole::Unknown).into()
        });
        add("is_tax", &|_, other| {
            (get_profile(other).role == AmountRole::Tax).into()
        });
        add("unknown_word_count", &|_, other| {
            get_profile(other).unknown_word_count as f32
        });
        add("has_product", &|index, _| {
            self.products[index].is_some().into()
        });
        add("labelled_run_length", &|index, _| {
            self.sums[index].labelled_run_length as f32
        });
        add("preceding_term_count", &|index, _| {
            self.sums[index].preceding_term_count as f32
        });
    }
}

/// Counts the values of the sorted `rows` in `start..end`.
fn count_between(rows: &[usize], start: usize, end: usize) -> usize {
    rows.partition_point(|&row| row < end) - rows.partition_point(|&row| row < start)
}
