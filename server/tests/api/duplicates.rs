use serde_json::{Value, json};
use tallyfold_parser::ParseFailure;

use crate::support::*;

/// Returns an original and its flagged copy.
async fn create_duplicates(user: &TestUser) -> (Value, Value) {
    let original = user
        .create_invoice(&FakeFile::new().with_number("INV-0042"))
        .await;
    (
        original,
        user.create_invoice(&FakeFile::new().with_number("inv 0042"))
            .await,
    )
}

#[tokio::test]
async fn the_same_vendor_total_and_number_goes_to_review() {
    let app = TestApp::start().await;

    let (original, copy) = create_duplicates(&app.create_user().await).await;

    assert_eq!(
        [&copy["status"], &copy["reviewReasons"]],
        [&json!("needs_review"), &json!(["possible_duplicate"])]
    );
    assert_eq!(copy["duplicateOfId"], original["id"]);
}

#[tokio::test]
async fn without_a_number_the_same_date_is_a_duplicate() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let original = user.create_invoice(&FakeFile::new()).await;

    let receipt = user
        .create_invoice(&FakeFile::new().with(|invoice| invoice.invoice_number.value = None))
        .await;

    assert_eq!(receipt["duplicateOfId"], original["id"]);
}

#[tokio::test]
async fn one_differing_value_is_no_duplicate() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let build_copy = || FakeFile::new().with_number("42");
    user.create_invoice(&build_copy()).await;
    let files = [
        build_copy().with_number("43"),
        build_copy().with_vendor("Other Ltd", &[]),
        build_copy().with(|invoice| invoice.currency = build_field("USD")),
        build_copy().with(|invoice| invoice.total = build_field("119.01")),
        build_copy().with(|invoice| {
            invoice.invoice_number.value = None;
            invoice.invoice_date = build_field("2026-03-05");
        }),
    ];

    for file in files {
        assert_eq!(
            user.create_invoice(&file).await["duplicateOfId"],
            Value::Null,
            "{file:?}"
        );
    }
}

#[tokio::test]
async fn keeping_both_clears_the_flag() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, copy) = create_duplicates(&user).await;

    let kept = user
        .post_action(&copy, "keep-duplicate")
        .await
        .expect_status(200);

    assert_eq!(
        [&kept["status"], &kept["duplicateOfId"]],
        [&json!("parsed"), &Value::Null]
    );
}

#[tokio::test]
async fn keeping_both_leaves_other_reasons_for_review() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new().with_number("42"))
        .await;
    let copy = user
        .create_invoice(
            &FakeFile::new()
                .with_number("42")
                .with(|invoice| invoice.tax.confidence = 0.1),
        )
        .await;

    let kept = user
        .post_action(&copy, "keep-duplicate")
        .await
        .expect_status(200);

    assert_eq!(
        [&kept["status"], &kept["reviewReasons"]],
        [&json!("needs_review"), &json!(["low_confidence"])]
    );
}

#[tokio::test]
async fn deleting_the_original_clears_the_flag_on_every_device() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (original, _) = create_duplicates(&user).await;
    let page = user.sync("").await.expect_status(200);

    user.delete_invoice(&original).await;

    let copy = &user.sync_after(&page).await.expect_status(200)["invoices"][0];
    assert_eq!(
        [&copy["status"], &copy["duplicateOfId"]],
        [&json!("parsed"), &Value::Null]
    );
}

#[tokio::test]
async fn restoring_the_original_restores_the_flag() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (original, copy) = create_duplicates(&user).await;
    user.delete_invoice(&original).await;

    user.post_action(&original, "restore")
        .await
        .expect_status(200);

    let copy = user.reload_invoice(&copy).await;
    assert_eq!(
        [&copy["status"], &copy["duplicateOfId"]],
        [&json!("needs_review"), &original["id"]]
    );
}

#[tokio::test]
async fn an_edit_keeps_the_flag_only_while_the_values_match() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (original, copy) = create_duplicates(&user).await;

    let still_matching = user
        .edit_invoice(&copy, json!({ "dueDate": null }))
        .await
        .expect_status(200);
    let different = user
        .edit_invoice(&still_matching, json!({ "invoiceNumber": "43" }))
        .await
        .expect_status(200);

    assert_eq!(
        [
            &still_matching["duplicateOfId"],
            &different["duplicateOfId"]
        ],
        [&original["id"], &Value::Null]
    );
}

#[tokio::test]
async fn restoring_an_invoice_whose_file_was_uploaded_again_flags_it() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new();
    let deleted = user.create_invoice(&file).await;
    user.delete_invoice(&deleted).await;
    let replacement = user.create_invoice(&file).await;

    let restored = user
        .post_action(&deleted, "restore")
        .await
        .expect_status(200);

    assert_eq!(restored["duplicateOfId"], replacement["id"]);
}

#[tokio::test]
async fn deleting_the_first_of_three_copies_leaves_the_other_two_flagged() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (first, second) = create_duplicates(&user).await;
    let third = user
        .create_invoice(&FakeFile::new().with_number("INV0042"))
        .await;

    user.delete_invoice(&first).await;

    assert_eq!(
        user.reload_invoice(&third).await["duplicateOfId"],
        second["id"]
    );
}

#[tokio::test]
async fn a_correction_that_makes_two_invoices_match_flags_the_corrected_one() {
    let app = TestApp::start().await;

    let (original, corrected) = create_corrected_duplicate(&app.create_user().await).await;

    assert_eq!(corrected["duplicateOfId"], original["id"]);
}

#[tokio::test]
async fn an_unrelated_edit_does_not_flag_a_kept_pair_again() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, copy) = create_duplicates(&user).await;
    user.post_action(&copy, "keep-duplicate")
        .await
        .expect_status(200);

    let edited = user
        .edit_invoice(&copy, json!({ "dueDate": null }))
        .await
        .expect_status(200);

    assert_eq!(edited["duplicateOfId"], Value::Null);
}

#[tokio::test]
async fn restoring_an_invoice_whose_photo_was_uploaded_meanwhile_flags_it() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let deleted = user
        .create_invoice(&FakeFile::new().with_number("42"))
        .await;
    user.delete_invoice(&deleted).await;
    let photo = user
        .create_invoice(&FakeFile::new().with_number("42"))
        .await;

    let restored = user
        .post_action(&deleted, "restore")
        .await
        .expect_status(200);

    assert_eq!(restored["duplicateOfId"], photo["id"]);
}

#[tokio::test]
async fn entering_both_failed_uploads_of_one_file_flags_the_second() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new().with_failure(ParseFailure::Damaged);
    let (first, second) = (
        user.create_invoice(&file).await,
        user.create_invoice(&file).await,
    );
    let values = json!({ "currency": "EUR", "total": "10.00" });
    user.edit_invoice(&first, values.clone())
        .await
        .expect_status(200);

    let entered = user.edit_invoice(&second, values).await.expect_status(200);

    assert_eq!(entered["duplicateOfId"], first["id"]);
}

/// Returns an invoice and another one whose number was corrected to match it.
async fn create_corrected_duplicate(user: &TestUser) -> (Value, Value) {
    let original = user
        .create_invoice(&FakeFile::new().with_number("42"))
        .await;
    let misread = user
        .create_invoice(&FakeFile::new().with_number("47"))
        .await;
    let corrected = user
        .edit_invoice(&misread, json!({ "invoiceNumber": "42" }))
        .await
        .expect_status(200);
    (original, corrected)
}

#[tokio::test]
async fn a_correction_that_makes_two_invoices_match_goes_to_review() {
    let app = TestApp::start().await;

    let (_, corrected) = create_corrected_duplicate(&app.create_user().await).await;

    assert_eq!(
        [&corrected["status"], &corrected["reviewReasons"]],
        [&json!("needs_review"), &json!(["possible_duplicate"])]
    );
}

#[tokio::test]
async fn keeping_a_corrected_duplicate_ends_its_review() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, corrected) = create_corrected_duplicate(&user).await;

    let kept = user
        .post_action(&corrected, "keep-duplicate")
        .await
        .expect_status(200);

    assert_eq!(kept["status"], "parsed");
}

#[tokio::test]
async fn restoring_the_original_returns_a_corrected_duplicate_to_review() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (original, corrected) = create_corrected_duplicate(&user).await;
    user.delete_invoice(&original).await;

    user.post_action(&original, "restore")
        .await
        .expect_status(200);

    assert_eq!(
        user.reload_invoice(&corrected).await["status"],
        "needs_review"
    );
}

#[tokio::test]
async fn a_correction_that_matches_another_original_goes_to_review() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, copy) = create_duplicates(&user).await;
    let other = user
        .create_invoice(&FakeFile::new().with_number("43"))
        .await;

    let corrected = user
        .edit_invoice(&copy, json!({ "invoiceNumber": "43" }))
        .await
        .expect_status(200);

    assert_eq!(
        [&corrected["status"], &corrected["duplicateOfId"]],
        [&json!("needs_review"), &other["id"]]
    );
}

#[tokio::test]
async fn saving_an_invoice_that_was_already_flagged_ends_its_review() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, copy) = create_duplicates(&user).await;

    let edited = user
        .edit_invoice(&copy, json!({ "invoiceDate": "2026-03-05" }))
        .await
        .expect_status(200);

    assert_eq!(
        [&edited["status"], &edited["reviewReasons"]],
        [&json!("parsed"), &json!(["possible_duplicate"])]
    );
}

#[tokio::test]
async fn correcting_the_date_does_not_flag_a_kept_pair_again() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, copy) = create_duplicates(&user).await;
    user.post_action(&copy, "keep-duplicate")
        .await
        .expect_status(200);

    let edited = user
        .edit_invoice(&copy, json!({ "invoiceDate": "2026-03-05" }))
        .await
        .expect_status(200);

    assert_eq!(edited["duplicateOfId"], Value::Null);
}

#[tokio::test]
async fn a_confirmed_correction_that_matches_another_original_goes_to_review() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (_, copy) = create_duplicates(&user).await;
    let other = user
        .create_invoice(&FakeFile::new().with_number("43"))
        .await;

    let corrected = user
        .edit_invoice(&copy, json!({ "invoiceNumber": "43", "confirm": true }))
        .await
        .expect_status(200);

    assert_eq!(corrected["duplicateOfId"], other["id"]);
}
