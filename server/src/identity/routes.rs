use actix_web::post;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::nonces;
use super::sign_in::{IdentityRequest, authenticate_identity};
use crate::auth::limit_sign_in_rate;
use crate::auth::sessions::{self, Session};
use crate::error::{ApiResult, ErrorBody};
use crate::http::{ClientAddress, JsonBody};
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_nonce).service(sign_in_with_identity);
}

#[derive(Serialize, ToSchema)]
struct Nonce {
    nonce: String,
}

/// Obtain a single-use nonce for an Apple or Google sign-in.
#[utoipa::path(
    tag = "auth",
    security(()),
    responses(
        (status = OK, description = "The nonce", body = Nonce),
        (status = TOO_MANY_REQUESTS, description = "`rate_limited`", body = ErrorBody),
    ),
)]
#[post("/auth/nonce")]
async fn create_nonce(state: Data<AppState>, client: ClientAddress) -> ApiResult<Json<Nonce>> {
    limit_sign_in_rate(&state, &client).await?;
    Ok(Json(Nonce {
        nonce: nonces::create_nonce(&state.database).await?,
    }))
}

/// Exchange an Apple or Google identity token for a session.
///
/// After `email_code_required`, request an e-mail code and repeat the call with `email` and `code`.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = IdentityRequest,
    responses(
        (status = OK, description = "Signed in", body = Session),
        (status = BAD_REQUEST, description = "`invalid_request`, `provider_unavailable`", body = ErrorBody),
        (status = UNAUTHORIZED, description = "`invalid_identity_token`, `invalid_code`", body = ErrorBody),
        (status = CONFLICT, description = "`email_code_required`", body = ErrorBody),
    ),
)]
#[post("/auth/identity")]
async fn sign_in_with_identity(
    state: Data<AppState>,
    client: ClientAddress,
    body: JsonBody<IdentityRequest>,
) -> ApiResult<Json<Session>> {
    limit_sign_in_rate(&state, &client).await?;
    let user = authenticate_identity(&state, body.0).await?;
    Ok(Json(sessions::create_session(&state, user).await?))
}
