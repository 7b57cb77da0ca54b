use chrono::{Datelike, Days, NaiveDate};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use rust_decimal::Decimal;

use super::*;
use crate::testing::build_document;
use crate::values::DateOrder;

fn build_layout(text: &str) -> Layout {
    Layout::from_document(&build_document(&[text]))
}

fn read_numbers(text: &str) -> Vec<String> {
    let layout = build_layout(text);
    layout
        .iter_tokens()
        .filter_map(Token::get_number)
        .map(|number| number.value.to_string())
        .collect()
}

fn read_dates(text: &str, order: DateOrder) -> Vec<String> {
    let layout = build_layout(text);
    layout
        .iter_tokens()
        .filter_map(Token::get_date)
        .map(|date| date.resolve(order).to_string())
        .collect()
}

#[test]
fn a_wide_gap_separates_the_segments_of_a_row() {
    let layout = build_layout("Garden work    2    40.00");
    let texts: Vec<&str> = layout.rows[0]
        .segments
        .iter()
        .map(|segment| segment.text.as_str())
        .collect();
    assert_eq!(texts, ["Garden work", "2", "40.00"]);
}

#[test]
fn aligned_consecutive_lines_form_a_block() {
    let layout = build_layout("Fern Studio      Invoice\n4 Mill Lane\n\n\nThank you");
    let block_sizes: Vec<usize> = layout.blocks.iter().map(Vec::len).collect();
    assert_eq!(block_sizes, [2, 1, 1]);
}

#[test]
fn the_language_follows_the_labels() {
    assert_eq!(
        build_layout("Rechnung\nZwischensumme\nTotal").language,
        Language::German
    );
}

#[test]
fn amounts_are_read_in_each_locale() {
    for (text, expected) in [
        ("1.041,60 €", "1041.60"),
        ("1 041,60", "1041.60"),
        ("CHF 2'450.50", "2450.50"),
        ("₹2,36,000.00", "236000.00"),
        ("45,-", "45.00"),
        ("RM12.50", "12.50"),
        ("Total:12. 50", "12.50"),
        ("4,99A", "4.99"),
        ("¥12,345", "12345"),
        ("JOD 12.345", "12.345"),
    ] {
        assert_eq!(read_numbers(text), [expected], "{text}");
    }
}

#[test]
fn each_negative_notation_is_read() {
    for text in [
        "$42.10 CR",
        "(42.10)",
        "42.10-",
        "42.10-A",
        "-$42.10",
        "$-42.10",
        "- € 42,10",
        "(42,10 €)",
        "−42,10€",
    ] {
        assert_eq!(read_numbers(text), ["-42.10"], "{text}");
    }
}

#[test]
fn a_dash_after_a_word_is_not_a_sign() {
    assert_eq!(read_numbers("Support - 10.00"), ["10.00"]);
}

#[test]
fn other_amounts_decide_the_meaning_of_three_decimals() {
    assert_eq!(read_numbers("1,789   53,67"), ["1.789", "53.67"]);
    assert_eq!(read_numbers("1,789   53.67"), ["1789", "53.67"]);
}

#[test]
fn identifiers_and_times_are_not_numbers() {
    assert!(
        read_numbers("INV-2041  12/345  14:05  00123  99999999999999999999999999999999.00")
            .is_empty()
    );
}

#[test]
fn any_formatted_amount_is_read_back() {
    let mut random = StdRng::seed_from_u64(1);
    for _ in 0..2_000 {
        let digit_count = random.random_range(1..12);
        let cents: i64 = random.random_range(1..10_i64.pow(digit_count));
        let (group, decimal) =
            [(",", "."), (".", ","), ("'", "."), ("", ","), ("", ".")][random.random_range(0..5)];
        let (prefix, suffix) =
            [("", ""), ("$", ""), ("", " €"), ("EUR ", ""), ("", "€")][random.random_range(0..5)];
        let sign = ["", "-"][random.random_range(0..2)];
        let integer = (cents / 100).to_string();
        let groups: Vec<&str> = integer
            .as_bytes()
            .rchunks(3)
            .rev()
            .map(|digits| str::from_utf8(digits).unwrap())
            .collect();
        let text = format!(
            "{prefix}{sign}{}{decimal}{:02}{suffix}",
            groups.join(group),
            cents % 100
        );
        assert_eq!(
            read_numbers(&text),
            [format!("{sign}{}", Decimal::new(cents, 2))],
            "{text}"
        );
    }
}

#[test]
fn dates_are_read_in_each_notation() {
    for text in [
        "3. März 2026",
        "03-MAR-26",
        "2026.03.03",
        "March 3rd, 2026",
        "3 de marzo de 2026",
        "Date:03/03/202614:05",
        "Mar03'26",
    ] {
        assert_eq!(
            read_dates(text, DateOrder::DayFirst),
            ["2026-03-03"],
            "{text}"
        );
    }
    assert_eq!(
        read_dates("1er févr. 2026", DateOrder::DayFirst),
        ["2026-02-01"]
    );
}

#[test]
fn an_ambiguous_date_has_a_reading_in_each_order() {
    assert_eq!(
        read_dates("04/03/2026", DateOrder::DayFirst),
        ["2026-03-04"]
    );
    assert_eq!(
        read_dates("04/03/2026", DateOrder::MonthFirst),
        ["2026-04-03"]
    );
}

#[test]
fn impossible_dates_and_telephone_numbers_are_not_dates() {
    assert!(
        read_dates(
            "31/02/2026   01.02.03.04.05   13/13/26",
            DateOrder::DayFirst
        )
        .is_empty()
    );
}

#[test]
fn any_formatted_date_is_read_back() {
    let mut random = StdRng::seed_from_u64(2);
    let formats = [
        "%d/%m/%Y",
        "%-d.%-m.%y",
        "%Y-%m-%d",
        "%-d %B %Y",
        "%b %-d, %Y",
        "%d-%b-%y",
        "%m/%d/%Y",
        "%m-%d-%y",
    ];
    for _ in 0..2_000 {
        let date =
            NaiveDate::from_yo_opt(1995, 1).unwrap() + Days::new(random.random_range(0..15_000));
        let format = formats[random.random_range(0..formats.len())];
        let is_month_first = format.starts_with("%m") && date.day() <= 12;
        let order = if is_month_first {
            DateOrder::MonthFirst
        } else {
            DateOrder::DayFirst
        };
        let text = format!("Issued {} in town", date.format(format));
        assert_eq!(read_dates(&text, order), [date.to_string()], "{text}");
    }
}
