//! Reads values from PDF dictionaries.

use hayro_syntax::object::{self, Array, Dict};

/// The code of `€` in PDFDocEncoding, which otherwise has the letters and digits of Latin-1.
const EURO_CODE: u8 = 0xA0;

/// Returns the text string under `key`: UTF-16 or UTF-8 after a byte order mark, or PDFDocEncoding.
pub fn get_text_string(dictionary: &Dict, key: &str) -> Option<String> {
    let string = dictionary.get::<object::String>(key)?;
    Some(match string.as_bytes() {
        [0xFE, 0xFF, bytes @ ..] => {
            let (pairs, _) = bytes.as_chunks();
            let units: Vec<u16> = pairs.iter().copied().map(u16::from_be_bytes).collect();
            String::from_utf16_lossy(&units)
        }
        [0xEF, 0xBB, 0xBF, bytes @ ..] => String::from_utf8_lossy(bytes).into_owned(),
        bytes => bytes
            .iter()
            .map(|&code| {
                if code == EURO_CODE {
                    '€'
                } else {
                    code.into()
                }
            })
            .collect(),
    })
}

/// Returns the dictionaries in the array under `key`.
pub fn list_dictionaries<'a>(parent: &Dict<'a>, key: &str) -> Vec<Dict<'a>> {
    let array = parent.get::<Array>(key);
    array.map_or_else(Vec::new, |array| array.filter_iter().collect())
}
