use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::support::app_store_signer::PRODUCT_ID;
use crate::support::identity_server::{RSA_KEY_PAIR, list_forms};
use crate::support::play_server::*;
use crate::support::*;

const TOKEN: &str = "token.AO-J1_first";

struct Fixture {
    app: TestApp,
    play: PlayServer,
    owner: TestUser,
}

impl Fixture {
    async fn start() -> Self {
        let play = PlayServer::start().await;
        let stores = play.create_stores();
        let app = TestApp::start_with_services(|services| services.stores = stores).await;
        Self {
            owner: app.create_user().await,
            app,
            play,
        }
    }

    fn set_subscription(&self, token: &str, changes: Value) {
        self.play.set_subscription(
            token,
            &merge_objects(build_subscription(self.owner.workspace_id), changes),
        );
    }

    async fn submit_subscription(&self, token: &str, changes: Value) -> TestResponse {
        self.set_subscription(token, changes);
        self.owner.submit_receipt("google_play", token).await
    }

    /// Makes the purchase's check due, and waits until the job has recorded Play's answer.
    async fn run_recheck(&self) {
        self.app
            .execute_sql("UPDATE purchases SET next_check_at = now(), reported_at = 'epoch'")
            .await;
        self.app.run_maintenance().await;
        wait_until("the purchase is rechecked", async || {
            (self
                .app
                .count_rows("purchases WHERE reported_at = 'epoch'")
                .await
                == 0)
                .then_some(())
        })
        .await;
    }

    async fn get_time_until_next_check(&self) -> TimeDelta {
        let query = sqlx::query_scalar("SELECT next_check_at FROM purchases");
        let next_check_at: DateTime<Utc> = query.fetch_one(&self.app.database).await.unwrap();
        next_check_at - Utc::now()
    }
}

fn build_state(name: &str) -> Value {
    json!({ "subscriptionState": format!("SUBSCRIPTION_STATE_{name}") })
}

fn build_expiry(expiry_time: DateTime<Utc>) -> Value {
    json!({ "lineItems": [{ "productId": PRODUCT_ID, "expiryTime": expiry_time }] })
}

fn build_unacknowledged() -> Value {
    json!({ "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING" })
}

#[tokio::test]
async fn the_subscription_state_decides_the_plan() {
    let fixture = Fixture::start().await;
    let cases = [
        ("PENDING", "free"),
        ("ACTIVE", "paid"),
        ("ON_HOLD", "free"),
        ("IN_GRACE_PERIOD", "paid"),
        ("PAUSED", "free"),
        ("CANCELED", "paid"),
        ("EXPIRED", "free"),
    ];

    for (state, expected_plan) in cases {
        let workspace = fixture
            .submit_subscription(TOKEN, build_state(state))
            .await
            .expect_status(200);
        assert_eq!(workspace["plan"], expected_plan, "{state}");
    }
}

#[tokio::test]
async fn a_new_purchase_is_acknowledged() {
    let fixture = Fixture::start().await;

    fixture
        .submit_subscription(TOKEN, build_unacknowledged())
        .await
        .expect_status(200);

    let expected_path =
        format!("{PURCHASES_PATH}/subscriptions/{PRODUCT_ID}/tokens/{TOKEN}:acknowledge");
    assert_eq!(
        fixture.play.list_acknowledgement_paths().await,
        [expected_path]
    );
}

#[tokio::test]
async fn a_pending_purchase_is_acknowledged_only_by_the_recheck_after_its_payment() {
    let fixture = Fixture::start().await;
    let pending = merge_objects(build_state("PENDING"), build_unacknowledged());
    fixture
        .submit_subscription(TOKEN, pending)
        .await
        .expect_status(200);
    assert_eq!(fixture.play.list_acknowledgement_paths().await.len(), 0);

    fixture.set_subscription(TOKEN, build_unacknowledged());
    fixture.run_recheck().await;

    wait_until("the purchase is acknowledged", async || {
        fixture.play.list_acknowledgement_paths().await.pop()
    })
    .await;
}

#[tokio::test]
async fn an_unacknowledged_purchase_is_checked_again_within_ten_minutes() {
    let fixture = Fixture::start().await;

    fixture
        .submit_subscription(TOKEN, build_unacknowledged())
        .await
        .expect_status(200);

    assert!(fixture.get_time_until_next_check().await <= TimeDelta::minutes(10));
}

#[tokio::test]
async fn an_active_purchase_past_its_expiry_is_checked_again_within_ten_minutes() {
    let fixture = Fixture::start().await;

    fixture
        .submit_subscription(TOKEN, build_expiry(Utc::now()))
        .await
        .expect_status(200);

    assert!(fixture.get_time_until_next_check().await <= TimeDelta::minutes(10));
}

#[tokio::test]
async fn a_purchase_is_checked_at_its_expiry_or_in_a_day_whichever_is_first() {
    let fixture = Fixture::start().await;

    for (hours_until_expiry, expected_hours) in [(3, 3), (700, 24)] {
        let expiry = build_expiry(Utc::now() + TimeDelta::hours(hours_until_expiry));
        fixture
            .submit_subscription(TOKEN, expiry)
            .await
            .expect_status(200);
        assert_eq!(
            fixture.get_time_until_next_check().await.num_hours() + 1,
            expected_hours
        );
    }
}

#[tokio::test]
async fn the_recheck_applies_a_renewal() {
    let fixture = Fixture::start().await;
    fixture
        .submit_subscription(TOKEN, json!({}))
        .await
        .expect_status(200);

    fixture.set_subscription(TOKEN, build_expiry("2100-01-01T00:00:00Z".parse().unwrap()));
    fixture.run_recheck().await;

    assert_eq!(
        fixture.owner.load_workspace().await["planRenewsAt"],
        "2100-01-01T00:00:00Z"
    );
}

#[tokio::test]
async fn the_recheck_ends_the_plan_of_a_refunded_purchase() {
    let fixture = Fixture::start().await;
    fixture
        .submit_subscription(TOKEN, json!({}))
        .await
        .expect_status(200);

    fixture.set_subscription(TOKEN, build_state("EXPIRED"));
    fixture.run_recheck().await;

    assert_eq!(fixture.owner.load_workspace().await["plan"], "free");
}

#[tokio::test]
async fn an_unknown_or_malformed_token_is_refused() {
    let fixture = Fixture::start().await;
    fixture.set_subscription(TOKEN, json!({}));

    for token in [
        "unknown",
        "dev-receipt",
        "a\0b",
        &format!("../tokens/{TOKEN}"),
        &format!("{TOKEN}?copy"),
    ] {
        fixture
            .owner
            .submit_receipt("google_play", token)
            .await
            .expect_error(400, "invalid_receipt");
    }
}

#[tokio::test]
async fn another_product_is_refused() {
    let fixture = Fixture::start().await;

    let response = fixture
        .submit_subscription(TOKEN, json!({ "lineItems": [{ "productId": "another" }] }))
        .await;

    response.expect_error(400, "invalid_receipt");
}

#[tokio::test]
async fn a_play_failure_is_not_reported_as_an_invalid_receipt() {
    let fixture = Fixture::start().await;

    for status in [401, 429, 500] {
        fixture
            .play
            .set_response(TOKEN, ResponseTemplate::new(status));
        fixture
            .owner
            .submit_receipt("google_play", TOKEN)
            .await
            .expect_error(503, "service_unavailable");
    }
}

#[tokio::test]
async fn a_purchase_for_another_workspace_is_refused() {
    let fixture = Fixture::start().await;
    fixture.set_subscription(TOKEN, json!({}));

    let response = fixture
        .app
        .create_user()
        .await
        .submit_receipt("google_play", TOKEN)
        .await;

    response.expect_error(409, "purchase_in_use");
}

#[tokio::test]
async fn a_successor_without_an_account_token_inherits_the_workspace() {
    let successors = [
        json!({ "linkedPurchaseToken": TOKEN }),
        json!({ "outOfAppPurchaseContext": { "expiredPurchaseToken": TOKEN } }),
    ];
    for successor in successors {
        let fixture = Fixture::start().await;
        fixture
            .submit_subscription(TOKEN, json!({}))
            .await
            .expect_status(200);
        fixture.set_subscription(
            "second",
            merge_objects(successor, json!({ "externalAccountIdentifiers": {} })),
        );

        let second_workspace = fixture.owner.create_workspace("Studio").await;

        second_workspace
            .submit_receipt("google_play", "second")
            .await
            .expect_error(409, "purchase_in_use");
    }
}

#[tokio::test]
async fn a_superseded_token_grants_nothing() {
    let fixture = Fixture::start().await;
    let second_workspace = fixture.owner.create_workspace("Studio").await;
    let successor = merge_objects(
        build_subscription(second_workspace.workspace_id),
        json!({ "linkedPurchaseToken": TOKEN }),
    );
    fixture.play.set_subscription("second", &successor);
    second_workspace
        .submit_receipt("google_play", "second")
        .await
        .expect_status(200);

    assert_eq!(
        fixture
            .submit_subscription(TOKEN, json!({}))
            .await
            .expect_status(200)["plan"],
        "free"
    );
}

#[tokio::test]
async fn one_signed_assertion_authorizes_several_requests() {
    let fixture = Fixture::start().await;

    fixture
        .submit_subscription(TOKEN, build_unacknowledged())
        .await
        .expect_status(200);

    let forms = list_forms(&fixture.play.server, "/token").await;
    assert_eq!(forms.len(), 1);
    let key = DecodingKey::from_rsa_pem(RSA_KEY_PAIR.public_key_pem().as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[format!("{}/token", fixture.play.server.uri())]);
    let claims: Value = jsonwebtoken::decode(&forms[0]["assertion"], &key, &validation)
        .unwrap()
        .claims;
    assert_eq!(claims["iss"], SERVICE_ACCOUNT_EMAIL);
}
