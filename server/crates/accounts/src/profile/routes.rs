use std::time::Duration;

use actix_web::{
    HttpResponse, delete, get, patch,
    web::{Data, Json},
};
use base::{ApiResult, Connection, Services, Valid};
use diesel::{
    prelude::*,
    result::{DatabaseErrorKind, Error::DatabaseError},
};
use diesel_async::RunQueryDsl;
use garde::Validate;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{Currency, Profile, nickname::Nickname};
use crate::{SignedIn, apple, errors::AccountErrorCode, provider::Providers, schema::profiles};

const REVOCATION_WAIT: Duration = Duration::from_secs(5);

pub fn routes(config: &mut ServiceConfig) {
    config.service(get_profile).service(update_profile).service(delete_account);
}

/// The caller's profile.
#[utoipa::path(tag = "accounts", security(("bearer" = [])), responses((status = OK, body = Profile)))]
#[get("/me")]
async fn get_profile(user: SignedIn, services: Data<Services>) -> ApiResult<Json<Profile>> {
    services
        .database
        .run(async |connection| Profile::load(connection, user.user_id).await)
        .await
        .map(Json)
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
struct ProfileChange {
    nickname: Option<String>,
    default_currency: Option<Currency>,
}

/// Changes the nickname, the default currency, or both.
#[utoipa::path(tag = "accounts", security(("bearer" = [])), request_body = ProfileChange, responses((status = OK, body = Profile)))]
#[patch("/me")]
async fn update_profile(
    SignedIn { user_id, .. }: SignedIn,
    services: Data<Services>,
    Valid(change): Valid<ProfileChange>,
) -> ApiResult<Json<Profile>> {
    let nickname = change.nickname.as_deref().map(Nickname::parse).transpose()?;
    let update = services.database.transaction(async |connection| {
        if let Some(nickname) = nickname {
            rename(connection, user_id, &nickname).await?;
        }
        if let Some(currency) = change.default_currency {
            diesel::update(profiles::table.find(user_id))
                .set(profiles::default_currency.eq(currency.as_ref()))
                .execute(connection)
                .await?;
        }
        Profile::load(connection, user_id).await
    });
    update.await.map(Json)
}

async fn rename(connection: &mut Connection, user_id: Uuid, nickname: &Nickname) -> ApiResult<()> {
    let renamed = diesel::update(profiles::table.find(user_id))
        .set((
            profiles::nickname.eq(nickname.as_str()),
            profiles::nickname_key.eq(nickname.key()),
            profiles::nickname_chosen.eq(true),
        ))
        .execute(connection)
        .await;
    match renamed {
        Err(DatabaseError(DatabaseErrorKind::UniqueViolation, _)) => {
            Err(AccountErrorCode::NicknameTaken.into())
        }
        other => Ok(other.map(drop)?),
    }
}

/// Deletes the account and all its records, anonymises its messages, and revokes Apple's token.
#[utoipa::path(tag = "accounts", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[delete("/me")]
async fn delete_account(
    user: SignedIn,
    services: Data<Services>,
    providers: Data<Providers>,
) -> ApiResult<HttpResponse> {
    let deletion = services.database.transaction(async |connection| {
        let grants = apple::grants::of_user(connection, user.user_id).await?;
        super::delete(connection, user.user_id).await?;
        Ok(grants)
    });
    let grants = deletion.await?;
    if let Some(apple) = &providers.apple {
        let revocation = apple::grants::revoke(&services.database, apple, grants);
        // Housekeeping revokes whatever a slow Apple leaves over.
        let _ = tokio::time::timeout(REVOCATION_WAIT, revocation).await;
    }
    Ok(HttpResponse::NoContent().finish())
}
