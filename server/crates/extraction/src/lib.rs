//! Extracts invoice fields from pages of positioned words. Performs no I/O.

mod invoice;
pub mod layout;
mod status;
#[cfg(test)]
mod testing;
pub mod values;
pub mod vocabulary;

pub use invoice::{
    ExtractedInvoice, ExtractionOptions, Field, LineItem, LineItemKind, Location, TaxLine,
    VendorIdentifier,
};
pub use status::{Amounts, CONFIDENCE_THRESHOLD, ReviewReason, Status, decide_status};
