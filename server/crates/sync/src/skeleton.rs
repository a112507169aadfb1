use actix_web::web::Data;
use base::Services;
use utoipa_actix_web::service_config::ServiceConfig;

#[derive(Clone, clap::Args)]
#[group(id = "sync")]
pub struct Settings {}

impl Settings {
    pub fn production_faults(&self) -> Vec<&'static str> {
        Vec::new()
    }
}

#[derive(Clone)]
pub struct UserData {}

impl UserData {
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

#[derive(clap::Subcommand)]
pub enum Command {}

impl Command {
    pub async fn run(self, _services: &Services) -> anyhow::Result<()> {
        Ok(())
    }
}
