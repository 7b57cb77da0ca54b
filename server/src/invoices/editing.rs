//! Saves a user's review of an invoice: edited fields, or "Looks right".

use super::content::InvoiceContent;
use super::patch::InvoicePatch;
use super::repository::{self, ReviewOutcome};
use super::{Invoice, InvoiceChange, InvoiceStatus, ReviewReason, duplicates};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::vendors;

pub async fn save_review(
    change: &mut InvoiceChange,
    invoice: Invoice,
    patch: InvoicePatch,
) -> ApiResult<()> {
    require_editable(&invoice, patch.version)?;
    let invoice_id = invoice.id;
    let is_edited_by_user = invoice.edited_by_user || patch.has_field_edits();
    let was_flagged = invoice.duplicate_of_id.is_some();
    let keeps_duplicate = was_flagged && patch.confirm == Some(true);

    let original_id = invoice.duplicate_of_id;
    let original = InvoiceContent::from(invoice);
    let mut content = patch.apply_to(&original)?;
    mark_as_reviewed(&mut content, &original);
    if content.line_items != original.line_items {
        repository::replace_line_items(&mut change.transaction, invoice_id, &content.line_items)
            .await?;
    }
    // Only a match that this edit creates is flagged, never a pair that the user chose to keep.
    let needs_search = has_matched_field_changed(&original, &content);
    let mut known_match_ids = Vec::new();
    if needs_search {
        known_match_ids = duplicates::list_unlinked_matches(change, invoice_id).await?;
        known_match_ids.extend(original_id.filter(|_| keeps_duplicate));
    }
    let vendor_id = vendors::learn_from_review(change, invoice_id, &original, &content).await?;

    let mut review_reasons = content.list_review_reasons();
    if was_flagged && !keeps_duplicate {
        review_reasons.push(ReviewReason::PossibleDuplicate);
    }
    let outcome = ReviewOutcome {
        status: InvoiceStatus::Parsed,
        review_reasons,
        vendor_id,
        is_edited_by_user,
    };
    repository::save_content(change, invoice_id, &content, &outcome).await?;

    if needs_search {
        duplicates::link_to_original(change, invoice_id, &known_match_ids).await
    } else if keeps_duplicate {
        duplicates::unlink_from_original(change, invoice_id).await
    } else {
        duplicates::update_flags(change, &[invoice_id]).await
    }
}

/// Compares the fields that decide whether two invoices match.
fn has_matched_field_changed(original: &InvoiceContent, edited: &InvoiceContent) -> bool {
    original.vendor_name != edited.vendor_name
        || original.invoice_number != edited.invoice_number
        || original.invoice_date != edited.invoice_date
        || original.currency != edited.currency
        || original.total != edited.total
}

fn require_editable(invoice: &Invoice, edited_version: Option<i32>) -> ApiResult<()> {
    let edited_version =
        edited_version.ok_or_else(|| ApiError::invalid_field("version", "is required"))?;
    if matches!(
        invoice.status,
        InvoiceStatus::Queued | InvoiceStatus::Extracting
    ) {
        return Err(ApiError::new(
            ErrorCode::InvoiceProcessing,
            "This invoice is still being read.",
        ));
    }
    if edited_version != invoice.version {
        return Err(ApiError::new(
            ErrorCode::VersionConflict,
            "This invoice has changed since you opened it.",
        ));
    }
    Ok(())
}

/// A review confirms every field. A changed one is no longer the text at its location.
fn mark_as_reviewed(content: &mut InvoiceContent, original: &InvoiceContent) {
    let mut field_evidence = std::mem::take(&mut content.field_evidence);
    for evidence in &mut field_evidence {
        evidence.confidence = 1.0;
        evidence.alternative_values.clear();
        if content.format_field(evidence.field) != original.format_field(evidence.field) {
            evidence.location = None;
            evidence.printed_text = None;
        }
    }
    content.field_evidence = field_evidence;
    content.confidence = 1.0;
    content.is_currency_assumed = false;
}
