//! Real market data: Yahoo, with Alpaca standing in for stocks when Yahoo fails.

mod alpaca;
mod backoff;
mod base_rates;
mod fetch;
mod listings;
mod yahoo;

use std::{num::NonZeroU32, sync::Arc, time::Duration};

use async_trait::async_trait;
use base::{MarketClock, Upstream};

use self::{alpaca::Alpaca, yahoo::Yahoo};
use crate::{
    AssetKind, BaseRateSource, Calendar, Candle, ChartRange, DailyValues, History, Listing,
    ListingFile, MarketData, Poll, Provider, new_york_date,
    news::{Headline, Topic},
};
pub use yahoo::SYMBOLS_A_CALL;

const CHROME: &str = "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 \
                      (KHTML, like Gecko) Chrome/150.0.0.0 Safari/537.36";

#[derive(Clone, clap::Args)]
#[group(id = "live-market")]
pub struct LiveSettings {
    /// The browser that requests to Yahoo name. Yahoo refuses old ones with 429.
    #[arg(long, env, default_value = CHROME)]
    pub yahoo_user_agent: String,

    /// The most calls a minute to Yahoo for prices, and as many again for charts.
    #[arg(long, env, default_value = "240")]
    pub yahoo_calls_per_minute: NonZeroU32,

    /// Milliseconds that a call for prices may take. The default leaves a fallback time within a poll.
    #[arg(long, env, default_value_t = 4_000)]
    pub quote_timeout_ms: u32,

    /// With its secret, lets Alpaca stand in for stocks when Yahoo fails.
    #[arg(long, env, hide_env_values = true, requires = "alpaca_secret_key")]
    pub alpaca_key_id: Option<String>,

    /// The secret of `ALPACA_KEY_ID`.
    #[arg(long, env, hide_env_values = true, requires = "alpaca_key_id")]
    pub alpaca_secret_key: Option<String>,

    /// A Bank of Korea ECOS key, for official base rates. Without it they are estimated.
    #[arg(long, env, hide_env_values = true)]
    pub ecos_key: Option<String>,
}

impl LiveSettings {
    fn quote_timeout(&self) -> Duration {
        Duration::from_millis(self.quote_timeout_ms.into())
    }
}

pub struct LiveMarket {
    yahoo: Yahoo,
    alpaca: Option<Alpaca>,
    ecos_key: Option<String>,
    upstream: Upstream,
    clock: MarketClock,
}

impl LiveMarket {
    /// Pauses after a refusal are multiples of `poll_interval`.
    pub fn new(
        upstream: &Upstream,
        settings: &LiveSettings,
        calendar: &Arc<Calendar>,
        clock: MarketClock,
        poll_interval: Duration,
    ) -> Self {
        let alpaca_keys = settings.alpaca_key_id.clone().zip(settings.alpaca_secret_key.clone());
        Self {
            yahoo: Yahoo::new(upstream.clone(), settings, calendar.clone(), clock, poll_interval),
            alpaca: alpaca_keys.map(|keys| {
                Alpaca::new(
                    upstream.clone(),
                    keys,
                    settings.quote_timeout(),
                    calendar.clone(),
                    clock,
                )
            }),
            ecos_key: settings.ecos_key.clone(),
            upstream: upstream.clone(),
            clock,
        }
    }

    fn stand_in(&self, symbol: &str) -> Option<&Alpaca> {
        self.alpaca.as_ref().filter(|_| AssetKind::of(symbol) == AssetKind::Stock)
    }
}

#[async_trait]
impl MarketData for LiveMarket {
    fn name(&self) -> Provider {
        Provider::Yahoo
    }

    async fn quotes(&self, symbols: &[String]) -> Poll {
        let mut poll = self.yahoo.quotes(symbols).await;
        if let Some(alpaca) = &self.alpaca {
            let is_stock = |symbol: &mut String| AssetKind::of(symbol) == AssetKind::Stock;
            let stocks: Vec<_> = poll.unanswered.extract_if(.., is_stock).collect();
            poll.absorb(alpaca.quotes(&stocks).await);
        }
        poll
    }

    async fn candles(&self, symbol: &str, range: ChartRange) -> anyhow::Result<Vec<Candle>> {
        match (self.yahoo.candles(symbol, range).await, self.stand_in(symbol)) {
            (Err(_), Some(alpaca)) => alpaca.candles(symbol, range).await,
            (outcome, _) => outcome,
        }
    }

    async fn history(&self, symbol: &str) -> anyhow::Result<History> {
        match (self.yahoo.history(symbol).await, self.stand_in(symbol)) {
            (Err(_), Some(alpaca)) => alpaca.history(symbol).await,
            (outcome, _) => outcome,
        }
    }

    async fn listings(&self, file: ListingFile) -> anyhow::Result<Vec<Listing>> {
        listings::download(&self.upstream, file).await
    }

    async fn news(&self, topic: &Topic) -> anyhow::Result<Vec<Headline>> {
        self.yahoo.news(topic).await
    }

    fn base_rate_source(&self) -> BaseRateSource {
        if self.ecos_key.is_some() { BaseRateSource::Ecos } else { BaseRateSource::Ecb }
    }

    async fn base_rates(&self) -> anyhow::Result<DailyValues> {
        // Seoul's date is New York's or the next.
        let until = new_york_date(self.clock.now()).tomorrow()?;
        match &self.ecos_key {
            Some(key) => base_rates::from_ecos(&self.upstream, key, until).await,
            None => base_rates::from_ecb(&self.upstream).await,
        }
    }
}
