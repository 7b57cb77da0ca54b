use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;
use tallyfold_server::tokens::{TokenPurpose, TokenSigner};

use crate::support::*;

const EMAIL: &str = "ada@example.com";

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    app.client
        .post("/auth/verify", json!({ "email": EMAIL, "code": code }))
        .await
}

async fn request_code_as(app: &TestApp, email: &str, forwarded_for: &str) -> TestResponse {
    let request = app
        .client
        .build_request(Method::POST, "/auth/code")
        .header("X-Forwarded-For", forwarded_for);
    send_request(request.json(&json!({ "email": email }))).await
}

async fn renew_session(app: &TestApp, user: &TestUser, secret: &str) -> TestResponse {
    app.client
        .post(
            "/auth/renew",
            json!({ "sessionId": user.session["sessionId"], "sessionSecret": secret }),
        )
        .await
}

#[tokio::test]
async fn the_first_sign_in_creates_an_empty_personal_workspace() {
    let app = TestApp::start().await;

    let user = app.sign_in(EMAIL).await;

    let workspaces = user.get("/workspaces").await.expect_status(200);
    assert_eq!(workspaces.as_array().unwrap().len(), 1);
    assert_eq!(
        [&workspaces[0]["role"], &workspaces[0]["plan"]],
        ["owner", "free"]
    );
    assert_eq!(
        user.sync("").await.expect_status(200)["invoices"],
        json!([])
    );
}

#[tokio::test]
async fn an_address_names_the_same_account_in_any_case_and_with_spaces() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    app.client
        .post("/auth/code", json!({ "email": " Ada@Example.COM " }))
        .await
        .expect_status(204);
    let session = verify_code(&app, &app.mailbox.get_latest_code(EMAIL))
        .await
        .expect_status(200);

    assert_eq!(get_id(&session["user"]), user.id);
    assert_eq!(app.count_rows("workspaces").await, 1);
}

#[tokio::test]
async fn the_default_currency_applies_to_a_new_account_only() {
    let app = TestApp::start().await;

    for currency in ["chf", "JPY"] {
        let body = json!({ "email": EMAIL, "code": app.request_code(EMAIL).await, "defaultCurrency": currency });
        let session = app
            .client
            .post("/auth/verify", body)
            .await
            .expect_status(200);

        assert_eq!(session["user"]["defaultCurrency"], "CHF");
    }
}

#[tokio::test]
async fn an_invalid_address_is_refused() {
    let app = TestApp::start().await;

    for email in [
        "",
        "ada",
        "ada@example",
        "ada@example.com\r\nBcc: eve@example.com",
        "a\0@example.com",
    ] {
        app.client
            .post("/auth/code", json!({ "email": email }))
            .await
            .expect_invalid_field("email");
    }
}

#[tokio::test]
async fn the_code_mail_uses_the_requested_language() {
    let app = TestApp::start().await;

    app.client
        .post("/auth/code", json!({ "email": EMAIL, "language": "fr-CA" }))
        .await
        .expect_status(204);

    assert!(
        app.mailbox.list_messages(EMAIL)[0]
            .subject
            .ends_with("est votre code Tallyfold")
    );
}

#[tokio::test]
async fn a_wrong_code_can_be_followed_by_the_right_one() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    verify_code(&app, "wrong")
        .await
        .expect_error(401, "invalid_code");

    verify_code(&app, &code).await.expect_status(200);
}

#[tokio::test]
async fn a_code_pasted_with_spaces_is_accepted() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    verify_code(&app, &format!("{} {}\n", &code[..3], &code[3..]))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn a_code_works_once_even_in_parallel() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let responses = join_all((0..3).map(|_| verify_code(&app, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[tokio::test]
async fn an_expired_code_is_refused() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    app.execute_sql("UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'")
        .await;

    verify_code(&app, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn five_wrong_attempts_invalidate_the_code() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    for _ in 0..5 {
        verify_code(&app, "wrong")
            .await
            .expect_error(401, "invalid_code");
    }

    verify_code(&app, &code)
        .await
        .expect_error(401, "invalid_code");
}

#[tokio::test]
async fn instances_share_the_limit_on_codes_per_address() {
    let app = TestApp::start_without_worker().await;
    let second_app = app
        .start_second_instance(TestOptions {
            is_worker_stopped: true,
            ..TestOptions::default()
        })
        .await;
    for _ in 0..6 {
        app.request_code(EMAIL).await;
    }

    let response = second_app
        .client
        .post("/auth/code", json!({ "email": EMAIL }))
        .await;

    response.expect_error(429, "rate_limited");
    assert!(response.headers.contains_key("retry-after"));
    assert!(second_app.mailbox.list_messages(EMAIL).is_empty());
}

#[tokio::test]
async fn a_rate_limit_resets_after_an_hour() {
    let app = TestApp::start_with_variables(&[("RATE_LIMIT_CODES_PER_ADDRESS", "1")]).await;
    app.request_code(EMAIL).await;

    app.execute_sql("UPDATE rate_limits SET resets_at = resets_at - interval '1 hour'")
        .await;

    app.client
        .post("/auth/code", json!({ "email": EMAIL }))
        .await
        .expect_status(204);
}

#[tokio::test]
async fn a_forwarded_address_from_an_untrusted_peer_does_not_reset_the_client_limit() {
    let app = TestApp::start_with_variables(&[("RATE_LIMIT_SIGN_INS_PER_CLIENT", "1")]).await;
    request_code_as(&app, "first@example.com", "192.0.2.1")
        .await
        .expect_status(204);

    request_code_as(&app, "second@example.com", "192.0.2.2")
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let app = TestApp::start_with_variables(&[
        ("RATE_LIMIT_SIGN_INS_PER_CLIENT", "1"),
        ("TRUSTED_PROXIES", "127.0.0.1"),
    ])
    .await;
    request_code_as(&app, EMAIL, "192.0.2.1")
        .await
        .expect_status(204);

    request_code_as(&app, EMAIL, "192.0.2.2")
        .await
        .expect_status(204);
    request_code_as(&app, EMAIL, "192.0.2.3, 192.0.2.1")
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn signing_out_ends_only_that_session() {
    let app = TestApp::start().await;
    let (user, other_device) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    user.post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    user.get("/workspaces")
        .await
        .expect_error(401, "unauthorized");
    other_device.get("/workspaces").await.expect_status(200);
}

#[tokio::test]
async fn renewal_gives_a_working_token() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    let session = renew_session(&app, &user, get_text(&user.session, "sessionSecret"))
        .await
        .expect_status(200);

    app.client
        .with_token(get_text(&session, "token"))
        .get("/workspaces")
        .await
        .expect_status(200);
}

#[tokio::test]
async fn renewal_refuses_a_wrong_secret() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;

    renew_session(&app, &user, "wrong")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn a_signed_out_session_cannot_be_renewed() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    user.post("/auth/sign-out", json!({}))
        .await
        .expect_status(204);

    renew_session(&app, &user, get_text(&user.session, "sessionSecret"))
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn an_expired_forged_or_file_token_is_no_session() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    let session_id = get_text(&user.session, "sessionId");
    let (past, future) = (
        Utc::now() - TimeDelta::minutes(1),
        Utc::now() + TimeDelta::hours(1),
    );
    let other_signer = TokenSigner::new("another-secret-key-0123456789abcdef").unwrap();
    let tokens = [
        app.state
            .tokens
            .sign(TokenPurpose::Session, session_id, past),
        app.state
            .tokens
            .sign(TokenPurpose::File, session_id, future),
        other_signer.sign(TokenPurpose::Session, session_id, future),
    ];

    for token in tokens {
        app.client
            .with_token(&token.unwrap())
            .get("/workspaces")
            .await
            .expect_error(401, "unauthorized");
    }
}

#[tokio::test]
async fn an_undelivered_code_does_not_count_against_the_address() {
    let app = TestApp::start_with_variables(&[("RATE_LIMIT_CODES_PER_ADDRESS", "1")]).await;
    app.mailbox.set_failing(true);
    app.client
        .post("/auth/code", json!({ "email": EMAIL }))
        .await
        .expect_error(503, "service_unavailable");

    app.mailbox.set_failing(false);

    verify_code(&app, &app.request_code(EMAIL).await)
        .await
        .expect_status(200);
}
