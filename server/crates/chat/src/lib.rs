//! The market room and its moderation.

use actix_web::web::Data;
use base::{Limits, Services};
use utoipa_actix_web::service_config::ServiceConfig;

#[derive(Clone, clap::Args)]
#[group(id = "chat")]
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
pub struct Chat {}

impl Chat {
    pub async fn start(
        _services: &Services,
        _settings: &Settings,
        _market: &market::Market,
    ) -> anyhow::Result<Self> {
        Ok(Self {})
    }

    /// Hands each worker what the handlers extract.
    pub fn share(&self, config: &mut ServiceConfig) {
        config.app_data(Data::new(self.clone()));
    }
}

pub fn routes(_config: &mut ServiceConfig) {}

#[derive(clap::Subcommand)]
pub enum Command {}

impl Command {
    pub async fn run(self, _services: &Services) -> anyhow::Result<()> {
        Ok(())
    }
}
