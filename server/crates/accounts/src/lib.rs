//! Sign-in, sessions and profiles.

use actix_web::web::Data;
use base::{Limits, Services};
use utoipa_actix_web::service_config::ServiceConfig;

#[derive(Clone, clap::Args)]
#[group(id = "accounts")]
pub struct Settings {}

impl Settings {
    pub fn production_faults(&self) -> Vec<&'static str> {
        Vec::new()
    }
}

pub const LIMITS: Limits = &[];

/// Schemas that no route names.
#[derive(utoipa::OpenApi)]
pub struct ApiDoc;

#[derive(Clone)]
pub struct Accounts {}

impl Accounts {
    pub async fn start(_services: &Services, _settings: &Settings) -> anyhow::Result<Self> {
        Ok(Self {})
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }
}

pub fn routes(_config: &mut ServiceConfig) {}
