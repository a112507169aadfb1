//! The ledger for scripts: one entry at a time, without operation ids.

use accounts::SignedIn;
use actix_web::{
    delete, get, patch, post,
    web::{Data, Json, Path},
};
use base::{ApiResult, CommonErrorCode, Services, Valid, ValidQuery};
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    lot_fields::LotFields,
    paging::{Page, PageQuery, Scope},
};
use crate::{
    conflict::Write,
    record::{Entry, Instant, Key, Today, UserRecord},
    writer::Writer,
};

#[derive(Serialize, ToSchema)]
pub struct PurchaseLot {
    user_id: Uuid,
    #[serde(flatten)]
    #[schema(value_type = Entry)]
    entry: UserRecord,
}

#[derive(Serialize, ToSchema)]
pub struct Lots {
    /// In the order in which they were last written, deleted ones included.
    items: Vec<PurchaseLot>,
    /// Pass it as `since` for the next page, or later for what has changed.
    cursor: i64,
    has_more: bool,
    #[schema(required)]
    checkpoint: Option<Uuid>,
}

/// A page of the entries that changed after `since`.
#[utoipa::path(tag = "lots", params(PageQuery), security(("bearer" = [])), responses((status = OK, body = Lots)))]
#[get("/lots")]
pub async fn list_lots(
    user: SignedIn,
    services: Data<Services>,
    ValidQuery(query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Lots>> {
    let read =
        async |connection: &mut _| query.read(connection, user.user_id, Scope::Entries).await;
    let Page { rows, cursor, latest } = services.database.run(read).await?;
    let lots =
        rows.into_iter().map(|stored| PurchaseLot { user_id: user.user_id, entry: stored.record });
    let items = lots.collect();
    Ok(Json(Lots { items, cursor, has_more: cursor < latest.revision, checkpoint: latest.id() }))
}

/// Stores a whole entry, of kind `buy` unless it says otherwise, and gives the one that stands.
///
/// A repeat changes nothing. Over an existing entry, the later `updated_at` wins.
#[utoipa::path(tag = "lots", request_body = LotFields, security(("bearer" = [])), responses((status = OK, body = PurchaseLot)))]
#[post("/lots")]
pub async fn create_lot(
    user: SignedIn,
    services: Data<Services>,
    Valid(fields): Valid<LotFields>,
) -> ApiResult<Json<PurchaseLot>> {
    let (id, today, now) = (fields.id()?, Today::of(&services), Instant::now());
    change_lot(&services, user, id, |stored| {
        let defaults = json!({
            "id": id,
            "kind": "buy",
            "sequence": stored.map_or(now.0.as_millisecond(), |entry| entry.sequence),
            "created_at": stored.map_or(now, |entry| entry.created_at),
            "updated_at": now,
            "deleted": false,
        });
        Ok(Intent::ByTime(fields.over(defaults, &today)?, fields.operation_id()))
    })
    .await
}

/// Changes the fields given, and gives the entry that stands.
///
/// With `updated_at`, the change applies only if that is later than the stored one; only such a
/// change brings a deleted entry back.
#[utoipa::path(tag = "lots", request_body = LotFields, security(("bearer" = [])), responses((status = OK, body = PurchaseLot)))]
#[patch("/lots/{id}")]
pub async fn update_lot(
    user: SignedIn,
    services: Data<Services>,
    id: Path<Uuid>,
    Valid(fields): Valid<LotFields>,
) -> ApiResult<Json<PurchaseLot>> {
    let today = Today::of(&services);
    change_lot(&services, user, *id, |stored| {
        let stored = stored.filter(|entry| fields.is_dated() || !entry.deleted);
        let mut base = json!(stored.ok_or(CommonErrorCode::NotFound)?);
        base["deleted"] = false.into();
        let entry = fields.over(base, &today)?;
        Ok(if fields.is_dated() {
            Intent::ByTime(entry, fields.operation_id())
        } else {
            Intent::Now(entry)
        })
    })
    .await
}

/// Marks an entry as deleted, and gives it.
#[utoipa::path(tag = "lots", security(("bearer" = [])), responses((status = OK, body = PurchaseLot)))]
#[delete("/lots/{id}")]
pub async fn delete_lot(
    user: SignedIn,
    services: Data<Services>,
    id: Path<Uuid>,
) -> ApiResult<Json<PurchaseLot>> {
    change_lot(&services, user, *id, |stored| {
        let mut entry = stored.ok_or(CommonErrorCode::NotFound)?.clone();
        entry.deleted = true;
        Ok(Intent::Now(entry))
    })
    .await
}

enum Intent {
    /// Competes with the stored entry by its own `updated_at`, under this operation id.
    ByTime(Entry, Uuid),
    /// Follows the stored entry, if it differs from it.
    Now(Entry),
}

async fn change_lot(
    services: &Services,
    user: SignedIn,
    id: Uuid,
    plan: impl FnOnce(Option<&Entry>) -> ApiResult<Intent>,
) -> ApiResult<Json<PurchaseLot>> {
    let changed = services.database.transaction(async |connection| {
        let mut writer = Writer::lock(connection, user.user_id).await?;
        let found = writer.storage.find([Key::Entry(id)].into_iter()).await?;
        let stored = found.iter().find_map(|stored| match &stored.record {
            UserRecord::Entry(entry) => Some(entry.as_ref()),
            UserRecord::Document(_) => None,
        });
        let (entry, operation_id, based_on) = match plan(stored)? {
            Intent::ByTime(entry, operation_id) => (entry, operation_id, Vec::new()),
            Intent::Now(entry) if stored == Some(&entry) => {
                return Ok(UserRecord::Entry(Box::new(entry)));
            }
            Intent::Now(mut entry) => {
                entry.updated_at = Instant::now();
                (entry, Uuid::new_v4(), found.iter().map(|stored| stored.version()).collect())
            }
        };
        let write = Write { operation_id, based_on, record: UserRecord::Entry(Box::new(entry)) };
        let outcome = writer.apply(vec![write]).await?.pop();
        outcome.ok_or(CommonErrorCode::Internal)?.into_record()
    });
    Ok(Json(PurchaseLot { user_id: user.user_id, entry: changed.await? }))
}
