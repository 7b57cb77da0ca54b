use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Role;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::workspaces;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum MemberStatus {
    Invited,
    Active,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: Uuid,
    /// Null until the invitation is accepted.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub email: String,
    pub role: Role,
    pub status: MemberStatus,
}

/// Returns the owner, then the other active members, then the invited ones.
pub async fn list_members(
    executor: impl PgExecutor<'_>,
    workspace_id: Uuid,
) -> ApiResult<Vec<Member>> {
    let members = sqlx::query_as!(
        Member,
        r#"SELECT id, user_id, invited_email AS email, role AS "role: _", status AS "status: _"
           FROM memberships WHERE workspace_id = $1
           ORDER BY role <> 'owner', status <> 'active', invited_email"#,
        workspace_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(members)
}

/// Removes the first member or invitation that `is_target` accepts. The caller holds the workspace's lock.
pub async fn remove_member(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    is_target: impl Fn(&Member) -> bool,
) -> ApiResult<()> {
    let members = list_members(&mut *transaction, workspace_id).await?;
    let member = members
        .into_iter()
        .find(is_target)
        .ok_or_else(|| ApiError::not_found("member"))?;
    if member.role == Role::Owner {
        return Err(ApiError::new(
            ErrorCode::TransferRequired,
            "The owner must transfer or delete the workspace.",
        ));
    }
    workspaces::notify_members(transaction, workspace_id).await?;
    sqlx::query!("DELETE FROM memberships WHERE id = $1", member.id)
        .execute(&mut *transaction)
        .await?;
    match member.user_id {
        Some(user_id) => workspaces::ensure_workspace(transaction, user_id).await,
        None => Ok(()),
    }
}
