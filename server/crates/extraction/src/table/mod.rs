//! Reads the line items.

use std::ops::Range;

use rust_decimal::Decimal;

use crate::candidates::AmountRole;
use crate::layout::{Layout, Row, Token, join_tokens};
use crate::{LineItem, LineItemKind};

#[derive(Debug, Clone, Default)]
pub struct Table {
    items: Vec<LineItem>,
    row_range: Range<usize>,
}

/// Reads each row that ends with an amount, up to the first summary row.
pub fn read_table(layout: &Layout) -> Table {
    let mut table = Table::default();
    for (row_index, row) in layout.rows.iter().enumerate() {
        let Some(item) = read_item(row) else { continue };
        match AmountRole::classify(&row.segments[0].tokens) {
            AmountRole::Unrelated => {}
            AmountRole::Unknown
            | AmountRole::Payment
            | AmountRole::Surcharge
            | AmountRole::Discount => {
                let start = if table.items.is_empty() {
                    row_index
                } else {
                    table.row_range.start
                };
                table.row_range = start..row_index + 1;
                table.items.push(item);
            }
            _ if table.items.is_empty() => {}
            _ => break,
        }
    }
    table
}

fn read_item(row: &Row) -> Option<LineItem> {
    let number = row
        .iter_tokens()
        .filter_map(Token::get_number)
        .rfind(|number| number.is_monetary())?;
    let segment = row
        .segments
        .iter()
        .find(|segment| segment.tokens.iter().any(Token::is_word))?;
    let description = join_tokens(&segment.tokens);
    Some(LineItem {
        kind: LineItemKind::Item,
        description,
        quantity: None,
        unit_price: None,
        amount: number.value,
    })
}

impl Table {
    /// Returns the plausible sums of the items with their probabilities, the most probable first.
    pub fn list_sums(&self) -> Vec<(Decimal, f32)> {
        let sum = self
            .items
            .iter()
            .map(|item| item.amount)
            .reduce(|sum, amount| sum + amount);
        sum.map(|sum| (sum, 0.5)).into_iter().collect()
    }

    /// Returns the reading whose sum is one of `targets`, or else the most probable reading.
    pub fn select_items(&self, _targets: &[Decimal]) -> Vec<LineItem> {
        self.items.clone()
    }

    pub fn get_row_range(&self) -> Range<usize> {
        self.row_range.clone()
    }
}
