//! Daily closes, corporate actions and base rates.

use jiff::{SignedDuration, civil::Date};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Sources date a split by its ex-date or by the day of its payment.
const SAME_SPLIT: SignedDuration = SignedDuration::from_hours(10 * 24);

/// One value a day, oldest first.
pub type DailyValues = Vec<(Date, Decimal)>;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[schema(as = ProviderSplit)]
pub struct Split {
    /// The ex-date.
    pub date: Date,
    pub ratio_new: u32,
    pub ratio_old: u32,
}

impl Split {
    /// The split of `new` shares for `old`, in lowest terms.
    pub(crate) fn from_rates(date: Date, new: f64, old: f64) -> Option<Self> {
        // Providers write ratios such as 1.5:1 and 0.0125:1.
        let whole = |rate: f64| (1e-4..1e5).contains(&rate).then(|| (rate * 1e4).round() as u32);
        let (new, old) = (whole(new)?, whole(old)?);
        let (mut divisor, mut rest) = (new, old);
        while rest != 0 {
            (divisor, rest) = (rest, divisor % rest);
        }
        (new != old).then_some(Self { date, ratio_new: new / divisor, ratio_old: old / divisor })
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[schema(as = ProviderDividend)]
pub struct Dividend {
    /// The ex-date.
    pub date: Date,
    /// Dollars a share as paid at the time: later splits do not change it.
    pub amount: Decimal,
}

#[derive(Debug, Default, Serialize, Deserialize)]
pub struct History {
    /// Adjusted for exactly the `splits` beside them, and for no dividend.
    pub closes: DailyValues,
    pub splits: Vec<Split>,
    pub dividends: Vec<Dividend>,
}

impl History {
    /// Adds those of `others` that it does not list already, under that date or one near it.
    pub fn add_splits(&mut self, others: impl IntoIterator<Item = Split>) {
        for other in others {
            let is_near = |split: &Split| split.date.duration_since(other.date).abs() <= SAME_SPLIT;
            if !self.splits.iter().any(is_near) {
                self.splits.push(other);
            }
        }
        self.splits.sort_by_key(|split| split.date);
    }
}

/// Only `ecos` is the base rate (기준환율) itself; `ecb` is an estimate of it.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum BaseRateSource {
    Ecos,
    Ecb,
    Sample,
}

/// How many shares one share held on `date` has become through `splits`.
pub(crate) fn growth_after(date: Date, splits: &[Split]) -> f64 {
    let later = splits.iter().filter(|split| split.date > date);
    later.map(|split| f64::from(split.ratio_new) / f64::from(split.ratio_old)).product()
}
