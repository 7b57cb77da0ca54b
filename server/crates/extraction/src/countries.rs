//! Weighs the evidence for the issuer's country, which implies a currency and a date order.

use std::collections::{BTreeMap, HashMap};
use std::sync::LazyLock;

use regex::Regex;
use serde::Deserialize;

use crate::layout::{Layout, Segment};
use crate::parties::{Party, find_segment_party, list_domains};
use crate::vocabulary::split_words;

/// The weight of evidence in the buyer's address, relative to evidence elsewhere.
const BUYER_WEIGHT: f32 = 0.3;
const WEAK_PATTERN_WEIGHT: f32 = 0.25;
/// In words.
const MAX_KEYWORD_LENGTH: usize = 3;
const MIN_VAT_ID_DIGIT_COUNT: usize = 8;

#[derive(Debug, Deserialize)]
pub struct Country {
    pub currency: String,
    /// The probability that a numeric date of this country has the month first.
    #[serde(default)]
    pub month_first_probability: f32,
    calling_code: String,
    keywords: Vec<String>,
    pattern: Option<String>,
    weak_pattern: Option<String>,
}

struct Countries {
    by_code: BTreeMap<String, Country>,
    codes_by_keyword: HashMap<String, String>,
    /// Country code, pattern and weight.
    patterns: Vec<(String, Regex, f32)>,
}

static COUNTRIES: LazyLock<Countries> = LazyLock::new(|| {
    let by_code: BTreeMap<String, Country> =
        toml::from_str(include_str!("../vocabulary/countries.toml"))
            .expect("the embedded country file is valid");
    let mut countries = Countries {
        by_code,
        codes_by_keyword: HashMap::new(),
        patterns: Vec::new(),
    };
    for (code, country) in &countries.by_code {
        countries.codes_by_keyword.extend(
            country
                .keywords
                .iter()
                .map(|keyword| (keyword.clone(), code.clone())),
        );
        for (pattern, weight) in [
            (&country.pattern, 1.0),
            (&country.weak_pattern, WEAK_PATTERN_WEIGHT),
        ] {
            let compile = |pattern| {
                Regex::new(&format!(r"(?-u:\b)(?:{pattern})(?-u:\b)"))
                    .expect("an embedded pattern is valid")
            };
            countries.patterns.extend(
                pattern
                    .iter()
                    .map(|pattern| (code.clone(), compile(pattern), weight)),
            );
        }
    }
    countries
});

/// Returns the countries for which the document has evidence, with its weight, the heaviest first.
pub fn weigh_countries(layout: &Layout) -> Vec<(&'static Country, f32)> {
    let mut weights: BTreeMap<&str, f32> = BTreeMap::new();
    let domains = list_domains(layout);
    for (segment_id, segment) in layout.iter_segments() {
        let own_domains = domains.iter().filter(|(id, _)| *id == segment_id);
        let mut codes = find_country_codes(segment);
        codes.extend(
            own_domains
                .filter_map(|(_, domain)| find_domain_country(domain))
                .map(|code| (code, 1.0)),
        );
        for (code, weight) in codes {
            let is_buyer = find_segment_party(layout, segment_id) == Some(Party::Buyer);
            *weights.entry(code).or_default() += if is_buyer {
                BUYER_WEIGHT * weight
            } else {
                weight
            };
        }
    }
    let mut countries: Vec<_> = weights
        .into_iter()
        .map(|(code, weight)| (&COUNTRIES.by_code[code], weight))
        .collect();
    countries.sort_by(|first, second| second.1.total_cmp(&first.1));
    countries
}

/// Returns the weight of the strongest evidence in `segment` for each country.
fn find_country_codes(segment: &Segment) -> BTreeMap<&'static str, f32> {
    let by_pattern: Vec<(&str, f32)> = COUNTRIES
        .patterns
        .iter()
        .rev()
        .filter(|(_, pattern, _)| pattern.is_match(&segment.text))
        .map(|(code, _, weight)| (code.as_str(), *weight))
        .collect();
    // A postal code outranks its town, which other countries can have too: "Dublin, OH 43017".
    let has_strong_pattern = by_pattern
        .iter()
        .any(|&(_, weight)| weight > WEAK_PATTERN_WEIGHT);
    let by_keyword = if has_strong_pattern {
        Vec::new()
    } else {
        list_keyword_countries(&split_words(&segment.text))
    };
    let by_prefix = segment
        .tokens
        .iter()
        .filter_map(|token| find_prefix_country(&token.text));
    let certain_codes = by_keyword.into_iter().chain(by_prefix);
    by_pattern
        .into_iter()
        .chain(certain_codes.map(|code| (code, 1.0)))
        .collect()
}

/// A longer keyword takes precedence over its parts, so that "New Mexico" is not Mexico.
fn list_keyword_countries(mut words: &[String]) -> Vec<&'static str> {
    let mut codes = Vec::new();
    while !words.is_empty() {
        let find_keyword = |length: usize| {
            let code = COUNTRIES
                .codes_by_keyword
                .get(&words.get(..length)?.join(" "))?;
            Some((length, code.as_str()))
        };
        let keyword = (1..=MAX_KEYWORD_LENGTH).rev().find_map(find_keyword);
        codes.extend(keyword.map(|(_, code)| code));
        words = &words[keyword.map_or(1, |(length, _)| length)..];
    }
    codes
}

/// Reads the country of an international telephone number, a VAT id or an IBAN.
fn find_prefix_country(text: &str) -> Option<&'static str> {
    if let Some(digits) = text
        .trim_start_matches('(')
        .strip_prefix('+')
        .filter(|digits| !digits.contains(['.', ',']))
    {
        let mut countries = COUNTRIES.by_code.iter().rev();
        return countries
            .find(|(_, country)| digits.starts_with(&country.calling_code))
            .map(|(code, _)| code.as_str());
    }
    let (prefix, rest) = text.split_at_checked(2)?;
    let (code, country) = COUNTRIES.by_code.get_key_value(prefix)?;
    let digit_count = rest.bytes().take_while(u8::is_ascii_digit).count();
    let has_prefixed_ids = matches!(country.currency.as_str(), "EUR" | "GBP" | "CHF");
    (has_prefixed_ids
        && (digit_count >= MIN_VAT_ID_DIGIT_COUNT || (digit_count, rest.len()) == (2, 2)))
        .then_some(code)
}

fn find_domain_country(domain: &str) -> Option<&'static str> {
    let code = match domain.rsplit('.').next()? {
        "uk" => "GB".to_owned(),
        // Sold worldwide as a short form of "company".
        "co" => return None,
        suffix => suffix.to_uppercase(),
    };
    COUNTRIES
        .by_code
        .get_key_value(&code)
        .map(|(code, _)| code.as_str())
}
