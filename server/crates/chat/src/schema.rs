//! The tables and views of `V5__chat.sql`.

diesel::table! {
    chat_authors (id) {
        id -> Uuid,
        user_id -> Uuid,
        last_message_at -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    chat_messages (id) {
        id -> Uuid,
        author_id -> Nullable<Uuid>,
        body -> Text,
        ticker -> Nullable<Text>,
        state -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    chat_reports (id) {
        id -> Uuid,
        message_id -> Uuid,
        reporter_id -> Uuid,
        overturned -> Bool,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    chat_blocks (blocker_id, blocked_id) {
        blocker_id -> Uuid,
        blocked_id -> Uuid,
    }
}

diesel::table! {
    chat_audit_log (id) {
        id -> Int8,
        action -> Text,
        moderator_id -> Nullable<Uuid>,
        subject_id -> Nullable<Uuid>,
        message_id -> Nullable<Uuid>,
        muted_until -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    chat_members (id) {
        id -> Uuid,
        user_id -> Uuid,
        nickname -> Text,
        is_moderator -> Bool,
        muted_until -> Nullable<Timestamptz>,
    }
}

diesel::table! {
    chat_mutes (id) {
        id -> Uuid,
        nickname -> Text,
        muted_until -> Timestamptz,
    }
}

diesel::table! {
    chat_lines (id) {
        id -> Uuid,
        author_id -> Nullable<Uuid>,
        nickname -> Text,
        from_moderator -> Bool,
        body -> Text,
        ticker -> Nullable<Text>,
        state -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    chat_audit_lines (id) {
        id -> Int8,
        action -> Text,
        moderator -> Nullable<Text>,
        subject -> Nullable<Text>,
        message_id -> Nullable<Uuid>,
        body -> Nullable<Text>,
        is_removed -> Bool,
        muted_until -> Nullable<Timestamptz>,
        created_at -> Timestamptz,
    }
}

diesel::allow_tables_to_appear_in_same_query!(chat_blocks, chat_members);
