//! Every symbol that the server will price, and the search over them.

mod bundled;
mod search;
mod spelling;

use foldhash::HashMap;
use serde::{Deserialize, Serialize};

pub use self::bundled::symbols_json;
pub(crate) use self::bundled::{bundled_rows, bundled_splits};
use self::{bundled::BUNDLED, search::SearchIndex};
use crate::INSTRUMENTS;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Listing {
    /// A class is spelled `BRK.B`, and a preferred share `BAC.PRL`.
    pub symbol: String,
    pub name: String,
    pub name_ko: Option<String>,
    pub exchange: String,
    /// Further names to be found by.
    pub aliases: Vec<String>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ListingFile {
    NasdaqListed,
    OtherListed,
    KisNasdaq,
    KisNyse,
    KisAmex,
}

impl ListingFile {
    /// The exchanges' own directory comes first, since the earlier file wins a disagreement.
    pub const ALL: [Self; 5] =
        [Self::NasdaqListed, Self::OtherListed, Self::KisNasdaq, Self::KisNyse, Self::KisAmex];
}

pub struct Catalogue {
    /// Stocks and ETFs, best known first, then the instruments, which search does not offer.
    listings: Vec<Listing>,
    positions: HashMap<String, usize>,
    index: SearchIndex,
}

impl Catalogue {
    /// The bundled symbols together with `listed`, given in the order of [`ListingFile::ALL`].
    pub fn new(listed: impl IntoIterator<Item = Listing>) -> Self {
        let mut others = HashMap::default();
        listed.into_iter().for_each(|listing| merge(&mut others, listing));
        let mut listings: Vec<_> = (BUNDLED.iter())
            .map(|bundled| {
                let current = others.remove(&bundled.symbol);
                let names = current.iter().flat_map(|it| it.name_ko.iter().chain([&it.name]));
                Listing {
                    symbol: bundled.symbol.clone(),
                    name: bundled.name.clone(),
                    name_ko: Some(bundled.name_ko.clone()),
                    aliases: bundled.aliases.iter().chain(names).cloned().collect(),
                    exchange: current.map_or_else(|| bundled.exchange.clone(), |it| it.exchange),
                }
            })
            .collect();
        let mut others: Vec<_> = others.into_values().collect();
        // Units, warrants and preferred shares have the long symbols, and few people want them.
        others.sort_by_cached_key(|other| {
            let length = other.symbol.len();
            (length > 4, other.name_ko.is_none(), length, other.symbol.clone())
        });
        listings.extend(others);

        let index = SearchIndex::new(&listings, BUNDLED.len());
        listings.extend(INSTRUMENTS.iter().map(|instrument| Listing {
            symbol: instrument.symbol.to_owned(),
            name: instrument.name.to_owned(),
            name_ko: Some(instrument.name_ko.to_owned()),
            exchange: instrument.exchange.to_owned(),
            aliases: Vec::new(),
        }));
        let positions = listings.iter().map(|listing| listing.symbol.clone()).zip(0..).collect();
        Self { listings, positions, index }
    }

    pub fn get(&self, symbol: &str) -> Option<&Listing> {
        self.listings.get(*self.positions.get(symbol)?)
    }

    /// Also takes `brk-b` and `BRK/B` for `BRK.B`.
    pub fn resolve(&self, spelled: &str) -> Option<&Listing> {
        self.get(spelled).or_else(|| self.get(&spelled.to_uppercase().replace(['-', '/'], ".")))
    }

    /// The bundled symbols, best known first.
    pub fn well_known(&self) -> impl Iterator<Item = &Listing> {
        self.listings.iter().take(BUNDLED.len())
    }

    pub fn is_well_known(&self, symbol: &str) -> bool {
        self.positions.get(symbol).is_some_and(|&position| position < BUNDLED.len())
    }

    /// The best matches first. An empty query gives the best-known symbols.
    pub fn search(&self, query: &str, limit: usize) -> Vec<&Listing> {
        if query.trim().is_empty() {
            return self.well_known().take(limit).collect();
        }
        let positions = self.index.search(query, limit);
        positions.into_iter().filter_map(|position| self.listings.get(position)).collect()
    }
}

fn merge(known: &mut HashMap<String, Listing>, listing: Listing) {
    // KIS's slash stands for a class, a preferred share or a unit: the directory tells which.
    let spellings = match listing.symbol.split_once('/') {
        Some((root, "UN")) => vec![format!("{root}.U")],
        Some((root, suffix)) => vec![format!("{root}.{suffix}"), format!("{root}.PR{suffix}")],
        None => vec![listing.symbol.clone()],
    };
    let symbol = spellings.into_iter().find(|spelling| known.contains_key(spelling));
    if let Some(earlier) = symbol.and_then(|symbol| known.get_mut(&symbol)) {
        earlier.name_ko = earlier.name_ko.take().or(listing.name_ko);
    } else if !listing.symbol.contains('/') {
        known.insert(listing.symbol.clone(), listing);
    }
}

#[cfg(test)]
mod tests;
