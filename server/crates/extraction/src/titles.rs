//! What the titles of a document say that it is.

use crate::layout::{Layout, Segment, Token};
use crate::vocabulary::{Concept, ConceptSet};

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

/// Whether the main title says "credit note".
pub fn has_credit_note_title(layout: &Layout) -> bool {
    find_main_title(layout).is_some_and(|concepts| concepts.contains(Concept::CreditNote))
}

/// Whether the main title can also mean a sale on credit, as "Credit invoice" does.
pub fn has_ambiguous_credit_title(layout: &Layout) -> bool {
    has_credit_note_title(layout)
        && find_main_title(layout).is_some_and(|concepts| concepts.contains(Concept::Invoice))
}

/// Returns the concepts of the largest title. Of two that are equally large, one that stands alone
/// beats one that labels a number, and else the first wins.
fn find_main_title(layout: &Layout) -> Option<ConceptSet> {
    let names_kind = |token: &Token| token.concepts.contains_any(&INVOICE_TITLES);
    let labels_value =
        |title: &Segment| title.text.contains(':') || title.concepts.contains(Concept::Number);
    let stands_alone =
        |title: &Segment| title.tokens.iter().all(names_kind) && !labels_value(title);
    let is_better = |title: &Segment, best: &Segment| {
        let height_ratio = title.bounds.height() / best.bounds.height();
        height_ratio > MAX_HEIGHT_RATIO
            || (height_ratio * MAX_HEIGHT_RATIO > 1.0 && stands_alone(title) && labels_value(best))
    };
    let title = iter_titles(layout)
        .filter(|title| title.tokens.iter().take(2).any(names_kind))
        .reduce(|best, title| if is_better(title, best) { title } else { best })?;
    // "Invoice / Credit note" is the title of a form that serves both.
    title
        .tokens
        .iter()
        .find(|token| names_kind(token))
        .map(|token| token.concepts)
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
