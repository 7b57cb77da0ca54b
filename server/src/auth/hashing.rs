//! Argon2id hashes of one-time codes and session secrets, as PHC strings.

use anyhow::Context;
use argon2::password_hash::phc::{Output, ParamsString, PasswordHash, Salt};
use argon2::{Algorithm, Argon2, Block, Params, Version};
use tokio::sync::Mutex;

const ALGORITHM: Algorithm = Algorithm::Argon2id;
const VERSION: Version = Version::V0x13;

/// The 19 MB that a hash works in. If each hash allocated its own, the system allocator would keep
/// hundreds of megabytes after a few dozen sign-ins.
static WORKING_MEMORY: Mutex<Vec<Block>> = Mutex::const_new(Vec::new());

pub async fn hash_secret(secret: &str) -> anyhow::Result<String> {
    let (params, salt) = (Params::default(), Salt::generate());
    let hash = PasswordHash {
        algorithm: ALGORITHM.ident(),
        version: Some(VERSION.into()),
        params: ParamsString::try_from(&params)?,
        salt: Some(salt),
        hash: Some(compute_output(secret, salt, params).await?),
    };
    Ok(hash.to_string())
}

pub async fn verify_secret(secret: &str, hash: &str) -> anyhow::Result<bool> {
    let hash = PasswordHash::new(hash)?;
    let salt = hash.salt.context("the stored hash has no salt")?;
    let output = compute_output(secret, salt, Params::try_from(&hash)?).await?;
    // `Output` compares in constant time.
    Ok(hash.hash == Some(output))
}

async fn compute_output(secret: &str, salt: Salt, params: Params) -> anyhow::Result<Output> {
    let secret = secret.to_owned();
    let mut memory = WORKING_MEMORY.lock().await;
    let task = tokio::task::spawn_blocking(move || {
        memory.resize(params.block_count(), Block::default());
        let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
        let hasher = Argon2::new(ALGORITHM, VERSION, params);
        hasher.hash_password_into_with_memory(
            secret.as_bytes(),
            &salt,
            &mut output,
            &mut *memory,
        )?;
        Ok(Output::new(&output)?)
    });
    task.await?
}

#[cfg(test)]
mod tests {
    use argon2::PasswordVerifier;

    use super::*;

    #[tokio::test]
    async fn a_hash_is_a_standard_argon2_string() {
        hash_secret("an earlier secret").await.unwrap();

        let hash = hash_secret("123456").await.unwrap();

        assert!(
            Argon2::default()
                .verify_password(b"123456", hash.as_str())
                .is_ok()
        );
    }
}
