//! The rows of the exported tables, oldest invoice first.

use chrono::NaiveDate;
use futures_util::Stream;
use rust_decimal::Decimal;
use sqlx::PgPool;
use sqlx::types::Json;
use tallyfold_extraction::TaxLine;
use uuid::Uuid;

use super::csv_format::Cell;
use crate::invoices::MimeType;

pub trait CsvRow {
    const HEADER: &[&str];

    /// Returns one cell for each name in `HEADER`.
    fn to_cells(&self) -> Vec<Cell<'_>>;
}

pub struct InvoiceRow {
    pub invoice_date: Option<NaiveDate>,
    pub vendor_name: Option<String>,
    pub invoice_number: Option<String>,
    pub due_date: Option<NaiveDate>,
    pub currency: Option<String>,
    pub subtotal: Option<Decimal>,
    pub tax: Option<Decimal>,
    pub total: Option<Decimal>,
    pub tax_lines: Json<Vec<TaxLine>>,
    pub status: String,
    pub tag_names: Option<String>,
    pub file_name: String,
    pub file_key: String,
    pub mime_type: MimeType,
}

impl CsvRow for InvoiceRow {
    const HEADER: &[&str] = &[
        "Date",
        "Vendor",
        "Number",
        "Due date",
        "Currency",
        "Subtotal",
        "Tax",
        "Total",
        "Status",
        "Tags",
        "File name",
    ];

    fn to_cells(&self) -> Vec<Cell<'_>> {
        vec![
            Cell::Date(self.invoice_date),
            Cell::Text(self.vendor_name.as_deref()),
            Cell::Text(self.invoice_number.as_deref()),
            Cell::Date(self.due_date),
            Cell::Text(self.currency.as_deref()),
            Cell::Amount(self.subtotal),
            Cell::Amount(self.tax),
            Cell::Amount(self.total),
            Cell::Text(Some(&self.status)),
            Cell::Text(self.tag_names.as_deref()),
            Cell::Text(Some(&self.file_name)),
        ]
    }
}

/// Streams the workspace's invoices that are not deleted: all of them, or those in `invoice_ids`.
pub fn stream_invoices<'a>(
    database: &'a PgPool,
    workspace_id: Uuid,
    invoice_ids: Option<&[Uuid]>,
) -> impl Stream<Item = sqlx::Result<InvoiceRow>> + Unpin + use<'a> {
    sqlx::query_as!(
        InvoiceRow,
        r#"SELECT invoice_date, vendor_name, invoice_number, due_date, currency, subtotal, tax, total,
                  tax_lines AS "tax_lines: _", status, file_name, file_key,
                  mime_type AS "mime_type: _",
                  (SELECT string_agg(name, ', ' ORDER BY lower(name))
                   FROM invoice_tags JOIN tags ON tags.id = tag_id
                   WHERE invoice_id = invoices.id) AS tag_names
           FROM invoices
           WHERE workspace_id = $1 AND deleted_at IS NULL
             AND ($2::uuid[] IS NULL OR id IN (SELECT unnest($2)))
           ORDER BY coalesce(invoice_date, created_at::date), created_at, id"#,
        workspace_id,
        invoice_ids,
    )
    .fetch(database)
}

/// Has none of the invoice's totals, which a spreadsheet would sum once per line.
pub struct LineItemRow {
    invoice_date: Option<NaiveDate>,
    vendor_name: Option<String>,
    invoice_number: Option<String>,
    currency: Option<String>,
    kind: Option<String>,
    description: Option<String>,
    quantity: Option<Decimal>,
    unit_price: Option<Decimal>,
    amount: Option<Decimal>,
    file_name: String,
}

impl CsvRow for LineItemRow {
    const HEADER: &[&str] = &[
        "Date",
        "Vendor",
        "Number",
        "Currency",
        "Kind",
        "Description",
        "Quantity",
        "Unit price",
        "Amount",
        "File name",
    ];

    fn to_cells(&self) -> Vec<Cell<'_>> {
        vec![
            Cell::Date(self.invoice_date),
            Cell::Text(self.vendor_name.as_deref()),
            Cell::Text(self.invoice_number.as_deref()),
            Cell::Text(self.currency.as_deref()),
            Cell::Text(self.kind.as_deref()),
            Cell::Text(self.description.as_deref()),
            Cell::Number(self.quantity),
            Cell::Number(self.unit_price),
            Cell::Amount(self.amount),
            Cell::Text(Some(&self.file_name)),
        ]
    }
}

/// An invoice without line items gets one row with empty line cells, so that none goes missing.
pub fn stream_line_items(
    database: &PgPool,
    workspace_id: Uuid,
) -> impl Stream<Item = sqlx::Result<LineItemRow>> + Unpin {
    sqlx::query_as!(
        LineItemRow,
        r#"SELECT invoice_date, vendor_name, invoice_number, currency, file_name AS "file_name!", kind AS "kind?",
                  description AS "description?", quantity, unit_price, amount AS "amount?"
           FROM invoices LEFT JOIN line_items ON invoice_id = invoices.id
           WHERE workspace_id = $1 AND deleted_at IS NULL
           ORDER BY coalesce(invoice_date, created_at::date), created_at, invoices.id, position"#,
        workspace_id,
    )
    .fetch(database)
}
