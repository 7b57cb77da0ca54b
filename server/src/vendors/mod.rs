//! A workspace's vendors: recognizing them across invoices, and what corrections teach about them.

mod identity;
mod learning;
mod repository;

pub use learning::{learn_from_review, recognize_vendor};
pub use repository::{delete_unused_vendors, suggest_tags};
