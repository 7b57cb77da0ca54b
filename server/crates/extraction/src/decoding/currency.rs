//! Chooses the currency from printed codes and symbols, and from the issuer's country.

use std::collections::BTreeMap;

use super::doubts::DOUBTFUL_CONFIDENCE;
use crate::layout::{Row, Segment, Token, TokenKind};
use crate::values::{CurrencyMark, DateOrder, is_ambiguous_code};
use crate::vocabulary::{Concept, Language};
use crate::{Analysis, ExtractedInvoice, ExtractionOptions, Field, Location};

/// Each weight is the support that one piece of evidence gives to a currency.
const TOTAL_MARK_WEIGHT: f32 = 30.0;
const DECLARED_MARK_WEIGHT: f32 = 20.0;
/// One amount alone, such as a card's converted payment, does not overrule the country.
const AMOUNT_MARK_WEIGHT: f32 = 1.5;
const OTHER_MARK_WEIGHT: f32 = 2.0;
const MAX_MARK_WEIGHT: f32 = 12.0;
const COUNTRY_WEIGHT: f32 = 1.5;
const MAX_COUNTRY_WEIGHT: f32 = 9.0;
const LANGUAGE_WEIGHT: f32 = 1.2;
/// A printed currency reduces the weight of the country by this factor.
const OVERRULED_LOCALE_FACTOR: f32 = 0.05;
/// Without other evidence, a shared symbol means the default currency if it can, and else its
/// most common currency.
const DEFAULT_CURRENCY_WEIGHT: f32 = 0.9;
const COMMON_CURRENCY_WEIGHT: f32 = 0.1;
const SUPPORT_FACTOR: f32 = 2.0;
const UNSEEN_CURRENCY_WEIGHT: f32 = 0.3;
const UNSEEN_SYMBOL_CURRENCY_WEIGHT: f32 = 0.02;
const MAX_ALTERNATIVE_COUNT: usize = 3;

type Weights<'a> = BTreeMap<&'a str, f32>;

pub fn decode_currency(
    invoice: &mut ExtractedInvoice,
    analysis: &Analysis,
    total_index: Option<usize>,
    options: &ExtractionOptions,
) {
    let default_currency = options.default_currency.as_deref();
    let marks = weigh_marks(analysis, total_index);
    let mut support = weigh_locale(analysis);
    let is_decisive = |(mark, weight): (&CurrencyMark, &f32)| {
        *weight
            >= if mark.len() == 1 {
                OTHER_MARK_WEIGHT
            } else {
                TOTAL_MARK_WEIGHT
            }
    };
    let locale_factor = if marks.iter().any(is_decisive) {
        OVERRULED_LOCALE_FACTOR
    } else {
        1.0
    };
    let mut weights: Weights = support
        .iter()
        .map(|(&code, weight)| (code, locale_factor * weight))
        .collect();
    let locale_weight: f32 = weights.values().sum();
    for (mark, weight) in marks.iter().filter(|(mark, _)| mark.len() == 1) {
        *support.entry(&mark[0]).or_default() += weight;
        *weights.entry(&mark[0]).or_default() += weight;
    }
    for (mark, weight) in marks.iter().filter(|(mark, _)| mark.len() > 1) {
        for (code, share) in divide_shared_symbol(mark, &support, default_currency) {
            *weights.entry(code).or_default() += weight * share;
        }
    }

    let total_weight = locale_weight + marks.values().sum::<f32>() + UNSEEN_CURRENCY_WEIGHT;
    let mut ranked: Vec<(&str, f32)> = weights
        .into_iter()
        .filter(|(_, weight)| *weight > 0.0)
        .collect();
    ranked.sort_by(|first, second| second.1.total_cmp(&first.1));
    let Some(((code, weight), others)) = ranked.split_first() else {
        invoice.is_currency_assumed = default_currency.is_some();
        invoice.currency = Field {
            value: options.default_currency.clone(),
            confidence: DOUBTFUL_CONFIDENCE,
            ..Field::default()
        };
        return;
    };
    let printed = analysis
        .layout
        .rows
        .iter()
        .flat_map(|row| row.iter_tokens().map(move |token| (row.page_index, token)));
    let printed = printed.rev().find(|(_, token)| {
        get_mark(token).is_some_and(|mark| mark.iter().any(|other| other == code))
    });
    invoice.currency = Field {
        value: Some((*code).to_owned()),
        confidence: weight / total_weight,
        location: printed.map(|(page_index, token)| Location {
            page_index,
            bounds: token.image_bounds,
        }),
        printed_text: printed.map(|(_, token)| token.text.clone()),
        alternative_values: others
            .iter()
            .take(MAX_ALTERNATIVE_COUNT)
            .map(|(code, _)| (*code).to_owned())
            .collect(),
    };
}

fn get_mark(token: &Token) -> Option<CurrencyMark> {
    match token.kind {
        TokenKind::Number(number) => number.currency,
        TokenKind::Currency(mark) => Some(mark),
        _ => None,
    }
}

/// "Fr" and "Rm" also abbreviate other words, and "CAD drafting" or "Euro pallet" names no currency.
fn can_be_word(token: &Token, segment: &Segment) -> bool {
    let text = token
        .text
        .trim_matches(|character: char| character.is_ascii_digit() || ".,:- ".contains(character));
    let is_in_text = segment
        .tokens
        .iter()
        .any(|other| other.is_word() && other.concepts.is_empty());
    text.chars().all(char::is_alphabetic) && (text.len() <= 2 || is_in_text)
}

fn has_marked_amount(row: &Row, mark: CurrencyMark) -> bool {
    let mut numbers = row.iter_tokens().filter_map(Token::get_number);
    numbers.any(|number| number.value.scale() == 2 && number.currency == Some(mark))
}

fn weigh_marks(analysis: &Analysis, total_index: Option<usize>) -> BTreeMap<CurrencyMark, f32> {
    let mut weights: BTreeMap<CurrencyMark, f32> = BTreeMap::new();
    let tokens = analysis.layout.iter_segments().flat_map(|(id, segment)| {
        let row = &analysis.layout.rows[id.row_index];
        segment
            .tokens
            .iter()
            .map(move |token| (row, segment, token))
    });
    for (row, segment, token) in tokens {
        let Some(mark) = get_mark(token) else {
            continue;
        };
        let has_cents = token
            .get_number()
            .is_some_and(|number| number.value.scale() == 2);
        if is_ambiguous_code(&mark[0]) || (!has_cents && can_be_word(token, segment)) {
            weights.entry(mark).or_insert(UNSEEN_CURRENCY_WEIGHT);
            continue;
        }
        // The amount beside this mark has it too, and is counted instead.
        if token.get_number().is_none() && has_marked_amount(row, mark) {
            continue;
        }
        let weight = if has_cents {
            AMOUNT_MARK_WEIGHT
        } else {
            OTHER_MARK_WEIGHT
        };
        let sum = weights.entry(mark).or_default();
        *sum = (*sum + weight).min(MAX_MARK_WEIGHT);
    }
    let mut declarations = analysis
        .layout
        .rows
        .iter()
        .filter(|row| row.concepts.contains(Concept::Currency));
    if let Some(mark) = declarations.find_map(|row| {
        row.iter_tokens()
            .filter(|token| token.get_number().is_none())
            .find_map(get_mark)
    }) {
        *weights.entry(mark).or_default() += DECLARED_MARK_WEIGHT;
    }
    let amounts = &analysis.candidates.amounts;
    let total = total_index.map(|index| &amounts[index].value);
    let same_values = amounts
        .iter()
        .map(|other| &other.value)
        .filter(|other| total.is_some_and(|total| total.cents == other.cents));
    if let Some(mark) = total
        .into_iter()
        .chain(same_values)
        .find_map(|amount| amount.number.currency)
        .or_else(|| find_row_mark(analysis, total_index?))
    {
        *weights.entry(mark).or_default() += TOTAL_MARK_WEIGHT;
    }
    weights
}

/// Returns the currency in the label of the amount at `index`, as in "Total (EUR)".
fn find_row_mark(analysis: &Analysis, index: usize) -> Option<CurrencyMark> {
    let row = &analysis.layout.rows[analysis.candidates.amounts[index].span.get_row_index()];
    row.iter_tokens()
        .filter(|token| token.get_number().is_none())
        .filter_map(get_mark)
        .next_back()
}

fn weigh_locale(analysis: &Analysis) -> Weights<'static> {
    let mut weights = Weights::new();
    for (country, weight) in &analysis.countries {
        let sum = weights.entry(&country.currency).or_default();
        *sum = (*sum + COUNTRY_WEIGHT * weight * weight.max(1.0)).min(MAX_COUNTRY_WEIGHT);
    }
    let is_euro_language = matches!(
        analysis.layout.language,
        Language::German | Language::French | Language::Italian | Language::Dutch
    );
    let has_us_dates = analysis
        .candidates
        .dates
        .iter()
        .any(|date| date.value.proven_order == Some(DateOrder::MonthFirst));
    if weights.values().all(|&weight| weight < LANGUAGE_WEIGHT)
        && (is_euro_language || has_us_dates)
    {
        *weights
            .entry(if is_euro_language { "EUR" } else { "USD" })
            .or_default() += LANGUAGE_WEIGHT;
    }
    weights
}

/// Returns the probability of each currency that the symbol `mark` can stand for.
fn divide_shared_symbol(
    mark: CurrencyMark,
    support: &Weights,
    default_currency: Option<&str>,
) -> Weights<'static> {
    let weigh = |code: &String| {
        let prior = if default_currency == Some(code) {
            DEFAULT_CURRENCY_WEIGHT
        } else if *code == mark[0] {
            COMMON_CURRENCY_WEIGHT
        } else {
            0.0
        };
        // Squaring lets a printed code outweigh an address.
        prior
            + support
                .get(code.as_str())
                .map_or(0.0, |weight| SUPPORT_FACTOR * weight * weight)
    };
    let total_weight = mark.iter().map(weigh).sum::<f32>() + UNSEEN_SYMBOL_CURRENCY_WEIGHT;
    mark.iter()
        .map(|code| (code.as_str(), weigh(code) / total_weight))
        .collect()
}
