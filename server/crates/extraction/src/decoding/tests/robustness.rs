use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};

use super::*;

const FRAGMENTS: [&str; 40] = [
    " ",
    " ",
    "  ",
    "\n",
    "\n",
    "Total",
    "VAT",
    "Invoice",
    "No.",
    "Ltd",
    "Bill to",
    "März",
    "CR",
    "IBAN",
    "DE89",
    "www.",
    "@",
    "99999999999.999999",
    "99999999999",
    "0.00",
    "1",
    "20",
    "2026",
    "000",
    ".",
    ",",
    "-",
    "−",
    "/",
    ":",
    "%",
    "(",
    ")",
    "#",
    "€",
    "RM",
    "°",
    "年",
    "İ",
    "\u{301}",
];

fn assert_valid_confidences(invoice: &ExtractedInvoice) {
    assert!(
        (0.0..=1.0).contains(&invoice.compute_confidence()),
        "{invoice:?}"
    );
}

#[test]
fn any_text_gives_valid_confidences() {
    let mut random = StdRng::seed_from_u64(3);
    for _ in 0..400 {
        let text: String = (0..300)
            .map(|_| *FRAGMENTS.choose(&mut random).unwrap())
            .collect();
        assert_valid_confidences(&extract_pages(&[&build_page(&text, TOTALS)], Some("EUR")));
    }
}

#[test]
fn any_word_bounds_give_valid_confidences() {
    let mut random = StdRng::seed_from_u64(4);
    for _ in 0..200 {
        let mut document = build_document(&[&build_page(HEADER, TOTALS)]);
        for word in &mut document.pages[0].words {
            let bounds = &mut word.bounds;
            for edge in [
                &mut bounds.left,
                &mut bounds.top,
                &mut bounds.right,
                &mut bounds.bottom,
            ] {
                if random.random_bool(0.05) {
                    *edge = *[
                        0.0,
                        -1.0,
                        1e-30,
                        1e30,
                        f32::MAX,
                        f32::MIN,
                        f32::INFINITY,
                        f32::NAN,
                    ]
                    .choose(&mut random)
                    .unwrap();
                }
            }
        }
        assert_valid_confidences(&extract_invoice(&document, &ExtractionOptions::default()));
    }
}

#[test]
fn the_totals_after_thousands_of_items_are_found() {
    let items = "Oak shelf                        2          5.00     10.00\n".repeat(3_000);
    let totals = "Subtotal      30,100.00\nVAT 20%        6,020.00\nTotal        £36,120.00";
    let invoice = extract_pages(&[&format!("{HEADER}\n{ITEMS}{items}\n{totals}")], None);
    assert_eq!(format_sums(&invoice), ["30100.00", "6020.00", "36120.00"]);
}
