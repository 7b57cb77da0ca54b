//! Decides whether a document is an invoice or a receipt at all.

use super::ranking::Ranking;
use crate::Analysis;
use crate::candidates::{AmountRole, iter_cash_payments};
use crate::layout::{Layout, PageLayout, Row, Token};
use crate::titles::{has_invoice_title, has_other_title};
use crate::vocabulary::Concept;

/// A less probable total suffices with an invoice title or on a till slip.
const MIN_SUPPORTED_TOTAL_PROBABILITY: f32 = 0.05;
const MIN_TOTAL_PROBABILITY: f32 = 0.3;
const MIN_NUMBER_PROBABILITY: f32 = 0.9;

pub fn is_invoice(analysis: &Analysis, total_probability: f32, numbers: &Ranking) -> bool {
    let layout = &analysis.layout;
    let number = numbers.get_best();
    let has_number = number.index.is_some() && number.probability >= MIN_NUMBER_PROBABILITY;
    let has_total = total_probability >= MIN_TOTAL_PROBABILITY;
    // Only a till prints a payment with its change.
    let has_change = iter_cash_payments(&analysis.candidates.amounts)
        .next()
        .is_some();
    match (has_invoice_title(layout), has_other_title(layout)) {
        (true, false) => has_number || total_probability >= MIN_SUPPORTED_TOTAL_PROBABILITY,
        // A manual or a report can show an invoice on a later page.
        (true, true) => has_total && has_amount_on_first_page(layout),
        (false, false) => {
            has_change
                || has_total
                || (total_probability >= MIN_SUPPORTED_TOTAL_PROBABILITY && is_till_slip(layout))
        }
        (false, true) => has_change || (has_total && has_tender(analysis)),
    }
}

/// Whether a narrow roll names a means of payment, as the slip of a card terminal does.
fn is_till_slip(layout: &Layout) -> bool {
    layout.pages.iter().all(PageLayout::is_till_roll)
        && (layout.rows.iter()).any(|row| row.concepts.contains(Concept::PaymentMethod))
}

/// Whether an amount is labelled with a means of payment, such as a card.
fn has_tender(analysis: &Analysis) -> bool {
    analysis.candidates.amounts.iter().any(|amount| {
        amount.value.role == AmountRole::Payment
            && amount.labels.left.concepts.contains(Concept::PaymentMethod)
    })
}

fn has_amount_on_first_page(layout: &Layout) -> bool {
    let mut numbers = layout
        .iter_first_page_rows()
        .flat_map(Row::iter_tokens)
        .filter_map(Token::get_number);
    numbers.any(|number| number.is_monetary())
}
