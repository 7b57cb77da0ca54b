//! Recognizes two different files as the same purchase, such as an invoice and a photo of it.

use sqlx::PgConnection;
use uuid::Uuid;

use super::InvoiceChange;
use super::content::InvoiceContent;
use crate::error::ApiResult;

/// Returns the earliest other invoice with the same vendor, currency and total, and with the same
/// number or, if either has no number, the same date.
///
/// Identical files are skipped, since the user has already chosen to upload the copy anyway.
pub async fn find_original(
    connection: &mut PgConnection,
    invoice_id: Uuid,
    vendor_id: Option<Uuid>,
    content: &InvoiceContent,
) -> ApiResult<Option<Uuid>> {
    let original_id = sqlx::query_scalar!(
        "SELECT id FROM invoices
         WHERE vendor_id = $2 AND total = $3 AND currency = $4 AND deleted_at IS NULL
           AND file_sha256 <> (SELECT file_sha256 FROM invoices WHERE id = $1)
           AND duplicate_of_id IS DISTINCT FROM $1
           AND coalesce(normalize_invoice_number(invoice_number) = normalize_invoice_number($5), invoice_date = $6)
         ORDER BY created_at
         LIMIT 1",
        invoice_id,
        vendor_id,
        content.total as _,
        content.currency,
        content.invoice_number,
        content.invoice_date,
    )
    .fetch_optional(connection)
    .await?;
    Ok(original_id)
}

/// Before a restore, links each deleted invoice to an upload of its file since its deletion.
pub async fn link_to_later_uploads(
    change: &mut InvoiceChange,
    invoice_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices AS deleted SET duplicate_of_id = later.id
         FROM invoices AS later
         WHERE deleted.id = ANY($1) AND deleted.status IN ('parsed', 'needs_review')
           AND later.workspace_id = deleted.workspace_id AND later.file_sha256 = deleted.file_sha256
           AND later.created_at > deleted.deleted_at AND later.deleted_at IS NULL AND later.status <> 'failed'",
        invoice_ids,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}

pub async fn dismiss_suspicion(change: &mut InvoiceChange, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET duplicate_of_id = NULL WHERE id = $1",
        invoice_id
    )
    .execute(&mut *change.transaction)
    .await?;
    update_suspicions(change, &[invoice_id]).await
}

/// Updates the review reason and status of `invoice_ids` and their suspected copies: an invoice is
/// a possible duplicate only while its original is not deleted.
pub async fn update_suspicions(change: &mut InvoiceChange, invoice_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "WITH updated AS (
             SELECT copy.id, array_remove(copy.review_reasons, 'possible_duplicate') || ARRAY(
                        SELECT 'possible_duplicate' FROM invoices AS original
                        WHERE original.id = copy.duplicate_of_id AND original.deleted_at IS NULL
                    ) AS review_reasons
             FROM invoices AS copy
             WHERE copy.id = ANY($1) OR copy.duplicate_of_id = ANY($1)
         )
         UPDATE invoices SET
             review_reasons = updated.review_reasons,
             status = CASE WHEN edited_by_user OR updated.review_reasons = '{}' THEN 'parsed' ELSE 'needs_review' END,
             change_version = $2, updated_at = now()
         FROM updated
         WHERE invoices.id = updated.id AND invoices.review_reasons <> updated.review_reasons",
        invoice_ids,
        change.change_version,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}
