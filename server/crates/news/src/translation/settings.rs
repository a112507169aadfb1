//! Which service translates, and its keys.

use anyhow::Context;
use base::Upstream;
use url::Url;

use super::{Translator, bundled::Bundled, chat_model::ChatModel, deepl::DeepL, papago::Papago};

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
    pub translation_characters_per_day: u32,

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
