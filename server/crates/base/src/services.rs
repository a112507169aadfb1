use std::{sync::Arc, time::Duration};

use ipnet::IpNet;
use tokio_util::{sync::CancellationToken, task::TaskTracker};

use crate::{Database, MarketClock, Mode, Settings, Upstream};

/// What the features of one instance share. Handlers take it as `web::Data<Services>`.
#[derive(Clone)]
pub struct Services {
    pub mode: Mode,
    pub database: Database,
    pub upstream: Upstream,
    pub clock: MarketClock,
    /// Cancelled when the instance begins to stop.
    pub shutdown: CancellationToken,
    /// Work that has to end before the process does.
    pub farewells: TaskTracker,
    pub(crate) trusted_proxies: Arc<[IpNet]>,
}

impl Services {
    pub fn new(settings: &Settings) -> anyhow::Result<Self> {
        Ok(Self {
            mode: settings.mode,
            database: Database::new(settings)?,
            upstream: Upstream::new(settings.upstream_url.clone())?,
            clock: settings.start_time.map(MarketClock::starting_at).unwrap_or_default(),
            shutdown: CancellationToken::new(),
            farewells: TaskTracker::new(),
            trusted_proxies: settings.trusted_proxies.as_slice().into(),
        })
    }

    /// Runs `job` on the calling thread until it ends or the instance stops.
    pub fn spawn(&self, job: impl Future<Output = ()> + 'static) {
        actix_web::rt::spawn(self.shutdown.clone().run_until_cancelled_owned(job));
    }

    /// Runs `job` now, and again `pause` after each run. A failure is logged and retried then.
    pub fn repeat(
        &self,
        name: &'static str,
        pause: Duration,
        mut job: impl AsyncFnMut() -> anyhow::Result<()> + 'static,
    ) {
        self.spawn(async move {
            loop {
                if let Err(error) = job().await {
                    tracing::warn!(job = name, error = format!("{error:#}"), "job failed");
                }
                tokio::time::sleep(pause).await;
            }
        });
    }
}
