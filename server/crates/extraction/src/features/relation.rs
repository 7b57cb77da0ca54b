//! The parts that an amount can play in the arithmetic of its document.

use strum::VariantArray;

#[derive(Debug, Clone, Copy, PartialEq, Eq, VariantArray)]
pub enum Relation {
    /// Net, tax and gross are all printed, and their rate is too.
    NetAtPrintedRate,
    TaxAtPrintedRate,
    GrossAtPrintedRate,
    NetAtCommonRate,
    TaxAtCommonRate,
    GrossAtCommonRate,
    /// The printed rate of a printed amount, which excludes or includes it.
    TaxOfAmount,
    TaxWithinAmount,
    GrossOfTax,
    /// An amount with a tax label is the difference between two others.
    NetOfLabelledTax,
    GrossOfLabelledTax,
    /// The difference between a labelled total and a labelled subtotal.
    SummaryDifference,
    /// The sum of the amounts above it, of which none or some have a summary label.
    ItemSum,
    SummarySum,
    FirstSummaryTerm,
    LaterSummaryTerm,
    PaymentMinusChange,
    TaxRowSum,
    TaxRowTerm,
    /// The tax of rows whose gross amounts add up to a labelled total.
    CompleteTax,
    /// The amounts before and after a row with this label, which is their difference.
    BeforePayment,
    AfterPayment,
    BeforeRounding,
    AfterRounding,
    BeforeDiscount,
    AfterDiscount,
    BeforeSurcharge,
    AfterSurcharge,
    /// Two totals that differ by an earlier balance.
    BeforeEarlierBalance,
    AfterEarlierBalance,
    /// Two totals that differ by a third, as with one total for each tax group.
    PartialTotal,
    SumOfTotals,
}

/// The relations by which another value has a better claim.
pub const RIVAL_RELATIONS: [Relation; 9] = {
    use Relation::*;
    [
        CompleteTax,
        GrossAtPrintedRate,
        GrossOfLabelledTax,
        SummarySum,
        PaymentMinusChange,
        BeforePayment,
        AfterRounding,
        BeforeEarlierBalance,
        SumOfTotals,
    ]
};
