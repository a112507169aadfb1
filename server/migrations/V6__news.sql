CREATE TABLE news_items (
    -- Sample and live news never mix.
    provider text NOT NULL,
    id text NOT NULL,
    -- The title's letters and digits, which tell one story under two links.
    title_key text NOT NULL,
    title_en text NOT NULL,
    summary_en text NOT NULL,
    title_ko text,
    summary_ko text,
    source text NOT NULL,
    url text NOT NULL,
    tickers text[] NOT NULL,
    published_at timestamptz NOT NULL,
    -- When a feed last listed it.
    seen_at timestamptz NOT NULL,
    -- The translator last tried, how often, and when it may try again.
    translator text,
    attempts integer NOT NULL DEFAULT 0,
    retry_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (provider, id)
);

CREATE INDEX news_items_newest ON news_items (provider, published_at DESC, id DESC);
CREATE INDEX news_items_untranslated ON news_items (provider, published_at DESC)
    WHERE title_ko IS NULL;
CREATE INDEX news_items_title ON news_items (provider, title_key);
CREATE INDEX news_items_tickers ON news_items USING gin (tickers);

-- Characters sent to a translation service on each Korean day, by all instances.
CREATE TABLE translation_usage (
    day date PRIMARY KEY,
    characters bigint NOT NULL
);
