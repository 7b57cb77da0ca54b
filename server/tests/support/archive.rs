//! Reads exported ZIP and CSV files.

use std::collections::BTreeMap;

use async_zip::base::read1::seek::ZipArchiveReader;
use futures_util::AsyncReadExt;
use futures_util::io::Cursor;
use serde_json::{Value, json};

use super::{TestResponse, TestUser, get_id};

impl TestUser {
    pub async fn export_zip(&self, invoices: &[&Value]) -> TestResponse {
        let invoice_ids: Vec<_> = invoices.iter().map(|invoice| get_id(invoice)).collect();
        self.post(
            "/export.zip",
            json!({ "workspaceId": self.workspace_id, "invoiceIds": invoice_ids }),
        )
        .await
    }
}

/// Returns each entry's content by name.
pub async fn read_archive(response: TestResponse) -> BTreeMap<String, Vec<u8>> {
    response.expect_status(200);
    let mut archive = ZipArchiveReader::open(Cursor::new(response.body))
        .await
        .unwrap();
    let mut entries = BTreeMap::new();
    for (index, record) in archive.inner().clone().cdrs().iter().enumerate() {
        let mut content = Vec::new();
        archive
            .file(index)
            .await
            .unwrap()
            .read_to_end(&mut content)
            .await
            .unwrap();
        entries.insert(
            record.insecure_file_name.as_str().unwrap().to_owned(),
            content,
        );
    }
    entries
}

/// Returns the rows after the header.
pub fn read_csv(content: &[u8]) -> Vec<Vec<String>> {
    csv::Reader::from_reader(content)
        .deserialize()
        .map(Result::unwrap)
        .collect()
}
