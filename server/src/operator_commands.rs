//! Commands that the server's operator runs by hand. They need only `DATABASE_URL`.

use anyhow::{Context, anyhow};
use clap::Subcommand;
use sqlx::PgPool;
use uuid::Uuid;

use crate::config::Variables;
use crate::error::{ApiResult, ErrorCode};
use crate::validation::EmailAddress;
use crate::{account, workspaces};

#[derive(Subcommand)]
pub enum OperatorCommand {
    /// Delete an account at its user's request
    DeleteAccount {
        #[arg(value_parser = |text: &str| EmailAddress::try_from(text.to_owned()))]
        email: EmailAddress,
        /// First transfer each shared workspace that the user owns to the member who joined first
        #[arg(long)]
        transfer_shared: bool,
    },
    /// Make every device sync again from nothing. Run it after restoring a backup
    ExpireSyncCursors,
}

impl OperatorCommand {
    pub async fn run(self) -> anyhow::Result<()> {
        let options = Variables::from_environment().get_required("DATABASE_URL")?;
        let database = PgPool::connect_with(options)
            .await
            .context("cannot connect to the PostgreSQL server at DATABASE_URL")?;
        match self {
            Self::DeleteAccount {
                email,
                transfer_shared,
            } => delete_account(&database, &email, transfer_shared).await,
            Self::ExpireSyncCursors => expire_sync_cursors(&database).await,
        }
    }
}

async fn delete_account(
    database: &PgPool,
    email: &EmailAddress,
    transfers_shared: bool,
) -> anyhow::Result<()> {
    let email = email.as_str();
    let user_id = sqlx::query_scalar!("SELECT id FROM users WHERE email = $1", email)
        .fetch_optional(database)
        .await?
        .with_context(|| format!("no account has the address {email}"))?;
    if transfers_shared {
        transfer_shared_workspaces(database, user_id).await?;
    }
    account::delete_account(database, user_id)
        .await
        .map_err(|error| match error.get_code() {
            ErrorCode::TransferRequired => {
                anyhow!("{email} owns a shared workspace: pass --transfer-shared")
            }
            _ => error.into(),
        })?;
    println!("Deleted the account of {email}.");
    Ok(())
}

/// Ignores the new owner's limit on free workspaces, which must not block a deletion request.
async fn transfer_shared_workspaces(database: &PgPool, owner_id: Uuid) -> ApiResult<()> {
    let mut owned = workspaces::list_workspaces(database, owner_id).await?;
    owned.retain(|workspace| workspace.owner_id == owner_id);
    for workspace in owned {
        let mut transaction = workspaces::begin_as_owner(database, owner_id, workspace.id).await?;
        let new_owner_id = sqlx::query_scalar!(
            r#"SELECT user_id AS "user_id!" FROM memberships
               WHERE workspace_id = $1 AND role = 'member' AND status = 'active'
               ORDER BY created_at LIMIT 1"#,
            workspace.id,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        if let Some(new_owner_id) = new_owner_id {
            workspaces::set_owner(&mut transaction, workspace.id, new_owner_id).await?;
            workspaces::commit_change(transaction, owner_id, workspace.id).await?;
        }
    }
    Ok(())
}

/// A restored workspace would reuse the versions that devices received after the backup, and those
/// devices would skip the new changes. The time in microseconds exceeds every earlier version.
async fn expire_sync_cursors(database: &PgPool) -> anyhow::Result<()> {
    let update = sqlx::query!(
        "UPDATE workspaces SET change_version = $1, pruned_change_version = $1",
        chrono::Utc::now().timestamp_micros(),
    )
    .execute(database)
    .await?;
    println!(
        "Expired the sync cursors of {} workspaces.",
        update.rows_affected()
    );
    Ok(())
}
