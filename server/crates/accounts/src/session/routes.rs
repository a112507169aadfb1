use actix_web::{HttpResponse, post, web::Data};
use base::{ApiResult, Services};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use utoipa_actix_web::service_config::ServiceConfig;

use super::SignedIn;
use crate::schema::sessions;

pub fn routes(config: &mut ServiceConfig) {
    config.service(sign_out);
}

/// Ends the caller's session. Other devices stay signed in.
#[utoipa::path(tag = "accounts", security(("bearer" = [])), responses((status = NO_CONTENT)))]
#[post("/auth/sign-out")]
async fn sign_out(user: SignedIn, services: Data<Services>) -> ApiResult<HttpResponse> {
    let end = diesel::delete(sessions::table.find(user.session_id));
    services.database.run(async |connection| Ok(end.execute(connection).await?)).await?;
    Ok(HttpResponse::NoContent().finish())
}
