//! Decides the language of a document, and forgets the words that only another language explains.

use std::collections::BTreeMap;

use super::{Row, collect_concepts};
use crate::vocabulary::{Concept, ConceptSet, Language};

/// A language with this many times fewer words than the main one is in the document by coincidence.
const MIN_DOMINANCE: usize = 6;
/// The concepts of a foreign party's name and address.
const INTERNATIONAL_CONCEPTS: [Concept; 7] = [
    Concept::LegalForm,
    Concept::BusinessType,
    Concept::Street,
    Concept::Phone,
    Concept::TaxId,
    Concept::Tax,
    Concept::Registration,
];

/// Returns the main language. In an English document, "Fatt" or "Porto" is then a name, and not the
/// Italian for "invoice" or the German for "postage".
pub fn resolve_language(rows: &mut [Row]) -> Language {
    let word_counts = count_words(rows);
    let most_frequent = word_counts.iter().rev().max_by_key(|&(_, count)| count);
    let Some((&language, &main_count)) = most_frequent else {
        return Language::default();
    };
    let is_coincidence = |other: Language| {
        let count = word_counts.get(&other).copied().unwrap_or(1);
        other != Language::English && other != language && MIN_DOMINANCE * count <= main_count
    };
    for row in rows {
        for segment in &mut row.segments {
            for token in &mut segment.tokens {
                if token.language.is_some_and(is_coincidence) {
                    token.concepts = select_international(token.concepts);
                }
            }
            segment.concepts = collect_concepts(&segment.tokens);
        }
        row.concepts = row
            .segments
            .iter()
            .map(|segment| segment.concepts)
            .collect();
    }
    language
}

fn count_words(rows: &[Row]) -> BTreeMap<Language, usize> {
    let mut word_counts = BTreeMap::new();
    let tokens = rows
        .iter()
        .flat_map(Row::iter_tokens)
        .filter(|token| token.text.len() > 2);
    for language in tokens.filter_map(|token| token.language) {
        *word_counts.entry(language).or_insert(0) += 1;
    }
    word_counts
}

fn select_international(concepts: ConceptSet) -> ConceptSet {
    let kept = INTERNATIONAL_CONCEPTS
        .into_iter()
        .filter(|&concept| concepts.contains(concept));
    kept.map(ConceptSet::from).collect()
}
