//! What a fetched value may do to the copy before it.

use anyhow::ensure;
use market_data::{History, Split};

pub trait Renewal: Sized {
    /// The value to keep in place of `earlier`. An error keeps `earlier`, as stale.
    fn following(self, earlier: &Self) -> anyhow::Result<Self>;
}

impl<T> Renewal for Vec<T> {
    fn following(self, earlier: &Self) -> anyhow::Result<Self> {
        ensure!(!self.is_empty() || earlier.is_empty(), "the answer is empty, unlike the last");
        Ok(self)
    }
}

/// Losing a split would change users' holdings, and a source may leave one out that its closes are
/// adjusted for. So a split stays until the closes show that it was withdrawn.
impl Renewal for History {
    fn following(mut self, earlier: &Self) -> anyhow::Result<Self> {
        self.closes = self.closes.following(&earlier.closes)?;
        let is_withdrawn = |split: &Split| {
            let Some((new, old)) = step(&self, split).zip(step(earlier, split)) else {
                return false;
            };
            let ratio = f64::from(split.ratio_new) / f64::from(split.ratio_old);
            (new / old).ln().abs() > ratio.ln().abs() / 2.0
        };
        let kept: Vec<_> = earlier.splits.iter().copied().filter(|it| !is_withdrawn(it)).collect();
        self.add_splits(kept);
        Ok(self)
    }
}

/// The factor by which the close moves on the split's day.
fn step(history: &History, split: &Split) -> Option<f64> {
    let day = history.closes.partition_point(|(date, _)| *date < split.date);
    let (before, after) = (history.closes.get(day.checked_sub(1)?)?, history.closes.get(day)?);
    Some(after.1.as_f64() / before.1.as_f64())
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;

    use super::*;

    /// `closes` are those of New Year's Eve, and each split is of 2:1 on a day of June.
    fn history(closes: &[(i16, i32)], splits: &[(i16, i8)]) -> History {
        let split = |&(year, day)| Split { date: date(year, 6, day), ratio_new: 2, ratio_old: 1 };
        History {
            closes: closes
                .iter()
                .map(|&(year, close)| (date(year, 12, 31), close.into()))
                .collect(),
            splits: splits.iter().map(split).collect(),
            dividends: Vec::new(),
        }
    }

    fn earlier() -> History {
        history(&[(2004, 5), (2017, 10), (2018, 11), (2020, 20)], &[(2005, 1), (2018, 1)])
    }

    #[test]
    fn a_source_that_knows_fewer_splits_loses_none() {
        let renewed = history(&[(2017, 10), (2018, 11), (2020, 20)], &[]);
        assert_eq!(renewed.following(&earlier()).unwrap().splits, earlier().splits);
    }

    #[test]
    fn a_split_that_the_closes_are_no_longer_adjusted_for_is_dropped() {
        let renewed = history(&[(2004, 10), (2017, 20), (2018, 11), (2020, 20)], &[]);
        assert_eq!(renewed.following(&earlier()).unwrap().splits, earlier().splits[..1]);
    }

    #[test]
    fn a_split_that_is_dated_anew_counts_once() {
        let renewed = || history(&[(2017, 10), (2018, 11)], &[(2005, 1), (2018, 4)]);
        assert_eq!(renewed().following(&earlier()).unwrap().splits, renewed().splits);
    }

    #[test]
    fn an_empty_history_replaces_none_but_an_empty_one() {
        assert!(History::default().following(&earlier()).is_err());
        assert!(History::default().following(&History::default()).is_ok());
    }
}
