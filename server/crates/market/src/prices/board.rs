//! All prices at one moment, ready to be sent.

use std::sync::atomic::{AtomicBool, Ordering::Relaxed};

use foldhash::HashMap;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};

use super::{Quote, entry::Entry};

/// Never changed once made: a poll makes the next one.
#[derive(Default, Serialize, Deserialize)]
pub struct Board {
    /// Grows with every change. It is a time in milliseconds, so it also grows across takeovers.
    pub revision: i64,
    /// When the last full poll ended, in real time.
    pub polled_at: Timestamp,
    pub slots: HashMap<String, Slot>,
}

#[derive(Serialize, Deserialize)]
#[serde(from = "Entry")]
pub struct Slot {
    #[serde(flatten)]
    pub entry: Entry,
    /// The [`Quote`], serialised once for all requests.
    #[serde(skip)]
    pub json: Option<Box<[u8]>>,
    #[serde(skip)]
    asked: AtomicBool,
}

impl From<Entry> for Slot {
    fn from(entry: Entry) -> Self {
        let json = entry.price.as_ref().and_then(|it| serde_json::to_vec(&Quote::from(it)).ok());
        Self { entry, json: json.map(Vec::into_boxed_slice), asked: AtomicBool::new(false) }
    }
}

impl Slot {
    pub fn is_stale(&self) -> bool {
        self.entry.stale || !self.entry.polled
    }
}

impl Board {
    /// The slot of a symbol that is being polled. Asking keeps it so.
    pub fn ask(&self, symbol: &str) -> Option<&Slot> {
        let slot = self.slots.get(symbol).filter(|slot| slot.entry.polled)?;
        // Reading first keeps the workers from fighting over the cache line.
        if !slot.asked.load(Relaxed) {
            slot.asked.store(true, Relaxed);
        }
        Some(slot)
    }

    pub fn is_polled(&self, symbol: &str) -> bool {
        self.slots.get(symbol).is_some_and(|slot| slot.entry.polled)
    }

    pub fn asked_symbols(&self) -> impl Iterator<Item = &str> {
        let asked = self.slots.iter().filter(|(_, slot)| slot.asked.load(Relaxed));
        asked.map(|(symbol, _)| symbol.as_str())
    }
}
