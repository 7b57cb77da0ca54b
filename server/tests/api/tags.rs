use serde_json::{Value, json};

use crate::support::*;

async fn post_tag(user: &TestUser, name: &str, color: &str) -> TestResponse {
    user.post(
        "/tags",
        json!({ "workspaceId": user.workspace_id, "name": name, "color": color }),
    )
    .await
}

async fn create_tag(user: &TestUser, name: &str) -> Value {
    post_tag(user, name, "#0B6259").await.expect_status(201)
}

async fn list_tags(user: &TestUser) -> TestResponse {
    user.get(&format!("/tags?workspaceId={}", user.workspace_id))
        .await
}

fn build_tag_path(tag: &Value) -> String {
    format!("/tags/{}", get_id(tag))
}

#[tokio::test]
async fn members_share_tags_in_order_of_name() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;

    let (travel, office) = (
        create_tag(&owner, "Travel").await,
        create_tag(&member, "office").await,
    );

    assert_eq!(
        list_tags(&owner).await.expect_status(200),
        json!([office, travel])
    );
}

#[tokio::test]
async fn a_name_is_unique_without_regard_to_case() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    create_tag(&user, "Travel").await;

    post_tag(&user, " travel ", "#0B6259")
        .await
        .expect_error(409, "tag_name_taken");
}

#[tokio::test]
async fn a_tag_cannot_take_another_tags_name() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    create_tag(&user, "Travel").await;
    let tag = create_tag(&user, "Office").await;

    user.patch(&build_tag_path(&tag), json!({ "name": "Travel" }))
        .await
        .expect_error(409, "tag_name_taken");
}

#[tokio::test]
async fn recoloring_keeps_the_name() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let tag = create_tag(&user, "Travel").await;

    let changed = user
        .patch(&build_tag_path(&tag), json!({ "color": "#ff8800" }))
        .await
        .expect_status(200);

    assert_eq!([&changed["name"], &changed["color"]], ["Travel", "#ff8800"]);
}

#[tokio::test]
async fn a_name_is_stored_as_one_line_of_text() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_eq!(
        create_tag(&user, "50%_\0'); --\t🧾").await["name"],
        "50%_ '); -- 🧾"
    );
}

#[tokio::test]
async fn a_blank_or_overlong_name_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for name in [" ", &"x".repeat(31)] {
        post_tag(&user, name, "#0B6259")
            .await
            .expect_invalid_field("name");
    }
}

#[tokio::test]
async fn a_color_must_have_six_hex_digits() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for color in ["red", "0B6259", "#0B625", "#0B625G", "#ééé"] {
        post_tag(&user, "Travel", color)
            .await
            .expect_invalid_field("color");
    }
}

#[tokio::test]
async fn a_workspace_has_at_most_500_tags() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("INSERT INTO tags SELECT gen_random_uuid(), id, n, '#000000' FROM workspaces, generate_series(1, 500) n")
        .await;

    post_tag(&user, "Travel", "#0B6259")
        .await
        .expect_error(409, "tag_limit_reached");
}

#[tokio::test]
async fn a_deleted_tags_invoices_sync_again_without_it() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (tag, invoice) = (
        create_tag(&user, "Travel").await,
        user.create_invoice(&FakeFile::new()).await,
    );
    user.edit_invoice(&invoice, json!({ "tagIds": [tag["id"]] }))
        .await
        .expect_status(200);
    let page = user.sync("").await.expect_status(200);

    user.delete(&build_tag_path(&tag)).await.expect_status(204);

    assert_eq!(
        user.sync_after(&page).await.expect_status(200)["invoices"][0]["tagIds"],
        json!([])
    );
}

#[tokio::test]
async fn another_workspaces_tags_are_not_found() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let other_user = TestUser {
        workspace_id: owner.workspace_id,
        ..app.create_user().await
    };
    let path = build_tag_path(&create_tag(&owner, "Travel").await);

    let responses = [
        list_tags(&other_user).await,
        post_tag(&other_user, "Office", "#0B6259").await,
        other_user.patch(&path, json!({ "name": "Mine" })).await,
        other_user.delete(&path).await,
    ];

    for response in responses {
        response.expect_error(404, "not_found");
    }
}
