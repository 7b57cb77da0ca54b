//! Creates the production identity providers from the environment.

use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use jsonwebtoken::EncodingKey;

use super::{
    AppleSignIn, AppleSignInSettings, GoogleSignIn, GoogleSignInSettings, IdentityProvider,
    IdentityProviders,
};
use crate::config::Variables;
use crate::http::build_http_client;

const APPLE_BASE_URL: &str = "https://appleid.apple.com";
const GOOGLE_KEY_SET_URL: &str = "https://www.googleapis.com/oauth2/v3/certs";

impl IdentityProviders {
    /// A provider is off unless its client id is set.
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            apple: create_apple(variables)?,
            google: create_google(variables)?,
        })
    }
}

fn create_apple(variables: &Variables) -> anyhow::Result<Option<Arc<dyn IdentityProvider>>> {
    let Some(client_id) = variables.get_optional("APPLE_CLIENT_ID")? else {
        return Ok(None);
    };
    let settings = AppleSignInSettings {
        client_id,
        team_id: variables.get_required("APPLE_TEAM_ID")?,
        key_id: variables.get_required("APPLE_KEY_ID")?,
        private_key: read_private_key(variables.get_required("APPLE_PRIVATE_KEY_FILE")?)
            .context("APPLE_PRIVATE_KEY_FILE is not a readable .p8 key")?,
        base_url: APPLE_BASE_URL.parse()?,
    };
    let provider = AppleSignIn::new(build_http_client()?, settings)
        .context("APPLE_PRIVATE_KEY_FILE is not a P-256 key")?;
    Ok(Some(Arc::new(provider)))
}

fn read_private_key(path: PathBuf) -> anyhow::Result<EncodingKey> {
    Ok(EncodingKey::from_ec_pem(&std::fs::read(path)?)?)
}

fn create_google(variables: &Variables) -> anyhow::Result<Option<Arc<dyn IdentityProvider>>> {
    let client_ids = variables.get_list("GOOGLE_CLIENT_IDS")?;
    if client_ids.is_empty() {
        return Ok(None);
    }
    let settings = GoogleSignInSettings {
        client_ids,
        key_set_url: GOOGLE_KEY_SET_URL.parse()?,
    };
    Ok(Some(Arc::new(GoogleSignIn::new(
        build_http_client()?,
        settings,
    ))))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn providers_are_off_by_default() {
        let providers = IdentityProviders::from_variables(&Variables::default()).unwrap();
        assert!(providers.apple.is_none() && providers.google.is_none());
    }

    #[test]
    fn incomplete_apple_settings_name_the_missing_variable() {
        let mut variables = Variables::default();
        variables.set("APPLE_CLIENT_ID", "com.example.invoices");
        let error = IdentityProviders::from_variables(&variables).err().unwrap();
        assert_eq!(error.to_string(), "APPLE_TEAM_ID is not set");
    }
}
