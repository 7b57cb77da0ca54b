//! Signed URLs for an invoice's original file and its page images.

use std::time::Duration;

use actix_web::get;
use actix_web::web::{Data, Json, Path};
use tallyfold_parser::ParseFailure;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::MimeType;
use super::repository::require_live_access;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::state::AppState;
use crate::storage::{self, SignedUrl, deletions};

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_file_url).service(get_page_url);
}

/// Get a short-lived URL of the original file.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path)),
    responses((status = OK, description = "Valid for five minutes", body = SignedUrl)),
)]
#[get("/invoices/{id}/file")]
async fn get_file_url(
    state: Data<AppState>,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<SignedUrl>> {
    let invoice = require_live_access(&state.database, user.user_id, *id).await?;
    Ok(Json(storage::sign_url(&state, &invoice.file_key).await?))
}

/// Get a short-lived URL of one page as a JPEG.
///
/// The locations in `fieldEvidence` refer to this image. It is rendered on the first request.
#[utoipa::path(
    tag = "invoices",
    params(("id" = Uuid, Path), ("pageIndex" = usize, Path, description = "From 0")),
    responses(
        (status = OK, description = "Valid for five minutes", body = SignedUrl),
        (status = UNPROCESSABLE_ENTITY, description = "`page_unavailable`: the file cannot be opened", body = ErrorBody),
    ),
)]
#[get("/invoices/{id}/pages/{pageIndex}")]
async fn get_page_url(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<(Uuid, usize)>,
) -> ApiResult<Json<SignedUrl>> {
    let (invoice_id, page_index) = path.into_inner();
    let invoice = require_live_access(&state.database, user.user_id, invoice_id).await?;
    // Until a parse has counted the pages, only the first is known to exist.
    if page_index >= invoice.page_count.unwrap_or(1) as usize {
        return Err(ApiError::not_found("page"));
    }
    let page_key = storage::build_page_key(invoice_id, page_index);
    if state.storage.find_size(&page_key).await?.is_none() {
        let file = state.storage.read(&invoice.file_key).await?;
        let image = state
            .parser
            .render_page(file, page_index)
            .await
            .map_err(convert_render_failure)?;
        state
            .storage
            .write(&page_key, image, MimeType::Jpeg)
            .await?;
        delete_files_if_purged(&state, invoice_id).await?;
    }
    Ok(Json(storage::sign_url(&state, &page_key).await?))
}

fn convert_render_failure(failure: ParseFailure) -> ApiError {
    match failure {
        ParseFailure::Internal => ApiError::unavailable(failure),
        _ => ApiError::new(ErrorCode::PageUnavailable, failure.to_string()),
    }
}

/// The workspace can be deleted during rendering, which would leave the new image behind.
async fn delete_files_if_purged(state: &AppState, invoice_id: Uuid) -> ApiResult<()> {
    let invoice = sqlx::query!("SELECT id FROM invoices WHERE id = $1", invoice_id)
        .fetch_optional(&state.database)
        .await?;
    if invoice.is_none() {
        deletions::schedule_deletion(&state.database, invoice_id, Duration::ZERO).await?;
    }
    Ok(())
}
