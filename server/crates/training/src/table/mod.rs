//! Trains the two models of the line-item reader.

mod labelled_cells;
mod obscuring;
mod targets;

use anyhow::{Result, ensure};
use hessboost::objective::{Multiclass, RegLoss};
use hessboost::prelude::{BoostedModel, DMatrix, Objective, TrainingParams, TreeMethod, train};
use rayon::prelude::*;
use tallyfold_extraction::features::FeatureTable;
use tallyfold_extraction::layout::Layout;
use tallyfold_extraction::table::{
    Cell, CellRole, Grid, TableModel, describe_amounts, describe_cells, list_cells,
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
const LABELLED_ROW_WEIGHT: f32 = 2.0;

/// Rows of features with their class and weight.
#[derive(Clone, Default)]
struct Dataset {
    values: Vec<f32>,
    classes: Vec<f32>,
    weights: Vec<f32>,
}

impl Dataset {
    /// A row whose class is `None` is left out.
    fn new(features: &FeatureTable, classes: &[Option<usize>], weight: f32) -> Self {
        let mut dataset = Self::default();
        let rows = features
            .get_values()
            .chunks(features.get_names().len().max(1))
            .zip(classes);
        let kept_count = classes.len().min(MAX_SAMPLE_ROW_COUNT);
        for (index, (values, &class)) in rows.enumerate() {
            if let Some(class) = class
                && index * kept_count % classes.len() < kept_count
            {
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

/// The rows for the amount model and for the cell model.
#[derive(Clone, Default)]
struct Datasets {
    amounts: Dataset,
    cells: Dataset,
}

impl Datasets {
    fn append(self, other: Self) -> Self {
        Self {
            amounts: self.amounts.append(other.amounts),
            cells: self.cells.append(other.cells),
        }
    }
}

pub struct TableTrainer {
    synthetic: Datasets,
}

impl TableTrainer {
    pub fn new(sample_count: u64) -> Self {
        let samples: Vec<Datasets> = (0..sample_count)
            .into_par_iter()
            .map(describe_sample)
            .collect();
        Self {
            synthetic: samples
                .into_iter()
                .fold(Datasets::default(), Datasets::append),
        }
    }

    pub fn train_model(&self, documents: &[&LabelledDocument]) -> Result<TableModel> {
        let labelled = documents
            .iter()
            .filter_map(|document| describe_document(document));
        let Datasets { amounts, cells } = labelled.fold(self.synthetic.clone(), Datasets::append);
        let amount_objective = Objective::BinaryLogistic(RegLoss::default());
        let cell_objective = Objective::Softprob(Multiclass::new(CellRole::ALL.len())?);
        Ok(TableModel {
            amounts: amounts.train_model(
                amount_objective,
                AMOUNT_TREE_COUNT,
                AMOUNT_LEARNING_RATE,
            )?,
            cells: cells.train_model(cell_objective, CELL_ROUND_COUNT, CELL_LEARNING_RATE)?,
        })
    }
}

/// Returns `None` for a document without labelled items, or with a misread amount.
fn describe_document(document: &LabelledDocument) -> Option<Datasets> {
    let items = document.entry.expected.line_items.as_ref()?;
    let grid = Grid::new(&document.analysis.layout);
    let figure_indices = targets::match_amounts(&grid, items)?;
    let find_role = |cell: &Cell| {
        let amount = &grid.figures[figure_indices[cell.item_index]];
        labelled_cells::infer_cell_role(cell, amount.row_index, items)
    };
    Some(build_datasets(
        &grid,
        &figure_indices,
        find_role,
        LABELLED_ROW_WEIGHT,
    ))
}

fn describe_sample(seed: u64) -> Datasets {
    let mut sample = generate_sample(seed);
    obscuring::obscure_words(&mut sample.document, seed);
    let layout = Layout::from_document(&sample.document);
    let grid = Grid::new(&layout);
    let (figure_indices, item_indices) =
        targets::find_annotated_amounts(&grid, &sample.annotations);
    let find_role = |cell: &Cell| {
        Some(targets::find_cell_role(
            &grid,
            cell,
            item_indices[cell.item_index],
            &sample.annotations,
        ))
    };
    build_datasets(&grid, &figure_indices, find_role, 1.0)
}

fn build_datasets(
    grid: &Grid,
    figure_indices: &[usize],
    find_role: impl Fn(&Cell) -> Option<CellRole>,
    weight: f32,
) -> Datasets {
    let amount_classes: Vec<_> = (0..grid.figures.len())
        .map(|index| Some(figure_indices.contains(&index).into()))
        .collect();
    let cells = list_cells(grid, figure_indices);
    let cell_classes: Vec<_> = (cells.iter())
        .map(|cell| Some(find_role(cell)? as usize))
        .collect();
    Datasets {
        amounts: Dataset::new(&describe_amounts(grid), &amount_classes, weight),
        cells: Dataset::new(
            &describe_cells(grid, figure_indices, &cells),
            &cell_classes,
            weight,
        ),
    }
}
