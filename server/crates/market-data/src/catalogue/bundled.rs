//! The symbols that ship with the product, best known first.

use std::sync::LazyLock;

use jiff::civil::Date;
use serde::{Deserialize, Deserializer, Serialize, de::DeserializeOwned};

use crate::Split;

#[derive(Serialize, Deserialize)]
pub struct BundledSymbol {
    pub symbol: String,
    pub name: String,
    pub name_ko: String,
    pub exchange: String,
    pub isin: Option<String>,
    #[serde(deserialize_with = "separated")]
    pub aliases: Vec<String>,
    /// Real ones, oldest first.
    #[serde(skip_deserializing)]
    pub splits: Vec<Split>,
}

pub static BUNDLED: LazyLock<Vec<BundledSymbol>> = LazyLock::new(|| {
    let splits: Vec<(String, Date, u32, u32)> =
        bundled_rows(include_str!("../../../../../data/symbols/splits.csv"));
    let mut symbols: Vec<BundledSymbol> =
        bundled_rows(include_str!("../../../../../data/symbols/symbols.csv"));
    for bundled in &mut symbols {
        let own = splits.iter().filter(|(symbol, ..)| *symbol == bundled.symbol);
        bundled.splits = own
            .map(|&(_, date, ratio_new, ratio_old)| Split { date, ratio_new, ratio_old })
            .collect();
    }
    symbols
});

pub fn symbols_json() -> anyhow::Result<serde_json::Value> {
    Ok(serde_json::to_value(&*BUNDLED)?)
}

pub fn bundled_splits(symbol: &str) -> &'static [Split] {
    BUNDLED.iter().find(|bundled| bundled.symbol == symbol).map_or(&[], |bundled| &bundled.splits)
}

pub fn bundled_rows<T: DeserializeOwned>(csv: &'static str) -> Vec<T> {
    let rows = csv::Reader::from_reader(csv.as_bytes()).into_deserialize();
    rows.collect::<Result<_, _>>().expect("bundled files are valid")
}

fn separated<'de, D: Deserializer<'de>>(field: D) -> Result<Vec<String>, D::Error> {
    Ok(String::deserialize(field)?.split_terminator(';').map(str::to_owned).collect())
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::{Calendar, recordings};

    #[test]
    fn every_isin_has_a_valid_check_digit() {
        let isins: Vec<_> = BUNDLED.iter().filter_map(|bundled| bundled.isin.as_ref()).collect();
        assert!(isins.len() > 90);
        for isin in isins {
            let digits: String =
                isin.chars().map(|c| c.to_digit(36).unwrap().to_string()).collect();
            let weighted = digits.bytes().rev().zip([1, 2].into_iter().cycle());
            let products = weighted.map(|(digit, weight)| u32::from(digit - b'0') * weight);
            assert_eq!(products.map(|n| n / 10 + n % 10).sum::<u32>() % 10, 0, "{isin}");
        }
    }

    #[test]
    #[ignore = "needs the recordings"]
    fn nvidias_splits_are_the_recorded_ones() {
        let file = recordings::text("prices/daily/NVDA_with_splits_total_return.csv");
        let recorded: Vec<_> = (file.lines().skip(1))
            .filter_map(|line| {
                let ratio = line.rsplit(',').next()?.parse().ok()?;
                Split::from_rates(line[..10].parse().ok()?, ratio, 1.0)
            })
            .collect();
        assert_eq!(bundled_splits("NVDA"), recorded);
    }

    #[test]
    fn every_split_falls_on_a_trading_day() {
        let calendar = Calendar::new(&[]);
        assert_eq!(bundled_splits("TSLA").len(), 2);
        for split in BUNDLED.iter().flat_map(|bundled| &bundled.splits) {
            assert!(calendar.trading_day(split.date).is_some(), "{split:?}");
        }
    }
}
