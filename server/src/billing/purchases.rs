//! Records what the stores report, and binds each purchase to one workspace.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Purchase, StoreName, plans, rechecks};
use crate::error::ApiResult;
use crate::workspaces;

/// Stores `purchase`, updates the plans that it affects, and returns the workspace it belongs to.
///
/// That is the first of these workspaces that exists: the purchase's account token, its current
/// binding, the binding of the purchase that it supersedes, and `requesting_workspace_id`.
pub async fn record_purchase(
    database: &PgPool,
    store: StoreName,
    purchase: &Purchase,
    requesting_workspace_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let mut transaction = database.begin().await?;
    // The first report of a purchase has no row to lock yet.
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
        purchase.key
    )
    .execute(&mut *transaction)
    .await?;
    let previous_key = purchase.previous_key.as_deref();
    let candidate_ids = [
        purchase.account_token,
        find_binding(&mut transaction, store, Some(&purchase.key)).await?,
        find_binding(&mut transaction, store, previous_key).await?,
        requesting_workspace_id,
    ];
    let candidate_ids: Vec<Uuid> = candidate_ids.into_iter().flatten().collect();
    let existing_ids = workspaces::lock_workspaces(&mut transaction, &candidate_ids).await?;
    let workspace_id = candidate_ids
        .into_iter()
        .find(|id| existing_ids.contains(id));

    save_report(&mut transaction, store, purchase, workspace_id).await?;
    for affected_id in existing_ids {
        plans::update_plan(&mut transaction, affected_id).await?;
    }
    let bound_id = find_binding(&mut transaction, store, Some(&purchase.key)).await?;
    transaction.commit().await?;
    Ok(bound_id)
}

async fn find_binding(
    transaction: &mut PgConnection,
    store: StoreName,
    key: Option<&str>,
) -> ApiResult<Option<Uuid>> {
    let workspace_id = sqlx::query_scalar!(
        "SELECT workspace_id FROM purchases WHERE store = $1 AND purchase_key = $2",
        store as StoreName,
        key,
    )
    .fetch_optional(transaction)
    .await?;
    Ok(workspace_id.flatten())
}

/// A report that is older than the stored one changes no state, so replaying the receipt of a
/// refunded purchase gains nothing. It can still bind a purchase whose workspace was deleted.
async fn save_report(
    transaction: &mut PgConnection,
    store: StoreName,
    purchase: &Purchase,
    workspace_id: Option<Uuid>,
) -> ApiResult<()> {
    // A replacement that is still unpaid does not supersede the running purchase.
    let previous_key = purchase
        .previous_key
        .as_deref()
        .filter(|_| purchase.grants_access);
    sqlx::query!(
        "INSERT INTO purchases AS stored (
             store, purchase_key, previous_key, workspace_id, grants_access, expires_at,
             grace_period_ends_at, period_started_at, reported_at, next_check_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (store, purchase_key) DO UPDATE SET
             previous_key = coalesce(excluded.previous_key, stored.previous_key),
             workspace_id = excluded.workspace_id,
             grants_access = excluded.grants_access,
             expires_at = excluded.expires_at,
             grace_period_ends_at = coalesce(excluded.grace_period_ends_at, stored.grace_period_ends_at),
             period_started_at = excluded.period_started_at,
             reported_at = excluded.reported_at,
             next_check_at = excluded.next_check_at
         WHERE (excluded.period_started_at, excluded.reported_at)
            >= (stored.period_started_at, stored.reported_at)",
        store as StoreName,
        purchase.key,
        previous_key,
        workspace_id,
        purchase.grants_access,
        purchase.expires_at,
        purchase.grace_period_ends_at,
        purchase.period_started_at,
        purchase.reported_at,
        rechecks::compute_next_check(store, purchase),
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!(
        "UPDATE purchases SET workspace_id = $3 WHERE store = $1 AND purchase_key = $2 AND workspace_id IS NULL",
        store as StoreName,
        purchase.key,
        workspace_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
