use actix_web::{
    get,
    web::{Data, Json, Path},
};
use base::{ApiError, ApiResult, CommonErrorCode, Services, ValidQuery, cut_to_page, no_nul};
use diesel::{
    BoolExpressionMethods, ExpressionMethods, OptionalExtension, PgArrayExpressionMethods,
    QueryDsl, Queryable, Selectable, SelectableHelper,
};
use diesel_async::RunQueryDsl;
use garde::Validate;
use jiff::Timestamp;
use jiff_diesel::ToDiesel;
use market_data::Provider;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::{
    News,
    limits::{MAX_SYMBOLS, PAGE_SIZE},
    schema::news_items,
};

#[derive(Queryable, Selectable)]
#[diesel(table_name = news_items)]
struct Row {
    id: String,
    title_en: String,
    summary_en: String,
    title_ko: Option<String>,
    summary_ko: Option<String>,
    source: String,
    url: String,
    tickers: Vec<String>,
    #[diesel(deserialize_as = jiff_diesel::Timestamp)]
    published_at: Timestamp,
}

/// All text is plain, and a summary may be empty.
#[derive(Serialize, ToSchema)]
struct NewsItem {
    id: String,
    title_en: String,
    summary_en: String,
    title_ko: String,
    summary_ko: String,
    /// When false, the Korean fields repeat the English.
    translated: bool,
    /// The story is made up.
    sample: bool,
    source: String,
    url: String,
    tickers: Vec<String>,
    published_at: Timestamp,
}

impl NewsItem {
    fn new(row: Row, provider: Provider) -> Self {
        Self {
            translated: row.title_ko.is_some(),
            sample: provider == Provider::Sample,
            title_ko: row.title_ko.unwrap_or_else(|| row.title_en.clone()),
            summary_ko: row.summary_ko.unwrap_or_else(|| row.summary_en.clone()),
            id: row.id,
            title_en: row.title_en,
            summary_en: row.summary_en,
            source: row.source,
            url: row.url,
            tickers: row.tickers,
            published_at: row.published_at,
        }
    }
}

#[derive(Serialize, ToSchema)]
struct NewsPage {
    /// Newest first.
    items: Vec<NewsItem>,
    /// The `before` of the next page, or null on the last.
    #[schema(required)]
    next: Option<String>,
}

#[derive(Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
struct NewsQuery {
    /// Only stories about one of these symbols, separated by commas.
    #[garde(inner(custom(no_nul), custom(few_enough)))]
    symbols: Option<String>,
    /// The `next` of the page before.
    #[garde(inner(custom(no_nul)))]
    before: Option<String>,
}

fn few_enough(symbols: &str, (): &()) -> garde::Result {
    let fits = symbols.split(',').count() <= MAX_SYMBOLS;
    fits.then_some(()).ok_or_else(|| garde::Error::new(format!("at most {MAX_SYMBOLS} symbols")))
}

pub fn routes(config: &mut ServiceConfig) {
    config.service(list_news).service(get_news_item);
}

fn read_cursor(cursor: &str) -> Option<(Timestamp, &str)> {
    let (microseconds, id) = cursor.split_once('.')?;
    let at = Timestamp::from_microsecond(microseconds.parse().ok()?).ok()?;
    (at >= Timestamp::UNIX_EPOCH).then_some((at, id))
}

/// A page of news.
#[utoipa::path(tag = "news", params(NewsQuery), responses((status = OK, body = NewsPage)))]
#[get("/news")]
async fn list_news(
    services: Data<Services>,
    news: Data<News>,
    ValidQuery(query): ValidQuery<NewsQuery>,
) -> ApiResult<Json<NewsPage>> {
    use news_items::{id, provider, published_at, tickers};
    let mut page = (news_items::table.filter(provider.eq(news.provider.as_str())))
        .select(Row::as_select())
        .order((published_at.desc(), id.desc()))
        .limit(PAGE_SIZE as i64 + 1)
        .into_boxed();
    if let Some(symbols) = &query.symbols {
        let symbols: Vec<_> = symbols.split(',').map(|it| it.trim().to_uppercase()).collect();
        page = page.filter(tickers.overlaps_with(symbols));
    }
    if let Some(before) = query.before.as_deref().filter(|before| !before.is_empty()) {
        let (at, last) = read_cursor(before).ok_or_else(|| ApiError::invalid("before: unknown"))?;
        let earlier = published_at.lt(at.to_diesel()).or(id.lt(last));
        page = page.filter(published_at.le(at.to_diesel()).and(earlier));
    }
    let rows = services.database.run(async |connection| Ok(page.load(connection).await?)).await?;
    let (rows, has_more) = cut_to_page(rows, PAGE_SIZE);
    let last = rows.last().filter(|_| has_more);
    let next = last.map(|row| format!("{}.{}", row.published_at.as_microsecond(), row.id));
    let items = rows.into_iter().map(|row| NewsItem::new(row, news.provider)).collect();
    Ok(Json(NewsPage { items, next }))
}

/// One story.
#[utoipa::path(tag = "news", responses((status = OK, body = NewsItem)))]
#[get("/news/{id}")]
async fn get_news_item(
    services: Data<Services>,
    news: Data<News>,
    id: Path<String>,
) -> ApiResult<Json<NewsItem>> {
    no_nul(&id, &()).map_err(ApiError::invalid)?;
    let item = news_items::table.find((news.provider.as_str(), id.as_str()));
    let item = item.select(Row::as_select());
    let row = services
        .database
        .run(async |connection| Ok(item.first(connection).await.optional()?))
        .await?;
    Ok(Json(NewsItem::new(row.ok_or(CommonErrorCode::NotFound)?, news.provider)))
}
