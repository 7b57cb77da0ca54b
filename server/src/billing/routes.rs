use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{StoreName, purchases, rechecks};
use crate::auth::CurrentUser;
use crate::error::{ApiError, ApiResult, ErrorBody, ErrorCode};
use crate::http::JsonBody;
use crate::state::AppState;
use crate::validation::parse_text;
use crate::workspaces::{self, Workspace};
use crate::{access, rate_limit};

/// An App Store transaction with its certificate chain has about 6,000 characters.
const MAX_RECEIPT_LENGTH: usize = 20_000;
const RECEIPTS_PER_USER_PER_HOUR: u32 = 300;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(submit_receipt)
        .service(receive_apple_notification);
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ReceiptRequest {
    workspace_id: Uuid,
    store: StoreName,
    /// A StoreKit 2 signed transaction, or a Google Play purchase token.
    receipt: String,
}

/// Verify a purchase and set the workspace's plan.
///
/// A genuine purchase that has expired, is unpaid or was refunded leaves the workspace on the free plan.
#[utoipa::path(
    tag = "billing",
    request_body = ReceiptRequest,
    responses(
        (status = OK, description = "The workspace with its current plan", body = Workspace),
        (status = BAD_REQUEST, description = "`invalid_request`, `invalid_receipt`, `provider_unavailable`", body = ErrorBody),
        (status = FORBIDDEN, description = "`owner_required`", body = ErrorBody),
        (status = CONFLICT, description = "`purchase_in_use`", body = ErrorBody),
    ),
)]
#[post("/billing/receipt")]
async fn submit_receipt(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<ReceiptRequest>,
) -> ApiResult<Json<Workspace>> {
    let JsonBody(ReceiptRequest {
        workspace_id,
        store: store_name,
        receipt,
    }) = body;
    access::require_owner(&state.database, user.user_id, workspace_id).await?;
    let receipt = parse_text("receipt", &receipt, MAX_RECEIPT_LENGTH)?;
    rate_limit::consume(
        &state,
        "receipt",
        &user.user_id.to_string(),
        RECEIPTS_PER_USER_PER_HOUR,
    )
    .await?;

    let store = state.stores.get(store_name)?;
    let purchase = store.verify_receipt(&receipt).await?;
    let bound_id =
        purchases::record_purchase(&state.database, store_name, &purchase, Some(workspace_id))
            .await?;
    rechecks::acknowledge_if_needed(store, &purchase).await;
    if bound_id != Some(workspace_id) {
        return Err(ApiError::new(
            ErrorCode::PurchaseInUse,
            "This subscription belongs to another workspace.",
        ));
    }
    Ok(Json(
        workspaces::load_workspace(&state.database, user.user_id, workspace_id).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AppleNotification {
    signed_payload: String,
}

/// Receive an App Store Server Notification, version 2.
#[utoipa::path(
    tag = "billing",
    security(()),
    request_body = AppleNotification,
    responses(
        (status = OK, description = "Processed"),
        (status = BAD_REQUEST, description = "`invalid_request`, `invalid_receipt`, `provider_unavailable`", body = ErrorBody),
    ),
)]
#[post("/billing/apple/notifications")]
async fn receive_apple_notification(
    state: Data<AppState>,
    body: JsonBody<AppleNotification>,
) -> ApiResult<HttpResponse> {
    let store = state.stores.get(StoreName::AppStore)?;
    if let Some(purchase) = store.verify_notification(&body.0.signed_payload)? {
        purchases::record_purchase(&state.database, StoreName::AppStore, &purchase, None).await?;
    }
    Ok(HttpResponse::Ok().finish())
}
