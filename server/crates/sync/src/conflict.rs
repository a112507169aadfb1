//! Decides what a write does to the stored version of its record.

use uuid::Uuid;

use crate::{
    record::{Instant, UserRecord},
    storage::Stored,
};

/// A repeat older than this many operations is an ordinary conflict, which it loses by its time.
const REMEMBERED_OPERATIONS: usize = 32;

pub struct Write {
    pub operation_id: Uuid,
    /// The versions that the writer had seen, or had itself written, before this one.
    pub based_on: Vec<Uuid>,
    pub record: UserRecord,
}

#[derive(Debug, PartialEq)]
pub enum Verdict {
    Repeat,
    /// Nobody else wrote in between, so clocks play no part.
    Follows,
    WinsConflict,
    LosesConflict,
}

impl Write {
    pub fn against(&self, stored: &Stored, now: Instant) -> Verdict {
        if stored.operations.contains(&self.operation_id) {
            Verdict::Repeat
        } else if self.based_on.contains(&stored.version()) {
            Verdict::Follows
        } else if self.record.updated_at().min(now) > stored.record.updated_at() {
            Verdict::WinsConflict
        } else {
            Verdict::LosesConflict
        }
    }

    /// The version to store. Its time is never in the future, where it would win every conflict,
    /// yet always after its predecessor's, so that versions can be ordered again after a restore.
    pub fn into_stored(self, earlier: Option<&Stored>, revision: i64, now: Instant) -> Stored {
        let Self { operation_id, based_on, mut record } = self;
        let claimed = record.updated_at().min(now);
        let floor = earlier.map(|stored| stored.record.updated_at().just_after());
        record.stamp(floor.map_or(claimed, |floor| claimed.max(floor)));

        // The bases count as done too: one that is still on its way must not undo this write.
        let mut operations = vec![operation_id];
        for id in based_on.iter().chain(earlier.iter().flat_map(|stored| &stored.operations)) {
            if operations.len() < REMEMBERED_OPERATIONS && !operations.contains(id) {
                operations.push(*id);
            }
        }
        Stored { revision, operations, record }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::record::{Json, UserDocument};

    fn at(second: i64) -> Instant {
        Instant(jiff::Timestamp::from_second(second).unwrap())
    }

    fn write(id: u128, based_on: &[u128], second: i64) -> Write {
        let (key, value) = ("a/b".to_owned(), Json::default());
        let document = UserDocument { key, value, updated_at: at(second), deleted: false };
        Write {
            operation_id: Uuid::from_u128(id),
            based_on: based_on.iter().copied().map(Uuid::from_u128).collect(),
            record: UserRecord::Document(document),
        }
    }

    #[test]
    fn time_decides_only_real_conflicts_and_a_tie_keeps_the_stored_version() {
        let stored = write(1, &[], 50).into_stored(None, 1, at(100));
        assert_eq!(write(2, &[1], 10).against(&stored, at(100)), Verdict::Follows);
        assert_eq!(write(2, &[], 51).against(&stored, at(100)), Verdict::WinsConflict);
        assert_eq!(write(2, &[], 50).against(&stored, at(100)), Verdict::LosesConflict);
    }

    #[test]
    fn a_write_from_the_future_wins_once() {
        let first = write(1, &[], 9_000).into_stored(None, 1, at(100));
        assert_eq!(write(2, &[], 101).against(&first, at(101)), Verdict::WinsConflict);
        let second = write(2, &[], 101).into_stored(Some(&first), 2, at(101));
        assert_eq!(write(1, &[], 9_000).against(&second, at(200)), Verdict::Repeat);
    }

    #[test]
    fn an_overtaken_write_is_a_repeat() {
        let stored = write(2, &[1], 50).into_stored(None, 1, at(100));
        assert_eq!(write(1, &[], 9_000).against(&stored, at(200)), Verdict::Repeat);
    }

    #[test]
    fn a_slow_clock_does_not_turn_a_records_time_back() {
        let first = write(1, &[], 50).into_stored(None, 1, at(100));
        let second = write(2, &[1], 10).into_stored(Some(&first), 2, at(100));
        assert!(second.record.updated_at() > at(50));
    }
}
