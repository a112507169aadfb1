//! A price as clients receive it.

use jiff::{Timestamp, civil::Date};
use market_data::{ExtendedSession, Price, Provider, new_york_date, rounded};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

/// All but the `ext_` fields describe the regular session that opened last.
#[derive(Debug, Serialize, ToSchema)]
pub struct Quote {
    pub symbol: String,
    pub price: Decimal,
    #[schema(required)]
    pub prev_close: Option<Decimal>,
    #[schema(required)]
    pub change: Option<Decimal>,
    #[schema(required)]
    pub change_pct: Option<Decimal>,
    /// Present only from the pre-market or after-hours session under way or just ended.
    #[schema(required)]
    ext_price: Option<Decimal>,
    #[schema(required)]
    ext_session: Option<ExtendedSession>,
    /// Measured from `price`.
    #[schema(required)]
    ext_change_pct: Option<Decimal>,
    #[schema(required)]
    ext_as_of: Option<Timestamp>,
    #[schema(required)]
    open: Option<Decimal>,
    #[schema(required)]
    high: Option<Decimal>,
    #[schema(required)]
    low: Option<Decimal>,
    #[schema(required)]
    volume: Option<u64>,
    /// The date of `as_of` in New York.
    trade_date: Date,
    pub as_of: Timestamp,
    source: Provider,
    /// How late the source's prices are.
    pub delay_minutes: u16,
}

impl From<&Price> for Quote {
    fn from(price: &Price) -> Self {
        let extended = price.extended;
        Self {
            symbol: price.symbol.clone(),
            price: four_places(price.price),
            prev_close: price.prev_close.map(four_places),
            change: price.prev_close.map(|close| four_places(price.price - close)),
            change_pct: price.prev_close.and_then(|close| percent_change(close, price.price)),
            ext_price: extended.map(|extended| four_places(extended.price)),
            ext_session: extended.map(|extended| extended.session),
            ext_change_pct: extended.and_then(|it| percent_change(price.price, it.price)),
            ext_as_of: extended.map(|extended| extended.as_of),
            open: price.open,
            high: price.high,
            low: price.low,
            volume: price.volume,
            trade_date: new_york_date(price.as_of),
            as_of: price.as_of,
            source: price.source,
            delay_minutes: price.delay_minutes,
        }
    }
}

fn percent_change(from: Decimal, to: Decimal) -> Option<Decimal> {
    ((to - from) * Decimal::ONE_HUNDRED).checked_div(from).map(four_places)
}

fn four_places(value: Decimal) -> Decimal {
    let mut value = rounded(value, 4);
    value.rescale(4);
    value
}
