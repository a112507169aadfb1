//! Postgres, with one deadline around each piece of work.

mod connector;
mod notifications;

use std::time::Duration;

use diesel_async::{
    AnsiTransactionManager, AsyncPgConnection, TransactionManager,
    pooled_connection::{
        AsyncDieselConnectionManager, ManagerConfig, RecyclingMethod,
        deadpool::{Object, Pool},
    },
};

pub use self::notifications::{Signal, Subscription, notify};
use self::{connector::Connector, notifications::Listener};
use crate::{ApiError, ApiResult, Settings};

/// Covers the wait for a connection and every statement on it.
const DEADLINE: Duration = Duration::from_secs(5);

pub type Connection = AsyncPgConnection;

#[derive(Clone)]
pub struct Database {
    pool: Pool<Connection>,
    connector: Connector,
    listener: Listener,
}

impl Database {
    pub(crate) fn new(settings: &Settings) -> anyhow::Result<Self> {
        let connector = Connector::new(settings)?;
        let mut config = ManagerConfig::default();
        config.recycling_method = RecyclingMethod::Fast;
        let pooled = connector.clone();
        config.custom_setup = Box::new(move |_| Box::pin(pooled.clone().connect_for_pool()));
        let manager = AsyncDieselConnectionManager::new_with_config("", config);
        let pool = Pool::builder(manager).max_size(settings.database_pool_size.get()).build()?;
        Ok(Self { pool, connector, listener: Listener::default() })
    }

    /// Runs `work` outside a transaction. Past the deadline it gives 503.
    pub async fn run<T>(
        &self,
        work: impl AsyncFnOnce(&mut Connection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        let attempt = async {
            let connection = self.pool.get().await.map_err(ApiError::unavailable)?;
            let mut in_use = DiscardedUnlessReturned(None);
            let result = work(in_use.0.insert(connection)).await;
            drop(in_use.0.take());
            result
        };
        let timed = tokio::time::timeout(DEADLINE, attempt).await;
        timed.map_err(|_| ApiError::unavailable("the database missed its deadline"))?
    }

    /// Runs `work` in a transaction that commits on `Ok`. A 503 may still have committed.
    pub async fn transaction<T>(
        &self,
        work: impl AsyncFnOnce(&mut Connection) -> ApiResult<T>,
    ) -> ApiResult<T> {
        self.run(async |connection| {
            AnsiTransactionManager::begin_transaction(connection).await?;
            let result = work(connection).await;
            match result {
                Ok(_) => AnsiTransactionManager::commit_transaction(connection).await?,
                Err(_) => AnsiTransactionManager::rollback_transaction(connection).await?,
            }
            result
        })
        .await
    }

    /// A connection outside the pool, with no deadline, for migrations.
    pub async fn dedicated_client(&self) -> Result<tokio_postgres::Client, tokio_postgres::Error> {
        let (client, connection) = self.connector.connect().await?;
        tokio::spawn(connection);
        Ok(client)
    }

    /// Receives what any instance sends to `topic` with [`notify`] from now on.
    pub fn subscribe(&self, topic: &'static str) -> Subscription {
        self.listener.subscribe(topic)
    }

    /// Feeds every subscription, reconnecting for ever.
    pub async fn listen(self) {
        self.listener.run(&self.connector).await;
    }

    /// Open connections, and requests waiting for one.
    pub fn load(&self) -> (usize, usize) {
        let status = self.pool.status();
        (status.size, status.waiting)
    }
}

/// Work that was cut short may have left a transaction open, so its connection is closed.
struct DiscardedUnlessReturned(Option<Object<Connection>>);

impl Drop for DiscardedUnlessReturned {
    fn drop(&mut self) {
        drop(self.0.take().map(Object::take));
    }
}
