//! Assigns invoices to vendors, and carries a user's corrections over to the vendor's next invoice.

use tallyfold_extraction::{Correction, ExtractedInvoice};
use uuid::Uuid;

use super::identity::VendorIdentity;
use super::repository::{self, Vendor};
use crate::decimal::Amount;
use crate::error::ApiResult;
use crate::invoices::InvoiceChange;
use crate::invoices::content::InvoiceContent;

/// Returns the invoice's vendor, which is created if it is new, and the invoice with that vendor's
/// corrections applied.
pub async fn recognize_vendor(
    change: &mut InvoiceChange,
    mut invoice: ExtractedInvoice,
) -> ApiResult<(Option<Uuid>, ExtractedInvoice)> {
    let identity = VendorIdentity::from_extraction(&invoice);
    let vendor = match repository::find_vendor(change, &identity).await? {
        Some(vendor) => vendor,
        None if identity.identifiers.is_empty() => return Ok((None, invoice)),
        None => repository::create_vendor(change, &identity).await?,
    };
    repository::add_identifiers(change, vendor.id, &identity).await?;
    vendor.parse_profile().apply(&mut invoice);
    Ok((Some(vendor.id), invoice))
}

/// Learns from the values that a user saved, and returns the invoice's vendor.
pub async fn learn_from_review(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
    original: &InvoiceContent,
    reviewed: &InvoiceContent,
) -> ApiResult<Option<Uuid>> {
    let extraction = load_extraction(change, invoice_id).await?;
    let mut vendor = repository::find_invoice_vendor(&mut change.transaction, invoice_id).await?;
    if reviewed.vendor_name != original.vendor_name {
        let printed = extraction
            .as_ref()
            .map(VendorIdentity::from_extraction)
            .unwrap_or_default();
        let corrected = VendorIdentity::from_name(reviewed.vendor_name.as_deref());
        let previous_id = vendor.as_ref().map(|vendor| vendor.id);
        vendor = resolve_corrected_vendor(change, vendor, &printed, &corrected).await?;
        repository::assign_vendor(&mut change.transaction, invoice_id, vendor.as_ref()).await?;
        repository::delete_unused_vendors(&mut change.transaction, previous_id.as_slice()).await?;
    }
    if let (Some(vendor), Some(extraction)) = (&vendor, &extraction) {
        let mut profile = vendor.parse_profile();
        profile.learn(extraction, &build_correction(reviewed));
        repository::save_profile(&mut change.transaction, vendor.id, &profile).await?;
    }
    Ok(vendor.map(|vendor| vendor.id))
}

fn build_correction(content: &InvoiceContent) -> Correction {
    Correction {
        vendor_name: content.vendor_name.clone(),
        invoice_number: content.invoice_number.clone(),
        invoice_date: content.invoice_date,
        due_date: content.due_date,
        currency: content.currency.clone(),
        subtotal: content.subtotal.map(Amount::to_decimal),
        tax: content.tax.map(Amount::to_decimal),
        total: content.total.map(Amount::to_decimal),
    }
}

/// Returns the vendor that has the corrected name, if there is one.
///
/// Otherwise the `current` vendor is renamed. If that vendor prints another name, the invoice was
/// matched to it by a shared identifier in error, and gets a new vendor.
async fn resolve_corrected_vendor(
    change: &mut InvoiceChange,
    current: Option<Vendor>,
    printed: &VendorIdentity,
    corrected: &VendorIdentity,
) -> ApiResult<Option<Vendor>> {
    let Some(name_key) = &corrected.name_key else {
        return Ok(None);
    };
    let renamable = current.filter(|vendor| vendor.printed_name_key == printed.name_key);
    let vendor = match repository::find_vendor_by_name(change, name_key)
        .await?
        .or(renamable)
    {
        Some(vendor) => vendor,
        None => repository::create_vendor(change, printed).await?,
    };
    repository::add_identifiers(change, vendor.id, printed).await?;
    repository::add_identifiers(change, vendor.id, corrected).await?;
    repository::rename_vendor(&mut change.transaction, vendor.id, name_key).await?;
    Ok(Some(vendor))
}

/// Returns `None` after manual entry, and for a result that this release cannot read.
async fn load_extraction(
    change: &mut InvoiceChange,
    invoice_id: Uuid,
) -> ApiResult<Option<ExtractedInvoice>> {
    let json = sqlx::query_scalar!("SELECT extraction FROM invoices WHERE id = $1", invoice_id)
        .fetch_one(&mut *change.transaction)
        .await?;
    Ok(json.and_then(|json| serde_json::from_str(&json).ok()))
}
