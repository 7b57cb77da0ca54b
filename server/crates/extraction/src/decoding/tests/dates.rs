use super::*;
use crate::CONFIDENCE_THRESHOLD;

fn extract_dates(address: &str, fields: &str) -> ExtractedInvoice {
    let header = format!(
        "Fernbrook Joinery                   INVOICE\n{address}\n\nInvoice number:   2041\n{fields}\n"
    );
    extract_page(
        &header,
        "                              Total                 100.00",
    )
}

#[test]
fn another_date_proves_the_order() {
    let invoice = extract_dates(
        "",
        "Date:             04/03/2026\nDue date:         04/17/2026",
    );
    assert_eq!(format_value(&invoice.invoice_date), "2026-04-03");
}

#[test]
fn payment_terms_decide_the_order() {
    let invoice = extract_dates(
        "",
        "Date:             04/02/2026\nDue date:         04/12/2026\nTerms:            10 days",
    );
    assert_eq!(format_value(&invoice.invoice_date), "2026-04-02");
}

#[test]
fn the_country_decides_the_order() {
    for (address, expected) in [
        ("Salem, OR 97301", "2026-04-03"),
        ("Leeds LS1 4AP", "2026-03-04"),
    ] {
        let date = extract_dates(address, "Date:             04/03/2026").invoice_date;
        assert_eq!(format_value(&date), expected);
        assert!(date.confidence >= CONFIDENCE_THRESHOLD, "{address}");
    }
}

#[test]
fn an_ambiguous_date_without_evidence_offers_both_readings() {
    let date = extract_dates("", "Date:             04/03/2026").invoice_date;
    let readings = [date.value.unwrap(), date.alternative_values[0]].map(|date| date.to_string());
    assert_eq!(readings, ["2026-03-04", "2026-04-03"]);
    assert!(date.confidence < CONFIDENCE_THRESHOLD);
}

#[test]
fn a_date_can_wrap_to_the_next_line() {
    let invoice = extract_dates("", "Invoice date:     17 March\n                  2026");
    assert_eq!(format_value(&invoice.invoice_date), "2026-03-17");
}

#[test]
fn a_missing_date_needs_review() {
    let date = extract_dates("", "").invoice_date;
    assert_eq!(date.value, None);
    assert!(date.confidence < CONFIDENCE_THRESHOLD);
}

#[test]
fn an_illegible_date_needs_review() {
    let mut document = build_document(&[&build_page(HEADER, TOTALS)]);
    document.pages[0]
        .words
        .iter_mut()
        .find(|word| word.text == "17")
        .unwrap()
        .confidence = 0.5;
    let invoice = extract_invoice(&document, &ExtractionOptions::default());
    assert!(invoice.invoice_date.confidence < CONFIDENCE_THRESHOLD);
}

#[test]
fn digits_after_a_date_label_need_no_separators() {
    for text in ["20260317", "17032026", "17 03 2026", "17  / 03  / 26"] {
        let invoice = extract_dates("", &format!("Invoice date:     {text}"));
        assert_eq!(format_value(&invoice.invoice_date), "2026-03-17", "{text}");
    }
}

fn extract_due_date(sentence: &str) -> String {
    let header = HEADER.replace("Due date:       16 Apr 2026", "");
    format_value(&extract_page(&header, &format!("{TOTALS}\n\n{sentence}")).due_date)
}

#[test]
fn the_date_of_a_direct_debit_is_the_due_date() {
    let sentence = "We will debit this amount from your bank on 2 April 2026.";
    assert_eq!(extract_due_date(sentence), "2026-04-02");
}

#[test]
fn the_due_date_is_not_the_end_of_a_cash_discount() {
    let sentence = "Zahlbar bis 27.03.2026 mit 2 % Skonto, bis 16.04.2026 netto.";
    assert_eq!(extract_due_date(sentence), "2026-04-16");
}
