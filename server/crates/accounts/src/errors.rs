base::refusals! {
    pub enum AccountErrorCode {
        InvalidEmail = (BAD_REQUEST, "invalid_email", "That is not an email address."),
        CodeJustSent = (TOO_MANY_REQUESTS, "code_just_sent", "A code was sent to this address less than a minute ago."),
        TooManyCodes = (TOO_MANY_REQUESTS, "too_many_codes", "Too many codes were asked for. Try again later."),
        MailFailed = (SERVICE_UNAVAILABLE, "mail_failed", "The code could not be sent."),
        WrongCode = (UNAUTHORIZED, "wrong_code", "The code is wrong."),
        CodeExpired = (UNAUTHORIZED, "code_expired", "The code is no longer valid. Ask for a new one."),
        TooManyGuesses = (TOO_MANY_REQUESTS, "too_many_guesses", "Too many wrong codes for this address today."),
        ProviderNotConfigured = (NOT_FOUND, "provider_not_configured", "This server does not offer that sign-in."),
        IdentityRejected = (UNAUTHORIZED, "identity_rejected", "The identity token is not valid."),
        AccountDeleted = (UNAUTHORIZED, "account_deleted", "This account has been deleted."),
        InvalidNickname = (BAD_REQUEST, "invalid_nickname", "A nickname is 2 to 16 Hangul syllables, ASCII letters, digits or underscores."),
        ReservedNickname = (BAD_REQUEST, "reserved_nickname", "That nickname is reserved."),
        NicknameTaken = (CONFLICT, "nickname_taken", "That nickname, or one that looks like it, is taken."),
    }
}
