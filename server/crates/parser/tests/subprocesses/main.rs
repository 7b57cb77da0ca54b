//! Tests the parser through real subprocesses.

mod command;
mod faults;
mod hostile_files;
mod pipeline;
mod samples;
#[path = "../support/mod.rs"]
mod support;
