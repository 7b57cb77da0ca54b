use serde_json::{Value, json};
use tallyfold_server::invoices::InvoiceChange;

use crate::support::*;

fn list_ids(page: &Value) -> Vec<Value> {
    page["invoices"]
        .as_array()
        .unwrap()
        .iter()
        .map(|invoice| invoice["id"].clone())
        .collect()
}

/// Pages through a first sync, one change at a time.
async fn sync_in_single_pages(user: &TestUser) -> Vec<Value> {
    let mut page = user.sync("&limit=1").await.expect_status(200);
    let mut ids = list_ids(&page);
    while page["hasMore"] == true {
        page = user
            .sync(&format!("&limit=1&since={}", get_text(&page, "cursor")))
            .await
            .expect_status(200);
        ids.extend(list_ids(&page));
    }
    ids
}

async fn purge_deleted_invoices(app: &TestApp) {
    app.execute_sql("UPDATE invoices SET deleted_at = deleted_at - interval '23 hours'")
        .await;
    app.run_maintenance().await;
}

async fn prune_tombstones(app: &TestApp) {
    purge_deleted_invoices(app).await;
    app.execute_sql("UPDATE invoice_tombstones SET created_at = now() - interval '91 days'")
        .await;
    app.run_maintenance().await;
}

#[tokio::test]
async fn a_sync_returns_only_what_changed_since_the_cursor() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    user.create_invoice(&FakeFile::new()).await;
    let first_page = user.sync("").await.expect_status(200);
    let edited = user
        .edit_invoice(&invoice, json!({ "total": "1.00" }))
        .await
        .expect_status(200);

    let page = user.sync_after(&first_page).await.expect_status(200);

    assert_eq!(page["invoices"], json!([edited]));
}

#[tokio::test]
async fn a_sync_without_changes_is_empty_and_keeps_its_cursor() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new()).await;
    let first_page = user.sync("").await.expect_status(200);

    let page = user.sync_after(&first_page).await.expect_status(200);

    assert_eq!(
        [&page["invoices"], &page["cursor"]],
        [&json!([]), &first_page["cursor"]]
    );
}

#[tokio::test]
async fn paging_returns_each_invoice_of_one_bulk_change_once() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let mut ids = Vec::new();
    for _ in 0..3 {
        ids.push(user.upload(&FakeFile::new()).await.expect_status(201)["id"].clone());
    }
    let body = json!({ "workspaceId": user.workspace_id, "invoiceIds": ids, "addTagIds": [], "removeTagIds": [] });
    user.post("/invoices/bulk-tag", body)
        .await
        .expect_status(204);

    assert_eq!(sync_in_single_pages(&user).await, ids);
}

#[tokio::test]
async fn a_slow_transaction_is_not_lost() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (slow, fast) = (
        user.create_invoice(&FakeFile::new()).await,
        user.create_invoice(&FakeFile::new()).await,
    );
    let mut slow_change = InvoiceChange::begin(&app.database, user.workspace_id)
        .await
        .unwrap();
    slow_change.mark_changed(&[get_id(&slow)]).await.unwrap();

    let sync_then_commit = async {
        let blocked =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        app.test_database.wait_for_row_count(blocked, 1).await;
        let page = user.sync("").await.expect_status(200);
        slow_change.commit().await.unwrap();
        page
    };
    let (_, page) = tokio::join!(
        user.edit_invoice(&fast, json!({ "total": "1.00" })),
        sync_then_commit
    );

    assert_eq!(
        list_ids(&user.sync_after(&page).await.expect_status(200)),
        [slow["id"].clone(), fast["id"].clone()]
    );
}

#[tokio::test]
async fn a_deletion_is_reported_before_and_after_its_purge() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    let first_page = user.sync("").await.expect_status(200);
    user.delete_invoice(&invoice).await;

    let page_before_purge = user.sync_after(&first_page).await.expect_status(200);
    purge_deleted_invoices(&app).await;

    assert_eq!(
        [
            &page_before_purge["deletedInvoiceIds"],
            &page_before_purge["invoices"]
        ],
        [&json!([invoice["id"]]), &json!([])]
    );
    assert_eq!(
        user.sync_after(&first_page).await.expect_status(200),
        page_before_purge
    );
}

#[tokio::test]
async fn every_page_has_the_current_tags() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let first_page = user.sync("").await.expect_status(200);
    app.create_tag(&user, "Travel").await;

    let page = user.sync_after(&first_page).await.expect_status(200);

    assert_eq!(page["tags"][0]["name"], "Travel");
}

#[tokio::test]
async fn a_cursor_older_than_the_tombstones_has_expired() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    let first_page = user.sync("").await.expect_status(200);
    user.delete_invoice(&invoice).await;

    prune_tombstones(&app).await;

    user.sync_after(&first_page)
        .await
        .expect_error(410, "cursor_expired");
}

#[tokio::test]
async fn a_first_sync_pages_through_invoices_older_than_the_tombstones() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new()).await;
    user.create_invoice(&FakeFile::new()).await;
    user.delete_invoice(&user.create_invoice(&FakeFile::new()).await)
        .await;

    prune_tombstones(&app).await;

    assert_eq!(sync_in_single_pages(&user).await.len(), 2);
}

#[tokio::test]
async fn a_cursor_ahead_of_a_restored_database_has_expired() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new()).await;
    let page = user.sync("").await.expect_status(200);

    app.execute_sql("UPDATE workspaces SET change_version = 0")
        .await;

    user.sync_after(&page)
        .await
        .expect_error(410, "cursor_expired");
}

#[tokio::test]
async fn an_invalid_parameter_is_named() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.sync("&since=yesterday")
        .await
        .expect_invalid_field("since");
    user.sync("&limit=0").await.expect_invalid_field("limit");
    user.get("/invoices?workspaceId=7")
        .await
        .expect_invalid_field("workspaceId");
}
