//! Expiring tokens that this server signs for itself.

use chrono::{DateTime, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

/// What a token grants. A token is never accepted for another purpose.
#[derive(Debug, Clone, Copy)]
pub enum TokenPurpose {
    Session,
    File,
}

impl TokenPurpose {
    fn get_audience(self) -> &'static str {
        match self {
            Self::Session => "session",
            Self::File => "file",
        }
    }
}

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: String,
    aud: String,
    exp: i64,
}

pub struct TokenSigner {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
}

impl TokenSigner {
    pub fn new(secret_key: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret_key.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret_key.as_bytes())?,
        })
    }

    pub fn sign(
        &self,
        purpose: TokenPurpose,
        subject: &str,
        expires_at: DateTime<Utc>,
    ) -> anyhow::Result<String> {
        let claims = Claims {
            sub: subject.to_owned(),
            aud: purpose.get_audience().to_owned(),
            exp: expires_at.timestamp(),
        };
        Ok(jsonwebtoken::encode(
            &Header::new(Algorithm::HS256),
            &claims,
            &self.encoding_key,
        )?)
    }

    /// Returns the token's subject, or `None` if it is forged, expired or for another purpose.
    pub fn verify(&self, purpose: TokenPurpose, token: &str) -> Option<String> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;
        validation.set_audience(&[purpose.get_audience()]);
        let decoded = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &validation);
        Some(decoded.ok()?.claims.sub)
    }
}
