//! Groups the characters of a page into words. Distances are in ems.

use super::glyph::Glyph;
use crate::geometry::compute_median;

const MAX_OVERLAP: f64 = 0.5;
const MAX_BASELINE_OFFSET: f64 = 0.2;
const MAX_LETTER_GAP: f64 = 0.13;

/// The widest letter spacing of a heading such as `I N V O I C E`.
const MAX_LETTER_SPACING: f64 = 0.7;
const MIN_LETTER_SPACED_LENGTH: usize = 4;

/// A character that is drawn again within this distance simulates a bold font.
pub const MAX_OVERPRINT_DISTANCE: f64 = 0.1;

const MAX_ACCENT_DISTANCE: f64 = 0.3;
const COMBINING_MARKS: [(char, char); 6] = [
    ('`', '\u{300}'),
    ('´', '\u{301}'),
    ('ˆ', '\u{302}'),
    ('˜', '\u{303}'),
    ('¨', '\u{308}'),
    ('¸', '\u{327}'),
];

/// Splits `glyphs`, which are in drawing order, at spaces and gaps.
pub fn group_words(glyphs: &[Glyph]) -> impl Iterator<Item = &[Glyph]> {
    glyphs
        .split(|glyph| glyph.character == ' ')
        .flat_map(|run| split_at_gaps(run, MAX_LETTER_SPACING))
        .flat_map(|run| split_at_gaps(run, measure_letter_spacing(run) + MAX_LETTER_GAP))
}

/// Removes each glyph that repeats its predecessor in place, and marks the predecessor as stroked.
pub fn merge_overprinted_glyphs(glyphs: &mut Vec<Glyph>) {
    glyphs.dedup_by(|next, previous| {
        let is_overprint = next.character == previous.character
            && previous.advance > MAX_OVERPRINT_DISTANCE * previous.font_size
            && next.origin.distance(previous.origin) < MAX_OVERPRINT_DISTANCE * previous.font_size;
        previous.is_stroked |= is_overprint;
        is_overprint
    });
}

/// TeX draws `ü` as `¨` with `u` over it. Replaces such an accent with a combining mark.
pub fn combine_accents(glyphs: &mut [Glyph]) {
    for index in 1..glyphs.len() {
        let (accent, letter) = (glyphs[index - 1], glyphs[index]);
        let mark = COMBINING_MARKS
            .iter()
            .find(|pair| pair.0 == accent.character);
        if let Some(&(_, character)) = mark
            && accent.get_center().distance(letter.get_center())
                < MAX_ACCENT_DISTANCE * letter.font_size
        {
            glyphs[index - 1] = letter;
            glyphs[index] = Glyph {
                character,
                origin: letter.get_end(),
                advance: 0.0,
                ..letter
            };
        }
    }
}

fn split_at_gaps(run: &[Glyph], max_gap: f64) -> impl Iterator<Item = &[Glyph]> {
    run.chunk_by(move |previous, next| {
        let offset = (next.origin - previous.origin).cross(previous.direction);
        offset.abs() < MAX_BASELINE_OFFSET * previous.font_size.max(next.font_size)
            && (-MAX_OVERLAP..max_gap).contains(&measure_gap(previous, next))
    })
}

fn measure_gap(previous: &Glyph, next: &Glyph) -> f64 {
    (next.origin - previous.get_end()).dot(previous.direction)
        / previous.font_size.max(next.font_size)
}

fn measure_letter_spacing(run: &[Glyph]) -> f64 {
    if run.len() < MIN_LETTER_SPACED_LENGTH {
        return 0.0;
    }
    // The added zero makes the median of an even number of gaps the lower one.
    let gaps = run.windows(2).map(|pair| measure_gap(&pair[0], &pair[1]));
    compute_median(gaps.chain([0.0]))
        .unwrap_or_default()
        .max(0.0)
}
