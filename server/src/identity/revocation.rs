//! Revokes a deleted account's refresh tokens. A job does it, so a provider's outage cannot block
//! the deletion.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::IdentityProviderName;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{self, Job};
use crate::state::AppState;

/// Call it before the user's row is deleted.
pub async fn schedule_revocations(transaction: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let revocation_ids = sqlx::query_scalar!(
        "INSERT INTO token_revocations (provider, refresh_token)
         SELECT provider, refresh_token FROM identities WHERE user_id = $1 AND refresh_token IS NOT NULL
         RETURNING id",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for revocation_id in revocation_ids {
        jobs::enqueue(transaction, Job::RevokeToken { revocation_id }).await?;
    }
    Ok(())
}

pub async fn revoke_token(state: &AppState, revocation_id: Uuid) -> ApiResult<()> {
    let revocation = sqlx::query!(
        r#"SELECT provider AS "provider: IdentityProviderName", refresh_token
           FROM token_revocations WHERE id = $1"#,
        revocation_id,
    )
    .fetch_optional(&state.database)
    .await?;
    let Some(revocation) = revocation else {
        return Ok(());
    };
    let provider = state.identity_providers.get(revocation.provider)?;
    provider
        .revoke_refresh_token(&revocation.refresh_token)
        .await
        .map_err(ApiError::unavailable)?;
    sqlx::query!("DELETE FROM token_revocations WHERE id = $1", revocation_id)
        .execute(&state.database)
        .await?;
    Ok(())
}

/// Nothing of a deleted account is kept for more than a day, even if its provider never answers.
pub async fn delete_abandoned_revocations(database: &PgPool) -> ApiResult<()> {
    sqlx::query!("DELETE FROM token_revocations WHERE created_at < now() - interval '23 hours'")
        .execute(database)
        .await?;
    Ok(())
}
