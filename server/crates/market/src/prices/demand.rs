//! Which symbols clients want, on this instance and on the others.

use std::time::{Duration, Instant};

use base::{Database, notify};
use diesel::{
    QueryableByName,
    sql_types::{Array, Text},
};
use diesel_async::RunQueryDsl;
use foldhash::{HashMap, HashSet};
use parking_lot::Mutex;

pub const DEMAND_TOPIC: &str = "market-demand";
/// A symbol that clients keep asking for is written to the table this often.
const RENEWAL: Duration = Duration::from_mins(5);

#[derive(Default)]
pub struct Demand(Mutex<State>);

#[derive(Default)]
struct State {
    asked_here: HashMap<String, Asked>,
    /// The table as last read, oldest demand first.
    asked_anywhere: Vec<String>,
}

struct Asked {
    at: Instant,
    shared: bool,
}

#[derive(QueryableByName)]
struct Row {
    #[diesel(sql_type = Text)]
    symbol: String,
}

impl Demand {
    /// Returns when the most recent of `symbols` was first noted.
    pub fn note<'a>(&self, symbols: impl IntoIterator<Item = &'a str>) -> Option<Instant> {
        let (mut state, now) = (self.0.lock(), Instant::now());
        state.asked_here.retain(|_, asked| !asked.shared || now - asked.at < RENEWAL);
        let noted = symbols.into_iter().map(|symbol| {
            state.asked_here.entry(symbol.to_owned()).or_insert(Asked { at: now, shared: false }).at
        });
        noted.max()
    }

    /// Oldest demand first.
    pub fn symbols(&self) -> Vec<String> {
        let state = self.0.lock();
        let shared: HashSet<_> = state.asked_anywhere.iter().collect();
        let mut newer: Vec<_> =
            state.asked_here.iter().filter(|it| !shared.contains(it.0)).collect();
        newer.sort_by_key(|(_, asked)| asked.at);
        state.asked_anywhere.iter().chain(newer.into_iter().map(|it| it.0)).cloned().collect()
    }

    /// Adds this instance's demand to the table and reads everyone's back. Returns whether some
    /// is still to be added, as after a crash of Postgres has emptied the table.
    pub async fn exchange(&self, database: &Database) -> anyhow::Result<bool> {
        let mut unshared: Vec<_> = (self.0.lock().asked_here.iter())
            .filter(|(_, asked)| !asked.shared)
            .map(|(symbol, _)| symbol.clone())
            .collect();
        // Instances that lock rows in one order cannot deadlock.
        unshared.sort();
        let rows = database.run(async |connection| {
            if !unshared.is_empty() {
                let upsert = diesel::sql_query(
                    "INSERT INTO market_demand (symbol) SELECT unnest($1)
                     ON CONFLICT (symbol) DO UPDATE SET last_asked_at = now(),
                         first_asked_at = CASE
                             WHEN market_demand.last_asked_at < now() - interval '30 minutes'
                             THEN now() ELSE market_demand.first_asked_at END",
                );
                upsert.bind::<Array<Text>, _>(&unshared).execute(connection).await?;
                notify(connection, DEMAND_TOPIC, "").await?;
            }
            let current = diesel::sql_query(
                "SELECT symbol FROM market_demand
                 WHERE last_asked_at >= now() - interval '30 minutes' ORDER BY first_asked_at",
            );
            Ok(current.load::<Row>(connection).await?)
        });
        let rows = rows.await?;

        let mut state = self.0.lock();
        let listed: HashSet<_> = rows.iter().map(|row| &row.symbol).collect();
        for (symbol, asked) in &mut state.asked_here {
            let is_sent = asked.shared || unshared.binary_search(symbol).is_ok();
            asked.shared = is_sent && listed.contains(symbol);
        }
        state.asked_anywhere = rows.into_iter().map(|row| row.symbol).collect();
        Ok(state.asked_here.values().any(|asked| !asked.shared))
    }
}
