//! Which printed value is one header field.

use serde::{Deserialize, Serialize};

use super::anchor::Anchor;
use super::printed_value::FieldValue;
use super::{LEARNED_CONFIDENCE, PrintedValue, replace_value};
use crate::{CONFIDENCE_THRESHOLD, Field};

/// Bounds the size of a profile. The most recent anchors are kept.
const MAX_ANCHOR_COUNT: usize = 12;

#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
#[serde(default, rename_all = "camelCase")]
pub struct FieldRule {
    /// Where the user's value was printed.
    accepted: Vec<Anchor>,
    /// Where the parser's value was printed when the user replaced or removed it.
    rejected: Vec<Anchor>,
    /// Whether the user supplied a printed value that the parser had left out.
    was_missed: bool,
    /// Whether the user's last invoice had no value.
    is_absent: bool,
}

impl FieldRule {
    pub fn learn<T: FieldValue>(
        &mut self,
        printed_values: &[PrintedValue],
        extracted: &Field<T>,
        corrected: &Option<T>,
    ) {
        let values = select_values::<T>(printed_values);
        let list_anchors = |value: &Option<T>| -> Vec<Anchor> {
            let matches = values
                .iter()
                .filter(|printed| is_printed_as(value, printed));
            matches
                .map(|printed| Anchor::new(&values, printed))
                .collect()
        };
        let accepted = list_anchors(corrected);
        // A typed value that the page lacks, such as a misread one, shows no anchor to be wrong.
        if corrected.is_some() && accepted.is_empty() {
            self.is_absent = false;
            return;
        }
        let find_agreement = |anchor: &Anchor| {
            anchor
                .find_value(&values)
                .map(|printed| is_printed_as(corrected, printed))
        };
        self.accepted
            .retain(|anchor| find_agreement(anchor) != Some(false));
        self.rejected
            .retain(|anchor| find_agreement(anchor) != Some(true));
        let rejected = list_anchors(&extracted.value)
            .into_iter()
            .filter(|anchor| !accepted.contains(anchor));
        add_anchors(&mut self.rejected, rejected);
        add_anchors(&mut self.accepted, accepted);
        self.was_missed = corrected.is_some() && (self.was_missed || extracted.value.is_none());
        self.is_absent = corrected.is_none();
    }

    pub fn apply<T: FieldValue>(&self, printed_values: &[PrintedValue], field: &mut Field<T>) {
        let values = select_values::<T>(printed_values);
        let find_values = |anchors: &[Anchor]| -> Vec<&PrintedValue> {
            anchors
                .iter()
                .filter_map(|anchor| anchor.find_value(&values))
                .collect()
        };
        let (accepted, rejected) = (find_values(&self.accepted), find_values(&self.rejected));
        let is_mistake_repeated = match field.value {
            Some(_) => rejected
                .iter()
                .any(|printed| is_printed_as(&field.value, printed)),
            None => self.was_missed,
        };
        let Some(&printed) = accepted.first() else {
            if self.is_absent
                && is_mistake_repeated
                && !has_unknown_anchor(&values, field, &self.rejected)
            {
                *field = Field {
                    alternative_values: field.value.take().into_iter().collect(),
                    ..Field::default()
                };
                field.confidence = LEARNED_CONFIDENCE;
            }
            return;
        };
        if accepted.iter().any(|other| other.value != printed.value) {
            return;
        }
        let confidence = LEARNED_CONFIDENCE * printed.compute_confidence();
        if is_printed_as(&field.value, printed) {
            field.confidence = field.confidence.max(confidence);
        } else if is_mistake_repeated && !has_unknown_anchor(&values, field, &self.rejected) {
            select_printed_value(field, printed);
            field.confidence = confidence;
        } else if field.confidence < CONFIDENCE_THRESHOLD {
            // The invoice still goes to review, with the more likely value.
            select_printed_value(field, printed);
        }
    }
}

fn select_values<T: FieldValue>(printed_values: &[PrintedValue]) -> Vec<&PrintedValue> {
    printed_values
        .iter()
        .filter(|printed| T::from_value(&printed.value).is_some())
        .collect()
}

fn is_printed_as<T: FieldValue>(value: &Option<T>, printed: &PrintedValue) -> bool {
    value
        .as_ref()
        .is_some_and(|value| value.is_printed_as(&printed.value))
}

/// Whether the parser read its value under a label that the user never rejected. The value may
/// then equal a rejected one by coincidence, as a total equals the amount paid.
fn has_unknown_anchor<T: FieldValue>(
    values: &[&PrintedValue],
    field: &Field<T>,
    rejected: &[Anchor],
) -> bool {
    let source = values.iter().find(|printed| {
        Some(printed.location) == field.location && is_printed_as(&field.value, printed)
    });
    source.is_some_and(|printed| {
        !printed.label.is_empty() && !rejected.contains(&Anchor::new(values, printed))
    })
}

fn select_printed_value<T: FieldValue>(field: &mut Field<T>, printed: &PrintedValue) {
    replace_value(field, T::from_value(&printed.value));
    field.location = Some(printed.location);
    field.printed_text = Some(printed.text.clone());
}

fn add_anchors(anchors: &mut Vec<Anchor>, added: impl IntoIterator<Item = Anchor>) {
    for anchor in added {
        anchors.retain(|other| *other != anchor);
        anchors.insert(0, anchor);
        anchors.truncate(MAX_ANCHOR_COUNT);
    }
}
