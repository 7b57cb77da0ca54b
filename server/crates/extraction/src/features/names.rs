//! Features of vendor name candidates.

use std::collections::HashMap;

use super::FeatureTable;
use super::addresses::{collect_details, is_address_line, iter_lines_below};
use super::context::{add_context, compute_share, count_amounts};
use super::occurrences::{Occurrence, add_occurrences};
use crate::candidates::{Candidate, Name, NameOrigin};
use crate::layout::{Layout, collect_concepts};
use crate::parties::list_domains;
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
const MIN_MATCH_LENGTH: usize = 4;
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
