//! Headlines: what a provider's `news` method reads.

mod feed;
mod plain_text;
mod sample;

use base::Upstream;
use jiff::Timestamp;
use reqwest::header::USER_AGENT;
use url::Url;

pub use sample::sample_headlines;

const SYMBOL_FEED: &str = "https://feeds.finance.yahoo.com/rss/2.0/headline";
const MAX_FEED_BYTES: usize = 2 * 1024 * 1024;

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

pub async fn fetch_headlines(
    upstream: &Upstream,
    user_agent: &str,
    topic: &Topic,
    yahoo_spelling: impl Fn(&str) -> String,
) -> anyhow::Result<Vec<Headline>> {
    let request = match topic {
        Topic::Market(feed) => upstream.get(feed.as_str()),
        Topic::Symbol(symbol) => upstream.get(SYMBOL_FEED).query(&[
            ("s", yahoo_spelling(symbol).as_str()),
            ("region", "US"),
            ("lang", "en-US"),
        ]),
    };
    let xml = base::fetch(request.header(USER_AGENT, user_agent), MAX_FEED_BYTES).await?;
    let mut headlines = feed::read(&xml)?;
    if let Topic::Symbol(symbol) = topic {
        // Yahoo's items name no ticker.
        headlines.iter_mut().for_each(|headline| headline.tickers.insert(0, symbol.clone()));
    }
    Ok(headlines)
}
