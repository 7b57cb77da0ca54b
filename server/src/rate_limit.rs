//! Hourly request limits, which all instances share through the database.

use sha2::{Digest, Sha256};
use sqlx::PgPool;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Counts one request by `subject` within `scope`, and fails if it exceeds `limit_per_hour`.
pub async fn consume(
    state: &AppState,
    scope: &str,
    subject: &str,
    limit_per_hour: u32,
) -> ApiResult<()> {
    let window = sqlx::query!(
        r#"INSERT INTO rate_limits AS current (key, request_count, resets_at)
           VALUES ($1, 1, now() + interval '1 hour')
           ON CONFLICT (key) DO UPDATE SET
               request_count = CASE WHEN current.resets_at > now() THEN current.request_count + 1 ELSE 1 END,
               resets_at = CASE WHEN current.resets_at > now() THEN current.resets_at ELSE excluded.resets_at END
           RETURNING request_count, ceil(extract(epoch FROM resets_at - now()))::integer AS "remaining_seconds!""#,
        build_key(state, scope, subject),
    )
    .fetch_one(&state.database)
    .await?;
    if window.request_count.unsigned_abs() > limit_per_hour {
        return Err(ApiError::rate_limited(
            window.remaining_seconds.unsigned_abs(),
        ));
    }
    Ok(())
}

/// Takes back one counted request, which failed through no fault of its sender.
pub async fn refund(state: &AppState, scope: &str, subject: &str) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE rate_limits SET request_count = request_count - 1 WHERE key = $1 AND request_count > 0",
        build_key(state, scope, subject),
    )
    .execute(&state.database)
    .await?;
    Ok(())
}

pub async fn delete_expired_windows(database: &PgPool) -> ApiResult<()> {
    sqlx::query!("DELETE FROM rate_limits WHERE resets_at < now()")
        .execute(database)
        .await?;
    Ok(())
}

fn build_key(state: &AppState, scope: &str, subject: &str) -> Vec<u8> {
    Sha256::digest([&state.config.secret_key, scope, subject].join("\n")).to_vec()
}
