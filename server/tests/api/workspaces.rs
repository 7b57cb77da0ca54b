use futures_util::future::join_all;
use serde_json::json;

use crate::support::*;

#[tokio::test]
async fn a_new_workspace_is_free_and_owned_by_its_creator() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let workspace = user
        .create_workspace(" Studio ")
        .await
        .load_workspace()
        .await;

    assert_eq!(
        [&workspace["name"], &workspace["role"], &workspace["plan"]],
        ["Studio", "owner", "free"]
    );
}

#[tokio::test]
async fn parallel_creations_stop_at_three_free_workspaces() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let responses =
        join_all((0..8).map(|_| user.post("/workspaces", json!({ "name": "Studio" })))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 409)
            .count(),
        6
    );
    assert_eq!(user.list_workspaces().await.len(), 3);
}

#[tokio::test]
async fn a_paid_workspace_does_not_count_against_the_limit() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("UPDATE workspaces SET plan = 'paid'").await;

    for name in ["One", "Two", "Three"] {
        user.create_workspace(name).await;
    }

    assert_eq!(user.list_workspaces().await.len(), 4);
}

#[tokio::test]
async fn a_blank_or_overlong_name_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for name in [" \0\n".to_owned(), "é".repeat(61), "x".repeat(1_000_000)] {
        user.post("/workspaces", json!({ "name": name }))
            .await
            .expect_invalid_field("name");
    }
}

#[tokio::test]
async fn a_name_is_stored_as_one_line_of_text() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = user
        .patch(
            &user.build_workspace_path(""),
            json!({ "name": "O'Neil\0%_\n\"; --" }),
        )
        .await;

    assert_eq!(response.expect_status(200)["name"], "O'Neil %_ \"; --");
}

#[tokio::test]
async fn a_rename_reaches_the_members_sockets() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    let mut socket = EventSocket::subscribe(&member).await;

    owner
        .patch(&owner.build_workspace_path(""), json!({ "name": "Studio" }))
        .await
        .expect_status(200);

    socket.wait_for_event("account_changed").await;
    assert_eq!(member.load_workspace().await["name"], "Studio");
}

/// Sends every request that only the owner of `user.workspace_id` may send.
async fn send_owner_requests(user: &TestUser, owner: &TestUser) -> Vec<TestResponse> {
    let path = user.build_workspace_path("");
    vec![
        user.patch(&path, json!({ "name": "Mine" })).await,
        user.transfer_workspace(user).await,
        user.invite("guest@example.com").await,
        user.remove_member(&owner.list_members().await[0]).await,
        user.submit_receipt("app_store", "receipt").await,
        user.delete(&path).await,
    ]
}

#[tokio::test]
async fn a_member_cannot_use_the_owners_routes() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;

    for response in send_owner_requests(&member, &owner).await {
        response.expect_error(403, "owner_required");
    }
}

#[tokio::test]
async fn another_users_workspace_is_not_found() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let other_user = TestUser {
        workspace_id: owner.workspace_id,
        ..app.create_user().await
    };

    let mut responses = send_owner_requests(&other_user, &owner).await;
    responses.push(
        other_user
            .get(&owner.build_workspace_path("/members"))
            .await,
    );
    responses.push(
        other_user
            .post(&owner.build_workspace_path("/leave"), json!({}))
            .await,
    );

    for response in responses {
        response.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_transfer_swaps_the_roles() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;

    let workspace = owner.transfer_workspace(&member).await.expect_status(200);

    assert_eq!(
        [&workspace["role"], &workspace["ownerId"]],
        ["member", &member.id.to_string()]
    );
    assert_eq!(member.load_workspace().await["role"], "owner");
}

#[tokio::test]
async fn a_workspace_cannot_be_transferred_to_someone_who_is_only_invited() {
    let app = TestApp::start().await;
    let (owner, invitee) = (app.create_user().await, app.create_user().await);
    owner.invite(&invitee.email).await.expect_status(201);

    owner
        .transfer_workspace(&invitee)
        .await
        .expect_invalid_field("userId");
}

#[tokio::test]
async fn a_transfer_respects_the_new_owners_limit() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    member.create_workspace("Two").await;
    member.create_workspace("Three").await;

    owner
        .transfer_workspace(&member)
        .await
        .expect_error(409, "workspace_limit_reached");
}

#[tokio::test]
async fn deletion_purges_only_that_workspaces_files() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let kept_invoice = user.create_invoice(&FakeFile::new()).await;
    let second_workspace = user.create_workspace("Studio").await;
    second_workspace.create_invoice(&FakeFile::new()).await;

    second_workspace.delete_workspace().await;
    app.run_maintenance().await;

    let files = app.list_stored_files();
    assert_eq!(files.len(), 1);
    assert!(
        files[0]
            .to_string_lossy()
            .contains(get_text(&kept_invoice, "id"))
    );
}

#[tokio::test]
async fn deleting_the_last_workspace_gives_each_member_a_new_one() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    member
        .delete(&format!(
            "/workspaces/{}",
            get_id(&member.list_workspaces().await[0])
        ))
        .await
        .expect_status(204);

    owner.delete_workspace().await;

    for user in [&owner, &member] {
        let workspaces = user.list_workspaces().await;
        assert_eq!(workspaces.len(), 1);
        assert_ne!(get_id(&workspaces[0]), owner.workspace_id);
    }
}

#[tokio::test]
async fn deleting_all_workspaces_in_parallel_leaves_exactly_one() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let workspaces = [
        user.create_workspace("Two").await,
        user.create_workspace("Three").await,
        user.clone(),
    ];

    join_all(workspaces.iter().map(TestUser::delete_workspace)).await;

    assert_eq!(user.list_workspaces().await.len(), 1);
}

#[tokio::test]
async fn the_replacement_of_the_last_workspace_keeps_the_months_parses() {
    let app = TestApp::start().await;
    let mut user = app.create_user().await;
    user.create_invoice(&FakeFile::new()).await;

    user.delete_workspace().await;

    user.workspace_id = get_id(&user.list_workspaces().await[0]);
    assert_eq!(user.get_usage().await["parsesUsed"], 1);
}

#[tokio::test]
async fn a_deleted_workspaces_parses_go_to_one_new_workspace() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let deleted = user.create_workspace("Deleted").await;
    deleted.create_invoice(&FakeFile::new()).await;
    deleted.delete_workspace().await;

    let first_usage = user.create_workspace("First").await.get_usage().await;
    let second_usage = user.create_workspace("Second").await.get_usage().await;

    assert_eq!(
        [&first_usage["parsesUsed"], &second_usage["parsesUsed"]],
        [1, 0]
    );
}
