//! Text whose parts carry roles.

use std::fmt;

use super::Role;

#[derive(Debug, Clone, Default)]
pub struct Text(Vec<(char, Option<Role>)>);

impl Text {
    pub fn with_role(self, role: Role) -> Self {
        let characters = self.0.into_iter();
        Self(characters.map(|(value, _)| (value, Some(role))).collect())
    }

    pub fn append(mut self, other: impl Into<Text>) -> Self {
        self.0.extend(other.into().0);
        self
    }

    pub fn join(texts: impl IntoIterator<Item = Text>, separator: &str) -> Self {
        texts
            .into_iter()
            .filter(|text| !text.is_empty())
            .reduce(|joined, text| joined.append(separator).append(text))
            .unwrap_or_default()
    }

    pub fn to_uppercase(&self) -> Self {
        let characters = self.0.iter();
        Self(
            characters
                .flat_map(|&(value, role)| value.to_uppercase().map(move |upper| (upper, role)))
                .collect(),
        )
    }

    pub fn split(&self, separator: char) -> Vec<Text> {
        self.0
            .split(|(value, _)| *value == separator)
            .filter(|part| !part.is_empty())
            .map(|part| Self(part.to_vec()))
            .collect()
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    /// Returns the first role of any character.
    pub fn find_role(&self) -> Option<Role> {
        self.0.iter().find_map(|(_, role)| *role)
    }

    pub fn list_characters(&self) -> impl Iterator<Item = char> {
        self.0.iter().map(|(value, _)| *value)
    }
}

impl From<&str> for Text {
    fn from(text: &str) -> Self {
        Self(text.chars().map(|value| (value, None)).collect())
    }
}

impl From<String> for Text {
    fn from(text: String) -> Self {
        text.as_str().into()
    }
}

impl fmt::Display for Text {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        formatter.write_str(&self.list_characters().collect::<String>())
    }
}
