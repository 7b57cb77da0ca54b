//! A stand-in for Apple and Google sign-in.

use std::sync::Arc;

use async_trait::async_trait;
use tallyfold_server::identity::{
    IdentityError, IdentityProvider, IdentityProviders, VerifiedIdentity,
};
use tallyfold_server::validation::EmailAddress;

const TOKEN_PREFIX: &str = "dev:";

/// Accepts the identity token `dev:EMAIL` as proof of that address.
struct FakeIdentityProvider;

pub fn create_identity_providers() -> IdentityProviders {
    IdentityProviders {
        apple: Some(Arc::new(FakeIdentityProvider)),
        google: Some(Arc::new(FakeIdentityProvider)),
    }
}

#[async_trait]
impl IdentityProvider for FakeIdentityProvider {
    async fn verify_token(
        &self,
        identity_token: &str,
        _nonce: &str,
    ) -> Result<VerifiedIdentity, IdentityError> {
        let email = identity_token
            .strip_prefix(TOKEN_PREFIX)
            .and_then(|email| EmailAddress::try_from(email.to_owned()).ok())
            .ok_or_else(|| IdentityError::InvalidToken(format!("expected {TOKEN_PREFIX}EMAIL")))?;
        Ok(VerifiedIdentity {
            subject: email.as_str().to_owned(),
            email: Some(email.as_str().to_owned()),
            is_email_authoritative: true,
        })
    }
}
