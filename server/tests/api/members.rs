use serde_json::{Value, json};
use tallyfold_server::mail::Mail;

use crate::support::*;

const GUEST_EMAIL: &str = "guest@example.com";

async fn answer_invitation(user: &TestUser, invitation: &Value, answer: &str) -> TestResponse {
    user.post(
        &format!("/invitations/{}/{answer}", get_id(invitation)),
        json!({}),
    )
    .await
}

async fn wait_for_guest_mail(app: &TestApp, index: usize) -> Mail {
    wait_until("the invitation is mailed", async || {
        app.mailbox.list_messages(GUEST_EMAIL).get(index).cloned()
    })
    .await
}

#[tokio::test]
async fn an_invitation_is_mailed_in_the_requested_language() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;

    let body = json!({ "email": GUEST_EMAIL, "language": "es" });
    owner
        .post(&owner.build_workspace_path("/invitations"), body)
        .await
        .expect_status(201);

    assert_eq!(
        wait_for_guest_mail(&app, 0).await.subject,
        format!("{} te ha invitado a Tallyfold", owner.email)
    );
}

#[tokio::test]
async fn a_workspace_name_stays_on_one_line_of_the_mail_body() {
    let app = TestApp::start().await;
    let owner = app
        .create_user()
        .await
        .create_workspace("A\r\nBcc: x@example.com\0")
        .await;

    owner.invite(GUEST_EMAIL).await.expect_status(201);

    let mail = wait_for_guest_mail(&app, 0).await;
    assert!(
        mail.body.contains("“A  Bcc: x@example.com”"),
        "{}",
        mail.body
    );
    assert!(!mail.subject.contains("Bcc"));
}

#[tokio::test]
async fn an_address_with_a_line_break_is_refused() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;

    owner
        .invite("guest@example.com\r\nBcc: x@example.com")
        .await
        .expect_invalid_field("email");
}

#[tokio::test]
async fn an_invitation_is_mailed_after_the_mail_server_recovers() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    app.mailbox.set_failing(true);
    owner.invite(GUEST_EMAIL).await.expect_status(201);
    let retry_jobs = r#"apalis.jobs WHERE convert_from(job, 'UTF8') LIKE '%"failure_count":1%'"#;
    wait_until("the first attempt has failed", async || {
        (app.count_rows(retry_jobs).await > 0).then_some(())
    })
    .await;

    app.mailbox.set_failing(false);

    assert!(
        wait_for_guest_mail(&app, 0)
            .await
            .body
            .contains(GUEST_EMAIL)
    );
}

#[tokio::test]
async fn inviting_again_mails_the_same_invitation_again() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let first = owner.invite(GUEST_EMAIL).await.expect_status(201);

    let second = owner.invite(GUEST_EMAIL).await.expect_status(201);

    assert_eq!(first["id"], second["id"]);
    wait_for_guest_mail(&app, 1).await;
}

#[tokio::test]
async fn invitations_to_one_address_are_rate_limited() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    for _ in 0..5 {
        owner.invite(GUEST_EMAIL).await.expect_status(201);
    }

    owner
        .invite(GUEST_EMAIL)
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn an_active_member_cannot_be_invited() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;

    owner
        .invite(&owner.email.to_uppercase())
        .await
        .expect_error(409, "already_member");
}

#[tokio::test]
async fn a_workspace_has_at_most_100_members() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    app.execute_sql(
        "INSERT INTO memberships (id, workspace_id, invited_email, role, status)
         SELECT gen_random_uuid(), id, n || '@example.com', 'member', 'invited' FROM workspaces, generate_series(1, 99) n",
    )
    .await;

    owner
        .invite(GUEST_EMAIL)
        .await
        .expect_error(409, "member_limit_reached");
}

#[tokio::test]
async fn an_invitation_waits_for_a_person_who_signs_up_later() {
    let app = TestApp::start_without_worker().await;
    let owner = app.create_user().await;
    let invited = owner.invite(" Guest@Example.com ").await.expect_status(201);

    let invitations = app
        .sign_in(GUEST_EMAIL)
        .await
        .get("/invitations")
        .await
        .expect_status(200);

    let expected = json!([{
        "id": invited["id"], "workspaceId": owner.workspace_id, "workspaceName": "Personal", "invitedByEmail": owner.email,
    }]);
    assert_eq!(invitations, expected);
}

#[tokio::test]
async fn an_invitation_gives_access_only_once_it_is_accepted() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let invitee = TestUser {
        workspace_id: owner.workspace_id,
        ..app.create_user().await
    };
    let invitation = owner.invite(&invitee.email).await.expect_status(201);
    invitee.sync("").await.expect_error(404, "not_found");

    let workspace = answer_invitation(&invitee, &invitation, "accept")
        .await
        .expect_status(200);

    assert_eq!(workspace["memberCount"], 2);
    invitee.sync("").await.expect_status(200);
}

#[tokio::test]
async fn an_invitation_reaches_the_invitees_socket() {
    let app = TestApp::start().await;
    let (owner, invitee) = (app.create_user().await, app.create_user().await);
    let mut socket = EventSocket::subscribe(&invitee).await;

    owner.invite(&invitee.email).await.expect_status(201);

    socket.wait_for_event("account_changed").await;
    assert_eq!(
        invitee.get("/invitations").await.expect_status(200)[0]["invitedByEmail"],
        owner.email
    );
}

#[tokio::test]
async fn another_persons_invitation_is_not_found() {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.create_user().await, app.create_user().await);
    let invitation = owner.invite(GUEST_EMAIL).await.expect_status(201);

    for answer in ["accept", "decline"] {
        answer_invitation(&other_user, &invitation, answer)
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn a_declined_invitation_leaves_the_member_list() {
    let app = TestApp::start().await;
    let (owner, invitee) = (app.create_user().await, app.create_user().await);
    let invitation = owner.invite(&invitee.email).await.expect_status(201);

    answer_invitation(&invitee, &invitation, "decline")
        .await
        .expect_status(204);

    assert_eq!(owner.list_members().await.len(), 1);
}

#[tokio::test]
async fn a_revoked_invitation_cannot_be_accepted() {
    let app = TestApp::start().await;
    let (owner, invitee) = (app.create_user().await, app.create_user().await);
    let invitation = owner.invite(&invitee.email).await.expect_status(201);

    owner.remove_member(&invitation).await.expect_status(204);

    answer_invitation(&invitee, &invitation, "accept")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_removed_member_loses_access() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;

    owner
        .remove_member(&owner.list_members().await[1])
        .await
        .expect_status(204);

    member.sync("").await.expect_error(404, "not_found");
}

#[tokio::test]
async fn a_member_of_another_workspace_cannot_be_removed_through_ones_own() {
    let app = TestApp::start().await;
    let (owner, other_user) = (app.create_user().await, app.create_user().await);
    app.create_member(&owner).await;

    other_user
        .remove_member(&owner.list_members().await[1])
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn leaving_the_last_workspace_creates_a_personal_one() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let member = app.create_member(&owner).await;
    owner.transfer_workspace(&member).await.expect_status(200);

    owner
        .post(&owner.build_workspace_path("/leave"), json!({}))
        .await
        .expect_status(204);

    let workspace = &owner.list_workspaces().await[0];
    assert_eq!(
        [&workspace["name"], &workspace["role"]],
        ["Personal", "owner"]
    );
}

#[tokio::test]
async fn the_owner_cannot_leave() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;

    let response = owner
        .post(&owner.build_workspace_path("/leave"), json!({}))
        .await;

    response.expect_error(409, "transfer_required");
}
