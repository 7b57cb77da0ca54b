//! The candidates that an extracted invoice keeps, so that a correction can be traced to the page.

use std::collections::BTreeSet;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};

use crate::candidates::{Candidate, from_cents};
use crate::layout::Layout;
use crate::vocabulary::split_words;
use crate::{Analysis, ExtractedInvoice, Location};

/// Precedes the label of a sum of tax rows, which shares the position of one of those rows.
const SUM_LABEL_PREFIX: &str = "+";

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Value {
    /// A magnitude.
    Amount(Decimal),
    Date(NaiveDate),
    Identifier(String),
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PrintedValue {
    pub value: Value,
    pub text: String,
    /// The folded letters of the words beside or above the value. Empty if there are none.
    pub label: String,
    pub location: Location,
    /// The probability that `text` is what the page says.
    pub text_confidence: f32,
    /// For an ambiguous date, the probability that its day and month are read in the right order.
    pub order_probability: Option<f32>,
}

impl PrintedValue {
    /// Returns the probability that `value` is what the page means.
    pub fn compute_confidence(&self) -> f32 {
        self.text_confidence * self.order_probability.unwrap_or(1.0)
    }
}

/// A type of header field that is chosen among printed values.
pub trait FieldValue: PartialEq + Sized {
    fn from_value(value: &Value) -> Option<Self>;

    fn is_printed_as(&self, value: &Value) -> bool {
        Self::from_value(value).as_ref() == Some(self)
    }
}

impl FieldValue for Decimal {
    fn from_value(value: &Value) -> Option<Self> {
        match value {
            Value::Amount(amount) => Some(*amount),
            _ => None,
        }
    }

    fn is_printed_as(&self, value: &Value) -> bool {
        *value == Value::Amount(self.abs())
    }
}

impl FieldValue for NaiveDate {
    fn from_value(value: &Value) -> Option<Self> {
        match value {
            Value::Date(date) => Some(*date),
            _ => None,
        }
    }
}

impl FieldValue for String {
    fn from_value(value: &Value) -> Option<Self> {
        match value {
            Value::Identifier(identifier) => Some(identifier.clone()),
            _ => None,
        }
    }

    /// Users type a number with other punctuation and case than it is printed with.
    fn is_printed_as(&self, value: &Value) -> bool {
        let normalize = |text: &str| {
            text.to_lowercase()
                .replace(|character: char| !character.is_alphanumeric(), "")
        };
        Self::from_value(value).is_some_and(|printed| normalize(&printed) == normalize(self))
    }
}

/// Stores the candidates of `analysis` in `invoice`.
pub fn record_candidates(analysis: &Analysis, invoice: &mut ExtractedInvoice) {
    let name_keys: BTreeSet<&String> = analysis
        .candidates
        .names
        .iter()
        .map(|name| &name.value.key)
        .collect();
    invoice.printed_name_keys = name_keys.into_iter().cloned().collect();
    invoice.printed_values = list_printed_values(analysis);
}

/// Returns the amounts, the dates and the identifiers, each in reading order.
fn list_printed_values(analysis: &Analysis) -> Vec<PrintedValue> {
    let (layout, candidates) = (&analysis.layout, &analysis.candidates);
    // An amount with three decimal places is rounded, so it always needs review.
    let exact_amounts = candidates
        .amounts
        .iter()
        .filter(|amount| amount.value.number.value.normalize().scale() <= 2);
    let amounts = exact_amounts.map(|amount| {
        let mut printed = build_printed_value(
            layout,
            amount,
            Value::Amount(from_cents(amount.value.cents)),
        );
        if !amount.value.is_printed() {
            printed.label.insert_str(0, SUM_LABEL_PREFIX);
        }
        printed
    });
    let dates = candidates.dates.iter().map(|date| {
        let mut printed = build_printed_value(
            layout,
            date,
            Value::Date(date.value.resolve(analysis.date_order.order)),
        );
        printed.order_probability = date
            .value
            .is_ambiguous()
            .then_some(analysis.date_order.probability);
        printed
    });
    let identifiers = (candidates.identifiers.iter()).map(|identifier| {
        build_printed_value(
            layout,
            identifier,
            Value::Identifier(identifier.value.clone()),
        )
    });
    amounts.chain(dates).chain(identifiers).collect()
}

fn build_printed_value<T>(layout: &Layout, candidate: &Candidate<T>, value: Value) -> PrintedValue {
    PrintedValue {
        value,
        text: candidate.span.get_text(layout),
        label: split_words(&candidate.labels.get_primary().text).concat(),
        location: candidate.span.get_location(layout),
        order_probability: None,
        text_confidence: candidate.span.get_confidence(layout),
    }
}
