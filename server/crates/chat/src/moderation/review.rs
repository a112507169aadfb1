use accounts::SignedIn;
use actix_web::{
    HttpResponse, get, post,
    web::{Data, Json, Path},
};
use base::{ApiResult, Services};
use diesel::{ExpressionMethods, QueryDsl, SelectableHelper, dsl::sql, sql_types::Bool};
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::verdict::{LockedMessage, State};
use crate::{
    limits::PAGE_SIZE,
    member::Member,
    message::ChatMessage,
    schema::{chat_lines, chat_messages, chat_reports},
};

#[derive(Serialize, ToSchema)]
struct ReviewQueue {
    /// The oldest page of them.
    items: Vec<ChatMessage>,
    total: i64,
}

/// Messages that reports have hidden and no moderator has decided on.
#[utoipa::path(tag = "moderation", security(("bearer" = [])), responses((status = OK, body = ReviewQueue)))]
#[get("/chat/moderation/queue")]
pub async fn list_review_queue(
    services: Data<Services>,
    user: SignedIn,
) -> ApiResult<Json<ReviewQueue>> {
    // Spelled out, since a bound value would not match the partial index.
    let pending = || sql::<Bool>("state = 'pending'");
    let load = services.database.run(async |connection| {
        Member::moderator(connection, user.user_id).await?;
        let oldest = chat_lines::table.filter(pending()).order(chat_lines::created_at);
        let page = oldest.limit(PAGE_SIZE as i64).select(ChatMessage::as_select());
        let items = page.load(connection).await?;
        let total = chat_messages::table.filter(pending()).count().get_result(connection).await?;
        Ok(ReviewQueue { items, total })
    });
    load.await.map(Json)
}

/// Hides a message for everyone, or confirms the reports that hid it.
#[utoipa::path(tag = "moderation", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[post("/chat/moderation/messages/{id}/hide")]
pub async fn hide_message(
    services: Data<Services>,
    user: SignedIn,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    decide(&services, &user, *id, State::Removed).await
}

/// Shows a hidden message again, and overturns its reports.
#[utoipa::path(tag = "moderation", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[post("/chat/moderation/messages/{id}/restore")]
pub async fn restore_message(
    services: Data<Services>,
    user: SignedIn,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    decide(&services, &user, *id, State::Approved).await
}

async fn decide(
    services: &Services,
    user: &SignedIn,
    id: Uuid,
    verdict: State,
) -> ApiResult<HttpResponse> {
    let decide = services.database.transaction(async |connection| {
        let moderator = Member::moderator(connection, user.user_id).await?;
        let message = LockedMessage::lock(connection, id).await?;
        if message.state == verdict {
            return Ok(());
        }
        let reports = diesel::update(chat_reports::table.filter(chat_reports::message_id.eq(id)));
        reports.set(chat_reports::overturned.eq(verdict.is_shown())).execute(connection).await?;
        message.move_to(connection, verdict, Some(&moderator)).await
    });
    decide.await?;
    Ok(HttpResponse::NoContent().finish())
}
