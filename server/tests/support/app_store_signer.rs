//! Signs transactions and notifications as the App Store does, under a root that the test makes.

use std::sync::Arc;

use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256,
};
use serde_json::{Value, json};
use tallyfold_server::billing::{AppStore, AppStoreSettings, Stores};
use uuid::Uuid;

pub const PRODUCT_ID: &str = "com.example.invoices.monthly";
const BUNDLE_ID: &str = "com.example.invoices";
const APP_ID: i64 = 1_234_567_890;
const INTERMEDIATE_OID: [u64; 8] = [1, 2, 840, 113_635, 100, 6, 2, 1];
const LEAF_OID: [u64; 8] = [1, 2, 840, 113_635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [5, 0];

/// Returns the time `day_count` days from now, in milliseconds.
pub fn get_timestamp_in_days(day_count: i64) -> i64 {
    (Utc::now() + TimeDelta::days(day_count)).timestamp_millis()
}

/// Returns a transaction that began yesterday and expires in 29 days.
pub fn build_transaction(workspace_id: Uuid) -> Value {
    json!({
        "originalTransactionId": "2000000000000001",
        "bundleId": BUNDLE_ID,
        "productId": PRODUCT_ID,
        "environment": "Production",
        "appAccountToken": workspace_id,
        "purchaseDate": get_timestamp_in_days(-1),
        "expiresDate": get_timestamp_in_days(29),
        "signedDate": get_timestamp_in_days(-1),
    })
}

pub struct AppStoreSigner {
    /// DER certificates: leaf, intermediate, root.
    chain: [Vec<u8>; 3],
    leaf_key: EncodingKey,
}

fn build_certificate_params(name: &str, is_ca: IsCa, oid: Option<&[u64]>) -> CertificateParams {
    let mut params = CertificateParams::default();
    params.distinguished_name.push(DnType::CommonName, name);
    params.is_ca = is_ca;
    let extension = oid.map(|oid| CustomExtension::from_oid_content(oid, DER_NULL.to_vec()));
    params.custom_extensions.extend(extension);
    params
}

impl AppStoreSigner {
    pub fn generate() -> Self {
        let authority = IsCa::Ca(BasicConstraints::Unconstrained);
        let generate_key = || KeyPair::generate().unwrap();
        let root_params = build_certificate_params("Root", authority, None);
        let root = CertifiedIssuer::self_signed(root_params, generate_key()).unwrap();
        let params = build_certificate_params("Intermediate", authority, Some(&INTERMEDIATE_OID));
        let intermediate = CertifiedIssuer::signed_by(params, generate_key(), &root).unwrap();
        let leaf_key = KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap();
        let leaf = build_certificate_params("Leaf", IsCa::ExplicitNoCa, Some(&LEAF_OID))
            .signed_by(&leaf_key, &intermediate)
            .unwrap();
        Self {
            chain: [leaf.der(), intermediate.der(), root.der()].map(|der| der.to_vec()),
            leaf_key: EncodingKey::from_ec_der(leaf_key.serialized_der()),
        }
    }

    /// Returns the production verifier, trusting only this signer's root.
    pub fn create_stores(&self) -> Stores {
        let settings = AppStoreSettings {
            bundle_id: BUNDLE_ID.into(),
            app_id: APP_ID,
            product_ids: vec![PRODUCT_ID.into()],
            root_certificate: self.chain[2].clone(),
        };
        Stores {
            app_store: Some(Arc::new(AppStore::new(settings).unwrap())),
            google_play: None,
        }
    }

    pub fn sign_payload(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            self.chain
                .iter()
                .map(|der| BASE64_STANDARD.encode(der))
                .collect(),
        );
        jsonwebtoken::encode(&header, payload, &self.leaf_key).unwrap()
    }

    /// Returns the request body of a notification about `transaction`.
    pub fn build_notification(
        &self,
        notification_type: &str,
        transaction: &Value,
        grace_period_expires_date: Option<i64>,
    ) -> Value {
        let renewal = json!({
            "environment": "Production",
            "signedDate": transaction["signedDate"],
            "gracePeriodExpiresDate": grace_period_expires_date,
        });
        let notification = json!({
            "notificationType": notification_type,
            "notificationUUID": Uuid::new_v4(),
            "signedDate": transaction["signedDate"],
            "data": {
                "environment": "Production",
                "appAppleId": APP_ID,
                "bundleId": BUNDLE_ID,
                "signedTransactionInfo": self.sign_payload(transaction),
                "signedRenewalInfo": self.sign_payload(&renewal),
            },
        });
        json!({"signedPayload": self.sign_payload(&notification)})
    }
}
