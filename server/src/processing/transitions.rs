//! The status transitions of a parse, each in one transaction.

use anyhow::Context;
use sqlx::PgPool;
use tallyfold_extraction::ExtractionOptions;
use tallyfold_parser::{ParseFailure, ParsedDocument};
use uuid::Uuid;

use super::conversion::{convert_extraction, convert_failure};
use crate::database::begin_with_cached_plans;
use crate::error::ApiResult;
use crate::invoices::repository::{self, ReviewOutcome};
use crate::invoices::{InvoiceChange, InvoiceStatus, duplicates};
use crate::{quota, vendors};

pub struct Attempt {
    pub workspace_id: Uuid,
    pub file_key: String,
    /// Includes this attempt.
    pub attempt_count: i32,
    default_currency: Option<String>,
}

impl Attempt {
    pub fn build_options(&self) -> ExtractionOptions {
        ExtractionOptions {
            default_currency: self.default_currency.clone(),
        }
    }
}

/// Moves the invoice to `extracting` and charges it. Returns `None` if there is nothing to parse.
pub async fn begin_extraction(database: &PgPool, invoice_id: Uuid) -> ApiResult<Option<Attempt>> {
    let Some(mut change) = begin_transition(database, invoice_id).await? else {
        return Ok(None);
    };
    // An invoice that was deleted after its charge is finished, so that a restore finds a result.
    let attempt = sqlx::query_as!(
        Attempt,
        "UPDATE invoices
         SET status = 'extracting', parse_attempt_count = parse_attempt_count + 1, change_version = $2, updated_at = now()
         WHERE id = $1 AND (status = 'extracting' OR (status = 'queued' AND deleted_at IS NULL))
         RETURNING workspace_id, file_key, parse_attempt_count AS attempt_count,
                   (SELECT default_currency FROM users WHERE id = uploaded_by) AS default_currency",
        invoice_id,
        change.change_version,
    )
    .fetch_optional(&mut *change.transaction)
    .await?;
    if attempt.is_some() {
        quota::charge_parse(&mut change.transaction, invoice_id).await?;
        change.commit().await?;
    }
    Ok(attempt)
}

/// Stores the result of an `extracting` invoice, with what its vendor's corrections have taught.
pub async fn complete_parse(
    database: &PgPool,
    invoice_id: Uuid,
    document: ParsedDocument,
) -> ApiResult<()> {
    let Some(mut change) = begin_transition(database, invoice_id).await? else {
        return Ok(());
    };
    let extraction =
        serde_json::to_string(&document.invoice).context("cannot serialize the extraction")?;
    let update = sqlx::query!(
        "UPDATE invoices SET page_count = $2, extraction = $3 WHERE id = $1 AND status = 'extracting'",
        invoice_id,
        document.page_count as i32,
        extraction,
    )
    .execute(&mut *change.transaction)
    .await?;
    if update.rows_affected() == 0 {
        return Ok(());
    }

    let (vendor_id, extracted) = vendors::recognize_vendor(&mut change, document.invoice).await?;
    let content = convert_extraction(&extracted);
    let review_reasons = content.list_review_reasons();
    let status = if review_reasons.is_empty() {
        InvoiceStatus::Parsed
    } else {
        InvoiceStatus::NeedsReview
    };
    let outcome = ReviewOutcome {
        status,
        review_reasons,
        vendor_id,
        is_edited_by_user: false,
    };
    repository::save_content(&mut change, invoice_id, &content, &outcome).await?;
    repository::replace_line_items(&mut change.transaction, invoice_id, &content.line_items)
        .await?;
    duplicates::link_to_original(&mut change, invoice_id, &[]).await?;
    vendors::suggest_tags(&mut change.transaction, invoice_id).await?;
    change.commit().await
}

/// Fails an `extracting` invoice and refunds its parse.
pub async fn fail_parse(
    database: &PgPool,
    invoice_id: Uuid,
    failure: ParseFailure,
    page_count: Option<usize>,
) -> ApiResult<()> {
    let Some(mut change) = begin_transition(database, invoice_id).await? else {
        return Ok(());
    };
    let update = sqlx::query!(
        "UPDATE invoices
         SET status = 'failed', failure_code = $3, failure_reason = $4, page_count = $5,
             version = version + 1, change_version = $2, updated_at = now()
         WHERE id = $1 AND status = 'extracting'",
        invoice_id,
        change.change_version,
        convert_failure(failure) as _,
        failure.to_string(),
        page_count.map(|count| count as i32),
    )
    .execute(&mut *change.transaction)
    .await?;
    if update.rows_affected() == 0 {
        return Ok(());
    }
    quota::refund_parse(&mut change.transaction, invoice_id).await?;
    change.commit().await
}

/// Returns `None` if the invoice has been purged.
async fn begin_transition(database: &PgPool, invoice_id: Uuid) -> ApiResult<Option<InvoiceChange>> {
    let mut transaction = begin_with_cached_plans(database).await?;
    let workspace_id = sqlx::query_scalar!(
        "SELECT workspace_id FROM invoices WHERE id = $1",
        invoice_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    match workspace_id {
        Some(workspace_id) => InvoiceChange::begin_in(transaction, workspace_id)
            .await
            .map(Some),
        None => Ok(None),
    }
}
