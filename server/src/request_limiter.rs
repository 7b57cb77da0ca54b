//! The per-minute limit on each user's requests, which an instance counts in memory.

use std::collections::HashMap;
use std::sync::{Mutex, PoisonError};
use std::time::{Duration, Instant};

use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const REQUEST_WINDOW: Duration = Duration::from_secs(60);

pub struct RequestLimiter {
    limit_per_minute: u32,
    window: Mutex<Window>,
}

struct Window {
    started_at: Instant,
    counts_by_user: HashMap<Uuid, u32>,
}

impl Window {
    fn start() -> Self {
        Self {
            started_at: Instant::now(),
            counts_by_user: HashMap::new(),
        }
    }
}

impl RequestLimiter {
    pub fn new(limit_per_minute: u32) -> Self {
        Self {
            limit_per_minute,
            window: Mutex::new(Window::start()),
        }
    }

    pub fn consume(&self, user_id: Uuid) -> ApiResult<()> {
        let mut window = self.window.lock().unwrap_or_else(PoisonError::into_inner);
        if window.started_at.elapsed() >= REQUEST_WINDOW {
            *window = Window::start();
        }
        let request_count = window.counts_by_user.entry(user_id).or_default();
        if *request_count >= self.limit_per_minute {
            let remaining = REQUEST_WINDOW.saturating_sub(window.started_at.elapsed());
            return Err(ApiError::rate_limited(remaining.as_secs() as u32 + 1));
        }
        *request_count += 1;
        Ok(())
    }
}
