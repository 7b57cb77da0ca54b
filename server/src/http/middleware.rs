//! Request logging, transport security and CORS.

use std::time::Instant;

use actix_cors::Cors;
use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, HeaderName, HeaderValue};
use actix_web::middleware::{DefaultHeaders, Next};
use actix_web::{Error, HttpRequest};
use tracing::Instrument;
use uuid::Uuid;

use super::get_state;
use crate::config::Config;
use crate::error::{ApiError, ErrorCode};
use crate::health;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");
const HSTS_POLICY: &str = "max-age=63072000; includeSubDomains";
const CORS_MAX_AGE_SECONDS: usize = 3600;

/// Logs the route's pattern and never its URL, which can hold a token.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let request_id = Uuid::new_v4().to_string();
    let span = tracing::info_span!("request", request_id, method = %request.method());
    let started_at = Instant::now();
    let mut response = next.call(request).instrument(span.clone()).await?;

    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis() as u64;
    match response
        .response()
        .error()
        .filter(|_| response.status().is_server_error())
    {
        Some(error) => {
            tracing::error!(parent: &span, route, status, duration_ms, %error, "request failed")
        }
        None => tracing::info!(parent: &span, route, status, duration_ms, "request completed"),
    }
    response
        .headers_mut()
        .insert(REQUEST_ID_HEADER, HeaderValue::try_from(request_id)?);
    Ok(response)
}

/// Behind a TLS proxy, refuses requests that bypassed it or reached it over plain HTTP.
pub async fn require_https(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<BoxBody>, Error> {
    if request.path() == health::PATH || is_transport_accepted(request.request()) {
        return Ok(next.call(request).await?.map_into_boxed_body());
    }
    Ok(request.error_response(ApiError::new(
        ErrorCode::HttpsRequired,
        "This server accepts HTTPS only.",
    )))
}

fn is_transport_accepted(request: &HttpRequest) -> bool {
    let transport = &get_state(request).config.transport;
    if transport.tls_files.is_some() || transport.trusted_proxies.is_empty() {
        return true;
    }
    let forwarded_protocol = request.headers().get(header::X_FORWARDED_PROTO);
    request
        .peer_addr()
        .is_some_and(|peer| match forwarded_protocol {
            Some(protocol) => {
                transport.is_trusted_proxy(peer.ip()) && (protocol == "https" || protocol == "wss")
            }
            None => peer.ip().is_loopback(),
        })
}

pub fn build_default_headers(config: &Config) -> DefaultHeaders {
    let headers = DefaultHeaders::new()
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
        .add((header::CACHE_CONTROL, "no-store"));
    match config.public_url.scheme() {
        "https" => headers.add((header::STRICT_TRANSPORT_SECURITY, HSTS_POLICY)),
        _ => headers,
    }
}

pub fn build_cors(config: &Config) -> Cors {
    let patterns = config.cors_origins.clone();
    Cors::default()
        .allowed_origin_fn(move |origin, _| {
            let origin = origin.to_str().unwrap_or_default();
            patterns
                .iter()
                .any(|pattern| matches_origin(pattern, origin))
        })
        .allow_any_method()
        .allow_any_header()
        .expose_headers([
            header::CONTENT_DISPOSITION,
            header::RETRY_AFTER,
            REQUEST_ID_HEADER,
        ])
        .max_age(CORS_MAX_AGE_SECONDS)
}

/// A pattern that ends with `:*` matches every port.
fn matches_origin(pattern: &str, origin: &str) -> bool {
    match pattern.strip_suffix(":*") {
        Some(host) => origin
            .rsplit_once(':')
            .is_some_and(|(origin_host, _)| origin_host == host),
        None => pattern.trim_end_matches('/') == origin,
    }
}
