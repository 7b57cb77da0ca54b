use serde_json::{Value, json};

use crate::support::*;

const IDEMPOTENCY_KEY: &str = "queue-item-1";

async fn send_upload(user: &TestUser) -> TestResponse {
    let form = user.build_upload_form("invoice.pdf", FakeFile::new().to_bytes());
    send_request(user.build_upload(form, IDEMPOTENCY_KEY)).await
}

async fn upload_with_key(user: &TestUser) -> Value {
    send_upload(user).await.expect_status(201)
}

async fn cancel_upload(user: &TestUser) -> TestResponse {
    let body = json!({ "workspaceId": user.workspace_id, "idempotencyKey": IDEMPOTENCY_KEY });
    user.post("/invoices/cancel-upload", body).await
}

#[tokio::test]
async fn cancelling_an_upload_deletes_its_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = upload_with_key(&user).await;

    cancel_upload(&user).await.expect_status(204);

    user.get(&build_invoice_path(&invoice, ""))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn cancelling_an_upload_that_never_arrived_succeeds() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    cancel_upload(&user).await.expect_status(204);
}

#[tokio::test]
async fn another_members_upload_is_not_cancelled() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    let invoice = upload_with_key(&owner).await;

    cancel_upload(&member).await.expect_status(204);

    assert_eq!(owner.reload_invoice(&invoice).await["id"], invoice["id"]);
}

#[tokio::test]
async fn an_edited_invoice_is_not_cancelled() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.wait_for_result(&upload_with_key(&user).await).await;
    user.edit_invoice(&invoice, json!({ "dueDate": null }))
        .await
        .expect_status(200);

    cancel_upload(&user).await.expect_status(204);

    assert_eq!(user.reload_invoice(&invoice).await["id"], invoice["id"]);
}

#[tokio::test]
async fn an_upload_that_arrives_after_its_cancellation_creates_no_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    cancel_upload(&user).await.expect_status(204);

    send_upload(&user)
        .await
        .expect_error(409, "upload_cancelled");

    assert_eq!(
        user.sync("").await.expect_status(200)["invoices"],
        json!([])
    );
}

#[tokio::test]
async fn a_repeated_cancellation_succeeds() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    cancel_upload(&user).await.expect_status(204);

    cancel_upload(&user).await.expect_status(204);
}

#[tokio::test]
async fn another_members_cancellation_does_not_refuse_a_later_upload() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    cancel_upload(&member).await.expect_status(204);

    send_upload(&owner).await.expect_status(201);
}

#[tokio::test]
async fn a_cancellation_expires_after_a_day() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    cancel_upload(&user).await.expect_status(204);
    app.execute_sql("UPDATE cancelled_uploads SET created_at = created_at - interval '25 hours'")
        .await;

    app.run_maintenance().await;

    send_upload(&user).await.expect_status(201);
}
