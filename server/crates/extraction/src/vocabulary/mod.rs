//! Label phrases and month names, loaded from one data file per language.

mod concept;
mod spelling;

use std::collections::BTreeSet;
use std::sync::LazyLock;

use foldhash::{HashMap, HashSet};
use serde::Deserialize;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

pub use concept::{Concept, ConceptSet};
pub use spelling::correct_word;

const MAX_PHRASE_WORD_COUNT: usize = 5;
/// A compound word is split only into parts of at least this many bytes.
const MIN_COMPOUND_PART_LENGTH: usize = 4;
const MAX_COMPOUND_LENGTH: usize = 40;

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, PartialOrd, Ord)]
pub enum Language {
    #[default]
    English,
    German,
    French,
    Spanish,
    Italian,
    Dutch,
    Portuguese,
}

const LANGUAGE_FILES: [(Language, &str); 7] = [
    (Language::English, include_str!("../../vocabulary/en.toml")),
    (Language::German, include_str!("../../vocabulary/de.toml")),
    (Language::French, include_str!("../../vocabulary/fr.toml")),
    (Language::Spanish, include_str!("../../vocabulary/es.toml")),
    (Language::Italian, include_str!("../../vocabulary/it.toml")),
    (Language::Dutch, include_str!("../../vocabulary/nl.toml")),
    (
        Language::Portuguese,
        include_str!("../../vocabulary/pt.toml"),
    ),
];

#[derive(Deserialize)]
struct LanguageFile {
    months: Vec<Vec<String>>,
    concepts: HashMap<Concept, Vec<String>>,
}

/// What the vocabulary knows about a phrase.
#[derive(Debug, Clone, Copy, Default)]
pub struct Meaning {
    pub concepts: ConceptSet,
    /// `None` when several languages have the phrase.
    pub language: Option<Language>,
}

#[derive(Default)]
struct Vocabulary {
    /// Keyed without spaces, so that "sub total", "sub-total" and "subtotal" are one entry.
    phrases: HashMap<String, Meaning>,
    /// The words of all phrases.
    words: BTreeSet<String>,
    months: HashMap<String, u32>,
}

static VOCABULARY: LazyLock<Vocabulary> = LazyLock::new(|| {
    let mut vocabulary = Vocabulary::default();
    for (language, source) in LANGUAGE_FILES {
        let file = toml::from_str(source).expect("an embedded vocabulary file is valid");
        vocabulary.add_language(language, file);
    }
    vocabulary
});

static COMMON_WORDS: LazyLock<HashSet<&str>> = LazyLock::new(|| {
    let lines = include_str!("../../vocabulary/common_words.txt").lines();
    let listed = lines
        .filter(|line| !line.starts_with('#'))
        .flat_map(str::split_whitespace);
    listed
        .chain(VOCABULARY.words.iter().map(String::as_str))
        .collect()
});

impl Vocabulary {
    fn add_language(&mut self, language: Language, file: LanguageFile) {
        for (month, names) in (1..).zip(file.months) {
            self.months
                .extend(names.iter().map(|name| (fold_text(name), month)));
        }
        for (concept, phrases) in file.concepts {
            for phrase in phrases {
                let words = split_words(&phrase);
                let meaning = self.phrases.entry(words.concat()).or_insert(Meaning {
                    concepts: ConceptSet::default(),
                    language: Some(language),
                });
                meaning.concepts = meaning.concepts.union(concept.into());
                meaning.language = meaning.language.filter(|&known| known == language);
                self.words.extend(words);
            }
        }
    }

    /// Returns the word count and meaning of the longest phrase at the start of `words`.
    fn match_prefix(&self, words: &[String]) -> (usize, Meaning) {
        let mut key = String::new();
        let mut longest_match = None;
        for (word_count, word) in (1..=MAX_PHRASE_WORD_COUNT).zip(words) {
            key.push_str(word);
            if let Some(&meaning) = self.phrases.get(&key) {
                longest_match = Some((word_count, meaning));
            }
        }
        longest_match.unwrap_or_else(|| (1, self.match_compound(&words[0])))
    }

    /// Reads "Rechnungsnummer", or words that OCR joined, as a known prefix and a known suffix.
    fn match_compound(&self, word: &str) -> Meaning {
        if word.len() > MAX_COMPOUND_LENGTH {
            return Meaning::default();
        }
        let find_concepts = |part: &str| Some(self.phrases.get(part)?.concepts);
        let splits =
            || (2..word.len().saturating_sub(1)).filter_map(|index| word.split_at_checked(index));
        let both_parts = splits()
            .filter(|(prefix, suffix)| prefix.len().max(suffix.len()) >= MIN_COMPOUND_PART_LENGTH)
            .filter_map(|(prefix, suffix)| self.join_parts(prefix, suffix))
            .rfind(|concepts| !concepts.contains_any(&[Concept::FunctionWord, Concept::LegalForm]));
        let long_suffix = || {
            splits()
                .filter(|(prefix, suffix)| {
                    prefix.len() > 2 && suffix.len() > MIN_COMPOUND_PART_LENGTH
                })
                .find_map(|(_, suffix)| find_concepts(suffix))
        };
        let bank_suffix = || word.ends_with("bank").then(|| Concept::Bank.into());
        Meaning {
            concepts: both_parts
                .or_else(long_suffix)
                .or_else(bank_suffix)
                .unwrap_or_default(),
            language: None,
        }
    }

    /// Refuses parts of two languages, a two-letter part other than "Nr" and the suffix "base",
    /// since these split ordinary words such as "circuit", "access" and "database".
    fn join_parts(&self, prefix: &str, suffix: &str) -> Option<ConceptSet> {
        if suffix == "base" {
            return None;
        }
        let (first, second) = (self.phrases.get(prefix)?, self.phrases.get(suffix)?);
        let concepts = first.concepts.union(second.concepts);
        let languages = first.language.zip(second.language);
        let is_short = prefix.len().min(suffix.len()) <= 2 && !concepts.contains(Concept::Number);
        (!is_short && languages.is_none_or(|(first, second)| first == second)).then_some(concepts)
    }
}

/// Returns `text` in lower case and without accents.
pub fn fold_text(text: &str) -> String {
    if text.is_ascii() {
        return text.to_ascii_lowercase();
    }
    text.nfkd()
        .filter(|&character| !is_combining_mark(character))
        .flat_map(char::to_lowercase)
        .collect::<String>()
        .replace('ß', "ss")
}

/// Returns the folded alphabetic runs of `text`. `#` is a word, and `°` reads as `o`.
pub fn split_words(text: &str) -> Vec<String> {
    let mut folded = fold_text(text);
    if folded.contains(['°', '#']) {
        folded = folded.replace('°', "o").replace('#', " # ");
    }
    folded
        .split(|character: char| !character.is_alphabetic() && character != '#')
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

/// Returns one meaning for each of `words`, which come from `split_words`. The words of a phrase
/// share its meaning, and the longest phrase wins.
pub fn match_phrases(words: &[String]) -> Vec<Meaning> {
    let mut meanings = Vec::with_capacity(words.len());
    while meanings.len() < words.len() {
        let (word_count, meaning) = VOCABULARY.match_prefix(&words[meanings.len()..]);
        meanings.extend(std::iter::repeat_n(meaning, word_count));
    }
    meanings
}

/// Returns the concepts of all phrases in `text`.
pub fn find_concepts(text: &str) -> ConceptSet {
    match_phrases(&split_words(text))
        .iter()
        .map(|meaning| meaning.concepts)
        .collect()
}

/// Whether the folded `word` is frequent on invoices, and so is unlikely to identify a business.
pub fn is_common_word(word: &str) -> bool {
    COMMON_WORDS.contains(word)
}

/// Returns the month, from 1 to 12, that `name` spells out or abbreviates.
pub fn find_month(name: &str) -> Option<u32> {
    VOCABULARY.months.get(&fold_text(name)).copied()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spacing_case_and_accents_do_not_change_a_phrase() {
        for text in ["Sub Total", "SUB-TOTAL:", "subtotal", "Sous-total"] {
            assert_eq!(find_concepts(text), Concept::Subtotal.into(), "{text}");
        }
        assert_eq!(find_concepts("ECHEANCE"), find_concepts("échéance"));
    }

    #[test]
    fn the_longest_phrase_wins() {
        assert_eq!(find_concepts("VAT number"), Concept::TaxId.into());
    }

    #[test]
    fn a_compound_word_has_the_concepts_of_its_parts() {
        let expected = ConceptSet::from(Concept::Invoice).union(Concept::Date.into());
        assert_eq!(find_concepts("Rechnungsdatum"), expected);
    }

    #[test]
    fn an_ordinary_word_is_not_split_into_labels() {
        for word in ["access", "express", "circuit"] {
            assert!(find_concepts(word).is_empty(), "{word}");
        }
    }

    #[test]
    fn a_word_that_ends_in_base_is_no_tax_base() {
        for word in ["Database", "Cloudbase"] {
            assert!(!find_concepts(word).contains(Concept::TaxBase), "{word}");
        }
    }

    #[test]
    fn a_common_abbreviation_is_no_party_label() {
        let party_labels = [
            Concept::BillTo,
            Concept::Attention,
            Concept::Seller,
            Concept::Salutation,
        ];
        for text in ["Co.", "CA", "HI", "AT&T", "AP"] {
            assert!(!find_concepts(text).contains_any(&party_labels), "{text}");
        }
    }

    #[test]
    fn an_unknown_word_has_no_concept() {
        assert!(find_concepts("Zebra").is_empty());
    }
}
