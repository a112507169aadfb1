//! The slow chores: the daily catalogue, the cache's old rows and the calendar's end.

use std::{sync::Arc, time::Duration};

use anyhow::ensure;
use base::Services;
use futures_util::future::join_all;
use market_data::{Calendar, Catalogue, ListingFile, new_york_date};

use crate::{Market, shared_cache::SharedCache};

/// The files are fetched once a day; this is how soon a new or failed one is noticed.
const CATALOGUE_CHECK: Duration = Duration::from_secs(5 * 60);
const HOUSEKEEPING: Duration = Duration::from_secs(6 * 3600);

pub fn start(services: &Services, market: Market, cache: SharedCache) {
    let mut built_from = Vec::new();
    services.repeat("refresh the catalogue", CATALOGUE_CHECK, async move || {
        let files = join_all(ListingFile::ALL.map(|file| market.documents.listings(file))).await;
        let files: Vec<_> = files.into_iter().flatten().map(|served| served.document).collect();
        let versions: Vec<_> = files.iter().map(|file| file.fetched_at).collect();
        if versions != built_from {
            let build = move || Catalogue::new(files.iter().flat_map(|file| file.value.clone()));
            market.catalogue.store(Arc::new(tokio::task::spawn_blocking(build).await?));
            built_from = versions;
        }
        Ok(())
    });

    let clock = services.clock;
    services.repeat("market housekeeping", HOUSEKEEPING, async move || {
        cache.forget_unused().await?;
        let last_year = Calendar::last_year();
        ensure!(
            new_york_date(clock.now()).year() < last_year,
            "the market calendar ends with {last_year}: install a newer release"
        );
        Ok(())
    });
}
