-- What instances have fetched from a provider, for each other and for after a restart.
-- Both tables can be emptied at any time, so they are kept out of the write-ahead log.
CREATE UNLOGGED TABLE market_cache (
    provider text NOT NULL,
    key text NOT NULL,
    -- When the body was made, in milliseconds since 1970.
    revision bigint NOT NULL,
    body text NOT NULL,
    PRIMARY KEY (provider, key)
);

-- Symbols that clients have asked any instance for.
CREATE UNLOGGED TABLE market_demand (
    symbol text PRIMARY KEY,
    first_asked_at timestamptz NOT NULL DEFAULT now(),
    last_asked_at timestamptz NOT NULL DEFAULT now()
);
