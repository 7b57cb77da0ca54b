//! Features of invoice date and due date candidates.

use chrono::NaiveDate;

use super::FeatureTable;
use super::context::add_context;
use crate::candidates::Candidate;
use crate::date_order::list_payment_terms;
use crate::layout::{Layout, collect_concepts};
use crate::titles::has_credit_note_title;
use crate::values::{DateOrder, PrintedDate};
use crate::vocabulary::Concept::{self, *};
use crate::vocabulary::ConceptSet;

const LABEL_CONCEPTS: [Concept; 25] = [
    PaymentRequest,
    DirectDebit,
    Deadline,
    Reference,
    Invoice,
    Receipt,
    CreditNote,
    Document,
    OtherDocument,
    Date,
    Issue,
    Due,
    AmountDue,
    Order,
    Delivery,
    Period,
    Previous,
    Terms,
    Days,
    Payment,
    PaymentMethod,
    Time,
    Number,
    Discount,
    FunctionWord,
];
/// The concepts of the words between a date and the next one.
const CLAUSE_CONCEPTS: [Concept; 5] = [Discount, Net, Due, PaymentRequest, DirectDebit];
const NEAREST_CONCEPTS: [Concept; 7] = [
    Deadline,
    PaymentRequest,
    Date,
    Due,
    Invoice,
    Period,
    Addressee,
];
const ROW_CONCEPTS: [Concept; 9] = [
    PaymentRequest,
    DirectDebit,
    Invoice,
    Due,
    Terms,
    Order,
    Period,
    Payment,
    Delivery,
];

/// What the label of a date says that it is.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum DateRole {
    Unlabelled,
    Other,
    Due,
    Plain,
    Issue,
}

const DATE_ROLES: [DateRole; 5] = [
    DateRole::Unlabelled,
    DateRole::Other,
    DateRole::Due,
    DateRole::Plain,
    DateRole::Issue,
];

fn classify_date(concepts: ConceptSet) -> DateRole {
    let requests_payment = concepts.contains_any(&[PaymentRequest, Payment, PaymentMethod])
        && concepts.contains(Deadline);
    if requests_payment || concepts.contains_any(&[Due, AmountDue, Terms, DirectDebit]) {
        DateRole::Due
    } else if concepts.contains_any(&[Period, Previous]) {
        DateRole::Other
    } else if concepts.contains_any(&[Invoice, Receipt, CreditNote, Document, Issue]) {
        DateRole::Issue
    } else if concepts.contains_any(&[Order, Delivery, Payment, OtherDocument]) {
        DateRole::Other
    } else if concepts.contains(Date) {
        DateRole::Plain
    } else {
        DateRole::Unlabelled
    }
}

pub fn describe_dates(
    layout: &Layout,
    candidates: &[Candidate<PrintedDate>],
    order: DateOrder,
) -> FeatureTable {
    let dates: Vec<(NaiveDate, DateRole)> = candidates
        .iter()
        .map(|candidate| {
            (
                candidate.value.resolve(order),
                classify_date(candidate.labels.get_primary().concepts),
            )
        })
        .collect();
    let terms = list_payment_terms(layout);
    let is_credit_note = has_credit_note_title(layout);
    FeatureTable::build(candidates.len(), |table, index| {
        add_context(table, layout, &candidates[index]);
        add_labels(table, layout, &candidates[index]);
        add_other_dates(table, &dates, index, &terms);
        table.add_flag("is_credit_note", is_credit_note);
    })
}

fn add_labels(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<PrintedDate>) {
    let Candidate {
        value,
        span,
        labels,
    } = candidate;
    let row = &layout.rows[span.get_row_index()];
    let tokens = &layout.get_segment(span.segment_id).tokens;
    let is_date = |offset: isize| {
        let token = span
            .token_range
            .start
            .checked_add_signed(offset)
            .and_then(|index| tokens.get(index));
        token.is_some_and(|token| token.get_date().is_some())
    };
    let is_time = |text: &str| {
        matches!(
            text.as_bytes(),
            [b'0'..=b'9', b':', b'0'..=b'9', ..] | [_, b'0'..=b'9', b':', b'0'..=b'9', ..]
        )
    };
    table.add_concepts("label", &LABEL_CONCEPTS, labels.get_primary().concepts);
    table.add_concepts(
        "nearest",
        &NEAREST_CONCEPTS,
        labels.get_primary().nearest_concepts,
    );
    let following = tokens[span.token_range.end..].iter();
    let clause = following.take_while(|token| token.get_date().is_none() && token.text != ".");
    table.add_concepts(
        "next_line",
        &[PaymentRequest, DirectDebit],
        collect_next_line_concepts(layout, candidate),
    );
    table.add_concepts("clause", &CLAUSE_CONCEPTS, collect_concepts(clause));
    table.add_concepts("row", &ROW_CONCEPTS, row.concepts);
    table.add_concepts("above", &ROW_CONCEPTS, labels.above.concepts);
    table.add_count(
        "left_label.role",
        classify_date(labels.left.concepts) as usize,
    );
    table.add_count(
        "above_label.role",
        classify_date(labels.above.concepts) as usize,
    );
    table.add_flag(
        "left_label.ends_with_comma",
        labels.left.text.ends_with(','),
    );
    table.add_flag("starts_range", is_date(1) || is_date(2));
    table.add_flag("ends_range", is_date(-1) || is_date(-2));
    table.add_flag(
        "row_has_time",
        row.iter_tokens().any(|token| is_time(&token.text)),
    );
    table.add_flag(
        "is_within_word",
        tokens
            .get(span.token_range.end)
            .is_some_and(|next| next.is_attached && next.text.len() > 2),
    );
    table.add_flag(
        "row_has_invoice_number",
        row.concepts.contains(Invoice) && row.concepts.contains(Number),
    );
    table.add_flag("has_month_name", value.has_month_name);
    table.add_count("row_index", span.get_row_index());
}

/// A sentence can name the date first and the debit on its next line.
fn collect_next_line_concepts(layout: &Layout, candidate: &Candidate<PrintedDate>) -> ConceptSet {
    let below = layout.get_segment(candidate.span.segment_id).below;
    below
        .map(|id| layout.get_segment(id))
        .filter(|line| line.text.starts_with(char::is_lowercase))
        .map(|line| line.concepts)
        .unwrap_or_default()
}

fn add_other_dates(
    table: &mut FeatureTable,
    dates: &[(NaiveDate, DateRole)],
    index: usize,
    terms: &[i64],
) {
    let (date, own_role) = dates[index];
    let day_differences = || dates.iter().map(|&(other, _)| (date - other).num_days());
    let find_difference = |role| {
        dates
            .iter()
            .find(|other| other.1 == role)
            .map(|other| (date - other.0).num_days() as f32)
    };
    table.add_count("role", own_role as usize);
    table.add_count("index", index);
    table.add_count(
        "occurrence_count",
        day_differences().filter(|&days| days == 0).count(),
    );
    table.add_count(
        "earlier_date_count",
        day_differences().filter(|&days| days > 0).count(),
    );
    table.add_count(
        "later_date_count",
        day_differences().filter(|&days| days < 0).count(),
    );
    table.add_flag(
        "starts_payment_term",
        day_differences().any(|days| terms.contains(&-days)),
    );
    table.add_flag(
        "ends_payment_term",
        day_differences().any(|days| terms.contains(&days)),
    );
    table.add_optional(
        "days_after_first",
        day_differences().next().map(|days| days as f32),
    );
    table.add_optional(
        "days_after_issue",
        find_difference(DateRole::Issue).or(find_difference(DateRole::Plain)),
    );
    table.add_optional("days_after_due", find_difference(DateRole::Due));
    table.add_flags("same_value", &DATE_ROLES, |role| {
        dates.contains(&(date, role))
    });
    table.add_flags("other_value", &DATE_ROLES, |role| {
        dates.iter().any(|other| other.0 != date && other.1 == role)
    });
}
