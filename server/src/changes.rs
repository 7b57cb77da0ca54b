//! Orders a workspace's writes for sync, and announces changes to every instance.

use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The `NOTIFY` channel. Its payload is the id of the workspace or user that changed.
pub const CHANNEL: &str = "tallyfold_changes";

/// Starts a write to the workspace, and returns the `change_version` to store on changed invoices.
///
/// Call it first in a transaction. It locks the workspace's row until the commit, so versions
/// become visible in order and a sync cursor cannot pass a slow transaction. The members' sockets
/// are notified at the commit.
pub async fn begin_change(transaction: &mut PgConnection, workspace_id: Uuid) -> ApiResult<i64> {
    sqlx::query_scalar!(
        r#"WITH changed AS (
               UPDATE workspaces SET change_version = change_version + 1 WHERE id = $1
               RETURNING id, change_version
           )
           SELECT change_version FROM changed, pg_notify($2, id::text)"#,
        workspace_id,
        CHANNEL,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("workspace"))
}

/// Tells the user's sockets that their sessions, memberships, invitations or plans changed.
pub async fn notify_account_changed(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2)",
        CHANNEL,
        user_id.to_string()
    )
    .execute(executor)
    .await?;
    Ok(())
}
