//! What Apple tells us when a user stops using Sign in with Apple, or deletes the Apple account.

use actix_web::{HttpResponse, post, web::Data};
use base::{ApiError, ApiResult, Connection, Services, Valid};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use garde::Validate;
use jiff::Timestamp;
use jiff_diesel::ToDiesel;
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::grants;
use crate::{
    errors::AccountErrorCode::ProviderNotConfigured,
    identity::{Identity, SignInMethod},
    profile,
    provider::Providers,
    schema::sessions,
};

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct AppleNotification {
    /// A JWT signed with Apple's keys.
    payload: String,
}

#[derive(Deserialize)]
struct Claims {
    #[serde(with = "jiff::fmt::serde::timestamp::second::required")]
    iat: Timestamp,
    /// One event: an object in Apple's documentation, a string of JSON in practice.
    events: Value,
}

#[derive(Deserialize)]
struct Event {
    #[serde(rename = "type")]
    kind: EventKind,
    sub: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "kebab-case")]
enum EventKind {
    ConsentRevoked,
    #[serde(alias = "account-delete")]
    AccountDeleted,
    /// Changes to mail forwarding: we keep no address from Apple.
    #[serde(other)]
    Other,
}

/// The server-to-server notification endpoint to register with Apple.
#[utoipa::path(tag = "accounts", request_body = AppleNotification, responses((status = OK)))]
#[post("/auth/apple/notifications")]
pub async fn apple_notification(
    services: Data<Services>,
    providers: Data<Providers>,
    Valid(notification): Valid<AppleNotification>,
) -> ApiResult<HttpResponse> {
    let apple = providers.apple.as_ref().ok_or(ProviderNotConfigured)?;
    let Claims { iat, events } = apple.issuer.verify(&notification.payload).await?;
    let event: Event = match events {
        Value::String(json) => serde_json::from_str(&json),
        object => serde_json::from_value(object),
    }
    .map_err(ApiError::invalid)?;
    let handling = services.database.transaction(async |connection| {
        let identity = Identity { method: SignInMethod::Apple, subject: &event.sub };
        match (identity.lock_account(connection).await?, event.kind) {
            (Some(user_id), EventKind::ConsentRevoked) => {
                Ok(end_sessions_before(connection, user_id, iat).await?)
            }
            (Some(user_id), EventKind::AccountDeleted) => {
                grants::forget(connection, user_id).await?;
                profile::delete(connection, user_id).await
            }
            _ => Ok(()),
        }
    });
    handling.await?;
    Ok(HttpResponse::Ok().finish())
}

/// The data stays for the user's return. A late or repeated notification spares newer sign-ins.
async fn end_sessions_before(
    connection: &mut Connection,
    user_id: Uuid,
    issued: Timestamp,
) -> QueryResult<()> {
    // `iat` is rounded down to a second.
    let cutoff = Timestamp::from_second(issued.as_second() + 1).unwrap_or(issued);
    let earlier = sessions::table
        .filter(sessions::user_id.eq(user_id))
        .filter(sessions::created_at.lt(cutoff.to_diesel()));
    diesel::delete(earlier).execute(connection).await.map(drop)
}
