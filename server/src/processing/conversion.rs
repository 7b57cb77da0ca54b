//! Converts the parser's result to stored values. A file's content is untrusted, so text is
//! truncated to its limit, and a number or date out of range is dropped.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use tallyfold_extraction::{self as extraction, ExtractedInvoice, Field};
use tallyfold_parser::ParseFailure;

use crate::decimal::{Amount, Factor};
use crate::invoices::content::*;
use crate::invoices::{
    Bounds, FailureCode, FieldEvidence, FieldLocation, FieldName, LineItemKind, TaxLine,
};
use crate::validation::{CurrencyCode, truncate_text};

const MAX_PRINTED_TEXT_LENGTH: usize = 200;
const MAX_ALTERNATIVE_COUNT: usize = 5;

pub fn convert_extraction(invoice: &ExtractedInvoice) -> InvoiceContent {
    let convert_name = |text: &String| convert_text(text, MAX_VENDOR_NAME_LENGTH);
    let convert_number = |text: &String| convert_text(text, MAX_INVOICE_NUMBER_LENGTH);
    let mut fields = FieldConverter {
        evidence: Vec::new(),
        has_dropped_value: false,
    };
    let mut content = InvoiceContent {
        vendor_name: fields.convert(FieldName::VendorName, &invoice.vendor_name, convert_name),
        invoice_number: fields.convert(
            FieldName::InvoiceNumber,
            &invoice.invoice_number,
            convert_number,
        ),
        invoice_date: fields.convert(FieldName::InvoiceDate, &invoice.invoice_date, convert_date),
        due_date: fields.convert(FieldName::DueDate, &invoice.due_date, convert_date),
        currency: fields.convert(FieldName::Currency, &invoice.currency, |code| {
            convert_currency(code)
        }),
        is_currency_assumed: invoice.is_currency_assumed,
        subtotal: fields.convert(FieldName::Subtotal, &invoice.subtotal, convert_amount),
        tax: fields.convert(FieldName::Tax, &invoice.tax, convert_amount),
        total: fields.convert(FieldName::Total, &invoice.total, convert_amount),
        line_items: invoice
            .line_items
            .iter()
            .filter_map(convert_line_item)
            .take(MAX_LINE_ITEM_COUNT)
            .collect(),
        tax_lines: invoice
            .tax_lines
            .iter()
            .filter_map(convert_tax_line)
            .take(MAX_TAX_LINE_COUNT)
            .collect(),
        confidence: clamp_fraction(invoice.compute_confidence()),
        field_evidence: fields.evidence,
    };
    if fields.has_dropped_value || content.line_items.len() < invoice.line_items.len() {
        content.confidence = 0.0;
    }
    content
}

pub fn convert_failure(failure: ParseFailure) -> FailureCode {
    match failure {
        ParseFailure::UnsupportedType => FailureCode::UnsupportedType,
        ParseFailure::PasswordProtected => FailureCode::PasswordProtected,
        ParseFailure::Damaged => FailureCode::Damaged,
        ParseFailure::TooManyPages => FailureCode::TooManyPages,
        ParseFailure::TooComplex => FailureCode::TooComplex,
        ParseFailure::NotAnInvoice => FailureCode::NotAnInvoice,
        ParseFailure::Internal => FailureCode::Internal,
    }
}

/// Converts header fields and collects their evidence.
struct FieldConverter {
    evidence: Vec<FieldEvidence>,
    has_dropped_value: bool,
}

impl FieldConverter {
    fn convert<T, U: ToString>(
        &mut self,
        name: FieldName,
        field: &Field<T>,
        convert_value: impl Fn(&T) -> Option<U>,
    ) -> Option<U> {
        let value = field.value.as_ref().and_then(&convert_value);
        let is_dropped = field.value.is_some() && value.is_none();
        self.has_dropped_value |= is_dropped;
        let alternatives = field.alternative_values.iter().filter_map(&convert_value);
        self.evidence.push(FieldEvidence {
            field: name,
            confidence: if is_dropped {
                0.0
            } else {
                clamp_fraction(field.confidence)
            },
            printed_text: field
                .printed_text
                .as_ref()
                .and_then(|text| convert_text(text, MAX_PRINTED_TEXT_LENGTH)),
            location: field.location.map(convert_location),
            alternative_values: alternatives
                .take(MAX_ALTERNATIVE_COUNT)
                .map(|value| value.to_string())
                .collect(),
        });
        value
    }
}

fn convert_text(text: &str, max_length: usize) -> Option<String> {
    Some(truncate_text(text, max_length)).filter(|text| !text.is_empty())
}

fn convert_date(date: &NaiveDate) -> Option<NaiveDate> {
    Some(*date).filter(is_date_in_range)
}

fn convert_currency(code: &str) -> Option<String> {
    Some(
        CurrencyCode::try_from(code.to_owned())
            .ok()?
            .as_str()
            .to_owned(),
    )
}

fn convert_amount(value: &Decimal) -> Option<Amount> {
    Amount::round(*value)
}

fn convert_line_item(line: &extraction::LineItem) -> Option<LineItemInput> {
    Some(LineItemInput {
        kind: match line.kind {
            extraction::LineItemKind::Item => LineItemKind::Item,
            extraction::LineItemKind::Adjustment => LineItemKind::Adjustment,
        },
        description: truncate_text(&line.description, MAX_DESCRIPTION_LENGTH),
        quantity: line.quantity.and_then(Factor::round),
        unit_price: line.unit_price.and_then(Factor::round),
        amount: Amount::round(line.amount)?,
    })
}

fn convert_tax_line(line: &extraction::TaxLine) -> Option<TaxLine> {
    Some(TaxLine {
        rate: line.rate.and_then(Factor::round),
        net_amount: line.net_amount.and_then(Amount::round),
        tax_amount: Amount::round(line.tax_amount)?,
    })
}

fn convert_location(location: extraction::Location) -> FieldLocation {
    let bounds = Bounds {
        left: clamp_fraction(location.bounds.left),
        top: clamp_fraction(location.bounds.top),
        right: clamp_fraction(location.bounds.right),
        bottom: clamp_fraction(location.bounds.bottom),
    };
    FieldLocation {
        page_index: location.page_index,
        bounds,
    }
}

/// JSON cannot hold NaN.
fn clamp_fraction(value: f32) -> f32 {
    if value.is_nan() {
        0.0
    } else {
        value.clamp(0.0, 1.0)
    }
}
