use std::{
    net::{IpAddr, SocketAddr},
    num::{NonZeroU32, NonZeroUsize},
    path::PathBuf,
};

use anyhow::{Context, ensure};
use base::Mode;
use url::{Origin, Url};

#[derive(Clone, Copy, clap::ValueEnum)]
pub enum LogFormat {
    Json,
    Text,
}

#[derive(Clone, clap::Args)]
#[group(id = "server")]
pub struct Settings {
    /// The address to listen on.
    #[arg(long, env = "BIND_ADDRESS", default_value = "127.0.0.1")]
    pub bind_address: IpAddr,

    /// The port of the API and the web app.
    #[arg(long, env, default_value_t = 8080)]
    pub port: u16,

    /// The exported web app, served under /app/. Defaults to `web` beside the binary.
    #[arg(long, env)]
    pub web_dir: Option<PathBuf>,

    /// Threads that serve requests. Defaults to one for each core.
    #[arg(long, env)]
    pub workers: Option<NonZeroUsize>,

    /// Where Prometheus metrics are served, such as 127.0.0.1:9090. Off when unset.
    #[arg(long, env)]
    pub metrics_address: Option<SocketAddr>,

    /// Other origins whose pages may call the API, such as https://app.example.
    #[arg(long, env, value_delimiter = ',', value_parser = origin)]
    pub allowed_origins: Vec<String>,

    /// Requests a second that one address may make of one instance.
    #[arg(long, env, default_value = "1000")]
    pub requests_per_address: NonZeroU32,

    /// What to log, such as `debug` or `info,chat=debug`.
    #[arg(long, env, default_value = "info")]
    pub log_level: String,

    /// How log lines are written. Defaults to `json` in production and `text` in development.
    #[arg(long, env, value_enum)]
    pub log_format: Option<LogFormat>,

    #[command(flatten)]
    pub base: base::Settings,
    #[command(flatten)]
    pub market: market::Settings,
    #[command(flatten)]
    pub accounts: accounts::Settings,
    #[command(flatten)]
    pub chat: chat::Settings,
    #[command(flatten)]
    pub news: news::Settings,
}

impl Settings {
    /// In production, fails with every setting that is unsafe there.
    pub fn check_for_production(&self) -> anyhow::Result<()> {
        let faults = [
            self.base.production_faults(),
            self.market.production_faults(),
            self.accounts.production_faults(),
        ]
        .concat();
        ensure!(
            self.base.mode == Mode::Development || faults.is_empty(),
            "refusing to start in production:\n- {}",
            faults.join("\n- ")
        );
        Ok(())
    }
}

/// In the form that browsers send.
fn origin(text: &str) -> anyhow::Result<String> {
    let origin = Url::parse(text).ok().map(|url| url.origin()).filter(Origin::is_tuple);
    Ok(origin.context("expected an origin such as https://app.example")?.ascii_serialization())
}
