//! Tests of the HTTP API. Each starts the real server on a database of its own.

#[path = "../support/mod.rs"]
mod support;

mod auth;
mod authorization;
mod deletion;
mod duplicates;
mod editing;
mod events;
mod files;
mod operation;
mod parsing;
mod quota;
mod sync;
mod upload;
mod vendors;
