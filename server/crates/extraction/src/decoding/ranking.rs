//! The distinct values of a field, ordered by probability.

use std::collections::BTreeMap;

use crate::Field;
use crate::candidates::Candidate;
use crate::layout::Layout;

const MAX_ALTERNATIVE_COUNT: usize = 3;
const MIN_ALTERNATIVE_PROBABILITY: f32 = 0.005;

#[derive(Debug, Clone, Copy)]
pub struct Choice {
    /// The most probable candidate with this value, or `None` for "the field is absent".
    pub index: Option<usize>,
    pub probability: f32,
}

/// Never empty; the best choice is first.
#[derive(Debug, Clone)]
pub struct Ranking(Vec<Choice>);

impl Ranking {
    /// Adds up the probabilities of the candidates that have the same key.
    pub fn from_probabilities<K: Ord>(probabilities: &[f32], get_key: impl Fn(usize) -> K) -> Self {
        let candidates = probabilities
            .iter()
            .enumerate()
            .map(|(index, &probability)| Choice {
                index: Some(index),
                probability,
            });
        let absent = Choice {
            index: None,
            probability: (1.0 - probabilities.iter().sum::<f32>()).max(0.0),
        };
        Self::from_choices(candidates.chain([absent]), |choice| {
            choice.index.map(&get_key)
        })
    }

    /// Adds up the probabilities of the `choices`, of which one must exist, that have the same key.
    pub fn from_choices<K: Ord>(
        choices: impl Iterator<Item = Choice>,
        get_key: impl Fn(&Choice) -> K,
    ) -> Self {
        let mut choices: Vec<Choice> = choices.collect();
        sort_choices(&mut choices);
        let mut pooled: BTreeMap<K, Choice> = BTreeMap::new();
        for choice in choices {
            pooled
                .entry(get_key(&choice))
                .and_modify(|best| best.probability += choice.probability)
                .or_insert(choice);
        }
        let mut choices: Vec<Choice> = pooled.into_values().collect();
        sort_choices(&mut choices);
        Self(choices)
    }

    pub fn get_best(&self) -> Choice {
        self.0[0]
    }

    pub fn get_choices(&self) -> &[Choice] {
        &self.0
    }

    /// Adds each candidate's probability to the first better candidate that is equivalent to it.
    pub fn merge_equivalents(&mut self, is_equivalent: impl Fn(usize, usize) -> bool) {
        let mut merged: Vec<Choice> = Vec::new();
        for choice in &self.0 {
            let matches = |better: &&mut Choice| {
                better
                    .index
                    .zip(choice.index)
                    .is_some_and(|(first, second)| is_equivalent(first, second))
            };
            match merged.iter_mut().find(matches) {
                Some(better) => better.probability += choice.probability,
                None => merged.push(*choice),
            }
        }
        sort_choices(&mut merged);
        self.0 = merged;
    }

    /// Makes the candidate at `index` the best choice, with the probability of the current one.
    pub fn replace_best(&mut self, index: usize) {
        self.0.retain(|choice| choice.index != Some(index));
        self.0.insert(
            0,
            Choice {
                index: Some(index),
                ..self.0[0]
            },
        );
    }

    /// Prefers the best candidate to "absent" if it has at least `min_probability`.
    pub fn prefer_candidate_above(&mut self, min_probability: f32) {
        self.promote(|choice| choice.index.is_some() && choice.probability >= min_probability);
    }

    /// Moves the first choice that satisfies `predicate` to the front.
    pub fn promote(&mut self, predicate: impl Fn(&Choice) -> bool) {
        if let Some(position) = self.0.iter().position(predicate) {
            self.0[..=position].rotate_right(1);
        }
    }
}

fn sort_choices(choices: &mut [Choice]) {
    choices.sort_by(|first, second| second.probability.total_cmp(&first.probability));
}

pub fn build_field<C, T>(
    layout: &Layout,
    candidates: &[Candidate<C>],
    ranking: &Ranking,
    read_value: impl Fn(&C) -> T,
) -> Field<T> {
    let best = ranking.get_best().index.map(|index| &candidates[index]);
    let alternatives = ranking.0[1..]
        .iter()
        .filter(|choice| choice.probability >= MIN_ALTERNATIVE_PROBABILITY);
    Field {
        value: best.map(|best| read_value(&best.value)),
        confidence: ranking.get_best().probability.min(1.0),
        location: best.map(|best| best.span.get_location(layout)),
        printed_text: best.map(|best| best.span.get_text(layout)),
        alternative_values: alternatives
            .filter_map(|choice| Some(read_value(&candidates[choice.index?].value)))
            .take(MAX_ALTERNATIVE_COUNT)
            .collect(),
    }
}
