//! Decides which fonts of a page are bold.

use std::collections::HashMap;

use hayro::hayro_interpret::font::{Glyph, GlyphRun, OutlineFontData, OutlineGlyph};
use kurbo::Shape;

const MIN_BOLD_WEIGHT: u32 = 600;
const BOLD_NAME_PARTS: [&str; 4] = ["bold", "black", "heavy", "demi"];

/// In thousandths of an em. Regular text faces measure 45 to 80, and bold ones 85 to 140.
const MIN_BOLD_STROKE_WIDTH: f64 = 85.0;
const STROKE_SAMPLE_COUNT: usize = 8;
const PERIMETER_ACCURACY: f64 = 10.0;

/// Identifies a font program. All Type 3 fonts share the default key.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Hash)]
pub struct FontKey(u128);

enum Weight {
    Declared {
        is_bold: bool,
    },
    /// For Type 1 fonts, of which the interpreter exposes no name, and for inconclusive names.
    Measured {
        stroke_widths: Vec<f64>,
    },
}

#[derive(Default)]
pub struct FontWeights(HashMap<FontKey, Weight>);

impl FontWeights {
    /// Records the font of `run` and returns its key.
    pub fn register_run(&mut self, run: &GlyphRun) -> FontKey {
        let mut outlines = run
            .glyphs()
            .iter()
            .filter_map(|glyph| match &**glyph {
                Glyph::Outline(outline) => Some(outline),
                Glyph::Type3(_) => None,
            })
            .peekable();
        let Some(first) = outlines.peek() else {
            return FontKey::default();
        };
        let key = FontKey(first.identifier().font_key());
        let weight = self.0.entry(key).or_insert_with(|| {
            match first.font_data().as_ref().and_then(is_declared_bold) {
                Some(is_bold) => Weight::Declared { is_bold },
                None => Weight::Measured {
                    stroke_widths: Vec::new(),
                },
            }
        });
        if let Weight::Measured { stroke_widths } = weight {
            let missing_count = STROKE_SAMPLE_COUNT - stroke_widths.len();
            stroke_widths.extend(
                outlines
                    .filter_map(measure_stroke_width)
                    .take(missing_count),
            );
        }
        key
    }

    pub fn is_bold(&self, key: FontKey) -> bool {
        match self.0.get(&key) {
            Some(Weight::Declared { is_bold }) => *is_bold,
            Some(Weight::Measured { stroke_widths }) => {
                stroke_widths.iter().sum::<f64>()
                    > MIN_BOLD_STROKE_WIDTH * stroke_widths.len() as f64
            }
            None => false,
        }
    }
}

/// Returns `None` if only the outlines can tell: some regular fonts state a bold weight.
fn is_declared_bold(font: &OutlineFontData) -> Option<bool> {
    let name = font
        .postscript_name
        .as_deref()
        .unwrap_or_default()
        .to_lowercase();
    if BOLD_NAME_PARTS.iter().any(|part| name.contains(part)) {
        return Some(true);
    }
    font.weight
        .is_some_and(|weight| weight < MIN_BOLD_WEIGHT)
        .then_some(false)
}

/// The area of a thin shape is its stroke width times half its perimeter.
fn measure_stroke_width(glyph: &OutlineGlyph) -> Option<f64> {
    let outline = glyph.outline();
    let perimeter = outline.perimeter(PERIMETER_ACCURACY);
    (perimeter > 0.0).then(|| 2.0 * outline.area().abs() / perimeter)
}
