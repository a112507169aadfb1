use std::time::Duration;

use jiff::civil::Date;
use market_data::LiveSettings;

#[derive(Debug, Clone, Copy, PartialEq, Eq, clap::ValueEnum)]
pub enum ProviderChoice {
    Yahoo,
    Sample,
}

#[derive(Clone, clap::Args)]
#[group(id = "market")]
pub struct Settings {
    /// Where prices come from. `sample` is made up, and for development only.
    #[arg(long, env, value_enum, default_value = "yahoo")]
    pub market_provider: ProviderChoice,

    /// Milliseconds from one poll for quotes to the next.
    #[arg(long, env, default_value_t = 10_000, value_parser = 100..=3_600_000)]
    pub quote_poll_ms: i64,

    /// The most symbols that are kept polled at once.
    #[arg(long, env, default_value_t = 4_000)]
    pub max_polled_symbols: usize,

    /// Days on which the market closes unexpectedly, such as 2025-01-09.
    #[arg(long, env, value_delimiter = ',')]
    pub extra_market_closures: Vec<Date>,

    #[command(flatten)]
    pub live: LiveSettings,
}

impl Settings {
    pub fn production_faults(&self) -> Vec<&'static str> {
        match self.market_provider {
            ProviderChoice::Sample => vec!["MARKET_PROVIDER=sample is for development only."],
            ProviderChoice::Yahoo => Vec::new(),
        }
    }

    pub(crate) fn poll_interval(&self) -> Duration {
        Duration::from_millis(self.quote_poll_ms.unsigned_abs())
    }
}
