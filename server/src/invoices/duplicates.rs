//! Flags two invoices that appear to be the same purchase, such as a PDF and a photo of it.
//!
//! The `invoice_matches` view holds the rule. A copy links to its original in `duplicate_of_id`,
//! and has the review reason `possible_duplicate` while that original is not deleted.

use uuid::Uuid;

use super::InvoiceChange;
use crate::error::ApiResult;

/// Returns the invoice's matches other than its original, such as those of a pair that was kept.
pub async fn list_unlinked_matches(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let match_ids = sqlx::query_scalar!(
        r#"SELECT match_id AS "match_id!" FROM invoice_matches
           WHERE invoice_id = $1 AND match_id IS DISTINCT FROM (SELECT duplicate_of_id FROM invoices WHERE id = $1)"#,
        invoice_id,
    )
    .fetch_all(&mut *change.transaction)
    .await?;
    Ok(match_ids)
}

/// Links the invoice, as it is stored, to its earliest match outside `excluded_ids`, or unlinks it
/// if it has none.
pub async fn link_to_original(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
    excluded_ids: &[Uuid],
) -> ApiResult<()> {
    // The reason of a replaced link is removed, so that `update_flags` sees the new one as gained.
    sqlx::query!(
        "UPDATE invoices
         SET duplicate_of_id = original.id, review_reasons = array_remove(review_reasons, 'possible_duplicate')
         FROM (SELECT (
             SELECT match_id FROM invoice_matches WHERE invoice_id = $1 AND match_id <> ALL($2)
             ORDER BY match_created_at LIMIT 1
         ) AS id) AS original
         WHERE invoices.id = $1 AND duplicate_of_id IS DISTINCT FROM original.id",
        invoice_id,
        excluded_ids,
    )
    .execute(&mut *change.transaction)
    .await?;
    update_flags(change, &[invoice_id]).await
}

/// Records that the user keeps both the invoice and its original.
pub async fn unlink_from_original(change: &mut InvoiceChange, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET duplicate_of_id = NULL WHERE id = $1",
        invoice_id
    )
    .execute(&mut *change.transaction)
    .await?;
    update_flags(change, &[invoice_id]).await
}

/// After a deletion, links the copies of `deleted_ids` to each other, since they still count twice.
pub async fn relink_copies(change: &mut InvoiceChange, deleted_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET duplicate_of_id = match_id, change_version = $2, updated_at = now()
         FROM invoices AS copy, LATERAL (
             SELECT match_id FROM invoice_matches
             WHERE invoice_id = copy.id AND match_created_at < copy.created_at
             ORDER BY match_created_at LIMIT 1
         ) AS earliest
         WHERE copy.duplicate_of_id = ANY($1) AND invoices.id = copy.id",
        deleted_ids,
        change.change_version,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}

/// Before a restore, links each deleted invoice to a match that was uploaded since its deletion.
pub async fn link_to_later_uploads(
    change: &mut InvoiceChange,
    invoice_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET duplicate_of_id = match_id
         FROM invoices AS deleted, LATERAL (
             SELECT match_id FROM invoice_matches
             WHERE invoice_id = deleted.id AND match_created_at > deleted.deleted_at
             ORDER BY match_created_at LIMIT 1
         ) AS earliest
         WHERE deleted.id = ANY($1) AND invoices.id = deleted.id",
        invoice_ids,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}

/// Updates the review reason and status of `invoice_ids` and their copies from their links.
///
/// An invoice that gains the reason goes to review, even if the user has edited it.
pub async fn update_flags(change: &mut InvoiceChange, invoice_ids: &[Uuid]) -> ApiResult<()> {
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
             status = CASE WHEN 'possible_duplicate' = ANY(updated.review_reasons) THEN 'needs_review'
                           WHEN edited_by_user OR updated.review_reasons = '{}' THEN 'parsed'
                           ELSE 'needs_review' END,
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
