//! Asks Google Play again about its purchases: daily, at expiry, and until they are acknowledged.
//! The App Store sends notifications instead.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::{Purchase, Store, StoreError, StoreName, purchases};
use crate::error::ApiResult;
use crate::jobs::{self, Job};
use crate::state::AppState;

const CHECK_INTERVAL: TimeDelta = TimeDelta::days(1);
/// For a purchase that is not acknowledged, which Play refunds after three days, or whose renewal
/// is due and not yet reported.
const SHORT_CHECK_INTERVAL: TimeDelta = TimeDelta::minutes(10);
/// Play answers for a token until this long after its expiry.
const TOKEN_RETENTION: TimeDelta = TimeDelta::days(60);

pub fn compute_next_check(store: StoreName, purchase: &Purchase) -> Option<DateTime<Utc>> {
    let now = purchase.reported_at;
    let is_renewal_due = purchase.grants_access && purchase.expires_at <= now;
    if store != StoreName::GooglePlay || purchase.expires_at + TOKEN_RETENTION < now {
        None
    } else if purchase.needs_acknowledgement || is_renewal_due {
        Some(now + SHORT_CHECK_INTERVAL)
    } else if purchase.expires_at > now {
        Some(purchase.expires_at.min(now + CHECK_INTERVAL))
    } else {
        Some(now + CHECK_INTERVAL)
    }
}

/// A failure is only logged: the next recheck finds the purchase unacknowledged and tries again.
pub async fn acknowledge_if_needed(store: &dyn Store, purchase: &Purchase) {
    if purchase.needs_acknowledgement
        && let Err(error) = store.acknowledge_purchase(purchase).await
    {
        tracing::error!(%error, "purchase acknowledgement failed");
    }
}

pub async fn enqueue_due_rechecks(database: &PgPool) -> ApiResult<()> {
    let mut transaction = database.begin().await?;
    // The job stores the real next check. This one applies if all of the job's attempts fail.
    let purchase_ids = sqlx::query_scalar!(
        "UPDATE purchases SET next_check_at = $1
         WHERE id IN (SELECT id FROM purchases WHERE next_check_at <= now() FOR NO KEY UPDATE SKIP LOCKED)
         RETURNING id",
        Utc::now() + CHECK_INTERVAL,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for purchase_id in purchase_ids {
        jobs::enqueue(&mut transaction, Job::RecheckPurchase { purchase_id }).await?;
    }
    Ok(transaction.commit().await?)
}

pub async fn recheck_purchase(state: &AppState, purchase_id: Uuid) -> ApiResult<()> {
    let database = &state.database;
    let stored = sqlx::query!(
        r#"SELECT store AS "store: StoreName", purchase_key FROM purchases WHERE id = $1"#,
        purchase_id,
    )
    .fetch_one(database)
    .await?;
    let store = state.stores.get(stored.store)?;
    let purchase = match store.verify_receipt(&stored.purchase_key).await {
        Err(StoreError::InvalidReceipt(_)) => {
            return stop_checking_if_expired(database, purchase_id).await;
        }
        result => result?,
    };
    if purchases::record_purchase(database, stored.store, &purchase, None)
        .await?
        .is_some()
    {
        acknowledge_if_needed(store, &purchase).await;
    }
    Ok(())
}

/// A token that Play no longer knows keeps its paid period, since a wrong package name in the
/// configuration gets the same answer.
async fn stop_checking_if_expired(database: &PgPool, purchase_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE purchases SET next_check_at = NULL WHERE id = $1 AND expires_at < now()",
        purchase_id
    )
    .execute(database)
    .await?;
    Ok(())
}
