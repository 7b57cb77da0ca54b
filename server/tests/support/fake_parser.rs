//! A parser that returns what the uploaded file tells it to.

use async_trait::async_trait;
use bytes::Bytes;
use serde::{Deserialize, Serialize};
use tallyfold_extraction::{
    ExtractedInvoice, ExtractionOptions, Field, LineItem, LineItemKind, VendorIdentifier,
};
use tallyfold_parser::{ParseFailure, ParsedDocument, Parser, ScanLength, TextLayerOutcome};
use tokio::sync::watch;
use uuid::Uuid;

const PDF_HEADER: &[u8] = b"%PDF-1.7\n";

/// A file that passes for a PDF and holds its own parse result.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct FakeFile {
    pub invoice: ExtractedInvoice,
    pub failure: Option<ParseFailure>,
    /// `None` for a file that needs no OCR.
    pub scan_length: Option<ScanLength>,
    /// Whether the parse waits for `FakeParser::release_held_files`.
    pub is_held: bool,
    /// Makes the bytes of each file different.
    nonce: Uuid,
}

impl FakeFile {
    /// A consistent two-page invoice from Acme GmbH for 119.00 EUR, with a number of its own.
    pub fn new() -> Self {
        let nonce = Uuid::new_v4();
        let invoice = ExtractedInvoice {
            vendor_name: build_field("Acme GmbH"),
            invoice_number: build_field(&format!("INV-{}", nonce.as_fields().0)),
            invoice_date: build_field("2026-03-04"),
            due_date: build_field("2026-04-03"),
            currency: build_field("EUR"),
            subtotal: build_field("100.00"),
            tax: build_field("19.00"),
            total: build_field("119.00"),
            line_items: vec![
                build_line_item("Design", "60.00"),
                build_line_item("Hosting", "40.00"),
            ],
            ..ExtractedInvoice::default()
        };
        Self {
            invoice,
            failure: None,
            scan_length: None,
            is_held: false,
            nonce,
        }
    }

    pub fn with(mut self, edit: impl FnOnce(&mut ExtractedInvoice)) -> Self {
        edit(&mut self.invoice);
        self
    }

    pub fn with_vendor(self, name: &str, identifiers: &[VendorIdentifier]) -> Self {
        self.with(|invoice| {
            invoice.vendor_name = build_field(name);
            invoice.vendor_identifiers = identifiers.to_vec();
        })
    }

    pub fn with_number(self, number: &str) -> Self {
        self.with(|invoice| invoice.invoice_number = build_field(number))
    }

    pub fn with_failure(self, failure: ParseFailure) -> Self {
        Self {
            failure: Some(failure),
            ..self
        }
    }

    pub fn with_ocr(self, scan_length: ScanLength) -> Self {
        Self {
            scan_length: Some(scan_length),
            ..self
        }
    }

    pub fn with_hold(self) -> Self {
        Self {
            is_held: true,
            ..self
        }
    }

    pub fn to_bytes(&self) -> Vec<u8> {
        [PDF_HEADER, &serde_json::to_vec(self).unwrap()].concat()
    }

    fn from_bytes(file: &[u8]) -> Result<Self, ParseFailure> {
        let json = file.strip_prefix(PDF_HEADER).unwrap_or_default();
        serde_json::from_slice(json).or(Err(ParseFailure::Damaged))
    }
}

pub fn build_field<T: std::str::FromStr<Err: std::fmt::Debug>>(text: &str) -> Field<T> {
    Field {
        value: Some(text.parse().unwrap()),
        confidence: 0.95,
        printed_text: Some(text.to_owned()),
        ..Field::default()
    }
}

pub fn build_line_item(description: &str, amount: &str) -> LineItem {
    LineItem {
        kind: LineItemKind::Item,
        description: description.to_owned(),
        quantity: None,
        unit_price: None,
        amount: amount.parse().unwrap(),
    }
}

#[derive(Default)]
pub struct FakeParser {
    is_released: watch::Sender<bool>,
}

impl FakeParser {
    pub fn release_held_files(&self) {
        self.is_released.send_replace(true);
    }
}

#[async_trait]
impl Parser for FakeParser {
    async fn parse(
        &self,
        file: Bytes,
        options: ExtractionOptions,
    ) -> Result<ParsedDocument, ParseFailure> {
        let FakeFile {
            mut invoice,
            failure,
            is_held,
            ..
        } = FakeFile::from_bytes(&file)?;
        if is_held {
            self.is_released
                .subscribe()
                .wait_for(|is_released| *is_released)
                .await
                .unwrap();
        }
        if invoice.is_currency_assumed {
            invoice.currency.value = options.default_currency;
        }
        failure.map_or(
            Ok(ParsedDocument {
                page_count: 2,
                invoice,
            }),
            Err,
        )
    }

    async fn parse_without_ocr(
        &self,
        file: Bytes,
        options: ExtractionOptions,
    ) -> Result<TextLayerOutcome, ParseFailure> {
        Ok(match FakeFile::from_bytes(&file)?.scan_length {
            Some(scan_length) => TextLayerOutcome::OcrRequired(scan_length),
            None => TextLayerOutcome::Parsed(self.parse(file, options).await?.into()),
        })
    }

    async fn render_page(&self, file: Bytes, page_index: usize) -> Result<Bytes, ParseFailure> {
        FakeFile::from_bytes(&file)?;
        Ok(format!("image of page {page_index}").into())
    }
}
