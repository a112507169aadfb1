//! Daily USD/KRW: the Bank of Korea's base rate, or the ECB's reference rates as an estimate.

use std::collections::BTreeMap;

use anyhow::{Context, bail, ensure};
use base::Upstream;
use jiff::civil::Date;
use rust_decimal::Decimal;
use serde::Deserialize;

use super::fetch::{fetch, fetch_json, unzip};
use crate::{DailyValues, is_plausible_usd_krw, rounded};

const ECOS: &str = "https://ecos.bok.or.kr/api/StatisticSearch";
const ECOS_PAGE: usize = 10_000;
const ECOS_MOST_PAGES: usize = 20;
const ECB_HISTORY: &str = "https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.zip";
const FRANKFURTER: &str = "https://api.frankfurter.dev/v1/2000-01-01..?base=USD&symbols=KRW";

#[derive(Deserialize)]
enum EcosAnswer {
    StatisticSearch {
        list_total_count: usize,
        row: Vec<EcosRow>,
    },
    #[serde(rename = "RESULT", rename_all = "UPPERCASE")]
    Refusal {
        code: String,
    },
}

#[derive(Deserialize)]
#[serde(rename_all = "UPPERCASE")]
struct EcosRow {
    time: String,
    data_value: Option<String>,
}

pub async fn from_ecos(upstream: &Upstream, key: &str, until: Date) -> anyhow::Result<DailyValues> {
    let series = format!("731Y001/D/20000101/{}/0000001", until.strftime("%Y%m%d"));
    let mut rows = Vec::new();
    for _ in 0..ECOS_MOST_PAGES {
        let (first, last) = (rows.len() + 1, rows.len() + ECOS_PAGE);
        let url = format!("{ECOS}/{key}/json/kr/{first}/{last}/{series}");
        match fetch_json(upstream.get(&url)).await? {
            EcosAnswer::Refusal { code } => bail!("ECOS answered {code}"),
            EcosAnswer::StatisticSearch { list_total_count, row } => {
                rows.extend(row);
                if rows.len() >= list_total_count {
                    return checked(rows.into_iter().filter_map(|row: EcosRow| {
                        Some((row.time.parse().ok()?, row.data_value?.parse().ok()?))
                    }));
                }
            }
        }
    }
    bail!("ECOS sent too few rows a page")
}

/// Frankfurter republishes the same rates, and stands in when the ECB's site fails.
pub async fn from_ecb(upstream: &Upstream) -> anyhow::Result<DailyValues> {
    #[derive(Deserialize)]
    struct Republished {
        rates: BTreeMap<Date, BTreeMap<String, Decimal>>,
    }

    let archive = fetch(upstream.get(ECB_HISTORY)).await;
    match archive.and_then(|archive| read_ecb(&unzip(&archive)?)) {
        Ok(rates) => Ok(rates),
        Err(error) => {
            let Republished { rates } = fetch_json(upstream.get(FRANKFURTER))
                .await
                .with_context(|| format!("the ECB failed ({error:#}), and so did Frankfurter"))?;
            checked(rates.iter().filter_map(|(date, rates)| Some((*date, *rates.get("KRW")?))))
        }
    }
}

fn read_ecb(file: &[u8]) -> anyhow::Result<DailyValues> {
    /// Units for a euro. A day without either has `N/A`, and fails to parse.
    #[derive(Deserialize)]
    struct Row {
        #[serde(rename = "Date")]
        date: Date,
        #[serde(rename = "USD")]
        usd: Decimal,
        #[serde(rename = "KRW")]
        krw: Decimal,
    }

    let rows = csv::Reader::from_reader(file).into_deserialize::<Row>().flatten();
    checked(rows.filter_map(|row| Some((row.date, row.krw.checked_div(row.usd)?))))
}

fn checked(rates: impl Iterator<Item = (Date, Decimal)>) -> anyhow::Result<DailyValues> {
    let rates: BTreeMap<_, _> = (rates.filter(|(_, rate)| is_plausible_usd_krw(*rate)))
        .map(|(date, rate)| (date, rounded(rate, 2)))
        .collect();
    ensure!(!rates.is_empty(), "the answer holds no rate");
    Ok(rates.into_iter().collect())
}

#[cfg(test)]
mod tests {
    use jiff::civil::date;
    use rust_decimal::dec;

    use super::*;
    use crate::recordings;

    #[test]
    fn crosses_euro_rates_and_skips_days_without_one() {
        let file =
            "Date,USD,KRW,\n2027-01-06,1.25,1800,\n2027-01-05,1.2,N/A,\n2027-01-04,1.2,1700,\n";
        assert_eq!(
            read_ecb(file.as_bytes()).unwrap(),
            [(date(2027, 1, 4), dec!(1416.67)), (date(2027, 1, 6), dec!(1440))]
        );
        assert!(read_ecb(b"<html>").is_err());
    }

    #[test]
    #[ignore = "needs the recordings"]
    fn the_recorded_ecb_rates_follow_the_federal_reserves() {
        let rates = read_ecb(&unzip(&recordings::bytes("fx/eurofxref-hist.zip")).unwrap()).unwrap();
        assert_eq!(rates.last(), Some(&(date(2026, 4, 13), dec!(1489.95))));
        let rates: BTreeMap<_, _> = rates.into_iter().collect();
        let gaps: Vec<f64> = (recordings::text("fx/DEXKOUS.csv").lines())
            .filter_map(|line| {
                let (day, noon) = line.split_once(',')?;
                let ours = rates.get(&day.parse().ok()?)?.as_f64();
                Some((ours / noon.parse::<f64>().ok()? - 1.0).abs())
            })
            .collect();
        assert!(gaps.len() > 6000);
        assert!(gaps.iter().sum::<f64>() / (gaps.len() as f64) < 0.003);
    }
}
