//! Nasdaq's directory of all US listings, and Korea Investment & Securities' Korean names.

use anyhow::ensure;
use base::Upstream;
use serde::Deserialize;

use super::fetch::{fetch, unzip};
use crate::{Listing, ListingFile};

const DIRECTORY: &str = "https://www.nasdaqtrader.com/dynamic/SymDir";
const KIS_MASTERS: &str = "https://new.real.download.dws.co.kr/common/master";

pub async fn download(upstream: &Upstream, file: ListingFile) -> anyhow::Result<Vec<Listing>> {
    let directory = async |name: &str| -> anyhow::Result<_> {
        Ok(read_directory(&fetch(upstream.get(&format!("{DIRECTORY}/{name}.txt"))).await?))
    };
    let master = async |name: &str| -> anyhow::Result<_> {
        let archive = fetch(upstream.get(&format!("{KIS_MASTERS}/{name}mst.cod.zip"))).await?;
        Ok(read_master(&unzip(&archive)?))
    };
    let listings = match file {
        ListingFile::NasdaqListed => directory("nasdaqlisted").await?,
        ListingFile::OtherListed => directory("otherlisted").await?,
        ListingFile::KisNasdaq => master("nas").await?,
        ListingFile::KisNyse => master("nys").await?,
        ListingFile::KisAmex => master("ams").await?,
    };
    ensure!(!listings.is_empty(), "the file lists no symbol");
    Ok(listings)
}

#[derive(Deserialize)]
struct DirectoryRow {
    #[serde(rename = "Symbol", alias = "ACT Symbol")]
    symbol: String,
    #[serde(rename = "Security Name")]
    name: String,
    /// Nasdaq's own file has no such column.
    #[serde(rename = "Exchange", default)]
    exchange: String,
    #[serde(rename = "Test Issue")]
    test_issue: String,
}

fn read_directory(file: &[u8]) -> Vec<Listing> {
    let reader = csv::ReaderBuilder::new().delimiter(b'|').quoting(false).from_reader(file);
    // The trailer, which is not a listing, fails to parse or has no "N" here.
    let rows = reader.into_deserialize::<DirectoryRow>().flatten();
    let listings = rows.filter(|row| row.test_issue == "N").map(|row| Listing {
        symbol: row.symbol.replace('$', ".PR"),
        name: short_name(&row.name),
        name_ko: None,
        exchange: exchange_name(&row.exchange).to_owned(),
        aliases: row.symbol.contains('$').then_some(row.symbol).into_iter().collect(),
    });
    listings.filter(has_plain_symbol).collect()
}

/// CP949, tab-separated, without a header.
fn read_master(file: &[u8]) -> Vec<Listing> {
    let (text, ..) = encoding_rs::EUC_KR.decode(file);
    let listings = text.lines().filter_map(|line| {
        let fields: Vec<_> = line.split('\t').map(str::trim).collect();
        // Type 2 is a stock and 3 a fund. Most funds have English in the Korean field.
        let [_, _, exchange, _, symbol, _, korean, english, "2" | "3", ..] = fields[..] else {
            return None;
        };
        let has_hangul = korean.chars().any(|letter| ('가'..='힣').contains(&letter));
        Some(Listing {
            symbol: symbol.to_owned(),
            name: english.to_owned(),
            name_ko: has_hangul.then(|| korean.to_owned()),
            exchange: exchange_name(exchange).to_owned(),
            aliases: Vec::new(),
        })
    });
    listings.filter(has_plain_symbol).collect()
}

/// Symbols go into URLs and cache keys as they are.
fn has_plain_symbol(listing: &Listing) -> bool {
    let plain = |byte: u8| byte.is_ascii_uppercase() || b"0123456789./".contains(&byte);
    (1..=12).contains(&listing.symbol.len())
        && listing.symbol.starts_with(|letter: char| letter.is_ascii_uppercase())
        && listing.symbol.bytes().all(plain)
}

fn exchange_name(code: &str) -> &'static str {
    match code {
        "" | "NAS" => "NASDAQ",
        "N" | "NYS" => "NYSE",
        "A" => "NYSE American",
        "P" => "NYSE Arca",
        "Z" => "Cboe BZX",
        "V" => "IEX",
        // KIS files NYSE American, NYSE Arca and Cboe under one code.
        "AMS" => "AMEX",
        _ => "US",
    }
}

/// Drops the wording that says only "an ordinary share".
fn short_name(name: &str) -> String {
    let endings = ["Common Stock", "Common Shares", "Ordinary Shares"];
    let name = name.trim();
    let short = endings.iter().find_map(|ending| name.strip_suffix(ending)).unwrap_or(name);
    short.trim_end_matches([' ', '-', ',']).replace(" - ", " ")
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::{Catalogue, recordings};

    #[test]
    fn reads_the_directory_without_test_issues_or_trailer() {
        let file = "ACT Symbol|Security Name|Exchange|ETF|Test Issue\r\n\
                    NA|Nano \"Labs\" - Common Stock |A|N|N\r\n\
                    BAC$L|Bank Preferred L|N|N|N\r\n\
                    ZTEST|Test|Z|N|Y\r\n\
                    File Creation Time: 0106202718:00||||\r\n";
        let listings = read_directory(file.as_bytes());
        let rows: Vec<_> = listings.iter().map(|it| [&it.symbol, &it.name, &it.exchange]).collect();
        assert_eq!(
            rows,
            [["NA", "Nano \"Labs\"", "NYSE American"], ["BAC.PRL", "Bank Preferred L", "NYSE"]]
        );
        assert_eq!(read_directory(b"<html>\n<p>Down for maintenance</p>"), []);
    }

    #[test]
    #[ignore = "needs the recordings"]
    fn reads_the_recorded_directory_and_korean_names() {
        let mut listed = Vec::new();
        for name in ["nasdaqlisted", "otherlisted"] {
            let file = recordings::text(&format!("symbols/{name}_2025-07.txt"));
            let test_issue = if name == "nasdaqlisted" { 3 } else { 6 };
            let real = file.lines().filter(|line| line.split('|').nth(test_issue) == Some("N"));
            let listings = read_directory(file.as_bytes());
            assert_eq!(listings.len(), real.count(), "{name}");
            listed.extend(listings);
        }
        for name in ["NAS", "NYS", "AMS"] {
            let listings = read_master(&recordings::bytes(&format!("kis/{name}MST.COD")));
            assert!(listings.len() > 2500, "{name}");
            listed.extend(listings);
        }
        let catalogue = Catalogue::new(listed);
        for (query, symbol) in [
            ("엔비디아", "NVDA"),
            ("ㅌㅅㄹ", "TSLA"),
            ("apple", "AAPL"),
            ("brk-b", "BRK.B"),
            ("BAC$L", "BAC.PRL"),
            ("뱅크오브아메리카 우선주 L(7", "BAC.PRL"),
            ("브라운포맨 b", "BF.B"),
            ("버터플라이 네", "BFLY"),
            ("na", "NA"),
        ] {
            assert_eq!(catalogue.search(query, 1)[0].symbol, symbol, "{query}");
        }
    }
}
