//! Keeps the catalogue in step with the provider's daily listings.

use std::{sync::Arc, time::Duration};

use arc_swap::ArcSwap;
use base::Services;
use futures_util::future::join_all;
use jiff::Timestamp;
use market_data::{Catalogue, ListingFile};

use crate::documents::{Documents, Listings};

/// The files are fetched once a day; this is how soon a new or failed one is noticed.
const CHECK: Duration = Duration::from_mins(5);

/// Starts from the listings that the database has. With the bundled symbols alone, a restarted
/// instance would answer as if users' other holdings had neither a price nor a split.
pub async fn start(
    services: &Services,
    documents: Arc<Documents>,
) -> anyhow::Result<Arc<ArcSwap<Catalogue>>> {
    let files = join_all(ListingFile::ALL.map(|file| documents.shared_listings(file))).await;
    let mut built_from = versions(&files);
    let catalogue = Arc::new(ArcSwap::new(build(files).await?));

    let refreshed = catalogue.clone();
    services.repeat("refresh the catalogue", CHECK, async move || {
        let files = join_all(ListingFile::ALL.map(|file| documents.listings(file))).await;
        let latest = versions(&files);
        let has_lost_a_file =
            latest.iter().zip(&built_from).any(|(new, old)| new.is_none() && old.is_some());
        if latest != built_from && !has_lost_a_file {
            refreshed.store(build(files).await?);
            built_from = latest;
        }
        Ok(())
    });
    Ok(catalogue)
}

fn versions(files: &[Option<Listings>]) -> Vec<Option<Timestamp>> {
    files.iter().map(|file| Some(file.as_ref()?.fetched_at)).collect()
}

async fn build(files: Vec<Option<Listings>>) -> anyhow::Result<Arc<Catalogue>> {
    let listings = files.into_iter().flatten().flat_map(|file| file.value.clone());
    Ok(Arc::new(tokio::task::spawn_blocking(|| Catalogue::new(listings)).await?))
}
