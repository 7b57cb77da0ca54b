//! Measures what correcting each layout's first document does to the layout's other documents.

use std::collections::HashSet;

use tallyfold_extraction::candidates::build_name_key;
use tallyfold_extraction::learning::{Correction, VendorProfile};
use tallyfold_extraction::scoring::Models;
use tallyfold_extraction::{ExtractedInvoice, ExtractionOptions, VendorIdentifier};

use crate::corpus::LabelledDocument;
use crate::expected::{Expected, Label};
use crate::metrics::Outcome;

/// The counts are over the documents that were not corrected.
#[derive(Debug, Default)]
struct LearningReport {
    corrected_documents: usize,
    other_documents: usize,
    recognized_documents: usize,
    field_errors_before: usize,
    field_errors_after: usize,
    right_fields_made_wrong: usize,
    parsed_before: usize,
    parsed_after: usize,
    undetected_errors_before: usize,
    undetected_errors_after: usize,
}

#[derive(Default)]
struct Vendor {
    identifiers: HashSet<VendorIdentifier>,
    name_key: Option<String>,
    profile: VendorProfile,
}

/// The vendors of one workspace, the most recently corrected last.
#[derive(Default)]
struct Workspace {
    vendors: Vec<Vendor>,
}

impl Workspace {
    /// Matches as the server's `find_vendor` does in SQL: by the most shared identifiers, and a
    /// vendor with another tax id only by its name.
    fn find_vendor_index(&self, invoice: &ExtractedInvoice) -> Option<usize> {
        let is_tax_id =
            |identifier: &&VendorIdentifier| matches!(identifier, VendorIdentifier::TaxId(_));
        let tax_id = invoice.vendor_identifiers.iter().find(is_tax_id);
        let name_key = invoice.vendor_name.value.as_deref().map(build_name_key);
        let count_matches = |vendor: &Vendor| {
            let has_other_tax_id = tax_id
                .is_some_and(|tax_id| !vendor.identifiers.contains(tax_id))
                && vendor.identifiers.iter().any(|known| is_tax_id(&known));
            if has_other_tax_id && vendor.name_key != name_key {
                return 0;
            }
            let identifiers = invoice.vendor_identifiers.iter();
            identifiers
                .filter(|identifier| vendor.identifiers.contains(identifier))
                .count()
        };
        let match_counts = self.vendors.iter().map(count_matches).enumerate();
        let (index, count) = match_counts.max_by_key(|&(_, count)| count)?;
        (count > 0).then_some(index)
    }

    fn learn(&mut self, invoice: &ExtractedInvoice, correction: &Correction) {
        let index = self.find_vendor_index(invoice);
        let mut vendor = index
            .map(|index| self.vendors.remove(index))
            .unwrap_or_default();
        vendor.profile.learn(invoice, correction);
        vendor.name_key = correction.vendor_name.as_deref().map(build_name_key);
        vendor
            .identifiers
            .extend(invoice.vendor_identifiers.iter().cloned());
        vendor
            .identifiers
            .extend(vendor.name_key.clone().map(VendorIdentifier::Name));
        self.vendors.push(vendor);
    }
}

pub fn print_learning_report<'a>(
    title: &str,
    documents: impl Iterator<Item = &'a LabelledDocument>,
    select_models: impl Fn(&LabelledDocument) -> &'a Models,
    prints_errors: bool,
) {
    println!("\n{title}, after correcting the first document of each layout\n");
    let report = measure_learning(documents, select_models, prints_errors);
    println!(
        "| Corrected | Other documents | Recognized | Wrong fields | Right fields made wrong | Parsed | Undetected errors |"
    );
    println!("{}|", "| --- ".repeat(7));
    println!(
        "| {} | {} | {} | {} → {} | {} | {} → {} | {} → {} |",
        report.corrected_documents,
        report.other_documents,
        report.recognized_documents,
        report.field_errors_before,
        report.field_errors_after,
        report.right_fields_made_wrong,
        report.parsed_before,
        report.parsed_after,
        report.undetected_errors_before,
        report.undetected_errors_after,
    );
}

/// All layouts share one workspace, so that a profile can also harm another vendor.
fn measure_learning<'a>(
    documents: impl Iterator<Item = &'a LabelledDocument>,
    select_models: impl Fn(&LabelledDocument) -> &'a Models,
    prints_errors: bool,
) -> LearningReport {
    let extract = |document: &LabelledDocument| {
        document
            .analysis
            .extract_invoice(select_models(document), &ExtractionOptions::default())
    };
    let mut layouts = HashSet::new();
    let (first_documents, other_documents): (Vec<&LabelledDocument>, Vec<_>) = documents
        .filter(|document| document.entry.expected.is_invoice && !document.entry.is_invented)
        .partition(|document| layouts.insert(&document.entry.layout));
    let mut workspace = Workspace::default();
    for document in &first_documents {
        let invoice = extract(document);
        workspace.learn(
            &invoice,
            &build_correction(&invoice, &document.entry.expected),
        );
    }
    let mut report = LearningReport {
        corrected_documents: first_documents.len(),
        ..LearningReport::default()
    };
    for document in other_documents {
        let mut invoice = extract(document);
        let before = Outcome::compare(&document.entry.expected, &invoice);
        let vendor_index = workspace.find_vendor_index(&invoice);
        if let Some(index) = vendor_index {
            workspace.vendors[index].profile.apply(&mut invoice);
            report.recognized_documents += 1;
        }
        let after = Outcome::compare(&document.entry.expected, &invoice);
        report.add_document(&before, &after);
        for field in after
            .fields
            .iter()
            .filter(|field| prints_errors && !field.is_correct)
        {
            println!(
                "{} recognized={} {}: {}",
                document.entry.file,
                vendor_index.is_some(),
                field.get_name(),
                field.comparison
            );
        }
    }
    report
}

impl LearningReport {
    fn add_document(&mut self, before: &Outcome, after: &Outcome) {
        self.other_documents += 1;
        self.parsed_before += usize::from(before.is_parsed());
        self.parsed_after += usize::from(after.is_parsed());
        self.undetected_errors_before += usize::from(before.has_undetected_error());
        self.undetected_errors_after += usize::from(after.has_undetected_error());
        for (before, after) in before.fields.iter().zip(&after.fields) {
            self.field_errors_before += usize::from(!before.is_correct);
            self.field_errors_after += usize::from(!after.is_correct);
            self.right_fields_made_wrong += usize::from(before.is_correct && !after.is_correct);
        }
    }
}

/// Returns what a user saves who replaces each wrong value and leaves the others.
fn build_correction(invoice: &ExtractedInvoice, expected: &Expected) -> Correction {
    fn select_value<T: Clone>(is_wrong: bool, label: &Label<T>, extracted: Option<T>) -> Option<T> {
        if is_wrong {
            label.get_value().cloned()
        } else {
            extracted
        }
    }
    let fields = Outcome::compare(expected, invoice).fields;
    let is_wrong = |name: &str| {
        fields
            .iter()
            .any(|field| field.get_name() == name && !field.is_correct)
    };
    let extracted = Correction::from(invoice);
    Correction {
        vendor_name: select_value(
            is_wrong("vendor_name"),
            &expected.vendor_name,
            extracted.vendor_name,
        ),
        invoice_number: select_value(
            is_wrong("invoice_number"),
            &expected.invoice_number,
            extracted.invoice_number,
        ),
        invoice_date: select_value(
            is_wrong("invoice_date"),
            &expected.invoice_date,
            extracted.invoice_date,
        ),
        due_date: select_value(is_wrong("due_date"), &expected.due_date, extracted.due_date),
        currency: select_value(is_wrong("currency"), &expected.currency, extracted.currency),
        subtotal: select_value(is_wrong("subtotal"), &expected.subtotal, extracted.subtotal),
        tax: select_value(is_wrong("tax"), &expected.tax, extracted.tax),
        total: select_value(is_wrong("total"), &expected.total, extracted.total),
    }
}
