//! The stories that wait for translation, and the day's budget.

use base::{ApiResult, Connection};
use diesel::{
    ExpressionMethods, OptionalExtension, QueryDsl, QueryableByName,
    sql_types::{BigInt, Double, Text},
};
use diesel_async::RunQueryDsl;
use market_data::Provider;

use super::{Story, chat_model};
use crate::schema::news_items;

#[derive(QueryableByName)]
pub struct Claim {
    #[diesel(sql_type = Text)]
    pub id: String,
    #[diesel(embed)]
    pub english: Story,
}

impl Claim {
    pub fn characters(&self) -> i64 {
        (self.english.title.chars().count() + self.english.summary.chars().count()) as i64
    }
}

/// Waits double from `$3` seconds up to 256 times that. A new translator starts afresh.
const CLAIM: &str = "
    UPDATE news_items SET
        translator = $2,
        attempts = CASE translator WHEN $2 THEN attempts + 1 ELSE 1 END,
        retry_at = now() + make_interval(
            secs => $3 * 2 ^ CASE translator WHEN $2 THEN least(attempts, 8) ELSE 0 END)
    WHERE provider = $1 AND id = (
        SELECT id FROM news_items
        WHERE provider = $1 AND title_ko IS NULL
            AND (retry_at <= now() OR translator IS DISTINCT FROM $2)
        ORDER BY published_at DESC LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING id, title_en AS title, summary_en AS summary";

/// Takes the newest story that is due. Its next try is set first, and later than any answer can
/// come, so no other instance takes it meanwhile and a crash needs no cleaning up.
pub async fn claim(
    connection: &mut Connection,
    provider: Provider,
    translator: &str,
) -> ApiResult<Option<Claim>> {
    let query = diesel::sql_query(CLAIM).bind::<Text, _>(provider.as_str());
    let first_wait = chat_model::TIMEOUT.as_secs_f64() * 1.5;
    let query = query.bind::<Text, _>(translator).bind::<Double, _>(first_wait);
    Ok(query.get_result(connection).await.optional()?)
}

/// Adds to today's usage if the sum stays within `budget`. A negative count gives some back.
pub async fn spend(connection: &mut Connection, characters: i64, budget: i64) -> ApiResult<bool> {
    let query = diesel::sql_query(
        "INSERT INTO translation_usage AS usage
         SELECT (now() AT TIME ZONE 'UTC' + interval '9 hours')::date, $1 WHERE $1 <= $2
         ON CONFLICT (day) DO UPDATE SET characters = usage.characters + $1
         WHERE usage.characters + $1 <= $2",
    );
    Ok(query.bind::<BigInt, _>(characters).bind::<BigInt, _>(budget).execute(connection).await?
        == 1)
}

pub async fn complete(
    connection: &mut Connection,
    provider: Provider,
    id: &str,
    korean: &Story,
) -> ApiResult<()> {
    let texts =
        (news_items::title_ko.eq(&korean.title), news_items::summary_ko.eq(&korean.summary));
    let item = news_items::table.find((provider.as_str(), id));
    diesel::update(item).set(texts).execute(connection).await?;
    Ok(())
}
