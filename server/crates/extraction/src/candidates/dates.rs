//! Candidates for the invoice date and the due date.

use super::{Span, iter_token_spans};
use crate::layout::{Layout, SegmentId, Token, join_tokens};
use crate::values::{PrintedDate, find_dates};
use crate::vocabulary::{Concept, find_month};

/// "3 de marzo de" is the longest part of a date that a line break leaves.
const MAX_PART_TOKEN_COUNT: usize = 4;

const MAX_IRREGULAR_TOKEN_COUNT: usize = 6;

pub fn find_printed_dates(layout: &Layout) -> Vec<(PrintedDate, Span)> {
    let whole =
        iter_token_spans(layout).filter_map(|(span, token)| Some((token.get_date()?, span)));
    let wrapped = layout
        .iter_segments()
        .filter_map(|(id, _)| find_wrapped_date(layout, id));
    let irregular =
        (0..layout.rows.len()).filter_map(|row_index| find_irregular_date(layout, row_index));
    let mut dates: Vec<(PrintedDate, Span)> = whole.chain(wrapped).chain(irregular).collect();
    dates.sort_by_key(|(_, span)| span.segment_id);
    dates
}

/// Finds a date with a month name that starts in the segment `id` and ends in the one below.
fn find_wrapped_date(layout: &Layout, id: SegmentId) -> Option<(PrintedDate, Span)> {
    let segment = layout.get_segment(id);
    let below = layout.get_segment(segment.below?);
    let tail_start = segment.tokens.len().saturating_sub(MAX_PART_TOKEN_COUNT);
    let head = &below.tokens[..below.tokens.len().min(MAX_PART_TOKEN_COUNT)];
    let mut words = segment.tokens[tail_start..]
        .iter()
        .chain(head)
        .filter(|token| token.is_word());
    let is_next_line = below.bounds.top - segment.bounds.bottom < segment.bounds.height();
    if !is_next_line
        || !words.any(|word| find_month(word.text.trim_end_matches(['.', ','])).is_some())
    {
        return None;
    }
    (tail_start..segment.tokens.len()).find_map(|start| {
        let tail = join_tokens(&segment.tokens[start..]);
        let (range, date) = find_dates(&format!("{tail} {}", join_tokens(head)))
            .into_iter()
            .next()?;
        let span = Span {
            segment_id: id,
            token_range: start..segment.tokens.len(),
        };
        let is_wrapped =
            range.start == 0 && range.end > tail.len() && range.len() >= "1 May 2026".len();
        is_wrapped.then_some((date, span))
    })
}

/// Finds `03 04 2026`, `20260403` and the like, which are dates only after a date label.
fn find_irregular_date(layout: &Layout, row_index: usize) -> Option<(PrintedDate, Span)> {
    let row = &layout.rows[row_index];
    if !row.concepts.contains(Concept::Date)
        || row.iter_tokens().any(|token| token.get_date().is_some())
    {
        return None;
    }
    let positions = row
        .segments
        .iter()
        .enumerate()
        .flat_map(|(segment_index, segment)| {
            let tokens = segment.tokens.iter().enumerate();
            tokens.map(move |(index, token)| {
                (
                    SegmentId {
                        row_index,
                        segment_index,
                    },
                    index,
                    token,
                )
            })
        });
    let has_digit = |token: &Token| {
        token
            .text
            .contains(|character: char| character.is_ascii_digit())
    };
    let values: Vec<_> = positions
        .skip_while(|(_, _, token)| {
            !token.concepts.contains(Concept::Date) || token.text.len() < "date".len()
        })
        .skip(1)
        .skip_while(|(_, _, token)| token.text == ":")
        .take_while(|(_, _, token)| has_digit(token) || !token.is_word())
        .take(MAX_IRREGULAR_TOKEN_COUNT)
        .collect();
    let &(segment_id, start, _) = values.first()?;
    let text = join_tokens(values.iter().map(|&(_, _, token)| token)).replace(['O', 'o'], "0");
    let date = read_digit_groups(&text)?;
    let length = values.iter().filter(|(id, _, _)| *id == segment_id).count();
    Some((
        date,
        Span {
            segment_id,
            token_range: start..start + length,
        },
    ))
}

fn read_digit_groups(text: &str) -> Option<PrintedDate> {
    let groups: Vec<&str> = text
        .split(|character: char| !character.is_ascii_digit())
        .filter(|group| !group.is_empty())
        .collect();
    let readings = match groups[..] {
        [digits, ..] if digits.len() == "20260403".len() => {
            vec![
                [&digits[..4], &digits[4..6], &digits[6..]],
                [&digits[..2], &digits[2..4], &digits[4..]],
            ]
        }
        [first, second, third, ..] if !text.split(third).next()?.contains(':') => {
            vec![[first, second, third]]
        }
        _ => Vec::new(),
    };
    readings
        .iter()
        .find_map(|parts| Some(find_dates(&parts.join("/")).first()?.1))
}
