//! The health check for load balancers.

use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const PATH: &str = "/health";

#[derive(Serialize, ToSchema)]
struct Health {
    #[schema(example = "ok")]
    status: &'static str,
}

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_health);
}

/// Check that the server can reach its database.
#[utoipa::path(tag = "operation", security(()), responses((status = OK, description = "Healthy", body = Health)))]
#[get("/health")]
async fn get_health(state: Data<AppState>) -> ApiResult<Json<Health>> {
    sqlx::query!("SELECT")
        .execute(&state.database)
        .await
        .map_err(ApiError::unavailable)?;
    Ok(Json(Health { status: "ok" }))
}
