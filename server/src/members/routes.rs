use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::repository::{self, Member};
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorBody};
use crate::state::AppState;
use crate::{access, changes, workspaces};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_members)
        .service(remove_member)
        .service(leave_workspace);
}

/// List a workspace's members and open invitations.
#[utoipa::path(tag = "members", responses((status = OK, description = "The members", body = Vec<Member>)))]
#[get("/workspaces/{id}/members")]
async fn list_members(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
) -> ApiResult<Json<Vec<Member>>> {
    let workspace_id = path.into_inner();
    access::require_member(&state.database, user.user_id, workspace_id).await?;
    Ok(Json(
        repository::list_members(&state.database, workspace_id).await?,
    ))
}

/// Remove a member, or revoke an invitation.
#[utoipa::path(
    tag = "members",
    responses(
        (status = NO_CONTENT, description = "Removed"),
        (status = FORBIDDEN, description = "`owner_required`", body = ErrorBody),
        (status = CONFLICT, description = "`transfer_required`", body = ErrorBody),
    ),
)]
#[delete("/workspaces/{id}/members/{memberId}")]
async fn remove_member(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (workspace_id, member_id) = path.into_inner();
    let mut transaction =
        workspaces::begin_as_owner(&state.database, user.user_id, workspace_id).await?;
    repository::remove_member(&mut transaction, workspace_id, |member| {
        member.id == member_id
    })
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Leave a workspace.
#[utoipa::path(
    tag = "members",
    responses(
        (status = NO_CONTENT, description = "Left"),
        (status = CONFLICT, description = "`transfer_required`", body = ErrorBody),
    ),
)]
#[post("/workspaces/{id}/leave")]
async fn leave_workspace(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let workspace_id = path.into_inner();
    access::require_member(&state.database, user.user_id, workspace_id).await?;
    let mut transaction = state.database.begin().await?;
    changes::begin_change(&mut transaction, workspace_id).await?;
    repository::remove_member(&mut transaction, workspace_id, |member| {
        member.user_id == Some(user.user_id)
    })
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
