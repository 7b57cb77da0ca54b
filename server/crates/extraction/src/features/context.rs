//! Features that candidates of every kind have: position, type size and the shape of their labels.

use tallyfold_document::TextSource;

use super::FeatureTable;
use crate::candidates::Candidate;
use crate::layout::{Layout, Row, Token};

pub fn add_context<T>(table: &mut FeatureTable, layout: &Layout, candidate: &Candidate<T>) {
    let Candidate { span, labels, .. } = candidate;
    let row = &layout.rows[span.get_row_index()];
    let page = layout.get_page(span.get_row_index());
    let (bounds, area) = (span.get_bounds(layout), page.text_bounds);
    let segment = layout.get_segment(span.segment_id);
    let tokens = span.get_tokens(layout);

    table.add_count("page_index", row.page_index);
    table.add("left", (bounds.left - area.left) / area.width());
    table.add("right", (bounds.right - area.left) / area.width());
    table.add("top", (bounds.top - area.top) / area.height());
    table.add(
        "page_width_in_text_heights",
        area.width() / page.text_height,
    );
    table.add("relative_height", bounds.height() / page.text_height);
    table.add_flag("is_bold", tokens[0].is_bold);
    table.add_flag("is_ocr", page.source == TextSource::Ocr);
    table.add_count("preceding_token_count", span.token_range.start);
    table.add_count(
        "following_token_count",
        segment.tokens.len() - span.token_range.end,
    );
    table.add_count(
        "following_segment_count",
        row.segments.len() - 1 - span.segment_id.segment_index,
    );
    table.add_count("row_amount_count", count_amounts(row));

    table.add_count("left_label.word_count", labels.left.word_count);
    table.add_count(
        "left_label.unknown_word_count",
        labels.left.unknown_word_count,
    );
    table.add_count("left_label.skipped_count", labels.left.skipped_count);
    table.add_optional(
        "left_label.distance",
        labels.left.exists().then_some(labels.left.distance),
    );
    table.add_count(
        "above_label.unknown_word_count",
        labels.above.unknown_word_count,
    );
    table.add_count("above_label.skipped_count", labels.above.skipped_count);
    table.add_optional(
        "above_label.distance",
        labels.above.exists().then_some(labels.above.distance),
    );
}

pub fn count_amounts(row: &Row) -> usize {
    row.iter_tokens()
        .filter_map(Token::get_number)
        .filter(|number| number.is_monetary())
        .count()
}

/// Returns the share of the characters of `text` that satisfy `predicate`.
pub fn compute_share(text: &str, predicate: impl Fn(char) -> bool) -> f32 {
    text.chars()
        .filter(|&character| predicate(character))
        .count() as f32
        / text.chars().count() as f32
}
