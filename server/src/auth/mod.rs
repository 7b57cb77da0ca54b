//! Sign-in by e-mail code, and sessions.

mod code_mail;
pub mod codes;
mod current_user;
mod hashing;
mod routes;
pub mod sessions;

pub use current_user::CurrentUser;
pub use routes::{configure, limit_sign_in_rate};
