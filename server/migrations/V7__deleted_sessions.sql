-- The sessions that ended with their account, so that its other devices learn to erase their copy.
-- A row names no user, and goes once its token has expired.
CREATE TABLE deleted_sessions (
    id uuid PRIMARY KEY,
    created_at timestamptz NOT NULL
);
