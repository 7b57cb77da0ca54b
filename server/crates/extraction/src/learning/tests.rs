use tallyfold_document::TextSource;

use super::*;
use crate::testing::build_document;
use crate::{CONFIDENCE_THRESHOLD, ExtractionOptions, VendorIdentifier, extract_invoice};

const FIRST: &str = "\
Fern Studio LLC
12 Mill Road, Austin, TX 73301

INVOICE
Invoice number:  FS-1041
Job number:      J-7720
Invoice date:    04/03/2026
Due date:        05/03/2026

Description            Qty     Price     Amount
Garden design            2    $50.00    $100.00

                          Subtotal      $100.00
                          Tax 10%        $10.00
                          Total         $110.00
                          Deposit        $30.00
                          Balance due    $80.00";

fn extract(text: &str) -> ExtractedInvoice {
    extract_invoice(&build_document(&[text]), &ExtractionOptions::default())
}

/// The same vendor's next invoice, with other values.
fn write_next_invoice() -> String {
    let replacements = [
        ("1041", "1077"),
        ("7720", "7801"),
        ("04/03", "06/07"),
        ("05/03", "08/07"),
        ("$50.00", "$60.00"),
        ("$100.00", "$120.00"),
        ("$10.00", "$12.00"),
        ("$110.00", "$132.00"),
        ("$80.00", "$102.00"),
    ];
    replacements
        .iter()
        .fold(FIRST.to_owned(), |text, (old, new)| text.replace(old, new))
}

fn learn_profile(edit: impl FnOnce(&mut Correction)) -> VendorProfile {
    let extracted = extract(FIRST);
    let mut correction = Correction::from(&extracted);
    edit(&mut correction);
    let mut profile = VendorProfile::default();
    profile.learn(&extracted, &correction);
    profile
}

fn apply_profile(profile: &VendorProfile, text: &str) -> ExtractedInvoice {
    let mut invoice = extract(text);
    profile.apply(&mut invoice);
    invoice
}

fn learn_day_first_order() -> VendorProfile {
    learn_profile(|correction| {
        correction.invoice_date = "2026-03-04".parse().ok();
        correction.due_date = "2026-03-05".parse().ok();
    })
}

#[test]
fn an_empty_profile_changes_nothing() {
    assert_eq!(
        apply_profile(&VendorProfile::default(), FIRST),
        extract(FIRST)
    );
}

#[test]
fn a_confirmation_changes_no_value_of_the_next_invoice() {
    let invoice = apply_profile(&learn_profile(|_| {}), &write_next_invoice());
    assert_eq!(
        Correction::from(&invoice),
        Correction::from(&extract(&write_next_invoice()))
    );
}

#[test]
fn a_confirmation_resolves_the_doubt_about_the_next_invoice() {
    let mut invoice = extract(&write_next_invoice());
    invoice.total.confidence = 0.4;
    learn_profile(|_| {}).apply(&mut invoice);
    assert!(invoice.total.confidence >= CONFIDENCE_THRESHOLD);
}

#[test]
fn a_confirmation_does_not_vouch_for_poorly_read_digits() {
    let mut invoice = extract(&write_next_invoice());
    invoice.total.confidence = 0.4;
    invoice
        .printed_values
        .iter_mut()
        .for_each(|printed| printed.text_confidence = 0.5);
    learn_profile(|_| {}).apply(&mut invoice);
    assert!(invoice.total.confidence < CONFIDENCE_THRESHOLD);
}

#[test]
fn a_corrected_vendor_name_is_reused() {
    let profile = learn_profile(|correction| correction.vendor_name = Some("My gardener".into()));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .vendor_name
            .value
            .unwrap(),
        "My gardener"
    );
}

#[test]
fn another_vendor_keeps_its_name() {
    let profile = learn_profile(|correction| correction.vendor_name = Some("My gardener".into()));
    let invoice = apply_profile(&profile, &FIRST.replace("Fern Studio", "Quartz Metals"));
    assert_eq!(invoice.vendor_name.value.unwrap(), "Quartz Metals LLC");
}

#[test]
fn two_vendors_with_one_profile_keep_their_own_names() {
    let mut profile =
        learn_profile(|correction| correction.vendor_name = Some("My gardener".into()));
    let other = extract(&FIRST.replace("Fern Studio", "Quartz Metals"));
    profile.learn(&other, &Correction::from(&other));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .vendor_name
            .value
            .unwrap(),
        "My gardener"
    );
}

#[test]
fn a_corrected_date_order_is_reused() {
    let invoice = apply_profile(&learn_day_first_order(), &write_next_invoice());
    assert_eq!(invoice.invoice_date.value, "2026-07-06".parse().ok());
}

#[test]
fn a_date_that_proves_the_other_order_overrides_the_profile() {
    let invoice = apply_profile(
        &learn_day_first_order(),
        &write_next_invoice().replace("08/07", "06/21"),
    );
    assert_eq!(invoice.invoice_date.value, "2026-06-07".parse().ok());
}

#[test]
fn a_corrected_meaning_of_a_shared_symbol_is_reused() {
    let profile = learn_profile(|correction| correction.currency = Some("CAD".into()));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .currency
            .value
            .unwrap(),
        "CAD"
    );
}

#[test]
fn another_printed_currency_overrides_the_profile() {
    let profile = learn_profile(|correction| correction.currency = Some("CAD".into()));
    assert_eq!(
        apply_profile(&profile, &FIRST.replace('$', "€"))
            .currency
            .value
            .unwrap(),
        "EUR"
    );
}

#[test]
fn a_conversion_into_another_currency_is_not_learned() {
    let profile = learn_profile(|correction| correction.currency = Some("EUR".into()));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .currency
            .value
            .unwrap(),
        "USD"
    );
}

#[test]
fn the_label_of_a_corrected_number_is_reused() {
    let profile = learn_profile(|correction| correction.invoice_number = Some("j 7720".into()));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .invoice_number
            .value
            .unwrap(),
        "J-7801"
    );
}

#[test]
fn the_label_of_a_corrected_total_is_reused() {
    let profile = learn_profile(|correction| correction.total = Some(Decimal::from(80)));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice()).total.value,
        Some(Decimal::from(102))
    );
}

#[test]
fn a_replaced_value_remains_an_alternative() {
    let profile = learn_profile(|correction| correction.total = Some(Decimal::from(80)));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .total
            .alternative_values[0],
        Decimal::from(132)
    );
}

#[test]
fn a_typed_total_that_is_not_printed_is_not_learned() {
    let profile = learn_profile(|correction| correction.total = Some(Decimal::from(125)));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice()).total.value,
        Some(Decimal::from(132))
    );
}

#[test]
fn a_removed_due_date_stays_removed() {
    let profile = learn_profile(|correction| correction.due_date = None);
    assert_eq!(
        apply_profile(&profile, &write_next_invoice())
            .due_date
            .value,
        None
    );
}

#[test]
fn a_later_confirmation_undoes_a_correction() {
    let mut profile = learn_profile(|correction| correction.total = Some(Decimal::from(80)));
    let extracted = extract(FIRST);
    profile.learn(&extracted, &Correction::from(&extracted));
    assert_eq!(
        apply_profile(&profile, &write_next_invoice()).total.value,
        Some(Decimal::from(132))
    );
}

#[test]
fn a_profile_survives_storage() {
    let profile = learn_profile(|correction| correction.total = Some(Decimal::from(80)));
    assert_eq!(
        toml::from_str(&toml::to_string(&profile).unwrap()),
        Ok(profile)
    );
}

#[test]
fn a_stored_profile_may_lack_keys_and_have_unknown_ones() {
    assert_eq!(
        toml::from_str("unknown = 1\n[total]"),
        Ok(VendorProfile::default())
    );
}

fn list_phone_numbers(text: &str) -> Vec<VendorIdentifier> {
    let mut document = build_document(&[text]);
    document.pages[0].source = TextSource::Ocr;
    let mut identifiers =
        extract_invoice(&document, &ExtractionOptions::default()).vendor_identifiers;
    identifiers.retain(|identifier| matches!(identifier, VendorIdentifier::Phone(_)));
    identifiers
}

#[test]
fn a_scanned_vendor_is_recognized_by_its_telephone_number() {
    let text = FIRST.replace(
        "73301\n",
        "73301\nTel: (512) 555-0134 Fax: (512) 555-0135\n",
    );
    assert_eq!(
        list_phone_numbers(&text),
        [VendorIdentifier::Phone("5125550134".into())]
    );
}

#[test]
fn the_telephone_number_in_a_later_block_identifies_no_vendor() {
    let text = FIRST.replace("73301\n", "73301\n\nRobin Hale\nTel: (512) 555-0199\n");
    assert_eq!(list_phone_numbers(&text), []);
}

const RECEIPT: &str = "\
      Noodle Corner
  Kestrel Foods Sdn Bhd
     14 Jalan Rimba

GST No: 001234567890
12/03/2026 12:41
Fried noodles       9.00
Total               9.00
Cash               10.00
Change              1.00";

fn extract_receipt(vendor_name: &str, confidence: f32) -> ExtractedInvoice {
    let mut document = build_document(&[RECEIPT]);
    document.pages[0].source = TextSource::Ocr;
    let mut invoice = extract_invoice(&document, &ExtractionOptions::default());
    invoice.vendor_name.value = Some(vendor_name.to_owned());
    invoice.vendor_name.confidence = confidence;
    invoice
}

fn confirm_company_name() -> VendorProfile {
    let mut extracted = extract_receipt("Kestrel Foods Sdn Bhd", 0.8);
    extracted.vendor_name.alternative_values = vec!["Noodle Corner".to_owned()];
    let mut profile = VendorProfile::default();
    profile.learn(&extracted, &Correction::from(&extracted));
    profile
}

#[test]
fn the_tax_id_in_a_receipt_header_identifies_the_vendor() {
    let identifiers = extract_receipt("Noodle Corner", 0.9).vendor_identifiers;
    assert!(identifiers.contains(&VendorIdentifier::TaxId("001234567890".into())));
}

#[test]
fn a_confirmed_name_replaces_its_rival_on_the_next_receipt() {
    let mut invoice = extract_receipt("Noodle Corner", 0.9);
    confirm_company_name().apply(&mut invoice);
    assert_eq!(invoice.vendor_name.value.unwrap(), "Kestrel Foods Sdn Bhd");
}

#[test]
fn the_learned_name_is_offered_for_an_illegible_one() {
    let mut invoice = extract_receipt("Fried noodles", 0.4);
    invoice.printed_name_keys.clear();
    confirm_company_name().apply(&mut invoice);
    assert_eq!(
        invoice.vendor_name.alternative_values[0],
        "Kestrel Foods Sdn Bhd"
    );
}
