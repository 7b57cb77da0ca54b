//! CSV that spreadsheets open correctly: UTF-8 with a BOM, RFC 4180, and no executable cells.

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;

const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 8] = ['=', '+', '-', '@', '＝', '＋', '－', '＠'];

/// With `comma`, fields are separated by `;`, as spreadsheets in those locales expect.
#[derive(Debug, Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DecimalSeparator {
    #[default]
    Point,
    Comma,
}

pub enum Cell<'a> {
    Text(Option<&'a str>),
    Date(Option<NaiveDate>),
    /// Written with two decimal places.
    Amount(Option<Decimal>),
    /// Written without trailing zeros.
    Number(Option<Decimal>),
}

/// Returns the start of a file: the byte order mark and the header row.
pub fn encode_header(names: &[&str], separator: DecimalSeparator) -> anyhow::Result<Vec<u8>> {
    let cells: Vec<Cell> = names.iter().map(|name| Cell::Text(Some(name))).collect();
    Ok([BYTE_ORDER_MARK.as_bytes(), &encode_row(&cells, separator)?].concat())
}

pub fn encode_row(cells: &[Cell], separator: DecimalSeparator) -> anyhow::Result<Vec<u8>> {
    let mut writer = csv::WriterBuilder::new()
        .delimiter(match separator {
            DecimalSeparator::Point => b',',
            DecimalSeparator::Comma => b';',
        })
        .terminator(csv::Terminator::CRLF)
        .quote_style(csv::QuoteStyle::Always)
        .from_writer(Vec::new());
    writer.write_record(
        cells
            .iter()
            .map(|cell| format_cell(cell, separator).unwrap_or_default()),
    )?;
    Ok(writer.into_inner()?)
}

fn format_cell(cell: &Cell, separator: DecimalSeparator) -> Option<String> {
    let localize = |number: String| match separator {
        DecimalSeparator::Point => number,
        DecimalSeparator::Comma => number.replace('.', ","),
    };
    match cell {
        Cell::Text(text) => text.map(escape_formula),
        Cell::Date(date) => date.map(|date| date.to_string()),
        Cell::Amount(amount) => amount.map(|amount| localize(format!("{amount:.2}"))),
        Cell::Number(number) => number.map(|number| localize(number.normalize().to_string())),
    }
}

fn escape_formula(text: &str) -> String {
    if text.starts_with(['\t', '\r', '\n']) || text.trim_start().starts_with(FORMULA_PREFIXES) {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn write_csv(cells: &[Cell], separator: DecimalSeparator) -> String {
        let header = encode_header(&["A", "B"], separator).unwrap();
        String::from_utf8([header, encode_row(cells, separator).unwrap()].concat()).unwrap()
    }

    #[test]
    fn output_has_a_bom_crlf_and_doubled_quotes() {
        let cells = [Cell::Text(Some("Café \"Sol\"")), Cell::Text(None)];
        assert_eq!(
            write_csv(&cells, DecimalSeparator::Point),
            "\u{feff}\"A\",\"B\"\r\n\"Café \"\"Sol\"\"\",\"\"\r\n"
        );
    }

    #[test]
    fn decimal_comma_uses_semicolons_between_fields() {
        let cells = [
            Cell::Amount(Some(Decimal::new(12345, 1))),
            Cell::Number(Some(Decimal::new(1_789_000, 6))),
        ];
        let output = write_csv(&cells, DecimalSeparator::Comma);
        assert!(output.ends_with("\"1234,50\";\"1,789\"\r\n"), "{output}");
    }

    #[test]
    fn text_that_starts_like_a_formula_gets_an_apostrophe() {
        for text in ["=1+1", "+1", "-1", "@A1", "＝1", "\t1", "\r1", "\n1", " =1"] {
            assert_eq!(escape_formula(text), format!("'{text}"));
        }
    }

    #[test]
    fn negative_amount_stays_numeric() {
        let cell = Cell::Amount(Some(Decimal::new(-1250, 2)));
        assert_eq!(
            format_cell(&cell, DecimalSeparator::Point).unwrap(),
            "-12.50"
        );
    }
}
