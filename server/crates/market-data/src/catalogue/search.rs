//! Every name of every listing in one text, so that a search is one scan of it.

use super::{
    Listing,
    spelling::{initial_consonants, keystrokes},
};

/// Shorter queries occur inside too many names to mean anything there.
const SHORTEST_INNER_MATCH: usize = 3;

pub struct SearchIndex {
    /// Each key follows a line break, which no key holds.
    text: String,
    keys: Vec<Key>,
    /// Listings before this position are the well-known ones.
    well_known: usize,
}

struct Key {
    start: usize,
    end: usize,
    listing: usize,
    is_symbol: bool,
}

/// From best to worst.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Fit {
    Symbol,
    WellKnownName,
    WellKnownStart,
    Name,
    WellKnownInner,
    Start,
    Inner,
}

impl SearchIndex {
    pub fn new(listings: &[Listing], well_known: usize) -> Self {
        let mut index = Self { text: String::new(), keys: Vec::new(), well_known };
        for (position, listing) in listings.iter().enumerate() {
            index.add(&keystrokes(&listing.symbol), position, true);
            for name in listing.name_ko.iter().chain([&listing.name]).chain(&listing.aliases) {
                let (spelled, initials) = (keystrokes(name), initial_consonants(name));
                index.add(&spelled, position, false);
                if initials != spelled {
                    index.add(&initials, position, false);
                }
            }
        }
        index
    }

    fn add(&mut self, key: &str, listing: usize, is_symbol: bool) {
        self.text.push('\n');
        let start = self.text.len();
        self.text.push_str(key);
        self.keys.push(Key { start, end: self.text.len(), listing, is_symbol });
    }

    /// The positions of the best matches. Equal fits keep the listings' order.
    pub fn search(&self, query: &str, limit: usize) -> Vec<usize> {
        let query = keystrokes(query);
        let pattern = match query.chars().count() {
            0 => return Vec::new(),
            length if length < SHORTEST_INNER_MATCH => format!("\n{query}"),
            _ => query.clone(),
        };
        let mut matches: Vec<(Fit, usize)> = Vec::new();
        for found in memchr::memmem::find_iter(self.text.as_bytes(), &pattern) {
            let end = found + pattern.len();
            let key = &self.keys[self.keys.partition_point(|key| key.end < end)];
            let fit = self.fit(key, end - query.len(), end);
            match matches.last_mut() {
                Some((best, listing)) if *listing == key.listing => *best = fit.min(*best),
                _ => matches.push((fit, key.listing)),
            }
        }
        matches.sort_unstable();
        matches.into_iter().take(limit).map(|(_, listing)| listing).collect()
    }

    fn fit(&self, key: &Key, start: usize, end: usize) -> Fit {
        let (well_known, other) = match (start == key.start, end == key.end) {
            (true, true) if key.is_symbol => (Fit::Symbol, Fit::Symbol),
            (true, true) => (Fit::WellKnownName, Fit::Name),
            (true, false) => (Fit::WellKnownStart, Fit::Start),
            (false, _) => (Fit::WellKnownInner, Fit::Inner),
        };
        if key.listing < self.well_known { well_known } else { other }
    }
}
