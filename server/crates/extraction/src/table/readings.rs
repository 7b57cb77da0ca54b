//! Lists the most probable sets of item amounts, for each distinct sum the best with
//! one item and the best with several.

use std::collections::HashSet;

use rust_decimal::Decimal;

use super::grid::Grid;
use crate::candidates::{AmountRole, Cents, from_cents, to_cents};
use crate::status::exceeds_tolerance;

const BEAM_WIDTH: usize = 96;
/// Costs are negative log-probabilities relative to the most probable reading.
const MAX_COST: f32 = 9.0;
/// The cost of reading a discount that is printed without a sign as negative.
const NEGATION_COST: f32 = 1.0;
/// No sum can refute an item of zero, so it needs more evidence.
const ZERO_COST: f32 = 1.0;
/// Every copy of the total sums to the total, so arithmetic cannot promote a less probable figure
/// to the only item.
const MIN_ONLY_ITEM_PROBABILITY: f32 = 0.03;
const MIN_SUM_ROW_PROBABILITY: f32 = 0.5;
const MAX_PROBABILITY: f32 = 0.99999;

#[derive(Clone, Copy)]
pub struct ItemAmount {
    pub figure_index: usize,
    /// Rounded to cents, and negative for a discount.
    pub cents: Cents,
}

pub struct Reading {
    /// In reading order.
    pub amounts: Vec<ItemAmount>,
    pub sum: Decimal,
    cost: f32,
}

impl Reading {
    pub fn compute_weight(&self) -> f32 {
        (-self.cost).exp()
    }

    pub fn has_sum(&self, target: Decimal) -> bool {
        !self.amounts.is_empty() && !exceeds_tolerance(self.sum.abs(), target.abs())
    }
}

/// One way to read a row: as an item with an amount, or as no item.
#[derive(Clone, Copy)]
struct Choice {
    amount: Option<ItemAmount>,
    cost: f32,
}

/// A reading of the rows so far.
struct State {
    sum: Cents,
    cost: f32,
    item_count: usize,
    amount: Option<ItemAmount>,
    /// The index of the state for the previous row.
    parent_index: usize,
}

/// `probabilities` has one value for each figure. The most probable reading comes first, and always exists.
pub fn list_readings(grid: &Grid, probabilities: &[f32]) -> Vec<Reading> {
    let mut beams = vec![vec![State {
        sum: 0,
        cost: 0.0,
        item_count: 0,
        amount: None,
        parent_index: 0,
    }]];
    for row_index in 0..grid.profiles.len() {
        let choices = list_choices(grid, probabilities, row_index);
        if choices.iter().any(|choice| choice.amount.is_some()) {
            beams.push(extend_beam(&beams[beams.len() - 1], &choices));
        }
    }
    let final_states = beams[beams.len() - 1].iter().enumerate();
    final_states
        .map(|(index, state)| Reading {
            amounts: trace_amounts(&beams, index),
            sum: from_cents(state.sum),
            cost: state.cost,
        })
        .filter(|reading| !matches!(reading.amounts[..], [only] if probabilities[only.figure_index] < MIN_ONLY_ITEM_PROBABILITY))
        .collect()
}

fn list_choices(grid: &Grid, probabilities: &[f32], row_index: usize) -> Vec<Choice> {
    let profile = &grid.profiles[row_index];
    let mut choices = vec![Choice {
        amount: None,
        cost: 0.0,
    }];
    for figure_index in grid.find_row_figures(row_index) {
        let probability = pool_probability(grid, probabilities, figure_index).min(MAX_PROBABILITY);
        // A subtotal or a payment equals the sum, so choosing it by arithmetic would hide a mismatch.
        if (profile.is_sum() || profile.is_settlement()) && probability < MIN_SUM_ROW_PROBABILITY {
            continue;
        }
        let cents = to_cents(grid.figures[figure_index].number.value);
        let cost =
            ((1.0 - probability) / probability).ln() + if cents == 0 { ZERO_COST } else { 0.0 };
        choices.push(Choice {
            amount: Some(ItemAmount {
                figure_index,
                cents,
            }),
            cost,
        });
        if cents > 0 && profile.role == AmountRole::Discount {
            let amount = Some(ItemAmount {
                figure_index,
                cents: -cents,
            });
            choices.push(Choice {
                amount,
                cost: cost + NEGATION_COST,
            });
        }
    }
    let lowest_cost = choices.iter().map(|choice| choice.cost).fold(0.0, f32::min);
    choices
        .iter_mut()
        .for_each(|choice| choice.cost -= lowest_cost);
    choices.retain(|choice| choice.cost <= MAX_COST);
    choices
}

/// A row without tax prints its amount in two columns. The likelier figure gets both probabilities.
fn pool_probability(grid: &Grid, probabilities: &[f32], figure_index: usize) -> f32 {
    let figure = &grid.figures[figure_index];
    let twins = grid
        .find_row_figures(figure.row_index)
        .filter(|&index| grid.figures[index].number.value == figure.number.value);
    let unlikelier = twins
        .map(|index| probabilities[index])
        .filter(|&other| other <= probabilities[figure_index]);
    unlikelier.sum()
}

fn extend_beam(beam: &[State], choices: &[Choice]) -> Vec<State> {
    let mut states = Vec::new();
    for (parent_index, parent) in beam.iter().enumerate() {
        states.extend(choices.iter().map(|choice| {
            State {
                sum: parent
                    .sum
                    .saturating_add(choice.amount.map_or(0, |amount| amount.cents)),
                cost: parent.cost + choice.cost,
                item_count: parent.item_count + usize::from(choice.amount.is_some()),
                amount: choice.amount,
                parent_index,
            }
        }));
    }
    states.sort_by(|first, second| first.cost.total_cmp(&second.cost));
    let mut sums = HashSet::new();
    states.retain(|state| state.cost <= MAX_COST && sums.insert((state.sum, state.item_count > 1)));
    states.truncate(BEAM_WIDTH);
    states
}

fn trace_amounts(beams: &[Vec<State>], final_index: usize) -> Vec<ItemAmount> {
    let mut amounts = Vec::new();
    let mut index = final_index;
    for beam in beams.iter().rev() {
        amounts.extend(beam[index].amount);
        index = beam[index].parent_index;
    }
    amounts.reverse();
    amounts
}
