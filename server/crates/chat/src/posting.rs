use accounts::SignedIn;
use actix_web::{
    post,
    web::{Data, Json},
};
use base::{ApiError, ApiResult, Connection, Services, Valid, sql};
use diesel::{
    BoolExpressionMethods, ExpressionMethods, NullableExpressionMethods, QueryDsl, dsl::IntervalDsl,
};
use diesel_async::RunQueryDsl;
use garde::Validate;
use serde::Deserialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    Chat,
    errors::ChatErrorCode,
    events::ChatEvent,
    limits::POST_GAP_SECONDS,
    member::Member,
    message::ChatMessage,
    schema::{chat_authors, chat_messages},
    text,
};

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct NewChatMessage {
    /// Chosen by the client, so that a retry does not post twice.
    id: Option<Uuid>,
    /// 1 to 300 code points, after trimming.
    body: String,
}

/// Posts to the room.
#[utoipa::path(
    tag = "chat",
    security(("bearer" = [])),
    request_body = NewChatMessage,
    responses((status = OK, body = ChatMessage))
)]
#[post("/chat/messages")]
pub async fn post_chat_message(
    services: Data<Services>,
    chat: Data<Chat>,
    user: SignedIn,
    Valid(new): Valid<NewChatMessage>,
) -> ApiResult<Json<ChatMessage>> {
    let id = new.id.unwrap_or_else(Uuid::new_v4);
    let body = text::check(&new.body)?;
    let catalogue = chat.market.catalogue();
    let ticker = text::cashtags(body).find(|symbol| catalogue.get(symbol).is_some());

    let posted = services.database.transaction(async |connection| {
        let author = Member::lock_user(connection, user.user_id).await?;
        let row = (
            chat_messages::id.eq(id),
            chat_messages::author_id.eq(author.id),
            chat_messages::body.eq(body),
            chat_messages::ticker.eq(ticker),
        );
        let insert = diesel::insert_into(chat_messages::table).values(row);
        let is_new = insert.on_conflict_do_nothing().execute(connection).await? == 1;
        let message = ChatMessage::find(connection, id).await?;
        if is_new {
            take_turn(connection, &author).await?;
            ChatEvent::NewMessage(message.clone()).publish(connection).await?;
        } else if message.author_id != Some(author.id) || message.body != body {
            return Err(ChatErrorCode::MessageIdTaken.into());
        }
        Ok(message)
    });
    posted.await.map(Json)
}

async fn take_turn(connection: &mut Connection, author: &Member) -> ApiResult<()> {
    if let Some(until) = author.muted_until {
        let refusal = ApiError::from(ChatErrorCode::Muted).with(json!({ "muted_until": until }));
        return Err(refusal.saying(format!("You are muted until {until:.0}.")));
    }
    let last = chat_authors::last_message_at;
    let cutoff = sql::now().nullable() - (POST_GAP_SECONDS as i32).seconds();
    let rested = last.is_null().or(last.le(cutoff));
    let turn = diesel::update(chat_authors::table.find(author.id).filter(rested));
    match turn.set(last.eq(sql::now().nullable())).execute(connection).await? {
        0 => Err(ChatErrorCode::PostingTooFast.into()),
        _ => Ok(()),
    }
}
