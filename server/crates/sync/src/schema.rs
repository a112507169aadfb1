//! The tables of `V4__sync.sql`.

diesel::table! {
    checkpoints (user_id, number) {
        user_id -> Uuid,
        number -> BigInt,
        revision -> BigInt,
        id -> Uuid,
        entries -> BigInt,
        symbols -> BigInt,
        document_bytes -> BigInt,
    }
}

diesel::table! {
    entries (user_id, id) {
        user_id -> Uuid,
        revision -> BigInt,
        operations -> Array<Uuid>,
        id -> Uuid,
        kind -> Text,
        symbol -> Text,
        purchased_on -> Date,
        sequence -> BigInt,
        account_id -> Nullable<Uuid>,
        to_account_id -> Nullable<Uuid>,
        to_symbol -> Nullable<Text>,
        quantity -> Nullable<Numeric>,
        unit_price_usd -> Nullable<Numeric>,
        amount_usd -> Nullable<Numeric>,
        fee_usd -> Nullable<Numeric>,
        tax_usd -> Nullable<Numeric>,
        ratio_new -> Nullable<Integer>,
        ratio_old -> Nullable<Integer>,
        settled_on -> Nullable<Date>,
        rate -> Nullable<Numeric>,
        base_rate -> Nullable<Numeric>,
        shares_as_of -> Nullable<Date>,
        import_id -> Nullable<Uuid>,
        note -> Nullable<Text>,
        created_at -> Timestamptz,
        updated_at -> Timestamptz,
        deleted -> Bool,
    }
}

diesel::table! {
    documents (user_id, key) {
        user_id -> Uuid,
        revision -> BigInt,
        operations -> Array<Uuid>,
        key -> Text,
        value -> Text,
        updated_at -> Timestamptz,
        deleted -> Bool,
    }
}
