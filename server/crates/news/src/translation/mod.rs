//! Turns stories into Korean, through the service that the settings name.

mod bundled;
mod chat_model;
mod deepl;
mod papago;
mod queue;
mod worker;

use anyhow::Context;
use async_trait::async_trait;
use base::{Upstream, UpstreamError, fetch};
use reqwest::{RequestBuilder, StatusCode};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use url::Url;

use self::{bundled::Bundled, chat_model::ChatModel, deepl::DeepL, papago::Papago};
pub use worker::start;

const MAX_ANSWER_BYTES: usize = 256 * 1024;

#[derive(Debug, Clone, Serialize, Deserialize, diesel::QueryableByName)]
pub struct Story {
    #[diesel(sql_type = diesel::sql_types::Text)]
    pub title: String,
    /// May be empty.
    #[serde(default)]
    #[diesel(sql_type = diesel::sql_types::Text)]
    pub summary: String,
}

#[derive(Debug, thiserror::Error)]
pub enum Failure {
    /// This story failed, and others may not.
    #[error("{0}")]
    Story(&'static str),
    /// The service is down, throttling, out of quota or refusing the key: leave it alone a while.
    #[error("{0}")]
    Service(String),
}

#[async_trait]
pub trait Translator: Send + Sync {
    fn name(&self) -> &'static str;

    /// Whether its work counts against the daily budget.
    fn is_metered(&self) -> bool {
        true
    }

    async fn translate(&self, id: &str, english: &Story) -> Result<Story, Failure>;
}

#[derive(Clone, Copy, clap::ValueEnum)]
#[value(rename_all = "lower")]
enum Choice {
    Bundled,
    Papago,
    DeepL,
    OpenAi,
}

#[derive(Clone, clap::Args)]
#[group(id = "translation")]
pub struct Settings {
    /// Who translates news. `bundled` knows the sample stories alone.
    #[arg(long, env, value_enum, default_value = "bundled")]
    translator: Choice,

    /// The most characters sent for translation in a Korean day, by all instances together.
    #[arg(long, env, default_value_t = 100_000)]
    translation_characters_per_day: u32,

    /// The client id of a Naver Cloud application with Papago Translation.
    #[arg(long, env, hide_env_values = true)]
    papago_key_id: Option<String>,

    /// The client secret of `PAPAGO_KEY_ID`.
    #[arg(long, env, hide_env_values = true)]
    papago_key: Option<String>,

    /// A DeepL API key.
    #[arg(long, env, hide_env_values = true)]
    deepl_key: Option<String>,

    /// An OpenAI-compatible server, such as http://127.0.0.1:11434/v1.
    #[arg(long, env)]
    openai_base_url: Option<Url>,

    /// The model to ask there.
    #[arg(long, env)]
    openai_model: Option<String>,

    /// That server's key, if it needs one.
    #[arg(long, env, hide_env_values = true)]
    openai_api_key: Option<String>,
}

pub fn choose(settings: &Settings, upstream: &Upstream) -> anyhow::Result<Box<dyn Translator>> {
    let (settings, upstream) = (settings.clone(), upstream.clone());
    Ok(match settings.translator {
        Choice::Bundled => Box::new(Bundled::new()?),
        Choice::Papago => Box::new(Papago {
            upstream,
            key_id: settings.papago_key_id.context("TRANSLATOR=papago needs PAPAGO_KEY_ID")?,
            key: settings.papago_key.context("TRANSLATOR=papago needs PAPAGO_KEY")?,
        }),
        Choice::DeepL => Box::new(DeepL {
            upstream,
            key: settings.deepl_key.context("TRANSLATOR=deepl needs DEEPL_KEY")?,
        }),
        Choice::OpenAi => Box::new(ChatModel {
            upstream,
            base: settings.openai_base_url.context("TRANSLATOR=openai needs OPENAI_BASE_URL")?,
            model: settings.openai_model.context("TRANSLATOR=openai needs OPENAI_MODEL")?,
            key: settings.openai_api_key,
        }),
    })
}

/// All three services blame the text with 400 or 413, and themselves or the account otherwise.
impl From<UpstreamError> for Failure {
    fn from(error: UpstreamError) -> Self {
        match error {
            UpstreamError::Status(StatusCode::BAD_REQUEST | StatusCode::PAYLOAD_TOO_LARGE) => {
                Self::Story("the service refused the text")
            }
            error => Self::Service(error.to_string()),
        }
    }
}

async fn ask<T: DeserializeOwned>(request: RequestBuilder) -> Result<T, Failure> {
    serde_json::from_slice(&fetch(request, MAX_ANSWER_BYTES).await?)
        .map_err(|_| Failure::Service("the answer has another shape".into()))
}
