//! What the server needs from a source of market data.

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    BaseRateSource, Candle, ChartRange, DailyValues, History, Listing, ListingFile, Poll,
    news::{Headline, Topic},
};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
#[schema(as = MarketProvider)]
pub enum Provider {
    Sample,
    Yahoo,
    Alpaca,
}

impl Provider {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Sample => "sample",
            Self::Yahoo => "yahoo",
            Self::Alpaca => "alpaca",
        }
    }
}

/// Indices, futures and USD/KRW are symbols like any other: see [`INSTRUMENTS`](crate::INSTRUMENTS).
#[async_trait]
pub trait MarketData: Send + Sync {
    /// Caches are kept apart under this name.
    fn name(&self) -> Provider;

    /// When not all can be answered, earlier symbols are served first.
    async fn quotes(&self, symbols: &[String]) -> Poll;

    /// For stocks and indices, regular hours only.
    async fn candles(&self, symbol: &str, range: ChartRange) -> anyhow::Result<Vec<Candle>>;

    /// The last close may be that of a day still under way.
    async fn history(&self, symbol: &str) -> anyhow::Result<History>;

    /// Symbols to search among, beyond the bundled ones.
    async fn listings(&self, file: ListingFile) -> anyhow::Result<Vec<Listing>>;

    fn base_rate_source(&self) -> BaseRateSource;

    /// Won for a dollar, on each day that has a rate.
    async fn base_rates(&self) -> anyhow::Result<DailyValues>;

    async fn news(&self, topic: &Topic) -> anyhow::Result<Vec<Headline>>;
}
