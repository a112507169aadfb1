//! Everything on the Market tab.

use actix_web::{
    get,
    web::{Data, Json},
};
use jiff::{Timestamp, civil::Date};
use market_data::{INDICES, INSTRUMENTS, IndexCode, MarketSession, Provider, USD_KRW};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    Market,
    prices::{Quote, Slot},
};

#[derive(Serialize, ToSchema)]
struct MarketOverview {
    provider: Provider,
    /// The market's clock.
    now: Timestamp,
    /// How far `START_TIME` has moved the market's clock from real time.
    clock_offset_ms: i64,
    session: MarketSession,
    /// One-off closing days that the app's bundled calendar may lack.
    extra_closures: Vec<Date>,
    stale: bool,
    indices: Vec<IndexPair>,
    #[schema(required)]
    fx: Option<FxRate>,
}

/// The app chooses between the two by its own clock.
#[derive(Serialize, ToSchema)]
struct IndexPair {
    code: IndexCode,
    #[schema(required)]
    cash: Option<IndexQuote>,
    #[schema(required)]
    futures: Option<IndexQuote>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "UPPERCASE")]
enum IndexSource {
    Index,
    Futures,
}

#[derive(Serialize, ToSchema)]
struct IndexQuote {
    code: IndexCode,
    source: IndexSource,
    symbol: String,
    level: Decimal,
    #[schema(required)]
    change: Option<Decimal>,
    #[schema(required)]
    change_pct: Option<Decimal>,
    as_of: Timestamp,
    delay_minutes: u16,
}

#[derive(Serialize, ToSchema)]
struct FxRate {
    pair: &'static str,
    symbol: String,
    rate: Decimal,
    #[schema(required)]
    prev_rate: Option<Decimal>,
    #[schema(required)]
    change: Option<Decimal>,
    #[schema(required)]
    change_pct: Option<Decimal>,
    as_of: Timestamp,
}

/// Indices, their futures, USD/KRW and the session
#[utoipa::path(tag = "market", responses((status = OK, body = MarketOverview)))]
#[get("/market")]
pub async fn get_market(market: Data<Market>) -> Json<MarketOverview> {
    let symbols = INSTRUMENTS.map(|instrument| instrument.symbol);
    let board = market.prices.board_with(&symbols).await;
    let quote = |symbol: &str| board.slots.get(symbol)?.entry.price.as_ref().map(Quote::from);
    let index = |code, source, symbol| {
        let Quote { symbol, price, change, change_pct, as_of, delay_minutes, .. } = quote(symbol)?;
        Some(IndexQuote {
            code,
            source,
            symbol,
            level: price,
            change,
            change_pct,
            as_of,
            delay_minutes,
        })
    };
    let indices = INDICES.map(|(code, cash, futures)| IndexPair {
        code,
        cash: index(code, IndexSource::Index, cash),
        futures: index(code, IndexSource::Futures, futures),
    });
    let now = market.clock.now();
    Json(MarketOverview {
        provider: market.provider.name(),
        now,
        clock_offset_ms: market.clock.offset().as_millis() as i64,
        session: market.calendar.session_at(now),
        extra_closures: market.extra_closures.clone(),
        stale: market.prices.is_outdated(&board)
            || symbols.iter().any(|&symbol| board.slots.get(symbol).is_none_or(Slot::is_stale)),
        indices: indices.into(),
        fx: quote(USD_KRW).map(|quote| FxRate {
            pair: "USDKRW",
            symbol: quote.symbol,
            rate: quote.price,
            prev_rate: quote.prev_close,
            change: quote.change,
            change_pct: quote.change_pct,
            as_of: quote.as_of,
        }),
    })
}
