//! The one list of the server's features.

use base::{Limits, Services};
use utoipa::{OpenApi, openapi};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::settings::Settings;

#[derive(Clone)]
pub struct Features {
    market: market::Market,
    accounts: accounts::Accounts,
    chat: chat::Chat,
    news: news::News,
}

impl Features {
    pub async fn start(services: &Services, settings: &Settings) -> anyhow::Result<Self> {
        let market = market::Market::start(services, &settings.market).await?;
        Ok(Self {
            accounts: accounts::Accounts::start(services, &settings.accounts)?,
            chat: chat::Chat::start(services, &settings.chat, &market),
            news: news::News::start(services, &settings.news, &market).await?,
            market,
        })
    }

    pub fn share(&self, config: &mut ServiceConfig) {
        self.market.share(config);
        self.accounts.share(config);
        self.chat.share(config);
        self.news.share(config);
    }
}

/// The router tries routes in order, so the busiest feature stands first.
pub fn routes(config: &mut ServiceConfig) {
    market::routes(config);
    sync::routes(config);
    accounts::routes(config);
    chat::routes(config);
    news::routes(config);
}

pub const LIMITS: [Limits; 5] =
    [market::LIMITS, accounts::LIMITS, sync::LIMITS, chat::LIMITS, news::LIMITS];

pub fn schemas() -> [openapi::OpenApi; 4] {
    [
        market::ApiDoc::openapi(),
        accounts::ApiDoc::openapi(),
        sync::ApiDoc::openapi(),
        chat::ApiDoc::openapi(),
    ]
}
