//! Finds or creates the user behind an identity token.

use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{IdentityError, IdentityProvider, IdentityProviderName, VerifiedIdentity, nonces};
use crate::auth::codes;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;
use crate::users::{self, User};
use crate::validation::{CurrencyCode, EmailAddress};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IdentityRequest {
    provider: IdentityProviderName,
    identity_token: String,
    /// The value from `POST /auth/nonce`, unhashed.
    nonce: String,
    /// Apple's authorization code, which lets the server revoke access when the account is deleted.
    authorization_code: Option<String>,
    /// Applies to a new account only.
    default_currency: Option<CurrencyCode>,
    /// After `email_code_required`: the address of the account to link.
    email: Option<EmailAddress>,
    /// After `email_code_required`: the code that was sent to `email`.
    code: Option<String>,
}

pub async fn authenticate_identity(state: &AppState, request: IdentityRequest) -> ApiResult<User> {
    let provider = state.identity_providers.get(request.provider)?;
    let identity = provider
        .verify_token(&request.identity_token, &request.nonce)
        .await?;
    let email = match find_linked_email(state, request.provider, &identity.subject).await? {
        Some(email) => email,
        None => require_proven_email(state, &identity, &request).await?,
    };
    let refresh_token = obtain_refresh_token(provider, request.authorization_code.as_deref()).await;

    let mut transaction = state.database.begin().await?;
    if !nonces::consume_nonce(&mut transaction, &request.nonce).await? {
        return Err(
            IdentityError::InvalidToken("the nonce is unknown, expired or used".into()).into(),
        );
    }
    let user =
        users::find_or_create_user(&mut transaction, &email, request.default_currency.as_ref())
            .await?;
    link_identity(
        &mut transaction,
        request.provider,
        &identity.subject,
        user.id,
        refresh_token,
    )
    .await?;
    transaction.commit().await?;
    Ok(user)
}

/// Returns the address of the account that the identity is linked to.
async fn find_linked_email(
    state: &AppState,
    provider: IdentityProviderName,
    subject: &str,
) -> ApiResult<Option<EmailAddress>> {
    let email = sqlx::query_scalar!(
        r#"SELECT email AS "email: EmailAddress" FROM identities JOIN users ON users.id = user_id
           WHERE provider = $1 AND subject = $2"#,
        provider as IdentityProviderName,
        subject,
    )
    .fetch_optional(&state.database)
    .await?;
    Ok(email)
}

/// Linking opens the account of an address, so the provider or an e-mail code must prove it.
async fn require_proven_email(
    state: &AppState,
    identity: &VerifiedIdentity,
    request: &IdentityRequest,
) -> ApiResult<EmailAddress> {
    if let (Some(email), Some(code)) = (&request.email, &request.code) {
        codes::consume_code(state, email, code).await?;
        return Ok(email.clone());
    }
    let code_required = ApiError::new(
        ErrorCode::EmailCodeRequired,
        "Confirm your e-mail address with a code.",
    );
    match identity
        .email
        .clone()
        .and_then(|email| EmailAddress::try_from(email).ok())
    {
        Some(email) if identity.is_email_authoritative => Ok(email),
        Some(email) => Err(code_required.with_email(email.as_str())),
        None => Err(code_required),
    }
}

/// A failed exchange does not block the sign-in: an account can be deleted without the token.
async fn obtain_refresh_token(
    provider: &dyn IdentityProvider,
    authorization_code: Option<&str>,
) -> Option<String> {
    let result = provider
        .exchange_authorization_code(authorization_code?)
        .await;
    result
        .inspect_err(|error| tracing::warn!(%error, "authorization code exchange failed"))
        .ok()?
}

async fn link_identity(
    transaction: &mut PgConnection,
    provider: IdentityProviderName,
    subject: &str,
    user_id: Uuid,
    refresh_token: Option<String>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO identities (provider, subject, user_id, refresh_token) VALUES ($1, $2, $3, $4)
         ON CONFLICT (provider, subject) DO UPDATE
         SET refresh_token = coalesce(excluded.refresh_token, identities.refresh_token)",
        provider as IdentityProviderName,
        subject,
        user_id,
        refresh_token,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
