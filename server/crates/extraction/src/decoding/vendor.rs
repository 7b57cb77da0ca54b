//! Chooses the vendor's name, or abstains.

use super::ranking::{Choice, Ranking, build_field};
use crate::candidates::{Candidate, Name};
use crate::parties::{Party, find_party};
use crate::vendor_identifiers::collect_vendor_identifiers;
use crate::vocabulary::Concept;
use crate::{Analysis, ExtractedInvoice};

/// Below this probability the best name is more likely the buyer's or no name at all.
const MIN_VENDOR_PROBABILITY: f32 = 0.25;
/// The legal name replaces a part of it that is at most this many times as probable.
const MAX_PART_ADVANTAGE: f32 = 4.0;

pub fn decode_vendor(invoice: &mut ExtractedInvoice, analysis: &Analysis, probabilities: &[f32]) {
    let (layout, names) = (&analysis.layout, &analysis.candidates.names);
    let is_buyer = |name: &Candidate<Name>| {
        find_party(layout, &name.span)
            .is_some_and(|label| label.is_direct && label.party == Party::Buyer)
    };
    let probabilities: Vec<f32> = names
        .iter()
        .zip(probabilities)
        .map(|(name, &probability)| if is_buyer(name) { 0.0 } else { probability })
        .collect();
    let mut ranking =
        Ranking::from_probabilities(&probabilities, |index| names[index].value.key.as_str());
    prefer_legal_name(&mut ranking, analysis);
    ranking.merge_equivalents(|first, second| names[first].value.matches(&names[second].value));
    ranking.prefer_candidate_above(MIN_VENDOR_PROBABILITY);
    invoice.vendor_name = build_field(layout, names, &ranking, |name| name.text.clone());
    if let Some(index) = ranking.get_best().index {
        invoice.vendor_identifiers =
            collect_vendor_identifiers(layout, &analysis.candidates.identifiers, &names[index]);
    }
}

/// Promotes the whole name with its legal form over a logo, a fragment or a branch's name.
fn prefer_legal_name(ranking: &mut Ranking, analysis: &Analysis) {
    let (best, names) = (ranking.get_best(), &analysis.candidates.names);
    let Some(best_name) = best.index.map(|index| &names[index].value) else {
        return;
    };
    let is_legal_name = |name: &Candidate<Name>| {
        let tokens = name.span.get_tokens(&analysis.layout);
        name.value.matches(best_name)
            && tokens
                .last()
                .is_some_and(|token| token.concepts.contains(Concept::LegalForm))
    };
    ranking.promote(|choice: &Choice| {
        MAX_PART_ADVANTAGE * choice.probability >= best.probability
            && choice
                .index
                .is_some_and(|index| is_legal_name(&names[index]))
    });
}
