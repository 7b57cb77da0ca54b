use serde_json::{Value, json};
use tallyfold_extraction::VendorIdentifier;
use tallyfold_server::{maintenance, processing};
use uuid::Uuid;

use crate::support::*;

const TAX_ID: &str = "DE123456789";

async fn list_deleted(user: &TestUser) -> Value {
    user.get(&format!(
        "/invoices/deleted?workspaceId={}",
        user.workspace_id
    ))
    .await
    .expect_status(200)
}

/// Returns an invoice that has every kind of derived data: a tag, a correction and a page image.
async fn create_used_invoice(app: &TestApp, user: &TestUser) -> Value {
    let file =
        FakeFile::new().with_vendor("Acme GmbH", &[VendorIdentifier::TaxId(TAX_ID.to_owned())]);
    let invoice = user.create_invoice(&file).await;
    let changes =
        json!({ "vendorName": "Acme Berlin", "tagIds": [app.create_tag(user, "Travel").await] });
    user.edit_invoice(&invoice, changes)
        .await
        .expect_status(200);
    user.get(&build_invoice_path(&invoice, "/pages/0"))
        .await
        .expect_status(200);
    let unfinished_jobs = "apalis.jobs WHERE status <> 'Done'";
    app.test_database
        .wait_for_row_count(unfinished_jobs, 0)
        .await;
    invoice
}

/// Returns the table of each row that contains one of `terms`, as text or as hexadecimal bytes.
async fn find_tables_containing(app: &TestApp, terms: &[&str]) -> Vec<String> {
    let rows = app.test_database.dump_rows().await;
    let has_term = |row: &&String| {
        terms.iter().any(|term| {
            row.to_lowercase().contains(&term.to_lowercase()) || row.contains(&hex::encode(term))
        })
    };
    rows.iter()
        .filter(has_term)
        .map(|row| row.split_once(' ').unwrap().0.to_owned())
        .collect()
}

#[tokio::test]
async fn a_deleted_invoice_vanishes_at_once() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;

    user.delete_invoice(&invoice).await;

    for suffix in ["", "/file", "/pages/0"] {
        user.get(&build_invoice_path(&invoice, suffix))
            .await
            .expect_error(404, "not_found");
    }
    assert_eq!(
        user.sync("").await.expect_status(200)["invoices"],
        json!([])
    );
}

#[tokio::test]
async fn a_deleted_invoice_is_listed_until_its_purge() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    user.delete_invoice(&invoice).await;

    app.execute_sql("UPDATE invoices SET deleted_at = deleted_at - interval '22 hours'")
        .await;
    app.run_maintenance().await;

    assert_eq!(list_deleted(&user).await[0]["invoice"]["id"], invoice["id"]);
}

#[tokio::test]
async fn a_restored_invoice_syncs_again_with_its_content() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    user.delete_invoice(&invoice).await;
    let page = user.sync("").await.expect_status(200);

    user.post_action(&invoice, "restore")
        .await
        .expect_status(200);

    assert_eq!(
        user.sync_after(&page).await.expect_status(200)["invoices"][0]["lineItems"],
        invoice["lineItems"]
    );
}

#[tokio::test]
async fn an_invoice_deleted_while_queued_is_not_charged() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);
    user.delete_invoice(&invoice).await;

    processing::parse_text(&app.state, get_id(&invoice))
        .await
        .unwrap();

    let usage = user.get_usage().await;
    assert_eq!([&usage["parsesUsed"], &usage["parsesQueued"]], [0, 0]);
}

#[tokio::test]
async fn an_invoice_deleted_while_queued_is_parsed_after_its_restore() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);
    user.delete_invoice(&invoice).await;
    app.start_worker();
    let unfinished_jobs = "apalis.jobs WHERE status <> 'Done'";
    app.test_database
        .wait_for_row_count(unfinished_jobs, 0)
        .await;

    user.post_action(&invoice, "restore")
        .await
        .expect_status(200);

    assert_eq!(user.wait_for_result(&invoice).await["status"], "parsed");
}

#[tokio::test]
async fn bulk_restore_undoes_bulk_delete() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let ids = [
        get_id(&user.create_invoice(&FakeFile::new()).await),
        get_id(&user.create_invoice(&FakeFile::new()).await),
    ];
    let selection = json!({ "workspaceId": user.workspace_id, "invoiceIds": ids });

    user.post("/invoices/bulk-delete", selection.clone())
        .await
        .expect_status(204);
    let deleted = list_deleted(&user).await;
    user.post("/invoices/bulk-restore", selection)
        .await
        .expect_status(204);

    assert_eq!(deleted.as_array().unwrap().len(), 2);
    assert_eq!(list_deleted(&user).await, json!([]));
}

#[tokio::test]
async fn a_bulk_request_with_another_workspaces_invoice_changes_nothing() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    let ids = [
        get_id(&user.create_invoice(&FakeFile::new()).await),
        get_id(&other_user.create_invoice(&FakeFile::new()).await),
    ];
    let body = json!({
        "workspaceId": user.workspace_id, "invoiceIds": ids,
        "addTagIds": [app.create_tag(&user, "Travel").await], "removeTagIds": [],
    });

    for action in ["tag", "delete", "restore"] {
        user.post(&format!("/invoices/bulk-{action}"), body.clone())
            .await
            .expect_error(404, "not_found");
    }
    assert_eq!(app.count_rows("invoices WHERE deleted_at IS NULL").await, 2);
    assert_eq!(app.count_rows("invoice_tags").await, 0);
}

#[tokio::test]
async fn a_purged_invoice_leaves_only_a_tombstone() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = create_used_invoice(&app, &user).await;
    user.delete_invoice(&invoice).await;

    app.execute_sql("UPDATE invoices SET deleted_at = deleted_at - interval '23 hours'")
        .await;
    app.run_maintenance().await;

    let terms = [
        get_text(&invoice, "id"),
        "Acme",
        "Hosting",
        "invoice.pdf",
        TAX_ID,
    ];
    assert_eq!(
        find_tables_containing(&app, &terms).await,
        ["public.invoice_tombstones"]
    );
    assert!(app.list_stored_files().is_empty());
}

#[tokio::test]
async fn the_file_of_an_upload_that_never_committed_is_deleted() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("ALTER TABLE invoices ADD CHECK (false)")
        .await;
    user.upload(&FakeFile::new())
        .await
        .expect_error(500, "internal");
    assert_eq!(app.list_stored_files().len(), 1);

    app.execute_sql("UPDATE file_deletions SET due_at = due_at - interval '2 minutes'")
        .await;
    app.run_maintenance().await;

    assert!(app.list_stored_files().is_empty());
}

#[tokio::test]
async fn a_failing_maintenance_step_does_not_keep_deleted_files() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    user.upload(&FakeFile::new()).await.expect_status(201);
    user.delete_workspace().await;
    app.execute_sql("DROP TABLE identity_nonces").await;

    maintenance::run_once(&app.state).await.unwrap_err();

    assert!(app.list_stored_files().is_empty());
}

#[tokio::test]
async fn an_undeletable_file_stays_scheduled_and_does_not_block_the_others() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    user.upload(&FakeFile::new()).await.expect_status(201);
    // Removing a regular file as a directory fails.
    let undeletable_path = app
        .storage_directory
        .path()
        .join(format!("invoices/{}", Uuid::nil()));
    std::fs::write(&undeletable_path, "").unwrap();
    app.execute_sql(&format!(
        "INSERT INTO file_deletions VALUES ('{}')",
        Uuid::nil()
    ))
    .await;
    user.delete_workspace().await;

    app.run_maintenance().await;

    assert_eq!(app.list_stored_files(), [undeletable_path]);
    assert_eq!(app.count_rows("file_deletions").await, 1);
}
