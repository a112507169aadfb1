//! Clears the shared cache's old rows, and warns of the calendar's end.

use std::time::Duration;

use anyhow::ensure;
use base::Services;
use market_data::{Calendar, new_york_date};

use crate::shared_cache::SharedCache;

const PAUSE: Duration = Duration::from_hours(6);

pub fn start(services: &Services, cache: SharedCache) {
    let clock = services.clock;
    services.repeat("tidy the market", PAUSE, async move || {
        cache.forget_unused().await?;
        let last_year = Calendar::last_year();
        ensure!(
            new_york_date(clock.now()).year() < last_year,
            "the market calendar ends with {last_year}: install a newer release"
        );
        Ok(())
    });
}
