//! Fault tests of the production binary with the real parser, on loopback. Those that run under load
//! take minutes, so they are ignored by default.

#[path = "../support/mod.rs"]
mod support;

mod load;

use std::path::Path;
use std::time::Duration;

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::json;
use tempfile::TempDir;
use tokio::time::sleep;

use load::Load;
use support::*;

const KILL_COUNT: usize = 50;
const DISCONNECT_COUNT: usize = 20;
const STORAGE_OUTAGE_COUNT: usize = 5;
const RANDOM_SEED: u64 = 1;

async fn sleep_randomly(random: &mut StdRng) {
    sleep(Duration::from_millis(random.random_range(300..1200))).await;
}

/// Replaces the link in one step.
fn set_link(link_path: &Path, target_path: &Path) {
    let temporary_path = link_path.with_extension("new");
    std::os::unix::fs::symlink(target_path, &temporary_path).unwrap();
    std::fs::rename(temporary_path, link_path).unwrap();
}

#[tokio::test(flavor = "multi_thread")]
#[ignore = "run with `npm run test:faults`"]
async fn killing_the_server_and_the_worker_loses_nothing() {
    let deployment = Deployment::create().await;
    let roles = ["all", "worker"];
    let mut processes = [
        deployment.start_process(roles[0]).await,
        deployment.start_process(roles[1]).await,
    ];
    let load = Load::start(&deployment).await;
    let mut random = StdRng::seed_from_u64(RANDOM_SEED);

    for index in [0, 1].into_iter().cycle().take(KILL_COUNT) {
        sleep_randomly(&mut random).await;
        processes[index].kill();
        processes[index] = deployment.start_process(roles[index]).await;
    }

    let report = load.finish_and_verify(&deployment).await;
    assert!(
        report.failed_request_count > 0,
        "no kill interrupted an upload"
    );
    assert!(
        report.repeated_parse_count > 0,
        "no kill interrupted a parse"
    );
}

#[tokio::test(flavor = "multi_thread")]
#[ignore = "run with `npm run test:faults`"]
async fn dropping_the_database_connections_loses_nothing() {
    let deployment = Deployment::create().await;
    let _server = deployment.start_process("all").await;
    let load = Load::start(&deployment).await;
    let mut random = StdRng::seed_from_u64(RANDOM_SEED);

    for _ in 0..DISCONNECT_COUNT {
        sleep_randomly(&mut random).await;
        deployment.database.terminate_connections().await;
    }

    let report = load.finish_and_verify(&deployment).await;
    assert!(
        report.failed_request_count > 0,
        "no disconnect interrupted an upload"
    );
}

#[tokio::test(flavor = "multi_thread")]
#[ignore = "run with `npm run test:faults`"]
async fn storage_outages_lose_nothing() {
    let deployment = Deployment::create().await;
    let (link_path, volume) = (
        deployment.storage_directory.path().join("invoices"),
        TempDir::new().unwrap(),
    );
    set_link(&link_path, volume.path());
    let _server = deployment.start_process("all").await;
    let load = Load::start(&deployment).await;

    for _ in 0..STORAGE_OUTAGE_COUNT {
        sleep(Duration::from_secs(2)).await;
        // Every read and write below a link to a non-directory fails.
        set_link(&link_path, Path::new("/dev/null"));
        sleep(Duration::from_secs(2)).await;
        set_link(&link_path, volume.path());
    }

    let report = load.finish_and_verify(&deployment).await;
    assert!(
        report.failed_request_count > 0,
        "no outage interrupted an upload"
    );
}

#[tokio::test]
async fn sign_in_reports_an_smtp_outage_and_works_after_it() {
    let deployment = Deployment::create().await;
    let _server = deployment.start_process("api").await;
    deployment.create_user().await;

    deployment.smtp.set_failing(true);
    let response = deployment
        .client
        .post("/auth/code", json!({ "email": "ada@example.com" }))
        .await;
    deployment.smtp.set_failing(false);

    response.expect_error(503, "service_unavailable");
    deployment
        .create_user()
        .await
        .get("/workspaces")
        .await
        .expect_status(200);
}
