use actix_web::http::header::{ContentDisposition, ContentEncoding};
use actix_web::web::Data;
use actix_web::{HttpResponse, get, post};
use futures_util::TryStreamExt;
use serde::Deserialize;
use tokio_util::io::ReaderStream;
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::archive::stream_archive;
use super::csv_file::spool_table;
use super::csv_format::DecimalSeparator;
use super::rows::{stream_invoices, stream_line_items};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::{JsonBody, QueryParams};
use crate::invoices::repository::MAX_BULK_INVOICE_COUNT;
use crate::state::AppState;
use crate::validation::require_max_count;
use crate::{access, rate_limit};

const EXPORTS_PER_USER_PER_HOUR: u32 = 120;

pub fn configure(config: &mut ServiceConfig) {
    config.service(export_csv).service(export_zip);
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum ExportRows {
    #[default]
    Invoices,
    LineItems,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct CsvQuery {
    workspace_id: Uuid,
    #[serde(default)]
    #[param(inline)]
    rows: ExportRows,
    #[serde(default)]
    #[param(inline)]
    decimal_separator: DecimalSeparator,
}

/// Export all of a workspace's invoices as CSV.
#[utoipa::path(
    tag = "export",
    params(CsvQuery),
    responses((status = OK, description = "One row per invoice or line item", content_type = "text/csv", body = String)),
)]
#[get("/export.csv")]
async fn export_csv(
    state: Data<AppState>,
    user: CurrentUser,
    query: QueryParams<CsvQuery>,
) -> ApiResult<HttpResponse> {
    let QueryParams(CsvQuery {
        workspace_id,
        rows,
        decimal_separator,
    }) = query;
    authorize_export(&state, user, workspace_id).await?;
    let database = &state.database;
    let file = match rows {
        ExportRows::Invoices => {
            spool_table(
                stream_invoices(database, workspace_id, None),
                decimal_separator,
            )
            .await?
        }
        ExportRows::LineItems => {
            spool_table(stream_line_items(database, workspace_id), decimal_separator).await?
        }
    };
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment("invoices.csv"))
        .streaming(ReaderStream::new(file)))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ArchiveRequest {
    workspace_id: Uuid,
    invoice_ids: Vec<Uuid>,
    #[serde(default)]
    decimal_separator: DecimalSeparator,
}

/// Export the listed invoices as a ZIP for an accountant.
///
/// It holds `invoices.csv`, `totals.csv` (per currency), `tax.csv` (per rate) and `originals/`.
/// An unknown or deleted invoice is `not_found`, so the sums never silently differ from the caller's list.
#[utoipa::path(
    tag = "export",
    request_body = ArchiveRequest,
    responses((status = OK, description = "The archive", content_type = "application/zip")),
)]
#[post("/export.zip")]
async fn export_zip(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<ArchiveRequest>,
) -> ApiResult<HttpResponse> {
    let JsonBody(ArchiveRequest {
        workspace_id,
        mut invoice_ids,
        decimal_separator,
    }) = body;
    authorize_export(&state, user, workspace_id).await?;
    require_max_count("invoiceIds", &invoice_ids, MAX_BULK_INVOICE_COUNT)?;
    if invoice_ids.is_empty() {
        return Err(ApiError::invalid_field("invoiceIds", "must not be empty"));
    }
    invoice_ids.sort_unstable();
    invoice_ids.dedup();
    let invoices: Vec<_> = stream_invoices(&state.database, workspace_id, Some(&invoice_ids))
        .try_collect()
        .await?;
    if invoices.len() != invoice_ids.len() {
        return Err(ApiError::not_found("invoice"));
    }
    let archive = stream_archive(state.into_inner(), invoices, decimal_separator)
        .inspect_err(|error| tracing::error!(%error, "ZIP export failed"));
    Ok(HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(ContentDisposition::attachment("invoices.zip"))
        // Turns off response compression, which would not shrink the originals.
        .insert_header(ContentEncoding::Identity)
        .streaming(archive))
}

async fn authorize_export(
    state: &AppState,
    user: CurrentUser,
    workspace_id: Uuid,
) -> ApiResult<()> {
    access::require_member(&state.database, user.user_id, workspace_id).await?;
    rate_limit::consume(
        state,
        "export",
        &user.user_id.to_string(),
        EXPORTS_PER_USER_PER_HOUR,
    )
    .await
}
