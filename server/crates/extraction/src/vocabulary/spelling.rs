//! Corrects the label words that OCR misread.

use std::collections::HashMap;
use std::sync::LazyLock;

use super::VOCABULARY;

const MIN_GLYPH_CORRECTION_LENGTH: usize = 3;
/// Shorter words are often one edit away from an unrelated word.
const MIN_EDIT_CORRECTION_LENGTH: usize = 6;
const MAX_WORD_LENGTH: usize = 20;

/// Maps glyph skeletons, and long words' skeletons less one letter, to vocabulary words.
static CORRECTIONS: LazyLock<HashMap<String, &'static str>> = LazyLock::new(|| {
    let mut corrections = HashMap::new();
    for word in &VOCABULARY.words {
        if word.len() >= MIN_EDIT_CORRECTION_LENGTH {
            corrections.extend(
                list_deletions(&build_skeleton(word)).map(|key| (format!("-{key}"), word.as_str())),
            );
        }
        corrections.insert(build_skeleton(word), word.as_str());
    }
    corrections
});

/// Returns the vocabulary word of which the folded `word` is a misreading.
pub fn correct_word(word: &str) -> Option<&'static str> {
    if !(MIN_GLYPH_CORRECTION_LENGTH..=MAX_WORD_LENGTH).contains(&word.len())
        || VOCABULARY.words.contains(word)
    {
        return None;
    }
    let skeleton = build_skeleton(word);
    let find = |key: &str| CORRECTIONS.get(key).copied();
    find(&skeleton).or_else(|| {
        if word.len() < MIN_EDIT_CORRECTION_LENGTH {
            return None;
        }
        let find_shortened = |key: &str| find(&format!("-{key}"));
        let find_long =
            |key: &str| find(key).filter(|known| known.len() >= MIN_EDIT_CORRECTION_LENGTH);
        // The misreading lacks a letter, has an extra one, or has a wrong one.
        find_shortened(&skeleton)
            .or_else(|| list_deletions(&skeleton).find_map(|key| find_long(&key)))
            .or_else(|| list_deletions(&skeleton).find_map(|key| find_shortened(&key)))
    })
}

/// Replaces each character with a representative of the glyphs that look like it.
fn build_skeleton(word: &str) -> String {
    let replace = |character| match character {
        'l' | '1' => 'i',
        '0' => 'o',
        '5' => 's',
        _ => character,
    };
    word.chars().map(replace).collect()
}

fn list_deletions(word: &str) -> impl Iterator<Item = String> {
    word.char_indices()
        .map(|(index, character)| [&word[..index], &word[index + character.len_utf8()..]].concat())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn similar_glyphs_are_corrected() {
        assert_eq!(correct_word("t0ta1"), Some("total"));
    }

    #[test]
    fn one_edit_of_a_long_word_is_corrected() {
        for word in ["subtofal", "subttal", "subtootal"] {
            assert_eq!(correct_word(word), Some("subtotal"), "{word}");
        }
    }

    #[test]
    fn one_edit_of_a_short_word_is_another_word() {
        assert_eq!(correct_word("taxi"), None);
    }
}
