//! Candidates for the vendor's name.

use std::ops::Range;

use strum::VariantArray;

use super::Span;
use crate::layout::{Layout, Segment, SegmentId, Token, TokenKind, join_tokens};
use crate::vocabulary::{Concept, fold_text, match_phrases, split_words};

const MAX_TOKEN_COUNT: usize = 9;
/// "(UK)" is a part of a name, and a longer parenthesis is a remark.
const MAX_QUALIFIER_LENGTH: usize = 4;
const MAX_BRAND_ROW_INDEX: usize = 3;
const MIN_BRAND_LENGTH: usize = 4;
const SEPARATORS: [char; 10] = ['|', '·', '•', '-', '–', '—', '/', '*', '∙', '©'];
/// The concepts that words of a name often have.
const NAME_CONCEPTS: [Concept; 8] = [
    Concept::Deadline,
    Concept::PaymentRequest,
    Concept::BusinessType,
    Concept::FunctionWord,
    Concept::Name,
    Concept::Seller,
    Concept::Bank,
    Concept::Addressee,
];
const PARTY_LABELS: [Concept; 11] = [
    Concept::Salutation,
    Concept::Attention,
    Concept::Seller,
    Concept::BillTo,
    Concept::ShipTo,
    Concept::Thanks,
    Concept::Addressee,
    Concept::Name,
    Concept::Closing,
    Concept::Invoice,
    Concept::Receipt,
];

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
/// Workspaces store these keys, so a new legal form in the vocabulary needs a migration.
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

fn list_name_ranges(tokens: &[Token]) -> Vec<(Range<usize>, NameOrigin)> {
    let mut ranges = vec![(0..tokens.len(), NameOrigin::WholeSegment)];
    let mut start = 0;
    for end in 1..=tokens.len() {
        if end == tokens.len() || is_boundary(&tokens[end - 1], &tokens[end]) {
            let label_length = tokens[start..end]
                .iter()
                .take_while(|token| is_party_label(token))
                .count();
            ranges.push((start..end, NameOrigin::SegmentPart));
            let phrase_length = tokens[start..end]
                .iter()
                .take_while(|token| token.concepts.contains_any(&PARTY_LABELS))
                .count();
            ranges.push((start + phrase_length..end, NameOrigin::SegmentPart));
            ranges.push((start + label_length..end, NameOrigin::SegmentPart));
            start = end;
        }
        if is_legal_form(&tokens[end - 1])
            && !tokens
                .get(end)
                .is_some_and(|next| is_legal_form(next) || next.text == "&")
        {
            let length = tokens[..end]
                .iter()
                .rev()
                .take_while(|token| continues_name(token))
                .count();
            ranges.push((end - length..end, NameOrigin::LegalName));
        }
    }
    if tokens.last().is_some_and(is_title) {
        ranges.push((0..tokens.len() - 1, NameOrigin::SegmentPart));
    }
    ranges.extend(list_ranges_after_phrases(tokens).map(|range| (range, NameOrigin::AfterPhrase)));
    let mut distinct_ranges: Vec<(Range<usize>, NameOrigin)> = Vec::new();
    for (range, origin) in ranges {
        if is_name(&tokens[range.clone()])
            && distinct_ranges.iter().all(|(other, _)| *other != range)
        {
            distinct_ranges.push((range, origin));
        }
    }
    distinct_ranges
}

fn list_ranges_after_phrases(tokens: &[Token]) -> impl Iterator<Item = Range<usize>> {
    let introduces_vendor = |token: &Token| {
        token
            .concepts
            .contains_any(&[Concept::Seller, Concept::Thanks])
    };
    (1..tokens.len())
        .filter(move |&start| {
            introduces_vendor(&tokens[start - 1])
                && !tokens[start].concepts.contains(Concept::FunctionWord)
        })
        .map(|start| {
            let length = tokens[start..]
                .iter()
                .take_while(|token| continues_name(token))
                .count();
            start..start + length
        })
}

fn is_title(token: &Token) -> bool {
    token.concepts == Concept::Invoice.into() || token.concepts == Concept::Receipt.into()
}

fn is_legal_form(token: &Token) -> bool {
    token.concepts.contains(Concept::LegalForm)
}

fn is_separator(token: &Token) -> bool {
    token
        .text
        .chars()
        .all(|character| SEPARATORS.contains(&character))
}

fn is_party_label(token: &Token) -> bool {
    let is_filler =
        token.concepts.contains(Concept::FunctionWord) && !token.text.contains(char::is_uppercase);
    token.concepts.contains_any(&PARTY_LABELS)
        || is_filler
        || is_separator(token)
        || token.get_number().is_some()
}

fn is_boundary(previous: &Token, next: &Token) -> bool {
    let starts_details = (next.text.starts_with('(') && next.text.len() > MAX_QUALIFIER_LENGTH)
        || next.text.starts_with('#')
        || next.concepts.contains_any(&[
            Concept::Registration,
            Concept::Phone,
            Concept::TaxId,
            Concept::Web,
        ])
        || (previous.is_word()
            && next
                .text
                .starts_with(|character: char| character.is_ascii_digit()));
    let ends_part = previous.text.ends_with([':', '|', ';'])
        || (previous.text.ends_with(',') && !is_legal_form(next));
    is_separator(previous) || is_separator(next) || starts_details || ends_part
}

fn continues_name(token: &Token) -> bool {
    let is_capitalized = token.text.contains(char::is_uppercase)
        && !token.text.ends_with(':')
        && !(token.text.ends_with('.')
            && token.text.len() > 3
            && token.text.contains(char::is_lowercase));
    is_legal_form(token)
        || ["&", "and"].contains(&token.text.as_str())
        || (is_capitalized
            && !token
                .concepts
                .without(Concept::Name)
                .contains_any(&PARTY_LABELS))
}

/// A name has a word that could be a proper noun, and no date, amount or label with a colon.
fn is_name(tokens: &[Token]) -> bool {
    let is_value = |token: &Token| match token.kind {
        TokenKind::Number(number) => number.is_monetary(),
        TokenKind::Date(_) | TokenKind::Percentage(_) => true,
        TokenKind::Text | TokenKind::Currency(_) => false,
    };
    let is_distinctive = |token: &Token| {
        let letter_count = fold_text(&token.text)
            .chars()
            .filter(|character| character.is_alphabetic())
            .count();
        let is_label = !NAME_CONCEPTS
            .iter()
            .fold(token.concepts, |concepts, &concept| {
                concepts.without(concept)
            })
            .is_empty();
        token.is_word() && 2 * letter_count >= token.text.len() && !is_label
    };
    let is_legal_name = tokens.len() > 1 && tokens.last().is_some_and(is_legal_form);
    let is_sentence = tokens.iter().any(|token| {
        token.concepts.contains(Concept::Seller) && token.text.starts_with(char::is_lowercase)
    });
    tokens.len() <= MAX_TOKEN_COUNT
        && !is_sentence
        && tokens.first().is_some_and(|first| {
            first.text.starts_with(|character| character != '(')
                && first.text.contains(char::is_alphanumeric)
                && !first
                    .concepts
                    .contains_any(&[Concept::Attention, Concept::Thanks])
        })
        && !tokens
            .iter()
            .any(|token| is_value(token) || token.text.ends_with(':'))
        && (is_legal_name || tokens.iter().any(is_distinctive))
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
    let is_logo = segment.bounds.height().min(below.bounds.height())
        > 1.3 * layout.get_page(id.row_index).text_height;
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
