//! The production entry point, with real services only.

use std::sync::Arc;

use tallyfold_server::billing::Stores;
use tallyfold_server::cli;
use tallyfold_server::config::{Config, Variables};
use tallyfold_server::identity::IdentityProviders;
use tallyfold_server::mail::SmtpMailer;
use tallyfold_server::server::{self, ServerRole};
use tallyfold_server::state::{AppState, Services};

fn main() -> anyhow::Result<()> {
    cli::run(serve)
}

async fn serve(role: ServerRole) -> anyhow::Result<()> {
    cli::init_json_logging();
    let variables = Variables::from_environment();
    let config = Config::from_variables(&variables)?;
    config.require_secure_transport()?;
    let services = Services {
        mailer: Arc::new(SmtpMailer::from_variables(&variables)?),
        identity_providers: IdentityProviders::from_variables(&variables)?,
        stores: Stores::from_variables(&variables)?,
        parser: cli::start_parser(&variables, &config, role).await?,
    };
    server::serve(AppState::connect(config, services).await?, role, None).await
}
