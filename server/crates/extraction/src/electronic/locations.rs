//! Finds where the pages print a value that the XML supplied.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use crate::Location;
use crate::layout::{Layout, Token, join_tokens, unite_bounds};
use crate::values::DateOrder;

/// The longest name that is searched for, in tokens.
const MAX_TOKEN_COUNT: usize = 12;

pub trait Printable: PartialEq {
    /// Returns how many of the leading `tokens` print this value.
    fn match_tokens(&self, tokens: &[Token]) -> Option<usize>;
}

impl Printable for Decimal {
    /// Ignores the sign, which a credit note often omits.
    fn match_tokens(&self, tokens: &[Token]) -> Option<usize> {
        (tokens.first()?.get_number()?.value.abs() == self.abs()).then_some(1)
    }
}

impl Printable for NaiveDate {
    fn match_tokens(&self, tokens: &[Token]) -> Option<usize> {
        let date = tokens.first()?.get_date()?;
        let readings =
            [DateOrder::DayFirst, DateOrder::MonthFirst].map(|order| date.resolve(order));
        readings.contains(self).then_some(1)
    }
}

impl Printable for String {
    fn match_tokens(&self, tokens: &[Token]) -> Option<usize> {
        (1..=tokens.len().min(MAX_TOKEN_COUNT))
            .find(|&count| join_tokens(&tokens[..count]).eq_ignore_ascii_case(self))
    }
}

/// Returns the location and the printed text of the first occurrence of `value`.
pub fn find_printed_value(value: &impl Printable, layout: &Layout) -> Option<(Location, String)> {
    layout.iter_segments().find_map(|(id, segment)| {
        let tokens = (0..segment.tokens.len()).find_map(|start| {
            let tokens = &segment.tokens[start..];
            Some(&tokens[..value.match_tokens(tokens)?])
        })?;
        let location = Location {
            page_index: layout.rows[id.row_index].page_index,
            bounds: unite_bounds(tokens.iter().map(|token| token.image_bounds)),
        };
        Some((location, join_tokens(tokens)))
    })
}
