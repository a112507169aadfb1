use jiff::civil::date;
use rust_decimal::dec;
use serde_json::{from_value, json};

use super::{answers::Snapshot, *};
use crate::{ExtendedSession, Split, recordings};

#[test]
fn timestamps_decide_which_session_a_snapshot_describes() {
    let bar = |day: u8, close: u8| {
        let t = format!("2027-01-0{day}T05:00:00Z");
        json!({"t": t, "o": close, "h": close, "l": close, "c": close, "v": 1})
    };
    for (traded_at, latest_bar, expected) in [
        ("13:00", 5, (dec!(105), Some(dec!(104)), Some(ExtendedSession::Pre))),
        ("13:00", 6, (dec!(105), None, Some(ExtendedSession::Pre))),
        ("15:00", 5, (dec!(110), Some(dec!(105)), None)),
        ("15:00", 6, (dec!(110), Some(dec!(105)), None)),
        ("22:00", 6, (dec!(106), Some(dec!(105)), Some(ExtendedSession::Post))),
    ] {
        let snapshot: Snapshot = from_value(json!({
            "latestTrade": {"t": format!("2027-01-06T{traded_at}:00.123456789Z"), "p": 110},
            "dailyBar": bar(latest_bar, 100 + latest_bar),
            "prevDailyBar": bar(latest_bar - 1, 99 + latest_bar),
        }))
        .unwrap();
        let price = snapshot.price("A", &Calendar::new(&[])).unwrap();
        let read = (price.price, price.prev_close, price.extended.map(|it| it.session));
        assert_eq!(read, expected, "{traded_at} with the bar of day {latest_bar}");
    }
}

#[test]
#[ignore = "needs the recordings"]
fn reads_recorded_snapshots() {
    let snapshots: Snapshots =
        from_value(recordings::json("alpaca/snapshots_with_nulls.json")).unwrap();
    let read = |symbol: &str| {
        let price = snapshots[symbol].as_ref()?.price(symbol, &Calendar::new(&[]))?;
        Some((price.price, price.prev_close))
    };
    assert_eq!(read("AAPL"), Some((dec!(133.4201), Some(dec!(131.46)))));
    assert_eq!(read("MSFT"), Some((dec!(253.8738), None)));
    assert_eq!(read("INVALID"), None);
}

#[test]
#[ignore = "needs the recordings"]
fn reads_recorded_bars_and_corporate_actions() {
    let intraday: BarsPage = from_value(recordings::json("alpaca/bars_AMZN_15min.json")).unwrap();
    let first = intraday.bars.unwrap()["AMZN"][0].candle().unwrap();
    assert_eq!((first.h, first.l, first.v), (dec!(3380.815), dec!(3376.3001), 211_689));

    let daily: BarsPage =
        from_value(recordings::json("alpaca/bars_META_daily_page1.json")).unwrap();
    assert!(daily.next_page_token.is_some());
    assert_eq!(new_york_date(daily.bars.unwrap()["META"][1].t), date(2022, 6, 9));

    let page: ActionsPage = from_value(recordings::json("alpaca/corporate-actions.json")).unwrap();
    assert_eq!(
        page.corporate_actions.splits("NVDL").collect::<Vec<_>>(),
        [Split { date: date(2024, 3, 13), ratio_new: 6, ratio_old: 1 }]
    );
}
