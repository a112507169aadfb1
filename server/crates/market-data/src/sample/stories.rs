//! Made-up stories from made-up sources.

use std::sync::LazyLock;

use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;

use crate::news::{Headline, Topic};

const MINUTES_APART: i64 = 37;

#[derive(Deserialize)]
struct Story {
    id: String,
    source: String,
    title: String,
    summary: String,
    tickers: Vec<String>,
}

static STORIES: LazyLock<Vec<Story>> = LazyLock::new(|| {
    serde_json::from_str(include_str!("../../../../../data/news/sample.json"))
        .expect("the bundled stories are valid")
});

pub fn headlines(topic: &Topic, now: Timestamp) -> Vec<Headline> {
    let headlines = STORIES.iter().zip(0..).map(|(story, place)| Headline {
        id: story.id.clone(),
        title: story.title.clone(),
        summary: story.summary.clone(),
        source: story.source.clone(),
        url: format!("https://example.com/{}", story.id),
        tickers: story.tickers.clone(),
        published_at: Some(now - SignedDuration::from_mins(3 + place * MINUTES_APART)),
    });
    let is_on_topic = |headline: &Headline| match topic {
        Topic::Market(_) => true,
        Topic::Symbol(symbol) => headline.tickers.contains(symbol),
    };
    headlines.filter(is_on_topic).collect()
}
