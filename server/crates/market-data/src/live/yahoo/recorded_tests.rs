//! Every recorded answer of the two endpoints that are used.

use jiff::civil::date;
use rust_decimal::dec;
use serde_json::{Value, json};

use super::*;
use crate::{Dividend, Split, recordings};

fn recording(name: &str) -> Value {
    recordings::json(&format!("yahoo/{name}.json"))
}

fn quotes(answer: &Value, symbols: &str) -> anyhow::Result<String> {
    let symbols: Vec<_> = symbols.split(',').map(String::from).collect();
    let prices = read_quotes(answer.to_string().as_bytes(), &symbols)?;
    Ok(prices.iter().map(describe).collect::<Vec<_>>().join("; "))
}

/// Price, previous close, and any extended price and delay.
fn describe(price: &Price) -> String {
    let parts = [
        Some(price.price.to_string()),
        Some(price.prev_close.map_or("?".into(), |close| close.to_string())),
        price.extended.map(|extended| format!("{:?} {}", extended.session, extended.price)),
        (price.delay_minutes > 0).then(|| format!("{} late", price.delay_minutes)),
    ];
    parts.into_iter().flatten().collect::<Vec<_>>().join(" ")
}

fn chart(name: &str) -> Chart {
    read_chart(recording(name).to_string().as_bytes()).unwrap().unwrap()
}

#[test]
#[ignore = "needs the recordings"]
fn reads_quotes() {
    for (name, symbols, expected) in [
        ("AAPL-TSLA_pre", "AAPL,TSLA", "160.07 164.32 Pre 155.82; 764.04 821.53 Pre 721"),
        ("AAPL-NONEXIST_pre", "NONEXIST,AAPL", "160.07 164.32 Pre 155.82"),
        ("QQQ_pre_after_holiday", "QQQ", "336.45 334.58 Pre 338"),
        ("AMZN_regular", "AMZN", "3278.47 3277.71"),
        (
            "AAPL-BABA_prepre_exdiv",
            "AAPL,BABA",
            "136.76 137.185 Post 136.68; 265.67 266.96 Post 266.45",
        ),
        ("AAPL_closed_holiday", "AAPL", "244.6 241.53 Post 244.64"),
        ("AAPL-MSFT_postpost", "AAPL,MSFT", "269.7 269 Post 270.75; 541.55 542.07 Post 520"),
        ("GC=F_future", "GC=F", "2910.3 2900.7 10 late"),
        ("ES=F", "ES=F", "7557 7528.25 10 late"),
        ("IXIC", "^IXIC", "25832.672 26040.031"),
        ("EURUSD=X", "EURUSD=X", "1.049 1.0495"),
        ("SOHO_subdollar", "SOHO", "0.8401 0.8363"),
        ("TSLA_fields_symbol", "TSLA", "355.84 ?"),
        ("mixed8_regular", "F,VT,^DJI", "10.07 10.31; 94.385 94.34; 34163.99 34095.86"),
        ("SI_delisted_type_NONE", "SI", ""),
        ("SIX_delisted_empty", "SIX", ""),
    ] {
        assert_eq!(
            quotes(&recording(&format!("quote_{name}")), symbols).unwrap(),
            expected,
            "{name}"
        );
    }
    assert!(quotes(&recording("quote_error_missing_symbols"), "AAPL").is_err());
}

#[test]
#[ignore = "needs the recordings"]
fn reads_prices_from_charts() {
    for (name, expected) in [
        ("AAPL_1d_5m", "324.96 325.13"),
        ("AAPL_1m_weekend_empty", "244.87 244.47"),
        ("AAPL_6mo", "269.7 ?"),
        ("KRW=X_monthly", "1412.03 ?"),
    ] {
        assert_eq!(describe(&chart(&format!("chart_{name}")).price("A").unwrap()), expected);
    }
    let unknown = recording("chart_error_delisted").to_string();
    assert!(read_chart(unknown.as_bytes()).unwrap().is_none());
}

#[test]
#[ignore = "needs the recordings"]
fn reads_candles() {
    use AssetKind::*;
    use ChartRange::*;
    for (name, kind, range, count, last_close) in [
        ("AAPL_1d_5m", Stock, Day, 11, Some(dec!(324.96))),
        ("AAPL_1m_weekend_empty", Stock, Day, 0, None),
        ("AAPL_6mo", Stock, Quarter, 127, Some(dec!(269.7))),
        ("GC=F_daily", Future, Month, 1, Some(dec!(1524.5))),
        ("EURUSD=X_daily", Currency, Month, 3, Some(dec!(1.1171))),
        ("KRW=X_monthly", Currency, FiveYears, 266, Some(dec!(1449.7))),
        ("GSPC_monthly", Index, FiveYears, 492, Some(dec!(6845.5))),
        ("BRK-B_monthly", Stock, FiveYears, 356, Some(dec!(502.65))),
    ] {
        let candles = chart(&format!("chart_{name}")).candles(kind, range, &Calendar::new(&[]));
        assert_eq!((candles.len(), candles.last().map(|it| it.c)), (count, last_close), "{name}");
    }
}

#[test]
#[ignore = "needs the recordings"]
fn reads_history() {
    let apple = chart("chart_AAPL_daily_split_dividend").history();
    assert_eq!(apple.splits, [Split { date: date(2020, 8, 31), ratio_new: 4, ratio_old: 1 }]);
    assert_eq!(apple.dividends, [Dividend { date: date(2020, 11, 6), amount: dec!(0.205) }]);
    assert_eq!((apple.closes.len(), apple.closes[0]), (49, (date(2020, 8, 31), dec!(129.04))));

    let microsoft = chart("chart_MSFT_daily_dividends").history();
    let paid: Vec<_> = microsoft.dividends.iter().map(|dividend| dividend.amount).collect();
    assert_eq!(paid, [dec!(0.56), dec!(0.56), dec!(0.56), dec!(0.62)]);
    assert_eq!(microsoft.closes.len(), 252);

    assert_eq!(chart("chart_MUV2.DE_daily_null").history().closes.len(), 123);
    assert_eq!(chart("chart_EURUSD=X_daily").history().closes[0].0, date(2020, 1, 1));
}

#[test]
#[ignore = "needs the recordings"]
fn reads_the_answers_of_2018() {
    let bundle = &recording("bundle_2018_quotes_and_1m_charts")["resources"]["yfin"];
    for symbol in ["AAPL", "SPY", "^GSPC"] {
        for row in bundle["quote"][symbol].as_object().unwrap().values() {
            let read = quotes(&json!({"quoteResponse": {"result": [row]}}), symbol).unwrap();
            let price: f64 = read.split(' ').next().unwrap().parse().unwrap();
            assert!((price - row["regularMarketPrice"].as_f64().unwrap()).abs() < 1e-4, "{symbol}");
        }
        let answer = json!({"chart": {"result": [bundle["chart"][symbol]]}}).to_string();
        let chart = read_chart(answer.as_bytes()).unwrap().unwrap();
        let candles = chart.candles(AssetKind::of(symbol), ChartRange::Day, &Calendar::new(&[]));
        assert_eq!(candles.len(), 78, "{symbol}");
    }
}
