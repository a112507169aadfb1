//! The watchlist as documents: one for each symbol and one for their order, so that an add never
//! competes with a reorder.

use base::ensure;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::{Instant, UserDocument, rules};
use crate::limits::WATCHLIST_SYMBOLS;

pub const PREFIX: &str = "watchlist/";
pub const ORDER_KEY: &str = "watchlist/order";

/// A symbol that is added again gets a new id, and so leaves its old place in the order.
#[derive(Serialize, Deserialize)]
pub struct Member {
    pub id: Uuid,
    pub added_at: Instant,
}

#[derive(Default, Serialize, Deserialize)]
pub struct Order {
    pub ids: Vec<Uuid>,
}

pub fn symbol_of(key: &str) -> Option<&str> {
    key.strip_prefix(PREFIX).filter(|_| key != ORDER_KEY)
}

pub fn check(document: &UserDocument) -> garde::Result {
    if document.deleted || !document.key.starts_with(PREFIX) {
        return Ok(());
    }
    let value = &document.value;
    // Serde would also read a struct from an array, which no device could.
    let is_object = value.parse::<serde_json::Map<_, _>>().is_ok();
    let is_valid = match symbol_of(&document.key) {
        Some(symbol) => rules::symbol(symbol, &()).is_ok() && value.parse::<Member>().is_ok(),
        None => value.parse::<Order>().is_ok_and(|order| order.ids.len() <= WATCHLIST_SYMBOLS),
    };
    ensure(is_object && is_valid, "is not a part of a watchlist")
}
