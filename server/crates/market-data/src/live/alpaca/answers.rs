//! The shapes of Alpaca's answers.

use std::collections::BTreeMap;

use jiff::{Timestamp, civil::Date};
use serde::Deserialize;

use crate::{
    Calendar, Candle, Dividend, ExtendedPrice, ExtendedSession, MarketSession, Price, Provider,
    Split, new_york_date, price::price_of,
};

pub type Snapshots = BTreeMap<String, Option<Snapshot>>;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Snapshot {
    latest_trade: Option<Trade>,
    daily_bar: Option<Bar>,
    prev_daily_bar: Option<Bar>,
}

#[derive(Clone, Copy, Deserialize)]
struct Trade {
    t: Timestamp,
    p: f64,
}

#[derive(Clone, Copy, Deserialize)]
pub struct Bar {
    pub t: Timestamp,
    o: f64,
    h: f64,
    l: f64,
    pub c: f64,
    v: f64,
}

#[derive(Deserialize)]
pub struct BarsPage {
    pub bars: Option<BTreeMap<String, Vec<Bar>>>,
    pub next_page_token: Option<String>,
}

#[derive(Deserialize)]
pub struct ActionsPage {
    pub corporate_actions: Actions,
    pub next_page_token: Option<String>,
}

#[derive(Default, Deserialize)]
#[serde(default)]
pub struct Actions {
    forward_splits: Vec<SplitAction>,
    reverse_splits: Vec<SplitAction>,
    cash_dividends: Vec<DividendAction>,
}

#[derive(Deserialize)]
struct SplitAction {
    symbol: String,
    ex_date: Date,
    new_rate: f64,
    old_rate: f64,
}

#[derive(Deserialize)]
struct DividendAction {
    symbol: String,
    ex_date: Date,
    rate: f64,
}

impl Snapshot {
    /// The latest trade may be from any session, and the daily bar from before the open, so
    /// timestamps decide what each part is.
    pub fn price(&self, symbol: &str, calendar: &Calendar) -> Option<Price> {
        let trade = self.latest_trade?;
        let session = calendar.session_at(trade.t);
        let day = calendar.days_until(trade.t).find(|day| day.open <= trade.t)?;
        let day_before = calendar.days_until(day.open).nth(1)?;
        let bar_of = |date: Date| {
            let bars = [self.daily_bar, self.prev_daily_bar];
            bars.into_iter().flatten().find(|bar| new_york_date(bar.t) == date)
        };
        let bar = bar_of(day.date).and_then(|bar| bar.candle());
        let (price, as_of) = match session {
            MarketSession::Regular => (price_of(trade.p, 4)?, trade.t),
            _ => (bar?.c, day.close),
        };
        let extended = match session {
            MarketSession::Pre => Some(ExtendedSession::Pre),
            MarketSession::Post => Some(ExtendedSession::Post),
            MarketSession::Regular | MarketSession::Closed => None,
        };
        Some(Price {
            symbol: symbol.to_owned(),
            price,
            prev_close: bar_of(day_before.date).and_then(|bar| price_of(bar.c, 4)),
            open: bar.map(|bar| bar.o),
            high: bar.map(|bar| bar.h),
            low: bar.map(|bar| bar.l),
            // One venue's few per cent would be mistaken for the day's volume.
            volume: None,
            as_of,
            extended: (extended.zip(price_of(trade.p, 4))).map(|(session, price)| ExtendedPrice {
                session,
                price,
                as_of: trade.t,
            }),
            source: Provider::Alpaca,
            delay_minutes: 0,
        })
    }
}

impl Bar {
    pub fn candle(&self) -> Option<Candle> {
        let [o, h, l, c] = [self.o, self.h, self.l, self.c].map(|price| price_of(price, 4));
        Some(Candle { t: self.t, o: o?, h: h?, l: l?, c: c?, v: self.v as u64 })
    }
}

impl Actions {
    pub fn splits(&self, symbol: &str) -> impl Iterator<Item = Split> {
        (self.forward_splits.iter().chain(&self.reverse_splits))
            .filter(move |split| split.symbol == symbol)
            .filter_map(|split| Split::from_rates(split.ex_date, split.new_rate, split.old_rate))
    }

    pub fn dividends(&self, symbol: &str) -> impl Iterator<Item = Dividend> {
        (self.cash_dividends.iter().filter(move |dividend| dividend.symbol == symbol))
            .filter_map(|it| Some(Dividend { date: it.ex_date, amount: price_of(it.rate, 6)? }))
    }
}
