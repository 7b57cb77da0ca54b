//! The signed-in user's preferences, and account deletion.

mod deletion;
mod routes;

pub use deletion::delete_account;
pub use routes::configure;
