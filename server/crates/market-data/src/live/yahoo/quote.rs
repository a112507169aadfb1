//! Reads the answer of `/v7/finance/quote`.

use anyhow::Context;
use jiff::Timestamp;
use serde::Deserialize;
use serde_json::Value;

use crate::{AssetKind, ExtendedPrice, ExtendedSession, Price, Provider, price::price_of};

/// CME's data reaches Yahoo this late.
const FUTURES_DELAY_MINUTES: u16 = 10;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Answer {
    quote_response: Rows,
}

#[derive(Deserialize)]
struct Rows {
    result: Vec<Value>,
}

/// A chart's `meta` has most of the same fields.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Row {
    regular_market_price: Option<f64>,
    regular_market_time: Option<i64>,
    pub regular_market_previous_close: Option<f64>,
    regular_market_open: Option<f64>,
    regular_market_day_high: Option<f64>,
    regular_market_day_low: Option<f64>,
    regular_market_volume: Option<f64>,
    pre_market_price: Option<f64>,
    pre_market_time: Option<i64>,
    post_market_price: Option<f64>,
    post_market_time: Option<i64>,
    exchange_data_delayed_by: Option<u16>,
}

impl Row {
    pub fn price(&self, symbol: &str) -> Option<Price> {
        let price = |value: Option<f64>| price_of(value?, 4);
        let time = |second: Option<i64>| Timestamp::from_second(second.filter(|s| *s > 0)?).ok();
        let extended = [
            (ExtendedSession::Pre, self.pre_market_price, self.pre_market_time),
            (ExtendedSession::Post, self.post_market_price, self.post_market_time),
        ];
        let extended = extended.into_iter().filter_map(|(session, value, second)| {
            Some(ExtendedPrice { session, price: price(value)?, as_of: time(second)? })
        });
        let is_future = AssetKind::of(symbol) == AssetKind::Future;
        let usual_delay = if is_future { FUTURES_DELAY_MINUTES } else { 0 };
        Some(Price {
            symbol: symbol.to_owned(),
            price: price(self.regular_market_price)?,
            prev_close: price(self.regular_market_previous_close),
            open: price(self.regular_market_open),
            high: price(self.regular_market_day_high),
            low: price(self.regular_market_day_low),
            volume: self.regular_market_volume.filter(|v| *v > 0.0).map(|volume| volume as u64),
            as_of: time(self.regular_market_time)?,
            extended: extended.max_by_key(|extended| extended.as_of),
            source: Provider::Yahoo,
            delay_minutes: self.exchange_data_delayed_by.unwrap_or(usual_delay),
        })
    }
}

/// The prices of those among `symbols` that have one. A malformed row costs only its own.
pub fn read_quotes(body: &[u8], symbols: &[String]) -> anyhow::Result<Vec<Price>> {
    let answer: Answer = serde_json::from_slice(body).context("Yahoo's answer holds no quotes")?;
    let asked: foldhash::HashMap<_, _> = symbols.iter().map(|s| (yahoo_symbol(s), s)).collect();
    let prices = answer.quote_response.result.iter().filter_map(|row| {
        let symbol = asked.get(row.get("symbol")?.as_str()?)?;
        Row::deserialize(row).ok()?.price(symbol)
    });
    Ok(prices.collect())
}

pub fn yahoo_symbol(symbol: &str) -> String {
    match symbol.split_once('.') {
        None => symbol.to_owned(),
        Some((root, "U")) => format!("{root}-UN"),
        Some((root, "W")) => format!("{root}-WT"),
        Some((root, "R")) => format!("{root}-RI"),
        Some((root, suffix)) => match suffix.strip_prefix("PR") {
            Some(series) => format!("{root}-P{series}"),
            None => format!("{root}-{suffix}"),
        },
    }
}
