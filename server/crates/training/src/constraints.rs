//! Reads `constraints.toml`: the features that may only raise, or only lower, a field's score.

use std::collections::HashMap;

use anyhow::{Context, Result};
use hessboost::config::Monotone;
use serde::Deserialize;
use tallyfold_extraction::scoring::ScoredField;

#[derive(Deserialize)]
struct Constraints {
    increasing: Vec<String>,
    decreasing: Vec<String>,
}

/// Returns the constraint of `field` on each of `feature_names`.
pub fn list_constraints(field: ScoredField, feature_names: &[String]) -> Result<Vec<Monotone>> {
    let by_field: HashMap<String, Constraints> =
        toml::from_str(include_str!("../constraints.toml"))?;
    let Constraints {
        increasing,
        decreasing,
    } = by_field
        .get(field.get_name())
        .context("constraints.toml lacks the field")?;
    let mut constraints = vec![Monotone::None; feature_names.len()];
    for (names, direction) in [
        (increasing, Monotone::Increasing),
        (decreasing, Monotone::Decreasing),
    ] {
        for name in names {
            let index = feature_names.iter().position(|known| known == name);
            constraints[index.with_context(|| {
                format!("constraints.toml names the unknown feature `{name}`")
            })?] = direction;
        }
    }
    Ok(constraints)
}
