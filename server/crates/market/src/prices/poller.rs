//! Asks the provider for the symbols in demand, unless another instance does so for all.
//!
//! Without the database no board can be shared, so each instance then polls for its own clients.

use std::{sync::Arc, time::Duration};

use arc_swap::ArcSwap;
use base::{Lease, MarketClock};
use foldhash::{HashMap, HashSet};
use jiff::{SignedDuration, Timestamp};
use market_data::{
    AssetKind, Calendar, Catalogue, INSTRUMENTS, MarketData, MarketSession, Poll, Provider,
    SYMBOLS_A_CALL,
};
use tokio::{
    sync::Mutex,
    time::{Instant, sleep, sleep_until, timeout_at},
};

use super::{
    Board, Prices,
    entry::{Entry, Report},
};

const BREATHER: Duration = Duration::from_millis(100);
/// Lets a stream of new symbols share calls: at most 100 a minute, which leaves enough of the
/// default budget for the regular polls.
const PAUSE_AFTER_NEW_SYMBOLS: Duration = Duration::from_millis(600);
/// The last price of a symbol that nobody asks for is kept in case the provider is down later.
const UNWANTED_KEPT_FOR: SignedDuration = SignedDuration::from_hours(4 * 24);

pub struct Poller {
    pub prices: Arc<Prices>,
    pub provider: Arc<dyn MarketData>,
    pub catalogue: Arc<ArcSwap<Catalogue>>,
    pub calendar: Arc<Calendar>,
    pub clock: MarketClock,
    pub max_symbols: usize,
    /// Held from choosing the symbols until their prices are on the board.
    pub turn: Mutex<()>,
}

#[derive(Clone, Copy, PartialEq)]
enum Scope {
    /// Symbols that are asked for the first time.
    New,
    /// Those that can have moved.
    Due,
    All,
}

impl Poller {
    pub async fn run(&self, lease: Lease) {
        let mut due = Instant::now();
        loop {
            if !lease.is_held_elsewhere() {
                // Waking early means that there is new demand.
                drop(timeout_at(due, self.prices.demand_to_poll.notified()).await);
            }
            if lease.is_held_elsewhere() {
                due = Instant::now();
            } else if Instant::now() >= due {
                due = Instant::now() + self.prices.poll_interval;
                self.poll(Scope::Due).await;
            } else if self.poll(Scope::New).await && self.is_live() {
                sleep_until(due.min(Instant::now() + PAUSE_AFTER_NEW_SYMBOLS - BREATHER)).await;
            }
            sleep(BREATHER).await;
        }
    }

    pub async fn poll_all(&self) {
        self.poll(Scope::All).await;
    }

    fn is_live(&self) -> bool {
        self.provider.name() != Provider::Sample
    }

    /// False if there was nothing to ask for.
    async fn poll(&self, scope: Scope) -> bool {
        let _turn = self.turn.lock().await;
        let wanted = self.wanted();
        let symbols = self.choose(&wanted, scope);
        if symbols.is_empty() {
            return false;
        }
        let poll = self.provider.quotes(&symbols).await;
        let outcome = if poll.unanswered.is_empty() { "answered" } else { "failed" };
        metrics::counter!("market_polls_total", "outcome" => outcome).increment(1);
        metrics::gauge!("market_polled_symbols").set(wanted.len() as f64);
        self.prices.install(self.next_board(&wanted, reports(symbols, poll), scope));
        true
    }

    /// Past the limit, the instruments, well-known symbols and older demand keep their places.
    fn wanted(&self) -> Vec<String> {
        let catalogue = self.catalogue.load();
        let mut stocks = self.prices.demand.symbols();
        stocks.retain(|it| AssetKind::of(it) == AssetKind::Stock && catalogue.get(it).is_some());
        stocks.sort_by_key(|symbol| !catalogue.is_well_known(symbol));
        stocks.truncate(self.max_symbols);
        INSTRUMENTS.iter().map(|instrument| instrument.symbol.to_owned()).chain(stocks).collect()
    }

    /// The longest neglected come first, since a provider short of budget serves those.
    fn choose(&self, wanted: &[String], scope: Scope) -> Vec<String> {
        let board = self.prices.board();
        let mut symbols = wanted.to_vec();
        symbols.sort_by_key(|symbol| {
            let polled = board.slots.get(symbol).filter(|slot| slot.entry.polled);
            (AssetKind::of(symbol) == AssetKind::Stock, polled.map(|slot| slot.entry.vouched_at))
        });
        let closed = self.calendar.session_at(self.clock.now()) == MarketSession::Closed;
        match scope {
            Scope::New => symbols.retain(|symbol| !board.is_polled(symbol)),
            // Futures and the won still move, and stocks take turns in the rest of their call.
            Scope::Due if closed => {
                let new = symbols.iter().filter(|symbol| !board.is_polled(symbol)).count();
                symbols.truncate(SYMBOLS_A_CALL.max(INSTRUMENTS.len() + new));
            }
            Scope::Due | Scope::All => {}
        }
        symbols
    }

    fn next_board(
        &self,
        wanted: &[String],
        reports: HashMap<String, Report>,
        scope: Scope,
    ) -> Board {
        let (board, now) = (self.prices.board(), self.clock.now());
        let revision = Timestamp::now().as_millisecond().max(board.revision + 1);
        let wanted: HashSet<_> = wanted.iter().collect();
        let mut entries: HashMap<String, Entry> =
            board.slots.iter().map(|(symbol, slot)| (symbol.clone(), slot.entry.clone())).collect();
        let is_live = self.is_live();
        for (symbol, report) in reports {
            let entry = entries.entry(symbol).or_default();
            entry.polled = true;
            if is_live { entry.vet(report, now) } else { entry.believe(report, now) }
        }
        entries.retain(|symbol, entry| {
            entry.polled &= wanted.contains(symbol);
            if is_live {
                entry.drop_old_extended_price(&self.calendar, now);
            }
            if board.slots.get(symbol).is_none_or(|slot| slot.entry.price != entry.price) {
                entry.revision = revision;
            }
            entry.polled || now.duration_since(entry.vouched_at) < UNWANTED_KEPT_FOR
        });
        Board {
            revision,
            polled_at: if scope == Scope::New { board.polled_at } else { Timestamp::now() },
            slots: entries.into_iter().map(|(symbol, entry)| (symbol, entry.into())).collect(),
        }
    }
}

fn reports(symbols: Vec<String>, poll: Poll) -> HashMap<String, Report> {
    let unpriced = symbols.into_iter().map(|symbol| (symbol, Report::NoPrice));
    let unanswered = poll.unanswered.into_iter().map(|symbol| (symbol, Report::Unanswered));
    let priced = poll.prices.into_iter().map(|it| (it.symbol.clone(), Report::Price(Box::new(it))));
    unpriced.chain(unanswered).chain(priced).collect()
}
