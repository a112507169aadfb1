use base::{Located, ensure};
use diesel::{
    Insertable, Queryable, Selectable,
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    pg::{Pg, PgValue},
    serialize::{self, Output, ToSql},
    sql_types::Text,
};
use garde::Validate;
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use serde_json::value::RawValue;
use utoipa::ToSchema;

use super::{scalars::Instant, watchlist};
use crate::{limits::DOCUMENT_BYTES, schema::documents};

/// What a row costs beyond its key and value, so that empty documents are limited too.
const ROW_BYTES: usize = 200;

/// Any other synced datum, such as a broker account or a year's tax settings.
#[derive(
    Debug, Clone, Serialize, Deserialize, ToSchema, Validate, Queryable, Selectable, Insertable,
)]
#[diesel(table_name = documents)]
#[garde(allow_unvalidated)]
pub struct UserDocument {
    /// Up to 200 letters, digits and `._:/-`, with at least one slash.
    #[garde(length(max = 200), custom(plain_key))]
    pub key: String,
    #[schema(value_type = Value)]
    #[garde(custom(|value: &Json, _| self.check_value(value)))]
    pub value: Json,
    pub updated_at: Instant,
    pub deleted: bool,
}

impl UserDocument {
    pub fn stored_bytes(&self) -> usize {
        ROW_BYTES + self.key.len() + self.value.0.get().len()
    }

    fn check_value(&self, value: &Json) -> garde::Result {
        ensure(value.0.get().len() <= DOCUMENT_BYTES, "is too large")?;
        watchlist::check(self)
    }
}

fn plain_key(key: &str, (): &()) -> garde::Result {
    let is_plain = key.chars().all(|c| c.is_ascii_alphanumeric() || "._:/-".contains(c));
    ensure(is_plain && key.contains('/'), "is not a document's key")
}

/// JSON that is kept as written, so that no number or field of a newer app is altered.
#[derive(Debug, Clone, Default, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[diesel(sql_type = Text)]
pub struct Json(Box<RawValue>);

impl Json {
    pub fn of(value: &impl Serialize) -> serde_json::Result<Self> {
        serde_json::value::to_raw_value(value).map(Self)
    }

    pub fn parse<T: DeserializeOwned>(&self) -> serde_json::Result<T> {
        serde_json::from_str(self.0.get()).map(|Located(value)| value)
    }
}

impl FromSql<Text, Pg> for Json {
    fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
        Ok(serde_json::from_slice(value.as_bytes())?)
    }
}

impl ToSql<Text, Pg> for Json {
    fn to_sql<'b>(&'b self, out: &mut Output<'b, '_, Pg>) -> serialize::Result {
        ToSql::<Text, Pg>::to_sql(self.0.get(), out)
    }
}
