CREATE TABLE profiles (
    id uuid PRIMARY KEY,
    nickname text NOT NULL,
    -- The nickname with case and lookalikes folded, so that nobody can pass for someone else.
    nickname_key text NOT NULL UNIQUE,
    -- False while the user still has the nickname generated at the first sign-in.
    nickname_chosen boolean NOT NULL DEFAULT false,
    is_moderator boolean NOT NULL DEFAULT false,
    muted_until timestamptz,
    default_currency text NOT NULL DEFAULT 'USD' CHECK (default_currency IN ('USD', 'KRW')),
    created_at timestamptz NOT NULL DEFAULT now()
);

-- How a user signs in. The subject is the address for 'email' and the provider's own id otherwise.
CREATE TABLE identities (
    provider text NOT NULL CHECK (provider IN ('email', 'apple', 'google')),
    subject text NOT NULL,
    user_id uuid NOT NULL UNIQUE REFERENCES profiles (id) ON DELETE CASCADE,
    PRIMARY KEY (provider, subject)
);

-- A token works only while its row is here.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_by_user ON sessions (user_id, created_at);
CREATE INDEX sessions_by_age ON sessions (created_at);

-- Rows outlive their code by a day: the limits on sending and guessing are counted over them.
CREATE TABLE sign_in_codes (
    challenge uuid PRIMARY KEY,
    email text NOT NULL,
    -- Keyed digests: of the inbox that the address reaches, the caller's network, and the code.
    inbox bytea NOT NULL,
    network bytea,
    code_digest bytea NOT NULL,
    wrong_guesses integer NOT NULL DEFAULT 0,
    used boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email);
CREATE INDEX sign_in_codes_by_inbox ON sign_in_codes (inbox);
CREATE INDEX sign_in_codes_by_network ON sign_in_codes (network, created_at);
CREATE INDEX sign_in_codes_unused ON sign_in_codes (created_at) WHERE NOT used;

-- An Apple or Google token signs in once.
CREATE TABLE spent_nonces (
    digest text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- Apple's refresh tokens, encrypted. A row whose account is gone waits here until Apple has revoked it.
CREATE TABLE apple_grants (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES profiles (id) ON DELETE SET NULL,
    client_id text NOT NULL,
    sealed_token bytea NOT NULL,
    UNIQUE (user_id, client_id)
);
