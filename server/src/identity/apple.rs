//! Sign in with Apple, with the token revocation that Apple requires on account deletion.

use async_trait::async_trait;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use sha2::{Digest, Sha256};
use url::Url;

use super::key_set::KeySet;
use super::token::TokenVerifier;
use super::{IdentityError, IdentityProvider, VerifiedIdentity};

const ISSUER: &str = "https://appleid.apple.com";
const CLIENT_SECRET_LIFETIME_SECONDS: u64 = 5 * 60;

pub struct AppleSignInSettings {
    /// The app's bundle id.
    pub client_id: String,
    pub team_id: String,
    pub key_id: String,
    /// The ES256 key that signs client secrets.
    pub private_key: EncodingKey,
    pub base_url: Url,
}

pub struct AppleSignIn {
    http_client: reqwest::Client,
    verifier: TokenVerifier,
    settings: AppleSignInSettings,
}

#[derive(Deserialize)]
struct TokenResponse {
    refresh_token: String,
}

impl AppleSignIn {
    pub fn new(
        http_client: reqwest::Client,
        settings: AppleSignInSettings,
    ) -> anyhow::Result<Self> {
        let key_set = KeySet::new(http_client.clone(), settings.base_url.join("auth/keys")?);
        let audiences = std::slice::from_ref(&settings.client_id);
        let provider = Self {
            http_client,
            verifier: TokenVerifier::new(key_set, &[ISSUER], audiences),
            settings,
        };
        // A key on another curve would otherwise go unnoticed until a revocation is due.
        provider.create_client_secret()?;
        Ok(provider)
    }

    fn create_client_secret(&self) -> jsonwebtoken::errors::Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.settings.key_id.clone());
        let issued_at = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.settings.team_id,
            "sub": self.settings.client_id,
            "aud": ISSUER,
            "iat": issued_at,
            "exp": issued_at + CLIENT_SECRET_LIFETIME_SECONDS,
        });
        jsonwebtoken::encode(&header, &claims, &self.settings.private_key)
    }

    /// Posts `parameters` and the client credentials to `path`.
    async fn post_form(
        &self,
        path: &str,
        parameters: [(&str, &str); 2],
    ) -> anyhow::Result<reqwest::Response> {
        let client_secret = self.create_client_secret()?;
        let credentials = [
            ("client_id", self.settings.client_id.as_str()),
            ("client_secret", client_secret.as_str()),
        ];
        let request = self.http_client.post(self.settings.base_url.join(path)?);
        let response = request
            .form(&[credentials, parameters].concat())
            .send()
            .await?;
        Ok(response.error_for_status()?)
    }
}

#[async_trait]
impl IdentityProvider for AppleSignIn {
    async fn verify_token(
        &self,
        identity_token: &str,
        nonce: &str,
    ) -> Result<VerifiedIdentity, IdentityError> {
        // The app passes Apple the SHA-256 of the nonce.
        let nonce_hash = hex::encode(Sha256::digest(nonce));
        let claims = self
            .verifier
            .verify_claims(identity_token, &nonce_hash)
            .await?;
        let is_email_authoritative = claims.is_email_verified();
        Ok(claims.into_identity(is_email_authoritative))
    }

    async fn exchange_authorization_code(&self, code: &str) -> anyhow::Result<Option<String>> {
        let parameters = [("code", code), ("grant_type", "authorization_code")];
        let response = self.post_form("auth/token", parameters).await?;
        Ok(Some(response.json::<TokenResponse>().await?.refresh_token))
    }

    async fn revoke_refresh_token(&self, refresh_token: &str) -> anyhow::Result<()> {
        let parameters = [
            ("token", refresh_token),
            ("token_type_hint", "refresh_token"),
        ];
        self.post_form("auth/revoke", parameters).await?;
        Ok(())
    }
}
