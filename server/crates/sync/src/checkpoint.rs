//! Where a user's data stands, and whether a device remembers a past that the server has lost.

use base::{ApiResult, Connection};
use diesel::{dsl::exists, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::{
    errors::SyncErrorCode,
    limits::{DOCUMENT_BYTES_PER_USER, ENTRIES_PER_USER, WATCHLIST_SYMBOLS},
    record::{UserRecord, watchlist},
    schema::checkpoints,
};

/// A device that has missed more than these offers its records again, which is harmless.
const KEPT_CHECKPOINTS: i64 = 2_000;

#[derive(Debug, Clone, Copy, Default, Queryable, Selectable, Insertable)]
pub struct Checkpoint {
    number: i64,
    pub revision: i64,
    /// Nil before the user's first write.
    id: Uuid,
    entries: i64,
    symbols: i64,
    document_bytes: i64,
}

impl Checkpoint {
    pub async fn latest(connection: &mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let newest = checkpoints::table
            .filter(checkpoints::user_id.eq(user_id))
            .order(checkpoints::number.desc())
            .select(Self::as_select());
        Ok(newest.first(connection).await.optional()?.unwrap_or_default())
    }

    pub fn id(&self) -> Option<Uuid> {
        Some(self.id).filter(|id| !id.is_nil())
    }

    /// Refuses a device whose last checkpoint is neither this one nor one before it.
    pub async fn must_follow(
        &self,
        connection: &mut Connection,
        user_id: Uuid,
        seen: Option<Uuid>,
    ) -> ApiResult<()> {
        let Some(seen) = seen.filter(|seen| *seen != self.id) else { return Ok(()) };
        let own = checkpoints::table.filter(checkpoints::user_id.eq(user_id));
        let is_known = diesel::select(exists(own.filter(checkpoints::id.eq(seen))));
        if is_known.get_result(connection).await? {
            Ok(())
        } else {
            Err(SyncErrorCode::HistoryChanged.into())
        }
    }

    /// Counts a write of `new` over `old`, unless it would take the user past a limit.
    pub fn admit(
        &mut self,
        old: Option<&UserRecord>,
        new: &UserRecord,
    ) -> Result<(), SyncErrorCode> {
        let mut next = Self { revision: self.revision + 1, ..*self };
        old.into_iter().for_each(|old| next.count(old, -1));
        next.count(new, 1);
        let outgrows = |now: i64, before: i64, limit: usize| now > before.max(limit as i64);
        if outgrows(next.entries, self.entries, ENTRIES_PER_USER) {
            Err(SyncErrorCode::LedgerFull)
        } else if outgrows(next.symbols, self.symbols, WATCHLIST_SYMBOLS) {
            Err(SyncErrorCode::WatchlistFull)
        } else if outgrows(next.document_bytes, self.document_bytes, DOCUMENT_BYTES_PER_USER) {
            Err(SyncErrorCode::DocumentsFull)
        } else {
            *self = next;
            Ok(())
        }
    }

    fn count(&mut self, record: &UserRecord, sign: i64) {
        match record {
            UserRecord::Entry(_) => self.entries += sign,
            UserRecord::Document(document) => {
                self.document_bytes += sign * document.stored_bytes() as i64;
                if !document.deleted && watchlist::symbol_of(&document.key).is_some() {
                    self.symbols += sign;
                }
            }
        }
    }

    /// Stores this state as the next checkpoint.
    pub async fn record(&mut self, connection: &mut Connection, user_id: Uuid) -> ApiResult<()> {
        self.number += 1;
        self.id = Uuid::new_v4();
        let row = (checkpoints::user_id.eq(user_id), &*self);
        diesel::insert_into(checkpoints::table).values(row).execute(connection).await?;
        let expired = checkpoints::table
            .filter(checkpoints::user_id.eq(user_id))
            .filter(checkpoints::number.le(self.number - KEPT_CHECKPOINTS));
        diesel::delete(expired).execute(connection).await?;
        Ok(())
    }
}
