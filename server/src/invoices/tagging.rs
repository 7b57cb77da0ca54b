//! Attaches tags to invoices.

use actix_web::web::Data;
use actix_web::{HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{Invoice, InvoiceChange, repository};
use crate::access::require_member;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::validation::require_max_count;

const MAX_TAG_ID_COUNT: usize = 100;

pub fn configure(config: &mut ServiceConfig) {
    config.service(tag_invoices);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BulkTagRequest {
    workspace_id: Uuid,
    invoice_ids: Vec<Uuid>,
    add_tag_ids: Vec<Uuid>,
    remove_tag_ids: Vec<Uuid>,
}

/// Add tags to several invoices and remove others.
#[utoipa::path(tag = "invoices", request_body = BulkTagRequest, responses((status = NO_CONTENT, description = "Tagged")))]
#[post("/invoices/bulk-tag")]
async fn tag_invoices(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<BulkTagRequest>,
) -> ApiResult<HttpResponse> {
    let JsonBody(request) = body;
    require_member(&state.database, user.user_id, request.workspace_id).await?;
    let mut change = InvoiceChange::begin(&state.database, request.workspace_id).await?;
    repository::require_in_workspace(&mut change, &request.invoice_ids).await?;
    require_tags(&mut change, "addTagIds", &request.add_tag_ids).await?;
    update_tags(
        &mut change,
        &request.invoice_ids,
        &request.add_tag_ids,
        &request.remove_tag_ids,
    )
    .await?;
    change.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

pub async fn replace_tags(
    change: &mut InvoiceChange,
    invoice: &Invoice,
    tag_ids: &[Uuid],
) -> ApiResult<()> {
    require_tags(change, "tagIds", tag_ids).await?;
    update_tags(change, &[invoice.id], tag_ids, &invoice.tag_ids).await
}

async fn require_tags(change: &mut InvoiceChange, field: &str, tag_ids: &[Uuid]) -> ApiResult<()> {
    require_max_count(field, tag_ids, MAX_TAG_ID_COUNT)?;
    let unknown_id = sqlx::query_scalar!(
        "SELECT unnest($1::uuid[]) EXCEPT SELECT id FROM tags WHERE workspace_id = $2 LIMIT 1",
        tag_ids,
        change.workspace_id,
    )
    .fetch_optional(&mut *change.transaction)
    .await?;
    unknown_id.map_or(Ok(()), |_| Err(ApiError::not_found("tag")))
}

/// A tag in both lists is added.
async fn update_tags(
    change: &mut InvoiceChange,
    invoice_ids: &[Uuid],
    added_tag_ids: &[Uuid],
    removed_tag_ids: &[Uuid],
) -> ApiResult<()> {
    sqlx::query!(
        "WITH removed AS (
             DELETE FROM invoice_tags WHERE invoice_id = ANY($1) AND tag_id = ANY($3) AND tag_id <> ALL($2)
         )
         INSERT INTO invoice_tags (invoice_id, tag_id)
         SELECT invoice_id, tag_id FROM unnest($1::uuid[]) AS invoice_id, unnest($2::uuid[]) AS tag_id
         ON CONFLICT DO NOTHING",
        invoice_ids,
        added_tag_ids,
        removed_tag_ids,
    )
    .execute(&mut *change.transaction)
    .await?;
    change.mark_changed(invoice_ids).await
}
