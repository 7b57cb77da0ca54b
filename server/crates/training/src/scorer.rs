//! Trains one field's candidate scorer.

use std::ops::Range;

use anyhow::{Result, ensure};
use hessboost::objective::{CustomLoss, GradPair};
use hessboost::prelude::{BoostedModel, DMatrix, Objective, TrainingParams, TreeMethod, train};
use tallyfold_extraction::features::FeatureTable;
use tallyfold_extraction::scoring::{ScoredField, compute_probabilities};

use crate::constraints::list_constraints;

const TREE_COUNT: usize = 200;
const MAX_DEPTH: usize = 6;
const LEARNING_RATE: f64 = 0.14;
/// Sampling few features per tree makes the model use redundant evidence.
const FEATURE_SAMPLE_RATIO: f64 = 0.3;
const L2_PENALTY: f64 = 8.0;
const MAX_BIN_COUNT: usize = 32;
const MIN_HESSIAN: f32 = 1e-6;
const MIN_PROBABILITY: f32 = 1e-20;

/// The candidates of one field in one document.
pub struct Group<'a> {
    pub features: &'a FeatureTable,
    /// Whether each candidate is right. When none is, the field is absent.
    pub matches: &'a [bool],
    pub weight: f32,
}

/// Maximizes the probability that each group's softmax gives to its right candidates together.
pub fn train_scorer(field: ScoredField, groups: &[Group]) -> Result<BoostedModel> {
    let (mut values, mut labels, mut row_ranges) = (Vec::new(), Vec::new(), Vec::new());
    for group in groups.iter().filter(|group| !group.matches.is_empty()) {
        values.extend_from_slice(group.features.get_values());
        row_ranges.push((
            labels.len()..labels.len() + group.matches.len(),
            group.weight,
        ));
        labels.extend(group.matches.iter().map(|&is_match| f32::from(is_match)));
    }
    ensure!(!labels.is_empty(), "the training data has no candidates");
    let matrix = DMatrix::from_dense(&values, labels.len(), values.len() / labels.len())?
        .with_labels(&labels)?;
    let names = groups
        .iter()
        .map(|group| group.features.get_names())
        .find(|names| !names.is_empty());
    let parameters = TrainingParams::builder()
        .objective(Objective::custom(build_loss(row_ranges)))
        .monotone_constraints(list_constraints(field, names.unwrap_or_default())?)
        .tree_method(TreeMethod::Hist)
        .max_depth(MAX_DEPTH)
        .eta(LEARNING_RATE)
        .colsample_bytree(FEATURE_SAMPLE_RATIO)
        .lambda(L2_PENALTY)
        .max_bin(MAX_BIN_COUNT)
        .nthread(1)
        .build()?;
    Ok(train(&parameters, &matrix, TREE_COUNT)?)
}

fn build_loss(row_ranges: Vec<(Range<usize>, f32)>) -> CustomLoss {
    CustomLoss::new(
        "candidate_softmax",
        1,
        move |margins, labels, _, gradients| {
            for (rows, weight) in &row_ranges {
                let probabilities = compute_probabilities(&margins[rows.clone()]);
                let labelled = || probabilities.iter().zip(&labels[rows.clone()]);
                let match_probability: f32 = labelled()
                    .map(|(probability, label)| probability * label)
                    .sum();
                for (gradient, (probability, label)) in
                    gradients[rows.clone()].iter_mut().zip(labelled())
                {
                    let target = probability * label / match_probability.max(MIN_PROBABILITY);
                    let hessian = (probability * (1.0 - probability)).max(MIN_HESSIAN);
                    *gradient = GradPair::new(weight * (probability - target), weight * hessian);
                }
            }
        },
    )
}
