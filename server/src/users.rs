//! User records.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::validation::{CurrencyCode, EmailAddress};
use crate::workspaces;

const FALLBACK_CURRENCY: &str = "USD";

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Appearance {
    Light,
    Dark,
    System,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: String,
    pub appearance: Appearance,
    pub default_currency: String,
    pub created_at: DateTime<Utc>,
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<User> {
    sqlx::query_as!(
        User,
        r#"SELECT id, email, appearance AS "appearance: _", default_currency, created_at
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))
}

/// Returns the user with `email`. A new user gets `default_currency` and a personal workspace.
pub async fn find_or_create_user(
    transaction: &mut PgConnection,
    email: &EmailAddress,
    default_currency: Option<&CurrencyCode>,
) -> ApiResult<User> {
    let new_user_id = Uuid::new_v4();
    // The no-op update makes the statement return an existing row, also one committed concurrently.
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (id, email, default_currency) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET appearance = users.appearance
         RETURNING id",
        new_user_id,
        email.as_str(),
        default_currency.map_or(FALLBACK_CURRENCY, CurrencyCode::as_str),
    )
    .fetch_one(&mut *transaction)
    .await?;
    if user_id == new_user_id {
        workspaces::create_personal_workspace(transaction, user_id).await?;
    }
    load_user(transaction, user_id).await
}
