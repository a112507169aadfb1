use std::collections::HashMap;

use async_trait::async_trait;

use super::{Failure, Story, Translator};

/// The Korean of the sample stories, by id.
pub struct Bundled(HashMap<String, Story>);

impl Bundled {
    pub fn new() -> serde_json::Result<Self> {
        serde_json::from_str(include_str!("../../../../../data/news/sample.ko.json")).map(Self)
    }
}

#[async_trait]
impl Translator for Bundled {
    fn name(&self) -> &'static str {
        "bundled"
    }

    fn is_metered(&self) -> bool {
        false
    }

    async fn translate(&self, id: &str, _: &Story) -> Result<Story, Failure> {
        self.0.get(id).cloned().ok_or(Failure::Story("it is not a bundled story"))
    }
}
