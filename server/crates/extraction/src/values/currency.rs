//! Currency codes, symbols and names.

use std::collections::HashMap;
use std::sync::LazyLock;

use serde::Deserialize;

/// The ISO 4217 codes that a printed code or symbol can stand for, the most common first.
pub type CurrencyMark = &'static [String];

#[derive(Deserialize)]
struct Currencies {
    codes: Vec<String>,
    ambiguous_codes: Vec<String>,
    three_decimal_codes: Vec<String>,
    symbols: HashMap<String, Vec<String>>,
}

static CURRENCIES: LazyLock<Currencies> = LazyLock::new(|| {
    toml::from_str(include_str!("../../vocabulary/currencies.toml"))
        .expect("the embedded currency file is valid")
});

/// Reads `text` as one currency code, symbol or name, ignoring surrounding punctuation.
pub fn read_currency_mark(text: &str) -> Option<CurrencyMark> {
    let text = text.trim_matches(['(', ')', '[', ']', '.', ',', ':', '*', ' ']);
    let code = CURRENCIES.codes.iter().find(|code| *code == text);
    code.map(std::slice::from_ref).or_else(|| {
        CURRENCIES
            .symbols
            .get(&text.to_lowercase())
            .map(Vec::as_slice)
    })
}

/// Whether the currency `code` is also a word, as `PEN` is.
pub fn is_ambiguous_code(code: &str) -> bool {
    CURRENCIES.ambiguous_codes.iter().any(|known| known == code)
}

/// Whether the minor unit of the currency `code` is a thousandth.
pub fn has_three_decimals(code: &str) -> bool {
    CURRENCIES
        .three_decimal_codes
        .iter()
        .any(|known| known == code)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_code_or_an_exclusive_symbol_has_one_currency() {
        for text in ["EUR", "€", "(EUR)", "Euro"] {
            assert_eq!(read_currency_mark(text).unwrap(), ["EUR"], "{text}");
        }
    }

    #[test]
    fn a_shared_symbol_has_several_currencies() {
        assert_eq!(read_currency_mark("$").unwrap()[..2], ["USD", "CAD"]);
    }

    #[test]
    fn a_lower_case_word_is_not_a_code() {
        assert_eq!(read_currency_mark("try"), None);
    }
}
