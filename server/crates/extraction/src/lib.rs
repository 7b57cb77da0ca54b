//! Extracts invoice fields from pages of positioned words. Performs no I/O.

pub mod calibration;
pub mod candidates;
mod countries;
mod date_order;
mod decoding;
mod electronic;
pub mod features;
mod invoice;
pub mod layout;
pub mod learning;
mod parties;
mod pipeline;
pub mod scoring;
mod status;
pub mod table;
mod tax_rates;
#[cfg(test)]
mod testing;
mod titles;
pub mod values;
mod vendor_identifiers;
pub mod vocabulary;

pub use invoice::{
    ExtractedInvoice, ExtractionOptions, Field, LineItem, LineItemKind, Location, TaxLine,
    VendorIdentifier,
};
pub use learning::{Correction, VendorProfile};
pub use pipeline::{Analysis, extract_invoice};
pub use status::{Amounts, CONFIDENCE_THRESHOLD, ReviewReason, Status, decide_status};
