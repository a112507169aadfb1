//! The cookie and crumb that Yahoo's quote endpoint asks for.

use std::time::Duration;

use anyhow::{Context, ensure};
use reqwest::{RequestBuilder, header};
use tokio::sync::Mutex;

use super::{API, Browser};
use crate::live::{backoff::Backoff, fetch::fetch};

const COOKIE_PAGE: &str = "https://fc.yahoo.com/";

#[derive(Clone, PartialEq)]
pub struct Pass {
    cookie: String,
    crumb: String,
}

impl Pass {
    pub fn show(&self, request: RequestBuilder) -> RequestBuilder {
        request.header(header::COOKIE, &self.cookie).query(&[("crumb", &self.crumb)])
    }
}

pub struct Crumb {
    pass: Mutex<Option<Pass>>,
    pub backoff: Backoff,
}

impl Crumb {
    pub fn new(first_pause: Duration) -> Self {
        Self { pass: Mutex::default(), backoff: Backoff::new(first_pause) }
    }

    /// The current pass, or a new one if there is none or it is the `rejected` one.
    pub async fn pass(&self, browser: &Browser, rejected: Option<&Pass>) -> anyhow::Result<Pass> {
        let mut current = self.pass.lock().await;
        current.take_if(|pass| Some(&*pass) == rejected);
        self.backoff.check()?;
        if let Some(pass) = &*current {
            return Ok(pass.clone());
        }
        let pass = obtain(browser).await.inspect_err(|error| {
            tracing::warn!(error = format!("{error:#}"), "Yahoo gave no crumb");
            self.backoff.refused();
        });
        Ok(current.insert(pass?).clone())
    }
}

async fn obtain(browser: &Browser) -> anyhow::Result<Pass> {
    // The page is an error, but it sets the cookie.
    let page = base::send(browser.get(COOKIE_PAGE).timeout(browser.quote_timeout)).await?;
    let cookies = page.headers().get_all(header::SET_COOKIE).iter();
    let pairs = cookies.filter_map(|cookie| cookie.to_str().ok()?.split(';').next());
    let cookie = pairs.collect::<Vec<_>>().join("; ");

    let request = browser.get(&format!("{API}/v1/test/getcrumb")).timeout(browser.quote_timeout);
    let body = fetch(request.header(header::COOKIE, &cookie)).await?;
    let crumb = str::from_utf8(&body).context("the crumb is not text")?.trim();
    ensure!(
        (1..=64).contains(&crumb.len()) && !crumb.contains([' ', '<', '{', '\n']),
        "the answer is not a crumb"
    );
    Ok(Pass { cookie, crumb: crumb.to_owned() })
}
