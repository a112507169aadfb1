use jiff::ToSpan;

use super::*;
use crate::{Catalogue, INSTRUMENTS};

fn market() -> SampleMarket {
    SampleMarket::new(Arc::new(Calendar::new(&[])), MarketClock::default())
}

#[test]
fn prices_every_bundled_symbol_and_instrument() {
    let (market, catalogue) = (market(), Catalogue::new([]));
    let stocks = catalogue.well_known().map(|listing| listing.symbol.as_str());
    for symbol in stocks.chain(INSTRUMENTS.iter().map(|instrument| instrument.symbol)) {
        let price = market.price(symbol, &Script::default()).expect(symbol);
        let change = (price.price / price.prev_close.unwrap()).as_f64();
        assert!((0.7..1.4).contains(&change), "{symbol} moved by {change}");
    }
}

#[test]
fn quotes_candles_and_history_agree_at_any_hour() {
    let market = market();
    // Thanksgiving, an early close and a weekend, meeting the opening bell exactly once.
    let start: Timestamp = "2027-11-24T14:30:00Z".parse().unwrap();
    for now in start.series(433.minutes()).take(20) {
        for symbol in ["NVDA", "^GSPC", "ES=F", "KRW=X"] {
            let trading = Trading { now, ..market.trading(symbol).unwrap() };
            let (price, day) = (trading.price().unwrap(), trading.candles(ChartRange::Day));
            let context = format!("{symbol} at {now}");
            assert_eq!(day.first().map(|candle| candle.o), price.open, "{context}");
            assert_eq!(day.iter().map(|candle| candle.h).max(), price.high, "{context}");
            assert_eq!(day.iter().map(|candle| candle.l).min(), price.low, "{context}");
            for range in [ChartRange::Day, ChartRange::Week, ChartRange::Month] {
                let last = *trading.candles(range).last().unwrap();
                assert_eq!(last.c, price.price, "{context}");
                assert!(last.t <= now && last.l <= last.c && last.c <= last.h, "{context}");
            }
            let closes = trading.history().closes;
            let last_two: Vec<_> = closes.iter().rev().take(2).map(|close| close.1).collect();
            assert_eq!(last_two, [price.price, price.prev_close.unwrap()], "{context}");
        }
    }
}

#[test]
fn a_whole_day_has_78_candles_and_a_short_one_42() {
    let market = market();
    for (now, count) in [("2027-11-25T12:00:00Z", 78), ("2027-11-27T12:00:00Z", 42)] {
        let trading = Trading { now: now.parse().unwrap(), ..market.trading("AAPL").unwrap() };
        assert_eq!(trading.candles(ChartRange::Day).len(), count);
    }
}
