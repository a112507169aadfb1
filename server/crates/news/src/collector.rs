//! Reads the feeds, on the one instance that holds the lease.

use std::{
    collections::HashMap,
    time::{Duration, Instant},
};

use base::{Lease, Services};
use futures_util::{StreamExt, stream::FuturesUnordered};
use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use market::Market;
use market_data::news::{Headline, Topic};

use crate::{Settings, mentions::Mentions, stories};

const MARKET_REFRESH: Duration = Duration::from_mins(5);
const SYMBOL_REFRESH: Duration = Duration::from_mins(15);
const AFTER_FAILURE: Duration = Duration::from_mins(2);

struct Collector {
    services: Services,
    market: Market,
    mentions: Mentions,
    feeds: Vec<Topic>,
    budget: DefaultDirectRateLimiter,
    due_at: HashMap<Topic, Instant>,
}

pub fn start(
    services: &Services,
    settings: &Settings,
    market: &Market,
    lease: Lease,
) -> anyhow::Result<()> {
    let mut collector = Collector {
        services: services.clone(),
        market: market.clone(),
        mentions: Mentions::new(&market.catalogue())?,
        feeds: settings.news_feeds.iter().cloned().map(Topic::Market).collect(),
        budget: RateLimiter::direct(Quota::per_minute(settings.news_calls_per_minute)),
        due_at: HashMap::new(),
    };
    services.repeat("collect news", Duration::from_secs(1), async move || {
        if lease.is_held() {
            collector.collect().await;
        }
        Ok(())
    });
    let (database, clock, provider) =
        (services.database.clone(), services.clock, market.provider().name());
    services.repeat("prune news", Duration::from_hours(1), async move || {
        Ok(database
            .run(async |connection| stories::prune(connection, provider, clock.now()).await)
            .await?)
    });
    Ok(())
}

impl Collector {
    /// Market-wide feeds first, then the symbols that have waited longest, within the budget.
    fn due_topics(&self) -> Vec<Topic> {
        let stocks = self.market.symbols_in_demand().into_iter();
        let mut symbols: Vec<_> = stocks.map(Topic::Symbol).collect();
        symbols.sort_by_key(|topic| self.due_at.get(topic).copied());
        (self.feeds.iter().cloned().chain(symbols))
            .filter(|topic| self.due_at.get(topic).is_none_or(|due| *due <= Instant::now()))
            .take_while(|_| self.budget.check().is_ok())
            .collect()
    }

    async fn collect(&mut self) {
        let provider = self.market.provider();
        let fetch = async |topic| (provider.news(&topic).await, topic);
        let mut fetches: FuturesUnordered<_> = self.due_topics().into_iter().map(fetch).collect();
        // Stored one feed at a time, so that a story in two feeds finds its first copy.
        while let Some((fetched, topic)) = fetches.next().await {
            let pause = match (self.store(fetched).await, &topic) {
                (Ok(()), Topic::Market(_)) => MARKET_REFRESH,
                (Ok(()), Topic::Symbol(_)) => SYMBOL_REFRESH,
                (Err(error), _) => {
                    tracing::warn!(%topic, %error, "a news feed failed");
                    AFTER_FAILURE
                }
            };
            self.due_at.insert(topic, Instant::now() + pause);
        }
    }

    async fn store(&self, fetched: anyhow::Result<Vec<Headline>>) -> anyhow::Result<()> {
        let (mut headlines, catalogue) = (fetched?, self.market.catalogue());
        for headline in &mut headlines {
            headline.tickers = self.mentions.tickers_of(headline, &catalogue);
        }
        let (provider, now) = (self.market.provider().name(), self.services.clock.now());
        let store =
            async |connection: &mut _| stories::store(connection, provider, headlines, now).await;
        Ok(self.services.database.transaction(store).await?)
    }
}
