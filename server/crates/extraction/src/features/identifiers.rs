//! Features of invoice number candidates.

use super::FeatureTable;
use super::context::{add_context, compute_share};
use crate::candidates::{Candidate, Label, Span};
use crate::layout::{Layout, Segment};
use crate::titles::has_credit_note_title;
use crate::vocabulary::Concept::{self, *};
use crate::vocabulary::find_concepts;

const LABEL_CONCEPTS: [Concept; 25] = [
    Heading,
    Terms,
    Invoice,
    Receipt,
    CreditNote,
    Document,
    OtherDocument,
    Number,
    Date,
    Order,
    Customer,
    Account,
    Reference,
    Delivery,
    Previous,
    Page,
    Payment,
    Phone,
    TaxId,
    Registration,
    Bank,
    Street,
    Staff,
    ItemCode,
    FunctionWord,
];
/// The joined groups of an identifier precede its single groups by at most this many candidates.
const MAX_PART_COUNT: usize = 7;
const MAX_STREET_DISTANCE: usize = 2;
const TITLE_CONCEPTS: [Concept; 3] = [Invoice, Receipt, CreditNote];
const OTHER_OWNER_CONCEPTS: [Concept; 16] = [
    Order,
    Customer,
    Account,
    Delivery,
    Previous,
    Page,
    Phone,
    TaxId,
    Registration,
    Bank,
    Street,
    Staff,
    ItemCode,
    BillTo,
    Period,
    Total,
];

/// Ranks how surely `label` names the document's own number, from 0 to 6.
fn rank_label(label: &Label, is_credit_note: bool) -> usize {
    let has = |concept| label.concepts.contains(concept);
    if label.concepts.contains_any(&OTHER_OWNER_CONCEPTS) {
        0
    } else if is_credit_note && has(Invoice) && !has(CreditNote) {
        // The number of the invoice that is credited.
        2
    } else if has(Invoice) || has(CreditNote) {
        if has(Number) { 6 } else { 5 }
    } else if has(Receipt) || has(Document) {
        4
    } else if has(Reference) {
        2
    } else if has(Number) {
        3
    } else {
        1
    }
}

pub fn describe_identifiers(layout: &Layout, candidates: &[Candidate<String>]) -> FeatureTable {
    let is_credit_note = has_credit_note_title(layout);
    let ranks: Vec<usize> = candidates
        .iter()
        .map(|candidate| rank_label(candidate.labels.get_primary(), is_credit_note))
        .collect();
    FeatureTable::build(candidates.len(), |table, index| {
        let candidate = &candidates[index];
        add_context(table, layout, candidate);
        add_labels(table, layout, candidate);
        add_shape(table, layout, candidate);
        let select_ranks = |is_same: bool| {
            let others = candidates.iter().zip(&ranks);
            others
                .filter(move |(other, _)| (other.value == candidate.value) == is_same)
                .map(|(_, &rank)| rank)
        };
        table.add_count("label_rank", ranks[index]);
        table.add_count(
            "left_label.rank",
            rank_label(&candidate.labels.left, is_credit_note),
        );
        table.add_count(
            "above_label.rank",
            rank_label(&candidate.labels.above, is_credit_note),
        );
        table.add_flag("is_credit_note", is_credit_note);
        table.add_flag(
            "is_part_of_longer",
            candidates[index.saturating_sub(MAX_PART_COUNT)..index]
                .iter()
                .any(|other| contains_span(&other.span, &candidate.span)),
        );
        table.add_count("occurrence_count", select_ranks(true).count());
        table.add_count(
            "same_value.best_label_rank",
            select_ranks(true).max().unwrap_or_default(),
        );
        table.add_count(
            "other_value.best_label_rank",
            select_ranks(false).max().unwrap_or_default(),
        );
        table.add_count(
            "earlier_same_rank_count",
            ranks[..index]
                .iter()
                .filter(|&&rank| rank == ranks[index])
                .count(),
        );
    })
}

fn add_labels(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<String>) {
    let Candidate { span, labels, .. } = candidate;
    let row_index = span.get_row_index();
    let row = &layout.rows[row_index];
    let title_distance = layout.rows[..=row_index]
        .iter()
        .rev()
        .take(8)
        .position(|row| row.concepts.contains_any(&TITLE_CONCEPTS));
    let preceding = layout.get_segment(span.segment_id).tokens[..span.token_range.start].last();
    table.add_concepts("label", &LABEL_CONCEPTS, labels.get_primary().concepts);
    table.add_concepts(
        "nearest",
        &[Number, Invoice, Date],
        labels.get_primary().nearest_concepts,
    );
    table.add_concepts(
        "suffix",
        &[Date, Street, Days, FunctionWord],
        labels.suffix_concepts,
    );

    table.add_optional(
        "rows_below_title",
        title_distance.map(|distance| distance as f32),
    );
    table.add_flag(
        "row_has_date",
        row.iter_tokens().any(|token| token.get_date().is_some()),
    );
    table.add_flag(
        "follows_label_word",
        preceding.is_some_and(|token| !token.concepts.is_empty()),
    );
    table.add_flag(
        "follows_digits",
        preceding.is_some_and(|token| token.text.contains(char::is_numeric)),
    );
    table.add_count("row_index", row_index);
}

fn add_shape(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<String>) {
    let text = &candidate.value;
    let following = layout
        .get_segment(candidate.span.segment_id)
        .tokens
        .get(candidate.span.token_range.end);
    table.add_count("length", text.len());
    table.add_count("space_count", text.matches(' ').count());
    table.add_count("separator_count", text.matches(['-', '/', '_']).count());
    table.add("digit_share", compute_share(text, char::is_numeric));
    table.add("lower_case_share", compute_share(text, char::is_lowercase));
    table.add_flag("has_decimal_mark", text.contains(['.', ',']));
    table.add_flag("starts_with_zero", text.starts_with('0'));
    table.add_flag("starts_with_letter", text.starts_with(char::is_alphabetic));
    table.add_flag("is_year", text.len() == 4 && text.starts_with("20"));
    table.add_flag("is_in_address", is_in_address(layout, candidate));
    table.add_flag("has_phone_shape", has_phone_shape(text));
    table.add_flag("has_year", text.contains("201") || text.contains("202"));
    table.add_flag(
        "has_title_prefix",
        find_concepts(text).contains_any(&TITLE_CONCEPTS),
    );
    table.add_flag(
        "precedes_digits",
        following.is_some_and(|token| {
            token.get_date().is_none() && token.text.contains(char::is_numeric)
        }),
    );
}

/// Whether the candidate has no label and is on the line of a street or just below it.
fn is_in_address(layout: &Layout, candidate: &Candidate<String>) -> bool {
    let segment = layout.get_segment(candidate.span.segment_id);
    let get_above = |lower: &&Segment| Some(layout.get_segment(lower.above?));
    let mut lines = std::iter::successors(Some(segment), get_above).take(MAX_STREET_DISTANCE + 1);
    !segment.concepts.contains_any(&[Number, Invoice, Receipt])
        && lines
            .any(|line| line.block_index == segment.block_index && line.concepts.contains(Street))
}

/// Whether `text` is a North American telephone number, such as `800-555-0164`.
fn has_phone_shape(text: &str) -> bool {
    let groups = text.split(['-', '.', ' ']).map(str::len);
    !text.contains(char::is_alphabetic) && groups.collect::<Vec<_>>().ends_with(&[3, 3, 4])
}

fn contains_span(outer: &Span, inner: &Span) -> bool {
    outer.segment_id == inner.segment_id
        && outer.token_range.start <= inner.token_range.start
        && inner.token_range.end <= outer.token_range.end
}
