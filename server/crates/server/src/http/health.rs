use actix_web::{
    get,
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
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/health")]
async fn health() -> Json<Health> {
    Json(HEALTHY)
}

/// The instance can reach its database, so it can take edits.
#[utoipa::path(tag = "health", responses((status = OK, body = Health)))]
#[get("/ready")]
async fn ready(services: Data<Services>) -> ApiResult<Json<Health>> {
    let database = &services.database;
    database.run(async |connection| Ok(connection.batch_execute("SELECT 1").await?)).await?;
    Ok(Json(HEALTHY))
}
