use accounts::{SignedIn, schema::profiles};
use actix_web::{
    HttpResponse, delete, get, put,
    web::{Data, Json, Path},
};
use base::{ApiResult, Services, Valid, sql};
use diesel::{
    ExpressionMethods, IntoSql, NullableExpressionMethods, QueryDsl, Queryable,
    dsl::IntervalDsl,
    sql_types::{Interval, Nullable},
};
use diesel_async::RunQueryDsl;
use garde::Validate;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::audit::{ModerationAction, NewAuditEntry};
use crate::{
    errors::ChatErrorCode,
    limits::{LONGEST_MUTE_MINUTES, MUTES_LISTED},
    member::Member,
    schema::chat_mutes,
};

#[derive(Serialize, ToSchema)]
struct Mutes {
    /// Those that end first come first.
    items: Vec<Mute>,
}

#[derive(Queryable, Serialize, ToSchema)]
struct Mute {
    author_id: Uuid,
    nickname: String,
    #[diesel(deserialize_as = jiff_diesel::Timestamp)]
    muted_until: Timestamp,
}

#[derive(Deserialize, Validate, ToSchema)]
struct NewMute {
    #[garde(range(min = 1, max = LONGEST_MUTE_MINUTES as i32))]
    minutes: i32,
}

/// Who is muted now.
#[utoipa::path(tag = "moderation", security(("bearer" = [])), responses((status = OK, body = Mutes)))]
#[get("/chat/moderation/mutes")]
pub async fn list_mutes(services: Data<Services>, user: SignedIn) -> ApiResult<Json<Mutes>> {
    let load = services.database.run(async |connection| {
        Member::moderator(connection, user.user_id).await?;
        let mutes = chat_mutes::table.order(chat_mutes::muted_until).limit(MUTES_LISTED as i64);
        Ok(Mutes { items: mutes.load(connection).await? })
    });
    load.await.map(Json)
}

/// Keeps an author from posting, counted from now.
#[utoipa::path(
    tag = "moderation",
    security(("bearer" = [])),
    request_body = NewMute,
    responses((status = NO_CONTENT))
)]
#[put("/chat/moderation/mutes/{author_id}")]
pub async fn mute_author(
    services: Data<Services>,
    user: SignedIn,
    author_id: Path<Uuid>,
    Valid(mute): Valid<NewMute>,
) -> ApiResult<HttpResponse> {
    set_mute(&services, &user, *author_id, Some(mute.minutes)).await
}

/// Ends a mute.
#[utoipa::path(tag = "moderation", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[delete("/chat/moderation/mutes/{author_id}")]
pub async fn unmute_author(
    services: Data<Services>,
    user: SignedIn,
    author_id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    set_mute(&services, &user, *author_id, None).await
}

async fn set_mute(
    services: &Services,
    user: &SignedIn,
    author_id: Uuid,
    minutes: Option<i32>,
) -> ApiResult<HttpResponse> {
    let set = services.database.transaction(async |connection| {
        let moderator = Member::moderator(connection, user.user_id).await?;
        let author = Member::lock(connection, author_id).await?;
        let action = match minutes {
            Some(_) if author.is_moderator => return Err(ChatErrorCode::CannotMuteModerator.into()),
            Some(_) => ModerationAction::Mute,
            None if author.muted_until.is_none() => return Ok(()),
            None => ModerationAction::Unmute,
        };
        let length = minutes.map(IntervalDsl::minutes).into_sql::<Nullable<Interval>>();
        let until = diesel::update(profiles::table.find(author.user_id))
            .set(profiles::muted_until.eq(sql::now().nullable() + length))
            .returning(profiles::muted_until)
            .get_result(connection)
            .await?;
        let entry = NewAuditEntry::new(action, Some(&moderator), Some(author.id));
        entry.until(until).record(connection).await
    });
    set.await?;
    Ok(HttpResponse::NoContent().finish())
}
