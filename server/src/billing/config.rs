//! Creates the production store clients from the environment.

use std::path::PathBuf;
use std::sync::Arc;

use anyhow::{Context, ensure};

use super::{
    AppStore, AppStoreSettings, GooglePlay, GooglePlaySettings, ServiceAccount, Store, Stores,
};
use crate::config::Variables;
use crate::http::build_http_client;

const APPLE_ROOT_CERTIFICATE: &[u8] = include_bytes!("AppleRootCA-G3.cer");
const GOOGLE_PLAY_BASE_URL: &str = "https://androidpublisher.googleapis.com";

impl Stores {
    /// A store is off unless the app's identifier in it is set.
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            app_store: create_app_store(variables)?,
            google_play: create_google_play(variables)?,
        })
    }
}

fn create_app_store(variables: &Variables) -> anyhow::Result<Option<Arc<dyn Store>>> {
    let Some(bundle_id) = variables.get_optional("APP_STORE_BUNDLE_ID")? else {
        return Ok(None);
    };
    let settings = AppStoreSettings {
        bundle_id,
        app_id: variables.get_required("APP_STORE_APP_ID")?,
        product_ids: get_product_ids(variables)?,
        root_certificate: APPLE_ROOT_CERTIFICATE.to_vec(),
    };
    Ok(Some(Arc::new(AppStore::new(settings)?)))
}

fn create_google_play(variables: &Variables) -> anyhow::Result<Option<Arc<dyn Store>>> {
    let Some(package_name) = variables.get_optional("GOOGLE_PLAY_PACKAGE_NAME")? else {
        return Ok(None);
    };
    let settings = GooglePlaySettings {
        package_name,
        product_ids: get_product_ids(variables)?,
        service_account: read_service_account(variables.get_required("GOOGLE_PLAY_KEY_FILE")?)
            .context("GOOGLE_PLAY_KEY_FILE is not a readable service account key")?,
        base_url: GOOGLE_PLAY_BASE_URL.parse()?,
    };
    Ok(Some(Arc::new(GooglePlay::new(
        build_http_client()?,
        settings,
    ))))
}

fn read_service_account(path: PathBuf) -> anyhow::Result<ServiceAccount> {
    ServiceAccount::parse(&std::fs::read(path)?)
}

fn get_product_ids(variables: &Variables) -> anyhow::Result<Vec<String>> {
    let product_ids = variables.get_list("SUBSCRIPTION_PRODUCT_IDS")?;
    ensure!(
        !product_ids.is_empty(),
        "SUBSCRIPTION_PRODUCT_IDS is not set"
    );
    Ok(product_ids)
}

#[cfg(test)]
mod tests {
    use sha2::{Digest, Sha256};

    use super::*;

    #[test]
    fn stores_are_off_by_default() {
        let stores = Stores::from_variables(&Variables::default()).unwrap();
        assert!(stores.app_store.is_none() && stores.google_play.is_none());
    }

    #[test]
    fn store_without_products_names_the_missing_variable() {
        let mut variables = Variables::default();
        variables.set("GOOGLE_PLAY_PACKAGE_NAME", "com.example.invoices");
        let error = Stores::from_variables(&variables).err().unwrap();
        assert_eq!(error.to_string(), "SUBSCRIPTION_PRODUCT_IDS is not set");
    }

    #[test]
    fn bundled_root_certificate_has_apples_published_fingerprint() {
        assert_eq!(
            hex::encode(Sha256::digest(APPLE_ROOT_CERTIFICATE)),
            "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
        );
    }
}
