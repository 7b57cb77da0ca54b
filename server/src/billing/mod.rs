//! Store subscriptions, and the workspace plans that follow from them.

mod app_store;
mod config;
mod google_play;
mod plans;
mod purchases;
mod rechecks;
mod routes;
mod service_account;
mod store;

pub use app_store::{AppStore, AppStoreSettings};
pub use google_play::{GooglePlay, GooglePlaySettings};
pub use plans::expire_plans;
pub use rechecks::{enqueue_due_rechecks, recheck_purchase};
pub use routes::configure;
pub use service_account::ServiceAccount;
pub use store::{Purchase, Store, StoreError, StoreName, Stores};
