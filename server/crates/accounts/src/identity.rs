//! Who someone has proved to be. An account has one identity, and identities are never linked.

use base::{ApiResult, Connection};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::schema::identities;
use crate::{profile, sql};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SignInMethod {
    Email,
    Apple,
    Google,
}

impl SignInMethod {
    fn stored(self) -> &'static str {
        match self {
            Self::Email => "email",
            Self::Apple => "apple",
            Self::Google => "google",
        }
    }
}

impl TryFrom<String> for SignInMethod {
    type Error = &'static str;

    fn try_from(stored: String) -> Result<Self, Self::Error> {
        [Self::Email, Self::Apple, Self::Google]
            .into_iter()
            .find(|method| method.stored() == stored)
            .ok_or("unknown sign-in method")
    }
}

#[derive(Clone, Copy)]
pub struct Identity<'a> {
    pub method: SignInMethod,
    pub subject: &'a str,
}

impl Identity<'_> {
    pub fn name(self) -> String {
        format!("identity {} {}", self.method.stored(), self.subject)
    }

    /// Finds the account, and keeps other sign-ins and deletions of it waiting until the transaction ends.
    pub async fn lock_account(self, connection: &mut Connection) -> QueryResult<Option<Uuid>> {
        sql::lock(connection, &self.name()).await?;
        identities::table
            .find((self.method.stored(), self.subject))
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
                identities::provider.eq(self.method.stored()),
                identities::subject.eq(self.subject),
                identities::user_id.eq(user_id),
            ))
            .execute(connection)
            .await?;
        Ok(user_id)
    }
}
