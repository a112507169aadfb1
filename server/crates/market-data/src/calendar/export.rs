//! The calendar in the form that the app bundles.

use jiff::civil::Date;
use serde_json::{Value, json};

use super::{
    AFTER_HOURS_MINUTES, CLOSE, DatesByYear, EARLY_CLOSE, HOLIDAYS, NEW_YORK, OPEN, PRE_START,
    new_york_date,
};

/// Adds the days on which clocks change, since a phone's JavaScript knows no time zones.
pub fn calendar_json() -> anyhow::Result<Value> {
    let mut daylight_saving = DatesByYear::new();
    for &year in HOLIDAYS.us_market_closed.keys() {
        let new_year = NEW_YORK.to_timestamp(Date::new(year, 1, 1)?.into())?;
        let changes = NEW_YORK.following(new_year).take(2);
        let days = changes.map(|change| new_york_date(change.timestamp()).strftime("%m-%d"));
        daylight_saving.insert(year, days.map(|day| day.to_string()).collect::<Vec<_>>().join(" "));
    }
    let mut calendar = serde_json::to_value(&*HOLIDAYS)?;
    calendar["daylight_saving"] = json!(daylight_saving);
    calendar["session_minutes"] = json!({
        "pre": PRE_START,
        "open": OPEN,
        "close": CLOSE,
        "early_close": EARLY_CLOSE,
        "after_hours": AFTER_HOURS_MINUTES,
    });
    Ok(calendar)
}
