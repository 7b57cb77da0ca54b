//! Support code for the API tests, the fault tests and the benchmark. Each uses a part of it.
#![allow(dead_code, unused_imports)]

mod app;
pub mod app_store_signer;
mod archive;
mod client;
mod database;
mod database_server;
mod deployment;
mod fake_parser;
pub mod identity_server;
mod mailbox;
pub mod play_server;
pub mod seaweedfs;
mod smtp;
mod socket;
mod text_pdf;
mod workspaces;

use std::time::{Duration, Instant};

use serde_json::Value;

pub use app::*;
pub use archive::*;
pub use client::*;
pub use database::*;
pub use deployment::*;
pub use fake_parser::*;
pub use mailbox::*;
pub use smtp::*;
pub use socket::*;
pub use text_pdf::*;

pub const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `check` until it returns a value.
pub async fn wait_until<T>(description: &str, mut check: impl AsyncFnMut() -> Option<T>) -> T {
    let deadline = Instant::now() + WAIT_TIMEOUT;
    loop {
        if let Some(value) = check().await {
            return value;
        }
        assert!(
            Instant::now() < deadline,
            "timed out waiting until {description}"
        );
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

/// Returns `object` with the keys of `changes` replaced.
pub fn merge_objects(mut object: Value, changes: Value) -> Value {
    for (key, value) in changes.as_object().unwrap() {
        object[key] = value.clone();
    }
    object
}
