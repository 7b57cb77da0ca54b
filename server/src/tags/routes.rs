use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::model::{HexColor, Tag};
use super::repository;
use crate::access;
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorBody};
use crate::http::{JsonBody, QueryParams, WorkspaceQuery};
use crate::state::AppState;
use crate::validation::parse_text;

const MAX_NAME_LENGTH: usize = 30;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_tags)
        .service(create_tag)
        .service(update_tag)
        .service(delete_tag);
}

/// List a workspace's tags.
#[utoipa::path(
    tag = "tags",
    params(WorkspaceQuery),
    responses((status = OK, description = "The tags, by name", body = Vec<Tag>)),
)]
#[get("/tags")]
async fn list_tags(
    state: Data<AppState>,
    user: CurrentUser,
    query: QueryParams<WorkspaceQuery>,
) -> ApiResult<Json<Vec<Tag>>> {
    let workspace_id = query.0.workspace_id;
    access::require_member(&state.database, user.user_id, workspace_id).await?;
    Ok(Json(
        repository::list_tags(&state.database, workspace_id).await?,
    ))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct TagInput {
    workspace_id: Uuid,
    /// 1 to 30 characters, unique in the workspace without regard to case.
    name: String,
    color: HexColor,
}

/// Create a tag.
#[utoipa::path(
    tag = "tags",
    request_body = TagInput,
    responses(
        (status = CREATED, description = "The new tag", body = Tag),
        (status = CONFLICT, description = "`tag_name_taken`, `tag_limit_reached`", body = ErrorBody),
    ),
)]
#[post("/tags")]
async fn create_tag(
    state: Data<AppState>,
    user: CurrentUser,
    body: JsonBody<TagInput>,
) -> ApiResult<HttpResponse> {
    let JsonBody(input) = body;
    access::require_member(&state.database, user.user_id, input.workspace_id).await?;
    let name = parse_text("name", &input.name, MAX_NAME_LENGTH)?;

    let mut transaction = state.database.begin().await?;
    let tag =
        repository::create_tag(&mut transaction, input.workspace_id, &name, &input.color).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(tag))
}

#[derive(Deserialize, ToSchema)]
struct TagPatch {
    name: Option<String>,
    color: Option<HexColor>,
}

/// Rename or recolor a tag.
#[utoipa::path(
    tag = "tags",
    request_body = TagPatch,
    responses(
        (status = OK, description = "The tag", body = Tag),
        (status = CONFLICT, description = "`tag_name_taken`", body = ErrorBody),
    ),
)]
#[patch("/tags/{id}")]
async fn update_tag(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
    body: JsonBody<TagPatch>,
) -> ApiResult<Json<Tag>> {
    let JsonBody(patch) = body;
    let tag = repository::load_tag(&state.database, user.user_id, path.into_inner()).await?;
    let name = patch
        .name
        .map(|name| parse_text("name", &name, MAX_NAME_LENGTH))
        .transpose()?;

    let mut transaction = state.database.begin().await?;
    let tag = repository::update_tag(
        &mut transaction,
        &tag,
        name.as_deref(),
        patch.color.as_ref(),
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(tag))
}

/// Delete a tag, and remove it from its invoices.
#[utoipa::path(tag = "tags", responses((status = NO_CONTENT, description = "Deleted")))]
#[delete("/tags/{id}")]
async fn delete_tag(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let tag = repository::load_tag(&state.database, user.user_id, path.into_inner()).await?;
    let mut transaction = state.database.begin().await?;
    repository::delete_tag(&mut transaction, &tag).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
