//! Finds the candidates that match a document's labels.

use rust_decimal::Decimal;
use tallyfold_extraction::Analysis;
use tallyfold_extraction::candidates::{AmountRole, Candidate, Name, build_name_key, to_cents};
use tallyfold_extraction::scoring::ScoredField;
use tallyfold_extraction::values::DateOrder;

use crate::expected::{Expected, Label};
use crate::metrics::is_same_vendor;
use crate::similarity::{is_similar_text, normalize_text, remove_legal_form};

/// Returns whether each candidate of `field` has the labelled value. Labels give values and not
/// positions, so several candidates can be right.
pub fn match_candidates(
    field: ScoredField,
    analysis: &Analysis,
    expected: &Expected,
) -> Label<Vec<bool>> {
    let candidates = &analysis.candidates;
    let match_date = |label| {
        match_label(label, &candidates.dates, |date, printed| {
            [DateOrder::DayFirst, DateOrder::MonthFirst]
                .iter()
                .any(|&order| printed.resolve(order) == *date)
        })
    };
    match field {
        ScoredField::Total if !expected.is_invoice => Label::Absent,
        _ if !expected.is_invoice => Label::Unlabelled,
        ScoredField::VendorName => match_vendor(analysis, &expected.vendor_name),
        ScoredField::InvoiceNumber => match_label(
            &expected.invoice_number,
            &candidates.identifiers,
            |number, text| normalize_text(number) == normalize_text(text),
        ),
        ScoredField::InvoiceDate => match_date(&expected.invoice_date),
        ScoredField::DueDate => match_date(&expected.due_date),
        ScoredField::Subtotal => match_printed_amount(analysis, &expected.subtotal),
        ScoredField::Total => match_printed_amount(analysis, &expected.total),
        ScoredField::Tax => match_tax(analysis, expected),
    }
}

fn match_label<L, C>(
    label: &Label<L>,
    candidates: &[Candidate<C>],
    is_match: impl Fn(&L, &C) -> bool,
) -> Label<Vec<bool>> {
    match label {
        Label::Unlabelled => Label::Unlabelled,
        Label::Absent => Label::Absent,
        Label::Value(value) => Label::Value(
            candidates
                .iter()
                .map(|candidate| is_match(value, &candidate.value))
                .collect(),
        ),
    }
}

fn select_if_found(
    preferred: Label<Vec<bool>>,
    fallback: impl FnOnce() -> Label<Vec<bool>>,
) -> Label<Vec<bool>> {
    if preferred
        .get_value()
        .is_some_and(|matches| matches.contains(&true))
    {
        preferred
    } else {
        fallback()
    }
}

/// Prefers the whole name to a part of it, or to the name with other text.
fn match_vendor(analysis: &Analysis, label: &Label<String>) -> Label<Vec<bool>> {
    let names = &analysis.candidates.names;
    let match_names = |is_match: fn(&str, &Name) -> bool| {
        match_label(label, names, |vendor, name| is_match(vendor, name))
    };
    select_if_found(
        match_names(|vendor, name| {
            build_name_key(vendor) == name.key && count_digits(vendor) == count_digits(&name.text)
        }),
        || {
            let is_misread = |vendor: &str, name: &Name| {
                is_similar_text(
                    &remove_legal_form(vendor),
                    &remove_legal_form(&name.text),
                    1.0,
                )
            };
            select_if_found(match_names(is_misread), || {
                match_names(|vendor, name| is_same_vendor(vendor, &name.text))
            })
        },
    )
}

fn count_digits(text: &str) -> usize {
    text.bytes().filter(u8::is_ascii_digit).count()
}

/// Prefers the sum itself to a payment of the same amount.
fn match_printed_amount(analysis: &Analysis, label: &Label<Decimal>) -> Label<Vec<bool>> {
    let match_amounts = |accepts_payment: bool| {
        match_label(label, &analysis.candidates.amounts, |value, amount| {
            amount.is_printed()
                && amount.cents == to_cents(value.abs())
                && (accepts_payment || amount.role != AmountRole::Payment)
        })
    };
    select_if_found(match_amounts(false), || match_amounts(true))
}

/// A tax of zero is the same as none, whether or not the zero is printed.
fn match_tax(analysis: &Analysis, expected: &Expected) -> Label<Vec<bool>> {
    let sign = if expected
        .total
        .get_value()
        .is_some_and(Decimal::is_sign_negative)
    {
        -1
    } else {
        1
    };
    let match_amounts = |requires_label: bool| {
        match_label(
            &expected.tax,
            &analysis.candidates.amounts,
            |tax, amount| {
                amount.cents == sign * to_cents(*tax)
                    && (!requires_label || amount.role == AmountRole::Tax)
            },
        )
    };
    if expected.tax.get_value().is_some_and(Decimal::is_zero) {
        select_if_found(match_amounts(true), || Label::Absent)
    } else {
        match_amounts(false)
    }
}
