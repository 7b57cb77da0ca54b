use super::*;
use crate::testing::build_document;
use crate::{CONFIDENCE_THRESHOLD, Status, TaxLine, decide_status};

const CII: &str = include_str!("fixtures/cii.xml");
const UBL: &str = include_str!("fixtures/ubl.xml");
const MINIMUM: &str = "<CrossIndustryInvoice><SupplyChainTradeTransaction>
    <ApplicableHeaderTradeSettlement><SpecifiedTradeSettlementHeaderMonetarySummation>
        <TaxBasisTotalAmount>90.00</TaxBasisTotalAmount>
        <TaxTotalAmount>17.10</TaxTotalAmount>
        <GrandTotalAmount>107.10</GrandTotalAmount>
    </SpecifiedTradeSettlementHeaderMonetarySummation></ApplicableHeaderTradeSettlement>
</SupplyChainTradeTransaction></CrossIndustryInvoice>";

fn apply_xml(xml: &str, page_text: &str, mut invoice: ExtractedInvoice) -> ExtractedInvoice {
    let layout = Layout::from_document(&build_document(&[page_text]));
    apply_embedded_invoice(&[xml.to_owned()], &layout, &mut invoice);
    invoice
}

fn read_xml(xml: &str) -> ExtractedInvoice {
    apply_xml(xml, "", ExtractedInvoice::default())
}

fn parse_amount(text: &str) -> Option<Decimal> {
    Some(text.parse().unwrap())
}

#[test]
fn cii_supplies_the_header_fields() {
    let invoice = read_xml(CII);

    assert_eq!(invoice.vendor_name.value.unwrap(), "Birkenhain Holz GmbH");
    assert_eq!(invoice.invoice_number.value.unwrap(), "RE-2041");
    assert_eq!(
        invoice.invoice_date.value.unwrap().to_string(),
        "2026-03-04"
    );
    assert_eq!(invoice.due_date.value.unwrap().to_string(), "2026-04-03");
    assert_eq!(invoice.currency.value.unwrap(), "EUR");
    assert_eq!(invoice.subtotal.value, parse_amount("100"));
}

#[test]
fn a_complete_invoice_needs_no_review() {
    let invoice = read_xml(CII);

    let status = decide_status(invoice.compute_confidence(), invoice.get_amounts());
    assert_eq!(status, (Status::Parsed, vec![]));
}

#[test]
fn the_total_ignores_prepayments() {
    assert_eq!(read_xml(CII).total.value, parse_amount("107.10"));
}

#[test]
fn the_tax_is_read_in_the_invoice_currency() {
    assert_eq!(read_xml(CII).tax.value, parse_amount("17.10"));
}

#[test]
fn each_tax_rate_is_a_tax_line() {
    let expected = TaxLine {
        rate: parse_amount("19"),
        net_amount: parse_amount("90"),
        tax_amount: Decimal::new(1710, 2),
    };
    assert_eq!(read_xml(CII).tax_lines, [expected]);
}

#[test]
fn a_price_for_many_units_is_divided_by_their_count() {
    assert_eq!(read_xml(CII).line_items[0].unit_price, parse_amount("0.25"));
}

#[test]
fn an_allowance_is_a_negative_adjustment() {
    let line = &read_xml(CII).line_items[1];

    assert_eq!(
        (line.kind, line.amount),
        (LineItemKind::Adjustment, Decimal::from(-10))
    );
}

#[test]
fn ubl_gives_the_same_invoice_as_cii() {
    assert_eq!(read_xml(UBL), read_xml(CII));
}

#[test]
fn zugferd_1_gives_the_same_invoice_as_cii() {
    let xml = CII
        .replace("rsm:CrossIndustryInvoice", "rsm:CrossIndustryDocument")
        .replace("rsm:ExchangedDocument", "rsm:HeaderExchangedDocument")
        .replace("rsm:SupplyChain", "rsm:SpecifiedSupplyChain")
        .replace("ApplicableHeaderTrade", "ApplicableSupplyChainTrade")
        .replace("HeaderMonetarySummation", "MonetarySummation")
        .replace("RateApplicablePercent", "ApplicablePercent");

    assert_eq!(read_xml(&xml), read_xml(CII));
}

#[test]
fn a_credit_note_has_negative_amounts() {
    let invoice = read_xml(&CII.replace(">380<", ">381<"));

    assert_eq!(invoice.total.value, parse_amount("-107.10"));
    assert_eq!(invoice.line_items[0].amount, Decimal::from(-100));
}

#[test]
fn a_credit_note_with_a_negative_total_keeps_its_sign() {
    let xml = CII
        .replace(">380<", ">381<")
        .replace(">107.10<", ">-107.10<");

    assert_eq!(read_xml(&xml).total.value, parse_amount("-107.10"));
}

#[test]
fn the_pages_supply_what_the_minimum_profile_omits() {
    let printed = read_xml(CII);

    assert_eq!(apply_xml(MINIMUM, "", printed.clone()), printed);
}

#[test]
fn an_embedded_value_is_located_on_the_page() {
    let invoice = apply_xml(CII, "Summe  107,10 €", ExtractedInvoice::default());

    assert!(invoice.total.printed_text.unwrap().starts_with("107,10"));
    assert_eq!(invoice.total.location.unwrap().page_index, 0);
}

#[test]
fn a_total_that_the_page_contradicts_needs_review() {
    let mut printed = ExtractedInvoice::default();
    printed.total.value = parse_amount("70.00");

    let total = apply_xml(CII, "Total  70.00", printed).total;

    assert!(total.confidence < CONFIDENCE_THRESHOLD);
    assert_eq!(total.alternative_values, [Decimal::from(70)]);
}

#[test]
fn xml_without_a_tax_amount_keeps_the_printed_tax_lines() {
    let xml = MINIMUM.replace("<TaxTotalAmount>17.10</TaxTotalAmount>", "");
    let printed = read_xml(CII);

    let invoice = apply_xml(&xml, "", printed.clone());

    assert_eq!(invoice.tax_lines, printed.tax_lines);
}

#[test]
fn xml_that_is_not_an_invoice_is_ignored() {
    assert_eq!(
        read_xml("<Order><ID>7</ID></Order>"),
        ExtractedInvoice::default()
    );
}

#[test]
fn xml_that_declares_entities_is_ignored() {
    let xml = UBL.replace("<Invoice ", "<!DOCTYPE Invoice [<!ENTITY a 'b'>]><Invoice ");

    assert_eq!(read_xml(&xml), ExtractedInvoice::default());
}

#[test]
fn a_number_that_could_overflow_a_sum_is_ignored() {
    let xml = CII.replace(">100.00<", ">79228162514264337593543950335<");

    assert!(
        read_xml(&xml)
            .line_items
            .iter()
            .all(|line| line.kind == LineItemKind::Adjustment)
    );
}
