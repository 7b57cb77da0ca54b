//! A provider's public signing keys (JWKS), fetched on demand and cached.

use std::time::{Duration, Instant};

use anyhow::{Context, anyhow};
use jsonwebtoken::jwk::{Jwk, JwkSet};
use tokio::sync::Mutex;
use url::Url;

use super::IdentityError;

/// Bounds how long a key that the provider has withdrawn is still accepted.
const MAX_CACHE_AGE: Duration = Duration::from_secs(60 * 60);
/// Keeps tokens with unknown key ids from causing one request each.
const MIN_FETCH_INTERVAL: Duration = Duration::from_secs(10);

pub struct KeySet {
    http_client: reqwest::Client,
    url: Url,
    cache: Mutex<Cache>,
}

#[derive(Default)]
struct Cache {
    fetched: Option<(Instant, JwkSet)>,
    last_attempt_at: Option<Instant>,
}

impl Cache {
    fn get_current_keys(&self) -> Option<&JwkSet> {
        let (fetched_at, keys) = self.fetched.as_ref()?;
        (fetched_at.elapsed() < MAX_CACHE_AGE).then_some(keys)
    }

    fn should_fetch(&self, key_id: &str) -> bool {
        let has_key = self
            .get_current_keys()
            .is_some_and(|keys| keys.find(key_id).is_some());
        let is_throttled = self
            .last_attempt_at
            .is_some_and(|attempt_at| attempt_at.elapsed() < MIN_FETCH_INTERVAL);
        !has_key && !is_throttled
    }
}

impl KeySet {
    pub fn new(http_client: reqwest::Client, url: Url) -> Self {
        Self {
            http_client,
            url,
            cache: Mutex::default(),
        }
    }

    pub async fn find_key(&self, key_id: &str) -> Result<Jwk, IdentityError> {
        let mut cache = self.cache.lock().await;
        if cache.should_fetch(key_id) {
            let result = self.fetch_keys().await;
            cache.last_attempt_at = Some(Instant::now());
            let keys = result.with_context(|| format!("failed to fetch {}", self.url))?;
            cache.fetched = Some((Instant::now(), keys));
        }
        cache
            .get_current_keys()
            .ok_or_else(|| anyhow!("the last fetch of {} failed", self.url))?
            .find(key_id)
            .cloned()
            .ok_or_else(|| IdentityError::InvalidToken("unknown kid".into()))
    }

    async fn fetch_keys(&self) -> reqwest::Result<JwkSet> {
        let response = self.http_client.get(self.url.clone()).send().await?;
        response.error_for_status()?.json().await
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_cache(age: Duration) -> Cache {
        let keys =
            serde_json::json!({"keys": [{"kty": "RSA", "kid": "known", "n": "AQAB", "e": "AQAB"}]});
        let fetched_at = Instant::now() - age;
        Cache {
            fetched: Some((fetched_at, serde_json::from_value(keys).unwrap())),
            last_attempt_at: Some(fetched_at),
        }
    }

    #[test]
    fn unknown_key_id_is_fetched_after_the_minimum_interval() {
        assert!(build_cache(MIN_FETCH_INTERVAL).should_fetch("rotated"));
    }

    #[test]
    fn known_key_id_is_served_from_the_cache() {
        assert!(!build_cache(MIN_FETCH_INTERVAL).should_fetch("known"));
    }

    #[test]
    fn known_key_id_is_fetched_again_after_the_maximum_age() {
        assert!(build_cache(MAX_CACHE_AGE).should_fetch("known"));
    }
}
