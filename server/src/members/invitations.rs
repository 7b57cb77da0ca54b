//! An invitation is a membership whose status is `invited`. It gives no access until it is accepted.

use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::repository::{self, Member, MemberStatus};
use crate::changes::begin_change;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::EmailAddress;
use crate::workspaces;

/// Counts active members and open invitations.
const MAX_MEMBER_COUNT: usize = 100;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    pub id: Uuid,
    pub workspace_id: Uuid,
    pub workspace_name: String,
    /// The inviter's address, or the owner's if the inviter has deleted their account.
    pub invited_by_email: String,
}

pub async fn list_invitations(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> ApiResult<Vec<Invitation>> {
    let invitations = sqlx::query_as!(
        Invitation,
        "SELECT memberships.id, workspace_id, name AS workspace_name, users.email AS invited_by_email
         FROM memberships
         JOIN workspaces ON workspaces.id = workspace_id
         JOIN users ON users.id = coalesce(invited_by, owner_id)
         WHERE invited_email = $1 AND status = 'invited'
         ORDER BY memberships.created_at",
        email,
    )
    .fetch_all(executor)
    .await?;
    Ok(invitations)
}

/// Returns the open invitation of `email` if there is one. The caller holds the workspace's lock.
pub async fn create_invitation(
    transaction: &mut PgConnection,
    workspace_id: Uuid,
    email: &EmailAddress,
    inviter_id: Uuid,
) -> ApiResult<Member> {
    let members = repository::list_members(&mut *transaction, workspace_id).await?;
    let member_count = members.len();
    match members
        .into_iter()
        .find(|member| member.email == email.as_str())
    {
        Some(member) if member.status == MemberStatus::Invited => return Ok(member),
        Some(_) => {
            return Err(ApiError::new(
                ErrorCode::AlreadyMember,
                "This person is already a member.",
            ));
        }
        None if member_count >= MAX_MEMBER_COUNT => {
            let message =
                format!("A workspace can have {MAX_MEMBER_COUNT} members and invitations.");
            return Err(ApiError::new(ErrorCode::MemberLimitReached, message));
        }
        None => {}
    }
    let member = sqlx::query_as!(
        Member,
        r#"INSERT INTO memberships (id, workspace_id, invited_email, invited_by, role, status)
           VALUES (gen_random_uuid(), $1, $2, $3, 'member', 'invited')
           RETURNING id, user_id, invited_email AS email, role AS "role: _", status AS "status: _""#,
        workspace_id,
        email.as_str(),
        inviter_id,
    )
    .fetch_one(&mut *transaction)
    .await?;
    workspaces::notify_members(transaction, workspace_id).await?;
    Ok(member)
}

/// Locks the workspace of an open invitation to the user, and returns that workspace's id.
pub async fn lock_invitation(
    transaction: &mut PgConnection,
    user_id: Uuid,
    invitation_id: Uuid,
) -> ApiResult<Uuid> {
    let workspace_id = find_workspace_id(transaction, user_id, invitation_id).await?;
    begin_change(transaction, workspace_id).await?;
    // The invitation can be revoked or answered while this transaction waits for the lock.
    find_workspace_id(transaction, user_id, invitation_id).await
}

async fn find_workspace_id(
    transaction: &mut PgConnection,
    user_id: Uuid,
    invitation_id: Uuid,
) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT workspace_id FROM memberships JOIN users ON email = invited_email
         WHERE memberships.id = $1 AND users.id = $2 AND status = 'invited'",
        invitation_id,
        user_id,
    )
    .fetch_optional(transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("invitation"))
}

pub async fn activate_membership(
    transaction: &mut PgConnection,
    user_id: Uuid,
    invitation_id: Uuid,
) -> ApiResult<()> {
    // `created_at` orders a user's workspaces by the time of joining.
    sqlx::query!(
        "UPDATE memberships SET user_id = $2, status = 'active', created_at = now() WHERE id = $1",
        invitation_id,
        user_id,
    )
    .execute(transaction)
    .await?;
    Ok(())
}
