use crate::support::*;

#[tokio::test]
async fn the_public_pages_name_the_contact_address_without_a_session() {
    let app = TestApp::start_with_variables(&[("MAIL_FROM", "Tallyfold <help@example.com>")]).await;

    for path in ["/privacy", "/delete-account"] {
        let response = app.client.get(path).await;
        assert_eq!(response.headers["content-type"], "text/html; charset=utf-8");
        assert!(
            String::from_utf8_lossy(&response.body).contains("mailto:help@example.com"),
            "{path}"
        );
    }
}
