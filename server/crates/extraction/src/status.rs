//! The status rule: whether an invoice is `parsed` or `needs_review`, and why.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};

use crate::{LineItem, LineItemKind};

/// A confidence below this value needs review.
pub const CONFIDENCE_THRESHOLD: f32 = 0.7;

/// The largest accepted difference between a printed sum and its computed value: 0.02.
const SUM_TOLERANCE: Decimal = Decimal::from_parts(2, 0, 0, false, 2);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Status {
    Parsed,
    NeedsReview,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ReviewReason {
    LowConfidence,
    MissingTotal,
    LineSumMismatch,
    TotalMismatch,
}

/// The amounts that the status rule checks.
#[derive(Debug, Clone, Copy)]
pub struct Amounts<'a> {
    pub subtotal: Option<Decimal>,
    pub tax: Option<Decimal>,
    pub total: Option<Decimal>,
    pub line_items: &'a [LineItem],
}

/// Returns the status and the reasons for review, which are empty for `Status::Parsed`.
pub fn decide_status(confidence: f32, amounts: Amounts) -> (Status, Vec<ReviewReason>) {
    let checks = [
        (
            confidence < CONFIDENCE_THRESHOLD,
            ReviewReason::LowConfidence,
        ),
        (amounts.total.is_none(), ReviewReason::MissingTotal),
        (
            amounts.has_line_sum_mismatch(),
            ReviewReason::LineSumMismatch,
        ),
        (amounts.has_total_mismatch(), ReviewReason::TotalMismatch),
    ];
    let reasons: Vec<ReviewReason> = checks
        .into_iter()
        .filter_map(|(has_failed, reason)| has_failed.then_some(reason))
        .collect();
    let status = if reasons.is_empty() {
        Status::Parsed
    } else {
        Status::NeedsReview
    };
    (status, reasons)
}

impl Amounts<'_> {
    /// Items sum to `subtotal`. Without one, the lines sum to `total`: on their own when they
    /// include tax, and with `tax` when the document just prints no subtotal.
    fn has_line_sum_mismatch(&self) -> bool {
        if !self
            .line_items
            .iter()
            .any(|line| line.kind == LineItemKind::Item)
        {
            return false;
        }
        let item_sum = self.sum_lines(LineItemKind::Item);
        match (self.subtotal, self.total) {
            (Some(subtotal), _) => exceeds_tolerance(item_sum, subtotal),
            (None, Some(total)) => {
                let line_sum = item_sum + self.sum_lines(LineItemKind::Adjustment);
                exceeds_tolerance(line_sum, total)
                    && exceeds_tolerance(line_sum + self.tax.unwrap_or_default(), total)
            }
            (None, None) => false,
        }
    }

    fn has_total_mismatch(&self) -> bool {
        let (Some(subtotal), Some(total)) = (self.subtotal, self.total) else {
            return false;
        };
        let adjustment_sum = self.sum_lines(LineItemKind::Adjustment);
        exceeds_tolerance(
            subtotal + adjustment_sum + self.tax.unwrap_or_default(),
            total,
        )
    }

    fn sum_lines(&self, kind: LineItemKind) -> Decimal {
        self.line_items
            .iter()
            .filter(|line| line.kind == kind)
            .map(|line| line.amount)
            .sum()
    }
}

pub(crate) fn exceeds_tolerance(computed: Decimal, printed: Decimal) -> bool {
    (computed - printed).abs() > SUM_TOLERANCE
}

#[cfg(test)]
mod tests;
