//! The commands that train, evaluate and inspect the models.

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use clap::{Args, Parser};
use tallyfold_extraction::scoring::Models;
use tallyfold_parser::OcrArguments;
use tallyfold_training::corpus::{LabelledDocument, WordCache};
use tallyfold_training::inspection::print_inspection;
use tallyfold_training::learning::print_learning_report;
use tallyfold_training::report::print_report;
use tallyfold_training::synthetic::{generate_sample, typeset_original};
use tallyfold_training::trainer::{Scope, Trainer, save_models};
use tallyfold_training::written::load_written_documents;

const WRITTEN_DIRECTORY: &str = "crates/training/documents";
const FIRST_EVALUATION_SEED: u64 = 1_000_000;

#[derive(Parser)]
#[command(about)]
enum Command {
    /// Trains, cross-validates and calibrates the models.
    Train(TrainArguments),
    /// Measures the committed models on labelled directories.
    Evaluate(EvaluateArguments),
    /// Corrects each layout's first document and measures the effect on its other documents.
    MeasureLearning(CorpusArguments),
    /// Prints the rows, the probable candidates and the result for one document.
    Inspect(InspectArguments),
}

#[derive(Args)]
struct TrainArguments {
    #[command(flatten)]
    corpus: CorpusArguments,
    /// The models to train. The others keep their committed weights.
    #[arg(long, value_enum, default_value_t = Scope::All)]
    scope: Scope,
    /// The count of synthetic documents.
    #[arg(long, default_value_t = 5_000)]
    sample_count: u64,
    /// The count of cross-validation folds; 0 skips cross-validation and calibration.
    #[arg(long, default_value_t = 2)]
    fold_count: usize,
    #[arg(long, default_value = "crates/extraction/models")]
    output_directory: PathBuf,
}

#[derive(Args)]
struct EvaluateArguments {
    #[command(flatten)]
    corpus: CorpusArguments,
    /// The count of synthetic documents to add, from seeds that training does not use.
    #[arg(long, default_value_t = 0)]
    sample_count: u64,
}

#[derive(Args)]
#[group(required = true, multiple = false)]
struct InspectArguments {
    /// A file of the word cache.
    words_path: Option<PathBuf>,
    /// The seed of a synthetic document.
    #[arg(long)]
    seed: Option<u64>,
    /// The name of a written document, such as `trades/joinery`.
    #[arg(long)]
    written: Option<String>,
}

#[derive(Args)]
struct CorpusArguments {
    /// Directories that hold a labels.jsonl and the files that it names.
    labelled_directories: Vec<PathBuf>,
    /// Holds each file's words. Delete it after a change to reading.
    #[arg(long, default_value = "target/words")]
    word_cache_directory: PathBuf,
    /// Holds the invented documents that are written out as text.
    #[arg(long, default_value = WRITTEN_DIRECTORY)]
    written_directory: PathBuf,
    /// Prints each error outside the holdout.
    #[arg(long = "errors")]
    prints_errors: bool,
    #[command(flatten)]
    ocr: OcrArguments,
}

impl CorpusArguments {
    fn load_documents(&self) -> Result<Vec<LabelledDocument>> {
        let mut cache = WordCache::new(self.word_cache_directory.clone(), self.ocr.to_settings());
        let mut documents = Vec::new();
        for directory in &self.labelled_directories {
            documents.extend(cache.load_directory(directory)?);
        }
        let written_documents = load_written_documents(&self.written_directory)?;
        documents.extend(
            (written_documents.iter())
                .map(|written| LabelledDocument::from_written(written, typeset_original(written))),
        );
        Ok(documents)
    }
}

fn main() -> Result<()> {
    match Command::parse() {
        Command::Train(arguments) => run_train_command(&arguments),
        Command::Evaluate(arguments) => run_evaluate_command(&arguments),
        Command::MeasureLearning(arguments) => run_learning_command(&arguments),
        Command::Inspect(arguments) => run_inspect_command(arguments),
    }
}

fn run_inspect_command(arguments: InspectArguments) -> Result<()> {
    let document = if let Some(path) = arguments.words_path {
        serde_json::from_slice(&fs::read(path)?)?
    } else if let Some(name) = arguments.written {
        let documents = load_written_documents(Path::new(WRITTEN_DIRECTORY))?;
        let written = documents.iter().find(|written| written.name == name);
        typeset_original(written.with_context(|| format!("no document is named {name}"))?).document
    } else {
        generate_sample(arguments.seed.unwrap_or_default()).document
    };
    print_inspection(&document)
}

fn run_train_command(arguments: &TrainArguments) -> Result<()> {
    let documents = arguments.corpus.load_documents()?;
    let written_documents = load_written_documents(&arguments.corpus.written_directory)?;
    let trainer = Trainer::new(
        arguments.sample_count,
        &documents,
        &written_documents,
        arguments.scope,
    );
    let trainable_count = (documents.iter())
        .filter(|document| document.is_trainable())
        .count();
    println!("Training on {trainable_count} labelled and written documents");
    let mut models = trainer.train_models(|_| true)?;
    if arguments.fold_count > 0 {
        let folds = trainer.train_folds(arguments.fold_count)?;
        models.calibration = folds[0].calibration.clone();
        let select_fold =
            |document: &LabelledDocument| &folds[document.entry.get_fold_index(folds.len())];
        print_report(
            "Cross-validation",
            select_split(&documents, false),
            select_fold,
            arguments.corpus.prints_errors,
        );
        print_learning_report(
            "Cross-validation",
            select_split(&documents, false),
            select_fold,
            arguments.corpus.prints_errors,
        );
    }
    if arguments.scope == Scope::LineItems {
        // The committed scorers have seen every fold, so the folds cannot calibrate them.
        models.calibration = Models::get_embedded().calibration.clone();
    }
    if !arguments.corpus.labelled_directories.is_empty() {
        print_report(
            "Holdout",
            select_split(&documents, true),
            |_| &models,
            false,
        );
    }
    save_models(&models, &arguments.output_directory)
}

fn run_evaluate_command(arguments: &EvaluateArguments) -> Result<()> {
    let mut documents = arguments.corpus.load_documents()?;
    documents.extend(
        (0..arguments.sample_count)
            .map(|index| LabelledDocument::generate(FIRST_EVALUATION_SEED + index)),
    );
    let select_models = |_: &LabelledDocument| Models::get_embedded();
    print_report(
        "Outside the holdout",
        select_split(&documents, false),
        select_models,
        arguments.corpus.prints_errors,
    );
    print_report(
        "Holdout",
        select_split(&documents, true),
        select_models,
        false,
    );
    print_report("All", documents.iter(), select_models, false);
    Ok(())
}

fn run_learning_command(arguments: &CorpusArguments) -> Result<()> {
    let documents = arguments.load_documents()?;
    for (title, is_holdout) in [("Outside the holdout", false), ("Holdout", true)] {
        print_learning_report(
            title,
            select_split(&documents, is_holdout),
            |_| Models::get_embedded(),
            arguments.prints_errors && !is_holdout,
        );
    }
    Ok(())
}

fn select_split(
    documents: &[LabelledDocument],
    is_holdout: bool,
) -> impl Iterator<Item = &LabelledDocument> {
    documents
        .iter()
        .filter(move |document| document.entry.is_holdout() == is_holdout)
}
