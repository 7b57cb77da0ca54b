use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::deletion;
use crate::auth::CurrentUser;
use crate::changes::notify_account_changed;
use crate::error::{ApiResult, ErrorBody};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::users::{self, Appearance, User};
use crate::validation::CurrencyCode;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_account)
        .service(update_account)
        .service(delete_account);
}

/// Get the signed-in user.
#[utoipa::path(tag = "account", responses((status = OK, description = "The user", body = User)))]
#[get("/account")]
async fn get_account(state: Data<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(users::load_user(&state.database, user.user_id).await?))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountPatch {
    appearance: Option<Appearance>,
    default_currency: Option<CurrencyCode>,
}

/// Change the appearance or the default currency.
#[utoipa::path(
    tag = "account",
    request_body = AccountPatch,
    responses((status = OK, description = "The user", body = User)),
)]
#[patch("/account")]
async fn update_account(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<AccountPatch>,
) -> ApiResult<Json<User>> {
    let JsonBody(patch) = body;
    sqlx::query!(
        "UPDATE users
         SET appearance = coalesce($2, appearance), default_currency = coalesce($3, default_currency)
         WHERE id = $1",
        user.user_id,
        patch.appearance as Option<Appearance>,
        patch.default_currency.as_ref().map(CurrencyCode::as_str),
    )
    .execute(&state.database)
    .await?;
    notify_account_changed(&state.database, user.user_id).await?;
    Ok(Json(users::load_user(&state.database, user.user_id).await?))
}

/// Delete the account, its sessions, and every workspace that has no other member.
///
/// Invoices in other people's workspaces stay, without their uploader.
#[utoipa::path(
    tag = "account",
    responses(
        (status = NO_CONTENT, description = "Deleted"),
        (status = CONFLICT, description = "`transfer_required`", body = ErrorBody),
    ),
)]
#[delete("/account")]
async fn delete_account(state: Data<AppState>, user: CurrentUser) -> ApiResult<HttpResponse> {
    deletion::delete_account(&state.database, user.user_id).await?;
    Ok(HttpResponse::NoContent().finish())
}
