use async_trait::async_trait;
use base::Upstream;
use serde_json::{Value, json};

use super::{Failure, Story, Translator, ask};

pub struct Papago {
    pub upstream: Upstream,
    pub key_id: String,
    pub key: String,
}

impl Papago {
    /// Papago takes one text a call.
    async fn korean(&self, text: &str) -> Result<String, Failure> {
        if text.is_empty() {
            return Ok(String::new());
        }
        let request = (self.upstream.post("https://papago.apigw.ntruss.com/nmt/v1/translation"))
            .header("x-ncp-apigw-api-key-id", &self.key_id)
            .header("x-ncp-apigw-api-key", &self.key)
            .json(&json!({ "source": "en", "target": "ko", "text": text }));
        let answer: Value = ask(request).await?;
        let korean = answer["message"]["result"]["translatedText"].as_str();
        korean.map(str::to_owned).ok_or(Failure::Story("the answer holds no translation"))
    }
}

#[async_trait]
impl Translator for Papago {
    fn name(&self) -> &'static str {
        "papago"
    }

    async fn translate(&self, _: &str, english: &Story) -> Result<Story, Failure> {
        let title = self.korean(&english.title).await?;
        Ok(Story { title, summary: self.korean(&english.summary).await? })
    }
}
