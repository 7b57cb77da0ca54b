//! Cancels an upload whose response the client has not received, whichever request arrives first.

use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::InvoiceChange;
use super::admission::Upload;
use super::deletion::mark_deleted;
use super::upload::MAX_IDEMPOTENCY_KEY_LENGTH;
use crate::access::require_member;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::validation::parse_text;

/// Far longer than a request can be in transit.
const CANCELLATION_RETENTION: TimeDelta = TimeDelta::days(1);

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
///
/// Otherwise the user's uploads with that key are refused for a day.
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
    match invoice_id {
        Some(invoice_id) => mark_deleted(&mut change, &[invoice_id]).await?,
        None => record_cancellation(&mut change, user.user_id, &idempotency_key).await?,
    }
    change.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn record_cancellation(
    change: &mut InvoiceChange,
    user_id: Uuid,
    idempotency_key: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO cancelled_uploads (workspace_id, user_id, idempotency_key) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING",
        change.workspace_id,
        user_id,
        idempotency_key,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}

pub async fn require_not_cancelled(
    connection: &mut PgConnection,
    upload: &Upload,
) -> ApiResult<()> {
    let is_cancelled = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM cancelled_uploads WHERE workspace_id = $1 AND user_id = $2 AND idempotency_key = $3
           ) AS "is_cancelled!""#,
        upload.workspace_id,
        upload.user_id,
        upload.idempotency_key,
    )
    .fetch_one(connection)
    .await?;
    if is_cancelled {
        return Err(ApiError::new(
            ErrorCode::UploadCancelled,
            "This upload was cancelled.",
        ));
    }
    Ok(())
}

pub async fn delete_expired_cancellations(database: &PgPool) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM cancelled_uploads WHERE created_at < $1",
        Utc::now() - CANCELLATION_RETENTION,
    )
    .execute(database)
    .await?;
    Ok(())
}
