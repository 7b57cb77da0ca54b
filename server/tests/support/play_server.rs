//! A loopback server with Google's token endpoint and the Play Developer API's subscription routes.

use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use tallyfold_server::billing::{GooglePlay, GooglePlaySettings, ServiceAccount, Stores};
use uuid::Uuid;
use wiremock::matchers::{bearer_token, method, path, path_regex};
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use super::ApiClient;
use super::app_store_signer::PRODUCT_ID;
use super::identity_server::RSA_KEY_PAIR;

pub const SERVICE_ACCOUNT_EMAIL: &str = "billing@project.example";
pub const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/com.example.invoices/purchases";
const ACCESS_TOKEN: &str = "play-access-token";

/// Returns an active, acknowledged subscription that expires in 30 days.
pub fn build_subscription(workspace_id: Uuid) -> Value {
    json!({
        "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
        "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
        "lineItems": [{"productId": PRODUCT_ID, "expiryTime": Utc::now() + TimeDelta::days(30)}],
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": workspace_id},
    })
}

pub struct PlayServer {
    pub server: MockServer,
    responses_by_token: Arc<Mutex<HashMap<String, ResponseTemplate>>>,
}

impl PlayServer {
    pub async fn start() -> Self {
        let server = MockServer::start().await;
        let responses_by_token = Arc::<Mutex<HashMap<String, ResponseTemplate>>>::default();
        let token = json!({"access_token": ACCESS_TOKEN, "expires_in": 3600});
        Mock::given(path("/token"))
            .respond_with(ResponseTemplate::new(200).set_body_json(token))
            .mount(&server)
            .await;
        let responses = responses_by_token.clone();
        Mock::given(path_regex(format!(
            "^{PURCHASES_PATH}/subscriptionsv2/tokens/[^/]+$"
        )))
        .and(bearer_token(ACCESS_TOKEN))
        .respond_with(move |request: &Request| {
            let token = request.url.path().rsplit('/').next().unwrap();
            let response = responses.lock().unwrap().get(token).cloned();
            response.unwrap_or(ResponseTemplate::new(404))
        })
        .mount(&server)
        .await;
        Mock::given(method("POST"))
            .and(path_regex(":acknowledge$"))
            .and(bearer_token(ACCESS_TOKEN))
            .respond_with(ResponseTemplate::new(204))
            .mount(&server)
            .await;
        Self {
            server,
            responses_by_token,
        }
    }

    /// Returns the production client, pointed at this server.
    pub fn create_stores(&self) -> Stores {
        let key_file = json!({
            "client_email": SERVICE_ACCOUNT_EMAIL,
            "private_key": RSA_KEY_PAIR.serialize_pem(),
            "token_uri": format!("{}/token", self.server.uri()),
        });
        let settings = GooglePlaySettings {
            package_name: "com.example.invoices".into(),
            product_ids: vec![PRODUCT_ID.into()],
            service_account: ServiceAccount::parse(key_file.to_string().as_bytes()).unwrap(),
            base_url: self.server.uri().parse().unwrap(),
        };
        let http_client = ApiClient::new(&self.server.uri()).http;
        Stores {
            app_store: None,
            google_play: Some(Arc::new(GooglePlay::new(http_client, settings))),
        }
    }

    pub fn set_subscription(&self, token: &str, subscription: &Value) {
        self.set_response(
            token,
            ResponseTemplate::new(200).set_body_json(subscription),
        );
    }

    pub fn set_response(&self, token: &str, response: ResponseTemplate) {
        let mut responses = self.responses_by_token.lock().unwrap();
        responses.insert(token.into(), response);
    }

    pub async fn list_acknowledgement_paths(&self) -> Vec<String> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .map(|request| request.url.path().to_owned())
            .filter(|request_path| request_path.ends_with(":acknowledge"))
            .collect()
    }
}
