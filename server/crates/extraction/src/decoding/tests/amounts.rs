use super::*;
use crate::{LineItemKind, TaxLine};

fn extract_totals(rows: &[(&str, &str)]) -> ExtractedInvoice {
    let lines: Vec<String> = rows
        .iter()
        .map(|(label, amount)| format!("{:20}{label:26}{amount:>12}", ""))
        .collect();
    extract_page(HEADER, &lines.join("\n"))
}

fn build_tax_line(rate: &str, net_amount: &str, tax_amount: &str) -> TaxLine {
    TaxLine {
        rate: rate.parse().ok(),
        net_amount: net_amount.parse().ok(),
        tax_amount: parse_decimal(tax_amount),
    }
}

#[test]
fn the_total_is_not_the_balance_after_payment() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Paid", "£100.00"),
        ("Amount due", "£0.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "100.00");
}

#[test]
fn the_total_is_not_the_balance_after_a_deposit() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Deposit paid", "£30.00"),
        ("Balance due", "£70.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "100.00");
}

#[test]
fn the_total_is_not_the_cash_tendered() {
    let receipt = "\
     Corner Pantry
   12 Bridge Street
21/03/2026 09:14

Olive oil          59.00
Coffee beans       40.00
Total              99.00
Cash              100.00
Change              1.00";
    assert_eq!(
        format_value(&extract_pages(&[receipt], None).total),
        "99.00"
    );
}

#[test]
fn rows_between_subtotal_and_total_are_signed_adjustments() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00"),
        ("Discount", "10.00"),
        ("Shipping", "5.00"),
        ("VAT 20%", "19.00"),
        ("Total", "£114.00"),
    ]);
    let adjustments = invoice
        .line_items
        .iter()
        .filter(|line| line.kind == LineItemKind::Adjustment);
    let adjustments: Vec<String> = adjustments
        .map(|line| format!("{} {}", line.description, line.amount))
        .collect();
    assert_eq!(adjustments, ["Discount -10.00", "Shipping 5.00"]);
    assert_eq!(list_reasons(&invoice), []);
}

#[test]
fn the_tax_is_the_sum_of_its_rates() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00"),
        ("VAT 20% on 60.00", "12.00"),
        ("VAT 5% on 40.00", "2.00"),
        ("Total", "£114.00"),
    ]);
    assert_eq!(format_value(&invoice.tax), "14.00");
    assert_eq!(
        invoice.tax_lines,
        [
            build_tax_line("20", "60.00", "12.00"),
            build_tax_line("5", "40.00", "2.00")
        ]
    );
}

#[test]
fn withholding_is_a_negative_tax_line() {
    let invoice = extract_totals(&[
        ("Base imponible", "100.00"),
        ("IVA 21%", "21.00"),
        ("Retención IRPF 15%", "15.00"),
        ("Total", "106.00 €"),
    ]);
    assert_eq!(format_sums(&invoice), ["100.00", "6.00", "106.00"]);
    assert_eq!(
        invoice.tax_lines,
        [
            build_tax_line("21", "100.00", "21.00"),
            build_tax_line("15", "100.00", "-15.00")
        ]
    );
}

#[test]
fn lines_that_include_tax_have_no_subtotal() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Net amount", "83.33"),
        ("Includes VAT 20%", "16.67"),
    ]);
    assert_eq!(format_sums(&invoice), ["", "16.67", "100.00"]);
    assert_eq!(list_reasons(&invoice), []);
}

#[test]
fn a_total_that_does_not_add_up_is_kept_and_flagged() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00"),
        ("VAT 20%", "20.00"),
        ("Total", "£135.00"),
    ]);
    assert_eq!(format_sums(&invoice), ["100.00", "20.00", "135.00"]);
    assert!(list_reasons(&invoice).contains(&ReviewReason::TotalMismatch));
}

#[test]
fn a_three_decimal_total_is_rounded_and_flagged() {
    let page = format!("{HEADER}\nConsulting          JOD 12.345\nTotal               JOD 12.345");
    let invoice = extract_pages(&[&page], None);
    assert_eq!(format_value(&invoice.total), "12.35");
    assert!(list_reasons(&invoice).contains(&ReviewReason::LowConfidence));
}

#[test]
fn a_total_marked_as_credit_is_negative() {
    let page =
        format!("{HEADER}\nReturned hinge        $42.10 CR\nTotal                 $42.10 CR");
    assert_eq!(format_value(&extract_pages(&[&page], None).total), "-42.10");
}

#[test]
fn the_subtotal_is_the_sum_before_a_discount() {
    let invoice = extract_totals(&[
        ("Items", "100.00"),
        ("Discount", "-10.00"),
        ("Net amount", "90.00"),
        ("VAT 20%", "18.00"),
        ("Total", "£108.00"),
    ]);
    assert_eq!(format_sums(&invoice), ["100.00", "18.00", "108.00"]);
}

#[test]
fn a_total_that_contradicts_the_change_needs_review() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Cash", "£120.00"),
        ("Change", "£20.01"),
    ]);
    assert!(list_reasons(&invoice).contains(&ReviewReason::LowConfidence));
}

#[test]
fn the_total_is_not_the_total_of_one_tax_group() {
    let invoice = extract_totals(&[
        ("Total at 20% excl. VAT", "60.00"),
        ("VAT", "12.00"),
        ("Total at 20% incl. VAT", "72.00"),
        ("Total at 0%", "40.00"),
        ("Total to pay", "£112.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "112.00");
}

#[test]
fn the_total_excludes_arrears() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Arrears", "£35.00"),
        ("Account balance", "£135.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "100.00");
}

#[test]
fn a_dash_for_the_cents_makes_a_point_a_group_separator() {
    let page =
        "Fernbrook Joinery Ltd\nFactuur 2026.14\nDatum 17 maart 2026\n\nTe betalen       € 1.250,-";
    assert_eq!(format_value(&extract_pages(&[page], None).total), "1250.00");
}

#[test]
fn a_refund_to_a_card_is_negative() {
    let invoice = extract_totals(&[
        ("Subtotal", "-100.00"),
        ("VAT 20%", "-20.00"),
        ("Total", "-£120.00"),
        ("Refunded to Visa", "£120.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "-120.00");
    assert!(invoice.total.confidence >= crate::CONFIDENCE_THRESHOLD);
}

#[test]
fn a_space_groups_the_digits_before_a_dash_for_the_cents() {
    let page = "Fernbrook Joinery Ltd\nInvoice 14\nDate 17 March 2026\n\nTotal       2 400,- €";
    assert_eq!(format_value(&extract_pages(&[page], None).total), "2400.00");
}

#[test]
fn a_negative_payment_does_not_negate_the_total() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Settlement 4418", "-£100.00"),
        ("Balance", "£0.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "100.00");
}

#[test]
fn a_misprinted_total_is_kept_and_needs_review() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00"),
        ("VAT", "20.00"),
        ("Total", "£126.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "126.00");
    assert!(list_reasons(&invoice).contains(&ReviewReason::TotalMismatch));
}

#[test]
fn a_debit_in_the_account_summary_does_not_negate_the_total() {
    let header =
        format!("{HEADER}\nYour last balance      £20.00\nThis bill            -£120.00\n");
    assert_eq!(format_value(&extract_page(&header, TOTALS).total), "120.00");
}

#[test]
fn the_total_excludes_arrears_of_the_same_amount() {
    let invoice = extract_totals(&[
        ("Total (incl. 20% VAT)", "£100.00"),
        ("Overdue amount", "£100.00"),
        ("Total amount due", "£200.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "100.00");
}

#[test]
fn a_long_amount_can_be_joined_to_its_currency() {
    let page = "Fernbrook Joinery\nInvoice 14\nDate 17 March 2026\n\nSubtotal    Rp990000\nTax         Rp108900\nTotal      Rp1098900";
    assert_eq!(
        format_value(&extract_pages(&[page], None).total),
        "1098900.00"
    );
}

#[test]
fn an_earlier_payment_is_no_earlier_balance() {
    let invoice = extract_totals(&[
        ("Total", "£100.00"),
        ("Previous payments", "£40.00"),
        ("Balance due", "£60.00"),
    ]);
    assert_eq!(format_value(&invoice.total), "100.00");
}

#[test]
fn a_total_that_is_printed_only_with_arrears_needs_review() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00"),
        ("VAT 20%", "20.00"),
        ("Previous balance", "35.00"),
        ("Balance due", "£155.00"),
    ]);
    assert_ne!(list_reasons(&invoice), []);
}

#[test]
fn a_rate_below_a_tax_is_a_tax() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00"),
        ("State tax 6%", "6.00"),
        ("Harris 2%", "2.00"),
        ("Total", "$108.00"),
    ]);
    assert_eq!(format_value(&invoice.tax), "8.00");
}

#[test]
fn a_minus_can_stand_apart_after_its_amount() {
    let invoice = extract_totals(&[
        ("Subtotal", "100.00 -"),
        ("VAT 20%", "20.00 -"),
        ("Total", "£120.00 -"),
    ]);
    assert_eq!(format_value(&invoice.total), "-120.00");
}
