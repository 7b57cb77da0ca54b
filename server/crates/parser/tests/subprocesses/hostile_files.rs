use rust_decimal::Decimal;
use tallyfold_parser::{ParseFailure, ParsedDocument};

use crate::support::pdf::PdfBuilder;
use crate::support::{build_invoice_pdf, create_parser, draw_invoice, parse_bytes};

const NESTING_DEPTH: usize = 200_000;

/// Parses `file`, and checks that the same parser then reads a valid invoice.
async fn parse_and_recover(file: &[u8]) -> Result<ParsedDocument, ParseFailure> {
    let parser = create_parser();
    let result = parse_bytes(&parser, file).await;
    assert!(parse_bytes(&parser, &build_invoice_pdf()).await.is_ok());
    result
}

fn build_invoice_with_attachment(xml: &str) -> Vec<u8> {
    let mut builder = PdfBuilder::default();
    let stream = builder.add_stream("", xml.as_bytes());
    builder.catalog_entries = format!("/AF [<< /F (factur-x.xml) /EF << /F {stream} >> >>]");
    builder.add_page(&draw_invoice()).build()
}

#[tokio::test]
async fn a_truncated_pdf_is_damaged() {
    assert_eq!(
        parse_and_recover(&build_invoice_pdf()[..500]).await,
        Err(ParseFailure::Damaged)
    );
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn a_decompression_bomb_exceeds_the_memory_limit() {
    // Each run-length pass turns two bytes of 0x81 into 128 of them: 4 GB after four passes.
    // The rest of the data decodes to the end marker, 0x80, of each following pass.
    let end_markers = [4, 2, 0, 0x80, 0x80, 0x80, 0x80];
    let data = [[0x81; 256].as_slice(), &end_markers].concat();
    let mut builder = PdfBuilder::default();
    let bomb = builder.add_stream(
        &format!("/Filter [{}]", "/RunLengthDecode ".repeat(4)),
        &data,
    );

    let result = parse_and_recover(&builder.add_page_with_stream(&bomb).build()).await;

    assert_eq!(result, Err(ParseFailure::TooComplex));
}

#[tokio::test]
async fn forms_that_multiply_their_work_exceed_the_time_limit() {
    let mut builder = PdfBuilder::default();
    for _ in 0..8 {
        let entries = format!(
            "/Subtype /Form /BBox [0 0 300 200] /Resources << {} >>",
            builder.resource_entries
        );
        let form = builder.add_stream(&entries, "/Inner Do ".repeat(50).as_bytes());
        builder.resource_entries = format!("/XObject << /Inner {form} >>");
    }

    let result = parse_and_recover(&builder.add_page("/Inner Do").build()).await;

    assert_eq!(result, Err(ParseFailure::TooComplex));
}

#[tokio::test]
async fn deeply_nested_arrays_fail_as_a_fault_of_the_file() {
    let mut builder = PdfBuilder::default();
    builder.page_entries = format!(
        "/Nested {}{}",
        "[".repeat(NESTING_DEPTH),
        "]".repeat(NESTING_DEPTH)
    );

    let result = parse_and_recover(&builder.add_page(&draw_invoice()).build()).await;

    assert!(
        matches!(
            result,
            Err(ParseFailure::TooComplex | ParseFailure::Damaged)
        ),
        "{result:?}"
    );
}

#[tokio::test]
async fn an_attachment_with_deeply_nested_xml_is_ignored() {
    let xml = "<a>".repeat(NESTING_DEPTH) + &"</a>".repeat(NESTING_DEPTH);

    let document = parse_and_recover(&build_invoice_with_attachment(&xml))
        .await
        .unwrap();

    assert_eq!(document.invoice.total.value, Some(Decimal::new(4210, 2)));
}

#[tokio::test]
async fn an_attachment_with_expanding_entities_is_ignored() {
    let entities: String = (1..12)
        .map(|level| {
            format!(
                "<!ENTITY e{level} '{}'>",
                format!("&e{};", level - 1).repeat(10)
            )
        })
        .collect();
    let xml =
        format!("<!DOCTYPE Invoice [<!ENTITY e0 'x'>{entities}]><Invoice><ID>&e11;</ID></Invoice>");

    let document = parse_and_recover(&build_invoice_with_attachment(&xml))
        .await
        .unwrap();

    assert_eq!(document.invoice.total.value, Some(Decimal::new(4210, 2)));
}

#[tokio::test]
async fn a_huge_page_is_read_within_the_limits() {
    let mut builder = PdfBuilder::default();
    builder.page_entries = "/MediaBox [0 0 100000000 100000000]".into();
    builder.add_page("0 0 m 90000000 0 90000000 90000000 0 90000000 c f");

    let document = parse_and_recover(&builder.build()).await.unwrap();

    assert!(!document.invoice.is_invoice());
}
