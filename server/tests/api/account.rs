use serde_json::{Value, json};

use crate::support::*;

#[tokio::test]
async fn preferences_are_kept() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.patch("/account", json!({ "appearance": "dark" }))
        .await
        .expect_status(200);
    user.patch("/account", json!({ "defaultCurrency": "chf" }))
        .await
        .expect_status(200);

    let account = user.get("/account").await.expect_status(200);
    assert_eq!(
        [&account["appearance"], &account["defaultCurrency"]],
        ["dark", "CHF"]
    );
}

#[tokio::test]
async fn an_unknown_currency_changes_nothing() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = user
        .patch(
            "/account",
            json!({ "appearance": "dark", "defaultCurrency": "E\0R" }),
        )
        .await;

    response.expect_invalid_field("defaultCurrency");
    assert_eq!(
        user.get("/account").await.expect_status(200)["appearance"],
        "system"
    );
}

#[tokio::test]
async fn deletion_ends_every_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let second_device = app.sign_in(&user.email).await;

    user.delete("/account").await.expect_status(204);

    second_device
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn signing_in_after_deletion_starts_from_an_empty_workspace() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new()).await;
    user.delete("/account").await.expect_status(204);

    let new_user = app.sign_in(&user.email).await;

    assert_eq!(new_user.list_workspaces().await.len(), 1);
    assert_eq!(
        new_user.sync("").await.expect_status(200)["invoices"],
        json!([])
    );
}

#[tokio::test]
async fn deletion_leaves_no_row_and_no_file_of_the_account() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    let second_workspace = user.create_workspace("Side project").await;
    let invoice = second_workspace.create_invoice(&FakeFile::new()).await;
    user.get(&build_invoice_path(&invoice, "/pages/0"))
        .await
        .expect_status(200);
    app.create_tag(&user, "Travel").await;
    user.invite("guest@example.com").await.expect_status(201);
    other_user.invite(&user.email).await.expect_status(201);
    app.request_code(&user.email).await;

    user.delete("/account").await.expect_status(204);

    let ids = [
        user.id,
        user.workspace_id,
        second_workspace.workspace_id,
        get_id(&invoice),
    ]
    .map(|id| id.to_string());
    let mut traces = vec![
        user.email.as_str(),
        "Acme",
        "Side project",
        "Travel",
        "guest@example.com",
    ];
    traces.extend(ids.iter().map(String::as_str));
    wait_until("no row mentions the account", async || {
        app.run_maintenance().await;
        let rows = app.test_database.dump_rows().await.concat();
        traces
            .iter()
            .all(|trace| !rows.contains(trace))
            .then_some(())
    })
    .await;
    assert_eq!(app.list_stored_files().len(), 0);
}

#[tokio::test]
async fn the_owner_of_a_shared_workspace_must_transfer_it_first() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    owner.create_workspace("Side project").await;
    app.create_member(&owner).await;

    owner
        .delete("/account")
        .await
        .expect_error(409, "transfer_required");

    assert_eq!(owner.list_workspaces().await.len(), 2);
}

#[tokio::test]
async fn a_transferred_workspace_outlives_its_first_owner() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    owner.transfer_workspace(&member).await.expect_status(200);

    owner.delete("/account").await.expect_status(204);

    assert_eq!(member.load_workspace().await["memberCount"], 1);
}

#[tokio::test]
async fn invoices_in_a_former_workspace_sync_again_without_their_uploader() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    let invoice = member.create_invoice(&FakeFile::new()).await;
    member
        .post(&member.build_workspace_path("/leave"), json!({}))
        .await
        .expect_status(204);
    let page = owner.sync("").await.expect_status(200);

    member.delete("/account").await.expect_status(204);

    let changed = &owner.sync_after(&page).await.expect_status(200)["invoices"][0];
    assert_eq!(
        [&changed["id"], &changed["uploadedBy"]],
        [&invoice["id"], &Value::Null]
    );
}

#[tokio::test]
async fn deletion_during_a_parse_leaves_no_invoice_and_no_file() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .upload(&FakeFile::new().with_hold())
        .await
        .expect_status(201);
    user.wait_for_status(&invoice, &["extracting"]).await;

    user.delete("/account").await.expect_status(204);
    app.parser.release_held_files();

    wait_until("the job has ended", async || {
        app.run_maintenance().await;
        (app.count_rows("apalis.jobs").await == 0).then_some(())
    })
    .await;
    assert_eq!(
        (
            app.count_rows("invoices").await,
            app.list_stored_files().len()
        ),
        (0, 0)
    );
}
