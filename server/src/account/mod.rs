//! The signed-in user's preferences, and account deletion.

mod deletion;
mod routes;

pub use routes::configure;
