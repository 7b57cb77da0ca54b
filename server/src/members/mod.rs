//! A workspace's members, and the invitations that add them.

mod invitation_mail;
mod invitation_routes;
mod invitations;
mod repository;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use invitation_mail::send_invitation;

pub fn configure(config: &mut ServiceConfig) {
    config
        .configure(routes::configure)
        .configure(invitation_routes::configure);
}
