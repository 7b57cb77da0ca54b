//! Generates synthetic invoices, trains the extraction models and evaluates them.

pub mod calibration;
mod constraints;
pub mod corpus;
pub mod expected;
pub mod inspection;
pub mod learning;
pub mod metrics;
pub mod report;
pub mod scorer;
pub mod similarity;
pub mod synthetic;
pub mod table;
pub mod targets;
pub mod trainer;
pub mod written;
