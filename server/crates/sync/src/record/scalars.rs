//! Decimals, dates and instants that are read strictly and written back as they came.

use diesel::{
    deserialize::{self, FromSql, FromSqlRow},
    expression::AsExpression,
    pg::{Pg, PgValue},
    serialize::{self, Output, ToSql},
    sql_types,
};
use jiff::{SignedDuration, Timestamp, civil::Date};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Declares a value that is a string in JSON and `$stored` in Postgres.
macro_rules! scalar {
    ($(#[$meta:meta])* $name:ident($inner:ty) as $sql:ty, $stored:ty) => {
        #[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
        #[derive(Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow)]
        $(#[$meta])*
        #[serde(try_from = "String", into = "String")]
        #[diesel(sql_type = $sql)]
        pub struct $name(pub $inner);

        impl FromSql<$sql, Pg> for $name {
            fn from_sql(value: PgValue<'_>) -> deserialize::Result<Self> {
                <$stored as FromSql<$sql, Pg>>::from_sql(value).map(|stored| Self(stored.into()))
            }
        }

        impl ToSql<$sql, Pg> for $name {
            fn to_sql<'b>(&'b self, out: &mut Output<'b, '_, Pg>) -> serialize::Result {
                ToSql::<$sql, Pg>::to_sql(&<$stored>::from(self.0), &mut out.reborrow())
            }
        }
    };
}

scalar! {
    /// A decimal that is not negative, in plain digits.
    #[schema(value_type = String, examples("12.5"))]
    Amount(Decimal) as sql_types::Numeric, Decimal
}

scalar! {
    /// A calendar date, which no time zone moves.
    #[schema(value_type = String, format = Date)]
    Day(Date) as sql_types::Date, jiff_diesel::Date
}

scalar! {
    /// An instant, to the millisecond.
    #[schema(value_type = String, format = DateTime)]
    Instant(Timestamp) as sql_types::Timestamptz, jiff_diesel::Timestamp
}

impl TryFrom<String> for Amount {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let is_digits =
            |part: &str| (1..=14).contains(&part.len()) && part.bytes().all(|b| b.is_ascii_digit());
        let amount = Decimal::from_str_exact(&text).ok();
        let amount = amount.filter(|_| text.split('.').all(is_digits));
        amount.map(Self).ok_or("expected a decimal such as \"12.5\", not negative")
    }
}

impl From<Amount> for String {
    fn from(amount: Amount) -> Self {
        amount.0.to_string()
    }
}

impl TryFrom<String> for Day {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        let date = text.parse::<Date>().ok();
        let date = date.filter(|date| date.year() >= 1900 && date.to_string() == text);
        date.map(Self).ok_or("expected a date as YYYY-MM-DD, from 1900 on")
    }
}

impl From<Day> for String {
    fn from(day: Day) -> Self {
        day.0.to_string()
    }
}

impl Instant {
    pub fn now() -> Self {
        Self::whole_milliseconds(Timestamp::now())
    }

    pub fn just_after(self) -> Self {
        Self(self.0.checked_add(SignedDuration::from_millis(1)).unwrap_or(self.0))
    }

    fn whole_milliseconds(time: Timestamp) -> Self {
        Self(Timestamp::from_millisecond(time.as_millisecond()).unwrap_or(time))
    }
}

impl TryFrom<String> for Instant {
    type Error = &'static str;

    /// A clock that is decades slow is no reason to refuse an edit: such a time reads as 1970.
    fn try_from(text: String) -> Result<Self, Self::Error> {
        let time: Timestamp = text.parse().map_err(|_| "expected an RFC 3339 instant")?;
        Ok(Self::whole_milliseconds(time.max(Timestamp::UNIX_EPOCH)))
    }
}

impl From<Instant> for String {
    fn from(instant: Instant) -> Self {
        format!("{:.3}", instant.0)
    }
}
