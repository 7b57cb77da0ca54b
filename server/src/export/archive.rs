//! The accountant's ZIP. It is sent entry by entry, so one original at a time is in memory.

use std::sync::Arc;

use async_zip::base::write::ZipFileWriter;
use async_zip::{Compression, ZipDateTimeBuilder, ZipEntryBuilder};
use bytes::Bytes;
use chrono::{Datelike, Timelike, Utc};
use futures_util::Stream;

use super::csv_file::encode_table;
use super::csv_format::DecimalSeparator;
use super::entry_names::EntryNames;
use super::rows::InvoiceRow;
use super::totals::{sum_by_currency, sum_by_rate};
use crate::state::AppState;

const ORIGINALS_DIRECTORY: &str = "originals";
/// A regular file that everyone can read.
const UNIX_FILE_MODE: u16 = 0o100_644;

/// An error ends the stream before the ZIP's directory, so an incomplete archive cannot be opened.
pub fn stream_archive(
    state: Arc<AppState>,
    mut invoices: Vec<InvoiceRow>,
    separator: DecimalSeparator,
) -> impl Stream<Item = anyhow::Result<Bytes>> {
    rename_files(&mut invoices);
    async_stream::try_stream! {
        let mut writer = ZipFileWriter::new(Vec::new());
        let tables = [
            ("invoices.csv", encode_table(&invoices, separator)?),
            ("totals.csv", encode_table(&sum_by_currency(&invoices), separator)?),
            ("tax.csv", encode_table(&sum_by_rate(&invoices), separator)?),
        ];
        for (name, table) in tables {
            yield encode_entry(&mut writer, name, &table).await?;
        }
        for invoice in invoices {
            let original = state.storage.read(&invoice.file_key).await?;
            let name = format!("{ORIGINALS_DIRECTORY}/{}", invoice.file_name);
            yield encode_entry(&mut writer, &name, &original).await?;
        }
        yield Bytes::from(writer.close().await?);
    }
}

/// Replaces each `file_name` with its entry name, so that the CSV names the files in the archive.
fn rename_files(invoices: &mut [InvoiceRow]) {
    let mut names = EntryNames::default();
    for invoice in invoices {
        let uploaded_stem = invoice
            .file_name
            .rsplit_once('.')
            .map_or(invoice.file_name.as_str(), |(stem, _)| stem);
        let parts = [
            invoice.vendor_name.as_deref().or(Some(uploaded_stem)),
            invoice.invoice_number.as_deref(),
        ];
        invoice.file_name = names.create_name(
            invoice.invoice_date,
            parts,
            invoice.mime_type.get_extension(),
        );
    }
}

/// PDFs and images are compressed already, so entries are stored as they are.
async fn encode_entry(
    writer: &mut ZipFileWriter<Vec<u8>>,
    name: &str,
    content: &[u8],
) -> anyhow::Result<Bytes> {
    let entry = ZipEntryBuilder::new(name.into(), Compression::Stored)
        .last_modification_date(build_current_time().build())
        .unix_permissions(UNIX_FILE_MODE);
    writer.write_entry_whole(entry, content).await?;
    Ok(std::mem::take(writer.inner_mut()).into())
}

fn build_current_time() -> ZipDateTimeBuilder {
    let now = Utc::now();
    ZipDateTimeBuilder::new()
        .year(now.year())
        .month(now.month())
        .day(now.day())
        .hour(now.hour())
        .minute(now.minute())
}
