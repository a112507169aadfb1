use jiff::civil::date;
use rust_decimal::dec;
use serde_json::{Value, json};

use super::*;
use crate::{Dividend, Split};

fn chart_of(result: Value) -> Chart {
    read_chart(json!({"chart": {"result": [result]}}).to_string().as_bytes()).unwrap().unwrap()
}

#[test]
fn spells_classes_preferred_shares_and_units() {
    let spelled = ["NA", "BRK.B", "BAC.PRL", "AAM.U", "ACHR.W", "^GSPC"].map(yahoo_symbol);
    assert_eq!(spelled, ["NA", "BRK-B", "BAC-PL", "AAM-UN", "ACHR-WT", "^GSPC"]);
}

#[test]
fn matches_rows_by_symbol_and_skips_those_that_make_no_sense() {
    let row = |symbol: &str, price: Value| {
        json!({
            "symbol": symbol,
            "regularMarketPrice": price,
            "regularMarketTime": 1_799_000_000,
            "regularMarketPreviousClose": 0,
        })
    };
    let rows = [
        row("UNASKED", json!(5)),
        row("A", json!("soon")),
        row("B", json!(-1)),
        row("C", json!(1e300)),
        row("BRK-B", json!(500)),
    ];
    let body = json!({"quoteResponse": {"result": rows}}).to_string();
    let prices = read_quotes(body.as_bytes(), &["A", "B", "C", "BRK.B"].map(String::from)).unwrap();
    let read: Vec<_> = prices.iter().map(|it| (&*it.symbol, it.price, it.prev_close)).collect();
    assert_eq!(read, [("BRK.B", dec!(500), None)]);
    assert!(read_quotes(b"<html>Will be right back</html>", &[]).is_err());
}

#[test]
fn the_close_before_a_longer_range_is_not_the_previous_close() {
    let prev_close = |more: Value| {
        let mut meta = json!({"regularMarketPrice": 102, "regularMarketTime": 1_799_000_000});
        meta.as_object_mut().unwrap().extend(more.as_object().unwrap().clone());
        chart_of(json!({"meta": meta})).price("A").unwrap().prev_close
    };
    let both = json!({"range": "5d", "chartPreviousClose": 90, "previousClose": 100});
    assert_eq!(prev_close(both), Some(dec!(100)));
    assert_eq!(prev_close(json!({"range": "1d", "chartPreviousClose": 100})), Some(dec!(100)));
    assert_eq!(prev_close(json!({"range": "5d", "chartPreviousClose": 90})), None);
}

#[test]
fn folds_the_live_point_into_its_candle_and_skips_nulls() {
    // 2027-01-06 in New York: 09:25, 09:30, 09:35, 09:40 and 09:42:13.
    let open = 1_799_245_800;
    let chart = chart_of(json!({
        "meta": {},
        "timestamp": [open - 300, open, open + 300, open + 600, open + 733],
        "indicators": {"quote": [{
            "open": [9, 10, null, 11, 12.5],
            "high": [9, 11, null, 12, 12.5],
            "low": [9, 10, null, 11, 12.5],
            "close": [9, 10.989999771118164, null, 12, 12.5],
            "volume": [0, 7, null, 5, 0],
        }]},
    }));
    let candles = chart.candles(AssetKind::Stock, ChartRange::Day, &Calendar::new(&[]));
    let read: Vec<_> = candles.iter().map(|it| (it.t.as_second(), it.h, it.c, it.v)).collect();
    assert_eq!(read, [(open, dec!(11), dec!(10.99), 7), (open + 600, dec!(12.5), dec!(12.5), 5)]);
}

#[test]
fn a_spin_off_is_no_split_and_dividends_are_as_paid() {
    let [monday, tuesday, wednesday] = [0, 1, 2].map(|day| 1_799_073_000 + day * 86_400);
    let history = chart_of(json!({
        "meta": {},
        "timestamp": [monday, tuesday, wednesday],
        "indicators": {"quote": [{"close": [100, 100, 100]}]},
        "events": {
            "splits": {
                "a": {"date": tuesday, "numerator": 1281, "denominator": 1000},
                "b": {"date": wednesday, "numerator": 1.5, "denominator": 1},
                "c": {"date": wednesday, "numerator": 0, "denominator": 0},
            },
            "dividends": {"d": {"date": tuesday, "amount": 0.666667}},
        },
    }))
    .history();
    assert_eq!(history.splits, [Split { date: date(2027, 1, 6), ratio_new: 3, ratio_old: 2 }]);
    assert_eq!(history.dividends, [Dividend { date: date(2027, 1, 5), amount: dec!(1) }]);
    let closes: Vec<_> = history.closes.iter().map(|(_, close)| *close).collect();
    assert_eq!(closes, [dec!(128.1), dec!(100), dec!(100)]);
}

#[test]
fn a_spin_off_that_halves_the_price_is_no_split_either() {
    for (numerator, denominator, is_split) in
        [(2376, 1000, false), (2002, 1000, false), (25, 1, true), (25, 10, true), (4, 25, true)]
    {
        let event =
            json!({"date": 1_799_073_000, "numerator": numerator, "denominator": denominator});
        let history = chart_of(json!({"meta": {}, "events": {"splits": {"a": event}}})).history();
        assert_eq!(history.splits.len(), usize::from(is_split), "{numerator}:{denominator}");
    }
}
