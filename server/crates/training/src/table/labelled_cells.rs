//! Infers the roles of tokens from labelled line items, which give values and no positions.

use rust_decimal::Decimal;
use tallyfold_extraction::layout::Token;
use tallyfold_extraction::table::{Cell, CellRole};

use crate::expected::ExpectedLineItem;
use crate::similarity::normalize_text;

/// A shorter text can be in a description by coincidence.
const MIN_TITLE_LENGTH: usize = 4;

/// Returns `None` where the labels leave the role open, as for a line below the description.
pub fn infer_cell_role(
    cell: &Cell,
    amount_row_index: usize,
    items: &[ExpectedLineItem],
) -> Option<CellRole> {
    let item = &items[cell.item_index];
    let is_in_amount_row = cell.row_index == amount_row_index;
    if is_title(cell, item) {
        Some(CellRole::Title)
    } else if cell.get_token().get_number().is_some() {
        infer_number_role(cell.get_token(), item).filter(|_| is_in_amount_row)
    } else {
        let shares_segment =
            normalize_text(&cell.segment.text).contains(&normalize_description(item));
        let is_other_title = items.iter().any(|other| is_title(cell, other));
        (!shares_segment && (is_in_amount_row || is_other_title)).then_some(CellRole::Other)
    }
}

fn normalize_description(item: &ExpectedLineItem) -> String {
    normalize_text(item.description.as_deref().unwrap_or_default())
}

fn is_title(cell: &Cell, item: &ExpectedLineItem) -> bool {
    let (description, segment) = (
        normalize_description(item),
        normalize_text(&cell.segment.text),
    );
    let is_line_of_title = segment.len() >= MIN_TITLE_LENGTH && description.contains(&segment);
    let token = cell.get_token();
    let is_word_of_title = segment.contains(&description)
        && token.is_word()
        && description.contains(&normalize_text(&token.text));
    is_line_of_title || is_word_of_title
}

/// The role is open unless both factors are labelled, and where the number equals both.
fn infer_number_role(token: &Token, item: &ExpectedLineItem) -> Option<CellRole> {
    let magnitude = token.get_number()?.value.abs();
    let is_equal = |label: Option<Decimal>| Some(label?.abs() == magnitude);
    match (is_equal(item.quantity)?, is_equal(item.unit_price)?) {
        (true, false) => Some(CellRole::Quantity),
        (false, true) => Some(CellRole::UnitPrice),
        (false, false) => Some(CellRole::Other),
        (true, true) => None,
    }
}
