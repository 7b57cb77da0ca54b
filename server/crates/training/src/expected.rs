//! The expected extraction result of one document, as `labels.jsonl` stores it.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Deserializer};

/// The label of one field. An omitted key is `Unlabelled`, and `null` is `Absent`.
#[derive(Debug, Clone, Default, PartialEq)]
pub enum Label<T> {
    /// The field is neither scored nor trained on.
    #[default]
    Unlabelled,
    /// The document has no such value.
    Absent,
    Value(T),
}

impl<T> Label<T> {
    pub fn is_labelled(&self) -> bool {
        !matches!(self, Self::Unlabelled)
    }

    pub fn get_value(&self) -> Option<&T> {
        match self {
            Self::Value(value) => Some(value),
            Self::Unlabelled | Self::Absent => None,
        }
    }
}

impl<T> From<Option<T>> for Label<T> {
    fn from(value: Option<T>) -> Self {
        value.map_or(Self::Absent, Self::Value)
    }
}

impl<'de, T: Deserialize<'de>> Deserialize<'de> for Label<T> {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        Option::<T>::deserialize(deserializer).map(Self::from)
    }
}

#[derive(Debug, Clone, Default, PartialEq, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct Expected {
    pub is_invoice: bool,
    pub vendor_name: Label<String>,
    pub invoice_number: Label<String>,
    pub invoice_date: Label<NaiveDate>,
    pub due_date: Label<NaiveDate>,
    pub currency: Label<String>,
    pub subtotal: Label<Decimal>,
    pub tax: Label<Decimal>,
    pub total: Label<Decimal>,
    /// `None` when the line items are not labelled.
    pub line_items: Option<Vec<ExpectedLineItem>>,
}

/// A key that is `None` is not scored.
#[derive(Debug, Clone, Default, PartialEq, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct ExpectedLineItem {
    pub description: Option<String>,
    pub quantity: Option<Decimal>,
    pub unit_price: Option<Decimal>,
    pub amount: Option<Decimal>,
}
