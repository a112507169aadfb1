//! What all live providers' requests have in common.

use std::io::{Cursor, Read};

use anyhow::{Context, ensure};
use bytes::Bytes;
use reqwest::RequestBuilder;
use serde::de::DeserializeOwned;

/// Several times the largest real answer, the ECB's whole history once unzipped.
pub const LARGEST_ANSWER: usize = 16 << 20;

pub async fn fetch(request: RequestBuilder) -> anyhow::Result<Bytes> {
    Ok(base::fetch(request, LARGEST_ANSWER).await?)
}

pub async fn fetch_json<T: DeserializeOwned>(request: RequestBuilder) -> anyhow::Result<T> {
    serde_json::from_slice(&fetch(request).await?).context("the answer was not the expected JSON")
}

/// The first file of a zip archive.
pub fn unzip(archive: &[u8]) -> anyhow::Result<Vec<u8>> {
    let mut archive = zip::ZipArchive::new(Cursor::new(archive))?;
    let mut content = Vec::new();
    archive.by_index(0)?.take(LARGEST_ANSWER as u64).read_to_end(&mut content)?;
    ensure!(content.len() < LARGEST_ANSWER, "the archive unpacks to too much");
    Ok(content)
}
