//! What a user stores, and its rules.

mod document;
mod entry;
mod rules;
mod scalars;
pub mod watchlist;

use base::ApiError;
use garde::Validate;
use serde::{Deserialize, Serialize, de::IgnoredAny};
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::{
    document::{Json, UserDocument},
    entry::{Entry, EntryKind},
    rules::{Today, symbol},
    scalars::Instant,
};

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(untagged)]
pub enum UserRecord {
    Entry(Box<Entry>),
    Document(UserDocument),
}

#[derive(Debug, Clone, PartialEq, Eq, Hash)]
pub enum Key {
    Entry(Uuid),
    Document(String),
}

impl UserRecord {
    /// Reads and checks a record; the error is for the sender to read.
    pub fn parse(json: &Json, today: &Today) -> Result<Self, String> {
        #[derive(Deserialize)]
        struct Shape {
            key: Option<IgnoredAny>,
        }
        let unreadable = |error: serde_json::Error| error.to_string();
        let (checked, record) = if json.parse::<Shape>().map_err(unreadable)?.key.is_some() {
            let document: UserDocument = json.parse().map_err(unreadable)?;
            (document.validate(), Self::Document(document))
        } else {
            let entry: Box<Entry> = json.parse().map_err(unreadable)?;
            (entry.validate_with(today), Self::Entry(entry))
        };
        checked.map(|()| record).map_err(|report| ApiError::from(report).to_string())
    }

    pub fn key(&self) -> Key {
        match self {
            Self::Entry(entry) => Key::Entry(entry.id),
            Self::Document(document) => Key::Document(document.key.clone()),
        }
    }

    pub fn updated_at(&self) -> Instant {
        match self {
            Self::Entry(entry) => entry.updated_at,
            Self::Document(document) => document.updated_at,
        }
    }

    pub fn stamp(&mut self, at: Instant) {
        match self {
            Self::Entry(entry) => entry.updated_at = at,
            Self::Document(document) => document.updated_at = at,
        }
    }
}
