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

pub use calendar::{Calendar, MarketSession, TradingDay, calendar_json, new_york_date};
pub use candles::{Candle, CandleInterval, ChartRange, fold_minutes};
pub use catalogue::{Catalogue, Listing, ListingFile, symbols_json};
pub use history::{BaseRateSource, DailyValues, Dividend, History, Split};
pub use instruments::{AssetKind, INDICES, INSTRUMENTS, IndexCode, USD_KRW, is_plausible_usd_krw};
pub use live::{LiveMarket, LiveSettings, SYMBOLS_A_CALL};
pub use price::{ExtendedPrice, ExtendedSession, Poll, Price, rounded};
pub use provider::{MarketData, Provider};
pub use sample::{Pin, SampleMarket, Script};
