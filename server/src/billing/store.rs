//! The interface to the App Store and Google Play.

use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum StoreName {
    AppStore,
    GooglePlay,
}

/// The state of one subscription, as its store reports it.
#[derive(Debug, Clone)]
pub struct Purchase {
    /// Apple's original transaction id or Google's purchase token.
    pub key: String,
    /// The key of the purchase that this one supersedes.
    pub previous_key: Option<String>,
    pub product_id: String,
    /// The workspace id that the app gave the store when the purchase began.
    pub account_token: Option<Uuid>,
    /// False when the purchase is refunded, revoked, paused or unpaid, whatever `expires_at` is.
    pub grants_access: bool,
    pub needs_acknowledgement: bool,
    pub expires_at: DateTime<Utc>,
    pub grace_period_ends_at: Option<DateTime<Utc>>,
    /// Reports of one purchase are ordered by `(period_started_at, reported_at)`.
    pub period_started_at: DateTime<Utc>,
    pub reported_at: DateTime<Utc>,
}

#[derive(Debug, thiserror::Error)]
pub enum StoreError {
    #[error("invalid receipt: {0}")]
    InvalidReceipt(String),
    #[error("store request failed")]
    Unreachable(#[from] anyhow::Error),
}

impl From<StoreError> for ApiError {
    fn from(error: StoreError) -> Self {
        match error {
            StoreError::InvalidReceipt(_) => {
                Self::new(ErrorCode::InvalidReceipt, error.to_string())
            }
            StoreError::Unreachable(_) => Self::unavailable(error),
        }
    }
}

#[async_trait]
pub trait Store: Send + Sync {
    async fn verify_receipt(&self, receipt: &str) -> Result<Purchase, StoreError>;

    /// Returns `None` for a genuine notification that does not concern a known subscription product.
    fn verify_notification(&self, _signed_payload: &str) -> Result<Option<Purchase>, StoreError> {
        Err(StoreError::InvalidReceipt(
            "the store sends no notifications".into(),
        ))
    }

    /// Confirms delivery of a purchase whose `needs_acknowledgement` is set.
    async fn acknowledge_purchase(&self, _purchase: &Purchase) -> anyhow::Result<()> {
        Ok(())
    }
}

/// The configured stores. `None` switches that store's billing off.
#[derive(Clone, Default)]
pub struct Stores {
    pub app_store: Option<Arc<dyn Store>>,
    pub google_play: Option<Arc<dyn Store>>,
}

impl Stores {
    pub fn get(&self, name: StoreName) -> ApiResult<&dyn Store> {
        let store = match name {
            StoreName::AppStore => self.app_store.as_deref(),
            StoreName::GooglePlay => self.google_play.as_deref(),
        };
        store.ok_or_else(|| {
            ApiError::new(
                ErrorCode::ProviderUnavailable,
                "Purchases from this store are not set up.",
            )
        })
    }
}
