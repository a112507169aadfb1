//! What the device's ledger needs from the past.

use actix_web::{
    get,
    web::{Data, Json},
};
use base::{ApiResult, ValidQuery, korean_date};
use garde::Validate;
use jiff::civil::Date;
use market_data::{BaseRateSource, Dividend, Provider, Split};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::symbol_list::{SymbolsQuery, gather};
use crate::{Market, errors::MarketErrorCode};

const FIRST_DAY: Date = Date::constant(2000, 1, 1);

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct FromQuery {
    /// The first day wanted. Without it, all that there is since 2000.
    #[garde(skip)]
    from: Option<Date>,
}

#[derive(Serialize, ToSchema)]
struct DailyValueRun {
    /// Null when there are no values.
    #[schema(required)]
    start: Option<Date>,
    /// One for each calendar day from `start`, null on a day without one.
    values: Vec<Option<Decimal>>,
}

impl DailyValueRun {
    fn new(dated: &[(Date, Decimal)], from: Option<Date>, until: Date) -> Self {
        let span = from.unwrap_or(FIRST_DAY).max(FIRST_DAY)..=until;
        let (mut start, mut values) = (None, Vec::new());
        for &(date, value) in dated.iter().filter(|(date, _)| span.contains(date)) {
            let days = date.duration_since(*start.get_or_insert(date)).as_hours() / 24;
            if let Some(index) = usize::try_from(days).ok().filter(|index| *index >= values.len()) {
                values.resize(index, None);
                values.push(Some(value));
            }
        }
        Self { start, values }
    }
}

#[derive(Serialize, ToSchema)]
struct BaseRates {
    source: BaseRateSource,
    #[serde(flatten)]
    rates: DailyValueRun,
}

#[derive(Serialize, ToSchema)]
struct ClosesList {
    provider: Provider,
    items: Vec<Closes>,
    /// Symbols to ask for again in a few seconds.
    pending: Vec<String>,
}

#[derive(Serialize, ToSchema)]
struct Closes {
    symbol: String,
    #[serde(flatten)]
    closes: DailyValueRun,
    /// Every split that the closes are adjusted for, whatever `from` is. When this list changes,
    /// closes fetched earlier no longer fit.
    splits: Vec<Split>,
}

#[derive(Serialize, ToSchema)]
struct CorporateActionsList {
    provider: Provider,
    items: Vec<CorporateActions>,
    /// Symbols to ask for again in a few seconds.
    pending: Vec<String>,
}

#[derive(Serialize, ToSchema)]
struct CorporateActions {
    symbol: String,
    splits: Vec<Split>,
    dividends: Vec<Dividend>,
}

/// Daily won for a dollar
#[utoipa::path(tag = "market", params(FromQuery), responses((status = OK, body = BaseRates)))]
#[get("/history/rates")]
pub async fn get_base_rates(
    market: Data<Market>,
    ValidQuery(query): ValidQuery<FromQuery>,
) -> ApiResult<Json<BaseRates>> {
    let served = market.documents.base_rates().await.ok_or(MarketErrorCode::Unavailable)?;
    let today = korean_date(market.clock.now());
    Ok(Json(BaseRates {
        source: market.provider.base_rate_source(),
        rates: DailyValueRun::new(&served.document.value, query.from, today),
    }))
}

/// Split-adjusted closes of finished days
#[utoipa::path(tag = "market", params(SymbolsQuery, FromQuery), responses((status = OK, body = ClosesList)))]
#[get("/history/closes")]
pub async fn list_closes(
    market: Data<Market>,
    ValidQuery(SymbolsQuery { symbols }): ValidQuery<SymbolsQuery>,
    ValidQuery(FromQuery { from }): ValidQuery<FromQuery>,
) -> ApiResult<Json<ClosesList>> {
    let closes = async |symbol: &str| {
        let history = market.documents.history(symbol).await?.document;
        let until = market.documents.last_settled_day(history.fetched_at)?;
        Some(Closes {
            symbol: symbol.to_owned(),
            closes: DailyValueRun::new(&history.value.closes, from, until),
            splits: history.value.splits.clone(),
        })
    };
    let (items, pending) = gather(&market.catalogue(), &symbols, closes).await?;
    Ok(Json(ClosesList { provider: market.provider.name(), items, pending }))
}

/// Splits and dividends
///
/// In the sample market the splits are real and the dividends made up.
#[utoipa::path(tag = "market", params(SymbolsQuery), responses((status = OK, body = CorporateActionsList)))]
#[get("/history/actions")]
pub async fn list_corporate_actions(
    market: Data<Market>,
    ValidQuery(query): ValidQuery<SymbolsQuery>,
) -> ApiResult<Json<CorporateActionsList>> {
    let actions = async |symbol: &str| {
        let history = market.documents.history(symbol).await?.document;
        Some(CorporateActions {
            symbol: symbol.to_owned(),
            splits: history.value.splits.clone(),
            dividends: history.value.dividends.clone(),
        })
    };
    let (items, pending) = gather(&market.catalogue(), &query.symbols, actions).await?;
    Ok(Json(CorporateActionsList { provider: market.provider.name(), items, pending }))
}
