//! Keeps what is fetched on demand: in memory first, then in the cache that instances share.
//!
//! However many requests want a key, an instance fetches it once at a time, and the fetch goes on
//! when they stop waiting.

use std::{
    num::NonZeroUsize,
    sync::Arc,
    time::{Duration, Instant},
};

use base::MarketClock;
use jiff::Timestamp;
use lru::LruCache;
use parking_lot::Mutex;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use tokio::{
    sync::{Semaphore, watch},
    time::timeout,
};

use super::renewal::Renewal;
use crate::shared_cache::SharedCache;

const RETRY_AFTER: Duration = Duration::from_secs(10);
/// An outdated value is served rather than wait longer than this for a new one.
const PATIENCE_WITH_OUTDATED: Duration = Duration::from_millis(1500);
/// The provider is asked rather than wait longer than this for the database.
const DATABASE_PATIENCE: Duration = Duration::from_secs(1);
/// Leaves most of the pool to users' own data.
static DATABASE_TURNS: Semaphore = Semaphore::const_new(4);

#[derive(Serialize, Deserialize)]
pub struct Document<T> {
    pub value: T,
    /// By the market's clock.
    pub fetched_at: Timestamp,
}

pub struct Served<T> {
    pub document: Arc<Document<T>>,
    /// A newer one was due, and did not come.
    pub stale: bool,
}

struct State<T> {
    document: Option<Arc<Document<T>>>,
    refreshing: bool,
    failed_at: Option<Instant>,
}

type Place<T> = watch::Sender<State<T>>;

pub struct Shelf<T> {
    places: Mutex<LruCache<String, Place<T>>>,
    shared: Option<SharedCache>,
    clock: MarketClock,
}

impl<T: Renewal + Serialize + DeserializeOwned + 'static> Shelf<T> {
    pub fn new(capacity: usize, shared: Option<SharedCache>, clock: MarketClock) -> Self {
        let capacity = NonZeroUsize::new(capacity).unwrap_or(NonZeroUsize::MIN);
        Self { places: Mutex::new(LruCache::new(capacity)), shared, clock }
    }

    /// Awaits `fetch` unless a value fetched at `not_before` or later is at hand.
    pub async fn get(
        &self,
        key: String,
        not_before: Timestamp,
        patience: Duration,
        fetch: impl Future<Output = anyhow::Result<T>> + 'static,
    ) -> Option<Served<T>> {
        let place = self.place(&key);
        let known = place.borrow().document.clone();
        if let Some(document) = known.clone().filter(|it| it.fetched_at >= not_before) {
            return Some(Served { document, stale: false });
        }
        let ours_to_refresh = place.send_if_modified(|state| {
            let resting = state.failed_at.is_some_and(|at| at.elapsed() < RETRY_AFTER);
            let starts = !state.refreshing && !resting;
            state.refreshing |= starts;
            starts
        });
        if ours_to_refresh {
            let refresh =
                Refresh { key, not_before, shared: self.shared.clone(), clock: self.clock };
            actix_web::rt::spawn(refresh.run(place.clone(), fetch));
        }
        let patience =
            if known.is_some() { patience.min(PATIENCE_WITH_OUTDATED) } else { patience };
        drop(timeout(patience, place.subscribe().wait_for(|state| !state.refreshing)).await);
        let state = place.borrow();
        let stale = state.refreshing || state.failed_at.is_some();
        state.document.clone().map(|document| Served { document, stale })
    }

    /// The shared copy, however old, without asking the provider.
    pub async fn shared_copy(&self, key: &str) -> Option<Arc<Document<T>>> {
        self.shared.as_ref()?.read(key, 0).await.ok()?.map(Arc::new)
    }

    fn place(&self, key: &str) -> Place<T> {
        let empty = || Place::new(State { document: None, refreshing: false, failed_at: None });
        self.places.lock().get_or_insert_ref(key, empty).clone()
    }
}

struct Refresh {
    key: String,
    not_before: Timestamp,
    shared: Option<SharedCache>,
    clock: MarketClock,
}

impl Refresh {
    async fn run<T: Renewal + Serialize + DeserializeOwned>(
        self,
        place: Place<T>,
        fetch: impl Future<Output = anyhow::Result<T>>,
    ) {
        let finish = |document: Option<Arc<Document<T>>>, failed: bool| {
            place.send_replace(State {
                document,
                refreshing: false,
                failed_at: failed.then(Instant::now),
            });
        };
        let shared = timeout(DATABASE_PATIENCE, self.read_shared::<T>()).await.ok().flatten();
        let copies = [place.borrow().document.clone(), shared].into_iter().flatten();
        let latest = copies.max_by_key(|document| document.fetched_at);
        if latest.as_ref().is_some_and(|document| document.fetched_at >= self.not_before) {
            return finish(latest, false);
        }
        let fetched_at = self.clock.now();
        let renewed = fetch.await.and_then(|value| match &latest {
            Some(earlier) => value.following(&earlier.value),
            None => Ok(value),
        });
        match renewed {
            Ok(value) => {
                let document = Arc::new(Document { value, fetched_at });
                finish(Some(document.clone()), false);
                self.write_shared(&document).await;
            }
            Err(error) => {
                tracing::warn!(key = self.key, error = format!("{error:#}"), "a fetch failed");
                finish(latest, true);
            }
        }
    }

    async fn read_shared<T: DeserializeOwned>(&self) -> Option<Arc<Document<T>>> {
        let (cache, _turn) = (self.shared.as_ref()?, DATABASE_TURNS.acquire().await);
        let document: Document<T> = cache.read(&self.key, 0).await.ok()??;
        // One from the future was left by a run with a later START_TIME.
        (document.fetched_at <= self.clock.now() + RETRY_AFTER).then(|| Arc::new(document))
    }

    /// Failing costs only another instance's call to the provider.
    async fn write_shared<T: Serialize>(&self, document: &Document<T>) {
        let Some(cache) = &self.shared else { return };
        if let Ok(_turn) = timeout(RETRY_AFTER, DATABASE_TURNS.acquire()).await {
            drop(cache.write(&self.key, Timestamp::now().as_millisecond(), document, None).await);
        }
    }
}
