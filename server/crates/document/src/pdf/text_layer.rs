//! Builds an upright page of words from a page's characters.

use std::collections::HashMap;
use std::f64::consts::FRAC_PI_2;

use kurbo::{Rect, Size, Vec2};
use unicode_normalization::UnicodeNormalization;

use super::content::PageContent;
use super::glyph::{Glyph, UNMAPPED};
use super::words::{
    MAX_OVERPRINT_DISTANCE, combine_accents, group_words, merge_overprinted_glyphs,
};
use crate::geometry::{UprightFrame, count_quarter_turns, normalize_rect};
use crate::{Page, TextSource, Word};

/// The parts of the font size above and below the baseline.
const ASCENT: f64 = 0.8;
const DESCENT: f64 = 0.2;

/// The cosine of 10°. Text at a larger angle to the page's rows is a watermark or a margin note.
const MIN_ROW_ALIGNMENT: f64 = 0.985;

pub struct TextLayer {
    pub page: Page,
    /// The page size as displayed, before `frame` is applied.
    pub displayed_size: Size,
    pub frame: UprightFrame,
}

impl TextLayer {
    pub fn new(content: &PageContent) -> Self {
        let text_angle = find_text_angle(&content.glyphs);
        let frame = UprightFrame::new(content.size, text_angle);
        let row_direction = Vec2::from_angle(text_angle);
        let mut glyphs = content.glyphs.clone();
        glyphs.retain(|glyph| glyph.direction.dot(row_direction) > MIN_ROW_ALIGNMENT);
        merge_overprinted_glyphs(&mut glyphs);
        combine_accents(&mut glyphs);
        let words = group_words(&glyphs).filter_map(|glyphs| build_word(glyphs, content, &frame));
        Self {
            page: Page {
                width: frame.size.width as f32,
                height: frame.size.height as f32,
                source: TextSource::TextLayer,
                words: merge_overprinted_words(words),
            },
            displayed_size: content.size,
            frame,
        }
    }
}

/// Returns the most frequent reading direction, as a multiple of a quarter turn.
fn find_text_angle(glyphs: &[Glyph]) -> f64 {
    let mut counts = [0_usize; 4];
    for glyph in glyphs {
        counts[count_quarter_turns(glyph.direction.angle())] += 1;
    }
    let turn_count = (0..counts.len()).rev().max_by_key(|&index| counts[index]);
    turn_count.unwrap_or_default() as f64 * FRAC_PI_2
}

fn build_word(glyphs: &[Glyph], content: &PageContent, frame: &UprightFrame) -> Option<Word> {
    let is_mapped = |glyph: &&Glyph| glyph.character != UNMAPPED;
    let first = glyphs.iter().find(is_mapped)?;
    let last = glyphs.iter().rfind(is_mapped)?;
    let font_size = glyphs
        .iter()
        .map(|glyph| glyph.font_size)
        .fold(0.0, f64::max);
    let down = first.direction.turn_90() * font_size;
    let bounds = Rect::from_points(
        first.origin - down * ASCENT,
        last.get_end() + down * DESCENT,
    );
    Some(Word {
        text: glyphs
            .iter()
            .filter(is_mapped)
            .map(|glyph| glyph.character)
            .nfc()
            .collect(),
        bounds: frame.transform.transform_rect_bbox(bounds).into(),
        image_bounds: normalize_rect(bounds, content.size),
        is_bold: first.is_stroked || content.font_weights.is_bold(first.font_key),
        confidence: 1.0,
    })
}

/// Keeps one copy of a word that is drawn twice in place, and marks it as bold.
fn merge_overprinted_words(words: impl Iterator<Item = Word>) -> Vec<Word> {
    let mut merged: Vec<Word> = Vec::new();
    let mut indexes_by_text: HashMap<String, Vec<usize>> = HashMap::new();
    for word in words {
        let max_distance = MAX_OVERPRINT_DISTANCE as f32 * word.bounds.height();
        let indexes = indexes_by_text.entry(word.text.clone()).or_default();
        let original_index = indexes.iter().rev().find(|&&index| {
            let bounds = merged[index].bounds;
            (bounds.left - word.bounds.left).abs() < max_distance
                && (bounds.top - word.bounds.top).abs() < max_distance
        });
        if let Some(&index) = original_index {
            merged[index].is_bold = true;
        } else {
            indexes.push(merged.len());
            merged.push(word);
        }
    }
    merged
}
