//! The `parse FILE...` command, which prints one JSON line for each file.

use std::io::{self, Write};
use std::num::NonZeroUsize;
use std::path::{Path, PathBuf};
use std::time::Instant;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Serialize;
use tallyfold_extraction::{
    ExtractedInvoice, ExtractionOptions, LineItem, ReviewReason, Status, TaxLine, decide_status,
};

use crate::{OcrSettings, ParseFailure, Parser, ParserSettings, SubprocessParser};

#[derive(Debug, clap::Args)]
pub struct ParseArguments {
    /// PDF, JPEG or PNG files.
    #[arg(value_name = "FILE", required = true)]
    files: Vec<PathBuf>,
    /// The ISO 4217 code that is assumed when a document names no currency.
    #[arg(long)]
    default_currency: Option<String>,
    #[command(flatten)]
    ocr: OcrArguments,
}

#[derive(Debug, clap::Args)]
pub struct OcrArguments {
    /// The directory of the OCR weights.
    #[arg(
        long,
        env = "OCR_MODEL_DIRECTORY",
        default_value = "ocr/rapidocr/models"
    )]
    ocr_model_directory: PathBuf,
    /// The directory of the ONNX Runtime library.
    #[arg(
        long,
        env = "OCR_RUNTIME_DIRECTORY",
        default_value = "ocr/onnxruntime/capi"
    )]
    ocr_runtime_directory: PathBuf,
}

impl OcrArguments {
    pub fn to_settings(&self) -> OcrSettings {
        OcrSettings::new(
            self.ocr_model_directory.clone(),
            self.ocr_runtime_directory.clone(),
        )
    }
}

#[derive(Default, Serialize)]
#[serde(rename_all = "snake_case")]
enum FileStatus {
    #[default]
    Failed,
    #[serde(untagged)]
    Extracted(Status),
}

#[derive(Default, Serialize)]
#[serde(rename_all = "camelCase")]
struct FileResult {
    file: String,
    status: FileStatus,
    failure_reason: Option<String>,
    review_reasons: Vec<ReviewReason>,
    confidence: Option<f32>,
    vendor_name: Option<String>,
    invoice_number: Option<String>,
    invoice_date: Option<NaiveDate>,
    due_date: Option<NaiveDate>,
    currency: Option<String>,
    subtotal: Option<Decimal>,
    tax: Option<Decimal>,
    total: Option<Decimal>,
    line_items: Vec<LineItem>,
    tax_lines: Vec<TaxLine>,
    duration_ms: f64,
}

/// Parses each file in a subprocess of the current executable, and continues after a failure.
pub async fn run_parse_command(arguments: ParseArguments) -> io::Result<()> {
    let settings = ParserSettings {
        program: std::env::current_exe()?,
        ocr: Some(arguments.ocr.to_settings()),
        ocr_process_count: NonZeroUsize::MIN,
    };
    let parser = SubprocessParser::new(&settings).map_err(io::Error::other)?;
    let options = ExtractionOptions {
        default_currency: arguments.default_currency,
    };
    for path in &arguments.files {
        let start = Instant::now();
        let mut result = match read_invoice(&parser, path, &options).await {
            Ok(invoice) => FileResult::from(invoice),
            Err(reason) => FileResult {
                failure_reason: Some(reason),
                ..FileResult::default()
            },
        };
        result.file = path.display().to_string();
        result.duration_ms = start.elapsed().as_micros() as f64 / 1000.0;
        writeln!(io::stdout(), "{}", serde_json::to_string(&result)?)?;
    }
    Ok(())
}

/// Returns the failure reason as the error.
async fn read_invoice(
    parser: &impl Parser,
    path: &Path,
    options: &ExtractionOptions,
) -> Result<ExtractedInvoice, String> {
    let file = tokio::fs::read(path)
        .await
        .map_err(|error| error.to_string())?;
    match parser.parse(file.into(), options.clone()).await {
        Ok(document) if document.invoice.is_invoice() => Ok(document.invoice),
        Ok(_) => Err(ParseFailure::NotAnInvoice.to_string()),
        Err(failure) => Err(failure.to_string()),
    }
}

impl From<ExtractedInvoice> for FileResult {
    fn from(invoice: ExtractedInvoice) -> Self {
        let confidence = invoice.compute_confidence();
        let (status, review_reasons) = decide_status(confidence, invoice.get_amounts());
        Self {
            status: FileStatus::Extracted(status),
            review_reasons,
            confidence: Some(confidence),
            vendor_name: invoice.vendor_name.value,
            invoice_number: invoice.invoice_number.value,
            invoice_date: invoice.invoice_date.value,
            due_date: invoice.due_date.value,
            currency: invoice.currency.value,
            subtotal: invoice.subtotal.value,
            tax: invoice.tax.value,
            total: invoice.total.value,
            line_items: invoice.line_items,
            tax_lines: invoice.tax_lines,
            ..Self::default()
        }
    }
}
