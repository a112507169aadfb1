//! Elects the one instance that does a job.

use std::{
    sync::Arc,
    time::{Duration, Instant},
};

use diesel::sql_types::{Double, Text, Uuid as SqlUuid};
use diesel_async::RunQueryDsl;
use tokio::sync::watch;
use uuid::Uuid;

use crate::{Database, Services};

/// How long a dead holder keeps the others waiting.
const TERM: Duration = Duration::from_secs(8);
const RENEWAL: Duration = Duration::from_secs(2);

#[derive(Clone)]
pub struct Lease {
    last_claim: Arc<watch::Sender<Claim>>,
}

/// What the database last said, and until when that can be relied on.
#[derive(Clone, Copy)]
struct Claim {
    won: bool,
    until: Instant,
}

impl Lease {
    /// Competes for `name` once, then keeps competing until the instance stops.
    pub async fn compete(services: &Services, name: &'static str) -> Self {
        let unknown = Claim { won: false, until: Instant::now() };
        let lease = Self { last_claim: Arc::new(watch::Sender::new(unknown)) };
        let holder = Uuid::new_v4();
        lease.claim(&services.database, name, holder, TERM).await;

        let (renewed, database) = (lease.clone(), services.database.clone());
        let shutdown = services.shutdown.clone();
        services.farewells.spawn_local(async move {
            while shutdown.run_until_cancelled(tokio::time::sleep(RENEWAL)).await.is_some() {
                renewed.claim(&database, name, holder, TERM).await;
            }
            // Ending the term lets another instance take over at once.
            renewed.claim(&database, name, holder, Duration::ZERO).await;
        });
        lease
    }

    pub fn is_held(&self) -> bool {
        self.current().is_some_and(|claim| claim.won)
    }

    /// Neither this nor [`is_held`](Self::is_held) is true while the database is out of reach.
    pub fn is_held_elsewhere(&self) -> bool {
        self.current().is_some_and(|claim| !claim.won)
    }

    fn current(&self) -> Option<Claim> {
        Some(*self.last_claim.borrow()).filter(|claim| Instant::now() < claim.until)
    }

    async fn claim(&self, database: &Database, name: &str, holder: Uuid, term: Duration) {
        // Counted from before the query, so our term never outlasts the row's.
        let asked_at = Instant::now();
        let claimed = database.run(async |connection| {
            let query = diesel::sql_query(
                "INSERT INTO leases (name, holder, expires_at)
                 VALUES ($1, $2, now() + make_interval(secs => $3))
                 ON CONFLICT (name) DO UPDATE
                 SET holder = excluded.holder, expires_at = excluded.expires_at
                 WHERE leases.holder = excluded.holder OR leases.expires_at <= now()",
            );
            let query = query.bind::<Text, _>(name).bind::<SqlUuid, _>(holder);
            Ok(query.bind::<Double, _>(term.as_secs_f64()).execute(connection).await? == 1)
        });
        if let Ok(won) = claimed.await {
            self.last_claim.send_replace(Claim { won, until: asked_at + term });
        }
    }
}
