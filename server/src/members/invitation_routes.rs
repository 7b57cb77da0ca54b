use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::invitations::{self, Invitation};
use super::repository::{self, Member};
use crate::auth::CurrentUser;
use crate::error::{ApiResult, ErrorBody};
use crate::http::JsonBody;
use crate::jobs::{self, Job};
use crate::language::Language;
use crate::state::AppState;
use crate::validation::EmailAddress;
use crate::workspaces::{self, Workspace};
use crate::{rate_limit, users};

const INVITATIONS_PER_USER_PER_HOUR: u32 = 100;
const INVITATIONS_PER_USER_AND_ADDRESS_PER_HOUR: u32 = 5;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(invite_member)
        .service(list_invitations)
        .service(accept_invitation)
        .service(decline_invitation);
}

#[derive(Deserialize, ToSchema)]
struct InvitationRequest {
    email: EmailAddress,
    /// The e-mail's language: `en` (the default), `es` or `fr`.
    language: Option<String>,
}

/// Invite someone by e-mail.
///
/// Inviting an address that has an open invitation sends its e-mail again.
#[utoipa::path(
    tag = "members",
    request_body = InvitationRequest,
    responses(
        (status = CREATED, description = "The invited member", body = Member),
        (status = FORBIDDEN, description = "`owner_required`", body = ErrorBody),
        (status = CONFLICT, description = "`already_member`, `member_limit_reached`", body = ErrorBody),
    ),
)]
#[post("/workspaces/{id}/invitations")]
async fn invite_member(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
    body: JsonBody<InvitationRequest>,
) -> ApiResult<HttpResponse> {
    let workspace_id = path.into_inner();
    let JsonBody(InvitationRequest { email, language }) = body;
    limit_invitation_rate(&state, user.user_id, &email).await?;

    let mut transaction =
        workspaces::begin_as_owner(&state.database, user.user_id, workspace_id).await?;
    let member =
        invitations::create_invitation(&mut transaction, workspace_id, &email, user.user_id)
            .await?;
    let language = Language::from_tag(language.as_deref());
    jobs::enqueue(
        &mut transaction,
        Job::SendInvitation {
            invitation_id: member.id,
            language,
        },
    )
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(member))
}

async fn limit_invitation_rate(
    state: &AppState,
    user_id: Uuid,
    email: &EmailAddress,
) -> ApiResult<()> {
    rate_limit::consume(
        state,
        "invitation",
        &user_id.to_string(),
        INVITATIONS_PER_USER_PER_HOUR,
    )
    .await?;
    let user_and_address = format!("{user_id} {}", email.as_str());
    rate_limit::consume(
        state,
        "invitation",
        &user_and_address,
        INVITATIONS_PER_USER_AND_ADDRESS_PER_HOUR,
    )
    .await
}

/// List the open invitations to the user's address.
#[utoipa::path(tag = "members", responses((status = OK, description = "The invitations", body = Vec<Invitation>)))]
#[get("/invitations")]
async fn list_invitations(
    state: Data<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Invitation>>> {
    let email = users::load_user(&state.database, user.user_id).await?.email;
    Ok(Json(
        invitations::list_invitations(&state.database, &email).await?,
    ))
}

/// Accept an invitation.
#[utoipa::path(tag = "members", responses((status = OK, description = "The joined workspace", body = Workspace)))]
#[post("/invitations/{id}/accept")]
async fn accept_invitation(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
) -> ApiResult<Json<Workspace>> {
    let invitation_id = path.into_inner();
    let mut transaction = state.database.begin().await?;
    let workspace_id =
        invitations::lock_invitation(&mut transaction, user.user_id, invitation_id).await?;
    invitations::activate_membership(&mut transaction, user.user_id, invitation_id).await?;
    workspaces::commit_change(transaction, user.user_id, workspace_id)
        .await
        .map(Json)
}

/// Decline an invitation.
#[utoipa::path(tag = "members", responses((status = NO_CONTENT, description = "Declined")))]
#[post("/invitations/{id}/decline")]
async fn decline_invitation(
    state: Data<AppState>,
    user: CurrentUser,
    path: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let invitation_id = path.into_inner();
    let mut transaction = state.database.begin().await?;
    let workspace_id =
        invitations::lock_invitation(&mut transaction, user.user_id, invitation_id).await?;
    repository::remove_member(&mut transaction, workspace_id, |member| {
        member.id == invitation_id
    })
    .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
