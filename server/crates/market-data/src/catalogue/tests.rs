use unicode_normalization::UnicodeNormalization;

use super::*;

fn listing(symbol: &str, name: &str, name_ko: Option<&str>, exchange: &str) -> Listing {
    Listing {
        symbol: symbol.into(),
        name: name.into(),
        name_ko: name_ko.map(Into::into),
        exchange: exchange.into(),
        aliases: Vec::new(),
    }
}

fn found(catalogue: &Catalogue, query: &str) -> Vec<String> {
    catalogue.search(query, 5).into_iter().map(|listing| listing.symbol.clone()).collect()
}

#[test]
fn finds_a_symbol_however_it_is_typed() {
    let catalogue = Catalogue::new([listing("APLE", "Apple Hospitality REIT", None, "NYSE")]);
    let decomposed: String = "엔비디아".nfd().collect();
    for (symbol, queries) in [
        (
            "TSLA",
            &["tsla", "Tesla", "테슬라", "ㅌㅅㄹ", "텟", "테스", "테슬", "테슬ㄹ", " 테 슬 라 "][..],
        ),
        ("NVDA", &["ＮＶＤＡ", "엔비", "엔빋", "ㅇㅂㄷㅇ", &decomposed]),
        ("AAPL", &["apple", "애플", "앺"]),
        ("BRK.B", &["brk-b", "BRK/B", "brk b", "버크셔해서웨이"]),
        ("GOOGL", &["구글", "google"]),
        ("QCOM", &["쿠ㅓ", "퀄"]),
        ("VZ", &["ㅂㄹㅇㅈ"]),
        ("LMT", &["ㅀㄷ"]),
        ("T", &["t", "AT&T"]),
        ("KO", &["cola"]),
    ] {
        for query in queries {
            assert_eq!(
                found(&catalogue, query).first().map(String::as_str),
                Some(symbol),
                "{query}"
            );
        }
    }
}

#[test]
fn finds_nothing_for_punctuation_or_an_index() {
    let catalogue = Catalogue::new([]);
    for query in ["%", "\0", "\n.", "^GSPC", "zzzzzz"] {
        assert!(found(&catalogue, query).is_empty(), "{query:?}");
    }
}

#[test]
fn joins_korean_names_to_the_directory() {
    let catalogue = Catalogue::new([
        listing("BF.B", "Brown Forman", None, "NYSE"),
        listing("BAC.PRL", "Bank of America Series L", None, "NYSE"),
        listing("KO", "Coca-Cola Company", None, "NASDAQ"),
        listing("BF/B", "BROWN-FORMAN", Some("브라운 포맨 B"), "NYSE"),
        listing("BAC/L", "BANK OF AMERICA", Some("뱅크오브아메리카 우선주 L"), "NYSE"),
        listing("XX/A", "UNKNOWN KIND", None, "NYSE"),
    ]);
    assert_eq!(found(&catalogue, "브라운포맨"), ["BF.B"]);
    assert_eq!(found(&catalogue, "뱅크오브"), ["BAC", "BAC.PRL"]);
    assert_eq!(catalogue.resolve("ko").unwrap().exchange, "NASDAQ");
    assert!(found(&catalogue, "unknown kind").is_empty());
}
