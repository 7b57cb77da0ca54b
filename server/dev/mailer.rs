//! Prints mail to the terminal, and serves it at `GET /dev/mail?to=ADDRESS`.

use std::sync::{Arc, Mutex, PoisonError};

use actix_web::web::{self, Data, Json, Query};
use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use tallyfold_server::mail::{Mail, Mailer};
use tallyfold_server::server::ExtraRoutes;
use tallyfold_server::validation::EmailAddress;

#[derive(Default)]
pub struct TerminalMailer {
    messages: Mutex<Vec<Mail>>,
}

impl TerminalMailer {
    pub fn build_routes(self: Arc<Self>) -> ExtraRoutes {
        Arc::new(move |config| {
            config
                .app_data(Data::from(self.clone()))
                .route("/dev/mail", web::get().to(list_mail));
        })
    }
}

#[async_trait]
impl Mailer for TerminalMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        println!("Mail to {}: {}", mail.to.as_str(), mail.subject);
        self.messages
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .push(mail);
        Ok(())
    }
}

#[derive(Deserialize)]
struct MailQuery {
    to: EmailAddress,
}

#[derive(Serialize)]
struct MailContent {
    subject: String,
    body: String,
}

/// Returns the address's messages, the newest first.
async fn list_mail(
    mailer: Data<TerminalMailer>,
    query: Query<MailQuery>,
) -> Json<Vec<MailContent>> {
    let messages = mailer
        .messages
        .lock()
        .unwrap_or_else(PoisonError::into_inner);
    let matching = messages.iter().rev().filter(|mail| mail.to == query.to);
    Json(
        matching
            .map(|mail| MailContent {
                subject: mail.subject.clone(),
                body: mail.body.clone(),
            })
            .collect(),
    )
}
