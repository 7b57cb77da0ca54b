//! Joins an item's title, and as many of its details as keep it short.

use tallyfold_document::Rect;

use super::cells::CellRole;
use super::items::ScoredCell;
use super::rows::is_long_word;
use crate::layout::{Token, compute_horizontal_overlap, join_tokens};

/// Both are relative to the item's most probable word, so that a doubtful item has a description.
const MIN_TEXT_PROBABILITY: f32 = 0.4;
const MIN_TITLE_PROBABILITY: f32 = 0.3;
const MIN_NAME_PROBABILITY: f32 = 0.05;
/// A model number or a price at either end of such a line needs less, being printed as a part of it.
const MIN_EDGE_PROBABILITY: f32 = 0.06;
/// No line is added that would make the description longer than this, in characters.
const MAX_LENGTH: usize = 160;
/// Details may make the description at most this many times as long as the title.
const MAX_DETAIL_FACTOR: usize = 5;

/// The part of one segment that describes the item.
struct Line {
    text: String,
    bounds: Rect,
    row_index: usize,
    has_long_word: bool,
    title_probability: f32,
}

pub fn build_description(cells: &[ScoredCell]) -> String {
    let mut lines = list_lines(cells);
    let best_line = lines.iter().max_by(|first, second| {
        (first.has_long_word.cmp(&second.has_long_word))
            .then(first.title_probability.total_cmp(&second.title_probability))
    });
    let Some(&Line {
        bounds,
        row_index,
        title_probability: best_probability,
        ..
    }) = best_line
    else {
        return String::new();
    };
    // Text in another row and another column belongs to something beside the table.
    lines.retain(|line| {
        line.row_index == row_index
            || compute_horizontal_overlap(&line.bounds, &bounds) > -bounds.height()
    });
    let mut description = String::new();
    let mut title_length = 0;
    // Details follow the title, so every line up to its last one is a part of it.
    let last_title_index = lines
        .iter()
        .rposition(|line| line.title_probability >= MIN_TITLE_PROBABILITY * best_probability);
    for (index, line) in lines.iter().enumerate() {
        let length = description.chars().count() + line.text.chars().count();
        if Some(index) <= last_title_index {
            title_length += line.text.chars().count();
        }
        if !description.is_empty() {
            if length >= MAX_LENGTH.min(title_length * MAX_DETAIL_FACTOR) {
                break;
            }
            description.push(' ');
        }
        description.push_str(&line.text);
    }
    description
}

fn list_lines(cells: &[ScoredCell]) -> Vec<Line> {
    let get_title_probability =
        |(_, probabilities): &ScoredCell| probabilities[CellRole::Title as usize];
    let get_text_probability =
        |cell: &ScoredCell| get_title_probability(cell) + cell.1[CellRole::Detail as usize];
    let find_best_probability = |is_counted: fn(&Token) -> bool| {
        let words = cells
            .iter()
            .filter(|(cell, _)| is_counted(cell.get_token()));
        words.map(get_text_probability).reduce(f32::max)
    };
    // A tax code or a label such as "Quantity:" is no description while a plausible name is near.
    let best_probability =
        find_best_probability(|token| is_long_word(token) && token.concepts.is_empty())
            .filter(|&probability| probability >= MIN_NAME_PROBABILITY)
            .or_else(|| find_best_probability(is_long_word))
            .or_else(|| find_best_probability(Token::is_word));
    let is_text = |cell: &ScoredCell| {
        get_text_probability(cell) >= MIN_TEXT_PROBABILITY * best_probability.unwrap_or(1.0)
    };
    let is_edge = |cell: &ScoredCell| {
        let factor_probability =
            cell.1[CellRole::Quantity as usize] + cell.1[CellRole::UnitPrice as usize];
        is_text(cell) || get_text_probability(cell) >= MIN_EDGE_PROBABILITY.max(factor_probability)
    };
    let segments = cells.chunk_by(|first, second| std::ptr::eq(first.0.segment, second.0.segment));
    let lines = segments
        .filter(|cells| cells.iter().any(is_text))
        .filter_map(|cells| {
            let cells =
                &cells[cells.iter().position(is_edge)?..=cells.iter().rposition(is_edge)?];
            Some(Line {
                text: join_tokens(cells.iter().map(|(cell, _)| cell.get_token())),
                bounds: cells[0].0.segment.bounds,
                row_index: cells[0].0.row_index,
                has_long_word: cells.iter().any(|(cell, _)| is_long_word(cell.get_token())),
                title_probability: cells.iter().map(get_title_probability).fold(0.0, f32::max),
            })
        });
    lines.collect()
}
