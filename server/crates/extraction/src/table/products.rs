//! Finds the quantity and unit price whose product is an amount.

use super::grid::{Figure, Grid, compute_magnitude, is_aligned};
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
            let is_other_amount = |token: &Token| is_aligned(&token.bounds, &amount.token.bounds);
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

/// Whether `left` × `right` − `discount` is `target`, allowing for a rounded unit price.
pub fn is_product(left: f64, right: f64, discount: f64, target: f64) -> bool {
    let rounding_error = (PRICE_ROUNDING_ERROR * left.max(right)).min(MAX_RELATIVE_ERROR * target);
    (left * right - discount - target).abs() <= rounding_error.max(CENT_TOLERANCE)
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
        let is_adjusted = !is_product(left, right, 0.0, target);
        let mut others = values.iter().filter(|(token, _)| {
            !std::ptr::eq(*token, left_token) && !std::ptr::eq(*token, right_token)
        });
        let is_discounted = |&(_, other): &(&Token, f64)| {
            [other, left * right * other / 100.0]
                .iter()
                .any(|&discount| is_product(left, right, discount, target))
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
