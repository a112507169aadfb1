use actix_web::{
    get,
    web::{Data, Json},
};
use base::{ApiError, ApiResult, Connection, Services, ValidQuery, cut_to_page};
use diesel::{
    OptionalExtension, QueryDsl, SelectableHelper,
    dsl::sql,
    expression_methods::ExpressionMethods,
    sql_types::{self, Bool, Timestamptz},
};
use diesel_async::RunQueryDsl;
use garde::Validate;
use jiff::Timestamp;
use jiff_diesel::ToDiesel;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::{
    limits::PAGE_SIZE,
    message::ChatMessage,
    schema::{chat_lines, chat_messages},
};

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
#[garde(allow_unvalidated)]
struct HistoryQuery {
    /// A message's id, or an instant. Without it, the newest page.
    before: Option<String>,
}

#[derive(Serialize, ToSchema)]
struct ChatPage {
    /// Newest first.
    items: Vec<ChatMessage>,
    has_older: bool,
}

/// A page of the room's history.
#[utoipa::path(tag = "chat", params(HistoryQuery), responses((status = OK, body = ChatPage)))]
#[get("/chat/messages")]
pub async fn list_chat_messages(
    services: Data<Services>,
    ValidQuery(query): ValidQuery<HistoryQuery>,
) -> ApiResult<Json<ChatPage>> {
    let load = services.database.run(async |connection| {
        // Spelled out, since bound values would not match the partial index.
        let mut page = chat_lines::table
            .filter(sql::<Bool>("state IN ('visible', 'approved')"))
            .order((chat_lines::created_at.desc(), chat_lines::id.desc()))
            .limit(PAGE_SIZE as i64 + 1)
            .select(ChatMessage::as_select())
            .into_boxed();
        if let Some(before) = query.before.filter(|before| !before.is_empty()) {
            let (created_at, id) = position(connection, &before).await?;
            let earlier = sql::<Bool>("(created_at, id) < (").bind::<Timestamptz, _>(created_at);
            page = page.filter(earlier.sql(", ").bind::<sql_types::Uuid, _>(id).sql(")"));
        }
        Ok(page.load(connection).await?)
    });
    let (items, has_older) = cut_to_page(load.await?, PAGE_SIZE);
    Ok(Json(ChatPage { items, has_older }))
}

async fn position(
    connection: &mut Connection,
    before: &str,
) -> ApiResult<(jiff_diesel::Timestamp, Uuid)> {
    let position = if let Ok(id) = before.parse::<Uuid>() {
        let message = chat_messages::table.find(id);
        let position = message.select((chat_messages::created_at, chat_messages::id));
        position.first(connection).await.optional()?
    } else {
        // Postgres refuses the earliest years that can be written.
        let instant = before.parse::<Timestamp>().ok().map(|at| at.max(Timestamp::UNIX_EPOCH));
        instant.map(|instant| (instant.to_diesel(), Uuid::nil()))
    };
    position.ok_or_else(|| ApiError::invalid("before: not a message's id or an RFC 3339 instant"))
}
