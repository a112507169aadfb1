use std::num::NonZeroU32;

use base::Services;
use url::Url;

use crate::translation;

const MARKET_FEEDS: [&str; 4] = [
    "https://www.cnbc.com/id/100003114/device/rss/rss.html",
    "https://www.cnbc.com/id/10000664/device/rss/rss.html",
    "https://www.cnbc.com/id/20910258/device/rss/rss.html",
    "https://www.nasdaq.com/feed/rssoutbound?category=Markets",
];

#[derive(Clone, clap::Args)]
#[group(id = "news")]
pub struct Settings {
    /// Market-wide RSS feeds, separated by spaces.
    #[arg(long, env, value_delimiter = ' ', default_values = MARKET_FEEDS)]
    pub(crate) news_feeds: Vec<Url>,

    /// The most requests a minute to news feeds, whatever the number of instances.
    #[arg(long, env, default_value = "20")]
    pub(crate) news_calls_per_minute: NonZeroU32,

    #[command(flatten)]
    pub(crate) translation: translation::Settings,
}

impl Settings {
    /// Fails where a start would.
    pub fn check(&self, services: &Services) -> anyhow::Result<()> {
        translation::choose(&self.translation, &services.upstream).map(drop)
    }
}
