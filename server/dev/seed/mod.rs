//! The demo account: a year of invoices, a few of which need review.
//!
//! The documents take the real upload and status path, with the results that drawing them
//! recorded, so that the account looks the same whatever the parser's model does.

mod document;
mod vendors;

use anyhow::Context;
use chrono::{Datelike, Months, NaiveDate, Utc};
use tallyfold_parser::ParsedDocument;
use tallyfold_server::invoices::MimeType;
use tallyfold_server::invoices::admission::{Upload, UploadOutcome, accept_upload};
use tallyfold_server::processing::transitions::{begin_extraction, complete_parse};
use tallyfold_server::state::AppState;
use tallyfold_server::validation::{CurrencyCode, EmailAddress};
use tallyfold_server::{users, workspaces};
use uuid::Uuid;

use document::{DemoDocument, build_document};
use vendors::{TAGS, VENDORS, Vendor};

pub const DEMO_EMAIL: &str = "demo@tallyfold.test";
const MONTH_COUNT: u32 = 13;
const DOUBTFUL_CONFIDENCE: f32 = 0.55;

struct DemoAccount {
    user_id: Uuid,
    workspace_id: Uuid,
}

/// Does nothing if the account exists.
pub async fn create_demo_account(state: &AppState) -> anyhow::Result<()> {
    let existing = sqlx::query("SELECT FROM users WHERE email = $1")
        .bind(DEMO_EMAIL)
        .fetch_optional(&state.database)
        .await?;
    if existing.is_some() {
        return Ok(());
    }
    let account = create_user(state).await?;
    let today = Utc::now().date_naive();
    for age_in_months in (0..MONTH_COUNT).rev() {
        for vendor in VENDORS
            .iter()
            .filter(|vendor| age_in_months % vendor.month_interval == 0)
        {
            let date = (today - Months::new(age_in_months)).with_day(vendor.day_of_month);
            if let Some(date) = date.filter(|date| *date <= today) {
                for document in build_documents(vendor, date, age_in_months) {
                    add_invoice(state, &account, document, date, vendor.tag).await?;
                }
            }
        }
    }
    Ok(())
}

async fn create_user(state: &AppState) -> anyhow::Result<DemoAccount> {
    let email = EmailAddress::try_from(DEMO_EMAIL.to_owned()).map_err(anyhow::Error::msg)?;
    let currency = CurrencyCode::try_from("EUR".to_owned()).map_err(anyhow::Error::msg)?;
    let mut transaction = state.database.begin().await?;
    let user_id = users::find_or_create_user(&mut transaction, &email, Some(&currency))
        .await?
        .id;
    let workspaces = workspaces::list_workspaces(&mut *transaction, user_id).await?;
    let workspace_id = workspaces.first().context("the user has no workspace")?.id;
    for (name, color) in TAGS {
        sqlx::query("INSERT INTO tags (id, workspace_id, name, color) VALUES (gen_random_uuid(), $1, $2, $3)")
            .bind(workspace_id)
            .bind(name)
            .bind(color)
            .execute(&mut *transaction)
            .await?;
    }
    transaction.commit().await?;
    Ok(DemoAccount {
        user_id,
        workspace_id,
    })
}

/// Last month has one case of each kind of review: a doubtful date, a wrong sum and a duplicate.
fn build_documents(vendor: &Vendor, date: NaiveDate, age_in_months: u32) -> Vec<DemoDocument> {
    let mut document = build_document(vendor, date, "Invoice");
    match (age_in_months, vendor.number_prefix) {
        (1, "MR") => {
            let field = &mut document.invoice.invoice_date;
            field.confidence = DOUBTFUL_CONFIDENCE;
            field.alternative_values.extend(NaiveDate::from_ymd_opt(
                date.year(),
                date.day(),
                date.month(),
            ));
        }
        (1, "KM") => document.invoice.line_items.truncate(1),
        (1, "NC") => return vec![document, build_document(vendor, date, "Receipt")],
        _ => {}
    }
    vec![document]
}

async fn add_invoice(
    state: &AppState,
    account: &DemoAccount,
    document: DemoDocument,
    date: NaiveDate,
    tag: &str,
) -> anyhow::Result<()> {
    let upload = Upload {
        workspace_id: account.workspace_id,
        user_id: account.user_id,
        idempotency_key: None,
        allows_duplicate: false,
        file_name: document.file_name,
        mime_type: MimeType::Pdf,
        content: document.pdf.into(),
    };
    let (UploadOutcome::Created(invoice) | UploadOutcome::Repeated(invoice)) =
        accept_upload(state, upload).await?;
    begin_extraction(&state.database, invoice.id).await?;
    complete_parse(
        &state.database,
        invoice.id,
        ParsedDocument {
            page_count: 1,
            invoice: document.invoice,
        },
    )
    .await?;

    // Tags the invoice, dates it back, and returns the parse of an earlier month to the quota.
    sqlx::query(
        "WITH tagged AS (
             INSERT INTO invoice_tags SELECT $1, id FROM tags WHERE workspace_id = $2 AND name = $3
         ), backdated AS (
             UPDATE invoices SET created_at = least(now(), $4 + time '12:00'), charged_month = to_char($4, 'YYYY-MM')
             WHERE id = $1
         )
         UPDATE usage_counters SET parses_used = parses_used - 1
         WHERE workspace_id = $2 AND month <> to_char($4, 'YYYY-MM')",
    )
    .bind(invoice.id)
    .bind(account.workspace_id)
    .bind(tag)
    .bind(date)
    .execute(&state.database)
    .await?;
    Ok(())
}
