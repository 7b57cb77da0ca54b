//! Lists every printed amount, date, identifier and name that could be a header field.

mod amounts;
mod dates;
mod identifiers;
mod label;
mod name_ranges;
mod names;
mod roles;
mod tax_sums;

use std::ops::Range;

use tallyfold_document::Rect;

use crate::Location;
use crate::layout::{Layout, SegmentId, Token, join_tokens, unite_bounds};
use crate::values::PrintedDate;

pub use amounts::{Amount, Cents, TOLERANCE, from_cents, iter_cash_payments, to_cents};
pub use label::{Label, Labels};
pub use names::{Name, NameOrigin, build_name_key};
pub use roles::AmountRole;

/// At most this many candidates of each kind are scored, which bounds the time for any document.
const MAX_CANDIDATE_COUNT: usize = 300;

/// Consecutive tokens of one segment.
#[derive(Debug, Clone, PartialEq)]
pub struct Span {
    pub segment_id: SegmentId,
    pub token_range: Range<usize>,
}

impl Span {
    pub fn get_row_index(&self) -> usize {
        self.segment_id.row_index
    }

    pub fn get_tokens<'a>(&self, layout: &'a Layout) -> &'a [Token] {
        &layout.get_segment(self.segment_id).tokens[self.token_range.clone()]
    }

    pub fn get_text(&self, layout: &Layout) -> String {
        join_tokens(self.get_tokens(layout))
    }

    pub fn get_bounds(&self, layout: &Layout) -> Rect {
        unite_bounds(self.get_tokens(layout).iter().map(|token| token.bounds))
    }

    /// Returns the lowest recognition confidence of the tokens.
    pub fn get_confidence(&self, layout: &Layout) -> f32 {
        self.get_tokens(layout)
            .iter()
            .map(|token| token.confidence)
            .fold(1.0, f32::min)
    }

    pub fn get_location(&self, layout: &Layout) -> Location {
        Location {
            page_index: layout.rows[self.get_row_index()].page_index,
            bounds: unite_bounds(
                self.get_tokens(layout)
                    .iter()
                    .map(|token| token.image_bounds),
            ),
        }
    }
}

#[derive(Debug, Clone)]
pub struct Candidate<T> {
    pub value: T,
    pub span: Span,
    pub labels: Labels,
}

impl<T> Candidate<T> {
    fn new(layout: &Layout, value: T, span: Span) -> Self {
        Self {
            value,
            labels: Labels::find(layout, &span),
            span,
        }
    }
}

/// The candidates of each kind, in reading order.
#[derive(Debug, Clone)]
pub struct Candidates {
    /// The printed amounts, followed by the sums of printed tax rows.
    pub amounts: Vec<Candidate<Amount>>,
    pub dates: Vec<Candidate<PrintedDate>>,
    pub identifiers: Vec<Candidate<String>>,
    pub names: Vec<Candidate<Name>>,
}

impl Candidates {
    pub fn find(layout: &Layout) -> Self {
        let mut amounts = amounts::find_amounts(layout);
        amounts.extend(tax_sums::build_tax_sums(layout, &amounts));
        Self {
            amounts,
            dates: build_candidates(layout, dates::find_printed_dates(layout)),
            identifiers: build_candidates(layout, identifiers::find_identifiers(layout)),
            names: build_candidates(layout, names::find_names(layout)),
        }
    }
}

fn iter_token_spans(layout: &Layout) -> impl Iterator<Item = (Span, &Token)> {
    layout.iter_segments().flat_map(|(segment_id, segment)| {
        let tokens = segment.tokens.iter().enumerate();
        tokens.map(move |(index, token)| {
            (
                Span {
                    segment_id,
                    token_range: index..index + 1,
                },
                token,
            )
        })
    })
}

/// Keeps the first and the last of too many `values`, since the middle of a long document is its
/// item table.
fn build_candidates<T>(layout: &Layout, mut values: Vec<(T, Span)>) -> Vec<Candidate<T>> {
    if values.len() > MAX_CANDIDATE_COUNT {
        values.drain(MAX_CANDIDATE_COUNT / 2..values.len() - MAX_CANDIDATE_COUNT / 2);
    }
    values
        .into_iter()
        .map(|(value, span)| Candidate::new(layout, value, span))
        .collect()
}
