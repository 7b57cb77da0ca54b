//! Decides which item a segment between two amounts belongs to.

use std::collections::HashMap;

use super::cells::{Cell, CellRole};
use super::items::ScoredCell;
use crate::layout::Segment;

/// The weight of each side of the amounts before any title is counted.
const MIN_SIDE_WEIGHT: f32 = 1.0;

/// Gives each segment, with the probabilities of both pairings, to the item with the stronger
/// claim. `amount_rows` has the row of each item's amount.
pub fn assign_shared_segments<'a>(
    cells: Vec<ScoredCell<'a>>,
    amount_rows: &[usize],
) -> Vec<ScoredCell<'a>> {
    let get_side = |cell: &Cell| usize::from(cell.row_index < amount_rows[cell.item_index]);
    let mut side_weights = [MIN_SIDE_WEIGHT; 2];
    for (cell, probabilities) in cells
        .iter()
        .filter(|(cell, _)| cell.row_index != amount_rows[cell.item_index])
    {
        side_weights[get_side(cell)] += probabilities[CellRole::Title as usize];
    }
    // A table has its titles on one side of its amounts, which settles a close contest.
    let weigh_token = |(cell, probabilities): &ScoredCell| {
        let side_factor = 2.0 * side_weights[get_side(cell)] / (side_weights[0] + side_weights[1]);
        let title_probability = probabilities[CellRole::Title as usize];
        1.0 - probabilities[CellRole::Other as usize]
            + title_probability * (side_factor.powi(2) - 1.0)
    };
    let weigh_claim = |claim: &[ScoredCell]| claim.iter().map(weigh_token).sum::<f32>();

    let mut assigned: Vec<Vec<ScoredCell>> = Vec::new();
    let mut indices: HashMap<*const Segment, usize> = HashMap::new();
    for claim in cells.chunk_by(|(first, _), (second, _)| {
        first.item_index == second.item_index && std::ptr::eq(first.segment, second.segment)
    }) {
        let index = *indices.entry(claim[0].0.segment).or_insert(assigned.len());
        match assigned.get_mut(index) {
            None => assigned.push(claim.to_vec()),
            Some(rival) => {
                let is_stronger = weigh_claim(claim) > weigh_claim(rival);
                merge_claims(rival, claim, is_stronger);
            }
        }
    }
    assigned.concat()
}

fn merge_claims<'a>(merged: &mut [ScoredCell<'a>], claim: &[ScoredCell<'a>], changes_owner: bool) {
    for ((cell, probabilities), (claiming_cell, added)) in merged.iter_mut().zip(claim) {
        if changes_owner {
            *cell = *claiming_cell;
        }
        *probabilities = std::array::from_fn(|role| (probabilities[role] + added[role]).min(1.0));
    }
}
