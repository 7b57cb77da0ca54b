//! Features that compare the occurrences of one name with those of the other names.

use strum::VariantArray;
use tallyfold_document::Rect;

use super::FeatureTable;
use super::mentions::{Mentions, find_proper_noun};
use super::name_traits::{NameTrait, NameTraits};
use crate::candidates::{Candidate, Name};
use crate::layout::Layout;

/// The tops of two addresses that stand side by side differ by at most this many text heights.
const MAX_SIDE_BY_SIDE_OFFSET: f32 = 4.0;

pub struct Occurrence<'a> {
    candidate: &'a Candidate<Name>,
    bounds: Rect,
    block_index: usize,
    proper_noun: Option<String>,
    traits: NameTraits,
}

impl<'a> Occurrence<'a> {
    pub fn describe(layout: &Layout, candidate: &'a Candidate<Name>, mentions: &Mentions) -> Self {
        Self {
            candidate,
            bounds: candidate.span.get_bounds(layout),
            block_index: layout.get_segment(candidate.span.segment_id).block_index,
            proper_noun: find_proper_noun(&candidate.value),
            traits: NameTraits::find(layout, candidate, mentions),
        }
    }

    /// Whether both are the same name, or a brand and a legal name with the same proper noun.
    fn is_same_party(&self, other: &Self) -> bool {
        self.candidate.value.matches(&other.candidate.value)
            || (self.proper_noun.is_some() && self.proper_noun == other.proper_noun)
    }
}

pub fn add_occurrences(table: &mut FeatureTable, occurrences: &[Occurrence], index: usize) {
    let own = &occurrences[index];
    let (same, others): (Vec<&Occurrence>, Vec<&Occurrence>) = occurrences
        .iter()
        .filter(|other| other.candidate.span.segment_id != own.candidate.span.segment_id)
        .partition(|other| own.is_same_party(other));
    let (neighbors, rivals): (Vec<&Occurrence>, Vec<&Occurrence>) = others
        .iter()
        .partition(|other| other.block_index == own.block_index);
    let unite_traits = |group: &[&Occurrence]| {
        let traits = group.iter().map(|occurrence| occurrence.traits);
        traits.fold(NameTraits::default(), NameTraits::union)
    };
    for (prefix, traits) in [
        ("this", own.traits),
        ("same_name", unite_traits(&same).union(own.traits)),
        ("same_block", unite_traits(&neighbors)),
        ("other_name", unite_traits(&rivals)),
    ] {
        table.add_flags(prefix, NameTrait::VARIANTS, |name_trait| {
            traits.contains(name_trait)
        });
    }
    table.add_count("other_occurrence_count", same.len());
    table.add_flag(
        "has_longer_form",
        same.iter()
            .any(|other| other.candidate.value.key.len() > own.candidate.value.key.len()),
    );
    add_ranks(table, own, &others);
    add_side(table, own, &rivals);
}

fn add_ranks(table: &mut FeatureTable, own: &Occurrence, others: &[&Occurrence]) {
    let is_taller = |other: &&&Occurrence| other.bounds.height() > 1.1 * own.bounds.height();
    let row_index = own.candidate.span.get_row_index();
    let earlier = || {
        others
            .iter()
            .filter(|other| other.candidate.span.get_row_index() < row_index)
    };
    let count_earlier = |name_trait| {
        earlier()
            .filter(|other| other.traits.contains(name_trait))
            .count()
    };
    table.add_count("taller_name_count", others.iter().filter(is_taller).count());
    table.add_count("earlier_name_count", earlier().count());
    table.add_count(
        "earlier_proper_noun_count",
        earlier()
            .filter(|other| other.proper_noun.is_some())
            .count(),
    );
    table.add_count(
        "earlier_legal_name_count",
        count_earlier(NameTrait::HasLegalForm),
    );
    table.add_count(
        "earlier_address_count",
        count_earlier(NameTrait::HasAddressBelow),
    );
    table.add_count(
        "earlier_contact_count",
        count_earlier(NameTrait::HasContactDetails),
    );
}

/// Of two addresses side by side, says which one this is.
fn add_side(table: &mut FeatureTable, own: &Occurrence, rivals: &[&Occurrence]) {
    let beside = || {
        rivals.iter().filter(|other| {
            other.traits.contains(NameTrait::HasAddressBelow)
                && (other.bounds.top - own.bounds.top).abs()
                    < MAX_SIDE_BY_SIDE_OFFSET * own.bounds.height()
        })
    };
    table.add_flag(
        "has_address_to_left",
        beside().any(|other| other.bounds.right < own.bounds.left),
    );
    table.add_flag(
        "has_address_to_right",
        beside().any(|other| other.bounds.left > own.bounds.right),
    );
}
