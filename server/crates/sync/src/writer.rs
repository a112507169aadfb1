//! The one way in which a user's records change, whichever route asks.

use std::collections::HashMap;

use accounts::schema::profiles;
use base::{ApiResult, CommonErrorCode, Connection};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    checkpoint::Checkpoint,
    conflict::{Verdict, Write},
    errors::SyncErrorCode,
    limits::DOCUMENT_BYTES_PER_USER,
    record::{Instant, Key, UserRecord},
    storage::{Storage, Stored},
};

#[derive(Serialize, ToSchema)]
pub struct VersionedRecord {
    /// The id of the operation that wrote this version.
    version: Uuid,
    pub record: UserRecord,
}

impl From<Stored> for VersionedRecord {
    fn from(stored: Stored) -> Self {
        Self { version: stored.version(), record: stored.record }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "lowercase")]
pub enum ChangeOutcome {
    /// Stored, now or earlier. `replaced` is another device's version that lost a conflict to it.
    Saved {
        current: VersionedRecord,
        #[schema(required)]
        replaced: Option<UserRecord>,
    },
    /// Lost a conflict to `current`.
    Superseded { current: VersionedRecord },
    /// Sending it again will not help.
    Refused { code: SyncErrorCode, message: String },
}

impl ChangeOutcome {
    /// The record as it now stands, for routes that write one.
    pub fn into_record(self) -> ApiResult<UserRecord> {
        match self {
            Self::Saved { current, .. } | Self::Superseded { current } => Ok(current.record),
            Self::Refused { code, .. } => Err(code.into()),
        }
    }
}

/// Holds the user's lock until the surrounding transaction ends.
pub struct Writer<'a> {
    pub storage: Storage<'a>,
    pub checkpoint: Checkpoint,
}

impl<'a> Writer<'a> {
    pub async fn lock(connection: &'a mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let profile = profiles::table.find(user_id).select(profiles::id).for_no_key_update();
        let locked = profile.get_result::<Uuid>(connection).await.optional()?;
        locked.ok_or(CommonErrorCode::Unauthorized)?;
        let checkpoint = Checkpoint::latest(connection, user_id).await?;
        Ok(Self { storage: Storage { connection, user_id }, checkpoint })
    }

    /// Applies the writes in order and gives an outcome for each.
    pub async fn apply(&mut self, writes: Vec<Write>) -> ApiResult<Vec<ChangeOutcome>> {
        let found = self.storage.find(writes.iter().map(|write| write.record.key())).await?;
        let mut held: HashMap<_, _> =
            found.into_iter().map(|stored| (stored.record.key(), stored)).collect();
        let (before, now) = (self.checkpoint.revision, Instant::now());
        let (mut outcomes, mut echoed_bytes) = (Vec::new(), 0);
        for write in writes {
            // An outcome repeats the stored record. Only naming one many times can pass the limit.
            if let Some(Stored { record: UserRecord::Document(document), .. }) =
                held.get(&write.record.key())
            {
                echoed_bytes += document.stored_bytes();
            }
            if echoed_bytes > DOCUMENT_BYTES_PER_USER {
                return Err(CommonErrorCode::TooLarge.into());
            }
            outcomes.push(self.decide(&mut held, write, now));
        }

        if self.checkpoint.revision > before {
            self.storage.put(held.values().filter(|stored| stored.revision > before)).await?;
            self.checkpoint.record(self.storage.connection, self.storage.user_id).await?;
        }
        Ok(outcomes)
    }

    fn decide(
        &mut self,
        held: &mut HashMap<Key, Stored>,
        write: Write,
        now: Instant,
    ) -> ChangeOutcome {
        let key = write.record.key();
        let earlier = held.get(&key);
        let mut replaced = None;
        if let Some(stored) = earlier {
            let current = || stored.clone().into();
            match write.against(stored, now) {
                Verdict::Repeat => return ChangeOutcome::Saved { current: current(), replaced },
                Verdict::LosesConflict => return ChangeOutcome::Superseded { current: current() },
                Verdict::WinsConflict => replaced = Some(stored.record.clone()),
                Verdict::Follows => {}
            }
        }
        let old = earlier.map(|stored| &stored.record);
        if let Err(code) = self.checkpoint.admit(old, &write.record) {
            return ChangeOutcome::Refused {
                code,
                message: base::ApiError::from(code).to_string(),
            };
        }
        let stored = write.into_stored(earlier, self.checkpoint.revision, now);
        held.insert(key, stored.clone());
        ChangeOutcome::Saved { current: stored.into(), replaced }
    }
}
