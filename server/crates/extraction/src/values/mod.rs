//! Readers of printed numbers, dates and currencies.

mod currency;
mod date;
mod number;

pub use currency::{CurrencyMark, has_three_decimals, is_ambiguous_code, read_currency_mark};
pub use date::{DateOrder, PrintedDate, find_dates};
pub use number::{DecimalSeparator, Number, NumberMatch, detect_decimal_separator, find_number};
