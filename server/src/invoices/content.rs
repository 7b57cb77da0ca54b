//! The values of an invoice that the parser fills in and users edit, with their limits.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use serde::Deserialize;
use tallyfold_extraction as extraction;
use utoipa::ToSchema;

use super::{FieldEvidence, FieldName, Invoice, LineItemKind, ReviewReason, TaxLine};
use crate::decimal::{Amount, Factor};

pub const MAX_VENDOR_NAME_LENGTH: usize = 200;
pub const MAX_INVOICE_NUMBER_LENGTH: usize = 100;
pub const MAX_DESCRIPTION_LENGTH: usize = 2000;
pub const MAX_LINE_ITEM_COUNT: usize = 2000;
pub const MAX_TAX_LINE_COUNT: usize = 50;
pub const YEAR_RANGE: RangeInclusive<i32> = 1900..=2199;

#[derive(Debug, Clone, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineItemInput {
    /// Defaults to `item`.
    #[serde(default = "get_default_kind")]
    pub kind: LineItemKind,
    #[schema(max_length = 2000)]
    pub description: String,
    pub quantity: Option<Factor>,
    pub unit_price: Option<Factor>,
    pub amount: Amount,
}

#[derive(Debug, Clone)]
pub struct InvoiceContent {
    pub vendor_name: Option<String>,
    pub invoice_number: Option<String>,
    pub invoice_date: Option<NaiveDate>,
    pub due_date: Option<NaiveDate>,
    pub currency: Option<String>,
    pub is_currency_assumed: bool,
    pub subtotal: Option<Amount>,
    pub tax: Option<Amount>,
    pub total: Option<Amount>,
    pub line_items: Vec<LineItemInput>,
    pub tax_lines: Vec<TaxLine>,
    pub confidence: f32,
    pub field_evidence: Vec<FieldEvidence>,
}

impl InvoiceContent {
    /// Applies the status rule. The result is empty if nothing needs review.
    pub fn list_review_reasons(&self) -> Vec<ReviewReason> {
        let line_items: Vec<extraction::LineItem> =
            self.line_items.iter().map(Into::into).collect();
        let amounts = extraction::Amounts {
            subtotal: self.subtotal.map(Amount::to_decimal),
            tax: self.tax.map(Amount::to_decimal),
            total: self.total.map(Amount::to_decimal),
            line_items: &line_items,
        };
        let (_, reasons) = extraction::decide_status(self.confidence, amounts);
        reasons.into_iter().map(Into::into).collect()
    }

    /// Returns the field's value in the format of `FieldEvidence::alternative_values`.
    pub fn format_field(&self, field: FieldName) -> Option<String> {
        match field {
            FieldName::VendorName => self.vendor_name.clone(),
            FieldName::InvoiceNumber => self.invoice_number.clone(),
            FieldName::InvoiceDate => self.invoice_date.map(|date| date.to_string()),
            FieldName::DueDate => self.due_date.map(|date| date.to_string()),
            FieldName::Currency => self.currency.clone(),
            FieldName::Subtotal => self.subtotal.map(String::from),
            FieldName::Tax => self.tax.map(String::from),
            FieldName::Total => self.total.map(String::from),
        }
    }
}

pub fn is_date_in_range(date: &NaiveDate) -> bool {
    YEAR_RANGE.contains(&date.year())
}

fn get_default_kind() -> LineItemKind {
    LineItemKind::Item
}

impl From<Invoice> for InvoiceContent {
    fn from(invoice: Invoice) -> Self {
        let line_items = invoice.line_items.0.into_iter().map(|line| LineItemInput {
            kind: line.kind,
            description: line.description,
            quantity: line.quantity,
            unit_price: line.unit_price,
            amount: line.amount,
        });
        Self {
            vendor_name: invoice.vendor_name,
            invoice_number: invoice.invoice_number,
            invoice_date: invoice.invoice_date,
            due_date: invoice.due_date,
            currency: invoice.currency,
            is_currency_assumed: invoice.is_currency_assumed,
            subtotal: invoice.subtotal,
            tax: invoice.tax,
            total: invoice.total,
            line_items: line_items.collect(),
            tax_lines: invoice.tax_lines.0,
            confidence: invoice.confidence.unwrap_or_default(),
            field_evidence: invoice.field_evidence.0,
        }
    }
}

impl From<&LineItemInput> for extraction::LineItem {
    fn from(line: &LineItemInput) -> Self {
        Self {
            kind: match line.kind {
                LineItemKind::Item => extraction::LineItemKind::Item,
                LineItemKind::Adjustment => extraction::LineItemKind::Adjustment,
            },
            description: line.description.clone(),
            quantity: line.quantity.map(Factor::to_decimal),
            unit_price: line.unit_price.map(Factor::to_decimal),
            amount: line.amount.to_decimal(),
        }
    }
}

impl From<extraction::ReviewReason> for ReviewReason {
    fn from(reason: extraction::ReviewReason) -> Self {
        match reason {
            extraction::ReviewReason::LowConfidence => Self::LowConfidence,
            extraction::ReviewReason::MissingTotal => Self::MissingTotal,
            extraction::ReviewReason::LineSumMismatch => Self::LineSumMismatch,
            extraction::ReviewReason::TotalMismatch => Self::TotalMismatch,
        }
    }
}
