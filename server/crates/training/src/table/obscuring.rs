//! Hides words from the vocabulary and breaks sums, so that the models rely on no single kind of
//! evidence.

use rand::rngs::Xoshiro256PlusPlus;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use tallyfold_document::Document;

/// The share of words to hide. A share of 1 stands for an unsupported language.
const OBSCURED_SHARES: [f64; 10] = [0.0, 0.0, 0.0, 0.0, 0.0, 0.05, 0.1, 0.2, 0.4, 1.0];
/// The share of amounts in which to change a digit.
const MISREAD_SHARES: [f64; 6] = [0.0, 0.0, 0.0, 0.0, 0.15, 0.4];
/// Currency codes and the names of taxes are the same in many languages.
const MAX_KEPT_LENGTH: usize = 3;

/// Reverses the letters of some words and changes one digit of some amounts.
pub fn obscure_words(document: &mut Document, seed: u64) {
    let mut random = Xoshiro256PlusPlus::seed_from_u64(!seed);
    let share = OBSCURED_SHARES
        .choose(&mut random)
        .copied()
        .unwrap_or_default();
    let misread_share = MISREAD_SHARES
        .choose(&mut random)
        .copied()
        .unwrap_or_default();
    for word in document.pages.iter_mut().flat_map(|page| &mut page.words) {
        let is_amount = matches!(
            word.text.as_bytes(),
            [.., b'0'..=b'9', b'.' | b',', b'0'..=b'9', b'0'..=b'9']
        );
        if is_amount && random.random_bool(misread_share) {
            let index = word.text.len() - 2;
            word.text
                .replace_range(index..=index, &random.random_range(0..10).to_string());
        }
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
