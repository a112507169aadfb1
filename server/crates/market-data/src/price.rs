//! A symbol's price as a provider reports it.

use jiff::Timestamp;
use rust_decimal::{Decimal, RoundingStrategy};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::Provider;

/// Far above any share or index, and low enough that no sum or ratio of prices overflows.
const HIGHEST_PRICE: f64 = 1e12;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "UPPERCASE")]
pub enum ExtendedSession {
    Pre,
    Post,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct ExtendedPrice {
    pub session: ExtendedSession,
    pub price: Decimal,
    pub as_of: Timestamp,
}

/// All but `extended` describe the regular session that opened last.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Price {
    pub symbol: String,
    pub price: Decimal,
    pub prev_close: Option<Decimal>,
    pub open: Option<Decimal>,
    pub high: Option<Decimal>,
    pub low: Option<Decimal>,
    pub volume: Option<u64>,
    pub as_of: Timestamp,
    pub extended: Option<ExtendedPrice>,
    pub source: Provider,
    pub delay_minutes: u16,
}

impl Price {
    /// The last trade in any session, and its time.
    pub fn latest(&self) -> (Decimal, Timestamp) {
        let extended = self.extended.filter(|extended| extended.as_of >= self.as_of);
        extended.map_or((self.price, self.as_of), |extended| (extended.price, extended.as_of))
    }
}

/// The outcome of asking for prices. A symbol in neither list has no price.
#[derive(Debug, Default)]
pub struct Poll {
    pub prices: Vec<Price>,
    /// Symbols about which the provider failed to say anything.
    pub unanswered: Vec<String>,
}

impl Poll {
    pub(crate) fn failed(symbols: &[String]) -> Self {
        Self { prices: Vec::new(), unanswered: symbols.to_vec() }
    }

    pub(crate) fn absorb(&mut self, other: Self) {
        self.prices.extend(other.prices);
        self.unanswered.extend(other.unanswered);
    }
}

pub fn rounded(value: Decimal, places: u32) -> Decimal {
    value.round_dp_with_strategy(places, RoundingStrategy::MidpointAwayFromZero).normalize()
}

/// A provider's float as a price. Zero is how providers say "unknown".
pub(crate) fn price_of(value: f64, places: u32) -> Option<Decimal> {
    let value = Some(value).filter(|value| (0.0..HIGHEST_PRICE).contains(value))?;
    let exact = Decimal::try_from(value).ok()?;
    Some(rounded(exact, places)).filter(|price| !price.is_zero())
}
