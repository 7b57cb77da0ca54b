//! Checks amounts against tax rates.

use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;

use crate::candidates::{Amount, Candidate, Cents, to_cents};
use crate::layout::Layout;

/// VAT and GST rates in percent, which a document does not always print.
pub const COMMON_RATES: [f64; 27] = [
    2.1, 2.5, 2.6, 4.0, 5.0, 5.5, 6.0, 7.0, 7.7, 8.0, 8.1, 9.0, 10.0, 12.0, 13.0, 14.0, 15.0, 16.0,
    17.0, 18.0, 19.0, 20.0, 21.0, 22.0, 23.0, 24.0, 25.0,
];
const MAX_RATE: Decimal = Decimal::from_parts(40, 0, 0, false, 0);
/// Tax that is rounded per line differs slightly from tax on the sum.
const TOLERANCE_CENTS: f64 = 1.5;
/// The tolerance makes smaller taxes match almost any rate.
const MIN_TAX_CENTS: Cents = 5;

/// A printed rate and a printed amount that together give a tax amount.
#[derive(Debug, Clone, Copy)]
pub struct RateMatch {
    pub rate: Decimal,
    /// `None` when the matching amount includes the tax.
    pub net_cents: Option<Cents>,
    pub gross_cents: Cents,
}

pub fn is_plausible_rate(rate: Decimal) -> bool {
    rate > Decimal::ZERO && rate <= MAX_RATE
}

/// Whether `tax` is `rate` percent of `net`.
pub fn matches_rate(net: Cents, tax: Cents, rate: f64) -> bool {
    tax >= MIN_TAX_CENTS && (net as f64 * rate / 100.0 - tax as f64).abs() <= TOLERANCE_CENTS
}

/// Finds the rate and the amount in the row of `amounts[index]` that give it as their tax.
pub fn find_row_rate(
    layout: &Layout,
    amounts: &[Candidate<Amount>],
    index: usize,
) -> Option<RateMatch> {
    let (tax, row_index) = (
        amounts[index].value.cents,
        amounts[index].span.get_row_index(),
    );
    let row = &layout.rows[row_index];
    let is_rate_bare = row
        .iter_tokens()
        .all(|token| token.get_percentage().is_none());
    // A rate without a percent sign must be a common one, and not the tax amount itself.
    let bare_rates = row
        .iter_tokens()
        .filter_map(|token| Some(token.get_number()?.value))
        .filter(|&rate| {
            is_rate_bare && COMMON_RATES.contains(&rate.as_f64()) && to_cents(rate) != tax
        });
    let rates = row
        .iter_tokens()
        .filter_map(|token| Some(token.get_percentage()?.abs()))
        .chain(bare_rates);
    let neighbors = &amounts[index.saturating_sub(3)..amounts.len().min(index + 4)];
    let bases = || {
        neighbors
            .iter()
            .filter(|other| other.span.get_row_index() == row_index)
            .map(|other| other.value.cents)
    };
    rates
        .filter(|&rate| is_plausible_rate(rate))
        .find_map(|rate| {
            let percent = rate.to_f64()?;
            let net_cents = bases().find(|&net| matches_rate(net, tax, percent));
            let printed_gross = || bases().find(|&gross| matches_rate(gross - tax, tax, percent));
            let gross_cents = net_cents.map(|net| net + tax).or_else(printed_gross)?;
            Some(RateMatch {
                rate,
                net_cents,
                gross_cents,
            })
        })
}
