//! Headlines: what a provider's `news` method reads.

use jiff::Timestamp;
use url::Url;

#[derive(Debug, Clone, PartialEq, Eq, Hash)]
pub enum Topic {
    /// A market-wide RSS feed.
    Market(Url),
    Symbol(String),
}

impl std::fmt::Display for Topic {
    /// A feed's path may hold a key, so only its host is shown.
    fn fmt(&self, out: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        match self {
            Self::Market(feed) => out.write_str(feed.host_str().unwrap_or_default()),
            Self::Symbol(symbol) => out.write_str(symbol),
        }
    }
}

/// One story, as plain text.
#[derive(Debug, Clone, Default, PartialEq)]
pub struct Headline {
    /// The same for the same link, whichever feed carries it.
    pub id: String,
    pub title: String,
    /// Empty where the feed has none.
    pub summary: String,
    pub source: String,
    /// Always http or https.
    pub url: String,
    /// As the feed spells them, unchecked.
    pub tickers: Vec<String>,
    pub published_at: Option<Timestamp>,
}
