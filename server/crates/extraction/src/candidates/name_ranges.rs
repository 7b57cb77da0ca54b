//! Finds the runs of tokens within a segment that could be a name.

use std::ops::Range;

use super::NameOrigin;
use crate::layout::{Token, TokenKind};
use crate::vocabulary::{Concept, fold_text};

pub const MAX_TOKEN_COUNT: usize = 9;
/// "(UK)" is a part of a name, and a longer parenthesis is a remark.
const MAX_QUALIFIER_LENGTH: usize = 4;
pub const SEPARATORS: [char; 10] = ['|', '·', '•', '-', '–', '—', '/', '*', '∙', '©'];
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
pub const PARTY_LABELS: [Concept; 11] = [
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

pub fn list_name_ranges(tokens: &[Token]) -> Vec<(Range<usize>, NameOrigin)> {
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
            && !is_generic_remainder(tokens, &range)
            && distinct_ranges.iter().all(|(other, _)| *other != range)
        {
            distinct_ranges.push((range, origin));
        }
    }
    distinct_ranges
}

/// In "Welcome Cafe" the label is a part of the name, since the rest names no one.
fn is_generic_remainder(tokens: &[Token], range: &Range<usize>) -> bool {
    let is_generic = |token: &Token| {
        token
            .concepts
            .contains_any(&[Concept::BusinessType, Concept::LegalForm])
    };
    let follows_word = tokens[..range.start]
        .last()
        .is_some_and(|previous| previous.text.ends_with(char::is_alphabetic));
    follows_word && !range.is_empty() && tokens[range.clone()].iter().all(is_generic)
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

pub fn is_legal_form(token: &Token) -> bool {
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
pub fn is_name(tokens: &[Token]) -> bool {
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
    let is_greeting = !is_legal_name
        && tokens.first().is_some_and(|first| {
            first
                .concepts
                .contains_any(&[Concept::Attention, Concept::Thanks])
        })
        && !is_generic_remainder(tokens, &(1..tokens.len()));
    tokens.len() <= MAX_TOKEN_COUNT
        && !is_sentence
        && tokens.first().is_some_and(|first| {
            first.text.starts_with(|character| character != '(')
                && first.text.contains(char::is_alphanumeric)
        })
        && !is_greeting
        && !tokens
            .iter()
            .any(|token| is_value(token) || token.text.ends_with(':'))
        && (is_legal_name || tokens.iter().any(is_distinctive))
}
