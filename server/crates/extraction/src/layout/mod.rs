//! Groups positioned words into rows, segments, blocks and typed tokens.

mod blocks;
mod language;
mod rows;
mod spans;
#[cfg(test)]
mod tests;
mod tokens;

use tallyfold_document::{Document, Rect, TextSource};

use crate::values::detect_decimal_separator;
use crate::vocabulary::{ConceptSet, Language};

pub use tokens::{Token, TokenKind, collect_concepts, join_tokens};

/// In text heights. The text of a full page is about 50 wide.
const MAX_TILL_ROLL_WIDTH: f32 = 30.0;
/// In text heights, as for a logo or a title.
const MIN_LARGE_HEIGHT: f32 = 1.3;
/// Fractions of the height of the page's text.
const HEADER_BOTTOM: f32 = 0.08;
const FOOTER_TOP: f32 = 0.85;

/// The position of a segment in `Layout::rows`. Its order is the reading order.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct SegmentId {
    pub row_index: usize,
    pub segment_index: usize,
}

/// Words of one line with no more than a word space between them: a table cell, a label, a phrase.
#[derive(Debug, Clone)]
pub struct Segment {
    pub text: String,
    pub bounds: Rect,
    /// From left to right; never empty.
    pub tokens: Vec<Token>,
    pub concepts: ConceptSet,
    /// The nearest segments on the page that overlap this one horizontally.
    pub above: Option<SegmentId>,
    pub below: Option<SegmentId>,
    /// Index into `Layout::blocks`.
    pub block_index: usize,
}

/// The segments that share a vertical position on one page.
#[derive(Debug, Clone)]
pub struct Row {
    pub page_index: usize,
    pub bounds: Rect,
    /// From left to right; never empty.
    pub segments: Vec<Segment>,
    pub concepts: ConceptSet,
}

impl Row {
    pub fn iter_tokens(&self) -> impl DoubleEndedIterator<Item = &Token> {
        self.segments.iter().flat_map(|segment| &segment.tokens)
    }
}

#[derive(Debug, Clone, Copy)]
pub struct PageLayout {
    /// The smallest rectangle around the page's text, which excludes margins and background.
    pub text_bounds: Rect,
    /// The median word height.
    pub text_height: f32,
    pub source: TextSource,
}

impl PageLayout {
    pub fn is_large(&self, bounds: &Rect) -> bool {
        bounds.height() > MIN_LARGE_HEIGHT * self.text_height
    }

    pub fn is_in_header(&self, bounds: &Rect) -> bool {
        bounds.top < self.text_bounds.top + HEADER_BOTTOM * self.text_bounds.height()
    }

    pub fn is_in_footer(&self, bounds: &Rect) -> bool {
        bounds.top > self.text_bounds.top + FOOTER_TOP * self.text_bounds.height()
    }

    pub fn is_till_roll(&self) -> bool {
        self.source == TextSource::Ocr
            && self.text_bounds.width() < MAX_TILL_ROLL_WIDTH * self.text_height
    }
}

#[derive(Debug, Clone)]
pub struct Layout {
    pub pages: Vec<PageLayout>,
    /// The rows of all pages, in reading order.
    pub rows: Vec<Row>,
    /// Aligned segments on consecutive lines, such as an address, from top to bottom.
    pub blocks: Vec<Vec<SegmentId>>,
    pub language: Language,
}

impl Layout {
    pub fn from_document(document: &Document) -> Self {
        let words = document.pages.iter().flat_map(|page| &page.words);
        let separator = detect_decimal_separator(words.map(|word| word.text.as_str()));
        let mut pages = Vec::new();
        let mut rows = Vec::new();
        for (page_index, page) in document.pages.iter().enumerate() {
            let words = rows::select_valid_words(page);
            pages.push(PageLayout {
                text_bounds: unite_bounds(words.iter().map(|word| word.bounds)),
                text_height: rows::compute_median_height(&words),
                source: page.source,
            });
            rows.extend(rows::build_rows(words, page_index, separator));
        }
        blocks::link_vertical_neighbors(&mut rows);
        let blocks = blocks::build_blocks(&mut rows);
        let language = language::resolve_language(&mut rows);
        Self {
            pages,
            rows,
            blocks,
            language,
        }
    }

    pub fn get_segment(&self, id: SegmentId) -> &Segment {
        &self.rows[id.row_index].segments[id.segment_index]
    }

    pub fn get_page(&self, row_index: usize) -> &PageLayout {
        &self.pages[self.rows[row_index].page_index]
    }

    /// Iterates over the rows of the first page that has any.
    pub fn iter_first_page_rows(&self) -> impl Iterator<Item = &Row> {
        self.rows
            .iter()
            .take_while(|row| row.page_index == self.rows[0].page_index)
    }

    /// Iterates over all segments in reading order.
    pub fn iter_segments(&self) -> impl Iterator<Item = (SegmentId, &Segment)> {
        self.rows.iter().enumerate().flat_map(|(row_index, row)| {
            let segments = row.segments.iter().enumerate();
            segments.map(move |(segment_index, segment)| {
                (
                    SegmentId {
                        row_index,
                        segment_index,
                    },
                    segment,
                )
            })
        })
    }

    pub fn iter_tokens(&self) -> impl Iterator<Item = &Token> {
        self.rows.iter().flat_map(Row::iter_tokens)
    }
}

/// Returns the smallest rectangle that contains all of `bounds`.
pub fn unite_bounds(bounds: impl Iterator<Item = Rect>) -> Rect {
    bounds
        .reduce(|left, right| left.union(&right))
        .unwrap_or_default()
}

/// Returns the width that two rectangles share; a negative result is the gap between them.
pub fn compute_horizontal_overlap(first: &Rect, second: &Rect) -> f32 {
    first.right.min(second.right) - first.left.max(second.left)
}
