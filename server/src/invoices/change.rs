//! The transaction in which invoices are written.

use sqlx::{PgPool, PgTransaction};
use uuid::Uuid;

use super::{Invoice, repository};
use crate::changes::{advance_change_version, commit_and_notify};
use crate::error::ApiResult;

/// Holds the workspace's lock, so what it reads stays true until the commit.
pub struct InvoiceChange {
    pub transaction: PgTransaction<'static>,
    pub workspace_id: Uuid,
    /// Every changed invoice must store this value, or sync skips it.
    pub change_version: i64,
}

impl InvoiceChange {
    pub async fn begin(database: &PgPool, workspace_id: Uuid) -> ApiResult<Self> {
        Self::begin_in(database.begin().await?, workspace_id).await
    }

    /// Continues `transaction`, which must not have written or locked anything.
    pub async fn begin_in(
        mut transaction: PgTransaction<'static>,
        workspace_id: Uuid,
    ) -> ApiResult<Self> {
        let change_version = advance_change_version(&mut transaction, workspace_id).await?;
        Ok(Self {
            transaction,
            workspace_id,
            change_version,
        })
    }

    /// Makes sync send the invoices again, after a write to their related rows.
    pub async fn mark_changed(&mut self, invoice_ids: &[Uuid]) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE invoices SET change_version = $2, updated_at = now() WHERE id = ANY($1)",
            invoice_ids,
            self.change_version,
        )
        .execute(&mut *self.transaction)
        .await?;
        Ok(())
    }

    /// Commits, and then notifies the members' sockets.
    pub async fn commit(self) -> ApiResult<()> {
        commit_and_notify(self.transaction, self.workspace_id).await
    }

    /// Commits, and returns the invoice as this transaction left it.
    pub async fn commit_and_load(mut self, invoice_id: Uuid) -> ApiResult<Invoice> {
        let invoice = repository::load_invoice(&mut *self.transaction, invoice_id).await?;
        self.commit().await?;
        Ok(invoice)
    }
}
