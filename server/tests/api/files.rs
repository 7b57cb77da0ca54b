use chrono::{TimeDelta, Utc};
use tallyfold_server::tokens::TokenPurpose;

use crate::support::*;

#[tokio::test]
async fn a_signed_url_serves_the_original_without_a_session() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();
    let invoice = user.create_invoice(&file).await;

    let signed_url = user
        .get(&build_invoice_path(&invoice, "/file"))
        .await
        .expect_status(200);
    let response = app.client.download(&signed_url).await;

    assert_eq!(response.body, file.to_bytes());
    assert_eq!(response.headers["content-type"], "application/pdf");
}

#[tokio::test]
async fn an_expired_or_session_token_serves_no_file() {
    let app = TestApp::start().await;
    let invoice = app
        .create_user()
        .await
        .create_invoice(&FakeFile::new())
        .await;
    let key = format!("invoices/{}/original.pdf", get_id(&invoice));
    let download = async |purpose, minutes| {
        let token = app
            .state
            .tokens
            .sign(purpose, &key, Utc::now() + TimeDelta::minutes(minutes))
            .unwrap();
        app.client.get(&format!("/files/{token}")).await.status
    };

    assert_eq!(download(TokenPurpose::File, 1).await, 200);
    assert_eq!(download(TokenPurpose::File, -1).await, 404);
    assert_eq!(download(TokenPurpose::Session, 1).await, 404);
}

#[tokio::test]
async fn a_page_is_rendered_once_and_then_served_from_the_store() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let page_path = build_invoice_path(&user.create_invoice(&FakeFile::new()).await, "/pages/1");
    let original_path = app.list_stored_files().remove(0);
    user.get(&page_path).await.expect_status(200);
    std::fs::remove_file(original_path).unwrap();

    let response = app
        .client
        .download(&user.get(&page_path).await.expect_status(200))
        .await;

    assert_eq!(response.body, "image of page 1");
    assert_eq!(response.headers["content-type"], "image/jpeg");
}

#[tokio::test]
async fn a_page_past_the_last_is_not_found() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;

    user.get(&build_invoice_path(&invoice, "/pages/2"))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_damaged_file_has_no_page_image() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .upload_form(user.build_upload_form("invoice.pdf", b"%PDF-1.7".to_vec()))
        .await
        .expect_status(201);

    user.get(&build_invoice_path(&invoice, "/pages/0"))
        .await
        .expect_error(422, "page_unavailable");
}
