use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::sessions::{self, Session};
use super::{CurrentUser, codes};
use crate::error::{ApiResult, ErrorBody};
use crate::http::{ClientAddress, JsonBody};
use crate::language::Language;
use crate::state::AppState;
use crate::validation::{CurrencyCode, EmailAddress};
use crate::{rate_limit, users};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(request_code)
        .service(verify_code)
        .service(renew_session)
        .service(sign_out);
}

/// Counts one request against the limit that all sign-in routes share.
pub async fn limit_sign_in_rate(state: &AppState, client: &ClientAddress) -> ApiResult<()> {
    rate_limit::consume(
        state,
        "sign-in",
        &client.to_string(),
        state.config.rate_limits.sign_ins_per_client,
    )
    .await
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: EmailAddress,
    /// The e-mail's language: `en` (the default), `es` or `fr`.
    language: Option<String>,
}

/// E-mail a one-time sign-in code.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = CodeRequest,
    responses((status = NO_CONTENT, description = "The code was sent")),
)]
#[post("/auth/code")]
async fn request_code(
    state: Data<AppState>,
    client: ClientAddress,
    body: JsonBody<CodeRequest>,
) -> ApiResult<HttpResponse> {
    let JsonBody(request) = body;
    limit_sign_in_rate(&state, &client).await?;
    codes::send_code(
        &state,
        &request.email,
        Language::from_tag(request.language.as_deref()),
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct VerifyRequest {
    email: EmailAddress,
    code: String,
    /// Applies to a new account only.
    default_currency: Option<CurrencyCode>,
}

/// Exchange a code for a session.
///
/// The first sign-in creates the account and its personal workspace.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = VerifyRequest,
    responses(
        (status = OK, description = "Signed in", body = Session),
        (status = UNAUTHORIZED, description = "`invalid_code`", body = ErrorBody),
    ),
)]
#[post("/auth/verify")]
async fn verify_code(
    state: Data<AppState>,
    client: ClientAddress,
    body: JsonBody<VerifyRequest>,
) -> ApiResult<Json<Session>> {
    let JsonBody(request) = body;
    limit_sign_in_rate(&state, &client).await?;
    codes::consume_code(&state, &request.email, &request.code).await?;

    let mut transaction = state.database.begin().await?;
    let user = users::find_or_create_user(
        &mut transaction,
        &request.email,
        request.default_currency.as_ref(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(sessions::create_session(&state, user).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RenewRequest {
    session_id: Uuid,
    session_secret: String,
}

/// Obtain a new token for a session, also after its token has expired.
#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = RenewRequest,
    responses(
        (status = OK, description = "Renewed", body = Session),
        (status = UNAUTHORIZED, description = "`unauthorized`", body = ErrorBody),
    ),
)]
#[post("/auth/renew")]
async fn renew_session(
    state: Data<AppState>,
    client: ClientAddress,
    body: JsonBody<RenewRequest>,
) -> ApiResult<Json<Session>> {
    let JsonBody(request) = body;
    // Its own scope keeps renewals from a shared address from blocking sign-ins.
    rate_limit::consume(
        &state,
        "renew",
        &client.to_string(),
        state.config.rate_limits.sign_ins_per_client,
    )
    .await?;
    Ok(Json(
        sessions::renew_session(&state, request.session_id, request.session_secret).await?,
    ))
}

/// End the current session.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT, description = "Signed out")))]
#[post("/auth/sign-out")]
async fn sign_out(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    sessions::end_session(&state.database, user).await?;
    Ok(HttpResponse::NoContent().finish())
}
