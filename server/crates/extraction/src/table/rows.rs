//! What each row looks like, apart from any table.

use crate::candidates::AmountRole;
use crate::layout::{Layout, Row, Segment, Token};
use crate::vocabulary::Concept;

/// Longer words that the vocabulary lacks make a row an item rather than a label.
const MIN_WORD_LETTER_COUNT: usize = 3;
const MAX_SUMMARY_UNKNOWN_WORD_COUNT: usize = 1;

pub struct RowProfile<'a> {
    pub word_count: usize,
    pub unknown_word_count: usize,
    pub number_count: usize,
    pub money_count: usize,
    /// The role of the text that precedes the row's last number.
    pub role: AmountRole,
    /// The count of words in that text that the vocabulary lacks.
    pub unknown_label_word_count: usize,
    /// The segment with the most letters.
    pub main_text: Option<&'a Segment>,
    /// The blank space above, in text heights. Infinite for the first row of a page.
    pub gap_above: f32,
}

impl<'a> RowProfile<'a> {
    pub fn new(layout: &'a Layout, row_index: usize) -> Self {
        let row = &layout.rows[row_index];
        let words = || row.iter_tokens().filter(|token| is_long_word(token));
        let numbers = || row.iter_tokens().filter_map(Token::get_number);
        let count_segment_letters = |segment: &&Segment| {
            segment
                .tokens
                .iter()
                .filter(|token| token.is_word())
                .map(count_letters)
                .sum::<usize>()
        };
        let previous_row = row_index.checked_sub(1).map(|index| &layout.rows[index]);
        let previous_row = previous_row.filter(|previous| previous.page_index == row.page_index);
        let label = find_label(row).map_or(&[][..], |label| &label.tokens);
        Self {
            word_count: words().count(),
            unknown_word_count: words().filter(|token| token.concepts.is_empty()).count(),
            number_count: numbers().count(),
            money_count: numbers().filter(|number| number.is_monetary()).count(),
            role: AmountRole::classify(label),
            unknown_label_word_count: label
                .iter()
                .filter(|token| is_long_word(token) && token.concepts.is_empty())
                .count(),
            main_text: row
                .segments
                .iter()
                .filter(|segment| count_segment_letters(segment) > 1)
                .max_by_key(count_segment_letters),
            gap_above: previous_row.map_or(f32::INFINITY, |previous| {
                (compute_center(row) - compute_center(previous))
                    / layout.get_page(row_index).text_height
                    - 1.0
            }),
        }
    }

    /// Whether the row is labelled as a payment or as the change, and as nothing else.
    pub fn is_settlement(&self) -> bool {
        matches!(self.role, AmountRole::Payment | AmountRole::Change)
            && self.unknown_label_word_count == 0
    }

    /// Whether the row is labelled as a subtotal or a total, and has a number.
    pub fn is_sum(&self) -> bool {
        (self.role.is_total() || matches!(self.role, AmountRole::Subtotal | AmountRole::Net))
            && self.number_count > 0
            && self.unknown_label_word_count <= MAX_SUMMARY_UNKNOWN_WORD_COUNT
    }
}

/// Gives a row without words the role of the label that overlaps it vertically, as when a cell
/// wraps or a receipt is curled.
pub fn share_interleaved_labels(profiles: &mut [RowProfile]) {
    for index in 0..profiles.len() {
        if profiles[index].word_count > 0 || profiles[index].role != AmountRole::Unknown {
            continue;
        }
        let above = index
            .checked_sub(1)
            .map(|above| (above, profiles[index].gap_above));
        let below = profiles
            .get(index + 1)
            .map(|below| (index + 1, below.gap_above));
        let labels = above.into_iter().chain(below).filter(|&(other, gap)| {
            gap < 0.0
                && profiles[other].word_count > 0
                && profiles[other].money_count
                    <= usize::from(profiles[other].role == AmountRole::Tax)
        });
        if let Some((other, _)) = labels.min_by(|first, second| first.1.total_cmp(&second.1)) {
            profiles[index].role = profiles[other].role;
            profiles[index].unknown_label_word_count = profiles[other].unknown_label_word_count;
        }
    }
}

fn compute_center(row: &Row) -> f32 {
    row.segments
        .iter()
        .map(|segment| segment.bounds.center_y())
        .sum::<f32>()
        / row.segments.len() as f32
}

/// Returns the last segment with a word, up to the row's last number.
fn find_label(row: &Row) -> Option<&Segment> {
    let has_number = |segment: &Segment| {
        segment
            .tokens
            .iter()
            .any(|token| token.get_number().is_some())
    };
    let end = row
        .segments
        .iter()
        .rposition(has_number)
        .map_or(row.segments.len(), |index| index + 1);
    let is_label_word = |token: &Token| {
        (is_long_word(token) || !token.concepts.is_empty())
            && !token.concepts.contains(Concept::Unit)
    };
    row.segments[..end]
        .iter()
        .rfind(|segment| segment.tokens.iter().any(is_label_word))
}

pub fn count_letters(token: &Token) -> usize {
    token
        .text
        .chars()
        .filter(|character| character.is_alphabetic())
        .count()
}

pub fn is_long_word(token: &Token) -> bool {
    token.is_word() && count_letters(token) >= MIN_WORD_LETTER_COUNT
}

/// Whether `token` is the sign between a quantity and a price.
pub fn is_multiplier(token: &Token) -> bool {
    matches!(token.text.as_str(), "x" | "X" | "×" | "@" | "*" | "à" | "á")
}
