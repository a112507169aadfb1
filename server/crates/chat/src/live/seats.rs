//! Counts this instance's open sockets, overall and per client address.

use std::{
    collections::{HashMap, hash_map::Entry},
    net::IpAddr,
    sync::Arc,
};

use parking_lot::Mutex;

pub struct Seats {
    most: usize,
    most_per_address: usize,
    taken: Mutex<Taken>,
}

#[derive(Default)]
struct Taken {
    all: usize,
    by_address: HashMap<IpAddr, usize>,
}

/// Freed when dropped.
pub struct Seat {
    seats: Arc<Seats>,
    address: Option<IpAddr>,
}

impl Seats {
    pub fn new(most: usize, most_per_address: usize) -> Arc<Self> {
        Arc::new(Self { most, most_per_address, taken: Mutex::default() })
    }

    /// `address` is `None` for a client that limits per address do not apply to.
    pub fn take(self: &Arc<Self>, address: Option<IpAddr>) -> Option<Seat> {
        let mut taken = self.taken.lock();
        let from_address = address.and_then(|address| taken.by_address.get(&address));
        if taken.all >= self.most || from_address.is_some_and(|&n| n >= self.most_per_address) {
            return None;
        }
        taken.all += 1;
        if let Some(address) = address {
            *taken.by_address.entry(address).or_default() += 1;
        }
        metrics::gauge!("chat_sockets").increment(1);
        Some(Seat { seats: Arc::clone(self), address })
    }
}

impl Drop for Seat {
    fn drop(&mut self) {
        let mut taken = self.seats.taken.lock();
        taken.all -= 1;
        if let Some(address) = self.address
            && let Entry::Occupied(mut count) = taken.by_address.entry(address)
        {
            *count.get_mut() -= 1;
            if *count.get() == 0 {
                count.remove();
            }
        }
        metrics::gauge!("chat_sockets").decrement(1);
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn refuses_past_either_limit_until_a_seat_is_freed() {
        let seats = Seats::new(3, 2);
        let (home, office) = ("192.0.2.1".parse().ok(), "192.0.2.2".parse().ok());
        let first = seats.take(home).unwrap();
        let second = seats.take(home).unwrap();
        assert!(seats.take(home).is_none());
        let third = seats.take(office).unwrap();
        assert!(seats.take(None).is_none());

        drop(first);
        assert!(seats.take(home).is_some());
        drop((second, third));
        assert!(seats.taken.lock().by_address.is_empty());
    }
}
