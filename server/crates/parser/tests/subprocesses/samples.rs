//! The sample invoices in dev/samples, which newcomers try first.

use tallyfold_extraction::{ExtractedInvoice, Field, ReviewReason, decide_status};

use crate::support::{create_parser, parse_bytes, read_sample};

async fn parse_sample(file_name: &str) -> ExtractedInvoice {
    parse_bytes(&create_parser(), &read_sample(file_name))
        .await
        .unwrap()
        .invoice
}

fn format_value<T: ToString>(field: &Field<T>) -> String {
    field.value.as_ref().map_or("-".to_owned(), T::to_string)
}

/// Returns vendor, number, dates, currency, subtotal, tax, total and the count of lines.
fn summarize_invoice(invoice: &ExtractedInvoice) -> String {
    let texts = [&invoice.vendor_name, &invoice.invoice_number]
        .map(format_value)
        .join(" ");
    let dates = [&invoice.invoice_date, &invoice.due_date]
        .map(format_value)
        .join(" ");
    let sums = [&invoice.subtotal, &invoice.tax, &invoice.total]
        .map(format_value)
        .join(" ");
    format!(
        "{texts} {dates} {} {sums} {}",
        format_value(&invoice.currency),
        invoice.line_items.len()
    )
}

fn list_reasons(invoice: &ExtractedInvoice) -> Vec<ReviewReason> {
    decide_status(invoice.compute_confidence(), invoice.get_amounts()).1
}

#[tokio::test]
async fn the_clean_samples_are_read_and_need_no_review() {
    for (file_name, expected) in [
        (
            "invoice-two-pages.pdf",
            "Larkspur Design Studio LLC LDS-2026-0142 2026-11-16 2026-12-16 USD 5016.00 401.28 5417.28 12",
        ),
        (
            "receipt-photo.jpg",
            "Juniper Finch Cafe 40718 2026-12-18 - USD 41.00 3.28 44.28 5",
        ),
        (
            "invoice-screenshot.png",
            "Veldkamp Hosting B.V. VH-88317 2026-12-01 2026-12-15 EUR 132.00 27.72 159.72 3",
        ),
    ] {
        let invoice = parse_sample(file_name).await;
        assert_eq!(summarize_invoice(&invoice), expected);
        assert_eq!(list_reasons(&invoice), [], "{file_name}");
    }
}

#[tokio::test]
async fn the_ambiguous_sample_needs_review_and_offers_both_dates() {
    let invoice = parse_sample("invoice-ambiguous-date.pdf").await;
    assert_eq!(
        summarize_invoice(&invoice),
        "Quillfeather Translations QT-0587 2026-11-12 - USD 568.00 - 568.00 2"
    );
    assert_eq!(
        invoice.invoice_date.alternative_values[0].to_string(),
        "2026-12-11"
    );
    assert_eq!(list_reasons(&invoice), [ReviewReason::LowConfidence]);
}
