//! The labels of a laid-out bill. A value that is not printed is absent or unlabelled.

use rust_decimal::Decimal;
use tallyfold_extraction::TaxLine;

use super::bill::Bill;
use super::writer::Writer;
use super::{Role, Sample};
use crate::expected::{Expected, ExpectedLineItem, Label};

pub fn add_labels(sample: &mut Sample, writer: &Writer, bill: &Bill) {
    let is_printed = |role| {
        sample
            .annotations
            .iter()
            .any(|annotation| annotation.role == role)
    };
    // A credit note is negative, whichever sign it prints.
    let is_negated = bill.is_credit_note && bill.compute_total() > Decimal::ZERO;
    let apply_sign = |amount: Decimal| if is_negated { -amount } else { amount };
    let line_items = bill
        .items
        .iter()
        .enumerate()
        .map(|(index, item)| ExpectedLineItem {
            description: Some(item.description.to_string()),
            quantity: is_printed(Role::ItemQuantity(index)).then_some(item.quantity),
            unit_price: is_printed(Role::ItemUnitPrice(index))
                .then_some(apply_sign(item.unit_price)),
            amount: Some(apply_sign(item.amount)),
        });
    let has_subtotal = is_printed(Role::Subtotal) && !bill.is_tax_included;
    sample.expected = Expected {
        is_invoice: true,
        vendor_name: is_printed(Role::VendorName)
            .then(|| bill.vendor_name.clone())
            .into(),
        invoice_number: is_printed(Role::InvoiceNumber)
            .then(|| bill.number.clone())
            .into(),
        invoice_date: is_printed(Role::InvoiceDate).then_some(writer.date).into(),
        due_date: is_printed(Role::DueDate).then_some(bill.due_date).into(),
        currency: Label::Value(writer.formats.currency_code.to_owned()),
        subtotal: if has_subtotal {
            Label::Value(apply_sign(bill.sum_items()))
        } else {
            Label::Unlabelled
        },
        tax: is_printed(Role::Tax)
            .then_some(apply_sign(bill.sum_taxes()))
            .into(),
        total: Label::Value(apply_sign(bill.compute_total())),
        line_items: is_printed(Role::ItemAmount(0)).then(|| line_items.collect()),
    };
    sample.is_tax_included = bill.is_tax_included;
    sample.adjustments = (bill.adjustments.iter())
        .map(|adjustment| ExpectedLineItem {
            description: Some(adjustment.label.to_string()),
            amount: Some(apply_sign(adjustment.amount)),
            ..ExpectedLineItem::default()
        })
        .collect();
    sample.tax_lines = (bill.taxes.iter())
        .map(|tax| TaxLine {
            rate: Some(tax.rate.abs()),
            net_amount: Some(apply_sign(tax.net_amount)),
            tax_amount: apply_sign(tax.amount),
        })
        .collect();
}
