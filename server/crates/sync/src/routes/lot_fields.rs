//! The body of `POST` and `PATCH /lots`: some of an entry's fields.

use aws_lc_rs::digest::{SHA256, digest};
use base::{ApiError, ApiResult, Located};
use garde::Validate;
use serde::Deserialize;
use serde_json::{Map, Value, json};
use utoipa::{
    PartialSchema, ToSchema,
    openapi::{RefOr, Schema},
};
use uuid::Uuid;

use crate::record::{Entry, Today};

#[derive(Deserialize, Validate)]
pub struct LotFields(#[garde(skip)] Map<String, Value>);

impl LotFields {
    pub fn id(&self) -> ApiResult<Uuid> {
        let id = self.0.get("id").and_then(Value::as_str).and_then(|text| text.parse().ok());
        id.ok_or_else(|| ApiError::invalid("id: is not a UUID"))
    }

    pub fn is_dated(&self) -> bool {
        self.0.contains_key("updated_at")
    }

    /// The same body gives the same id, so a script's retry is a repeat without its saying so.
    pub fn operation_id(&self) -> Uuid {
        let hash = digest(&SHA256, Value::from(self.0.clone()).to_string().as_bytes());
        Uuid::from_bytes(hash.as_ref().first_chunk().copied().unwrap_or_default())
    }

    /// The entry that results from laying these fields over `base`, if that is valid.
    pub fn over(&self, mut base: Value, today: &Today) -> ApiResult<Entry> {
        for (name, value) in self.0.iter().filter(|(name, _)| *name != "id") {
            base[name] = value.clone();
        }
        let Located::<Entry>(entry) = serde_json::from_value(base).map_err(ApiError::invalid)?;
        // A misspelt field would be dropped without a word. An answer may be sent back whole.
        let read = json!(entry);
        let is_unknown = |name: &&String| read.get(name).is_none() && *name != "user_id";
        if let Some(name) = self.0.keys().find(is_unknown) {
            return Err(ApiError::invalid(format!("{name}: is not a field of an entry")));
        }
        entry.validate_with(today)?;
        Ok(entry)
    }
}

impl PartialSchema for LotFields {
    fn schema() -> RefOr<Schema> {
        let mut schema = Entry::schema();
        if let RefOr::T(Schema::Object(object)) = &mut schema {
            object.required.clear();
            object.description = Some("Some of an entry's fields.".into());
        }
        schema
    }
}

impl ToSchema for LotFields {}
