use std::{num::NonZeroU32, time::Duration};

const CHROME: &str = "Mozilla/5.0 (Windows NT 10.0; Win64; x64) AppleWebKit/537.36 \
                      (KHTML, like Gecko) Chrome/150.0.0.0 Safari/537.36";

#[derive(Clone, clap::Args)]
#[group(id = "live-market")]
pub struct LiveSettings {
    /// The browser that requests to Yahoo name. Yahoo refuses old ones with 429.
    #[arg(long, env, default_value = CHROME)]
    pub yahoo_user_agent: String,

    /// The most calls a minute to Yahoo for prices, and as many again for charts.
    #[arg(long, env, default_value = "240")]
    pub yahoo_calls_per_minute: NonZeroU32,

    /// Milliseconds that a call for prices may take. The default leaves a fallback time within a poll.
    #[arg(long, env, default_value_t = 4_000)]
    pub quote_timeout_ms: u32,

    /// With its secret, lets Alpaca stand in for stocks when Yahoo fails.
    #[arg(long, env, hide_env_values = true, requires = "alpaca_secret_key")]
    pub alpaca_key_id: Option<String>,

    /// The secret of `ALPACA_KEY_ID`.
    #[arg(long, env, hide_env_values = true, requires = "alpaca_key_id")]
    pub alpaca_secret_key: Option<String>,

    /// A Bank of Korea ECOS key, for official base rates. Without it they are estimated.
    #[arg(long, env, hide_env_values = true)]
    pub ecos_key: Option<String>,
}

impl LiveSettings {
    pub(super) fn quote_timeout(&self) -> Duration {
        Duration::from_millis(self.quote_timeout_ms.into())
    }
}
