//! Apple's refresh tokens. They are kept for one purpose: to be revoked when the account is deleted.

use base::{ApiResult, Connection, Database};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::Apple;
use crate::schema::apple_grants;

const RETRIED_AT_ONCE: i64 = 100;

#[derive(Queryable, Selectable)]
#[diesel(table_name = apple_grants)]
pub struct Grant {
    id: Uuid,
    client_id: String,
    sealed_token: Vec<u8>,
}

pub(super) async fn keep(
    connection: &mut Connection,
    user_id: Uuid,
    client_id: &str,
    sealed_token: &[u8],
) -> QueryResult<()> {
    diesel::insert_into(apple_grants::table)
        .values((
            apple_grants::id.eq(Uuid::new_v4()),
            apple_grants::user_id.eq(user_id),
            apple_grants::client_id.eq(client_id),
            apple_grants::sealed_token.eq(sealed_token),
        ))
        .on_conflict((apple_grants::user_id, apple_grants::client_id))
        .do_update()
        .set(apple_grants::sealed_token.eq(sealed_token))
        .execute(connection)
        .await
        .map(drop)
}

/// For tokens that Apple has already ended.
pub(super) async fn forget(connection: &mut Connection, user_id: Uuid) -> QueryResult<()> {
    diesel::delete(apple_grants::table.filter(apple_grants::user_id.eq(user_id)))
        .execute(connection)
        .await
        .map(drop)
}

pub async fn of_user(connection: &mut Connection, user_id: Uuid) -> QueryResult<Vec<Grant>> {
    apple_grants::table
        .filter(apple_grants::user_id.eq(user_id))
        .select(Grant::as_select())
        .load(connection)
        .await
}

/// A grant that cannot be revoked now stays for [`revoke_leftovers`].
pub async fn revoke(database: &Database, apple: &Apple, grants: Vec<Grant>) {
    for grant in grants {
        let revocation = async {
            apple.revoke(&grant.client_id, &grant.sealed_token).await?;
            let remove = diesel::delete(apple_grants::table.find(grant.id));
            anyhow::Ok(
                database.run(async |connection| Ok(remove.execute(connection).await?)).await?,
            )
        };
        if let Err(error) = revocation.await {
            tracing::warn!(%error, "an Apple token is not revoked yet");
        }
    }
}

/// Revoking twice is harmless, so every instance may do this.
pub async fn revoke_leftovers(database: &Database, apple: &Apple) -> ApiResult<()> {
    let orphans = apple_grants::table
        .filter(apple_grants::user_id.is_null())
        .select(Grant::as_select())
        .limit(RETRIED_AT_ONCE);
    let grants = database.run(async |connection| Ok(orphans.load(connection).await?)).await?;
    revoke(database, apple, grants).await;
    Ok(())
}
