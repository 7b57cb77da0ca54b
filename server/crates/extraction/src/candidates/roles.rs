//! What the label of an amount says that it is.

use crate::layout::{Token, collect_concepts};
use crate::vocabulary::Concept;

const TOTAL_CONCEPTS: [Concept; 5] = [
    Concept::Total,
    Concept::GrandTotal,
    Concept::AmountDue,
    Concept::Subtotal,
    Concept::Amount,
];

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub enum AmountRole {
    #[default]
    Unknown,
    /// A quantity, a saving, an earlier balance or a carried-forward sum.
    Unrelated,
    Change,
    Payment,
    Discount,
    /// Shipping, a fee or a tip.
    Surcharge,
    Rounding,
    Withholding,
    Tax,
    Net,
    Subtotal,
    Total,
    GrossTotal,
    AmountDue,
}

impl AmountRole {
    pub const KNOWN: [Self; 13] = [
        Self::Unrelated,
        Self::Change,
        Self::Payment,
        Self::Discount,
        Self::Surcharge,
        Self::Rounding,
        Self::Withholding,
        Self::Tax,
        Self::Net,
        Self::Subtotal,
        Self::Total,
        Self::GrossTotal,
        Self::AmountDue,
    ];

    pub fn classify(label: &[Token]) -> Self {
        use Concept::*;
        let concepts = collect_concepts(label);
        let has = |concept| concepts.contains(concept);
        let has_any = |any: &[Concept]| concepts.contains_any(any);
        let is_qualified_total = has_any(&TOTAL_CONCEPTS) && has_any(&[Including, Excluding]);
        if has(Change) {
            Self::Change
        } else if has_any(&[CarriedForward, Previous, Savings, Quantity]) {
            Self::Unrelated
        } else if has(Withholding) {
            Self::Withholding
        } else if has(TaxBase) {
            Self::Net
        } else if has_any(&[Shipping, Fee, Tip]) && !is_qualified_total && !starts_with_tax(label) {
            Self::Surcharge
        } else if has(Discount) && !is_qualified_total && !has(PaymentMethod) {
            Self::Discount
        } else if has(Tax) {
            Self::classify_tax_label(label)
        } else if has(Rounding) && !has_any(&[Total, GrandTotal]) {
            Self::Rounding
        } else if has(AmountDue) || (has_any(&[Balance, Due]) && !has(Date)) {
            Self::AmountDue
        } else if has_any(&[Payment, PaymentMethod]) {
            Self::Payment
        } else if has(Subtotal) {
            Self::Subtotal
        } else if has(Excluding) || (has(Net) && !has(Gross)) {
            Self::Net
        } else if has_any(&[GrandTotal, Gross]) {
            Self::GrossTotal
        } else if has(Total) {
            Self::Total
        } else {
            Self::Unknown
        }
    }

    /// Tells "Total incl. VAT" and "Total excl. VAT" from "VAT total" and "Total includes VAT".
    fn classify_tax_label(label: &[Token]) -> Self {
        let concepts = collect_concepts(label);
        let names_total = concepts.contains_any(&TOTAL_CONCEPTS) && !starts_with_tax(label);
        if concepts.contains(Concept::Excluding)
            || (concepts.contains(Concept::Net) && !starts_with_tax(label))
        {
            Self::Net
        } else if names_total
            && concepts.contains_any(&[Concept::Including, Concept::Gross, Concept::AmountDue])
        {
            Self::GrossTotal
        } else {
            Self::Tax
        }
    }

    pub fn is_total(self) -> bool {
        matches!(self, Self::Total | Self::GrossTotal | Self::AmountDue)
    }

    pub fn is_adjustment(self) -> bool {
        matches!(self, Self::Discount | Self::Surcharge | Self::Rounding)
    }
}

/// Whether a tax word precedes every word that names another kind of amount.
fn starts_with_tax(label: &[Token]) -> bool {
    use Concept::*;
    let names_amount = |token: &&Token| {
        token.concepts.contains_any(&TOTAL_CONCEPTS)
            || token.concepts.contains_any(&[Tax, Net, Shipping, Fee])
    };
    label
        .iter()
        .find(names_amount)
        .is_some_and(|token| token.concepts.contains(Tax))
}
