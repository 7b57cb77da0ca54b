//! Finds the quantity and unit price whose product is an amount.

use super::grid::{Figure, Grid, compute_magnitude};
use crate::layout::Token;

/// Only the last numbers of a row are tried, which bounds the work for each amount.
const MAX_ROW_FACTOR_COUNT: usize = 7;
const CENT_TOLERANCE: f64 = 0.011;
/// The error of a unit price that is rounded to cents.
const PRICE_ROUNDING_ERROR: f64 = 0.005;
const MAX_RELATIVE_ERROR: f64 = 0.005;

/// Two printed numbers in reading order.
#[derive(Clone, Copy)]
pub struct Product<'a> {
    pub factors: [&'a Token; 2],
    /// The row of the factors, relative to the amount's.
    pub row_offset: isize,
    /// Whether a third number of the row, as a discount or a percentage, is needed.
    pub is_adjusted: bool,
    /// Whether one factor is 1, which any repeated number satisfies.
    pub is_trivial: bool,
}

impl Product<'_> {
    pub fn find_factor(&self, token: &Token) -> Option<usize> {
        self.factors
            .iter()
            .position(|factor| std::ptr::eq(*factor, token))
    }
}

/// Looks in the amount's row first, then in the rows below and above.
pub fn find_product<'a>(grid: &Grid<'a>, amount: &Figure<'a>) -> Option<Product<'a>> {
    let target = compute_magnitude(amount.number.value);
    [0, 1, -1]
        .into_iter()
        .filter(|_| target > 0.0)
        .find_map(|row_offset| {
            let row_index = grid.find_nearby_row(amount.row_index, row_offset)?;
            let tokens = grid.layout.rows[row_index].iter_tokens().rev();
            // In another row, a number in the amount's column is another amount.
            let is_other_amount =
                |token: &Token| super::grid::is_aligned(&token.bounds, &amount.token.bounds);
            let mut values: Vec<(&Token, f64)> = tokens
                .filter_map(|token| Some((token, read_magnitude(token)?)))
                .take(MAX_ROW_FACTOR_COUNT)
                .collect();
            if row_offset != 0 && values.iter().any(|(token, _)| is_other_amount(token)) {
                return None;
            }
            values.retain(|(token, _)| !std::ptr::eq(*token, amount.token));
            find_row_product(&values, target, row_offset)
        })
}

fn read_magnitude(token: &Token) -> Option<f64> {
    let value = token
        .get_number()
        .map(|number| number.value)
        .or(token.get_percentage());
    value.map(compute_magnitude)
}

/// `values` run from right to left, so that the factors nearest to the amount win a tie.
fn find_row_product<'a>(
    values: &[(&'a Token, f64)],
    target: f64,
    row_offset: isize,
) -> Option<Product<'a>> {
    let numbers: Vec<_> = values
        .iter()
        .filter(|(token, _)| token.get_number().is_some())
        .collect();
    let pairs = (numbers.iter().enumerate()).flat_map(|(index, right)| {
        numbers[index + 1..]
            .iter()
            .map(move |left| (**left, **right))
    });
    let products = pairs.filter_map(|((left_token, left), (right_token, right))| {
        let error = (PRICE_ROUNDING_ERROR * left.max(right)).min(MAX_RELATIVE_ERROR * target);
        let is_target = |value: f64| (value - target).abs() <= error.max(CENT_TOLERANCE);
        let product = left * right;
        let is_adjusted = !is_target(product);
        let mut others = values.iter().filter(|(token, _)| {
            !std::ptr::eq(*token, left_token) && !std::ptr::eq(*token, right_token)
        });
        let is_discounted = |&(_, other): &(&Token, f64)| {
            is_target(product - other) || is_target(product * (1.0 - other / 100.0))
        };
        (!is_adjusted || others.any(is_discounted)).then_some(Product {
            factors: [left_token, right_token],
            row_offset,
            is_adjusted,
            is_trivial: left == 1.0 || right == 1.0,
        })
    });
    products.min_by_key(|product| (product.is_adjusted, product.is_trivial))
}
