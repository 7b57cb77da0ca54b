use std::process::Output;

use tokio::process::Command;

use crate::support::*;

async fn run_command(app: &TestApp, arguments: &[&str]) -> Output {
    Command::new(SERVER_PROGRAM)
        .args(arguments)
        .env_clear()
        .env("DATABASE_URL", app.test_database.url.as_str())
        .output()
        .await
        .unwrap()
}

#[track_caller]
fn expect_success(output: Output) {
    assert!(output.status.success(), "{output:?}");
}

#[track_caller]
fn expect_failure(output: Output, expected_message: &str) {
    let message = String::from_utf8_lossy(&output.stderr);
    assert!(
        !output.status.success() && message.contains(expected_message),
        "{output:?}"
    );
}

#[tokio::test]
async fn an_account_is_deleted_by_its_address_in_any_case() {
    let app = TestApp::start().await;
    let user = app.sign_in("ada@example.com").await;

    expect_success(run_command(&app, &["delete-account", "Ada@Example.com"]).await);

    user.get("/account").await.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn an_unknown_address_is_reported() {
    let app = TestApp::start().await;

    let output = run_command(&app, &["delete-account", "ada@example.com"]).await;

    expect_failure(output, "no account has the address ada@example.com");
}

#[tokio::test]
async fn the_owner_of_a_shared_workspace_is_not_deleted_by_default() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    app.create_member(&owner).await;

    let output = run_command(&app, &["delete-account", &owner.email]).await;

    expect_failure(output, "--transfer-shared");
    assert_eq!(owner.load_workspace().await["role"], "owner");
}

#[tokio::test]
async fn a_shared_workspace_goes_to_the_member_who_joined_first() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let first_member = app.create_member(&owner).await;
    app.create_member(&owner).await;

    expect_success(run_command(&app, &["delete-account", &owner.email, "--transfer-shared"]).await);

    assert_eq!(first_member.load_workspace().await["role"], "owner");
}

#[tokio::test]
async fn a_cursor_from_before_the_expiry_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let page = user.sync("").await.expect_status(200);

    expect_success(run_command(&app, &["expire-sync-cursors"]).await);

    user.sync_after(&page)
        .await
        .expect_error(410, "cursor_expired");
}

#[tokio::test]
async fn a_sync_after_the_expiry_pages_through_old_and_new_invoices() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let old_invoice = user.create_invoice(&FakeFile::new()).await;
    expect_success(run_command(&app, &["expire-sync-cursors"]).await);
    let new_invoice = user.create_invoice(&FakeFile::new()).await;

    let first_page = user.sync("&limit=1").await.expect_status(200);
    let second_page = user.sync_after(&first_page).await.expect_status(200);

    assert_eq!(
        [&first_page["invoices"][0], &second_page["invoices"][0]],
        [&old_invoice, &new_invoice]
    );
}
