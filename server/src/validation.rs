//! Validated text values that several routes accept.

use serde::{Deserialize, Deserializer, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

const MAX_EMAIL_LENGTH: usize = 254;

/// A trimmed, lowercased e-mail address.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
#[schema(value_type = String, format = Email, example = "ada@example.com")]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for EmailAddress {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let address = text.trim().to_lowercase();
        // Quoted local parts and address literals are valid syntax, but no mail provider issues them.
        let is_valid = address.len() <= MAX_EMAIL_LENGTH
            && !address
                .contains(|character: char| character.is_control() || "\"[:".contains(character))
            && address
                .parse::<lettre::Address>()
                .is_ok_and(|parsed| parsed.domain().contains('.'));
        is_valid
            .then_some(Self(address))
            .ok_or("must be an e-mail address")
    }
}

/// An uppercase ISO 4217 currency code.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
#[schema(value_type = String, example = "EUR")]
pub struct CurrencyCode(String);

impl CurrencyCode {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for CurrencyCode {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let code = text.trim().to_ascii_uppercase();
        let is_known = iso_currency::Currency::from_code(&code).is_some();
        is_known
            .then_some(Self(code))
            .ok_or("must be an ISO 4217 currency code")
    }
}

/// Returns `text` as one trimmed line of 1 to `max_length` characters.
pub fn parse_text(field: &str, text: &str, max_length: usize) -> ApiResult<String> {
    parse_optional_text(field, text, max_length)?
        .ok_or_else(|| ApiError::invalid_field(field, "must not be empty"))
}

/// Like `parse_text`, but blank text is `None`.
pub fn parse_optional_text(
    field: &str,
    text: &str,
    max_length: usize,
) -> ApiResult<Option<String>> {
    let line = convert_to_line(text);
    if line.chars().count() > max_length {
        return Err(ApiError::invalid_field(
            field,
            format!("must have at most {max_length} characters"),
        ));
    }
    Ok(Some(line).filter(|line| !line.is_empty()))
}

pub fn require_max_count<T>(field: &str, items: &[T], max_count: usize) -> ApiResult<()> {
    if items.len() > max_count {
        let problem = format!("must have at most {max_count} items");
        return Err(ApiError::invalid_field(field, problem));
    }
    Ok(())
}

/// Returns `text` as one trimmed line, cut to `max_length` characters. For text that no user typed.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    convert_to_line(text).chars().take(max_length).collect()
}

/// Replaces line breaks and other control characters, including the NUL that PostgreSQL rejects.
fn convert_to_line(text: &str) -> String {
    text.replace(char::is_control, " ").trim().to_owned()
}

/// With `#[serde(default)]`, reads an absent key as `None` and `null` as `Some(None)`.
pub fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
