//! A matrix of named features.

use std::fmt::Debug;

use crate::vocabulary::{Concept, ConceptSet};

/// Row-major feature values. Every row adds the same features in the same order.
#[derive(Debug, Clone, Default)]
pub struct FeatureTable {
    names: Vec<String>,
    values: Vec<f32>,
    row_count: usize,
}

impl FeatureTable {
    /// Builds `row_count` rows; `describe` adds the features of the row with the given index.
    pub fn build(row_count: usize, mut describe: impl FnMut(&mut Self, usize)) -> Self {
        let mut table = Self::default();
        for index in 0..row_count {
            describe(&mut table, index);
            table.row_count += 1;
            table
                .values
                .reserve((row_count - table.row_count) * table.names.len());
        }
        debug_assert_eq!(table.values.len(), row_count * table.names.len());
        table
    }

    pub fn get_names(&self) -> &[String] {
        &self.names
    }

    pub fn get_values(&self) -> &[f32] {
        &self.values
    }

    pub fn get_row_count(&self) -> usize {
        self.row_count
    }

    /// Adds a measurement. A value that is not finite counts as missing.
    pub fn add(&mut self, name: &str, value: f32) {
        self.push(
            || name.to_owned(),
            if value.is_finite() { value } else { f32::NAN },
        );
    }

    pub fn add_optional(&mut self, name: &str, value: Option<f32>) {
        self.add(name, value.unwrap_or(f32::NAN));
    }

    pub fn add_count(&mut self, name: &str, count: usize) {
        self.add(name, count as f32);
    }

    pub fn add_flag(&mut self, name: &str, is_set: bool) {
        self.add(name, is_set.into());
    }

    /// Adds one flag for each of `variants`.
    pub fn add_flags<T: Debug + Copy>(
        &mut self,
        prefix: &str,
        variants: &[T],
        is_set: impl Fn(T) -> bool,
    ) {
        for &variant in variants {
            self.push(|| format!("{prefix}.{variant:?}"), is_set(variant).into());
        }
    }

    pub fn add_concepts(&mut self, prefix: &str, concepts: &[Concept], present: ConceptSet) {
        self.add_flags(prefix, concepts, |concept| present.contains(concept));
    }

    fn push(&mut self, build_name: impl FnOnce() -> String, value: f32) {
        if self.row_count == 0 {
            self.names.push(build_name());
        }
        self.values.push(value);
    }
}
