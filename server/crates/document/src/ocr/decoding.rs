//! Decodes the recognition model's output (greedy CTC) into words with positions.

use super::lookalikes::{Glyph, Guess, resolve_lookalikes};
use crate::geometry::compute_median;

const BLANK_CLASS: usize = 0;

/// A space this probable between two characters ends a word, even where the blank is more probable.
const MIN_SPACE_PROBABILITY: f32 = 0.1;

/// The character pitch, in frames, of a line with one character.
const DEFAULT_PITCH: f64 = 3.0;

/// The model's classes are the blank, each of `characters`, and the space.
pub struct Alphabet {
    characters: Vec<char>,
    space_class: usize,
}

#[derive(Debug, Clone, PartialEq)]
pub struct DecodedWord {
    pub text: String,
    /// The word's edges as fractions of the line's width.
    pub start: f64,
    pub end: f64,
    /// The lowest probability of the word's characters.
    pub confidence: f32,
}

#[derive(Debug, Clone, Default)]
pub struct DecodedLine {
    pub words: Vec<DecodedWord>,
    /// The mean probability of the line's characters; 0 for an empty line.
    pub confidence: f32,
}

struct Emission {
    glyph: Glyph,
    frame_index: usize,
    follows_space: bool,
}

impl Alphabet {
    pub fn new(characters: Vec<char>) -> Self {
        Self {
            space_class: characters.len() + 1,
            characters,
        }
    }

    /// `probabilities` holds one value for each class, frame after frame.
    pub fn decode_line(&self, probabilities: &[f32]) -> DecodedLine {
        let frames = probabilities.chunks_exact(self.space_class + 1);
        let frame_count = frames.len() as f64;
        let emissions = self.find_emissions(frames);
        let pitches = emissions
            .windows(2)
            .map(|pair| (pair[1].frame_index - pair[0].frame_index) as f64);
        let pitch = compute_median(pitches).unwrap_or(DEFAULT_PITCH);
        let locate_edge = |emission: &Emission, offset: f64| {
            ((emission.frame_index as f64 + 0.5 + offset) / frame_count).clamp(0.0, 1.0)
        };
        let words = emissions
            .chunk_by(|_, next| !next.follows_space)
            .map(|word| {
                let glyphs: Vec<Glyph> = word.iter().map(|emission| emission.glyph).collect();
                let guesses = resolve_lookalikes(&glyphs);
                DecodedWord {
                    text: guesses.iter().map(|guess| guess.character).collect(),
                    start: locate_edge(&word[0], -pitch / 2.0),
                    end: locate_edge(&word[word.len() - 1], pitch / 2.0),
                    confidence: guesses
                        .iter()
                        .map(|guess| guess.probability)
                        .fold(1.0, f32::min),
                }
            })
            .collect();
        let probability_sum: f32 = emissions
            .iter()
            .map(|emission| emission.glyph.best.probability)
            .sum();
        DecodedLine {
            words,
            confidence: probability_sum / emissions.len().max(1) as f32,
        }
    }

    fn find_emissions<'a>(&self, frames: impl Iterator<Item = &'a [f32]>) -> Vec<Emission> {
        let mut emissions: Vec<Emission> = Vec::new();
        let mut previous_character = None;
        let mut follows_space = false;
        for (frame_index, frame) in frames.enumerate() {
            let glyph = self.find_glyph(frame);
            match (glyph, emissions.last_mut()) {
                (None, _) => follows_space |= frame[self.space_class] > MIN_SPACE_PROBABILITY,
                (Some(glyph), Some(last)) if previous_character == Some(glyph.best.character) => {
                    if glyph.best.probability > last.glyph.best.probability {
                        last.glyph = glyph;
                    }
                }
                (Some(glyph), _) => emissions.push(Emission {
                    glyph,
                    frame_index,
                    follows_space: std::mem::take(&mut follows_space),
                }),
            }
            previous_character = glyph.map(|glyph| glyph.best.character);
        }
        emissions
    }

    /// Returns `None` if the blank or the space is more probable than every character.
    fn find_glyph(&self, frame: &[f32]) -> Option<Glyph> {
        let best = self
            .find_best_guess(frame, |_| true)
            .filter(|best| best.probability > frame[BLANK_CLASS].max(frame[self.space_class]))?;
        let rival = match best.character {
            '0'..='9' => self.find_best_guess(frame, char::is_ascii_alphabetic),
            'A'..='Z' | 'a'..='z' => self.find_best_guess(frame, char::is_ascii_digit),
            _ => None,
        };
        Some(Glyph { best, rival })
    }

    fn find_best_guess(&self, frame: &[f32], is_allowed: fn(&char) -> bool) -> Option<Guess> {
        self.characters
            .iter()
            .zip(&frame[BLANK_CLASS + 1..])
            .filter(|(character, _)| is_allowed(character))
            .map(|(&character, &probability)| Guess {
                character,
                probability,
            })
            .max_by(|first, second| first.probability.total_cmp(&second.probability))
    }
}
