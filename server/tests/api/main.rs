//! Tests of the HTTP API. Each starts the real server on a database of its own.

#[path = "../support/mod.rs"]
mod support;

mod parsing;
