//! What a workspace's corrections teach about one vendor's invoices.
//!
//! A profile holds no invoice values. It changes a value only where the parser repeats a mistake
//! that the user corrected, or where the parser is in doubt.

mod anchor;
mod currency_rule;
mod date_order;
mod field_rule;
mod name_rule;
mod printed_value;
#[cfg(test)]
mod tests;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};

use crate::values::DateOrder;
use crate::{ExtractedInvoice, Field};
use currency_rule::CurrencyRule;
use field_rule::FieldRule;
use name_rule::NameRule;

pub(crate) use printed_value::record_candidates;
pub use printed_value::{PrintedValue, Value};

/// The confidence of a value that agrees with what the user confirmed for this vendor.
const LEARNED_CONFIDENCE: f32 = 0.95;

/// The header fields of an invoice as the user saved or confirmed them.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Correction {
    pub vendor_name: Option<String>,
    pub invoice_number: Option<String>,
    pub invoice_date: Option<NaiveDate>,
    pub due_date: Option<NaiveDate>,
    pub currency: Option<String>,
    pub subtotal: Option<Decimal>,
    pub tax: Option<Decimal>,
    pub total: Option<Decimal>,
}

impl From<&ExtractedInvoice> for Correction {
    /// Confirms every extracted value.
    fn from(invoice: &ExtractedInvoice) -> Self {
        Self {
            vendor_name: invoice.vendor_name.value.clone(),
            invoice_number: invoice.invoice_number.value.clone(),
            invoice_date: invoice.invoice_date.value,
            due_date: invoice.due_date.value,
            currency: invoice.currency.value.clone(),
            subtotal: invoice.subtotal.value,
            tax: invoice.tax.value,
            total: invoice.total.value,
        }
    }
}

/// Stored as JSON. A missing key means that nothing was learned about it.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct VendorProfile {
    vendor_name: NameRule,
    currency: CurrencyRule,
    date_order: Option<DateOrder>,
    invoice_number: FieldRule,
    invoice_date: FieldRule,
    due_date: FieldRule,
    subtotal: FieldRule,
    tax: FieldRule,
    total: FieldRule,
}

impl VendorProfile {
    /// Learns from `extracted`, the parser's output before `apply`, and the user's final values.
    pub fn learn(&mut self, extracted: &ExtractedInvoice, correction: &Correction) {
        self.vendor_name
            .learn(extracted, correction.vendor_name.as_deref());
        self.currency
            .learn(&extracted.currency, correction.currency.as_deref());
        self.date_order = date_order::infer_order(extracted, correction).or(self.date_order);

        let mut invoice = extracted.clone();
        date_order::reread_dates(&mut invoice, self.date_order);
        let printed = &invoice.printed_values;
        self.invoice_number
            .learn(printed, &invoice.invoice_number, &correction.invoice_number);
        self.invoice_date
            .learn(printed, &invoice.invoice_date, &correction.invoice_date);
        self.due_date
            .learn(printed, &invoice.due_date, &correction.due_date);
        self.subtotal
            .learn(printed, &invoice.subtotal, &correction.subtotal);
        self.tax.learn(printed, &invoice.tax, &correction.tax);
        self.total.learn(printed, &invoice.total, &correction.total);
    }

    /// Corrects the parser's output for another invoice of this vendor.
    pub fn apply(&self, invoice: &mut ExtractedInvoice) {
        self.vendor_name.apply(invoice);
        self.currency.apply(invoice);
        date_order::reread_dates(invoice, self.date_order);

        let printed = &invoice.printed_values;
        self.invoice_number
            .apply(printed, &mut invoice.invoice_number);
        self.invoice_date.apply(printed, &mut invoice.invoice_date);
        self.due_date.apply(printed, &mut invoice.due_date);
        self.apply_amount_rules(invoice);
    }

    fn apply_amount_rules(&self, invoice: &mut ExtractedInvoice) {
        let is_credit_note = invoice
            .total
            .value
            .is_some_and(|total| total < Decimal::ZERO);
        let extracted_tax = invoice.tax.value;
        for (rule, field) in [
            (&self.subtotal, &mut invoice.subtotal),
            (&self.tax, &mut invoice.tax),
            (&self.total, &mut invoice.total),
        ] {
            let (extracted, confidence) = (field.value, field.confidence);
            rule.apply(&invoice.printed_values, field);
            // The rules select magnitudes, so they cannot vouch for a negative sign.
            if is_credit_note {
                field.confidence = field.confidence.min(confidence);
            }
            if is_credit_note && field.value != extracted {
                field.value = field.value.map(|magnitude| -magnitude);
            }
        }
        if invoice.tax.value != extracted_tax {
            invoice.tax_lines.clear();
        }
    }
}

/// Sets the value of `field`, and offers its former value as the first alternative.
fn replace_value<T: PartialEq>(field: &mut Field<T>, value: Option<T>) {
    if field.value != value {
        field
            .alternative_values
            .retain(|other| Some(other) != value.as_ref());
        let former = std::mem::replace(&mut field.value, value);
        field.alternative_values.splice(0..0, former);
    }
}
