use jiff::{SignedDuration, Timestamp, civil::Date, tz};

/// Korea's date, which is never behind New York's.
pub fn korean_date(instant: Timestamp) -> Date {
    tz::offset(9).to_datetime(instant).date()
}

/// The time as the market sees it. `START_TIME` moves this clock alone: tokens, mutes and sync
/// keep real time.
#[derive(Debug, Clone, Copy, Default)]
pub struct MarketClock {
    offset: SignedDuration,
}

impl MarketClock {
    pub fn starting_at(start: Timestamp) -> Self {
        Self { offset: start.duration_since(Timestamp::now()) }
    }

    pub fn now(&self) -> Timestamp {
        Timestamp::now() + self.offset
    }

    /// How far this clock is ahead of real time.
    pub fn offset(&self) -> SignedDuration {
        self.offset
    }
}
