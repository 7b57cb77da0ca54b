//! Argon2 hashes of one-time codes and session secrets.

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use tokio::sync::Semaphore;

/// Bounds memory use, since each hash takes 19 MB.
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn hash_secret(secret: &str) -> anyhow::Result<String> {
    let secret = secret.to_owned();
    run_blocking(move || {
        Ok(Argon2::default()
            .hash_password(secret.as_bytes())?
            .to_string())
    })
    .await
}

pub async fn verify_secret(secret: &str, hash: &str) -> anyhow::Result<bool> {
    let (secret, hash) = (secret.to_owned(), PasswordHash::new(hash)?);
    run_blocking(move || {
        Ok(Argon2::default()
            .verify_password(secret.as_bytes(), &hash)
            .is_ok())
    })
    .await
}

async fn run_blocking<T: Send + 'static>(
    compute: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
) -> anyhow::Result<T> {
    let _permit = HASH_PERMITS.acquire().await?;
    tokio::task::spawn_blocking(compute).await?
}
