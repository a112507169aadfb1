//! The `symbols` parameter that several routes share.

use base::{ApiError, ApiResult};
use foldhash::HashSet;
use futures_util::future::join_all;
use garde::Validate;
use market_data::{Catalogue, Listing};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::{errors::MarketErrorCode, limits::MAX_HISTORY_SYMBOLS};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SymbolsQuery {
    /// Separated by commas. Those that are not listed are left out of the answer.
    #[garde(skip)]
    #[param(example = "AAPL,BRK.B")]
    pub symbols: String,
}

/// The listings that `list` names, each once.
pub fn listings<'a>(
    catalogue: &'a Catalogue,
    list: &str,
    limit: usize,
) -> ApiResult<Vec<&'a Listing>> {
    if list.split(',').nth(limit).is_some() {
        let refusal = ApiError::from(MarketErrorCode::TooManySymbols);
        return Err(refusal.saying(format!("A request may name at most {limit} symbols.")));
    }
    let mut seen = HashSet::default();
    let listings = list.split(',').filter_map(|symbol| catalogue.resolve(symbol.trim()));
    Ok(listings.filter(|listing| seen.insert(&listing.symbol)).collect())
}

/// Runs `answer` for all symbols at once. Returns the answers, and the symbols that have none yet.
pub async fn gather<T>(
    catalogue: &Catalogue,
    list: &str,
    answer: impl AsyncFn(&str) -> Option<T>,
) -> ApiResult<(Vec<T>, Vec<String>)> {
    let listings = listings(catalogue, list, MAX_HISTORY_SYMBOLS)?;
    let answers = join_all(listings.iter().map(|listing| answer(&listing.symbol))).await;
    let pending = listings.iter().zip(&answers).filter(|(_, answer)| answer.is_none());
    let pending = pending.map(|(listing, _)| listing.symbol.clone()).collect();
    Ok((answers.into_iter().flatten().collect(), pending))
}
