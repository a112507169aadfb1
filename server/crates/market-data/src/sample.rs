//! A made-up market that needs no network. Only its symbols, names and splits are real.

mod path;
mod stories;
mod trading;

use std::sync::Arc;

use anyhow::Context;
use arc_swap::ArcSwap;
use async_trait::async_trait;
use base::MarketClock;
use foldhash::HashMap;
use jiff::Timestamp;
use rust_decimal::Decimal;

use self::{
    path::{PricePath, Profile},
    trading::Trading,
};
use crate::{
    BaseRateSource, Calendar, Candle, ChartRange, DailyValues, ExtendedPrice, ExtendedSession,
    History, Listing, ListingFile, MarketData, Poll, Price, Provider, USD_KRW,
    catalogue::bundled_rows,
    news::{Headline, Topic},
    rounded,
};

/// A quote that a test has fixed.
#[derive(Debug, Clone, Copy)]
pub struct Pin {
    pub price: Decimal,
    pub prev_close: Option<Decimal>,
    pub extended: Option<(ExtendedSession, Decimal)>,
}

/// What tests have asked of the sample market.
#[derive(Clone, Default)]
pub struct Script {
    /// A symbol pinned to nothing has no price.
    pub pins: HashMap<String, Option<Pin>>,
    pub failing: bool,
}

pub struct SampleMarket {
    paths: HashMap<String, PricePath>,
    calendar: Arc<Calendar>,
    clock: MarketClock,
    script: ArcSwap<Script>,
}

impl SampleMarket {
    pub fn new(calendar: Arc<Calendar>, clock: MarketClock) -> Self {
        let profiles: Vec<Profile> =
            bundled_rows(include_str!("../../../../data/sample-market/levels.csv"));
        let paths = profiles.into_iter().map(|it| (it.symbol.clone(), PricePath::new(it)));
        Self { paths: paths.collect(), calendar, clock, script: ArcSwap::default() }
    }

    pub fn rewrite_script(&self, change: impl Fn(&mut Script)) {
        self.script.rcu(|script| {
            let mut script = Script::clone(script);
            change(&mut script);
            script
        });
    }

    fn trading(&self, symbol: &str) -> Option<Trading<'_>> {
        let now = Timestamp::from_second(self.clock.now().as_second()).ok()?;
        Some(Trading { path: self.paths.get(symbol)?, calendar: &self.calendar, now })
    }

    fn price(&self, symbol: &str, script: &Script) -> Option<Price> {
        let trading = self.trading(symbol)?;
        let price = trading.price()?;
        let Some(pin) = script.pins.get(symbol) else { return Some(price) };
        let pin = (*pin)?;
        let scale = scaling(price.price, pin.price);
        Some(Price {
            price: pin.price,
            prev_close: pin.prev_close.or(price.prev_close.map(&scale)),
            open: price.open.map(&scale),
            high: price.high.map(&scale),
            low: price.low.map(&scale),
            extended: pin.extended.map(|(session, pinned)| ExtendedPrice {
                session,
                price: pinned,
                as_of: price.extended.map_or(trading.now, |extended| extended.as_of),
            }),
            ..price
        })
    }
}

/// Moves the rest of a pinned symbol's prices to where the pin is.
fn scaling(from: Decimal, to: Decimal) -> impl Fn(Decimal) -> Decimal {
    move |price| rounded(price * to / from, 4)
}

#[async_trait]
impl MarketData for SampleMarket {
    fn name(&self) -> Provider {
        Provider::Sample
    }

    async fn quotes(&self, symbols: &[String]) -> Poll {
        let script = self.script.load();
        if script.failing {
            return Poll::failed(symbols);
        }
        let prices = symbols.iter().filter_map(|symbol| self.price(symbol, &script));
        Poll { prices: prices.collect(), unanswered: Vec::new() }
    }

    async fn candles(&self, symbol: &str, range: ChartRange) -> anyhow::Result<Vec<Candle>> {
        let mut candles = self.trading(symbol).context("not a sample symbol")?.candles(range);
        if let (Some(Some(pin)), Some(last)) = (self.script.load().pins.get(symbol), candles.last())
        {
            let scale = scaling(last.c, pin.price);
            for Candle { o, h, l, c, .. } in &mut candles {
                [*o, *h, *l, *c] = [*o, *h, *l, *c].map(&scale);
            }
        }
        Ok(candles)
    }

    async fn history(&self, symbol: &str) -> anyhow::Result<History> {
        Ok(self.trading(symbol).context("not a sample symbol")?.history())
    }

    async fn listings(&self, _: ListingFile) -> anyhow::Result<Vec<Listing>> {
        Ok(Vec::new())
    }

    async fn news(&self, topic: &Topic) -> anyhow::Result<Vec<Headline>> {
        Ok(stories::headlines(topic, self.clock.now()))
    }

    fn base_rate_source(&self) -> BaseRateSource {
        BaseRateSource::Sample
    }

    async fn base_rates(&self) -> anyhow::Result<DailyValues> {
        // Like the real one, a day's base rate is set from the trading of the day before.
        let closes = self.history(USD_KRW).await?.closes;
        Ok(closes.windows(2).map(|pair| (pair[1].0, rounded(pair[0].1, 1))).collect())
    }
}

#[cfg(test)]
mod tests;
