//! The market room and its moderation.

mod contact;
mod errors;
mod events;
mod history;
mod limits;
mod live;
mod member;
mod message;
mod moderation;
mod posting;
mod schema;
mod settings;
mod standing;
mod text;

use actix_web::web::Data;
use base::Services;
use market::Market;
use utoipa_actix_web::service_config::ServiceConfig;

pub use self::{
    limits::LIMITS,
    live::{FLUSH_BYTES, limit_unsent_data},
    moderation::Command,
    settings::Settings,
};

/// Schemas that no route names.
#[derive(utoipa::OpenApi)]
#[openapi(components(schemas(events::ChatEvent, errors::ChatErrorCode)))]
pub struct ApiDoc;

#[derive(Clone)]
pub struct Chat {
    market: Market,
    live: live::Live,
}

impl Chat {
    pub fn start(services: &Services, settings: &Settings, market: &Market) -> Self {
        Self { market: market.clone(), live: live::Live::start(services, settings) }
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }
}

pub fn routes(config: &mut ServiceConfig) {
    config
        .service(history::list_chat_messages)
        .service(posting::post_chat_message)
        .service(live::listen_to_chat)
        .service(contact::get_chat_contact)
        .service(standing::get_chat_standing)
        .service(standing::block_author)
        .service(standing::unblock_author)
        .configure(moderation::routes);
}
