//! The phrase files, and the lookup order for one country.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use serde::Deserialize;

use super::random::Random;

type Phrases = BTreeMap<String, String>;

#[derive(Deserialize)]
struct PhraseFile {
    phrases: Phrases,
    #[serde(default)]
    countries: BTreeMap<String, Phrases>,
}

/// The share of documents from any country that are written in English.
const ENGLISH_PROBABILITY: f64 = 0.1;

static COMMON: LazyLock<PhraseFile> =
    LazyLock::new(|| parse_file(include_str!("../../phrases/common.toml")));

/// English comes first.
static LANGUAGES: LazyLock<[PhraseFile; 7]> = LazyLock::new(|| {
    [
        include_str!("../../phrases/en.toml"),
        include_str!("../../phrases/de.toml"),
        include_str!("../../phrases/fr.toml"),
        include_str!("../../phrases/es.toml"),
        include_str!("../../phrases/it.toml"),
        include_str!("../../phrases/nl.toml"),
        include_str!("../../phrases/pt.toml"),
    ]
    .map(parse_file)
});

/// Each country's own locale, repeated by its `weight`.
static WEIGHTED_LOCALES: LazyLock<Vec<Locale>> = LazyLock::new(|| {
    let mut locales = Vec::new();
    for language in LANGUAGES.iter() {
        for (country_code, country) in &language.countries {
            let weight = country["weight"].parse().expect("weight is an integer");
            let locale = Locale {
                country_code,
                tables: [country, &language.phrases, &COMMON.phrases],
            };
            locales.extend(std::iter::repeat_n(locale, weight));
        }
    }
    locales
});

fn parse_file(source: &str) -> PhraseFile {
    toml::from_str(source).expect("the embedded phrase file is valid")
}

#[derive(Clone, Copy)]
pub struct Locale {
    pub country_code: &'static str,
    /// The phrases of the country, of the language and of all languages, in lookup order.
    tables: [&'static Phrases; 3],
}

impl Locale {
    pub fn choose(random: &Random) -> Self {
        let mut locale = random.choose(&WEIGHTED_LOCALES);
        if random.draw_bool(ENGLISH_PROBABILITY) {
            locale.tables[1] = &LANGUAGES[0].phrases;
        }
        locale
    }

    pub fn find_alternatives(&self, key: &str) -> Option<Vec<&'static str>> {
        let value = self.tables.iter().find_map(|table| table.get(key))?;
        Some(value.split('|').collect())
    }

    pub fn list_alternatives(&self, key: &str) -> Vec<&'static str> {
        self.find_alternatives(key)
            .unwrap_or_else(|| panic!("no phrase `{key}` for country {}", self.country_code))
    }

    pub fn choose_phrase(&self, key: &str, random: &Random) -> &'static str {
        random.choose(&self.list_alternatives(key))
    }
}
