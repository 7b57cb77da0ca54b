//! Chooses subtotal, tax and total together, preferring the printed values that add up.

use super::adjustments::{AdjustmentRows, Explanation};
use super::ranking::{Choice, Ranking};
use super::rival_totals::is_rival_total;
use crate::candidates::{Amount, AmountRole, Candidate, Cents, TOLERANCE, to_cents};
use crate::scoring::ScoredField;
use crate::table::Table;

use crate::Analysis;

const MAX_CHOICE_COUNT: usize = 4;
/// Keeps "absent" available to strong arithmetic evidence.
const MIN_ABSENT_PROBABILITY: f32 = 0.002;
const MIN_TOTAL_PROBABILITY: f32 = 0.05;

/// Each weight is the factor by which one observation multiplies a hypothesis's probability.
const TAXED_BALANCE_WEIGHT: f32 = 10.0;
const UNTAXED_BALANCE_WEIGHT: f32 = 2.0;
const IMBALANCE_WEIGHT: f32 = 0.2;
const ADJUSTMENT_WEIGHT: f32 = 0.8;
const INEXACT_WEIGHT: f32 = 0.4;
const ITEM_SUM_WEIGHT: f32 = 3.0;
const EXCESS_TAX_WEIGHT: f32 = 0.01;
const RIVAL_TOTAL_WEIGHT: f32 = 0.05;

/// The rankings after arithmetic. Their best choices belong to one hypothesis.
pub struct Summary {
    pub subtotal: Ranking,
    pub tax: Ranking,
    pub total: Ranking,
    /// The model's probability for its best total, before arithmetic.
    pub total_probability: f32,
}

/// The magnitudes of one choice of subtotal, tax and total. An absent tax is 0.
#[derive(Debug, Clone, Copy)]
pub struct Sums {
    pub subtotal: Option<Cents>,
    pub tax: Cents,
    pub total: Cents,
}

struct Hypothesis {
    /// Subtotal, tax and total.
    indices: [Option<usize>; 3],
    weight: f32,
}

pub fn decode_summary(
    analysis: &Analysis,
    table: &Table,
    score: impl Fn(ScoredField) -> Vec<f32>,
) -> Summary {
    let amounts = &analysis.candidates.amounts;
    let [subtotals, taxes, totals] = [ScoredField::Subtotal, ScoredField::Tax, ScoredField::Total]
        .map(|field| list_choices(amounts, field, &score(field)));
    let item_sums: Vec<(Cents, f32)> = table
        .list_sums()
        .into_iter()
        .map(|(sum, probability)| (to_cents(sum).abs(), probability))
        .collect();
    let get_cents = |index: Option<usize>| index.map(|index| amounts[index].value.cents);

    let mut hypotheses = Vec::new();
    for total in &totals {
        let is_rival = total
            .index
            .is_some_and(|index| is_rival_total(amounts, index));
        let total_weight = if is_rival { RIVAL_TOTAL_WEIGHT } else { 1.0 };
        for subtotal in &subtotals {
            let rows = total
                .index
                .map(|index| collect_adjustment_rows(amounts, table, subtotal.index, index));
            for tax in &taxes {
                let evidence =
                    rows.as_ref()
                        .zip(get_cents(total.index))
                        .map_or(1.0, |(rows, total)| {
                            let sums = Sums {
                                subtotal: get_cents(subtotal.index),
                                tax: get_cents(tax.index).unwrap_or_default(),
                                total,
                            };
                            weigh_arithmetic(sums, rows, &item_sums)
                        });
                let weight = total_weight
                    * evidence
                    * subtotal.probability
                    * tax.probability
                    * total.probability;
                hypotheses.push(Hypothesis {
                    indices: [subtotal.index, tax.index, total.index],
                    weight,
                });
            }
        }
    }
    let [subtotal, tax, total] = marginalize(amounts, &hypotheses);
    let total_probability = totals
        .iter()
        .find(|choice| choice.index.is_some())
        .map_or(0.0, |choice| choice.probability);
    let mut summary = Summary {
        subtotal,
        tax,
        total,
        total_probability,
    };
    if let Some(index) = find_printed_item_sum(amounts, table, &summary) {
        summary.subtotal.replace_best(index);
    }
    summary
}

/// Finds the sum of the items above a chosen subtotal that already includes adjustments.
fn find_printed_item_sum(
    amounts: &[Candidate<Amount>],
    table: &Table,
    summary: &Summary,
) -> Option<usize> {
    let (subtotal_index, total_index) = summary
        .subtotal
        .get_best()
        .index
        .zip(summary.total.get_best().index)?;
    let item_sum = to_cents(table.list_sums().first()?.0).abs();
    let index = amounts[..subtotal_index].iter().position(|amount| {
        amount.value.cents == item_sum && amount.span.get_row_index() >= table.get_row_range().end
    })?;
    let difference = amounts[subtotal_index].value.cents - item_sum;
    let explanation =
        collect_adjustment_rows(amounts, table, Some(index), total_index).explain(difference)?;
    (!explanation.adjustments.is_empty()).then_some(index)
}

/// Returns the most probable values of `field` and the choice that it is absent.
fn list_choices(
    amounts: &[Candidate<Amount>],
    field: ScoredField,
    probabilities: &[f32],
) -> Vec<Choice> {
    let ranking = Ranking::from_probabilities(probabilities, |index| {
        (
            amounts[index].value.cents,
            field == ScoredField::Tax || amounts[index].value.is_printed(),
        )
    });
    let is_allowed = |choice: &&Choice| {
        choice
            .index
            .is_some_and(|index| field == ScoredField::Tax || amounts[index].value.is_printed())
    };
    let mut choices: Vec<Choice> = ranking
        .get_choices()
        .iter()
        .filter(is_allowed)
        .take(MAX_CHOICE_COUNT)
        .copied()
        .collect();
    let presence: f32 = choices.iter().map(|choice| choice.probability).sum();
    choices.push(Choice {
        index: None,
        probability: (1.0 - presence).max(MIN_ABSENT_PROBABILITY),
    });
    choices
}

pub fn collect_adjustment_rows(
    amounts: &[Candidate<Amount>],
    table: &Table,
    subtotal_index: Option<usize>,
    total_index: usize,
) -> AdjustmentRows {
    let find_rows = |index: usize| {
        let is_occurrence = move |other: &&Candidate<Amount>| {
            other.value.cents == amounts[index].value.cents
                && other.value.role != AmountRole::Unknown
        };
        amounts
            .iter()
            .filter(is_occurrence)
            .chain([&amounts[index]])
            .map(|other| other.span.get_row_index())
    };
    let item_rows = table.get_row_range();
    let start = subtotal_index
        .and_then(|index| find_rows(index).min())
        .map_or(item_rows.end, |row_index| row_index + 1);
    let end = find_rows(total_index)
        .find(|&row_index| row_index >= start)
        .unwrap_or_default();
    AdjustmentRows::collect(amounts, &amounts[total_index], &item_rows, &(start..end))
}

fn weigh_arithmetic(sums: Sums, rows: &AdjustmentRows, item_sums: &[(Cents, f32)]) -> f32 {
    let weigh_explanation = |explanation: Explanation| {
        let exactness = if explanation.remainder == 0 {
            1.0
        } else {
            INEXACT_WEIGHT
        };
        exactness * ADJUSTMENT_WEIGHT.powi(explanation.adjustments.len() as i32)
    };
    // The sum of the lines either excludes the tax or already includes it.
    let weigh_balance = |line_sum: Cents| {
        let taxed = rows
            .explain(sums.total - line_sum - sums.tax)
            .filter(|_| sums.tax.abs() > TOLERANCE);
        let untaxed = || {
            Some(UNTAXED_BALANCE_WEIGHT * weigh_explanation(rows.explain(sums.total - line_sum)?))
        };
        taxed
            .map(|explanation| TAXED_BALANCE_WEIGHT * weigh_explanation(explanation))
            .or_else(untaxed)
    };
    let item_balances = item_sums
        .iter()
        .filter_map(|&(sum, probability)| Some((probability, weigh_balance(sum)?)));
    let (item_probability, item_balance) = item_balances
        .max_by(|first, second| first.0.total_cmp(&second.0))
        .unwrap_or((0.0, 1.0));
    // Items that sum to the subtotal also support a total that is misprinted.
    let subtotal_probability = item_sums
        .iter()
        .find(|&&(sum, _)| Some(sum) == sums.subtotal)
        .map_or(0.0, |&(_, probability)| probability);
    let balance = match sums.subtotal {
        Some(subtotal) => weigh_balance(subtotal).unwrap_or(IMBALANCE_WEIGHT),
        None => item_balance.sqrt(),
    };
    let plausibility = if 2 * sums.tax > sums.total {
        EXCESS_TAX_WEIGHT
    } else {
        1.0
    };
    balance * plausibility * (1.0 + ITEM_SUM_WEIGHT * item_probability.max(subtotal_probability))
}

/// Returns each field's ranking over all `hypotheses`, led by its value in the best hypothesis.
fn marginalize(amounts: &[Candidate<Amount>], hypotheses: &[Hypothesis]) -> [Ranking; 3] {
    let total_weight: f32 = hypotheses.iter().map(|hypothesis| hypothesis.weight).sum();
    let get_cents = |index: Option<usize>| index.map_or(0, |index| amounts[index].value.cents);
    let mut rankings = [0, 1, 2].map(|position| {
        let choices = hypotheses.iter().map(|hypothesis| Choice {
            index: hypothesis.indices[position],
            probability: hypothesis.weight / total_weight,
        });
        Ranking::from_choices(choices, |choice| get_cents(choice.index))
    });
    rankings[2].prefer_candidate_above(MIN_TOTAL_PROBABILITY);
    let total = get_cents(rankings[2].get_best().index);
    let with_total = hypotheses
        .iter()
        .filter(|hypothesis| get_cents(hypothesis.indices[2]) == total);
    if let Some(best) = with_total.max_by(|first, second| first.weight.total_cmp(&second.weight)) {
        for (ranking, index) in rankings.iter_mut().zip(best.indices) {
            ranking.promote(|choice| get_cents(choice.index) == get_cents(index));
        }
    }
    rankings
}
