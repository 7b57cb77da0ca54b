//! Orders a workspace's writes for sync, and announces changes to every instance.

use sqlx::{AssertSqlSafe, PgConnection, PgExecutor, PgTransaction};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// The `NOTIFY` channel. Its payload is the id of the workspace or user that changed.
pub const CHANNEL: &str = "tallyfold_changes";

/// Calls `advance_change_version`, and notifies the members' sockets at the commit.
pub async fn begin_change(transaction: &mut PgConnection, workspace_id: Uuid) -> ApiResult<i64> {
    let change_version = advance_change_version(transaction, workspace_id).await?;
    send_notification(transaction, workspace_id).await?;
    Ok(change_version)
}

/// Starts a write to the workspace, and returns the `change_version` to store on changed invoices.
///
/// Call it before a transaction's other writes. It locks the workspace's row until the commit, so
/// versions become visible in order and a sync cursor cannot pass a slow transaction.
pub async fn advance_change_version(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
) -> ApiResult<i64> {
    sqlx::query_scalar!(
        "UPDATE workspaces SET change_version = change_version + 1 WHERE id = $1 RETURNING change_version",
        workspace_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("workspace"))
}

/// Commits, and then notifies the members' sockets in a second transaction.
///
/// A transaction with a `NOTIFY` holds a cluster-wide lock until its WAL is flushed, so frequent
/// writes would commit one at a time. The second transaction has nothing to flush.
pub async fn commit_and_notify(
    mut transaction: PgTransaction<'_>,
    workspace_id: Uuid,
) -> ApiResult<()> {
    // PostgreSQL runs the whole message even if this process dies, so no notification is lost.
    // `AND CHAIN` leaves a transaction open, as SQLx expects.
    let statements =
        format!("COMMIT AND CHAIN; NOTIFY {CHANNEL}, '{workspace_id}'; COMMIT AND CHAIN");
    sqlx::raw_sql(AssertSqlSafe(statements))
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}

/// Tells the user's sockets that their sessions, memberships, invitations or plans changed.
pub async fn notify_account_changed(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<()> {
    send_notification(executor, user_id).await
}

async fn send_notification(executor: impl PgExecutor<'_>, topic_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2)",
        CHANNEL,
        topic_id.to_string()
    )
    .execute(executor)
    .await?;
    Ok(())
}
