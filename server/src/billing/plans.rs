//! Derives a workspace's plan from its purchases.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::workspaces;

/// The caller holds the workspace's row lock.
pub async fn update_plan(transaction: &mut PgConnection, workspace_id: Uuid) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE workspaces
         SET plan = CASE WHEN paid_until IS NULL THEN 'free' ELSE 'paid' END, plan_renews_at = paid_until
         FROM (
             SELECT max(greatest(expires_at, grace_period_ends_at)) AS paid_until
             FROM purchases
             WHERE workspace_id = $1 AND grants_access
               AND greatest(expires_at, grace_period_ends_at) > now()
               AND NOT EXISTS (
                   SELECT FROM purchases AS successor
                   WHERE successor.store = purchases.store AND successor.previous_key = purchases.purchase_key
               )
         ) AS entitlement
         WHERE id = $1 AND plan_renews_at IS DISTINCT FROM paid_until",
        workspace_id,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() > 0 {
        workspaces::notify_members(transaction, workspace_id).await?;
    }
    Ok(())
}

/// Ends the paid plans whose renewal no store has reported.
pub async fn expire_plans(database: &PgPool) -> ApiResult<()> {
    let mut transaction = database.begin().await?;
    let workspace_ids = sqlx::query_scalar!(
        "SELECT id FROM workspaces WHERE plan = 'paid' AND plan_renews_at < now() FOR NO KEY UPDATE SKIP LOCKED",
    )
    .fetch_all(&mut *transaction)
    .await?;
    for workspace_id in workspace_ids {
        update_plan(&mut transaction, workspace_id).await?;
    }
    Ok(transaction.commit().await?)
}
