//! Who someone has proved to be. An account has one identity, and identities are never linked.

use base::{ApiResult, Connection, sql};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use strum::{AsRefStr, EnumString};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{profile, schema::identities};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, EnumString, AsRefStr)]
#[serde(rename_all = "lowercase")]
#[strum(serialize_all = "lowercase")]
pub enum SignInMethod {
    Email,
    Apple,
    Google,
}

#[derive(Clone, Copy)]
pub struct Identity<'a> {
    pub method: SignInMethod,
    pub subject: &'a str,
}

impl Identity<'_> {
    pub fn name(self) -> String {
        format!("identity {} {}", self.method.as_ref(), self.subject)
    }

    /// Finds the account, and keeps other sign-ins and deletions of it waiting until the transaction ends.
    pub async fn lock_account(self, connection: &mut Connection) -> QueryResult<Option<Uuid>> {
        sql::lock(connection, &self.name()).await?;
        identities::table
            .find((self.method.as_ref(), self.subject))
            .select(identities::user_id)
            .first(connection)
            .await
            .optional()
    }

    pub async fn find_or_create_account(self, connection: &mut Connection) -> ApiResult<Uuid> {
        if let Some(user_id) = self.lock_account(connection).await? {
            return Ok(user_id);
        }
        let user_id = profile::create(connection).await?;
        diesel::insert_into(identities::table)
            .values((
                identities::provider.eq(self.method.as_ref()),
                identities::subject.eq(self.subject),
                identities::user_id.eq(user_id),
            ))
            .execute(connection)
            .await?;
        Ok(user_id)
    }
}
