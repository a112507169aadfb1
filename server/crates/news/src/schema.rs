//! What queries built with diesel use of `V6__news.sql`.

diesel::table! {
    news_items (provider, id) {
        provider -> Text,
        id -> Text,
        title_key -> Text,
        title_en -> Text,
        summary_en -> Text,
        title_ko -> Nullable<Text>,
        summary_ko -> Nullable<Text>,
        source -> Text,
        url -> Text,
        tickers -> Array<Text>,
        published_at -> Timestamptz,
        seen_at -> Timestamptz,
    }
}
