//! Live updates: PostgreSQL notifications, fanned out to WebSockets.

mod hub;
mod socket;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use hub::{EventHub, forward_notifications};
pub use socket::configure;

/// The first message on the socket. A token in the URL would end up in proxy logs.
#[derive(Deserialize, ToSchema)]
pub struct ClientMessage {
    token: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ServerEvent {
    /// Every later change is announced.
    Ready,
    /// The workspace's invoices, tags or usage changed.
    #[serde(rename_all = "camelCase")]
    WorkspaceChanged { workspace_id: Uuid },
    /// The user's memberships, invitations or plans changed.
    AccountChanged,
}
