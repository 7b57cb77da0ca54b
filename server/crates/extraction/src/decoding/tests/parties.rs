use super::*;
use crate::{CONFIDENCE_THRESHOLD, VendorIdentifier};

const BUYER_ONLY_HEADER: &str = "\
INVOICE

Bill to:                       Invoice number:     FJ-2041
Harlow Interiors Ltd           Invoice date:   17 Mar 2026
9 Canal Street
York YO1 7HH
VAT number: GB123456782
";

fn extract_with_footer(footer: &str) -> ExtractedInvoice {
    extract_page(
        BUYER_ONLY_HEADER,
        &format!("{TOTALS}{}{footer}", "\n".repeat(25)),
    )
}

fn extract_currency(
    address: &str,
    total: &str,
    default_currency: Option<&str>,
) -> ExtractedInvoice {
    let header = format!(
        "Fernbrook Joinery                   INVOICE\n{address}\n\nInvoice date:   17 Mar 2026\n"
    );
    extract_pages(
        &[&build_page(&header, &format!("{:30}Total {total:>22}", ""))],
        default_currency,
    )
}

#[test]
fn the_issuer_in_the_footer_is_the_vendor() {
    let invoice = extract_with_footer("Fernbrook Joinery Ltd · 4 Mill Lane · Leeds LS1 4AP");
    assert_eq!(format_value(&invoice.vendor_name), "Fernbrook Joinery Ltd");
}

#[test]
fn the_buyer_is_not_the_vendor_when_no_issuer_is_printed() {
    let vendor = extract_with_footer("").vendor_name;
    assert_eq!(vendor.value, None);
    assert!(vendor.confidence < CONFIDENCE_THRESHOLD);
}

#[test]
fn the_tax_id_of_the_buyer_does_not_identify_the_vendor() {
    let invoice = extract_with_footer("Fernbrook Joinery Ltd · 4 Mill Lane · Leeds LS1 4AP");
    assert_eq!(
        invoice.vendor_identifiers,
        [VendorIdentifier::Name("fernbrookjoinery".to_owned())]
    );
}

#[test]
fn the_vendor_has_its_identifiers_from_most_to_least_specific() {
    let invoice = extract_with_footer(
        "Fernbrook Joinery Ltd · www.fernbrook.example\nVAT number: GB 987 6543 21\nIBAN: GB82 WEST 1234 5698 7654 32",
    );
    let expected = [
        VendorIdentifier::TaxId("GB987654321".to_owned()),
        VendorIdentifier::Iban("GB82WEST12345698765432".to_owned()),
        VendorIdentifier::Domain("fernbrook.example".to_owned()),
        VendorIdentifier::Name("fernbrookjoinery".to_owned()),
    ];
    assert_eq!(invoice.vendor_identifiers, expected);
}

#[test]
fn the_account_of_a_direct_debit_does_not_identify_the_vendor() {
    let invoice = extract_with_footer(
        "Fernbrook Joinery Ltd · 4 Mill Lane\nPaid by direct debit from\nIBAN: GB82 WEST 1234 5698 7654 32",
    );
    assert_eq!(
        invoice.vendor_identifiers,
        [VendorIdentifier::Name("fernbrookjoinery".to_owned())]
    );
}

#[test]
fn the_address_resolves_a_shared_symbol() {
    let invoice = extract_currency("Toronto, ON M5V 2T6", "$100.00", Some("USD"));
    assert_eq!(format_value(&invoice.currency), "CAD");
}

#[test]
fn a_printed_code_outweighs_the_address() {
    let invoice = extract_currency("Toronto, ON M5V 2T6", "USD $100.00", None);
    assert_eq!(format_value(&invoice.currency), "USD");
}

#[test]
fn a_shared_symbol_that_fits_the_default_currency_is_evidence() {
    let invoice = extract_currency("", "$100.00", Some("AUD"));
    assert_eq!(format_value(&invoice.currency), "AUD");
    assert!(!invoice.is_currency_assumed && invoice.currency.confidence >= CONFIDENCE_THRESHOLD);
}

#[test]
fn without_evidence_the_default_currency_is_assumed() {
    let invoice = extract_currency("", "100.00", Some("SEK"));
    assert_eq!(format_value(&invoice.currency), "SEK");
    assert!(invoice.is_currency_assumed && invoice.currency.confidence < CONFIDENCE_THRESHOLD);
}

#[test]
fn a_declared_currency_outweighs_the_address() {
    let invoice = extract_currency("Toronto, ON M5V 2T6\nCurrency: EUR", "100.00", None);
    assert_eq!(format_value(&invoice.currency), "EUR");
    assert!(invoice.currency.confidence >= CONFIDENCE_THRESHOLD);
}

#[test]
fn a_customer_copy_heading_does_not_label_the_buyer() {
    let invoice = extract_page(&format!("Customer copy\n{HEADER}"), TOTALS);
    assert_eq!(format_value(&invoice.vendor_name), "Fernbrook Joinery Ltd");
}

#[test]
fn the_name_below_a_closing_is_the_vendor() {
    let header = "Harlow Interiors Ltd\nAttn: Accounts\n9 Canal Street\nYork YO1 7HH\n\nInvoice 41\nDate: 17 Mar 2026\n";
    let invoice = extract_page(
        header,
        &format!("{TOTALS}\n\nKind regards,\nOdile Farrow\nodile@farrow.example"),
    );
    assert_eq!(format_value(&invoice.vendor_name), "Odile Farrow");
}

#[test]
fn the_payee_within_a_sentence_is_the_vendor() {
    let invoice =
        extract_with_footer("Please make cheques payable to Fernbrook Joinery within 30 days.");
    assert_eq!(format_value(&invoice.vendor_name), "Fernbrook Joinery");
}

#[test]
fn a_greeting_is_no_part_of_the_vendor() {
    let receipt = "Welcome to Corner Pantry\n12 Bridge Street\n21/03/2026 09:14\nRye loaf        3.20\nTotal          £3.20";
    let invoice = extract_pages(&[receipt], None);
    assert_eq!(format_value(&invoice.vendor_name), "Corner Pantry");
}

#[test]
fn a_number_that_starts_like_a_currency_is_the_invoice_number() {
    let invoice = extract_page(&HEADER.replace("   FJ-2041", "FR20410077"), TOTALS);
    assert_eq!(format_value(&invoice.invoice_number), "FR20410077");
}

#[test]
fn a_title_can_start_the_name_of_a_company() {
    let invoice = extract_page(
        &HEADER.replace("Fernbrook Joinery Ltd", "Mr. Fernbrook Ltd    "),
        TOTALS,
    );
    assert_eq!(format_value(&invoice.vendor_name), "Mr. Fernbrook Ltd");
}

#[test]
fn a_label_of_another_language_can_be_a_name() {
    let invoice = extract_page(
        &HEADER.replace("Fernbrook Joinery Ltd", "Resto Fattura Ltd    "),
        TOTALS,
    );
    assert_eq!(format_value(&invoice.vendor_name), "Resto Fattura Ltd");
}

#[test]
fn a_currency_word_within_text_is_no_currency() {
    let invoice = extract_currency(
        "Leeds LS1 4AP\nCAD drafting and Euro pallets",
        "100.00",
        None,
    );
    assert_eq!(format_value(&invoice.currency), "GBP");
}

#[test]
fn a_postal_code_outranks_the_name_of_its_town() {
    let invoice = extract_currency("Ontario, CA 91761", "$100.00", None);
    assert_eq!(format_value(&invoice.currency), "USD");
}

#[test]
fn new_mexico_is_in_the_united_states() {
    let invoice = extract_currency("Santa Fe, New Mexico", "$100.00", None);
    assert_eq!(format_value(&invoice.currency), "USD");
}

#[test]
fn a_label_can_start_the_name_of_a_company() {
    let invoice = extract_page(
        &HEADER.replace("Fernbrook Joinery Ltd", "Contractor Supply Co "),
        TOTALS,
    );
    assert_eq!(format_value(&invoice.vendor_name), "Contractor Supply Co");
}

#[test]
fn an_invoice_number_keeps_the_series_after_its_space() {
    let invoice = extract_page(&HEADER.replace("   FJ-2041", "FJ2026 A/15"), TOTALS);
    assert_eq!(format_value(&invoice.invoice_number), "FJ2026 A/15");
}
