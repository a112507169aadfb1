use std::time::Duration;

use actix_http::ws::handshake;
use actix_web::{
    HttpRequest, HttpResponse,
    body::{BodyStream, BoxBody},
    get,
    web::{Data, Payload},
};
use base::{ApiError, ApiResult, ClientAddress, CommonErrorCode, Services};
use tokio::time::timeout;

use super::socket::Socket;
use crate::{Chat, errors::ChatErrorCode};

const OPENING_WAIT: Duration = Duration::from_secs(5);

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
