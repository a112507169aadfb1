//! A provider's published signing keys, cached and followed through rotations.

use std::{
    collections::HashMap,
    time::{Duration, Instant},
};

use arc_swap::ArcSwap;
use base::{ApiError, ApiResult, Upstream, read_body, send};
use jsonwebtoken::{DecodingKey, jwk::JwkSet};
use reqwest::header::{CACHE_CONTROL, HeaderMap};
use tokio::sync::Mutex;

use crate::errors::AccountErrorCode;

const MAX_BYTES: usize = 64 * 1024;
/// Apple's answer states no lifetime.
const DEFAULT_LIFETIME: Duration = Duration::from_secs(60 * 60);
const MAX_LIFETIME: Duration = Duration::from_secs(24 * 60 * 60);
/// Made-up key ids cannot make us call the provider more often than this.
const REFETCH_COOLDOWN: Duration = Duration::from_secs(5);

struct Fetched {
    keys: HashMap<String, DecodingKey>,
    fresh_until: Instant,
}

struct Attempt {
    ended: Instant,
    succeeded: bool,
}

pub struct KeySet {
    upstream: Upstream,
    url: &'static str,
    fetched: ArcSwap<Fetched>,
    last_attempt: Mutex<Option<Attempt>>,
}

impl KeySet {
    pub fn new(upstream: Upstream, url: &'static str) -> Self {
        let fetched =
            ArcSwap::from_pointee(Fetched { keys: HashMap::new(), fresh_until: Instant::now() });
        Self { upstream, url, fetched, last_attempt: Mutex::default() }
    }

    pub async fn key(&self, id: &str) -> ApiResult<DecodingKey> {
        let cached = self.fetched.load_full();
        if let Some(key) = cached.keys.get(id).filter(|_| Instant::now() < cached.fresh_until) {
            return Ok(key.clone());
        }
        let refreshed = self.refresh().await;
        match self.fetched.load().keys.get(id) {
            // While the provider is down, its last keys keep people signing in.
            Some(key) => Ok(key.clone()),
            None if refreshed => Err(AccountErrorCode::IdentityRejected.into()),
            None => Err(ApiError::unavailable(format!("{} cannot be read", self.url))),
        }
    }

    /// Callers share one fetch. False if the latest one failed.
    async fn refresh(&self) -> bool {
        let mut last = self.last_attempt.lock().await;
        if let Some(attempt) =
            last.as_ref().filter(|attempt| attempt.ended.elapsed() < REFETCH_COOLDOWN)
        {
            return attempt.succeeded;
        }
        let outcome = self.fetch().await.map(|fetched| self.fetched.store(fetched.into()));
        let succeeded = outcome
            .inspect_err(|error| tracing::warn!(url = self.url, %error, "no signing keys"))
            .is_ok();
        *last = Some(Attempt { ended: Instant::now(), succeeded });
        succeeded
    }

    async fn fetch(&self) -> anyhow::Result<Fetched> {
        let response = send(self.upstream.get(self.url)).await?.error_for_status()?;
        let fresh_until = Instant::now() + lifetime(response.headers());
        let set: JwkSet = serde_json::from_slice(&read_body(response, MAX_BYTES).await?)?;
        let usable = set
            .keys
            .iter()
            .filter_map(|jwk| Some((jwk.common.key_id.clone()?, DecodingKey::from_jwk(jwk).ok()?)));
        Ok(Fetched { keys: usable.collect(), fresh_until })
    }
}

fn lifetime(headers: &HeaderMap) -> Duration {
    let directives =
        headers.get(CACHE_CONTROL).and_then(|value| value.to_str().ok()).unwrap_or_default();
    let max_age = directives
        .split(',')
        .find_map(|directive| directive.trim().strip_prefix("max-age=")?.parse().ok());
    max_age.map_or(DEFAULT_LIFETIME, Duration::from_secs).min(MAX_LIFETIME)
}
