//! Yahoo Finance's unofficial API.

mod chart;
mod crumb;
mod endpoint;
mod quote;

use std::{sync::Arc, time::Duration};

use anyhow::ensure;
use base::{MarketClock, Upstream};
use futures_util::{StreamExt, future::join_all, stream};
use reqwest::{RequestBuilder, StatusCode, header};
use url::form_urlencoded::byte_serialize;

pub use self::quote::yahoo_symbol;
use self::{
    chart::{Chart, read_chart},
    crumb::Crumb,
    endpoint::Endpoint,
    quote::read_quotes,
};
use super::LiveSettings;
use crate::{AssetKind, Calendar, Candle, ChartRange, History, Poll, Price};

const API: &str = "https://query1.finance.yahoo.com";
pub const SYMBOLS_A_CALL: usize = 200;
const CHART_PATIENCE: Duration = Duration::from_secs(10);
const FALLBACK_CALLS_AT_ONCE: usize = 8;
/// 2000-01-01.
const HISTORY_START_SECOND: &str = "946684800";

/// Yahoo refuses clients that do not name a current browser.
struct Browser {
    upstream: Upstream,
    user_agent: String,
    quote_timeout: Duration,
}

impl Browser {
    fn get(&self, url: &str) -> RequestBuilder {
        self.upstream.get(url).header(header::USER_AGENT, &self.user_agent)
    }

    fn chart(&self, symbol: &str) -> RequestBuilder {
        let symbol: String = byte_serialize(yahoo_symbol(symbol).as_bytes()).collect();
        self.get(&format!("{API}/v8/finance/chart/{symbol}"))
    }
}

pub struct Yahoo {
    browser: Browser,
    crumb: Crumb,
    /// Prices have a budget of their own, so that a run on charts cannot starve them.
    prices: Endpoint,
    charts: Endpoint,
    calendar: Arc<Calendar>,
    clock: MarketClock,
}

impl Yahoo {
    pub fn new(
        upstream: Upstream,
        settings: &LiveSettings,
        calendar: Arc<Calendar>,
        clock: MarketClock,
        poll_interval: Duration,
    ) -> Self {
        let per_minute = settings.yahoo_calls_per_minute;
        Self {
            browser: Browser {
                upstream,
                user_agent: settings.yahoo_user_agent.clone(),
                quote_timeout: settings.quote_timeout(),
            },
            crumb: Crumb::new(poll_interval * 3),
            prices: Endpoint::new(per_minute, Duration::ZERO, poll_interval),
            charts: Endpoint::new(per_minute, CHART_PATIENCE, poll_interval),
            calendar,
            clock,
        }
    }

    pub async fn quotes(&self, symbols: &[String]) -> Poll {
        let batches = symbols.chunks(SYMBOLS_A_CALL);
        let answers = join_all(batches.clone().map(|batch| self.quote_batch(batch))).await;
        let (mut poll, mut without_crumb) = (Poll::default(), Vec::new());
        for (batch, answer) in batches.zip(answers) {
            match answer {
                Ok(Some(prices)) => poll.prices.extend(prices),
                Ok(None) => without_crumb.extend_from_slice(batch),
                Err(error) => {
                    tracing::warn!(error = format!("{error:#}"), "Yahoo's quotes failed");
                    poll.unanswered.extend_from_slice(batch);
                }
            }
        }
        poll.absorb(self.quotes_from_charts(without_crumb).await);
        poll
    }

    pub async fn candles(&self, symbol: &str, range: ChartRange) -> anyhow::Result<Vec<Candle>> {
        let request = self.browser.chart(symbol).query(&chart_query(range));
        let chart = Self::chart(&self.charts, request).await?;
        let kind = AssetKind::of(symbol);
        Ok(chart.map(|chart| chart.candles(kind, range, &self.calendar)).unwrap_or_default())
    }

    pub async fn history(&self, symbol: &str) -> anyhow::Result<History> {
        let request = self.browser.chart(symbol).query(&[
            ("period1", HISTORY_START_SECOND),
            ("period2", &self.clock.now().as_second().to_string()),
            ("interval", "1d"),
            ("events", "div,splits"),
        ]);
        let chart = Self::chart(&self.charts, request).await?;
        Ok(chart.map(|chart| chart.history()).unwrap_or_default())
    }

    /// Nothing, when no crumb that Yahoo accepts can be had.
    async fn quote_batch(&self, symbols: &[String]) -> anyhow::Result<Option<Vec<Price>>> {
        let list = symbols.iter().map(|symbol| yahoo_symbol(symbol)).collect::<Vec<_>>().join(",");
        let mut rejected = None;
        for _ in 0..2 {
            let Ok(pass) = self.crumb.pass(&self.browser, rejected.as_ref()).await else {
                return Ok(None);
            };
            let request = self.browser.get(&format!("{API}/v7/finance/quote"));
            let request =
                pass.show(request.query(&[("symbols", &list)]).timeout(self.browser.quote_timeout));
            let (status, body) = self.prices.call(request).await?;
            if !matches!(status, StatusCode::UNAUTHORIZED | StatusCode::FORBIDDEN) {
                ensure!(status.is_success(), "Yahoo answered {status}");
                self.crumb.backoff.served();
                return read_quotes(&body, symbols).map(Some);
            }
            rejected = Some(pass);
        }
        self.crumb.backoff.refused();
        Ok(None)
    }

    /// A call a symbol and no extended-hours price, but no crumb either.
    async fn quotes_from_charts(&self, symbols: Vec<String>) -> Poll {
        let deadline = tokio::time::Instant::now() + self.browser.quote_timeout;
        let calls = stream::iter(symbols).map(async |symbol| {
            let time_left = deadline.saturating_duration_since(tokio::time::Instant::now());
            if time_left.is_zero() {
                return Poll::failed(&[symbol]);
            }
            let request = self.browser.chart(&symbol).query(&chart_query(ChartRange::Day));
            match Self::chart(&self.prices, request.timeout(time_left)).await {
                Ok(chart) => {
                    let price = chart.and_then(|chart| chart.price(&symbol));
                    Poll { prices: price.into_iter().collect(), unanswered: Vec::new() }
                }
                Err(_) => Poll::failed(&[symbol]),
            }
        });
        let mut poll = Poll::default();
        let answers: Vec<_> = calls.buffered(FALLBACK_CALLS_AT_ONCE).collect().await;
        answers.into_iter().for_each(|answer| poll.absorb(answer));
        poll
    }

    async fn chart(endpoint: &Endpoint, request: RequestBuilder) -> anyhow::Result<Option<Chart>> {
        let (status, body) = endpoint.call(request).await?;
        ensure!(status.is_success() || status == StatusCode::NOT_FOUND, "Yahoo answered {status}");
        read_chart(&body)
    }
}

fn chart_query(range: ChartRange) -> [(&'static str, &'static str); 2] {
    let (range, interval) = match range {
        ChartRange::Day => ("1d", "5m"),
        ChartRange::Week => ("5d", "30m"),
        ChartRange::Month => ("1mo", "1d"),
        ChartRange::Quarter => ("3mo", "1d"),
        ChartRange::Year => ("1y", "1wk"),
        ChartRange::FiveYears => ("5y", "1mo"),
    };
    [("range", range), ("interval", interval)]
}

#[cfg(test)]
mod recorded_tests;
#[cfg(test)]
mod tests;
