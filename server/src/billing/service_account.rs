//! Access tokens of the Google service account that reads Play purchases.

use std::time::{Duration, Instant};

use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;
use url::Url;

const SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const GRANT_TYPE: &str = "urn:ietf:params:oauth:grant-type:jwt-bearer";
const ASSERTION_LIFETIME_SECONDS: u64 = 60 * 60;
/// An access token is replaced this long before it expires.
const RENEWAL_MARGIN: Duration = Duration::from_secs(60);

/// The fields of a service account's JSON key file.
#[derive(Deserialize)]
struct KeyFile {
    client_email: String,
    private_key: String,
    token_uri: Url,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
    expires_in: u64,
}

struct AccessToken {
    value: String,
    renew_at: Instant,
}

pub struct ServiceAccount {
    email: String,
    private_key: EncodingKey,
    token_url: Url,
    cached_token: Mutex<Option<AccessToken>>,
}

impl ServiceAccount {
    pub fn parse(key_file_json: &[u8]) -> anyhow::Result<Self> {
        let key_file: KeyFile = serde_json::from_slice(key_file_json)?;
        Ok(Self {
            email: key_file.client_email,
            private_key: EncodingKey::from_rsa_pem(key_file.private_key.as_bytes())?,
            token_url: key_file.token_uri,
            cached_token: Mutex::default(),
        })
    }

    pub async fn get_access_token(&self, http_client: &reqwest::Client) -> anyhow::Result<String> {
        let mut cached_token = self.cached_token.lock().await;
        let token = match cached_token.take() {
            Some(token) if Instant::now() < token.renew_at => token,
            _ => self.request_access_token(http_client).await?,
        };
        Ok(cached_token.insert(token).value.clone())
    }

    async fn request_access_token(
        &self,
        http_client: &reqwest::Client,
    ) -> anyhow::Result<AccessToken> {
        let issued_at = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.email,
            "scope": SCOPE,
            "aud": self.token_url,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        });
        let assertion =
            jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.private_key)?;
        let response: TokenResponse = http_client
            .post(self.token_url.clone())
            .form(&[("grant_type", GRANT_TYPE), ("assertion", &assertion)])
            .send()
            .await?
            .error_for_status()?
            .json()
            .await?;
        let lifetime = Duration::from_secs(response.expires_in);
        Ok(AccessToken {
            value: response.access_token,
            renew_at: Instant::now() + lifetime.saturating_sub(RENEWAL_MARGIN),
        })
    }
}
