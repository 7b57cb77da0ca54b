//! Body and query extractors whose errors name the rejected field.

use std::fmt::Display;
use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_JSON_BYTES: usize = 2 * 1024 * 1024;

pub struct JsonBody<T>(pub T);

impl<T: DeserializeOwned> FromRequest for JsonBody<T> {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let payload = web::Payload::from_request(request, payload).into_inner();
        Box::pin(async move {
            let unreadable = |error| ApiError::invalid_field("body", error);
            let limited_body = payload
                .map_err(unreadable)?
                .to_bytes_limited(MAX_JSON_BYTES)
                .await;
            let body = limited_body
                .map_err(|_| build_too_large_error())?
                .map_err(unreadable)?;
            parse_json(&body).map(Self)
        })
    }
}

pub struct QueryParams<T>(pub T);

impl<T: DeserializeOwned> FromRequest for QueryParams<T> {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let pairs = url::form_urlencoded::parse(request.query_string().as_bytes());
        let result = serde_path_to_error::deserialize(serde_urlencoded::Deserializer::new(pairs));
        ready(
            result
                .map(Self)
                .map_err(|error| convert_error("query", &error)),
        )
    }
}

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct WorkspaceQuery {
    pub workspace_id: Uuid,
}

fn parse_json<T: DeserializeOwned>(body: &[u8]) -> ApiResult<T> {
    // Serde would also read a struct from an array of its fields.
    if !body.trim_ascii_start().starts_with(b"{") {
        return Err(ApiError::invalid_field("body", "must be a JSON object"));
    }
    let mut deserializer = serde_json::Deserializer::from_slice(body);
    let value = serde_path_to_error::deserialize(&mut deserializer)
        .map_err(|error| convert_error("body", &error))?;
    deserializer
        .end()
        .map_err(|error| ApiError::invalid_field("body", error))?;
    Ok(value)
}

/// Names the error's path, or `root_name` for an error at the top level.
fn convert_error(root_name: &str, error: &serde_path_to_error::Error<impl Display>) -> ApiError {
    match error.path().iter().next() {
        Some(_) => ApiError::invalid_field(&error.path().to_string(), error.inner()),
        None => ApiError::invalid_field(root_name, error.inner()),
    }
}

fn build_too_large_error() -> ApiError {
    ApiError::new(
        ErrorCode::BodyTooLarge,
        format!("body: must have at most {MAX_JSON_BYTES} bytes"),
    )
}
