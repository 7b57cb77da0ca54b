//! Breaks the chosen tax down by rate.

use rust_decimal::Decimal;

use crate::TaxLine;
use crate::candidates::{Amount, Candidate, Cents, from_cents};
use crate::layout::{Layout, Token};
use crate::tax_rates::{find_row_rate, is_plausible_rate, matches_rate};

/// Returns one line for each printed row of the tax at `tax_index`.
pub fn build_tax_lines(
    layout: &Layout,
    amounts: &[Candidate<Amount>],
    tax_index: usize,
    subtotal: Option<Cents>,
    sign: Cents,
) -> Vec<TaxLine> {
    let tax = amounts[tax_index].value.cents;
    if tax == 0 {
        return Vec::new();
    }
    let printed = &amounts[..amounts.partition_point(|amount| amount.value.is_printed())];
    let build_line = |index: usize| {
        let (rate, net_cents) = find_rate(layout, printed, index, subtotal).unzip();
        TaxLine {
            rate: rate.map(|rate| rate.normalize()),
            net_amount: net_cents.flatten().map(|net| from_cents(sign * net)),
            tax_amount: from_cents(sign * printed[index].value.get_tax_cents()),
        }
    };
    let sums = amounts[printed.len()..]
        .iter()
        .filter(|sum| sum.value.cents == tax);
    let mut breakdowns = sums.map(|sum| {
        sum.value
            .part_indices
            .iter()
            .map(|&index| build_line(index))
            .collect::<Vec<_>>()
    });
    // Rows that repeat a rate are the item table's tax column, unless they are the chosen tax.
    let has_distinct_rates = |lines: &Vec<TaxLine>| {
        lines.iter().enumerate().all(|(index, line)| {
            line.rate.is_some()
                && lines[..index]
                    .iter()
                    .all(|other| other.rate != line.rate || other.net_amount == line.net_amount)
        })
    };
    match &amounts[tax_index].value.part_indices[..] {
        [] => breakdowns
            .find(has_distinct_rates)
            .unwrap_or_else(|| vec![build_line(tax_index)]),
        part_indices => part_indices
            .iter()
            .map(|&index| build_line(index))
            .collect(),
    }
}

/// Returns the rate and the net amount from any row that prints this tax, or else from the
/// document's rates and amounts.
fn find_rate(
    layout: &Layout,
    printed: &[Candidate<Amount>],
    index: usize,
    subtotal: Option<Cents>,
) -> Option<(Decimal, Option<Cents>)> {
    let tax = printed[index].value.cents;
    let mut occurrences = (0..printed.len()).filter(|&other| printed[other].value.cents == tax);
    occurrences
        .find_map(|other| find_row_rate(layout, printed, other))
        .map(|found| (found.rate, found.net_cents))
        .or_else(|| {
            let row = &layout.rows[printed[index].span.get_row_index()];
            let mut rates = layout
                .iter_tokens()
                .filter_map(Token::get_percentage)
                .filter(|&rate| is_plausible_rate(rate));
            let row_rate = row
                .iter_tokens()
                .filter_map(Token::get_percentage)
                .map(|rate| rate.abs())
                .next();
            let rate = row_rate.or_else(|| {
                rates.find(|rate| subtotal.is_some_and(|net| matches_rate(net, tax, rate.as_f64())))
            })?;
            let mut nets = subtotal
                .into_iter()
                .chain(printed.iter().map(|amount| amount.value.cents));
            Some((
                rate,
                nets.find(|&net| matches_rate(net, tax, rate.as_f64())),
            ))
        })
}
