//! WebSocket frames from server to client. They are unmasked, so every socket gets the same bytes.

use actix_http::ws::{CloseCode, OpCode, Parser};
use bytes::{Bytes, BytesMut};

use crate::events::ChatEvent;

pub fn write_text(out: &mut BytesMut, text: &str) {
    Parser::write_message(out, text, OpCode::Text, true, false);
}

/// A ping, which the client's stack answers, and an event, since scripts cannot see pings.
pub fn heartbeat() -> Bytes {
    let mut out = BytesMut::new();
    Parser::write_message(&mut out, [], OpCode::Ping, true, false);
    write_text(&mut out, &ChatEvent::Heartbeat {}.to_json());
    out.freeze()
}

pub fn pong(payload: &[u8]) -> Bytes {
    let mut out = BytesMut::new();
    Parser::write_message(&mut out, payload, OpCode::Pong, true, false);
    out.freeze()
}

pub fn close(code: CloseCode) -> Bytes {
    let mut out = BytesMut::new();
    Parser::write_close(&mut out, Some(code.into()), false);
    out.freeze()
}
