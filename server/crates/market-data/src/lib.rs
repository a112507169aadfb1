//! Market facts and their providers: calendar, symbols, prices, rates and headlines.

mod calendar;
mod candles;
mod catalogue;
mod history;
mod instruments;
mod live;
pub mod news;
mod price;
mod provider;
#[cfg(test)]
mod recordings;
mod sample;

pub use self::{
    calendar::{Calendar, MarketSession, TradingDay, calendar_json, new_york_date},
    candles::{Candle, CandleInterval, ChartRange, fold_minutes},
    catalogue::{Catalogue, Listing, ListingFile, symbols_json},
    history::{BaseRateSource, DailyValues, Dividend, History, Split},
    instruments::{AssetKind, INDICES, INSTRUMENTS, IndexCode, USD_KRW, is_plausible_usd_krw},
    live::{LiveMarket, LiveSettings, SYMBOLS_A_CALL},
    price::{ExtendedPrice, ExtendedSession, Poll, Price, rounded},
    provider::{MarketData, Provider},
    sample::{Pin, SampleMarket, Script},
};
