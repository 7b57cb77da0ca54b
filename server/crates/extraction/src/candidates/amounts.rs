//! Candidates for the subtotal, tax and total.

use rust_decimal::prelude::ToPrimitive;
use rust_decimal::{Decimal, RoundingStrategy};

use super::{AmountRole, Candidate, Labels, build_candidates, iter_token_spans};
use crate::layout::{Layout, Row, Token};
use crate::values::Number;
use crate::vocabulary::Concept;

/// An amount in hundredths of its currency.
pub type Cents = i64;

/// The largest difference between a printed sum and its computed value that is rounding.
pub const TOLERANCE: Cents = 2;

/// A document with fewer amounts in money notation may print its amounts as plain integers.
const MIN_MONETARY_COUNT: usize = 3;
const MAX_ROUNDING: Cents = 100;

#[derive(Debug, Clone, PartialEq)]
pub struct Amount {
    /// The magnitude of a printed amount. Only a sum with withholding can be negative.
    pub cents: Cents,
    pub number: Number,
    pub role: AmountRole,
    /// For a sum of tax rows, the indices of those rows' candidates. Empty for a printed amount.
    pub part_indices: Vec<usize>,
}

impl Amount {
    pub fn is_printed(&self) -> bool {
        self.part_indices.is_empty()
    }

    pub fn is_negative(&self) -> bool {
        self.number.value.is_sign_negative()
    }

    /// Returns the amount as a part of the tax, where only withholding is negative.
    pub fn get_tax_cents(&self) -> Cents {
        if self.role == AmountRole::Withholding {
            -self.cents
        } else {
            self.cents
        }
    }

    /// Returns the amount with the sign that it has in a sum on an invoice.
    pub fn get_signed_cents(&self) -> Cents {
        let is_deduction = matches!(self.role, AmountRole::Discount | AmountRole::Withholding);
        if self.is_negative() || is_deduction {
            -self.cents
        } else {
            self.cents
        }
    }
}

impl Candidate<Amount> {
    /// Whether an earlier bill left this amount unpaid.
    pub fn is_earlier_balance(&self) -> bool {
        let concepts = self.labels.get_primary().concepts;
        self.value.cents > 0
            && !self.value.is_negative()
            && concepts.contains(Concept::Previous)
            && !concepts.contains(Concept::Payment)
    }

    /// Whether the label names a total and a tax rate, as "Total at 0%" does.
    pub fn is_group_total(&self) -> bool {
        self.value.role.is_total() && self.labels.left.has_percentage
    }
}

/// Iterates over each payment less the change that follows it.
pub fn iter_cash_payments(amounts: &[Candidate<Amount>]) -> impl Iterator<Item = Cents> {
    let pairs = amounts
        .windows(2)
        .map(|pair| (&pair[0].value, &pair[1].value));
    pairs
        .filter(|(cash, change)| {
            (cash.role, change.role) == (AmountRole::Payment, AmountRole::Change)
        })
        .map(|(cash, change)| cash.cents - change.cents)
}

pub fn to_cents(value: Decimal) -> Cents {
    let rounded = value.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero);
    rounded
        .saturating_mul(Decimal::ONE_HUNDRED)
        .to_i64()
        .unwrap_or_default()
}

pub fn from_cents(cents: Cents) -> Decimal {
    Decimal::new(cents, 2)
}

pub fn find_amounts(layout: &Layout) -> Vec<Candidate<Amount>> {
    let numbers = layout.iter_tokens().filter_map(Token::get_number);
    let accepts_integers = numbers.filter(Number::is_monetary).count() < MIN_MONETARY_COUNT;
    let amounts = iter_token_spans(layout).filter_map(|(span, token)| {
        let number = token.get_number()?;
        let is_amount = accepts_integers
            || number.is_monetary()
            || number.has_group_separator
            || ends_summary_row(&layout.rows[span.get_row_index()], token);
        let amount = Amount {
            cents: to_cents(number.value.abs()),
            number,
            role: AmountRole::Unknown,
            part_indices: Vec::new(),
        };
        is_amount.then_some((amount, span))
    });
    let mut candidates = build_candidates(layout, amounts.collect());
    for candidate in &mut candidates {
        candidate.value.role = decide_role(&candidate.labels, candidate.value.cents);
    }
    mark_further_taxes(&mut candidates);
    candidates
}

/// "County 1%" directly below "State tax 6%" is a tax too.
fn mark_further_taxes(amounts: &mut [Candidate<Amount>]) {
    for index in 1..amounts.len() {
        let (above, amount) = (&amounts[index - 1], &amounts[index]);
        let is_below_tax = above.value.role == AmountRole::Tax
            && above.span.get_row_index() + 1 == amount.span.get_row_index();
        let is_rate_row = |row: &Candidate<Amount>| {
            row.labels.left.has_percentage && row.labels.left.skipped_count == 0
        };
        if is_below_tax
            && amount.value.role == AmountRole::Unknown
            && is_rate_row(above)
            && is_rate_row(amount)
        {
            amounts[index].value.role = AmountRole::Tax;
        }
    }
}

fn decide_role(labels: &Labels, cents: Cents) -> AmountRole {
    let primary = labels.get_primary();
    match (primary.role, labels.above.role) {
        // A column "VAT %" holds rates.
        (AmountRole::Tax, AmountRole::Tax) if is_rate_column(labels) => AmountRole::Unrelated,
        (_, AmountRole::Tax) if primary.skipped_count > 0 && is_rate_column(labels) => {
            AmountRole::Unrelated
        }
        // In a tax table, the column says more than the label of the row.
        (_, role @ (AmountRole::Tax | AmountRole::Net)) if primary.skipped_count > 0 => role,
        // "Rounded amount" labels the total, and "Rounding amount" the difference.
        (AmountRole::Rounding, _) if cents > MAX_ROUNDING => AmountRole::GrossTotal,
        (role, _) => role,
    }
}

fn is_rate_column(labels: &Labels) -> bool {
    let has_own_label = labels.left.role == AmountRole::Tax && labels.left.skipped_count == 0;
    let names_rate = labels.above.concepts.contains(Concept::Rate)
        || labels
            .above
            .text
            .split(' ')
            .any(|word| word.contains('%') && !word.contains(char::is_numeric));
    !has_own_label && labels.above.word_count <= 2 && names_rate
}

fn ends_summary_row(row: &Row, token: &Token) -> bool {
    use Concept::*;
    row.concepts.contains_any(&[
        Total, GrandTotal, AmountDue, Subtotal, Tax, Shipping, Discount,
    ]) && row
        .iter_tokens()
        .next_back()
        .is_some_and(|last| std::ptr::eq(last, token))
}
