//! The tables of `V3__accounts.sql` and `V7__deleted_sessions.sql`.

diesel::table! {
    profiles (id) {
        id -> Uuid,
        nickname -> Text,
        nickname_key -> Text,
        nickname_chosen -> Bool,
        is_moderator -> Bool,
        muted_until -> Nullable<Timestamptz>,
        default_currency -> Text,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    identities (provider, subject) {
        provider -> Text,
        subject -> Text,
        user_id -> Uuid,
    }
}

diesel::table! {
    sessions (id) {
        id -> Uuid,
        user_id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    deleted_sessions (id) {
        id -> Uuid,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    sign_in_codes (challenge) {
        challenge -> Uuid,
        email -> Text,
        inbox -> Bytea,
        network -> Nullable<Bytea>,
        code_digest -> Bytea,
        wrong_guesses -> Integer,
        used -> Bool,
        created_at -> Timestamptz,
    }
}

diesel::table! {
    spent_nonces (digest) {
        digest -> Text,
        expires_at -> Timestamptz,
    }
}

diesel::table! {
    apple_grants (id) {
        id -> Uuid,
        user_id -> Nullable<Uuid>,
        client_id -> Text,
        sealed_token -> Bytea,
    }
}

diesel::joinable!(identities -> profiles (user_id));
diesel::allow_tables_to_appear_in_same_query!(profiles, identities);
