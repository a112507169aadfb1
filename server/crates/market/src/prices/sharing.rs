//! Carries demand to the poller and its board to the other instances.
//!
//! Each runs as a task of its own, so a slow database holds up neither a poll nor a request.

use std::{sync::Arc, time::Duration};

use base::{Lease, Services};

use super::{Board, Prices, demand::DEMAND_TOPIC};
use crate::shared_cache::SharedCache;

const BOARD_KEY: &str = "quotes";
const BOARD_TOPIC: &str = "market-board";
/// Each task also runs this often without a signal.
const LONGEST_WAIT: Duration = Duration::from_secs(10);
/// Signals that come sooner than this after a run share the next one.
const PAUSE: Duration = Duration::from_millis(50);

/// Starts from the board that the last poller left.
pub async fn share_between_instances(
    services: &Services,
    prices: &Arc<Prices>,
    cache: &SharedCache,
    lease: &Lease,
) {
    if let Ok(Some(mut board)) = cache.read::<Board>(BOARD_KEY, 0).await {
        // If nobody else is keeping these current, requests should wait for the first poll.
        board.slots.values_mut().for_each(|slot| slot.entry.polled &= !lease.is_held());
        prices.install(board);
    }
    publish_board(services, prices.clone(), cache.clone(), lease.clone());
    follow_board(services, prices.clone(), cache.clone());
    exchange_demand(services, prices.clone());
}

fn publish_board(services: &Services, prices: Arc<Prices>, cache: SharedCache, lease: Lease) {
    let mut replaced = prices.replaced.subscribe();
    services.repeat("publish quotes", PAUSE, async move || {
        replaced.changed().await?;
        if lease.is_held() {
            let board = prices.board.load_full();
            cache.write(BOARD_KEY, board.revision, &*board, Some(BOARD_TOPIC)).await?;
        }
        Ok(())
    });
}

fn follow_board(services: &Services, prices: Arc<Prices>, cache: SharedCache) {
    let mut published = services.database.subscribe(BOARD_TOPIC);
    services.repeat("follow quotes", Duration::ZERO, async move || {
        published.changed(LONGEST_WAIT).await;
        let revision = prices.board().revision;
        if let Some(board) = cache.read(BOARD_KEY, revision).await? {
            prices.install(board);
        }
        Ok(())
    });
}

fn exchange_demand(services: &Services, prices: Arc<Prices>) {
    let database = services.database.clone();
    let mut asked_elsewhere = database.subscribe(DEMAND_TOPIC);
    services.repeat("exchange demand", PAUSE, async move || {
        tokio::select! {
            () = prices.demand_to_share.notified() => {}
            () = asked_elsewhere.changed(LONGEST_WAIT) => {}
        }
        if prices.demand.exchange(&database).await? {
            prices.demand_to_share.notify_one();
        }
        prices.demand_to_poll.notify_one();
        Ok(())
    });
}
