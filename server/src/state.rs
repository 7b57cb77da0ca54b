//! The state that handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;
use tallyfold_parser::Parser;

use crate::billing::Stores;
use crate::config::Config;
use crate::database;
use crate::events::EventHub;
use crate::identity::IdentityProviders;
use crate::mail::Mailer;
use crate::request_limiter::RequestLimiter;
use crate::storage::Storage;
use crate::tokens::TokenSigner;

/// The services that an entry point chooses: real ones in production, stand-ins elsewhere.
pub struct Services {
    pub mailer: Arc<dyn Mailer>,
    pub parser: Arc<dyn Parser>,
    pub identity_providers: IdentityProviders,
    pub stores: Stores,
}

pub struct AppState {
    pub config: Config,
    pub database: PgPool,
    pub storage: Storage,
    pub tokens: TokenSigner,
    pub events: EventHub,
    pub request_limiter: RequestLimiter,
    pub mailer: Arc<dyn Mailer>,
    pub parser: Arc<dyn Parser>,
    pub identity_providers: IdentityProviders,
    pub stores: Stores,
}

impl AppState {
    /// Opens the store, then connects to the database and migrates it.
    pub async fn connect(config: Config, services: Services) -> anyhow::Result<Arc<Self>> {
        let storage = Storage::open(&config)?;
        let database = database::connect(&config).await?;
        database::migrate(&database).await?;
        Ok(Arc::new(Self {
            tokens: TokenSigner::new(&config.secret_key)?,
            events: EventHub::default(),
            request_limiter: RequestLimiter::new(config.rate_limits.requests_per_user),
            mailer: services.mailer,
            parser: services.parser,
            identity_providers: services.identity_providers,
            stores: services.stores,
            config,
            database,
            storage,
        }))
    }
}
