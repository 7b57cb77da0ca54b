//! Recognizes the address and contact lines below a name.

use crate::layout::{Layout, Segment};
use crate::vocabulary::{Concept, ConceptSet};

const DETAIL_LINE_COUNT: usize = 6;

/// In text heights.
const MAX_LINE_GAP: f32 = 1.5;

pub fn iter_lines_below<'a>(
    layout: &'a Layout,
    segment: &'a Segment,
) -> impl Iterator<Item = &'a Segment> {
    let get_next = |upper: &&'a Segment| {
        let lower = layout.get_segment(upper.below?);
        (lower.bounds.top - upper.bounds.bottom < MAX_LINE_GAP * upper.bounds.height())
            .then_some(lower)
    };
    std::iter::successors(get_next(&segment), get_next).take(DETAIL_LINE_COUNT)
}

pub fn collect_details(layout: &Layout, segment: &Segment) -> ConceptSet {
    iter_lines_below(layout, segment)
        .chain([segment])
        .map(|line| line.concepts)
        .collect()
}

pub fn is_postal_code(text: &str) -> bool {
    (4..=6).contains(&text.bytes().filter(u8::is_ascii_digit).count())
        && text.len() <= 8
        && !text.contains(['.', '/'])
}

pub fn is_address_line(segment: &Segment) -> bool {
    let has_word = segment
        .tokens
        .iter()
        .any(|token| token.is_word() && token.concepts.is_empty());
    segment.concepts.contains(Concept::Street)
        || (has_word
            && segment
                .tokens
                .iter()
                .any(|token| is_postal_code(&token.text)))
}
