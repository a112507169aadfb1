//! When the US stock market is open.

mod export;

use std::{collections::BTreeMap, sync::LazyLock};

use foldhash::HashSet;
use jiff::{
    SignedDuration, Timestamp, ToSpan,
    civil::{Date, Time, Weekday},
    tz::TimeZone,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub use self::export::calendar_json;

const HOLIDAYS_JSON: &str = include_str!("../../../../data/calendar/holidays.json");

/// Minutes after midnight in New York.
const PRE_START: i16 = 4 * 60;
const OPEN: i16 = 9 * 60 + 30;
const CLOSE: i16 = 16 * 60;
const EARLY_CLOSE: i16 = 13 * 60;
const AFTER_HOURS_MINUTES: i16 = 4 * 60;

pub(crate) static NEW_YORK: LazyLock<TimeZone> =
    LazyLock::new(|| TimeZone::get("America/New_York").expect("time zones are bundled"));

static HOLIDAYS: LazyLock<Holidays> =
    LazyLock::new(|| serde_json::from_str(HOLIDAYS_JSON).expect("the bundled calendar is valid"));

/// A year's dates as `MM-DD`, separated by spaces.
type DatesByYear = BTreeMap<i16, String>;

#[derive(Deserialize, Serialize)]
struct Holidays {
    us_market_closed: DatesByYear,
    us_early_close: DatesByYear,
    us_banks_only_closed: DatesByYear,
    korean_banks_closed: DatesByYear,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "UPPERCASE")]
pub enum MarketSession {
    Pre,
    Regular,
    Post,
    Closed,
}

/// The boundaries of a trading day's sessions.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct TradingDay {
    pub date: Date,
    pub pre_start: Timestamp,
    pub open: Timestamp,
    pub close: Timestamp,
    pub post_end: Timestamp,
}

impl TradingDay {
    pub fn session_at(&self, instant: Timestamp) -> MarketSession {
        match instant {
            _ if instant < self.pre_start || instant >= self.post_end => MarketSession::Closed,
            _ if instant < self.open => MarketSession::Pre,
            _ if instant < self.close => MarketSession::Regular,
            _ => MarketSession::Post,
        }
    }
}

pub struct Calendar {
    closed: HashSet<Date>,
    early_closes: HashSet<Date>,
}

impl Calendar {
    /// `extra_closures` are one-off closing days that the bundled calendar does not know.
    pub fn new(extra_closures: &[Date]) -> Self {
        Self {
            closed: dates(&HOLIDAYS.us_market_closed).chain(extra_closures.to_vec()).collect(),
            early_closes: dates(&HOLIDAYS.us_early_close).collect(),
        }
    }

    /// After this year, every weekday counts as open.
    pub fn last_year() -> i16 {
        HOLIDAYS.us_market_closed.keys().copied().max().unwrap_or_default()
    }

    pub fn trading_day(&self, date: Date) -> Option<TradingDay> {
        if !is_weekday(date) || self.closed.contains(&date) {
            return None;
        }
        let close = if self.early_closes.contains(&date) { EARLY_CLOSE } else { CLOSE };
        Some(TradingDay {
            date,
            pre_start: new_york_time(date, PRE_START)?,
            open: new_york_time(date, OPEN)?,
            close: new_york_time(date, close)?,
            post_end: new_york_time(date, close + AFTER_HOURS_MINUTES)?,
        })
    }

    /// The trading days whose pre-market has begun by `now`, latest first.
    pub fn days_until(&self, now: Timestamp) -> impl Iterator<Item = TradingDay> {
        let dates = new_york_date(now).series(-1.day());
        dates.filter_map(|date| self.trading_day(date)).filter(move |day| day.pre_start <= now)
    }

    pub fn session_at(&self, now: Timestamp) -> MarketSession {
        let today = self.trading_day(new_york_date(now));
        today.map_or(MarketSession::Closed, |day| day.session_at(now))
    }
}

pub fn new_york_date(instant: Timestamp) -> Date {
    NEW_YORK.to_datetime(instant).date()
}

/// The instant at which New York's clocks show `minutes` past midnight.
pub(crate) fn new_york_time(date: Date, minutes: i16) -> Option<Timestamp> {
    let time = Time::midnight() + SignedDuration::from_mins(minutes.into());
    NEW_YORK.to_timestamp(date.to_datetime(time)).ok()
}

pub(crate) fn is_weekday(date: Date) -> bool {
    !matches!(date.weekday(), Weekday::Saturday | Weekday::Sunday)
}

fn dates(by_year: &DatesByYear) -> impl Iterator<Item = Date> {
    by_year.iter().flat_map(|(year, days)| {
        days.split_whitespace().map(move |day| {
            format!("{year}-{day}").parse().expect("the bundled calendar holds real dates")
        })
    })
}

#[cfg(test)]
mod tests;
