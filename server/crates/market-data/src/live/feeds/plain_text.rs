use html5gum::{DefaultEmitter, Token, Tokenizer};

/// Tags that sit inside a word or sentence. Any other one parts the text around it.
const INLINE: [&[u8]; 8] = [b"a", b"b", b"em", b"font", b"i", b"span", b"strong", b"u"];
const UNSEEN: [&[u8]; 2] = [b"script", b"style"];

/// What a browser would show of `html`, on one line of at most `limit` characters.
pub fn plain_text(html: &str, limit: usize) -> String {
    let mut emitter = DefaultEmitter::default();
    emitter.naively_switch_states(true);
    let (mut text, mut unseen) = (String::new(), false);
    for token in Tokenizer::new_with_emitter(html, emitter).flatten() {
        let (tag, opens) = match &token {
            Token::StartTag(tag) => (tag.name.as_slice(), true),
            Token::EndTag(tag) => (tag.name.as_slice(), false),
            Token::String(run) if !unseen => {
                text.push_str(&String::from_utf8_lossy(run));
                continue;
            }
            _ => continue,
        };
        unseen = opens && UNSEEN.contains(&tag);
        if !INLINE.contains(&tag) {
            text.push(' ');
        }
    }
    let words = text.split(|letter: char| letter.is_whitespace() || letter.is_control());
    shortened(words.filter(|word| !word.is_empty()).collect::<Vec<_>>().join(" "), limit)
}

fn shortened(text: String, limit: usize) -> String {
    if text.chars().count() <= limit {
        return text;
    }
    let head: String = text.chars().take(limit - 1).collect();
    format!("{}…", head.rsplit_once(' ').map_or(head.as_str(), |(words, _)| words))
}
