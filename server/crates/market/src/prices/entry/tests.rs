use market_data::{ExtendedPrice, Provider};

use super::*;

const NOW: &str = "2027-01-06T15:00:00Z";

fn price(symbol: &str, price: Decimal) -> Price {
    Price {
        symbol: symbol.into(),
        price,
        prev_close: None,
        open: None,
        high: None,
        low: None,
        volume: None,
        as_of: NOW.parse().unwrap(),
        extended: None,
        source: Provider::Yahoo,
        delay_minutes: 0,
    }
}

/// What is served after each poll.
fn served(polls: impl IntoIterator<Item = Price>) -> Vec<String> {
    let mut entry = Entry::default();
    let states = polls.into_iter().map(|price| {
        entry.vet(Report::Price(Box::new(price)), NOW.parse().unwrap());
        let shown = entry.price.as_ref().map(|price| price.latest().0.to_string());
        format!("{}{}", shown.unwrap_or_default(), if entry.stale { " stale" } else { "" })
    });
    states.collect()
}

#[test]
fn an_impossible_exchange_rate_is_never_believed() {
    let rates = [dec!(1450.20), dec!(145020), dec!(145020), dec!(145020), dec!(1451)];
    assert_eq!(
        served(rates.map(|rate| price(USD_KRW, rate))),
        ["1450.20", "1450.20 stale", "1450.20 stale", "1450.20 stale", "1451"]
    );
}

#[test]
fn a_jump_is_believed_once_two_more_polls_confirm_it() {
    let prices = [100, 30, 31, 30].map(|level| price("ABC", level.into()));
    assert_eq!(served(prices), ["100", "100 stale", "100 stale", "30"]);
}

#[test]
fn ticks_that_disagree_confirm_nothing() {
    let prices = [100, 10_000, 1, 10_000, 101].map(|level| price("ABC", level.into()));
    assert_eq!(served(prices), ["100", "100 stale", "100 stale", "100 stale", "101"]);
}

#[test]
fn an_absurd_previous_close_or_extended_price_is_doubted_too() {
    let sound = Price { prev_close: Some(dec!(99)), ..price("ABC", dec!(100)) };
    let extended =
        ExtendedPrice { session: ExtendedSession::Post, price: dec!(1), as_of: sound.as_of };
    let odd_close = Price { prev_close: Some(dec!(9900)), ..sound.clone() };
    let odd_extended = Price { extended: Some(extended), ..sound.clone() };
    assert_eq!(served([sound, odd_close, odd_extended]), ["100", "100 stale", "100 stale"]);
}

#[test]
fn an_older_price_does_not_replace_a_newer_one() {
    let older = Price { as_of: "2027-01-06T14:59:00Z".parse().unwrap(), ..price("ABC", dec!(99)) };
    assert_eq!(served([price("ABC", dec!(100)), older]), ["100", "100"]);
}

#[test]
fn a_symbol_left_out_keeps_its_price_for_a_day() {
    let (mut entry, now) = (Entry::default(), NOW.parse::<Timestamp>().unwrap());
    entry.vet(Report::Price(Box::new(price("ABC", dec!(100)))), now);
    entry.vet(Report::NoPrice, now + SignedDuration::from_hours(23));
    assert!(entry.price.is_some() && entry.stale);
    entry.vet(Report::NoPrice, now + SignedDuration::from_hours(25));
    assert!(entry.price.is_none() && !entry.stale);
}

#[test]
fn an_extended_price_shows_only_for_its_own_session() {
    use ExtendedSession::{Post, Pre};
    let calendar = Calendar::new(&[]);
    for (session, as_of, now, shows) in [
        (Pre, "2027-01-08T12:00:00Z", "2027-01-08T13:00:00Z", true),
        (Pre, "2027-01-08T12:00:00Z", "2027-01-08T15:00:00Z", false),
        (Pre, "2027-01-07T12:00:00Z", "2027-01-08T13:00:00Z", false),
        (Post, "2027-01-08T23:00:00Z", "2027-01-11T08:59:00Z", true),
        (Post, "2027-01-08T23:00:00Z", "2027-01-11T09:00:00Z", false),
        (Post, "2027-01-07T23:00:00Z", "2027-01-08T22:00:00Z", false),
        (Post, "2027-01-08T03:00:00Z", "2027-01-08T04:00:00Z", false),
    ] {
        let extended = ExtendedPrice { session, price: dec!(101), as_of: as_of.parse().unwrap() };
        let price = Price { extended: Some(extended), ..price("ABC", dec!(100)) };
        let mut entry = Entry { price: Some(price), ..Entry::default() };
        entry.drop_old_extended_price(&calendar, now.parse().unwrap());
        assert_eq!(entry.price.unwrap().extended.is_some(), shows, "{as_of} at {now}");
    }
}
