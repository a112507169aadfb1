//! Reads quotes, candles and history off a symbol's path.

use jiff::{SignedDuration, Timestamp, ToSpan, civil::Date};
use rust_decimal::Decimal;

use super::path::PricePath;
use crate::{
    AssetKind, Calendar, Candle, CandleInterval, ChartRange, Dividend, ExtendedPrice,
    ExtendedSession, History, MarketSession, Price, Provider,
    calendar::{NEW_YORK, is_weekday, new_york_time},
    catalogue::bundled_splits,
    history::growth_after,
    new_york_date,
    price::price_of,
};

const CANDLE: SignedDuration = SignedDuration::from_mins(5);
const SECOND: SignedDuration = SignedDuration::from_secs(1);
const FIRST_YEAR: i16 = 2010;
const DOLLARS_TRADED_A_CANDLE: f64 = 6e7;

/// A day's regular trading, cut off at the present.
#[derive(Clone, Copy)]
struct Stretch {
    date: Date,
    start: Timestamp,
    end: Timestamp,
}

pub struct Trading<'a> {
    pub path: &'a PricePath,
    pub calendar: &'a Calendar,
    pub now: Timestamp,
}

impl Trading<'_> {
    pub fn price(&self) -> Option<Price> {
        let mut stretches = self.stretches();
        let (today, yesterday) = (stretches.next()?, stretches.next()?);
        let day = self.whole(today)?;
        Some(Price {
            symbol: self.path.profile.symbol.clone(),
            price: day.c,
            prev_close: Some(self.at(yesterday.end)),
            open: Some(day.o),
            high: Some(day.h),
            low: Some(day.l),
            volume: Some(day.v).filter(|volume| *volume > 0),
            as_of: today.end,
            extended: self.extended(),
            source: Provider::Sample,
            delay_minutes: 0,
        })
    }

    pub fn candles(&self, range: ChartRange) -> Vec<Candle> {
        let mut stretches: Vec<_> = self.stretches().take(range.trading_days()).collect();
        stretches.reverse();
        let candles = match range.interval().minutes() {
            Some(_) => stretches.into_iter().flat_map(|day| self.five_minutes(day)).collect(),
            None => stretches.into_iter().filter_map(|day| self.whole(day)).collect(),
        };
        range.interval().fold(candles, &NEW_YORK)
    }

    pub fn history(&self) -> History {
        let days = self.stretches().take_while(|day| day.date.year() >= FIRST_YEAR);
        let mut closes: Vec<_> = days.map(|day| (day.date, self.at(day.end))).collect();
        closes.reverse();
        let mut splits = bundled_splits(&self.path.profile.symbol).to_vec();
        splits.retain(|split| split.date <= new_york_date(self.now));
        let months = closes.chunk_by(|(a, _), (b, _)| a.month() == b.month());
        let dividends = (months.filter_map(|month| month.get(9)))
            .filter(|(date, _)| date.month() % 3 == 0)
            .filter_map(|&(date, close)| {
                let paid = close.as_f64() * growth_after(date, &splits);
                let amount = price_of(paid * self.path.profile.yield_pct / 400.0, 2)?;
                Some(Dividend { date, amount })
            })
            .collect();
        History { closes, splits, dividends }
    }

    fn kind(&self) -> AssetKind {
        AssetKind::of(&self.path.profile.symbol)
    }

    /// The days on which trading has begun, latest first.
    fn stretches(&self) -> impl Iterator<Item = Stretch> {
        let tomorrow = new_york_date(self.now).saturating_add(1.day());
        (tomorrow.series(-1.day()).filter_map(|date| self.hours(date)))
            .filter(|day| day.start <= self.now)
            .map(|day| Stretch { end: day.end.min(self.now), ..day })
    }

    fn hours(&self, date: Date) -> Option<Stretch> {
        if self.kind().trades_overnight() {
            let start = new_york_time(date.yesterday().ok()?, 18 * 60)?;
            return is_weekday(date).then_some(Stretch {
                date,
                start,
                end: new_york_time(date, 17 * 60)?,
            });
        }
        self.calendar.trading_day(date).map(|day| Stretch { date, start: day.open, end: day.close })
    }

    fn extended(&self) -> Option<ExtendedPrice> {
        let day = self.calendar.days_until(self.now).next()?;
        let (session, as_of) = match day.session_at(self.now) {
            MarketSession::Pre => (ExtendedSession::Pre, self.now),
            MarketSession::Regular => return None,
            MarketSession::Post => (ExtendedSession::Post, self.now),
            MarketSession::Closed => (ExtendedSession::Post, day.post_end - SECOND),
        };
        (self.kind() == AssetKind::Stock).then(|| ExtendedPrice {
            session,
            price: self.at(as_of),
            as_of,
        })
    }

    fn whole(&self, day: Stretch) -> Option<Candle> {
        let mut candles = self.five_minutes(day);
        // An overnight day spans two dates.
        candles.iter_mut().for_each(|candle| candle.t = day.start);
        CandleInterval::FiveMinutes.fold(candles, &NEW_YORK).pop()
    }

    fn five_minutes(&self, day: Stretch) -> Vec<Candle> {
        let starts = day.start.series(5.minutes()).take_while(|t| *t < day.end || *t == day.start);
        let mut open = self.path.at(day.start);
        let candles = starts.map(|t| {
            let end = (t + CANDLE).min(day.end);
            let (close, elapsed) =
                (self.path.at(end), end.duration_since(t).div_duration_f64(CANDLE));
            let wick = |purpose| self.path.wick() * self.path.chance(t, purpose) * elapsed;
            let traded = DOLLARS_TRADED_A_CANDLE * (0.4 + self.path.chance(t, 3)) * elapsed;
            let candle = Candle {
                t,
                o: quoted(open),
                h: quoted(open.max(close) * (1.0 + wick(1))),
                l: quoted(open.min(close) * (1.0 - wick(2))),
                c: quoted(close),
                v: if self.kind() == AssetKind::Currency { 0 } else { (traded / open) as u64 },
            };
            open = close;
            candle
        });
        candles.collect()
    }

    fn at(&self, instant: Timestamp) -> Decimal {
        quoted(self.path.at(instant))
    }
}

fn quoted(price: f64) -> Decimal {
    let places = if price < 1.0 { 4 } else { 2 };
    Decimal::new((price * 10_f64.powi(places)).round().max(1.0) as i64, places.unsigned_abs())
}
