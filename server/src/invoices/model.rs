//! An invoice as the API presents it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::MimeType;
use crate::decimal::{Amount, Factor};

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invoice {
    pub id: Uuid,
    pub workspace_id: Uuid,
    /// Null once the uploader has deleted their account.
    #[schema(required)]
    pub uploaded_by: Option<Uuid>,
    /// Increases when the fields or line items change. Tags do not affect it.
    pub version: i32,
    pub file_name: String,
    pub mime_type: MimeType,
    pub file_bytes: i32,
    #[schema(required)]
    pub page_count: Option<i32>,
    pub status: InvoiceStatus,
    #[schema(required)]
    pub failure_code: Option<FailureCode>,
    #[schema(required)]
    pub failure_reason: Option<String>,
    /// On a `parsed` invoice, what remains after the user's review.
    pub review_reasons: Vec<ReviewReason>,
    /// Equal for all invoices of one vendor, however its name is printed.
    #[schema(required)]
    pub vendor_id: Option<Uuid>,
    #[schema(required)]
    pub vendor_name: Option<String>,
    #[schema(required)]
    pub invoice_number: Option<String>,
    #[schema(required)]
    pub invoice_date: Option<NaiveDate>,
    #[schema(required)]
    pub due_date: Option<NaiveDate>,
    #[schema(required)]
    pub currency: Option<String>,
    /// Whether `currency` is the uploader's default, for lack of evidence.
    pub is_currency_assumed: bool,
    /// Null when the line amounts include tax.
    #[schema(required)]
    pub subtotal: Option<Amount>,
    #[schema(required)]
    pub tax: Option<Amount>,
    #[schema(required)]
    pub total: Option<Amount>,
    #[schema(required)]
    pub confidence: Option<f32>,
    pub edited_by_user: bool,
    #[schema(value_type = Vec<LineItem>)]
    pub line_items: Json<Vec<LineItem>>,
    #[schema(value_type = Vec<TaxLine>)]
    pub tax_lines: Json<Vec<TaxLine>>,
    #[schema(value_type = Vec<FieldEvidence>)]
    pub field_evidence: Json<Vec<FieldEvidence>>,
    pub tag_ids: Vec<Uuid>,
    /// Tags that the vendor's recent invoices all have and this one lacks.
    pub suggested_tag_ids: Vec<Uuid>,
    /// An earlier invoice that appears to be the same purchase.
    #[schema(required)]
    pub duplicate_of_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum InvoiceStatus {
    Queued,
    Extracting,
    Parsed,
    NeedsReview,
    Failed,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FailureCode {
    UnsupportedType,
    PasswordProtected,
    Damaged,
    TooManyPages,
    TooComplex,
    NotAnInvoice,
    Internal,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReviewReason {
    LowConfidence,
    MissingTotal,
    LineSumMismatch,
    TotalMismatch,
    PossibleDuplicate,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum LineItemKind {
    /// A row that the subtotal includes.
    Item,
    /// A signed row between subtotal and total: shipping, discount, tip or rounding.
    Adjustment,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LineItem {
    pub id: Uuid,
    pub position: i32,
    pub kind: LineItemKind,
    pub description: String,
    #[schema(required)]
    pub quantity: Option<Factor>,
    #[schema(required)]
    pub unit_price: Option<Factor>,
    pub amount: Amount,
}

/// One tax rate. Withholding has a negative `taxAmount`.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaxLine {
    /// In percent.
    #[schema(required)]
    pub rate: Option<Factor>,
    #[schema(required)]
    pub net_amount: Option<Amount>,
    pub tax_amount: Amount,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum FieldName {
    VendorName,
    InvoiceNumber,
    InvoiceDate,
    DueDate,
    Currency,
    Subtotal,
    Tax,
    Total,
}

/// Where and how surely the parser read one field.
#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldEvidence {
    pub field: FieldName,
    pub confidence: f32,
    #[schema(required)]
    pub printed_text: Option<String>,
    #[schema(required)]
    pub location: Option<FieldLocation>,
    /// Other plausible values in the field's own format, the most probable first.
    pub alternative_values: Vec<String>,
}

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FieldLocation {
    pub page_index: usize,
    pub bounds: Bounds,
}

/// Fractions of the page image's width and height.
#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema)]
pub struct Bounds {
    pub left: f32,
    pub top: f32,
    pub right: f32,
    pub bottom: f32,
}
