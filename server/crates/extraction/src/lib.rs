//! Extracts invoice fields from pages of positioned words. Performs no I/O.

mod invoice;
mod status;

pub use invoice::{
    ExtractedInvoice, ExtractionOptions, Field, LineItem, LineItemKind, Location, TaxLine,
    VendorIdentifier,
};
pub use status::{Amounts, CONFIDENCE_THRESHOLD, ReviewReason, Status, decide_status};
