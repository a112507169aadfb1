//! Quotes. One instance polls the provider; every instance serves the result from memory.

mod board;
mod demand;
mod entry;
mod poller;
mod quote;
mod sharing;

use std::{sync::Arc, time::Duration};

use arc_swap::{ArcSwap, Guard};
use jiff::Timestamp;
use tokio::sync::{Notify, watch};

use self::demand::Demand;
pub use self::{
    board::{Board, Slot},
    poller::Poller,
    quote::Quote,
    sharing::share_between_instances,
};

/// How long after a symbol is first asked for that requests wait for its price.
const FIRST_PRICE_WAIT: Duration = Duration::from_millis(1800);
/// Beyond two missed polls, room for a provider's timeout or a takeover.
const LATENESS_ALLOWED: Duration = Duration::from_secs(10);

pub struct Prices {
    board: ArcSwap<Board>,
    replaced: watch::Sender<()>,
    pub demand: Demand,
    /// These wake the poller and the task that shares demand.
    demand_to_poll: Notify,
    demand_to_share: Notify,
    poll_interval: Duration,
}

impl Prices {
    pub fn new(poll_interval: Duration) -> Self {
        Self {
            board: ArcSwap::default(),
            replaced: watch::Sender::new(()),
            demand: Demand::default(),
            demand_to_poll: Notify::new(),
            demand_to_share: Notify::new(),
            poll_interval,
        }
    }

    pub fn board(&self) -> Guard<Arc<Board>> {
        self.board.load()
    }

    /// Whether polls have stopped arriving, as when the database or the poller is down.
    pub fn is_outdated(&self, board: &Board) -> bool {
        Timestamp::now() > board.polled_at + 2 * self.poll_interval + LATENESS_ALLOWED
    }

    /// The board, once it has `symbols` or they have been waited for long enough.
    pub async fn board_with(&self, symbols: &[&str]) -> Arc<Board> {
        let mut replaced = self.replaced.subscribe();
        let board = self.board.load_full();
        let new: Vec<_> = symbols.iter().copied().filter(|it| board.ask(it).is_none()).collect();
        if new.is_empty() {
            return board;
        }
        let asked_at = self.demand.note(new.iter().copied());
        let waited = asked_at.map_or(FIRST_PRICE_WAIT, |asked_at| asked_at.elapsed());
        if waited < FIRST_PRICE_WAIT {
            self.demand_to_poll.notify_one();
            self.demand_to_share.notify_one();
            let arrival = replaced.wait_for(|()| {
                let board = self.board();
                new.iter().all(|symbol| board.is_polled(symbol))
            });
            // Whatever is still missing then is answered as stale.
            drop(tokio::time::timeout(FIRST_PRICE_WAIT - waited, arrival).await);
        }
        self.board.load_full()
    }

    fn install(&self, board: Board) {
        let board = Arc::new(board);
        let previous = self.board.rcu(|current| {
            Arc::clone(if board.revision > current.revision { &board } else { current })
        });
        self.demand.note(previous.asked_symbols());
        self.replaced.send_replace(());
    }
}
