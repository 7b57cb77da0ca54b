//! Tests of the whole extraction with the committed models, on invented documents.

mod amounts;
mod dates;
mod document_kinds;
mod parties;
mod robustness;

use rust_decimal::Decimal;

use crate::testing::build_document;
use crate::{
    ExtractedInvoice, ExtractionOptions, Field, ReviewReason, decide_status, extract_invoice,
};

const HEADER: &str = "\
Fernbrook Joinery Ltd                              INVOICE
4 Mill Lane
Leeds LS1 4AP                  Invoice number:     FJ-2041
www.fernbrookjoinery.example   Invoice date:   17 Mar 2026
                               Due date:       16 Apr 2026
Bill to:
Harlow Interiors Ltd
9 Canal Street
York YO1 7HH
";

const ITEMS: &str = "\
Description                    Qty    Unit price    Amount
Oak shelf                        2         30.00     60.00
Brass bracket                    8          5.00     40.00
";

const TOTALS: &str = "                              Subtotal             100.00
                              VAT 20%               20.00
                              Total               £120.00";

fn extract_pages(pages: &[&str], default_currency: Option<&str>) -> ExtractedInvoice {
    let options = ExtractionOptions {
        default_currency: default_currency.map(str::to_owned),
    };
    extract_invoice(&build_document(pages), &options)
}

fn build_page(header: &str, totals: &str) -> String {
    format!("{header}\n\n{ITEMS}\n{totals}")
}

fn extract_page(header: &str, totals: &str) -> ExtractedInvoice {
    extract_pages(&[&build_page(header, totals)], None)
}

fn format_value<T: ToString>(field: &Field<T>) -> String {
    field.value.as_ref().map(T::to_string).unwrap_or_default()
}

/// Returns subtotal, tax and total; an absent one is empty.
fn format_sums(invoice: &ExtractedInvoice) -> [String; 3] {
    [&invoice.subtotal, &invoice.tax, &invoice.total].map(format_value)
}

fn list_reasons(invoice: &ExtractedInvoice) -> Vec<ReviewReason> {
    decide_status(invoice.compute_confidence(), invoice.get_amounts()).1
}

fn parse_decimal(text: &str) -> Decimal {
    text.parse().unwrap()
}

#[test]
fn an_ordinary_invoice_has_every_field() {
    let invoice = extract_page(HEADER, TOTALS);
    assert_eq!(format_value(&invoice.vendor_name), "Fernbrook Joinery Ltd");
    assert_eq!(format_value(&invoice.invoice_number), "FJ-2041");
    assert_eq!(format_value(&invoice.invoice_date), "2026-03-17");
    assert_eq!(format_value(&invoice.due_date), "2026-04-16");
    assert_eq!(format_value(&invoice.currency), "GBP");
    assert_eq!(format_sums(&invoice), ["100.00", "20.00", "120.00"]);
}

#[test]
fn an_ordinary_invoice_needs_no_review() {
    assert_eq!(list_reasons(&extract_page(HEADER, TOTALS)), []);
}

#[test]
fn a_field_has_its_printed_text_and_location() {
    let document = build_document(&[&build_page(HEADER, TOTALS)]);
    let word = document.pages[0]
        .words
        .iter()
        .find(|word| word.text == "£120.00")
        .unwrap();
    let total = extract_invoice(&document, &ExtractionOptions::default()).total;
    assert_eq!(total.printed_text.unwrap(), "£120.00");
    assert_eq!(total.location.unwrap().bounds, word.image_bounds);
}

#[test]
fn terms_on_a_following_page_are_ignored() {
    let terms = "\
Terms and conditions
1. These terms apply from 1 January 2020 to every order with a total above £500.00.
2. A late payment incurs a fee of £40.00 and interest of 8% from the due date.
3. Deliveries are made by Swiftline Couriers Ltd, whose liability is limited to £1,000.00.";
    let invoice = extract_pages(&[&build_page(HEADER, TOTALS), terms], None);
    assert_eq!(format_sums(&invoice), ["100.00", "20.00", "120.00"]);
    assert_eq!(format_value(&invoice.vendor_name), "Fernbrook Joinery Ltd");
    assert_eq!(format_value(&invoice.invoice_date), "2026-03-17");
    assert_eq!(invoice.line_items.len(), 2);
}
