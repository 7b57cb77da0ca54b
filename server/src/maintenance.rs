//! Periodic work on purged, expired and due records. Several workers can run it at the same time.

use std::time::Duration;

use crate::auth::{codes, sessions};
use crate::error::ApiResult;
use crate::invoices::{purge, upload_cancellation};
use crate::state::AppState;
use crate::storage::deletions;
use crate::{billing, identity, jobs, rate_limit};

const INTERVAL: Duration = Duration::from_secs(30);

pub async fn run_periodically(state: &AppState) {
    loop {
        if let Err(error) = run_once(state).await {
            tracing::error!(%error, "maintenance failed");
        }
        tokio::time::sleep(INTERVAL).await;
    }
}

/// Runs every step even if an earlier one fails, and returns the first error.
pub async fn run_once(state: &AppState) -> ApiResult<()> {
    let database = &state.database;
    let results = [
        purge::purge_deleted_invoices(database).await,
        purge::prune_tombstones(database).await,
        upload_cancellation::delete_expired_cancellations(database).await,
        codes::delete_expired_codes(database).await,
        sessions::delete_expired_sessions(database).await,
        rate_limit::delete_expired_windows(database).await,
        identity::delete_expired_nonces(database).await,
        identity::delete_abandoned_revocations(database).await,
        billing::enqueue_due_rechecks(database).await,
        billing::expire_plans(database).await,
        jobs::delete_finished_jobs(database).await,
        deletions::delete_due_files(state).await,
    ];
    results.into_iter().collect()
}
