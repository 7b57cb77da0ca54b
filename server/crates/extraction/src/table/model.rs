//! The two gradient-boosted models of the line-item reader.

use hessboost::prelude::{BoostedModel, Iterations};

use super::CellRole;
use crate::features::FeatureTable;

/// The probability of each role, in the order of `CellRole::ALL`.
pub type RoleProbabilities = [f32; CellRole::ALL.len()];

#[derive(Clone)]
pub struct TableModel {
    /// Binary: whether a figure is the amount of an item.
    pub amounts: BoostedModel,
    /// Multiclass: the `CellRole` of a token near such an amount.
    pub cells: BoostedModel,
}

impl TableModel {
    pub(super) fn score_amounts(&self, features: &FeatureTable) -> Vec<f32> {
        predict_probabilities(&self.amounts, features)
    }

    pub(super) fn score_cells(&self, features: &FeatureTable) -> Vec<RoleProbabilities> {
        predict_probabilities(&self.cells, features)
            .as_chunks()
            .0
            .to_vec()
    }
}

fn predict_probabilities(model: &BoostedModel, features: &FeatureTable) -> Vec<f32> {
    if features.get_row_count() == 0 {
        return Vec::new();
    }
    let predictions = model.predict_rows(features.get_values(), Iterations::Best);
    predictions
        .expect("the model is trained on the current features")
        .as_slice()
        .to_vec()
}
