use accounts::SignedIn;
use actix_web::{post, web};
use base::{ApiResult, Services, Valid};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    conflict::Write,
    errors::SyncErrorCode,
    limits::{BASES_PER_CHANGE, CHANGES_PER_PUSH, PUSH_BYTES},
    record::{Json, Today, UserRecord},
    writer::{ChangeOutcome, Writer},
};

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct Change {
    /// Made by the device. A repeat changes nothing.
    operation_id: Uuid,
    /// The version that was edited, and the device's own unanswered operations on it.
    #[garde(length(max = BASES_PER_CHANGE))]
    based_on: Vec<Uuid>,
    // Read later, so that one bad record cannot hold up the others.
    #[schema(value_type = UserRecord)]
    record: Json,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct Push {
    /// The `checkpoint` of the previous answer. 409 if the database has since been restored.
    checkpoint: Option<Uuid>,
    #[garde(length(max = CHANGES_PER_PUSH), dive)]
    changes: Vec<Change>,
}

#[derive(Serialize, ToSchema)]
pub struct Pushed {
    /// One for each change, in order.
    outcomes: Vec<ChangeOutcome>,
    #[schema(required)]
    checkpoint: Option<Uuid>,
    /// A device whose cursor stands here has missed nothing, and may move it to `revision`.
    previous_revision: i64,
    revision: i64,
}

/// Applies a batch of changes in one transaction.
#[utoipa::path(tag = "sync", request_body = Push, security(("bearer" = [])), responses((status = OK, body = Pushed)))]
#[post("/sync")]
pub async fn push_changes(
    user: SignedIn,
    services: web::Data<Services>,
    Valid(push): Valid<Push, PUSH_BYTES>,
) -> ApiResult<web::Json<Pushed>> {
    let today = Today::of(&services);
    let (mut writes, mut faults) = (Vec::new(), Vec::new());
    for (index, Change { operation_id, based_on, record }) in push.changes.into_iter().enumerate() {
        match UserRecord::parse(&record, &today) {
            Ok(record) => writes.push(Write { operation_id, based_on, record }),
            Err(message) => faults.push((index, message)),
        }
    }

    let pushed = services.database.transaction(async |connection| {
        let mut writer = Writer::lock(connection, user.user_id).await?;
        let before = writer.checkpoint;
        before.must_follow(writer.storage.connection, user.user_id, push.checkpoint).await?;
        let mut outcomes = writer.apply(writes).await?;
        for (index, message) in faults {
            let code = SyncErrorCode::InvalidRecord;
            outcomes.insert(index, ChangeOutcome::Refused { code, message });
        }
        Ok(Pushed {
            outcomes,
            checkpoint: writer.checkpoint.id(),
            previous_revision: before.revision,
            revision: writer.checkpoint.revision,
        })
    });
    pushed.await.map(web::Json)
}
