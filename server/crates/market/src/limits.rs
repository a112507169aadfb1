use base::Limits;

/// A full watchlist and 500 holdings, in a URL that proxies accept.
pub const MAX_QUOTE_SYMBOLS: usize = 600;
/// For routes on which each symbol may cost a call to the provider.
pub const MAX_HISTORY_SYMBOLS: usize = 60;
pub const MAX_SEARCH_CHARS: usize = 100;
pub const MAX_SEARCH_RESULTS: usize = 30;

pub const LIMITS: Limits = &[
    ("MAX_QUOTE_SYMBOLS", MAX_QUOTE_SYMBOLS),
    ("MAX_HISTORY_SYMBOLS", MAX_HISTORY_SYMBOLS),
    ("MAX_SEARCH_CHARS", MAX_SEARCH_CHARS),
    ("MAX_SEARCH_RESULTS", MAX_SEARCH_RESULTS),
];
