use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::{Workspace, carried_usage, notify_members};
use crate::error::{ApiError, ApiResult};

const PERSONAL_WORKSPACE_NAME: &str = "Personal";

/// Creates a workspace with its owner's membership, and returns its id.
pub async fn create_workspace(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    name: &str,
) -> ApiResult<Uuid> {
    let workspace_id = Uuid::new_v4();
    sqlx::query!(
        "WITH workspace AS (INSERT INTO workspaces (id, name, owner_id) VALUES ($1, $2, $3))
         INSERT INTO memberships (id, workspace_id, user_id, invited_email, role, status)
         SELECT gen_random_uuid(), $1, id, email, 'owner', 'active' FROM users WHERE id = $3",
        workspace_id,
        name,
        owner_id,
    )
    .execute(&mut *transaction)
    .await?;
    carried_usage::apply_saved_usage(transaction, owner_id, workspace_id).await?;
    Ok(workspace_id)
}

pub async fn create_personal_workspace(
    transaction: &mut PgConnection,
    owner_id: Uuid,
) -> ApiResult<Uuid> {
    create_workspace(transaction, owner_id, PERSONAL_WORKSPACE_NAME).await
}

/// Returns the workspaces that the user has joined, in the order of joining.
pub async fn list_workspaces(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
) -> ApiResult<Vec<Workspace>> {
    let workspaces = sqlx::query_as!(
        Workspace,
        r#"SELECT workspaces.id, name, owner_id, role AS "role: _", plan AS "plan: _", plan_renews_at,
                  workspaces.created_at,
                  (SELECT count(*) FROM memberships
                   WHERE workspace_id = workspaces.id AND status = 'active') AS "member_count!"
           FROM memberships JOIN workspaces ON workspaces.id = workspace_id
           WHERE user_id = $1
           ORDER BY memberships.created_at, workspaces.id"#,
        user_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(workspaces)
}

/// A workspace that the user has not joined is "not found".
pub async fn load_workspace(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<Workspace> {
    let workspaces = list_workspaces(executor, user_id).await?;
    workspaces
        .into_iter()
        .find(|workspace| workspace.id == workspace_id)
        .ok_or_else(|| ApiError::not_found("workspace"))
}

pub async fn rename_workspace(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    name: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE workspaces SET name = $2 WHERE id = $1",
        workspace_id,
        name
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// The previous owner stays as a member.
pub async fn set_owner(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    new_owner_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH workspace AS (UPDATE workspaces SET owner_id = $2 WHERE id = $1)
         UPDATE memberships SET role = CASE WHEN user_id = $2 THEN 'owner' ELSE 'member' END
         WHERE workspace_id = $1",
        workspace_id,
        new_owner_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Deletes the workspace with all its rows, and returns its former members' user ids in order.
/// A database trigger schedules the deletion of its files.
pub async fn delete_workspace(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    notify_members(transaction, workspace_id).await?;
    let user_ids = sqlx::query_scalar!(
        r#"WITH workspace AS (DELETE FROM workspaces WHERE id = $1)
           SELECT user_id AS "user_id!" FROM memberships
           WHERE workspace_id = $1 AND status = 'active' ORDER BY user_id"#,
        workspace_id,
    )
    .fetch_all(transaction)
    .await?;
    Ok(user_ids)
}
