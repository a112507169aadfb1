use base::Limits;

/// In code points.
pub const MESSAGE_CHARS: usize = 300;
pub const POST_GAP_SECONDS: usize = 3;
/// Of the history, the review queue and the audit log.
pub const PAGE_SIZE: usize = 50;
pub const BLOCKS: usize = 1000;
pub const REPORTS_TO_HIDE: usize = 3;
pub const REPORTS_PER_DAY: usize = 30;
/// With this many overturned reports in `OVERTURNED_REPORT_DAYS`, a user cannot report.
pub const OVERTURNED_REPORTS: usize = 5;
pub const OVERTURNED_REPORT_DAYS: usize = 30;
pub const LONGEST_MUTE_MINUTES: usize = 365 * 24 * 60;
pub const MUTES_LISTED: usize = 1000;
pub const HEARTBEAT_SECONDS: usize = 25;
pub const CLIENT_FRAME_BYTES: usize = 1024;

pub const LIMITS: Limits = &[
    ("CHAT_MESSAGE_CHARS", MESSAGE_CHARS),
    ("CHAT_POST_GAP_SECONDS", POST_GAP_SECONDS),
    ("CHAT_PAGE_SIZE", PAGE_SIZE),
    ("CHAT_BLOCKS", BLOCKS),
    ("CHAT_REPORTS_TO_HIDE", REPORTS_TO_HIDE),
    ("CHAT_REPORTS_PER_DAY", REPORTS_PER_DAY),
    ("CHAT_OVERTURNED_REPORTS", OVERTURNED_REPORTS),
    ("CHAT_OVERTURNED_REPORT_DAYS", OVERTURNED_REPORT_DAYS),
    ("CHAT_LONGEST_MUTE_MINUTES", LONGEST_MUTE_MINUTES),
    ("CHAT_MUTES_LISTED", MUTES_LISTED),
    ("CHAT_HEARTBEAT_SECONDS", HEARTBEAT_SECONDS),
    ("CHAT_CLIENT_FRAME_BYTES", CLIENT_FRAME_BYTES),
];
