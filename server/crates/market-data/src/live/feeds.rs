//! News from RSS: the market-wide feeds, and Yahoo's for each symbol.

mod items;
mod plain_text;

use base::Upstream;
use reqwest::header::USER_AGENT;

use super::yahoo::yahoo_symbol;
use crate::news::{Headline, Topic};

const SYMBOL_FEED: &str = "https://feeds.finance.yahoo.com/rss/2.0/headline";
const MAX_FEED_BYTES: usize = 2 * 1024 * 1024;

pub async fn headlines(
    upstream: &Upstream,
    user_agent: &str,
    topic: &Topic,
) -> anyhow::Result<Vec<Headline>> {
    let request = match topic {
        Topic::Market(feed) => upstream.get(feed.as_str()),
        Topic::Symbol(symbol) => upstream.get(SYMBOL_FEED).query(&[
            ("s", yahoo_symbol(symbol).as_str()),
            ("region", "US"),
            ("lang", "en-US"),
        ]),
    };
    let xml = base::fetch(request.header(USER_AGENT, user_agent), MAX_FEED_BYTES).await?;
    let mut headlines = items::read(&xml)?;
    if let Topic::Symbol(symbol) = topic {
        // Yahoo's items name no ticker.
        headlines.iter_mut().for_each(|headline| headline.tickers.insert(0, symbol.clone()));
    }
    Ok(headlines)
}
