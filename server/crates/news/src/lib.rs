//! Collects, translates and serves news.

mod collector;
mod mentions;
mod routes;
mod schema;
mod stories;
mod translation;

use std::num::NonZeroU32;

use actix_web::web::Data;
use base::{Lease, Limits, Services};
use market::Market;
use market_data::Provider;
use url::Url;
use utoipa_actix_web::service_config::ServiceConfig;

pub use routes::routes;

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
    news_feeds: Vec<Url>,

    /// The most requests a minute to news feeds, whatever the number of instances.
    #[arg(long, env, default_value = "20")]
    news_calls_per_minute: NonZeroU32,

    #[command(flatten)]
    translation: translation::Settings,
}

impl Settings {
    /// Fails where a start would.
    pub fn check(&self, services: &Services) -> anyhow::Result<()> {
        translation::choose(&self.translation, &services.upstream).map(drop)
    }
}

pub const LIMITS: Limits = &[("MAX_NEWS_SYMBOLS", routes::MAX_SYMBOLS)];

#[derive(Clone)]
pub struct News {
    provider: Provider,
}

impl News {
    pub async fn start(
        services: &Services,
        settings: &Settings,
        market: &Market,
    ) -> anyhow::Result<Self> {
        let provider = market.provider().name();
        let translator = translation::choose(&settings.translation, &services.upstream)?;
        let lease = Lease::compete(services, "news").await;
        collector::start(services, settings, market, lease.clone())?;
        translation::start(services, &settings.translation, translator, provider, lease);
        Ok(Self { provider })
    }

    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }
}
