//! Sign-in, sessions and profiles.

mod apple;
mod email;
mod errors;
mod housekeeping;
mod identity;
mod keys;
mod legal;
mod limits;
mod operator;
mod profile;
mod provider;
pub mod schema;
mod session;
mod settings;

use std::sync::Arc;

use actix_web::web::Data;
use anyhow::Context;
use base::Services;
use utoipa_actix_web::service_config::ServiceConfig;

use self::{email::EmailSignIn, keys::Keys, provider::Providers};
pub use self::{limits::LIMITS, operator::Operator, session::SignedIn, settings::Settings};

/// Schemas that no route names.
#[derive(utoipa::OpenApi)]
#[openapi(components(schemas(errors::AccountErrorCode, legal::LegalPage, legal::PageLanguage)))]
pub struct ApiDoc;

#[derive(Clone)]
pub struct Accounts {
    keys: Arc<Keys>,
    email: Data<EmailSignIn>,
    providers: Data<Providers>,
    operator: Data<Operator>,
}

impl Accounts {
    pub fn start(services: &Services, settings: &Settings) -> anyhow::Result<Self> {
        let accounts = Self::new(services, settings)?;
        housekeeping::start(services, accounts.providers.clone());
        Ok(accounts)
    }

    fn new(services: &Services, settings: &Settings) -> anyhow::Result<Self> {
        let secret = settings.secret_key.as_deref().context("SECRET_KEY is not set")?;
        let keys = Arc::new(Keys::derive(secret)?);
        let providers = Data::new(Providers::new(services, settings, &keys)?);
        Ok(Self {
            keys,
            email: Data::new(EmailSignIn::new(settings)?),
            providers,
            operator: Data::new(settings.operator.clone()),
        })
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config
            .app_data(Data::from(Arc::clone(&self.keys)))
            .app_data(self.email.clone())
            .app_data(self.providers.clone())
            .app_data(self.operator.clone());
    }
}

pub fn routes(config: &mut ServiceConfig) {
    profile::routes(config);
    email::routes(config);
    provider::routes(config);
    apple::routes(config);
    session::routes(config);
    config.service(legal::legal_page);
}
