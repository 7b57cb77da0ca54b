//! The backup procedure of docs/deployment.md: `cargo test --test api backup -- --ignored`.

use std::process::Command;
use std::sync::Arc;

use serde_json::json;
use tempfile::TempDir;

use crate::support::*;

fn run_command(command: &mut Command) {
    let output = command.output().expect("the program must be on PATH");
    assert!(
        output.status.success(),
        "{}",
        String::from_utf8_lossy(&output.stderr)
    );
}

/// Restores a backup of `app` into an empty database and directory, and starts a server on them.
async fn restore_backup(app: &TestApp) -> TestApp {
    let backup_directory = TempDir::new().unwrap();
    let (dump_path, tar_path) = (
        backup_directory.path().join("database.dump"),
        backup_directory.path().join("files.tar"),
    );
    run_command(
        Command::new("pg_dump")
            .args([
                app.test_database.url.as_str(),
                "--format",
                "custom",
                "--file",
            ])
            .arg(&dump_path),
    );
    run_command(
        Command::new("tar")
            .current_dir(app.storage_directory.path())
            .arg("-cf")
            .arg(&tar_path)
            .arg("."),
    );

    let (database, storage_directory) = (TestDatabase::create().await, TempDir::new().unwrap());
    database
        .execute_sql("DROP SCHEMA public, apalis CASCADE; CREATE SCHEMA public")
        .await;
    run_command(
        Command::new("pg_restore")
            .args([
                "--dbname",
                database.url.as_str(),
                "--no-owner",
                "--exit-on-error",
            ])
            .arg(&dump_path),
    );
    run_command(
        Command::new("tar")
            .current_dir(&storage_directory)
            .arg("-xf")
            .arg(&tar_path),
    );
    TestApp::start_on(
        Arc::new(database),
        Arc::new(storage_directory),
        TestOptions::default(),
    )
    .await
}

/// Returns `user` with the same session token, connected to `app`.
async fn reconnect_user(user: &TestUser, app: &TestApp) -> TestUser {
    TestUser::from_session(&app.client, user.session.clone()).await
}

#[tokio::test]
#[ignore = "needs pg_dump and pg_restore"]
async fn a_restored_server_has_the_same_invoices_for_the_same_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    let changes =
        json!({ "vendorName": "Café Ñandú", "tagIds": [app.create_tag(&user, "Travel").await] });
    user.edit_invoice(&invoice, changes)
        .await
        .expect_status(200);

    let restored_app = restore_backup(&app).await;

    let restored_page = reconnect_user(&user, &restored_app)
        .await
        .sync("")
        .await
        .expect_status(200);
    assert_eq!(restored_page, user.sync("").await.expect_status(200));
}

#[tokio::test]
#[ignore = "needs pg_dump and pg_restore"]
async fn a_restored_server_serves_the_originals() {
    let app = TestApp::start().await;
    let (user, file) = (app.create_user().await, FakeFile::new());
    let invoice = user.create_invoice(&file).await;

    let restored_app = restore_backup(&app).await;

    let user = reconnect_user(&user, &restored_app).await;
    let signed_url = user
        .get(&build_invoice_path(&invoice, "/file"))
        .await
        .expect_status(200);
    assert_eq!(user.download(&signed_url).await.body, file.to_bytes());
}

#[tokio::test]
#[ignore = "needs pg_dump and pg_restore"]
async fn a_restored_server_parses_the_invoices_that_were_queued() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);

    let restored_app = restore_backup(&app).await;

    assert_eq!(
        reconnect_user(&user, &restored_app)
            .await
            .wait_for_result(&invoice)
            .await["status"],
        "parsed"
    );
}
