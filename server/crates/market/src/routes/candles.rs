use actix_web::{
    get,
    web::{Data, Json},
};
use base::{ApiResult, ValidQuery};
use garde::Validate;
use jiff::SignedDuration;
use market_data::{AssetKind, Candle, CandleInterval, ChartRange, fold_minutes, new_york_date};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::symbol_list::{SymbolsQuery, gather};
use crate::{Market, errors::MarketErrorCode};

const DAY_CHART_AGE: SignedDuration = SignedDuration::from_mins(1);
/// Longer ranges and sparklines have coarser candles, and change less.
const COARSE_CHART_AGE: SignedDuration = SignedDuration::from_mins(5);
const SPARKLINE_MINUTES: i64 = 15;

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct CandlesQuery {
    #[param(example = "AAPL")]
    symbol: String,
    /// `1d`, the default, is the regular session that opened last.
    range: Option<ChartRange>,
}

#[derive(Serialize, ToSchema)]
struct CandleSeries {
    symbol: String,
    interval: CandleInterval,
    candles: Vec<Candle>,
    stale: bool,
}

#[derive(Serialize, ToSchema)]
struct SparklineList {
    items: Vec<Sparkline>,
    /// Symbols to ask for again in a few seconds.
    pending: Vec<String>,
}

#[derive(Serialize, ToSchema)]
struct Sparkline {
    symbol: String,
    /// How many candles the whole day will have.
    slots: usize,
    /// Open, high, low and close of each 15 minutes.
    #[schema(value_type = Vec<(String, String, String, String)>)]
    candles: Vec<[Decimal; 4]>,
}

/// A symbol's chart
#[utoipa::path(tag = "market", params(CandlesQuery), responses((status = OK, body = CandleSeries)))]
#[get("/candles")]
pub async fn get_candles(
    market: Data<Market>,
    ValidQuery(query): ValidQuery<CandlesQuery>,
) -> ApiResult<Json<CandleSeries>> {
    let catalogue = market.catalogue();
    let symbol = &catalogue.resolve(&query.symbol).ok_or(MarketErrorCode::UnknownSymbol)?.symbol;
    let range = query.range.unwrap_or_default();
    let max_age = if range == ChartRange::Day { DAY_CHART_AGE } else { COARSE_CHART_AGE };
    let served = market.documents.candles(symbol, range, max_age).await;
    let served = served.ok_or(MarketErrorCode::Unavailable)?;
    Ok(Json(CandleSeries {
        symbol: symbol.clone(),
        interval: range.interval(),
        candles: served.document.value.clone(),
        stale: served.stale,
    }))
}

/// The day's movement of several symbols
#[utoipa::path(tag = "market", params(SymbolsQuery), responses((status = OK, body = SparklineList)))]
#[get("/sparklines")]
pub async fn list_sparklines(
    market: Data<Market>,
    ValidQuery(query): ValidQuery<SymbolsQuery>,
) -> ApiResult<Json<SparklineList>> {
    let sparkline = async |symbol: &str| {
        let served = market.documents.candles(symbol, ChartRange::Day, COARSE_CHART_AGE).await?;
        let candles = fold_minutes(served.document.value.clone(), SPARKLINE_MINUTES);
        let day =
            candles.last().and_then(|last| market.calendar.trading_day(new_york_date(last.t)));
        let minutes = match day {
            Some(day) if !AssetKind::of(symbol).trades_overnight() => {
                day.close.duration_since(day.open).as_mins()
            }
            _ => 24 * 60,
        };
        Some(Sparkline {
            symbol: symbol.to_owned(),
            slots: candles.len().max((minutes / SPARKLINE_MINUTES) as usize),
            candles: candles.iter().map(|it| [it.o, it.h, it.l, it.c]).collect(),
        })
    };
    let (items, pending) = gather(&market.catalogue(), &query.symbols, sparkline).await?;
    Ok(Json(SparklineList { items, pending }))
}
