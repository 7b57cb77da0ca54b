//! The route table.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config.configure(crate::account::configure);
    config.configure(crate::auth::configure);
    config.configure(crate::billing::configure);
    config.configure(crate::events::configure);
    config.configure(crate::export::configure);
    config.configure(crate::health::configure);
    config.configure(crate::identity::configure);
    config.configure(crate::invoices::configure);
    config.configure(crate::members::configure);
    config.configure(crate::pages::configure);
    config.configure(crate::quota::configure);
    config.configure(crate::storage::configure);
    config.configure(crate::tags::configure);
    config.configure(crate::workspaces::configure);
}
