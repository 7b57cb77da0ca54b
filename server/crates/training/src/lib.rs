//! Generates synthetic invoices, trains the extraction models and evaluates them.

pub mod expected;
pub mod synthetic;
