use serde_json::{Value, json};

use crate::support::app_store_signer::*;
use crate::support::*;

const NOTIFICATIONS_PATH: &str = "/billing/apple/notifications";

struct Fixture {
    app: TestApp,
    signer: AppStoreSigner,
    owner: TestUser,
    transaction: Value,
}

impl Fixture {
    async fn start() -> Self {
        let signer = AppStoreSigner::generate();
        let stores = signer.create_stores();
        let app = TestApp::start_with_services(|services| services.stores = stores).await;
        let owner = app.create_user().await;
        Self {
            transaction: build_transaction(owner.workspace_id),
            app,
            signer,
            owner,
        }
    }

    async fn start_subscribed() -> Self {
        let fixture = Self::start().await;
        fixture
            .submit_transaction(&fixture.owner, json!({}))
            .await
            .expect_status(200);
        fixture
    }

    async fn submit_transaction(&self, user: &TestUser, changes: Value) -> TestResponse {
        let receipt = self
            .signer
            .sign_payload(&merge_objects(self.transaction.clone(), changes));
        user.submit_receipt("app_store", &receipt).await
    }

    /// Sends a notification that is signed now, unless `changes` has a `signedDate`.
    async fn send_notification(
        &self,
        notification_type: &str,
        changes: Value,
        grace_period_end: Option<i64>,
    ) {
        let signed_now = merge_objects(
            self.transaction.clone(),
            json!({ "signedDate": get_timestamp_in_days(0) }),
        );
        let body = self.signer.build_notification(
            notification_type,
            &merge_objects(signed_now, changes),
            grace_period_end,
        );
        self.app
            .client
            .post(NOTIFICATIONS_PATH, body)
            .await
            .expect_status(200);
    }

    async fn send_refund(&self) {
        self.send_notification(
            "REFUND",
            json!({ "revocationDate": get_timestamp_in_days(0) }),
            None,
        )
        .await;
    }

    async fn get_plan(&self) -> Value {
        self.owner.load_workspace().await["plan"].clone()
    }

    async fn get_renewal_timestamp(&self) -> i64 {
        let workspace = self.owner.load_workspace().await;
        chrono::DateTime::parse_from_rfc3339(get_text(&workspace, "planRenewsAt"))
            .unwrap()
            .timestamp_millis()
    }
}

#[tokio::test]
async fn a_transaction_gives_500_parses_until_it_expires() {
    let fixture = Fixture::start_subscribed().await;

    assert_eq!(fixture.owner.get_usage().await["parseLimit"], 500);
    assert_eq!(
        fixture.get_renewal_timestamp().await,
        fixture.transaction["expiresDate"]
    );
}

#[tokio::test]
async fn a_sandbox_transaction_is_accepted() {
    let fixture = Fixture::start().await;

    let response = fixture
        .submit_transaction(&fixture.owner, json!({ "environment": "Sandbox" }))
        .await;

    assert_eq!(response.expect_status(200)["plan"], "paid");
}

#[tokio::test]
async fn a_transaction_of_another_app_product_or_environment_is_refused() {
    let fixture = Fixture::start().await;
    let cases = [
        json!({ "bundleId": "another.app" }),
        json!({ "productId": "another.product" }),
        json!({ "environment": "Xcode" }),
        json!({ "environment": "LocalTesting" }),
    ];

    for changes in cases {
        fixture
            .submit_transaction(&fixture.owner, changes)
            .await
            .expect_error(400, "invalid_receipt");
    }
}

#[tokio::test]
async fn a_forged_receipt_is_refused() {
    let fixture = Fixture::start().await;
    let genuine = fixture.signer.sign_payload(&fixture.transaction);
    let extended = merge_objects(
        fixture.transaction.clone(),
        json!({ "expiresDate": get_timestamp_in_days(999) }),
    );
    let extended = fixture.signer.sign_payload(&extended);
    let receipts = [
        AppStoreSigner::generate().sign_payload(&fixture.transaction),
        format!(
            "{}.{}",
            extended.rsplit_once('.').unwrap().0,
            genuine.rsplit_once('.').unwrap().1
        ),
        format!("dev-receipt:{}", fixture.owner.workspace_id),
    ];

    for receipt in receipts {
        fixture
            .owner
            .submit_receipt("app_store", &receipt)
            .await
            .expect_error(400, "invalid_receipt");
    }
}

#[tokio::test]
async fn an_expired_transaction_leaves_the_plan_free() {
    let fixture = Fixture::start().await;

    let response = fixture
        .submit_transaction(
            &fixture.owner,
            json!({ "expiresDate": get_timestamp_in_days(-1) }),
        )
        .await;

    assert_eq!(response.expect_status(200)["plan"], "free");
}

#[tokio::test]
async fn a_purchase_cannot_be_restored_to_a_second_workspace() {
    let fixture = Fixture::start_subscribed().await;
    let second_workspace = fixture.owner.create_workspace("Studio").await;

    fixture
        .submit_transaction(&second_workspace, json!({}))
        .await
        .expect_error(409, "purchase_in_use");

    assert_eq!(second_workspace.load_workspace().await["plan"], "free");
}

#[tokio::test]
async fn parallel_claims_of_a_purchase_without_an_account_token_pay_one_workspace() {
    let fixture = Fixture::start().await;
    let other_user = fixture.app.create_user().await;

    let claim = |user| fixture.submit_transaction(user, json!({ "appAccountToken": null }));
    tokio::join!(claim(&fixture.owner), claim(&other_user));

    assert_eq!(
        fixture
            .app
            .count_rows("workspaces WHERE plan = 'paid'")
            .await,
        1
    );
}

#[tokio::test]
async fn a_purchase_can_be_restored_after_its_workspace_is_deleted() {
    let fixture = Fixture::start_subscribed().await;
    fixture
        .send_notification("DID_CHANGE_RENEWAL_STATUS", json!({}), None)
        .await;
    let second_workspace = fixture.owner.create_workspace("Studio").await;
    fixture.owner.delete_workspace().await;

    let response = fixture
        .submit_transaction(&second_workspace, json!({}))
        .await;

    assert_eq!(response.expect_status(200)["plan"], "paid");
}

#[tokio::test]
async fn subscribing_again_for_another_workspace_moves_the_plan() {
    let fixture = Fixture::start_subscribed().await;
    let second_workspace = fixture.owner.create_workspace("Studio").await;

    let changes = json!({ "appAccountToken": second_workspace.workspace_id, "purchaseDate": get_timestamp_in_days(0) });
    let workspace = fixture
        .submit_transaction(&second_workspace, changes)
        .await
        .expect_status(200);

    assert_eq!(
        [&workspace["plan"], &fixture.get_plan().await],
        ["paid", "free"]
    );
}

#[tokio::test]
async fn the_plan_stays_with_a_transferred_workspace() {
    let fixture = Fixture::start_subscribed().await;
    let member = fixture.app.create_member(&fixture.owner).await;

    assert_eq!(
        fixture
            .owner
            .transfer_workspace(&member)
            .await
            .expect_status(200)["plan"],
        "paid"
    );
}

#[tokio::test]
async fn a_notification_pays_a_workspace_whose_app_never_sent_the_receipt() {
    let fixture = Fixture::start().await;
    let mut socket = EventSocket::subscribe(&fixture.owner).await;

    fixture
        .send_notification("SUBSCRIBED", json!({}), None)
        .await;

    socket.wait_for_event("account_changed").await;
    assert_eq!(fixture.get_plan().await, "paid");
}

#[tokio::test]
async fn a_renewal_extends_the_plan() {
    let fixture = Fixture::start_subscribed().await;
    let expires_at = get_timestamp_in_days(60);

    let renewal = json!({ "purchaseDate": get_timestamp_in_days(0), "expiresDate": expires_at });
    fixture.send_notification("DID_RENEW", renewal, None).await;

    assert_eq!(fixture.get_renewal_timestamp().await, expires_at);
}

#[tokio::test]
async fn an_expiry_notification_ends_the_plan() {
    let fixture = Fixture::start_subscribed().await;

    fixture
        .send_notification(
            "EXPIRED",
            json!({ "expiresDate": get_timestamp_in_days(-1) }),
            None,
        )
        .await;

    assert_eq!(fixture.get_plan().await, "free");
}

#[tokio::test]
async fn the_grace_period_keeps_the_plan_when_the_app_sends_the_expired_transaction() {
    let fixture = Fixture::start_subscribed().await;
    let (expired_at, grace_period_end) = (get_timestamp_in_days(-1), get_timestamp_in_days(15));
    fixture
        .send_notification(
            "DID_FAIL_TO_RENEW",
            json!({ "expiresDate": expired_at }),
            Some(grace_period_end),
        )
        .await;

    let changes = json!({ "expiresDate": expired_at, "signedDate": get_timestamp_in_days(0) });
    fixture
        .submit_transaction(&fixture.owner, changes)
        .await
        .expect_status(200);

    assert_eq!(fixture.get_renewal_timestamp().await, grace_period_end);
}

#[tokio::test]
async fn a_refund_ends_the_plan_even_if_the_earlier_receipt_is_sent_again() {
    let fixture = Fixture::start_subscribed().await;

    fixture.send_refund().await;

    assert_eq!(
        fixture
            .submit_transaction(&fixture.owner, json!({}))
            .await
            .expect_status(200)["plan"],
        "free"
    );
}

#[tokio::test]
async fn a_reversed_refund_restores_the_plan() {
    let fixture = Fixture::start_subscribed().await;
    fixture.send_refund().await;

    fixture
        .send_notification("REFUND_REVERSED", json!({}), None)
        .await;

    assert_eq!(fixture.get_plan().await, "paid");
}

#[tokio::test]
async fn a_refund_of_an_earlier_period_keeps_the_current_one() {
    let fixture = Fixture::start_subscribed().await;

    let changes = json!({ "purchaseDate": get_timestamp_in_days(-31), "revocationDate": get_timestamp_in_days(0) });
    fixture.send_notification("REFUND", changes, None).await;

    assert_eq!(fixture.get_plan().await, "paid");
}

#[tokio::test]
async fn a_forged_notification_is_refused() {
    let fixture = Fixture::start().await;

    let body =
        AppStoreSigner::generate().build_notification("SUBSCRIBED", &fixture.transaction, None);

    fixture
        .app
        .client
        .post(NOTIFICATIONS_PATH, body)
        .await
        .expect_error(400, "invalid_receipt");
    assert_eq!(fixture.get_plan().await, "free");
}

#[tokio::test]
async fn a_plan_ends_at_its_expiry_without_a_notification() {
    let fixture = Fixture::start_subscribed().await;
    fixture
        .app
        .execute_sql(
            "UPDATE purchases SET expires_at = now(); UPDATE workspaces SET plan_renews_at = now()",
        )
        .await;

    fixture.app.run_maintenance().await;

    wait_until("the plan is free", async || {
        (fixture.get_plan().await == "free").then_some(())
    })
    .await;
}

#[tokio::test]
async fn a_store_that_is_not_configured_is_unavailable() {
    let fixture = Fixture::start().await;

    fixture
        .owner
        .submit_receipt("google_play", "dev-receipt")
        .await
        .expect_error(400, "provider_unavailable");
}
