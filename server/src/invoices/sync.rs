//! Incremental sync of a workspace's invoices and tags.

use actix_web::get;
use actix_web::web::{Data, Json};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::sync_cursor::SyncCursor;
use super::{Invoice, repository};
use crate::auth::CurrentUser;
use crate::database::begin_snapshot;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::QueryParams;
use crate::state::AppState;
use crate::tags::{self, Tag};

const DEFAULT_PAGE_SIZE: u16 = 200;
const MAX_PAGE_SIZE: u16 = 1000;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_invoice_changes);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct SyncQuery {
    workspace_id: Uuid,
    /// The `cursor` of the previous response. Without it, sync starts from nothing.
    #[param(value_type = Option<String>)]
    since: Option<SyncCursor>,
    /// The most changes to return; 200 by default.
    #[param(minimum = 1, maximum = 1000)]
    limit: Option<u16>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InvoiceChanges {
    invoices: Vec<Invoice>,
    deleted_invoice_ids: Vec<Uuid>,
    /// All of the workspace's current tags.
    tags: Vec<Tag>,
    #[schema(value_type = String)]
    cursor: SyncCursor,
    has_more: bool,
}

struct ChangedInvoice {
    id: Uuid,
    change_version: i64,
    is_deleted: bool,
}

/// List the invoices that changed since a cursor, in commit order.
#[utoipa::path(
    tag = "sync",
    params(SyncQuery),
    responses(
        (status = OK, description = "One page of changes", body = InvoiceChanges),
        (status = GONE, description = "`cursor_expired`: sync again from nothing", body = ErrorBody),
    ),
)]
#[get("/invoices")]
async fn list_invoice_changes(
    state: Data<AppState>,
    user: CurrentUser,
    query: QueryParams<SyncQuery>,
) -> ApiResult<Json<InvoiceChanges>> {
    let QueryParams(SyncQuery {
        workspace_id,
        since,
        limit,
    }) = query;
    let page_size = limit.unwrap_or(DEFAULT_PAGE_SIZE);
    if !(1..=MAX_PAGE_SIZE).contains(&page_size) {
        return Err(ApiError::invalid_field(
            "limit",
            format!("must be from 1 to {MAX_PAGE_SIZE}"),
        ));
    }

    let mut snapshot = begin_snapshot(&state.database).await?;
    let workspace = sqlx::query!(
        "SELECT change_version, pruned_change_version
         FROM workspaces JOIN memberships ON workspace_id = workspaces.id
         WHERE workspaces.id = $1 AND user_id = $2",
        workspace_id,
        user.user_id,
    )
    .fetch_optional(&mut *snapshot)
    .await?
    .ok_or_else(|| ApiError::not_found("workspace"))?;
    let cursor = since.unwrap_or(SyncCursor::start_at(workspace.change_version));
    if cursor.is_expired(workspace.pruned_change_version, workspace.change_version) {
        return Err(ApiError::new(
            ErrorCode::CursorExpired,
            "since: has expired; sync again without it",
        ));
    }
    let page = read_page(
        &mut snapshot,
        workspace_id,
        cursor,
        workspace.change_version,
        page_size.into(),
    )
    .await?;
    snapshot.commit().await?;
    Ok(Json(page))
}

async fn read_page(
    snapshot: &mut PgConnection,
    workspace_id: Uuid,
    cursor: SyncCursor,
    current_version: i64,
    page_size: usize,
) -> ApiResult<InvoiceChanges> {
    let end_cursor = SyncCursor {
        change_version: current_version,
        invoice_id: Uuid::max(),
        ..cursor
    };
    let mut page = InvoiceChanges {
        invoices: Vec::new(),
        deleted_invoice_ids: Vec::new(),
        tags: tags::list_tags(&mut *snapshot, workspace_id).await?,
        cursor: end_cursor,
        has_more: false,
    };
    if cursor == end_cursor {
        return Ok(page);
    }

    let changes = list_changes(snapshot, workspace_id, cursor, page_size).await?;
    if let Some(last) = changes
        .get(page_size - 1)
        .filter(|_| changes.len() > page_size)
    {
        page.cursor = SyncCursor {
            change_version: last.change_version,
            invoice_id: last.id,
            ..cursor
        };
        page.has_more = true;
    }
    let mut live_ids = Vec::new();
    for change in changes.iter().take(page_size) {
        let ids = if change.is_deleted {
            &mut page.deleted_invoice_ids
        } else {
            &mut live_ids
        };
        ids.push(change.id);
    }
    page.invoices = repository::load_invoices(snapshot, &live_ids).await?;
    Ok(page)
}

/// Returns one change more than `page_size` if another page follows.
async fn list_changes(
    snapshot: &mut PgConnection,
    workspace_id: Uuid,
    cursor: SyncCursor,
    page_size: usize,
) -> ApiResult<Vec<ChangedInvoice>> {
    let changes = sqlx::query_as!(
        ChangedInvoice,
        r#"(SELECT id AS "id!", change_version AS "change_version!", deleted_at IS NOT NULL AS "is_deleted!"
            FROM invoices WHERE workspace_id = $1 AND (change_version, id) > ($2, $3)
            ORDER BY change_version, id LIMIT $4)
           UNION ALL
           (SELECT invoice_id, change_version, true
            FROM invoice_tombstones WHERE workspace_id = $1 AND (change_version, invoice_id) > ($2, $3)
            ORDER BY change_version, invoice_id LIMIT $4)
           ORDER BY 2, 1 LIMIT $4"#,
        workspace_id,
        cursor.change_version,
        cursor.invoice_id,
        page_size as i64 + 1,
    )
    .fetch_all(snapshot)
    .await?;
    Ok(changes)
}
