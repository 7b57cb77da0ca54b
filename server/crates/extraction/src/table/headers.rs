//! Finds table headers and the heading of a column.

use std::ops::Range;

use tallyfold_document::Rect;

use super::rows::RowProfile;
use crate::layout::{Layout, Row, collect_concepts, compute_horizontal_overlap};
use crate::vocabulary::{Concept, ConceptSet};

/// The concepts that head a column.
pub const COLUMN_CONCEPTS: [Concept; 16] = [
    Concept::Description,
    Concept::Quantity,
    Concept::UnitPrice,
    Concept::Amount,
    Concept::Total,
    Concept::Subtotal,
    Concept::Net,
    Concept::Gross,
    Concept::Tax,
    Concept::TaxBase,
    Concept::Rate,
    Concept::Discount,
    Concept::Unit,
    Concept::Position,
    Concept::ItemCode,
    Concept::Date,
];

const MAX_HEADER_ROW_COUNT: usize = 4;
/// In text heights. Rows that are closer than this interleave, so they belong to one header.
const MAX_INTERLEAVED_GAP: f32 = 0.0;
const MAX_HEADER_LINE_GAP: f32 = 0.8;
/// A longer segment holds the headings of several narrow columns.
const MAX_HEADING_TOKEN_COUNT: usize = 3;
const MAX_HEADING_COUNT: usize = 64;

struct Heading {
    bounds: Rect,
    concepts: ConceptSet,
}

pub struct Header {
    pub rows: Range<usize>,
    pub concepts: ConceptSet,
    headings: Vec<Heading>,
}

impl Header {
    fn new(layout: &Layout, rows: Range<usize>) -> Self {
        let mut headings = Vec::new();
        for segment in layout.rows[rows.clone()]
            .iter()
            .flat_map(|row| &row.segments)
        {
            let is_one_heading = segment.tokens.len() <= MAX_HEADING_TOKEN_COUNT
                && !names_several_columns(segment.concepts);
            if is_one_heading {
                headings.push(Heading {
                    bounds: segment.bounds,
                    concepts: segment.concepts,
                });
            } else {
                headings.extend(segment.tokens.iter().map(|token| Heading {
                    bounds: token.bounds,
                    concepts: token.concepts,
                }));
            }
        }
        headings.truncate(MAX_HEADING_COUNT);
        Self {
            rows,
            concepts: headings.iter().map(|heading| heading.concepts).collect(),
            headings,
        }
    }

    /// Whether this heads items, and not a tax summary or a list of payments.
    pub fn names_items(&self) -> bool {
        self.concepts
            .contains_any(&[Concept::Description, Concept::Quantity, Concept::UnitPrice])
    }

    /// Returns the concepts of the heading nearest to `bounds`, with its other lines, and the
    /// horizontal gap to it in text heights.
    pub fn find_column(&self, bounds: &Rect) -> (ConceptSet, f32) {
        let compute_overlap =
            |heading: &Heading| compute_horizontal_overlap(&heading.bounds, bounds);
        let Some(nearest) = self
            .headings
            .iter()
            .max_by(|first, second| compute_overlap(first).total_cmp(&compute_overlap(second)))
        else {
            return (ConceptSet::default(), f32::NAN);
        };
        let lines = self
            .headings
            .iter()
            .filter(|heading| compute_horizontal_overlap(&heading.bounds, &nearest.bounds) > 0.0);
        (
            lines.map(|heading| heading.concepts).collect(),
            (-compute_overlap(nearest)).max(0.0) / bounds.height(),
        )
    }

    pub fn find_heading(&self, concept: Concept) -> Option<Rect> {
        let mut headings = self.headings.iter();
        headings
            .rfind(|heading| heading.concepts.contains(concept))
            .map(|heading| heading.bounds)
    }

    /// Returns the concepts of the headings that lie to the right of `bounds`.
    pub fn collect_concepts_after(&self, bounds: &Rect) -> ConceptSet {
        let headings = self
            .headings
            .iter()
            .filter(|heading| heading.bounds.left > bounds.right);
        headings.map(|heading| heading.concepts).collect()
    }
}

fn names_several_columns(concepts: ConceptSet) -> bool {
    let distinct = [Concept::Description, Concept::Quantity, Concept::UnitPrice];
    distinct
        .iter()
        .filter(|&&concept| concepts.contains(concept))
        .count()
        > 1
}

/// Returns the headers in reading order.
pub fn find_headers(layout: &Layout, profiles: &[RowProfile]) -> Vec<Header> {
    let mut headers: Vec<Header> = Vec::new();
    for row_index in 0..layout.rows.len() {
        let first_free_row = headers.last().map_or(0, |header| header.rows.end);
        if row_index < first_free_row
            || !is_header_row(&layout.rows[row_index], &profiles[row_index])
        {
            continue;
        }
        let continues_header = |index: usize, gap: f32| {
            let is_known = profiles[index].unknown_word_count * 2 <= profiles[index].word_count
                && layout.rows[index].concepts.contains_any(&COLUMN_CONCEPTS);
            !has_values(&layout.rows[index])
                && gap
                    < if is_known {
                        MAX_HEADER_LINE_GAP
                    } else {
                        MAX_INTERLEAVED_GAP
                    }
        };
        let mut rows = row_index..row_index + 1;
        while rows.len() < MAX_HEADER_ROW_COUNT {
            if rows.start > first_free_row
                && continues_header(rows.start - 1, profiles[rows.start].gap_above)
            {
                rows.start -= 1;
            } else if rows.end < profiles.len()
                && continues_header(rows.end, profiles[rows.end].gap_above)
            {
                rows.end += 1;
            } else {
                break;
            }
        }
        headers.push(Header::new(layout, rows));
    }
    headers
}

fn has_values(row: &Row) -> bool {
    row.iter_tokens()
        .any(|token| token.get_number().is_some() || token.get_date().is_some())
}

fn is_header_row(row: &Row, profile: &RowProfile) -> bool {
    let is_heading = |concepts: ConceptSet| {
        concepts
            .without(Concept::Date)
            .contains_any(&COLUMN_CONCEPTS)
    };
    let segment_count = row
        .segments
        .iter()
        .filter(|segment| is_heading(segment.concepts))
        .count();
    let token_count = row
        .iter_tokens()
        .filter(|token| is_heading(token.concepts))
        .count();
    let is_sentence = profile.word_count > 4 * token_count.max(1)
        || (row.segments.len() == 1
            && collect_concepts(row.iter_tokens()).contains(Concept::FunctionWord));
    let has_headings = segment_count >= 2
        || names_several_columns(row.concepts)
        || (token_count >= 3 && profile.unknown_word_count <= 1)
        || (row.segments.len() >= 2
            && row.concepts.contains(Concept::Description)
            && profile.word_count <= 2 * row.segments.len()
            && !has_values(row));
    has_headings && !is_sentence && profile.money_count == 0 && profile.number_count <= 1
}
