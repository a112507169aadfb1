//! The few pieces of SQL that diesel has no word for.

use diesel::{
    QueryResult, dsl,
    expression::IntoSql,
    sql_types::{Text, Timestamptz},
};
use diesel_async::RunQueryDsl;

use crate::Connection;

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
