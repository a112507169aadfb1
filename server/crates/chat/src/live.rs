//! `/chat/ws`: the room's events as they happen.

mod frames;
mod hub;
mod relay;
mod seats;
mod send_limit;
mod socket;
mod upgrade;

use std::sync::Arc;

use actix_http::ws::CloseCode;
use base::Services;

use self::{hub::Hub, seats::Seats};
pub use self::{send_limit::limit_unsent_data, socket::FLUSH_BYTES, upgrade::listen_to_chat};
use crate::{Settings, events};

#[derive(Clone)]
pub struct Live {
    hub: Hub,
    seats: Arc<Seats>,
}

impl Live {
    pub fn start(services: &Services, settings: &Settings) -> Self {
        let hub = Hub::new();
        let subscription = services.database.subscribe(events::TOPIC);
        let (fed, shutdown) = (hub.clone(), services.shutdown.clone());
        actix_web::rt::spawn(async move {
            shutdown.run_until_cancelled(relay::run(subscription, &fed)).await;
            fed.close_all(CloseCode::Away);
        });
        Self { hub, seats: Seats::new(settings.chat_sockets, settings.chat_sockets_per_address) }
    }
}
