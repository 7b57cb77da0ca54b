//! Features of a token and of its segment.

use crate::features::FeatureTable;
use crate::layout::{Token, TokenKind};
use crate::table::cells::Cell;
use crate::table::grid::compute_magnitude;
use crate::table::rows::{count_letters, is_long_word, is_multiplier};
use crate::vocabulary::Concept;

pub fn add_token(table: &mut FeatureTable, cell: &Cell) {
    let (token, tokens) = (cell.get_token(), &cell.segment.tokens);
    let (before, after) = (&tokens[..cell.token_index], &tokens[cell.token_index + 1..]);
    let count_words = |tokens: &[Token]| tokens.iter().filter(|token| is_long_word(token)).count();
    let number = token.get_number();
    table.add_count("letter_count", count_letters(token));
    table.add_count(
        "digit_count",
        token.text.bytes().filter(u8::is_ascii_digit).count(),
    );
    table.add_optional(
        "decimal_places",
        number.map(|number| number.value.scale() as f32),
    );
    table.add_optional(
        "magnitude",
        number.map(|number| compute_magnitude(number.value) as f32),
    );
    table.add_optional(
        "is_integer",
        number.map(|number| number.value.is_integer().into()),
    );
    table.add_flag(
        "has_currency",
        number.is_some_and(|number| number.currency.is_some()),
    );
    table.add_flag("is_percentage", token.get_percentage().is_some());
    table.add_flag("is_date", token.get_date().is_some());
    table.add_flag("is_currency", matches!(token.kind, TokenKind::Currency(_)));
    table.add_flag("is_multiplier", is_multiplier(token));
    table.add_flag("is_bold", token.is_bold);
    table.add_concepts("token", &[Concept::Unit, Concept::Quantity], token.concepts);
    table.add_flag(
        "segment.has_label",
        tokens.iter().any(|token| token.text.ends_with(':')),
    );
    table.add_flag(
        "segment.has_date",
        tokens.iter().any(|token| token.get_date().is_some()),
    );
    table.add_flag(
        "segment.starts_in_lowercase",
        cell.segment.text.starts_with(char::is_lowercase),
    );
    table.add_count("before.token_count", before.len());
    table.add_count("before.word_count", count_words(before));
    table.add_flag(
        "before.is_multiplier",
        before.last().is_some_and(is_multiplier),
    );
    table.add_flag(
        "before.is_number",
        before
            .last()
            .is_some_and(|token| token.get_number().is_some()),
    );
    table.add_count("after.token_count", after.len());
    table.add_count("after.word_count", count_words(after));
    table.add_optional(
        "after.multiplier_distance",
        after
            .iter()
            .position(is_multiplier)
            .map(|index| index as f32),
    );
    table.add_flag(
        "after.is_attached",
        after.first().is_some_and(|token| token.is_attached),
    );
    table.add_optional(
        "gap_before",
        before
            .last()
            .map(|other| (token.bounds.left - other.bounds.right) / token.bounds.height()),
    );
    table.add_optional(
        "gap_after",
        after
            .first()
            .map(|other| (other.bounds.left - token.bounds.right) / token.bounds.height()),
    );
}
