use jsonwebtoken::{Algorithm, EncodingKey, Header, Validation};
use serde_json::{Value, json};

use crate::support::identity_server::*;
use crate::support::*;

const EMAIL: &str = "ada@example.com";

struct Fixture {
    app: TestApp,
    provider: IdentityServer,
    nonce: String,
}

async fn request_nonce(app: &TestApp) -> String {
    get_text(
        &app.client
            .post("/auth/nonce", json!({}))
            .await
            .expect_status(200),
        "nonce",
    )
    .to_owned()
}

impl Fixture {
    async fn start() -> Self {
        let provider = IdentityServer::start().await;
        let providers = provider.create_providers();
        let app =
            TestApp::start_with_services(|services| services.identity_providers = providers).await;
        Self {
            nonce: request_nonce(&app).await,
            app,
            provider,
        }
    }

    fn build_request(&self, provider_name: &str, token: &str) -> Value {
        json!({ "provider": provider_name, "identityToken": token, "nonce": self.nonce, "authorizationCode": "code-1" })
    }

    async fn post_token(&self, provider_name: &str, token: &str) -> TestResponse {
        self.app
            .client
            .post("/auth/identity", self.build_request(provider_name, token))
            .await
    }

    /// Signs in with valid claims for `EMAIL`, overridden by `changes`.
    async fn sign_in(&self, provider_name: &str, changes: Value) -> TestResponse {
        let claims = match provider_name {
            "apple" => build_apple_claims(EMAIL, &self.nonce),
            _ => build_google_claims(EMAIL, &self.nonce),
        };
        self.post_token(provider_name, &sign_token(&merge_objects(claims, changes)))
            .await
    }

    async fn sign_in_with_code(&self, code: &str) -> TestResponse {
        let request = self.build_request(
            "google",
            &sign_token(&build_google_claims(EMAIL, &self.nonce)),
        );
        self.app
            .client
            .post(
                "/auth/identity",
                merge_objects(request, json!({ "email": EMAIL, "code": code })),
            )
            .await
    }

    async fn delete_apple_account(&self) {
        let session = self.sign_in("apple", json!({})).await.expect_status(200);
        self.app
            .client
            .with_token(get_text(&session, "token"))
            .delete("/account")
            .await
            .expect_status(204);
    }

    async fn wait_for_revocations(&self) {
        wait_until("the token is revoked", async || {
            (self.app.count_rows("token_revocations").await == 0).then_some(())
        })
        .await;
    }
}

#[tokio::test]
async fn a_first_sign_in_creates_the_account_and_its_workspace() {
    let fixture = Fixture::start().await;

    let session = fixture.sign_in("apple", json!({})).await.expect_status(200);

    let user = TestUser::from_session(&fixture.app.client, session).await;
    assert_eq!(
        (user.email.as_str(), user.list_workspaces().await.len()),
        (EMAIL, 1)
    );
}

#[tokio::test]
async fn an_identity_keeps_its_account_when_its_address_changes() {
    let mut fixture = Fixture::start().await;
    let first = fixture.sign_in("apple", json!({})).await.expect_status(200);
    fixture.nonce = request_nonce(&fixture.app).await;

    let second = fixture
        .sign_in("apple", json!({ "email": "new@example.com" }))
        .await
        .expect_status(200);

    assert_eq!(first["user"], second["user"]);
}

#[tokio::test]
async fn an_address_that_google_hosts_links_to_its_existing_account() {
    for (email, hosted_domain) in [("ada@gmail.com", None), (EMAIL, Some("example.com"))] {
        let fixture = Fixture::start().await;
        let user = fixture.app.sign_in(email).await;

        let response = fixture
            .sign_in("google", json!({ "email": email, "hd": hosted_domain }))
            .await;

        assert_eq!(get_id(&response.expect_status(200)["user"]), user.id);
    }
}

#[tokio::test]
async fn an_address_that_the_provider_does_not_prove_needs_a_code() {
    let fixture = Fixture::start().await;
    let cases = [
        ("google", json!({})),
        (
            "google",
            json!({ "email": "ada@gmail.com", "email_verified": false }),
        ),
        ("apple", json!({ "email_verified": "false" })),
        ("apple", json!({ "email": null })),
    ];

    for (provider_name, changes) in cases {
        fixture
            .sign_in(provider_name, changes)
            .await
            .expect_error(409, "email_code_required");
    }

    assert_eq!(fixture.app.count_rows("users").await, 0);
}

#[tokio::test]
async fn repeating_the_request_with_a_code_links_the_identity() {
    let fixture = Fixture::start().await;
    let user = fixture.app.sign_in(EMAIL).await;
    let error = fixture
        .sign_in("google", json!({}))
        .await
        .expect_status(409);

    let code = fixture.app.request_code(get_text(&error, "email")).await;
    let session = fixture.sign_in_with_code(&code).await.expect_status(200);

    assert_eq!(get_id(&session["user"]), user.id);
}

#[tokio::test]
async fn a_wrong_code_links_nothing() {
    let fixture = Fixture::start().await;
    fixture.app.request_code(EMAIL).await;

    fixture
        .sign_in_with_code("wrong")
        .await
        .expect_error(401, "invalid_code");

    assert_eq!(fixture.app.count_rows("identities").await, 0);
}

#[tokio::test]
async fn a_token_with_a_wrong_or_missing_claim_is_refused() {
    let fixture = Fixture::start().await;
    let expired_at = jsonwebtoken::get_current_timestamp() - 120;
    let cases = [
        json!({ "exp": expired_at }),
        json!({ "exp": null }),
        json!({ "iss": "https://issuer.example" }),
        json!({ "iss": null }),
        json!({ "aud": "another.app" }),
        json!({ "aud": null }),
        json!({ "nonce": "another" }),
        json!({ "nonce": null }),
    ];

    for changes in cases {
        for provider_name in ["apple", "google"] {
            fixture
                .sign_in(provider_name, changes.clone())
                .await
                .expect_error(401, "invalid_identity_token");
        }
    }
}

#[tokio::test]
async fn a_forged_token_is_refused() {
    let fixture = Fixture::start().await;
    let claims = build_apple_claims(EMAIL, &fixture.nonce);
    let hmac_header = Header {
        kid: Some(KEY_ID.into()),
        ..Header::new(Algorithm::HS256)
    };
    let public_key = EncodingKey::from_secret(RSA_KEY_PAIR.public_key_pem().as_bytes()).unwrap();
    let tokens = [
        sign_token_with(&claims, KEY_ID, &generate_rsa_key_pair()),
        jsonwebtoken::encode(&hmac_header, &claims, &public_key).unwrap(),
        "dev:ada@example.com".to_owned(),
    ];

    for token in tokens {
        fixture
            .post_token("apple", &token)
            .await
            .expect_error(401, "invalid_identity_token");
    }
}

#[tokio::test]
async fn a_token_works_once() {
    let fixture = Fixture::start().await;
    fixture.sign_in("apple", json!({})).await.expect_status(200);

    fixture
        .sign_in("apple", json!({}))
        .await
        .expect_error(401, "invalid_identity_token");
}

#[tokio::test]
async fn an_expired_nonce_is_refused() {
    let fixture = Fixture::start().await;
    fixture
        .app
        .execute_sql("UPDATE identity_nonces SET expires_at = now()")
        .await;

    fixture
        .sign_in("apple", json!({}))
        .await
        .expect_error(401, "invalid_identity_token");
}

#[tokio::test]
async fn unknown_key_ids_cause_one_key_fetch() {
    let fixture = Fixture::start().await;
    let claims = build_apple_claims(EMAIL, &fixture.nonce);
    let tokens = ["a", "b", "c"].map(|key_id| sign_token_with(&claims, key_id, &RSA_KEY_PAIR));

    for token in tokens {
        fixture
            .post_token("apple", &token)
            .await
            .expect_error(401, "invalid_identity_token");
    }

    assert_eq!(
        list_forms(&fixture.provider.server, "/auth/keys")
            .await
            .len(),
        1
    );
}

#[tokio::test]
async fn a_providers_outage_is_not_reported_as_an_invalid_token() {
    let fixture = Fixture::start().await;
    fixture.provider.fail_once("/auth/keys").await;

    fixture
        .sign_in("apple", json!({}))
        .await
        .expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn a_provider_that_is_not_configured_is_unavailable() {
    let app = TestApp::start().await;

    let request =
        json!({ "provider": "apple", "identityToken": "dev:ada@example.com", "nonce": "n" });

    app.client
        .post("/auth/identity", request)
        .await
        .expect_error(400, "provider_unavailable");
}

#[tokio::test]
async fn the_code_exchange_carries_a_signed_client_secret() {
    let fixture = Fixture::start().await;

    fixture.sign_in("apple", json!({})).await.expect_status(200);

    let form = &list_forms(&fixture.provider.server, "/auth/token").await[0];
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_audience(&["https://appleid.apple.com"]);
    let key = fixture.provider.get_client_secret_key();
    let claims: Value = jsonwebtoken::decode(&form["client_secret"], &key, &validation)
        .unwrap()
        .claims;
    assert_eq!(
        [&claims["iss"], &claims["sub"]],
        [APPLE_TEAM_ID, APPLE_CLIENT_ID]
    );
    assert_eq!(
        [&form["code"], &form["grant_type"]],
        ["code-1", "authorization_code"]
    );
}

#[tokio::test]
async fn account_deletion_revokes_apples_token() {
    let fixture = Fixture::start().await;

    fixture.delete_apple_account().await;
    fixture.wait_for_revocations().await;

    let form = &list_forms(&fixture.provider.server, "/auth/revoke").await[0];
    assert_eq!(
        [&form["token"], &form["token_type_hint"]],
        [APPLE_REFRESH_TOKEN, "refresh_token"]
    );
}

#[tokio::test]
async fn a_failed_revocation_is_retried() {
    let fixture = Fixture::start().await;
    fixture.provider.fail_once("/auth/revoke").await;

    fixture.delete_apple_account().await;
    fixture.wait_for_revocations().await;

    assert_eq!(
        list_forms(&fixture.provider.server, "/auth/revoke")
            .await
            .len(),
        2
    );
}

#[tokio::test]
async fn an_account_whose_code_exchange_failed_can_be_deleted() {
    let fixture = Fixture::start().await;
    fixture.provider.fail_once("/auth/token").await;

    fixture.delete_apple_account().await;

    assert_eq!(fixture.app.count_rows("identities").await, 0);
}
