//! Queries that several invoice operations share.

use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::content::{InvoiceContent, LineItemInput};
use super::{Invoice, InvoiceChange, InvoiceStatus, LineItemKind, ReviewReason};
use crate::decimal::Factor;
use crate::error::{ApiError, ApiResult};
use crate::validation::require_max_count;

/// The most invoices that one bulk request or ZIP export can name.
pub const MAX_BULK_INVOICE_COUNT: usize = 20_000;

/// What a handler needs to know after it has authorized access to an invoice.
pub struct InvoiceAccess {
    pub workspace_id: Uuid,
    pub file_key: String,
    pub page_count: Option<i32>,
    pub is_deleted: bool,
}

/// Fails unless the invoice is in one of the user's workspaces. It can be a deleted one.
pub async fn require_access(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    invoice_id: Uuid,
) -> ApiResult<InvoiceAccess> {
    sqlx::query_as!(
        InvoiceAccess,
        r#"SELECT workspace_id, file_key, page_count, deleted_at IS NOT NULL AS "is_deleted!"
           FROM invoices JOIN memberships USING (workspace_id)
           WHERE invoices.id = $1 AND user_id = $2"#,
        invoice_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("invoice"))
}

/// Like `require_access`, but a deleted invoice is "not found".
pub async fn require_live_access(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    invoice_id: Uuid,
) -> ApiResult<InvoiceAccess> {
    let access = require_access(executor, user_id, invoice_id).await?;
    if access.is_deleted {
        return Err(ApiError::not_found("invoice"));
    }
    Ok(access)
}

/// Fails unless every id names an invoice of the change's workspace, deleted or not.
pub async fn require_in_workspace(
    change: &mut InvoiceChange,
    invoice_ids: &[Uuid],
) -> ApiResult<()> {
    require_max_count("invoiceIds", invoice_ids, MAX_BULK_INVOICE_COUNT)?;
    let unknown_id = sqlx::query_scalar!(
        "SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM invoices WHERE id = ANY($1) AND workspace_id = $2 LIMIT 1",
        invoice_ids,
        change.workspace_id,
    )
    .fetch_optional(&mut *change.transaction)
    .await?;
    unknown_id.map_or(Ok(()), |_| Err(ApiError::not_found("invoice")))
}

pub async fn load_invoice(executor: impl PgExecutor<'_>, invoice_id: Uuid) -> ApiResult<Invoice> {
    load_invoices(executor, &[invoice_id])
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("invoice"))
}

/// Loads invoices with their line items and tags in one query, in the order of `invoice_ids`.
pub async fn load_invoices(
    executor: impl PgExecutor<'_>,
    invoice_ids: &[Uuid],
) -> ApiResult<Vec<Invoice>> {
    // The subquery hides the length of `$1`, so that PostgreSQL reuses one plan for every length.
    let invoices = sqlx::query_as!(
        Invoice,
        r#"SELECT invoices.id, workspace_id, uploaded_by, version, file_name, mime_type AS "mime_type: _",
                  file_bytes, page_count, status AS "status: _", failure_code AS "failure_code: _",
                  failure_reason, review_reasons AS "review_reasons: _", vendor_id, vendor_name,
                  invoice_number, invoice_date, due_date, currency, is_currency_assumed,
                  subtotal AS "subtotal: _", tax AS "tax: _", total AS "total: _", confidence,
                  edited_by_user, tax_lines AS "tax_lines: _", field_evidence AS "field_evidence: _",
                  created_at, updated_at, deleted_at,
                  CASE WHEN 'possible_duplicate' = ANY(review_reasons) THEN duplicate_of_id END AS duplicate_of_id,
                  (SELECT coalesce(json_agg(json_build_object(
                              'id', id, 'position', position, 'kind', kind, 'description', description,
                              'quantity', quantity::text, 'unitPrice', unit_price::text, 'amount', amount::text
                          ) ORDER BY position), '[]')
                   FROM line_items WHERE invoice_id = invoices.id) AS "line_items!: _",
                  ARRAY(SELECT tag_id FROM invoice_tags WHERE invoice_id = invoices.id ORDER BY tag_id) AS "tag_ids!",
                  ARRAY(SELECT id FROM tags WHERE id = ANY(suggested_tag_ids)
                        EXCEPT SELECT tag_id FROM invoice_tags WHERE invoice_id = invoices.id) AS "suggested_tag_ids!"
           FROM unnest((SELECT $1::uuid[])) WITH ORDINALITY AS requested (id, ordinal)
           JOIN invoices ON invoices.id = requested.id
           ORDER BY ordinal"#,
        invoice_ids,
    )
    .fetch_all(executor)
    .await?;
    Ok(invoices)
}

/// The outcome of parsing or of a user's review.
pub struct ReviewOutcome {
    pub status: InvoiceStatus,
    pub review_reasons: Vec<ReviewReason>,
    pub vendor_id: Option<Uuid>,
    pub is_edited_by_user: bool,
}

/// Stores everything but the line items, as the invoice's next version.
pub async fn save_content(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
    content: &InvoiceContent,
    outcome: &ReviewOutcome,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET
             vendor_name = $3, invoice_number = $4, invoice_date = $5, due_date = $6, currency = $7,
             is_currency_assumed = $8, subtotal = $9, tax = $10, total = $11, tax_lines = $12,
             confidence = $13, field_evidence = $14, status = $15, review_reasons = $16, vendor_id = $17,
             edited_by_user = $18, failure_code = NULL, failure_reason = NULL,
             version = version + 1, change_version = $2, updated_at = now()
         WHERE id = $1",
        invoice_id,
        change.change_version,
        content.vendor_name,
        content.invoice_number,
        content.invoice_date,
        content.due_date,
        content.currency,
        content.is_currency_assumed,
        content.subtotal as _,
        content.tax as _,
        content.total as _,
        Json(&content.tax_lines) as _,
        content.confidence,
        Json(&content.field_evidence) as _,
        outcome.status as _,
        &outcome.review_reasons as _,
        outcome.vendor_id,
        outcome.is_edited_by_user,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}

pub async fn replace_line_items(
    transaction: &mut PgConnection,
    invoice_id: Uuid,
    lines: &[LineItemInput],
) -> ApiResult<()> {
    sqlx::query!("DELETE FROM line_items WHERE invoice_id = $1", invoice_id)
        .execute(&mut *transaction)
        .await?;
    let kinds: Vec<LineItemKind> = lines.iter().map(|line| line.kind).collect();
    let descriptions: Vec<&str> = lines.iter().map(|line| line.description.as_str()).collect();
    let quantities: Vec<_> = lines
        .iter()
        .map(|line| line.quantity.map(Factor::to_decimal))
        .collect();
    let unit_prices: Vec<_> = lines
        .iter()
        .map(|line| line.unit_price.map(Factor::to_decimal))
        .collect();
    let amounts: Vec<_> = lines.iter().map(|line| line.amount.to_decimal()).collect();
    sqlx::query!(
        "INSERT INTO line_items (invoice_id, position, kind, description, quantity, unit_price, amount)
         SELECT $1, ordinal - 1, kind, description, quantity, unit_price, amount
         FROM unnest($2::text[], $3::text[], $4::numeric[], $5::numeric[], $6::numeric[])
              WITH ORDINALITY AS line (kind, description, quantity, unit_price, amount, ordinal)",
        invoice_id,
        &kinds as _,
        &descriptions as _,
        &quantities as _,
        &unit_prices as _,
        &amounts,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
