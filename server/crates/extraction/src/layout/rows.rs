//! Chains words into segments and segments into rows.

use std::collections::BTreeSet;

use tallyfold_document::{Page, Rect, Word};

use super::tokens::{build_tokens, collect_concepts, join_tokens, share_currencies};
use super::{Row, Segment, compute_horizontal_overlap, unite_bounds};
use crate::values::DecimalSeparator;

/// Distances are in text heights.
const MAX_WORD_GAP: f32 = 0.9;
const MAX_WORD_OFFSET: f32 = 0.4;
const MAX_SEGMENT_OFFSET: f32 = 0.55;
const MAX_HEIGHT_RATIO: f32 = 1.9;
/// In character widths.
const MAX_SPACE_WIDTH: f32 = 1.7;

/// These limits bound the work per word, so that any page takes linear time.
const MAX_WORD_LENGTH: usize = 200;
const MAX_SEGMENT_WORD_COUNT: usize = 40;
const MAX_ROW_SEGMENT_COUNT: usize = 32;
const MAX_NEIGHBOR_COUNT: usize = 32;

pub fn select_valid_words(page: &Page) -> Vec<&Word> {
    let is_valid = |word: &&Word| {
        let (width, height) = (word.bounds.width(), word.bounds.height());
        let has_valid_bounds =
            width.is_finite() && height.is_finite() && width >= 0.0 && height > 0.0;
        // Dot leaders and rules drawn with characters would join a label to a distant value.
        let is_rule = word.text.len() > 2
            && word
                .text
                .chars()
                .all(|character| ".-_=*…".contains(character));
        has_valid_bounds
            && !is_rule
            && !word.text.trim().is_empty()
            && word.text.len() <= MAX_WORD_LENGTH
    };
    page.words.iter().filter(is_valid).collect()
}

pub fn compute_median_height(words: &[&Word]) -> f32 {
    let mut heights: Vec<f32> = words.iter().map(|word| word.bounds.height()).collect();
    heights.sort_by(f32::total_cmp);
    heights.get(heights.len() / 2).copied().unwrap_or(1.0)
}

pub fn build_rows(
    words: Vec<&Word>,
    page_index: usize,
    separator: Option<DecimalSeparator>,
) -> Vec<Row> {
    let mut segments: Vec<Segment> = chain_words(words)
        .iter()
        .filter_map(|words| build_segment(words, separator))
        .collect();
    segments.sort_by(|first, second| first.bounds.center_y().total_cmp(&second.bounds.center_y()));
    let mut groups: Vec<Vec<Segment>> = Vec::new();
    for segment in segments {
        match groups.last_mut() {
            Some(group) if belongs_to_row(&segment.bounds, group) => group.push(segment),
            _ => groups.push(vec![segment]),
        }
    }
    groups
        .into_iter()
        .map(|segments| build_row(segments, page_index))
        .collect()
}

/// Appends each word to the chain that ends just left of it, which follows a slanted line.
fn chain_words(mut words: Vec<&Word>) -> Vec<Vec<&Word>> {
    words.sort_by(|first, second| first.bounds.left.total_cmp(&second.bounds.left));
    let to_key = |y: f32| (y * 16.0) as i64;
    let mut chains: Vec<Vec<&Word>> = Vec::new();
    // The vertical position of each open chain's last word, with the chain's index.
    let mut chain_ends: BTreeSet<(i64, usize)> = BTreeSet::new();
    for word in words {
        let (y, reach) = (
            word.bounds.center_y(),
            word.bounds.height() * MAX_WORD_OFFSET,
        );
        let range = (to_key(y - reach), 0)..=(to_key(y + reach), usize::MAX);
        let neighbors: Vec<(i64, usize)> = chain_ends
            .range(range)
            .take(MAX_NEIGHBOR_COUNT)
            .copied()
            .collect();
        let mut chain_index = chains.len();
        for neighbor @ (_, index) in neighbors {
            let last_word = chains[index][chains[index].len() - 1];
            let end = last_word.bounds;
            let is_closed = word.bounds.left - end.right > compute_max_gap(last_word, word)
                || chains[index].len() == MAX_SEGMENT_WORD_COUNT;
            if is_closed {
                chain_ends.remove(&neighbor);
            } else if chain_index == chains.len() && continues_line(&end, &word.bounds) {
                chain_ends.remove(&neighbor);
                chain_index = index;
            }
        }
        match chains.get_mut(chain_index) {
            Some(chain) => chain.push(word),
            None => chains.push(vec![word]),
        }
        chain_ends.insert((to_key(y), chain_index));
    }
    chains
}

/// The space of a double-width till font is wider than its text is high.
fn compute_max_gap(previous: &Word, next: &Word) -> f32 {
    let max_gap = MAX_WORD_GAP * previous.bounds.height();
    let is_textual = |character: char| character.is_alphabetic() || character == '&';
    if !previous.text.ends_with(is_textual) || !next.text.starts_with(is_textual) {
        return max_gap;
    }
    let character_count = previous.text.chars().count() + next.text.chars().count();
    let character_width = (previous.bounds.width() + next.bounds.width()) / character_count as f32;
    max_gap.max(MAX_SPACE_WIDTH * character_width)
}

fn continues_line(end: &Rect, next: &Rect) -> bool {
    let (smaller, larger) = (
        end.height().min(next.height()),
        end.height().max(next.height()),
    );
    larger <= MAX_HEIGHT_RATIO * smaller && end.right - next.left < smaller
}

fn belongs_to_row(bounds: &Rect, row: &[Segment]) -> bool {
    let compute_mean = |measure: fn(&Rect) -> f32| {
        row.iter()
            .map(|segment| measure(&segment.bounds))
            .sum::<f32>()
            / row.len() as f32
    };
    let height = bounds.height().min(compute_mean(Rect::height));
    row.len() < MAX_ROW_SEGMENT_COUNT
        && bounds.center_y() - compute_mean(Rect::center_y) <= MAX_SEGMENT_OFFSET * height
        && row
            .iter()
            .all(|segment| compute_horizontal_overlap(&segment.bounds, bounds) < height)
}

fn build_segment(words: &[&Word], separator: Option<DecimalSeparator>) -> Option<Segment> {
    let tokens = build_tokens(words, separator);
    (!tokens.is_empty()).then(|| Segment {
        text: join_tokens(&tokens),
        bounds: unite_bounds(words.iter().map(|word| word.bounds)),
        concepts: collect_concepts(&tokens),
        tokens,
        above: None,
        below: None,
        block_index: 0,
    })
}

fn build_row(mut segments: Vec<Segment>, page_index: usize) -> Row {
    segments.sort_by(|first, second| first.bounds.left.total_cmp(&second.bounds.left));
    share_currencies(
        segments
            .iter_mut()
            .flat_map(|segment| &mut segment.tokens)
            .collect(),
    );
    Row {
        page_index,
        bounds: unite_bounds(segments.iter().map(|segment| segment.bounds)),
        concepts: segments.iter().map(|segment| segment.concepts).collect(),
        segments,
    }
}
