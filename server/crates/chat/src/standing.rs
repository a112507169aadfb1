//! What the room holds for one user, and their blocks. Sockets are anonymous, so the app is the
//! one that leaves blocked authors out.

use accounts::SignedIn;
use actix_web::{
    delete, get, put,
    web::{Data, Json, Path},
};
use base::{ApiResult, Connection, Services};
use diesel::{ExpressionMethods, JoinOnDsl, QueryDsl, Queryable};
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    errors::ChatErrorCode,
    limits::BLOCKS,
    member::Member,
    schema::{chat_blocks, chat_members},
};

#[derive(Serialize, ToSchema)]
struct ChatStanding {
    author_id: Uuid,
    is_moderator: bool,
    /// Null unless the user is muted now.
    #[schema(required)]
    muted_until: Option<Timestamp>,
    blocked: Vec<BlockedAuthor>,
}

#[derive(Queryable, Serialize, ToSchema)]
struct BlockedAuthor {
    author_id: Uuid,
    nickname: String,
}

/// The user's own author id, role, mute and blocks.
#[utoipa::path(tag = "chat", security(("bearer" = [])), responses((status = OK, body = ChatStanding)))]
#[get("/chat/me")]
pub async fn get_chat_standing(
    services: Data<Services>,
    user: SignedIn,
) -> ApiResult<Json<ChatStanding>> {
    let load = services.database.run(async |connection| {
        let member = Member::of_user(connection, user.user_id).await?;
        standing(connection, member).await
    });
    load.await.map(Json)
}

/// Blocks an author.
#[utoipa::path(tag = "chat", security(("bearer" = [])), responses((status = OK, body = ChatStanding)))]
#[put("/chat/blocks/{author_id}")]
pub async fn block_author(
    services: Data<Services>,
    user: SignedIn,
    author_id: Path<Uuid>,
) -> ApiResult<Json<ChatStanding>> {
    let block = services.database.transaction(async |connection| {
        let blocker = Member::lock_user(connection, user.user_id).await?;
        let blocked = Member::find(connection, *author_id).await?;
        if blocked.id == blocker.id {
            return Err(ChatErrorCode::OwnMessage.into());
        }
        let row = (chat_blocks::blocker_id.eq(blocker.id), chat_blocks::blocked_id.eq(blocked.id));
        let insert = diesel::insert_into(chat_blocks::table).values(row);
        insert.on_conflict_do_nothing().execute(connection).await?;
        let standing = standing(connection, blocker).await?;
        if standing.blocked.len() > BLOCKS {
            return Err(ChatErrorCode::TooManyBlocks.into());
        }
        Ok(standing)
    });
    block.await.map(Json)
}

/// Unblocks an author.
#[utoipa::path(tag = "chat", security(("bearer" = [])), responses((status = OK, body = ChatStanding)))]
#[delete("/chat/blocks/{author_id}")]
pub async fn unblock_author(
    services: Data<Services>,
    user: SignedIn,
    author_id: Path<Uuid>,
) -> ApiResult<Json<ChatStanding>> {
    let unblock = services.database.run(async |connection| {
        let blocker = Member::of_user(connection, user.user_id).await?;
        let block = chat_blocks::table.find((blocker.id, *author_id));
        diesel::delete(block).execute(connection).await?;
        standing(connection, blocker).await
    });
    unblock.await.map(Json)
}

async fn standing(connection: &mut Connection, member: Member) -> ApiResult<ChatStanding> {
    let blocked = chat_blocks::table
        .inner_join(chat_members::table.on(chat_members::id.eq(chat_blocks::blocked_id)))
        .filter(chat_blocks::blocker_id.eq(member.id))
        .order(chat_members::nickname)
        .select((chat_members::id, chat_members::nickname))
        .load(connection)
        .await?;
    let Member { id, is_moderator, muted_until, .. } = member;
    Ok(ChatStanding { author_id: id, is_moderator, muted_until, blocked })
}
