//! Deletes invoices, and restores them until their purge.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::purge::PURGE_DELAY;
use super::repository::{self, require_access};
use super::{Invoice, InvoiceChange, InvoiceStatus, MimeType, duplicates};
use crate::access::require_member;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorBody};
use crate::http::{JsonBody, QueryParams, WorkspaceQuery};
use crate::state::AppState;
use crate::{processing, quota};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_deleted_invoices)
        .service(delete_invoices)
        .service(restore_invoices)
        .service(delete_invoice)
        .service(restore_invoice);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvoiceSelection {
    workspace_id: Uuid,
    invoice_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeletedInvoice {
    invoice: Invoice,
    purges_at: DateTime<Utc>,
}

/// Delete an invoice. Its file and rows are purged within 24 hours.
#[utoipa::path(tag = "invoices", params(("id" = Uuid, Path)), responses((status = NO_CONTENT, description = "Deleted")))]
#[delete("/invoices/{id}")]
async fn delete_invoice(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let access = require_access(&state.database, user.user_id, *id).await?;
    let mut change = InvoiceChange::begin(&state.database, access.workspace_id).await?;
    mark_deleted(&mut change, &[*id]).await?;
    change.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Delete several invoices.
#[utoipa::path(tag = "invoices", request_body = InvoiceSelection, responses((status = NO_CONTENT, description = "Deleted")))]
#[post("/invoices/bulk-delete")]
async fn delete_invoices(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<InvoiceSelection>,
) -> ApiResult<HttpResponse> {
    let JsonBody(selection) = body;
    let mut change = lock_selection(&state, user, &selection).await?;
    mark_deleted(&mut change, &selection.invoice_ids).await?;
    change.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Restore a deleted invoice.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path)),
    responses(
        (status = OK, description = "The restored invoice", body = Invoice),
        (status = PAYMENT_REQUIRED, description = "`quota_exceeded`: it was deleted before its parse", body = ErrorBody),
    ),
)]
#[post("/invoices/{id}/restore")]
async fn restore_invoice(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<Invoice>> {
    let access = require_access(&state.database, user.user_id, *id).await?;
    let mut change = InvoiceChange::begin(&state.database, access.workspace_id).await?;
    mark_restored(&mut change, &[*id]).await?;
    Ok(Json(change.commit_and_load(*id).await?))
}

/// Restore several deleted invoices.
#[utoipa::path(
    tag = "invoices",
    request_body = InvoiceSelection,
    responses(
        (status = NO_CONTENT, description = "Restored"),
        (status = PAYMENT_REQUIRED, description = "`quota_exceeded`: some were deleted before their parse", body = ErrorBody),
    ),
)]
#[post("/invoices/bulk-restore")]
async fn restore_invoices(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<InvoiceSelection>,
) -> ApiResult<HttpResponse> {
    let JsonBody(selection) = body;
    let mut change = lock_selection(&state, user, &selection).await?;
    mark_restored(&mut change, &selection.invoice_ids).await?;
    change.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// List the invoices that can still be restored, the most recently deleted first.
#[utoipa::path(
    tag = "invoices",
    params(WorkspaceQuery),
    responses((status = OK, description = "The deleted invoices", body = Vec<DeletedInvoice>)),
)]
#[get("/invoices/deleted")]
async fn list_deleted_invoices(
    state: Data<AppState>,
    user: CurrentUser,
    query: QueryParams<WorkspaceQuery>,
) -> ApiResult<Json<Vec<DeletedInvoice>>> {
    let QueryParams(WorkspaceQuery { workspace_id }) = query;
    require_member(&state.database, user.user_id, workspace_id).await?;
    let invoice_ids = sqlx::query_scalar!(
        "SELECT id FROM invoices WHERE workspace_id = $1 AND deleted_at IS NOT NULL ORDER BY deleted_at DESC, id",
        workspace_id,
    )
    .fetch_all(&state.database)
    .await?;
    let invoices = repository::load_invoices(&state.database, &invoice_ids).await?;
    let deleted_invoices = invoices.into_iter().filter_map(|invoice| {
        Some(DeletedInvoice {
            purges_at: invoice.deleted_at? + PURGE_DELAY,
            invoice,
        })
    });
    Ok(Json(deleted_invoices.collect()))
}

async fn lock_selection(
    state: &AppState,
    user: CurrentUser,
    selection: &InvoiceSelection,
) -> ApiResult<InvoiceChange> {
    require_member(&state.database, user.user_id, selection.workspace_id).await?;
    let mut change = InvoiceChange::begin(&state.database, selection.workspace_id).await?;
    repository::require_in_workspace(&mut change, &selection.invoice_ids).await?;
    Ok(change)
}

pub async fn mark_deleted(change: &mut InvoiceChange, invoice_ids: &[Uuid]) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET deleted_at = now(), change_version = $2, updated_at = now()
         WHERE id = ANY($1) AND deleted_at IS NULL",
        invoice_ids,
        change.change_version,
    )
    .execute(&mut *change.transaction)
    .await?;
    duplicates::relink_copies(change, invoice_ids).await?;
    duplicates::update_flags(change, invoice_ids).await
}

/// An invoice that was deleted while queued gave up its parse, so it is admitted and queued again.
async fn mark_restored(change: &mut InvoiceChange, invoice_ids: &[Uuid]) -> ApiResult<()> {
    let usage = quota::load_usage(&mut *change.transaction, change.workspace_id).await?;
    duplicates::link_to_later_uploads(change, invoice_ids).await?;
    let mut invoices = sqlx::query!(
        r#"UPDATE invoices SET deleted_at = NULL, change_version = $2, updated_at = now()
           WHERE id = ANY($1) AND deleted_at IS NOT NULL
           RETURNING id, status AS "status: InvoiceStatus", mime_type AS "mime_type: MimeType""#,
        invoice_ids,
        change.change_version,
    )
    .fetch_all(&mut *change.transaction)
    .await?;
    invoices.retain(|invoice| invoice.status == InvoiceStatus::Queued);
    usage.require_capacity(invoices.len())?;
    for invoice in invoices {
        processing::enqueue_parse(change, invoice.id, invoice.mime_type).await?;
    }
    duplicates::update_flags(change, invoice_ids).await
}
