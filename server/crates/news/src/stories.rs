//! Keeps one row for each story, however many feeds carry it.

use base::{ApiResult, Connection, notify};
use diesel::{
    ExpressionMethods, QueryDsl,
    sql_types::{Array, Text, Timestamptz},
};
use diesel_async::RunQueryDsl;
use jiff::{SignedDuration, Timestamp};
use jiff_diesel::ToDiesel;
use market_data::{Provider, news::Headline};

use crate::schema::news_items;

/// Told when a feed's stories are stored.
pub const TOPIC: &str = "news";

/// Counted from when a feed last listed a story, so that one still listed is not translated anew.
const KEPT_FOR: SignedDuration = SignedDuration::from_hours(14 * 24);

/// A column that repeats its title each day is a new story each day.
const STORE: &str = "
    WITH merged AS (
        UPDATE news_items SET
            seen_at = $10,
            tickers = tickers || ARRAY(SELECT t FROM unnest($8) t WHERE t <> ALL (tickers)),
            summary_en = CASE WHEN summary_en = '' AND translator IS NULL THEN $5 ELSE summary_en END
        WHERE provider = $1 AND (id = $2 OR title_key = $3
            AND published_at BETWEEN $9 - interval '18 hours' AND $9 + interval '18 hours')
        RETURNING id
    )
    INSERT INTO news_items
        (provider, id, title_key, title_en, summary_en, source, url, tickers, published_at, seen_at)
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10 WHERE NOT EXISTS (SELECT FROM merged)
    ON CONFLICT DO NOTHING";

pub async fn store(
    connection: &mut Connection,
    provider: Provider,
    headlines: Vec<Headline>,
    now: Timestamp,
) -> ApiResult<()> {
    for headline in headlines {
        let is_plausible = |at: &Timestamp| (Timestamp::UNIX_EPOCH..now).contains(at);
        let published_at = headline.published_at.filter(is_plausible).unwrap_or(now);
        let letters = headline.title.chars().filter(|letter| letter.is_alphanumeric());
        diesel::sql_query(STORE)
            .bind::<Text, _>(provider.as_str())
            .bind::<Text, _>(&headline.id)
            .bind::<Text, _>(letters.flat_map(char::to_lowercase).collect::<String>())
            .bind::<Text, _>(&headline.title)
            .bind::<Text, _>(&headline.summary)
            .bind::<Text, _>(&headline.source)
            .bind::<Text, _>(&headline.url)
            .bind::<Array<Text>, _>(&headline.tickers)
            .bind::<Timestamptz, _>(published_at.to_diesel())
            .bind::<Timestamptz, _>(now.to_diesel())
            .execute(connection)
            .await?;
    }
    Ok(notify(connection, TOPIC, "").await?)
}

pub async fn prune(
    connection: &mut Connection,
    provider: Provider,
    now: Timestamp,
) -> ApiResult<()> {
    let of_provider = news_items::table.filter(news_items::provider.eq(provider.as_str()));
    let old = of_provider.filter(news_items::seen_at.lt((now - KEPT_FOR).to_diesel()));
    diesel::delete(old).execute(connection).await?;
    Ok(())
}
