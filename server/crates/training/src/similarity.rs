//! Tolerant comparison of names and descriptions.

use unicode_normalization::UnicodeNormalization;

const MIN_SIMILARITY: f64 = 0.85;
const LEGAL_FORMS: [&str; 17] = [
    "gmbh", "co", "kg", "ag", "inc", "llc", "ltd", "limited", "pvt", "pty", "sdn", "bhd", "sarl",
    "sas", "sa", "bv", "corp",
];

/// Returns the letters and digits of `text`, in lower case and without accents.
pub fn normalize_text(text: &str) -> String {
    let folded = text.to_lowercase().replace('ß', "ss");
    folded
        .nfkd()
        .filter(|character| character.is_alphanumeric())
        .collect()
}

pub fn remove_legal_form(name: &str) -> String {
    let name = name.to_lowercase().replace('.', "");
    let words = name.split(|character: char| !character.is_alphanumeric() && character != '_');
    words.filter(|word| !LEGAL_FORMS.contains(word)).collect()
}

/// Whether the texts are nearly equal, or one contains the other and the shorter has at least
/// `min_length_ratio` of the longer's length.
pub fn is_similar_text(left: &str, right: &str, min_length_ratio: f64) -> bool {
    let mut texts = [normalize_text(left), normalize_text(right)];
    texts.sort_by_key(|text| text.chars().count());
    let [shorter, longer] = texts
        .each_ref()
        .map(|text| text.chars().collect::<Vec<char>>());
    if shorter.is_empty() {
        return false;
    }
    let is_contained = texts[1].contains(&texts[0])
        && shorter.len() as f64 / longer.len() as f64 >= min_length_ratio;
    let is_reachable = |match_count: usize| {
        2.0 * match_count as f64 / (shorter.len() + longer.len()) as f64 >= MIN_SIMILARITY
    };
    is_contained
        || (is_reachable(shorter.len())
            && is_reachable(count_matching_characters(&shorter, &longer)))
}

/// The Ratcliff-Obershelp count: the longest common substring, and recursively those on its sides.
fn count_matching_characters(left: &[char], right: &[char]) -> usize {
    let (mut length, mut left_start, mut right_start) = (0, 0, 0);
    for left_index in 0..left.len() {
        for right_index in 0..right.len() {
            let pairs = left[left_index..].iter().zip(&right[right_index..]);
            let common_length = pairs.take_while(|(first, second)| first == second).count();
            if common_length > length {
                (length, left_start, right_start) = (common_length, left_index, right_index);
            }
        }
    }
    if length == 0 {
        return 0;
    }
    length
        + count_matching_characters(&left[..left_start], &right[..right_start])
        + count_matching_characters(&left[left_start + length..], &right[right_start + length..])
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn one_misread_letter_is_similar() {
        assert!(is_similar_text(
            "Fern Valley Bakery",
            "FERN VALLEY BAKFRY",
            0.4
        ));
    }

    #[test]
    fn a_short_part_of_a_name_is_not_similar() {
        assert!(!is_similar_text("Fern Valley Bakery", "Fern", 0.4));
    }

    #[test]
    fn a_legal_form_is_removed_with_its_dots() {
        assert_eq!(remove_legal_form("Molen B.V."), "molen");
    }
}
