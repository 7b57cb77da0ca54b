use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::access::Role;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Plan {
    Free,
    Paid,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Workspace {
    pub id: Uuid,
    pub name: String,
    pub owner_id: Uuid,
    /// The requesting user's role.
    pub role: Role,
    pub plan: Plan,
    #[schema(required)]
    pub plan_renews_at: Option<DateTime<Utc>>,
    /// The number of active members, including the owner.
    pub member_count: i64,
    pub created_at: DateTime<Utc>,
}
