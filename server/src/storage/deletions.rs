//! Scheduled deletion of stored files, which keeps the store consistent with the database.
//!
//! An upload schedules its own file's deletion before writing it, and cancels that in the
//! transaction that creates the invoice. A database trigger schedules one for each purged invoice.

use std::time::Duration;

use anyhow::anyhow;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const BATCH_SIZE: i64 = 100;

pub async fn schedule_deletion(
    executor: impl PgExecutor<'_>,
    invoice_id: Uuid,
    delay: Duration,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO file_deletions (invoice_id, due_at) VALUES ($1, now() + make_interval(secs => $2))
         ON CONFLICT (invoice_id) DO UPDATE SET due_at = excluded.due_at",
        invoice_id,
        delay.as_secs_f64(),
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// Fails if the deletion has already run.
pub async fn cancel_deletion(transaction: &mut PgConnection, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!(
        "DELETE FROM file_deletions WHERE invoice_id = $1 AND due_at > now() RETURNING invoice_id",
        invoice_id
    )
    .fetch_optional(transaction)
    .await?
    .map(drop)
    .ok_or_else(|| ApiError::unavailable(anyhow!("the upload of invoice {invoice_id} timed out")))
}

/// A failed deletion is logged and left for the next call, so that it does not block the others.
pub async fn delete_due_files(state: &AppState) -> ApiResult<()> {
    let started_at = sqlx::query_scalar!(r#"SELECT now() AS "now!""#)
        .fetch_one(&state.database)
        .await?;
    loop {
        let mut transaction = state.database.begin().await?;
        let invoice_ids = sqlx::query_scalar!(
            "DELETE FROM file_deletions WHERE invoice_id IN (
                 SELECT invoice_id FROM file_deletions WHERE due_at < $2 LIMIT $1 FOR UPDATE SKIP LOCKED
             )
             RETURNING invoice_id",
            BATCH_SIZE,
            started_at,
        )
        .fetch_all(&mut *transaction)
        .await?;
        for &invoice_id in &invoice_ids {
            if let Err(error) = state.storage.delete_invoice_files(invoice_id).await {
                tracing::error!(%invoice_id, %error, "file deletion failed");
                schedule_deletion(&mut *transaction, invoice_id, Duration::ZERO).await?;
            }
        }
        transaction.commit().await?;
        if invoice_ids.is_empty() {
            return Ok(());
        }
    }
}
