use tallyfold_extraction::ExtractionOptions;
use tallyfold_parser::{Parser, ParserSettings, ScanLength, SubprocessParser, TextLayerOutcome};

use crate::support::pdf::draw_text;
use crate::support::{
    assert_has_invoice_total, build_invoice_pdf, build_pdf_with_logo, create_builder_with_picture,
    create_parser, get_settings, parse_bytes, scan_first_page,
};

#[tokio::test]
async fn a_text_pdf_is_parsed_without_ocr() {
    let result = create_parser()
        .parse_without_ocr(build_invoice_pdf().into(), ExtractionOptions::default())
        .await;

    let Ok(TextLayerOutcome::Parsed(document)) = result else {
        panic!("expected a parsed document, got {result:?}");
    };
    assert_has_invoice_total(&document);
}

#[tokio::test]
async fn a_scan_has_no_result_without_ocr() {
    let parser = create_parser();
    let scan = scan_first_page(&parser, &build_invoice_pdf(), 1).await;

    assert_eq!(
        parser
            .parse_without_ocr(scan.into(), ExtractionOptions::default())
            .await,
        Ok(TextLayerOutcome::OcrRequired(ScanLength::Short))
    );
}

#[tokio::test]
async fn a_photo_is_parsed() {
    let parser = create_parser();
    let photo = parser
        .render_page(build_invoice_pdf().into(), 0)
        .await
        .unwrap();

    assert_has_invoice_total(&parse_bytes(&parser, &photo).await.unwrap());
}

#[tokio::test]
async fn a_vendor_that_only_the_logo_names_is_read() {
    let parser = create_parser();
    let file = build_pdf_with_logo(&parser).await;

    let document = parse_bytes(&parser, &file).await.unwrap();

    assert_eq!(
        document.invoice.vendor_name.value.as_deref(),
        Some("Larkspur Ltd")
    );
}

#[tokio::test]
async fn a_picture_of_an_invoice_inside_a_text_page_is_read() {
    let parser = create_parser();
    let mut builder = create_builder_with_picture(&parser, build_invoice_pdf()).await;
    builder.page_entries = "/MediaBox [0 0 400 500]".into();
    let sentence = "please find the picture below and keep it with your records";
    let message: String = (0..6)
        .map(|index| draw_text(20, 460 - 16 * index, sentence))
        .collect();
    builder.add_page(&(message + "300 0 0 200 20 100 cm /Picture Do"));

    assert_has_invoice_total(&parse_bytes(&parser, &builder.build()).await.unwrap());
}

#[tokio::test]
async fn a_text_pdf_and_a_photo_do_not_wait_for_a_long_scan() {
    let parser = create_parser();
    let long_scan = scan_first_page(&parser, &build_invoice_pdf(), 20).await;
    let short_scan = scan_first_page(&parser, &build_invoice_pdf(), 1).await;
    let parse_short_files = async {
        parse_bytes(&parser, &build_invoice_pdf()).await?;
        parse_bytes(&parser, &short_scan).await
    };

    let first_result = tokio::select! {
        biased;
        result = parse_bytes(&parser, &long_scan) => result,
        result = parse_short_files => result,
    };

    assert_eq!(first_result.unwrap().page_count, 1);
}

#[tokio::test]
async fn pages_render_without_the_ocr_files() {
    let parser = SubprocessParser::start(ParserSettings {
        ocr: None,
        ..get_settings()
    })
    .await
    .unwrap();

    let jpeg = parser
        .render_page(build_invoice_pdf().into(), 0)
        .await
        .unwrap();

    assert_eq!(
        image::guess_format(&jpeg).unwrap(),
        image::ImageFormat::Jpeg
    );
}
