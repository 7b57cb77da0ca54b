//! The client for requests to identity providers and stores.

use std::time::Duration;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

pub fn build_http_client() -> reqwest::Result<reqwest::Client> {
    reqwest::Client::builder()
        .https_only(true)
        .timeout(REQUEST_TIMEOUT)
        .build()
}
