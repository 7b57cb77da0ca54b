//! Transactions that change a workspace or its members.
//!
//! To avoid deadlocks, a transaction locks workspaces before users, and each kind in order of id.

use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::{Workspace, load_workspace};
use crate::error::ApiResult;
use crate::{access, changes};

/// Starts a transaction that holds the workspace's lock, so the user is its owner until the commit.
pub async fn begin_as_owner(
    database: &PgPool,
    user_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<PgTransaction<'static>> {
    // The first check keeps other users from taking the lock.
    access::require_owner(database, user_id, workspace_id).await?;
    let mut transaction = database.begin().await?;
    changes::begin_change(&mut transaction, workspace_id).await?;
    access::require_owner(&mut *transaction, user_id, workspace_id).await?;
    Ok(transaction)
}

/// Notifies the members, commits, and returns the workspace as the user sees it.
pub async fn commit_change(
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<Workspace> {
    notify_members(&mut transaction, workspace_id).await?;
    let workspace = load_workspace(&mut *transaction, user_id, workspace_id).await?;
    transaction.commit().await?;
    Ok(workspace)
}

/// Sends `account_changed` to the current members and invited users when `transaction` commits.
pub async fn notify_members(transaction: &mut PgConnection, workspace_id: Uuid) -> ApiResult<()> {
    let user_ids = sqlx::query_scalar!(
        "SELECT users.id FROM memberships JOIN users ON email = invited_email WHERE workspace_id = $1",
        workspace_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for user_id in user_ids {
        changes::notify_account_changed(&mut *transaction, user_id).await?;
    }
    Ok(())
}

/// Returns those of `workspace_ids` that exist.
pub async fn lock_workspaces(
    transaction: &mut PgConnection,
    workspace_ids: &[Uuid],
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM workspaces WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        workspace_ids
    );
    Ok(query.fetch_all(transaction).await?)
}

/// Serializes changes to the set of the user's workspaces. Returns whether the user exists.
pub async fn lock_user(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query!("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id);
    Ok(query.fetch_optional(transaction).await?.is_some())
}
