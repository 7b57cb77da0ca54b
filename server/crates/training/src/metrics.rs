//! Compares one extracted invoice with its labels.

use std::fmt::Debug;

use rust_decimal::Decimal;
use tallyfold_extraction::scoring::ScoredField;
use tallyfold_extraction::{ExtractedInvoice, LineItem, LineItemKind, ReviewReason, decide_status};

use crate::expected::{Expected, ExpectedLineItem, Label};
use crate::similarity::{is_similar_text, normalize_text, remove_legal_form};

const SUM_TOLERANCE: Decimal = Decimal::from_parts(2, 0, 0, false, 2);
const UNIT_TOLERANCE: Decimal = Decimal::from_parts(5, 0, 0, false, 3);
const MIN_NAME_LENGTH_RATIO: f64 = 0.4;
const MIN_DESCRIPTION_LENGTH_RATIO: f64 = 0.1;

pub struct FieldOutcome {
    /// `None` for the currency, which no model scores.
    pub field: Option<ScoredField>,
    pub is_correct: bool,
    /// A field that both sides lack is correct, but counts toward no accuracy.
    pub is_counted: bool,
    pub confidence: f32,
    pub comparison: String,
}

impl FieldOutcome {
    pub fn get_name(&self) -> &'static str {
        self.field.map_or("currency", ScoredField::get_name)
    }

    /// Whether a wrong value distorts the user's sums.
    fn is_critical(&self) -> bool {
        matches!(
            self.field,
            None | Some(ScoredField::Total | ScoredField::Tax | ScoredField::InvoiceDate)
        )
    }
}

#[derive(Default)]
pub struct LineOutcome {
    pub match_count: usize,
    pub expected_count: usize,
    /// An unmatched adjustment is not counted.
    pub actual_count: usize,
}

pub struct Outcome {
    pub is_rejected: bool,
    pub review_reasons: Vec<ReviewReason>,
    pub fields: Vec<FieldOutcome>,
    pub lines: LineOutcome,
}

impl Outcome {
    pub fn compare(expected: &Expected, invoice: &ExtractedInvoice) -> Self {
        let lines = expected
            .line_items
            .as_ref()
            .map(|lines| compare_lines(lines, &invoice.line_items));
        Self {
            is_rejected: !invoice.is_invoice(),
            review_reasons: decide_status(invoice.compute_confidence(), invoice.get_amounts()).1,
            fields: if expected.is_invoice {
                compare_fields(expected, invoice)
            } else {
                Vec::new()
            },
            lines: lines.unwrap_or_default(),
        }
    }

    pub fn has_undetected_error(&self) -> bool {
        self.is_parsed()
            && (self.fields.iter()).any(|field| field.is_critical() && !field.is_correct)
    }

    pub fn is_parsed(&self) -> bool {
        !self.is_rejected && self.review_reasons.is_empty()
    }
}

pub fn is_same_vendor(expected: &str, actual: &str) -> bool {
    is_similar_text(
        &remove_legal_form(expected),
        &remove_legal_form(actual),
        MIN_NAME_LENGTH_RATIO,
    )
}

fn compare_fields(expected: &Expected, invoice: &ExtractedInvoice) -> Vec<FieldOutcome> {
    use ScoredField::*;
    let is_same_text =
        |left: &String, right: &String| normalize_text(left) == normalize_text(right);
    let mut tax = compare_field(Some(Tax), &expected.tax, &invoice.tax, PartialEq::eq);
    if let Some(tax) = &mut tax {
        tax.is_correct = expected.tax.get_value().copied().unwrap_or_default()
            == invoice.tax.value.unwrap_or_default();
    }
    let mut subtotal = compare_field(
        Some(Subtotal),
        &expected.subtotal,
        &invoice.subtotal,
        PartialEq::eq,
    );
    if let (Some(subtotal), Some(value)) = (&mut subtotal, expected.subtotal.get_value()) {
        subtotal.is_correct = list_equivalent_subtotals(invoice).contains(value);
    }
    let outcomes = [
        compare_field(
            Some(VendorName),
            &expected.vendor_name,
            &invoice.vendor_name,
            |left, right| is_same_vendor(left, right),
        ),
        compare_field(
            Some(InvoiceNumber),
            &expected.invoice_number,
            &invoice.invoice_number,
            is_same_text,
        ),
        compare_field(
            Some(InvoiceDate),
            &expected.invoice_date,
            &invoice.invoice_date,
            PartialEq::eq,
        ),
        compare_field(
            Some(DueDate),
            &expected.due_date,
            &invoice.due_date,
            PartialEq::eq,
        ),
        compare_field(None, &expected.currency, &invoice.currency, is_same_text),
        subtotal,
        tax,
        compare_field(Some(Total), &expected.total, &invoice.total, PartialEq::eq),
    ];
    outcomes.into_iter().flatten().collect()
}

fn compare_field<T: Debug>(
    field: Option<ScoredField>,
    label: &Label<T>,
    actual: &tallyfold_extraction::Field<T>,
    is_equal: impl Fn(&T, &T) -> bool,
) -> Option<FieldOutcome> {
    let (expected_value, actual_value) = (label.get_value(), actual.value.as_ref());
    let is_counted = expected_value.is_some() || actual_value.is_some();
    label.is_labelled().then(|| FieldOutcome {
        field,
        is_correct: !is_counted
            || expected_value
                .zip(actual_value)
                .is_some_and(|(left, right)| is_equal(left, right)),
        is_counted,
        confidence: actual.confidence,
        comparison: format!("expected {expected_value:?}, actual {actual_value:?}"),
    })
}

/// Returns each value that the document may print for the invoice's subtotal.
fn list_equivalent_subtotals(invoice: &ExtractedInvoice) -> Vec<Decimal> {
    let lines = &invoice.line_items;
    if let Some(subtotal) = invoice.subtotal.value {
        let mut subtotals = vec![subtotal];
        for line in lines
            .iter()
            .filter(|line| line.kind == LineItemKind::Adjustment)
        {
            subtotals.push(subtotals[subtotals.len() - 1] + line.amount);
        }
        return subtotals;
    }
    let line_sum: Decimal = lines.iter().map(|line| line.amount).sum();
    let total = invoice
        .total
        .value
        .filter(|total| !lines.is_empty() && (line_sum - total).abs() <= SUM_TOLERANCE);
    total.map_or_else(Vec::new, |total| {
        vec![total, total - invoice.tax.value.unwrap_or_default()]
    })
}

fn compare_lines(expected_lines: &[ExpectedLineItem], actual_lines: &[LineItem]) -> LineOutcome {
    let mut unmatched: Vec<&LineItem> = actual_lines.iter().collect();
    for expected in expected_lines {
        if let Some(index) = unmatched
            .iter()
            .position(|actual| is_line_match(expected, actual))
        {
            unmatched.remove(index);
        }
    }
    let match_count = actual_lines.len() - unmatched.len();
    LineOutcome {
        match_count,
        expected_count: expected_lines.len(),
        actual_count: match_count
            + unmatched
                .iter()
                .filter(|line| line.kind == LineItemKind::Item)
                .count(),
    }
}

fn is_line_match(expected: &ExpectedLineItem, actual: &LineItem) -> bool {
    let is_close = |left: Option<Decimal>, right: Option<Decimal>| {
        left.zip(right)
            .is_none_or(|(left, right)| (left.abs() - right.abs()).abs() <= UNIT_TOLERANCE)
    };
    let description = expected.description.as_deref().unwrap_or_default();
    expected.amount.is_none_or(|amount| amount == actual.amount)
        && is_close(expected.quantity, actual.quantity)
        && is_close(expected.unit_price, actual.unit_price)
        && (normalize_text(description).is_empty()
            || is_similar_text(
                description,
                &actual.description,
                MIN_DESCRIPTION_LENGTH_RATIO,
            ))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_line(kind: LineItemKind, description: &str, amount: i64) -> LineItem {
        LineItem {
            kind,
            description: description.to_owned(),
            quantity: None,
            unit_price: None,
            amount: amount.into(),
        }
    }

    fn compare(labels: &str, invoice: &ExtractedInvoice) -> Outcome {
        let expected = serde_json::from_str(labels).unwrap();
        Outcome::compare(
            &Expected {
                is_invoice: true,
                ..expected
            },
            invoice,
        )
    }

    #[test]
    fn an_omitted_label_is_not_scored() {
        assert!(
            compare("{}", &ExtractedInvoice::default())
                .fields
                .is_empty()
        );
    }

    #[test]
    fn a_field_that_both_sides_lack_is_not_counted() {
        assert!(
            !compare(r#"{"dueDate": null}"#, &ExtractedInvoice::default()).fields[0].is_counted
        );
    }

    #[test]
    fn a_tax_of_zero_equals_no_tax() {
        assert!(compare(r#"{"tax": "0.00"}"#, &ExtractedInvoice::default()).fields[0].is_correct);
    }

    #[test]
    fn the_subtotal_after_an_adjustment_is_equivalent() {
        let mut invoice = ExtractedInvoice::default();
        invoice.subtotal.value = Some(100.into());
        invoice.line_items = vec![build_line(LineItemKind::Adjustment, "Discount", -10)];
        assert!(compare(r#"{"subtotal": "90.00"}"#, &invoice).fields[0].is_correct);
    }

    #[test]
    fn an_unmatched_item_counts_and_an_unmatched_adjustment_does_not() {
        let line_items = vec![
            build_line(LineItemKind::Item, "Oak shelf, oiled", 60),
            build_line(LineItemKind::Item, "Bracket", 40),
            build_line(LineItemKind::Adjustment, "Shipping", 5),
        ];
        let invoice = ExtractedInvoice {
            line_items,
            ..ExtractedInvoice::default()
        };
        let lines = compare(
            r#"{"lineItems": [{"description": "Oak shelf", "amount": "60.00"}]}"#,
            &invoice,
        )
        .lines;
        assert_eq!(
            (lines.match_count, lines.expected_count, lines.actual_count),
            (1, 1, 2)
        );
    }
}
