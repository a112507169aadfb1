//! The few pieces of SQL that diesel has no word for.

use base::Connection;
use diesel::sql_types::{Text, Timestamptz};
use diesel::{QueryResult, dsl, expression::IntoSql};
use diesel_async::RunQueryDsl;

/// The database's time, which every instance shares.
pub fn now() -> dsl::AsExprOf<dsl::now, Timestamptz> {
    dsl::now.into_sql::<Timestamptz>()
}

/// Makes other transactions that lock `name` wait until this one ends.
pub async fn lock(connection: &mut Connection, name: &str) -> QueryResult<()> {
    diesel::sql_query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))")
        .bind::<Text, _>(name)
        .execute(connection)
        .await
        .map(drop)
}
