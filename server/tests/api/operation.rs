use reqwest::Method;
use serde_json::{Value, json};
use tallyfold_server::openapi;

use crate::support::*;

async fn get_with_header(app: &TestApp, path: &str, name: &str, value: &str) -> TestResponse {
    send_request(
        app.client
            .build_request(Method::GET, path)
            .header(name, value),
    )
    .await
}

#[test]
fn the_committed_openapi_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    let generated = serde_json::to_value(openapi::build_document()).unwrap();

    assert!(
        committed == generated,
        "openapi.json is stale: run `npm run generate:openapi && npm run generate:api`"
    );
}

#[tokio::test]
async fn an_unknown_route_or_method_gets_a_json_error() {
    let app = TestApp::start().await;

    app.client
        .get("/unknown")
        .await
        .expect_error(404, "not_found");
    app.client
        .delete("/health")
        .await
        .expect_error(405, "method_not_allowed");
}

#[tokio::test]
async fn a_malformed_id_is_not_found() {
    let app = TestApp::start().await;

    app.create_user()
        .await
        .get("/invoices/7")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn cors_allows_configured_origins_only() {
    let app = TestApp::start_with_variables(&[(
        "CORS_ORIGINS",
        "https://app.example.com, http://localhost:*",
    )])
    .await;
    let cases = [
        ("https://app.example.com", true),
        ("http://localhost:3000", true),
        ("https://example.com", false),
        ("http://localhost.example.com:3000", false),
    ];

    for (origin, is_allowed) in cases {
        let response = get_with_header(&app, "/health", "Origin", origin).await;

        assert_eq!(
            response.headers.contains_key("access-control-allow-origin"),
            is_allowed,
            "{origin}"
        );
    }
}

#[tokio::test]
async fn plain_http_through_a_trusted_proxy_is_refused() {
    let app = TestApp::start_with_variables(&[("TRUSTED_PROXIES", "127.0.0.0/8")]).await;

    get_with_header(&app, "/workspaces", "X-Forwarded-Proto", "http")
        .await
        .expect_error(403, "https_required");
    get_with_header(&app, "/workspaces", "X-Forwarded-Proto", "https")
        .await
        .expect_error(401, "unauthorized");
}

#[tokio::test]
async fn the_server_serves_tls_with_hsts() {
    let mut deployment = Deployment::create().await;
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let pem_path = deployment.storage_directory.path().join("identity.pem");
    std::fs::write(
        &pem_path,
        identity.cert.pem() + &identity.signing_key.serialize_pem(),
    )
    .unwrap();
    let public_url = deployment.client.base_url.replace("http:", "https:");
    deployment.set_variable("TLS_CERTIFICATE_FILE", pem_path.display());
    deployment.set_variable("TLS_KEY_FILE", pem_path.display());
    deployment.set_variable("PUBLIC_URL", &public_url);
    let _server = deployment.start_process("api").await;

    let certificate = reqwest::Certificate::from_der(identity.cert.der()).unwrap();
    let client = reqwest::Client::builder()
        .no_proxy()
        .tls_certs_only([certificate])
        .build()
        .unwrap();
    let response = send_request(client.get(format!("{public_url}/health"))).await;

    assert_eq!(response.expect_status(200)["status"], "ok");
    assert!(
        response.headers["strict-transport-security"]
            .to_str()
            .unwrap()
            .starts_with("max-age=")
    );
}

#[tokio::test]
async fn a_missing_invalid_or_unsafe_variable_stops_the_start_and_is_named() {
    let mut deployment = Deployment::create().await;
    let cases = [
        ("DATABASE_URL", ""),
        ("SECRET_KEY", "short"),
        ("BIND_ADDRESS", "8080"),
        ("BIND_ADDRESS", "192.0.2.1:8080"),
        ("PUBLIC_URL", "http://api.example.com"),
        ("SMTP_URL", "smtp://mail.example.com"),
        ("MAIL_FROM", "Tallyfold"),
        ("STORAGE_URL", "ftp://files"),
        ("TRUSTED_PROXIES", "proxy"),
    ];

    for (name, value) in cases {
        deployment.set_variable(name, value);
        let mut server = deployment.spawn_process("api");
        deployment.variables.pop();

        assert!(!server.wait_for_exit().await.success());
        assert!(
            server.read_log().contains(name),
            "{name}: {}",
            server.read_log()
        );
    }
}

#[tokio::test]
async fn the_code_arrives_by_smtp() {
    let deployment = Deployment::create().await;
    let _server = deployment.start_process("api").await;

    let user = deployment.create_user().await;

    let message = deployment.smtp.get_latest_message();
    assert!(
        message.contains("From: Tallyfold <hello@example.com>"),
        "{message}"
    );
    assert!(
        message.contains(&format!("To: {}", user.email)),
        "{message}"
    );
}

#[tokio::test]
async fn logs_have_request_ids_and_no_secrets_or_invoice_contents() {
    let deployment = Deployment::create().await;
    let server = deployment.start_process("all").await;
    let user = deployment.create_user().await;
    let response = user
        .upload_form(user.build_upload_form("march.pdf", build_invoice_pdf(1)))
        .await;
    let invoice = user.wait_for_result(&response.expect_status(201)).await;
    user.edit_invoice(&invoice, json!({ "total": "Birchwood" }))
        .await
        .expect_status(400);
    let signed_url = user
        .get(&build_invoice_path(&invoice, "/file"))
        .await
        .expect_status(200);
    user.download(&signed_url).await.expect_status(200);

    let log = server.read_log();

    assert!(log.contains(response.headers["x-request-id"].to_str().unwrap()));
    let code = format!(" {}", find_code(&deployment.smtp.get_latest_message()));
    for secret in [&user.email, &code, "eyJ", "Birchwood", "march.pdf"] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}

#[tokio::test]
async fn sigterm_lets_a_running_parse_finish() {
    let deployment = Deployment::create().await;
    let mut server = deployment.start_process("all").await;
    let user = deployment.create_user().await;
    let mut blocker = deployment.database.pool.begin().await.unwrap();
    sqlx::query("LOCK TABLE vendor_identifiers")
        .execute(&mut *blocker)
        .await
        .unwrap();
    let invoice = user
        .upload_form(user.build_upload_form("invoice.pdf", build_invoice_pdf(1)))
        .await
        .expect_status(201);
    user.wait_for_status(&invoice, &["extracting"]).await;

    server.send_sigterm();
    wait_until("the shutdown begins", async || {
        server.read_log().contains("shutting down").then_some(())
    })
    .await;
    blocker.rollback().await.unwrap();

    assert!(server.wait_for_exit().await.success());
    assert_eq!(
        deployment
            .database
            .count_rows("invoices WHERE status IN ('parsed', 'needs_review')")
            .await,
        1
    );
}

#[tokio::test]
async fn one_users_requests_beyond_the_rate_limit_are_refused() {
    // Signing in through `create_user` makes one request with the session.
    let app = TestApp::start_with_variables(&[("RATE_LIMIT_REQUESTS_PER_USER", "2")]).await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    user.get("/workspaces").await.expect_status(200);

    user.get("/workspaces")
        .await
        .expect_error(429, "rate_limited");
    other_user.get("/workspaces").await.expect_status(200);
}
