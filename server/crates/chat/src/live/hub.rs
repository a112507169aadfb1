//! Fans events out to this instance's sockets, in rounds.
//!
//! A round holds the frames of every event that was waiting, encoded once. Sockets share its
//! bytes and each keeps only its place in the ring of recent rounds, so the hub never waits for
//! a reader.

use std::{sync::Arc, time::Duration};

use actix_http::ws::CloseCode;
use bytes::{Bytes, BytesMut};
use tokio::sync::{SetOnce, broadcast};

use super::frames;

/// A socket that falls further behind than this is closed.
const ROUNDS_KEPT: usize = 256;

/// A write costs about the same whatever it holds, so a crowded room gathers events between
/// rounds: 250 ms at 10,000 listeners, next to nothing in a small room.
const PAUSE_PER_LISTENER: Duration = Duration::from_micros(25);
const LONGEST_PAUSE: Duration = Duration::from_millis(500);

#[derive(Clone, Debug, PartialEq)]
pub enum Round {
    Events(Bytes),
    Heartbeat(Bytes),
    Close(CloseCode),
}

#[derive(Clone)]
pub struct Hub {
    rounds: broadcast::Sender<Round>,
    opened: Arc<SetOnce<()>>,
}

impl Hub {
    pub fn new() -> Self {
        Self { rounds: broadcast::Sender::new(ROUNDS_KEPT), opened: Arc::default() }
    }

    /// Lets sockets in, once the instance hears the room's events.
    pub fn open(&self) {
        // An error only means that it is open already.
        let _ = self.opened.set(());
    }

    pub async fn subscribe(&self) -> broadcast::Receiver<Round> {
        self.opened.wait().await;
        self.rounds.subscribe()
    }

    pub fn send_events(&self, events: &[impl AsRef<str>]) {
        let mut round = BytesMut::new();
        for json in events {
            frames::write_text(&mut round, json.as_ref());
        }
        let listeners = self.send(Round::Events(round.freeze()));
        metrics::counter!("chat_deliveries_total").increment((listeners * events.len()) as u64);
    }

    pub fn send_heartbeat(&self) {
        self.send(Round::Heartbeat(frames::heartbeat()));
    }

    pub fn close_all(&self, code: CloseCode) {
        self.send(Round::Close(code));
    }

    pub fn pause_between_rounds(&self) -> Duration {
        let listeners = u32::try_from(self.rounds.receiver_count()).unwrap_or(u32::MAX);
        (PAUSE_PER_LISTENER * listeners).min(LONGEST_PAUSE)
    }

    /// How many sockets were listening.
    fn send(&self, round: Round) -> usize {
        self.rounds.send(round).unwrap_or(0)
    }
}
