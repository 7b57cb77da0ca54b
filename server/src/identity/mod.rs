//! Sign-in with Apple and Google identity tokens.

mod apple;
mod config;
mod google;
mod key_set;
mod nonces;
mod provider;
mod revocation;
mod routes;
mod sign_in;
mod token;

pub use apple::{AppleSignIn, AppleSignInSettings};
pub use google::{GoogleSignIn, GoogleSignInSettings};
pub use nonces::delete_expired_nonces;
pub use provider::{
    IdentityError, IdentityProvider, IdentityProviderName, IdentityProviders, VerifiedIdentity,
};
pub use revocation::{delete_abandoned_revocations, revoke_token, schedule_revocations};
pub use routes::configure;
