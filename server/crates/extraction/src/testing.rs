//! Builds documents from plain text, for tests.

use tallyfold_document::{Document, Page, Rect, TextSource, Word};

const CHARACTER_WIDTH: f32 = 6.0;
const TEXT_HEIGHT: f32 = 10.0;
const LINE_HEIGHT: f32 = 14.0;
const MARGIN: f32 = 30.0;
const PAGE_WIDTH: f32 = 595.0;
const PAGE_HEIGHT: f32 = 842.0;

/// Lays out each of `pages` in a monospaced font. Two spaces or more separate segments.
pub fn build_document(pages: &[&str]) -> Document {
    Document {
        pages: pages.iter().map(|text| build_page(text)).collect(),
        embedded_xml: Vec::new(),
    }
}

fn build_page(text: &str) -> Page {
    let mut words = Vec::new();
    for (line_index, line) in text.lines().enumerate() {
        let mut column = 0;
        for text in line.split(' ') {
            if !text.is_empty() {
                words.push(build_word(text, line_index, column));
            }
            column += text.chars().count() + 1;
        }
    }
    Page {
        width: PAGE_WIDTH,
        height: PAGE_HEIGHT,
        source: TextSource::TextLayer,
        words,
    }
}

fn build_word(text: &str, line_index: usize, column: usize) -> Word {
    let left = MARGIN + column as f32 * CHARACTER_WIDTH;
    let top = MARGIN + line_index as f32 * LINE_HEIGHT;
    let right = left + text.chars().count() as f32 * CHARACTER_WIDTH;
    let bottom = top + TEXT_HEIGHT;
    Word {
        text: text.to_owned(),
        bounds: Rect {
            left,
            top,
            right,
            bottom,
        },
        image_bounds: Rect {
            left: left / PAGE_WIDTH,
            top: top / PAGE_HEIGHT,
            right: right / PAGE_WIDTH,
            bottom: bottom / PAGE_HEIGHT,
        },
        is_bold: false,
        confidence: 1.0,
    }
}
