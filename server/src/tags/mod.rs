//! A workspace's tags.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tag {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub name: String,
    /// `#RRGGBB`.
    pub color: String,
}

pub async fn list_tags(executor: impl PgExecutor<'_>, workspace_id: Uuid) -> ApiResult<Vec<Tag>> {
    let tags = sqlx::query_as!(
        Tag,
        "SELECT id, workspace_id, name, color FROM tags WHERE workspace_id = $1 ORDER BY lower(name)",
        workspace_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(tags)
}
