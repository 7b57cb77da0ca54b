use anyhow::Context;
use sqlx::PgConnection;
use tallyfold_extraction::VendorProfile;
use uuid::Uuid;

use super::identity::VendorIdentity;
use crate::error::ApiResult;
use crate::invoices::InvoiceChange;

/// A tag is suggested if this many of the vendor's latest invoices, or all of them, have it.
const TAG_HISTORY_LENGTH: i64 = 10;

pub struct Vendor {
    pub id: Uuid,
    pub printed_name_key: Option<String>,
    profile: Option<String>,
}

impl Vendor {
    /// A profile that this release cannot read is learned again.
    pub fn parse_profile(&self) -> VendorProfile {
        self.profile
            .as_ref()
            .and_then(|json| serde_json::from_str(json).ok())
            .unwrap_or_default()
    }
}

/// Returns the vendor that shares the most identifiers with `identity`.
///
/// A domain or IBAN can belong to a payment provider, so a vendor with another tax id matches only
/// by its own name.
pub async fn find_vendor(
    change: &mut InvoiceChange,
    identity: &VendorIdentity,
) -> ApiResult<Option<Vendor>> {
    let vendor = sqlx::query_as!(
        Vendor,
        "SELECT vendors.id, printed_name_key, profile
         FROM vendor_identifiers AS shared JOIN vendors ON vendors.id = shared.vendor_id
         WHERE shared.workspace_id = $1 AND shared.identifier = ANY($2)
         GROUP BY vendors.id
         HAVING name_key = $3
             OR bool_or(starts_with(shared.identifier, 'tax_id:'))
             OR NOT EXISTS (SELECT FROM unnest($2) AS identifier WHERE starts_with(identifier, 'tax_id:'))
             OR NOT EXISTS (SELECT FROM vendor_identifiers WHERE vendor_id = vendors.id AND starts_with(identifier, 'tax_id:'))
         ORDER BY count(*) DESC, corrected_at DESC NULLS LAST, vendors.id
         LIMIT 1",
        change.workspace_id,
        &identity.identifiers,
        identity.name_key,
    )
    .fetch_optional(&mut *change.transaction)
    .await?;
    Ok(vendor)
}

pub async fn find_vendor_by_name(
    change: &mut InvoiceChange,
    name_key: &str,
) -> ApiResult<Option<Vendor>> {
    let vendor = sqlx::query_as!(
        Vendor,
        "SELECT id, printed_name_key, profile FROM vendors WHERE workspace_id = $1 AND name_key = $2 ORDER BY id LIMIT 1",
        change.workspace_id,
        name_key,
    )
    .fetch_optional(&mut *change.transaction)
    .await?;
    Ok(vendor)
}

pub async fn find_invoice_vendor(
    connection: &mut PgConnection,
    invoice_id: Uuid,
) -> ApiResult<Option<Vendor>> {
    let vendor = sqlx::query_as!(
        Vendor,
        "SELECT id, printed_name_key, profile FROM vendors WHERE id = (SELECT vendor_id FROM invoices WHERE id = $1)",
        invoice_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(vendor)
}

pub async fn create_vendor(
    change: &mut InvoiceChange,
    printed: &VendorIdentity,
) -> ApiResult<Vendor> {
    let vendor = sqlx::query_as!(
        Vendor,
        "INSERT INTO vendors (id, workspace_id, name_key, printed_name_key) VALUES ($1, $2, $3, $3)
         RETURNING id, printed_name_key, profile",
        Uuid::now_v7(),
        change.workspace_id,
        printed.name_key,
    )
    .fetch_one(&mut *change.transaction)
    .await?;
    Ok(vendor)
}

pub async fn add_identifiers(
    change: &mut InvoiceChange,
    vendor_id: Uuid,
    identity: &VendorIdentity,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO vendor_identifiers (workspace_id, vendor_id, identifier) SELECT $1, $2, unnest($3::text[])
         ON CONFLICT DO NOTHING",
        change.workspace_id,
        vendor_id,
        &identity.identifiers,
    )
    .execute(&mut *change.transaction)
    .await?;
    Ok(())
}

pub async fn save_profile(
    connection: &mut PgConnection,
    vendor_id: Uuid,
    profile: &VendorProfile,
) -> ApiResult<()> {
    let json = serde_json::to_string(profile).context("cannot serialize the vendor profile")?;
    sqlx::query!(
        "UPDATE vendors SET profile = $2 WHERE id = $1",
        vendor_id,
        json
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn rename_vendor(
    connection: &mut PgConnection,
    vendor_id: Uuid,
    name_key: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE vendors SET name_key = $2, corrected_at = now() WHERE id = $1",
        vendor_id,
        name_key
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn assign_vendor(
    connection: &mut PgConnection,
    invoice_id: Uuid,
    vendor: Option<&Vendor>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET vendor_id = $2 WHERE id = $1",
        invoice_id,
        vendor.map(|vendor| vendor.id)
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes those of `vendor_ids` that no invoice refers to, with what was learned about them.
pub async fn delete_unused_vendors(
    connection: &mut PgConnection,
    vendor_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM vendors WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM invoices WHERE vendor_id = vendors.id)",
        vendor_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores, as the invoice's suggestions, the tags that its vendor's latest invoices all have.
pub async fn suggest_tags(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH history AS (
             SELECT id FROM invoices
             WHERE vendor_id = (SELECT vendor_id FROM invoices WHERE id = $1) AND id <> $1 AND deleted_at IS NULL
               -- An invoice of the same batch has had no chance to be tagged.
               AND (created_at < now() - interval '1 hour' OR EXISTS (SELECT FROM invoice_tags WHERE invoice_id = id))
             ORDER BY created_at DESC
             LIMIT $2
         )
         UPDATE invoices SET suggested_tag_ids = ARRAY(
             SELECT tag_id FROM invoice_tags JOIN history ON history.id = invoice_id
             GROUP BY tag_id HAVING count(*) = (SELECT count(*) FROM history)
         )
         WHERE id = $1",
        invoice_id,
        TAG_HISTORY_LENGTH,
    )
    .execute(connection)
    .await?;
    Ok(())
}
