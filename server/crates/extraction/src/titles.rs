//! What the titles of a document say that it is.

use crate::layout::{Layout, Segment};
use crate::vocabulary::Concept;

const INVOICE_TITLES: [Concept; 3] = [Concept::Invoice, Concept::Receipt, Concept::CreditNote];
const MAX_TITLE_WORD_COUNT: usize = 4;

pub fn has_invoice_title(layout: &Layout) -> bool {
    iter_titles(layout).any(|title| title.concepts.contains_any(&INVOICE_TITLES))
}

/// Whether a title names a quote, a delivery note, a bank statement or the like.
pub fn has_other_title(layout: &Layout) -> bool {
    iter_titles(layout).any(|title| title.concepts.contains(Concept::OtherDocument))
}

/// Whether the largest title says "credit note". A row of a table that says so has an amount.
pub fn has_credit_note_title(layout: &Layout) -> bool {
    let titles = iter_titles(layout).filter(|title| {
        title
            .tokens
            .iter()
            .take(2)
            .any(|token| token.concepts.contains_any(&INVOICE_TITLES))
    });
    let largest = titles.reduce(|largest, title| {
        if title.bounds.height() > 1.05 * largest.bounds.height() {
            title
        } else {
            largest
        }
    });
    // "Invoice / Credit note" is the title of a form that serves both.
    let first_word = largest.and_then(|title| {
        title
            .tokens
            .iter()
            .find(|token| token.concepts.contains_any(&INVOICE_TITLES))
    });
    first_word.is_some_and(|token| token.concepts.contains(Concept::CreditNote))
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
