-- A user's part in the room. Its id is public, and says nothing about the user's own.
CREATE TABLE chat_authors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL UNIQUE REFERENCES profiles (id) ON DELETE CASCADE,
    last_message_at timestamptz
);

CREATE TABLE chat_messages (
    id uuid PRIMARY KEY,
    author_id uuid REFERENCES chat_authors (id) ON DELETE SET NULL,
    body text NOT NULL,
    ticker text,
    -- 'pending' is hidden by reports until a review; 'approved' is shown, and reports cannot hide it.
    state text NOT NULL DEFAULT 'visible'
        CHECK (state IN ('visible', 'pending', 'removed', 'approved')),
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX chat_messages_shown ON chat_messages (created_at, id)
    WHERE state IN ('visible', 'approved');
CREATE INDEX chat_messages_pending ON chat_messages (created_at) WHERE state = 'pending';
CREATE INDEX chat_messages_by_author ON chat_messages (author_id);

CREATE TABLE chat_reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    message_id uuid NOT NULL REFERENCES chat_messages (id),
    reporter_id uuid NOT NULL REFERENCES chat_authors (id) ON DELETE CASCADE,
    -- Set when a moderator restores the message.
    overturned boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (message_id, reporter_id)
);
CREATE INDEX chat_reports_by_reporter ON chat_reports (reporter_id, created_at);

CREATE TABLE chat_blocks (
    blocker_id uuid NOT NULL REFERENCES chat_authors (id) ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES chat_authors (id) ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX chat_blocks_by_blocked ON chat_blocks (blocked_id);

CREATE TABLE chat_audit_log (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    action text NOT NULL CHECK (
        action IN ('auto_hide', 'hide', 'confirm', 'restore', 'mute', 'unmute', 'grant', 'revoke')
    ),
    moderator_id uuid REFERENCES chat_authors (id) ON DELETE SET NULL,
    subject_id uuid REFERENCES chat_authors (id) ON DELETE SET NULL,
    message_id uuid REFERENCES chat_messages (id),
    muted_until timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX chat_audit_log_by_moderator ON chat_audit_log (moderator_id);
CREATE INDEX chat_audit_log_by_subject ON chat_audit_log (subject_id);

CREATE INDEX profiles_muted ON profiles (muted_until) WHERE muted_until IS NOT NULL;

-- Nicknames are joined in and never copied, so a deleted account leaves none behind.
CREATE VIEW chat_members AS
SELECT a.id, a.user_id, p.nickname, p.is_moderator,
    CASE WHEN p.muted_until > now() THEN p.muted_until END AS muted_until
FROM chat_authors a JOIN profiles p ON p.id = a.user_id;

CREATE VIEW chat_mutes AS
SELECT a.id, p.nickname, p.muted_until
FROM profiles p JOIN chat_authors a ON a.user_id = p.id
WHERE p.muted_until > now();

CREATE VIEW chat_lines AS
SELECT m.id, m.author_id, coalesce(p.nickname, 'Deleted user') AS nickname,
    coalesce(p.is_moderator, false) AS from_moderator, m.body, m.ticker, m.state, m.created_at
FROM chat_messages m
LEFT JOIN chat_authors a ON a.id = m.author_id
LEFT JOIN profiles p ON p.id = a.user_id;

CREATE VIEW chat_audit_lines AS
SELECT l.id, l.action,
    (SELECT nickname FROM chat_members WHERE id = l.moderator_id) AS moderator,
    (SELECT nickname FROM chat_members WHERE id = l.subject_id) AS subject,
    l.message_id, m.body, coalesce(m.state = 'removed', false) AS is_removed,
    l.muted_until, l.created_at
FROM chat_audit_log l LEFT JOIN chat_messages m ON m.id = l.message_id;

-- Open rooms drop the nickname too.
CREATE FUNCTION chat_forget_author() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('seohak', 'chat:' || json_build_object(
        'event', 'forget_author', 'payload', json_build_object('author_id', OLD.id)));
    RETURN NULL;
END
$$;
CREATE TRIGGER chat_forget_author AFTER DELETE ON chat_authors
    FOR EACH ROW WHEN (OLD.last_message_at IS NOT NULL) EXECUTE FUNCTION chat_forget_author();
