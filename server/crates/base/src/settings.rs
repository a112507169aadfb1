use std::{num::NonZeroUsize, path::PathBuf};

use ipnet::IpNet;
use jiff::Timestamp;
use url::Url;

#[derive(Debug, Clone, Copy, PartialEq, Eq, clap::ValueEnum)]
pub enum Mode {
    Production,
    Development,
}

#[derive(Clone, clap::Args)]
#[group(id = "base")]
pub struct Settings {
    /// Production refuses every setting that is only safe on a developer's machine.
    #[arg(long, env, value_enum, default_value = "production")]
    pub mode: Mode,

    /// The Postgres database. Another host is reached over verified TLS unless `sslmode=disable`.
    #[arg(long, env, hide_env_values = true)]
    pub database_url: Option<String>,

    /// A PEM file of further certificate authorities to trust for the database.
    #[arg(long, env)]
    pub database_ca_file: Option<PathBuf>,

    /// Connections that this instance keeps to the database.
    #[arg(long, env, default_value = "16")]
    pub database_pool_size: NonZeroUsize,

    /// Networks of the load balancers whose `X-Forwarded-For` is believed, such as 10.0.0.0/8.
    #[arg(long, env, value_delimiter = ',')]
    pub trusted_proxies: Vec<IpNet>,

    /// In development, an RFC 3339 time from which the market's clock runs.
    #[arg(long, env)]
    pub start_time: Option<Timestamp>,

    /// In development, a stand-in that gets all outside calls, as `UPSTREAM_URL/HOST/PATH`.
    #[arg(long, env)]
    pub upstream_url: Option<Url>,
}

impl Settings {
    pub fn production_faults(&self) -> Vec<&'static str> {
        let faults = [
            self.database_url.is_none().then_some("DATABASE_URL is not set."),
            self.start_time.map(|_| "START_TIME is for development only."),
            self.upstream_url.as_ref().map(|_| "UPSTREAM_URL is for development only."),
        ];
        faults.into_iter().flatten().collect()
    }
}
