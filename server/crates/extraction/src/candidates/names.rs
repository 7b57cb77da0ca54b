//! Candidates for the vendor's name.

use strum::VariantArray;

use super::Span;
use super::name_ranges::{
    MAX_TOKEN_COUNT, PARTY_LABELS, SEPARATORS, is_legal_form, is_name, list_name_ranges,
};
use crate::layout::{Layout, Segment, SegmentId, TokenKind, join_tokens};
use crate::vocabulary::{Concept, match_phrases, split_words};

const MAX_BRAND_ROW_INDEX: usize = 3;
const MIN_BRAND_LENGTH: usize = 4;

#[derive(Debug, Clone, Copy, PartialEq, Eq, VariantArray)]
pub enum NameOrigin {
    WholeSegment,
    /// Text between separators, or after a label.
    SegmentPart,
    /// The capitalized words that end with a legal form, within other text.
    LegalName,
    /// The capitalized words after a phrase such as "payable to", within a sentence.
    AfterPhrase,
    /// A segment and the one below it.
    TwoLines,
}

#[derive(Debug, Clone, PartialEq)]
pub struct Name {
    pub text: String,
    /// See `build_name_key`.
    pub key: String,
    pub origin: NameOrigin,
}

impl Name {
    /// Whether both are the same name, or one is the brand within the other.
    pub fn matches(&self, other: &Self) -> bool {
        let (shorter, longer) = if self.key.len() < other.key.len() {
            (self, other)
        } else {
            (other, self)
        };
        shorter.key == longer.key
            || (shorter.key.len() >= MIN_BRAND_LENGTH && longer.key.contains(&shorter.key))
    }
}

/// Returns the folded letters of `name` without its legal form, which identify it in any spelling.
/// Workspaces store these keys, so a phrase that adds or hides a legal form needs a migration.
pub fn build_name_key(name: &str) -> String {
    let words = split_words(name);
    let meanings = match_phrases(&words);
    let is_kept =
        |index: &usize| *index == 0 || !meanings[*index].concepts.contains(Concept::LegalForm);
    (0..words.len())
        .filter(is_kept)
        .map(|index| words[index].as_str())
        .collect()
}

pub fn find_names(layout: &Layout) -> Vec<(Name, Span)> {
    let mut names = Vec::new();
    for (segment_id, segment) in layout.iter_segments() {
        let row = &layout.rows[segment_id.row_index];
        let is_on_first_page = row.page_index == layout.rows[0].page_index;
        if !is_on_first_page
            && !segment
                .concepts
                .contains_any(&[Concept::LegalForm, Concept::Seller])
        {
            continue;
        }
        let mut add_name = |text: String, origin, token_range| {
            let text = text.trim_matches(|character| {
                SEPARATORS.contains(&character) || " ,:;!".contains(character)
            });
            let name = Name {
                text: text.to_owned(),
                key: build_name_key(text),
                origin,
            };
            if name.key.len() > 1 {
                names.push((
                    name,
                    Span {
                        segment_id,
                        token_range,
                    },
                ));
            }
        };
        for (token_range, origin) in list_name_ranges(&segment.tokens) {
            add_name(
                join_tokens(&segment.tokens[token_range.clone()]),
                origin,
                token_range,
            );
        }
        // A brand can be any word, including one that the vocabulary has.
        let is_brand = segment_id.row_index < MAX_BRAND_ROW_INDEX
            && matches!(&segment.tokens[..], [word] if word.is_word() && !word.text.ends_with(':') && !word.concepts.contains_any(&PARTY_LABELS));
        if is_brand && !is_name(&segment.tokens) {
            add_name(segment.text.clone(), NameOrigin::WholeSegment, 0..1);
        }
        if let Some(below) = find_second_line(layout, segment_id) {
            add_name(
                format!("{} {}", segment.text, below.text),
                NameOrigin::TwoLines,
                0..segment.tokens.len(),
            );
        }
    }
    names
}

/// Returns the segment below `id` if a name could wrap into it.
fn find_second_line(layout: &Layout, id: SegmentId) -> Option<&Segment> {
    let segment = layout.get_segment(id);
    let below = layout.get_segment(segment.below?);
    let is_company_suffix = below.text.starts_with('&')
        || below
            .concepts
            .contains_any(&[Concept::LegalForm, Concept::BusinessType]);
    let is_incomplete = segment.text.ends_with('&')
        || matches!(&segment.tokens[..], [word] if word.concepts.contains(Concept::BusinessType));
    let page = layout.get_page(id.row_index);
    let is_logo = page.is_large(&segment.bounds) && page.is_large(&below.bounds);
    let is_wrapped = below.block_index == segment.block_index
        && (is_company_suffix || is_incomplete || is_logo)
        && is_name(&segment.tokens)
        && (!segment.concepts.contains(Concept::LegalForm)
            || below.tokens.iter().all(is_legal_form))
        && below
            .tokens
            .iter()
            .all(|token| token.kind == TokenKind::Text)
        && segment.tokens.len() + below.tokens.len() <= MAX_TOKEN_COUNT;
    is_wrapped.then_some(below)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_stored_keys_of_names_do_not_change() {
        let names = [
            "Acme Tools Pty Ltd",
            "Acme FZ-LLC",
            "Gomez Abogados S.L.P.",
            "Acme & Co. KG",
        ];
        assert_eq!(
            names.map(build_name_key),
            ["acmetools", "acmefz", "gomezabogadosp", "acme"]
        );
    }
}
