//! The features that tell an item's amount from every other figure.

use std::collections::HashMap;

use tallyfold_document::Rect;

use super::grid::{Figure, Grid, compute_magnitude, is_aligned};
use super::headers::COLUMN_CONCEPTS;
use super::products::{Product, find_product};
use super::rows::{is_long_word, is_multiplier};
use super::sums::{SumEvidence, collect_sum_evidence};
use crate::candidates::AmountRole;
use crate::features::FeatureTable;
use crate::layout::TokenKind;
use crate::vocabulary::{Concept, ConceptSet};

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

    fn add_notation(&self, table: &mut FeatureTable, figure: &Figure) {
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

    fn add_position_in_row(&self, table: &mut FeatureTable, index: usize) {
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

    fn add_row(&self, table: &mut FeatureTable, figure: &Figure) {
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

    fn add_header(&self, table: &mut FeatureTable, figure: &Figure) {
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

    fn add_position_in_document(&self, table: &mut FeatureTable, figure: &Figure) {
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

    /// Compares `figure` with the adjacent figure in its column.
    fn add_neighbor(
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

/// Finds the pages that are copies, such as the duplicate that follows an original.
fn measure_repetition(grid: &Grid) -> Vec<f32> {
    let rows = &grid.layout.rows;
    let mut first_pages = HashMap::new();
    let mut counts = vec![(0.0, 0.0); grid.layout.pages.len()];
    for figure in &grid.figures {
        let row = &rows[figure.row_index];
        let key = (figure.number.value, row.segments[0].text.as_str());
        let first_page = *first_pages.entry(key).or_insert(row.page_index);
        counts[row.page_index].0 += f32::from(first_page < row.page_index);
        counts[row.page_index].1 += 1.0;
    }
    counts
        .iter()
        .map(|(repeated_count, count)| repeated_count / count)
        .collect()
}

/// Counts the values of the sorted `rows` in `start..end`.
fn count_between(rows: &[usize], start: usize, end: usize) -> usize {
    rows.partition_point(|&row| row < end) - rows.partition_point(|&row| row < start)
}
