//! An email address as an account's name, and the inbox that it reaches.

use crate::errors::AccountErrorCode;

/// The longest address that SMTP can carry (RFC 5321, section 4.5.3.1).
const MAX_BYTES: usize = 254;

#[derive(Clone)]
pub struct EmailAddress(lettre::Address);

impl EmailAddress {
    /// Only plain ASCII addresses on a named domain pass: one mailbox then has one spelling.
    pub fn parse(typed: &str) -> Result<Self, AccountErrorCode> {
        let text = typed.trim().to_ascii_lowercase();
        let plain = |byte: u8| byte.is_ascii_alphanumeric() || b"@.+-_'".contains(&byte);
        if text.len() > MAX_BYTES || !text.bytes().all(plain) {
            return Err(AccountErrorCode::InvalidEmail);
        }
        match text.parse::<lettre::Address>() {
            Ok(address) if address.domain().contains('.') => Ok(Self(address)),
            _ => Err(AccountErrorCode::InvalidEmail),
        }
    }

    pub fn as_str(&self) -> &str {
        self.0.as_ref()
    }

    pub fn mailbox(&self) -> lettre::message::Mailbox {
        self.0.clone().into()
    }

    /// Shared by `name+a@` and `name+b@`, and by Gmail's dotted spellings. For limits only, never for identity.
    pub fn inbox(&self) -> String {
        let user = self.0.user();
        let name = user.split_once('+').map_or(user, |(name, _tag)| name);
        match self.0.domain() {
            "gmail.com" | "googlemail.com" => format!("{}@gmail.com", name.replace('.', "")),
            domain => format!("{name}@{domain}"),
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn case_and_surrounding_space_do_not_make_another_account() {
        assert_eq!(EmailAddress::parse(" Ant@Example.COM ").unwrap().as_str(), "ant@example.com");
    }

    #[test]
    fn refuses_what_is_not_one_plain_address() {
        for text in [
            "",
            "ant",
            "ant@localhost",
            "a@b@example.com",
            "\"ant\"@example.com",
            "ant@[127.0.0.1]",
            "a\0@example.com",
            "a@example.com\r\nBcc: b@example.com",
        ] {
            assert!(EmailAddress::parse(text).is_err(), "{text}");
        }
    }

    #[test]
    fn aliases_reach_one_inbox() {
        let inbox = |text| EmailAddress::parse(text).unwrap().inbox();
        assert_eq!(inbox("a.n.t+x@googlemail.com"), "ant@gmail.com");
        assert_eq!(inbox("a.nt+x@example.com"), "a.nt@example.com");
    }
}
