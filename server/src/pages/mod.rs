//! The two public pages that the app stores require.

use actix_web::get;
use actix_web::web::{Data, Html};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::state::AppState;

const LAYOUT: &str = include_str!("layout.html");

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(show_privacy_page)
        .service(show_account_deletion_page);
}

/// Describe which data is kept.
#[utoipa::path(
    tag = "pages",
    security(()),
    responses((status = OK, description = "The page", content_type = "text/html", body = String)),
)]
#[get("/privacy")]
async fn show_privacy_page(state: Data<AppState>) -> Html {
    render_page(&state, "Your data", include_str!("privacy.html"))
}

/// Explain how to delete an account.
#[utoipa::path(
    tag = "pages",
    security(()),
    responses((status = OK, description = "The page", content_type = "text/html", body = String)),
)]
#[get("/delete-account")]
async fn show_account_deletion_page(state: Data<AppState>) -> Html {
    render_page(
        &state,
        "Delete your account",
        include_str!("delete_account.html"),
    )
}

fn render_page(state: &AppState, title: &str, content: &str) -> Html {
    let contact = state
        .config
        .contact_email
        .as_ref()
        .map_or("", |address| address.as_ref());
    Html::new(
        LAYOUT
            .replace("{title}", title)
            .replace("{content}", content)
            .replace("{contact}", contact),
    )
}
