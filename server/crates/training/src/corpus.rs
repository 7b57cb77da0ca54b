//! Loads a labelled directory, and splits it by layout.

use std::fs;
use std::path::{Path, PathBuf};

use anyhow::{Context, Result};
use serde::Deserialize;
use sha2::{Digest, Sha256};
use tallyfold_document::{Document, OcrEngine, OcrSettings};
use tallyfold_extraction::candidates::{TOLERANCE, iter_cash_payments, to_cents};
use tallyfold_extraction::{Analysis, ExtractionOptions};
use tallyfold_parser::parse_file;

use crate::expected::Expected;
use crate::synthetic::{Sample, generate_sample};
use crate::written::WrittenDocument;

/// One layout in this many is held out.
const HOLDOUT_DIVISOR: u64 = 3;
const WRITTEN_LAYOUT_WEIGHT: f32 = 12.0;
const REAL_LAYOUT_WEIGHT: f32 = 48.0;
/// In hexadecimal digits. The digest tells apart two directories' files of the same name.
const DIGEST_LENGTH: usize = 12;
/// Each line is a repository and its licence, which permits training.
const TRAINABLE_REPOSITORIES: &str = include_str!("../trainable_repositories.txt");

/// One line of `labels.jsonl`.
#[derive(Debug, Deserialize)]
pub struct Entry {
    /// Relative to the labelled directory.
    pub file: String,
    pub subset: String,
    /// The issuer or template. Documents of one layout are never on both sides of a split.
    pub layout: String,
    source: Option<Source>,
    /// An invented document is never held out, since it estimates nothing about real ones.
    #[serde(skip)]
    pub is_invented: bool,
    pub expected: Expected,
}

#[derive(Debug, Deserialize)]
struct Source {
    repository: String,
}

impl Entry {
    /// A holdout layout is never trained on, and its errors are never printed.
    pub fn is_holdout(&self) -> bool {
        !self.is_invented && self.hash_layout().is_multiple_of(HOLDOUT_DIVISOR)
    }

    pub fn get_fold_index(&self, fold_count: usize) -> usize {
        (self.hash_layout() / HOLDOUT_DIVISOR % fold_count as u64) as usize
    }

    /// A document without a `source` is the operator's own.
    pub fn is_trainable(&self) -> bool {
        let is_permitted = |source: &Source| {
            TRAINABLE_REPOSITORIES
                .lines()
                .any(|line| line.split(' ').next() == Some(&source.repository))
        };
        !self.is_holdout() && self.source.as_ref().is_none_or(is_permitted)
    }

    /// Returns the weight of the layout, relative to a synthetic sample.
    pub fn get_layout_weight(&self) -> f32 {
        if self.is_invented {
            WRITTEN_LAYOUT_WEIGHT
        } else {
            REAL_LAYOUT_WEIGHT
        }
    }

    /// FNV-1a, which unlike the standard hasher is the same in every release.
    fn hash_layout(&self) -> u64 {
        self.layout
            .bytes()
            .fold(0xcbf2_9ce4_8422_2325, |hash, byte| {
                (hash ^ u64::from(byte)).wrapping_mul(0x0100_0000_01b3)
            })
    }
}

pub struct LabelledDocument {
    pub entry: Entry,
    pub document: Document,
    pub analysis: Analysis,
}

impl LabelledDocument {
    pub fn is_trainable(&self) -> bool {
        self.entry.is_trainable() && !self.has_suspect_label()
    }

    /// Returns the synthetic sample of `seed`.
    pub fn generate(seed: u64) -> Self {
        Self::from_sample(generate_sample(seed), "synthetic", format!("seed {seed}"))
    }

    /// `sample` is a typesetting of `written`.
    pub fn from_written(written: &WrittenDocument, sample: Sample) -> Self {
        let subset = if written.is_receipt() {
            "written_receipts"
        } else {
            "written_invoices"
        };
        Self::from_sample(sample, subset, written.name.clone())
    }

    /// Whether a real receipt's cash less its change is not the labelled total. Public labels have
    /// mistakes, which the models would otherwise memorize.
    fn has_suspect_label(&self) -> bool {
        let total = self
            .entry
            .expected
            .total
            .get_value()
            .map(|total| to_cents(*total));
        let paid = iter_cash_payments(&self.analysis.candidates.amounts).next();
        !self.entry.is_invented
            && total
                .zip(paid)
                .is_some_and(|(total, paid)| (total - paid).abs() > TOLERANCE)
    }

    fn from_sample(sample: Sample, subset: &str, layout: String) -> Self {
        Self {
            analysis: Analysis::from_document(&sample.document),
            document: sample.document,
            entry: Entry {
                file: layout.clone(),
                subset: subset.to_owned(),
                layout,
                source: None,
                is_invented: true,
                expected: sample.expected,
            },
        }
    }
}

/// Reads documents through a directory of cached words, so that OCR runs once per file.
pub struct WordCache {
    directory: PathBuf,
    ocr_settings: OcrSettings,
    engine: Option<OcrEngine>,
}

impl WordCache {
    pub fn new(directory: PathBuf, ocr_settings: OcrSettings) -> Self {
        Self {
            directory,
            ocr_settings,
            engine: None,
        }
    }

    pub fn load_directory(&mut self, directory: &Path) -> Result<Vec<LabelledDocument>> {
        let labels_path = directory.join("labels.jsonl");
        let labels = fs::read_to_string(&labels_path)
            .with_context(|| format!("cannot read {}", labels_path.display()))?;
        let load_entry = |(line_index, line): (usize, &str)| {
            let entry: Entry = serde_json::from_str(line).with_context(|| {
                format!(
                    "invalid label on line {} of {}",
                    line_index + 1,
                    labels_path.display()
                )
            })?;
            let document = self
                .read_document(directory, &entry.file)
                .with_context(|| format!("cannot read {}", entry.file))?;
            Ok(LabelledDocument {
                analysis: Analysis::from_document(&document),
                entry,
                document,
            })
        };
        labels.lines().enumerate().map(load_entry).collect()
    }

    fn read_document(&mut self, directory: &Path, file: &str) -> Result<Document> {
        let content = fs::read(directory.join(file))?;
        let digest = format!("{:x}", Sha256::digest(&content));
        let cache_name = format!("{file}.{}.json", &digest[..DIGEST_LENGTH]);
        let cache_path = self.directory.join(cache_name);
        if cache_path.exists() {
            return Ok(serde_json::from_slice(&fs::read(cache_path)?)?);
        }
        let engine = match &mut self.engine {
            Some(engine) => engine,
            None => self.engine.insert(OcrEngine::load(&self.ocr_settings)?),
        };
        let parsed = parse_file(&content, &ExtractionOptions::default(), Some(engine))?;
        fs::create_dir_all(cache_path.parent().unwrap_or(&self.directory))?;
        fs::write(cache_path, serde_json::to_vec(&parsed.document)?)?;
        Ok(parsed.document)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::expected::Label;
    use crate::synthetic::typeset_original;

    fn build_entry(layout: &str, repository: Option<&str>) -> Entry {
        Entry {
            file: String::new(),
            subset: String::new(),
            layout: layout.to_owned(),
            source: repository.map(|name| Source {
                repository: name.to_owned(),
            }),
            is_invented: false,
            expected: Expected::default(),
        }
    }

    #[test]
    fn a_third_of_the_layouts_is_held_out_from_training() {
        let entries: Vec<Entry> = (0..900)
            .map(|index| build_entry(&format!("layout-{index}"), None))
            .collect();
        assert!(
            entries
                .iter()
                .all(|entry| entry.is_holdout() != entry.is_trainable())
        );
        assert!((270..330).contains(&entries.iter().filter(|entry| entry.is_holdout()).count()));
    }

    #[test]
    fn a_total_that_contradicts_the_change_is_not_trained_on() {
        let written = WrittenDocument {
            name: "generator".to_owned(),
            expected: Expected {
                total: Label::Value(9.into()),
                ..Expected::default()
            },
            lines: ["Total    3.00", "Cash     5.00", "Change   2.00"]
                .map(str::to_owned)
                .into(),
        };
        let mut document = LabelledDocument::from_written(&written, typeset_original(&written));
        document.entry.is_invented = false;
        assert!(document.entry.is_trainable() && !document.is_trainable());
    }

    #[test]
    fn only_a_listed_repository_is_trained_on() {
        assert!(build_entry("generator", Some("ZUGFeRD/corpus")).is_trainable());
        assert!(!build_entry("generator", Some("example/unlicensed")).is_trainable());
    }
}
