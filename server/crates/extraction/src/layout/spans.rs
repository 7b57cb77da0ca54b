//! The text of a segment, with the mapping from its byte ranges back to the page.

use std::ops::Range;

use tallyfold_document::{Rect, Word};

use super::{Token, TokenKind, unite_bounds};
use crate::values::read_currency_mark;
use crate::vocabulary::ConceptSet;

/// The widest space between digit groups, in character widths. A decimal comma makes space
/// grouping likely, so it also admits the full-width space of a monospaced font.
const MAX_GROUP_GAP: f32 = 0.7;
const MAX_GROUP_GAP_WITH_COMMA: f32 = 1.25;

pub struct SegmentText<'a> {
    text: String,
    words: Vec<(Range<usize>, &'a Word)>,
    /// Byte offsets of the spaces that lie within one number, as in `1 041,60` or `19 %`.
    inner_spaces: Vec<usize>,
}

impl<'a> SegmentText<'a> {
    pub fn from_words(words: &[&'a Word]) -> Self {
        let mut segment = Self {
            text: String::new(),
            words: Vec::new(),
            inner_spaces: Vec::new(),
        };
        for (index, &word) in words.iter().enumerate() {
            if index > 0 && !is_split_decimal(&words[index - 1].text, &word.text) {
                let is_trailing_minus = index + 1 == words.len()
                    && word.text == "-"
                    && ends_with_cents(&words[index - 1].text);
                if is_trailing_minus || continues_number(&words[..index], word) {
                    segment.inner_spaces.push(segment.text.len());
                }
                segment.text.push(' ');
            }
            let start = segment.text.len();
            segment.text.push_str(&word.text);
            segment.words.push((start..segment.text.len(), word));
        }
        segment
    }

    pub fn as_str(&self) -> &str {
        &self.text
    }

    /// Splits `range` at spaces, and between a label and the value that is joined to it.
    pub fn split_chunks(&self, range: Range<usize>) -> Vec<Range<usize>> {
        let mut chunks = Vec::new();
        let mut start = range.start;
        for (offset, character) in self.text[range.clone()].char_indices() {
            let index = range.start + offset;
            let end = index + character.len_utf8();
            if character == ' ' && !self.inner_spaces.contains(&index) {
                chunks.push(start..index);
                start = end;
            } else if character == '(' && self.text[start..index].ends_with(char::is_alphabetic) {
                chunks.push(start..index);
                start = index;
            } else if ends_label(&self.text[start..index], character) {
                chunks.push(start..end);
                start = end;
            }
        }
        chunks.push(start..range.end);
        chunks
    }

    pub fn build_token(&self, range: Range<usize>, kind: TokenKind) -> Token {
        let words = || {
            self.words.iter().filter(|(word_range, _)| {
                word_range.start < range.end && range.start < word_range.end
            })
        };
        Token {
            text: self.text[range.clone()].trim().to_owned(),
            kind,
            concepts: ConceptSet::default(),
            language: None,
            bounds: unite_bounds(
                words().map(|(word_range, word)| slice_bounds(word.bounds, word_range, &range)),
            ),
            image_bounds: unite_bounds(words().map(|(_, word)| word.image_bounds)),
            is_bold: words().any(|(_, word)| word.is_bold),
            confidence: words().map(|(_, word)| word.confidence).fold(1.0, f32::min),
            is_attached: range.start > 0 && !self.text[..range.start].ends_with(' '),
        }
    }
}

/// Whether `character` ends the label `text`, as in `Date:`, `#` and `No.`, but not in `14:`.
fn ends_label(text: &str, character: char) -> bool {
    match character {
        '#' | '°' | 'º' => true,
        ':' => !text.ends_with(|last: char| last.is_ascii_digit()),
        '.' => ["no", "nr"]
            .iter()
            .any(|label| text.eq_ignore_ascii_case(label)),
        _ => false,
    }
}

/// Returns the part of a word's `bounds` that `range` covers.
fn slice_bounds(bounds: Rect, word_range: &Range<usize>, range: &Range<usize>) -> Rect {
    let compute_x = |offset: usize| {
        let length = offset.clamp(word_range.start, word_range.end) - word_range.start;
        bounds.left + bounds.width() * length as f32 / word_range.len() as f32
    };
    Rect {
        left: compute_x(range.start),
        right: compute_x(range.end),
        ..bounds
    }
}

fn count_leading_digits(text: &str) -> usize {
    text.bytes().take_while(u8::is_ascii_digit).count()
}

fn ends_with_cents(text: &str) -> bool {
    matches!(text.as_bytes(), [.., b'.' | b',', b'0'..=b'9', b'0'..=b'9'])
}

/// OCR reads `12.50` as `12. 50` or `12 .50`.
fn is_split_decimal(previous: &str, next: &str) -> bool {
    matches!(
        (previous.as_bytes(), next.as_bytes()),
        ([.., b'0'..=b'9', b'.' | b','], [b'0'..=b'9', b'0'..=b'9'])
            | ([.., b'0'..=b'9'], [b'.' | b',', b'0'..=b'9', b'0'..=b'9'])
    )
}

/// Whether `next` belongs to the number that the last of `preceding` words starts.
fn continues_number(preceding: &[&Word], next: &Word) -> bool {
    let previous = preceding[preceding.len() - 1];
    let ends_with_digit = previous
        .text
        .ends_with(|character: char| character.is_ascii_digit());
    if ends_with_digit && (next.text.starts_with('%') || next.text == "CR") {
        return true;
    }
    let is_mark = |text: &str| read_currency_mark(text).is_some();
    if ends_with_digit && next.text.ends_with(')') && previous.text.starts_with('(') {
        return is_mark(&next.text) || is_digit_group(previous, next);
    }
    let unsigned = previous.text.trim_start_matches(['-', '−', '–', '(']);
    let next_mark = next
        .text
        .trim_end_matches(|character: char| character.is_ascii_digit() || ".,".contains(character));
    if unsigned.is_empty() {
        // A dash after a word is punctuation: "Support - 10.00".
        let follows_word = preceding.len() > 1 && !is_mark(&preceding[preceding.len() - 2].text);
        return !follows_word && (next_mark.is_empty() || is_mark(next_mark));
    }
    if is_mark(unsigned) {
        let has_sign = unsigned.len() < previous.text.len() && !unsigned.ends_with(')');
        let is_after_sign = matches!(preceding, [sign, _] if sign.text == "-");
        return (has_sign || is_after_sign) && count_leading_digits(&next.text) > 0;
    }
    is_digit_group(previous, next)
}

fn is_digit_group(previous: &Word, next: &Word) -> bool {
    let leading_group = previous
        .text
        .trim_start_matches(['-', '−', '–', '(', '€', '$', '£', 'R']);
    let is_leading_group = (1..=3).contains(&leading_group.len())
        && count_leading_digits(leading_group) == leading_group.len();
    if !is_leading_group
        || count_leading_digits(&next.text) != 3
        || next.text.trim_end_matches('-').contains(['-', '/', '%'])
    {
        return false;
    }
    let character_width = next.bounds.width() / next.text.chars().count() as f32;
    let max_gap = if next.text[3..].starts_with(',') {
        MAX_GROUP_GAP_WITH_COMMA
    } else {
        MAX_GROUP_GAP
    };
    next.bounds.left - previous.bounds.right <= max_gap * character_width
}
