//! Real market data: Yahoo, with Alpaca standing in for stocks when Yahoo fails.

mod alpaca;
mod backoff;
mod base_rates;
mod feeds;
mod fetch;
mod listings;
mod settings;
mod yahoo;

use std::{sync::Arc, time::Duration};

use async_trait::async_trait;
use base::{MarketClock, Upstream, korean_date};

use self::{alpaca::Alpaca, yahoo::Yahoo};
pub use self::{settings::LiveSettings, yahoo::SYMBOLS_A_CALL};
use crate::{
    AssetKind, BaseRateSource, Calendar, Candle, ChartRange, DailyValues, History, Listing,
    ListingFile, MarketData, Poll, Provider,
    news::{Headline, Topic},
};

pub struct LiveMarket {
    yahoo: Yahoo,
    alpaca: Option<Alpaca>,
    ecos_key: Option<String>,
    upstream: Upstream,
    user_agent: String,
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
            user_agent: settings.yahoo_user_agent.clone(),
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
        feeds::headlines(&self.upstream, &self.user_agent, topic).await
    }

    fn base_rate_source(&self) -> BaseRateSource {
        if self.ecos_key.is_some() { BaseRateSource::Ecos } else { BaseRateSource::Ecb }
    }

    async fn base_rates(&self) -> anyhow::Result<DailyValues> {
        let until = korean_date(self.clock.now());
        match &self.ecos_key {
            Some(key) => base_rates::from_ecos(&self.upstream, key, until).await,
            None => base_rates::from_ecb(&self.upstream).await,
        }
    }
}
