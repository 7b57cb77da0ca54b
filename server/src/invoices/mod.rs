//! Invoices: upload, sync, review, deletion and files.

pub mod admission;
mod change;
pub mod content;
mod deletion;
pub mod duplicates;
mod editing;
mod files;
mod mime_type;
mod model;
mod patch;
pub mod purge;
pub mod repository;
mod routes;
mod sync;
mod sync_cursor;
mod tagging;
mod upload;
pub mod upload_cancellation;

use utoipa_actix_web::service_config::ServiceConfig;

pub use change::InvoiceChange;
pub use mime_type::MimeType;
pub use model::*;

pub fn configure(config: &mut ServiceConfig) {
    // `/invoices/deleted` must be matched before `/invoices/{id}`.
    config
        .configure(deletion::configure)
        .configure(upload_cancellation::configure)
        .configure(files::configure)
        .configure(routes::configure)
        .configure(sync::configure)
        .configure(tagging::configure)
        .configure(upload::configure);
}
