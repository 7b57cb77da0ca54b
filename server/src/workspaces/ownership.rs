//! The rules on how many workspaces a user has, and the transfer of one to another member.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    Plan, create_personal_workspace, list_workspaces, load_workspace, lock_user, set_owner,
};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Bounds the free parses that one account can have.
const MAX_FREE_WORKSPACE_COUNT: usize = 3;

/// Fails if the user cannot own another free workspace.
pub async fn require_free_capacity(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    lock_user(transaction, user_id).await?;
    let workspaces = list_workspaces(transaction, user_id).await?;
    let free_count = workspaces
        .iter()
        .filter(|workspace| workspace.owner_id == user_id && workspace.plan == Plan::Free)
        .count();
    if free_count >= MAX_FREE_WORKSPACE_COUNT {
        let message =
            format!("A person can own at most {MAX_FREE_WORKSPACE_COUNT} free workspaces.");
        return Err(ApiError::new(ErrorCode::WorkspaceLimitReached, message));
    }
    Ok(())
}

/// Gives a user who has lost their last workspace a new personal one.
pub async fn ensure_workspace(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let user_exists = lock_user(transaction, user_id).await?;
    if user_exists
        && list_workspaces(&mut *transaction, user_id)
            .await?
            .is_empty()
    {
        create_personal_workspace(transaction, user_id).await?;
    }
    Ok(())
}

/// The caller holds the workspace's lock.
pub async fn transfer_workspace(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    new_owner_id: Uuid,
) -> ApiResult<()> {
    let workspace = match load_workspace(&mut *transaction, new_owner_id, workspace_id).await {
        Err(error) if error.get_code() == ErrorCode::NotFound => {
            return Err(ApiError::invalid_field(
                "userId",
                "must be an active member of the workspace",
            ));
        }
        result => result?,
    };
    if workspace.plan == Plan::Free && workspace.owner_id != new_owner_id {
        require_free_capacity(transaction, new_owner_id).await?;
    }
    set_owner(transaction, workspace_id, new_owner_id).await
}
