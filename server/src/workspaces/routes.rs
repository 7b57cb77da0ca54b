use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{Workspace, begin_as_owner, carried_usage, commit_change, ownership, repository};
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorBody};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::validation::parse_text;

const MAX_NAME_LENGTH: usize = 60;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_workspaces)
        .service(create_workspace)
        .service(rename_workspace)
        .service(transfer_workspace)
        .service(delete_workspace);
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

#[derive(Deserialize, ToSchema)]
struct WorkspaceInput {
    /// 1 to 60 characters.
    name: String,
}

/// Create a workspace.
#[utoipa::path(
    tag = "workspaces",
    request_body = WorkspaceInput,
    responses(
        (status = CREATED, description = "The new workspace", body = Workspace),
        (status = CONFLICT, description = "`workspace_limit_reached`", body = ErrorBody),
    ),
)]
#[post("/workspaces")]
async fn create_workspace(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<WorkspaceInput>,
) -> ApiResult<HttpResponse> {
    let name = parse_text("name", &body.0.name, MAX_NAME_LENGTH)?;
    let mut transaction = state.database.begin().await?;
    ownership::require_free_capacity(&mut transaction, user.user_id).await?;
    let workspace_id = repository::create_workspace(&mut transaction, user.user_id, &name).await?;
    Ok(HttpResponse::Created().json(commit_change(transaction, user.user_id, workspace_id).await?))
}

/// Rename a workspace.
#[utoipa::path(
    tag = "workspaces",
    request_body = WorkspaceInput,
    responses(
        (status = OK, description = "The workspace", body = Workspace),
        (status = FORBIDDEN, description = "`owner_required`", body = ErrorBody),
    ),
)]
#[patch("/workspaces/{id}")]
async fn rename_workspace(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
    body: JsonBody<WorkspaceInput>,
) -> ApiResult<Json<Workspace>> {
    let workspace_id = path.into_inner();
    let name = parse_text("name", &body.0.name, MAX_NAME_LENGTH)?;
    let mut transaction = begin_as_owner(&state.database, user.user_id, workspace_id).await?;
    repository::rename_workspace(&mut transaction, workspace_id, &name).await?;
    commit_change(transaction, user.user_id, workspace_id)
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TransferRequest {
    user_id: Uuid,
}

/// Make another active member the owner.
///
/// The plan stays with the workspace.
#[utoipa::path(
    tag = "workspaces",
    request_body = TransferRequest,
    responses(
        (status = OK, description = "The workspace", body = Workspace),
        (status = FORBIDDEN, description = "`owner_required`", body = ErrorBody),
        (status = CONFLICT, description = "`workspace_limit_reached`, for the new owner", body = ErrorBody),
    ),
)]
#[post("/workspaces/{id}/transfer")]
async fn transfer_workspace(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
    body: JsonBody<TransferRequest>,
) -> ApiResult<Json<Workspace>> {
    let workspace_id = path.into_inner();
    let mut transaction = begin_as_owner(&state.database, user.user_id, workspace_id).await?;
    ownership::transfer_workspace(&mut transaction, workspace_id, body.0.user_id).await?;
    commit_change(transaction, user.user_id, workspace_id)
        .await
        .map(Json)
}

/// Delete a workspace with its invoices and files.
///
/// A member who has no other workspace gets a new personal one.
#[utoipa::path(
    tag = "workspaces",
    responses(
        (status = NO_CONTENT, description = "Deleted"),
        (status = FORBIDDEN, description = "`owner_required`", body = ErrorBody),
    ),
)]
#[delete("/workspaces/{id}")]
async fn delete_workspace(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let workspace_id = path.into_inner();
    let mut transaction = begin_as_owner(&state.database, user.user_id, workspace_id).await?;
    carried_usage::save_usage(&mut transaction, user.user_id, workspace_id).await?;
    for member_id in repository::delete_workspace(&mut transaction, workspace_id).await? {
        ownership::ensure_workspace(&mut transaction, member_id).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
