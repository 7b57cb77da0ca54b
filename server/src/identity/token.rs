//! The checks that every OpenID Connect identity token must pass.

use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde_json::Value;

use super::key_set::KeySet;
use super::{IdentityError, VerifiedIdentity};

#[derive(Deserialize)]
pub struct Claims {
    sub: String,
    pub email: Option<String>,
    /// A boolean or the string `"true"`.
    #[serde(default)]
    email_verified: Value,
    nonce: Option<String>,
    /// The Google Workspace domain that manages the account.
    #[serde(rename = "hd")]
    pub hosted_domain: Option<String>,
}

impl Claims {
    pub fn is_email_verified(&self) -> bool {
        self.email_verified == true || self.email_verified == "true"
    }

    pub fn into_identity(self, is_email_authoritative: bool) -> VerifiedIdentity {
        VerifiedIdentity {
            subject: self.sub,
            email: self.email,
            is_email_authoritative,
        }
    }
}

pub struct TokenVerifier {
    key_set: KeySet,
    validation: Validation,
}

impl TokenVerifier {
    pub fn new(key_set: KeySet, issuers: &[&str], audiences: &[String]) -> Self {
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_issuer(issuers);
        validation.set_audience(audiences);
        validation.set_required_spec_claims(&["iss", "aud", "sub", "exp"]);
        Self {
            key_set,
            validation,
        }
    }

    /// Checks the signature, issuer, audience, expiry and nonce of `token`.
    pub async fn verify_claims(
        &self,
        token: &str,
        expected_nonce: &str,
    ) -> Result<Claims, IdentityError> {
        let key_id = jsonwebtoken::decode_header(token)?
            .kid
            .ok_or_else(|| IdentityError::InvalidToken("missing kid".into()))?;
        let key = DecodingKey::from_jwk(&self.key_set.find_key(&key_id).await?)?;
        let claims: Claims = jsonwebtoken::decode(token, &key, &self.validation)?.claims;
        if claims.nonce.as_deref() != Some(expected_nonce) {
            return Err(IdentityError::InvalidToken("nonce mismatch".into()));
        }
        Ok(claims)
    }
}

impl From<jsonwebtoken::errors::Error> for IdentityError {
    fn from(error: jsonwebtoken::errors::Error) -> Self {
        Self::InvalidToken(error.to_string())
    }
}
