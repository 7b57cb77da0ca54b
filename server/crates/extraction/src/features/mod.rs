//! Describes each candidate with named numbers, which the models score.

mod addresses;
mod amounts;
mod arithmetic;
mod context;
mod dates;
mod document_kind;
mod identifiers;
mod mentions;
mod name_traits;
mod names;
mod occurrences;
mod relation;
mod table;

use crate::candidates::Candidates;
use crate::layout::Layout;
use crate::values::DateOrder;

pub use table::FeatureTable;

/// One table for each list of `Candidates`, with one row per candidate.
#[derive(Debug, Clone)]
pub struct Features {
    pub amounts: FeatureTable,
    pub dates: FeatureTable,
    pub identifiers: FeatureTable,
    pub names: FeatureTable,
}

impl Features {
    pub fn compute(layout: &Layout, candidates: &Candidates, date_order: DateOrder) -> Self {
        Self {
            amounts: amounts::describe_amounts(layout, &candidates.amounts),
            dates: dates::describe_dates(layout, &candidates.dates, date_order),
            identifiers: identifiers::describe_identifiers(layout, &candidates.identifiers),
            names: names::describe_names(layout, &candidates.names),
        }
    }
}
