//! `/chat/ws`: the room's events as they happen.

mod frames;
mod hub;
mod relay;
mod seats;
mod send_limit;
mod socket;

use std::{sync::Arc, time::Duration};

use actix_http::ws::{CloseCode, handshake};
use actix_web::{
    HttpRequest, HttpResponse,
    body::{BodyStream, BoxBody},
    get,
    web::{Data, Payload},
};
use base::{ApiError, ApiResult, ClientAddress, CommonErrorCode, Services};
use tokio::time::timeout;

use self::{hub::Hub, seats::Seats, socket::Socket};
pub use self::{send_limit::limit_unsent_data, socket::FLUSH_BYTES};
use crate::{Chat, Settings, errors::ChatErrorCode, events};

const OPENING_WAIT: Duration = Duration::from_secs(5);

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

/// A WebSocket on which the server sends each `ChatEvent` as a text frame.
#[utoipa::path(tag = "chat", responses((status = SWITCHING_PROTOCOLS)))]
#[get("/chat/ws")]
pub async fn listen_to_chat(
    request: HttpRequest,
    input: Payload,
    address: ClientAddress,
    services: Data<Services>,
    chat: Data<Chat>,
) -> ApiResult<HttpResponse> {
    let mut response = handshake(request.head()).map_err(ApiError::invalid)?;
    let Some(seat) = chat.live.seats.take((!address.exempt).then_some(address.ip)) else {
        metrics::counter!("chat_sockets_refused_total").increment(1);
        return Err(ChatErrorCode::RoomFull.into());
    };
    let rounds = timeout(OPENING_WAIT, chat.live.hub.subscribe()).await;
    let rounds = rounds.map_err(|_| ApiError::unavailable("no listening connection"))?;
    // Checked after subscribing, so that no socket slips in behind the closing round.
    if services.shutdown.is_cancelled() {
        return Err(CommonErrorCode::Unavailable.into());
    }
    let body = BoxBody::new(BodyStream::new(Socket::new(rounds, input, seat).into_body()));
    Ok(response.message_body(body).map_err(ApiError::internal)?.into())
}
