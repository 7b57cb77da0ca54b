//! Loads the invented documents that are written out as text, in `documents/`.
//!
//! They cover the forms that the generator lacks, such as utility bills and hotel folios. Each
//! starts with `=== name | vendor | number | date | due date | currency | subtotal | tax | total`,
//! where `-` is absent and `?` is unlabelled, or with `=== name` alone if it is no invoice. One line
//! `+ description | quantity | unit price | amount` follows for each labelled item, and then the
//! printed text, in the notation that `synthetic::typesetting` describes.

use std::fs;
use std::path::{Path, PathBuf};
use std::str::FromStr;

use anyhow::{Context, Result, anyhow, bail};

use crate::expected::{Expected, ExpectedLineItem, Label};

/// A till receipt has no line of this many characters.
const MIN_PAGE_COLUMN_COUNT: usize = 50;

pub struct WrittenDocument {
    /// The stem of the file's name and the name in the header, such as `trades/joinery`.
    pub name: String,
    pub expected: Expected,
    pub lines: Vec<String>,
}

impl WrittenDocument {
    pub fn is_receipt(&self) -> bool {
        self.lines
            .iter()
            .all(|line| line.chars().count() < MIN_PAGE_COLUMN_COUNT)
    }
}

/// Returns the documents of all files in `directory`, in the order of the files' names.
pub fn load_written_documents(directory: &Path) -> Result<Vec<WrittenDocument>> {
    let mut paths: Vec<PathBuf> = fs::read_dir(directory)
        .with_context(|| format!("cannot read {}", directory.display()))?
        .map(|entry| Ok(entry?.path()))
        .collect::<Result<_>>()?;
    paths.sort();
    let mut documents = Vec::new();
    for path in paths {
        let file_stem = path.file_stem().unwrap_or_default().to_string_lossy();
        let file = format!("\n{}", fs::read_to_string(&path)?);
        for text in file.split("\n=== ").skip(1) {
            documents.push(parse_document(&file_stem, text).with_context(|| {
                let header = text.lines().next().unwrap_or_default();
                format!("invalid document `{header}` in {}", path.display())
            })?);
        }
    }
    Ok(documents)
}

fn parse_document(file_stem: &str, text: &str) -> Result<WrittenDocument> {
    let mut lines = text.lines().peekable();
    let header: Vec<&str> = lines.next().unwrap_or_default().split(" | ").collect();
    let mut expected = parse_labels(&header[1..])?;
    while let Some(line) = lines.next_if(|line| line.starts_with("+ ")) {
        let item = parse_item(&line["+ ".len()..])?;
        expected.line_items.get_or_insert_default().push(item);
    }
    Ok(WrittenDocument {
        name: format!("{file_stem}/{}", header[0]),
        expected,
        lines: lines.map(str::to_owned).collect(),
    })
}

fn parse_labels(labels: &[&str]) -> Result<Expected> {
    match *labels {
        [] => Ok(Expected::default()),
        [
            vendor,
            number,
            date,
            due_date,
            currency,
            subtotal,
            tax,
            total,
        ] => Ok(Expected {
            is_invoice: true,
            vendor_name: parse_label(vendor)?,
            invoice_number: parse_label(number)?,
            invoice_date: parse_label(date)?,
            due_date: parse_label(due_date)?,
            currency: parse_label(currency)?,
            subtotal: parse_label(subtotal)?,
            tax: parse_label(tax)?,
            total: parse_label(total)?,
            line_items: None,
        }),
        _ => bail!("the header has {} labels instead of 8", labels.len()),
    }
}

fn parse_item(line: &str) -> Result<ExpectedLineItem> {
    let [amount, unit_price, quantity, description] =
        line.rsplitn(4, " | ").collect::<Vec<_>>()[..]
    else {
        bail!("the item `{line}` has fewer than 4 labels");
    };
    let parse_number = |text| Ok::<_, anyhow::Error>(parse_label(text)?.get_value().copied());
    Ok(ExpectedLineItem {
        description: Some(description.to_owned()),
        quantity: parse_number(quantity)?,
        unit_price: parse_number(unit_price)?,
        amount: parse_number(amount)?,
    })
}

fn parse_label<T: FromStr>(text: &str) -> Result<Label<T>> {
    match text.trim() {
        "?" => Ok(Label::Unlabelled),
        "-" => Ok(Label::Absent),
        value => value
            .parse()
            .map(Label::Value)
            .map_err(|_| anyhow!("invalid label `{value}`")),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const HEADER: &str = "joinery | Fernbrook Ltd | 41 | 2026-03-17 | ? | GBP | ? | - | 100.00";

    #[test]
    fn the_committed_documents_are_valid() {
        let documents = load_written_documents(Path::new("documents")).unwrap();
        assert!(!documents.is_empty());
    }

    #[test]
    fn item_labels_are_no_part_of_the_printed_text() {
        let text = format!("{HEADER}\n+ Oak shelf | 2 | - | 100.00\nFernbrook Ltd");
        let document = parse_document("trades", &text).unwrap();
        assert_eq!(document.expected.line_items.unwrap().len(), 1);
        assert_eq!(document.lines, ["Fernbrook Ltd"]);
    }

    #[test]
    fn a_header_with_a_missing_label_is_refused() {
        assert!(parse_document("trades", "joinery | Fernbrook Ltd | 41").is_err());
    }
}
