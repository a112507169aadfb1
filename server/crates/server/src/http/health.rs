//! Both routes also answer `HEAD`, which uptime monitors send.

use actix_web::{
    route,
    web::{Data, Json},
};
use base::{ApiResult, Services};
use diesel_async::SimpleAsyncConnection;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

#[derive(Serialize, ToSchema)]
struct Health {
    version: &'static str,
}

const HEALTHY: Health = Health { version: env!("CARGO_PKG_VERSION") };

pub fn routes(config: &mut ServiceConfig) {
    config.service(health).service(ready);
}

/// The instance serves. It waits for neither the provider nor the database, since quotes are
/// served without them.
#[utoipa::path(get, path = "/health", tag = "health", responses((status = OK, body = Health)))]
#[route("/health", method = "GET", method = "HEAD")]
async fn health() -> Json<Health> {
    Json(HEALTHY)
}

/// The instance can reach its database, so it can take edits.
#[utoipa::path(get, path = "/ready", tag = "health", responses((status = OK, body = Health)))]
#[route("/ready", method = "GET", method = "HEAD")]
async fn ready(services: Data<Services>) -> ApiResult<Json<Health>> {
    let database = &services.database;
    database.run(async |connection| Ok(connection.batch_execute("SELECT 1").await?)).await?;
    Ok(Json(HEALTHY))
}
