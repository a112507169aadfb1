//! Leaves a service alone for longer after each refusal.

use std::time::{Duration, Instant};

use anyhow::ensure;
use parking_lot::Mutex;

const LONGEST_PAUSE_IN_FIRST_PAUSES: u32 = 16;

pub struct Backoff {
    first_pause: Duration,
    /// The pause under way or last made, and when it began.
    pause: Mutex<Option<(Duration, Instant)>>,
}

impl Backoff {
    pub fn new(first_pause: Duration) -> Self {
        Self { first_pause, pause: Mutex::default() }
    }

    pub fn check(&self) -> anyhow::Result<()> {
        let waiting = self.pause.lock().is_some_and(|(pause, since)| since.elapsed() < pause);
        ensure!(!waiting, "backing off after a refusal");
        Ok(())
    }

    pub fn refused(&self) {
        let mut state = self.pause.lock();
        let pause = match *state {
            // Requests that were sent together are refused together, and count once.
            Some((pause, since)) if since.elapsed() < pause => return,
            Some((pause, _)) => (pause * 2).min(self.first_pause * LONGEST_PAUSE_IN_FIRST_PAUSES),
            None => self.first_pause,
        };
        *state = Some((pause, Instant::now()));
    }

    pub fn served(&self) {
        self.pause.lock().take_if(|(pause, since)| since.elapsed() >= *pause);
    }
}
