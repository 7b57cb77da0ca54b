//! Typesets a written document, as it stands or as a seeded variation.
//!
//! Two spaces end a segment. A segment that starts with `^` is large, `*` bold and `~` small.
//! The line `#` skips to the foot of the page, and `##` starts a page.

use tallyfold_document::TextSource;

use super::block::{Alignment, Block, Font, Frame};
use super::noise::Degradation;
use super::random::Random;
use super::sheets::Sheets;
use super::text::Text;
use super::{Role, Sample, read_sheets};
use crate::written::WrittenDocument;

const COLUMN_WIDTH: f32 = 5.4;
const MARGIN: f32 = 30.0;
const PAGE_WIDTH: f32 = 595.0;
const FOOTER_TOP: f32 = 700.0;
/// Applies to the lines without a digit.
const OMISSION_PROBABILITY: f64 = 0.06;

/// Returns every word of `document`, without a misreading.
pub fn typeset_original(document: &WrittenDocument) -> Sample {
    let random = Random::new(0);
    let source = if document.is_receipt() {
        TextSource::Ocr
    } else {
        TextSource::TextLayer
    };
    let sheets = lay_out_document(document, 0.0, &random);
    Sample {
        expected: document.expected.clone(),
        ..read_sheets(sheets, source, Degradation::default(), &random)
    }
}

/// Returns `document` with the type, spacing, omissions and misreadings that `seed` determines.
pub fn typeset_variation(document: &WrittenDocument, seed: u64) -> Sample {
    let random = Random::new(seed);
    let source = if random.draw_bool(if document.is_receipt() { 0.9 } else { 0.25 }) {
        TextSource::Ocr
    } else {
        TextSource::TextLayer
    };
    let sheets = lay_out_document(document, OMISSION_PROBABILITY, &random);
    Sample {
        expected: document.expected.clone(),
        ..read_sheets(sheets, source, Degradation::draw(&random), &random)
    }
}

fn lay_out_document(
    document: &WrittenDocument,
    omission_probability: f64,
    random: &Random,
) -> Sheets {
    let font = Font {
        size: random.draw(8.0..9.0),
        line_spacing: random.draw(1.15..1.8),
        is_bold: false,
        is_monospace: document.is_receipt() && random.draw_bool(0.7),
    };
    let vendor_name = document.expected.vendor_name.get_value();
    let vendor_name = vendor_name.map_or("", String::as_str);
    let lay_out_page = |lines: &[String]| {
        let mut page = Block::create_gap(MARGIN);
        for line in lines {
            let is_optional = !line.contains(|character: char| character.is_ascii_digit());
            let block = match line.as_str() {
                "" => Block::create_gap(font.size * random.draw(0.6..2.5)),
                "#" => Block::create_gap((FOOTER_TOP - page.height).max(font.size)),
                _ if is_optional && random.draw_bool(omission_probability) => continue,
                _ => lay_out_line(line, vendor_name, font, random),
            };
            page = Block::stack([page, block]);
        }
        page
    };
    let pages = document.lines.split(|line| line == "##").map(lay_out_page);
    Sheets::fit_pages(PAGE_WIDTH, pages.collect())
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
