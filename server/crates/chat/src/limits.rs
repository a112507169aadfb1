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
    ("chat_message_chars", MESSAGE_CHARS),
    ("chat_post_gap_seconds", POST_GAP_SECONDS),
    ("chat_page_size", PAGE_SIZE),
    ("chat_blocks", BLOCKS),
    ("chat_reports_to_hide", REPORTS_TO_HIDE),
    ("chat_reports_per_day", REPORTS_PER_DAY),
    ("chat_overturned_reports", OVERTURNED_REPORTS),
    ("chat_overturned_report_days", OVERTURNED_REPORT_DAYS),
    ("chat_longest_mute_minutes", LONGEST_MUTE_MINUTES),
    ("chat_mutes_listed", MUTES_LISTED),
    ("chat_heartbeat_seconds", HEARTBEAT_SECONDS),
    ("chat_client_frame_bytes", CLIENT_FRAME_BYTES),
];
