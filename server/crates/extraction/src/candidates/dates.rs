//! Candidates for the invoice date and the due date.

use super::{Span, iter_token_spans};
use crate::layout::{Layout, SegmentId, join_tokens};
use crate::values::{PrintedDate, find_dates};
use crate::vocabulary::find_month;

/// "3 de marzo de" is the longest part of a date that a line break leaves.
const MAX_PART_TOKEN_COUNT: usize = 4;

pub fn find_printed_dates(layout: &Layout) -> Vec<(PrintedDate, Span)> {
    let whole =
        iter_token_spans(layout).filter_map(|(span, token)| Some((token.get_date()?, span)));
    let wrapped = layout
        .iter_segments()
        .filter_map(|(id, _)| find_wrapped_date(layout, id));
    let mut dates: Vec<(PrintedDate, Span)> = whole.chain(wrapped).collect();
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
