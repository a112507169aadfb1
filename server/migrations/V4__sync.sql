-- One row for each transaction that changed a user's records; only the newest are kept.
-- A device presents the last id that it saw. An unknown one means that the database was restored.
CREATE TABLE checkpoints (
    user_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    number bigint NOT NULL,
    -- Counts the user's writes. It is taken under the profile's lock, so its order is commit order.
    revision bigint NOT NULL,
    id uuid NOT NULL,
    -- What the user holds at this point, against the limits.
    entries bigint NOT NULL,
    symbols bigint NOT NULL,
    document_bytes bigint NOT NULL,
    PRIMARY KEY (user_id, number)
);

-- The ledger. A purchase lot is an entry of kind 'buy'. Deleted rows stay until the account goes.
-- Numerics have no fixed scale, which would round silently: they hold what was validated.
CREATE TABLE entries (
    user_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    revision bigint NOT NULL,
    -- Recent operation ids, newest first. The first names this version; any of them is a repeat.
    operations uuid[] NOT NULL,
    id uuid NOT NULL,
    kind text NOT NULL,
    symbol text NOT NULL,
    purchased_on date NOT NULL,
    sequence bigint NOT NULL,
    account_id uuid,
    to_account_id uuid,
    to_symbol text,
    quantity numeric,
    unit_price_usd numeric,
    amount_usd numeric,
    fee_usd numeric,
    tax_usd numeric,
    ratio_new integer,
    ratio_old integer,
    settled_on date,
    rate numeric,
    base_rate numeric,
    shares_as_of date,
    import_id uuid,
    note text,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, revision)
);

-- Every other synced datum: watchlist items and their order, broker accounts, tax settings.
CREATE TABLE documents (
    user_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    revision bigint NOT NULL,
    operations uuid[] NOT NULL,
    key text COLLATE "C" NOT NULL,
    -- JSON, exactly as the device wrote it.
    value text NOT NULL,
    updated_at timestamptz NOT NULL,
    deleted boolean NOT NULL,
    PRIMARY KEY (user_id, key),
    UNIQUE (user_id, revision)
);
