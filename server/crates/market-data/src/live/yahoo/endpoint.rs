//! One of Yahoo's endpoints, with its own request budget and back-off.

use std::{num::NonZeroU32, time::Duration};

use anyhow::{Context, bail};
use base::{read_body, send};
use bytes::Bytes;
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use reqwest::{RequestBuilder, StatusCode};

use crate::live::{backoff::Backoff, fetch::LARGEST_ANSWER};

pub struct Endpoint {
    budget: DefaultDirectRateLimiter,
    /// How long a request may wait for the budget.
    patience: Duration,
    backoff: Backoff,
}

impl Endpoint {
    pub fn new(per_minute: NonZeroU32, patience: Duration, first_pause: Duration) -> Self {
        // Half a minute's requests may go at once.
        let burst = per_minute.div_ceil(NonZeroU32::MIN.saturating_add(1));
        let budget = RateLimiter::direct(Quota::per_minute(per_minute).allow_burst(burst));
        Self { budget, patience, backoff: Backoff::new(first_pause) }
    }

    /// Being throttled or finding the service down is an error; other statuses are the caller's.
    pub async fn call(&self, request: RequestBuilder) -> anyhow::Result<(StatusCode, Bytes)> {
        self.backoff.check()?;
        let turn = tokio::time::timeout(self.patience, self.budget.until_ready());
        turn.await.ok().context("the request budget is spent")?;
        self.backoff.check()?;
        let response = send(request).await?;
        let status = response.status();
        if matches!(status, StatusCode::TOO_MANY_REQUESTS | StatusCode::SERVICE_UNAVAILABLE) {
            self.backoff.refused();
            bail!("Yahoo answered {status}");
        }
        self.backoff.served();
        Ok((status, read_body(response, LARGEST_ANSWER).await?))
    }
}
