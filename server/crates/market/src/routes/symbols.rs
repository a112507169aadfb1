use actix_web::{
    get,
    web::{Data, Json},
};
use base::{ApiResult, ValidQuery};
use garde::Validate;
use market_data::Listing;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::symbol_list::{SymbolsQuery, listings};
use crate::{
    Market,
    limits::{MAX_QUOTE_SYMBOLS, MAX_SEARCH_CHARS, MAX_SEARCH_RESULTS},
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchQuery {
    /// A symbol, an English or Korean name, or initial consonants. Empty gives the best known.
    #[garde(length(chars, max = MAX_SEARCH_CHARS))]
    #[serde(default)]
    q: String,
}

#[derive(Serialize, ToSchema)]
struct SymbolList {
    items: Vec<SymbolInfo>,
}

#[derive(Serialize, ToSchema)]
struct SymbolInfo {
    symbol: String,
    name: String,
    #[schema(required)]
    name_ko: Option<String>,
    exchange: String,
}

fn describe(listings: Vec<&Listing>) -> Json<SymbolList> {
    let items = listings.into_iter().map(|listing| SymbolInfo {
        symbol: listing.symbol.clone(),
        name: listing.name.clone(),
        name_ko: listing.name_ko.clone(),
        exchange: listing.exchange.clone(),
    });
    Json(SymbolList { items: items.collect() })
}

/// Search stocks and ETFs, best match first
#[utoipa::path(tag = "market", params(SearchQuery), responses((status = OK, body = SymbolList)))]
#[get("/symbols")]
pub async fn search_symbols(
    market: Data<Market>,
    ValidQuery(query): ValidQuery<SearchQuery>,
) -> Json<SymbolList> {
    describe(market.catalogue().search(&query.q, MAX_SEARCH_RESULTS))
}

/// The names of given symbols
#[utoipa::path(tag = "market", params(SymbolsQuery), responses((status = OK, body = SymbolList)))]
#[get("/symbols/lookup")]
pub async fn look_up_symbols(
    market: Data<Market>,
    ValidQuery(query): ValidQuery<SymbolsQuery>,
) -> ApiResult<Json<SymbolList>> {
    Ok(describe(listings(&market.catalogue(), &query.symbols, MAX_QUOTE_SYMBOLS)?))
}
