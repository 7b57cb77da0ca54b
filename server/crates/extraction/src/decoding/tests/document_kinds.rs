use super::*;

#[test]
fn a_credit_note_is_negative_throughout() {
    let invoice = extract_page(&HEADER.replace("    INVOICE", "Credit note"), TOTALS);
    assert_eq!(format_sums(&invoice), ["-100.00", "-20.00", "-120.00"]);
    let amounts: Vec<String> = invoice
        .line_items
        .iter()
        .map(|line| line.amount.to_string())
        .collect();
    assert_eq!(amounts, ["-60.00", "-40.00"]);
}

#[test]
fn a_mention_of_a_credit_note_does_not_negate_an_invoice() {
    let invoice = extract_page(
        HEADER,
        &format!("{TOTALS}\n\nReturns are settled by credit note within 14 days."),
    );
    assert_eq!(format_value(&invoice.total), "120.00");
}

#[test]
fn a_letter_is_not_an_invoice() {
    let letter = "\
Fernbrook Joinery Ltd
4 Mill Lane

17 March 2026

Dear neighbours,
Our workshop will be closed for 2 weeks while the roof is repaired.
We apologise for the noise and thank you for your understanding.";
    assert!(!extract_pages(&[letter], None).is_invoice());
}

#[test]
fn a_quotation_is_not_an_invoice() {
    let header = "Fernbrook Joinery Ltd          QUOTATION\n4 Mill Lane                    Date:  17 Mar 2026\n";
    assert!(!extract_page(header, TOTALS).is_invoice());
}

#[test]
fn a_document_without_words_is_not_an_invoice() {
    assert!(!extract_pages(&[], None).is_invoice());
    assert!(!extract_pages(&[""], None).is_invoice());
}

#[test]
fn a_receipt_with_an_illegible_total_is_an_invoice() {
    let receipt =
        "Corner Pantry\n21/03/2026 09:14\nT?t?l      ?.??\nCash       5.00\nChange     1.80";
    assert!(extract_pages(&[receipt], None).is_invoice());
}

#[test]
fn a_bill_that_names_its_agreement_is_an_invoice() {
    let header = HEADER
        .replace("INVOICE", "Rental agreement")
        .replace("Invoice", "       ");
    assert!(extract_page(&header, TOTALS).is_invoice());
}

#[test]
fn a_mention_of_a_menu_does_not_reject_a_receipt() {
    let receipt = "Corner Pantry\nView our menu online\n21/03/2026 09:14\nSoup       4.20\nTotal     £4.20\nVisa      £4.20";
    assert!(extract_pages(&[receipt], None).is_invoice());
}

#[test]
fn an_applied_credit_note_does_not_negate_an_invoice() {
    let invoice = extract_page(&format!("Credit note applied: CN-7\n{HEADER}"), TOTALS);
    assert_eq!(format_value(&invoice.total), "120.00");
}

#[test]
fn the_sign_of_a_credit_invoice_needs_review() {
    let invoice = extract_page(&HEADER.replace("       INVOICE", "CREDIT INVOICE"), TOTALS);
    assert_eq!(list_reasons(&invoice), [ReviewReason::LowConfidence]);
}

#[test]
fn a_store_credit_in_ordinary_type_needs_review() {
    let header = format!("Store credit no. 7\n{}", HEADER.replace("INVOICE", ""));
    assert!(list_reasons(&extract_page(&header, TOTALS)).contains(&ReviewReason::LowConfidence));
}

#[test]
fn a_refund_without_signs_needs_review() {
    let receipt = "Corner Pantry\nREFUND\n21/03/2026 09:14\nKettle    24.00\nTotal    £24.00";
    assert_eq!(
        list_reasons(&extract_pages(&[receipt], None)),
        [ReviewReason::LowConfidence]
    );
}

#[test]
fn a_title_can_go_on_with_its_number_and_date() {
    let header = "Fernbrook Joinery Ltd\n\nNota di credito n. 17 del 17/03/2026\n";
    assert_eq!(format_value(&extract_page(header, TOTALS).total), "-120.00");
}

#[test]
fn a_credit_note_has_its_own_date() {
    let header = "Fernbrook Joinery Ltd\n\nCREDIT NOTE\nInvoice date:       14 Feb 2026\nCredit note date:   17 Mar 2026\n";
    assert_eq!(
        format_value(&extract_page(header, TOTALS).invoice_date),
        "2026-03-17"
    );
}
