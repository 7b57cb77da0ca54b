//! Reads the words of a segment as dates, numbers, currencies and vocabulary phrases.

use std::ops::Range;

use rust_decimal::Decimal;
use tallyfold_document::{Rect, Word};

use super::spans::SegmentText;
use crate::values::{
    CurrencyMark, DecimalSeparator, Number, PrintedDate, find_dates, find_number,
    read_currency_mark,
};
use crate::vocabulary::{
    Concept, ConceptSet, Language, correct_word, find_concepts, fold_text, match_phrases,
    split_words,
};

/// "Tax1" is a label, and "RG6" is not.
const MIN_NUMBERED_WORD_LENGTH: usize = 4;

#[derive(Debug, Clone, Copy, PartialEq)]
pub enum TokenKind {
    Text,
    Number(Number),
    Percentage(Decimal),
    Date(PrintedDate),
    /// A code or symbol that is printed apart from its number.
    Currency(CurrencyMark),
}

/// One value or word. `1 041,60` and `3 March 2026` are one token each; `No:17` is two.
#[derive(Debug, Clone)]
pub struct Token {
    pub text: String,
    pub kind: TokenKind,
    /// The concepts of the phrase that this token is a part of.
    pub concepts: ConceptSet,
    /// The only language that has that phrase.
    pub language: Option<Language>,
    pub bounds: Rect,
    pub image_bounds: Rect,
    pub is_bold: bool,
    pub confidence: f32,
    /// Whether the token follows the previous one without a space.
    pub is_attached: bool,
}

impl Token {
    pub fn get_number(&self) -> Option<Number> {
        match self.kind {
            TokenKind::Number(number) => Some(number),
            _ => None,
        }
    }

    pub fn get_percentage(&self) -> Option<Decimal> {
        match self.kind {
            TokenKind::Percentage(percentage) => Some(percentage),
            _ => None,
        }
    }

    pub fn get_date(&self) -> Option<PrintedDate> {
        match self.kind {
            TokenKind::Date(date) => Some(date),
            _ => None,
        }
    }

    /// Whether this is text with at least one letter.
    pub fn is_word(&self) -> bool {
        self.kind == TokenKind::Text && self.text.contains(char::is_alphabetic)
    }
}

/// Returns the text of `tokens` with their printed spacing.
pub fn join_tokens<'a>(tokens: impl IntoIterator<Item = &'a Token>) -> String {
    let mut text = String::new();
    for token in tokens {
        if !text.is_empty() && !token.is_attached {
            text.push(' ');
        }
        text.push_str(&token.text);
    }
    text
}

pub fn collect_concepts<'a>(tokens: impl IntoIterator<Item = &'a Token>) -> ConceptSet {
    tokens.into_iter().map(|token| token.concepts).collect()
}

pub fn build_tokens(words: &[&Word], separator: Option<DecimalSeparator>) -> Vec<Token> {
    let segment_text = SegmentText::from_words(words);
    let text = segment_text.as_str();
    let mut spans: Vec<(Range<usize>, TokenKind)> = Vec::new();
    let mut start = 0;
    let dates = find_dates(text)
        .into_iter()
        .map(|(range, date)| (range, TokenKind::Date(date)));
    for (range, kind) in dates.chain([(text.len()..text.len(), TokenKind::Text)]) {
        for chunk in segment_text.split_chunks(start..range.start) {
            spans.extend(read_chunk(text, chunk, separator));
        }
        start = range.end;
        spans.push((range, kind));
    }
    let spans = spans
        .into_iter()
        .filter(|(range, _)| !text[range.clone()].trim().is_empty());
    let mut tokens: Vec<Token> = spans
        .map(|(range, kind)| segment_text.build_token(range, kind))
        .collect();
    demote_legal_forms(&mut tokens);
    for run in tokens.split_mut(|token| token.kind != TokenKind::Text) {
        assign_concepts(run);
    }
    demote_salutation(&mut tokens);
    tokens
}

/// Splits the text at `chunk` into its numbers and the text around them.
fn read_chunk(
    text: &str,
    chunk: Range<usize>,
    separator: Option<DecimalSeparator>,
) -> Vec<(Range<usize>, TokenKind)> {
    let mut spans = Vec::new();
    let mut start = chunk.start;
    while let Some(found) = find_number(&text[start..chunk.end], separator) {
        let kind = if found.is_percentage {
            TokenKind::Percentage(found.number.value)
        } else {
            TokenKind::Number(found.number)
        };
        spans.push((start..start + found.range.start, TokenKind::Text));
        spans.push((start + found.range.start..start + found.range.end, kind));
        start += found.range.end;
    }
    let kind =
        read_currency_mark(&text[start..chunk.end]).map_or(TokenKind::Text, TokenKind::Currency);
    spans.push((start..chunk.end, kind));
    spans
}

/// A currency code that is also a legal form is text, unless an amount follows or precedes it.
fn demote_legal_forms(tokens: &mut [Token]) {
    let has_amount = tokens
        .iter()
        .filter_map(Token::get_number)
        .any(|number| number.value.scale() > 1);
    for token in tokens
        .iter_mut()
        .filter(|token| matches!(token.kind, TokenKind::Currency(_)))
    {
        if !has_amount && find_concepts(&token.text).contains(Concept::LegalForm) {
            token.kind = TokenKind::Text;
        }
    }
}

/// In "Mr. Fixit Ltd" the title is a part of a company's name.
fn demote_salutation(tokens: &mut [Token]) {
    if let [first, rest @ ..] = tokens
        && fold_text(&first.text).starts_with("mr")
        && collect_concepts(&*rest).contains(Concept::LegalForm)
        && !rest.iter().any(|token| token.text.contains(','))
    {
        first.concepts = first.concepts.without(Concept::Salutation);
    }
}

fn assign_concepts(tokens: &mut [Token]) {
    let (token_indices, words): (Vec<usize>, Vec<String>) = tokens
        .iter()
        .enumerate()
        .flat_map(|(index, token)| {
            split_label_words(token)
                .into_iter()
                .map(move |word| (index, word))
        })
        .unzip();
    let meanings = match_phrases(&words);
    for (position, (&index, meaning)) in token_indices.iter().zip(&meanings).enumerate() {
        // The letter that ends "Rent-A" is no preposition.
        let ends_unknown_word = position > 0
            && token_indices[position - 1] == index
            && meanings[position - 1].concepts.is_empty();
        if ends_unknown_word && words[position].len() == 1 && words[position] != "#" {
            continue;
        }
        tokens[index].concepts = tokens[index].concepts.union(meaning.concepts);
        tokens[index].language = tokens[index].language.or(meaning.language);
    }
}

/// Returns the words of `token` for matching against the vocabulary.
fn split_label_words(token: &Token) -> Vec<String> {
    let text = &token.text;
    let is_ocr = token.confidence < 1.0;
    let digit_count = text.bytes().filter(u8::is_ascii_digit).count();
    if text.contains('@') && text.contains('.') {
        return vec!["email".to_owned()];
    }
    if digit_count > 0 {
        let folded = fold_text(text.trim_matches(|character: char| !character.is_alphanumeric()));
        if let Some(word) =
            correct_word(&folded).filter(|_| is_ocr && text.starts_with(char::is_alphabetic))
        {
            return [word]
                .into_iter()
                .chain(text.ends_with('#').then_some("#"))
                .map(str::to_owned)
                .collect();
        }
        // The letters of an identifier are not label words, and the placeholder ends any phrase.
        if digit_count > 1 || text.len() < MIN_NUMBERED_WORD_LENGTH {
            return vec!["0".to_owned()];
        }
    }
    let correct = |word: String| {
        if is_ocr {
            correct_word(&word).map_or(word, str::to_owned)
        } else {
            word
        }
    };
    split_words(text).into_iter().map(correct).collect()
}

/// Gives each number of a row the currency that is printed directly before or after it.
pub fn share_currencies(mut tokens: Vec<&mut Token>) {
    for index in 0..tokens.len() {
        let TokenKind::Currency(mark) = tokens[index].kind else {
            continue;
        };
        let bounds = tokens[index].bounds;
        let compute_gap =
            |index: usize| -super::compute_horizontal_overlap(&tokens[index].bounds, &bounds);
        let nearest = [index.wrapping_sub(1), index + 1]
            .into_iter()
            .filter(|&index| {
                tokens
                    .get(index)
                    .and_then(|token| token.get_number())
                    .is_some_and(|number| number.currency.is_none())
            })
            .min_by(|&first, &second| compute_gap(first).total_cmp(&compute_gap(second)));
        if let Some(TokenKind::Number(number)) = nearest.map(|index| &mut tokens[index].kind) {
            number.currency = Some(mark);
        }
    }
}
