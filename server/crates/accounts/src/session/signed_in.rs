use std::pin::Pin;

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web::Data};
use base::{ApiError, ApiResult, CommonErrorCode, Connection, Services};
use diesel::{dsl::exists, prelude::*, select};
use diesel_async::RunQueryDsl;
use uuid::Uuid;

use super::token::{self, Claims};
use crate::{
    errors::AccountErrorCode,
    keys::Keys,
    schema::{deleted_sessions, sessions},
};

/// The caller of a route that needs an account. Its session is looked up on every request, so a
/// token dies the moment the user signs out or is deleted.
#[derive(Debug, Clone, Copy)]
pub struct SignedIn {
    pub user_id: Uuid,
    pub(super) session_id: Uuid,
}

impl SignedIn {
    async fn of(request: HttpRequest) -> ApiResult<Self> {
        let shared = request.app_data::<Data<Services>>().zip(request.app_data::<Data<Keys>>());
        let (services, keys) =
            shared.ok_or_else(|| ApiError::internal("accounts are not shared"))?;
        let claims = bearer_token(&request)
            .and_then(|token| token::read(keys, token))
            .ok_or(CommonErrorCode::Unauthorized)?;
        services.database.run(async |connection| must_be_live(connection, &claims).await).await?;
        Ok(Self { user_id: claims.sub, session_id: claims.sid })
    }
}

async fn must_be_live(connection: &mut Connection, claims: &Claims) -> ApiResult<()> {
    let session = sessions::table.find(claims.sid).filter(sessions::user_id.eq(claims.sub));
    if select(exists(session)).get_result(connection).await? {
        Ok(())
    } else if select(exists(deleted_sessions::table.find(claims.sid)))
        .get_result(connection)
        .await?
    {
        Err(AccountErrorCode::AccountDeleted.into())
    } else {
        Err(CommonErrorCode::Unauthorized.into())
    }
}

fn bearer_token(request: &HttpRequest) -> Option<&str> {
    let (scheme, token) =
        request.headers().get(header::AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token)
}

impl FromRequest for SignedIn {
    type Error = ApiError;
    type Future = Pin<Box<dyn Future<Output = ApiResult<Self>>>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        Box::pin(Self::of(request.clone()))
    }
}
