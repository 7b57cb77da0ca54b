//! The parse jobs, which take an invoice from `queued` to its final status.
//!
//! Each step checks the invoice's status under the workspace's lock, so a job that runs twice
//! charges, refunds and stores a result only once.

mod conversion;
pub mod transitions;

use bytes::Bytes;
use sqlx::PgConnection;
use tallyfold_parser::{ParseFailure, ParsedDocument, ScanLength, TextLayerOutcome};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::invoices::{InvoiceChange, MimeType};
use crate::jobs::{self, Job};
use crate::state::AppState;
use transitions::Attempt;

/// Attempts that a crash or an unavailable store ends count as well.
const MAX_ATTEMPT_COUNT: i32 = 8;
/// The attempts in which the parser's own `Internal` failure is not yet final.
const MAX_PARSER_RETRY_COUNT: i32 = 2;

pub async fn enqueue_parse(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
    mime_type: MimeType,
) -> ApiResult<()> {
    let job = match mime_type {
        MimeType::Pdf => Job::ParseText { invoice_id },
        MimeType::Jpeg | MimeType::Png => Job::ParseShortScan { invoice_id },
    };
    enqueue_with_priority(
        &mut change.transaction,
        change.workspace_id,
        invoice_id,
        job,
    )
    .await
}

/// Parses a PDF from its text layer, or moves it to a scan queue if it needs OCR.
pub async fn parse_text(state: &AppState, invoice_id: Uuid) -> ApiResult<()> {
    let Some((attempt, file)) = begin_attempt(state, invoice_id).await? else {
        return Ok(());
    };
    let options = attempt.build_options();
    let result = match state.parser.parse_without_ocr(file, options).await {
        Ok(TextLayerOutcome::Parsed(document)) => Ok(*document),
        Err(failure) => Err(failure),
        Ok(TextLayerOutcome::OcrRequired(scan_length)) => {
            let job = match scan_length {
                ScanLength::Short => Job::ParseShortScan { invoice_id },
                ScanLength::Long => Job::ParseLongScan { invoice_id },
            };
            let mut connection = state.database.acquire().await?;
            return enqueue_with_priority(&mut connection, attempt.workspace_id, invoice_id, job)
                .await;
        }
    };
    store_result(state, invoice_id, &attempt, result).await
}

pub async fn parse_with_ocr(state: &AppState, invoice_id: Uuid) -> ApiResult<()> {
    let Some((attempt, file)) = begin_attempt(state, invoice_id).await? else {
        return Ok(());
    };
    let result = state.parser.parse(file, attempt.build_options()).await;
    store_result(state, invoice_id, &attempt, result).await
}

/// Returns the attempt with the invoice's file, or `None` if there is nothing left to do.
async fn begin_attempt(state: &AppState, invoice_id: Uuid) -> ApiResult<Option<(Attempt, Bytes)>> {
    let Some(attempt) = transitions::begin_extraction(&state.database, invoice_id).await? else {
        return Ok(None);
    };
    if attempt.attempt_count > MAX_ATTEMPT_COUNT {
        transitions::fail_parse(&state.database, invoice_id, ParseFailure::Internal, None).await?;
        return Ok(None);
    }
    let file = state.storage.read(&attempt.file_key).await?;
    Ok(Some((attempt, file)))
}

async fn store_result(
    state: &AppState,
    invoice_id: Uuid,
    attempt: &Attempt,
    result: Result<ParsedDocument, ParseFailure>,
) -> ApiResult<()> {
    let database = &state.database;
    match result {
        Ok(document) if document.invoice.is_invoice() => {
            transitions::complete_parse(database, invoice_id, document).await
        }
        Ok(document) => {
            transitions::fail_parse(
                database,
                invoice_id,
                ParseFailure::NotAnInvoice,
                Some(document.page_count),
            )
            .await
        }
        Err(ParseFailure::Internal) if attempt.attempt_count <= MAX_PARSER_RETRY_COUNT => {
            Err(ApiError::unavailable(ParseFailure::Internal))
        }
        Err(failure) => transitions::fail_parse(database, invoice_id, failure, None).await,
    }
}

/// Enqueues `job` with a priority that falls with the workspace's earlier unfinished invoices.
async fn enqueue_with_priority(
    connection: &mut PgConnection,
    workspace_id: Uuid,
    invoice_id: Uuid,
    job: Job,
) -> ApiResult<()> {
    let backlog_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM invoices
           WHERE workspace_id = $1 AND status IN ('queued', 'extracting') AND deleted_at IS NULL AND id < $2"#,
        workspace_id,
        invoice_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    jobs::enqueue_with_backlog(connection, job, backlog_count as usize).await
}
