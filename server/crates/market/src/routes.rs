mod candles;
mod history;
mod overview;
mod quotes;
mod scripting;
mod symbol_list;
mod symbols;

use utoipa_actix_web::service_config::ServiceConfig;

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
