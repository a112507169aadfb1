//! Sign-in with a one-time code sent by email.

mod address;
mod codes;
mod mailer;
mod routes;
mod sending_limits;

use self::mailer::{LogMailer, Mailer, SmtpMailer};
pub use self::routes::routes;
use crate::Settings;

pub struct EmailSignIn {
    mailer: Box<dyn Mailer>,
    unused_codes_per_hour: usize,
}

impl EmailSignIn {
    pub fn new(settings: &Settings) -> anyhow::Result<Self> {
        let mailer: Box<dyn Mailer> =
            match settings.smtp_url.as_ref().zip(settings.mail_from.clone()) {
                Some((url, from)) => Box::new(SmtpMailer::new(url, from)?),
                None => Box::new(LogMailer),
            };
        Ok(Self { mailer, unused_codes_per_hour: settings.unused_codes_per_hour })
    }
}
