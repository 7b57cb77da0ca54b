//! Writes a table of rows as one CSV file.

use anyhow::Context;
use futures_util::{Stream, TryStreamExt};
use tokio::fs::File;
use tokio::io::{AsyncSeekExt, AsyncWriteExt, BufWriter};

use super::csv_format::{DecimalSeparator, encode_header, encode_row};
use super::rows::CsvRow;
use crate::error::ApiResult;

const WRITE_FAILURE: &str = "cannot write the export's temporary file";

pub fn encode_table<R: CsvRow>(rows: &[R], separator: DecimalSeparator) -> anyhow::Result<Vec<u8>> {
    let mut table = encode_header(R::HEADER, separator)?;
    for row in rows {
        table.extend(encode_row(&row.to_cells(), separator)?);
    }
    Ok(table)
}

/// Writes `rows` to an unnamed temporary file, in constant memory, and returns it ready to be read.
///
/// Sending the rows directly would let a slow download hold a database connection.
pub async fn spool_table<R: CsvRow>(
    mut rows: impl Stream<Item = sqlx::Result<R>> + Unpin,
    separator: DecimalSeparator,
) -> ApiResult<File> {
    let file = tempfile::tempfile().context(WRITE_FAILURE)?;
    let mut writer = BufWriter::new(File::from_std(file));
    writer
        .write_all(&encode_header(R::HEADER, separator)?)
        .await
        .context(WRITE_FAILURE)?;
    while let Some(row) = rows.try_next().await? {
        writer
            .write_all(&encode_row(&row.to_cells(), separator)?)
            .await
            .context(WRITE_FAILURE)?;
    }
    writer.flush().await.context(WRITE_FAILURE)?;
    writer.rewind().await.context(WRITE_FAILURE)?;
    Ok(writer.into_inner())
}
