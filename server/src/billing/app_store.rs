//! Offline verification of App Store signed transactions and server notifications.

use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::models::jws_transaction_decoded_payload::JWSTransactionDecodedPayload;
use app_store_server_library::signed_data_verifier::{SignedDataVerifier, SignedDataVerifierError};
use async_trait::async_trait;

use super::{Purchase, Store, StoreError};

pub struct AppStoreSettings {
    pub bundle_id: String,
    /// The app's numeric id in App Store Connect.
    pub app_id: i64,
    pub product_ids: Vec<String>,
    /// The DER certificate that every signature must chain to.
    pub root_certificate: Vec<u8>,
}

pub struct AppStore {
    production_verifier: SignedDataVerifier,
    /// App Review buys in the sandbox with the production app.
    sandbox_verifier: SignedDataVerifier,
    product_ids: Vec<String>,
}

impl AppStore {
    pub fn new(settings: AppStoreSettings) -> anyhow::Result<Self> {
        let create_verifier = |environment| {
            let enable_online_checks = false;
            SignedDataVerifier::new(
                vec![settings.root_certificate.clone()],
                environment,
                settings.bundle_id.clone(),
                Some(settings.app_id),
                enable_online_checks,
            )
        };
        Ok(Self {
            production_verifier: create_verifier(Environment::Production)?,
            sandbox_verifier: create_verifier(Environment::Sandbox)?,
            product_ids: settings.product_ids,
        })
    }

    /// The environment is never taken from the payload: two of its values skip the signature check.
    fn verify_in_either_environment<T>(
        &self,
        verify: impl Fn(&SignedDataVerifier) -> Result<T, SignedDataVerifierError>,
    ) -> Result<T, StoreError> {
        verify(&self.production_verifier)
            .or_else(|_| verify(&self.sandbox_verifier))
            .map_err(|error| StoreError::InvalidReceipt(error.to_string()))
    }

    /// Returns `None` for a genuine transaction that is not a subscription in `product_ids`.
    fn verify_transaction(&self, signed_transaction: &str) -> Result<Option<Purchase>, StoreError> {
        let transaction = self.verify_in_either_environment(|verifier| {
            verifier.verify_and_decode_signed_transaction(signed_transaction)
        })?;
        Ok(convert_transaction(transaction)
            .filter(|purchase| self.product_ids.contains(&purchase.product_id)))
    }
}

#[async_trait]
impl Store for AppStore {
    async fn verify_receipt(&self, receipt: &str) -> Result<Purchase, StoreError> {
        self.verify_transaction(receipt)?
            .ok_or_else(|| StoreError::InvalidReceipt("unknown subscription product".into()))
    }

    /// Every notification type carries the subscription's current state, so the type is not read.
    fn verify_notification(&self, signed_payload: &str) -> Result<Option<Purchase>, StoreError> {
        let notification = self.verify_in_either_environment(|verifier| {
            verifier.verify_and_decode_notification(signed_payload)
        })?;
        let Some(data) = notification.data else {
            return Ok(None);
        };
        let Some(signed_transaction) = data.signed_transaction_info else {
            return Ok(None);
        };
        let grace_period_ends_at = match data.signed_renewal_info {
            Some(signed_renewal) => {
                self.verify_in_either_environment(|verifier| {
                    verifier.verify_and_decode_renewal_info(&signed_renewal)
                })?
                .grace_period_expires_date
            }
            None => None,
        };
        let purchase = self.verify_transaction(&signed_transaction)?;
        Ok(purchase.map(|purchase| Purchase {
            grace_period_ends_at,
            ..purchase
        }))
    }
}

fn convert_transaction(transaction: JWSTransactionDecodedPayload) -> Option<Purchase> {
    Some(Purchase {
        key: transaction.original_transaction_id?,
        previous_key: None,
        product_id: transaction.product_id?,
        account_token: transaction.app_account_token,
        grants_access: transaction.revocation_date.is_none(),
        needs_acknowledgement: false,
        expires_at: transaction.expires_date?,
        grace_period_ends_at: None,
        period_started_at: transaction.purchase_date?,
        reported_at: transaction.signed_date?,
    })
}
