use futures_util::future::join_all;
use futures_util::stream;
use reqwest::multipart::{Form, Part};
use tallyfold_parser::ParseFailure;

use crate::support::*;

const MAX_FILE_BYTES: usize = 15 * 1024 * 1024;

fn build_pdf_of_size(byte_count: usize) -> Vec<u8> {
    let mut content = FakeFile::new().to_bytes();
    content.resize(byte_count, b' ');
    content
}

async fn upload_with_key(user: &TestUser, file: &FakeFile, key: &str) -> TestResponse {
    send_request(user.build_upload(user.build_upload_form("invoice.pdf", file.to_bytes()), key))
        .await
}

async fn assert_nothing_stored(app: &TestApp) {
    assert_eq!(app.count_rows("invoices").await, 0);
    assert!(app.list_stored_files().is_empty());
}

#[tokio::test]
async fn an_upload_is_queued_with_its_file_details() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();

    let invoice = user.upload(&file).await.expect_status(201);

    assert_eq!(
        [&invoice["status"], &invoice["fileName"]],
        ["queued", "invoice.pdf"]
    );
    assert_eq!(invoice["fileBytes"], file.to_bytes().len());
    assert_eq!(invoice["uploadedBy"], user.id.to_string());
}

#[tokio::test]
async fn the_type_comes_from_the_content_and_not_the_name() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let cases: [(&[u8], &str); 3] = [
        (b"%PDF-1.4", "application/pdf"),
        (b"\xFF\xD8\xFF\xE0", "image/jpeg"),
        (b"\x89PNG\r\n\x1A\n", "image/png"),
    ];

    for (content, expected_type) in cases {
        let response = user
            .upload_form(user.build_upload_form("scan.docx", content.to_vec()))
            .await;

        assert_eq!(response.expect_status(201)["mimeType"], expected_type);
    }
}

#[tokio::test]
async fn another_type_is_refused_with_nothing_stored() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for content in [b"PK\x03\x04".to_vec(), Vec::new()] {
        let response = user
            .upload_form(user.build_upload_form("invoice.pdf", content))
            .await;

        assert_eq!(
            response.expect_error(415, "unsupported_type")["message"],
            "Only PDF, JPG or PNG invoices are supported."
        );
    }
    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn a_file_of_exactly_15_mb_is_accepted() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;

    user.upload_form(user.build_upload_form("invoice.pdf", build_pdf_of_size(MAX_FILE_BYTES)))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_larger_file_is_refused_with_nothing_stored() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for byte_count in [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES] {
        let response = user
            .upload_form(user.build_upload_form("invoice.pdf", build_pdf_of_size(byte_count)))
            .await;

        response.expect_error(413, "file_too_large");
    }
    assert_nothing_stored(&app).await;
}

#[tokio::test]
async fn a_missing_or_malformed_part_is_named() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.upload_form(Form::new().text("workspaceId", user.workspace_id.to_string()))
        .await
        .expect_invalid_field("file");
    user.upload_form(Form::new().text("workspaceId", "personal"))
        .await
        .expect_invalid_field("workspaceId");
}

#[tokio::test]
async fn a_file_name_is_stored_as_the_user_saw_it() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let cases = [
        ("Re%C3%A7u%201.pdf", "Reçu 1.pdf"),
        ("Reçu 1.pdf", "Reçu 1.pdf"),
        ("50% off.pdf", "50% off.pdf"),
        ("../scans/march.pdf", "march.pdf"),
        ("a%00b'; --.pdf", "a b'; --.pdf"),
        (" ", "invoice.pdf"),
    ];

    for (sent_name, expected_name) in cases {
        let response = user
            .upload_form(user.build_upload_form(sent_name, FakeFile::new().to_bytes()))
            .await;

        assert_eq!(response.expect_status(201)["fileName"], expected_name);
    }
}

#[tokio::test]
async fn a_repeated_upload_returns_the_first_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();
    let invoice = upload_with_key(&user, &file, "queue-item-1")
        .await
        .expect_status(201);

    let repeated = upload_with_key(&user, &file, "queue-item-1")
        .await
        .expect_status(200);

    assert_eq!(repeated["id"], invoice["id"]);
}

#[tokio::test]
async fn parallel_repeats_make_one_invoice_and_one_file() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();

    let responses = join_all((0..8).map(|_| upload_with_key(&user, &file, "queue-item-1"))).await;

    assert!(
        responses
            .iter()
            .all(|response| matches!(response.status, 200 | 201)),
        "{responses:?}"
    );
    assert_eq!(app.count_rows("invoices").await, 1);
    assert_eq!(app.list_stored_files().len(), 1);
}

#[tokio::test]
async fn a_key_cannot_be_used_for_another_file() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    upload_with_key(&user, &FakeFile::new(), "queue-item-1")
        .await
        .expect_status(201);

    upload_with_key(&user, &FakeFile::new(), "queue-item-1")
        .await
        .expect_error(409, "idempotency_key_reused");
}

#[tokio::test]
async fn the_same_file_is_recognized_before_a_parse_is_charged() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();
    let invoice = user.create_invoice(&file).await;

    let error = user.upload(&file).await.expect_error(409, "duplicate_file");

    assert_eq!(error["duplicateOfId"], invoice["id"]);
    assert_eq!(user.get_usage().await["parsesUsed"], 1);
}

#[tokio::test]
async fn the_same_file_can_be_uploaded_anyway() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();
    user.create_invoice(&file).await;

    let form = user
        .build_upload_form("invoice.pdf", file.to_bytes())
        .text("allowDuplicate", "true");
    let copy = user.upload_form(form).await.expect_status(201);

    assert_eq!(user.wait_for_result(&copy).await["status"], "parsed");
}

#[tokio::test]
async fn the_file_of_a_deleted_or_failed_invoice_can_be_uploaded_again() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (deleted_file, failed_file) = (
        FakeFile::new(),
        FakeFile::new().with_failure(ParseFailure::Damaged),
    );
    user.delete_invoice(&user.create_invoice(&deleted_file).await)
        .await;
    user.create_invoice(&failed_file).await;

    user.upload(&deleted_file).await.expect_status(201);
    user.upload(&failed_file).await.expect_status(201);
}

#[tokio::test]
async fn another_workspaces_file_is_no_duplicate() {
    let app = TestApp::start().await;
    let file = FakeFile::new();
    app.create_user().await.create_invoice(&file).await;

    let invoice = app.create_user().await.create_invoice(&file).await;

    assert_eq!(invoice["status"], "parsed");
}

#[tokio::test]
async fn uploads_beyond_the_rate_limit_are_refused() {
    let app = TestApp::start_with_variables(&[("RATE_LIMIT_UPLOADS_PER_USER", "1")]).await;
    let user = app.create_user().await;
    user.upload(&FakeFile::new()).await.expect_status(201);

    user.upload(&FakeFile::new())
        .await
        .expect_error(429, "rate_limited");
}

#[tokio::test]
async fn a_form_field_without_a_name_is_ignored() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let form = user.build_upload_form("invoice.pdf", FakeFile::new().to_bytes());

    user.upload_form(form.text("", "value"))
        .await
        .expect_status(201);
}

#[tokio::test]
async fn a_body_that_is_not_a_form_gets_a_json_error() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let response = user.post("/invoices", serde_json::json!({})).await;

    response.expect_invalid_field("body");
}

#[tokio::test]
async fn a_stalled_upload_times_out() {
    let app = TestApp::start_with_variables(&[("UPLOAD_TIMEOUT_SECONDS", "1")]).await;
    let user = app.create_user().await;
    let stalled_body = reqwest::Body::wrap_stream(stream::pending::<std::io::Result<Vec<u8>>>());

    let response = user
        .upload_form(Form::new().part("file", Part::stream(stalled_body)))
        .await;

    response.expect_error(503, "service_unavailable");
}
