use std::process::Command;

use serde_json::{Value, json};
use tempfile::TempDir;

use crate::support::{PROGRAM, build_invoice_pdf};

/// Runs `parse` in a directory that holds `invoice.pdf` and `notes.txt`.
fn run_parse(file_names: &[&str]) -> Vec<Value> {
    let directory = TempDir::new().unwrap();
    std::fs::write(directory.path().join("invoice.pdf"), build_invoice_pdf()).unwrap();
    std::fs::write(directory.path().join("notes.txt"), "notes").unwrap();
    let output = Command::new(PROGRAM)
        .current_dir(&directory)
        .arg("parse")
        .args(file_names)
        .output()
        .unwrap();
    assert!(output.status.success());
    let lines = String::from_utf8(output.stdout).unwrap();
    lines
        .lines()
        .map(|line| serde_json::from_str(line).unwrap())
        .collect()
}

#[test]
fn a_result_has_decimal_strings_and_iso_dates() {
    let result = &run_parse(&["invoice.pdf"])[0];

    let fields = json!([
        result["status"],
        result["invoiceDate"],
        result["currency"],
        result["total"]
    ]);
    assert_eq!(fields, json!(["parsed", "2026-03-04", "EUR", "42.10"]));
}

#[test]
fn a_failure_has_its_reason() {
    let result = &run_parse(&["notes.txt"])[0];

    assert_eq!(result["status"], "failed");
    assert_eq!(
        result["failureReason"],
        "Only PDF, JPG or PNG invoices are supported."
    );
}

#[test]
fn results_follow_the_order_of_the_files_past_failures() {
    let file_names = ["missing.pdf", "notes.txt", "invoice.pdf"];

    let results = run_parse(&file_names);

    assert_eq!(
        results
            .iter()
            .map(|result| &result["file"])
            .collect::<Vec<_>>(),
        file_names
    );
}
