//! Runs one apalis worker per queue.

use std::sync::Arc;
use std::time::{Duration, SystemTime};

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use super::queue::push_task;
use super::{Envelope, Queue};
use crate::state::AppState;

const TEXT_CONCURRENCY: usize = 4;
const BACKGROUND_CONCURRENCY: usize = 2;
/// Polling finds delayed jobs and covers lost notifications.
const POLL_INTERVAL: Duration = Duration::from_millis(250);
/// The jobs of a killed worker return to the queue after `MISSED_HEARTBEAT_LIMIT` intervals.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEAT_LIMIT: usize = 4;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const MAX_FAILURE_COUNT: u32 = 30;

pub async fn run_queues(state: Arc<AppState>, shutdown: CancellationToken) {
    // The extra job loads its file while the others use the OCR processes.
    let ocr_concurrency = state.config.ocr_process_count.get() + 1;
    let queues = [
        (Queue::Text, TEXT_CONCURRENCY),
        (Queue::ShortScan, ocr_concurrency),
        (Queue::LongScan, ocr_concurrency),
        (Queue::Background, BACKGROUND_CONCURRENCY),
    ];
    // A worker queries its queue whenever its task wakes, so workers that shared a task would keep
    // each other querying without pause.
    let mut workers = JoinSet::new();
    for (queue, concurrency) in queues {
        workers.spawn(supervise_worker(
            state.clone(),
            queue,
            concurrency,
            shutdown.clone(),
        ));
    }
    workers.join_all().await;
}

/// A database error ends an apalis worker, so this function starts another until `shutdown`.
async fn supervise_worker(
    state: Arc<AppState>,
    queue: Queue,
    concurrency: usize,
    shutdown: CancellationToken,
) {
    while !shutdown.is_cancelled() {
        if let Err(error) = run_worker(state.clone(), queue, concurrency, shutdown.clone()).await {
            tracing::error!(queue = queue.get_name(), %error, "job worker stopped");
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(RESTART_DELAY))
            .await;
    }
}

async fn run_worker(
    state: Arc<AppState>,
    queue: Queue,
    concurrency: usize,
    shutdown: CancellationToken,
) -> Result<(), WorkerError> {
    // A larger batch would hold jobs back from other workers.
    let config = Config::default()
        .queue(queue.get_name())
        .batch_size(1)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEAT_LIMIT);
    let storage = PostgresStorage::<Envelope>::new(&state.database).with_config(config);
    // apalis never requeues the jobs of a worker whose name is in use again.
    WorkerBuilder::new(format!("{}-{}", queue.get_name(), Uuid::new_v4()))
        .backend(storage.with_pubsub().poll_with_interval(POLL_INTERVAL))
        .concurrency(concurrency)
        .data(state)
        .build(handle_job)
        .run_until(async move {
            shutdown.cancelled().await;
            Ok::<_, WorkerError>(())
        })
        .await
}

async fn handle_job(envelope: Envelope, state: Data<Arc<AppState>>) -> Result<(), BoxDynError> {
    // A separate task keeps the worker's heartbeat running, and contains a panic.
    let (job, job_state) = (envelope.job.clone(), Arc::clone(&state));
    let error = match tokio::spawn(async move { job.run(&job_state).await }).await {
        Ok(Ok(())) => return Ok(()),
        Ok(Err(error)) => error.to_string(),
        Err(panic) => panic.to_string(),
    };
    tracing::error!(job = ?envelope.job, failure_count = envelope.failure_count + 1, error, "job failed");
    schedule_retry(&state, envelope).await
}

/// apalis retries a failed job at once, so a delayed retry is a new job.
async fn schedule_retry(state: &AppState, mut envelope: Envelope) -> Result<(), BoxDynError> {
    let delay = Duration::from_secs(1 << envelope.failure_count)
        .min(envelope.job.get_queue().get_max_retry_delay());
    envelope.failure_count += 1;
    if envelope.failure_count < MAX_FAILURE_COUNT {
        let mut connection = state.database.acquire().await?;
        push_task(&mut connection, envelope, SystemTime::now() + delay, 0).await?;
    }
    Ok(())
}
