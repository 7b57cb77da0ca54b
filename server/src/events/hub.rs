//! Delivers this instance's notifications to its subscribers.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use sqlx::postgres::PgListener;
use tokio::sync::watch;
use tokio_util::sync::CancellationToken;
use uuid::Uuid;

use crate::changes;
use crate::state::AppState;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// One channel per workspace or user. A `watch` channel merges the changes that a slow
/// subscriber has not read, so memory use is bounded.
#[derive(Default)]
pub struct EventHub {
    channels: Mutex<HashMap<Uuid, watch::Sender<()>>>,
    /// Cancelled when the API stops.
    pub(super) shutdown: CancellationToken,
}

impl EventHub {
    pub(super) fn subscribe(&self, topic_id: Uuid) -> watch::Receiver<()> {
        self.lock_channels()
            .entry(topic_id)
            .or_default()
            .subscribe()
    }

    pub(super) fn remove_unused_channels(&self, topic_ids: impl IntoIterator<Item = Uuid>) {
        let mut channels = self.lock_channels();
        for topic_id in topic_ids {
            if channels
                .get(&topic_id)
                .is_some_and(watch::Sender::is_closed)
            {
                channels.remove(&topic_id);
            }
        }
    }

    fn publish(&self, topic_id: Uuid) {
        if let Some(channel) = self.lock_channels().get(&topic_id) {
            channel.send_replace(());
        }
    }

    fn publish_to_all(&self) {
        self.lock_channels()
            .values()
            .for_each(|channel| channel.send_replace(()));
    }

    fn lock_channels(&self) -> MutexGuard<'_, HashMap<Uuid, watch::Sender<()>>> {
        self.channels.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

/// Forwards database notifications to the hub until `shutdown`, then closes every socket.
pub async fn forward_notifications(state: &AppState, shutdown: CancellationToken) {
    let forward = async {
        loop {
            if let Err(error) = listen_until_disconnected(state).await {
                tracing::warn!(%error, "cannot listen for changes");
            }
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    };
    shutdown.run_until_cancelled(forward).await;
    state.events.shutdown.cancel();
}

async fn listen_until_disconnected(state: &AppState) -> sqlx::Result<()> {
    let mut listener = PgListener::connect_with(&state.database).await?;
    listener.listen(changes::CHANNEL).await?;
    // Notifications that were sent without a listener are lost, so every subscriber syncs.
    state.events.publish_to_all();
    while let Some(notification) = listener.try_recv().await? {
        if let Ok(topic_id) = notification.payload().parse() {
            state.events.publish(topic_id);
        }
    }
    Ok(())
}
