pub const NICKNAME_MIN_CHARS: usize = 2;
pub const NICKNAME_MAX_CHARS: usize = 16;

pub const CODE_DIGITS: usize = 8;
pub const CODE_LIFETIME_MINUTES: usize = 10;
pub const CODE_COOLDOWN_SECONDS: usize = 60;
pub const WRONG_GUESSES_PER_CODE: usize = 5;
pub const WRONG_GUESSES_PER_ADDRESS_PER_DAY: usize = 20;
pub const UNUSED_CODES_PER_ADDRESS_PER_DAY: usize = 10;
pub const UNUSED_CODES_PER_INBOX_PER_DAY: usize = 30;
/// Generous, since a Korean carrier puts many phones behind one address.
pub const CODES_PER_NETWORK_PER_HOUR: usize = 200;
pub const PROVIDER_SIGN_INS_PER_NETWORK_PER_MINUTE: usize = 60;

pub const SESSION_LIFETIME_DAYS: usize = 365;
/// A further sign-in ends the oldest session.
pub const SESSIONS_PER_USER: usize = 50;

/// The limits that the app has to know.
pub const LIMITS: base::Limits = &[
    ("NICKNAME_MIN_CHARS", NICKNAME_MIN_CHARS),
    ("NICKNAME_MAX_CHARS", NICKNAME_MAX_CHARS),
    ("SIGN_IN_CODE_DIGITS", CODE_DIGITS),
    ("SIGN_IN_CODE_LIFETIME_MINUTES", CODE_LIFETIME_MINUTES),
    ("SIGN_IN_CODE_COOLDOWN_SECONDS", CODE_COOLDOWN_SECONDS),
];
