//! Reads what changed after a cursor, for `/sync` and `/lots` alike.

use base::{ApiResult, Connection};
use garde::Validate;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::{
    checkpoint::Checkpoint,
    errors::SyncErrorCode,
    limits::RECORDS_PER_PAGE,
    storage::{Storage, Stored},
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The `cursor` of the previous answer.
    #[garde(range(min = 0))]
    since: Option<i64>,
    /// The `checkpoint` of the previous answer. 409 if the database has since been restored.
    #[garde(skip)]
    checkpoint: Option<Uuid>,
}

#[derive(PartialEq)]
pub enum Scope {
    Entries,
    Everything,
}

pub struct Page {
    pub rows: Vec<Stored>,
    pub cursor: i64,
    pub latest: Checkpoint,
}

impl PageQuery {
    /// Needs no lock or snapshot: a row rewritten meanwhile moves past `latest`, into a later page.
    pub async fn read(
        &self,
        connection: &mut Connection,
        user_id: Uuid,
        scope: Scope,
    ) -> ApiResult<Page> {
        let since = self.since.unwrap_or(0);
        let latest = Checkpoint::latest(connection, user_id).await?;
        latest.must_follow(connection, user_id, self.checkpoint).await?;
        if since > latest.revision {
            return Err(SyncErrorCode::HistoryChanged.into());
        }

        let mut rows = Vec::new();
        if since < latest.revision {
            let (mut storage, unseen) =
                (Storage { connection, user_id }, since + 1..=latest.revision);
            rows = storage.entries_in(&unseen, RECORDS_PER_PAGE).await?;
            if scope == Scope::Everything {
                let end =
                    rows.get(RECORDS_PER_PAGE - 1).map_or(latest.revision, |row| row.revision);
                rows.extend(storage.documents_in(&(since + 1..=end), RECORDS_PER_PAGE).await?);
                rows.sort_by_key(|row| row.revision);
                rows.truncate(RECORDS_PER_PAGE);
            }
        }
        let cursor = rows.get(RECORDS_PER_PAGE - 1).map_or(latest.revision, |last| last.revision);
        Ok(Page { rows, cursor, latest })
    }
}
