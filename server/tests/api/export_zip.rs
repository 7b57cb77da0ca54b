use reqwest::Method;
use serde_json::json;
use tallyfold_extraction::TaxLine;
use uuid::Uuid;

use crate::support::*;

fn build_tax_line(rate: &str, net_amount: &str, tax_amount: &str) -> TaxLine {
    TaxLine {
        rate: rate.parse().ok(),
        net_amount: net_amount.parse().ok(),
        tax_amount: tax_amount.parse().unwrap(),
    }
}

#[tokio::test]
async fn the_archive_has_the_tables_and_only_the_listed_originals() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new().with_number("INV-7");
    let invoice = user.create_invoice(&file).await;
    user.create_invoice(&FakeFile::new()).await;

    let entries = read_archive(user.export_zip(&[&invoice]).await).await;

    let original_name = "originals/2026-03-04_Acme-GmbH_INV-7.pdf";
    assert_eq!(
        Vec::from_iter(entries.keys()),
        ["invoices.csv", original_name, "tax.csv", "totals.csv"]
    );
    assert_eq!(entries[original_name], file.to_bytes());
}

#[tokio::test]
async fn totals_are_summed_per_currency() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (first, second) = (
        user.create_invoice(&FakeFile::new()).await,
        user.create_invoice(&FakeFile::new()).await,
    );
    let in_dollars = user
        .create_invoice(&FakeFile::new().with(|invoice| invoice.currency = build_field("USD")))
        .await;

    let entries = read_archive(
        user.export_zip(&[&first, &second, &in_dollars, &first])
            .await,
    )
    .await;

    let expected = [
        ["EUR", "2", "200.00", "38.00", "238.00"],
        ["USD", "1", "100.00", "19.00", "119.00"],
    ];
    assert_eq!(read_csv(&entries["totals.csv"]), expected);
}

#[tokio::test]
async fn tax_is_summed_per_rate() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let one_rate = FakeFile::new()
        .with(|invoice| invoice.tax_lines = vec![build_tax_line("19.00", "100", "19")]);
    let two_rates = FakeFile::new().with(|invoice| {
        invoice.tax_lines = vec![
            build_tax_line("19", "50", "9.50"),
            build_tax_line("7", "50", "3.50"),
        ];
        (invoice.tax, invoice.total) = (build_field("13.00"), build_field("113.00"));
    });
    let invoices = [
        &user.create_invoice(&one_rate).await,
        &user.create_invoice(&two_rates).await,
    ];

    let entries = read_archive(user.export_zip(&invoices).await).await;

    assert_eq!(
        read_csv(&entries["tax.csv"]),
        [
            ["EUR", "7", "50.00", "3.50"],
            ["EUR", "19", "150.00", "28.50"]
        ]
    );
}

#[tokio::test]
async fn invoices_with_the_same_fields_get_distinct_names_that_the_csv_lists() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let first = user.create_invoice(&FakeFile::new().with_number("7")).await;
    let second = user.create_invoice(&FakeFile::new().with_number("7")).await;

    let entries = read_archive(user.export_zip(&[&first, &second]).await).await;

    let names: Vec<String> = read_csv(&entries["invoices.csv"])
        .iter_mut()
        .filter_map(Vec::pop)
        .collect();
    assert_eq!(
        names,
        [
            "2026-03-04_Acme-GmbH_7.pdf",
            "2026-03-04_Acme-GmbH_7(2).pdf"
        ]
    );
    assert!(
        names
            .iter()
            .all(|name| entries.contains_key(&format!("originals/{name}")))
    );
}

#[tokio::test]
async fn a_vendor_name_cannot_leave_the_originals_directory() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .create_invoice(
            &FakeFile::new()
                .with_vendor("../../Café\0\\..\\x", &[])
                .with_number("/a:b"),
        )
        .await;

    let entries = read_archive(user.export_zip(&[&invoice]).await).await;

    assert!(
        entries.contains_key("originals/2026-03-04_Café-x_a-b.pdf"),
        "{:?}",
        entries.keys()
    );
}

#[tokio::test]
async fn a_queued_invoice_is_included_under_its_file_name_and_not_summed() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let invoice = user.upload(&FakeFile::new()).await.expect_status(201);

    let entries = read_archive(user.export_zip(&[&invoice]).await).await;

    assert!(entries.contains_key("originals/undated_invoice.pdf"));
    assert_eq!(read_csv(&entries["totals.csv"]).len(), 0);
}

#[tokio::test]
async fn a_file_name_without_an_extension_names_the_original() {
    let app = TestApp::start_without_worker().await;
    let user = app.create_user().await;
    let form = user.build_upload_form("Scan 12", FakeFile::new().to_bytes());
    let invoice = user.upload_form(form).await.expect_status(201);

    let entries = read_archive(user.export_zip(&[&invoice]).await).await;

    assert!(entries.contains_key("originals/undated_Scan-12.pdf"));
}

#[tokio::test]
async fn a_deleted_or_foreign_invoice_is_not_found() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (live, deleted) = (
        user.create_invoice(&FakeFile::new()).await,
        user.create_invoice(&FakeFile::new()).await,
    );
    user.delete_invoice(&deleted).await;
    let foreign = app
        .create_user()
        .await
        .create_invoice(&FakeFile::new())
        .await;

    for invoice in [&deleted, &foreign] {
        user.export_zip(&[&live, invoice])
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn another_workspace_cannot_be_exported() {
    let app = TestApp::start().await;
    let owner = app.create_user().await;
    let invoice = owner.create_invoice(&FakeFile::new()).await;
    let other_user = TestUser {
        workspace_id: owner.workspace_id,
        ..app.create_user().await
    };

    other_user
        .export_zip(&[&invoice])
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn an_empty_or_overlong_list_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    for id_count in [0, 20_001] {
        let body =
            json!({ "workspaceId": user.workspace_id, "invoiceIds": vec![Uuid::nil(); id_count] });
        user.post("/export.zip", body)
            .await
            .expect_invalid_field("invoiceIds");
    }
}

#[tokio::test]
async fn an_unreadable_original_aborts_the_download() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user.create_invoice(&FakeFile::new()).await;
    std::fs::remove_file(&app.list_stored_files()[0]).unwrap();

    let body = json!({ "workspaceId": user.workspace_id, "invoiceIds": [invoice["id"]] });
    let result =
        try_send_request(user.build_request(Method::POST, "/export.zip").json(&body)).await;

    assert!(result.is_err());
}
