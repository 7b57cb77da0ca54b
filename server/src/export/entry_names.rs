//! Names for ZIP entries that extract safely on Windows, macOS and Linux.

use std::collections::HashMap;

use chrono::NaiveDate;

/// Two parts, a date, a counter and an extension stay under the common limit of 255 bytes.
const MAX_PART_BYTES: usize = 80;
const MISSING_DATE: &str = "undated";

/// Creates names such as `2026-03-14_Acme-GmbH_RE-1001.pdf`, unique without regard to case.
#[derive(Default)]
pub struct EntryNames {
    counts_by_stem: HashMap<String, usize>,
}

impl EntryNames {
    pub fn create_name(
        &mut self,
        date: Option<NaiveDate>,
        parts: [Option<&str>; 2],
        extension: &str,
    ) -> String {
        let mut stem = date.map_or(MISSING_DATE.to_owned(), |date| date.to_string());
        for part in parts.into_iter().flatten().map(sanitize_part) {
            if !part.is_empty() {
                stem = format!("{stem}_{part}");
            }
        }
        let count = self.counts_by_stem.entry(stem.to_uppercase()).or_default();
        *count += 1;
        match count {
            1 => format!("{stem}.{extension}"),
            // No sanitized part contains a parenthesis, so this cannot equal another stem.
            _ => format!("{stem}({count}).{extension}"),
        }
    }
}

/// Keeps letters and digits of any script, and joins their runs with hyphens.
fn sanitize_part(text: &str) -> String {
    let words: Vec<&str> = text
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    let mut part = words.join("-");
    part.truncate(part.floor_char_boundary(MAX_PART_BYTES));
    part
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_name(vendor_name: &str, invoice_number: &str) -> String {
        let date = NaiveDate::from_ymd_opt(2026, 3, 14);
        EntryNames::default().create_name(date, [Some(vendor_name), Some(invoice_number)], "pdf")
    }

    #[test]
    fn name_has_date_vendor_and_number() {
        assert_eq!(
            create_name("Müller & Söhne", "RE/1001"),
            "2026-03-14_Müller-Söhne_RE-1001.pdf"
        );
    }

    #[test]
    fn path_syntax_and_control_characters_are_removed() {
        assert_eq!(
            create_name("../../etc\\C:\0\r\n\u{202e}x", "*?<>|"),
            "2026-03-14_etc-C-x.pdf"
        );
    }

    #[test]
    fn long_multibyte_values_fit_a_file_name() {
        assert!(create_name(&"株".repeat(500), &"é".repeat(500)).len() < 200);
    }

    #[test]
    fn names_that_differ_only_in_case_get_a_counter() {
        let mut names = EntryNames::default();
        names.create_name(None, [Some("ACME"), None], "pdf");
        assert_eq!(
            names.create_name(None, [Some("Acme"), None], "pdf"),
            "undated_Acme(2).pdf"
        );
    }
}
