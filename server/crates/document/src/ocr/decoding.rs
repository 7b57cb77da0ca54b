//! Decodes the recognition model's output (greedy CTC) into words with positions.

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
    character: char,
    frame_index: usize,
    probability: f32,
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
            .map(|word| DecodedWord {
                text: word.iter().map(|emission| emission.character).collect(),
                start: locate_edge(&word[0], -pitch / 2.0),
                end: locate_edge(&word[word.len() - 1], pitch / 2.0),
                confidence: word
                    .iter()
                    .map(|emission| emission.probability)
                    .fold(1.0, f32::min),
            })
            .collect();
        let probability_sum: f32 = emissions.iter().map(|emission| emission.probability).sum();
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
            let best = self.find_best_character(frame);
            match (best, emissions.last_mut()) {
                (None, _) => follows_space |= frame[self.space_class] > MIN_SPACE_PROBABILITY,
                (Some((character, probability)), Some(last))
                    if previous_character == Some(character) =>
                {
                    last.probability = last.probability.max(probability);
                }
                (Some((character, probability)), _) => emissions.push(Emission {
                    character,
                    frame_index,
                    probability,
                    follows_space: std::mem::take(&mut follows_space),
                }),
            }
            previous_character = best.map(|(character, _)| character);
        }
        emissions
    }

    /// Returns `None` if the blank or the space is more probable than every character.
    fn find_best_character(&self, frame: &[f32]) -> Option<(char, f32)> {
        self.characters
            .iter()
            .zip(&frame[BLANK_CLASS + 1..])
            .map(|(&character, &probability)| (character, probability))
            .max_by(|first, second| first.1.total_cmp(&second.1))
            .filter(|&(_, probability)| {
                probability > frame[BLANK_CLASS].max(frame[self.space_class])
            })
    }
}
