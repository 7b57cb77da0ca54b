//! Admits an upload, stores its file, and creates its invoice and job.

use std::time::Duration;

use anyhow::Context;
use bytes::Bytes;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use super::repository::load_invoice;
use super::upload_cancellation::require_not_cancelled;
use super::{Invoice, InvoiceChange, MimeType};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::storage::{build_original_key, deletions};
use crate::{processing, quota, rate_limit};

/// A stored file that has no invoice after this long is deleted.
const COMMIT_TIMEOUT: Duration = Duration::from_secs(120);

pub struct Upload {
    pub workspace_id: Uuid,
    pub user_id: Uuid,
    pub idempotency_key: Option<String>,
    pub allows_duplicate: bool,
    pub file_name: String,
    pub mime_type: MimeType,
    pub content: Bytes,
}

pub enum UploadOutcome {
    Created(Invoice),
    /// The invoice of an earlier upload with the same idempotency key.
    Repeated(Invoice),
}

/// A failed parse costs no quota, so uploads and retries need a limit of their own.
pub(super) async fn limit_upload_rate(state: &AppState, user_id: Uuid) -> ApiResult<()> {
    rate_limit::consume(
        state,
        "upload",
        &user_id.to_string(),
        state.config.rate_limits.uploads_per_user,
    )
    .await
}

pub async fn accept_upload(state: &AppState, upload: Upload) -> ApiResult<UploadOutcome> {
    let sha256 = compute_sha256(upload.content.clone()).await?;
    // The first check spares the store. The second one, under the workspace's lock, decides.
    let earlier_invoice =
        check_admission(&mut *state.database.acquire().await?, &upload, &sha256).await?;
    if let Some(invoice) = earlier_invoice {
        return Ok(UploadOutcome::Repeated(invoice));
    }

    let invoice_id = Uuid::now_v7();
    let file_key = build_original_key(invoice_id, upload.mime_type);
    deletions::schedule_deletion(&state.database, invoice_id, COMMIT_TIMEOUT).await?;
    state
        .storage
        .write(&file_key, upload.content.clone(), upload.mime_type)
        .await?;

    let mut change = InvoiceChange::begin(&state.database, upload.workspace_id).await?;
    if let Some(refusal) = check_admission(&mut change.transaction, &upload, &sha256)
        .await
        .transpose()
    {
        change.transaction.rollback().await?;
        state.storage.delete_invoice_files(invoice_id).await?;
        return refusal.map(UploadOutcome::Repeated);
    }
    deletions::cancel_deletion(&mut change.transaction, invoice_id).await?;
    insert_invoice(&mut change, invoice_id, &upload, &file_key, &sha256).await?;
    processing::enqueue_parse(&mut change, invoice_id, upload.mime_type).await?;
    Ok(UploadOutcome::Created(
        change.commit_and_load(invoice_id).await?,
    ))
}

async fn compute_sha256(content: Bytes) -> anyhow::Result<Vec<u8>> {
    let task = tokio::task::spawn_blocking(move || Sha256::digest(content).to_vec());
    task.await.context("cannot hash the file")
}

/// Returns the earlier invoice if this upload repeats one, and fails for a duplicate, after a
/// cancellation or over quota.
async fn check_admission(
    connection: &mut PgConnection,
    upload: &Upload,
    sha256: &[u8],
) -> ApiResult<Option<Invoice>> {
    // One statement has one snapshot, so a parallel repeat is never mistaken for a duplicate.
    let earlier = sqlx::query!(
        r#"SELECT id, file_sha256, coalesce(idempotency_key = $2, false) AS "has_same_key!"
           FROM invoices
           WHERE workspace_id = $1
             AND (idempotency_key = $2 OR (file_sha256 = $3 AND deleted_at IS NULL AND status <> 'failed'))
           ORDER BY 3 DESC, created_at
           LIMIT 1"#,
        upload.workspace_id,
        upload.idempotency_key,
        sha256,
    )
    .fetch_optional(&mut *connection)
    .await?;
    match earlier {
        Some(earlier) if earlier.has_same_key && earlier.file_sha256 == sha256 => {
            load_invoice(connection, earlier.id).await.map(Some)
        }
        Some(earlier) if earlier.has_same_key => Err(ApiError::new(
            ErrorCode::IdempotencyKeyReused,
            "Idempotency-Key: was used for another file",
        )),
        Some(earlier) if !upload.allows_duplicate => {
            let error = ApiError::new(
                ErrorCode::DuplicateFile,
                "This file has already been uploaded.",
            );
            Err(error.with_duplicate_of_id(earlier.id))
        }
        _ => {
            require_not_cancelled(connection, upload).await?;
            quota::load_usage(connection, upload.workspace_id)
                .await?
                .require_capacity(1)?;
            Ok(None)
        }
    }
}

async fn insert_invoice(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
    upload: &Upload,
    file_key: &str,
    sha256: &[u8],
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO invoices (id, workspace_id, change_version, uploaded_by, idempotency_key,
                               file_key, file_name, mime_type, file_bytes, file_sha256, allows_duplicate)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        invoice_id,
        change.workspace_id,
        change.change_version,
        upload.user_id,
        upload.idempotency_key,
        file_key,
        upload.file_name,
        upload.mime_type as _,
        upload.content.len() as i32,
        sha256,
        upload.allows_duplicate,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}
