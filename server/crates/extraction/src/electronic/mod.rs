//! Reads the XML of a Factur-X, ZUGFeRD or XRechnung invoice, which supplies exact values.

mod locations;
mod reader;
mod syntax;
#[cfg(test)]
mod tests;
mod xml;

use rust_decimal::Decimal;

use self::locations::{Printable, find_printed_value};
use self::reader::{EmbeddedInvoice, read_invoice};
use crate::candidates::build_name_key;
use crate::layout::Layout;
use crate::{ExtractedInvoice, Field, LineItem, LineItemKind, VendorIdentifier};

/// The confidence of an embedded total that the pages contradict, which is below the threshold.
const CONTRADICTED_CONFIDENCE: f32 = 0.5;

/// Overwrites `invoice`, which was extracted from the pages, with the values of the first invoice
/// in `attachments`. What that invoice's profile omits stays as the pages show it.
pub fn apply_embedded_invoice(
    attachments: &[String],
    layout: &Layout,
    invoice: &mut ExtractedInvoice,
) {
    let Some(mut embedded) = attachments.iter().find_map(|xml| read_invoice(xml)) else {
        return;
    };
    let subtotal = apply_line_items(&mut embedded, invoice);
    invoice.is_currency_assumed &= embedded.currency.is_none();
    let replaces_tax = embedded.tax.is_some() && embedded.tax != invoice.tax.value;
    if replaces_tax || !embedded.tax_lines.is_empty() {
        invoice.tax_lines = embedded.tax_lines;
    }
    if let Some(name) = &embedded.vendor_name {
        // Identifiers that were found for another name belong to another party.
        let identifier = VendorIdentifier::Name(build_name_key(name));
        if !invoice.vendor_identifiers.contains(&identifier) {
            invoice.vendor_identifiers = vec![identifier];
        }
    }
    apply_value(&mut invoice.vendor_name, embedded.vendor_name, layout);
    apply_value(&mut invoice.invoice_number, embedded.invoice_number, layout);
    apply_value(&mut invoice.invoice_date, embedded.invoice_date, layout);
    apply_value(&mut invoice.due_date, embedded.due_date, layout);
    apply_value(&mut invoice.currency, embedded.currency, layout);
    apply_value(&mut invoice.subtotal, subtotal, layout);
    apply_value(&mut invoice.tax, embedded.tax, layout);
    apply_total(&mut invoice.total, embedded.total, layout);
}

/// Sets the line items and returns the subtotal that belongs to them.
fn apply_line_items(
    embedded: &mut EmbeddedInvoice,
    invoice: &mut ExtractedInvoice,
) -> Option<Decimal> {
    let is_item = |line: &LineItem| line.kind == LineItemKind::Item;
    // The MINIMUM profile states only the tax basis, which is the subtotal plus the adjustments.
    if embedded.line_total.is_none() {
        let adjustments = invoice.line_items.iter().filter(|line| !is_item(line));
        let adjustment_sum: Decimal = adjustments.map(|line| line.amount).sum();
        let printed_basis = invoice
            .subtotal
            .value
            .map(|subtotal| subtotal + adjustment_sum);
        if printed_basis.is_some() && printed_basis == embedded.tax_basis {
            return invoice.subtotal.value;
        }
    }
    let has_embedded_items = embedded.line_items.iter().any(is_item);
    invoice
        .line_items
        .retain(|line| is_item(line) && !has_embedded_items);
    invoice.line_items.append(&mut embedded.line_items);
    embedded.line_total.or(embedded.tax_basis)
}

fn apply_value<T: Printable>(field: &mut Field<T>, value: Option<T>, layout: &Layout) {
    let Some(value) = value else {
        return;
    };
    if field.value.as_ref() != Some(&value) {
        (field.location, field.printed_text) = find_printed_value(&value, layout).unzip();
    }
    field.value = Some(value);
    field.confidence = 1.0;
    field.alternative_values.clear();
}

/// An attachment that disagrees with what the user sees needs review.
fn apply_total(field: &mut Field<Decimal>, total: Decimal, layout: &Layout) {
    let printed_total = field.value.filter(|&printed| printed != total);
    apply_value(field, Some(total), layout);
    if let Some(printed_total) = printed_total
        && field.location.is_none()
    {
        field.confidence = CONTRADICTED_CONFIDENCE;
        field.alternative_values.push(printed_total);
    }
}
