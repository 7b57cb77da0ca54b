//! The OpenAPI document, generated from the handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::ErrorBody;
use crate::events::{ClientMessage, ServerEvent};
use crate::routes;

#[derive(OpenApi)]
#[openapi(
    info(title = "Tallyfold API", description = "Invoice upload, extraction and sync."),
    security(("session" = [])),
    components(schemas(ErrorBody, ClientMessage, ServerEvent)),
)]
struct BaseDocument;

pub fn build_document() -> utoipa::openapi::OpenApi {
    let app = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi());
    let (_, mut document) = app.configure(routes::configure).split_for_parts();
    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", bearer_scheme);
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.patch,
            &mut path.delete,
        ];
        operations.into_iter().flatten().for_each(add_common_errors);
    }
    document
}

/// Documents the errors that extractors and middleware return, unless the handler describes them.
fn add_common_errors(operation: &mut Operation) {
    // Only a public route overrides the document's security requirement.
    let needs_session = operation.security.is_none();
    let has_body = operation.request_body.is_some();
    let has_input = has_body
        || operation
            .parameters
            .as_ref()
            .is_some_and(|list| !list.is_empty());
    let errors = [
        (has_input, "400", "`invalid_request`"),
        (needs_session, "401", "`unauthorized`"),
        (needs_session && has_input, "404", "`not_found`"),
        (has_body, "413", "`body_too_large`"),
        (needs_session || has_body, "429", "`rate_limited`"),
        (true, "500", "`internal`"),
        (true, "503", "`service_unavailable`"),
    ];
    for (_, status, description) in errors.into_iter().filter(|(applies, ..)| *applies) {
        let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
        let response = ResponseBuilder::new()
            .description(description)
            .content("application/json", content);
        operation
            .responses
            .responses
            .entry(status.to_owned())
            .or_insert(response.build().into());
    }
}
