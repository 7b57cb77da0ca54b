//! Sign in with Google.

use async_trait::async_trait;
use url::Url;

use super::key_set::KeySet;
use super::token::TokenVerifier;
use super::{IdentityError, IdentityProvider, VerifiedIdentity};

const ISSUERS: [&str; 2] = ["https://accounts.google.com", "accounts.google.com"];

pub struct GoogleSignInSettings {
    /// The accepted `aud` values.
    pub client_ids: Vec<String>,
    pub key_set_url: Url,
}

pub struct GoogleSignIn {
    verifier: TokenVerifier,
}

impl GoogleSignIn {
    pub fn new(http_client: reqwest::Client, settings: GoogleSignInSettings) -> Self {
        let key_set = KeySet::new(http_client, settings.key_set_url);
        Self {
            verifier: TokenVerifier::new(key_set, &ISSUERS, &settings.client_ids),
        }
    }
}

#[async_trait]
impl IdentityProvider for GoogleSignIn {
    async fn verify_token(
        &self,
        identity_token: &str,
        nonce: &str,
    ) -> Result<VerifiedIdentity, IdentityError> {
        let claims = self.verifier.verify_claims(identity_token, nonce).await?;
        // A third-party address may have changed owner since Google verified it.
        let is_mailbox_hosted_by_google = claims.hosted_domain.is_some()
            || claims
                .email
                .as_ref()
                .is_some_and(|email| email.to_lowercase().ends_with("@gmail.com"));
        let is_email_authoritative = claims.is_email_verified() && is_mailbox_hosted_by_google;
        Ok(claims.into_identity(is_email_authoritative))
    }
}
