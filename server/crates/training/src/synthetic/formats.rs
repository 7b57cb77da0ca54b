//! How one document prints numbers, money and dates.

use chrono::{Datelike, NaiveDate};
use rust_decimal::Decimal;

use super::locale::Locale;
use super::random::Random;

const INDIAN_NUMBER_FORMAT: &str = "1,00,000.00";
const NEGATIVE_FORMATS: [&str; 10] = [
    "-#", "-#", "-#", "-#", "-#", "- #", "−#", "#-", "(#)", "# CR",
];

pub struct Formats {
    pub currency_code: &'static str,
    /// Whether the currency differs from the country's, so that it must be printed.
    pub is_currency_foreign: bool,
    /// The number 1000 with two decimal places, such as `1.000,00`.
    number_format: &'static str,
    money_format: &'static str,
    negative_format: &'static str,
    date_format: &'static str,
    month_names: Vec<&'static str>,
    percent_sign: &'static str,
    has_padded_rates: bool,
    /// Whether `45.00` is printed as `45`.
    omits_zero_cents: bool,
}

impl Formats {
    pub fn choose(locale: &Locale, random: &Random) -> Self {
        let foreign_currency = locale
            .choose_phrase("foreign_money_format", random)
            .split_once('=')
            .filter(|_| random.draw_bool(0.07));
        let (currency_code, money_format) = foreign_currency.unwrap_or((
            locale.choose_phrase("currency", random),
            locale.choose_phrase("money_format", random),
        ));
        Self {
            currency_code,
            is_currency_foreign: foreign_currency.is_some(),
            number_format: locale.choose_phrase("number_format", random),
            money_format,
            negative_format: random.choose(&NEGATIVE_FORMATS),
            date_format: locale.choose_phrase("date_format", random),
            month_names: locale.list_alternatives("months"),
            percent_sign: random.choose(&["%", "%", " %"]),
            has_padded_rates: random.draw_bool(0.25),
            omits_zero_cents: random.draw_bool(0.08),
        }
    }

    /// Formats the magnitude of `value` with at least `minimum_scale` decimal places.
    pub fn format_number(&self, value: Decimal, minimum_scale: u32) -> String {
        let mut magnitude = value.abs().normalize();
        magnitude.rescale(magnitude.scale().max(minimum_scale));
        let digits = magnitude.to_string();
        let decimal_separator = self.number_format.chars().nth_back(2).unwrap_or('.');
        match digits.split_once('.') {
            Some((integer, fraction)) => {
                format!(
                    "{}{decimal_separator}{fraction}",
                    self.group_digits(integer)
                )
            }
            None => self.group_digits(&digits),
        }
    }

    fn group_digits(&self, digits: &str) -> String {
        let separator = self.number_format.chars().nth(1).filter(|c| *c != '0');
        let is_indian = self.number_format == INDIAN_NUMBER_FORMAT;
        let group_size = if is_indian { 2 } else { 3 };
        let mut grouped = String::new();
        for (index, digit) in digits.chars().enumerate() {
            let remaining_count = digits.len() - index;
            if index > 0 && remaining_count >= 3 && (remaining_count - 3).is_multiple_of(group_size)
            {
                grouped.extend(separator);
            }
            grouped.push(digit);
        }
        grouped
    }

    pub fn format_amount(&self, value: Decimal, has_currency: bool) -> String {
        let is_short = self.omits_zero_cents && value.is_integer();
        let mut text = self.format_number(value, if is_short { 0 } else { 2 });
        if has_currency {
            text = self.money_format.replace('#', &text);
        }
        if value < Decimal::ZERO {
            text = self.negative_format.replace('#', &text);
        }
        text
    }

    pub fn format_rate(&self, rate: Decimal) -> String {
        let scale = if self.has_padded_rates { 2 } else { 0 };
        self.format_number(rate, scale) + self.percent_sign
    }

    pub fn format_date(&self, date: NaiveDate) -> String {
        let month = self.month_names[date.month0() as usize];
        // French abbreviations need four letters to tell `juin` from `juillet`.
        let letter_count = if month.starts_with("jui") { 4 } else { 3 };
        let abbreviation: String = month.chars().take(letter_count).collect();
        let format = self
            .date_format
            .replace("%B", month)
            .replace("%b", &abbreviation)
            .replace("%^b", &abbreviation.to_uppercase());
        date.format(&format).to_string()
    }
}
