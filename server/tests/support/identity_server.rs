//! A loopback server with Apple's and Google's sign-in endpoints, and tokens signed by test keys.

use std::collections::HashMap;
use std::sync::{Arc, LazyLock};

use jsonwebtoken::jwk::Jwk;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header};
use rcgen::{KeyPair, PKCS_ECDSA_P256_SHA256, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use tallyfold_server::identity::{
    AppleSignIn, AppleSignInSettings, GoogleSignIn, GoogleSignInSettings, IdentityProviders,
};
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::ApiClient;

pub const APPLE_CLIENT_ID: &str = "com.example.invoices";
pub const APPLE_TEAM_ID: &str = "TEAM123456";
pub const APPLE_REFRESH_TOKEN: &str = "apple-refresh-token";
const GOOGLE_CLIENT_ID: &str = "web-client.example";
pub const KEY_ID: &str = "test-key";

/// Generated once, because RSA key generation is slow.
pub static RSA_KEY_PAIR: LazyLock<KeyPair> = LazyLock::new(generate_rsa_key_pair);

pub fn generate_rsa_key_pair() -> KeyPair {
    KeyPair::generate_for(&PKCS_RSA_SHA256).unwrap()
}

fn create_encoding_key(key_pair: &KeyPair) -> EncodingKey {
    EncodingKey::from_rsa_pem(key_pair.serialize_pem().as_bytes()).unwrap()
}

pub fn sign_token(claims: &Value) -> String {
    sign_token_with(claims, KEY_ID, &RSA_KEY_PAIR)
}

pub fn sign_token_with(claims: &Value, key_id: &str, key_pair: &KeyPair) -> String {
    let mut header = Header::new(Algorithm::RS256);
    header.kid = Some(key_id.into());
    jsonwebtoken::encode(&header, claims, &create_encoding_key(key_pair)).unwrap()
}

pub fn build_apple_claims(email: &str, nonce: &str) -> Value {
    json!({
        "iss": "https://appleid.apple.com",
        "aud": APPLE_CLIENT_ID,
        "sub": "apple-user",
        "exp": jsonwebtoken::get_current_timestamp() + 600,
        "email": email,
        "email_verified": "true",
        "nonce": hex::encode(Sha256::digest(nonce)),
    })
}

pub fn build_google_claims(email: &str, nonce: &str) -> Value {
    json!({
        "iss": "accounts.google.com",
        "aud": GOOGLE_CLIENT_ID,
        "sub": "google-user",
        "exp": jsonwebtoken::get_current_timestamp() + 600,
        "email": email,
        "email_verified": true,
        "nonce": nonce,
    })
}

/// Returns the decoded form bodies of the requests that `server` received at `request_path`.
pub async fn list_forms(server: &MockServer, request_path: &str) -> Vec<HashMap<String, String>> {
    let requests = server.received_requests().await.unwrap();
    requests
        .iter()
        .filter(|request| request.url.path() == request_path)
        .map(|request| {
            url::form_urlencoded::parse(&request.body)
                .into_owned()
                .collect()
        })
        .collect()
}

pub struct IdentityServer {
    pub server: MockServer,
    client_secret_key_pair: KeyPair,
}

impl IdentityServer {
    pub async fn start() -> Self {
        let server = MockServer::start().await;
        let mut key =
            Jwk::from_encoding_key(&create_encoding_key(&RSA_KEY_PAIR), Algorithm::RS256).unwrap();
        key.common.key_id = Some(KEY_ID.into());
        let responses = [
            ("/auth/keys", json!({"keys": [key]})),
            ("/auth/token", json!({"refresh_token": APPLE_REFRESH_TOKEN})),
            ("/auth/revoke", json!({})),
        ];
        for (request_path, body) in responses {
            Mock::given(path(request_path))
                .respond_with(ResponseTemplate::new(200).set_body_json(body))
                .mount(&server)
                .await;
        }
        Self {
            server,
            client_secret_key_pair: KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap(),
        }
    }

    /// Makes the next request to `request_path` answer 503.
    pub async fn fail_once(&self, request_path: &str) {
        Mock::given(path(request_path))
            .respond_with(ResponseTemplate::new(503))
            .up_to_n_times(1)
            .with_priority(1)
            .mount(&self.server)
            .await;
    }

    /// Returns the production providers, pointed at this server.
    pub fn create_providers(&self) -> IdentityProviders {
        let base_url: url::Url = self.server.uri().parse().unwrap();
        let private_key_pem = self.client_secret_key_pair.serialize_pem();
        let google_settings = GoogleSignInSettings {
            client_ids: vec![GOOGLE_CLIENT_ID.into()],
            key_set_url: base_url.join("auth/keys").unwrap(),
        };
        let apple_settings = AppleSignInSettings {
            client_id: APPLE_CLIENT_ID.into(),
            team_id: APPLE_TEAM_ID.into(),
            key_id: "KEY1234567".into(),
            private_key: EncodingKey::from_ec_pem(private_key_pem.as_bytes()).unwrap(),
            base_url,
        };
        let http_client = ApiClient::new(&self.server.uri()).http;
        IdentityProviders {
            apple: Some(Arc::new(
                AppleSignIn::new(http_client.clone(), apple_settings).unwrap(),
            )),
            google: Some(Arc::new(GoogleSignIn::new(http_client, google_settings))),
        }
    }

    pub fn get_client_secret_key(&self) -> DecodingKey {
        DecodingKey::from_ec_pem(self.client_secret_key_pair.public_key_pem().as_bytes()).unwrap()
    }
}
