//! Finds the text that labels a value: beside it, above it, or at the top of its column.

use tallyfold_document::Rect;

use super::{AmountRole, Span};
use crate::layout::{
    Layout, Segment, SegmentId, Token, collect_concepts, compute_horizontal_overlap, join_tokens,
};
use crate::vocabulary::{Concept, ConceptSet};

const MAX_LABEL_TOKEN_COUNT: usize = 8;
const MAX_SUFFIX_TOKEN_COUNT: usize = 3;
const MAX_COLUMN_LENGTH: usize = 12;
const MAX_ABBREVIATION_LENGTH: usize = 6;
const MAX_UNKNOWN_WORD_COUNT: usize = 2;
/// In text heights.
const MAX_ABOVE_DISTANCE: f32 = 4.0;

#[derive(Debug, Clone, Default)]
pub struct Label {
    pub text: String,
    pub concepts: ConceptSet,
    /// The concepts of the label word that is nearest to the value.
    pub nearest_concepts: ConceptSet,
    pub role: AmountRole,
    pub word_count: usize,
    /// The count of words that the vocabulary lacks.
    pub unknown_word_count: usize,
    /// Whether a percentage stands in the label or between it and the value.
    pub has_percentage: bool,
    /// The gap to the value, in text heights.
    pub distance: f32,
    /// The count of other values between the label and this value.
    pub skipped_count: usize,
}

impl Label {
    fn from_tokens(tokens: &[Token], distance: f32, skipped_count: usize) -> Self {
        let words = || tokens.iter().filter(|token| is_label_word(token));
        let mut known_concepts = tokens
            .iter()
            .map(|token| token.concepts.without(Concept::FunctionWord));
        Self {
            text: join_tokens(tokens),
            concepts: collect_concepts(tokens),
            nearest_concepts: known_concepts
                .rfind(|concepts| !concepts.is_empty())
                .unwrap_or_default(),
            role: AmountRole::classify(tokens),
            word_count: words().count(),
            unknown_word_count: words().filter(|token| token.concepts.is_empty()).count(),
            has_percentage: tokens.iter().any(is_percentage),
            distance,
            skipped_count,
        }
    }

    /// Ranks a label: absent, then unknown or remote, then partly known, then known.
    fn rate_quality(&self) -> u8 {
        let is_unknown = self.concepts.without(Concept::FunctionWord).is_empty();
        if !self.exists() {
            0
        } else if is_unknown || self.skipped_count > 0 {
            1
        } else if self.unknown_word_count > MAX_UNKNOWN_WORD_COUNT {
            2
        } else {
            3
        }
    }

    pub fn exists(&self) -> bool {
        self.word_count > 0
    }
}

#[derive(Debug, Clone, Default)]
pub struct Labels {
    pub left: Label,
    /// The nearest text above, past any values in the same column.
    pub above: Label,
    /// The concepts of the words that follow the value in its segment.
    pub suffix_concepts: ConceptSet,
}

impl Labels {
    pub fn find(layout: &Layout, span: &Span) -> Self {
        let bounds = span.get_bounds(layout);
        let following = &layout.get_segment(span.segment_id).tokens[span.token_range.end..];
        Self {
            left: find_left_label(layout, span, &bounds).unwrap_or_default(),
            above: find_above_label(layout, span, &bounds).unwrap_or_default(),
            suffix_concepts: collect_concepts(following.iter().take(MAX_SUFFIX_TOKEN_COUNT)),
        }
    }

    /// Returns the label that most likely belongs to the value.
    pub fn get_primary(&self) -> &Label {
        let is_above_adjacent =
            self.above.skipped_count == 0 && self.above.distance < MAX_ABOVE_DISTANCE;
        if is_above_adjacent && self.above.rate_quality() > self.left.rate_quality() {
            &self.above
        } else {
            &self.left
        }
    }
}

/// A single letter is a tax code or a unit, not a label.
fn is_label_word(token: &Token) -> bool {
    token.text.ends_with(['#', '°', 'º']) || (token.is_word() && token.text.len() > 1)
}

fn is_percentage(token: &Token) -> bool {
    token.get_percentage().is_some()
}

fn is_value(token: &Token) -> bool {
    token.get_date().is_some()
        || token
            .get_number()
            .is_some_and(|number| number.is_monetary())
}

fn find_left_label(layout: &Layout, span: &Span, bounds: &Rect) -> Option<Label> {
    let SegmentId {
        row_index,
        segment_index,
    } = span.segment_id;
    let segments = &layout.rows[row_index].segments;
    let own_tokens = &segments[segment_index].tokens[..span.token_range.start];
    let left_tokens = segments[..segment_index]
        .iter()
        .rev()
        .map(|segment| segment.tokens.as_slice());
    let mut skipped_count = 0;
    let mut runs = [own_tokens].into_iter().chain(left_tokens);
    let in_row = runs.find_map(|tokens| {
        let label_end = tokens
            .iter()
            .rposition(is_label_word)
            .map_or(0, |index| index + 1);
        skipped_count += tokens[label_end..]
            .iter()
            .filter(|token| is_value(token))
            .count();
        (label_end > 0).then(|| Label {
            has_percentage: tokens.iter().any(is_percentage),
            ..build_left_label(&tokens[..label_end], bounds, skipped_count)
        })
    });
    in_row.or_else(|| {
        let segment = find_offset_segment(layout, row_index, bounds)?;
        Some(build_left_label(&segment.tokens, bounds, skipped_count))
    })
}

fn build_left_label(tokens: &[Token], bounds: &Rect, skipped_count: usize) -> Label {
    let tokens = &tokens[tokens.len().saturating_sub(MAX_LABEL_TOKEN_COUNT)..];
    let sentence_start =
        (1..tokens.len()).rfind(|&index| starts_sentence(&tokens[index - 1], &tokens[index]));
    let tokens = &tokens[sentence_start.unwrap_or_default()..];
    // In "Tax on 100.00 at 19%", the words after the inner value do not make a label on their own.
    let last_value_end = tokens
        .iter()
        .rposition(is_value)
        .map_or(0, |index| index + 1);
    let stands_alone = !collect_concepts(&tokens[last_value_end..])
        .without(Concept::FunctionWord)
        .is_empty();
    let distance = (bounds.left - tokens[tokens.len() - 1].bounds.right) / bounds.height();
    Label::from_tokens(
        if stands_alone {
            &tokens[last_value_end..]
        } else {
            tokens
        },
        distance,
        skipped_count,
    )
}

/// A short word with a period is an abbreviation.
fn starts_sentence(previous: &Token, next: &Token) -> bool {
    let ends_sentence = previous.text == "."
        || (previous.text.ends_with('.')
            && previous.text.starts_with(char::is_lowercase)
            && previous.text.len() > MAX_ABBREVIATION_LENGTH);
    ends_sentence && next.text.starts_with(char::is_uppercase)
}

/// Returns text to the left in an adjacent row that has no value of its own. A curled receipt or a
/// wrapped label puts a value half a line off its label.
fn find_offset_segment<'a>(
    layout: &'a Layout,
    row_index: usize,
    bounds: &Rect,
) -> Option<&'a Segment> {
    let page_index = layout.rows[row_index].page_index;
    let compute_offset = |segment: &Segment| (segment.bounds.center_y() - bounds.center_y()).abs();
    [row_index.wrapping_sub(1), row_index + 1]
        .into_iter()
        .filter_map(|index| {
            layout
                .rows
                .get(index)
                .filter(|row| row.page_index == page_index)
        })
        .filter(|row| !row.iter_tokens().next_back().is_some_and(is_value))
        .filter_map(|row| {
            let is_label = |segment: &&Segment| {
                segment.bounds.right < bounds.left && segment.tokens.iter().any(is_label_word)
            };
            row.segments.iter().rfind(is_label)
        })
        .filter(|segment| compute_offset(segment) < bounds.height())
        .min_by(|first, second| compute_offset(first).total_cmp(&compute_offset(second)))
}

fn find_above_label(layout: &Layout, span: &Span, bounds: &Rect) -> Option<Label> {
    let get_above = |id: &SegmentId| layout.get_segment(*id).above;
    let column = std::iter::successors(get_above(&span.segment_id), get_above);
    column
        .take(MAX_COLUMN_LENGTH)
        .enumerate()
        .find_map(|(skipped_count, id)| {
            let segment = layout.get_segment(id);
            let tokens = select_tokens_above(&segment.tokens, bounds);
            let is_label = tokens.iter().any(is_label_word) && !tokens.iter().any(is_value);
            let distance = (bounds.top - segment.bounds.bottom) / bounds.height();
            is_label.then(|| Label::from_tokens(tokens, distance, skipped_count))
        })
}

/// Narrow columns merge their headers into one segment, of which only a part is above `bounds`.
fn select_tokens_above<'a>(tokens: &'a [Token], bounds: &Rect) -> &'a [Token] {
    let is_above =
        |token: &Token| compute_horizontal_overlap(&token.bounds, bounds) > -bounds.height();
    match (
        tokens.iter().position(is_above),
        tokens.iter().rposition(is_above),
    ) {
        (Some(first), Some(last)) if tokens.len() > 4 => &tokens[first..=last],
        _ => &tokens[tokens.len().saturating_sub(MAX_LABEL_TOKEN_COUNT)..],
    }
}
