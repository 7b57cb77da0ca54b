use reqwest::Method;
use serde_json::{Value, json};
use tallyfold_parser::ParseFailure;

use crate::support::*;

async fn start_with_invoice(file: FakeFile) -> (TestApp, TestUser, Value) {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&file).await;
    (app, user, invoice)
}

fn build_mismatched_file() -> FakeFile {
    FakeFile::new().with(|invoice| invoice.line_items[0] = build_line_item("Design", "60.50"))
}

#[tokio::test]
async fn correcting_an_amount_turns_needs_review_into_parsed() {
    let (_app, user, invoice) = start_with_invoice(build_mismatched_file()).await;

    let lines = json!([{ "description": "Design and hosting", "quantity": "2", "amount": "100" }]);
    let edited = user
        .edit_invoice(&invoice, json!({ "lineItems": lines }))
        .await
        .expect_status(200);

    assert_eq!(
        [&edited["status"], &edited["lineItems"][0]["amount"]],
        ["parsed", "100.00"]
    );
    assert_eq!(
        [&edited["reviewReasons"], &edited["editedByUser"]],
        [&json!([]), &json!(true)]
    );
}

#[tokio::test]
async fn a_remaining_mismatch_stays_as_a_notice() {
    let (_app, user, invoice) = start_with_invoice(build_mismatched_file()).await;

    let edited = user
        .edit_invoice(&invoice, json!({ "invoiceNumber": "7" }))
        .await
        .expect_status(200);

    assert_eq!(edited["status"], "parsed");
    assert_eq!(edited["reviewReasons"], json!(["line_sum_mismatch"]));
}

#[tokio::test]
async fn confirming_gives_parsed_without_marking_an_edit() {
    let (_app, user, invoice) =
        start_with_invoice(FakeFile::new().with(|invoice| invoice.total.confidence = 0.4)).await;

    let confirmed = user
        .edit_invoice(&invoice, json!({ "confirm": true }))
        .await
        .expect_status(200);

    assert_eq!(confirmed["status"], "parsed");
    assert_eq!(
        [&confirmed["reviewReasons"], &confirmed["editedByUser"]],
        [&json!([]), &json!(false)]
    );
}

#[tokio::test]
async fn null_clears_a_field_and_an_absent_key_keeps_it() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;

    let edited = user
        .edit_invoice(&invoice, json!({ "dueDate": null }))
        .await
        .expect_status(200);

    assert_eq!(edited["dueDate"], Value::Null);
    assert_eq!(
        [&edited["invoiceDate"], &edited["lineItems"]],
        [&invoice["invoiceDate"], &invoice["lineItems"]]
    );
}

#[tokio::test]
async fn changing_the_tax_drops_its_stale_breakdown() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;
    let tax_lines = json!([{ "rate": "19", "netAmount": "100.00", "taxAmount": "19.00" }]);
    let invoice = user
        .edit_invoice(&invoice, json!({ "taxLines": tax_lines }))
        .await
        .expect_status(200);

    let edited = user
        .edit_invoice(&invoice, json!({ "tax": "7.00" }))
        .await
        .expect_status(200);

    assert_eq!(
        [&invoice["taxLines"], &edited["taxLines"]],
        [&tax_lines, &json!([])]
    );
}

#[tokio::test]
async fn a_stale_version_conflicts_and_writes_nothing() {
    let (app, user, invoice) = start_with_invoice(FakeFile::new()).await;
    let tag_id = app.create_tag(&user, "Travel").await;
    let edited = user
        .edit_invoice(&invoice, json!({ "total": "1.00" }))
        .await
        .expect_status(200);

    let response = user
        .edit_invoice(&invoice, json!({ "total": "2.00", "tagIds": [tag_id] }))
        .await;

    response.expect_error(409, "version_conflict");
    assert_eq!(user.reload_invoice(&invoice).await, edited);
}

#[tokio::test]
async fn an_edit_needs_a_version() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;

    user.patch(
        &build_invoice_path(&invoice, ""),
        json!({ "total": "1.00" }),
    )
    .await
    .expect_invalid_field("version");
}

#[tokio::test]
async fn tags_change_neither_the_version_nor_the_status() {
    let (app, user, invoice) = start_with_invoice(build_mismatched_file()).await;
    let tag_ids = json!([app.create_tag(&user, "Travel").await]);

    let tagged = user
        .patch(
            &build_invoice_path(&invoice, ""),
            json!({ "tagIds": tag_ids }),
        )
        .await
        .expect_status(200);

    assert_eq!(tagged["tagIds"], tag_ids);
    assert_eq!(
        [&tagged["version"], &tagged["status"]],
        [&invoice["version"], &invoice["status"]]
    );
}

#[tokio::test]
async fn another_workspaces_tag_cannot_be_attached() {
    let (app, user, invoice) = start_with_invoice(FakeFile::new()).await;
    let tag_id = app.create_tag(&app.create_user().await, "Travel").await;

    user.edit_invoice(&invoice, json!({ "tagIds": [tag_id] }))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn bulk_tagging_adds_and_removes_tags() {
    let (app, user, first) = start_with_invoice(FakeFile::new()).await;
    let second = user.create_invoice(&FakeFile::new()).await;
    let (old_tag_id, new_tag_id) = (
        app.create_tag(&user, "Old").await,
        app.create_tag(&user, "New").await,
    );
    user.edit_invoice(&first, json!({ "tagIds": [old_tag_id] }))
        .await
        .expect_status(200);

    let body = json!({
        "workspaceId": user.workspace_id, "invoiceIds": [first["id"], second["id"]],
        "addTagIds": [new_tag_id], "removeTagIds": [old_tag_id],
    });
    user.post("/invoices/bulk-tag", body)
        .await
        .expect_status(204);

    for invoice in [first, second] {
        assert_eq!(
            user.reload_invoice(&invoice).await["tagIds"],
            json!([new_tag_id])
        );
    }
}

#[tokio::test]
async fn a_failed_invoice_accepts_manual_entry() {
    let (_app, user, invoice) =
        start_with_invoice(FakeFile::new().with_failure(ParseFailure::Damaged)).await;

    let changes = json!({ "vendorName": "Corner Shop", "currency": "eur", "total": "4.5" });
    let edited = user
        .edit_invoice(&invoice, changes)
        .await
        .expect_status(200);

    assert_eq!(
        [&edited["status"], &edited["currency"], &edited["total"]],
        ["parsed", "EUR", "4.50"]
    );
    assert_eq!(edited["failureCode"], Value::Null);
}

#[tokio::test]
async fn an_invoice_cannot_be_edited_during_its_parse() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);

    let response = user
        .edit_invoice(&invoice, json!({ "currency": "EUR", "total": "1.00" }))
        .await;

    response.expect_error(409, "invoice_processing");
}

#[tokio::test]
async fn a_member_can_edit_the_workspaces_invoice() {
    let (app, owner, invoice) = start_with_invoice(FakeFile::new()).await;
    let member = app.create_member(&owner).await;

    member
        .edit_invoice(&invoice, json!({ "total": "1.00" }))
        .await
        .expect_status(200);
}

#[tokio::test]
async fn text_is_stored_as_typed() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;
    let name = "O'Brien \"& Söhne\"; 100%_ \\ <b>日本";

    let edited = user
        .edit_invoice(&invoice, json!({ "vendorName": name }))
        .await
        .expect_status(200);

    assert_eq!(edited["vendorName"], name);
}

#[tokio::test]
async fn an_invalid_value_is_refused_by_its_field_name() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;
    let line = json!({ "description": "Item", "amount": "1.00" });
    let cases = [
        ("total", json!({ "total": null })),
        ("total", json!({ "total": 12.5 })),
        ("total", json!({ "total": "1.000" })),
        ("total", json!({ "total": "1000000000000" })),
        ("tax", json!({ "tax": "1,50" })),
        ("currency", json!({ "currency": null })),
        ("currency", json!({ "currency": "EURO" })),
        ("invoiceDate", json!({ "invoiceDate": "2026-02-30" })),
        ("dueDate", json!({ "dueDate": "0026-02-03" })),
        ("vendorName", json!({ "vendorName": "x".repeat(201) })),
        ("lineItems", json!({ "lineItems": vec![line; 2001] })),
        (
            "lineItems[0].amount",
            json!({ "lineItems": [{ "description": "Item", "amount": "many" }] }),
        ),
        ("totl", json!({ "totl": "1.00" })),
    ];

    for (field, changes) in cases {
        user.edit_invoice(&invoice, changes)
            .await
            .expect_invalid_field(field);
    }
    assert_eq!(user.reload_invoice(&invoice).await, invoice);
}

#[tokio::test]
async fn a_body_that_is_not_a_json_object_is_refused() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;

    for body in ["", "[]", "{", "{} {}"] {
        let request = user
            .build_request(Method::PATCH, &build_invoice_path(&invoice, ""))
            .body(body);

        send_request(request)
            .await
            .expect_error(400, "invalid_request");
    }
}

#[tokio::test]
async fn a_body_over_2_mb_is_refused() {
    let (_app, user, invoice) = start_with_invoice(FakeFile::new()).await;

    let response = user
        .edit_invoice(
            &invoice,
            json!({ "vendorName": "x".repeat(2 * 1024 * 1024) }),
        )
        .await;

    response.expect_error(413, "body_too_large");
}
