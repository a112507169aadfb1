use base::{ApiResult, CommonErrorCode, Connection};
use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, Queryable, Selectable, SelectableHelper,
};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use uuid::Uuid;

use crate::schema::{chat_authors, chat_members};

/// A user as the room knows them.
#[derive(Queryable, Selectable)]
#[diesel(table_name = chat_members)]
pub struct Member {
    /// The public `author_id`.
    pub id: Uuid,
    pub user_id: Uuid,
    pub is_moderator: bool,
    /// Only while the mute lasts, by the database's clock.
    #[diesel(deserialize_as = jiff_diesel::NullableTimestamp)]
    pub muted_until: Option<Timestamp>,
}

impl Member {
    /// Enrols the user at the first call.
    pub async fn of_user(connection: &mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let member = chat_members::table.filter(chat_members::user_id.eq(user_id));
        let member = member.select(Self::as_select());
        if let Some(known) = member.first(connection).await.optional()? {
            return Ok(known);
        }
        let enrol =
            diesel::insert_into(chat_authors::table).values(chat_authors::user_id.eq(user_id));
        enrol.on_conflict_do_nothing().execute(connection).await?;
        member.first(connection).await.optional()?.ok_or(CommonErrorCode::Unauthorized.into())
    }

    pub async fn lock_user(connection: &mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let id = Self::of_user(connection, user_id).await?.id;
        Self::lock(connection, id).await
    }

    /// Puts this member's posts, reports, blocks and mutes in one order across all instances.
    /// The member is read after the wait, so a mute that committed meanwhile is seen.
    pub async fn lock(connection: &mut Connection, id: Uuid) -> ApiResult<Self> {
        let row = chat_authors::table.find(id).select(chat_authors::id);
        row.for_no_key_update().execute(connection).await?;
        Self::find(connection, id).await
    }

    pub async fn find(connection: &mut Connection, id: Uuid) -> ApiResult<Self> {
        let member = chat_members::table.find(id).select(Self::as_select()).first(connection);
        member.await.optional()?.ok_or(CommonErrorCode::NotFound.into())
    }

    pub async fn moderator(connection: &mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let member = Self::of_user(connection, user_id).await?;
        if member.is_moderator { Ok(member) } else { Err(CommonErrorCode::Forbidden.into()) }
    }
}
