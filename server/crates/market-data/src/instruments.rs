//! The indices, futures and exchange rate that are always polled.

use rust_decimal::{Decimal, dec};
use serde::Serialize;
use utoipa::ToSchema;

pub const USD_KRW: &str = "KRW=X";

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "UPPERCASE")]
pub enum IndexCode {
    Nasdaq,
    Sp500,
    Dow,
}

/// Each index's cash and futures symbols. Nasdaq's futures follow the Nasdaq-100, not the
/// Composite, so the two levels are not comparable.
pub const INDICES: [(IndexCode, &str, &str); 3] = [
    (IndexCode::Nasdaq, "^IXIC", "NQ=F"),
    (IndexCode::Sp500, "^GSPC", "ES=F"),
    (IndexCode::Dow, "^DJI", "YM=F"),
];

pub struct Instrument {
    pub symbol: &'static str,
    pub name: &'static str,
    pub name_ko: &'static str,
    pub exchange: &'static str,
}

const fn instrument([symbol, name, name_ko, exchange]: [&'static str; 4]) -> Instrument {
    Instrument { symbol, name, name_ko, exchange }
}

pub const INSTRUMENTS: [Instrument; 7] = [
    instrument([USD_KRW, "USD/KRW", "원/달러 환율", "FX"]),
    instrument(["^IXIC", "Nasdaq Composite", "나스닥 종합", "INDEX"]),
    instrument(["^GSPC", "S&P 500", "S&P 500", "INDEX"]),
    instrument(["^DJI", "Dow Jones", "다우존스", "INDEX"]),
    instrument(["NQ=F", "Nasdaq-100 Futures", "나스닥 100 선물", "CME"]),
    instrument(["ES=F", "S&P 500 Futures", "S&P 500 선물", "CME"]),
    instrument(["YM=F", "Dow Jones Futures", "다우존스 선물", "CBOT"]),
];

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum AssetKind {
    /// Also an ETF.
    Stock,
    Index,
    Future,
    Currency,
}

impl AssetKind {
    pub fn of(symbol: &str) -> Self {
        match symbol {
            _ if symbol.starts_with('^') => Self::Index,
            _ if symbol.ends_with("=F") => Self::Future,
            _ if symbol.ends_with("=X") => Self::Currency,
            _ => Self::Stock,
        }
    }

    pub fn trades_overnight(self) -> bool {
        matches!(self, Self::Future | Self::Currency)
    }
}

/// The won has stayed between 650 and 2,000 to the dollar since the 1980s.
pub fn is_plausible_usd_krw(rate: Decimal) -> bool {
    (dec!(300)..dec!(10_000)).contains(&rate)
}
