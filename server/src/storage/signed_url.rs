//! Short-lived file URLs. S3 signs its own, and this server signs and serves those of local files.

use std::time::Duration;

use actix_web::http::header::{self, ContentEncoding};
use actix_web::web::{Data, Path};
use actix_web::{HttpResponse, get};
use chrono::{DateTime, Utc};
use object_store::signer::Signer;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::Backend;
use crate::error::{ApiError, ApiResult, ErrorBody};
use crate::invoices::MimeType;
use crate::state::AppState;
use crate::tokens::TokenPurpose;

const URL_LIFETIME: Duration = Duration::from_secs(300);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignedUrl {
    /// Needs no `Authorization` header.
    pub url: String,
    pub expires_at: DateTime<Utc>,
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(download_file);
}

pub async fn sign_url(state: &AppState, key: &str) -> ApiResult<SignedUrl> {
    let expires_at = Utc::now() + URL_LIFETIME;
    let url = match &state.storage.backend {
        Backend::S3(bucket) => bucket
            .signed_url(reqwest::Method::GET, &key.into(), URL_LIFETIME)
            .await?
            .into(),
        Backend::Local { .. } => {
            let token = state.tokens.sign(TokenPurpose::File, key, expires_at)?;
            state.config.build_public_url(&format!("/files/{token}"))
        }
    };
    Ok(SignedUrl { url, expires_at })
}

/// Download the file that a signed URL names.
#[utoipa::path(
    tag = "invoices",
    security(()),
    params(("token" = String, Path)),
    responses(
        (status = OK, description = "The file", content(("application/pdf"), ("image/jpeg"), ("image/png"))),
        (status = NOT_FOUND, description = "`not_found`: the URL is forged or has expired", body = ErrorBody),
    ),
)]
#[get("/files/{token}")]
async fn download_file(state: Data<AppState>, token: Path<String>) -> ApiResult<HttpResponse> {
    let not_found = || ApiError::not_found("file");
    let key = state
        .tokens
        .verify(TokenPurpose::File, &token)
        .ok_or_else(not_found)?;
    let mime_type = MimeType::from_key(&key).ok_or_else(not_found)?;
    let size = state.storage.find_size(&key).await?.ok_or_else(not_found)?;
    Ok(HttpResponse::Ok()
        .insert_header((header::CONTENT_TYPE, mime_type.as_str()))
        // All three formats are compressed already.
        .insert_header(ContentEncoding::Identity)
        .no_chunking(size)
        .streaming(state.storage.stream(&key).await?))
}
