//! Candles, and how finer ones fold into coarser ones.

use jiff::{Timestamp, ToSpan, civil::Date, tz::TimeZone};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{Calendar, MarketSession, new_york_date};

/// Prices are adjusted for splits.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Candle {
    /// When the candle starts.
    pub t: Timestamp,
    pub o: Decimal,
    pub h: Decimal,
    pub l: Decimal,
    pub c: Decimal,
    pub v: u64,
}

impl Candle {
    fn extend(&mut self, later: &Self) {
        self.h = self.h.max(later.h);
        self.l = self.l.min(later.l);
        self.c = later.c;
        self.v = self.v.saturating_add(later.v);
    }
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Deserialize, ToSchema)]
pub enum ChartRange {
    #[default]
    #[serde(rename = "1d")]
    Day,
    #[serde(rename = "1w")]
    Week,
    #[serde(rename = "1m")]
    Month,
    #[serde(rename = "3m")]
    Quarter,
    #[serde(rename = "1y")]
    Year,
    #[serde(rename = "5y")]
    FiveYears,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
pub enum CandleInterval {
    #[serde(rename = "5m")]
    FiveMinutes,
    #[serde(rename = "30m")]
    HalfHour,
    #[serde(rename = "1d")]
    Day,
    #[serde(rename = "1wk")]
    Week,
    #[serde(rename = "1mo")]
    Month,
}

impl ChartRange {
    /// Chosen so that a phone shows between 20 and 80 candles.
    pub fn interval(self) -> CandleInterval {
        match self {
            Self::Day => CandleInterval::FiveMinutes,
            Self::Week => CandleInterval::HalfHour,
            Self::Month | Self::Quarter => CandleInterval::Day,
            Self::Year => CandleInterval::Week,
            Self::FiveYears => CandleInterval::Month,
        }
    }

    pub(crate) fn trading_days(self) -> usize {
        match self {
            Self::Day => 1,
            Self::Week => 5,
            Self::Month => 21,
            Self::Quarter => 63,
            Self::Year => 252,
            Self::FiveYears => 1260,
        }
    }
}

impl CandleInterval {
    /// The length of an interval shorter than a day.
    pub fn minutes(self) -> Option<i64> {
        match self {
            Self::FiveMinutes => Some(5),
            Self::HalfHour => Some(30),
            Self::Day | Self::Week | Self::Month => None,
        }
    }

    /// Makes one candle of each interval, with days counted in `zone`. `candles` are in order.
    pub(crate) fn fold(self, candles: Vec<Candle>, zone: &TimeZone) -> Vec<Candle> {
        if let Some(minutes) = self.minutes() {
            return fold_minutes(candles, minutes);
        }
        let first_day = |date: Date| match self {
            Self::Week => date.saturating_sub(date.weekday().to_monday_zero_offset().days()),
            Self::Month => date.first_of_month(),
            _ => date,
        };
        fold_by(candles, |candle| first_day(zone.to_datetime(candle.t).date()))
    }
}

/// Makes one candle of each `minutes`, on the grid. `candles` are in order.
pub fn fold_minutes(mut candles: Vec<Candle>, minutes: i64) -> Vec<Candle> {
    for candle in &mut candles {
        let second = candle.t.as_second();
        let start = Timestamp::from_second(second - second.rem_euclid(minutes * 60));
        candle.t = start.unwrap_or(candle.t);
    }
    fold_by(candles, |candle| candle.t)
}

fn fold_by<K: PartialEq>(mut candles: Vec<Candle>, key: impl Fn(&Candle) -> K) -> Vec<Candle> {
    candles.dedup_by(|later, kept| {
        let same = key(later) == key(kept);
        if same {
            kept.extend(later);
        }
        same
    });
    candles
}

/// Keeps the candles of the last `days` regular sessions among them.
pub(crate) fn regular_sessions(
    mut candles: Vec<Candle>,
    calendar: &Calendar,
    days: usize,
) -> Vec<Candle> {
    candles.retain(|candle| calendar.session_at(candle.t) == MarketSession::Regular);
    let sessions = candles.chunk_by(|a, b| new_york_date(a.t) == new_york_date(b.t));
    let kept: usize = sessions.rev().take(days).map(<[Candle]>::len).sum();
    candles.split_off(candles.len() - kept)
}
