//! Converts the interpreter's glyph runs into positioned characters.

use hayro::hayro_interpret::font::{self, GlyphRun};
use hayro::hayro_interpret::hayro_cmap::BfString;
use kurbo::{Affine, Point, Vec2};
use unicode_normalization::UnicodeNormalization;

use super::fonts::FontKey;

/// Stands for a glyph whose font has no Unicode map.
pub const UNMAPPED: char = char::REPLACEMENT_CHARACTER;

const UNITS_PER_EM: f64 = 1000.0;
const TYPICAL_ADVANCE: f64 = 500.0;

/// A Type 3 font whose mean advance is outside this range does not use em units.
const PLAUSIBLE_ADVANCES: std::ops::Range<f64> = 100.0..2000.0;

/// One character on the page. Lengths are in points.
#[derive(Debug, Clone, Copy)]
pub struct Glyph {
    pub character: char,
    /// The start of the baseline.
    pub origin: Point,
    /// The unit vector along the baseline.
    pub direction: Vec2,
    pub advance: f64,
    pub font_size: f64,
    pub font_key: FontKey,
    /// Whether the outline is stroked, which simulates a bold font.
    pub is_stroked: bool,
}

impl Glyph {
    pub fn get_end(&self) -> Point {
        self.origin + self.direction * self.advance
    }

    pub fn get_center(&self) -> Point {
        self.origin.midpoint(self.get_end()) - self.direction.turn_90() * self.font_size * 0.3
    }

    /// Divides this glyph's advance evenly among the characters of `text`.
    pub fn split(self, text: &str) -> impl Iterator<Item = Glyph> {
        let advance = self.advance / text.chars().count() as f64;
        text.chars()
            .enumerate()
            .map(move |(index, character)| Glyph {
                character: normalize_character(character),
                origin: self.origin + self.direction * advance * index as f64,
                advance,
                ..self
            })
    }
}

/// Returns the characters of `run`, with ligatures expanded.
pub fn convert_run(
    run: &GlyphRun,
    transform: Affine,
    font_key: FontKey,
    is_stroked: bool,
) -> Vec<Glyph> {
    // A substitute font stretches each glyph, and its advance already includes that factor.
    let is_stretched = run
        .glyphs()
        .windows(2)
        .any(|pair| pair[0].transform().determinant() != pair[1].transform().determinant());
    let units_per_em = estimate_units_per_em(run);
    let mut glyphs = Vec::with_capacity(run.glyphs().len());
    for source in run.glyphs() {
        let transform = transform * source.transform();
        let [x_scale, y_shear, ..] = transform.as_coeffs();
        let baseline = Vec2::new(x_scale, y_shear);
        let vertical_scale = transform.determinant().abs() / baseline.length();
        if !vertical_scale.is_normal() {
            continue;
        }
        let horizontal_scale = if is_stretched {
            vertical_scale
        } else {
            baseline.length()
        };
        let glyph = Glyph {
            character: UNMAPPED,
            origin: transform * Point::ORIGIN,
            direction: baseline.normalize(),
            advance: get_advance(source) * horizontal_scale,
            font_size: units_per_em * vertical_scale,
            font_key,
            is_stroked,
        };
        match source.as_unicode() {
            Some(BfString::Char(ligature @ 'ﬀ'..='ﬆ')) => {
                glyphs.extend(glyph.split(&String::from_iter(ligature.nfkc())));
            }
            Some(BfString::Char(character)) => glyphs.push(Glyph {
                character: normalize_character(character),
                ..glyph
            }),
            Some(BfString::String(text)) => glyphs.extend(glyph.split(&text)),
            None => glyphs.push(glyph),
        }
    }
    glyphs
}

fn get_advance(glyph: &font::Glyph) -> f64 {
    let advance = match glyph {
        font::Glyph::Outline(outline) => outline.advance_width(),
        font::Glyph::Type3(type3) => type3.advance_width(),
    };
    advance.map_or(TYPICAL_ADVANCE, f64::from)
}

fn estimate_units_per_em(run: &GlyphRun) -> f64 {
    let glyphs = run.glyphs();
    if !matches!(
        glyphs.first().map(|glyph| &**glyph),
        Some(font::Glyph::Type3(_))
    ) {
        return UNITS_PER_EM;
    }
    let mean_advance =
        glyphs.iter().map(|glyph| get_advance(glyph)).sum::<f64>() / glyphs.len() as f64;
    if mean_advance <= 0.0 || PLAUSIBLE_ADVANCES.contains(&mean_advance) {
        UNITS_PER_EM
    } else {
        UNITS_PER_EM * mean_advance / TYPICAL_ADVANCE
    }
}

fn normalize_character(character: char) -> char {
    match character {
        // Zero-width space and byte order mark.
        '\u{200B}' | '\u{FEFF}' => ' ',
        // Soft hyphen, hyphen and non-breaking hyphen.
        '\u{AD}' | '\u{2010}' | '\u{2011}' => '-',
        // Private use area.
        '\u{E000}'..='\u{F8FF}' => UNMAPPED,
        _ if character.is_whitespace() => ' ',
        _ if character.is_control() => UNMAPPED,
        _ => character,
    }
}
