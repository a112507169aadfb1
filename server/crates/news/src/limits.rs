use base::Limits;

pub const MAX_SYMBOLS: usize = 600;
pub const PAGE_SIZE: usize = 20;

pub const LIMITS: Limits = &[("MAX_NEWS_SYMBOLS", MAX_SYMBOLS)];
