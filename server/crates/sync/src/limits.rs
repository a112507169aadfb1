use base::Limits;

pub const WATCHLIST_SYMBOLS: usize = 50;
/// Deleted entries count too, since they are kept.
pub const ENTRIES_PER_USER: usize = 500_000;
pub const NOTE_CHARACTERS: usize = 500;
pub const DOCUMENT_BYTES: usize = 64 * 1024;
pub const DOCUMENT_BYTES_PER_USER: usize = 16 * 1024 * 1024;
pub const CHANGES_PER_PUSH: usize = 1_000;
pub const PUSH_BYTES: usize = 1024 * 1024;
pub const BASES_PER_CHANGE: usize = 8;
pub const RECORDS_PER_PAGE: usize = 1_000;

pub const LIMITS: Limits = &[
    ("WATCHLIST_SYMBOLS", WATCHLIST_SYMBOLS),
    ("ENTRIES_PER_USER", ENTRIES_PER_USER),
    ("NOTE_CHARACTERS", NOTE_CHARACTERS),
    ("DOCUMENT_BYTES", DOCUMENT_BYTES),
    ("DOCUMENT_BYTES_PER_USER", DOCUMENT_BYTES_PER_USER),
    ("CHANGES_PER_PUSH", CHANGES_PER_PUSH),
    ("PUSH_BYTES", PUSH_BYTES),
    ("BASES_PER_CHANGE", BASES_PER_CHANGE),
    ("RECORDS_PER_PAGE", RECORDS_PER_PAGE),
];
