//! The watchlist for scripts: the whole ordered list at once.

use std::collections::HashSet;

use accounts::SignedIn;
use actix_web::{get, put, web};
use base::{ApiError, ApiResult, Services, Valid, ensure};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    conflict::Write,
    errors::SyncErrorCode,
    limits::WATCHLIST_SYMBOLS,
    record::{
        Instant, Json, UserDocument, UserRecord, symbol,
        watchlist::{Member, ORDER_KEY, Order, PREFIX, symbol_of},
    },
    storage::Storage,
    writer::Writer,
};

#[derive(Serialize, ToSchema)]
pub struct WatchlistItem {
    id: Uuid,
    user_id: Uuid,
    symbol: String,
    position: usize,
    added_at: Instant,
    updated_at: Instant,
}

#[derive(Serialize, ToSchema)]
pub struct Watchlist {
    rev: i64,
    items: Vec<WatchlistItem>,
}

impl Watchlist {
    /// The items that the order names come first; later additions follow, oldest first.
    async fn read(storage: &mut Storage<'_>) -> ApiResult<Self> {
        let (rev, documents) = storage.watchlist().await?;
        let stored_order = documents.iter().find(|document| document.key == ORDER_KEY);
        let order = stored_order.map(|document| document.value.parse::<Order>()).transpose();
        let Order { ids } = order.map_err(ApiError::internal)?.unwrap_or_default();

        let mut items = Vec::new();
        for document in &documents {
            let Some(symbol) = symbol_of(&document.key) else { continue };
            let Member { id, added_at } = document.value.parse().map_err(ApiError::internal)?;
            items.push(WatchlistItem {
                id,
                user_id: storage.user_id,
                symbol: symbol.to_owned(),
                position: ids.iter().position(|listed| *listed == id).unwrap_or(ids.len()),
                added_at,
                updated_at: document.updated_at.max(stored_order.unwrap_or(document).updated_at),
            });
        }
        items.sort_by_key(|item| (item.position, item.added_at, item.symbol.clone()));
        items.iter_mut().enumerate().for_each(|(position, item)| item.position = position);
        Ok(Self { rev, items })
    }

    /// The documents that turn this list into `symbols`; removals first, as they make room.
    fn changes_to(&self, symbols: &[String]) -> serde_json::Result<Vec<UserRecord>> {
        let now = Instant::now();
        let document = |key: String, value: Option<Json>| {
            let (deleted, value) = (value.is_none(), value.unwrap_or_default());
            UserRecord::Document(UserDocument { key, value, updated_at: now, deleted })
        };
        let removed = self.items.iter().filter(|item| !symbols.contains(&item.symbol));
        let mut changes: Vec<_> =
            removed.map(|item| document(format!("{PREFIX}{}", item.symbol), None)).collect();

        let mut order = Order::default();
        for symbol in symbols {
            let kept = self.items.iter().find(|item| item.symbol == *symbol);
            let id = kept.map_or_else(Uuid::new_v4, |item| item.id);
            if kept.is_none() {
                let member = Json::of(&Member { id, added_at: now })?;
                changes.push(document(format!("{PREFIX}{symbol}"), Some(member)));
            }
            order.ids.push(id);
        }
        changes.push(document(ORDER_KEY.to_owned(), Some(Json::of(&order)?)));
        Ok(changes)
    }
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct NewWatchlist {
    /// The `rev` of the list that this one was made from.
    #[garde(skip)]
    base_rev: i64,
    #[garde(length(max = WATCHLIST_SYMBOLS), custom(distinct), inner(custom(symbol)))]
    symbols: Vec<String>,
}

fn distinct(symbols: &[String], (): &()) -> garde::Result {
    ensure(symbols.iter().collect::<HashSet<_>>().len() == symbols.len(), "holds a symbol twice")
}

/// The watchlist, in order.
#[utoipa::path(tag = "watchlist", security(("bearer" = [])), responses((status = OK, body = Watchlist)))]
#[get("/watchlist")]
pub async fn get_watchlist(
    user: SignedIn,
    services: web::Data<Services>,
) -> ApiResult<web::Json<Watchlist>> {
    let read = services.database.run(async |connection| {
        Watchlist::read(&mut Storage { connection, user_id: user.user_id }).await
    });
    read.await.map(web::Json)
}

/// Replaces the watchlist. If `base_rev` is stale, gives 409 with the current `rev` and `items`.
#[utoipa::path(tag = "watchlist", request_body = NewWatchlist, security(("bearer" = [])), responses((status = OK, body = Watchlist)))]
#[put("/watchlist")]
pub async fn put_watchlist(
    user: SignedIn,
    services: web::Data<Services>,
    Valid(wanted): Valid<NewWatchlist>,
) -> ApiResult<web::Json<Watchlist>> {
    let replaced = services.database.transaction(async |connection| {
        let mut writer = Writer::lock(connection, user.user_id).await?;
        let current = Watchlist::read(&mut writer.storage).await?;
        if current.rev != wanted.base_rev {
            return Err(ApiError::from(SyncErrorCode::StaleWatchlist).with(current));
        }
        if current.items.iter().map(|item| &item.symbol).eq(&wanted.symbols) {
            return Ok(current);
        }

        let records = current.changes_to(&wanted.symbols).map_err(ApiError::internal)?;
        let stored = writer.storage.find(records.iter().map(UserRecord::key)).await?;
        let writes = records.into_iter().map(|record| {
            let earlier = stored.iter().filter(|stored| stored.record.key() == record.key());
            let based_on = earlier.map(|stored| stored.version()).collect();
            Write { operation_id: Uuid::new_v4(), based_on, record }
        });
        for outcome in writer.apply(writes.collect()).await? {
            outcome.into_record()?;
        }
        Watchlist::read(&mut writer.storage).await
    });
    replaced.await.map(web::Json)
}
