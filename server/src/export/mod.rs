//! Exports: a workspace's CSV, and the accountant's ZIP.

mod archive;
mod csv_file;
mod csv_format;
mod entry_names;
mod routes;
mod rows;
mod totals;

pub use routes::configure;
