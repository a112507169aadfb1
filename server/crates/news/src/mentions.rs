//! Finds the companies that a story is about.
//!
//! A bare word is never taken for a ticker: "A", "IT" and "ALL" are tickers too.

use std::collections::HashMap;

use market_data::{Catalogue, news::Headline};
use regex::Regex;

const MAX_TICKERS: usize = 12;

/// What the press leaves off the end of a name.
const TRAILING_WORDS: &str = "A B C Class Aerospace Athletica Automotive Aviation Beverage \
    Communications Computing Global Grill Group Health Holding Holdings International Internet \
    Laboratories Markets Mexican Motor Networks Petroleum Pharmaceuticals Platforms Software \
    Systems Technologies Technology Therapeutics US Wholesale";

/// Names that are everyday words, and count only when the next word speaks of a company.
const EVERYDAY_NAMES: &str = "Affirm Arm Block Booking CRISPR Carnival Celsius Circle Coherent \
    Ford Lucid Monster Nu Recursion Riot Sea Snap Strategy Target Unity Upstart Viking Visa Zoom";

/// Names that say nothing of the company, even then.
const NEVER_NAMES: [&str; 5] = ["Quantum", "Quantum Computing", "S&P", "Waste Management", "MARA"];

const NICKNAMES: [(&str, &str); 11] = [
    ("Amazon", "AMZN"),
    ("Berkshire", "BRK.B"),
    ("Disney", "DIS"),
    ("Exxon", "XOM"),
    ("ExxonMobil", "XOM"),
    ("Ford Motor", "F"),
    ("IBM", "IBM"),
    ("JPMorgan", "JPM"),
    ("MicroStrategy", "MSTR"),
    ("Nvidia", "NVDA"),
    ("Supermicro", "SMCI"),
];

/// `$TSLA`, `(NASDAQ: TSLA)`, or `(TSLA)`.
const TICKER: &str = r"(?:\$|(?i:NASDAQ|NYSE\w*|AMEX)\s?:\s?)([A-Z]{1,5}(?:[.-][A-Z])?)\b|\(([A-Z]{3,5}(?:[.-][A-Z])?)\)";

pub struct Mentions {
    ticker: Regex,
    name: Regex,
    symbol_of: HashMap<String, String>,
}

impl Mentions {
    pub fn new(catalogue: &Catalogue) -> anyhow::Result<Self> {
        let mut symbol_of: HashMap<_, _> =
            NICKNAMES.iter().map(|&(name, symbol)| (name.into(), symbol.into())).collect();
        for listing in catalogue.well_known() {
            // Korean names are Latin for the likes of AMD and TSMC.
            let others = listing.aliases.iter().chain(&listing.name_ko).filter(|it| it.is_ascii());
            let names = [listing.name.clone(), short_name(&listing.name)];
            for name in names.into_iter().chain(others.cloned()) {
                symbol_of.entry(name).or_insert_with(|| listing.symbol.clone());
            }
        }
        symbol_of
            .retain(|name: &String, _| name.len() > 1 && !NEVER_NAMES.contains(&name.as_str()));
        let mut names: Vec<_> = symbol_of.keys().map(|name| regex::escape(name)).collect();
        names.sort_by_key(|name| std::cmp::Reverse(name.len()));
        let company_word = r"['’]s|,? (?i:shares|stock|earnings|CEO|Inc|Corp)";
        let name = Regex::new(&format!(r"(?-u:\b)({})({company_word})?(?-u:\b)", names.join("|")))?;
        Ok(Self { ticker: Regex::new(TICKER)?, name, symbol_of })
    }

    /// The feed's own tickers, then those in the text, each once and in the catalogue's spelling.
    pub fn tickers_of(&self, headline: &Headline, catalogue: &Catalogue) -> Vec<String> {
        let text = format!("{}\n{}", headline.title, headline.summary).replace('’', "'");
        let written = self.ticker.captures_iter(&text).filter_map(|found| {
            // Brackets hold abbreviations too, many of which are some small fund's ticker.
            let bracketed = found.get(2).and_then(|it| catalogue.resolve(it.as_str()));
            let bracketed = bracketed.map(|listing| listing.symbol.as_str());
            let bracketed = bracketed.filter(|it| catalogue.is_well_known(it) && *it != "USD");
            found.get(1).map(|marked| marked.as_str()).or(bracketed)
        });
        let named = self.name.captures_iter(&text).filter_map(|found| {
            let is_everyday = EVERYDAY_NAMES.split(' ').any(|word| word == &found[1]);
            let is_company = !is_everyday || found.get(2).is_some();
            self.symbol_of.get(&found[1]).filter(|_| is_company).map(String::as_str)
        });
        let mut tickers = Vec::new();
        for spelled in headline.tickers.iter().map(String::as_str).chain(written).chain(named) {
            let symbol = catalogue.resolve(spelled).map(|listing| &listing.symbol);
            tickers.extend(symbol.filter(|symbol| !tickers.contains(*symbol)).cloned());
        }
        tickers.truncate(MAX_TICKERS);
        tickers
    }
}

fn short_name(name: &str) -> String {
    let mut words: Vec<_> = name.split(' ').collect();
    let is_trailing = |word: &&str| TRAILING_WORDS.split(' ').any(|trailing| trailing == *word);
    while words.len() > 1 && words.last().is_some_and(is_trailing) {
        words.pop();
    }
    words.join(" ")
}

#[cfg(test)]
mod tests {
    use market_data::Listing;

    use super::*;

    fn assert_tickers(cases: &[(&str, &[&str])]) {
        let catalogue = Catalogue::new(["A", "IT", "ALL", "CPI"].map(|symbol| Listing {
            symbol: symbol.into(),
            name: symbol.into(),
            name_ko: None,
            exchange: "NYSE".into(),
            aliases: Vec::new(),
        }));
        let mentions = Mentions::new(&catalogue).unwrap();
        for (title, expected) in cases {
            let headline = Headline { title: (*title).into(), ..Headline::default() };
            assert_eq!(mentions.tickers_of(&headline, &catalogue), *expected, "{title}");
        }
    }

    #[test]
    fn finds_companies_by_name() {
        assert_tickers(&[
            ("Nvidia, AMD and Micron rally as Apple’s orders grow", &["NVDA", "AMD", "MU", "AAPL"]),
            ("Google parent Alphabet tops Berkshire Hathaway", &["GOOGL", "BRK.B"]),
            ("McDonald’s and AT&T fall", &["MCD", "T"]),
            ("Target shares jump", &["TGT"]),
        ]);
    }

    #[test]
    fn finds_marked_tickers() {
        assert_tickers(&[
            ("Allstate (NYSE: ALL) and $BRK-B gain $100", &["ALL", "BRK.B"]),
            ("Why one fund (SCHD) lags", &["SCHD"]),
        ]);
    }

    #[test]
    fn takes_no_everyday_word_for_a_company() {
        assert_tickers(&[
            ("A new IT budget for ALL, NOW", &[]),
            ("Analysts Raise Price Target As Red Sea Strategy Shifts", &[]),
            ("The S&P 500 slips on inflation (CPI) and artificial intelligence (AI)", &[]),
            ("Pineapple and Metal prices rise, Intelligence says", &[]),
        ]);
    }
}
