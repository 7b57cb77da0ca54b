//! Routes that read, edit and retry one invoice.

use actix_web::web::{Data, Json, Path};
use actix_web::{get, patch, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::patch::InvoicePatch;
use super::repository::{load_invoice, require_live_access};
use super::{Invoice, InvoiceChange, InvoiceStatus, admission, duplicates, editing, tagging};
use crate::auth::CurrentUser;
use crate::database::begin_with_cached_plans;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::{processing, quota};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_invoice)
        .service(update_invoice)
        .service(retry_invoice)
        .service(keep_duplicate);
}

/// Get an invoice.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The invoice", body = Invoice)),
)]
#[get("/invoices/{id}")]
async fn get_invoice(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    let mut connection = state.database.acquire().await?;
    require_live_access(&mut *connection, user.user_id, *id).await?;
    Ok(Json(load_invoice(&mut *connection, *id).await?))
}

/// Edit, confirm or tag an invoice.
///
/// An edit or `confirm` needs a currency and a total, and makes the invoice `parsed`, also a failed
/// one. Changing only tags leaves the status and the version alone.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path)),
    request_body = InvoicePatch,
    responses(
        (status = OK, description = "The saved invoice", body = Invoice),
        (status = CONFLICT, description = "`version_conflict`, `invoice_processing`", body = ErrorBody),
    ),
)]
#[patch("/invoices/{id}")]
async fn update_invoice(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
    body: JsonBody<InvoicePatch>,
) -> ApiResult<Json<Invoice>> {
    let JsonBody(patch) = body;
    let (mut change, invoice) = lock_invoice(&state, user, *id).await?;
    if let Some(tag_ids) = &patch.tag_ids {
        tagging::replace_tags(&mut change, &invoice, tag_ids).await?;
    }
    if patch.has_field_edits() || patch.confirm == Some(true) {
        editing::save_review(&mut change, invoice, patch).await?;
    }
    Ok(Json(change.commit_and_load(*id).await?))
}

/// Parse a failed invoice again, which uses one parse.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "Queued", body = Invoice),
        (status = PAYMENT_REQUIRED, description = "`quota_exceeded`", body = ErrorBody),
        (status = CONFLICT, description = "`invoice_not_failed`", body = ErrorBody),
    ),
)]
#[post("/invoices/{id}/retry")]
async fn retry_invoice(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    admission::limit_upload_rate(&state, user.user_id).await?;
    let (mut change, invoice) = lock_invoice(&state, user, *id).await?;
    if invoice.status != InvoiceStatus::Failed {
        return Err(ApiError::new(
            ErrorCode::InvoiceNotFailed,
            "Only a failed invoice can be retried.",
        ));
    }
    quota::load_usage(&mut *change.transaction, invoice.workspace_id)
        .await?
        .require_capacity(1)?;
    sqlx::query!(
        "UPDATE invoices SET status = 'queued', failure_code = NULL, failure_reason = NULL,
                             parse_attempt_count = 0, change_version = $2, updated_at = now()
         WHERE id = $1",
        invoice.id,
        change.change_version,
    )
    .execute(&mut *change.transaction)
    .await?;
    processing::enqueue_parse(&mut change, invoice.id, invoice.mime_type).await?;
    Ok(Json(change.commit_and_load(invoice.id).await?))
}

/// Keep both an invoice and the one that it appeared to duplicate.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "The invoice, without `duplicateOfId`", body = Invoice)),
)]
#[post("/invoices/{id}/keep-duplicate")]
async fn keep_duplicate(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    let (mut change, invoice) = lock_invoice(&state, user, *id).await?;
    duplicates::unlink_from_original(&mut change, invoice.id).await?;
    Ok(Json(change.commit_and_load(invoice.id).await?))
}

/// Authorizes the user, begins a change, and reads the invoice under its lock.
async fn lock_invoice(
    state: &AppState,
    user: CurrentUser,
    invoice_id: Uuid,
) -> ApiResult<(InvoiceChange, Invoice)> {
    let mut transaction = begin_with_cached_plans(&state.database).await?;
    let access = require_live_access(&mut *transaction, user.user_id, invoice_id).await?;
    let mut change = InvoiceChange::begin_in(transaction, access.workspace_id).await?;
    let invoice = load_invoice(&mut *change.transaction, invoice_id).await?;
    match invoice.deleted_at {
        Some(_) => Err(ApiError::not_found("invoice")),
        None => Ok((change, invoice)),
    }
}
