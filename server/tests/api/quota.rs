use chrono::{DateTime, Datelike, Months, NaiveTime, Utc};
use futures_util::future::join_all;
use tallyfold_parser::ParseFailure;

use crate::support::*;

async fn set_parses_used(app: &TestApp, parse_count: i32) {
    app.execute_sql(&format!(
        "INSERT INTO usage_counters SELECT id, to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM'), {parse_count} FROM workspaces
         ON CONFLICT (workspace_id, month) DO UPDATE SET parses_used = excluded.parses_used"
    ))
    .await;
}

#[tokio::test]
async fn a_parse_is_counted_when_extraction_begins() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user
        .upload(&FakeFile::new().with_hold())
        .await
        .expect_status(201);
    let queued_usage = user.get_usage().await;

    app.start_worker();
    user.wait_for_status(&invoice, &["extracting"]).await;

    let usage = user.get_usage().await;
    assert_eq!(
        [&queued_usage["parsesUsed"], &queued_usage["parsesQueued"]],
        [0, 1]
    );
    assert_eq!([&usage["parsesUsed"], &usage["parsesQueued"]], [1, 0]);
}

#[tokio::test]
async fn usage_resets_at_the_start_of_the_next_utc_month() {
    let app = TestApp::start().await;

    let usage = app.create_user().await.get_usage().await;

    let next_month = Utc::now().date_naive().with_day(1).unwrap() + Months::new(1);
    assert_eq!(
        get_text(&usage, "resetsAt")
            .parse::<DateTime<Utc>>()
            .unwrap(),
        next_month.and_time(NaiveTime::MIN).and_utc()
    );
}

#[tokio::test]
async fn the_eleventh_free_upload_is_refused_before_its_file_is_stored() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    set_parses_used(&app, 10).await;

    user.upload(&FakeFile::new())
        .await
        .expect_error(402, "quota_exceeded");

    assert!(app.list_stored_files().is_empty());
}

#[tokio::test]
async fn thirty_parallel_uploads_on_the_free_plan_admit_exactly_ten() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let files: Vec<FakeFile> = (0..30).map(|_| FakeFile::new()).collect();

    let responses = join_all(files.iter().map(|file| user.upload(file))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status == status)
            .count()
    };
    assert_eq!([count_status(201), count_status(402)], [10, 20]);
    assert_eq!(app.list_stored_files().len(), 10);
}

#[tokio::test]
async fn the_paid_plan_admits_500() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql(
        "UPDATE workspaces SET plan = 'paid', plan_renews_at = now() + interval '1 day'",
    )
    .await;
    set_parses_used(&app, 499).await;

    user.upload(&FakeFile::new()).await.expect_status(201);
    user.upload(&FakeFile::new())
        .await
        .expect_error(402, "quota_exceeded");
}

#[tokio::test]
async fn an_expired_plan_has_the_free_limit() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.execute_sql(
        "UPDATE workspaces SET plan = 'paid', plan_renews_at = now() - interval '1 second'",
    )
    .await;

    assert_eq!(user.get_usage().await["parseLimit"], 10);
}

#[tokio::test]
async fn an_earlier_month_does_not_count() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("INSERT INTO usage_counters SELECT id, '2020-01', 10 FROM workspaces")
        .await;

    user.upload(&FakeFile::new()).await.expect_status(201);
}

#[tokio::test]
async fn a_failed_parse_is_refunded() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.create_invoice(&FakeFile::new().with_failure(ParseFailure::PasswordProtected))
        .await;

    assert_eq!(user.get_usage().await["parsesUsed"], 0);
}

#[tokio::test]
async fn a_refund_goes_to_the_month_of_the_charge() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .upload(
            &FakeFile::new()
                .with_failure(ParseFailure::Damaged)
                .with_hold(),
        )
        .await
        .expect_status(201);
    user.wait_for_status(&invoice, &["extracting"]).await;
    app.execute_sql("UPDATE usage_counters SET month = '2020-01'; UPDATE invoices SET charged_month = '2020-01'").await;
    set_parses_used(&app, 3).await;

    app.parser.release_held_files();
    user.wait_for_result(&invoice).await;

    assert_eq!(
        app.count_rows("usage_counters WHERE month = '2020-01' AND parses_used = 0")
            .await,
        1
    );
    assert_eq!(user.get_usage().await["parsesUsed"], 3);
}

#[tokio::test]
async fn deleting_a_parsed_invoice_refunds_nothing() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.delete_invoice(&user.create_invoice(&FakeFile::new()).await)
        .await;

    assert_eq!(user.get_usage().await["parsesUsed"], 1);
}

#[tokio::test]
async fn a_retry_needs_quota() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .create_invoice(&FakeFile::new().with_failure(ParseFailure::Damaged))
        .await;
    set_parses_used(&app, 10).await;

    user.post_action(&invoice, "retry")
        .await
        .expect_error(402, "quota_exceeded");
}

#[tokio::test]
async fn restoring_an_unparsed_invoice_needs_quota() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);
    user.delete_invoice(&invoice).await;
    set_parses_used(&app, 10).await;

    user.post_action(&invoice, "restore")
        .await
        .expect_error(402, "quota_exceeded");
}
