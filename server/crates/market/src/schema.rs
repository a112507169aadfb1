//! What queries built with diesel use of `V2__market.sql`.

diesel::table! {
    market_cache (provider, key) {
        provider -> Text,
        key -> Text,
        revision -> BigInt,
        body -> Text,
    }
}
