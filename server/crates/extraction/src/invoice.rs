//! The output of extraction.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use tallyfold_document::Rect;

use crate::learning::PrintedValue;

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
pub struct ExtractionOptions {
    /// The uploader's ISO 4217 default currency. It resolves a shared symbol such as `$`, and is
    /// assumed when the document gives no evidence.
    pub default_currency: Option<String>,
}

/// Where a value is printed.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Location {
    pub page_index: usize,
    /// Fractions of the rendered page image's width and height.
    pub bounds: Rect,
}

/// One header field with the evidence for it.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Field<T> {
    pub value: Option<T>,
    /// The probability that `value` is right, also when it is `None`.
    pub confidence: f32,
    pub location: Option<Location>,
    /// The value as printed, such as `03/04/2026`.
    pub printed_text: Option<String>,
    /// Other plausible values, the most probable first.
    pub alternative_values: Vec<T>,
}

impl<T> Default for Field<T> {
    fn default() -> Self {
        Self {
            value: None,
            confidence: 0.0,
            location: None,
            printed_text: None,
            alternative_values: Vec::new(),
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum LineItemKind {
    /// A row that the subtotal includes.
    Item,
    /// A signed row between subtotal and total: shipping, discount, tip or rounding.
    Adjustment,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct LineItem {
    pub kind: LineItemKind,
    pub description: String,
    pub quantity: Option<Decimal>,
    pub unit_price: Option<Decimal>,
    pub amount: Decimal,
}

/// One printed tax rate. Withholding has a negative `tax_amount`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TaxLine {
    /// In percent.
    pub rate: Option<Decimal>,
    pub net_amount: Option<Decimal>,
    pub tax_amount: Decimal,
}

/// A normalized value that identifies the issuer across its invoices.
#[derive(Debug, Clone, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(tag = "kind", content = "value", rename_all = "snake_case")]
pub enum VendorIdentifier {
    TaxId(String),
    Iban(String),
    Domain(String),
    Phone(String),
    Name(String),
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct ExtractedInvoice {
    pub vendor_name: Field<String>,
    pub invoice_number: Field<String>,
    pub invoice_date: Field<NaiveDate>,
    pub due_date: Field<NaiveDate>,
    pub currency: Field<String>,
    /// Has no value when the line amounts include tax.
    pub subtotal: Field<Decimal>,
    pub tax: Field<Decimal>,
    pub total: Field<Decimal>,
    /// Whether `currency` is the uploader's default, for lack of evidence.
    pub is_currency_assumed: bool,
    pub line_items: Vec<LineItem>,
    pub tax_lines: Vec<TaxLine>,
    /// The most specific identifier first.
    pub vendor_identifiers: Vec<VendorIdentifier>,
    /// The candidates for the header fields, from which a vendor's profile learns and chooses.
    #[serde(default)]
    pub printed_values: Vec<PrintedValue>,
    /// The keys of the candidates for the vendor's name.
    #[serde(default)]
    pub printed_name_keys: Vec<String>,
}

impl ExtractedInvoice {
    /// A document with neither a vendor nor a total is not an invoice.
    pub fn is_invoice(&self) -> bool {
        self.vendor_name.value.is_some() || self.total.value.is_some()
    }

    /// Returns the lowest confidence of the vendor, date, currency, tax and total.
    pub fn compute_confidence(&self) -> f32 {
        [
            self.vendor_name.confidence,
            self.invoice_date.confidence,
            self.currency.confidence,
            self.tax.confidence,
            self.total.confidence,
        ]
        .into_iter()
        .fold(1.0, f32::min)
    }

    pub fn get_amounts(&self) -> crate::Amounts<'_> {
        crate::Amounts {
            subtotal: self.subtotal.value,
            tax: self.tax.value,
            total: self.total.value,
            line_items: &self.line_items,
        }
    }
}
