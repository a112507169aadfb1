use accounts::SignedIn;
use actix_web::{
    get,
    web::{Data, Json},
};
use base::{ApiResult, Services, ValidQuery};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::paging::{Page, PageQuery, Scope};
use crate::{record::Instant, writer::VersionedRecord};

#[derive(Serialize, ToSchema)]
pub struct Pulled {
    /// In the order in which they were written, deleted ones included.
    records: Vec<VersionedRecord>,
    #[schema(required)]
    checkpoint: Option<Uuid>,
    /// More pages follow while this is below `revision`.
    cursor: i64,
    revision: i64,
    server_time: Instant,
}

/// A page of the records that changed after `since`.
#[utoipa::path(tag = "sync", params(PageQuery), security(("bearer" = [])), responses((status = OK, body = Pulled)))]
#[get("/sync")]
pub async fn pull_records(
    user: SignedIn,
    services: Data<Services>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Pulled>> {
    let read =
        async |connection: &mut _| query.read(connection, user.user_id, Scope::Everything).await;
    let Page { rows, cursor, latest } = services.database.run(read).await?;
    Ok(Json(Pulled {
        records: rows.into_iter().map(VersionedRecord::from).collect(),
        checkpoint: latest.id(),
        cursor,
        revision: latest.revision,
        server_time: Instant::now(),
    }))
}
