//! The account itself.

mod nickname;
mod routes;

use base::{ApiError, ApiResult, CommonErrorCode, Connection};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use strum::{AsRefStr, EnumString};
use utoipa::ToSchema;
use uuid::Uuid;

use self::nickname::Nickname;
pub use self::routes::routes;
use crate::{
    identity::{Identity, SignInMethod},
    schema::{identities, profiles, sign_in_codes},
    session,
};

#[derive(Debug, Clone, Copy, Serialize, Deserialize, ToSchema, EnumString, AsRefStr)]
#[serde(rename_all = "UPPERCASE")]
#[strum(serialize_all = "UPPERCASE")]
pub enum Currency {
    Usd,
    Krw,
}

#[derive(Serialize, ToSchema)]
pub struct Profile {
    pub id: Uuid,
    nickname: String,
    /// False while the nickname is the generated one: the app then asks for another.
    nickname_chosen: bool,
    is_moderator: bool,
    #[schema(required)]
    muted_until: Option<Timestamp>,
    default_currency: Currency,
    created_at: Timestamp,
    sign_in_method: SignInMethod,
    /// Null for Apple and Google, whose addresses are not kept.
    #[schema(required)]
    email: Option<String>,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = profiles)]
struct Row {
    nickname: String,
    nickname_chosen: bool,
    is_moderator: bool,
    muted_until: Option<jiff_diesel::Timestamp>,
    default_currency: String,
    created_at: jiff_diesel::Timestamp,
    #[diesel(select_expression = identities::provider)]
    method: String,
    #[diesel(select_expression = identities::subject)]
    subject: String,
}

impl Row {
    fn method(&self) -> ApiResult<SignInMethod> {
        self.method.parse().map_err(ApiError::internal)
    }

    async fn load(connection: &mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let query =
            profiles::table.find(user_id).inner_join(identities::table).select(Self::as_select());
        let row = query.first(connection).await.optional()?;
        // Another device may have deleted the account since the session was checked.
        Ok(row.ok_or(CommonErrorCode::Unauthorized)?)
    }
}

impl Profile {
    pub async fn load(connection: &mut Connection, user_id: Uuid) -> ApiResult<Self> {
        let row = Row::load(connection, user_id).await?;
        let method = row.method()?;
        Ok(Self {
            id: user_id,
            nickname: row.nickname,
            nickname_chosen: row.nickname_chosen,
            is_moderator: row.is_moderator,
            muted_until: row.muted_until.map(|until| until.to_jiff()),
            default_currency: row.default_currency.parse().map_err(ApiError::internal)?,
            created_at: row.created_at.to_jiff(),
            sign_in_method: method,
            email: (method == SignInMethod::Email).then_some(row.subject),
        })
    }
}

/// A new account under a generated nickname, so that it can chat and sync at once.
pub async fn create(connection: &mut Connection) -> QueryResult<Uuid> {
    loop {
        let nickname = Nickname::generate();
        let created = diesel::insert_into(profiles::table)
            .values((
                profiles::id.eq(Uuid::new_v4()),
                profiles::nickname.eq(nickname.as_str()),
                profiles::nickname_key.eq(nickname.key()),
            ))
            .on_conflict_do_nothing()
            .returning(profiles::id)
            .get_result(connection)
            .await
            .optional()?;
        if let Some(user_id) = created {
            return Ok(user_id);
        }
    }
}

/// Removes the account inside a transaction. Foreign keys take or anonymise what other tables hold of it.
pub async fn delete(connection: &mut Connection, user_id: Uuid) -> ApiResult<()> {
    let row = Row::load(connection, user_id).await?;
    let (method, subject) = (row.method()?, row.subject);
    Identity { method, subject: &subject }.lock_account(connection).await?;
    session::remember_as_deleted(connection, user_id).await?;
    diesel::delete(profiles::table.find(user_id)).execute(connection).await?;
    if method == SignInMethod::Email {
        diesel::delete(sign_in_codes::table.filter(sign_in_codes::email.eq(subject)))
            .execute(connection)
            .await?;
    }
    Ok(())
}
