mod lot_fields;
mod lots;
mod paging;
mod pull;
mod push;
mod watchlist;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn routes(config: &mut ServiceConfig) {
    config
        .service(pull::pull_records)
        .service(push::push_changes)
        .service(watchlist::get_watchlist)
        .service(watchlist::put_watchlist)
        .service(lots::list_lots)
        .service(lots::create_lot)
        .service(lots::update_lot)
        .service(lots::delete_lot);
}
