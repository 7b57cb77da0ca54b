//! Extractors and middleware that are not specific to a domain.

mod client;
mod client_address;
mod file_part;
mod input;
pub mod middleware;

pub use client::build_http_client;
pub use client_address::ClientAddress;
pub use file_part::FilePart;
pub use input::{JsonBody, QueryParams, WorkspaceQuery};

use actix_web::HttpRequest;
use actix_web::web::Data;

use crate::state::AppState;

pub fn get_state(request: &HttpRequest) -> &Data<AppState> {
    request
        .app_data()
        .expect("AppState must be registered as app data")
}
