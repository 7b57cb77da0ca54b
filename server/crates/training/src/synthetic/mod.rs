//! A seeded generator of invoices, receipts and other documents, as pages of positioned words.

mod sample;

pub use sample::{Annotation, Role, Sample};
