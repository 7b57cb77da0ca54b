//! Chooses between a letter and a digit that look alike, by the other characters of their word.

/// The odds that a character between two digits is a digit, or one between two letters a letter.
const CONTEXT_ODDS: f32 = 100.0;
/// A word that alternates more often between letters and digits is a code, which has no context.
const MAX_CLASS_CHANGE_COUNT: usize = 2;
/// These stand within a number.
const NUMBER_SYMBOLS: &str = ".,$€£";

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Guess {
    pub character: char,
    pub probability: f32,
}

/// One character of a word.
#[derive(Debug, Clone, Copy)]
pub struct Glyph {
    pub best: Guess,
    /// The most probable digit if `best` is a letter, and the most probable letter if it is a digit.
    pub rival: Option<Guess>,
}

#[derive(Clone, Copy, PartialEq)]
enum Context {
    Digits,
    Letters,
}

pub fn resolve_lookalikes(word: &[Glyph]) -> Vec<Guess> {
    let characters: Vec<char> = word.iter().map(|glyph| glyph.best.character).collect();
    if count_class_changes(&characters) > MAX_CLASS_CHANGE_COUNT {
        return word.iter().map(|glyph| glyph.best).collect();
    }
    let resolve = |(index, &Glyph { best, rival }): (usize, &Glyph)| {
        let Some(rival) = rival else { return best };
        let (digit, letter) = if best.character.is_ascii_digit() {
            (best, rival)
        } else {
            (rival, best)
        };
        let is_zero_or_o = digit.character == '0' && letter.character.eq_ignore_ascii_case(&'o');
        match find_context(&characters[..index], &characters[index + 1..], is_zero_or_o) {
            Some(Context::Digits) => weigh_guesses(digit, letter),
            Some(Context::Letters) => weigh_guesses(letter, digit),
            None => best,
        }
    };
    word.iter().enumerate().map(resolve).collect()
}

fn count_class_changes(characters: &[char]) -> usize {
    let changes_class = |pair: &&[char]| {
        pair.iter().any(char::is_ascii_digit) && pair.iter().any(char::is_ascii_alphabetic)
    };
    characters.windows(2).filter(changes_class).count()
}

/// The edge of a word can be a unit or a tax code, as in `10l` or `4.99S`, but is rarely an O.
fn find_context(before: &[char], after: &[char], is_zero_or_o: bool) -> Option<Context> {
    let classify = |character: &char| match character {
        _ if character.is_ascii_digit() => Some(Context::Digits),
        _ if character.is_alphabetic() => Some(Context::Letters),
        _ => None,
    };
    let is_numeric =
        |character: &char| character.is_ascii_digit() || NUMBER_SYMBOLS.contains(*character);
    match (before, after) {
        ([.., previous], [next, ..]) if is_numeric(previous) && next.is_ascii_digit() => {
            Some(Context::Digits)
        }
        ([.., previous], [next, ..]) => {
            classify(previous).filter(|&context| classify(next) == Some(context))
        }
        ([], [first, second, ..]) | ([.., second, first], []) if is_zero_or_o => classify(first)
            .filter(|&context| context == Context::Digits || classify(second) == Some(context)),
        _ => None,
    }
}

/// Returns the more probable guess, with its probability in a context that favors `expected`.
fn weigh_guesses(expected: Guess, unexpected: Guess) -> Guess {
    let unexpected_weight = unexpected.probability / CONTEXT_ODDS;
    let total_weight = 1.0 - unexpected.probability + unexpected_weight;
    let (character, weight) = if expected.probability >= unexpected_weight {
        (expected.character, expected.probability)
    } else {
        (unexpected.character, unexpected_weight)
    };
    Guess {
        character,
        probability: (weight / total_weight).min(1.0),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    /// The character at `index` has probability 0.8, and `rival` has `rival_probability`.
    fn resolve_word(text: &str, index: usize, rival: char, rival_probability: f32) -> Vec<Guess> {
        let build_guess = |character, probability| Guess {
            character,
            probability,
        };
        let mut word: Vec<Glyph> = (text.chars())
            .map(|character| Glyph {
                best: build_guess(character, 1.0),
                rival: None,
            })
            .collect();
        word[index].best.probability = 0.8;
        word[index].rival = Some(build_guess(rival, rival_probability));
        resolve_lookalikes(&word)
    }

    fn resolve_text(text: &str, index: usize, rival: char, rival_probability: f32) -> String {
        let guesses = resolve_word(text, index, rival, rival_probability);
        guesses.iter().map(|guess| guess.character).collect()
    }

    #[test]
    fn a_zero_between_letters_is_a_letter() {
        assert_eq!(resolve_text("INV0ICE", 3, 'O', 0.2), "INVOICE");
    }

    #[test]
    fn a_zero_before_letters_is_a_letter() {
        assert_eq!(resolve_text("0ct", 0, 'O', 0.2), "Oct");
    }

    #[test]
    fn a_letter_within_an_amount_is_a_digit() {
        assert_eq!(resolve_text("£l1.10", 1, '1', 0.2), "£11.10");
    }

    #[test]
    fn a_tax_code_after_an_amount_stays_a_letter() {
        assert_eq!(resolve_text("4.99S", 4, '5', 0.2), "4.99S");
    }

    #[test]
    fn a_clear_letter_within_an_identifier_stays_a_letter() {
        assert_eq!(resolve_text("41B77", 2, '8', 0.001), "41B77");
    }

    #[test]
    fn a_code_of_letters_and_digits_is_unchanged() {
        assert_eq!(resolve_text("7C1F9A2E", 2, 'I', 0.2), "7C1F9A2E");
    }

    #[test]
    fn the_context_removes_the_doubt_about_a_digit() {
        assert!(resolve_word("1050", 1, 'O', 0.2)[1].probability > 0.99);
    }
}
