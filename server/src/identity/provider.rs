//! The interface to Apple and Google sign-in.

use std::sync::Arc;

use async_trait::async_trait;
use serde::Deserialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum IdentityProviderName {
    Apple,
    Google,
}

/// What a provider asserts about the person who signed in.
#[derive(Debug, Clone)]
pub struct VerifiedIdentity {
    /// The provider's stable user id.
    pub subject: String,
    pub email: Option<String>,
    /// Whether the provider proves that the person controls `email` today.
    pub is_email_authoritative: bool,
}

#[derive(Debug, thiserror::Error)]
pub enum IdentityError {
    #[error("invalid identity token: {0}")]
    InvalidToken(String),
    #[error("identity provider request failed")]
    Unreachable(#[from] anyhow::Error),
}

impl From<IdentityError> for ApiError {
    fn from(error: IdentityError) -> Self {
        match error {
            IdentityError::InvalidToken(_) => {
                Self::new(ErrorCode::InvalidIdentityToken, error.to_string())
            }
            IdentityError::Unreachable(_) => Self::unavailable(error),
        }
    }
}

#[async_trait]
pub trait IdentityProvider: Send + Sync {
    /// Verifies `identity_token`, which the app requested with `nonce`.
    async fn verify_token(
        &self,
        identity_token: &str,
        nonce: &str,
    ) -> Result<VerifiedIdentity, IdentityError>;

    /// Returns the refresh token to revoke on account deletion, if the provider requires that.
    async fn exchange_authorization_code(&self, _code: &str) -> anyhow::Result<Option<String>> {
        Ok(None)
    }

    async fn revoke_refresh_token(&self, _refresh_token: &str) -> anyhow::Result<()> {
        Ok(())
    }
}

/// The configured providers. `None` switches that sign-in method off.
#[derive(Clone, Default)]
pub struct IdentityProviders {
    pub apple: Option<Arc<dyn IdentityProvider>>,
    pub google: Option<Arc<dyn IdentityProvider>>,
}

impl IdentityProviders {
    pub fn get(&self, name: IdentityProviderName) -> ApiResult<&dyn IdentityProvider> {
        let provider = match name {
            IdentityProviderName::Apple => self.apple.as_deref(),
            IdentityProviderName::Google => self.google.as_deref(),
        };
        provider.ok_or_else(|| {
            ApiError::new(
                ErrorCode::ProviderUnavailable,
                "This sign-in method is not set up.",
            )
        })
    }
}
