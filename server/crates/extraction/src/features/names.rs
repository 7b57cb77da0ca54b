//! Features of vendor name candidates.

use std::collections::HashMap;

use super::FeatureTable;
use super::context::{add_context, compute_share, count_amounts};
use crate::candidates::{Candidate, Name, NameOrigin};
use crate::layout::{Layout, Segment, collect_concepts};
use crate::parties::{Party, find_party, list_domains};
use crate::vocabulary::Concept::{self, *};
use crate::vocabulary::{ConceptSet, Language, split_words};

const OWN_CONCEPTS: [Concept; 14] = [
    Heading,
    Seller,
    LegalForm,
    BusinessType,
    Street,
    Salutation,
    Invoice,
    Receipt,
    Thanks,
    Bank,
    Web,
    Registration,
    Staff,
    FunctionWord,
];
const LABEL_CONCEPTS: [Concept; 9] = [
    Thanks,
    Closing,
    Salutation,
    Staff,
    Software,
    Bank,
    Concept::Name,
    Payment,
    Description,
];
const DETAIL_CONCEPTS: [Concept; 7] = [Street, Phone, Web, TaxId, Registration, Bank, LegalForm];
const DETAIL_LINE_COUNT: usize = 6;
const MIN_MATCH_LENGTH: usize = 4;
/// Positions are fractions of the height of the page's text.
const FOOTER_TOP: f32 = 0.85;
const HEADER_BOTTOM: f32 = 0.08;

/// What one occurrence of a name tells about all of its occurrences.
struct Occurrence {
    party: Option<Party>,
    top: f32,
    height: f32,
    has_legal_form: bool,
    /// Whether an address follows on the same line, as in the sender line of a window envelope.
    starts_address_line: bool,
    has_address_below: bool,
    has_contact_details: bool,
}

impl Occurrence {
    fn describe(layout: &Layout, candidate: &Candidate<Name>) -> Self {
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
            has_contact_details: collect_details(layout, segment).contains_any(&[
                Phone,
                Web,
                Registration,
                Bank,
            ]),
        }
    }
}

pub fn describe_names(layout: &Layout, candidates: &[Candidate<Name>]) -> FeatureTable {
    let occurrences: Vec<Occurrence> = candidates
        .iter()
        .map(|candidate| Occurrence::describe(layout, candidate))
        .collect();
    let domains: Vec<String> = list_domains(layout)
        .iter()
        .map(|(_, domain)| split_words(domain.rsplit_once('.').unwrap_or_default().0).concat())
        .collect();
    let word_counts = count_words(layout);
    let first_amount_row_index = layout
        .rows
        .iter()
        .position(|row| count_amounts(row) > 0)
        .unwrap_or(layout.rows.len());
    FeatureTable::build(candidates.len(), |table, index| {
        let candidate = &candidates[index];
        add_context(table, layout, candidate);
        add_shape(table, layout, candidate);
        add_surroundings(table, layout, candidate);
        add_occurrences(table, candidates, &occurrences, index);
        table.add(
            "domain_match",
            domains
                .iter()
                .map(|domain| compute_domain_match(&candidate.value, domain))
                .fold(0.0, f32::max),
        );
        table.add_count("domain_count", domains.len());
        table.add_count(
            "mention_count",
            count_mentions(layout, candidate, &word_counts),
        );
        table.add_flag(
            "is_above_amounts",
            candidate.span.get_row_index() < first_amount_row_index,
        );
        table.add_flag("is_english", layout.language == Language::English);
    })
}

fn add_shape(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<Name>) {
    let Name { text, origin, .. } = &candidate.value;
    let tokens = candidate.span.get_tokens(layout);
    let origins = [
        NameOrigin::WholeSegment,
        NameOrigin::SegmentPart,
        NameOrigin::LegalName,
        NameOrigin::TwoLines,
    ];
    let is_label = |concepts: ConceptSet| {
        !concepts.is_empty() && !concepts.contains_any(&[LegalForm, BusinessType])
    };
    table.add_flags("origin", &origins, |other| other == *origin);
    table.add_concepts("own", &OWN_CONCEPTS, collect_concepts(tokens));
    table.add_flag(
        "ends_with_legal_form",
        tokens[tokens.len() - 1].concepts.contains(LegalForm),
    );
    table.add_flag("is_place", is_place(layout, candidate));
    table.add_count("length", text.len());
    table.add_count("token_count", tokens.len());
    table.add_count(
        "label_word_count",
        tokens
            .iter()
            .filter(|token| is_label(token.concepts))
            .count(),
    );
    table.add_count(
        "lower_case_word_count",
        tokens
            .iter()
            .filter(|token| token.text.starts_with(char::is_lowercase))
            .count(),
    );
    table.add("digit_share", compute_share(text, char::is_numeric));
    table.add("upper_case_share", compute_share(text, char::is_uppercase));
    table.add_flag(
        "has_separator",
        text.contains([',', ':', '|', '·', '•', '(']) || text.contains(" - "),
    );
    table.add_flag(
        "ends_sentence",
        tokens[tokens.len() - 1].text.ends_with(['.', '!', '?']),
    );
    table.add("ocr_confidence", candidate.span.get_confidence(layout));
}

fn add_surroundings(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<Name>) {
    let Candidate { span, labels, .. } = candidate;
    let segment = layout.get_segment(span.segment_id);
    let area = layout.get_page(span.get_row_index()).text_bounds;
    let block = &layout.blocks[segment.block_index];
    let line_index = block.partition_point(|&id| id < span.segment_id);
    let below = segment.below.map(|id| layout.get_segment(id));
    let above_concepts = if labels.above.distance < 4.0 {
        labels.above.concepts
    } else {
        ConceptSet::default()
    };
    table.add_count("row_index", span.get_row_index());
    table.add(
        "center_offset",
        (segment.bounds.center_x() - area.center_x()).abs() / area.width(),
    );
    table.add_count("block_line_index", line_index);
    table.add_count("block_line_count", block.len());
    table.add_concepts("left", &LABEL_CONCEPTS, labels.left.concepts);
    table.add_concepts("above", &LABEL_CONCEPTS, above_concepts);
    table.add_concepts("above", &[LegalForm, Street, Invoice], above_concepts);
    table.add_concepts(
        "details",
        &DETAIL_CONCEPTS,
        collect_details(layout, segment),
    );
    table.add_concepts(
        "next_line",
        &DETAIL_CONCEPTS,
        below.map(|below| below.concepts).unwrap_or_default(),
    );
    table.add_optional(
        "next_line.digit_share",
        below.map(|below| compute_share(&below.text, char::is_numeric)),
    );
    table.add_optional(
        "next_line.distance",
        below.map(|below| (below.bounds.top - segment.bounds.bottom) / segment.bounds.height()),
    );
    table.add_optional(
        "next_line.relative_height",
        below.map(|below| below.bounds.height() / segment.bounds.height()),
    );
    table.add_optional(
        "lines_to_address",
        iter_lines_below(layout, segment)
            .position(is_address_line)
            .map(|count| count as f32),
    );
}

fn add_occurrences(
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
    LabelledSeller,
    LabelledBuyer,
    InHeader,
    InFooter,
    HasLegalForm,
    StartsAddressLine,
    HasAddressBelow,
    HasContactDetails,
}

const TRAITS: [Trait; 8] = [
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
            Trait::LabelledSeller => self.party == Some(Party::Seller),
            Trait::LabelledBuyer => self.party == Some(Party::Buyer),
            Trait::InHeader => self.top < HEADER_BOTTOM,
            Trait::InFooter => self.top > FOOTER_TOP,
            Trait::HasLegalForm => self.has_legal_form,
            Trait::StartsAddressLine => self.starts_address_line,
            Trait::HasAddressBelow => self.has_address_below,
            Trait::HasContactDetails => self.has_contact_details,
        }
    }
}

fn iter_lines_below<'a>(
    layout: &'a Layout,
    segment: &'a Segment,
) -> impl Iterator<Item = &'a Segment> {
    let get_next = |upper: &&'a Segment| {
        let lower = layout.get_segment(upper.below?);
        (lower.bounds.top - upper.bounds.bottom < 2.0 * upper.bounds.height()).then_some(lower)
    };
    std::iter::successors(get_next(&segment), get_next).take(DETAIL_LINE_COUNT)
}

fn collect_details(layout: &Layout, segment: &Segment) -> ConceptSet {
    iter_lines_below(layout, segment)
        .chain([segment])
        .map(|line| line.concepts)
        .collect()
}

fn is_postal_code(text: &str) -> bool {
    (4..=6).contains(&text.bytes().filter(u8::is_ascii_digit).count())
        && text.len() <= 8
        && !text.contains(['.', '/'])
}

fn is_address_line(segment: &Segment) -> bool {
    let has_word = segment
        .tokens
        .iter()
        .any(|token| token.is_word() && token.concepts.is_empty());
    segment.concepts.contains(Street)
        || (has_word
            && segment
                .tokens
                .iter()
                .any(|token| is_postal_code(&token.text)))
}

/// Returns 1 when `domain` spells the name, 0.5 when it has the name's first word, and else 0.
fn compute_domain_match(name: &Name, domain: &str) -> f32 {
    let contains = |text: &str, part: &str| part.len() >= MIN_MATCH_LENGTH && text.contains(part);
    let first_word = name
        .text
        .split(' ')
        .next()
        .unwrap_or_default()
        .to_lowercase();
    if name.key == domain || contains(&name.key, domain) || contains(domain, &name.key) {
        1.0
    } else if contains(domain, &first_word) {
        0.5
    } else {
        0.0
    }
}

fn count_words(layout: &Layout) -> HashMap<String, usize> {
    let mut word_counts = HashMap::new();
    for word in layout
        .iter_tokens()
        .filter(|token| token.is_word())
        .flat_map(|token| split_words(&token.text))
    {
        *word_counts.entry(word).or_default() += 1;
    }
    word_counts
}

/// Returns how often the document has the first distinctive word of the name.
fn count_mentions(
    layout: &Layout,
    candidate: &Candidate<Name>,
    word_counts: &HashMap<String, usize>,
) -> usize {
    let tokens = candidate
        .span
        .get_tokens(layout)
        .iter()
        .filter(|token| token.concepts.is_empty());
    let word = tokens
        .flat_map(|token| split_words(&token.text))
        .find(|word| word.len() > 2);
    word.and_then(|word| word_counts.get(&word).copied())
        .unwrap_or_default()
}

/// Whether the candidate is a part of an address line, such as its street or its city.
fn is_place(layout: &Layout, candidate: &Candidate<Name>) -> bool {
    let segment = layout.get_segment(candidate.span.segment_id);
    let preceding = &segment.tokens[..candidate.span.token_range.start];
    let following = segment.tokens.get(candidate.span.token_range.end);
    let follows_number = preceding
        .iter()
        .any(|token| token.concepts.contains(Street) || token.text.starts_with(char::is_numeric));
    is_address_line(segment)
        && (follows_number
            || following.is_none_or(|token| token.text.starts_with(char::is_numeric)))
}
