//! One-time sign-in codes.

use sqlx::PgPool;

use super::code_mail::build_code_mail;
use super::hashing::{hash_secret, verify_secret};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::language::Language;
use crate::rate_limit;
use crate::state::AppState;
use crate::validation::EmailAddress;

pub const CODE_LIFETIME_MINUTES: i32 = 10;
const RATE_LIMIT_SCOPE: &str = "code";
const MAX_ATTEMPT_COUNT: i32 = 5;

/// Mails a new code, which replaces the address's previous one.
pub async fn send_code(
    state: &AppState,
    email: &EmailAddress,
    language: Language,
) -> ApiResult<()> {
    rate_limit::consume(
        state,
        RATE_LIMIT_SCOPE,
        email.as_str(),
        state.config.rate_limits.codes_per_address,
    )
    .await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = hash_secret(&code).await?;
    // Storing the code last keeps a refunded request from resetting the attempt limit.
    if let Err(error) = state
        .mailer
        .send(build_code_mail(email, &code, language))
        .await
    {
        rate_limit::refund(state, RATE_LIMIT_SCOPE, email.as_str()).await?;
        return Err(ApiError::unavailable(error));
    }
    sqlx::query!(
        "INSERT INTO email_codes (email, code_hash, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0",
        email.as_str(),
        code_hash,
        CODE_LIFETIME_MINUTES,
    )
    .execute(&state.database)
    .await?;
    Ok(())
}

/// Succeeds once for the address's current code. Spaces in `code` are ignored.
pub async fn consume_code(state: &AppState, email: &EmailAddress, code: &str) -> ApiResult<()> {
    let invalid_code =
        || ApiError::new(ErrorCode::InvalidCode, "The code is wrong or has expired.");
    // Counting the attempt before the comparison also limits parallel guesses.
    let code_hash = sqlx::query_scalar!(
        "UPDATE email_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND attempt_count < $2 AND expires_at > now()
         RETURNING code_hash",
        email.as_str(),
        MAX_ATTEMPT_COUNT,
    )
    .fetch_optional(&state.database)
    .await?
    .ok_or_else(invalid_code)?;
    if !verify_secret(&code.replace(char::is_whitespace, ""), &code_hash).await? {
        return Err(invalid_code());
    }
    let deletion = sqlx::query!(
        "DELETE FROM email_codes WHERE email = $1 AND code_hash = $2",
        email.as_str(),
        code_hash
    )
    .execute(&state.database)
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(invalid_code());
    }
    Ok(())
}

pub async fn delete_expired_codes(database: &PgPool) -> ApiResult<()> {
    sqlx::query!("DELETE FROM email_codes WHERE expires_at < now()")
        .execute(database)
        .await?;
    Ok(())
}
