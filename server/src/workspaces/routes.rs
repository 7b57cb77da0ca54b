use actix_web::get;
use actix_web::web::{Data, Json};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{Workspace, repository};
use crate::auth::CurrentUser;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_workspaces);
}

/// List the user's workspaces.
#[utoipa::path(tag = "workspaces", responses((status = OK, description = "The workspaces", body = Vec<Workspace>)))]
#[get("/workspaces")]
async fn list_workspaces(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Workspace>>> {
    Ok(Json(
        repository::list_workspaces(&state.database, user.user_id).await?,
    ))
}
