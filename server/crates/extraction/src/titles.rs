//! What the titles of a document say that it is.

use crate::layout::{Layout, Segment, Token};
use crate::vocabulary::Concept;

const INVOICE_TITLES: [Concept; 3] = [Concept::Invoice, Concept::Receipt, Concept::CreditNote];
/// Titles whose heights differ by less are equally large.
const MAX_HEIGHT_RATIO: f32 = 1.05;
const MAX_TITLE_WORD_COUNT: usize = 4;

pub fn has_invoice_title(layout: &Layout) -> bool {
    iter_titles(layout).any(|title| title.concepts.contains_any(&INVOICE_TITLES))
}

/// Whether a title names a quote, a delivery note, a bank statement or the like. A sentence or a
/// name, such as "Please quote this number", is no title.
pub fn has_other_title(layout: &Layout) -> bool {
    iter_titles(layout).any(|title| {
        let mut words = title.tokens.iter().filter(|token| token.is_word());
        words
            .next()
            .is_some_and(|first| first.concepts.contains(Concept::OtherDocument))
            && words.all(|word| !word.concepts.is_empty())
    })
}

/// Whether the main title says "credit note". "Invoice / Credit note" is a form that serves both.
pub fn has_credit_note_title(layout: &Layout) -> bool {
    let first_word = find_main_title(layout)
        .and_then(|title| title.tokens.iter().find(|token| names_kind(token)));
    first_word.is_some_and(|word| word.concepts.contains(Concept::CreditNote))
}

/// Whether the main title can also mean a sale on credit, as "Credit invoice" does, or can be a
/// remark in ordinary type, as "Credit note applied" is.
pub fn has_ambiguous_credit_title(layout: &Layout) -> bool {
    let Some(title) = find_main_title(layout).filter(|_| has_credit_note_title(layout)) else {
        return false;
    };
    let mut words = title.tokens.iter().filter(|token| token.is_word());
    let is_remark = |word: &Token| {
        word.concepts.contains(Concept::Payment)
            || (word.concepts.is_empty() && !word.text.contains(char::is_numeric))
    };
    let is_large = layout.get_page(0).is_large(&title.bounds);
    words.any(|word| {
        let has_both_meanings =
            word.concepts.contains(Concept::CreditNote) && word.concepts.contains(Concept::Invoice);
        has_both_meanings || (!is_large && is_remark(word))
    })
}

fn names_kind(token: &Token) -> bool {
    token.concepts.contains_any(&INVOICE_TITLES)
}

/// Returns the largest title. Of two that are equally large, one that stands alone
/// beats one that labels a number, and else the first wins.
fn find_main_title(layout: &Layout) -> Option<&Segment> {
    let labels_value =
        |title: &Segment| title.text.contains(':') || title.concepts.contains(Concept::Number);
    let stands_alone =
        |title: &Segment| title.tokens.iter().all(names_kind) && !labels_value(title);
    let is_better = |title: &Segment, best: &Segment| {
        let height_ratio = title.bounds.height() / best.bounds.height();
        height_ratio > MAX_HEIGHT_RATIO
            || (height_ratio * MAX_HEIGHT_RATIO > 1.0 && stands_alone(title) && labels_value(best))
    };
    iter_titles(layout)
        .filter(|title| title.tokens.iter().take(2).any(names_kind))
        .reduce(|best, title| if is_better(title, best) { title } else { best })
}

/// Iterates over the short segments of the first page, outside rows with amounts.
fn iter_titles(layout: &Layout) -> impl Iterator<Item = &Segment> {
    layout
        .iter_first_page_rows()
        .filter(|row| {
            !row.iter_tokens()
                .next_back()
                .and_then(|token| token.get_number())
                .is_some_and(|number| number.is_monetary())
        })
        .flat_map(|row| &row.segments)
        .filter(|segment| {
            segment
                .tokens
                .iter()
                .filter(|token| token.is_word())
                .count()
                <= MAX_TITLE_WORD_COUNT
        })
}
