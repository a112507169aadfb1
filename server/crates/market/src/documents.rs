//! Candles, history, base rates and listings, each fetched when its last copy is too old.

mod renewal;
mod shelf;

use std::{sync::Arc, time::Duration};

use base::MarketClock;
use jiff::{SignedDuration, Timestamp, civil::Date};
use market_data::{
    AssetKind, Calendar, Candle, ChartRange, DailyValues, History, Listing, ListingFile,
    MarketData, Provider,
};

use self::shelf::{Document, Served, Shelf};
use crate::shared_cache::SharedCache;

/// About 8 KB each.
const CHARTS_KEPT: usize = 4_000;
/// Up to 140 KB each.
const HISTORIES_KEPT: usize = 600;

const PATIENCE: Duration = Duration::from_secs(4);
const LISTINGS_PATIENCE: Duration = Duration::from_secs(30);
const HOUR: SignedDuration = SignedDuration::from_hours(1);
const DAY: SignedDuration = SignedDuration::from_hours(24);
/// How long after a bell the provider's figures may still be catching up with it.
const SETTLING: SignedDuration = SignedDuration::from_mins(20);

pub type Listings = Arc<Document<Vec<Listing>>>;

pub struct Documents {
    provider: Arc<dyn MarketData>,
    calendar: Arc<Calendar>,
    clock: MarketClock,
    charts: Shelf<Vec<Candle>>,
    histories: Shelf<History>,
    base_rates: Shelf<DailyValues>,
    listings: Shelf<Vec<Listing>>,
}

impl Documents {
    pub fn new(
        provider: Arc<dyn MarketData>,
        calendar: Arc<Calendar>,
        clock: MarketClock,
        cache: &SharedCache,
    ) -> Self {
        // Every instance can work the sample market out faster than it could read it.
        let shared = (provider.name() != Provider::Sample).then_some(cache);
        Self {
            charts: Shelf::new(CHARTS_KEPT, shared.cloned(), clock),
            histories: Shelf::new(HISTORIES_KEPT, shared.cloned(), clock),
            base_rates: Shelf::new(1, shared.cloned(), clock),
            listings: Shelf::new(ListingFile::ALL.len(), shared.cloned(), clock),
            provider,
            calendar,
            clock,
        }
    }

    /// `max_age` applies while the symbol trades.
    pub async fn candles(
        &self,
        symbol: &str,
        range: ChartRange,
        max_age: SignedDuration,
    ) -> Option<Served<Vec<Candle>>> {
        let now = self.clock.now();
        let last_opened = self.calendar.days_until(now).find(|day| day.open <= now)?;
        let settled = last_opened.close + SETTLING;
        let not_before = if self.provider.name() == Provider::Sample {
            now
        } else if now < settled || AssetKind::of(symbol).trades_overnight() {
            now - max_age
        } else {
            settled.max(now - HOUR)
        };
        let key = format!("candles/{symbol}/{range:?}");
        let (provider, symbol) = (self.provider.clone(), symbol.to_owned());
        let fetch = async move { provider.candles(&symbol, range).await };
        self.charts.get(key, not_before, PATIENCE, fetch).await
    }

    /// Renewed at the open, when a split takes effect, and again once each bell has settled.
    pub async fn history(&self, symbol: &str) -> Option<Served<History>> {
        let now = self.clock.now();
        let mut renewals = (self.calendar.days_until(now))
            .flat_map(|day| [day.close + SETTLING, day.open + SETTLING, day.open]);
        let not_before = renewals.find(|renewal| *renewal <= now)?.max(now - DAY);
        let key = format!("history/{symbol}");
        let (provider, symbol) = (self.provider.clone(), symbol.to_owned());
        let fetch = async move { provider.history(&symbol).await };
        self.histories.get(key, not_before, PATIENCE, fetch).await
    }

    /// The last day whose close was final at `instant`.
    pub fn last_settled_day(&self, instant: Timestamp) -> Option<Date> {
        let mut days = self.calendar.days_until(instant);
        days.find(|day| day.close + SETTLING <= instant).map(|day| day.date)
    }

    pub async fn base_rates(&self) -> Option<Served<DailyValues>> {
        let key = format!("base-rates/{:?}", self.provider.base_rate_source());
        let provider = self.provider.clone();
        let fetch = async move { provider.base_rates().await };
        self.base_rates.get(key, self.clock.now() - HOUR, 2 * PATIENCE, fetch).await
    }

    pub async fn listings(&self, file: ListingFile) -> Option<Listings> {
        let provider = self.provider.clone();
        let fetch = async move { provider.listings(file).await };
        let not_before = self.clock.now() - DAY;
        let served = self.listings.get(listings_key(file), not_before, LISTINGS_PATIENCE, fetch);
        Some(served.await?.document)
    }

    pub async fn shared_listings(&self, file: ListingFile) -> Option<Listings> {
        self.listings.shared_copy(&listings_key(file)).await
    }
}

fn listings_key(file: ListingFile) -> String {
    format!("listings/{file:?}")
}
