//! Candidates for the invoice number.

use std::ops::Range;

use super::Span;
use crate::layout::{Layout, Token, TokenKind, join_tokens};

use crate::vocabulary::{Concept, Language};

const MAX_LENGTH: usize = 40;
/// An identifier with spaces, such as `RE 2026 / 14`, has at most this many groups.
const MAX_GROUP_COUNT: usize = 5;
const MIN_COMPLETE_LENGTH: usize = 6;
const MAX_PREFIX_LENGTH: usize = 4;

pub fn find_identifiers(layout: &Layout) -> Vec<(String, Span)> {
    let mut identifiers = Vec::new();
    for (segment_id, segment) in layout.iter_segments() {
        let groups = split_groups(&segment.tokens);
        for run in groups.split(|group| !is_identifier_group(&segment.tokens[group.clone()])) {
            let joined_runs = (0..run.len().saturating_sub(1))
                .filter(|&start| start < 2 && run.len() - start <= MAX_GROUP_COUNT)
                .filter(|&start| !has_unrelated_tail(&segment.tokens, &run[start..]))
                .map(|start| run[start].start..run[run.len() - 1].end);
            for token_range in joined_runs.chain(run.iter().cloned()) {
                let text = join_tokens(&segment.tokens[token_range.clone()]);
                let text = text.trim_matches(|character: char| !character.is_alphanumeric());
                if has_digit(text) && text.len() <= MAX_LENGTH {
                    identifiers.push((
                        text.to_owned(),
                        Span {
                            segment_id,
                            token_range,
                        },
                    ));
                }
            }
        }
    }
    identifiers
}

/// In `00231877 J 00`, a complete number is followed by the codes of the till and the cashier.
fn has_unrelated_tail(tokens: &[Token], groups: &[Range<usize>]) -> bool {
    groups.windows(2).any(|pair| {
        let [first, second] = [0, 1].map(|index| join_tokens(&tokens[pair[index].clone()]));
        first.len() >= MIN_COMPLETE_LENGTH
            && first.bytes().all(|byte| byte.is_ascii_digit())
            && second.contains(char::is_alphabetic)
    })
}

fn has_digit(text: &str) -> bool {
    text.contains(|character: char| character.is_ascii_digit())
}

/// Returns the ranges of the tokens that are printed without a space, apart from a leading label.
fn split_groups(tokens: &[Token]) -> Vec<Range<usize>> {
    let mut groups: Vec<Range<usize>> = Vec::new();
    for (index, token) in tokens.iter().enumerate() {
        match groups.last_mut() {
            Some(group)
                if token.is_attached
                    && !tokens[index - 1]
                        .text
                        .ends_with([':', '#', '.', ',', '°', 'º']) =>
            {
                group.end += 1
            }
            _ => groups.push(index..index + 1),
        }
    }
    groups
}

/// "NOTE" and "SALE" end a label, whereas "INV" and "FACT" can start a number.
fn is_english_word(token: &Token) -> bool {
    token.text.len() == MAX_PREFIX_LENGTH && token.language == Some(Language::English)
}

fn is_identifier_group(tokens: &[Token]) -> bool {
    let [token] = tokens else {
        return true;
    };
    match token.kind {
        // Two decimal places mark an amount, except in a year and a counter such as 2026.01.
        TokenKind::Number(number) => {
            number.currency.is_none()
                && (number.value.scale() != 2
                    || token.text.starts_with("20") && token.text.len() == 7)
        }
        TokenKind::Text | TokenKind::Currency(_) => {
            let is_prefix = token.text.len() <= MAX_PREFIX_LENGTH
                && token
                    .text
                    .chars()
                    .all(|character| character.is_ascii_uppercase() || "-/".contains(character))
                && !token.concepts.contains(Concept::Number)
                && !is_english_word(token);
            (has_digit(&token.text) && !token.text.contains([':', '@'])) || is_prefix
        }
        TokenKind::Percentage(_) | TokenKind::Date(_) => false,
    }
}
