//! What the titles of a document say that it is.

use crate::layout::{Layout, Row, Segment, Token};
use crate::vocabulary::Concept;

const INVOICE_TITLES: [Concept; 3] = [Concept::Invoice, Concept::Receipt, Concept::CreditNote];
/// Titles whose heights differ by less are equally large.
const MAX_HEIGHT_RATIO: f32 = 1.05;
const MAX_TITLE_WORD_COUNT: usize = 4;

pub fn has_invoice_title(layout: &Layout) -> bool {
    iter_titles(layout).any(|title| title.concepts.contains_any(&INVOICE_TITLES))
}

/// Whether a title names a quote, a delivery note, a bank statement or the like. In ordinary type,
/// a sentence such as "Please quote this number" is no title.
pub fn has_other_title(layout: &Layout) -> bool {
    let is_only_label = |title: &Segment| {
        let mut words = title.tokens.iter().filter(|token| token.is_word());
        words
            .next()
            .is_some_and(|first| first.concepts.contains(Concept::OtherDocument))
            && words.all(|word| !word.concepts.is_empty())
    };
    iter_titles(layout)
        .filter(|title| title.concepts.contains(Concept::OtherDocument))
        .any(|title| is_large(layout, title) || is_only_label(title))
}

pub fn has_credit_note_title(layout: &Layout) -> bool {
    find_credit_note_title(layout).is_some()
}

/// Returns the main title if it says "credit note". "Invoice / Credit note" is a form that serves both.
fn find_credit_note_title(layout: &Layout) -> Option<&Segment> {
    let title =
        find_main_title(layout).filter(|title| !title.concepts.contains(Concept::SelfBilling))?;
    let first_word = title.tokens.iter().find(|token| names_kind(token))?;
    first_word
        .concepts
        .contains(Concept::CreditNote)
        .then_some(title)
}

/// Whether the titles leave open if unsigned amounts are owed or paid back.
pub fn has_ambiguous_sign(layout: &Layout) -> bool {
    let stands_alone = |concept| {
        iter_titles(layout).any(|title| {
            let is_prominent = !title.text.contains(char::is_lowercase) || is_large(layout, title);
            is_prominent
                && title
                    .tokens
                    .iter()
                    .all(|token| token.concepts.contains(concept))
        })
    };
    let Some(title) = find_credit_note_title(layout) else {
        return stands_alone(Concept::Refund);
    };
    // "Credit invoice" is also a sale on credit, and a correction can replace an invoice.
    let has_both_meanings = |token: &Token| {
        token.concepts.contains(Concept::CreditNote) && token.concepts.contains(Concept::Invoice)
    };
    let starts_otherwise = !names_kind(&title.tokens[0]);
    title.tokens.iter().any(has_both_meanings)
        || (!is_large(layout, title) && (starts_otherwise || stands_alone(Concept::Invoice)))
}

fn is_large(layout: &Layout, title: &Segment) -> bool {
    layout.get_page(0).is_large(&title.bounds)
}

fn names_kind(token: &Token) -> bool {
    token.concepts.contains_any(&INVOICE_TITLES)
}

/// Returns the first of the largest titles. "Credit note applied" is a remark, and no title.
fn find_main_title(layout: &Layout) -> Option<&Segment> {
    iter_titles(layout)
        .filter(|title| title.tokens.iter().take(2).any(names_kind))
        .filter(|title| {
            !(title.concepts.contains(Concept::CreditNote)
                && title.concepts.contains(Concept::Payment))
        })
        .reduce(|best, title| {
            if title.bounds.height() > MAX_HEIGHT_RATIO * best.bounds.height() {
                title
            } else {
                best
            }
        })
}

/// Iterates over the short segments of the first page, outside rows with amounts.
fn iter_titles(layout: &Layout) -> impl Iterator<Item = &Segment> {
    let ends_with_amount = |row: &&Row| {
        let last_number = row.iter_tokens().next_back().and_then(Token::get_number);
        last_number.is_some_and(|number| number.is_monetary())
    };
    layout
        .iter_first_page_rows()
        .filter(move |row| !ends_with_amount(row))
        .flat_map(|row| &row.segments)
        .filter(|segment| is_short(segment))
}

/// A title that starts with its kind can go on with its number and its date.
fn is_short(segment: &Segment) -> bool {
    let ends_title = |token: &Token| {
        names_kind(&segment.tokens[0])
            && (token.concepts.contains(Concept::Number) || token.text.contains(char::is_numeric))
    };
    let tokens = segment.tokens.iter().take_while(|token| !ends_title(token));
    let is_counted = |token: &&Token| {
        let is_filler = token
            .concepts
            .contains_any(&[Concept::FunctionWord, Concept::Addressee]);
        token.is_word() && !(is_filler && names_kind(&segment.tokens[0]))
    };
    tokens.filter(is_counted).count() <= MAX_TITLE_WORD_COUNT
}
