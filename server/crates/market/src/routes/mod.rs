mod candles;
mod history;
mod overview;
mod quotes;
mod scripting;
mod symbol_list;
mod symbols;

use base::{Limits, refusals};
use utoipa_actix_web::service_config::ServiceConfig;

/// A full watchlist and 500 holdings, in a URL that proxies accept.
const MAX_QUOTE_SYMBOLS: usize = 600;
/// For routes on which each symbol may cost a call to the provider.
const MAX_HISTORY_SYMBOLS: usize = 60;
const MAX_SEARCH_CHARS: usize = 100;
const MAX_SEARCH_RESULTS: usize = 30;

pub const LIMITS: Limits = &[
    ("MAX_QUOTE_SYMBOLS", MAX_QUOTE_SYMBOLS),
    ("MAX_HISTORY_SYMBOLS", MAX_HISTORY_SYMBOLS),
    ("MAX_SEARCH_CHARS", MAX_SEARCH_CHARS),
    ("MAX_SEARCH_RESULTS", MAX_SEARCH_RESULTS),
];

refusals! {
    pub enum MarketErrorCode {
        UnknownSymbol = (NOT_FOUND, "unknown_symbol", "No such symbol is listed."),
        TooManySymbols = (BAD_REQUEST, "too_many_symbols", "The request names too many symbols."),
        Unavailable = (
            SERVICE_UNAVAILABLE,
            "market_data_unavailable",
            "The provider has not supplied this. Try again soon."
        ),
    }
}

/// Schemas that no route names.
#[derive(utoipa::OpenApi)]
#[openapi(components(schemas(MarketErrorCode, market_data::ChartRange)))]
pub struct ApiDoc;

pub fn routes(config: &mut ServiceConfig) {
    config
        .service(quotes::list_quotes)
        .service(overview::get_market)
        .service(candles::list_sparklines)
        .service(candles::get_candles)
        .service(symbols::search_symbols)
        .service(symbols::look_up_symbols)
        .service(history::get_base_rates)
        .service(history::list_closes)
        .service(history::list_corporate_actions)
        .service(scripting::pin_prices)
        .service(scripting::unpin_prices)
        .service(scripting::set_outage);
}
