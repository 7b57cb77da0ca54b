//! Exact decimal numbers, which JSON carries as strings.

use std::fmt;

use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const MAX_INTEGER_DIGITS: u32 = 12;

/// A sum of money with two decimal places.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = r"^-?[0-9]{1,12}(\.[0-9]{1,2})?$", example = "1041.60")]
#[sqlx(transparent)]
pub struct Amount(Decimal);

/// A quantity, unit price or tax rate with up to six decimal places.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[schema(value_type = String, pattern = r"^-?[0-9]{1,12}(\.[0-9]{1,6})?$", example = "1.789")]
#[sqlx(transparent)]
pub struct Factor(Decimal);

impl Amount {
    const SCALE: u32 = 2;

    /// Rounds `value`. Returns `None` if it is out of range.
    pub fn round(value: Decimal) -> Option<Self> {
        round_in_range(value, Self::SCALE).map(Self)
    }

    pub fn to_decimal(self) -> Decimal {
        self.0
    }
}

impl Factor {
    const SCALE: u32 = 6;

    /// Rounds `value`. Returns `None` if it is out of range.
    pub fn round(value: Decimal) -> Option<Self> {
        round_in_range(value, Self::SCALE).map(Self)
    }

    pub fn to_decimal(self) -> Decimal {
        self.0
    }
}

impl fmt::Display for Amount {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{:.2}", self.0)
    }
}

impl From<Amount> for String {
    fn from(amount: Amount) -> Self {
        amount.to_string()
    }
}

impl TryFrom<String> for Amount {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        parse_exact(&text, Self::SCALE).map(Self)
    }
}

impl TryFrom<String> for Factor {
    type Error = String;

    fn try_from(text: String) -> Result<Self, String> {
        parse_exact(&text, Self::SCALE).map(Self)
    }
}

fn round_in_range(value: Decimal, scale: u32) -> Option<Decimal> {
    let rounded = value.round_dp_with_strategy(scale, RoundingStrategy::MidpointAwayFromZero);
    (rounded.abs() < Decimal::from(10_i64.pow(MAX_INTEGER_DIGITS))).then_some(rounded)
}

/// Rejects extra places even if they are zeros, since `1.000` can mean one thousand.
fn parse_exact(text: &str, scale: u32) -> Result<Decimal, String> {
    Decimal::from_str_exact(text.trim())
        .ok()
        .filter(|value| value.scale() <= scale)
        .and_then(|value| round_in_range(value, scale))
        .ok_or_else(|| {
            format!("must be a decimal with at most {MAX_INTEGER_DIGITS} digits before the point and {scale} after it")
        })
}
