//! Alpaca's market data API, on its free plan. It has stocks and ETFs only.

mod answers;

use std::{num::NonZeroU32, sync::Arc, time::Duration};

use anyhow::{Context, bail, ensure};
use base::{MarketClock, Upstream};
use futures_util::future::join_all;
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use jiff::{SignedDuration, Timestamp};
use serde::de::DeserializeOwned;

use self::answers::{ActionsPage, Bar, BarsPage, Snapshots};
use super::{SYMBOLS_A_CALL, fetch::fetch_json};
use crate::{
    Calendar, Candle, CandleInterval, ChartRange, History, Poll, candles::regular_sessions,
    catalogue::bundled_splits, new_york_date, price::price_of,
};

const API: &str = "https://data.alpaca.markets";
/// Snapshots and the rest each get this; with their bursts they stay under the plan's 200.
const CALLS_A_MINUTE: NonZeroU32 = NonZeroU32::new(50).unwrap();
/// The free plan has bars of all venues once they are 15 minutes old.
const BARS_DELAY: SignedDuration = SignedDuration::from_mins(16);
const FIRST_DAY: &str = "2016-01-01";
const MOST_PAGES: usize = 10;

pub struct Alpaca {
    upstream: Upstream,
    key_id: String,
    secret_key: String,
    timeout: Duration,
    snapshot_budget: DefaultDirectRateLimiter,
    chart_budget: DefaultDirectRateLimiter,
    calendar: Arc<Calendar>,
    clock: MarketClock,
}

impl Alpaca {
    pub fn new(
        upstream: Upstream,
        (key_id, secret_key): (String, String),
        timeout: Duration,
        calendar: Arc<Calendar>,
        clock: MarketClock,
    ) -> Self {
        let [snapshot_budget, chart_budget] =
            [(); 2].map(|()| RateLimiter::direct(Quota::per_minute(CALLS_A_MINUTE)));
        Self {
            upstream,
            key_id,
            secret_key,
            timeout,
            snapshot_budget,
            chart_budget,
            calendar,
            clock,
        }
    }

    pub async fn quotes(&self, symbols: &[String]) -> Poll {
        let batches = symbols.chunks(SYMBOLS_A_CALL);
        let answers = join_all(batches.clone().map(|batch| self.snapshots(batch))).await;
        let mut poll = Poll::default();
        for (batch, answer) in batches.zip(answers) {
            let snapshots = answer.unwrap_or_else(|error| {
                tracing::warn!(error = format!("{error:#}"), "Alpaca's quotes failed");
                Snapshots::new()
            });
            for symbol in batch {
                let snapshot = snapshots.get(symbol).and_then(Option::as_ref);
                match snapshot.and_then(|snapshot| snapshot.price(symbol, &self.calendar)) {
                    Some(price) => poll.prices.push(price),
                    None => poll.unanswered.push(symbol.clone()),
                }
            }
        }
        poll
    }

    pub async fn candles(&self, symbol: &str, range: ChartRange) -> anyhow::Result<Vec<Candle>> {
        let timeframe = match range.interval() {
            CandleInterval::FiveMinutes => "5Min",
            CandleInterval::HalfHour => "30Min",
            CandleInterval::Day => "1Day",
            CandleInterval::Week => "1Week",
            CandleInterval::Month => "1Month",
        };
        // One day more, for when the latest has no regular bar yet.
        let first = self.calendar.days_until(self.clock.now()).nth(range.trading_days());
        let start = first.context("the calendar has too few days")?.date.to_string();
        let bars = self.bars(symbol, timeframe, &start).await?;
        let candles = bars.iter().filter_map(Bar::candle).collect();
        Ok(match range.interval().minutes() {
            Some(_) => regular_sessions(candles, &self.calendar, range.trading_days()),
            None => candles,
        })
    }

    pub async fn history(&self, symbol: &str) -> anyhow::Result<History> {
        let bars = self.bars(symbol, "1Day", FIRST_DAY).await?;
        let closes = bars.iter().filter_map(|it| Some((new_york_date(it.t), price_of(it.c, 6)?)));
        let mut history = History { closes: closes.collect(), ..History::default() };

        let today = new_york_date(self.clock.now());
        let end = today.to_string();
        let query = [
            ("symbols", symbol),
            ("types", "forward_split,reverse_split,cash_dividend"),
            ("start", FIRST_DAY),
            ("end", &end),
            ("limit", "1000"),
        ];
        let next = |page: &ActionsPage| page.next_page_token.clone();
        for page in self.pages("/v1/corporate-actions", &query, next).await? {
            history.add_splits(page.corporate_actions.splits(symbol));
            history.dividends.extend(page.corporate_actions.dividends(symbol));
        }
        // Alpaca's records of splits begin later than many users' holdings.
        history.add_splits(bundled_splits(symbol).iter().copied());
        history.splits.retain(|split| split.date <= today);
        history.dividends.sort_by_key(|dividend| dividend.date);
        Ok(history)
    }

    async fn snapshots(&self, symbols: &[String]) -> anyhow::Result<Snapshots> {
        let query = [("symbols", &*symbols.join(",")), ("feed", "iex")];
        self.call(&self.snapshot_budget, "/v2/stocks/snapshots", &query).await
    }

    async fn bars(&self, symbol: &str, timeframe: &str, start: &str) -> anyhow::Result<Vec<Bar>> {
        let end = Timestamp::from_second((self.clock.now() - BARS_DELAY).as_second())?.to_string();
        let query = [
            ("symbols", symbol),
            ("timeframe", timeframe),
            ("start", start),
            ("end", &end),
            ("limit", "10000"),
            ("adjustment", "split"),
            ("feed", "sip"),
        ];
        let next = |page: &BarsPage| page.next_page_token.clone();
        let pages = self.pages("/v2/stocks/bars", &query, next).await?;
        Ok(pages.into_iter().filter_map(|page| page.bars?.remove(symbol)).flatten().collect())
    }

    async fn pages<T: DeserializeOwned>(
        &self,
        path: &str,
        query: &[(&str, &str)],
        next_token: impl Fn(&T) -> Option<String>,
    ) -> anyhow::Result<Vec<T>> {
        let (mut pages, mut token) = (Vec::new(), None::<String>);
        while pages.len() < MOST_PAGES {
            let mut query = query.to_vec();
            query.extend(token.as_deref().map(|token| ("page_token", token)));
            let page = self.call(&self.chart_budget, path, &query).await?;
            token = next_token(&page);
            pages.push(page);
            if token.is_none() {
                return Ok(pages);
            }
        }
        bail!("Alpaca's pages do not end")
    }

    async fn call<T: DeserializeOwned>(
        &self,
        budget: &DefaultDirectRateLimiter,
        path: &str,
        query: &[(&str, &str)],
    ) -> anyhow::Result<T> {
        ensure!(budget.check().is_ok(), "the request budget is spent");
        let request =
            (self.upstream.get(&format!("{API}{path}")).query(query).timeout(self.timeout))
                .header("APCA-API-KEY-ID", &self.key_id)
                .header("APCA-API-SECRET-KEY", &self.secret_key);
        fetch_json(request).await
    }
}

#[cfg(test)]
mod tests;
