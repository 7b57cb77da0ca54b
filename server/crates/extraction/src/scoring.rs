//! Scores candidates with gradient-boosted trees and turns the scores into probabilities.

use std::sync::LazyLock;

use hessboost::prelude::{BoostedModel, Iterations, ModelFormat};

use crate::calibration::Calibration;
use crate::features::{FeatureTable, Features};
use crate::table::TableModel;

/// A header field that has its own model.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum ScoredField {
    VendorName,
    InvoiceNumber,
    InvoiceDate,
    DueDate,
    Subtotal,
    Tax,
    Total,
}

impl ScoredField {
    pub const ALL: [Self; 7] = [
        Self::VendorName,
        Self::InvoiceNumber,
        Self::InvoiceDate,
        Self::DueDate,
        Self::Subtotal,
        Self::Tax,
        Self::Total,
    ];

    /// Returns the stem of the model's file name.
    pub fn get_name(self) -> &'static str {
        match self {
            Self::VendorName => "vendor_name",
            Self::InvoiceNumber => "invoice_number",
            Self::InvoiceDate => "invoice_date",
            Self::DueDate => "due_date",
            Self::Subtotal => "subtotal",
            Self::Tax => "tax",
            Self::Total => "total",
        }
    }

    pub fn select_features(self, features: &Features) -> &FeatureTable {
        match self {
            Self::VendorName => &features.names,
            Self::InvoiceNumber => &features.identifiers,
            Self::InvoiceDate | Self::DueDate => &features.dates,
            Self::Subtotal | Self::Tax | Self::Total => &features.amounts,
        }
    }
}

/// Everything that training produces.
pub struct Models {
    /// In the order of `ScoredField::ALL`.
    pub scorers: Vec<BoostedModel>,
    pub table: TableModel,
    pub calibration: Calibration,
}

static EMBEDDED_MODELS: LazyLock<Models> = LazyLock::new(|| {
    let files: [&[u8]; 7] = [
        include_bytes!("../models/vendor_name.bin"),
        include_bytes!("../models/invoice_number.bin"),
        include_bytes!("../models/invoice_date.bin"),
        include_bytes!("../models/due_date.bin"),
        include_bytes!("../models/subtotal.bin"),
        include_bytes!("../models/tax.bin"),
        include_bytes!("../models/total.bin"),
    ];
    let decode = |bytes| {
        BoostedModel::decode(bytes, ModelFormat::Binary).expect("an embedded model is valid")
    };
    Models {
        scorers: files.into_iter().map(decode).collect(),
        table: TableModel {
            amounts: decode(include_bytes!("../models/item_amounts.bin")),
            cells: decode(include_bytes!("../models/item_cells.bin")),
        },
        calibration: toml::from_str(include_str!("../models/calibration.toml"))
            .expect("the embedded calibration is valid"),
    }
});

impl Models {
    pub fn get_embedded() -> &'static Self {
        &EMBEDDED_MODELS
    }

    /// Returns the probability of each candidate. The remainder to 1 is that the field is absent.
    pub fn score_candidates(&self, field: ScoredField, features: &Features) -> Vec<f32> {
        let margins = self.scorers[field as usize]
            .predict_margin_rows(
                field.select_features(features).get_values(),
                Iterations::Best,
            )
            .expect("the model is trained on the current features");
        compute_probabilities(margins.as_slice())
    }
}

/// Returns the softmax of `margins` together with a margin of 0 for "no candidate is right".
pub fn compute_probabilities(margins: &[f32]) -> Vec<f32> {
    let largest = margins.iter().copied().fold(0.0, f32::max);
    let weights: Vec<f32> = margins
        .iter()
        .map(|margin| (margin - largest).exp())
        .collect();
    let total = weights.iter().sum::<f32>() + (-largest).exp();
    weights.into_iter().map(|weight| weight / total).collect()
}
