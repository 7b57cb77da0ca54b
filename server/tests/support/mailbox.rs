//! A mailer that keeps its messages.

use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use tallyfold_server::mail::{Mail, Mailer};

#[derive(Default)]
pub struct Mailbox {
    messages: Mutex<Vec<Mail>>,
    is_failing: AtomicBool,
}

impl Mailbox {
    /// Returns the messages to `address`, the oldest first.
    pub fn list_messages(&self, address: &str) -> Vec<Mail> {
        self.messages
            .lock()
            .unwrap()
            .iter()
            .filter(|mail| mail.to.as_str() == address)
            .cloned()
            .collect()
    }

    pub fn get_latest_code(&self, address: &str) -> String {
        find_code(
            &self
                .list_messages(address)
                .pop()
                .expect("no mail was sent")
                .subject,
        )
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

#[async_trait]
impl Mailer for Mailbox {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        anyhow::ensure!(
            !self.is_failing.load(Ordering::SeqCst),
            "the test made the mailer fail"
        );
        self.messages.lock().unwrap().push(mail);
        Ok(())
    }
}

/// Returns the first word of `text` that consists of six digits.
pub fn find_code(text: &str) -> String {
    let is_code = |word: &&str| word.len() == 6 && word.bytes().all(|byte| byte.is_ascii_digit());
    text.split_whitespace()
        .find(is_code)
        .expect("the text has no code")
        .to_owned()
}
