//! Decides whether a page's text layer can be trusted.

use super::content::PageContent;
use super::glyph::UNMAPPED;

/// Icon fonts and bullets leave a few unmapped glyphs on a page with a sound text layer.
const MAX_UNMAPPED_SHARE: f64 = 0.1;

/// A wrong Unicode map turns text into symbols and letters that no language uses this often.
const MAX_UNUSUAL_SHARE: f64 = 0.25;

/// A page with fewer characters can be a scan with a stamp, a header or a page number.
const MIN_SELF_CONTAINED_CHARACTER_COUNT: usize = 200;
const MIN_SCAN_IMAGE_SHARE: f64 = 0.15;

/// The curves of about 60 letters drawn as outlines.
const MIN_OUTLINED_TEXT_CURVE_COUNT: usize = 500;

pub fn needs_ocr(content: &PageContent) -> bool {
    let characters: Vec<char> = content
        .glyphs
        .iter()
        .map(|glyph| glyph.character)
        .filter(|&character| character != ' ')
        .collect();
    if characters.is_empty() {
        return !content.graphics.is_empty();
    }
    let has_text_in_graphics = content.image_area > MIN_SCAN_IMAGE_SHARE * content.size.area()
        || content.curve_count > MIN_OUTLINED_TEXT_CURVE_COUNT;
    is_garbled(&characters)
        || (characters.len() < MIN_SELF_CONTAINED_CHARACTER_COUNT && has_text_in_graphics)
}

fn is_garbled(characters: &[char]) -> bool {
    let compute_share = |predicate: fn(char) -> bool| {
        let count = characters
            .iter()
            .filter(|&&character| predicate(character))
            .count();
        count as f64 / characters.len() as f64
    };
    compute_share(|character| character == UNMAPPED) > MAX_UNMAPPED_SHARE
        || compute_share(is_unusual) > MAX_UNUSUAL_SHARE
}

fn is_unusual(character: char) -> bool {
    matches!(character, '!' | '"' | '#' | '&' | '\'' | ';' | '<' | '>' | '?' | '@' | '['..='^' | '`' | '{' | '}' | '¡'..='ʯ')
}
