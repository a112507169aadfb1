//! Reduces text to the keys that a person presses, so that half-typed Hangul is a prefix.
//!
//! On the way to 테슬라 a field shows 텟, 테스 and 테슬: as keystrokes, ㅌㅔㅅ, ㅌㅔㅅㅡ, ㅌㅔㅅㅡㄹ.

use unicode_normalization::UnicodeNormalization;

/// In Unicode's order, from U+1100, U+1161 and U+11A8.
const INITIALS: [&str; 19] = [
    "ㄱ", "ㄲ", "ㄴ", "ㄷ", "ㄸ", "ㄹ", "ㅁ", "ㅂ", "ㅃ", "ㅅ", "ㅆ", "ㅇ", "ㅈ", "ㅉ", "ㅊ", "ㅋ",
    "ㅌ", "ㅍ", "ㅎ",
];
const VOWELS: [&str; 21] = [
    "ㅏ", "ㅐ", "ㅑ", "ㅒ", "ㅓ", "ㅔ", "ㅕ", "ㅖ", "ㅗ", "ㅗㅏ", "ㅗㅐ", "ㅗㅣ", "ㅛ", "ㅜ",
    "ㅜㅓ", "ㅜㅔ", "ㅜㅣ", "ㅠ", "ㅡ", "ㅡㅣ", "ㅣ",
];
const FINALS: [&str; 27] = [
    "ㄱ", "ㄲ", "ㄱㅅ", "ㄴ", "ㄴㅈ", "ㄴㅎ", "ㄷ", "ㄹ", "ㄹㄱ", "ㄹㅁ", "ㄹㅂ", "ㄹㅅ", "ㄹㅌ",
    "ㄹㅍ", "ㄹㅎ", "ㅁ", "ㅂ", "ㅂㅅ", "ㅅ", "ㅆ", "ㅇ", "ㅈ", "ㅊ", "ㅋ", "ㅌ", "ㅍ", "ㅎ",
];

/// Lower case, without spaces, punctuation or accents, and with Hangul as keystrokes.
pub fn keystrokes(text: &str) -> String {
    spell(text, |_| true)
}

/// Like [`keystrokes`], with only the first consonant of each syllable.
pub fn initial_consonants(text: &str) -> String {
    spell(text, |letter| !('\u{1161}'..='\u{11C2}').contains(letter))
}

fn spell(text: &str, keep: impl Fn(&char) -> bool) -> String {
    let mut keys = String::new();
    for letter in text.nfkd().filter(|letter| letter.is_alphanumeric()).filter(keep) {
        match hangul_keys(letter) {
            Some(jamo) => keys.push_str(jamo),
            None => keys.extend(letter.to_lowercase()),
        }
    }
    keys
}

fn hangul_keys(letter: char) -> Option<&'static str> {
    let code = letter as usize;
    match code {
        0x1100..=0x1112 => INITIALS.get(code - 0x1100).copied(),
        0x1161..=0x1175 => VOWELS.get(code - 0x1161).copied(),
        0x11A8..=0x11C2 => FINALS.get(code - 0x11A8).copied(),
        // Keyboards join these pairs of consonants, and they decompose to archaic initials.
        0x111A => Some("ㄹㅎ"),
        0x1121 => Some("ㅂㅅ"),
        _ => None,
    }
}
