//! Finds a name elsewhere in its document: in a sentence, in a web address or as initials.

use foldhash::{HashMap, HashMapExt, HashSet, HashSetExt};

use crate::candidates::Name;
use crate::layout::Layout;
use crate::parties::{Party, find_segment_party, list_domains};
use crate::vocabulary::{is_common_word, split_words};

const MIN_MATCH_LENGTH: usize = 4;
const MIN_INITIAL_COUNT: usize = 2;
/// A monogram is in the first rows.
const MAX_MONOGRAM_ROW_INDEX: usize = 2;
/// Bounds the time of a search in a long document.
const MAX_LETTER_COUNT: usize = 20_000;

pub struct Mentions {
    word_counts: HashMap<String, usize>,
    /// The folded letters of the document, without spaces.
    letters: String,
    /// The folded domains and mailbox names outside the buyer's address.
    addresses: Vec<String>,
    /// The words that can be initials: a monogram, or the prefix of an identifier.
    abbreviations: HashSet<String>,
}

impl Mentions {
    pub fn collect(layout: &Layout) -> Self {
        let mut word_counts = HashMap::new();
        let mut letters = String::new();
        for word in layout
            .iter_tokens()
            .flat_map(|token| split_words(&token.text))
        {
            if letters.len() < MAX_LETTER_COUNT {
                letters.push_str(&word);
            }
            *word_counts.entry(word).or_default() += 1;
        }
        let addresses = list_addresses(layout);
        let mut abbreviations = list_abbreviations(layout);
        abbreviations.extend(addresses.iter().cloned());
        Self {
            word_counts,
            letters,
            addresses,
            abbreviations,
        }
    }

    pub fn count_addresses(&self) -> usize {
        self.addresses.len()
    }

    /// Returns how often the document has the whole name, in any spacing.
    pub fn count_name(&self, name: &Name) -> usize {
        self.letters.matches(&name.key).count()
    }

    /// Returns how often the document has the first proper noun of the name.
    pub fn count_proper_noun(&self, name: &Name) -> usize {
        let count = find_proper_noun(name).and_then(|word| self.word_counts.get(&word));
        count.copied().unwrap_or_default()
    }

    /// Returns 1 when an address spells the name, 0.5 when it has its proper noun, and else 0.
    pub fn rate_domain_match(&self, name: &Name) -> f32 {
        let contains =
            |text: &str, part: &str| part.len() >= MIN_MATCH_LENGTH && text.contains(part);
        let spells_name = |address: &String| {
            name.key == *address || contains(&name.key, address) || contains(address, &name.key)
        };
        let has_word = |word: String| {
            self.addresses
                .iter()
                .any(|address| contains(address, &word))
        };
        if self.addresses.iter().any(spells_name) {
            1.0
        } else if find_proper_noun(name).is_some_and(has_word) {
            0.5
        } else {
            0.0
        }
    }

    /// Whether an abbreviation spells the initials of the name's first words.
    pub fn has_initials(&self, name: &Name) -> bool {
        let words = split_words(&name.text);
        let initials: Vec<char> = words
            .iter()
            .filter_map(|word| word.chars().next())
            .collect();
        (MIN_INITIAL_COUNT..=initials.len()).any(|count| {
            self.abbreviations
                .contains(&String::from_iter(&initials[..count]))
        })
    }
}

/// Returns the first word of `name` that is neither short nor common.
pub fn find_proper_noun(name: &Name) -> Option<String> {
    let mut words = split_words(&name.text).into_iter();
    words.find(|word| word.len() >= MIN_MATCH_LENGTH && !is_common_word(word))
}

fn list_addresses(layout: &Layout) -> Vec<String> {
    let mut addresses = Vec::new();
    for (segment_id, domain) in list_domains(layout) {
        if find_segment_party(layout, segment_id) == Some(Party::Buyer) {
            continue;
        }
        let host = domain.rsplit_once('.').unwrap_or_default().0;
        let mut words = layout.get_segment(segment_id).text.split([' ', ':']);
        let mailbox = words.find_map(|word| Some(word.split_once('@')?.0));
        let parts = host.split('.').chain(mailbox);
        let folded = parts.map(|part| split_words(part).concat());
        addresses.extend(folded.filter(|part| part.len() > 2 && !is_common_word(part)));
    }
    addresses
}

fn list_abbreviations(layout: &Layout) -> HashSet<String> {
    let mut abbreviations = HashSet::new();
    for (id, segment) in layout.iter_segments() {
        if id.row_index <= MAX_MONOGRAM_ROW_INDEX {
            abbreviations.extend(split_words(&segment.tokens[0].text).into_iter().take(1));
        }
        let identifiers = segment.tokens.iter().filter(|token| {
            token.text.starts_with(char::is_uppercase) && token.text.ends_with(char::is_numeric)
        });
        abbreviations
            .extend(identifiers.filter_map(|token| split_words(&token.text).into_iter().next()));
    }
    abbreviations
}
