//! The upload route: reads and checks the request.

use std::time::Duration;

use actix_multipart::MultipartError;
use actix_multipart::form::text::Text;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::error::PayloadError;
use actix_web::web::{Data, Payload};
use actix_web::{FromRequest, HttpRequest, HttpResponse, post};
use anyhow::anyhow;
use percent_encoding::percent_decode_str;
use tallyfold_parser::ParseFailure;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::admission::{Upload, UploadOutcome, accept_upload, limit_upload_rate};
use super::{Invoice, MimeType};
use crate::access::require_member;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::FilePart;
use crate::state::AppState;
use crate::validation::{parse_text, truncate_text};

const MAX_FILE_BYTES: usize = 15 * 1024 * 1024;
/// The file, and room for the text fields.
const MAX_FORM_BYTES: usize = MAX_FILE_BYTES + 1024;
const MAX_FILE_NAME_LENGTH: usize = 255;
const IDEMPOTENCY_KEY_HEADER: &str = "Idempotency-Key";
pub const MAX_IDEMPOTENCY_KEY_LENGTH: usize = 255;

pub fn configure(config: &mut ServiceConfig) {
    let form_config = MultipartFormConfig::default().total_limit(MAX_FORM_BYTES);
    config.app_data(form_config).service(upload_invoice);
}

#[derive(MultipartForm, ToSchema)]
#[multipart(duplicate_field = "deny")]
#[schema(rename_all = "camelCase")]
struct UploadForm {
    #[multipart(rename = "workspaceId")]
    #[schema(value_type = Uuid)]
    workspace_id: Text<Uuid>,
    /// Accept a file that the workspace already has.
    #[multipart(rename = "allowDuplicate")]
    #[schema(value_type = Option<bool>, nullable = false)]
    allow_duplicate: Option<Text<bool>>,
    /// A PDF, JPEG or PNG of up to 15 MB.
    #[schema(value_type = String, format = Binary)]
    file: FilePart,
}

/// Upload an invoice and queue it for parsing.
#[utoipa::path(
    tag = "invoices",
    params(("Idempotency-Key" = Option<String>, Header, nullable = false,
            description = "Repeating an upload with the same key returns the first invoice")),
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses(
        (status = CREATED, description = "Queued", body = Invoice),
        (status = OK, description = "The invoice of an earlier upload with the same key", body = Invoice),
        (status = PAYMENT_REQUIRED, description = "`quota_exceeded`", body = ErrorBody),
        (status = CONFLICT, description = "`duplicate_file`, `idempotency_key_reused`, `upload_cancelled`", body = ErrorBody),
        (status = PAYLOAD_TOO_LARGE, description = "`file_too_large`", body = ErrorBody),
        (status = UNSUPPORTED_MEDIA_TYPE, description = "`unsupported_type`", body = ErrorBody),
    ),
)]
#[post("/invoices")]
async fn upload_invoice(
    state: Data<AppState>,
    user: CurrentUser,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let UploadForm {
        workspace_id,
        allow_duplicate,
        mut file,
    } = receive_form(&request, payload, state.config.upload_timeout).await?;
    require_member(&state.database, user.user_id, *workspace_id).await?;
    limit_upload_rate(&state, user.user_id).await?;
    if file.size > MAX_FILE_BYTES {
        return Err(build_too_large_error());
    }
    let content = file.read_content().await.map_err(ApiError::unavailable)?;
    let mime_type = MimeType::detect(&content).ok_or_else(|| {
        ApiError::new(
            ErrorCode::UnsupportedType,
            ParseFailure::UnsupportedType.to_string(),
        )
    })?;

    let upload = Upload {
        workspace_id: *workspace_id,
        user_id: user.user_id,
        idempotency_key: read_idempotency_key(&request)?,
        allows_duplicate: allow_duplicate.is_some_and(Text::into_inner),
        file_name: clean_file_name(&file.file_name, mime_type),
        mime_type,
        content,
    };
    Ok(match accept_upload(&state, upload).await? {
        UploadOutcome::Created(invoice) => HttpResponse::Created().json(invoice),
        UploadOutcome::Repeated(invoice) => HttpResponse::Ok().json(invoice),
    })
}

/// A timeout is a 503, so that the client sends the file again.
async fn receive_form(
    request: &HttpRequest,
    payload: Payload,
    timeout: Duration,
) -> ApiResult<UploadForm> {
    let form = MultipartForm::<UploadForm>::from_request(request, &mut payload.into_inner());
    tokio::time::timeout(timeout, form)
        .await
        .map_err(|_| ApiError::unavailable(anyhow!("the upload exceeded UPLOAD_TIMEOUT_SECONDS")))?
        .map(MultipartForm::into_inner)
        .map_err(convert_form_error)
}

fn read_idempotency_key(request: &HttpRequest) -> ApiResult<Option<String>> {
    let Some(value) = request.headers().get(IDEMPOTENCY_KEY_HEADER) else {
        return Ok(None);
    };
    let text = value
        .to_str()
        .map_err(|_| ApiError::invalid_field(IDEMPOTENCY_KEY_HEADER, "must be ASCII"))?;
    parse_text(IDEMPOTENCY_KEY_HEADER, text, MAX_IDEMPOTENCY_KEY_LENGTH).map(Some)
}

/// React Native percent-encodes the name, and some clients send a whole path.
fn clean_file_name(sent_name: &str, mime_type: MimeType) -> String {
    let base_name = sent_name.rsplit(['/', '\\']).next().unwrap_or_default();
    let decoded_name = percent_decode_str(base_name)
        .decode_utf8()
        .unwrap_or(base_name.into());
    match truncate_text(&decoded_name, MAX_FILE_NAME_LENGTH) {
        name if name.is_empty() => format!("invoice.{}", mime_type.get_extension()),
        name => name,
    }
}

/// `MultipartFormConfig::error_handler` would miss the errors about the `Content-Type` header.
fn convert_form_error(error: actix_web::Error) -> ApiError {
    if error.as_response_error().status_code().is_server_error() {
        return ApiError::unavailable(anyhow!("cannot receive the file: {error:?}"));
    }
    match error.as_error() {
        Some(MultipartError::Payload(PayloadError::Overflow)) => build_too_large_error(),
        Some(MultipartError::Field { name, source }) => ApiError::invalid_field(name, source),
        Some(MultipartError::MissingField(name)) => ApiError::invalid_field(name, "is missing"),
        _ => ApiError::invalid_field("body", error),
    }
}

fn build_too_large_error() -> ApiError {
    ApiError::new(ErrorCode::FileTooLarge, "This file is larger than 15 MB.")
}
