//! Variations of invented documents that are written out as text, in `documents/`.
//!
//! They cover the forms that the generator lacks, such as utility bills and hotel folios. Each
//! starts with `=== name | vendor | number | date | due date | currency | subtotal | tax | total`,
//! where `-` is absent and `?` is unlabelled, or with `=== name` alone if it is no invoice.
//! Two spaces end a segment. A segment that starts with `^` is large, `*` bold and `~` small.
//! The line `#` skips to the foot of the page.

use std::str::FromStr;
use std::sync::LazyLock;

use tallyfold_document::TextSource;

use super::block::{Alignment, Block, Font, Frame};
use super::random::Random;
use super::sheets::Sheets;
use super::text::Text;
use super::{Role, Sample, read_sheets};
use crate::expected::{Expected, Label};

const FILES: &[&str] = &[
    include_str!("../../documents/french_and_dutch.txt"),
    include_str!("../../documents/german.txt"),
    include_str!("../../documents/letterheads.txt"),
    include_str!("../../documents/non_invoices.txt"),
    include_str!("../../documents/receipts.txt"),
    include_str!("../../documents/software.txt"),
    include_str!("../../documents/spanish_italian_portuguese.txt"),
    include_str!("../../documents/trades.txt"),
    include_str!("../../documents/travel_and_retail.txt"),
    include_str!("../../documents/utilities.txt"),
];
const COLUMN_WIDTH: f32 = 5.4;
const MARGIN: f32 = 30.0;
const PAGE_WIDTH: f32 = 595.0;
const FOOTER_TOP: f32 = 700.0;
/// A till receipt has no line of this many characters.
const MIN_PAGE_COLUMN_COUNT: usize = 50;

static DOCUMENTS: LazyLock<Vec<&str>> = LazyLock::new(|| {
    FILES
        .iter()
        .flat_map(|file| file.split("=== ").skip(1))
        .collect()
});

pub fn count_written_documents() -> usize {
    DOCUMENTS.len()
}

/// Returns the document at `index` with the type, spacing and omissions that `seed` determines.
pub fn vary_written_document(index: usize, seed: u64) -> Sample {
    let random = Random::new(seed);
    let (header, body) = DOCUMENTS[index]
        .split_once('\n')
        .expect("a document has a header line");
    let expected = parse_header(header);
    let is_receipt = body
        .lines()
        .all(|line| line.chars().count() < MIN_PAGE_COLUMN_COUNT);
    let font = Font {
        size: random.draw(8.0..9.0),
        line_spacing: random.draw(1.15..1.8),
        is_bold: false,
        is_monospace: is_receipt && random.draw_bool(0.7),
    };
    let vendor_name = expected
        .vendor_name
        .get_value()
        .cloned()
        .unwrap_or_default();
    let mut page = Block::create_gap(MARGIN);
    for line in body.lines() {
        let is_optional = !line.contains(|character: char| character.is_ascii_digit());
        let block = match line {
            "" => Block::create_gap(font.size * random.draw(0.6..3.5)),
            "#" => Block::create_gap((FOOTER_TOP - page.height).max(font.size)),
            _ if is_optional && random.draw_bool(0.06) => continue,
            _ => lay_out_line(line, &vendor_name, font, &random),
        };
        page = Block::stack([page, block]);
    }
    let source = if random.draw_bool(if is_receipt { 0.9 } else { 0.25 }) {
        TextSource::Ocr
    } else {
        TextSource::TextLayer
    };
    Sample {
        expected,
        ..read_sheets(Sheets::create_roll(PAGE_WIDTH, page), source, &random)
    }
}

fn parse_header(header: &str) -> Expected {
    let [
        _,
        vendor,
        number,
        date,
        due_date,
        currency,
        subtotal,
        tax,
        total,
    ] = header.split(" | ").collect::<Vec<_>>()[..]
    else {
        return Expected::default();
    };
    Expected {
        is_invoice: true,
        vendor_name: parse_label(vendor),
        invoice_number: parse_label(number),
        invoice_date: parse_label(date),
        due_date: parse_label(due_date),
        currency: parse_label(currency),
        subtotal: parse_label(subtotal),
        tax: parse_label(tax),
        total: parse_label(total),
        line_items: None,
    }
}

fn parse_label<T: FromStr>(text: &str) -> Label<T> {
    match text {
        "?" => Label::Unlabelled,
        "-" => Label::Absent,
        _ => Label::Value(
            text.parse()
                .unwrap_or_else(|_| panic!("invalid label `{text}`")),
        ),
    }
}

fn lay_out_line(line: &str, vendor_name: &str, font: Font, random: &Random) -> Block {
    let mut column = 0;
    let mut segments = Vec::new();
    for part in line.split("  ") {
        let text = part.trim_start();
        let start = column + part.len() - text.len();
        column += part.chars().count() + 2;
        let compute_x = |column: usize| MARGIN + column as f32 * COLUMN_WIDTH;
        let is_amount = text.len() < 16
            && matches!(
                text.trim_end_matches(|c: char| !c.is_ascii_digit())
                    .as_bytes(),
                [.., b'.' | b',', _, _]
            );
        let alignment = if is_amount {
            Alignment::Right
        } else {
            Alignment::Left
        };
        let frame = Frame {
            left: compute_x(start),
            right: compute_x(column - 2),
            alignment,
        };
        let (text, font) = match text.split_at_checked(1) {
            Some(("^", rest)) => (
                rest,
                font.scale(random.draw(1.2..2.0))
                    .with_bold(random.draw_bool(0.7)),
            ),
            Some(("*", rest)) => (rest, font.with_bold(random.draw_bool(0.8))),
            Some(("~", rest)) => (rest, font.scale(random.draw(0.7..0.9))),
            _ => (text, font),
        };
        segments.push(Block::create_line(
            &mark_vendor(text, vendor_name),
            frame,
            font,
        ));
    }
    Block::overlay_at(segments, 1.0)
}

/// Gives the words of `vendor_name` their role, which keeps them from being obscured.
fn mark_vendor(text: &str, vendor_name: &str) -> Text {
    let mark_word = |word: &str| {
        let is_vendor_word = vendor_name
            .split(' ')
            .any(|part| part.eq_ignore_ascii_case(word));
        if is_vendor_word {
            Text::from(word).with_role(Role::VendorName)
        } else {
            word.into()
        }
    };
    Text::join(text.split(' ').map(mark_word), " ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn each_invoice_header_has_all_labels() {
        for index in 0..count_written_documents() {
            let header = DOCUMENTS[index].lines().next().unwrap();
            let sample = vary_written_document(index, 1);
            assert_eq!(sample.expected.is_invoice, header.contains('|'), "{header}");
        }
    }
}
