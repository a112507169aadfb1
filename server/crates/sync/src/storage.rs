//! Reads and writes one user's rows of `entries` and `documents`.

use std::ops::RangeInclusive;

use base::{ApiResult, Connection};
use diesel::{dsl::max, prelude::*};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use crate::{
    record::{Entry, Key, UserDocument, UserRecord, watchlist},
    schema::{documents, entries},
};

#[derive(Clone)]
pub struct Stored {
    pub revision: i64,
    /// Newest first, and never empty.
    pub operations: Vec<Uuid>,
    pub record: UserRecord,
}

impl Stored {
    pub fn version(&self) -> Uuid {
        self.operations.first().copied().unwrap_or_default()
    }

    fn entry((revision, operations, entry): (i64, Vec<Uuid>, Entry)) -> Self {
        Self { revision, operations, record: UserRecord::Entry(Box::new(entry)) }
    }

    fn document((revision, operations, document): (i64, Vec<Uuid>, UserDocument)) -> Self {
        Self { revision, operations, record: UserRecord::Document(document) }
    }
}

pub struct Storage<'a> {
    pub connection: &'a mut Connection,
    pub user_id: Uuid,
}

macro_rules! rows_of {
    ($table:ident as $record:ty, $user_id:expr) => {
        $table::table.filter($table::user_id.eq($user_id)).select((
            $table::revision,
            $table::operations,
            <$record>::as_select(),
        ))
    };
}

impl Storage<'_> {
    pub async fn find(&mut self, keys: impl Iterator<Item = Key>) -> ApiResult<Vec<Stored>> {
        let (mut ids, mut names) = (Vec::new(), Vec::new());
        for key in keys {
            match key {
                Key::Entry(id) => ids.push(id),
                Key::Document(name) => names.push(name),
            }
        }
        let mut found = Vec::new();
        if !ids.is_empty() {
            let rows = rows_of!(entries as Entry, self.user_id).filter(entries::id.eq_any(ids));
            found.extend(rows.load(self.connection).await?.into_iter().map(Stored::entry));
        }
        if !names.is_empty() {
            let rows = rows_of!(documents as UserDocument, self.user_id);
            let rows = rows.filter(documents::key.eq_any(names));
            found.extend(rows.load(self.connection).await?.into_iter().map(Stored::document));
        }
        Ok(found)
    }

    pub async fn entries_in(
        &mut self,
        revisions: &RangeInclusive<i64>,
        limit: usize,
    ) -> ApiResult<Vec<Stored>> {
        let rows = rows_of!(entries as Entry, self.user_id)
            .filter(entries::revision.between(revisions.start(), revisions.end()))
            .order(entries::revision)
            .limit(limit as i64);
        Ok(rows.load(self.connection).await?.into_iter().map(Stored::entry).collect())
    }

    pub async fn documents_in(
        &mut self,
        revisions: &RangeInclusive<i64>,
        limit: usize,
    ) -> ApiResult<Vec<Stored>> {
        let rows = rows_of!(documents as UserDocument, self.user_id)
            .filter(documents::revision.between(revisions.start(), revisions.end()))
            .order(documents::revision)
            .limit(limit as i64);
        Ok(rows.load(self.connection).await?.into_iter().map(Stored::document).collect())
    }

    /// The revision of the watchlist's last change, and its documents that are not deleted.
    pub async fn watchlist(&mut self) -> ApiResult<(i64, Vec<UserDocument>)> {
        let own = documents::table
            .filter(documents::user_id.eq(self.user_id))
            .filter(documents::key.like(format!("{}%", watchlist::PREFIX)));
        // Read first: if a write slips in between, the revision is stale rather than the list.
        let revision: Option<i64> =
            own.clone().select(max(documents::revision)).get_result(self.connection).await?;
        let live = own.filter(documents::deleted.eq(false)).select(UserDocument::as_select());
        Ok((revision.unwrap_or(0), live.load(self.connection).await?))
    }

    /// Stores whole rows in place of any under the same keys.
    pub async fn put(&mut self, changed: impl Iterator<Item = &Stored>) -> ApiResult<()> {
        let (mut entry_rows, mut document_rows) = (Vec::new(), Vec::new());
        for stored in changed {
            match &stored.record {
                UserRecord::Entry(entry) => entry_rows.push((stored, entry.as_ref())),
                UserRecord::Document(document) => document_rows.push((stored, document)),
            }
        }

        macro_rules! replace {
            ($rows:ident in $table:ident by $key:ident) => {
                if !$rows.is_empty() {
                    let keys: Vec<_> = $rows.iter().map(|(_, record)| &record.$key).collect();
                    let own = $table::table.filter($table::user_id.eq(self.user_id));
                    let old = own.filter($table::$key.eq_any(keys));
                    diesel::delete(old).execute(self.connection).await?;
                    let rows = $rows.iter().map(|(stored, record)| {
                        (
                            $table::user_id.eq(self.user_id),
                            $table::revision.eq(stored.revision),
                            $table::operations.eq(&stored.operations),
                            *record,
                        )
                    });
                    let insert = diesel::insert_into($table::table).values(Vec::from_iter(rows));
                    insert.execute(self.connection).await?;
                }
            };
        }
        replace!(entry_rows in entries by id);
        replace!(document_rows in documents by key);
        Ok(())
    }
}
