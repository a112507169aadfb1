//! Who is calling, for limits per address.

use std::{
    future::{Ready, ready},
    net::{IpAddr, Ipv4Addr, Ipv6Addr},
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web::Data};
use ipnet::IpNet;

use crate::{ApiError, ApiResult, Mode, Services};

#[derive(Debug, Clone, Copy)]
pub struct ClientAddress {
    /// The IPv4 address, or the IPv6 /64 that one subscriber holds.
    pub ip: IpAddr,
    /// Loopback in development, to which no limit per address applies.
    pub exempt: bool,
}

impl ClientAddress {
    pub fn of(request: &HttpRequest, services: &Services) -> Self {
        let peer = request.peer_addr().map_or(Ipv4Addr::UNSPECIFIED.into(), |peer| peer.ip());
        let forwarded = request.headers().get_all(header::X_FORWARDED_FOR);
        let hops = forwarded.filter_map(|value| value.to_str().ok()).flat_map(|v| v.split(','));
        let ip = first_untrusted(peer, hops, &services.trusted_proxies);
        Self { ip: subscriber(ip), exempt: services.mode == Mode::Development && ip.is_loopback() }
    }
}

/// Reads hops from our side outwards, since a client can write anything at the far end.
fn first_untrusted<'a>(
    peer: IpAddr,
    mut hops: impl DoubleEndedIterator<Item = &'a str>,
    trusted: &[IpNet],
) -> IpAddr {
    let mut ip = peer.to_canonical();
    while trusted.iter().any(|network| network.contains(&ip)) {
        match hops.next_back().and_then(|hop| hop.trim().parse::<IpAddr>().ok()) {
            Some(hop) => ip = hop.to_canonical(),
            None => break,
        }
    }
    ip
}

fn subscriber(ip: IpAddr) -> IpAddr {
    match ip {
        IpAddr::V4(_) => ip,
        IpAddr::V6(ip) => Ipv6Addr::from_bits(ip.to_bits() >> 64 << 64).into(),
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let services = request.app_data::<Data<Services>>();
        let address = services.map(|services| Self::of(request, services));
        ready(address.ok_or_else(|| ApiError::internal("services are not shared")))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn caller(peer: &str, forwarded: &str) -> String {
        let trusted = ["192.0.2.0/24".parse().unwrap()];
        subscriber(first_untrusted(peer.parse().unwrap(), forwarded.split(','), &trusted))
            .to_string()
    }

    #[test]
    fn believes_forwarding_only_from_our_balancer() {
        assert_eq!(caller("203.0.113.9", "198.51.100.1"), "203.0.113.9");
        assert_eq!(caller("192.0.2.1", "198.51.100.1, 203.0.113.9, 192.0.2.2"), "203.0.113.9");
        assert_eq!(caller("192.0.2.1", "rubbish"), "192.0.2.1");
    }

    #[test]
    fn counts_an_ipv6_subscriber_once() {
        assert_eq!(caller("2001:db8:1:2:3:4:5:6", ""), "2001:db8:1:2::");
        assert_eq!(caller("::ffff:203.0.113.9", ""), "203.0.113.9");
    }
}
