//! One listener, as the body of its upgrade response.
//!
//! actix-ws would give each socket a task, a queue and its own copy of every frame. As a plain
//! body it needs none of them, and has no timer either: heartbeats arrive as rounds.

use std::convert::Infallible;

use actix_http::ws::{CloseCode, OpCode, Parser};
use actix_web::error::PayloadError;
use bytes::{Bytes, BytesMut};
use futures_util::{Stream, StreamExt, stream};
use tokio::sync::broadcast::{Receiver, error::RecvError};

use super::{frames, hub::Round, seats::Seat};
use crate::limits::CLIENT_FRAME_BYTES;

const UNANSWERED_HEARTBEATS: u8 = 2;
const LONGEST_FRAME_HEADER: usize = 14;

/// actix-http copies a body into a buffer of 8 KB for each connection, which grows to fit a larger
/// chunk and does not shrink. Fed in pieces and flushed one piece short of full, it never grows.
const PIECE_BYTES: usize = 1024;
/// For `HttpServer::h1_write_buffer_size`.
pub const FLUSH_BYTES: usize = 8 * 1024 - PIECE_BYTES;

pub struct Socket<Input> {
    rounds: Receiver<Round>,
    input: Input,
    unread: BytesMut,
    unsent: Bytes,
    unanswered: u8,
    _seat: Seat,
}

/// Why a socket ends: the code that its client sees, and the label of the metric.
struct Ending(CloseCode, &'static str);

impl<Input: Stream<Item = Result<Bytes, PayloadError>> + Unpin> Socket<Input> {
    pub fn new(rounds: Receiver<Round>, input: Input, seat: Seat) -> Self {
        Self {
            rounds,
            input,
            unread: BytesMut::new(),
            unsent: Bytes::new(),
            unanswered: 0,
            _seat: seat,
        }
    }

    pub fn into_body(self) -> impl Stream<Item = Result<Bytes, Infallible>> {
        stream::unfold(Some(self), |open| async {
            let mut socket = open?;
            Some(match socket.next_piece().await {
                Ok(piece) => (Ok(piece), Some(socket)),
                Err(Ending(code, reason)) => {
                    metrics::counter!("chat_socket_closes_total", "reason" => reason).increment(1);
                    (Ok(frames::close(code)), None)
                }
            })
        })
    }

    async fn next_piece(&mut self) -> Result<Bytes, Ending> {
        if self.unsent.is_empty() {
            self.unsent = self.next_frames().await?;
        }
        Ok(self.unsent.split_to(self.unsent.len().min(PIECE_BYTES)))
    }

    async fn next_frames(&mut self) -> Result<Bytes, Ending> {
        loop {
            if let Some(reply) = self.answer_unread()? {
                return Ok(reply);
            }
            tokio::select! {
                biased;
                round = self.rounds.recv() => return self.frames_of(round),
                chunk = self.input.next() => match chunk {
                    Some(Ok(bytes)) => self.unread.extend_from_slice(&bytes),
                    Some(Err(_)) | None => return Err(Ending(CloseCode::Away, "client")),
                },
            }
        }
    }

    fn frames_of(&mut self, round: Result<Round, RecvError>) -> Result<Bytes, Ending> {
        match round {
            Ok(Round::Events(frames)) => Ok(frames),
            Ok(Round::Heartbeat(_)) if self.unanswered == UNANSWERED_HEARTBEATS => {
                Err(Ending(CloseCode::Away, "silent"))
            }
            Ok(Round::Heartbeat(frames)) => {
                self.unanswered += 1;
                Ok(frames)
            }
            Ok(Round::Close(code)) => Err(Ending(code, "server")),
            Err(RecvError::Closed) => Err(Ending(CloseCode::Away, "server")),
            Err(RecvError::Lagged(_)) => Err(Ending(CloseCode::Again, "slow")),
        }
    }

    /// Clients only listen, so all but their control frames are dropped.
    fn answer_unread(&mut self) -> Result<Option<Bytes>, Ending> {
        while let Some((_, opcode, payload)) =
            Parser::parse(&mut self.unread, true, CLIENT_FRAME_BYTES)
                .map_err(|_| Ending(CloseCode::Protocol, "protocol"))?
        {
            self.unanswered = 0;
            match opcode {
                OpCode::Ping => return Ok(Some(frames::pong(&payload.unwrap_or_default()))),
                OpCode::Close => return Err(Ending(CloseCode::Normal, "client")),
                _ => {}
            }
        }
        if self.unread.len() > CLIENT_FRAME_BYTES + LONGEST_FRAME_HEADER {
            return Err(Ending(CloseCode::Protocol, "protocol"));
        }
        Ok(None)
    }
}

#[cfg(test)]
mod tests {
    use std::pin::pin;

    use futures_util::FutureExt;
    use tokio::sync::mpsc;

    use super::*;
    use crate::live::{hub::Hub, seats::Seats};

    fn connect(hub: &Hub) -> (mpsc::UnboundedSender<Bytes>, impl Stream<Item = Bytes> + use<>) {
        let (client, mut sent) = mpsc::unbounded_channel();
        let input = stream::poll_fn(move |cx| sent.poll_recv(cx)).map(Ok);
        let seat = Seats::new(1, 1).take(None).unwrap();
        hub.open();
        let body = Socket::new(hub.subscribe().now_or_never().unwrap(), input, seat).into_body();
        (client, body.map(Result::unwrap))
    }

    fn next(body: &mut (impl Stream<Item = Bytes> + Unpin)) -> Option<Bytes> {
        body.next().now_or_never().flatten()
    }

    fn from_client(opcode: OpCode, payload: &[u8]) -> Bytes {
        let mut frame = BytesMut::new();
        Parser::write_message(&mut frame, payload, opcode, true, true);
        frame.freeze()
    }

    #[test]
    fn sockets_share_one_copy_of_a_round() {
        let hub = Hub::new();
        let ((_first, first), (_second, second)) = (connect(&hub), connect(&hub));
        hub.send_events(&["a", "bc"]);
        let (first, second) = (next(&mut pin!(first)).unwrap(), next(&mut pin!(second)).unwrap());
        assert_eq!(first, b"\x81\x01a\x81\x02bc"[..]);
        assert_eq!(first.as_ptr(), second.as_ptr());
    }

    #[test]
    fn a_long_round_goes_out_in_pieces_with_nothing_between_them() {
        let hub = Hub::new();
        let (client, body) = connect(&hub);
        let mut body = pin!(body);
        hub.send_events(&["x".repeat(1500)]);
        assert_eq!(next(&mut body).unwrap().len(), PIECE_BYTES);
        client.send(from_client(OpCode::Ping, b"")).unwrap();
        assert_eq!(next(&mut body).unwrap(), "x".repeat(1504 - PIECE_BYTES));
        assert_eq!(next(&mut body), Some(frames::pong(b"")));
    }

    #[test]
    fn a_reader_that_falls_behind_is_closed_and_others_miss_nothing() {
        let hub = Hub::new();
        let ((_quick, quick), (_slow, slow)) = (connect(&hub), connect(&hub));
        let mut quick = pin!(quick);
        for number in 0..1000 {
            hub.send_events(&[number.to_string()]);
            assert_eq!(next(&mut quick).unwrap()[2..], *number.to_string().as_bytes());
        }
        assert_eq!(next(&mut pin!(slow)), Some(frames::close(CloseCode::Again)));
    }

    #[test]
    fn only_a_socket_that_leaves_heartbeats_unanswered_is_closed() {
        let hub = Hub::new();
        let ((client, answering), (_silent, silent)) = (connect(&hub), connect(&hub));
        let mut answering = pin!(answering);
        for _ in 0..5 {
            hub.send_heartbeat();
            assert_eq!(next(&mut answering), Some(frames::heartbeat()));
            client.send(from_client(OpCode::Pong, b"")).unwrap();
            assert_eq!(next(&mut answering), None);
        }
        assert_eq!(
            silent.collect::<Vec<_>>().now_or_never().unwrap(),
            [frames::heartbeat(), frames::heartbeat(), frames::close(CloseCode::Away)]
        );
    }

    #[test]
    fn answers_a_ping_that_arrives_in_pieces() {
        let hub = Hub::new();
        let (client, body) = connect(&hub);
        let ping = from_client(OpCode::Ping, b"there?");
        client.send(ping.slice(..3)).unwrap();
        client.send(ping.slice(3..)).unwrap();
        assert_eq!(next(&mut pin!(body)), Some(frames::pong(b"there?")));
    }

    #[test]
    fn does_not_wait_for_the_rest_of_an_oversized_frame() {
        let hub = Hub::new();
        let (client, body) = connect(&hub);
        client.send(from_client(OpCode::Text, &[b'x'; 100_000]).slice(..2000)).unwrap();
        assert_eq!(next(&mut pin!(body)), Some(frames::close(CloseCode::Protocol)));
    }
}
