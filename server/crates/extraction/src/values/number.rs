//! Numbers in any locale's notation, with their sign, currency and percent sign.

use std::ops::Range;
use std::sync::LazyLock;

use regex::Regex;
use rust_decimal::Decimal;

use super::{CurrencyMark, has_three_decimals, read_currency_mark};

/// With these limits, sums of numbers and the product of two cannot overflow `Decimal`.
const MAX_INTEGER_DIGIT_COUNT: usize = 11;
const MAX_DECIMAL_PLACES: usize = 6;
const MIN_CODE_DIGIT_COUNT: usize = 7;
const MAX_MARK_LENGTH: usize = 5;
const MINUS_SIGNS: [char; 4] = ['-', '−', '–', '‐'];
const GROUP_SEPARATORS: [char; 5] = ['.', ',', '\'', '’', ' '];

static DIGIT_RUN: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"[0-9]+(?:[.,'’ ][0-9]+)*|^[.,][0-9]{2}$").expect("the pattern is valid")
});

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum DecimalSeparator {
    Point,
    Comma,
}

#[derive(Debug, Clone, Copy, PartialEq)]
pub struct Number {
    /// Signed. Its `scale()` is the count of printed decimal places.
    pub value: Decimal,
    /// The currency that is printed beside the digits.
    pub currency: Option<CurrencyMark>,
    pub has_group_separator: bool,
}

impl Number {
    /// Whether the notation alone marks this as money: two decimal places or a currency.
    pub fn is_monetary(&self) -> bool {
        self.value.scale() == 2 || self.currency.is_some()
    }
}

#[derive(Debug, Clone, PartialEq)]
pub struct NumberMatch {
    /// Byte range of the digits with their sign, currency and percent sign.
    pub range: Range<usize>,
    pub number: Number,
    pub is_percentage: bool,
}

/// Returns the decimal separator that most of `words` use, if any of them is unambiguous.
pub fn detect_decimal_separator<'a>(
    words: impl Iterator<Item = &'a str>,
) -> Option<DecimalSeparator> {
    let (mut point_count, mut comma_count) = (0, 0);
    for word in words {
        let digits = word.trim_matches(|character: char| !character.is_ascii_digit());
        let has_one = |separator| digits.matches(separator).count() == 1;
        match digits.as_bytes() {
            [.., b'.', _, _] if has_one('.') && !digits.contains(['/', '-']) => point_count += 1,
            [.., b',', _, _] if has_one(',') => comma_count += 1,
            [] if word.len() == 3 && has_three_decimals(word) => point_count += 1,
            _ => {}
        }
    }
    match (point_count, comma_count) {
        (0, 0) => None,
        _ if comma_count > point_count => Some(DecimalSeparator::Comma),
        _ => Some(DecimalSeparator::Point),
    }
}

/// Finds the number in `word`. `separator` resolves `1.234`, which is otherwise an integer.
/// Digits within an identifier, such as `A-17` or `12/345`, are not a number.
pub fn find_number(word: &str, separator: Option<DecimalSeparator>) -> Option<NumberMatch> {
    DIGIT_RUN.find_iter(word).find_map(|digits| {
        let prefix = read_prefix(&word[..digits.start()]);
        let suffix = read_suffix(&word[digits.end()..]);
        // In `1.452,-` the dash stands for the decimals, whatever the other numbers use.
        let separator = separator.filter(|_| !suffix.has_dash_cents);
        let (magnitude, has_group_separator) = read_digits(digits.as_str(), separator)?;
        let range = digits.start() - prefix.length..digits.end() + suffix.length;
        let currency = prefix.currency.or(suffix.currency);
        let is_distinctive = magnitude.scale() >= 2 || suffix.is_percentage;
        if !is_delimited(&word[..range.start], &word[range.end..], is_distinctive) {
            return None;
        }
        // `FR56539162` is an identifier, although `Fr` is a currency.
        let is_code = matches!(
            word.as_bytes()[..digits.start()],
            [b'A'..=b'Z', b'A'..=b'Z']
        ) && magnitude.scale() == 0
            && !has_group_separator
            && digits.len() >= MIN_CODE_DIGIT_COUNT;
        if is_code {
            return None;
        }
        let is_parenthesized = prefix.has_parenthesis && suffix.has_parenthesis;
        let is_accounting_negative =
            is_parenthesized && !suffix.is_percentage && (is_distinctive || currency.is_some());
        let is_negative = prefix.has_minus || suffix.has_minus || is_accounting_negative;
        let mut value = if is_negative && !magnitude.is_zero() {
            -magnitude
        } else {
            magnitude
        };
        if suffix.has_dash_cents {
            value.rescale(2);
        }
        Some(NumberMatch {
            range,
            number: Number {
                value,
                currency,
                has_group_separator,
            },
            is_percentage: suffix.is_percentage,
        })
    })
}

/// Returns the magnitude of `digits` and whether they have a group separator.
fn read_digits(digits: &str, separator: Option<DecimalSeparator>) -> Option<(Decimal, bool)> {
    let (integer, fraction) = split_fraction(digits, separator);
    let groups: Vec<&str> = integer.split(GROUP_SEPARATORS).collect();
    let has_valid_groups = match groups.as_slice() {
        [only] => only.len() <= 1 || !only.starts_with('0') || fraction.len() == 2,
        // Indian notation has groups of two digits.
        [first, middle @ .., last] => {
            first.len() <= 3
                && last.len() == 3
                && middle.iter().all(|group| matches!(group.len(), 2 | 3))
        }
        [] => false,
    };
    let integer = groups.concat();
    if !has_valid_groups
        || integer.len() > MAX_INTEGER_DIGIT_COUNT
        || fraction.len() > MAX_DECIMAL_PLACES
    {
        return None;
    }
    let mantissa = format!("{integer}{fraction}").parse().ok()?;
    Some((
        Decimal::new(mantissa, fraction.len() as u32),
        groups.len() > 1,
    ))
}

fn split_fraction(digits: &str, separator: Option<DecimalSeparator>) -> (&str, &str) {
    let Some(index) = digits.rfind(['.', ',']) else {
        return (digits, "");
    };
    let (integer, fraction) = (&digits[..index], &digits[index + 1..]);
    let (mark, printed_separator) = match digits.as_bytes()[index] {
        b'.' => ('.', DecimalSeparator::Point),
        _ => (',', DecimalSeparator::Comma),
    };
    let is_fraction = if fraction.len() != 3 {
        true
    } else if integer.contains(GROUP_SEPARATORS) {
        !integer.contains(mark)
    } else {
        integer == "0" || integer.len() > 3 || separator == Some(printed_separator)
    };
    if is_fraction {
        (integer, fraction)
    } else {
        (digits, "")
    }
}

/// The characters before or after the digits that belong to the number.
#[derive(Default)]
struct Affix {
    length: usize,
    currency: Option<CurrencyMark>,
    has_minus: bool,
    has_parenthesis: bool,
    /// `45,-` and `45/=` are 45.00.
    has_dash_cents: bool,
    is_percentage: bool,
}

fn read_prefix(text: &str) -> Affix {
    let is_sign = |character| MINUS_SIGNS.contains(&character) || "(+ ".contains(character);
    let unsigned = text.trim_end_matches(is_sign);
    let mark = find_trailing_mark(unsigned);
    let currency = mark.and_then(read_currency_mark);
    let remainder = mark.map_or(unsigned, |mark| {
        unsigned[..unsigned.len() - mark.len()].trim_end_matches(is_sign)
    });
    let affix = &text[remainder.len()..];
    let is_hyphenated =
        remainder.ends_with(char::is_alphanumeric) && affix.starts_with(MINUS_SIGNS);
    if is_hyphenated || affix.contains("--") {
        return Affix::default();
    }
    Affix {
        length: affix.len(),
        currency,
        has_minus: affix.contains(MINUS_SIGNS),
        has_parenthesis: affix.contains('('),
        ..Affix::default()
    }
}

/// Returns the currency mark that ends `text`. OCR can join it to a label, as in `TotalRM`.
fn find_trailing_mark(text: &str) -> Option<&str> {
    let mut suffixes = text
        .char_indices()
        .map(|(index, _)| text.split_at(index))
        .filter(|(_, mark)| mark.len() <= MAX_MARK_LENGTH);
    suffixes.find_map(|(before, mark)| {
        let is_inside_word =
            before.ends_with(char::is_alphabetic) && mark.starts_with(char::is_alphabetic);
        let starts_word = !is_inside_word
            || (before.ends_with(char::is_lowercase) && mark.starts_with(char::is_uppercase));
        (starts_word
            && !mark.starts_with(['(', ' ', ':', '*', '.'])
            && read_currency_mark(mark).is_some())
        .then_some(mark)
    })
}

fn read_suffix(text: &str) -> Affix {
    let mut affix = Affix::default();
    let mut rest = text;
    let is_dash = |character| MINUS_SIGNS.contains(&character) || character == '=';
    if let Some(cents) = rest
        .strip_prefix([',', '.', '/'])
        .filter(|cents| cents.starts_with(is_dash))
    {
        affix.has_dash_cents = true;
        rest = cents.trim_start_matches(is_dash);
    }
    if let Some(after) = rest.trim_start().strip_prefix('%') {
        affix.is_percentage = true;
        rest = after;
    }
    let mark =
        rest.trim_end_matches(|character| MINUS_SIGNS.contains(&character) || character == ')');
    affix.currency = read_currency_mark(mark);
    if affix.currency.is_some() {
        rest = &rest[mark.len()..];
    }
    if !affix.is_percentage && matches!(rest.trim_start(), "-" | "−" | "–" | "CR" | "Cr" | "cr")
    {
        affix.has_minus = true;
        rest = "";
    }
    // A till prints a refund as `4.99-A`, with the tax code after the sign.
    if let [b'-', b'A'..=b'Z'] | [b'-', b'A'..=b'Z', b'A'..=b'Z' | b'0'..=b'9'] = rest.as_bytes() {
        affix.has_minus = true;
        rest = &rest[1..];
    }
    if let Some(after) = rest.strip_prefix(')') {
        affix.has_parenthesis = true;
        rest = after;
    }
    affix.length = text.len() - rest.len();
    affix
}

/// Whether the number stands apart from the text `before` and `after` it. A distinctive number
/// (decimals or a percentage) may touch letters, as in `Total12.50` or `4.99A`.
fn is_delimited(before: &str, after: &str, is_distinctive: bool) -> bool {
    if is_distinctive {
        let touches_digit = |character: Option<char>| character.is_some_and(|c| c.is_ascii_digit());
        let is_joined_before =
            before.ends_with(['-', '/', ':']) && touches_digit(before.chars().nth_back(1));
        let is_joined_after =
            after.starts_with(['-', '/', ':']) && touches_digit(after.chars().nth(1));
        return !is_joined_before && !is_joined_after;
    }
    let is_marker = |text: &str| {
        text.chars()
            .all(|character| "xX×@*.,;:=".contains(character))
    };
    is_marker(before) && is_marker(after)
}
