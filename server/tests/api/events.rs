use serde_json::json;
use tallyfold_server::changes::notify_account_changed;

use crate::support::*;

const NORMAL_CLOSURE: u16 = 1000;
const POLICY_VIOLATION: u16 = 1008;
const SERVICE_RESTART: u16 = 1012;

#[tokio::test]
async fn a_change_reaches_a_member_on_another_instance() {
    let app = TestApp::start_without_worker().await;
    let second_app = app
        .start_second_instance(TestOptions {
            is_worker_stopped: true,
            ..TestOptions::default()
        })
        .await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    let mut socket = EventSocket::subscribe(
        &second_app
            .client
            .with_token(get_text(&member.session, "token")),
    )
    .await;

    owner.upload(&FakeFile::new()).await.expect_status(201);

    assert_eq!(
        socket.wait_for_event("workspace_changed").await["workspaceId"],
        owner.workspace_id.to_string()
    );
}

#[tokio::test]
async fn another_workspaces_change_is_not_announced() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    let mut socket = EventSocket::subscribe(&user).await;

    other_user.create_invoice(&FakeFile::new()).await;
    user.upload(&FakeFile::new()).await.expect_status(201);

    assert_eq!(
        socket.wait_for_event("workspace_changed").await["workspaceId"],
        user.workspace_id.to_string()
    );
}

#[tokio::test]
async fn an_announced_change_is_already_visible_to_sync() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;
    let file = FakeFile::new();

    let (upload, page) = tokio::join!(user.upload(&file), async {
        socket.wait_for_event("workspace_changed").await;
        user.sync("").await.expect_status(200)
    });

    assert_eq!(page["invoices"][0]["id"], upload.expect_status(201)["id"]);
}

#[tokio::test]
async fn a_new_tag_is_announced() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    let tag = json!({ "workspaceId": user.workspace_id, "name": "Travel", "color": "#336699" });
    user.post("/tags", tag).await.expect_status(201);

    assert_eq!(
        socket.wait_for_event("workspace_changed").await["workspaceId"],
        user.workspace_id.to_string()
    );
}

#[tokio::test]
async fn an_invalid_token_closes_the_socket() {
    let app = TestApp::start().await;

    let mut socket = EventSocket::connect(&app.client.with_token("forged")).await;

    assert_eq!(socket.wait_for_close().await, POLICY_VIOLATION);
}

#[tokio::test]
async fn signing_out_closes_the_socket() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    user.post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    assert_eq!(socket.wait_for_close().await, POLICY_VIOLATION);
}

#[tokio::test]
async fn the_end_of_a_membership_closes_the_socket() {
    let app = TestApp::start().await;
    let member = app.create_member(&app.create_user().await).await;
    let mut socket = EventSocket::subscribe(&member).await;

    app.execute_sql("DELETE FROM memberships WHERE role = 'member'")
        .await;
    notify_account_changed(&app.database, member.id)
        .await
        .unwrap();

    socket.wait_for_event("account_changed").await;
    assert_eq!(socket.wait_for_close().await, NORMAL_CLOSURE);
}

#[tokio::test]
async fn a_lost_database_connection_makes_clients_sync() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let mut socket = EventSocket::subscribe(&user).await;

    app.test_database.terminate_connections().await;

    assert_eq!(
        socket.wait_for_event("workspace_changed").await["workspaceId"],
        user.workspace_id.to_string()
    );
}

#[tokio::test]
async fn shutdown_closes_the_socket() {
    let app = TestApp::start().await;
    let mut socket = EventSocket::subscribe(&app.create_user().await.client).await;

    app.shutdown.cancel();

    assert_eq!(socket.wait_for_close().await, SERVICE_RESTART);
}
