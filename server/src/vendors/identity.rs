//! What identifies the issuer of one invoice.

use tallyfold_extraction::candidates::build_name_key;
use tallyfold_extraction::{ExtractedInvoice, VendorIdentifier};

use crate::invoices::content::MAX_VENDOR_NAME_LENGTH;
use crate::validation::truncate_text;

const MAX_IDENTIFIER_COUNT: usize = 20;

#[derive(Debug, Default)]
pub struct VendorIdentity {
    pub name_key: Option<String>,
    /// In the stored form, `kind:value`.
    pub identifiers: Vec<String>,
}

impl VendorIdentity {
    pub fn from_extraction(invoice: &ExtractedInvoice) -> Self {
        let identifiers = invoice
            .vendor_identifiers
            .iter()
            .take(MAX_IDENTIFIER_COUNT)
            .map(format_identifier);
        let mut identity = Self::from_name(invoice.vendor_name.value.as_deref());
        identity.identifiers.extend(identifiers);
        identity
    }

    pub fn from_name(name: Option<&str>) -> Self {
        let name_key = name
            .map(|name| truncate_text(&build_name_key(name), MAX_VENDOR_NAME_LENGTH))
            .filter(|key| !key.is_empty());
        let identifier = name_key
            .clone()
            .map(|key| format_identifier(&VendorIdentifier::Name(key)));
        Self {
            name_key,
            identifiers: identifier.into_iter().collect(),
        }
    }
}

fn format_identifier(identifier: &VendorIdentifier) -> String {
    let (kind, value) = match identifier {
        VendorIdentifier::TaxId(value) => ("tax_id", value),
        VendorIdentifier::Iban(value) => ("iban", value),
        VendorIdentifier::Domain(value) => ("domain", value),
        VendorIdentifier::Phone(value) => ("phone", value),
        VendorIdentifier::Name(value) => ("name", value),
    };
    format!("{kind}:{}", truncate_text(value, MAX_VENDOR_NAME_LENGTH))
}
