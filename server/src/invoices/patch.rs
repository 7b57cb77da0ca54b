//! The body of an edit, and its validation.

use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::TaxLine;
use super::content::*;
use crate::decimal::Amount;
use crate::error::{ApiError, ApiResult};
use crate::validation::{
    CurrencyCode, deserialize_present, parse_optional_text, require_max_count,
};

/// An absent key leaves its field unchanged, and `null` clears it.
#[derive(Debug, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct InvoicePatch {
    /// The version that the user edited. Required unless only `tagIds` is sent.
    pub version: Option<i32>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(max_length = 200)]
    vendor_name: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(max_length = 100)]
    invoice_number: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    invoice_date: Option<Option<NaiveDate>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    due_date: Option<Option<NaiveDate>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<CurrencyCode>)]
    currency: Option<Option<CurrencyCode>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Amount>)]
    subtotal: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Amount>)]
    tax: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Amount>)]
    total: Option<Option<Amount>>,
    /// Replaces all line items.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub line_items: Option<Vec<LineItemInput>>,
    /// Replaces all tax lines.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    tax_lines: Option<Vec<TaxLine>>,
    /// "Looks right": accepts the values, and that the invoice is not a duplicate.
    pub confirm: Option<bool>,
    /// Replaces all tags.
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(nullable = false)]
    pub tag_ids: Option<Vec<Uuid>>,
}

impl InvoicePatch {
    pub fn has_field_edits(&self) -> bool {
        let without_edits = Self {
            version: self.version,
            confirm: self.confirm,
            tag_ids: self.tag_ids.clone(),
            ..Self::default()
        };
        *self != without_edits
    }

    /// Returns `original` with the edits, which must leave it with a currency and a total.
    pub fn apply_to(self, original: &InvoiceContent) -> ApiResult<InvoiceContent> {
        let mut content = original.clone();
        if let Some(text) = self.vendor_name {
            content.vendor_name = parse_optional_text(
                "vendorName",
                &text.unwrap_or_default(),
                MAX_VENDOR_NAME_LENGTH,
            )?;
        }
        if let Some(text) = self.invoice_number {
            content.invoice_number = parse_optional_text(
                "invoiceNumber",
                &text.unwrap_or_default(),
                MAX_INVOICE_NUMBER_LENGTH,
            )?;
        }
        if let Some(currency) = self.currency {
            content.currency = currency.map(|code| code.as_str().to_owned());
        }
        if let Some(lines) = self.line_items {
            content.line_items = validate_line_items(lines)?;
        }
        content.invoice_date = validate_date(
            "invoiceDate",
            self.invoice_date.unwrap_or(content.invoice_date),
        )?;
        content.due_date = validate_date("dueDate", self.due_date.unwrap_or(content.due_date))?;
        content.subtotal = self.subtotal.unwrap_or(content.subtotal);
        content.tax = self.tax.unwrap_or(content.tax);
        content.total = self.total.unwrap_or(content.total);
        match self.tax_lines {
            Some(lines) => {
                require_max_count("taxLines", &lines, MAX_TAX_LINE_COUNT)?;
                content.tax_lines = lines;
            }
            // The breakdown of the previous tax would contradict the new one in exports.
            None if content.tax != original.tax => content.tax_lines.clear(),
            None => {}
        }

        if content.currency.is_none() {
            return Err(ApiError::invalid_field("currency", "is required"));
        }
        if content.total.is_none() {
            return Err(ApiError::invalid_field("total", "is required"));
        }
        Ok(content)
    }
}

fn validate_date(field: &str, date: Option<NaiveDate>) -> ApiResult<Option<NaiveDate>> {
    if date.is_some_and(|date| !is_date_in_range(&date)) {
        let problem = format!(
            "must have a year from {} to {}",
            YEAR_RANGE.start(),
            YEAR_RANGE.end()
        );
        return Err(ApiError::invalid_field(field, problem));
    }
    Ok(date)
}

fn validate_line_items(mut lines: Vec<LineItemInput>) -> ApiResult<Vec<LineItemInput>> {
    require_max_count("lineItems", &lines, MAX_LINE_ITEM_COUNT)?;
    for (index, line) in lines.iter_mut().enumerate() {
        let field = format!("lineItems[{index}].description");
        line.description = parse_optional_text(&field, &line.description, MAX_DESCRIPTION_LENGTH)?
            .unwrap_or_default();
    }
    Ok(lines)
}
