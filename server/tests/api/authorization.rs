//! Checks every operation of the OpenAPI document, so that a new route is covered as well.

use std::collections::HashMap;

use reqwest::Method;
use serde_json::{Map, Value, json};
use tallyfold_server::openapi;
use uuid::Uuid;

use crate::support::*;

/// Adding a route here is a decision that it needs no session.
const PUBLIC_PATHS: [&str; 11] = [
    "/auth/code",
    "/auth/identity",
    "/auth/nonce",
    "/auth/renew",
    "/auth/verify",
    "/billing/apple/notifications",
    "/delete-account",
    "/events",
    "/files/{token}",
    "/health",
    "/privacy",
];

struct Operation {
    method: Method,
    path: String,
    has_workspace_parameter: bool,
    is_multipart: bool,
    body_keys: Vec<String>,
}

fn list_protected_operations() -> Vec<Operation> {
    let document = serde_json::to_value(openapi::build_document()).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            let content = &operation["requestBody"]["content"];
            let reference = content["application/json"]["schema"]["$ref"].as_str();
            let schema = reference.and_then(|reference| document.pointer(&reference[1..]));
            let required_keys = schema
                .map(|schema| schema["required"].clone())
                .unwrap_or_default();
            operations.push(Operation {
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                has_workspace_parameter: operation["parameters"]
                    .to_string()
                    .contains("\"workspaceId\""),
                is_multipart: content.get("multipart/form-data").is_some(),
                body_keys: serde_json::from_value(required_keys).unwrap_or_default(),
            });
        }
    }
    operations.retain(|operation| !PUBLIC_PATHS.contains(&operation.path.as_str()));
    operations
}

/// One of every kind of resource, in one workspace.
struct Resources {
    owner: TestUser,
    ids_by_collection: HashMap<&'static str, Uuid>,
    body_values: Value,
}

impl Resources {
    async fn create(app: &TestApp) -> Self {
        let owner = app.create_user().await;
        let invoice_id = get_id(&owner.create_invoice(&FakeFile::new()).await);
        let invitations_path = format!("/workspaces/{}/invitations", owner.workspace_id);
        let invitation = owner
            .post(&invitations_path, json!({ "email": "guest@example.com" }))
            .await
            .expect_status(201);
        let ids_by_collection = HashMap::from([
            ("workspaces", owner.workspace_id),
            ("invoices", invoice_id),
            ("tags", app.create_tag(&owner, "Travel").await),
            ("members", get_id(&invitation)),
            ("invitations", get_id(&invitation)),
        ]);
        let body_values = json!({
            "workspaceId": owner.workspace_id, "invoiceIds": [invoice_id], "userId": owner.id,
            "addTagIds": [], "removeTagIds": [], "name": "Name", "color": "#112233",
            "email": "other@example.com", "store": "app_store", "receipt": "receipt",
            "idempotencyKey": "key",
        });
        Self {
            owner,
            ids_by_collection,
            body_values,
        }
    }

    /// Sends a valid request that names these resources, with the session of `client`.
    async fn call_operation(&self, client: &ApiClient, operation: &Operation) -> TestResponse {
        let mut request =
            client.build_request(operation.method.clone(), &self.build_path(&operation.path));
        if operation.has_workspace_parameter {
            request = request.query(&[("workspaceId", self.owner.workspace_id)]);
        }
        if operation.is_multipart {
            request = request.multipart(
                self.owner
                    .build_upload_form("invoice.pdf", FakeFile::new().to_bytes()),
            );
        } else if operation.method != Method::GET {
            let entries = operation
                .body_keys
                .iter()
                .map(|key| (key.clone(), self.body_values[key].clone()));
            request = request.json(&entries.collect::<Map<_, _>>());
        }
        send_request(request).await
    }

    /// Replaces each parameter with the id for the collection that precedes it.
    fn build_path(&self, pattern: &str) -> String {
        let segments: Vec<&str> = pattern.split('/').collect();
        let resolve_segment = |pair: &[&str]| match pair[1] {
            "{pageIndex}" => "/0".to_owned(),
            segment if segment.starts_with('{') => format!("/{}", self.ids_by_collection[pair[0]]),
            segment => format!("/{segment}"),
        };
        segments.windows(2).map(resolve_segment).collect()
    }
}

#[tokio::test]
async fn every_route_refuses_a_missing_session() {
    let app = TestApp::start().await;
    let resources = Resources::create(&app).await;

    for operation in list_protected_operations() {
        let response = resources.call_operation(&app.client, &operation).await;

        assert_eq!(
            response.status, 401,
            "{} {}",
            operation.method, operation.path
        );
    }
}

#[tokio::test]
async fn every_route_answers_not_found_for_another_workspaces_ids() {
    let app = TestApp::start().await;
    let resources = Resources::create(&app).await;
    let other_user = app.create_user().await;
    let names_resource = |operation: &Operation| {
        operation.path.contains('{')
            || operation.has_workspace_parameter
            || operation.is_multipart
            || operation.body_keys.iter().any(|key| key == "workspaceId")
    };
    let operations: Vec<Operation> = list_protected_operations()
        .into_iter()
        .filter(names_resource)
        .collect();
    assert!(operations.len() > 30);

    for operation in operations {
        let response = resources.call_operation(&other_user, &operation).await;

        assert_eq!(
            response.status, 404,
            "{} {}: {:?}",
            operation.method, operation.path, response.body
        );
    }
}
