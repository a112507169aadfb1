//! What is known of one symbol's price, and whether to believe the next.

use jiff::{SignedDuration, Timestamp};
use market_data::{
    AssetKind, Calendar, ExtendedSession, MarketSession, Price, USD_KRW, is_plausible_usd_krw,
};
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};

/// A jump is believed when this many polls in a row report it.
const POLLS_TO_CONFIRM: u8 = 3;
/// An older price says too little about the next one to doubt it.
const COMPARABLE_FOR: SignedDuration = SignedDuration::from_hours(4 * 24);
/// A symbol that the provider leaves out for this long has been delisted.
const MISSING_UNTIL_DROPPED: SignedDuration = SignedDuration::from_hours(24);

#[derive(Debug, Clone, Default, Serialize, Deserialize)]
pub struct Entry {
    pub price: Option<Price>,
    /// The last poll did not vouch for `price`.
    pub stale: bool,
    /// Whether polls still include the symbol.
    pub polled: bool,
    /// The board's revision when `price` last changed.
    pub revision: i64,
    /// When a poll last vouched for `price`, by the market's clock.
    pub vouched_at: Timestamp,
    jump: Option<Jump>,
}

#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
struct Jump {
    to: Decimal,
    polls: u8,
}

pub enum Report {
    Price(Box<Price>),
    NoPrice,
    Unanswered,
}

impl Entry {
    /// For the sample market, where a test may pin any price at any hour.
    pub fn believe(&mut self, report: Report, now: Timestamp) {
        match report {
            Report::Price(price) => self.accept(Some(*price), now),
            Report::NoPrice => self.accept(None, now),
            Report::Unanswered => self.stale = true,
        }
    }

    pub fn vet(&mut self, report: Report, now: Timestamp) {
        let age = now.duration_since(self.vouched_at);
        match report {
            Report::Price(price) => self.vet_price(*price, now, age),
            Report::NoPrice if self.price.is_none() || age > MISSING_UNTIL_DROPPED => {
                self.accept(None, now);
            }
            Report::NoPrice | Report::Unanswered => self.stale = true,
        }
    }

    /// Providers keep reporting an extended-hours price long after its session.
    pub fn drop_old_extended_price(&mut self, calendar: &Calendar, now: Timestamp) {
        let Some(price) = self.price.as_mut().filter(|it| it.extended.is_some()) else { return };
        let day = calendar.days_until(now).next();
        price.extended = price.extended.filter(|extended| {
            day.is_some_and(|day| match (day.session_at(now), extended.session) {
                (MarketSession::Pre, ExtendedSession::Pre) => {
                    (day.pre_start..=day.open).contains(&extended.as_of)
                }
                (MarketSession::Post | MarketSession::Closed, ExtendedSession::Post) => {
                    (day.close..=day.post_end).contains(&extended.as_of)
                }
                _ => false,
            })
        });
    }

    fn vet_price(&mut self, price: Price, now: Timestamp, age: SignedDuration) {
        if price.symbol == USD_KRW && !is_plausible_usd_krw(price.price) {
            self.stale = true;
            return;
        }
        let comparable = (SignedDuration::ZERO..COMPARABLE_FOR).contains(&age);
        let Some(known) = self.price.as_ref().filter(|_| comparable) else {
            return self.accept(Some(price), now);
        };
        if let Some(to) = jump(known, &price) {
            let kind = AssetKind::of(&price.symbol);
            let earlier = self.jump.filter(|earlier| is_near(earlier.to, to, kind));
            let polls = earlier.map_or(0, |earlier| earlier.polls) + 1;
            if polls < POLLS_TO_CONFIRM {
                (self.jump, self.stale) = (Some(Jump { to, polls }), true);
                return;
            }
        }
        // A lagging server must not turn the clock back, nor a future date block all later prices.
        let known_at = known.latest().1;
        let is_behind = price.latest().1 < known_at && price.as_of < known.as_of && known_at <= now;
        self.accept(Some(if is_behind { known.clone() } else { price }), now);
    }

    fn accept(&mut self, price: Option<Price>, now: Timestamp) {
        *self = Self { price, stale: false, vouched_at: now, jump: None, ..*self };
    }
}

/// The figure of `next` that is too far from `known` to believe at once.
fn jump(known: &Price, next: &Price) -> Option<Decimal> {
    let kind = AssetKind::of(&next.symbol);
    let continues = |price: Decimal| {
        is_near(known.price, price, kind) || is_near(known.latest().0, price, kind)
    };
    let close_moved = |close: &Decimal| {
        known.prev_close.is_some_and(|known| !is_near(known, *close, kind)) && !continues(*close)
    };
    let prices = [next.price, next.latest().0];
    prices.into_iter().find(|price| !continues(*price)).or(next.prev_close.filter(close_moved))
}

fn is_near(a: Decimal, b: Decimal, kind: AssetKind) -> bool {
    let widest = match kind {
        AssetKind::Stock => dec!(1.5),
        AssetKind::Index | AssetKind::Future => dec!(1.15),
        AssetKind::Currency => dec!(1.1),
    };
    a.max(b) <= a.min(b) * widest
}

#[cfg(test)]
mod tests;
