//! Verification and acknowledgement of subscriptions through the Google Play Developer API.

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use chrono::{DateTime, Utc};
use reqwest::{RequestBuilder, Response, StatusCode};
use serde::Deserialize;
use serde_json::json;
use url::Url;

use super::{Purchase, ServiceAccount, Store, StoreError};

const STATES_WITH_ACCESS: [&str; 3] = [
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    // Auto-renewal is off, and the paid period runs until its expiry time.
    "SUBSCRIPTION_STATE_CANCELED",
];
const ACKNOWLEDGEMENT_PENDING: &str = "ACKNOWLEDGEMENT_STATE_PENDING";
const INVALID_TOKEN_STATUSES: [StatusCode; 3] = [
    StatusCode::BAD_REQUEST,
    StatusCode::NOT_FOUND,
    StatusCode::GONE,
];

pub struct GooglePlaySettings {
    pub package_name: String,
    pub product_ids: Vec<String>,
    pub service_account: ServiceAccount,
    pub base_url: Url,
}

pub struct GooglePlay {
    http_client: reqwest::Client,
    settings: GooglePlaySettings,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Subscription {
    subscription_state: String,
    #[serde(default)]
    acknowledgement_state: String,
    #[serde(default)]
    line_items: Vec<SubscriptionLineItem>,
    linked_purchase_token: Option<String>,
    #[serde(default)]
    external_account_identifiers: AccountIdentifiers,
    #[serde(default)]
    out_of_app_purchase_context: OutOfAppPurchaseContext,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionLineItem {
    product_id: String,
    /// Absent while the first payment is pending.
    expiry_time: Option<DateTime<Utc>>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountIdentifiers {
    obfuscated_external_account_id: Option<String>,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct OutOfAppPurchaseContext {
    expired_purchase_token: Option<String>,
}

impl GooglePlay {
    pub fn new(http_client: reqwest::Client, settings: GooglePlaySettings) -> Self {
        Self {
            http_client,
            settings,
        }
    }

    /// Appends `segments`, each percent-encoded, to the app's `purchases` resource.
    fn build_url(&self, segments: &[&str]) -> anyhow::Result<Url> {
        let mut url = self.settings.base_url.clone();
        url.path_segments_mut()
            .map_err(|()| anyhow!("base_url cannot have a path"))?
            .extend(["androidpublisher", "v3", "applications"])
            .extend([&self.settings.package_name, "purchases"])
            .extend(segments);
        Ok(url)
    }

    async fn send_request(&self, request: RequestBuilder) -> anyhow::Result<Response> {
        let service_account = &self.settings.service_account;
        let access_token = service_account.get_access_token(&self.http_client).await?;
        let response = request.bearer_auth(access_token).send().await;
        Ok(response.map_err(redact_purchase_token)?)
    }

    fn convert_subscription(&self, key: &str, subscription: Subscription) -> Option<Purchase> {
        let line_item = subscription
            .line_items
            .into_iter()
            .filter(|item| self.settings.product_ids.contains(&item.product_id))
            .max_by_key(|item| item.expiry_time)?;
        let grants_access = STATES_WITH_ACCESS.contains(&subscription.subscription_state.as_str());
        let now = Utc::now();
        Some(Purchase {
            key: key.to_owned(),
            previous_key: subscription.linked_purchase_token.or(subscription
                .out_of_app_purchase_context
                .expired_purchase_token),
            product_id: line_item.product_id,
            account_token: subscription
                .external_account_identifiers
                .obfuscated_external_account_id
                .and_then(|account_id| account_id.parse().ok()),
            grants_access,
            needs_acknowledgement: grants_access
                && subscription.acknowledgement_state == ACKNOWLEDGEMENT_PENDING,
            expires_at: line_item.expiry_time.unwrap_or(now),
            grace_period_ends_at: None,
            // The API always answers with the current period.
            period_started_at: now,
            reported_at: now,
        })
    }
}

#[async_trait]
impl Store for GooglePlay {
    async fn verify_receipt(&self, receipt: &str) -> Result<Purchase, StoreError> {
        // URL encoding drops tabs and line breaks, which would give one purchase several keys.
        if !receipt.bytes().all(|byte| byte.is_ascii_graphic()) {
            return Err(StoreError::InvalidReceipt(
                "the purchase token is not printable ASCII".into(),
            ));
        }
        let url = self.build_url(&["subscriptionsv2", "tokens", receipt])?;
        let response = self.send_request(self.http_client.get(url)).await?;
        if INVALID_TOKEN_STATUSES.contains(&response.status()) {
            let reason = format!("Google Play answered {}", response.status());
            return Err(StoreError::InvalidReceipt(reason));
        }
        let subscription = async { response.error_for_status()?.json().await }
            .await
            .map_err(redact_purchase_token)
            .context("failed to read the subscription")?;
        self.convert_subscription(receipt, subscription)
            .ok_or_else(|| StoreError::InvalidReceipt("unknown subscription product".into()))
    }

    async fn acknowledge_purchase(&self, purchase: &Purchase) -> anyhow::Result<()> {
        let action = format!("{}:acknowledge", purchase.key);
        let url = self.build_url(&["subscriptions", &purchase.product_id, "tokens", &action])?;
        let request = self.http_client.post(url).json(&json!({}));
        let response = self.send_request(request).await?;
        response.error_for_status().map_err(redact_purchase_token)?;
        Ok(())
    }
}

/// Errors are logged, and a request's URL contains the purchase token.
fn redact_purchase_token(error: reqwest::Error) -> reqwest::Error {
    error.without_url()
}
