//! Seeded mutation and generation of files. A run takes minutes, so it has its own command:
//! `cargo test -p tallyfold-parser --test fuzzing -- --ignored --nocapture`.
//!
//! A failure leaves its input in `target/tmp`. Set `FUZZING_SEED` for other inputs.

mod support;

use std::collections::BTreeMap;
use std::panic::{AssertUnwindSafe, catch_unwind};
use std::path::Path;

use bytes::Bytes;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use tallyfold_document::{Document, ReadError, Source};
use tallyfold_extraction::{ExtractionOptions, decide_status, extract_invoice};
use tallyfold_parser::{ParseFailure, Parser, SubprocessParser, TextLayerOutcome};

use self::support::pdf::build_pdf;
use self::support::{create_parser, draw_invoice, parse_bytes, read_sample};

/// Each sample with its number of mutations: 5,000 in all.
const MUTATION_COUNTS: [(&str, usize); 4] = [
    ("invoice-two-pages.pdf", 2_000),
    ("invoice-ambiguous-date.pdf", 2_000),
    ("invoice-screenshot.png", 500),
    ("receipt-photo.jpg", 500),
];

/// OCR sees only decoded pixels and is slow, so it runs for one mutation in this many.
const OCR_INTERVAL: usize = 25;
const GENERATED_INPUT_COUNT: usize = 20_000;

const XML_SAMPLES: [&str; 2] = [
    include_str!("../../extraction/src/electronic/fixtures/cii.xml"),
    include_str!("../../extraction/src/electronic/fixtures/ubl.xml"),
];

const NUMBERS: [&str; 12] = [
    "0",
    "1",
    "-1",
    "12",
    "0.5",
    "150",
    "-300",
    "0.0000000000000000000000000001",
    "999999999999.99",
    "79228162514264337593543950335",
    "340000000000000000000000000000000000000",
    "20261399",
];

/// Each `#` becomes one of `NUMBERS`.
const OPERATORS: [&str; 22] = [
    "BT",
    "ET",
    "q",
    "Q",
    "EMC",
    "/Span << /ActualText <FEFFD800> >> BDC",
    "/Span << /ActualText () >> BDC",
    "/Regular # Tf",
    "/Bold # Tf",
    "# # Td",
    "# Tc",
    "# Tz",
    "# Ts",
    "# Tr",
    "# g",
    "# # # # # # Tm",
    "# # # # # # cm",
    "# # # # re W n",
    "# # # # re f",
    "(Total #) Tj",
    r"(\250u \000\200#) Tj",
    "[(#) # (%) # (x)] TJ",
];

fn create_generator() -> StdRng {
    StdRng::seed_from_u64(std::env::var("FUZZING_SEED").map_or(0, |seed| seed.parse().unwrap()))
}

fn mutate_file(original: &[u8], generator: &mut StdRng) -> Vec<u8> {
    let mut file = original.to_vec();
    for _ in 0..generator.random_range(1..=8) {
        // Headers are a small part of a file, and hold most of its structure.
        let search_length = if generator.random_bool(0.2) {
            file.len().min(700)
        } else {
            file.len()
        };
        let start = generator.random_range(0..search_length);
        let end = file.len().min(start + generator.random_range(1..64));
        match generator.random_range(0..20) {
            0 => file.truncate(start + 1),
            1..4 => drop(file.drain(start + 1..end)),
            4..7 => drop(file.splice(start..start, NUMBERS.choose(generator).unwrap().bytes())),
            7..10 => generator.fill(&mut file[start..end]),
            _ => file[start] ^= 1 << generator.random_range(0..8),
        }
    }
    file
}

fn generate_operator(generator: &mut StdRng) -> String {
    let mut operator = format!("{}\n", OPERATORS.choose(generator).unwrap());
    while operator.contains('#') {
        operator = operator.replacen('#', NUMBERS.choose(generator).unwrap(), 1);
    }
    operator
}

fn save_input(file: &[u8]) -> String {
    let path = Path::new(env!("CARGO_TARGET_TMPDIR")).join("fuzzing-failure");
    std::fs::write(&path, file).unwrap();
    format!("the input is in {}", path.display())
}

/// Extracts from the document that `read` returns, and checks that the result survives JSON.
fn check_extraction(input: &[u8], read: impl FnOnce() -> Result<Document, ReadError>) {
    let outcome = catch_unwind(AssertUnwindSafe(|| {
        let Ok(document) = read() else { return };
        let invoice = extract_invoice(&document, &ExtractionOptions::default());
        decide_status(invoice.compute_confidence(), invoice.get_amounts());
        assert_eq!(
            invoice,
            serde_json::from_slice(&serde_json::to_vec(&invoice).unwrap()).unwrap()
        );
    }));
    assert!(outcome.is_ok(), "{}", save_input(input));
}

/// Parses `file`. If it needs OCR and `uses_ocr` is false, only decodes its first page to pixels.
async fn open_file(
    parser: &SubprocessParser,
    file: &[u8],
    uses_ocr: bool,
) -> Result<(), ParseFailure> {
    if uses_ocr {
        return parse_bytes(parser, file).await.map(drop);
    }
    let file = Bytes::copy_from_slice(file);
    match parser
        .parse_without_ocr(file.clone(), ExtractionOptions::default())
        .await?
    {
        TextLayerOutcome::Parsed(_) => Ok(()),
        TextLayerOutcome::OcrRequired(_) => parser.render_page(file, 0).await.map(drop),
    }
}

#[tokio::test]
#[ignore = "takes minutes"]
async fn a_mutated_sample_has_a_result_or_a_reason() {
    let (parser, mut generator) = (create_parser(), create_generator());
    for (file_name, mutation_count) in MUTATION_COUNTS {
        let original = read_sample(file_name);
        let mut outcome_counts = BTreeMap::new();
        for index in 0..mutation_count {
            let file = mutate_file(&original, &mut generator);
            let outcome = open_file(&parser, &file, index % OCR_INTERVAL == 0).await;
            assert_ne!(
                outcome,
                Err(ParseFailure::Internal),
                "{}",
                save_input(&file)
            );
            *outcome_counts.entry(format!("{outcome:?}")).or_insert(0) += 1;
        }
        println!("{file_name}: {outcome_counts:?}");
    }
}

#[test]
#[ignore = "takes minutes"]
fn random_page_content_causes_no_panic() {
    let mut generator = create_generator();
    for _ in 0..GENERATED_INPUT_COUNT {
        let operators: String = (0..40).map(|_| generate_operator(&mut generator)).collect();
        let file = build_pdf(&format!("{} BT /Regular 12 Tf {operators}", draw_invoice()));
        check_extraction(&file, || Source::open(&file)?.read_document(None));
    }
}

#[test]
#[ignore = "takes minutes"]
fn random_xml_values_cause_no_panic() {
    let mut generator = create_generator();
    for _ in 0..GENERATED_INPUT_COUNT {
        let sample = XML_SAMPLES.choose(&mut generator).unwrap();
        let xml: String = sample
            .split_inclusive('>')
            .map(|part| match part.find("</") {
                Some(offset) if generator.random_bool(0.2) => {
                    format!(
                        "{}{}",
                        NUMBERS.choose(&mut generator).unwrap(),
                        &part[offset..]
                    )
                }
                _ => part.to_owned(),
            })
            .collect();
        let document = Document {
            pages: Vec::new(),
            embedded_xml: vec![xml.clone()],
        };
        check_extraction(xml.as_bytes(), || Ok(document));
    }
}
