//! Delivery of sign-in codes.

use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use lettre::{
    AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor,
    message::{Mailbox, header::ContentType},
};

use super::address::EmailAddress;
use crate::limits::CODE_LIFETIME_MINUTES;

const SEND_DEADLINE: Duration = Duration::from_secs(8);

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_code(&self, to: &EmailAddress, code: &str) -> anyhow::Result<()>;
}

/// For development: whoever reads the log can enter any account.
pub struct LogMailer;

#[async_trait]
impl Mailer for LogMailer {
    async fn send_code(&self, to: &EmailAddress, code: &str) -> anyhow::Result<()> {
        tracing::info!("sign-in code for {}: {code}", to.as_str());
        Ok(())
    }
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    from: Mailbox,
}

impl SmtpMailer {
    pub fn new(url: &str, from: Mailbox) -> anyhow::Result<Self> {
        let builder =
            AsyncSmtpTransport::<Tokio1Executor>::from_url(url).context("SMTP_URL is not valid")?;
        Ok(Self { transport: builder.build(), from })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_code(&self, to: &EmailAddress, code: &str) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.from.clone())
            .to(to.mailbox())
            .message_id(None)
            .subject(format!("[서학] 로그인 인증번호 {code}"))
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "서학 앱에 아래 인증번호를 입력해 주세요.\n\n{code}\n\n\
                 인증번호는 {CODE_LIFETIME_MINUTES}분 동안 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.\n\
                 요청한 적이 없다면 이 메일은 무시해도 괜찮아요.\n\n\
                 Your Seohak sign-in code is {code}. It works once, for {CODE_LIFETIME_MINUTES} minutes.\n"
            ))?;
        let sent = tokio::time::timeout(SEND_DEADLINE, self.transport.send(message))
            .await
            .context("the mail server did not answer in time")?;
        // A mail server's reply often quotes the recipient, which must stay out of the log.
        sent.map(drop).map_err(|error| match error.status() {
            Some(status) => anyhow!("the mail server answered {status}"),
            None => error.into(),
        })
    }
}
