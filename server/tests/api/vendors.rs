use serde_json::{Value, json};
use tallyfold_extraction::VendorIdentifier::{self, Domain, Iban, TaxId};

use crate::support::*;

async fn create_vendor_invoice(
    user: &TestUser,
    name: &str,
    identifiers: &[VendorIdentifier],
) -> Value {
    user.create_invoice(&FakeFile::new().with_vendor(name, identifiers))
        .await
}

async fn correct_name(user: &TestUser, invoice: &Value, name: &str) -> Value {
    user.edit_invoice(invoice, json!({ "vendorName": name }))
        .await
        .expect_status(200)
}

#[tokio::test]
async fn one_shared_identifier_makes_one_vendor() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let identifiers = [
        TaxId("DE1".into()),
        Iban("DE02".into()),
        Domain("acme.example".into()),
    ];
    let first = create_vendor_invoice(&user, "Acme GmbH", &identifiers).await;

    for (index, identifier) in identifiers.into_iter().enumerate() {
        let invoice =
            create_vendor_invoice(&user, &format!("Acme Branch {index}"), &[identifier]).await;

        assert_eq!(get_text(&invoice, "vendorId"), first["vendorId"]);
    }
}

#[tokio::test]
async fn a_name_matches_in_any_case_and_punctuation() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let first = create_vendor_invoice(&user, "ACME, Inc.", &[]).await;

    let second = create_vendor_invoice(&user, "Acme Inc", &[]).await;

    assert_eq!(get_text(&second, "vendorId"), first["vendorId"]);
}

#[tokio::test]
async fn different_tax_ids_outweigh_a_shared_domain() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let domain = Domain("payments.example".into());
    let first = create_vendor_invoice(&user, "Acme", &[TaxId("DE1".into()), domain.clone()]).await;

    let second = create_vendor_invoice(&user, "Birch", &[TaxId("DE2".into()), domain]).await;

    assert_ne!(second["vendorId"], first["vendorId"]);
}

#[tokio::test]
async fn correcting_a_name_to_a_known_vendor_joins_that_vendor() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let known = create_vendor_invoice(&user, "Acme", &[]).await;
    let misread = create_vendor_invoice(&user, "Acrne", &[]).await;

    let corrected = correct_name(&user, &misread, "Acme").await;

    assert_eq!(get_text(&corrected, "vendorId"), known["vendorId"]);
}

#[tokio::test]
async fn correcting_a_wrongly_matched_invoice_leaves_the_other_vendor_alone() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let shared = [Domain("payments.example".into())];
    let first = create_vendor_invoice(&user, "Acme", &shared).await;
    let corrected = correct_name(
        &user,
        &create_vendor_invoice(&user, "Birch", &shared).await,
        "Birch Ltd",
    )
    .await;

    let next = create_vendor_invoice(&user, "Acme", &shared).await;

    assert_ne!(corrected["vendorId"], first["vendorId"]);
    assert_eq!(
        [&next["vendorId"], &next["vendorName"]],
        [&first["vendorId"], &json!("Acme")]
    );
}

#[tokio::test]
async fn only_the_tags_that_a_vendor_always_gets_are_suggested() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (usual_id, occasional_id) = (
        app.create_tag(&user, "Software").await,
        app.create_tag(&user, "Client").await,
    );
    for tag_ids in [json!([usual_id]), json!([usual_id, occasional_id])] {
        let invoice = user.create_invoice(&FakeFile::new()).await;
        user.edit_invoice(&invoice, json!({ "tagIds": tag_ids }))
            .await
            .expect_status(200);
    }

    let invoice = user.create_invoice(&FakeFile::new()).await;

    assert_eq!(
        [&invoice["suggestedTagIds"], &invoice["tagIds"]],
        [&json!([usual_id]), &json!([])]
    );
}

#[tokio::test]
async fn a_corrected_name_applies_to_the_vendors_next_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let corrected = correct_name(
        &user,
        &create_vendor_invoice(&user, "AMZN Mktp", &[]).await,
        "Amazon",
    )
    .await;

    let next = create_vendor_invoice(&user, "AMZN Mktp", &[]).await;

    assert_eq!(
        [&next["vendorName"], &next["vendorId"]],
        [&corrected["vendorName"], &corrected["vendorId"]]
    );
}

#[tokio::test]
async fn a_corrected_currency_applies_to_the_vendors_next_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let build_file = || FakeFile::new().with(|invoice| invoice.is_currency_assumed = true);
    let invoice = user.create_invoice(&build_file()).await;
    user.edit_invoice(&invoice, json!({ "currency": "CAD" }))
        .await
        .expect_status(200);

    let next = user.create_invoice(&build_file()).await;

    assert_eq!(
        [&next["currency"], &next["isCurrencyAssumed"]],
        [&json!("CAD"), &json!(false)]
    );
}

#[tokio::test]
async fn a_correction_teaches_no_other_workspace() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user().await, app.create_user().await);
    correct_name(
        &user,
        &create_vendor_invoice(&user, "AMZN Mktp", &[]).await,
        "Amazon",
    )
    .await;

    let invoice = create_vendor_invoice(&other_user, "AMZN Mktp", &[]).await;

    assert_eq!(invoice["vendorName"], "AMZN Mktp");
}

#[tokio::test]
async fn a_vendor_is_deleted_when_its_only_invoice_loses_the_name() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    correct_name(&user, &create_vendor_invoice(&user, "Acme", &[]).await, "").await;

    assert_eq!(app.count_rows("vendors").await, 0);
}
