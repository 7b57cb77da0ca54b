//! Authorization by workspace membership.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Member,
}

/// Returns the user's role. A workspace that the user has not joined is "not found".
pub async fn require_member(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<Role> {
    sqlx::query_scalar!(
        r#"SELECT role AS "role: Role" FROM memberships WHERE user_id = $1 AND workspace_id = $2"#,
        user_id,
        workspace_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("workspace"))
}

pub async fn require_owner(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<()> {
    match require_member(executor, user_id, workspace_id).await? {
        Role::Owner => Ok(()),
        Role::Member => Err(ApiError::new(
            ErrorCode::OwnerRequired,
            "Only the workspace's owner can do this.",
        )),
    }
}
