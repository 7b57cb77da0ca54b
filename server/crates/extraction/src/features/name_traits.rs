//! What the text around one occurrence of a name says about its party.

use strum::VariantArray;

use super::addresses::{collect_details, is_address_line, is_postal_code, iter_lines_below};
use super::mentions::Mentions;
use crate::candidates::{Candidate, Name};
use crate::layout::{Layout, Segment, collect_concepts};
use crate::parties::{Party, find_party};
use crate::vocabulary::Concept::*;
use crate::vocabulary::ConceptSet;

const MAX_ADDRESS_DISTANCE: usize = 4;
/// A signature can stand between a closing and the name.
const MAX_CLOSING_DISTANCE: usize = 2;

#[derive(Debug, Clone, Copy, VariantArray)]
pub enum NameTrait {
    LabelledSeller,
    LabelledBuyer,
    DirectlyLabelledSeller,
    DirectlyLabelledBuyer,
    InHeader,
    InFooter,
    IsLarge,
    HasLegalForm,
    /// An address follows on the same line, as in the sender line of a window envelope.
    StartsAddressLine,
    HasAddressBelow,
    /// An address and nothing else follows, as for a recipient.
    HasPlainAddress,
    HasContactDetails,
    HasTaxId,
    /// Only an issuer prints its register entry or its bank account.
    HasRegistration,
    /// Follows "Kind regards" or "Thank you for choosing".
    FollowsClosing,
    /// "Dear", "Mrs" or "Attn" is on its line or on an adjacent one.
    IsAddressed,
    MatchesDomain,
    MatchesInitials,
}

/// One bit for each `NameTrait`.
#[derive(Debug, Clone, Copy, Default)]
pub struct NameTraits(u32);

impl NameTraits {
    pub fn contains(self, name_trait: NameTrait) -> bool {
        self.0 & 1 << name_trait as u32 != 0
    }

    pub fn union(self, other: Self) -> Self {
        Self(self.0 | other.0)
    }

    pub fn find(layout: &Layout, candidate: &Candidate<Name>, mentions: &Mentions) -> Self {
        let span = &candidate.span;
        let (bounds, page) = (
            span.get_bounds(layout),
            layout.get_page(span.get_row_index()),
        );
        let segment = layout.get_segment(span.segment_id);
        let preceding = collect_concepts(&segment.tokens[..span.token_range.start]);
        let following = &segment.tokens[span.token_range.end..];
        let details = collect_details(layout, segment);
        let label = find_party(layout, span);
        let is_labelled = |party| label.is_some_and(|label| label.party == party);
        let is_direct = label.is_some_and(|label| label.is_direct);
        let has_address = iter_lines_below(layout, segment)
            .take(MAX_ADDRESS_DISTANCE)
            .any(is_address_line);
        let has_trait = |name_trait: &&NameTrait| match name_trait {
            NameTrait::LabelledSeller => is_labelled(Party::Seller),
            NameTrait::LabelledBuyer => is_labelled(Party::Buyer),
            NameTrait::DirectlyLabelledSeller => is_labelled(Party::Seller) && is_direct,
            NameTrait::DirectlyLabelledBuyer => is_labelled(Party::Buyer) && is_direct,
            NameTrait::InHeader => page.is_in_header(&bounds),
            NameTrait::InFooter => page.is_in_footer(&bounds),
            NameTrait::IsLarge => page.is_large(&bounds),
            NameTrait::HasLegalForm => {
                collect_concepts(span.get_tokens(layout)).contains(LegalForm)
            }
            NameTrait::StartsAddressLine => {
                span.token_range.start == 0
                    && following.len() > 3
                    && following.iter().any(|token| is_postal_code(&token.text))
            }
            NameTrait::HasAddressBelow => has_address,
            NameTrait::HasPlainAddress => {
                has_address && !details.contains_any(&[Phone, Web, Registration, Bank])
            }
            NameTrait::HasContactDetails => details.contains_any(&[Phone, Web]),
            NameTrait::HasTaxId => details.contains(TaxId),
            NameTrait::HasRegistration => details.contains_any(&[Registration, Bank]),
            NameTrait::FollowsClosing => {
                preceding.contains_any(&[Closing, Thanks]) || is_below_closing(layout, segment)
            }
            NameTrait::IsAddressed => {
                collect_adjacent_concepts(layout, segment).contains_any(&[Salutation, Attention])
            }
            NameTrait::MatchesDomain => mentions.rate_domain_match(&candidate.value) > 0.0,
            NameTrait::MatchesInitials => mentions.has_initials(&candidate.value),
        };
        let present = NameTrait::VARIANTS.iter().filter(has_trait);
        Self(present.map(|&name_trait| 1 << name_trait as u32).sum())
    }
}

fn is_below_closing(layout: &Layout, segment: &Segment) -> bool {
    let get_above = |lower: &&Segment| Some(layout.get_segment(lower.above?));
    std::iter::successors(get_above(&segment), get_above)
        .take(MAX_CLOSING_DISTANCE)
        .any(|line| {
            line.concepts.contains(Closing)
                || (line.concepts.contains(Thanks) && line.text.ends_with(','))
        })
}

/// Returns the concepts of `segment` and of its neighbors in its block.
fn collect_adjacent_concepts(layout: &Layout, segment: &Segment) -> ConceptSet {
    [segment.above, segment.below]
        .into_iter()
        .flatten()
        .map(|id| layout.get_segment(id))
        .filter(|line| line.block_index == segment.block_index)
        .chain([segment])
        .map(|line| line.concepts)
        .collect()
}
