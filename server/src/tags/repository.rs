use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::model::{HexColor, Tag};
use crate::changes::begin_change;
use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_TAG_COUNT: usize = 500;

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

/// A tag in a workspace that the user has not joined is "not found".
pub async fn load_tag(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    tag_id: Uuid,
) -> ApiResult<Tag> {
    sqlx::query_as!(
        Tag,
        "SELECT tags.id, workspace_id, name, color FROM tags JOIN memberships USING (workspace_id)
         WHERE tags.id = $1 AND user_id = $2",
        tag_id,
        user_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("tag"))
}

pub async fn create_tag(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    name: &str,
    color: &HexColor,
) -> ApiResult<Tag> {
    begin_change(transaction, workspace_id).await?;
    if list_tags(&mut *transaction, workspace_id).await?.len() >= MAX_TAG_COUNT {
        return Err(ApiError::new(
            ErrorCode::TagLimitReached,
            format!("A workspace can have {MAX_TAG_COUNT} tags."),
        ));
    }
    sqlx::query_as!(
        Tag,
        "INSERT INTO tags (id, workspace_id, name, color) VALUES (gen_random_uuid(), $1, $2, $3)
         RETURNING id, workspace_id, name, color",
        workspace_id,
        name,
        color.as_str(),
    )
    .fetch_one(transaction)
    .await
    .map_err(convert_name_conflict)
}

pub async fn update_tag(
    transaction: &mut PgConnection,
    tag: &Tag,
    name: Option<&str>,
    color: Option<&HexColor>,
) -> ApiResult<Tag> {
    begin_change(transaction, tag.workspace_id).await?;
    sqlx::query_as!(
        Tag,
        "UPDATE tags SET name = coalesce($2, name), color = coalesce($3, color) WHERE id = $1
         RETURNING id, workspace_id, name, color",
        tag.id,
        name,
        color.map(HexColor::as_str),
    )
    .fetch_optional(transaction)
    .await
    .map_err(convert_name_conflict)?
    .ok_or_else(|| ApiError::not_found("tag"))
}

/// Marks the tag's invoices as changed, so that devices sync them without it.
pub async fn delete_tag(transaction: &mut PgConnection, tag: &Tag) -> ApiResult<()> {
    let change_version = begin_change(transaction, tag.workspace_id).await?;
    sqlx::query!(
        "UPDATE invoices SET change_version = $3, suggested_tag_ids = array_remove(suggested_tag_ids, $2)
         WHERE workspace_id = $1
           AND ($2 = ANY(suggested_tag_ids) OR id IN (SELECT invoice_id FROM invoice_tags WHERE tag_id = $2))",
        tag.workspace_id,
        tag.id,
        change_version,
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM tags WHERE id = $1", tag.id)
        .execute(transaction)
        .await?;
    Ok(())
}

fn convert_name_conflict(error: sqlx::Error) -> ApiError {
    match error.as_database_error() {
        Some(cause) if cause.is_unique_violation() => ApiError::new(
            ErrorCode::TagNameTaken,
            "This workspace already has a tag with that name.",
        ),
        _ => error.into(),
    }
}
