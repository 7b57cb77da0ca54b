//! Removes a user and everything that only they could reach.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::changes::{begin_change, notify_account_changed};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::{identity, workspaces};

pub async fn delete_account(database: &PgPool, user_id: Uuid) -> ApiResult<()> {
    let mut transaction = database.begin().await?;
    delete_account_rows(&mut transaction, user_id).await?;
    Ok(transaction.commit().await?)
}

async fn delete_account_rows(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let related_ids = list_related_workspace_ids(transaction, user_id).await?;
    let related_ids = workspaces::lock_workspaces(transaction, &related_ids).await?;
    workspaces::lock_user(transaction, user_id).await?;

    let owned_ids = require_unshared_workspaces(transaction, user_id).await?;
    for &workspace_id in &owned_ids {
        workspaces::delete_workspace(transaction, workspace_id).await?;
    }
    for workspace_id in related_ids.into_iter().filter(|id| !owned_ids.contains(id)) {
        remove_uploader(transaction, workspace_id, user_id).await?;
        workspaces::notify_members(transaction, workspace_id).await?;
    }
    identity::schedule_revocations(transaction, user_id).await?;
    delete_user(transaction, user_id).await?;
    notify_account_changed(transaction, user_id).await
}

/// Returns the workspaces where the user is a member, is invited, or has uploaded an invoice.
async fn list_related_workspace_ids(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let workspace_ids = sqlx::query_scalar!(
        r#"SELECT workspace_id AS "id!" FROM memberships WHERE user_id = $1
           UNION
           SELECT workspace_id FROM memberships JOIN users ON email = invited_email
           WHERE users.id = $1 AND status = 'invited'
           UNION
           SELECT workspace_id FROM invoices WHERE uploaded_by = $1"#,
        user_id,
    )
    .fetch_all(transaction)
    .await?;
    Ok(workspace_ids)
}

/// Returns the workspaces that the user owns, or fails if one has another active member.
async fn require_unshared_workspaces(
    transaction: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<Vec<Uuid>> {
    let mut owned = workspaces::list_workspaces(transaction, user_id).await?;
    owned.retain(|workspace| workspace.owner_id == user_id);
    if let Some(shared) = owned.iter().find(|workspace| workspace.member_count > 1) {
        let message = format!(
            "Transfer or delete the shared workspace \"{}\" first.",
            shared.name
        );
        return Err(ApiError::new(ErrorCode::TransferRequired, message));
    }
    Ok(owned.iter().map(|workspace| workspace.id).collect())
}

/// The foreign key would clear `uploaded_by` too, but the members' devices would not learn of it.
async fn remove_uploader(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    let change_version = begin_change(transaction, workspace_id).await?;
    sqlx::query!(
        "UPDATE invoices SET uploaded_by = NULL, change_version = $3 WHERE workspace_id = $1 AND uploaded_by = $2",
        workspace_id,
        user_id,
        change_version,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Also deletes the rows that hold the user's address without a foreign key.
async fn delete_user(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_user AS (DELETE FROM users WHERE id = $1 RETURNING email),
              deleted_code AS (DELETE FROM email_codes USING deleted_user WHERE email_codes.email = deleted_user.email)
         DELETE FROM memberships USING deleted_user WHERE invited_email = email AND status = 'invited'",
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
