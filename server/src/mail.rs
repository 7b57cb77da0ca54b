//! Outgoing e-mail.

use std::time::Duration;

use anyhow::{Context, ensure};
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use crate::config::{Variables, is_loopback_url};
use crate::validation::EmailAddress;

const SEND_TIMEOUT: Duration = Duration::from_secs(15);

#[derive(Debug, Clone)]
pub struct Mail {
    pub to: EmailAddress,
    pub subject: String,
    /// Plain text.
    pub body: String,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send(&self, mail: Mail) -> anyhow::Result<()>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn from_variables(variables: &Variables) -> anyhow::Result<Self> {
        let url: Url = variables.get_required("SMTP_URL")?;
        let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
        ensure!(
            requires_tls || is_loopback_url(&url),
            "SMTP_URL must start with smtps:// or end with ?tls=required unless its host is loopback"
        );
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: variables.get_required("MAIL_FROM")?,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.as_str().parse()?))
            .subject(mail.subject)
            .header(ContentType::TEXT_PLAIN)
            .body(mail.body)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server timed out")?
            .context("the SMTP server did not accept the message")?;
        Ok(())
    }
}
