//! Turns stories into Korean, through the service that the settings name.

mod bundled;
mod chat_model;
mod deepl;
mod papago;
mod queue;
mod settings;
mod worker;

use async_trait::async_trait;
use base::{UpstreamError, fetch};
use reqwest::{RequestBuilder, StatusCode};
use serde::{Deserialize, Serialize, de::DeserializeOwned};

pub use self::{
    settings::{Settings, choose},
    worker::start,
};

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
