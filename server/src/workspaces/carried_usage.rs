//! Carries the month's parses of a deleted free workspace over to its owner's next workspace.
//! Otherwise, deleting and creating workspaces would give unlimited free parses.

use sqlx::PgConnection;
use uuid::Uuid;

use super::Plan;
use crate::error::ApiResult;
use crate::quota;

/// Call it before the workspace is deleted.
pub async fn save_usage(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<()> {
    let usage = quota::load_usage(&mut *transaction, workspace_id).await?;
    if usage.plan == Plan::Free && usage.parses_used > 0 {
        sqlx::query!(
            "INSERT INTO carried_usage (user_id, month, parses_used) VALUES ($1, $2, $3)",
            owner_id,
            usage.month,
            // The count exceeds the limit if a paid plan has expired during the month.
            usage.parses_used.min(usage.parse_limit),
        )
        .execute(transaction)
        .await?;
    }
    Ok(())
}

/// Moves the largest of the owner's saved counts, if there is one, to a new workspace.
pub async fn apply_saved_usage(
    transaction: &mut PgConnection,
    owner_id: Uuid,
    workspace_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH saved AS (
             DELETE FROM carried_usage WHERE id = (
                 SELECT id FROM carried_usage WHERE user_id = $1 AND month = $3 ORDER BY parses_used DESC LIMIT 1
             )
             RETURNING month, parses_used
         )
         INSERT INTO usage_counters (workspace_id, month, parses_used) SELECT $2, month, parses_used FROM saved",
        owner_id,
        workspace_id,
        quota::get_current_month(),
    )
    .execute(transaction)
    .await?;
    Ok(())
}
