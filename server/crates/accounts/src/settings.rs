use std::{collections::HashSet, net::IpAddr};

use base::Services;
use lettre::message::Mailbox;
use url::Url;

use crate::{Accounts, Operator, apple, provider::google};

const SECRET_MIN_BYTES: usize = 32;
/// Random hexadecimal of that length has more; a repeated word or character has fewer.
const SECRET_MIN_DISTINCT_BYTES: usize = 10;

#[derive(Clone, clap::Args)]
#[group(id = "accounts")]
pub struct Settings {
    /// Signs session tokens and encrypts Apple's. The same on every instance; changing it signs everyone out.
    #[arg(long, env, hide_env_values = true)]
    pub secret_key: Option<String>,

    /// The mail server, such as smtps://user:password@smtp.example. Without it, codes go to the log.
    #[arg(long, env, hide_env_values = true, requires = "mail_from")]
    pub smtp_url: Option<String>,

    /// The sender of sign-in codes, such as "서학 <no-reply@seohak.example>".
    #[arg(long, env)]
    pub mail_from: Option<Mailbox>,

    /// How many codes may go unused in an hour, over all instances, before sending pauses.
    #[arg(long, env, default_value_t = 5000)]
    pub unused_codes_per_hour: usize,

    #[command(flatten)]
    pub apple: apple::Settings,
    #[command(flatten)]
    pub google: google::Settings,
    #[command(flatten)]
    pub operator: Operator,
}

impl Settings {
    /// Fails where a start would.
    pub fn check(&self, services: &Services) -> anyhow::Result<()> {
        Accounts::new(services, self).map(drop)
    }

    pub fn production_faults(&self) -> Vec<&'static str> {
        let faults = [
            (!self.secret_key.as_deref().is_some_and(is_strong))
                .then_some("SECRET_KEY must be at least 32 random characters, such as from `openssl rand -hex 32`."),
            self.smtp_url
                .is_none()
                .then_some("SMTP_URL is not set, and whoever reads codes in the log can enter any account."),
            self.smtp_url
                .as_deref()
                .is_some_and(|url| !is_private_channel(url))
                .then_some("SMTP_URL must use smtps:// or ?tls=required for another host."),
            (!self.operator.is_named())
                .then_some("OPERATOR_NAME and OPERATOR_EMAIL must be set for the terms and privacy pages."),
        ];
        faults.into_iter().flatten().collect()
    }
}

fn is_strong(secret: &str) -> bool {
    secret.len() >= SECRET_MIN_BYTES
        && secret.bytes().collect::<HashSet<_>>().len() >= SECRET_MIN_DISTINCT_BYTES
}

fn is_private_channel(smtp_url: &str) -> bool {
    let Ok(url) = Url::parse(smtp_url) else { return false };
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    let tls = url.query_pairs().find(|(name, _)| name == "tls");
    url.scheme() == "smtps"
        || tls.is_some_and(|(_, value)| value == "required")
        || host == "localhost"
        || host.parse::<IpAddr>().is_ok_and(|ip| ip.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_short_or_repetitive_secret_is_weak() {
        assert!(is_strong("3f9a1c07be5d48e2a6f0c91d7b24e853"));
        assert!(!is_strong("3f9a1c07be5d48e2"));
        assert!(!is_strong(&"secret".repeat(10)));
    }

    #[test]
    fn codes_leave_the_machine_only_encrypted() {
        for url in
            ["smtps://smtp.example", "smtp://smtp.example:587?tls=required", "smtp://127.0.0.1:25"]
        {
            assert!(is_private_channel(url), "{url}");
        }
        for url in ["smtp://smtp.example", "smtp://smtp.example?tls=opportunistic", "smtp.example"]
        {
            assert!(!is_private_channel(url), "{url}");
        }
    }
}
