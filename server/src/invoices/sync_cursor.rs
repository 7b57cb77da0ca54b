//! The position of a device in a workspace's sequence of changes.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
#[serde(try_from = "String", into = "String")]
pub struct SyncCursor {
    /// With `invoice_id`, the last change that the device has received.
    pub change_version: i64,
    pub invoice_id: Uuid,
    /// The workspace's version when the device's first sync began. The device never had the
    /// invoices that were deleted before it, so it needs none of their tombstones.
    pub initial_version: i64,
}

impl SyncCursor {
    pub fn start_at(initial_version: i64) -> Self {
        Self {
            change_version: 0,
            invoice_id: Uuid::nil(),
            initial_version,
        }
    }

    /// A cursor is expired if tombstones that it needs are gone, or if it is ahead of the
    /// workspace, as it is after a backup has been restored.
    pub fn is_expired(&self, pruned_version: i64, current_version: i64) -> bool {
        !(pruned_version..=current_version).contains(&self.change_version.max(self.initial_version))
    }
}

impl From<SyncCursor> for String {
    fn from(cursor: SyncCursor) -> Self {
        format!(
            "{}.{}.{}",
            cursor.change_version,
            cursor.invoice_id.simple(),
            cursor.initial_version
        )
    }
}

impl TryFrom<String> for SyncCursor {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        parse_cursor(&text).ok_or("must be the cursor of an earlier response")
    }
}

fn parse_cursor(text: &str) -> Option<SyncCursor> {
    let mut parts = text.splitn(3, '.');
    Some(SyncCursor {
        change_version: parts.next()?.parse().ok()?,
        invoice_id: parts.next()?.parse().ok()?,
        initial_version: parts.next()?.parse().ok()?,
    })
}
