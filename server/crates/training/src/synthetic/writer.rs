//! Expands phrase templates with the values of one document.

use std::cell::RefCell;
use std::collections::HashMap;

use chrono::{Datelike, Days, NaiveDate};
use rust_decimal::Decimal;

use super::formats::Formats;
use super::locale::Locale;
use super::random::Random;
use super::text::Text;

const EARLIEST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2012, 1, 1).unwrap();
const DATE_RANGE_DAYS: u64 = 5500;

pub struct Writer {
    pub random: Random,
    pub locale: Locale,
    pub formats: Formats,
    /// The document's date, near which all other dates lie.
    pub date: NaiveDate,
    variables: RefCell<HashMap<&'static str, Text>>,
}

impl Writer {
    pub fn new(seed: u64) -> Self {
        let random = Random::new(seed);
        let locale = Locale::choose(&random);
        let writer = Self {
            formats: Formats::choose(&locale, &random),
            date: EARLIEST_DATE + Days::new(random.draw(0..DATE_RANGE_DAYS)),
            variables: RefCell::default(),
            random,
            locale,
        };
        writer.set_variable("country_code", locale.country_code);
        writer.set_variable("currency_code", writer.formats.currency_code);
        writer.set_variable("year", writer.date.year().to_string());
        writer.set_variable("days", writer.random.choose(&["7", "10", "14", "30", "30"]));
        writer.set_variable("tax_name", writer.write("tax_name"));
        writer
    }

    /// Makes `{name}` expand to `value`. A variable takes precedence over a phrase.
    pub fn set_variable(&self, name: &'static str, value: impl Into<Text>) {
        self.variables.borrow_mut().insert(name, value.into());
    }

    /// Returns the variable `key`, or one expanded alternative of the phrase `key`.
    pub fn write(&self, key: &str) -> Text {
        if let Some(value) = self.variables.borrow().get(key) {
            return value.clone();
        }
        match self.generate_value(key) {
            Some(value) => value.into(),
            None => self.expand(self.locale.choose_phrase(key, &self.random)),
        }
    }

    /// Returns `write(key)` with the given probability, and otherwise an empty text.
    pub fn write_optional(&self, key: &str, probability: f64) -> Text {
        if self.random.draw_bool(probability) {
            self.write(key)
        } else {
            Text::default()
        }
    }

    /// Returns from `minimum_count` to `maximum_count` alternatives of `key`, without repeats.
    pub fn write_distinct(
        &self,
        key: &str,
        minimum_count: usize,
        maximum_count: usize,
    ) -> Vec<Text> {
        let mut alternatives = self.locale.list_alternatives(key);
        alternatives.dedup();
        self.random.shuffle(&mut alternatives);
        alternatives.truncate(self.random.draw(minimum_count..=maximum_count));
        alternatives
            .iter()
            .map(|template| self.expand(template))
            .collect()
    }

    pub fn expand(&self, template: &str) -> Text {
        let mut parts = template.split('{');
        let mut text = Text::from(parts.next().unwrap_or_default());
        for part in parts {
            let (key, literal) = part.split_once('}').expect("template braces are balanced");
            text = text.append(self.write(key)).append(literal);
        }
        text
    }

    fn generate_value(&self, key: &str) -> Option<String> {
        let random = &self.random;
        match key {
            "other_date" => {
                let date = self.date - Days::new(45) + Days::new(random.draw(0..65));
                Some(self.formats.format_date(date))
            }
            "money" => {
                let amount = Decimal::new(random.draw_logarithmic(100.0, 50_000.0) as i64, 2);
                Some(self.formats.format_amount(amount, true))
            }
            "month" => Some(self.locale.choose_phrase("months", random).to_owned()),
            _ => {
                let (kind, count) = key.split_at_checked(1)?;
                let count: u32 = count.parse().ok()?;
                match kind {
                    "d" => Some((0..count).map(|_| random.draw('0'..='9')).collect()),
                    "A" => Some((0..count).map(|_| random.draw('A'..='Z')).collect()),
                    "n" => Some(random.draw(1..=count).to_string()),
                    _ => None,
                }
            }
        }
    }
}
