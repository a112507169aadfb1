//! Polls the provider and serves its cache to every client.

use actix_web::web::Data;
use base::{Limits, Services};
use utoipa_actix_web::service_config::ServiceConfig;

#[derive(Clone, clap::Args)]
#[group(id = "market")]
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
pub struct Market {}

impl Market {
    pub async fn start(_services: &Services, _settings: &Settings) -> anyhow::Result<Self> {
        Ok(Self {})
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }
}

pub fn routes(_config: &mut ServiceConfig) {}

pub fn calendar_json() -> anyhow::Result<serde_json::Value> {
    Ok(serde_json::Value::Null)
}

pub fn symbols_json() -> anyhow::Result<serde_json::Value> {
    Ok(serde_json::Value::Null)
}
