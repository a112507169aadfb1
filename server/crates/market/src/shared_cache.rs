//! The table through which instances pass each other what they fetched.

use std::time::Duration;

use base::{Database, notify};
use diesel::{prelude::*, query_dsl::methods, upsert::excluded};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use market_data::Provider;
use serde::{Serialize, de::DeserializeOwned};

use crate::schema::market_cache;

const KEPT_FOR: Duration = Duration::from_hours(7 * 24);

#[derive(Clone)]
pub struct SharedCache {
    database: Database,
    provider: Provider,
}

impl SharedCache {
    pub fn new(database: Database, provider: Provider) -> Self {
        Self { database, provider }
    }

    /// The value under `key`, if its revision is later than `after`.
    pub async fn read<T: DeserializeOwned>(
        &self,
        key: &str,
        after: i64,
    ) -> anyhow::Result<Option<T>> {
        let row = market_cache::table.find((self.provider.as_str(), key));
        let query = row.filter(market_cache::revision.gt(after)).select(market_cache::body);
        let body: Option<String> = self
            .database
            .run(async |connection| Ok(query.first(connection).await.optional()?))
            .await?;
        Ok(body.as_deref().map(serde_json::from_str).transpose()?)
    }

    /// Never replaces a later revision. `topic` is told once the value can be read.
    pub async fn write(
        &self,
        key: &str,
        revision: i64,
        value: &impl Serialize,
        topic: Option<&str>,
    ) -> anyhow::Result<()> {
        use market_cache::dsl;
        let row = (
            dsl::provider.eq(self.provider.as_str()),
            dsl::key.eq(key),
            dsl::revision.eq(revision),
            dsl::body.eq(serde_json::to_string(value)?),
        );
        let upsert = (diesel::insert_into(dsl::market_cache).values(row))
            .on_conflict((dsl::provider, dsl::key))
            .do_update()
            .set((dsl::revision.eq(excluded(dsl::revision)), dsl::body.eq(excluded(dsl::body))));
        let upsert = methods::FilterDsl::filter(upsert, dsl::revision.lt(excluded(dsl::revision)));
        let written = self.database.run(async |connection| {
            upsert.execute(connection).await?;
            if let Some(topic) = topic {
                notify(connection, topic, "").await?;
            }
            Ok(())
        });
        Ok(written.await?)
    }

    pub async fn forget_unused(&self) -> anyhow::Result<()> {
        let oldest = (Timestamp::now() - KEPT_FOR).as_millisecond();
        let unused = market_cache::table.filter(market_cache::revision.lt(oldest));
        let deletion = diesel::delete(unused);
        self.database.run(async |connection| Ok(deletion.execute(connection).await?)).await?;
        Ok(())
    }
}
