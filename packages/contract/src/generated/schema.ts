// Generated from the server by `npm run generate`.

export interface paths {
    "/auth/apple": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Trades Apple's identity token and one-time code for a session. */
        post: operations["sign_in_with_apple"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple/notifications": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** The server-to-server notification endpoint to register with Apple. */
        post: operations["apple_notification"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/apple/return": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Apple returns only to an https address. This leads on to the Android app; the browser carries the fragment along. */
        get: operations["return_to_android_app"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mails a code. The answer is the same whether or not the address has an account. */
        post: operations["send_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/google": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Trades Google's identity token for a session. */
        post: operations["sign_in_with_google"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/providers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Which providers this server is set up for. */
        get: operations["sign_in_providers"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ends the caller's session. Other devices stay signed in. */
        post: operations["sign_out"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Trades a code for a session, creating the account at the first sign-in. */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/candles": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A symbol's chart */
        get: operations["get_candles"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/blocks/{author_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Blocks an author. */
        put: operations["block_author"];
        post?: never;
        /** Unblocks an author. */
        delete: operations["unblock_author"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/contact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** How users reach the moderators. */
        get: operations["get_chat_contact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The user's own author id, role, mute and blocks. */
        get: operations["get_chat_standing"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/messages": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of the room's history. */
        get: operations["list_chat_messages"];
        put?: never;
        /** Posts to the room. */
        post: operations["post_chat_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/moderation/log": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of everything that moderators, reports and the server command have done. */
        get: operations["list_audit_log"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/moderation/messages/{id}/hide": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Hides a message for everyone, or confirms the reports that hid it. */
        post: operations["hide_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/moderation/messages/{id}/restore": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Shows a hidden message again, and overturns its reports. */
        post: operations["restore_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/moderation/mutes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Who is muted now. */
        get: operations["list_mutes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/moderation/mutes/{author_id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Keeps an author from posting, counted from now. */
        put: operations["mute_author"];
        post?: never;
        /** Ends a mute. */
        delete: operations["unmute_author"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/moderation/queue": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Messages that reports have hidden and no moderator has decided on. */
        get: operations["list_review_queue"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/ws": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A WebSocket on which the server sends each `ChatEvent` as a text frame. */
        get: operations["listen_to_chat"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dev/outage": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Make polls of the sample market fail, or work again */
        put: operations["set_outage"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/dev/prices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Fix sample prices */
        put: operations["pin_prices"];
        post?: never;
        /** Let all sample prices move again */
        delete: operations["unpin_prices"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * The instance serves. It waits for neither the provider nor the database, since quotes are
         *     served without them.
         */
        get: operations["health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history/actions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Splits and dividends
         * @description In the sample market the splits are real and the dividends made up.
         */
        get: operations["list_corporate_actions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history/closes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Split-adjusted closes of finished days */
        get: operations["list_closes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/history/rates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Daily won for a dollar */
        get: operations["get_base_rates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/legal/{page}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page for people to read. */
        get: operations["legal_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lots": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of the entries that changed after `since`. */
        get: operations["list_lots"];
        put?: never;
        /**
         * Stores a whole entry, of kind `buy` unless it says otherwise, and gives the one that stands.
         * @description A repeat changes nothing. Over an existing entry, the later `updated_at` wins.
         */
        post: operations["create_lot"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/lots/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Marks an entry as deleted, and gives it. */
        delete: operations["delete_lot"];
        options?: never;
        head?: never;
        /**
         * Changes the fields given, and gives the entry that stands.
         * @description With `updated_at`, the change applies only if that is later than the stored one; only such a
         *     change brings a deleted entry back.
         */
        patch: operations["update_lot"];
        trace?: never;
    };
    "/market": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Indices, their futures, USD/KRW and the session */
        get: operations["get_market"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The caller's profile. */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        /** Deletes the account and all its records, anonymises its messages, and revokes Apple's token. */
        delete: operations["delete_account"];
        options?: never;
        head?: never;
        /** Changes the nickname, the default currency, or both. */
        patch: operations["update_profile"];
        trace?: never;
    };
    "/news": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of news. */
        get: operations["list_news"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/news/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** One story. */
        get: operations["get_news_item"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quotes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Current prices
         * @description The first request for a symbol waits up to 1.8 s for its price.
         */
        get: operations["list_quotes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The instance can reach its database, so it can take edits. */
        get: operations["ready"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/reports": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Reports a message. A repeat changes nothing. */
        post: operations["report_message"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sparklines": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The day's movement of several symbols */
        get: operations["list_sparklines"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/symbols": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search stocks and ETFs, best match first */
        get: operations["search_symbols"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/symbols/lookup": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The names of given symbols */
        get: operations["look_up_symbols"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** A page of the records that changed after `since`. */
        get: operations["pull_records"];
        put?: never;
        /** Applies a batch of changes in one transaction. */
        post: operations["push_changes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/watchlist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** The watchlist, in order. */
        get: operations["get_watchlist"];
        /** Replaces the watchlist. If `base_rev` is stale, gives 409 with the current `rev` and `items`. */
        put: operations["put_watchlist"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        AccountErrorCode: "invalid_email" | "code_just_sent" | "too_many_codes" | "mail_failed" | "wrong_code" | "code_expired" | "too_many_guesses" | "provider_not_configured" | "identity_rejected" | "account_deleted" | "invalid_nickname" | "reserved_nickname" | "nickname_taken";
        /**
         * @description A decimal that is not negative, in plain digits.
         * @example 12.5
         */
        Amount: string;
        AppleClients: {
            bundle_id?: string | null;
            services_id?: string | null;
        };
        AppleNotification: {
            /** @description A JWT signed with Apple's keys. */
            payload: string;
        };
        AppleProof: components["schemas"]["IdentityProof"] & {
            authorization_code: string;
            /** @description Where Apple's web page sent the user back to. The iOS sheet has none. */
            redirect_uri?: string | null;
        };
        AuditEntry: {
            action: components["schemas"]["ModerationAction"];
            body: string | null;
            /** Format: date-time */
            created_at: string;
            /** Format: int64 */
            id: number;
            /** @description Whether a moderator's hide of the message still stands. */
            is_removed: boolean;
            /** Format: uuid */
            message_id: string | null;
            /** @description A nickname. Null for reports, the server command and deleted accounts. */
            moderator: string | null;
            /** Format: date-time */
            muted_until: string | null;
            /** @description The nickname of the user it concerns. Null for a deleted account. */
            subject: string | null;
        };
        AuditPage: {
            has_older: boolean;
            /** @description Newest first. */
            items: components["schemas"]["AuditEntry"][];
        };
        /**
         * @description Only `ecos` is the base rate (기준환율) itself; `ecb` is an estimate of it.
         * @enum {string}
         */
        BaseRateSource: "ecos" | "ecb" | "sample";
        BaseRates: components["schemas"]["DailyValueRun"] & {
            source: components["schemas"]["BaseRateSource"];
        };
        BlockedAuthor: {
            /** Format: uuid */
            author_id: string;
            nickname: string;
        };
        /** @description Prices are adjusted for splits. */
        Candle: {
            c: string;
            h: string;
            l: string;
            o: string;
            /**
             * Format: date-time
             * @description When the candle starts.
             */
            t: string;
            /** Format: int64 */
            v: number;
        };
        /** @enum {string} */
        CandleInterval: "5m" | "30m" | "1d" | "1wk" | "1mo";
        CandleSeries: {
            candles: components["schemas"]["Candle"][];
            interval: components["schemas"]["CandleInterval"];
            stale: boolean;
            symbol: string;
        };
        Change: {
            /** @description The version that was edited, and the device's own unanswered operations on it. */
            based_on: string[];
            /**
             * Format: uuid
             * @description Made by the device. A repeat changes nothing.
             */
            operation_id: string;
            record: components["schemas"]["UserRecord"];
        };
        ChangeOutcome: {
            current: components["schemas"]["VersionedRecord"];
            replaced: components["schemas"]["UserRecord"] | null;
            /** @enum {string} */
            status: "saved";
        } | {
            current: components["schemas"]["VersionedRecord"];
            /** @enum {string} */
            status: "superseded";
        } | {
            code: components["schemas"]["SyncErrorCode"];
            message: string;
            /** @enum {string} */
            status: "refused";
        };
        /** @enum {string} */
        ChartRange: "1d" | "1w" | "1m" | "3m" | "1y" | "5y";
        ChatContact: {
            contact: string | null;
        };
        /** @enum {string} */
        ChatErrorCode: "message_empty" | "message_too_long" | "message_unprintable" | "tip_room_invitation" | "message_id_taken" | "posting_too_fast" | "muted" | "own_message" | "too_many_reports" | "reporting_suspended" | "too_many_blocks" | "cannot_mute_moderator" | "room_full";
        /** @description A text frame of `/chat/ws`. */
        ChatEvent: {
            /** @enum {string} */
            event: "new_message";
            payload: components["schemas"]["ChatMessage"];
        } | {
            /** @enum {string} */
            event: "hide_message";
            payload: {
                /** Format: uuid */
                id: string;
            };
        } | {
            /** @enum {string} */
            event: "restore_message";
            payload: components["schemas"]["ChatMessage"];
        } | {
            /** @enum {string} */
            event: "forget_author";
            /** @description The author's account is deleted. */
            payload: {
                /** Format: uuid */
                author_id: string;
            };
        } | {
            /** @enum {string} */
            event: "heartbeat";
            payload: Record<string, never>;
        };
        ChatMessage: {
            /**
             * Format: uuid
             * @description Opaque. Null once the account is deleted, and the nickname is then "Deleted user".
             */
            author_id: string | null;
            body: string;
            /**
             * Format: date-time
             * @description Always with six decimals, so that these sort as text.
             */
            created_at: string;
            from_moderator: boolean;
            /** Format: uuid */
            id: string;
            nickname: string;
            ticker: string | null;
        };
        ChatPage: {
            has_older: boolean;
            /** @description Newest first. */
            items: components["schemas"]["ChatMessage"][];
        };
        ChatStanding: {
            /** Format: uuid */
            author_id: string;
            blocked: components["schemas"]["BlockedAuthor"][];
            is_moderator: boolean;
            /**
             * Format: date-time
             * @description Null unless the user is muted now.
             */
            muted_until: string | null;
        };
        Closes: components["schemas"]["DailyValueRun"] & {
            /**
             * @description Every split that the closes are adjusted for, whatever `from` is. When this list changes,
             *     closes fetched earlier no longer fit.
             */
            splits: components["schemas"]["ProviderSplit"][];
            symbol: string;
        };
        ClosesList: {
            items: components["schemas"]["Closes"][];
            /** @description Symbols to ask for again in a few seconds. */
            pending: string[];
            provider: components["schemas"]["MarketProvider"];
        };
        CodeAnswer: {
            /** Format: uuid */
            challenge: string;
            code: string;
        };
        CodeRequest: {
            email: string;
        };
        CodeSent: {
            /**
             * Format: uuid
             * @description The code works only together with this.
             */
            challenge: string;
        };
        /**
         * @description Errors that any route can give.
         * @enum {string}
         */
        CommonErrorCode: "invalid_request" | "unauthorized" | "forbidden" | "not_found" | "too_large" | "rate_limited" | "internal" | "unavailable";
        CorporateActions: {
            dividends: components["schemas"]["ProviderDividend"][];
            splits: components["schemas"]["ProviderSplit"][];
            symbol: string;
        };
        CorporateActionsList: {
            items: components["schemas"]["CorporateActions"][];
            /** @description Symbols to ask for again in a few seconds. */
            pending: string[];
            provider: components["schemas"]["MarketProvider"];
        };
        /** @enum {string} */
        Currency: "USD" | "KRW";
        DailyValueRun: {
            /**
             * Format: date
             * @description Null when there are no values.
             */
            start: string | null;
            /** @description One for each calendar day from `start`, null on a day without one. */
            values: (string | null)[];
        };
        /**
         * Format: date
         * @description A calendar date, which no time zone moves.
         */
        Day: string;
        /** @description One ledger entry. A purchase lot is an entry of kind `buy`. */
        Entry: {
            /**
             * Format: uuid
             * @description Null is the default account.
             */
            account_id: string | null;
            amount_usd: components["schemas"]["Amount"] | null;
            base_rate: components["schemas"]["Amount"] | null;
            created_at: components["schemas"]["Instant"];
            deleted: boolean;
            fee_usd: components["schemas"]["Amount"] | null;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            import_id: string | null;
            /** @description An `EntryKind`; a newer app may have written one that an older app does not know. */
            kind: string;
            note: string | null;
            /** @description The US trade date, whatever the kind. */
            purchased_on: components["schemas"]["Day"];
            quantity: components["schemas"]["Amount"] | null;
            rate: components["schemas"]["Amount"] | null;
            /** Format: int32 */
            ratio_new: number | null;
            /** Format: int32 */
            ratio_old: number | null;
            /**
             * Format: int64
             * @description Entries are ordered by date, then by this, then by id.
             */
            sequence: number;
            settled_on: components["schemas"]["Day"] | null;
            shares_as_of: components["schemas"]["Day"] | null;
            symbol: string;
            tax_usd: components["schemas"]["Amount"] | null;
            /** Format: uuid */
            to_account_id: string | null;
            to_symbol: string | null;
            unit_price_usd: components["schemas"]["Amount"] | null;
            updated_at: components["schemas"]["Instant"];
        };
        /** @enum {string} */
        EntryKind: "buy" | "sell" | "dividend" | "split" | "rename" | "transfer" | "opening";
        /** @description Every error's body. Some codes add fields of their own. */
        ErrorBody: {
            code: string;
            message: string;
        };
        /** @enum {string} */
        ExtendedSession: "PRE" | "POST";
        FxRate: {
            /** Format: date-time */
            as_of: string;
            change: string | null;
            change_pct: string | null;
            pair: string;
            prev_rate: string | null;
            rate: string;
            symbol: string;
        };
        /** @description The OAuth client of each platform. Client ids are public. */
        GoogleClients: {
            /** @description Google's OAuth client for the Android app. */
            android?: string | null;
            /** @description Google's OAuth client for the iOS app. */
            ios?: string | null;
            /** @description Google's OAuth client for the web app. */
            web?: string | null;
        };
        Health: {
            version: string;
        };
        IdentityProof: {
            identity_token: string;
            /** @description A random value. The provider was given its SHA-256, in hexadecimal. */
            nonce: string;
        };
        /** @enum {string} */
        IndexCode: "NASDAQ" | "SP500" | "DOW";
        /** @description The app chooses between the two by its own clock. */
        IndexPair: {
            cash: components["schemas"]["IndexQuote"] | null;
            code: components["schemas"]["IndexCode"];
            futures: components["schemas"]["IndexQuote"] | null;
        };
        IndexQuote: {
            /** Format: date-time */
            as_of: string;
            change: string | null;
            change_pct: string | null;
            code: components["schemas"]["IndexCode"];
            /** Format: int32 */
            delay_minutes: number;
            level: string;
            source: components["schemas"]["IndexSource"];
            symbol: string;
        };
        /** @enum {string} */
        IndexSource: "INDEX" | "FUTURES";
        /**
         * Format: date-time
         * @description An instant, to the millisecond.
         */
        Instant: string;
        /** @enum {string} */
        LegalPage: "terms" | "privacy" | "account-deletion";
        /** @description Some of an entry's fields. */
        LotFields: {
            /**
             * Format: uuid
             * @description Null is the default account.
             */
            account_id?: string | null;
            amount_usd?: components["schemas"]["Amount"] | null;
            base_rate?: components["schemas"]["Amount"] | null;
            created_at?: components["schemas"]["Instant"];
            deleted?: boolean;
            fee_usd?: components["schemas"]["Amount"] | null;
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            import_id?: string | null;
            /** @description An `EntryKind`; a newer app may have written one that an older app does not know. */
            kind?: string;
            note?: string | null;
            /** @description The US trade date, whatever the kind. */
            purchased_on?: components["schemas"]["Day"];
            quantity?: components["schemas"]["Amount"] | null;
            rate?: components["schemas"]["Amount"] | null;
            /** Format: int32 */
            ratio_new?: number | null;
            /** Format: int32 */
            ratio_old?: number | null;
            /**
             * Format: int64
             * @description Entries are ordered by date, then by this, then by id.
             */
            sequence?: number;
            settled_on?: components["schemas"]["Day"] | null;
            shares_as_of?: components["schemas"]["Day"] | null;
            symbol?: string;
            tax_usd?: components["schemas"]["Amount"] | null;
            /** Format: uuid */
            to_account_id?: string | null;
            to_symbol?: string | null;
            unit_price_usd?: components["schemas"]["Amount"] | null;
            updated_at?: components["schemas"]["Instant"];
        };
        Lots: {
            /** Format: uuid */
            checkpoint: string | null;
            /**
             * Format: int64
             * @description Pass it as `since` for the next page, or later for what has changed.
             */
            cursor: number;
            has_more: boolean;
            /** @description In the order in which they were last written, deleted ones included. */
            items: components["schemas"]["PurchaseLot"][];
        };
        /** @enum {string} */
        MarketErrorCode: "unknown_symbol" | "too_many_symbols" | "market_data_unavailable";
        MarketOverview: {
            /**
             * Format: int64
             * @description How far `START_TIME` has moved the market's clock from real time.
             */
            clock_offset_ms: number;
            /** @description One-off closing days that the app's bundled calendar may lack. */
            extra_closures: string[];
            fx: components["schemas"]["FxRate"] | null;
            indices: components["schemas"]["IndexPair"][];
            /**
             * Format: date-time
             * @description The market's clock.
             */
            now: string;
            provider: components["schemas"]["MarketProvider"];
            session: components["schemas"]["MarketSession"];
            stale: boolean;
        };
        /** @enum {string} */
        MarketProvider: "sample" | "yahoo" | "alpaca";
        /** @enum {string} */
        MarketSession: "PRE" | "REGULAR" | "POST" | "CLOSED";
        /** @enum {string} */
        ModerationAction: "auto_hide" | "hide" | "confirm" | "restore" | "mute" | "unmute" | "grant" | "revoke";
        Mute: {
            /** Format: uuid */
            author_id: string;
            /** Format: date-time */
            muted_until: string;
            nickname: string;
        };
        Mutes: {
            /** @description Those that end first come first. */
            items: components["schemas"]["Mute"][];
        };
        NewChatMessage: {
            /** @description 1 to 300 code points, after trimming. */
            body: string;
            /**
             * Format: uuid
             * @description Chosen by the client, so that a retry does not post twice.
             */
            id?: string | null;
        };
        NewMute: {
            /** Format: int32 */
            minutes: number;
        };
        NewReport: {
            /** Format: uuid */
            message_id: string;
        };
        NewSession: {
            /**
             * @description Opaque, and the same whenever this person signs in this way, even if a restore of the
             *     database lost the account. A device knows by it whose leftover data it holds.
             */
            identity: string;
            profile: components["schemas"]["Profile"];
            /** @description Sent back as `Authorization: Bearer`. */
            token: string;
        };
        NewWatchlist: {
            /**
             * Format: int64
             * @description The `rev` of the list that this one was made from.
             */
            base_rev: number;
            symbols: string[];
        };
        /** @description All text is plain, and a summary may be empty. */
        NewsItem: {
            id: string;
            /** Format: date-time */
            published_at: string;
            /** @description The story is made up. */
            sample: boolean;
            source: string;
            summary_en: string;
            summary_ko: string;
            tickers: string[];
            title_en: string;
            title_ko: string;
            /** @description When false, the Korean fields repeat the English. */
            translated: boolean;
            url: string;
        };
        NewsPage: {
            /** @description Newest first. */
            items: components["schemas"]["NewsItem"][];
            /** @description The `before` of the next page, or null on the last. */
            next: string | null;
        };
        Outage: {
            failing: boolean;
        };
        /** @enum {string} */
        PageLanguage: "ko" | "en";
        PinnedPrice: {
            /** @description Shown at any hour. */
            ext_price?: string | null;
            ext_session?: components["schemas"]["ExtendedSession"] | null;
            prev_close?: string | null;
            /** @description Null leaves the symbol without a price. */
            price: string | null;
            symbol: string;
        };
        PinnedPrices: {
            prices: components["schemas"]["PinnedPrice"][];
        };
        Profile: {
            /** Format: date-time */
            created_at: string;
            default_currency: components["schemas"]["Currency"];
            /** @description Null for Apple and Google, whose addresses are not kept. */
            email: string | null;
            /** Format: uuid */
            id: string;
            is_moderator: boolean;
            /** Format: date-time */
            muted_until: string | null;
            nickname: string;
            /** @description False while the nickname is the generated one: the app then asks for another. */
            nickname_chosen: boolean;
            sign_in_method: components["schemas"]["SignInMethod"];
        };
        ProfileChange: {
            default_currency?: components["schemas"]["Currency"] | null;
            nickname?: string | null;
        };
        ProviderDividend: {
            /** @description Dollars a share as paid at the time: later splits do not change it. */
            amount: string;
            /**
             * Format: date
             * @description The ex-date.
             */
            date: string;
        };
        ProviderSplit: {
            /**
             * Format: date
             * @description The ex-date.
             */
            date: string;
            /** Format: int32 */
            ratio_new: number;
            /** Format: int32 */
            ratio_old: number;
        };
        Pulled: {
            /** Format: uuid */
            checkpoint: string | null;
            /**
             * Format: int64
             * @description More pages follow while this is below `revision`.
             */
            cursor: number;
            /** @description In the order in which they were written, deleted ones included. */
            records: components["schemas"]["VersionedRecord"][];
            /** Format: int64 */
            revision: number;
            server_time: components["schemas"]["Instant"];
        };
        PurchaseLot: components["schemas"]["Entry"] & {
            /** Format: uuid */
            user_id: string;
        };
        Push: {
            changes: components["schemas"]["Change"][];
            /**
             * Format: uuid
             * @description The `checkpoint` of the previous answer. 409 if the database has since been restored.
             */
            checkpoint?: string | null;
        };
        Pushed: {
            /** Format: uuid */
            checkpoint: string | null;
            /** @description One for each change, in order. */
            outcomes: components["schemas"]["ChangeOutcome"][];
            /**
             * Format: int64
             * @description A device whose cursor stands here has missed nothing, and may move it to `revision`.
             */
            previous_revision: number;
            /** Format: int64 */
            revision: number;
        };
        /** @description All but the `ext_` fields describe the regular session that opened last. */
        Quote: {
            /** Format: date-time */
            as_of: string;
            change: string | null;
            change_pct: string | null;
            /**
             * Format: int32
             * @description How late the source's prices are.
             */
            delay_minutes: number;
            /** Format: date-time */
            ext_as_of: string | null;
            /** @description Measured from `price`. */
            ext_change_pct: string | null;
            /** @description Present only from the pre-market or after-hours session under way or just ended. */
            ext_price: string | null;
            ext_session: components["schemas"]["ExtendedSession"] | null;
            high: string | null;
            low: string | null;
            open: string | null;
            prev_close: string | null;
            price: string;
            source: components["schemas"]["MarketProvider"];
            symbol: string;
            /**
             * Format: date
             * @description The date of `as_of` in New York.
             */
            trade_date: string;
            /** Format: int64 */
            volume: number | null;
        };
        QuoteList: {
            provider: components["schemas"]["MarketProvider"];
            quotes: components["schemas"]["Quote"][];
            /** Format: int64 */
            revision: number;
            /** @description The last poll failed for one of the symbols, or polls have stopped. */
            stale: boolean;
            /** @description Listed symbols that have no price, or have lost theirs. */
            unpriced: string[];
        };
        ReviewQueue: {
            /** @description The oldest page of them. */
            items: components["schemas"]["ChatMessage"][];
            /** Format: int64 */
            total: number;
        };
        /** @enum {string} */
        SignInMethod: "email" | "apple" | "google";
        /** @description The client ids that the app signs in with. A platform without one shows no button. */
        SignInProviders: {
            apple: components["schemas"]["AppleClients"];
            google: components["schemas"]["GoogleClients"];
        };
        Sparkline: {
            /** @description Open, high, low and close of each 15 minutes. */
            candles: [
                string,
                string,
                string,
                string
            ][];
            /** @description How many candles the whole day will have. */
            slots: number;
            symbol: string;
        };
        SparklineList: {
            items: components["schemas"]["Sparkline"][];
            /** @description Symbols to ask for again in a few seconds. */
            pending: string[];
        };
        SymbolInfo: {
            exchange: string;
            name: string;
            name_ko: string | null;
            symbol: string;
        };
        SymbolList: {
            items: components["schemas"]["SymbolInfo"][];
        };
        /** @enum {string} */
        SyncErrorCode: "history_changed" | "stale_watchlist" | "invalid_record" | "watchlist_full" | "ledger_full" | "documents_full";
        /** @description Any other synced datum, such as a broker account or a year's tax settings. */
        UserDocument: {
            deleted: boolean;
            /** @description Up to 200 letters, digits and `._:/-`, with at least one slash. */
            key: string;
            updated_at: components["schemas"]["Instant"];
            value: unknown;
        };
        UserRecord: components["schemas"]["Entry"] | components["schemas"]["UserDocument"];
        VersionedRecord: {
            record: components["schemas"]["UserRecord"];
            /**
             * Format: uuid
             * @description The id of the operation that wrote this version.
             */
            version: string;
        };
        Watchlist: {
            items: components["schemas"]["WatchlistItem"][];
            /** Format: int64 */
            rev: number;
        };
        WatchlistItem: {
            added_at: components["schemas"]["Instant"];
            /** Format: uuid */
            id: string;
            position: number;
            symbol: string;
            updated_at: components["schemas"]["Instant"];
            /** Format: uuid */
            user_id: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    sign_in_with_apple: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleProof"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewSession"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    apple_notification: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AppleNotification"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    return_to_android_app: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            307: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    send_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeSent"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_with_google: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["IdentityProof"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewSession"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_in_providers: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInProviders"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeAnswer"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewSession"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_candles: {
        parameters: {
            query: {
                /** @example AAPL */
                symbol: string;
                /** @description `1d`, the default, is the regular session that opened last. */
                range?: components["schemas"]["ChartRange"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CandleSeries"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    block_author: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                author_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatStanding"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unblock_author: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                author_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatStanding"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_chat_contact: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatContact"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_chat_standing: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatStanding"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_chat_messages: {
        parameters: {
            query?: {
                /** @description A message's id, or an instant. Without it, the newest page. */
                before?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatPage"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    post_chat_message: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewChatMessage"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ChatMessage"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_audit_log: {
        parameters: {
            query?: {
                /** @description An entry's id. */
                before?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    hide_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    restore_message: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_mutes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Mutes"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    mute_author: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                author_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewMute"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unmute_author: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                author_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_review_queue: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReviewQueue"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    listen_to_chat: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    set_outage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Outage"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    pin_prices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PinnedPrices"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    unpin_prices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_corporate_actions: {
        parameters: {
            query: {
                /**
                 * @description Separated by commas. Those that are not listed are left out of the answer.
                 * @example AAPL,BRK.B
                 */
                symbols: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CorporateActionsList"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_closes: {
        parameters: {
            query: {
                /**
                 * @description Separated by commas. Those that are not listed are left out of the answer.
                 * @example AAPL,BRK.B
                 */
                symbols: string;
                /** @description The first day wanted. Without it, all that there is since 2000. */
                from?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ClosesList"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_base_rates: {
        parameters: {
            query?: {
                /** @description The first day wanted. Without it, all that there is since 2000. */
                from?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BaseRates"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    legal_page: {
        parameters: {
            query?: {
                /** @description Korean unless given. */
                lang?: components["schemas"]["PageLanguage"];
            };
            header?: never;
            path: {
                page: components["schemas"]["LegalPage"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_lots: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous answer. */
                since?: number;
                /** @description The `checkpoint` of the previous answer. 409 if the database has since been restored. */
                checkpoint?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Lots"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    create_lot: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LotFields"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurchaseLot"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_lot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurchaseLot"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_lot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LotFields"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PurchaseLot"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_market: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MarketOverview"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProfileChange"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_news: {
        parameters: {
            query?: {
                /** @description Only stories about one of these symbols, separated by commas. */
                symbols?: string;
                /** @description The `next` of the page before. */
                before?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewsPage"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_news_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NewsItem"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_quotes: {
        parameters: {
            query: {
                /**
                 * @description Separated by commas. A symbol that is not listed or has no price is left out.
                 * @example AAPL,BRK.B
                 */
                symbols: string;
                /** @description The `revision` of an earlier answer for the same symbols. Only what changed since is sent. */
                since?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuoteList"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    ready: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    report_message: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewReport"];
            };
        };
        responses: {
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    list_sparklines: {
        parameters: {
            query: {
                /**
                 * @description Separated by commas. Those that are not listed are left out of the answer.
                 * @example AAPL,BRK.B
                 */
                symbols: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SparklineList"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    search_symbols: {
        parameters: {
            query?: {
                /** @description A symbol, an English or Korean name, or initial consonants. Empty gives the best known. */
                q?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SymbolList"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    look_up_symbols: {
        parameters: {
            query: {
                /**
                 * @description Separated by commas. Those that are not listed are left out of the answer.
                 * @example AAPL,BRK.B
                 */
                symbols: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SymbolList"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    pull_records: {
        parameters: {
            query?: {
                /** @description The `cursor` of the previous answer. */
                since?: number;
                /** @description The `checkpoint` of the previous answer. 409 if the database has since been restored. */
                checkpoint?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pulled"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    push_changes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Push"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Pushed"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    get_watchlist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Watchlist"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
    put_watchlist: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["NewWatchlist"];
            };
        };
        responses: {
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Watchlist"];
                };
            };
            /** @description An error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorBody"];
                };
            };
        };
    };
}
