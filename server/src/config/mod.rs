//! The server's configuration, read once from the environment. `docs/configuration.md` lists it.

mod transport;
mod variables;

use std::net::SocketAddr;
use std::num::NonZero;
use std::time::Duration;

use anyhow::ensure;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

pub use transport::{TlsFiles, Transport, is_loopback_url};
pub use variables::Variables;

const MIN_SECRET_KEY_LENGTH: usize = 32;
/// Five connections are held by `LISTEN`.
const MIN_DATABASE_POOL_SIZE: u32 = 7;
const DEFAULT_DATABASE_POOL_SIZE: u32 = 20;
/// Enough for 15 MB at 140 kbit/s.
const DEFAULT_UPLOAD_TIMEOUT_SECONDS: u64 = 900;

#[derive(Clone)]
pub struct Config {
    pub database: PgConnectOptions,
    pub database_pool_size: u32,
    pub bind_address: SocketAddr,
    pub public_url: Url,
    /// The address on the public pages.
    pub contact_email: Option<lettre::Address>,
    pub secret_key: String,
    pub storage_url: Url,
    /// The `AWS_*` variables, for an `s3://` store.
    pub storage_options: Vec<(String, String)>,
    pub transport: Transport,
    pub cors_origins: Vec<String>,
    pub rate_limits: RateLimits,
    /// How long a client has to send one file.
    pub upload_timeout: Duration,
    /// The number of photos or short scans that one worker reads at a time.
    pub ocr_process_count: NonZero<usize>,
}

/// Requests per hour across all instances, unless noted.
#[derive(Debug, Clone, Copy)]
pub struct RateLimits {
    pub codes_per_address: u32,
    pub sign_ins_per_client: u32,
    pub uploads_per_user: u32,
    /// Per minute and instance.
    pub requests_per_user: u32,
}

impl Config {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let config = Self {
            database: variables.get_required("DATABASE_URL")?,
            database_pool_size: variables
                .get_or("DATABASE_POOL_SIZE", DEFAULT_DATABASE_POOL_SIZE)?,
            bind_address: variables.get_required("BIND_ADDRESS")?,
            public_url: variables.get_required("PUBLIC_URL")?,
            contact_email: get_contact_email(variables)?,
            secret_key: variables.get_required("SECRET_KEY")?,
            storage_url: variables.get_required("STORAGE_URL")?,
            storage_options: variables.list_with_prefix("AWS_"),
            transport: Transport::from_variables(variables)?,
            cors_origins: variables.get_list("CORS_ORIGINS")?,
            rate_limits: RateLimits {
                codes_per_address: variables.get_or("RATE_LIMIT_CODES_PER_ADDRESS", 6)?,
                sign_ins_per_client: variables.get_or("RATE_LIMIT_SIGN_INS_PER_CLIENT", 300)?,
                requests_per_user: variables.get_or("RATE_LIMIT_REQUESTS_PER_USER", 6000)?,
                uploads_per_user: variables.get_or("RATE_LIMIT_UPLOADS_PER_USER", 2000)?,
            },
            upload_timeout: Duration::from_secs(
                variables.get_or("UPLOAD_TIMEOUT_SECONDS", DEFAULT_UPLOAD_TIMEOUT_SECONDS)?,
            ),
            ocr_process_count: variables
                .get_or("OCR_PROCESS_COUNT", get_default_ocr_process_count())?,
        };
        ensure!(
            config.secret_key.len() >= MIN_SECRET_KEY_LENGTH,
            "SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters"
        );
        ensure!(
            config.database_pool_size >= MIN_DATABASE_POOL_SIZE,
            "DATABASE_POOL_SIZE must be at least {MIN_DATABASE_POOL_SIZE}"
        );
        ensure!(
            matches!(config.public_url.scheme(), "http" | "https"),
            "PUBLIC_URL must start with https://"
        );
        Ok(config)
    }

    /// Fails if any traffic could leave this machine without TLS.
    pub fn require_secure_transport(&self) -> anyhow::Result<()> {
        ensure!(
            self.public_url.scheme() == "https" || is_loopback_url(&self.public_url),
            "PUBLIC_URL must start with https:// unless its host is loopback"
        );
        ensure!(
            self.bind_address.ip().is_loopback() || self.transport.is_encrypted(),
            "BIND_ADDRESS is not loopback: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES"
        );
        Ok(())
    }

    /// Returns the public address of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

/// One OCR run uses two threads.
fn get_default_ocr_process_count() -> NonZero<usize> {
    let core_count = std::thread::available_parallelism().map_or(1, NonZero::get);
    NonZero::new(core_count / 2).unwrap_or(NonZero::<usize>::MIN)
}

fn get_contact_email(variables: &Variables) -> anyhow::Result<Option<lettre::Address>> {
    let sender: Option<Mailbox> = variables.get_optional("MAIL_FROM")?;
    Ok(variables
        .get_optional("CONTACT_EMAIL")?
        .or(sender.map(|sender| sender.email)))
}
