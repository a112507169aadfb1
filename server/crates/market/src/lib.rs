//! Polls the provider and serves its cache to every client.

mod catalogue;
mod documents;
mod errors;
mod housekeeping;
mod limits;
mod prices;
mod routes;
mod schema;
mod settings;
mod shared_cache;

use std::sync::Arc;

use actix_web::web::Data;
use arc_swap::ArcSwap;
use base::{Lease, MarketClock, Services};
use jiff::civil::Date;
use market_data::{AssetKind, Calendar, Catalogue, LiveMarket, MarketData, SampleMarket};
pub use market_data::{calendar_json, symbols_json};
use utoipa_actix_web::service_config::ServiceConfig;

use self::{
    documents::Documents,
    prices::{Poller, Prices, share_between_instances},
    settings::ProviderChoice,
    shared_cache::SharedCache,
};
pub use self::{limits::LIMITS, routes::routes, settings::Settings};

/// Schemas that no route names.
#[derive(utoipa::OpenApi)]
#[openapi(components(schemas(errors::MarketErrorCode, market_data::ChartRange)))]
pub struct ApiDoc;

#[derive(Clone)]
pub struct Market {
    provider: Arc<dyn MarketData>,
    /// The same as `provider`, when that is the sample market.
    sample: Option<Arc<SampleMarket>>,
    catalogue: Arc<ArcSwap<Catalogue>>,
    calendar: Arc<Calendar>,
    extra_closures: Vec<Date>,
    clock: MarketClock,
    prices: Arc<Prices>,
    poller: Arc<Poller>,
    documents: Arc<Documents>,
}

impl Market {
    /// Waits for the database, never for the provider.
    pub async fn start(services: &Services, settings: &Settings) -> anyhow::Result<Self> {
        let (clock, interval) = (services.clock, settings.poll_interval());
        let calendar = Arc::new(Calendar::new(&settings.extra_market_closures));
        let sample = (settings.market_provider == ProviderChoice::Sample)
            .then(|| Arc::new(SampleMarket::new(calendar.clone(), clock)));
        let provider: Arc<dyn MarketData> = match &sample {
            Some(sample) => sample.clone(),
            None => Arc::new(LiveMarket::new(
                &services.upstream,
                &settings.live,
                &calendar,
                clock,
                interval,
            )),
        };
        let cache = SharedCache::new(services.database.clone(), provider.name());
        let documents = Arc::new(Documents::new(provider.clone(), calendar.clone(), clock, &cache));
        let catalogue = catalogue::start(services, documents.clone()).await?;
        let prices = Arc::new(Prices::new(interval));
        let poller = Arc::new(Poller {
            prices: prices.clone(),
            provider: provider.clone(),
            catalogue: catalogue.clone(),
            calendar: calendar.clone(),
            clock,
            max_symbols: settings.max_polled_symbols,
            turn: tokio::sync::Mutex::default(),
        });
        let market = Self {
            extra_closures: settings.extra_market_closures.clone(),
            poller: poller.clone(),
            provider,
            sample,
            catalogue,
            calendar,
            clock,
            prices,
            documents,
        };

        let lease = Lease::compete(services, "market").await;
        share_between_instances(services, &market.prices, &cache, &lease).await;
        services.spawn(async move { poller.run(lease).await });
        housekeeping::start(services, cache);
        Ok(market)
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }

    pub fn provider(&self) -> Arc<dyn MarketData> {
        self.provider.clone()
    }

    pub fn catalogue(&self) -> Arc<Catalogue> {
        self.catalogue.load_full()
    }

    /// The stocks and ETFs that clients of any instance have asked for lately, oldest demand first.
    pub fn symbols_in_demand(&self) -> Vec<String> {
        let mut symbols = self.prices.demand.symbols();
        symbols.retain(|symbol| AssetKind::of(symbol) == AssetKind::Stock);
        symbols
    }
}
