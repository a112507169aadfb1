//! A made-up price as a pure function of time.
//!
//! Quotes, candles and history all read the same path, so they agree, on every instance.

use jiff::Timestamp;
use serde::Deserialize;

use crate::AssetKind;

/// 2027-01-01, when each path passes through its bundled level.
const ANCHOR_SECOND: f64 = 1_798_761_600.0;
const YEAR_SECONDS: f64 = 365.25 * 86_400.0;
/// Waves from ten seconds to a year and a half, each three times as long as the last.
const SHORTEST_WAVE_SECONDS: f64 = 10.0;
const WAVES: u64 = 15;
/// Growth fades this many years back, so that old prices do not vanish.
const GROWTH_YEARS: f64 = 12.0;
const MARKET_SEED: u64 = 15;

#[derive(Deserialize)]
pub struct Profile {
    pub symbol: String,
    level: f64,
    growth_pct: f64,
    volatility_pct: f64,
    pub yield_pct: f64,
}

pub struct PricePath {
    pub profile: Profile,
    seed: u64,
    /// How closely it follows the market as a whole, from 0 to 1.
    correlation: f64,
    wander_at_anchor: f64,
}

impl PricePath {
    pub fn new(profile: Profile) -> Self {
        let seed = profile.symbol.bytes().fold(0, |seed, byte| scramble(seed ^ u64::from(byte)));
        let correlation = match AssetKind::of(&profile.symbol) {
            AssetKind::Currency => 0.0,
            AssetKind::Index | AssetKind::Future => 0.98,
            AssetKind::Stock => 0.6,
        };
        let mut path = Self { profile, seed, correlation, wander_at_anchor: 0.0 };
        path.wander_at_anchor = path.wander(ANCHOR_SECOND);
        path
    }

    pub fn at(&self, instant: Timestamp) -> f64 {
        let second = instant.as_second() as f64;
        let years = ((second - ANCHOR_SECOND) / YEAR_SECONDS).min(0.0);
        let growth = self.profile.growth_pct * GROWTH_YEARS * (years / GROWTH_YEARS).tanh();
        let wander = self.profile.volatility_pct * (self.wander(second) - self.wander_at_anchor);
        self.profile.level * ((growth + wander) / 100.0).exp()
    }

    /// How far a five-minute wick may reach, as a fraction of the price.
    pub fn wick(&self) -> f64 {
        self.profile.volatility_pct * 2e-5
    }

    /// A number from 0 to 1 that depends only on the symbol and the arguments.
    pub fn chance(&self, instant: Timestamp, purpose: u64) -> f64 {
        unit(self.seed ^ purpose, instant.as_second())
    }

    fn wander(&self, second: f64) -> f64 {
        let own = (1.0 - self.correlation.powi(2)).sqrt();
        self.correlation * waves(MARKET_SEED, second) + own * waves(self.seed, second)
    }
}

/// Like a random walk with a yearly deviation of 1, but readable at any point.
fn waves(seed: u64, second: f64) -> f64 {
    let (mut sum, mut length) = (0.0, SHORTEST_WAVE_SECONDS);
    for wave in 0..WAVES {
        let seed = seed.wrapping_add(wave << 48);
        let position = second / length;
        let (knot, along) = (position as i64, position.fract());
        let height = unit(seed, knot) * (1.0 - along) + unit(seed, knot + 1) * along;
        sum += (2.0 * height - 1.0) * (length / YEAR_SECONDS).sqrt();
        length *= 3.0;
    }
    sum
}

fn unit(seed: u64, knot: i64) -> f64 {
    scramble(seed ^ knot as u64) as f64 / u64::MAX as f64
}

/// SplitMix64's finaliser. A library's hash may change between releases, and with it all history.
fn scramble(value: u64) -> u64 {
    let value = value.wrapping_add(0x9E37_79B9_7F4A_7C15);
    let value = (value ^ (value >> 30)).wrapping_mul(0xBF58_476D_1CE4_E5B9);
    let value = (value ^ (value >> 27)).wrapping_mul(0x94D0_49BB_1331_11EB);
    value ^ (value >> 31)
}
