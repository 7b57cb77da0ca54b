//! HTTP clients for the server under test.

use std::ops::Deref;

use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{FakeFile, WAIT_TIMEOUT, wait_until};

#[derive(Clone)]
pub struct ApiClient {
    pub base_url: String,
    pub token: Option<String>,
    pub http: reqwest::Client,
}

impl ApiClient {
    pub fn new(base_url: &str) -> Self {
        // Loading the system's root certificates is slow, and loopback needs none.
        let http = reqwest::Client::builder()
            .no_proxy()
            .timeout(WAIT_TIMEOUT)
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            base_url: base_url.to_owned(),
            token: None,
            http,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    /// Follows a `SignedUrl`, without a session.
    pub async fn download(&self, signed_url: &Value) -> TestResponse {
        send_request(self.http.get(get_text(signed_url, "url"))).await
    }
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    try_send_request(request).await.unwrap()
}

pub async fn try_send_request(request: RequestBuilder) -> reqwest::Result<TestResponse> {
    let response = request.send().await?;
    Ok(TestResponse {
        status: response.status().as_u16(),
        headers: response.headers().clone(),
        body: response.bytes().await?,
    })
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Bytes,
}

impl TestResponse {
    /// Returns the JSON body, or `null` for another kind of body.
    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) -> Value {
        assert_eq!(
            self.status,
            expected_status,
            "body: {}",
            String::from_utf8_lossy(&self.body)
        );
        serde_json::from_slice(&self.body).unwrap_or_default()
    }

    #[track_caller]
    pub fn expect_error(&self, expected_status: u16, expected_code: &str) -> Value {
        let body = self.expect_status(expected_status);
        assert_eq!(body["code"], expected_code, "body: {body}");
        body
    }

    #[track_caller]
    pub fn expect_invalid_field(&self, expected_field: &str) {
        assert_eq!(
            self.expect_error(400, "invalid_request")["field"],
            expected_field
        );
    }
}

#[track_caller]
pub fn get_text<'a>(object: &'a Value, key: &str) -> &'a str {
    object[key]
        .as_str()
        .unwrap_or_else(|| panic!("{key} is not a string in {object}"))
}

#[track_caller]
pub fn get_id(object: &Value) -> Uuid {
    get_text(object, "id").parse().unwrap()
}

#[track_caller]
pub fn build_invoice_path(invoice: &Value, suffix: &str) -> String {
    format!("/invoices/{}{suffix}", get_id(invoice))
}

/// A signed-in user. It dereferences to a client that sends the user's token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    /// The workspace that the methods below act on: at first, the personal one.
    pub workspace_id: Uuid,
    /// The response of the sign-in.
    pub session: Value,
    pub client: ApiClient,
}

impl Deref for TestUser {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}

impl TestUser {
    pub async fn from_session(client: &ApiClient, session: Value) -> Self {
        let client = client.with_token(get_text(&session, "token"));
        let workspace_id = get_id(&client.get("/workspaces").await.expect_status(200)[0]);
        let email = get_text(&session["user"], "email").to_owned();
        Self {
            id: get_id(&session["user"]),
            email,
            workspace_id,
            session,
            client,
        }
    }

    pub fn build_upload_form(&self, file_name: &str, content: Vec<u8>) -> Form {
        let file = Part::bytes(content).file_name(file_name.to_owned());
        Form::new()
            .text("workspaceId", self.workspace_id.to_string())
            .part("file", file)
    }

    pub fn build_upload(&self, form: Form, idempotency_key: &str) -> RequestBuilder {
        self.build_request(Method::POST, "/invoices")
            .header("Idempotency-Key", idempotency_key)
            .multipart(form)
    }

    pub async fn upload_form(&self, form: Form) -> TestResponse {
        send_request(self.build_upload(form, &Uuid::new_v4().to_string())).await
    }

    pub async fn upload(&self, file: &FakeFile) -> TestResponse {
        self.upload_form(self.build_upload_form("invoice.pdf", file.to_bytes()))
            .await
    }

    /// Uploads `file`, and returns its invoice in its final status.
    pub async fn create_invoice(&self, file: &FakeFile) -> Value {
        self.wait_for_result(&self.upload(file).await.expect_status(201))
            .await
    }

    pub async fn reload_invoice(&self, invoice: &Value) -> Value {
        self.get(&build_invoice_path(invoice, ""))
            .await
            .expect_status(200)
    }

    /// Sends `changes` with the version of `invoice`.
    pub async fn edit_invoice(&self, invoice: &Value, mut changes: Value) -> TestResponse {
        changes["version"] = invoice["version"].clone();
        self.patch(&build_invoice_path(invoice, ""), changes).await
    }

    pub async fn delete_invoice(&self, invoice: &Value) {
        self.delete(&build_invoice_path(invoice, ""))
            .await
            .expect_status(204);
    }

    /// Sends a body-less `POST` to one of the invoice's action routes.
    pub async fn post_action(&self, invoice: &Value, action: &str) -> TestResponse {
        self.post(
            &build_invoice_path(invoice, &format!("/{action}")),
            json!({}),
        )
        .await
    }

    pub async fn wait_for_result(&self, invoice: &Value) -> Value {
        self.wait_for_status(invoice, &["parsed", "needs_review", "failed"])
            .await
    }

    pub async fn wait_for_status(&self, invoice: &Value, statuses: &[&str]) -> Value {
        wait_until(&format!("the status is one of {statuses:?}"), async || {
            Some(self.reload_invoice(invoice).await)
                .filter(|invoice| statuses.contains(&get_text(invoice, "status")))
        })
        .await
    }

    /// `parameters` is empty or starts with `&`.
    pub async fn sync(&self, parameters: &str) -> TestResponse {
        self.get(&format!(
            "/invoices?workspaceId={}{parameters}",
            self.workspace_id
        ))
        .await
    }

    pub async fn sync_after(&self, page: &Value) -> TestResponse {
        self.sync(&format!("&since={}", get_text(page, "cursor")))
            .await
    }

    pub async fn get_usage(&self) -> Value {
        self.get(&format!("/usage?workspaceId={}", self.workspace_id))
            .await
            .expect_status(200)
    }
}
