use base::{ApiResult, CommonErrorCode, Connection};
use diesel::{OptionalExtension, QueryDsl, Queryable, Selectable, SelectableHelper};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::{Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::schema::chat_lines;

#[derive(Clone, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = chat_lines)]
pub struct ChatMessage {
    pub id: Uuid,
    /// Opaque. Null once the account is deleted, and the nickname is then "Deleted user".
    #[schema(required)]
    pub author_id: Option<Uuid>,
    nickname: String,
    from_moderator: bool,
    pub body: String,
    #[schema(required)]
    ticker: Option<String>,
    /// Always with six decimals, so that these sort as text.
    #[diesel(deserialize_as = jiff_diesel::Timestamp)]
    #[serde(serialize_with = "with_microseconds")]
    created_at: Timestamp,
}

impl ChatMessage {
    pub async fn find(connection: &mut Connection, id: Uuid) -> ApiResult<Self> {
        let found = chat_lines::table.find(id).select(Self::as_select()).first(connection);
        found.await.optional()?.ok_or_else(|| CommonErrorCode::NotFound.into())
    }
}

fn with_microseconds<S: Serializer>(instant: &Timestamp, serializer: S) -> Result<S::Ok, S::Error> {
    serializer.collect_str(&format_args!("{instant:.6}"))
}
