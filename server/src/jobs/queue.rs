//! Writes to apalis's tables.

use std::time::{Duration, SystemTime};

use anyhow::Context;
use apalis::prelude::TaskBuilder;
use apalis_postgres::{PostgresStorage, queries};
use sqlx::{PgConnection, PgPool};

use super::{Envelope, Job};
use crate::error::{ApiError, ApiResult};

/// apalis notifies workers only if a job is due by the start of the enqueuing transaction.
const BACKDATE_INTERVAL: Duration = Duration::from_secs(60);
const TOP_PRIORITY: usize = 1000;

pub async fn migrate(database: &PgPool) -> anyhow::Result<()> {
    PostgresStorage::setup(database)
        .await
        .context("cannot migrate the job queue")
}

/// Adds `job` when `transaction` commits.
pub async fn enqueue(transaction: &mut PgConnection, job: Job) -> ApiResult<()> {
    enqueue_with_backlog(transaction, job, 0).await
}

/// Adds `job` with a priority that falls with `backlog_count`, the number of jobs that the same
/// workspace already has waiting, so that workspaces are served round-robin.
pub async fn enqueue_with_backlog(
    transaction: &mut PgConnection,
    job: Job,
    backlog_count: usize,
) -> ApiResult<()> {
    let envelope = Envelope {
        job,
        failure_count: 0,
    };
    push_task(
        transaction,
        envelope,
        SystemTime::now() - BACKDATE_INTERVAL,
        backlog_count,
    )
    .await
}

pub(super) async fn push_task(
    transaction: &mut PgConnection,
    envelope: Envelope,
    run_at: SystemTime,
    backlog_count: usize,
) -> ApiResult<()> {
    let payload = serde_json::to_vec(&envelope).context("cannot serialize the job")?;
    let task = TaskBuilder::new(payload)
        .run_at_time(run_at)
        .priority(TOP_PRIORITY.saturating_sub(backlog_count));
    let queue_name = envelope.job.get_queue().get_name();
    queries::push_tasks(transaction, queue_name, vec![task.build()])
        .await
        .map_err(ApiError::unavailable)
}

/// Deletes finished jobs, and the records of workers that have stopped.
pub async fn delete_finished_jobs(database: &PgPool) -> ApiResult<()> {
    // These queries are unchecked, because apalis creates its tables outside of migrations/.
    sqlx::query("DELETE FROM apalis.jobs WHERE status IN ('Done', 'Killed')")
        .execute(database)
        .await?;
    sqlx::query(
        "DELETE FROM apalis.workers
         WHERE last_seen < now() - interval '1 day'
           AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)",
    )
    .execute(database)
    .await?;
    Ok(())
}
