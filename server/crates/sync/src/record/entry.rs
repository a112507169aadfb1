use base::no_nul;
use diesel::{Insertable, Queryable, Selectable};
use garde::Validate;
use serde::{Deserialize, Serialize, de::IntoDeserializer};
use utoipa::ToSchema;
use uuid::Uuid;

use self::EntryKind::{Buy, Dividend, Opening, Rename, Sell, Split, Transfer};
use super::{
    rules::{self, Today, at_most, differs, needed, not_after, positive},
    scalars::{Amount, Day, Instant},
};
use crate::{limits::NOTE_CHARACTERS, schema::entries};

/// The largest integer that JavaScript holds exactly.
const MAX_SEQUENCE: i64 = (1 << 53) - 1;
const MAX_DOLLARS: i64 = 1_000_000_000_000;
const TRADES: &[EntryKind] = &[Buy, Sell, Opening];

#[derive(Debug, Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum EntryKind {
    Buy,
    Sell,
    Dividend,
    Split,
    Rename,
    Transfer,
    Opening,
}

/// One ledger entry. A purchase lot is an entry of kind `buy`.
#[derive(
    Debug,
    Clone,
    PartialEq,
    Serialize,
    Deserialize,
    ToSchema,
    Validate,
    Queryable,
    Selectable,
    Insertable,
)]
#[diesel(table_name = entries, treat_none_as_default_value = false)]
#[garde(context(Today))]
#[garde(allow_unvalidated)]
pub struct Entry {
    pub id: Uuid,
    /// An `EntryKind`; a newer app may have written one that an older app does not know.
    #[garde(custom(known_kind))]
    kind: String,
    #[garde(custom(rules::symbol))]
    symbol: String,
    /// The US trade date, whatever the kind.
    #[garde(custom(not_after(0)))]
    purchased_on: Day,
    /// Entries are ordered by date, then by this, then by id.
    #[garde(range(min = -MAX_SEQUENCE, max = MAX_SEQUENCE))]
    pub sequence: i64,
    /// Null is the default account.
    #[schema(required)]
    account_id: Option<Uuid>,
    #[schema(required)]
    #[garde(custom(differs(self.is(&[Transfer]).then_some(&self.account_id))))]
    to_account_id: Option<Uuid>,
    #[schema(required)]
    #[garde(custom(needed(self.is(&[Rename]))))]
    #[garde(inner(custom(rules::symbol), custom(differs(Some(&self.symbol)))))]
    to_symbol: Option<String>,
    /// Up to 6 decimals.
    #[schema(required)]
    #[garde(custom(needed(self.is(TRADES) || self.is(&[Transfer]))))]
    #[garde(inner(custom(positive(true)), custom(at_most(1_000_000, 6))))]
    quantity: Option<Amount>,
    /// Up to 4 decimals.
    #[schema(required)]
    #[garde(custom(needed(self.is(TRADES))))]
    #[garde(inner(custom(positive(self.is(&[Buy]))), custom(at_most(1_000_000_000, 4))))]
    unit_price_usd: Option<Amount>,
    /// A dividend before tax, or a trade's exact total where quantity × price only comes near it.
    #[schema(required)]
    #[garde(custom(needed(self.is(&[Dividend]))), inner(custom(at_most(MAX_DOLLARS, 6))))]
    amount_usd: Option<Amount>,
    #[schema(required)]
    #[garde(inner(custom(at_most(MAX_DOLLARS, 6))))]
    fee_usd: Option<Amount>,
    #[schema(required)]
    #[garde(inner(custom(at_most(MAX_DOLLARS, 6))))]
    tax_usd: Option<Amount>,
    #[schema(required)]
    #[garde(custom(needed(self.is(&[Split]))), range(min = 1, max = 1_000_000))]
    ratio_new: Option<i32>,
    #[schema(required)]
    #[garde(custom(needed(self.is(&[Split]))), range(min = 1, max = 1_000_000))]
    ratio_old: Option<i32>,
    /// The Korean settlement date, where the user or a broker gave it.
    #[schema(required)]
    #[garde(inner(custom(not_after(30))))]
    settled_on: Option<Day>,
    /// Won really paid for a dollar.
    #[schema(required)]
    #[garde(inner(custom(positive(true)), custom(at_most(100_000, 6))))]
    rate: Option<Amount>,
    /// The official base rate of the settlement date, where the user or a broker gave it.
    #[schema(required)]
    #[garde(inner(custom(positive(true)), custom(at_most(100_000, 6))))]
    base_rate: Option<Amount>,
    /// Quantity and price are counted as shares stood on this date: only later splits apply.
    #[schema(required)]
    #[garde(inner(custom(not_after(0))))]
    shares_as_of: Option<Day>,
    #[schema(required)]
    import_id: Option<Uuid>,
    #[schema(required)]
    #[garde(length(chars, max = NOTE_CHARACTERS), inner(custom(no_nul)))]
    note: Option<String>,
    pub created_at: Instant,
    pub updated_at: Instant,
    pub deleted: bool,
}

impl Entry {
    fn is(&self, kinds: &[EntryKind]) -> bool {
        parse_kind(&self.kind).is_ok_and(|kind| kinds.contains(&kind))
    }
}

fn parse_kind(text: &str) -> Result<EntryKind, serde::de::value::Error> {
    EntryKind::deserialize(text.into_deserializer())
}

fn known_kind(text: &str, _: &Today) -> garde::Result {
    parse_kind(text).map(drop).map_err(|_| garde::Error::new("is not a kind of entry"))
}

#[cfg(test)]
mod tests {
    use serde_json::{Map, Value};

    use super::*;

    #[derive(Deserialize)]
    struct Cases {
        now: jiff::Timestamp,
        base: Map<String, Value>,
        accepted: Vec<Case>,
        rejected: Vec<Case>,
    }

    #[derive(Deserialize)]
    struct Case {
        name: String,
        with: Map<String, Value>,
    }

    #[test]
    fn agrees_with_the_cases_shared_with_the_app() {
        let text = include_str!("../../../../../data/cases/entries.json");
        let cases: Cases = serde_json::from_str(text).unwrap();
        let is_valid = |case: &Case| {
            let fields = cases.base.clone().into_iter().chain(case.with.clone()).collect();
            serde_json::from_value::<Entry>(fields)
                .is_ok_and(|entry| entry.validate_with(&Today::at(cases.now)).is_ok())
        };
        for case in &cases.accepted {
            assert!(is_valid(case), "refused: {}", case.name);
        }
        for case in &cases.rejected {
            assert!(!is_valid(case), "accepted: {}", case.name);
        }
    }
}
