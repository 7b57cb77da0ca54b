//! Maps the models' probabilities to the observed frequency of being right.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};

use crate::ExtractedInvoice;
use crate::scoring::ScoredField;

/// Keeps the log-odds of a certain prediction finite.
const MIN_PROBABILITY: f32 = 1e-4;

/// Platt scaling: a linear function of the log-odds.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct PlattScale {
    pub slope: f32,
    pub intercept: f32,
}

impl PlattScale {
    pub const IDENTITY: Self = Self {
        slope: 1.0,
        intercept: 0.0,
    };

    pub fn scale_probability(&self, probability: f32) -> f32 {
        let probability = probability.clamp(MIN_PROBABILITY, 1.0 - MIN_PROBABILITY);
        let log_odds = self.slope * (probability / (1.0 - probability)).ln() + self.intercept;
        1.0 / (1.0 + (-log_odds).exp())
    }
}

/// The scale of each field, by `ScoredField::get_name`.
#[derive(Debug, Clone, Default, Serialize, Deserialize)]
pub struct Calibration(pub BTreeMap<String, PlattScale>);

impl Calibration {
    pub fn get_scale(&self, field: ScoredField) -> PlattScale {
        self.0
            .get(field.get_name())
            .copied()
            .unwrap_or(PlattScale::IDENTITY)
    }
}

impl ExtractedInvoice {
    pub fn get_confidence_mut(&mut self, field: ScoredField) -> &mut f32 {
        match field {
            ScoredField::VendorName => &mut self.vendor_name.confidence,
            ScoredField::InvoiceNumber => &mut self.invoice_number.confidence,
            ScoredField::InvoiceDate => &mut self.invoice_date.confidence,
            ScoredField::DueDate => &mut self.due_date.confidence,
            ScoredField::Subtotal => &mut self.subtotal.confidence,
            ScoredField::Tax => &mut self.tax.confidence,
            ScoredField::Total => &mut self.total.confidence,
        }
    }
}
