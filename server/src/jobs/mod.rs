//! Background jobs on apalis. A job can run more than once, so every handler is idempotent.

mod queue;
mod worker;

use std::time::Duration;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::language::Language;
use crate::state::AppState;
use crate::{billing, identity, members, processing};

pub use queue::{delete_finished_jobs, enqueue, enqueue_with_backlog, migrate};
pub use worker::run_queues;

/// Queued jobs outlive a release: add variants and optional fields, and never rename one.
#[derive(Debug, Clone, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Job {
    /// Parses a PDF from its text layer, or enqueues one of the two OCR jobs.
    ParseText {
        invoice_id: Uuid,
    },
    ParseLongScan {
        invoice_id: Uuid,
    },
    /// A photo, or a PDF with few pages that need OCR.
    ParseShortScan {
        invoice_id: Uuid,
    },
    SendInvitation {
        invitation_id: Uuid,
        language: Language,
    },
    RevokeToken {
        revocation_id: Uuid,
    },
    RecheckPurchase {
        purchase_id: Uuid,
    },
}

impl Job {
    fn get_queue(&self) -> Queue {
        match self {
            Self::ParseText { .. } => Queue::Text,
            Self::ParseLongScan { .. } => Queue::LongScan,
            Self::ParseShortScan { .. } => Queue::ShortScan,
            Self::SendInvitation { .. }
            | Self::RevokeToken { .. }
            | Self::RecheckPurchase { .. } => Queue::Background,
        }
    }

    /// An error runs the job again after a delay.
    async fn run(self, state: &AppState) -> ApiResult<()> {
        match self {
            Self::ParseText { invoice_id } => processing::parse_text(state, invoice_id).await,
            Self::ParseLongScan { invoice_id } | Self::ParseShortScan { invoice_id } => {
                processing::parse_with_ocr(state, invoice_id).await
            }
            Self::SendInvitation {
                invitation_id,
                language,
            } => members::send_invitation(state, invitation_id, language).await,
            Self::RevokeToken { revocation_id } => {
                identity::revoke_token(state, revocation_id).await
            }
            Self::RecheckPurchase { purchase_id } => {
                billing::recheck_purchase(state, purchase_id).await
            }
        }
    }
}

/// Each queue has its own concurrency, so that a long scan never delays a text PDF or a photo.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
enum Queue {
    Text,
    LongScan,
    ShortScan,
    /// Jobs that no user waits for.
    Background,
}

impl Queue {
    fn get_name(self) -> &'static str {
        match self {
            Self::Text => "text",
            Self::LongScan => "long_scan",
            Self::ShortScan => "short_scan",
            Self::Background => "background",
        }
    }

    fn get_max_retry_delay(self) -> Duration {
        match self {
            Self::Text | Self::LongScan | Self::ShortScan => Duration::from_secs(15),
            Self::Background => Duration::from_secs(3600),
        }
    }
}

/// The stored form of a job.
#[derive(Debug, Clone, Serialize, Deserialize)]
struct Envelope {
    job: Job,
    failure_count: u32,
}
