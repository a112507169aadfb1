use jiff::civil::date;

use super::{MarketSession::*, *};
use crate::recordings;

#[test]
fn follows_daylight_saving_holidays_and_early_closes() {
    let calendar = Calendar::new(&[date(2027, 2, 3)]);
    for (now, session) in [
        ("2027-01-06T08:59:59Z", Closed),
        ("2027-01-06T09:00:00Z", Pre),
        ("2027-01-06T14:29:59Z", Pre),
        ("2027-07-06T13:30:00Z", Regular),
        ("2027-01-07T00:59:59Z", Post),
        ("2027-01-07T02:00:00Z", Closed),
        ("2027-01-18T15:00:00Z", Closed),
        ("2027-02-03T15:00:00Z", Closed),
        ("2027-11-26T18:00:00Z", Post),
        ("2027-11-26T22:00:00Z", Closed),
        ("2027-12-31T15:00:00Z", Regular),
    ] {
        assert_eq!(calendar.session_at(now.parse().unwrap()), session, "{now}");
    }
}

#[test]
#[ignore = "needs the recordings"]
fn agrees_with_every_recorded_nyse_session() {
    let text = recordings::text("calendar/xnys.csv");
    let recorded: BTreeMap<Date, (Timestamp, Timestamp)> = (text.lines().skip(1))
        .map(|line| line.split(',').collect::<Vec<_>>())
        .map(|row| {
            (row[0][..10].parse().unwrap(), (row[1].parse().unwrap(), row[2].parse().unwrap()))
        })
        .collect();
    let calendar = Calendar::new(&[]);
    for day in date(2000, 1, 1).series(1.day()).take_while(|day| *day <= date(2023, 1, 13)) {
        let ours = calendar.trading_day(day).map(|day| (day.open, day.close));
        assert_eq!(ours, recorded.get(&day).copied(), "{day}");
    }
}

#[test]
#[ignore = "needs the recordings"]
fn agrees_with_the_market_hours_database_from_2010_to_2028() {
    let database = recordings::json("calendar/market-hours-database.json");
    let equities = &database["entries"]["Equity-usa-[*]"];
    let parse = |text: &str| Date::strptime("%m/%d/%Y", text).unwrap();
    let holidays = equities["holidays"].as_array().unwrap();
    let holidays: HashSet<_> = holidays.iter().map(|day| parse(day.as_str().unwrap())).collect();
    let early_closes: BTreeMap<Date, Time> = (equities["earlyCloses"].as_object().unwrap().iter())
        .map(|(day, time)| (parse(day), time.as_str().unwrap().parse().unwrap()))
        .collect();
    let calendar = Calendar::new(&[]);
    for day in date(2010, 1, 1).series(1.day()).take_while(|day| day.year() <= 2028) {
        let close = early_closes.get(&day).copied().unwrap_or(Time::constant(16, 0, 0, 0));
        let recorded = (is_weekday(day) && !holidays.contains(&day)).then_some(close);
        let ours = calendar.trading_day(day).map(|day| NEW_YORK.to_datetime(day.close).time());
        assert_eq!(ours, recorded, "{day}");
    }
}
