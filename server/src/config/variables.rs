//! Typed access to environment variables, with errors that name the variable.

use std::collections::HashMap;
use std::fmt::Display;
use std::str::FromStr;

use anyhow::{Context, anyhow};

#[derive(Clone, Default)]
pub struct Variables(HashMap<String, String>);

impl Variables {
    pub fn from_environment() -> Self {
        let entries = std::env::vars_os().filter_map(|(name, value)| {
            Some((name.into_string().ok()?, value.into_string().ok()?))
        });
        Self(entries.collect())
    }

    pub fn set(&mut self, name: &str, value: impl ToString) {
        self.0.insert(name.to_owned(), value.to_string());
    }

    /// Sets `name` unless it has a value.
    pub fn set_default(&mut self, name: &str, value: impl ToString) {
        if self.get_text(name).is_none() {
            self.set(name, value);
        }
    }

    /// Returns `None` if `name` is unset or empty.
    pub fn get_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        self.get_text(name)
            .map(|text| parse_value(name, text))
            .transpose()
    }

    pub fn get_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.get_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    pub fn get_or<T: FromStr<Err: Display>>(&self, name: &str, default: T) -> anyhow::Result<T> {
        Ok(self.get_optional(name)?.unwrap_or(default))
    }

    /// Parses a comma-separated list, which is empty if `name` is unset.
    pub fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        let items = self
            .get_text(name)
            .unwrap_or_default()
            .split(',')
            .map(str::trim);
        items
            .filter(|item| !item.is_empty())
            .map(|item| parse_value(name, item))
            .collect()
    }

    pub fn list_with_prefix(&self, prefix: &str) -> Vec<(String, String)> {
        let entries = self
            .0
            .iter()
            .filter(|(name, value)| name.starts_with(prefix) && !value.is_empty());
        entries
            .map(|(name, value)| (name.clone(), value.clone()))
            .collect()
    }

    fn get_text(&self, name: &str) -> Option<&str> {
        self.0
            .get(name)
            .map(|text| text.trim())
            .filter(|text| !text.is_empty())
    }
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, text: &str) -> anyhow::Result<T> {
    text.parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}
