//! Which currency a vendor means by a shared symbol, or by printing none.

use serde::{Deserialize, Serialize};

use super::{LEARNED_CONFIDENCE, replace_value};
use crate::values::read_currency_mark;
use crate::{ExtractedInvoice, Field};

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct CurrencyRule {
    currency: Option<String>,
    /// The parser's reading, and the symbol or code that it was read from.
    extracted_currency: Option<String>,
    mark: String,
}

impl CurrencyRule {
    pub fn learn(&mut self, extracted: &Field<String>, corrected: Option<&str>) {
        *self = Self {
            currency: corrected.map(str::to_owned),
            extracted_currency: extracted.value.clone(),
            mark: read_mark(extracted),
        };
    }

    /// A vendor can bill in several currencies, so the rule holds only for the same evidence.
    pub fn apply(&self, invoice: &mut ExtractedInvoice) {
        let field = &mut invoice.currency;
        let has_no_evidence = invoice.is_currency_assumed || field.value.is_none();
        let mark = read_mark(field);
        // A code or a unique symbol needs no rule: a user who replaces it has converted the amounts.
        let can_mean_currency = mark.is_empty()
            || read_currency_mark(&mark).is_some_and(|codes| {
                codes.len() > 1
                    && codes
                        .iter()
                        .any(|code| Some(code) == self.currency.as_ref())
            });
        let has_same_evidence = field.value == self.extracted_currency && mark == self.mark;
        let is_applicable = has_no_evidence || (has_same_evidence && can_mean_currency);
        if self.currency.is_some() && is_applicable {
            replace_value(field, self.currency.clone());
            field.confidence = field.confidence.max(LEARNED_CONFIDENCE);
            invoice.is_currency_assumed = false;
        }
    }
}

/// Returns the printed currency without the number that it is attached to.
fn read_mark(field: &Field<String>) -> String {
    let text = field.printed_text.as_deref().unwrap_or_default();
    text.replace(
        |character: char| character.is_ascii_digit() || " .,'’()-−".contains(character),
        "",
    )
}
