//! Tells the seller's text from the buyer's.

use std::sync::LazyLock;

use regex::Regex;

use crate::candidates::Span;
use crate::layout::{Layout, Segment, SegmentId, Token, collect_concepts};
use crate::vocabulary::{Concept, ConceptSet};

/// A heading labels at most this many lines below it.
const MAX_PARTY_LINE_COUNT: usize = 7;
const MAX_HEADING_WORD_COUNT: usize = 5;
const MAX_DOMAIN_COUNT: usize = 20;
/// Distances are in text heights.
const MAX_LINE_GAP: f32 = 2.2;
const MAX_LABEL_GAP: f32 = 14.0;

static DOMAIN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:@|www\.|//(?:www\.)?)((?:[a-z0-9-]+\.)+[a-z]{2,8})|^([a-z0-9-]{3,}\.(?:com|net|org|io))(?:/|$)")
        .expect("the pattern is valid")
});

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Party {
    Seller,
    Buyer,
}

#[derive(Debug, Clone, Copy)]
pub struct PartyLabel {
    pub party: Party,
    /// Whether the label is beside the text or on the line above it, and not further up.
    pub is_direct: bool,
}

/// Returns the party that a label before `span`, or a heading above it, names.
pub fn find_party(layout: &Layout, span: &Span) -> Option<PartyLabel> {
    let preceding = &layout.get_segment(span.segment_id).tokens[..span.token_range.start];
    // Without a colon, "For" precedes the issuer's signature.
    let is_signature = matches!(preceding, [word] if word.concepts.contains(Concept::Addressee) && !word.text.ends_with(':'));
    let inline = read_party_label(preceding)
        .filter(|_| !is_signature)
        .map(|party| PartyLabel {
            party,
            is_direct: true,
        });
    // In a list of fields such as "Name:" and "Address:", the heading is above the labels.
    let above_labels = || {
        let label = find_left_segment(layout, span.segment_id)
            .filter(|&id| is_field_label(layout.get_segment(id)))?;
        find_heading(layout, label)
    };
    inline
        .or_else(|| find_heading(layout, span.segment_id))
        .or_else(above_labels)
}

/// Returns the party that a heading above the segment names.
pub fn find_segment_party(layout: &Layout, segment_id: SegmentId) -> Option<Party> {
    let span = Span {
        segment_id,
        token_range: 0..0,
    };
    find_party(layout, &span).map(|label| label.party)
}

fn find_heading(layout: &Layout, start: SegmentId) -> Option<PartyLabel> {
    let get_above = |lower: &SegmentId| {
        let lower = layout.get_segment(*lower);
        let is_near = |&upper: &SegmentId| {
            lower.bounds.top - layout.get_segment(upper).bounds.bottom
                < MAX_LINE_GAP * lower.bounds.height()
        };
        lower.above.filter(is_near)
    };
    let lines = std::iter::successors(Some(start), get_above).take(MAX_PARTY_LINE_COUNT);
    lines.enumerate().find_map(|(distance, id)| {
        let segment = layout.get_segment(id);
        let heading = read_heading(segment).filter(|_| distance > 0);
        let is_heading_alone = segment
            .tokens
            .iter()
            .all(|token| !token.is_word() || !token.concepts.is_empty());
        let heading = heading.map(|party| PartyLabel {
            party,
            is_direct: distance == 1 && is_heading_alone,
        });
        heading.or_else(|| {
            let label = layout.get_segment(find_left_segment(layout, id)?);
            // A label with a name below it heads the neighboring column.
            let below = label
                .below
                .map(|below| layout.get_segment(below))
                .filter(|below| below.block_index == label.block_index);
            let heads_column = below.is_some_and(|below| {
                below.tokens[0].concepts.is_empty() && !below.text.ends_with(':')
            });
            let party = read_party_label(&label.tokens).filter(|_| !heads_column)?;
            Some(PartyLabel {
                party,
                is_direct: distance == 0,
            })
        })
    })
}

fn is_field_label(segment: &Segment) -> bool {
    segment.text.ends_with(':') || segment.concepts == Concept::Name.into()
}

fn find_left_segment(layout: &Layout, id: SegmentId) -> Option<SegmentId> {
    let left_id = SegmentId {
        segment_index: id.segment_index.checked_sub(1)?,
        ..id
    };
    let left = layout.get_segment(left_id).bounds;
    (layout.get_segment(id).bounds.left - left.right < MAX_LABEL_GAP * left.height())
        .then_some(left_id)
}

/// Reads "Bill to", also where the name follows on the same line.
fn read_heading(segment: &Segment) -> Option<Party> {
    let colon_index = segment
        .tokens
        .iter()
        .position(|token| token.text.ends_with(':'));
    read_party_label(&segment.tokens[..colon_index.map_or(segment.tokens.len(), |index| index + 1)])
}

fn read_party_label(tokens: &[Token]) -> Option<Party> {
    use Concept::*;
    let concepts = collect_concepts(tokens);
    let word_count = tokens.iter().filter(|token| token.is_word()).count();
    // "Customer copy" and "Customer service" name no party.
    let is_customer_label = [Customer, Name, Street, FunctionWord]
        .into_iter()
        .fold(concepts, ConceptSet::without)
        .is_empty()
        && concepts.contains(Customer);
    let is_addressee_label = concepts.contains(Addressee)
        && word_count == 1
        && tokens.iter().any(|token| token.text.len() > 1);
    let content_word_count = (tokens.iter())
        .filter(|token| token.is_word() && !token.concepts.contains(FunctionWord))
        .count();
    let is_sentence = word_count > MAX_HEADING_WORD_COUNT
        && tokens
            .iter()
            .any(|token| token.text.starts_with(char::is_lowercase));
    if is_sentence
        || content_word_count > MAX_HEADING_WORD_COUNT
        || concepts.contains_any(&[Number, Date, Phone, Reference])
    {
        None
    } else if concepts.contains(Seller) {
        Some(Party::Seller)
    } else if concepts.contains_any(&[BillTo, ShipTo]) || is_customer_label || is_addressee_label {
        Some(Party::Buyer)
    } else {
        None
    }
}

/// Returns the domains of the web and e-mail addresses, in lower case.
pub fn list_domains(layout: &Layout) -> Vec<(SegmentId, String)> {
    let words = layout
        .iter_segments()
        .flat_map(|(id, segment)| segment.text.split(' ').map(move |word| (id, word)));
    let domains = words
        .filter(|(_, word)| word.len() > 5 && word.contains('.'))
        .filter_map(|(id, word)| {
            let word = word.to_lowercase();
            let parts = DOMAIN.captures(&word)?;
            Some((id, parts.get(1).or(parts.get(2))?.as_str().to_owned()))
        });
    domains.take(MAX_DOMAIN_COUNT).collect()
}
