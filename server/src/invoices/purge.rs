//! Removes deleted invoices permanently, leaving content-free tombstones for sync.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::vendors;
use crate::workspaces::lock_workspaces;

/// Leaves an hour of margin before the promised 24.
pub const PURGE_DELAY: TimeDelta = TimeDelta::hours(23);
/// A device that has not synced for this long syncs again from nothing.
const TOMBSTONE_RETENTION: TimeDelta = TimeDelta::days(90);

pub async fn purge_deleted_invoices(database: &PgPool) -> ApiResult<()> {
    let cutoff = Utc::now() - PURGE_DELAY;
    let workspace_ids = sqlx::query_scalar!(
        "SELECT DISTINCT workspace_id FROM invoices WHERE deleted_at < $1",
        cutoff
    )
    .fetch_all(database)
    .await?;
    for workspace_id in workspace_ids {
        purge_workspace_invoices(database, workspace_id, cutoff).await?;
    }
    Ok(())
}

/// The files follow through the `file_deletions` table.
async fn purge_workspace_invoices(
    database: &PgPool,
    workspace_id: Uuid,
    cutoff: DateTime<Utc>,
) -> ApiResult<()> {
    let mut transaction = database.begin().await?;
    // This takes the lock of `begin_change` without a new version, since devices see no change.
    lock_workspaces(&mut transaction, &[workspace_id]).await?;
    let vendor_ids = sqlx::query_scalar!(
        r#"WITH purged AS (
               DELETE FROM invoices WHERE workspace_id = $1 AND deleted_at < $2
               RETURNING id, change_version, vendor_id
           ), tombstones AS (
               INSERT INTO invoice_tombstones (workspace_id, change_version, invoice_id)
               SELECT $1, change_version, id FROM purged
           )
           SELECT DISTINCT vendor_id AS "vendor_id!" FROM purged WHERE vendor_id IS NOT NULL"#,
        workspace_id,
        cutoff,
    )
    .fetch_all(&mut *transaction)
    .await?;
    vendors::delete_unused_vendors(&mut transaction, &vendor_ids).await?;
    Ok(transaction.commit().await?)
}

pub async fn prune_tombstones(database: &PgPool) -> ApiResult<()> {
    let cutoff = Utc::now() - TOMBSTONE_RETENTION;
    let mut transaction = database.begin().await?;
    let workspace_ids = sqlx::query_scalar!(
        "SELECT DISTINCT workspace_id FROM invoice_tombstones WHERE created_at < $1",
        cutoff
    )
    .fetch_all(&mut *transaction)
    .await?;
    // Deleting a workspace also locks it before its tombstones. The reverse order could deadlock.
    lock_workspaces(&mut transaction, &workspace_ids).await?;
    sqlx::query!(
        "WITH pruned AS (
             DELETE FROM invoice_tombstones WHERE created_at < $1 RETURNING workspace_id, change_version
         )
         UPDATE workspaces SET pruned_change_version = greatest(pruned_change_version, latest.change_version)
         FROM (SELECT workspace_id, max(change_version) AS change_version FROM pruned GROUP BY workspace_id) AS latest
         WHERE id = latest.workspace_id",
        cutoff,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
