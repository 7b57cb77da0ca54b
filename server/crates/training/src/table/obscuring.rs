//! Hides words from the vocabulary, so that the models also learn from alignment and arithmetic.

use rand::rngs::Xoshiro256PlusPlus;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use tallyfold_document::Document;

/// The share of words to hide. A share of 1 stands for an unsupported language.
const OBSCURED_SHARES: [f64; 10] = [0.0, 0.0, 0.0, 0.0, 0.0, 0.05, 0.1, 0.2, 0.4, 1.0];
/// Currency codes and the names of taxes are the same in many languages.
const MAX_KEPT_LENGTH: usize = 3;

/// Reverses the letters of some words.
pub fn obscure_words(document: &mut Document, seed: u64) {
    let mut random = Xoshiro256PlusPlus::seed_from_u64(!seed);
    let share = OBSCURED_SHARES
        .choose(&mut random)
        .copied()
        .unwrap_or_default();
    for word in document.pages.iter_mut().flat_map(|page| &mut page.words) {
        let letters = word.text.trim_end_matches([':', '.']);
        if letters.len() > MAX_KEPT_LENGTH
            && letters.chars().all(char::is_alphabetic)
            && random.random_bool(share)
        {
            let reversed: String = letters.chars().rev().collect();
            word.text.replace_range(..reversed.len(), &reversed);
        }
    }
}
