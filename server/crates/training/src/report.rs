//! Prints the metrics of each subset, and the errors outside the holdout.

use std::collections::{BTreeMap, BTreeSet};
use std::fmt;

use tallyfold_extraction::scoring::{Models, ScoredField};
use tallyfold_extraction::{CONFIDENCE_THRESHOLD, ExtractionOptions};

use crate::corpus::LabelledDocument;
use crate::metrics::{LineOutcome, Outcome};
use crate::targets::match_candidates;

pub fn evaluate_document(document: &LabelledDocument, models: &Models) -> Outcome {
    let invoice = document
        .analysis
        .extract_invoice(models, &ExtractionOptions::default());
    Outcome::compare(&document.entry.expected, &invoice)
}

#[derive(Default, Clone, Copy)]
struct Ratio {
    count: usize,
    total_count: usize,
}

impl Ratio {
    fn record(&mut self, is_counted: bool) {
        self.count += usize::from(is_counted);
        self.total_count += 1;
    }
}

impl fmt::Display for Ratio {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match self.total_count {
            0 => write!(formatter, "-"),
            total_count => write!(
                formatter,
                "{:.1} ({}/{total_count})",
                100.0 * self.count as f64 / total_count as f64,
                self.count
            ),
        }
    }
}

#[derive(Default)]
struct SubsetMetrics<'a> {
    layouts: BTreeSet<&'a str>,
    header_accuracy: Ratio,
    line_item_f1: Ratio,
    parsed_rate: Ratio,
    undetected_error_rate: Ratio,
    rejection_rate: Ratio,
    candidate_recall: Ratio,
    field_accuracies: BTreeMap<&'static str, Ratio>,
    review_reason_counts: BTreeMap<String, usize>,
}

impl<'a> SubsetMetrics<'a> {
    fn record(&mut self, document: &'a LabelledDocument, outcome: &Outcome) {
        self.layouts.insert(&document.entry.layout);
        self.rejection_rate.record(outcome.is_rejected);
        if !document.entry.expected.is_invoice {
            return;
        }
        for field in outcome.fields.iter().filter(|field| field.is_counted) {
            self.header_accuracy.record(field.is_correct);
            self.field_accuracies
                .entry(field.get_name())
                .or_default()
                .record(field.is_correct);
        }
        self.line_item_f1.count += 2 * outcome.lines.match_count;
        self.line_item_f1.total_count += outcome.lines.expected_count + outcome.lines.actual_count;
        for reason in &outcome.review_reasons {
            *self
                .review_reason_counts
                .entry(format!("{reason:?}"))
                .or_default() += 1;
        }
        self.parsed_rate.record(outcome.is_parsed());
        if outcome.is_parsed() {
            self.undetected_error_rate
                .record(outcome.has_undetected_error());
        }
        for is_found in ScoredField::ALL
            .into_iter()
            .filter_map(|field| has_right_candidate(document, field))
        {
            self.candidate_recall.record(is_found);
        }
    }
}

/// Returns `None` when `field` has no labelled value.
fn has_right_candidate(document: &LabelledDocument, field: ScoredField) -> Option<bool> {
    let matches = match_candidates(field, &document.analysis, &document.entry.expected);
    Some(matches.get_value()?.contains(&true))
}

/// Prints one Markdown table, with each document evaluated by the models that `select_models` gives.
pub fn print_report<'a>(
    title: &str,
    documents: impl Iterator<Item = &'a LabelledDocument>,
    select_models: impl Fn(&LabelledDocument) -> &'a Models,
    prints_errors: bool,
) {
    println!("\n{title}\n");
    let mut subsets: BTreeMap<&str, SubsetMetrics> = BTreeMap::new();
    for document in documents {
        let outcome = evaluate_document(document, select_models(document));
        subsets
            .entry(&document.entry.subset)
            .or_default()
            .record(document, &outcome);
        if prints_errors && !document.entry.is_holdout() {
            for error in list_errors(document, &outcome) {
                println!(
                    "{} {:?} {error}",
                    document.entry.file, outcome.review_reasons
                );
            }
        }
    }
    println!(
        "| Subset | Layouts | Header accuracy | Line item F1 | Parsed | Undetected errors | Rejected | Candidate recall |"
    );
    println!("{}|", "| --- ".repeat(8));
    for (subset, metrics) in &subsets {
        let SubsetMetrics {
            header_accuracy,
            line_item_f1,
            parsed_rate,
            undetected_error_rate,
            rejection_rate,
            candidate_recall,
            ..
        } = metrics;
        let layout_count = metrics.layouts.len();
        println!(
            "| {subset} | {layout_count} | {header_accuracy} | {line_item_f1} | {parsed_rate} | {undetected_error_rate} | {rejection_rate} | {candidate_recall} |"
        );
    }
    let count_failures = |select: fn(&SubsetMetrics) -> Ratio| -> usize {
        let ratios = subsets.values().map(select);
        ratios.map(|ratio| ratio.total_count - ratio.count).sum()
    };
    println!(
        "\n{} wrong header fields, {} missing or surplus line items\n",
        count_failures(|metrics| metrics.header_accuracy),
        count_failures(|metrics| metrics.line_item_f1)
    );
    for (subset, metrics) in subsets
        .iter()
        .filter(|(_, metrics)| !metrics.field_accuracies.is_empty())
    {
        let fields: Vec<String> = metrics
            .field_accuracies
            .iter()
            .map(|(name, accuracy)| format!("{name} {accuracy}"))
            .collect();
        println!(
            "{subset}: {}; review reasons {:?}",
            fields.join(", "),
            metrics.review_reason_counts
        );
    }
}

/// Names each error with the stage that caused it, and each right value that has a low confidence.
fn list_errors(document: &LabelledDocument, outcome: &Outcome) -> Vec<String> {
    match (document.entry.expected.is_invoice, outcome.is_rejected) {
        (true, true) => return vec!["rejection: rejected an invoice".to_owned()],
        (false, false) => return vec!["rejection: accepted a non-invoice".to_owned()],
        _ => {}
    }
    let fields = outcome
        .fields
        .iter()
        .filter(|field| !field.is_correct || field.confidence < CONFIDENCE_THRESHOLD);
    let mut errors: Vec<String> = fields
        .map(|field| {
            let stage = match field
                .field
                .and_then(|field| has_right_candidate(document, field))
            {
                _ if field.is_correct => "confidence",
                Some(false) => "candidates",
                _ => "scoring",
            };
            format!(
                "{stage}: {} {} at {:.2}",
                field.get_name(),
                field.comparison,
                field.confidence
            )
        })
        .collect();
    let LineOutcome {
        match_count,
        expected_count,
        actual_count,
    } = outcome.lines;
    if match_count < expected_count.max(actual_count) {
        errors.push(format!(
            "table: {match_count} matched, {expected_count} expected, {actual_count} actual"
        ));
    } else if errors.is_empty() && document.entry.expected.is_invoice && !outcome.is_parsed() {
        errors.push("status: needs review with every labelled field right".to_owned());
    }
    errors
}
