//! The monthly parse quota. Call the functions that write in an `InvoiceChange`, whose lock on the
//! workspace keeps parallel uploads from passing the limit.

use actix_web::get;
use actix_web::web::{Data, Json};
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use crate::access::require_member;
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::{QueryParams, WorkspaceQuery};
use crate::state::AppState;
use crate::workspaces::Plan;

const FREE_PARSE_LIMIT: i32 = 10;
const PAID_PARSE_LIMIT: i32 = 500;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Usage {
    pub workspace_id: Uuid,
    pub plan: Plan,
    /// `YYYY-MM` in UTC.
    pub month: String,
    pub parses_used: i32,
    /// Admitted uploads whose extraction has not begun.
    pub parses_queued: i32,
    pub parse_limit: i32,
    pub resets_at: DateTime<Utc>,
}

impl Usage {
    pub fn require_capacity(&self, parse_count: usize) -> ApiResult<()> {
        let remaining_count = (self.parse_limit - self.parses_used - self.parses_queued).max(0);
        if parse_count > remaining_count as usize {
            let message = format!(
                "This workspace has reached its limit of {} parses this month.",
                self.parse_limit
            );
            return Err(ApiError::new(ErrorCode::QuotaExceeded, message));
        }
        Ok(())
    }
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_usage);
}

/// Get a workspace's parses for the current month.
#[utoipa::path(tag = "quota", params(WorkspaceQuery), responses((status = OK, description = "The usage", body = Usage)))]
#[get("/usage")]
async fn get_usage(
    state: Data<AppState>,
    user: CurrentUser,
    query: QueryParams<WorkspaceQuery>,
) -> ApiResult<Json<Usage>> {
    let QueryParams(WorkspaceQuery { workspace_id }) = query;
    require_member(&state.database, user.user_id, workspace_id).await?;
    Ok(Json(load_usage(&state.database, workspace_id).await?))
}

pub async fn load_usage(executor: impl PgExecutor<'_>, workspace_id: Uuid) -> ApiResult<Usage> {
    let month = get_current_month();
    let row = sqlx::query!(
        r#"SELECT plan = 'paid' AND coalesce(plan_renews_at > now(), true) AS "is_paid!",
                  (SELECT parses_used FROM usage_counters WHERE workspace_id = $1 AND month = $2) AS parses_used,
                  (SELECT count(*)::integer FROM invoices
                   WHERE workspace_id = $1 AND status = 'queued' AND deleted_at IS NULL) AS "parses_queued!",
                  (to_date($2, 'YYYY-MM') + interval '1 month') AT TIME ZONE 'UTC' AS "resets_at!"
           FROM workspaces WHERE id = $1"#,
        workspace_id,
        month,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("workspace"))?;
    let (plan, parse_limit) = if row.is_paid {
        (Plan::Paid, PAID_PARSE_LIMIT)
    } else {
        (Plan::Free, FREE_PARSE_LIMIT)
    };
    Ok(Usage {
        workspace_id,
        plan,
        month,
        parses_used: row.parses_used.unwrap_or(0),
        parses_queued: row.parses_queued,
        parse_limit,
        resets_at: row.resets_at,
    })
}

/// Counts the invoice's parse in the current month, unless it is counted already.
pub async fn charge_parse(transaction: &mut PgConnection, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH charged AS (
             UPDATE invoices SET charged_month = $2 WHERE id = $1 AND charged_month IS NULL
             RETURNING workspace_id
         )
         INSERT INTO usage_counters (workspace_id, month, parses_used) SELECT workspace_id, $2, 1 FROM charged
         ON CONFLICT (workspace_id, month) DO UPDATE SET parses_used = usage_counters.parses_used + 1",
        invoice_id,
        get_current_month(),
    )
    .execute(transaction)
    .await?;
    Ok(())
}

/// Returns the invoice's parse to the month that it was charged in, if it was charged.
pub async fn refund_parse(transaction: &mut PgConnection, invoice_id: Uuid) -> ApiResult<()> {
    // Both parts of the statement read the invoice as it was before the update.
    sqlx::query!(
        "WITH refunded AS (UPDATE invoices SET charged_month = NULL WHERE id = $1)
         UPDATE usage_counters SET parses_used = parses_used - 1
         WHERE (workspace_id, month) = (SELECT workspace_id, charged_month FROM invoices WHERE id = $1)",
        invoice_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}

pub fn get_current_month() -> String {
    Utc::now().format("%Y-%m").to_string()
}
