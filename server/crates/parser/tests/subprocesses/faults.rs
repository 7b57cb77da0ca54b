use std::fs;
use std::os::unix::fs::PermissionsExt;

use rustix::process::{Pid, Signal, kill_process};
use tallyfold_parser::{OcrSettings, ParseFailure, ParserSettings, SubprocessParser};
use tempfile::TempDir;

use crate::support::{
    PROGRAM, assert_has_invoice_total, build_invoice_pdf, build_pdf_with_logo, get_settings,
    parse_bytes, scan_first_page,
};

/// The third argument is the niceness, which only the OCR subprocesses raise.
const KILL_OCR_SUBPROCESS: &str = r#"[ "$3" = 0 ] || kill -KILL $$"#;

/// Returns a parser whose subprocesses run `script` in a temporary directory before they start.
fn create_scripted_parser(script: &str) -> (SubprocessParser, TempDir) {
    let directory = TempDir::new().unwrap();
    let program = directory.path().join("parser.sh");
    let path = directory.path().display();
    fs::write(
        &program,
        format!("#!/bin/sh\ncd '{path}'\n{script}\nexec '{PROGRAM}' \"$@\"\n"),
    )
    .unwrap();
    fs::set_permissions(&program, fs::Permissions::from_mode(0o700)).unwrap();
    (
        SubprocessParser::new(&ParserSettings {
            program,
            ..get_settings()
        })
        .unwrap(),
        directory,
    )
}

#[tokio::test]
async fn missing_ocr_files_stop_the_start_and_name_the_install_command() {
    let ocr = Some(OcrSettings::new("missing".into(), "missing".into()));

    let result = SubprocessParser::start(ParserSettings {
        ocr,
        ..get_settings()
    })
    .await;

    assert!(
        result
            .err()
            .unwrap()
            .to_string()
            .contains("npm run install:server")
    );
}

#[tokio::test]
async fn one_subprocess_serves_successive_files() {
    let (parser, directory) = create_scripted_parser("echo started >> log");

    for _ in 0..3 {
        parse_bytes(&parser, &build_invoice_pdf()).await.unwrap();
    }

    assert_eq!(
        fs::read_to_string(directory.path().join("log")).unwrap(),
        "started\n"
    );
}

#[tokio::test]
async fn a_subprocess_does_not_inherit_the_environment() {
    let (parser, directory) = create_scripted_parser("echo \"$CARGO_MANIFEST_DIR\" > log");

    parse_bytes(&parser, &build_invoice_pdf()).await.unwrap();

    assert_eq!(
        fs::read_to_string(directory.path().join("log")).unwrap(),
        "\n"
    );
}

#[tokio::test]
async fn a_killed_subprocess_is_not_the_fault_of_the_file() {
    let (parser, _directory) = create_scripted_parser("kill -KILL $$");

    assert_eq!(
        parse_bytes(&parser, &build_invoice_pdf()).await,
        Err(ParseFailure::Internal)
    );
}

#[tokio::test]
async fn a_killed_subprocess_is_replaced() {
    let (parser, _directory) = create_scripted_parser("[ -e log ] || { : > log; kill -KILL $$; }");
    parse_bytes(&parser, &build_invoice_pdf())
        .await
        .unwrap_err();

    assert!(parse_bytes(&parser, &build_invoice_pdf()).await.is_ok());
}

#[tokio::test]
async fn a_file_gets_a_new_subprocess_when_a_used_one_aborts() {
    let (parser, directory) = create_scripted_parser("printf $$ > pid");
    let file = build_invoice_pdf();
    parse_bytes(&parser, &file).await.unwrap();
    let pid = fs::read_to_string(directory.path().join("pid")).unwrap();
    let pid = Pid::from_raw(pid.parse().unwrap()).unwrap();
    // A stopped process keeps the abort pending until the request has been sent.
    kill_process(pid, Signal::STOP).unwrap();
    let abort = async { [Signal::ABORT, Signal::CONT].map(|signal| kill_process(pid, signal)) };

    let (result, _) = tokio::join!(biased; parse_bytes(&parser, &file), abort);

    assert!(result.is_ok(), "{result:?}");
}

#[tokio::test]
async fn a_pdf_keeps_its_text_result_when_the_ocr_of_its_logo_fails() {
    let (parser, _directory) = create_scripted_parser(KILL_OCR_SUBPROCESS);
    let file = build_pdf_with_logo(&parser).await;

    assert_has_invoice_total(&parse_bytes(&parser, &file).await.unwrap());
}

#[tokio::test]
async fn a_scan_fails_when_its_ocr_fails() {
    let (parser, _directory) = create_scripted_parser(KILL_OCR_SUBPROCESS);
    let scan = scan_first_page(&parser, &build_invoice_pdf(), 1).await;

    assert_eq!(
        parse_bytes(&parser, &scan).await,
        Err(ParseFailure::Internal)
    );
}
