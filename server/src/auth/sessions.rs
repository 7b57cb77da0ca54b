//! Revocable sessions. A token names a session row, which is checked on every request.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::CurrentUser;
use super::hashing::{hash_secret, verify_secret};
use crate::changes::notify_account_changed;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::tokens::TokenPurpose;
use crate::users::{User, load_user};

const TOKEN_LIFETIME: TimeDelta = TimeDelta::days(30);
/// A session ends after this long without a renewal.
const RENEWAL_PERIOD: TimeDelta = TimeDelta::days(180);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    /// The bearer token.
    pub token: String,
    pub expires_at: DateTime<Utc>,
    pub session_id: Uuid,
    /// Obtains a new token from `POST /auth/renew`.
    pub session_secret: String,
    pub user: User,
}

pub async fn create_session(state: &AppState, user: User) -> ApiResult<Session> {
    let session_id = Uuid::new_v4();
    let session_secret = hex::encode(rand::random::<[u8; 32]>());
    let secret_hash = hash_secret(&session_secret).await?;
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, secret_hash, renewable_until) VALUES ($1, $2, $3, $4)",
        session_id,
        user.id,
        secret_hash,
        Utc::now() + RENEWAL_PERIOD,
    )
    .execute(&state.database)
    .await?;
    issue_token(state, session_id, session_secret, user)
}

/// Issues a new token. The secret stays the same, so a lost response cannot end the session.
pub async fn renew_session(
    state: &AppState,
    session_id: Uuid,
    session_secret: String,
) -> ApiResult<Session> {
    let session = sqlx::query!(
        "SELECT user_id, secret_hash FROM sessions WHERE id = $1 AND renewable_until > now()",
        session_id,
    )
    .fetch_optional(&state.database)
    .await?
    .ok_or_else(build_unauthorized_error)?;
    if !verify_secret(&session_secret, &session.secret_hash).await? {
        return Err(build_unauthorized_error());
    }
    sqlx::query!(
        "UPDATE sessions SET renewable_until = $2 WHERE id = $1",
        session_id,
        Utc::now() + RENEWAL_PERIOD
    )
    .execute(&state.database)
    .await?;
    let user = load_user(&state.database, session.user_id).await?;
    issue_token(state, session_id, session_secret, user)
}

pub async fn authenticate(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let subject = state.tokens.verify(TokenPurpose::Session, token);
    let session_id: Uuid = subject
        .and_then(|id| id.parse().ok())
        .ok_or_else(build_unauthorized_error)?;
    sqlx::query_as!(
        CurrentUser,
        "SELECT user_id, id AS session_id FROM sessions WHERE id = $1",
        session_id
    )
    .fetch_optional(&state.database)
    .await?
    .ok_or_else(build_unauthorized_error)
}

pub async fn end_session(database: &PgPool, user: CurrentUser) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id)
        .execute(database)
        .await?;
    notify_account_changed(database, user.user_id).await
}

pub async fn delete_expired_sessions(database: &PgPool) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE renewable_until < now()")
        .execute(database)
        .await?;
    Ok(())
}

pub(super) fn build_unauthorized_error() -> ApiError {
    ApiError::new(
        ErrorCode::Unauthorized,
        "The session is missing or has ended. Sign in again.",
    )
}

fn issue_token(
    state: &AppState,
    session_id: Uuid,
    session_secret: String,
    user: User,
) -> ApiResult<Session> {
    let expires_at = Utc::now() + TOKEN_LIFETIME;
    let token = state
        .tokens
        .sign(TokenPurpose::Session, &session_id.to_string(), expires_at)?;
    Ok(Session {
        token,
        expires_at,
        session_id,
        session_secret,
        user,
    })
}
