//! Carries events from Postgres to the hub, and keeps its time.

use std::time::Duration;

use actix_http::ws::CloseCode;
use base::{Signal, Subscription};
use tokio::time::{Instant, MissedTickBehavior, interval_at, sleep_until};

use super::hub::Hub;
use crate::limits::HEARTBEAT_SECONDS;

/// With the hub's ring, this bounds what stalled readers can keep in memory between them.
const EVENTS_PER_ROUND: usize = 128;
const HEARTBEAT: Duration = Duration::from_secs(HEARTBEAT_SECONDS as u64);

pub async fn run(mut subscription: Subscription, hub: &Hub) {
    let mut waiting = Vec::new();
    let mut next_round = Instant::now();
    let mut heartbeats = interval_at(Instant::now() + HEARTBEAT, HEARTBEAT);
    heartbeats.set_missed_tick_behavior(MissedTickBehavior::Delay);
    loop {
        tokio::select! {
            signal = subscription.next() => match signal {
                Signal::Notice(event) => waiting.push(event),
                // A client fetches the history whenever it reconnects, and that mends the gap.
                Signal::Missed => {
                    waiting.clear();
                    hub.close_all(CloseCode::Restart);
                    hub.open();
                }
            },
            () = sleep_until(next_round), if !waiting.is_empty() => {}
            _ = heartbeats.tick() => hub.send_heartbeat(),
        }
        let is_due = !waiting.is_empty() && Instant::now() >= next_round;
        if is_due || waiting.len() >= EVENTS_PER_ROUND {
            hub.send_events(&waiting);
            waiting.clear();
            next_round = Instant::now() + hub.pause_between_rounds();
        }
    }
}
