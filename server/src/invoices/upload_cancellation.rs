//! Deletes the invoice of an upload whose response the client has not received.

use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::InvoiceChange;
use super::deletion::mark_deleted;
use super::upload::MAX_IDEMPOTENCY_KEY_LENGTH;
use crate::access::require_member;
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::http::JsonBody;
use crate::state::AppState;
use crate::validation::parse_text;

pub fn configure(config: &mut ServiceConfig) {
    config.service(cancel_upload);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UploadCancellation {
    workspace_id: Uuid,
    /// The upload's `Idempotency-Key` header.
    idempotency_key: String,
}

/// Delete the invoice that the user uploaded with an idempotency key, if there is one.
#[utoipa::path(
    tag = "invoices",
    request_body = UploadCancellation,
    responses((status = NO_CONTENT, description = "Deleted, or never created")),
)]
#[post("/invoices/cancel-upload")]
async fn cancel_upload(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<UploadCancellation>,
) -> ApiResult<HttpResponse> {
    let JsonBody(request) = body;
    require_member(&state.database, user.user_id, request.workspace_id).await?;
    let idempotency_key = parse_text(
        "idempotencyKey",
        &request.idempotency_key,
        MAX_IDEMPOTENCY_KEY_LENGTH,
    )?;
    let mut change = InvoiceChange::begin(&state.database, request.workspace_id).await?;
    // A cancellation that was made offline can arrive after someone has edited the invoice.
    let invoice_id = sqlx::query_scalar!(
        "SELECT id FROM invoices
         WHERE workspace_id = $1 AND idempotency_key = $2 AND uploaded_by = $3 AND NOT edited_by_user",
        request.workspace_id,
        idempotency_key,
        user.user_id,
    )
    .fetch_optional(&mut *change.transaction)
    .await?;
    mark_deleted(&mut change, invoice_id.as_slice()).await?;
    change.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
