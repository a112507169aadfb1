use async_trait::async_trait;
use base::Upstream;
use reqwest::header::AUTHORIZATION;
use serde::Deserialize;
use serde_json::json;

use super::{Failure, Story, Translator, ask};

pub struct DeepL {
    pub upstream: Upstream,
    pub key: String,
}

#[derive(Deserialize)]
struct Answer {
    translations: Vec<Translation>,
}

#[derive(Deserialize)]
struct Translation {
    text: String,
}

#[async_trait]
impl Translator for DeepL {
    fn name(&self) -> &'static str {
        "deepl"
    }

    async fn translate(&self, _: &str, english: &Story) -> Result<Story, Failure> {
        let host = if self.key.ends_with(":fx") { "api-free.deepl.com" } else { "api.deepl.com" };
        let texts = [&english.title, &english.summary];
        let texts: Vec<_> = texts.into_iter().filter(|text| !text.is_empty()).collect();
        let request = (self.upstream.post(&format!("https://{host}/v2/translate")))
            .header(AUTHORIZATION, format!("DeepL-Auth-Key {}", self.key))
            .json(&json!({ "text": texts, "source_lang": "EN", "target_lang": "KO" }));
        let Answer { translations } = ask(request).await?;
        let mut korean = translations.into_iter().map(|translation| translation.text);
        let title = korean.next().unwrap_or_default();
        Ok(Story { title, summary: korean.next().unwrap_or_default() })
    }
}
