//! The `Parser` trait and its implementation on a pool of resource-limited subprocesses.

mod interface;

pub use interface::{ParseFailure, ParsedDocument, Parser};
