//! What a fetched value may do to the copy before it.

use anyhow::ensure;
use market_data::History;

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

/// Losing a split would change users' holdings, so a source with a shorter memory cannot drop one.
impl Renewal for History {
    fn following(mut self, earlier: &Self) -> anyhow::Result<Self> {
        self.closes = self.closes.following(&earlier.closes)?;
        if let Some(&(first_day, _)) = self.closes.first() {
            let older = earlier.splits.iter().filter(|split| split.date < first_day);
            self.splits.extend(older);
            self.splits.sort_by_key(|split| split.date);
            self.splits.dedup_by_key(|split| split.date);
        }
        Ok(self)
    }
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;
    use market_data::Split;

    use super::*;

    fn history(first_year: i16, split_years: &[i16]) -> History {
        let split = |&year| Split { date: date(year, 6, 1), ratio_new: 2, ratio_old: 1 };
        History {
            closes: vec![(date(first_year, 1, 4), 10.into())],
            splits: split_years.iter().map(split).collect(),
            dividends: Vec::new(),
        }
    }

    #[test]
    fn a_shorter_history_keeps_the_older_splits() {
        let earlier = history(2000, &[2005, 2014, 2020]);
        let renewed = history(2016, &[2014, 2020]).following(&earlier).unwrap();
        assert_eq!(renewed.splits, earlier.splits);
    }

    #[test]
    fn an_empty_history_replaces_none_but_an_empty_one() {
        assert!(History::default().following(&history(2000, &[2005])).is_err());
        assert!(History::default().following(&History::default()).is_ok());
    }
}
