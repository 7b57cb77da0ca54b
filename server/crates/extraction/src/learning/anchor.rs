//! Where a vendor prints a value, in terms that carry over to its next invoice.

use serde::{Deserialize, Serialize};

use super::PrintedValue;
use crate::Location;

/// In fractions of the page.
const MAX_POSITION_OFFSET: f32 = 0.02;
const MIN_MISREAD_LABEL_LENGTH: usize = 8;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Anchor {
    /// The value at `index` of the `count` distinct values that have this label.
    Label {
        label: String,
        index: usize,
        count: usize,
    },
    /// A value without a label.
    Position(Location),
}

impl Anchor {
    /// `values` are the printed values of one type, among them `printed`.
    pub fn new(values: &[&PrintedValue], printed: &PrintedValue) -> Self {
        if printed.label.is_empty() {
            return Self::Position(printed.location);
        }
        let labelled = list_distinct_values(values, &printed.label);
        Self::Label {
            label: printed.label.clone(),
            index: labelled
                .iter()
                .take_while(|other| other.value != printed.value)
                .count(),
            count: labelled.len(),
        }
    }

    /// Returns `None` also when the label has another count of values, since the index would then
    /// select another one.
    pub fn find_value<'a>(&self, values: &[&'a PrintedValue]) -> Option<&'a PrintedValue> {
        match self {
            Self::Label {
                label,
                index,
                count,
            } => {
                let labelled = list_distinct_values(values, label);
                labelled
                    .get(*index)
                    .copied()
                    .filter(|_| labelled.len() == *count)
            }
            Self::Position(location) => {
                let mut unlabelled = values
                    .iter()
                    .copied()
                    .filter(|printed| printed.label.is_empty());
                unlabelled.find(|printed| is_near(&printed.location, location))
            }
        }
    }
}

fn list_distinct_values<'a>(values: &[&'a PrintedValue], label: &str) -> Vec<&'a PrintedValue> {
    let mut distinct: Vec<&PrintedValue> = Vec::new();
    for printed in values
        .iter()
        .filter(|printed| is_same_label(&printed.label, label))
    {
        if distinct.iter().all(|other| other.value != printed.value) {
            distinct.push(printed);
        }
    }
    distinct
}

/// Allows for one misread letter in a long label.
fn is_same_label(first: &str, second: &str) -> bool {
    first == second
        || (first.len() >= MIN_MISREAD_LABEL_LENGTH
            && first.len().abs_diff(second.len()) <= 1
            && strsim::levenshtein(first, second) == 1)
}

/// Values of different widths share their left or their right edge.
fn is_near(first: &Location, second: &Location) -> bool {
    let is_close = |first: f32, second: f32| (first - second).abs() <= MAX_POSITION_OFFSET;
    first.page_index == second.page_index
        && is_close(first.bounds.top, second.bounds.top)
        && (is_close(first.bounds.left, second.bounds.left)
            || is_close(first.bounds.right, second.bounds.right))
}
