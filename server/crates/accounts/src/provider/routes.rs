use actix_web::{
    get,
    web::{Data, Json},
};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{Providers, SignInProviders, google};

pub fn routes(config: &mut ServiceConfig) {
    config.service(sign_in_providers).service(google::sign_in_with_google);
}

/// Which providers this server is set up for.
#[utoipa::path(tag = "accounts", responses((status = OK, body = SignInProviders)))]
#[get("/auth/providers")]
async fn sign_in_providers(providers: Data<Providers>) -> Json<SignInProviders> {
    Json(providers.offered.clone())
}
