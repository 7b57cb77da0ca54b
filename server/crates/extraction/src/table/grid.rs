//! The rows, headers and columns of numbers that the features describe.

use std::ops::Range;

use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;
use tallyfold_document::Rect;

use super::headers::{Header, find_headers};
use super::rows::{RowProfile, is_long_word, share_interleaved_labels};
use crate::layout::{Layout, Segment, Token, compute_horizontal_overlap};
use crate::values::Number;

/// A column of numbers continues across at most this many figures of other columns.
const MAX_COLUMN_SEARCH_LENGTH: usize = 40;
/// One row in this many may stick out of the text on each side.
const OUTLIER_DIVISOR: usize = 7;

/// A number that could be the amount of an item.
pub struct Figure<'a> {
    pub token: &'a Token,
    pub number: Number,
    pub segment: &'a Segment,
    pub row_index: usize,
    /// The indices of the adjacent figures in the same column.
    pub above: Option<usize>,
    pub below: Option<usize>,
}

pub struct Grid<'a> {
    pub layout: &'a Layout,
    /// In reading order.
    pub figures: Vec<Figure<'a>>,
    pub(super) profiles: Vec<RowProfile<'a>>,
    pub(super) headers: Vec<Header>,
    /// The left and right edge of the text on each page.
    page_extents: Vec<(f32, f32)>,
}

impl<'a> Grid<'a> {
    pub fn new(layout: &'a Layout) -> Self {
        let mut profiles: Vec<RowProfile> = (0..layout.rows.len())
            .map(|index| RowProfile::new(layout, index))
            .collect();
        share_interleaved_labels(&mut profiles);
        let mut figures = find_figures(layout);
        link_columns(&mut figures);
        Self {
            layout,
            figures,
            headers: find_headers(layout, &profiles),
            page_extents: measure_page_extents(layout),
            profiles,
        }
    }

    /// Returns the last header that starts at or before `row_index`, also on an earlier page.
    pub(super) fn find_header(&self, row_index: usize) -> Option<&Header> {
        let count = self
            .headers
            .partition_point(|header| header.rows.start <= row_index);
        self.headers[..count].last()
    }

    pub(super) fn is_header_row(&self, row_index: usize) -> bool {
        self.find_header(row_index)
            .is_some_and(|header| header.rows.contains(&row_index))
    }

    /// Returns the indices of the figures in one row.
    pub(super) fn find_row_figures(&self, row_index: usize) -> Range<usize> {
        let count_before = |index| {
            self.figures
                .partition_point(|figure| figure.row_index < index)
        };
        count_before(row_index)..count_before(row_index + 1)
    }

    /// Returns the row at `offset` from `row_index`, if it is on the same page.
    pub(super) fn find_nearby_row(&self, row_index: usize, offset: isize) -> Option<usize> {
        let index = row_index.checked_add_signed(offset)?;
        let rows = &self.layout.rows;
        (rows.get(index)?.page_index == rows[row_index].page_index).then_some(index)
    }

    /// Returns `x` as a fraction of the width of the text on the row's page.
    pub(super) fn normalize_x(&self, row_index: usize, x: f32) -> f32 {
        let (left, right) = self.page_extents[self.layout.rows[row_index].page_index];
        (x - left) / (right - left)
    }
}

/// Ignores the outermost rows, since a photo can show other text beside the document.
fn measure_page_extents(layout: &Layout) -> Vec<(f32, f32)> {
    let mut extents = vec![(0.0, 0.0); layout.pages.len()];
    for rows in layout
        .rows
        .chunk_by(|first, second| first.page_index == second.page_index)
    {
        let find_edge = |get_edge: fn(&Rect) -> f32| {
            let mut edges: Vec<f32> = rows.iter().map(|row| get_edge(&row.bounds)).collect();
            *edges
                .select_nth_unstable_by(rows.len() / OUTLIER_DIVISOR, f32::total_cmp)
                .1
        };
        extents[rows[0].page_index] = (
            find_edge(|bounds| bounds.left),
            -find_edge(|bounds| -bounds.right),
        );
    }
    extents
}

fn find_figures(layout: &Layout) -> Vec<Figure<'_>> {
    let mut figures = Vec::new();
    for (id, segment) in layout.iter_segments() {
        let is_last_segment = id.segment_index + 1 == layout.rows[id.row_index].segments.len();
        for (index, token) in segment.tokens.iter().enumerate() {
            let Some(number) = token.get_number() else {
                continue;
            };
            // An integer is an amount only at the end of a cell without words, or of its row.
            let is_cell = !segment.tokens.iter().any(is_long_word) && id.segment_index > 0;
            let ends_row = is_last_segment && index + 1 == segment.tokens.len();
            if number.is_monetary() || is_cell || ends_row {
                figures.push(Figure {
                    token,
                    number,
                    segment,
                    row_index: id.row_index,
                    above: None,
                    below: None,
                });
            }
        }
    }
    figures
}

fn link_columns(figures: &mut [Figure]) {
    for index in 0..figures.len() {
        let figure = &figures[index];
        let is_above = |other: &Figure| {
            other.row_index < figure.row_index
                && other.below.is_none()
                && other.number.is_monetary() == figure.number.is_monetary()
                && is_aligned(&other.token.bounds, &figure.token.bounds)
        };
        let start = index.saturating_sub(MAX_COLUMN_SEARCH_LENGTH);
        if let Some(offset) = figures[start..index].iter().rposition(is_above) {
            figures[index].above = Some(start + offset);
            figures[start + offset].below = Some(index);
        }
    }
}

/// Whether two boxes share at least a third of the narrower one's width.
pub fn is_aligned(first: &Rect, second: &Rect) -> bool {
    compute_horizontal_overlap(first, second) > first.width().min(second.width()) / 3.0
}

/// Converts the magnitude of `value` for a feature. Results never use it.
pub fn compute_magnitude(value: Decimal) -> f64 {
    value.abs().to_f64().unwrap_or_default()
}
