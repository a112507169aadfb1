//! The one way out to other services.

use std::time::Duration;

use bytes::{Bytes, BytesMut};
use reqwest::{Client, RequestBuilder, Response, StatusCode, redirect};
use url::Url;

const TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Debug, thiserror::Error)]
pub enum UpstreamError {
    #[error("{0}")]
    Transport(reqwest::Error),
    #[error("the answer was {0}")]
    Status(StatusCode),
    #[error("the answer is larger than {0} bytes")]
    TooLarge(usize),
}

impl From<reqwest::Error> for UpstreamError {
    fn from(error: reqwest::Error) -> Self {
        // Some services take their key in the URL, and errors are logged.
        Self::Transport(error.without_url())
    }
}

#[derive(Clone)]
pub struct Upstream {
    client: Client,
    stand_in: Option<Url>,
}

impl Upstream {
    pub fn new(stand_in: Option<Url>) -> reqwest::Result<Self> {
        let mut builder = Client::builder()
            .user_agent(concat!("seohak/", env!("CARGO_PKG_VERSION")))
            .timeout(TIMEOUT);
        if stand_in.is_some() {
            // A redirect would lead past the stand-in.
            builder = builder.redirect(redirect::Policy::none()).no_proxy();
        }
        Ok(Self { client: builder.build()?, stand_in })
    }

    pub fn get(&self, url: &str) -> RequestBuilder {
        self.client.get(self.route(url))
    }

    pub fn post(&self, url: &str) -> RequestBuilder {
        self.client.post(self.route(url))
    }

    fn route(&self, url: &str) -> String {
        match (&self.stand_in, url.strip_prefix("https://")) {
            (Some(base), Some(rest)) => format!("{}/{rest}", base.as_str().trim_end_matches('/')),
            _ => url.to_owned(),
        }
    }
}

/// Sends `request`. Unlike the library's own, the error does not hold its URL.
#[expect(clippy::disallowed_methods, reason = "this is the one place")]
pub async fn send(request: RequestBuilder) -> Result<Response, UpstreamError> {
    Ok(request.send().await?)
}

/// The body of a successful answer, of at most `limit` bytes.
pub async fn fetch(request: RequestBuilder, limit: usize) -> Result<Bytes, UpstreamError> {
    let response = send(request).await?;
    match response.status() {
        status if status.is_success() => read_body(response, limit).await,
        status => Err(UpstreamError::Status(status)),
    }
}

/// Reads a body of at most `limit` bytes, counted after decompression.
pub async fn read_body(mut response: Response, limit: usize) -> Result<Bytes, UpstreamError> {
    let mut body = BytesMut::new();
    while let Some(chunk) = response.chunk().await? {
        if body.len() + chunk.len() > limit {
            return Err(UpstreamError::TooLarge(limit));
        }
        body.extend_from_slice(&chunk);
    }
    Ok(body.freeze())
}
