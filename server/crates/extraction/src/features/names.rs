//! Features of vendor name candidates.

use strum::VariantArray;

use super::FeatureTable;
use super::addresses::{collect_details, is_address_line, iter_lines_below};
use super::context::{add_context, compute_share, count_amounts};
use super::mentions::Mentions;
use super::occurrences::{Occurrence, add_occurrences};
use crate::candidates::{Candidate, Name, NameOrigin};
use crate::layout::{Layout, collect_concepts};
use crate::vocabulary::Concept::{self, *};
use crate::vocabulary::{ConceptSet, Language, is_common_word, split_words};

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

pub fn describe_names(layout: &Layout, candidates: &[Candidate<Name>]) -> FeatureTable {
    let mentions = Mentions::collect(layout);
    let occurrences: Vec<Occurrence> = candidates
        .iter()
        .map(|candidate| Occurrence::describe(layout, candidate, &mentions))
        .collect();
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
        add_occurrences(table, &occurrences, index);
        add_words(table, &candidate.value, &mentions);
        table.add_flag(
            "is_above_amounts",
            candidate.span.get_row_index() < first_amount_row_index,
        );
        table.add_flag("is_english", layout.language == Language::English);
    })
}

fn add_words(table: &mut FeatureTable, name: &Name, mentions: &Mentions) {
    let words = split_words(&name.text);
    let rare_word_count = words.iter().filter(|word| !is_common_word(word)).count();
    table.add_count("rare_word_count", rare_word_count);
    table.add(
        "rare_word_share",
        rare_word_count as f32 / words.len() as f32,
    );
    table.add("domain_match", mentions.rate_domain_match(name));
    table.add_count("domain_count", mentions.count_addresses());
    table.add_count("mention_count", mentions.count_name(name));
    table.add_count("proper_noun_count", mentions.count_proper_noun(name));
}

fn add_shape(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<Name>) {
    let Name { text, origin, .. } = &candidate.value;
    let tokens = candidate.span.get_tokens(layout);
    let is_label = |concepts: ConceptSet| {
        !concepts.is_empty() && !concepts.contains_any(&[LegalForm, BusinessType])
    };
    table.add_flags("origin", NameOrigin::VARIANTS, |other| other == *origin);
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
    table.add_concepts(
        "row",
        &[Bank, Staff, Software, Description],
        layout.rows[span.get_row_index()].concepts,
    );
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
