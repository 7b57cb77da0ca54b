//! Tells the seller's text from the buyer's, and collects the identifiers of the seller.

use std::sync::LazyLock;

use regex::Regex;

use crate::VendorIdentifier;
use crate::candidates::{Candidate, Span, build_name_key};
use crate::layout::{Layout, Segment, SegmentId, Token, collect_concepts};
use crate::vocabulary::Concept;

/// A heading labels at most this many lines below it.
const MAX_PARTY_LINE_COUNT: usize = 7;
const MAX_HEADING_WORD_COUNT: usize = 4;
const MAX_DOMAIN_COUNT: usize = 20;
const MIN_TAX_ID_DIGIT_COUNT: usize = 7;

static DOMAIN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?:@|www\.|//(?:www\.)?)((?:[a-z0-9-]+\.)+[a-z]{2,8})|^([a-z0-9-]{3,}\.(?:com|net|org|io))(?:/|$)")
        .expect("the pattern is valid")
});

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Party {
    Seller,
    Buyer,
}

/// Returns the party that a label before `span`, or a heading above it, names.
pub fn find_party(layout: &Layout, span: &Span) -> Option<Party> {
    let segment = layout.get_segment(span.segment_id);
    let get_above = |lower: &SegmentId| {
        let lower = layout.get_segment(*lower);
        lower.above.filter(|&upper| {
            lower.bounds.top - layout.get_segment(upper).bounds.bottom < 2.2 * lower.bounds.height()
        })
    };
    read_party_label(&segment.tokens[..span.token_range.start]).or_else(|| {
        let lines =
            std::iter::successors(Some(span.segment_id), get_above).take(MAX_PARTY_LINE_COUNT);
        lines.into_iter().find_map(|id| {
            let heading = (id != span.segment_id)
                .then(|| read_heading(layout.get_segment(id)))
                .flatten();
            let left = id
                .segment_index
                .checked_sub(1)
                .map(|index| &layout.rows[id.row_index].segments[index]);
            let is_beside = |left: &&Segment| {
                layout.get_segment(id).bounds.left - left.bounds.right < 10.0 * left.bounds.height()
            };
            heading.or_else(|| read_party_label(&left.filter(is_beside)?.tokens))
        })
    })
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
    if word_count > MAX_HEADING_WORD_COUNT
        || concepts.contains_any(&[Number, Date, Phone, Reference])
    {
        None
    } else if concepts.contains(Seller) {
        Some(Party::Seller)
    } else if concepts.contains_any(&[BillTo, ShipTo])
        || (concepts.contains(Customer) && !concepts.contains(Description))
        || (concepts.contains(Addressee) && word_count == 1)
    {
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

/// Returns the identifiers that belong to the vendor, the most specific first. A buyer's identifier
/// would merge all of a workspace's vendors, so a doubtful one is left out.
pub fn collect_vendor_identifiers(
    layout: &Layout,
    identifiers: &[Candidate<String>],
    vendor: &Candidate<crate::candidates::Name>,
) -> Vec<VendorIdentifier> {
    let vendor_block_index = layout.get_segment(vendor.span.segment_id).block_index;
    let is_vendor_text = |candidate: &&Candidate<String>| {
        let segment = layout.get_segment(candidate.span.segment_id);
        let area = layout.get_page(candidate.span.get_row_index()).text_bounds;
        let is_in_footer = segment.bounds.top > area.top + 0.85 * area.height();
        let party = find_party(layout, &candidate.span);
        party != Some(Party::Buyer)
            && (party.is_some() || is_in_footer || segment.block_index == vendor_block_index)
    };
    let tax_id = identifiers
        .iter()
        .filter(|candidate| has_tax_id_label(candidate))
        .filter(is_vendor_text)
        .find_map(|candidate| {
            let tax_id = remove_punctuation(&candidate.value);
            (tax_id.bytes().filter(u8::is_ascii_digit).count() >= MIN_TAX_ID_DIGIT_COUNT)
                .then_some(tax_id)
        });
    // A direct debit notice prints the buyer's account.
    let iban = layout
        .iter_segments()
        .filter(|(id, _)| {
            let rows = &layout.rows[id.row_index.saturating_sub(2)..=id.row_index];
            !rows
                .iter()
                .any(|row| row.concepts.contains(Concept::DirectDebit))
        })
        .find_map(|(_, segment)| find_iban(&segment.text));
    let domain = list_domains(layout)
        .into_iter()
        .map(|(_, domain)| domain)
        .find(|domain| {
            let is_name_part =
                |label: &str| label.len() > 3 && vendor.value.key.contains(&build_name_key(label));
            domain.split('.').rev().skip(1).any(is_name_part)
        });
    [
        tax_id.map(VendorIdentifier::TaxId),
        iban.map(VendorIdentifier::Iban),
        domain.map(VendorIdentifier::Domain),
        Some(VendorIdentifier::Name(vendor.value.key.clone())),
    ]
    .into_iter()
    .flatten()
    .collect()
}

fn has_tax_id_label(candidate: &Candidate<String>) -> bool {
    let concepts = candidate.labels.left.concepts;
    candidate.labels.left.nearest_concepts.contains_any(&[
        Concept::TaxId,
        Concept::Tax,
        Concept::Number,
    ]) && concepts.contains_any(&[Concept::TaxId, Concept::Tax])
        && !concepts.contains_any(&[
            Concept::Customer,
            Concept::BillTo,
            Concept::FunctionWord,
            Concept::Invoice,
        ])
}

fn remove_punctuation(text: &str) -> String {
    text.chars()
        .filter(char::is_ascii_alphanumeric)
        .map(|character| character.to_ascii_uppercase())
        .collect()
}

/// Returns the first run of words in `text` that has the form and the checksum of an IBAN.
pub fn find_iban(text: &str) -> Option<String> {
    let words: Vec<&str> = text.split([' ', ':']).collect();
    let starts_iban = |word: &str| {
        matches!(
            word.as_bytes(),
            [b'A'..=b'Z', b'A'..=b'Z', b'0'..=b'9', b'0'..=b'9', ..]
        )
    };
    (0..words.len())
        .filter(|&start| starts_iban(words[start]))
        .find_map(|start| {
            let runs = (start + 1..=words.len().min(start + 9))
                .map(|end| remove_punctuation(&words[start..end].concat()));
            runs.filter(|run| (15..=34).contains(&run.len()))
                .find(|run| has_iban_checksum(run))
        })
}

fn has_iban_checksum(iban: &str) -> bool {
    let digits = iban[4..]
        .chars()
        .chain(iban[..4].chars())
        .filter_map(|character| character.to_digit(36));
    digits.fold(0, |remainder, digit| {
        (remainder * if digit < 10 { 10 } else { 100 } + digit) % 97
    }) == 1
}
