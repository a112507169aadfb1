use accounts::SignedIn;
use actix_web::{
    get,
    web::{Data, Json},
};
use base::{ApiResult, Connection, Services, ValidQuery, cut_to_page};
use diesel::{ExpressionMethods, Insertable, QueryDsl, Queryable};
use diesel_async::RunQueryDsl;
use garde::Validate;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use strum::IntoStaticStr;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    limits::PAGE_SIZE,
    member::Member,
    schema::{chat_audit_lines, chat_audit_log},
};

#[derive(Serialize, ToSchema, IntoStaticStr)]
#[serde(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum ModerationAction {
    AutoHide,
    Hide,
    Confirm,
    Restore,
    Mute,
    Unmute,
    Grant,
    Revoke,
}

#[derive(Insertable)]
#[diesel(table_name = chat_audit_log)]
pub struct NewAuditEntry {
    action: &'static str,
    moderator_id: Option<Uuid>,
    subject_id: Option<Uuid>,
    message_id: Option<Uuid>,
    muted_until: Option<jiff_diesel::Timestamp>,
}

impl NewAuditEntry {
    pub fn new(action: ModerationAction, by: Option<&Member>, subject_id: Option<Uuid>) -> Self {
        let moderator_id = by.map(|moderator| moderator.id);
        Self {
            action: action.into(),
            moderator_id,
            subject_id,
            message_id: None,
            muted_until: None,
        }
    }

    pub fn about_message(self, id: Uuid) -> Self {
        Self { message_id: Some(id), ..self }
    }

    pub fn until(self, muted_until: Option<jiff_diesel::Timestamp>) -> Self {
        Self { muted_until, ..self }
    }

    pub async fn record(self, connection: &mut Connection) -> ApiResult<()> {
        diesel::insert_into(chat_audit_log::table).values(self).execute(connection).await?;
        Ok(())
    }
}

#[derive(Queryable, Serialize, ToSchema)]
struct AuditEntry {
    id: i64,
    #[schema(value_type = ModerationAction)]
    action: String,
    /// A nickname. Null for reports, the server command and deleted accounts.
    #[schema(required)]
    moderator: Option<String>,
    /// The nickname of the user it concerns. Null for a deleted account.
    #[schema(required)]
    subject: Option<String>,
    #[schema(required)]
    message_id: Option<Uuid>,
    #[schema(required)]
    body: Option<String>,
    /// Whether a moderator's hide of the message still stands.
    is_removed: bool,
    #[schema(required)]
    #[diesel(deserialize_as = jiff_diesel::NullableTimestamp)]
    muted_until: Option<Timestamp>,
    #[diesel(deserialize_as = jiff_diesel::Timestamp)]
    created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
struct AuditPage {
    /// Newest first.
    items: Vec<AuditEntry>,
    has_older: bool,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct AuditQuery {
    /// An entry's id.
    before: Option<i64>,
}

/// A page of everything that moderators, reports and the server command have done.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    params(AuditQuery),
    responses((status = OK, body = AuditPage))
)]
#[get("/chat/moderation/log")]
pub async fn list_audit_log(
    services: Data<Services>,
    user: SignedIn,
    ValidQuery(query): ValidQuery<AuditQuery>,
) -> ApiResult<Json<AuditPage>> {
    let load = services.database.run(async |connection| {
        Member::moderator(connection, user.user_id).await?;
        let id = chat_audit_lines::id;
        let earlier = chat_audit_lines::table.filter(id.lt(query.before.unwrap_or(i64::MAX)));
        Ok(earlier.order(id.desc()).limit(PAGE_SIZE as i64 + 1).load(connection).await?)
    });
    let (items, has_older) = cut_to_page(load.await?, PAGE_SIZE);
    Ok(Json(AuditPage { items, has_older }))
}
