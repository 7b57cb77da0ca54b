//! Runs Schemathesis against the server: `cargo test --test api schema_conformance -- --ignored`.

use serde_json::{Value, json};
use tallyfold_server::billing::Stores;
use tallyfold_server::openapi::build_document;
use tempfile::TempDir;
use tokio::process::Command;

use crate::support::app_store_signer::AppStoreSigner;
use crate::support::identity_server::IdentityServer;
use crate::support::play_server::PlayServer;
use crate::support::*;

const CHECKS: &str = "not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance";
const EXAMPLES_PER_OPERATION: &str = "50";
/// These operations remove what later requests need, so each runs with its own user.
const DESTRUCTIVE_OPERATIONS: [&str; 7] = [
    "delete_invoices",
    "delete_invoice",
    "delete_tag",
    "transfer_workspace",
    "delete_workspace",
    "sign_out",
    "delete_account",
];

#[tokio::test]
#[ignore = "needs Schemathesis"]
async fn generated_requests_get_only_documented_responses() {
    let (identity_server, play_server) = (IdentityServer::start().await, PlayServer::start().await);
    let identity_providers = identity_server.create_providers();
    let stores = Stores {
        google_play: play_server.create_stores().google_play,
        ..AppStoreSigner::generate().create_stores()
    };
    let app = TestApp::start_with(TestOptions {
        variables: vec![("RATE_LIMIT_SIGN_INS_PER_CLIENT", "100000".into())],
        edit_services: Some(Box::new(|services| {
            (services.identity_providers, services.stores) = (identity_providers, stores)
        })),
        ..TestOptions::default()
    })
    .await;

    let exclusions = DESTRUCTIVE_OPERATIONS.map(|name| format!("--exclude-operation-id={name}"));
    let mut passed = run_schemathesis(&app, &exclusions).await;
    for name in DESTRUCTIVE_OPERATIONS {
        passed &= run_schemathesis(&app, &[format!("--include-operation-id={name}")]).await;
    }

    assert!(passed, "Schemathesis reported failures");
}

/// Runs as a new user, and returns whether every check passed.
async fn run_schemathesis(app: &TestApp, filters: &[String]) -> bool {
    let user = app.create_user().await;
    let directory = TempDir::new().unwrap();
    let document = build_document_with_ids(app, &user).await;
    std::fs::write(directory.path().join("openapi.json"), document.to_string()).unwrap();
    let status = Command::new("schemathesis")
        .args([
            "run",
            "openapi.json",
            "--url",
            &user.base_url,
            "--checks",
            CHECKS,
        ])
        .args([
            "--phases",
            "coverage,fuzzing",
            "--max-examples",
            EXAMPLES_PER_OPERATION,
            "--continue-on-failure",
        ])
        .args([
            "--header",
            &format!("Authorization: Bearer {}", user.token.as_ref().unwrap()),
        ])
        .args(filters)
        .current_dir(&directory)
        .status()
        .await;
    status.expect("`schemathesis` must be on PATH").success()
}

/// Restricts ids to those of existing records, since a random id only ever gets a 404.
async fn build_document_with_ids(app: &TestApp, user: &TestUser) -> Value {
    let workspace_id = json!(user.workspace_id);
    let invoice_id = user.create_invoice(&FakeFile::new()).await["id"].clone();
    let tag_id = json!(app.create_tag(user, "Travel").await);
    let member_user_id = json!(app.create_member(user).await.id);
    let invitation_id = app
        .create_user()
        .await
        .invite(&user.email)
        .await
        .expect_status(201)["id"]
        .clone();
    let mut document = serde_json::to_value(build_document()).unwrap();

    let ids_by_resource = json!({ "workspaces": workspace_id, "invoices": invoice_id, "tags": tag_id, "invitations": invitation_id });
    for (path, operations) in document["paths"].as_object_mut().unwrap() {
        let resource = path.split('/').nth(1).unwrap();
        let operations = operations.as_object_mut().unwrap().values_mut();
        for parameter in operations
            .filter_map(|operation| operation.get_mut("parameters")?.as_array_mut())
            .flatten()
        {
            match get_text(parameter, "name") {
                "id" => parameter["schema"]["enum"] = json!([ids_by_resource[resource]]),
                "workspaceId" => parameter["schema"]["enum"] = json!([workspace_id]),
                _ => {}
            }
        }
    }
    let ids_by_schema_path = [
        ("InvoiceSelection/properties/workspaceId", &workspace_id),
        ("InvoiceSelection/properties/invoiceIds/items", &invoice_id),
        ("BulkTagRequest/properties/workspaceId", &workspace_id),
        ("BulkTagRequest/properties/invoiceIds/items", &invoice_id),
        ("BulkTagRequest/properties/addTagIds/items", &tag_id),
        ("ArchiveRequest/properties/workspaceId", &workspace_id),
        ("ArchiveRequest/properties/invoiceIds/items", &invoice_id),
        ("UploadForm/properties/workspaceId", &workspace_id),
        ("TagInput/properties/workspaceId", &workspace_id),
        ("ReceiptRequest/properties/workspaceId", &workspace_id),
        ("TransferRequest/properties/userId", &member_user_id),
    ];
    for (schema_path, id) in ids_by_schema_path {
        document
            .pointer_mut(&format!("/components/schemas/{schema_path}"))
            .expect(schema_path)["enum"] = json!([id]);
    }
    document
}
