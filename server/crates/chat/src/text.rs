//! What a message may say, and which stock it is about.

mod solicitation;
mod tickers;

pub use self::tickers::cashtags;
use crate::{errors::ChatErrorCode, limits::MESSAGE_CHARS};

/// The text as it is stored. Its length is counted in code points, after trimming.
pub fn check(typed: &str) -> Result<&str, ChatErrorCode> {
    let body = typed.trim();
    if body.chars().count() > MESSAGE_CHARS {
        Err(ChatErrorCode::MessageTooLong)
    } else if body.chars().any(is_forbidden) {
        Err(ChatErrorCode::MessageUnprintable)
    } else if body.chars().all(|c| c.is_whitespace() || is_invisible(c)) {
        Err(ChatErrorCode::MessageEmpty)
    } else if solicitation::invites_elsewhere(body) {
        Err(ChatErrorCode::TipRoomInvitation)
    } else {
        Ok(body)
    }
}

/// Control codes, and the direction overrides that would show a phone number typed backwards.
fn is_forbidden(c: char) -> bool {
    (c.is_control() && !matches!(c, '\n' | '\r' | '\t'))
        || matches!(c, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
}

/// Characters that draw nothing: Hangul fillers, joiners, variation selectors, tags and the like.
fn is_invisible(c: char) -> bool {
    matches!(
        c,
        '\u{AD}'
            | '\u{34F}'
            | '\u{115F}'
            | '\u{1160}'
            | '\u{180E}'
            | '\u{200B}'..='\u{200F}'
            | '\u{2060}'..='\u{2064}'
            | '\u{2800}'
            | '\u{3164}'
            | '\u{FE00}'..='\u{FE0F}'
            | '\u{FEFF}'
            | '\u{FFA0}'
            | '\u{E0000}'..='\u{E01EF}'
    )
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn counts_code_points_after_trimming() {
        for unit in ["a", "가", "🚀"] {
            let full = unit.repeat(300);
            assert_eq!(check(&format!(" {full}\n")), Ok(full.as_str()));
            assert_eq!(check(&unit.repeat(301)), Err(ChatErrorCode::MessageTooLong));
        }
    }

    #[test]
    fn text_that_shows_nothing_is_empty() {
        for blank in ["", " \n", "\u{3164}", "\u{200B} \u{FEFF}", "\u{2800}"] {
            assert_eq!(check(blank), Err(ChatErrorCode::MessageEmpty), "{blank:?}");
        }
    }

    #[test]
    fn refuses_control_characters_but_keeps_lines_and_joined_emoji() {
        assert_eq!(check("a\0b"), Err(ChatErrorCode::MessageUnprintable));
        assert_eq!(check("a\u{202E}b"), Err(ChatErrorCode::MessageUnprintable));
        assert_eq!(check("a\nb 👨‍👩‍👧"), Ok("a\nb 👨‍👩‍👧"));
    }
}
