//! One session for each sign-in on a device.

mod routes;
mod signed_in;
mod token;

use base::{ApiError, ApiResult, Connection};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::{routes::routes, signed_in::SignedIn};
use crate::{
    identity::Identity,
    keys::Keys,
    limits::SESSIONS_PER_USER,
    profile::Profile,
    schema::{deleted_sessions, sessions},
};

#[derive(Serialize, ToSchema)]
pub struct NewSession {
    /// Sent back as `Authorization: Bearer`.
    token: String,
    pub profile: Profile,
    /// Opaque, and the same whenever this person signs in this way, even if a restore of the
    /// database lost the account. A device knows by it whose leftover data it holds.
    identity: String,
}

/// Signs `identity` in, creating its account the first time. Call it inside a transaction.
pub async fn open(
    connection: &mut Connection,
    keys: &Keys,
    identity: Identity<'_>,
) -> ApiResult<NewSession> {
    let user_id = identity.find_or_create_account(connection).await?;
    end_oldest(connection, user_id).await?;
    let session_id = Uuid::new_v4();
    diesel::insert_into(sessions::table)
        .values((sessions::id.eq(session_id), sessions::user_id.eq(user_id)))
        .execute(connection)
        .await?;
    Ok(NewSession {
        token: token::issue(keys, user_id, session_id).map_err(ApiError::internal)?,
        profile: Profile::load(connection, user_id).await?,
        identity: hex::encode(keys.digest(&identity.name())),
    })
}

/// Lets the user's devices tell a deletion from an account that a restore has lost.
pub async fn remember_as_deleted(connection: &mut Connection, user_id: Uuid) -> QueryResult<()> {
    let own = sessions::table.filter(sessions::user_id.eq(user_id));
    diesel::insert_into(deleted_sessions::table)
        .values(own.select((sessions::id, sessions::created_at)))
        .into_columns((deleted_sessions::id, deleted_sessions::created_at))
        .execute(connection)
        .await
        .map(drop)
}

/// Makes room for one more session.
async fn end_oldest(connection: &mut Connection, user_id: Uuid) -> QueryResult<()> {
    let surplus: Vec<Uuid> = sessions::table
        .filter(sessions::user_id.eq(user_id))
        .order(sessions::created_at.desc())
        .offset(SESSIONS_PER_USER as i64 - 1)
        .select(sessions::id)
        .load(connection)
        .await?;
    diesel::delete(sessions::table.filter(sessions::id.eq_any(surplus)))
        .execute(connection)
        .await
        .map(drop)
}
