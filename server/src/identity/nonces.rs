//! Single-use nonces, which keep a captured identity token from being replayed.

use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};

use crate::error::ApiResult;

/// Long enough for the provider's dialog and a following e-mail code.
const NONCE_LIFETIME_MINUTES: i32 = 20;

pub async fn create_nonce(database: &PgPool) -> ApiResult<String> {
    let nonce = hex::encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO identity_nonces (nonce_sha256, expires_at)
         VALUES ($1, now() + make_interval(mins => $2))",
        &Sha256::digest(&nonce)[..],
        NONCE_LIFETIME_MINUTES,
    )
    .execute(database)
    .await?;
    Ok(nonce)
}

/// Returns whether `nonce` was issued, has not expired and was not used before.
pub async fn consume_nonce(transaction: &mut PgConnection, nonce: &str) -> ApiResult<bool> {
    let deletion = sqlx::query!(
        "DELETE FROM identity_nonces WHERE nonce_sha256 = $1 AND expires_at > now()",
        &Sha256::digest(nonce)[..],
    )
    .execute(transaction)
    .await?;
    Ok(deletion.rows_affected() == 1)
}

pub async fn delete_expired_nonces(database: &PgPool) -> ApiResult<()> {
    sqlx::query!("DELETE FROM identity_nonces WHERE expires_at < now()")
        .execute(database)
        .await?;
    Ok(())
}
