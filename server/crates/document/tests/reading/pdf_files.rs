use tallyfold_document::{MAX_PAGE_COUNT, ReadError, Source};

use crate::support::pdf::{PdfBuilder, build_pdf, draw_text};
use crate::support::{assert_reads_as_receipt, draw_receipt, list_rows, read_without_ocr};

fn build_pages(page_count: usize) -> Vec<u8> {
    let mut builder = PdfBuilder::default();
    for _ in 0..page_count {
        builder.add_page(&draw_receipt());
    }
    builder.build()
}

fn build_file_specification(builder: &mut PdfBuilder, file_name: &str) -> String {
    let stream = builder.add_stream("", b"<Invoice/>");
    format!("<< /F ({file_name}) /EF << /F {stream} >> >>")
}

fn read_attachments(builder: &mut PdfBuilder) -> Vec<String> {
    read_without_ocr(&builder.add_page("").build())
        .unwrap()
        .embedded_xml
}

#[test]
fn a_pdf_with_only_an_owner_password_is_read() {
    let document = read_without_ocr(include_bytes!("fixtures/owner-password.pdf")).unwrap();

    assert_eq!(list_rows(&document.pages[0]), ["Total 42.10"]);
}

#[test]
fn a_pdf_with_a_user_password_is_refused() {
    let result = read_without_ocr(include_bytes!("fixtures/user-password.pdf"));

    assert!(matches!(result, Err(ReadError::PasswordProtected)));
}

#[test]
fn the_maximum_page_count_is_read() {
    let document = read_without_ocr(&build_pages(MAX_PAGE_COUNT)).unwrap();

    assert_eq!(document.pages.len(), MAX_PAGE_COUNT);
}

#[test]
fn one_more_page_is_refused() {
    let result = read_without_ocr(&build_pages(MAX_PAGE_COUNT + 1));

    assert!(matches!(result, Err(ReadError::TooManyPages)));
}

#[test]
fn a_truncated_pdf_is_damaged() {
    let file = build_pages(2);

    assert!(matches!(
        read_without_ocr(&file[..file.len() * 2 / 3]),
        Err(ReadError::Damaged)
    ));
}

#[test]
fn padding_around_a_pdf_is_ignored() {
    assert_reads_as_receipt(&[b"\r\n\r\n".to_vec(), build_pages(1), vec![0; 4096]].concat());
}

#[test]
fn another_file_type_is_refused() {
    assert!(matches!(
        read_without_ocr(b"GIF89a"),
        Err(ReadError::UnsupportedType)
    ));
}

#[test]
fn a_page_with_too_many_characters_is_refused() {
    let file = build_pdf(&draw_text(20, 100, "0123456789").repeat(7_000));

    assert!(matches!(
        read_without_ocr(&file),
        Err(ReadError::TooComplex)
    ));
}

#[test]
fn a_huge_page_renders_within_the_pixel_limit() {
    let mut builder = PdfBuilder::default();
    builder.page_entries = "/MediaBox [0 0 14400 14400]".into();
    let file = builder.add_page(&draw_receipt()).build();

    let jpeg = Source::open(&file).unwrap().render_page(0).unwrap();

    assert!(image::load_from_memory(&jpeg).unwrap().width() < 2_000);
}

#[test]
fn rendering_a_missing_page_fails() {
    let result = Source::open(&build_pages(1)).unwrap().render_page(1);

    assert!(matches!(result, Err(ReadError::PageOutOfRange(1))));
}

#[test]
fn an_xml_attachment_in_a_nested_name_tree_is_found() {
    let mut builder = PdfBuilder::default();
    let file = build_file_specification(&mut builder, "factur-x.xml");
    builder.catalog_entries =
        format!("/Names << /EmbeddedFiles << /Kids [<< /Names [(a) {file}] >>] >> >>");

    assert_eq!(read_attachments(&mut builder), ["<Invoice/>"]);
}

#[test]
fn only_xml_attachments_are_read() {
    let mut builder = PdfBuilder::default();
    let file = build_file_specification(&mut builder, "timesheet.csv");
    builder.catalog_entries = format!("/AF [{file}]");

    assert!(read_attachments(&mut builder).is_empty());
}

#[test]
fn an_attachment_that_is_not_utf_8_is_ignored() {
    let mut builder = PdfBuilder::default();
    let stream = builder.add_stream("", b"<Invoice>M\xFCller</Invoice>");
    builder.catalog_entries = format!("/AF [<< /F (factur-x.xml) /EF << /F {stream} >> >>]");

    assert!(read_attachments(&mut builder).is_empty());
}

#[test]
fn a_cyclic_name_tree_ends() {
    let mut builder = PdfBuilder::default();
    let node = builder.add_object("<< /Kids [3 0 R] >>");
    builder.catalog_entries = format!("/Names << /EmbeddedFiles {node} >>");

    assert!(read_attachments(&mut builder).is_empty());
}
