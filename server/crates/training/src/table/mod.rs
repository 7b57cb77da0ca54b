//! Trains the two models of the line-item reader.

mod obscuring;
mod targets;

use anyhow::{Result, ensure};
use hessboost::objective::{Multiclass, RegLoss};
use hessboost::prelude::{BoostedModel, DMatrix, Objective, TrainingParams, TreeMethod, train};
use rayon::prelude::*;
use tallyfold_extraction::features::FeatureTable;
use tallyfold_extraction::layout::Layout;
use tallyfold_extraction::table::{
    CellRole, Grid, TableModel, describe_amounts, describe_cells, list_cells, read_table,
};

use crate::corpus::LabelledDocument;
use crate::synthetic::generate_sample;

const AMOUNT_TREE_COUNT: usize = 280;
/// Each round adds one tree for each role.
const CELL_ROUND_COUNT: usize = 60;
const AMOUNT_LEARNING_RATE: f64 = 0.12;
const CELL_LEARNING_RATE: f64 = 0.25;
const MAX_DEPTH: usize = 6;
/// Sampling few features per tree makes the model use redundant evidence.
const FEATURE_SAMPLE_RATIO: f64 = 0.4;
const ROW_SAMPLE_RATIO: f64 = 0.7;
const L2_PENALTY: f64 = 10.0;
const MIN_CHILD_WEIGHT: f64 = 3.0;
const MAX_BIN_COUNT: usize = 48;
/// A long table contributes evenly spaced rows up to this count, so that it does not dominate.
const MAX_SAMPLE_ROW_COUNT: usize = 40;
/// The weight of a row of a labelled document, relative to a synthetic one.
const LABELLED_ROW_WEIGHT: f32 = 4.0;

/// Rows of features with their class and weight.
#[derive(Clone, Default)]
struct Dataset {
    values: Vec<f32>,
    classes: Vec<f32>,
    weights: Vec<f32>,
}

impl Dataset {
    fn new(features: &FeatureTable, classes: &[usize], weight: f32) -> Self {
        let mut dataset = Self::default();
        let rows = features
            .get_values()
            .chunks(features.get_names().len().max(1))
            .zip(classes);
        let kept_count = classes.len().min(MAX_SAMPLE_ROW_COUNT);
        for (index, (values, &class)) in rows.enumerate() {
            if index * kept_count % classes.len() < kept_count {
                dataset.values.extend_from_slice(values);
                dataset.classes.push(class as f32);
                dataset.weights.push(weight);
            }
        }
        dataset
    }

    fn append(mut self, other: Self) -> Self {
        self.values.extend(other.values);
        self.classes.extend(other.classes);
        self.weights.extend(other.weights);
        self
    }

    fn train_model(
        &self,
        objective: Objective,
        round_count: usize,
        learning_rate: f64,
    ) -> Result<BoostedModel> {
        let row_count = self.classes.len();
        ensure!(row_count > 0, "the training data has no line items");
        let matrix = DMatrix::from_dense(&self.values, row_count, self.values.len() / row_count)?
            .with_labels(&self.classes)?
            .with_weights(&self.weights)?;
        let parameters = TrainingParams::builder()
            .objective(objective)
            .tree_method(TreeMethod::Hist)
            .max_depth(MAX_DEPTH)
            .eta(learning_rate)
            .colsample_bytree(FEATURE_SAMPLE_RATIO)
            .subsample(ROW_SAMPLE_RATIO)
            .lambda(L2_PENALTY)
            .min_child_weight(MIN_CHILD_WEIGHT)
            .max_bin(MAX_BIN_COUNT)
            .build()?;
        Ok(train(&parameters, &matrix, round_count)?)
    }
}

/// Labelled documents give no positions for descriptions, so only the amount model uses them.
pub struct TableTrainer {
    synthetic_amounts: Dataset,
    synthetic_model: TableModel,
}

impl TableTrainer {
    pub fn new(sample_count: u64) -> Result<Self> {
        let (amounts, cells): (Vec<Dataset>, Vec<Dataset>) = (0..sample_count)
            .into_par_iter()
            .map(describe_sample)
            .unzip();
        let synthetic_amounts = amounts
            .into_iter()
            .fold(Dataset::default(), Dataset::append);
        let cells = cells.into_iter().fold(Dataset::default(), Dataset::append);
        let objective = Objective::Softprob(Multiclass::new(CellRole::ALL.len())?);
        let synthetic_model = TableModel {
            amounts: train_amount_model(&synthetic_amounts)?,
            cells: cells.train_model(objective, CELL_ROUND_COUNT, CELL_LEARNING_RATE)?,
        };
        Ok(Self {
            synthetic_amounts,
            synthetic_model,
        })
    }

    pub fn train_model(&self, documents: &[&LabelledDocument]) -> Result<TableModel> {
        let mut model = self.synthetic_model.clone();
        if !documents.is_empty() {
            let datasets = documents
                .iter()
                .filter_map(|document| self.describe_document(document));
            model.amounts = train_amount_model(
                &datasets.fold(self.synthetic_amounts.clone(), Dataset::append),
            )?;
        }
        Ok(model)
    }

    /// Without labelled items, takes the synthetic model's reading that a printed sum confirms.
    fn describe_document(&self, document: &LabelledDocument) -> Option<Dataset> {
        let (layout, expected) = (&document.analysis.layout, &document.entry.expected);
        let grid = Grid::new(layout);
        let figure_indices = match &expected.line_items {
            Some(items) => targets::match_amounts(&grid, items)?,
            None => read_table(layout, &self.synthetic_model).find_confirmed_amounts()?,
        };
        Some(build_amount_dataset(
            &grid,
            &figure_indices,
            LABELLED_ROW_WEIGHT,
        ))
    }
}

fn train_amount_model(dataset: &Dataset) -> Result<BoostedModel> {
    let objective = Objective::BinaryLogistic(RegLoss::default());
    dataset.train_model(objective, AMOUNT_TREE_COUNT, AMOUNT_LEARNING_RATE)
}

/// Returns the rows of one synthetic sample for the amount model and for the cell model.
fn describe_sample(seed: u64) -> (Dataset, Dataset) {
    let mut sample = generate_sample(seed);
    obscuring::obscure_words(&mut sample.document, seed);
    let layout = Layout::from_document(&sample.document);
    let grid = Grid::new(&layout);
    let (figure_indices, item_indices) =
        targets::find_annotated_amounts(&grid, &sample.annotations);
    let cells = list_cells(&grid, &figure_indices);
    let classes: Vec<usize> = (cells.iter())
        .map(|cell| {
            targets::find_cell_role(
                &grid,
                cell,
                item_indices[cell.item_index],
                &sample.annotations,
            ) as usize
        })
        .collect();
    (
        build_amount_dataset(&grid, &figure_indices, 1.0),
        Dataset::new(
            &describe_cells(&grid, &figure_indices, &cells),
            &classes,
            1.0,
        ),
    )
}

fn build_amount_dataset(grid: &Grid, figure_indices: &[usize], weight: f32) -> Dataset {
    let classes: Vec<usize> = (0..grid.figures.len())
        .map(|index| figure_indices.contains(&index).into())
        .collect();
    Dataset::new(&describe_amounts(grid), &classes, weight)
}
