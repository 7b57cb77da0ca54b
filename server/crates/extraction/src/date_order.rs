//! Decides whether the numeric dates of a document have the day or the month first.

use crate::candidates::Candidate;
use crate::countries::Country;
use crate::layout::{Layout, Token};
use crate::values::{DateOrder, PrintedDate};
use crate::vocabulary::{Concept, Language};

/// Each weight is the log-odds that one piece of evidence adds.
const PROOF_WEIGHT: f32 = 7.0;
const LANGUAGE_WEIGHT: f32 = 4.0;
const DOTTED_DATE_WEIGHT: f32 = 2.0;
const CURRENCY_WEIGHT: f32 = 2.5;
const DOLLAR_WEIGHT: f32 = 0.7;
/// Other countries that use dollars name their tax GST or IVA.
const TAXED_DOLLAR_WEIGHT: f32 = 2.0;
const AGREEMENT_WEIGHT: f32 = 4.0;
const PROXIMITY_WEIGHT: f32 = 1.5;
const MIN_COUNTRY_PROBABILITY: f32 = 0.02;
const MAX_COMPARED_DATE_COUNT: usize = 12;
const USUAL_PAYMENT_TERMS: [i64; 3] = [14, 15, 30];

#[derive(Debug, Clone, Copy)]
pub struct DateOrderDecision {
    pub order: DateOrder,
    pub probability: f32,
}

pub fn decide_date_order(
    layout: &Layout,
    dates: &[Candidate<PrintedDate>],
    countries: &[(&Country, f32)],
) -> DateOrderDecision {
    let day_first_log_odds = weigh_proofs(dates)
        + weigh_locale(layout, dates, countries)
        + weigh_intervals(layout, dates);
    DateOrderDecision {
        order: if day_first_log_odds >= 0.0 {
            DateOrder::DayFirst
        } else {
            DateOrder::MonthFirst
        },
        probability: 1.0 / (1.0 + (-day_first_log_odds.abs()).exp()),
    }
}

/// Returns the day counts of terms such as "30 days" and "Net 15".
pub fn list_payment_terms(layout: &Layout) -> Vec<i64> {
    let pairs = layout
        .iter_segments()
        .flat_map(|(_, segment)| segment.tokens.windows(2));
    let counts = pairs.filter_map(|pair| {
        let read_count = |token: &Token| {
            token
                .text
                .parse::<i64>()
                .ok()
                .filter(|count| (1..=120).contains(count))
        };
        let before_days = read_count(&pair[0]).filter(|_| pair[1].concepts.contains(Concept::Days));
        before_days.or(read_count(&pair[1]).filter(|_| pair[0].concepts.contains(Concept::Net)))
    });
    counts.take(MAX_COMPARED_DATE_COUNT).collect()
}

fn weigh_proofs(dates: &[Candidate<PrintedDate>]) -> f32 {
    let is_proven = |order| {
        dates
            .iter()
            .any(|date| date.value.proven_order == Some(order))
    };
    PROOF_WEIGHT
        * (f32::from(is_proven(DateOrder::DayFirst)) - f32::from(is_proven(DateOrder::MonthFirst)))
}

fn weigh_locale(
    layout: &Layout,
    dates: &[Candidate<PrintedDate>],
    countries: &[(&Country, f32)],
) -> f32 {
    if layout.language != Language::English {
        return LANGUAGE_WEIGHT;
    }
    let is_dotted = dates
        .iter()
        .any(|date| date.value.is_ambiguous() && date.span.get_text(layout).contains('.'));
    let notation_weight = if is_dotted { DOTTED_DATE_WEIGHT } else { 0.0 };
    let mark = layout
        .iter_tokens()
        .find_map(|token| token.get_number()?.currency);
    let is_dollar = mark.is_some_and(|mark| mark[0] == "USD");
    let currency_weight = if mark.is_some() && !is_dollar {
        CURRENCY_WEIGHT
    } else {
        0.0
    };
    let country_weight = match weigh_country_evidence(countries) {
        Some(weight) => weight,
        None if is_dollar && has_only_sales_tax(layout) => -TAXED_DOLLAR_WEIGHT,
        None if is_dollar => -DOLLAR_WEIGHT,
        None => 0.0,
    };
    notation_weight + currency_weight + country_weight
}

fn weigh_country_evidence(countries: &[(&Country, f32)]) -> Option<f32> {
    let total_weight: f32 = countries.iter().map(|(_, weight)| weight).sum();
    let month_first = countries
        .iter()
        .map(|(country, weight)| country.month_first_probability * weight / total_weight)
        .reduce(|sum, share| sum + share)?
        .max(MIN_COUNTRY_PROBABILITY);
    Some(((1.0 - month_first) / month_first).ln())
}

fn has_only_sales_tax(layout: &Layout) -> bool {
    let taxes = || {
        layout
            .iter_tokens()
            .filter(|token| token.concepts.contains(Concept::Tax))
    };
    taxes().next().is_some() && taxes().all(|token| token.concepts.contains(Concept::SalesTax))
}

/// Prefers the order in which two dates agree, differ by a payment term, or lie close together.
fn weigh_intervals(layout: &Layout, dates: &[Candidate<PrintedDate>]) -> f32 {
    let terms = [list_payment_terms(layout).as_slice(), &USUAL_PAYMENT_TERMS].concat();
    let dates: Vec<PrintedDate> = dates
        .iter()
        .take(MAX_COMPARED_DATE_COUNT)
        .map(|date| date.value)
        .collect();
    let weigh_order = |order| {
        let pairs = dates
            .iter()
            .flat_map(|first| dates.iter().map(move |second| (first, second)));
        let weights = pairs
            .filter(|(first, second)| first.is_ambiguous() && first != second)
            .map(|(first, second)| {
                match (first.resolve(order) - second.resolve(order))
                    .num_days()
                    .abs()
                {
                    0 if !second.is_ambiguous() => AGREEMENT_WEIGHT,
                    days if terms.contains(&days) && days != 30 => AGREEMENT_WEIGHT,
                    30 if terms.len() > USUAL_PAYMENT_TERMS.len() => AGREEMENT_WEIGHT,
                    1..=31 => PROXIMITY_WEIGHT,
                    _ => 0.0,
                }
            });
        weights.fold(0.0, f32::max)
    };
    weigh_order(DateOrder::DayFirst) - weigh_order(DateOrder::MonthFirst)
}
