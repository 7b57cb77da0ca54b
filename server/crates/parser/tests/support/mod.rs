//! Shared by this crate's tests and benchmark, each of which uses a part of it.
#![allow(dead_code)]

#[path = "../../../document/tests/reading/support/pdf.rs"]
pub mod pdf;

use std::num::NonZeroUsize;
use std::path::Path;

use rust_decimal::Decimal;
use tallyfold_extraction::ExtractionOptions;
use tallyfold_parser::{
    OcrSettings, ParseFailure, ParsedDocument, Parser, ParserSettings, SubprocessParser,
};

use self::pdf::{PdfBuilder, build_pdf, draw_text};

pub const PROGRAM: &str = env!("CARGO_BIN_EXE_tallyfold-parser");

pub fn get_settings() -> ParserSettings {
    ParserSettings {
        program: PROGRAM.into(),
        ocr: Some(OcrSettings::new(
            env!("OCR_MODEL_DIRECTORY").into(),
            env!("OCR_RUNTIME_DIRECTORY").into(),
        )),
        ocr_process_count: NonZeroUsize::MIN,
    }
}

pub fn create_parser() -> SubprocessParser {
    SubprocessParser::new(&get_settings()).unwrap()
}

pub async fn parse_bytes(
    parser: &SubprocessParser,
    file: &[u8],
) -> Result<ParsedDocument, ParseFailure> {
    parser
        .parse(file.to_vec().into(), ExtractionOptions::default())
        .await
}

pub fn read_sample(file_name: &str) -> Vec<u8> {
    let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../dev/samples");
    std::fs::read(directory.join(file_name)).unwrap()
}

/// Draws an invoice with a total of 42.10 EUR, without its vendor.
pub fn draw_invoice_body() -> String {
    let rows = [
        ("Invoice number", "HB-2041"),
        ("Invoice date", "4 March 2026"),
        ("Sourdough loaves", "40.00"),
        ("Subtotal", "40.00"),
        ("VAT", "2.10"),
        ("Total", "42.10 EUR"),
    ];
    (0..)
        .zip(rows)
        .map(|(index, (label, value))| {
            let y = 135 - 20 * index;
            draw_text(25, y, label) + &draw_text(190, y, value)
        })
        .collect()
}

pub fn draw_invoice() -> String {
    draw_text(25, 170, "Harbor Lane Bakery Ltd") + &draw_invoice_body()
}

pub fn build_invoice_pdf() -> Vec<u8> {
    build_pdf(&draw_invoice())
}

/// Returns a PDF that shows the first page of `file` as a picture on each of its pages.
pub async fn scan_first_page(parser: &SubprocessParser, file: &[u8], page_count: usize) -> Vec<u8> {
    let jpeg = parser.render_page(file.to_vec().into(), 0).await.unwrap();
    let image = image::load_from_memory(&jpeg).unwrap();
    let (width, height) = (image.width(), image.height());
    let mut builder = PdfBuilder::default();
    builder.add_picture(&jpeg);
    builder.page_entries = format!("/MediaBox [0 0 {width} {height}]");
    for _ in 0..page_count {
        builder.add_page(&format!("{width} 0 0 {height} 0 0 cm /Picture Do"));
    }
    builder.build()
}

#[track_caller]
pub fn assert_has_invoice_total(document: &ParsedDocument) {
    assert_eq!(document.invoice.total.value, Some(Decimal::new(4210, 2)));
}

pub async fn create_builder_with_picture(
    parser: &SubprocessParser,
    picture_pdf: Vec<u8>,
) -> PdfBuilder {
    let mut builder = PdfBuilder::default();
    builder.add_picture(&parser.render_page(picture_pdf.into(), 0).await.unwrap());
    builder
}

/// Returns a text PDF whose vendor, Larkspur Ltd, appears only in a picture.
pub async fn build_pdf_with_logo(parser: &SubprocessParser) -> Vec<u8> {
    let logo = build_pdf("BT /Bold 36 Tf 20 85 Td (Larkspur Ltd) Tj ET");
    let mut builder = create_builder_with_picture(parser, logo).await;
    builder.add_page(&("q 108 0 0 72 20 140 cm /Picture Do Q\n".to_owned() + &draw_invoice_body()));
    builder.build()
}
