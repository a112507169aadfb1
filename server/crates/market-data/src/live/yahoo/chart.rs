//! Reads the answer of `/v8/finance/chart`.

use std::collections::BTreeMap;

use anyhow::{Context, bail};
use jiff::{SignedDuration, Timestamp, civil::Date, tz::TimeZone};
use rust_decimal::Decimal;
use serde::Deserialize;

use super::quote::Row;
use crate::{
    AssetKind, Calendar, Candle, ChartRange, Dividend, History, Price, Split, calendar::NEW_YORK,
    candles::regular_sessions, history::growth_after, new_york_date, price::price_of,
};

#[derive(Deserialize)]
struct Answer {
    chart: Outcome,
}

#[derive(Deserialize)]
struct Outcome {
    result: Option<Vec<Chart>>,
    error: Option<Fault>,
}

#[derive(Deserialize)]
struct Fault {
    code: String,
}

#[derive(Deserialize)]
pub struct Chart {
    meta: Meta,
    #[serde(default)]
    timestamp: Vec<i64>,
    #[serde(default)]
    indicators: Indicators,
    #[serde(default)]
    events: Events,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Meta {
    #[serde(flatten)]
    quote: Row,
    previous_close: Option<f64>,
    /// The close before the range, so yesterday's only when the range is a day.
    chart_previous_close: Option<f64>,
    range: Option<String>,
    exchange_timezone_name: Option<String>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Indicators {
    quote: Vec<Columns>,
}

/// Yahoo keeps bars as 32-bit floats, so reading them as such drops the noise in 324.989990234375.
#[derive(Default, Deserialize)]
#[serde(default)]
struct Columns {
    open: Vec<Option<f32>>,
    high: Vec<Option<f32>>,
    low: Vec<Option<f32>>,
    close: Vec<Option<f32>>,
    volume: Vec<Option<f64>>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct Events {
    splits: BTreeMap<String, SplitEvent>,
    dividends: BTreeMap<String, DividendEvent>,
}

#[derive(Deserialize)]
struct SplitEvent {
    date: i64,
    numerator: f64,
    denominator: f64,
}

#[derive(Deserialize)]
struct DividendEvent {
    date: i64,
    amount: f64,
}

/// Nothing, when Yahoo does not know the symbol.
pub fn read_chart(body: &[u8]) -> anyhow::Result<Option<Chart>> {
    let Answer { chart } = serde_json::from_slice(body).context("Yahoo's answer holds no chart")?;
    match (chart.result.and_then(|charts| charts.into_iter().next()), chart.error) {
        (Some(chart), _) => Ok(Some(chart)),
        (None, Some(Fault { code })) if code == "Not Found" => Ok(None),
        (None, fault) => bail!("Yahoo refused the chart: {:?}", fault.map(|fault| fault.code)),
    }
}

impl Chart {
    pub fn price(mut self, symbol: &str) -> Option<Price> {
        let meta = &mut self.meta;
        let before_range =
            meta.chart_previous_close.filter(|_| meta.range.as_deref() == Some("1d"));
        meta.quote.regular_market_previous_close = meta.previous_close.or(before_range);
        meta.quote.price(symbol)
    }

    pub fn candles(&self, kind: AssetKind, range: ChartRange, calendar: &Calendar) -> Vec<Candle> {
        let mut candles: Vec<_> = (0..self.timestamp.len()).filter_map(|i| self.bar(i)).collect();
        candles.sort_by_key(|candle| candle.t);
        if range.interval().minutes().is_some() && !kind.trades_overnight() {
            candles.iter_mut().for_each(|candle| fold_closing_price(candle, calendar));
            candles = regular_sessions(candles, calendar, range.trading_days());
        }
        range.interval().fold(candles, &self.zone())
    }

    pub fn history(&self) -> History {
        let zone = self.zone();
        let date = |second: i64| -> Option<Date> {
            Some(zone.to_datetime(Timestamp::from_second(second).ok()?).date())
        };
        let mut adjustments: Vec<_> = (self.events.splits.values())
            .filter_map(|it| Split::from_rates(date(it.date)?, it.numerator, it.denominator))
            .collect();
        adjustments.sort_by_key(|split| split.date);
        let (splits, spin_offs): (Vec<_>, Vec<_>) = adjustments.iter().partition(|it| is_split(it));

        let closes = self.indicators.quote.iter().flat_map(|columns| &columns.close);
        let closes: BTreeMap<_, _> = (self.timestamp.iter().zip(closes))
            .filter_map(|(&second, &close)| {
                let date = date(second)?;
                Some((date, price_of(denoised(close?) * growth_after(date, &spin_offs), 6)?))
            })
            .collect();
        let mut dividends: Vec<_> = (self.events.dividends.values())
            .filter_map(|event| {
                let date = date(event.date)?;
                let growth = growth_after(date, &adjustments);
                // An adjusted amount was rounded, and undoing the splits magnifies that.
                let places = if growth > 1.0 { 4 } else { 6 };
                Some(Dividend { date, amount: price_of(event.amount * growth, places)? })
            })
            .collect();
        dividends.sort_by_key(|dividend| dividend.date);
        History { closes: closes.into_iter().collect(), splits, dividends }
    }

    fn zone(&self) -> TimeZone {
        let name = self.meta.exchange_timezone_name.as_deref();
        name.and_then(|name| TimeZone::get(name).ok()).unwrap_or_else(|| NEW_YORK.clone())
    }

    fn bar(&self, index: usize) -> Option<Candle> {
        let columns = self.indicators.quote.first()?;
        let price = |column: &[Option<f32>]| -> Option<Decimal> {
            price_of(denoised((*column.get(index)?)?), 4)
        };
        let (o, c) = (price(&columns.open)?, price(&columns.close)?);
        Some(Candle {
            t: Timestamp::from_second(*self.timestamp.get(index)?).ok()?,
            o,
            h: price(&columns.high)?.max(o).max(c),
            l: price(&columns.low)?.min(o).min(c),
            c,
            v: columns.volume.get(index).copied().flatten().unwrap_or_default() as u64,
        })
    }
}

fn denoised(value: f32) -> f64 {
    value.to_string().parse().unwrap_or(value.into())
}

/// The official close comes as a flat point at the bell, and belongs to the day's last candle.
fn fold_closing_price(candle: &mut Candle, calendar: &Calendar) {
    let day = calendar.trading_day(new_york_date(candle.t));
    if day.is_some_and(|day| day.close == candle.t) && candle.h == candle.l {
        candle.t -= SignedDuration::from_secs(1);
    }
}

/// Yahoo also reports a spin-off as a split, of some ratio like 1281:1000 or 2376:1000. It moves
/// the price but leaves the number of shares alone.
fn is_split(split: &Split) -> bool {
    split.ratio_old <= 10 || split.ratio_new < split.ratio_old
}
