use serde_json::json;
use tallyfold_extraction::{ExtractedInvoice, Field, Location};
use tallyfold_parser::{ParseFailure, ScanLength};
use tallyfold_server::processing;

use crate::support::*;

#[tokio::test]
async fn a_consistent_invoice_is_parsed_with_its_fields() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let invoice = user
        .create_invoice(&FakeFile::new().with_number("INV-7"))
        .await;

    let expected = json!({
        "status": "parsed", "reviewReasons": [], "pageCount": 2, "vendorName": "Acme GmbH",
        "invoiceNumber": "INV-7", "invoiceDate": "2026-03-04", "dueDate": "2026-04-03",
        "currency": "EUR", "subtotal": "100.00", "tax": "19.00", "total": "119.00", "editedByUser": false,
    });
    for (key, value) in expected.as_object().unwrap() {
        assert_eq!(&invoice[key], value, "{key}");
    }
}

#[tokio::test]
async fn line_items_keep_their_order_and_precision() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file =
        FakeFile::new().with(|invoice| invoice.line_items[1].unit_price = "1.789".parse().ok());

    let lines = &user.create_invoice(&file).await["lineItems"];

    assert_eq!(
        [&lines[0]["description"], &lines[1]["description"]],
        ["Design", "Hosting"]
    );
    assert_eq!(
        [&lines[1]["unitPrice"], &lines[1]["amount"]],
        ["1.789", "40.00"]
    );
}

#[tokio::test]
async fn a_zero_amount_has_two_places() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let invoice = user
        .create_invoice(&FakeFile::new().with(|invoice| invoice.tax = build_field("0")))
        .await;

    assert_eq!(invoice["tax"], "0.00");
}

#[tokio::test]
async fn each_failed_check_gives_needs_review_with_its_reason() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let cases = [
        (
            "low_confidence",
            FakeFile::new().with(|invoice| invoice.vendor_name.confidence = 0.69),
        ),
        (
            "missing_total",
            FakeFile::new().with(|invoice| invoice.total.value = None),
        ),
        (
            "line_sum_mismatch",
            FakeFile::new()
                .with(|invoice| invoice.line_items[0] = build_line_item("Design", "60.50")),
        ),
        (
            "total_mismatch",
            FakeFile::new().with(|invoice| invoice.total = build_field("119.03")),
        ),
    ];

    for (reason, file) in cases {
        let invoice = user.create_invoice(&file).await;

        assert_eq!(invoice["status"], "needs_review");
        assert_eq!(invoice["reviewReasons"], json!([reason]));
    }
}

#[tokio::test]
async fn empty_output_fails_as_not_an_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let invoice = user
        .create_invoice(&FakeFile::new().with(|invoice| *invoice = ExtractedInvoice::default()))
        .await;

    assert_eq!(
        [&invoice["status"], &invoice["failureCode"]],
        ["failed", "not_an_invoice"]
    );
    assert_eq!(
        invoice["failureReason"],
        "This doesn't look like an invoice."
    );
}

#[tokio::test]
async fn an_unreadable_file_fails_with_its_cause() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let cases = [
        (ParseFailure::PasswordProtected, "password_protected"),
        (ParseFailure::Damaged, "damaged"),
        (ParseFailure::TooManyPages, "too_many_pages"),
        (ParseFailure::TooComplex, "too_complex"),
    ];

    for (failure, expected_code) in cases {
        let invoice = user
            .create_invoice(&FakeFile::new().with_failure(failure))
            .await;

        assert_eq!(invoice["failureCode"], expected_code);
        assert_eq!(invoice["failureReason"], failure.to_string());
    }
}

#[tokio::test]
async fn an_internal_failure_is_final_after_three_attempts() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let invoice = user
        .create_invoice(&FakeFile::new().with_failure(ParseFailure::Internal))
        .await;

    assert_eq!(invoice["failureCode"], "internal");
    assert_eq!(
        app.count_rows("invoices WHERE parse_attempt_count = 3")
            .await,
        1
    );
}

#[tokio::test]
async fn the_parser_receives_the_uploaders_default_currency() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql("UPDATE users SET default_currency = 'CAD'")
        .await;

    let invoice = user
        .create_invoice(&FakeFile::new().with(|invoice| invoice.is_currency_assumed = true))
        .await;

    assert_eq!(invoice["currency"], "CAD");
    assert_eq!(invoice["isCurrencyAssumed"], true);
}

#[tokio::test]
async fn field_evidence_has_the_location_and_the_alternatives() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let location = json!({ "pageIndex": 1, "bounds": { "left": 0.5, "top": 0.25, "right": 0.75, "bottom": 0.5 } });
    let total = Field {
        confidence: 0.5,
        location: serde_json::from_value::<Location>(location.clone()).ok(),
        alternative_values: vec![100.into()],
        ..build_field("119.00")
    };

    let invoice = user
        .create_invoice(&FakeFile::new().with(|invoice| invoice.total = total))
        .await;

    let expected = json!({
        "field": "total", "confidence": 0.5, "printedText": "119.00", "location": location,
        "alternativeValues": ["100.00"],
    });
    assert!(
        invoice["fieldEvidence"]
            .as_array()
            .unwrap()
            .contains(&expected),
        "{invoice}"
    );
}

#[tokio::test]
async fn control_characters_in_extracted_text_become_spaces() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let invoice = user
        .create_invoice(&FakeFile::new().with_vendor("Acme\0GmbH\n", &[]))
        .await;

    assert_eq!(invoice["vendorName"], "Acme GmbH");
}

#[tokio::test]
async fn an_extracted_amount_out_of_range_is_dropped_and_flagged() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new().with(|invoice| invoice.total = build_field("4012888888881881"));

    let invoice = user.create_invoice(&file).await;

    assert_eq!(invoice["total"], json!(null));
    assert_eq!(invoice["status"], "needs_review");
}

#[tokio::test]
async fn a_scan_is_parsed_with_ocr_for_one_charge() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let invoice = user
        .create_invoice(&FakeFile::new().with_ocr(ScanLength::Long))
        .await;

    assert_eq!(invoice["status"], "parsed");
    assert_eq!(user.get_usage().await["parsesUsed"], 1);
}

/// Occupies every job of the long-scan queue until the test ends.
async fn hold_long_scans(app: &TestApp) {
    let user = app.create_user().await;
    app.execute_sql("UPDATE workspaces SET plan = 'paid'").await;
    let scan_count = app.state.config.ocr_process_count.get() + 2;
    for _ in 0..scan_count {
        let scan = FakeFile::new().with_ocr(ScanLength::Long).with_hold();
        let invoice = user.upload(&scan).await.expect_status(201);
        user.wait_for_status(&invoice, &["extracting"]).await;
    }
}

#[tokio::test]
async fn a_text_pdf_does_not_wait_for_another_workspaces_scans() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    hold_long_scans(&app).await;

    let invoice = user.create_invoice(&FakeFile::new()).await;

    assert_eq!(invoice["status"], "parsed");
}

#[tokio::test]
async fn a_short_scan_does_not_wait_for_another_workspaces_long_scans() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    hold_long_scans(&app).await;

    let invoice = user
        .create_invoice(&FakeFile::new().with_ocr(ScanLength::Short))
        .await;

    assert_eq!(invoice["status"], "parsed");
}

#[tokio::test]
async fn a_workspaces_first_file_passes_another_workspaces_backlog() {
    let app = TestApp::start_without_worker().await;
    let (busy_user, user) = (app.create_user().await, app.create_user().await);
    for _ in 0..10 {
        busy_user
            .upload(&FakeFile::new().with_hold())
            .await
            .expect_status(201);
    }
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);

    app.start_worker();

    assert_eq!(user.wait_for_result(&invoice).await["status"], "parsed");
}

#[tokio::test]
async fn two_workers_share_the_queue() {
    let app = TestApp::start().await;
    let _second_app = app.start_second_instance(TestOptions::default()).await;
    let user = app.create_user().await;

    for _ in 0..8 {
        user.upload(&FakeFile::new().with_hold())
            .await
            .expect_status(201);
    }

    // One worker parses four text PDFs at a time.
    let condition = "invoices WHERE status = 'extracting' AND parse_attempt_count = 1";
    app.test_database.wait_for_row_count(condition, 8).await;
}

#[tokio::test]
async fn a_repeated_job_does_not_overwrite_an_edit() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    let edited = user
        .edit_invoice(&invoice, json!({ "total": "5.00" }))
        .await
        .expect_status(200);

    processing::parse_text(&app.state, get_id(&invoice))
        .await
        .unwrap();

    assert_eq!(user.reload_invoice(&invoice).await, edited);
}

#[tokio::test]
async fn a_parse_does_not_restore_a_deleted_invoice() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .upload(&FakeFile::new().with_hold())
        .await
        .expect_status(201);
    user.wait_for_status(&invoice, &["extracting"]).await;
    user.delete_invoice(&invoice).await;

    app.parser.release_held_files();
    app.test_database
        .wait_for_row_count("invoices WHERE status = 'parsed'", 1)
        .await;

    user.get(&build_invoice_path(&invoice, ""))
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn a_retry_parses_a_failed_invoice_again() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .create_invoice(&FakeFile::new().with_failure(ParseFailure::Damaged))
        .await;
    std::fs::write(&app.list_stored_files()[0], FakeFile::new().to_bytes()).unwrap();

    user.post_action(&invoice, "retry").await.expect_status(200);

    assert_eq!(user.wait_for_result(&invoice).await["status"], "parsed");
    assert_eq!(user.get_usage().await["parsesUsed"], 1);
}

#[tokio::test]
async fn a_parsed_invoice_cannot_be_retried() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;

    user.post_action(&invoice, "retry")
        .await
        .expect_error(409, "invoice_not_failed");
}
