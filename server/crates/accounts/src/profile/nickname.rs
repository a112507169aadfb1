//! The name shown in chat. Its alphabet is small so that no name is invisible or passes for another.

use unicode_normalization::UnicodeNormalization;

use crate::{
    errors::AccountErrorCode,
    limits::{NICKNAME_MAX_CHARS, NICKNAME_MIN_CHARS},
};

/// Words that would make a user look like staff or like the label of a deleted account.
const RESERVED_ANYWHERE: [&str; 7] =
    ["운영자", "운영진", "운영팀", "관리자", "탈퇴한", "moderator", "deleteduser"];
/// "admin" also sits inside harmless words, so only these positions count.
const RESERVED_AT_EITHER_END: &str = "admin";

#[derive(Debug)]
pub struct Nickname(String);

impl Nickname {
    pub fn parse(typed: &str) -> Result<Self, AccountErrorCode> {
        let name: String = typed.trim().nfkc().collect();
        let allowed = |c: char| c.is_ascii_alphanumeric() || matches!(c, '_' | '가'..='힣');
        if !(NICKNAME_MIN_CHARS..=NICKNAME_MAX_CHARS).contains(&name.chars().count())
            || !name.chars().all(allowed)
        {
            return Err(AccountErrorCode::InvalidNickname);
        }
        if is_reserved(&name) || is_phone_number(&name) {
            return Err(AccountErrorCode::ReservedNickname);
        }
        Ok(Self(name))
    }

    /// The name of a user who has not chosen one yet. 개미 is what Korean retail investors call themselves.
    pub fn generate() -> Self {
        Self(format!("개미{}", rand::random_range(10_000_000..100_000_000)))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    /// Equal for two names that a reader could mistake for each other.
    pub fn key(&self) -> String {
        fold(&self.0)
    }
}

fn fold(name: &str) -> String {
    name.to_ascii_lowercase()
        .replace(['1', 'i'], "l")
        .replace('0', "o")
        .replace("rn", "m")
        .replace("vv", "w")
}

fn is_reserved(name: &str) -> bool {
    let without_digits = name.replace(|c: char| c.is_ascii_digit(), "");
    let at_either_end = fold(RESERVED_AT_EITHER_END);
    // A digit may stand for a letter (adm1n) or just break up a word (운영1자).
    [name, &without_digits].iter().any(|spelling| {
        let letters = fold(&spelling.replace('_', ""));
        letters.starts_with(&at_either_end)
            || letters.ends_with(&at_either_end)
            || RESERVED_ANYWHERE.iter().any(|word| letters.contains(&fold(word)))
    })
}

/// Chat refuses phone numbers, and a nickname stands beside every message.
fn is_phone_number(name: &str) -> bool {
    let digits = name.replace('_', "");
    digits.split(|c: char| !c.is_ascii_digit()).any(|run| run.len() == 11 && run.starts_with("010"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[derive(serde::Deserialize)]
    struct Cases {
        accepted: Vec<String>,
        invalid: Vec<String>,
    }

    fn key(name: &str) -> String {
        Nickname::parse(name).unwrap().key()
    }

    #[test]
    fn agrees_with_the_cases_that_the_app_is_tested_on() {
        let cases: Cases =
            serde_json::from_str(include_str!("../../../../../data/cases/nicknames.json")).unwrap();
        for name in cases.accepted {
            assert!(Nickname::parse(&name).is_ok(), "{name}");
        }
        for name in cases.invalid {
            assert!(
                matches!(Nickname::parse(&name), Err(AccountErrorCode::InvalidNickname)),
                "{name}"
            );
        }
    }

    #[test]
    fn refuses_names_that_look_official_or_are_phone_numbers() {
        for name in [
            "운영자",
            "서학_관리자",
            "운_영1자",
            "Admin",
            "adm1n_7",
            "the_admin",
            "Deleted_user",
            "탈퇴한사용자",
            "리딩010_0000_5678",
        ] {
            assert!(
                matches!(Nickname::parse(name), Err(AccountErrorCode::ReservedNickname)),
                "{name}"
            );
        }
    }

    #[test]
    fn lookalikes_share_a_key() {
        assert_eq!(key("BullMoon"), key("bu1Irn00n"));
        assert_eq!(key("ＴＳＬＡ"), key("tsla"));
        assert_ne!(key("새벽매수"), key("새벽매도"));
    }

    #[test]
    fn a_generated_name_is_one_that_a_user_could_keep() {
        assert!(Nickname::parse(Nickname::generate().as_str()).is_ok());
    }
}
