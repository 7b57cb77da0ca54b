use serde_json::json;

use crate::support::*;

const VENDOR_COLUMN: usize = 1;
const NUMBER_COLUMN: usize = 2;

/// `parameters` is empty or starts with `&`.
async fn export_csv(user: &TestUser, parameters: &str) -> TestResponse {
    user.get(&format!(
        "/export.csv?workspaceId={}{parameters}",
        user.workspace_id
    ))
    .await
}

async fn export_rows(user: &TestUser, parameters: &str) -> Vec<Vec<String>> {
    let response = export_csv(user, parameters).await;
    response.expect_status(200);
    read_csv(&response.body)
}

#[tokio::test]
async fn an_empty_workspace_gives_the_header() {
    let app = TestApp::start().await;

    let response = export_csv(&app.create_user().await, "").await;

    let expected = r#""Date","Vendor","Number","Due date","Currency","Subtotal","Tax","Total","Status","Tags","File name""#;
    assert_eq!(response.body, format!("\u{feff}{expected}\r\n"));
}

#[tokio::test]
async fn an_invoice_is_one_row_with_its_tags() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let invoice = user
        .create_invoice(&FakeFile::new().with_number("INV-7"))
        .await;
    let tag_ids = [
        app.create_tag(&user, "Travel").await,
        app.create_tag(&user, "Office").await,
    ];
    user.edit_invoice(&invoice, json!({ "tagIds": tag_ids }))
        .await
        .expect_status(200);

    let expected = [
        "2026-03-04",
        "Acme GmbH",
        "INV-7",
        "2026-04-03",
        "EUR",
        "100.00",
        "19.00",
        "119.00",
        "parsed",
        "Office, Travel",
        "invoice.pdf",
    ];
    assert_eq!(export_rows(&user, "").await, [expected]);
}

#[tokio::test]
async fn line_item_rows_have_no_invoice_totals() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let file = FakeFile::new()
        .with_number("INV-7")
        .with(|invoice| invoice.line_items[1].unit_price = "1.789".parse().ok());
    user.create_invoice(&file).await;

    let expected = [
        [
            "2026-03-04",
            "Acme GmbH",
            "INV-7",
            "EUR",
            "item",
            "Design",
            "",
            "",
            "60.00",
            "invoice.pdf",
        ],
        [
            "2026-03-04",
            "Acme GmbH",
            "INV-7",
            "EUR",
            "item",
            "Hosting",
            "",
            "1.789",
            "40.00",
            "invoice.pdf",
        ],
    ];
    assert_eq!(export_rows(&user, "&rows=line_items").await, expected);
}

#[tokio::test]
async fn an_invoice_without_line_items_has_one_line_item_row() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new().with(|invoice| invoice.line_items.clear()))
        .await;

    assert_eq!(export_rows(&user, "&rows=line_items").await.len(), 1);
}

#[tokio::test]
async fn a_decimal_comma_comes_with_semicolons() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(&FakeFile::new()).await;

    let response = export_csv(&user, "&decimalSeparator=comma").await;

    assert!(String::from_utf8_lossy(&response.body).contains(r#""100,00";"19,00";"119,00""#));
}

#[tokio::test]
async fn formulas_quotes_and_control_characters_stay_text() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_invoice(
        &FakeFile::new()
            .with_vendor("\0=SUM(A1)\",\"x\r\ny", &[])
            .with_number("@cmd"),
    )
    .await;

    let row = &export_rows(&user, "").await[0];

    assert_eq!(
        [&row[VENDOR_COLUMN], &row[NUMBER_COLUMN]],
        ["'=SUM(A1)\",\"x  y", "'@cmd"]
    );
}

#[tokio::test]
async fn deleted_and_foreign_invoices_are_left_out() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.delete_invoice(&user.create_invoice(&FakeFile::new()).await)
        .await;
    app.create_user()
        .await
        .create_invoice(&FakeFile::new())
        .await;

    for parameters in ["", "&rows=line_items"] {
        assert_eq!(export_rows(&user, parameters).await.len(), 0);
    }
}

#[tokio::test]
async fn a_large_export_has_every_invoice_in_order_of_date() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.execute_sql(
        "INSERT INTO invoices (id, workspace_id, change_version, file_key, file_name, mime_type, file_bytes, file_sha256, invoice_date)
         SELECT gen_random_uuid(), id, 1, '', 'a.pdf', 'application/pdf', 1, '', date '2026-12-31' - n
         FROM workspaces, generate_series(1, 5000) n",
    )
    .await;

    let rows = export_rows(&user, "").await;

    assert_eq!(rows.len(), 5000);
    assert!(rows.is_sorted());
}

#[tokio::test]
async fn another_workspace_cannot_be_exported() {
    let app = TestApp::start().await;
    let other_user = TestUser {
        workspace_id: app.create_user().await.workspace_id,
        ..app.create_user().await
    };

    export_csv(&other_user, "")
        .await
        .expect_error(404, "not_found");
}
