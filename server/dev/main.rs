//! The development entry point: the real server and parser, with stand-ins for outside services.

mod identity;
mod mailer;
mod seed;
mod store;

use std::sync::Arc;

use anyhow::{Context, anyhow};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tallyfold_server::cli;
use tallyfold_server::config::{Config, Variables};
use tallyfold_server::server::{self, ServerRole};
use tallyfold_server::state::{AppState, Services};
use tracing_subscriber::EnvFilter;
use url::Url;

use mailer::TerminalMailer;

const SERVER_DIRECTORY: &str = env!("CARGO_MANIFEST_DIR");
const DEFAULT_LOG_FILTER: &str = "warn,sqlx=error";

const DEFAULT_VARIABLES: [(&str, &str); 10] = [
    ("DATABASE_URL", "postgres://localhost/tallyfold"),
    ("BIND_ADDRESS", "127.0.0.1:8080"),
    ("SECRET_KEY", "a-secret-key-for-development-only"),
    ("CONTACT_EMAIL", "support@tallyfold.test"),
    ("CORS_ORIGINS", "http://localhost:*,http://127.0.0.1:*"),
    ("OCR_MODEL_DIRECTORY", env!("OCR_MODEL_DIRECTORY")),
    ("OCR_RUNTIME_DIRECTORY", env!("OCR_RUNTIME_DIRECTORY")),
    ("RATE_LIMIT_CODES_PER_ADDRESS", "100000"),
    ("RATE_LIMIT_SIGN_INS_PER_CLIENT", "100000"),
    ("RATE_LIMIT_UPLOADS_PER_USER", "100000"),
];

fn main() -> anyhow::Result<()> {
    cli::run(serve)
}

async fn serve(role: ServerRole) -> anyhow::Result<()> {
    let log_filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt().with_env_filter(log_filter).init();
    let variables = read_variables()?;
    let config = Config::from_variables(&variables)?;
    create_missing_database(&variables.get_required::<String>("DATABASE_URL")?).await?;

    let mailer = Arc::new(TerminalMailer::default());
    let services = Services {
        mailer: mailer.clone(),
        parser: cli::start_parser(&variables, &config, role).await?,
        identity_providers: identity::create_identity_providers(),
        stores: store::create_stores(),
    };
    let state = AppState::connect(config, services).await?;
    seed::create_demo_account(&state)
        .await
        .context("cannot create the demo account")?;
    println!("Tallyfold API: {}", state.config.public_url);
    server::serve(state, role, Some(mailer.build_routes())).await
}

fn read_variables() -> anyhow::Result<Variables> {
    let mut variables = Variables::from_environment();
    for (name, value) in DEFAULT_VARIABLES {
        variables.set_default(name, value);
    }
    let bind_address: String = variables.get_required("BIND_ADDRESS")?;
    variables.set_default("PUBLIC_URL", format!("http://{bind_address}"));
    let storage_url = Url::from_file_path(format!("{SERVER_DIRECTORY}/.storage"));
    variables.set_default(
        "STORAGE_URL",
        storage_url.map_err(|()| anyhow!("{SERVER_DIRECTORY} is not absolute"))?,
    );
    Ok(variables)
}

async fn create_missing_database(url: &str) -> anyhow::Result<()> {
    let exists = Postgres::database_exists(url).await;
    if !exists.context("cannot connect to the PostgreSQL server at DATABASE_URL")? {
        Postgres::create_database(url)
            .await
            .context("cannot create the database at DATABASE_URL")?;
    }
    Ok(())
}
