use image::ImageFormat;
use tallyfold_document::{ReadError, Source, TextSource};

use crate::support::pdf::{PdfBuilder, build_pdf, draw_text};
use crate::support::{
    assert_reads_as_receipt, draw_receipt, encode_image, get_receipt_image, list_rows,
    read_with_ocr, read_without_ocr, render_pdf, use_engine,
};

const DRAW_SCAN: &str = "q 300 0 0 200 0 0 cm /Picture Do Q\n";

fn create_builder(picture: image::RgbImage) -> PdfBuilder {
    let mut builder = PdfBuilder::default();
    builder.add_picture(&encode_image(picture, ImageFormat::Jpeg));
    builder
}

#[test]
fn a_scanned_page_is_read_by_ocr() {
    assert_reads_as_receipt(
        &create_builder(get_receipt_image())
            .add_page(DRAW_SCAN)
            .build(),
    );
}

#[test]
fn the_invisible_text_of_another_ocr_program_is_ignored() {
    let content = format!(
        "{DRAW_SCAN} 3 Tr {}",
        draw_text(20, 100, "T0tal 4Z.1O").repeat(30)
    );

    assert_reads_as_receipt(
        &create_builder(get_receipt_image())
            .add_page(&content)
            .build(),
    );
}

#[test]
fn a_scan_with_a_text_stamp_needs_ocr() {
    let content = DRAW_SCAN.to_owned() + &draw_text(10, 5, "Scanned with a phone");
    let file = create_builder(get_receipt_image())
        .add_page(&content)
        .build();

    assert!(matches!(
        read_without_ocr(&file),
        Err(ReadError::OcrRequired { page_count: 1 })
    ));
}

#[test]
fn each_page_has_its_own_text_source() {
    let mut builder = create_builder(get_receipt_image());
    let file = builder
        .add_page(&draw_receipt())
        .add_page(DRAW_SCAN)
        .build();

    let pages = read_with_ocr(&file).unwrap().pages;

    assert_eq!(
        [pages[0].source, pages[1].source],
        [TextSource::TextLayer, TextSource::Ocr]
    );
}

#[test]
fn scanned_pages_keep_their_order() {
    let mut builder = PdfBuilder::default();
    for text in ["Total 42.10", "Total 17.50", "Total 93.00"] {
        let page = render_pdf(&build_pdf(&draw_text(40, 100, text)), 600);
        builder.add_picture(&encode_image(page, ImageFormat::Jpeg));
        builder.add_page(DRAW_SCAN);
    }

    let pages = read_with_ocr(&builder.build()).unwrap().pages;

    let rows: Vec<String> = pages.iter().flat_map(list_rows).collect();
    assert_eq!(rows, ["Total 42.10", "Total 17.50", "Total 93.00"]);
}

#[test]
fn a_blank_page_needs_no_ocr() {
    assert!(
        read_without_ocr(&build_pdf("")).unwrap().pages[0]
            .words
            .is_empty()
    );
}

#[test]
fn a_font_without_a_usable_unicode_map_is_read_by_ocr() {
    let mut builder = PdfBuilder::default();
    let private_use_map = builder.add_stream(
        "",
        b"begincmap 1 begincodespacerange <00> <FF> endcodespacerange \
          1 beginbfrange <20> <7E> <E020> endbfrange endcmap",
    );
    builder.font_entries = format!(
        "/Unmapped << /Type /Font /Subtype /Type1 /BaseFont /Helvetica /ToUnicode {private_use_map} >>"
    );

    assert_reads_as_receipt(
        &builder
            .add_page(&draw_receipt().replace("/Regular", "/Unmapped"))
            .build(),
    );
}

#[test]
fn text_drawn_as_outlines_needs_ocr() {
    let file = build_pdf(&"10 10 m 12 14 14 14 16 10 c f\n".repeat(600));

    assert!(matches!(
        read_without_ocr(&file),
        Err(ReadError::OcrRequired { .. })
    ));
}

/// Reads a page with one row of text and a logo whose bottom-left corner is at `x`, `y`.
fn read_letterhead(x: i32, y: i32) -> Vec<String> {
    let logo = render_pdf(&build_pdf("BT /Bold 50 Tf 30 40 Td (Larkspur) Tj ET"), 600);
    let content =
        format!("q 90 0 0 60 {x} {y} cm /Picture Do Q\n") + &draw_text(25, 175, "Total 42.10");
    let file = create_builder(logo).add_page(&content).build();
    let words = use_engine(|engine| Source::open(&file)?.read_letterhead(Some(engine)));
    words.unwrap().into_iter().map(|word| word.text).collect()
}

#[test]
fn the_letterhead_has_the_logo_and_not_the_text_beside_it() {
    assert_eq!(read_letterhead(0, 140), ["Larkspur"]);
}

#[test]
fn the_letterhead_includes_the_footer() {
    assert_eq!(read_letterhead(210, 0), ["Larkspur"]);
}

#[test]
fn the_letterhead_of_a_page_without_graphics_needs_no_ocr() {
    let file = build_pdf(&draw_receipt());

    assert!(
        Source::open(&file)
            .unwrap()
            .read_letterhead(None)
            .unwrap()
            .is_empty()
    );
}
