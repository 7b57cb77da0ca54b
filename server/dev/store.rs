//! A stand-in for the App Store and Google Play.

use std::sync::Arc;

use async_trait::async_trait;
use chrono::{TimeDelta, Utc};
use tallyfold_server::billing::{Purchase, Store, StoreError, Stores};
use uuid::Uuid;

const RECEIPT_PREFIX: &str = "dev-receipt";
const SUBSCRIPTION_PERIOD: TimeDelta = TimeDelta::days(30);

/// Grants a subscription for the receipt `dev-receipt:WORKSPACE_ID`. Any other receipt that starts
/// with `dev-receipt` is a new purchase for the requesting workspace.
struct FakeStore;

pub fn create_stores() -> Stores {
    Stores {
        app_store: Some(Arc::new(FakeStore)),
        google_play: Some(Arc::new(FakeStore)),
    }
}

#[async_trait]
impl Store for FakeStore {
    async fn verify_receipt(&self, receipt: &str) -> Result<Purchase, StoreError> {
        let suffix = receipt
            .strip_prefix(RECEIPT_PREFIX)
            .ok_or_else(|| StoreError::InvalidReceipt(format!("expected {RECEIPT_PREFIX}")))?;
        let account_token: Option<Uuid> = suffix.trim_start_matches(':').parse().ok();
        let now = Utc::now();
        Ok(Purchase {
            key: format!(
                "{RECEIPT_PREFIX}:{}",
                account_token.unwrap_or_else(Uuid::new_v4)
            ),
            previous_key: None,
            product_id: "development".into(),
            account_token,
            grants_access: true,
            needs_acknowledgement: false,
            expires_at: now + SUBSCRIPTION_PERIOD,
            grace_period_ends_at: None,
            period_started_at: now,
            reported_at: now,
        })
    }
}
