//! The name that the user gives a vendor.

use serde::{Deserialize, Serialize};

use super::{LEARNED_CONFIDENCE, replace_value};
use crate::candidates::build_name_key;
use crate::{CONFIDENCE_THRESHOLD, ExtractedInvoice};

const MAX_EXTRACTED_KEY_COUNT: usize = 12;
/// Normalized Levenshtein similarity, which allows for misread letters.
const MIN_KEY_SIMILARITY: f64 = 0.8;
const MIN_CONTAINED_KEY_LENGTH: usize = 4;

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct NameRule {
    name: Option<String>,
    /// The keys of the names that the parser read on this vendor's invoices, the latest first.
    extracted_keys: Vec<String>,
    /// Whether the parser chose another name although the page prints `name`. That other name can
    /// be the buyer's, which every vendor prints.
    was_overlooked: bool,
}

impl NameRule {
    pub fn learn(&mut self, extracted: &ExtractedInvoice, corrected: Option<&str>) {
        let Some(name) = corrected.filter(|name| !name.trim().is_empty()) else {
            return;
        };
        let extracted_key = build_extracted_key(extracted);
        self.name = Some(name.to_owned());
        self.was_overlooked =
            is_printed(extracted, name) && !is_same_key(&extracted_key, &build_name_key(name));
        self.extracted_keys.retain(|key| *key != extracted_key);
        self.extracted_keys.insert(0, extracted_key);
        self.extracted_keys.truncate(MAX_EXTRACTED_KEY_COUNT);
    }

    /// Two vendors can share an identifier, such as a marketplace's tax id, so the page must also
    /// support the name.
    pub fn apply(&self, invoice: &mut ExtractedInvoice) {
        let Some(name) = &self.name else { return };
        let extracted_key = build_extracted_key(invoice);
        let is_printed = is_printed(invoice, name);
        let is_known_reading = self
            .extracted_keys
            .iter()
            .any(|key| is_same_key(key, &extracted_key));
        let is_in_doubt = invoice.vendor_name.confidence < CONFIDENCE_THRESHOLD;
        if is_same_key(&extracted_key, &build_name_key(name))
            || (is_known_reading && (is_printed || !self.was_overlooked))
            || (is_in_doubt && is_printed)
        {
            let field = &mut invoice.vendor_name;
            replace_value(field, Some(name.clone()));
            field.confidence = field.confidence.max(LEARNED_CONFIDENCE);
        }
    }
}

fn build_extracted_key(invoice: &ExtractedInvoice) -> String {
    build_name_key(invoice.vendor_name.value.as_deref().unwrap_or_default())
}

fn is_printed(invoice: &ExtractedInvoice, name: &str) -> bool {
    let key = build_name_key(name);
    invoice
        .printed_name_keys
        .iter()
        .any(|printed| includes_key(printed, &key))
}

fn is_same_key(first: &str, second: &str) -> bool {
    includes_key(first, second) || includes_key(second, first)
}

/// Whether `text` contains `key` or nearly equals it.
fn includes_key(text: &str, key: &str) -> bool {
    (key.len() >= MIN_CONTAINED_KEY_LENGTH && text.contains(key))
        || strsim::normalized_levenshtein(text, key) >= MIN_KEY_SIMILARITY
}
