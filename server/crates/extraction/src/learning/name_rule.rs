//! The name that the user gives a vendor.

use serde::{Deserialize, Serialize};

use super::{LEARNED_CONFIDENCE, replace_value};
use crate::candidates::build_name_key;
use crate::{CONFIDENCE_THRESHOLD, ExtractedInvoice};

const MAX_READING_COUNT: usize = 12;
/// Normalized Levenshtein similarity, which allows for misread letters.
const MIN_KEY_SIMILARITY: f64 = 0.8;
const MIN_CONTAINED_KEY_LENGTH: usize = 4;

/// Two vendors can share an identifier, such as a marketplace's tax id, so each name that the
/// parser reads has its own correction.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct NameRule {
    /// The latest first.
    readings: Vec<Reading>,
}

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct Reading {
    extracted_key: String,
    name: String,
    /// Whether the parser chose another name although the page prints `name`. That other name can
    /// be the buyer's, which every vendor prints.
    was_overlooked: bool,
    /// The other probable names on the page, such as a brand beside its company.
    rival_keys: Vec<String>,
}

impl NameRule {
    pub fn learn(&mut self, extracted: &ExtractedInvoice, corrected: Option<&str>) {
        let Some(name) = corrected.filter(|name| !name.trim().is_empty()) else {
            return;
        };
        // A new name replaces the former one for every reading of it.
        if let Some(former_name) = self.find_name(extracted).map(str::to_owned) {
            let renamed = self
                .readings
                .iter_mut()
                .filter(|reading| reading.name == former_name);
            renamed.for_each(|reading| reading.name = name.to_owned());
        }
        let extracted_key = build_extracted_key(extracted);
        let was_overlooked =
            is_printed(extracted, name) && !is_same_key(&extracted_key, &build_name_key(name));
        self.readings
            .retain(|reading| reading.extracted_key != extracted_key);
        self.readings.insert(
            0,
            Reading {
                extracted_key,
                name: name.to_owned(),
                was_overlooked,
                rival_keys: (extracted.vendor_name.alternative_values.iter())
                    .map(|rival| build_name_key(rival))
                    .collect(),
            },
        );
        self.readings.truncate(MAX_READING_COUNT);
    }

    pub fn apply(&self, invoice: &mut ExtractedInvoice) {
        if let Some(name) = self.find_name(invoice) {
            let field = &mut invoice.vendor_name;
            replace_value(field, Some(name.to_owned()));
            field.confidence = field.confidence.max(LEARNED_CONFIDENCE);
        } else if let [reading] = &self.readings[..]
            && invoice.vendor_name.confidence < CONFIDENCE_THRESHOLD
            && !is_same_key(&build_extracted_key(invoice), &reading.extracted_key)
        {
            // Only another identifier matched, which two vendors can share.
            let alternatives = &mut invoice.vendor_name.alternative_values;
            alternatives.retain(|other| *other != reading.name);
            alternatives.insert(0, reading.name.clone());
        }
    }

    /// Returns the learned name that the page supports.
    fn find_name(&self, invoice: &ExtractedInvoice) -> Option<&str> {
        let key = build_extracted_key(invoice);
        let is_same_reading = |reading: &&Reading| {
            is_same_key(&key, &build_name_key(&reading.name))
                || (is_same_key(&key, &reading.extracted_key)
                    && (!reading.was_overlooked || is_printed(invoice, &reading.name)))
        };
        let is_in_doubt = invoice.vendor_name.confidence < CONFIDENCE_THRESHOLD;
        let is_overlooked = |reading: &&Reading| {
            let is_rival = reading
                .rival_keys
                .iter()
                .any(|rival| is_same_key(&key, rival));
            (is_in_doubt || is_rival || reading.was_overlooked)
                && is_printed(invoice, &reading.name)
        };
        let readings = || self.readings.iter();
        let reading = readings()
            .find(is_same_reading)
            .or_else(|| readings().find(is_overlooked))?;
        Some(&reading.name)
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
