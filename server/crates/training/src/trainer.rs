//! Trains all models from synthetic samples and labelled documents.

use std::collections::HashMap;
use std::fs;
use std::path::Path;

use anyhow::{Context, Result};
use hessboost::prelude::{BoostedModel, ModelFormat};
use rayon::prelude::*;
use tallyfold_extraction::Analysis;
use tallyfold_extraction::calibration::Calibration;
use tallyfold_extraction::features::Features;
use tallyfold_extraction::scoring::{Models, ScoredField};

use crate::calibration::fit_calibration;
use crate::corpus::LabelledDocument;
use crate::expected::{Expected, Label};
use crate::report::evaluate_document;
use crate::scorer::{Group, train_scorer};
use crate::synthetic::{generate_sample, typeset_variation};
use crate::table::TableTrainer;
use crate::targets::match_candidates;
use crate::written::WrittenDocument;

/// The line-item models take this many times as many synthetic samples.
const TABLE_SAMPLE_FACTOR: u64 = 2;
/// The count of variations of each written document.
const VARIATION_COUNT: usize = 7;

/// One document's features, with the right candidates of each field in `ScoredField::ALL`.
struct Example {
    features: Features,
    matches: [Option<Vec<bool>>; ScoredField::ALL.len()],
    weight: f32,
}

impl Example {
    fn new(analysis: &Analysis, expected: &Expected, weight: f32) -> Self {
        let matches =
            ScoredField::ALL.map(|field| match match_candidates(field, analysis, expected) {
                Label::Unlabelled => None,
                Label::Absent => Some(vec![
                    false;
                    field
                        .select_features(&analysis.features)
                        .get_row_count()
                ]),
                // A misread value teaches nothing.
                Label::Value(matches) => matches.contains(&true).then_some(matches),
            });
        Self {
            features: analysis.features.clone(),
            matches,
            weight,
        }
    }
}

/// The models to train. The others keep their committed weights.
#[derive(Clone, Copy, PartialEq, clap::ValueEnum)]
pub enum Scope {
    All,
    HeaderFields,
    LineItems,
}

pub struct Trainer<'a> {
    /// Empty when the header fields are out of scope.
    synthetic_examples: Vec<Example>,
    table_trainer: Option<TableTrainer>,
    documents: &'a [LabelledDocument],
    /// Trained on like `documents`, but not calibrated on.
    variations: Vec<LabelledDocument>,
}

impl<'a> Trainer<'a> {
    pub fn new(
        sample_count: u64,
        documents: &'a [LabelledDocument],
        written_documents: &[WrittenDocument],
        scope: Scope,
    ) -> Self {
        let example_count = if scope == Scope::LineItems {
            0
        } else {
            sample_count
        };
        let build_example = |seed| {
            let sample = generate_sample(seed);
            let analysis = Analysis::from_document(&sample.document);
            Example::new(&analysis, &sample.expected, 1.0)
        };
        let build_variation = |seed: usize| {
            let written = &written_documents[seed / VARIATION_COUNT];
            LabelledDocument::from_written(written, typeset_variation(written, seed as u64))
        };
        Self {
            table_trainer: (scope != Scope::HeaderFields)
                .then(|| TableTrainer::new(TABLE_SAMPLE_FACTOR * sample_count)),
            synthetic_examples: (0..example_count)
                .into_par_iter()
                .map(build_example)
                .collect(),
            documents,
            variations: (0..written_documents.len() * VARIATION_COUNT)
                .into_par_iter()
                .map(build_variation)
                .collect(),
        }
    }

    /// Trains uncalibrated models on the trainable documents that satisfy `is_included`.
    pub fn train_models(&self, is_included: impl Fn(&LabelledDocument) -> bool) -> Result<Models> {
        let documents: Vec<&LabelledDocument> = (self.documents.iter())
            .chain(&self.variations)
            .filter(|document| document.is_trainable() && is_included(document))
            .collect();
        let committed = Models::get_embedded;
        Ok(Models {
            scorers: if self.synthetic_examples.is_empty() {
                committed().scorers.clone()
            } else {
                self.train_scorers(&documents)?
            },
            table: match &self.table_trainer {
                Some(trainer) => trainer.train_model(&documents)?,
                None => committed().table.clone(),
            },
            calibration: Calibration::default(),
        })
    }

    fn train_scorers(&self, documents: &[&LabelledDocument]) -> Result<Vec<BoostedModel>> {
        let mut layout_sizes: HashMap<&str, usize> = HashMap::new();
        for document in documents {
            *layout_sizes.entry(&document.entry.layout).or_default() += 1;
        }
        let build_example = |document: &&LabelledDocument| {
            let layout_size = layout_sizes[document.entry.layout.as_str()];
            Example::new(
                &document.analysis,
                &document.entry.expected,
                document.entry.get_layout_weight() / layout_size as f32,
            )
        };
        let labelled_examples: Vec<Example> = documents.iter().map(build_example).collect();
        let train_field = |field: ScoredField| {
            let groups = self
                .synthetic_examples
                .iter()
                .chain(&labelled_examples)
                .filter_map(|example| {
                    let matches = example.matches[field as usize].as_deref()?;
                    Some(Group {
                        features: field.select_features(&example.features),
                        matches,
                        weight: example.weight,
                    })
                });
            train_scorer(field, &groups.collect::<Vec<_>>())
                .with_context(|| format!("cannot train the {} scorer", field.get_name()))
        };
        ScoredField::ALL.into_par_iter().map(train_field).collect()
    }

    /// Returns for each fold the models that have not seen its layouts, all calibrated on the
    /// trainable documents' out-of-fold results.
    pub fn train_folds(&self, fold_count: usize) -> Result<Vec<Models>> {
        let train_fold = |fold_index| {
            self.train_models(|document| document.entry.get_fold_index(fold_count) != fold_index)
        };
        let mut folds: Vec<Models> = (0..fold_count).map(train_fold).collect::<Result<_>>()?;
        let trainable = self
            .documents
            .iter()
            .filter(|document| document.is_trainable());
        let outcomes: Vec<_> = trainable
            .map(|document| {
                evaluate_document(document, &folds[document.entry.get_fold_index(fold_count)])
            })
            .collect();
        let calibration = fit_calibration(&outcomes);
        for models in &mut folds {
            models.calibration = calibration.clone();
        }
        Ok(folds)
    }
}

pub fn save_models(models: &Models, directory: &Path) -> Result<()> {
    fs::create_dir_all(directory)?;
    for (field, scorer) in ScoredField::ALL.iter().zip(&models.scorers) {
        scorer.save(
            directory.join(format!("{}.bin", field.get_name())),
            ModelFormat::Binary,
        )?;
    }
    for (name, model) in [
        ("item_amounts.bin", &models.table.amounts),
        ("item_cells.bin", &models.table.cells),
    ] {
        model.save(directory.join(name), ModelFormat::Binary)?;
    }
    Ok(fs::write(
        directory.join("calibration.toml"),
        toml::to_string(&models.calibration)?,
    )?)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_short_training_reads_most_fields_of_unseen_samples() {
        let models = Trainer::new(150, &[], &[], Scope::HeaderFields)
            .train_models(|_| true)
            .unwrap();
        let outcomes = (1_000..1_040)
            .map(|seed| evaluate_document(&LabelledDocument::generate(seed), &models));
        let fields: Vec<_> = outcomes
            .flat_map(|outcome| outcome.fields)
            .filter(|field| field.is_counted)
            .collect();
        let correct_count = fields.iter().filter(|field| field.is_correct).count();
        assert!(
            10 * correct_count > 7 * fields.len(),
            "{correct_count} of {}",
            fields.len()
        );
    }
}
