//! The `garde` rules of an entry's fields.

use base::{Services, ensure, korean_date};
use jiff::{Timestamp, civil::Date};
use rust_decimal::Decimal;

use super::scalars::{Amount, Day};

const MAX_SYMBOL_LENGTH: usize = 20;

/// The latest date that any user may call today.
pub struct Today(Date);

impl Today {
    pub fn at(now: Timestamp) -> Self {
        Self(korean_date(now))
    }

    /// In development the market's clock may run ahead of the real one, or behind it.
    pub fn of(services: &Services) -> Self {
        Self::at(services.clock.now().max(Timestamp::now()))
    }
}

/// Only the spelling is checked: real histories name delisted and renamed symbols.
pub fn symbol<Context>(text: &str, _: &Context) -> garde::Result {
    let is_plain = |c: char| c.is_ascii_uppercase() || c.is_ascii_digit();
    let is_symbol = text.len() <= MAX_SYMBOL_LENGTH
        && text.starts_with(is_plain)
        && text.chars().all(|c| is_plain(c) || matches!(c, '.' | '-'));
    ensure(is_symbol, "is not a symbol such as BRK.B")
}

pub fn needed<T>(is_needed: bool) -> impl Fn(&Option<T>, &Today) -> garde::Result {
    move |value, _| ensure(!is_needed || value.is_some(), "is needed for this kind of entry")
}

pub fn differs<T: PartialEq>(source: Option<&T>) -> impl Fn(&T, &Today) -> garde::Result {
    move |value, _| ensure(source != Some(value), "is the same as its source")
}

pub fn positive(applies: bool) -> impl Fn(&Amount, &Today) -> garde::Result {
    move |amount, _| ensure(!applies || !amount.0.is_zero(), "is not above zero")
}

pub fn at_most(largest: i64, decimals: u32) -> impl Fn(&Amount, &Today) -> garde::Result {
    move |amount, _| {
        ensure(amount.0 <= Decimal::from(largest), "is too large")?;
        ensure(amount.0.normalize().scale() <= decimals, "has too many decimals")
    }
}

pub fn not_after(days_ahead: i32) -> impl Fn(&Day, &Today) -> garde::Result {
    move |day, today| ensure((day.0 - today.0).get_days() <= days_ahead, "is in the future")
}
