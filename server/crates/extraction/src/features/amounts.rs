//! Features of subtotal, tax and total candidates.

use super::FeatureTable;
use super::arithmetic::Arithmetic;
use super::context::add_context;
use super::document_kind::DocumentKind;
use crate::candidates::{Amount, AmountRole, Candidate};
use crate::layout::Layout;
use crate::vocabulary::Concept::{self, *};
use crate::vocabulary::ConceptSet;

const LABEL_CONCEPTS: [Concept; 21] = [
    Account,
    Previous,
    Total,
    GrandTotal,
    Balance,
    Net,
    Concept::Amount,
    Tax,
    Including,
    Contained,
    Excluding,
    Rounding,
    Payment,
    PaymentMethod,
    Discount,
    Description,
    Invoice,
    Rate,
    Terms,
    TaxId,
    FunctionWord,
];
const COLUMN_CONCEPTS: [Concept; 10] = [
    Total,
    Net,
    Gross,
    Concept::Amount,
    Tax,
    TaxBase,
    Rate,
    UnitPrice,
    Quantity,
    Discount,
];
const NEARBY_CONCEPTS: [Concept; 5] = [Savings, Summary, Tax, Description, Terms];
const SUMMARY_ROLES: [AmountRole; 9] = [
    AmountRole::Unrelated,
    AmountRole::Payment,
    AmountRole::Rounding,
    AmountRole::Tax,
    AmountRole::Net,
    AmountRole::Subtotal,
    AmountRole::Total,
    AmountRole::GrossTotal,
    AmountRole::AmountDue,
];
const NEARBY_ROW_COUNT: usize = 3;

pub fn describe_amounts(layout: &Layout, candidates: &[Candidate<Amount>]) -> FeatureTable {
    let printed =
        &candidates[..candidates.partition_point(|candidate| candidate.value.is_printed())];
    let arithmetic = Arithmetic::analyze(layout, candidates, printed.len());
    let document = DocumentKind::describe(layout);
    FeatureTable::build(candidates.len(), |table, index| {
        document.add_features(table);
        let candidate = &candidates[index];
        add_context(table, layout, candidate);
        add_labels(table, layout, candidate);
        add_notation(table, &candidate.value);
        add_other_amounts(
            table,
            printed,
            candidate,
            candidate
                .value
                .part_indices
                .first()
                .copied()
                .unwrap_or(index),
        );
        add_parts(table, printed, &candidate.value);
        arithmetic.add_features(table, index);
    })
}

fn add_labels(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<Amount>) {
    let Candidate {
        value,
        span,
        labels,
    } = candidate;
    let row_index = span.get_row_index();
    let rows_above = &layout.rows[row_index.saturating_sub(NEARBY_ROW_COUNT)..row_index];
    let nearby_concepts: ConceptSet = rows_above.iter().map(|row| row.concepts).collect();
    table.add_flags("role", &AmountRole::KNOWN, |role| value.role == role);
    table.add_count("left_label.role", labels.left.role as usize);
    table.add_count("above_label.role", labels.above.role as usize);
    table.add_concepts("label", &LABEL_CONCEPTS, labels.get_primary().concepts);
    table.add_concepts("column", &COLUMN_CONCEPTS, labels.above.concepts);
    table.add_concepts("suffix", &[Tax, Net, Gross, Due], labels.suffix_concepts);
    table.add_concepts("row", &[Total, Tax], layout.rows[row_index].concepts);
    table.add_concepts("rows_above", &NEARBY_CONCEPTS, nearby_concepts);
    table.add_flag(
        "row_has_percentage",
        layout.rows[row_index]
            .iter_tokens()
            .any(|token| token.get_percentage().is_some()),
    );
}

fn add_notation(table: &mut FeatureTable, amount: &Amount) {
    table.add_flag("is_zero", amount.cents == 0);
    table.add_flag("is_negative", amount.is_negative());
    table.add_flag("has_currency", amount.number.currency.is_some());
    table.add_flag("is_multiple_of_five_units", amount.cents % 500 == 0);
    table.add_flag("is_multiple_of_five_cents", amount.cents % 5 == 0);
    table.add_count("decimal_places", amount.number.value.scale() as usize);
}

/// Relates the candidate at `index` of `printed` to the amounts before and after it.
fn add_other_amounts(
    table: &mut FeatureTable,
    printed: &[Candidate<Amount>],
    candidate: &Candidate<Amount>,
    index: usize,
) {
    let Amount { cents, role, .. } = candidate.value;
    let (before, after) = (&printed[..index], &printed[index + 1..]);
    let is_equal = |other: &&Candidate<Amount>| other.value.cents == cents;
    let is_different =
        |other: &&Candidate<Amount>| other.value.cents != cents && other.value.cents != 0;
    table.add_count(
        "earlier_occurrence_count",
        before.iter().filter(is_equal).count(),
    );
    table.add_count(
        "later_occurrence_count",
        after.iter().filter(is_equal).count(),
    );
    table.add_count("following_amount_count", after.len());
    table.add_flags("same_value", &SUMMARY_ROLES, |role| {
        printed
            .iter()
            .filter(is_equal)
            .any(|other| other.value.role == role)
    });
    table.add_flags("other_value_before", &SUMMARY_ROLES, |role| {
        before
            .iter()
            .filter(is_different)
            .any(|other| other.value.role == role)
    });
    table.add_flags("other_value_after", &SUMMARY_ROLES, |role| {
        after
            .iter()
            .filter(is_different)
            .any(|other| other.value.role == role)
    });
    let currency = candidate.value.number.currency;
    let other_currencies = printed.iter().filter(|other| {
        currency
            .zip(other.value.number.currency)
            .is_some_and(|(own, other)| !own.contains(&other[0]) && !other.contains(&own[0]))
    });
    table.add(
        "other_currency_share",
        other_currencies.count() as f32 / printed.len() as f32,
    );
    table.add_count(
        "same_role_count",
        printed
            .iter()
            .filter(|other| other.value.role == role)
            .count(),
    );

    let compute_ratio = |other: Option<i64>| other.map(|other| cents as f32 / other as f32);
    let totals = || {
        printed
            .iter()
            .filter(|other| other.value.role.is_total())
            .map(|other| other.value.cents)
    };
    let monetary = || {
        printed
            .iter()
            .filter(|other| other.value.number.is_monetary())
            .map(|other| other.value.cents)
    };
    table.add_optional("ratio_to_largest", compute_ratio(monetary().max()));
    table.add_optional("ratio_to_largest_total", compute_ratio(totals().max()));
    table.add_optional(
        "ratio_to_last_total",
        compute_ratio(totals().rfind(|&total| total != 0)),
    );
    table.add_count(
        "larger_amount_count",
        monetary().filter(|&other| other > cents).count(),
    );

    let get_role =
        |other: Option<&Candidate<Amount>>| other.map(|other| other.value.role as usize as f32);
    table.add_optional("previous.role", get_role(before.last()));
    table.add_optional("next.role", get_role(after.first()));
    table.add_optional("second_next.role", get_role(after.get(1)));
    table.add_optional(
        "ratio_to_previous",
        compute_ratio(before.last().map(|other| other.value.cents)),
    );
    table.add_optional(
        "ratio_to_next",
        compute_ratio(after.first().map(|other| other.value.cents)),
    );
}

fn add_parts(table: &mut FeatureTable, printed: &[Candidate<Amount>], amount: &Amount) {
    let parts = || amount.part_indices.iter().map(|&index| &printed[index]);
    let tax_row_count = (printed.iter())
        .filter(|other| {
            other.labels.left.role == AmountRole::Tax
                && other.labels.left.skipped_count == 0
                && other.value.cents != 0
        })
        .count();
    table.add_count("part_count", amount.part_indices.len());
    table.add(
        "tax_row_share",
        amount.part_indices.len().max(1) as f32 / tax_row_count as f32,
    );
    table.add_flag(
        "omits_repeated_row",
        amount.part_indices.first().is_some_and(|&first| {
            let is_copy = |other: &&Candidate<Amount>| {
                other.labels.left.text == printed[first].labels.left.text
            };
            let is_part = |other: &&Candidate<Amount>| parts().any(|part| part.span == other.span);
            printed.iter().filter(is_copy).any(|other| !is_part(&other))
        }),
    );
    table.add_flag(
        "has_withholding_part",
        parts().any(|part| part.value.role == AmountRole::Withholding),
    );
    table.add_flag(
        "has_total_part",
        parts().any(|part| part.labels.left.concepts.contains(Total)),
    );
    table.add_flag(
        "has_part_without_tax_label",
        parts().any(|part| !matches!(part.value.role, AmountRole::Tax | AmountRole::Withholding)),
    );
}
