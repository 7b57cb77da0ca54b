//! Features that compare the occurrences of one name with those of the other names.

use super::FeatureTable;
use super::addresses::{collect_details, is_address_line, is_postal_code, iter_lines_below};
use crate::candidates::{Candidate, Name};
use crate::layout::{Layout, collect_concepts};
use crate::parties::{Party, PartyLabel, find_party};
use crate::vocabulary::Concept::{Bank, LegalForm, Phone, Registration, Web};

/// Positions are fractions of the height of the page's text.
const FOOTER_TOP: f32 = 0.85;
const HEADER_BOTTOM: f32 = 0.08;

/// What one occurrence of a name tells about all of its occurrences.
pub struct Occurrence {
    party: Option<PartyLabel>,
    top: f32,
    height: f32,
    has_legal_form: bool,
    /// Whether an address follows on the same line, as in the sender line of a window envelope.
    starts_address_line: bool,
    has_address_below: bool,
    has_contact_details: bool,
    /// Only an issuer prints its register entry or its bank account.
    has_registration: bool,
}

impl Occurrence {
    pub fn describe(layout: &Layout, candidate: &Candidate<Name>) -> Self {
        let span = &candidate.span;
        let (bounds, area) = (
            span.get_bounds(layout),
            layout.get_page(span.get_row_index()).text_bounds,
        );
        let segment = layout.get_segment(span.segment_id);
        let following = &segment.tokens[span.token_range.end..];
        Self {
            party: find_party(layout, span),
            top: (bounds.top - area.top) / area.height(),
            height: bounds.height(),
            has_legal_form: collect_concepts(span.get_tokens(layout)).contains(LegalForm),
            starts_address_line: span.token_range.start == 0
                && following.len() > 3
                && following.iter().any(|token| is_postal_code(&token.text)),
            has_address_below: iter_lines_below(layout, segment)
                .take(4)
                .any(is_address_line),
            has_contact_details: collect_details(layout, segment).contains_any(&[Phone, Web]),
            has_registration: collect_details(layout, segment).contains_any(&[Registration, Bank]),
        }
    }
}

pub fn add_occurrences(
    table: &mut FeatureTable,
    candidates: &[Candidate<Name>],
    occurrences: &[Occurrence],
    index: usize,
) {
    let (candidate, own) = (&candidates[index], &occurrences[index]);
    let (mut same, mut others) = (Vec::new(), Vec::new());
    for (other, occurrence) in candidates.iter().zip(occurrences) {
        if other.span.segment_id == candidate.span.segment_id {
            continue;
        }
        if candidate.value.matches(&other.value) {
            &mut same
        } else {
            &mut others
        }
        .push(occurrence);
    }
    table.add_count("other_occurrence_count", same.len());
    table.add_count(
        "taller_name_count",
        others
            .iter()
            .filter(|other| other.height > 1.1 * own.height)
            .count(),
    );
    let earlier = || others.iter().filter(|other| other.top < own.top);
    table.add_count("earlier_name_count", earlier().count());
    table.add_count(
        "earlier_legal_name_count",
        earlier().filter(|other| other.has_legal_form).count(),
    );
    table.add_count(
        "earlier_address_count",
        earlier().filter(|other| other.has_address_below).count(),
    );
    same.push(own);
    for (prefix, group) in [
        ("this", [own].as_slice()),
        ("same_name", &same),
        ("other_name", &others),
    ] {
        table.add_flags(prefix, &TRAITS, |name_trait| {
            group
                .iter()
                .any(|occurrence| occurrence.has_trait(name_trait))
        });
    }
}

#[derive(Debug, Clone, Copy)]
enum Trait {
    DirectlyLabelledSeller,
    DirectlyLabelledBuyer,
    HasRegistration,
    LabelledSeller,
    LabelledBuyer,
    InHeader,
    InFooter,
    HasLegalForm,
    StartsAddressLine,
    HasAddressBelow,
    HasContactDetails,
}

const TRAITS: [Trait; 11] = [
    Trait::DirectlyLabelledSeller,
    Trait::DirectlyLabelledBuyer,
    Trait::HasRegistration,
    Trait::LabelledSeller,
    Trait::LabelledBuyer,
    Trait::InHeader,
    Trait::InFooter,
    Trait::HasLegalForm,
    Trait::StartsAddressLine,
    Trait::HasAddressBelow,
    Trait::HasContactDetails,
];

impl Occurrence {
    fn has_trait(&self, name_trait: Trait) -> bool {
        match name_trait {
            Trait::LabelledSeller => self.party.is_some_and(|label| label.party == Party::Seller),
            Trait::DirectlyLabelledSeller => self
                .party
                .is_some_and(|label| label.party == Party::Seller && label.is_direct),
            Trait::LabelledBuyer => self.party.is_some_and(|label| label.party == Party::Buyer),
            Trait::DirectlyLabelledBuyer => self
                .party
                .is_some_and(|label| label.party == Party::Buyer && label.is_direct),
            Trait::HasRegistration => self.has_registration,
            Trait::InHeader => self.top < HEADER_BOTTOM,
            Trait::InFooter => self.top > FOOTER_TOP,
            Trait::HasLegalForm => self.has_legal_form,
            Trait::StartsAddressLine => self.starts_address_line,
            Trait::HasAddressBelow => self.has_address_below,
            Trait::HasContactDetails => self.has_contact_details,
        }
    }
}
