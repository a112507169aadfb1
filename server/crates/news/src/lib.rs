//! Collects, translates and serves news.

mod collector;
mod limits;
mod mentions;
mod routes;
mod schema;
mod settings;
mod stories;
mod translation;

use actix_web::web::Data;
use base::{Lease, Services};
use market::Market;
use market_data::Provider;
use utoipa_actix_web::service_config::ServiceConfig;

pub use self::{limits::LIMITS, routes::routes, settings::Settings};

#[derive(Clone)]
pub struct News {
    provider: Provider,
}

impl News {
    pub async fn start(
        services: &Services,
        settings: &Settings,
        market: &Market,
    ) -> anyhow::Result<Self> {
        let provider = market.provider().name();
        let translator = translation::choose(&settings.translation, &services.upstream)?;
        let lease = Lease::compete(services, "news").await;
        collector::start(services, settings, market, lease.clone())?;
        translation::start(services, &settings.translation, translator, provider, lease);
        Ok(Self { provider })
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }
}
