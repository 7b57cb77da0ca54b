use tallyfold_document::Page;

use crate::support::pdf::{PdfBuilder, build_pdf, draw_text};
use crate::support::{
    assert_reads_as_receipt, draw_receipt, find_word, list_rows, read_without_ocr,
};

fn read_page(content: &str) -> Page {
    read_without_ocr(&build_pdf(content))
        .unwrap()
        .pages
        .remove(0)
}

fn read_rows(operators: &str) -> Vec<String> {
    list_rows(&read_page(&format!(
        "BT /Regular 12 Tf 20 100 Td {operators} ET"
    )))
}

#[test]
fn a_word_has_its_position_from_the_top_left_and_its_font_size_as_height() {
    let bounds = read_page(&draw_text(30, 150, "Total")).words[0].bounds;

    assert_eq!(
        [bounds.left, bounds.top, bounds.height()].map(f32::round),
        [30.0, 40.0, 12.0]
    );
}

#[test]
fn image_bounds_are_fractions_of_the_page() {
    assert_eq!(
        read_page(&draw_text(150, 100, "Total")).words[0]
            .image_bounds
            .left,
        0.5
    );
}

#[test]
fn a_gap_separates_words() {
    assert_eq!(read_rows("[(Total) -250 (due)] TJ"), ["Total due"]);
}

#[test]
fn kerning_does_not_separate_words() {
    assert_eq!(read_rows("[(T) 90 (ot) -40 (al)] TJ"), ["Total"]);
}

#[test]
fn a_letter_spaced_heading_is_one_word() {
    assert_eq!(read_rows("4 Tc (INVOICE) Tj"), ["INVOICE"]);
}

#[test]
fn an_accent_drawn_over_a_letter_joins_it() {
    assert_eq!(read_rows(r"[(Geb) -110 (\250) 443 (uhr)] TJ"), ["Gebühr"]);
}

#[test]
fn actual_text_replaces_a_glyph() {
    assert_eq!(
        read_rows("(A1) Tj /Span << /ActualText (-) >> BDC (x) Tj EMC (07) Tj"),
        ["A1-07"]
    );
}

#[test]
fn only_words_in_a_bold_font_are_bold() {
    let page = read_page("BT /Bold 12 Tf 20 100 Td (Total ) Tj /Regular 12 Tf (amount) Tj ET");

    assert_eq!(
        ["Total", "amount"].map(|text| find_word(&page, text).is_bold),
        [true, false]
    );
}

#[test]
fn a_word_that_is_drawn_twice_is_read_once() {
    assert_eq!(read_rows("(Total) Tj 0.3 0 Td (Total) Tj"), ["Total"]);
}

#[test]
fn white_text_on_the_paper_is_ignored() {
    assert_eq!(read_rows("(Total ) Tj 1 g (hidden) Tj"), ["Total"]);
}

#[test]
fn white_text_on_a_colored_shape_is_read() {
    let page = read_page(&format!(
        "10 90 100 30 re f 1 g {}",
        draw_text(20, 100, "Total")
    ));

    assert_eq!(list_rows(&page), ["Total"]);
}

#[test]
fn clipped_text_is_ignored() {
    let text = draw_text(20, 100, "Total") + &draw_text(200, 100, "hidden");

    assert_eq!(
        list_rows(&read_page(&format!("0 0 100 200 re W n {text}"))),
        ["Total"]
    );
}

#[test]
fn a_diagonal_watermark_is_ignored() {
    let watermark = "BT /Bold 40 Tf 0.7 0.7 -0.7 0.7 100 50 Tm (COPY) Tj ET";

    assert_reads_as_receipt(&build_pdf(&(draw_receipt() + watermark)));
}

#[test]
fn a_rotated_page_has_the_same_rows() {
    for degrees in [90, 180, 270] {
        let mut builder = PdfBuilder::default();
        builder.page_entries = format!("/Rotate {degrees}");

        assert_reads_as_receipt(&builder.add_page(&draw_receipt()).build());
    }
}

#[test]
fn a_form_field_without_an_appearance_is_read() {
    let mut builder = PdfBuilder::default();
    builder.page_entries =
        "/Annots [<< /Subtype /Widget /FT /Tx /V (42.10) /Rect [100 97 160 110] >>]".into();

    let document = read_without_ocr(&builder.add_page(&draw_text(20, 100, "Total")).build());

    assert_eq!(list_rows(&document.unwrap().pages[0]), ["Total 42.10"]);
}
