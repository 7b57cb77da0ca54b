//! Users who upload continuously and retry as the app does, and the checks of what they leave.

use std::collections::BTreeSet;
use std::time::{Duration, Instant};

use futures_util::{StreamExt, stream};
use reqwest::multipart::{Form, Part};
use tokio::task::JoinSet;
use tokio::time::sleep;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::support::*;

const USER_COUNT: usize = 8;
/// Stays within the paid plan's quota.
const MAX_UPLOADS_PER_USER: usize = 500;
/// One file in this many is damaged, so that refunds happen as well.
const DAMAGED_FILE_INTERVAL: usize = 5;
const CHUNK_BYTES: usize = 256;
const CHUNK_DELAY: Duration = Duration::from_millis(20);
const RETRY_DELAY: Duration = Duration::from_millis(100);

pub struct Load {
    uploaders: JoinSet<UploadLog>,
    stop: CancellationToken,
}

#[derive(Default)]
struct UploadLog {
    invoice_ids: Vec<Uuid>,
    damaged_file_count: i64,
    failed_request_count: usize,
}

#[derive(Debug)]
pub struct Report {
    pub upload_count: usize,
    pub failed_request_count: usize,
    pub repeated_parse_count: i64,
}

impl Load {
    pub async fn start(deployment: &Deployment) -> Self {
        let mut load = Self {
            uploaders: JoinSet::new(),
            stop: CancellationToken::new(),
        };
        for _ in 0..USER_COUNT {
            load.uploaders.spawn(upload_until_stopped(
                deployment.create_paid_user().await,
                load.stop.clone(),
            ));
        }
        load
    }

    /// Call it when the faults have ended. Each wait is limited to one minute.
    pub async fn finish_and_verify(self, deployment: &Deployment) -> Report {
        let recovered_at = Instant::now();
        self.stop.cancel();
        let logs = self.uploaders.join_all().await;
        let database = &deployment.database;
        database
            .wait_for_row_count("invoices WHERE status IN ('queued', 'extracting')", 0)
            .await;
        let report = Report {
            upload_count: logs.iter().map(|log| log.invoice_ids.len()).sum(),
            failed_request_count: logs.iter().map(|log| log.failed_request_count).sum(),
            repeated_parse_count: database
                .count_rows("invoices WHERE parse_attempt_count > 1")
                .await,
        };
        println!("{report:?}, all final after {:.0?}", recovered_at.elapsed());

        let accepted_ids: BTreeSet<Uuid> = logs
            .iter()
            .flat_map(|log| log.invoice_ids.clone())
            .collect();
        assert_eq!(accepted_ids.len(), report.upload_count);
        verify_results(
            database,
            &accepted_ids,
            logs.iter().map(|log| log.damaged_file_count).sum(),
        )
        .await;
        verify_usage(database).await;
        verify_files(deployment, &accepted_ids).await;
        report
    }
}

async fn upload_until_stopped(user: TestUser, stop: CancellationToken) -> UploadLog {
    let mut log = UploadLog::default();
    for number in (1..=MAX_UPLOADS_PER_USER).take_while(|_| !stop.is_cancelled()) {
        let mut content = build_invoice_pdf(number);
        if number % DAMAGED_FILE_INTERVAL == 0 {
            content = format!("%PDF-1.7\n{number}").into_bytes();
            log.damaged_file_count += 1;
        }
        let response = loop {
            match try_send_request(
                user.build_upload(build_slow_form(&user, &content), &number.to_string()),
            )
            .await
            {
                Ok(response) if response.status != 503 => break response,
                _ => log.failed_request_count += 1,
            }
            sleep(RETRY_DELAY).await;
        };
        let expected_status = if response.status == 200 { 200 } else { 201 };
        log.invoice_ids
            .push(get_id(&response.expect_status(expected_status)));
    }
    log
}

/// Sends the file in delayed chunks, so that faults also occur in the middle of a request.
fn build_slow_form(user: &TestUser, content: &[u8]) -> Form {
    let chunks: Vec<Vec<u8>> = content.chunks(CHUNK_BYTES).map(Vec::from).collect();
    let body = stream::iter(chunks).then(async |chunk| {
        sleep(CHUNK_DELAY).await;
        std::io::Result::Ok(chunk)
    });
    let file = Part::stream(reqwest::Body::wrap_stream(body)).file_name("invoice.pdf");
    Form::new()
        .text("workspaceId", user.workspace_id.to_string())
        .part("file", file)
}

/// Every accepted upload is one invoice, whose result was stored once.
async fn verify_results(
    database: &TestDatabase,
    accepted_ids: &BTreeSet<Uuid>,
    damaged_file_count: i64,
) {
    let stored_ids: Vec<Uuid> = sqlx::query_scalar("SELECT id FROM invoices")
        .fetch_all(&database.pool)
        .await
        .unwrap();
    assert_eq!(&BTreeSet::from_iter(stored_ids), accepted_ids);
    assert_eq!(database.count_rows("invoices WHERE version <> 2").await, 0);
    assert_eq!(
        database
            .count_rows("invoices WHERE status = 'failed'")
            .await,
        damaged_file_count
    );
}

async fn verify_usage(database: &TestDatabase) {
    let miscounted_workspaces = "workspaces WHERE
        (SELECT coalesce(sum(parses_used), 0) FROM usage_counters WHERE workspace_id = workspaces.id)
        <> (SELECT count(*) FROM invoices WHERE workspace_id = workspaces.id AND status <> 'failed')";
    assert_eq!(database.count_rows(miscounted_workspaces).await, 0);
}

async fn verify_files(deployment: &Deployment, accepted_ids: &BTreeSet<Uuid>) {
    deployment
        .database
        .execute_sql("UPDATE file_deletions SET due_at = now()")
        .await;
    deployment
        .database
        .wait_for_row_count("file_deletions", 0)
        .await;
    let root = deployment.storage_directory.path();
    let expected_paths = accepted_ids
        .iter()
        .map(|id| root.join(format!("invoices/{id}/original.pdf")));
    assert_eq!(
        BTreeSet::from_iter(list_files(root)),
        BTreeSet::from_iter(expected_paths)
    );
}
