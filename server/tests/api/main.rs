//! Tests of the HTTP API. Each starts the real server on a database of its own.

#[path = "../support/mod.rs"]
mod support;

mod account;
mod auth;
mod authorization;
mod backup;
mod billing_app_store;
mod billing_google_play;
mod deletion;
mod duplicates;
mod editing;
mod events;
mod export_csv;
mod export_zip;
mod files;
mod identity;
mod members;
mod operation;
mod operator_commands;
mod pages;
mod parsing;
mod quota;
mod s3_storage;
mod schema_conformance;
mod sync;
mod tags;
mod upload;
mod upload_cancellation;
mod vendors;
mod workspaces;
