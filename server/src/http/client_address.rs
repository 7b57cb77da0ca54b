//! The client's network address, for rate limits.

use std::convert::Infallible;
use std::fmt;
use std::future::{Ready, ready};
use std::net::{IpAddr, Ipv4Addr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest};
use ipnet::Ipv6Net;

use super::get_state;

/// One subscriber controls a whole IPv6 network of this prefix length.
const IPV6_CLIENT_PREFIX_LENGTH: u8 = 64;

/// The nearest address that is not a trusted proxy. A client can forge any address beyond it.
pub struct ClientAddress(IpAddr);

impl FromRequest for ClientAddress {
    type Error = Infallible;
    type Future = Ready<Result<Self, Infallible>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let transport = &get_state(request).config.transport;
        let peer = request
            .peer_addr()
            .map_or(Ipv4Addr::UNSPECIFIED.into(), |address| address.ip());
        let headers = request.headers().get_all(X_FORWARDED_FOR);
        let hops: Vec<&str> = headers
            .flat_map(|value| value.to_str().unwrap_or_default().split(','))
            .collect();
        let client = std::iter::once(peer)
            .chain(hops.iter().rev().map_while(|hop| hop.trim().parse().ok()))
            .find(|address| !transport.is_trusted_proxy(*address));
        ready(Ok(Self(client.unwrap_or(peer).to_canonical())))
    }
}

impl fmt::Display for ClientAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        match self.0 {
            IpAddr::V4(address) => address.fmt(formatter),
            IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_CLIENT_PREFIX_LENGTH)
                .trunc()
                .fmt(formatter),
        }
    }
}
