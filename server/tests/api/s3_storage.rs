//! The server on a real S3-compatible store: `cargo test --test api s3_storage -- --ignored`.

use serde_json::{Value, json};

use crate::support::seaweedfs::SeaweedFs;
use crate::support::*;

struct Fixture {
    app: TestApp,
    user: TestUser,
    file: FakeFile,
    invoice: Value,
    _store: SeaweedFs,
}

impl Fixture {
    async fn start() -> Self {
        let store = SeaweedFs::start().await;
        let app = TestApp::start_with(TestOptions {
            variables: store.list_variables(),
            ..TestOptions::default()
        })
        .await;
        let (user, file) = (app.create_user().await, FakeFile::new().with_number("7"));
        Self {
            invoice: user.create_invoice(&file).await,
            app,
            user,
            file,
            _store: store,
        }
    }

    async fn sign_url(&self, suffix: &str) -> Value {
        self.user
            .get(&build_invoice_path(&self.invoice, suffix))
            .await
            .expect_status(200)
    }
}

#[tokio::test]
#[ignore = "needs SeaweedFS"]
async fn an_upload_is_parsed_from_the_bucket() {
    let fixture = Fixture::start().await;

    assert_eq!(fixture.invoice["status"], "parsed");
    assert_eq!(fixture.app.list_stored_files().len(), 0);
}

#[tokio::test]
#[ignore = "needs SeaweedFS"]
async fn a_signed_url_serves_the_original_with_its_type() {
    let fixture = Fixture::start().await;

    let response = fixture
        .user
        .download(&fixture.sign_url("/file").await)
        .await;

    assert_eq!(response.body, fixture.file.to_bytes());
    assert_eq!(response.headers["content-type"], "application/pdf");
}

#[tokio::test]
#[ignore = "needs SeaweedFS"]
async fn a_url_without_its_signature_is_refused() {
    let fixture = Fixture::start().await;
    let signed_url = fixture.sign_url("/file").await;

    let (unsigned_url, _) = get_text(&signed_url, "url").split_once('?').unwrap();

    fixture
        .user
        .download(&json!({ "url": unsigned_url }))
        .await
        .expect_status(403);
}

#[tokio::test]
#[ignore = "needs SeaweedFS"]
async fn the_archive_reads_its_originals_from_the_bucket() {
    let fixture = Fixture::start().await;

    let entries = read_archive(fixture.user.export_zip(&[&fixture.invoice]).await).await;

    assert_eq!(
        entries["originals/2026-03-04_Acme-GmbH_7.pdf"],
        fixture.file.to_bytes()
    );
}

#[tokio::test]
#[ignore = "needs SeaweedFS"]
async fn account_deletion_purges_the_original_and_its_page_images() {
    let fixture = Fixture::start().await;
    let signed_urls = [
        fixture.sign_url("/file").await,
        fixture.sign_url("/pages/0").await,
    ];

    fixture.user.delete("/account").await.expect_status(204);
    fixture.app.run_maintenance().await;

    for signed_url in signed_urls {
        fixture.user.download(&signed_url).await.expect_status(404);
    }
}
