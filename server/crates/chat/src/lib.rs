//! The market room and its moderation.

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
mod standing;
mod text;

use accounts::Operator;
use actix_web::{
    get,
    web::{Data, Json},
};
use base::Services;
use market::Market;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

pub use crate::{
    limits::LIMITS,
    live::{FLUSH_BYTES, limit_unsent_data},
    moderation::Command,
};

#[derive(Clone, clap::Args)]
#[group(id = "chat")]
pub struct Settings {
    /// Chat sockets that this instance takes.
    #[arg(long, env, default_value_t = 50_000)]
    chat_sockets: usize,

    /// Chat sockets that this instance takes from one address.
    #[arg(long, env, default_value_t = 2000)]
    chat_sockets_per_address: usize,
}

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
        .service(get_chat_contact)
        .service(standing::get_chat_standing)
        .service(standing::block_author)
        .service(standing::unblock_author)
        .configure(moderation::routes);
}

#[derive(Serialize, ToSchema)]
struct ChatContact {
    #[schema(required)]
    contact: Option<String>,
}

/// How users reach the moderators.
#[utoipa::path(tag = "chat", responses((status = OK, body = ChatContact)))]
#[get("/chat/contact")]
async fn get_chat_contact(operator: Data<Operator>) -> Json<ChatContact> {
    Json(ChatContact { contact: operator.email().map(str::to_owned) })
}
